import hmac
from unittest.mock import ANY, Mock

import pytest
from django.utils import timezone

from accounts.tests.sign_in import post_code_request
from dev.stack.receivers import WebhookReceiver
from notifications.models import OutgoingMessage
from notifications.tasks import deliver_message, enqueue_due_messages
from tests.concurrency import run_concurrently
from tests.factories import SignedInClient, send_share
from tests.production_settings import load_production_settings

IPHONE = {"platform": "ios", "token": "iphone-token"}
PIXEL = {"platform": "android", "token": "pixel-token"}


@pytest.fixture
def webhook(settings):
    with WebhookReceiver() as receiver:
        production_settings = load_production_settings(
            SMS_WEBHOOK_URL=receiver.url, PUSH_WEBHOOK_URL=receiver.url, WEBHOOK_SECRET="secret"
        )
        settings.SMS_GATEWAY = production_settings["SMS_GATEWAY"]
        settings.PUSH_GATEWAY = production_settings["PUSH_GATEWAY"]
        yield receiver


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


def test_retry_waits_for_its_delay(clock, webhook, sender, recipient):
    webhook.failure_statuses.append(503)
    send_share(sender, recipient)
    clock.shift(1)

    enqueue_due_messages()

    assert webhook.requests == []


def test_retry_delay_doubles_up_to_5_minutes(clock, webhook, sender, recipient):
    webhook.failure_statuses.extend([503] * 10)
    send_share(sender, recipient)

    delays = []
    for _ in range(10):
        delays.append((OutgoingMessage.objects.get().next_attempt_at - timezone.now()).seconds)
        clock.shift(delays[-1])
        enqueue_due_messages()

    assert delays == [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]


def test_unexpected_gateway_exception_delays_the_retry(settings, clock, webhook):
    settings.SMS_GATEWAY["OPTIONS"]["url"] = "http://127.0.0.1:invalid-port/"

    post_code_request("+12025550143")

    assert (OutgoingMessage.objects.get().next_attempt_at - timezone.now()).seconds == 2


def test_retry_task_expires_at_the_next_scheduler_run(monkeypatch, clock, webhook):
    webhook.failure_statuses.append(503)
    post_code_request("+12025550143")
    clock.shift(2)
    monkeypatch.setattr(deliver_message, "apply_async", Mock())

    enqueue_due_messages()

    deliver_message.apply_async.assert_called_once_with(ANY, expires=5)


@pytest.mark.django_db(transaction=True)
def test_duplicate_tasks_send_a_message_once(clock, webhook, sender, recipient):
    webhook.failure_statuses.append(503)
    send_share(sender, recipient)
    message_id = OutgoingMessage.objects.get().id
    clock.shift(2)

    run_concurrently([lambda: deliver_message(message_id)] * 10)

    assert len(webhook.requests) == 1
