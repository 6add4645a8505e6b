"""Publishes events to a user's sockets. Delivery is best effort, because clients also poll."""

from collections.abc import Collection, Mapping
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import models

from core.publishing import publish_on_commit


class LiveEventType(models.TextChoices):
    READY = "ready"
    SHARES_CHANGED = "shares_changed"


def get_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_shares_changed(*, user_ids: Collection[UUID]) -> None:
    _publish_event(user_ids, {"type": "handle_shares_changed"})


def publish_sessions_revoked(*, user_id: UUID, session_ids: Collection[UUID]) -> None:
    event = {"type": "handle_sessions_revoked", "session_ids": list(map(str, session_ids))}
    _publish_event([user_id], event)


def _publish_event(user_ids: Collection[UUID], event: Mapping[str, object]) -> None:
    """`event["type"]` names the method of LiveUpdateConsumer that receives the event."""

    async def send_to_groups() -> None:
        layer = channel_layers[DEFAULT_CHANNEL_LAYER]
        for user_id in user_ids:
            await layer.group_send(get_group_name(user_id), dict(event))

    publish_on_commit(async_to_sync(send_to_groups))
