"""The share events that send a push."""

from collections.abc import Sequence

from django.db import models

from accounts.models import User
from notifications import outbox
from shares.models import Share


class ShareEvent(models.TextChoices):
    CREATED = "created"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    DONE = "done"
    REOPENED = "reopened"
    CANCELLED = "cancelled"
    REMINDED = "reminded"


PUSH_TITLES = {
    ShareEvent.CREATED: "{name} sent you a task",
    ShareEvent.ACCEPTED: "{name} accepted your task",
    ShareEvent.DECLINED: "{name} declined your task",
    ShareEvent.DONE: "{name} finished your task",
    ShareEvent.REOPENED: "{name} reopened your task",
    ShareEvent.CANCELLED: "{name} cancelled a task",
    ShareEvent.REMINDED: "{name} sent you a reminder",
}


def enqueue_share_push(*, share: Share, event: ShareEvent, actor: User) -> None:
    """Notify the participant other than `actor`."""
    outbox.enqueue_push(
        user_id=share.get_other_participant_id(actor),
        payload=_build_payload(share, event, actor.display_name),
    )


def enqueue_anonymous_pushes(*, shares: Sequence[Share], event: ShareEvent, actor: User) -> None:
    """Notify the other participant of each share, without the name of `actor`."""
    outbox.enqueue_push_batch(
        pushes=[
            (share.get_other_participant_id(actor), _build_payload(share, event, actor_name=""))
            for share in shares
        ]
    )


def _build_payload(share: Share, event: ShareEvent, actor_name: str) -> dict[str, object]:
    """PushPayloadSerializer documents the fields."""
    return {
        "shareId": str(share.id),
        "event": event.value,
        "revision": share.revision,
        "title": PUSH_TITLES[event].format(name=actor_name or "Someone"),
        "body": share.title,
    }
