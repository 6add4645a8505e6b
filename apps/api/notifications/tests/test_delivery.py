from unittest.mock import ANY, Mock

import pytest
from django.utils import timezone

from accounts.tests.sign_in import post_code_request
from notifications.models import OutgoingMessage
from notifications.tasks import deliver_message, enqueue_due_messages
from tests.concurrency import run_concurrently
from tests.endpoints import send_share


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
