from datetime import timedelta

import pytest

from accounts.tests.sign_in import EMAIL, post_code_request
from dev.inbox import extract_code
from dev.stack.processes import LOOPBACK, find_free_port
from dev.stack.receivers import SmtpReceiver
from notifications.models import OutgoingMessage
from notifications.tasks import enqueue_due_messages


@pytest.fixture
def smtp(settings):
    with SmtpReceiver() as receiver:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = LOOPBACK
        settings.EMAIL_PORT = receiver.port
        yield receiver


def test_subject_text_and_html_carry_the_same_code(smtp):
    post_code_request()

    message = smtp.messages[EMAIL]
    code = extract_code(message["Subject"])
    assert code in message.get_body(["plain"]).get_content()
    assert code in message.get_body(["html"]).get_content()


def test_sent_message_keeps_no_content(smtp):
    post_code_request()

    assert OutgoingMessage.objects.get().payload == {}


@pytest.mark.parametrize(("reply", "expected_count"), [("451 Try later", 1), ("550 No user", 0)])
def test_only_a_temporary_refusal_is_retried(clock, smtp, reply, expected_count):
    smtp.failure_replies.append(reply)
    post_code_request()
    clock.shift(2)

    enqueue_due_messages()

    assert len(smtp.messages) == expected_count


def test_connection_failure_is_retried(settings, clock, smtp):
    settings.EMAIL_PORT = find_free_port()
    post_code_request()
    settings.EMAIL_PORT = smtp.port
    clock.shift(2)

    enqueue_due_messages()

    assert len(smtp.messages) == 1


def test_expired_code_is_not_sent(clock, smtp):
    smtp.failure_replies.append("451 Try later")
    post_code_request()
    clock.shift(timedelta(minutes=10))

    enqueue_due_messages()

    assert smtp.messages == {}
