import pytest

from dev.stack.receivers import WebhookReceiver
from tests.production_settings import load_production_settings


@pytest.fixture
def webhook(settings):
    with WebhookReceiver() as receiver:
        production_settings = load_production_settings(
            SMS_WEBHOOK_URL=receiver.url, PUSH_WEBHOOK_URL=receiver.url, WEBHOOK_SECRET="secret"
        )
        settings.SMS_GATEWAY = production_settings["SMS_GATEWAY"]
        settings.PUSH_GATEWAY = production_settings["PUSH_GATEWAY"]
        yield receiver
