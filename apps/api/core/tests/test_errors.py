from unittest.mock import Mock

import pytest

from tests.client import get_error
from tests.endpoints import list_shares, send_share


def post_raw_body(client, body, content_type="application/json"):
    return client.generic("POST", "/auth/request", body, content_type)


def test_validation_error_lists_messages_by_field(client):
    response = client.post("/auth/verify", {"identifier": "alex@example.com", "code": "12"})

    assert response.json() == {
        "code": "validation_failed",
        "message": "Enter the 6-digit code.",
        "fields": {"code": ["Enter the 6-digit code."]},
    }


def test_list_item_errors_are_listed_under_the_field(sender):
    response = sender.post("/users/match", {"identifiers": [{}]})

    assert response.json()["fields"] == {"identifiers": ["Not a valid string."]}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"identifier":', id="truncated"),
        pytest.param(b'{"identifier": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"identifier": NaN}', id="NaN"),
        pytest.param(b"9" * 5000, id="5,000-digit number"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_unreadable_json_is_refused(client, body):
    assert get_error(post_raw_body(client, body)) == (400, "malformed_request")


@pytest.mark.parametrize("body", [b"", b"null", b"[]", b'"text"', b'{"identifier": "\\ud800"}'])
def test_json_of_the_wrong_shape_is_refused(client, body):
    assert get_error(post_raw_body(client, body)) == (400, "validation_failed")


def test_oversized_body_is_refused_with_the_limit(client):
    response = post_raw_body(client, b" " * (256 * 1024 + 1))

    assert get_error(response) == (413, "body_too_large")
    assert "256 KB" in response.json()["message"]


@pytest.mark.parametrize(
    "content_type", ["text/plain", "multipart/form-data", "application/json; charset=hex"]
)
def test_other_content_types_are_refused(client, content_type):
    assert get_error(post_raw_body(client, b"{}", content_type)) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/missing", "/shares/", "/shares/42", "/dev/messages"])
def test_unknown_path_is_not_found(sender, path):
    assert get_error(sender.get(path)) == (404, "not_found")


def test_unsupported_method_is_refused(sender):
    assert get_error(sender.delete("/shares")) == (405, "method_not_allowed")


def test_accept_header_without_json_is_refused(sender):
    assert get_error(sender.get("/shares", HTTP_ACCEPT="text/html")) == (406, "not_acceptable")


def test_unknown_host_is_refused(settings, client):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(client.get("/health")) == (400, "malformed_request")


@pytest.fixture
def _fail_after_saving_the_share(monkeypatch, sender):
    monkeypatch.setattr("notifications.outbox.enqueue_push", Mock(side_effect=RuntimeError))
    sender.raise_request_exception = False


@pytest.mark.usefixtures("_fail_after_saving_the_share")
def test_unexpected_exception_is_a_server_error(sender, recipient):
    assert get_error(send_share(sender, recipient)) == (500, "server_error")


@pytest.mark.usefixtures("_fail_after_saving_the_share")
def test_unexpected_exception_rolls_the_request_back(sender, recipient):
    send_share(sender, recipient)

    assert list_shares(recipient) == []
