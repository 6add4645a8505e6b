import shutil

import pytest
from django.core.exceptions import ImproperlyConfigured

from tests.commands import run_management_command
from tests.production_settings import MINIMAL_ENVIRONMENT, load_production_settings


def test_deploy_check_is_clean():
    result = run_management_command("check", "--deploy", environment=MINIMAL_ENVIRONMENT)

    assert result.stderr + result.stdout == "System check identified no issues (0 silenced).\n"


def test_server_loads_without_the_development_directories(settings, tmp_path):
    ignore_names = shutil.ignore_patterns(".*", "dev", "tests", "benchmarks")
    directory = shutil.copytree(settings.BASE_DIR, tmp_path / "api", ignore=ignore_names)
    script = "import config.asgi, config.urls; config.celery_app.autodiscover_tasks(force=True)"

    result = run_management_command(
        "shell", "--command", script, environment=MINIMAL_ENVIRONMENT, directory=directory
    )

    assert result.returncode == 0, result.stderr


def test_email_url_enables_tls():
    assert load_production_settings(EMAIL_URL="smtp+tls://smtp.invalid:587")["EMAIL_USE_TLS"]


def test_email_url_password_is_percent_decoded():
    settings = load_production_settings(EMAIL_URL="smtp+tls://user:p%40ss@smtp.invalid:587")

    assert settings["EMAIL_HOST_PASSWORD"] == "p@ss"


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
