import json
import logging
from collections.abc import Mapping, Sequence
from uuid import UUID

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.inbox import CapturedMessage, capture_message
from notifications.gateways import PushGateway, PushToken, SmsGateway

logger = logging.getLogger(__name__)


class FakeEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for address in message.to:
                capture_message(CapturedMessage("email", address, str(message.body)))
        return len(email_messages)


class FakeSmsGateway(SmsGateway):
    def send(self, phone: str, text: str) -> None:
        capture_message(CapturedMessage("sms", phone, text))


class FakePushGateway(PushGateway):
    def register(self, token: PushToken) -> None:
        logger.info("Registered a push token for user %s on %s", token.user_id, token.platform)

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        body = json.dumps(payload, ensure_ascii=False)
        capture_message(CapturedMessage("push", str(user_id), body))
