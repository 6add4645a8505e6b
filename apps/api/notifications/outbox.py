"""Writes outgoing messages in the caller's transaction, so that a commit never loses one."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from core.publishing import publish_on_commit
from notifications import tasks
from notifications.models import MessageKind, OutgoingMessage

PUSH_LIFETIME = timedelta(days=1)


def enqueue_email(
    *, address: str, subject: str, text: str, html: str, expires_at: datetime
) -> None:
    payload = {"subject": subject, "text": text, "html": html}
    _enqueue_message(MessageKind.EMAIL, address, payload, expires_at)


def enqueue_sms(*, phone: str, text: str, expires_at: datetime) -> None:
    _enqueue_message(MessageKind.SMS, phone, {"text": text}, expires_at)


def enqueue_push(*, user_id: UUID, payload: Mapping[str, object]) -> None:
    _enqueue_push_message(MessageKind.PUSH, user_id, payload)


def enqueue_push_batch(*, pushes: Sequence[tuple[UUID, Mapping[str, object]]]) -> None:
    """Write each `(user_id, payload)` of `pushes`, in one query."""
    if settings.PUSH_GATEWAY is None:
        return
    expires_at = timezone.now() + PUSH_LIFETIME
    OutgoingMessage.objects.bulk_create(
        OutgoingMessage(
            kind=MessageKind.PUSH, recipient=str(user_id), payload=payload, expires_at=expires_at
        )
        for user_id, payload in pushes
    )
    # MySQL does not return the ids of a bulk insert.
    publish_on_commit(tasks.enqueue_due_messages.delay)


def enqueue_push_registration(*, user_id: UUID, platform: str, token: str) -> None:
    payload = {"platform": platform, "token": token}
    _enqueue_push_message(MessageKind.PUSH_REGISTRATION, user_id, payload)


def discard_messages(*, recipients: list[str]) -> None:
    OutgoingMessage.objects.filter(recipient__in=recipients).delete()


def _enqueue_push_message(kind: MessageKind, user_id: UUID, payload: Mapping[str, object]) -> None:
    if settings.PUSH_GATEWAY is not None:
        _enqueue_message(kind, str(user_id), payload, timezone.now() + PUSH_LIFETIME)


def _enqueue_message(
    kind: MessageKind, recipient: str, payload: Mapping[str, object], expires_at: datetime
) -> None:
    message = OutgoingMessage.objects.create(
        kind=kind, recipient=recipient, payload=payload, expires_at=expires_at
    )
    publish_on_commit(lambda: tasks.deliver_message.delay(message.id))
