import pytest
from django.core.exceptions import ImproperlyConfigured

from tests.commands import run_management_command
from tests.production_settings import MINIMAL_ENVIRONMENT, load_production_settings


def test_deploy_check_is_clean():
    result = run_management_command("check", "--deploy", environment=MINIMAL_ENVIRONMENT)

    assert result.stderr + result.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.parametrize("name", MINIMAL_ENVIRONMENT)
def test_required_variable_has_no_fallback(name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings(**{name: ""})


def test_gateways_are_disabled_without_their_urls():
    settings = load_production_settings()

    assert (settings["SMS_GATEWAY"], settings["PUSH_GATEWAY"]) == (None, None)


def test_webhook_url_requires_a_secret():
    with pytest.raises(ImproperlyConfigured, match="WEBHOOK_SECRET"):
        load_production_settings(PUSH_WEBHOOK_URL="https://relay.invalid/push")
