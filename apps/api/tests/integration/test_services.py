import re

import pytest
from websockets.exceptions import ConnectionClosedError

from dev.inbox import extract_code
from dev.stack.processes import wait_until
from tests.endpoints import send_share
from tests.integration.client import receive_event


def test_phone_code_arrives_through_the_sms_webhook(stack, client):
    client.post("/auth/request", {"identifier": "+12025550143"})
    [event] = wait_until(lambda: stack.webhook.list_events(type="sms.send", phone="+12025550143"))

    client.verify_code("+12025550143", extract_code(event["text"]))

    assert client.get("/users/me").json()["phone"] == "+12025550143"


def test_share_reaches_the_push_webhook(sender, recipient):
    send_share(sender, recipient, title="Buy stamps 🎉")

    assert [push["body"] for push in recipient.wait_for_pushes()] == ["Buy stamps 🎉"]


def test_share_reaches_a_socket_in_the_asgi_process(sender, recipient):
    with recipient.open_socket() as socket:
        send_share(sender, recipient)

        assert receive_event(socket) == {"type": "shares_changed"}


def test_sign_out_closes_a_socket_in_the_asgi_process(recipient):
    with recipient.open_socket() as socket:
        recipient.post("/auth/sign-out")

        with pytest.raises(ConnectionClosedError, match="4401"):
            receive_event(socket)


def test_scheduler_retries_a_failed_push(stack, sender, recipient):
    stack.webhook.failure_statuses.append(503)

    send_share(sender, recipient)

    assert len(recipient.wait_for_pushes()) == 1


def test_worker_writes_a_downloadable_export(sender):
    export_path = f"/users/me/exports/{sender.post('/users/me/exports').json()['id']}"

    wait_until(lambda: sender.get(export_path).json()["status"] == "ready")

    assert sender.get(f"{export_path}/file").json()["user"]["id"] == sender.user_id


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/shares", 301)])
def test_only_the_health_check_is_served_without_https(client, path, expected_status):
    assert client.get(path, headers={"X-Forwarded-Proto": "http"}).status_code == expected_status


def test_logs_hold_no_code_token_address_or_task_text(stack, sender, recipient):
    stack.webhook.failure_statuses.append(503)
    with recipient.open_socket():
        send_share(sender, recipient, title="Confidential title", note="Confidential note")
        send_share(sender, recipient, title="Confidential" * 20)
        recipient.wait_for_pushes()

    logs = "".join(process.log_path.read_text() for process in stack.processes.values())

    assert "POST /shares" in logs
    for secret in (rf"\b{sender.code}\b", recipient.token, "@example.com", "Confidential"):
        assert not re.search(secret, logs)
