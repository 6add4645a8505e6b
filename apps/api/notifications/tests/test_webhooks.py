import hmac

import pytest

from accounts.tests.sign_in import post_code_request
from notifications.tasks import enqueue_due_messages
from tests.endpoints import send_share
from tests.factories import SignedInClient

IPHONE = {"platform": "ios", "token": "iphone-token"}
PIXEL = {"platform": "android", "token": "pixel-token"}


def list_pushed_devices(webhook):
    [event] = webhook.list_events(type="push.send")
    return sorted(event["devices"], key=lambda device: device["token"])


def test_signature_covers_the_timestamp_and_body(clock, webhook):
    post_code_request("+12025550143")

    [request] = webhook.requests
    expected_signature = hmac.digest(b"secret", b"1800003600." + request.body, "sha256").hex()
    assert request.headers["Offhand-Timestamp"] == "1800003600"
    assert request.headers["Offhand-Signature"] == f"v1={expected_signature}"


def test_push_token_is_registered_once(webhook, recipient):
    recipient.put("/users/me/push-token", IPHONE)
    recipient.put("/users/me/push-token", IPHONE)

    assert webhook.list_events() == [
        {"type": "push.register", "userId": recipient.user_id, "device": IPHONE}
    ]


def test_push_lists_every_signed_in_device(webhook, sender, recipient):
    recipient.put("/users/me/push-token", IPHONE)
    SignedInClient(recipient.user).put("/users/me/push-token", PIXEL)

    send_share(sender, recipient)

    assert list_pushed_devices(webhook) == [IPHONE, PIXEL]


def test_push_omits_a_device_that_signed_out(webhook, sender, recipient):
    recipient.put("/users/me/push-token", IPHONE)
    recipient.post("/auth/sign-out")

    send_share(sender, recipient)

    assert list_pushed_devices(webhook) == []


def test_push_omits_a_device_that_moved_to_another_account(webhook, sender, recipient):
    recipient.put("/users/me/push-token", IPHONE)
    sender.put("/users/me/push-token", IPHONE)

    send_share(sender, recipient)

    assert list_pushed_devices(webhook) == []


@pytest.mark.parametrize(("status", "expected_count"), [(503, 1), (429, 1), (408, 1), (400, 0)])
def test_only_a_temporary_failure_is_retried(clock, webhook, status, expected_count):
    webhook.failure_statuses.append(status)
    post_code_request("+12025550143")
    clock.shift(2)

    enqueue_due_messages()

    assert len(webhook.requests) == expected_count
