from datetime import UTC, datetime

import hypothesis
import pytest

from dev import inbox
from dev import settings as dev_settings
from tests.client import ApiClient
from tests.endpoints import send_share
from tests.factories import create_account

# Hypothesis's deadline and health checks measure time, which varies with the machine's load.
hypothesis.settings.register_profile(
    "untimed", database=None, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("untimed")


@pytest.fixture(autouse=True)
def _isolate_state(db, settings, tmp_path):
    inbox.clear_messages()
    settings.MEDIA_ROOT = tmp_path
    # Django's test setup replaces the mail backend with its own.
    settings.EMAIL_BACKEND = dev_settings.EMAIL_BACKEND


@pytest.fixture
def clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 15, 9, 0, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def client():
    return ApiClient()


@pytest.fixture
def sender():
    return create_account("alex@example.com", "Alex Rivera")


@pytest.fixture
def recipient():
    return create_account("maya@example.com", "Maya Klein")


@pytest.fixture
def unrelated_user():
    return create_account("+12025550143", "Jonas Tan")


@pytest.fixture
def share(sender, recipient):
    """A pending share titled "Buy stamps", whose push has been cleared from the inbox."""
    share = send_share(sender, recipient).json()
    inbox.clear_messages()
    return share
