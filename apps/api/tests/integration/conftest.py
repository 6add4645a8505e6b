import pytest

from dev.stack.runner import run_stack
from tests.integration.client import StackClient


@pytest.fixture(autouse=True)
def _isolate_state():
    """Overrides the root fixture: the stack has its own database, and each test new accounts."""


@pytest.fixture(scope="package")
def stack(django_db_blocker):
    with django_db_blocker.unblock(), run_stack() as stack:
        yield stack


@pytest.fixture
def client(stack):
    with StackClient(stack) as client:
        yield client


@pytest.fixture
def sender(stack):
    with StackClient(stack) as client:
        client.sign_in_by_email()
        yield client


@pytest.fixture
def recipient(stack):
    with StackClient(stack) as client:
        client.sign_in_by_email()
        yield client
