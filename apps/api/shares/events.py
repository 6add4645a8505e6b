"""The share events that send a push."""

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
    """Notify the participant other than `actor`. PushPayloadSerializer documents the payload."""
    outbox.enqueue_push(
        user_id=share.recipient_id if actor.id == share.sender_id else share.sender_id,
        payload={
            "shareId": str(share.id),
            "event": event.value,
            "revision": share.revision,
            "title": PUSH_TITLES[event].format(name=actor.display_name or "Someone"),
            "body": share.title,
        },
    )
