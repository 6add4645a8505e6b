"""Sends outgoing messages. Retry state lives in the row, so Redis can lose any task."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from notifications.gateways import DeliveryError, PushToken, get_push_gateway, get_sms_gateway
from notifications.mail import send_email
from notifications.models import MessageKind, MessageStatus, OutgoingMessage

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_SECONDS = 300
DUE_MESSAGE_BATCH_SIZE = 500


@transaction.atomic
def deliver_message(*, message_id: int) -> None:
    # The lock is held while sending: a duplicate task skips the row, and a crash releases it.
    message = (
        _filter_due_messages().select_for_update(skip_locked=True).filter(id=message_id).first()
    )
    if message is None:
        return

    message.attempt_count += 1
    try:
        _send_message(message)
    except DeliveryError as error:
        logger.warning("Attempt %d of %s failed: %s", message.attempt_count, message, error)
        if error.is_permanent:
            _finish_message(message, MessageStatus.FAILED)
        else:
            _schedule_retry(message)
    except Exception:
        # A rollback would leave the message due, ahead of every other retry, until it expires.
        logger.exception("Attempt %d of %s failed", message.attempt_count, message)
        _schedule_retry(message)
    else:
        logger.info("Sent %s", message)
        _finish_message(message, MessageStatus.SENT)


def list_due_message_ids() -> list[int]:
    messages = _filter_due_messages().order_by("next_attempt_at")
    return list(messages.values_list("id", flat=True)[:DUE_MESSAGE_BATCH_SIZE])


def purge_expired_messages() -> None:
    OutgoingMessage.objects.filter(expires_at__lte=timezone.now()).delete()


def _filter_due_messages() -> QuerySet[OutgoingMessage]:
    now = timezone.now()
    return OutgoingMessage.objects.filter(
        status=MessageStatus.PENDING, next_attempt_at__lte=now, expires_at__gt=now
    )


def _send_message(message: OutgoingMessage) -> None:
    match MessageKind(message.kind):
        case MessageKind.EMAIL:
            send_email(address=message.recipient, **message.payload)
        case MessageKind.SMS:
            get_sms_gateway().send(message.recipient, message.payload["text"])
        case MessageKind.PUSH:
            get_push_gateway().send(UUID(message.recipient), message.payload)
        case MessageKind.PUSH_REGISTRATION:
            get_push_gateway().register(PushToken(UUID(message.recipient), **message.payload))


def _finish_message(message: OutgoingMessage, status: MessageStatus) -> None:
    message.status = status
    message.payload = {}
    message.save()


def _schedule_retry(message: OutgoingMessage) -> None:
    delay_seconds = min(2**message.attempt_count, MAX_RETRY_DELAY_SECONDS)
    message.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
    message.save()
