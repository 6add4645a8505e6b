from unittest.mock import Mock

from django.db import OperationalError, connection

from tests.client import get_error


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_reports_a_failing_database(client):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = client.get("/health")

    assert get_error(response) == (503, "service_unavailable")
