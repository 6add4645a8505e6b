import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import ValidationError

from accounts.tokens import ActiveSession, find_session
from core.serializers import validate_input
from notifications.live_updates import LiveEventType, get_group_name
from notifications.serializers import LiveAuthenticationSerializer

CLOSE_CODE_NOT_AUTHENTICATED = 4401
CLOSE_CODE_TIMEOUT = 4408


class LiveUpdateConsumer(AsyncWebsocketConsumer):
    """Takes the token in the first message, because URLs are written to proxy logs."""

    session: ActiveSession | None = None
    close_timer: asyncio.Task[None]

    async def connect(self) -> None:
        self._start_close_timer(settings.WEBSOCKET_AUTH_TIMEOUT_SECONDS)
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session is not None:
            return
        self.close_timer.cancel()
        self.session = await database_sync_to_async(_authenticate_message)(text_data or "")
        if self.session is None:
            await self.close(CLOSE_CODE_NOT_AUTHENTICATED)
            return
        await self.channel_layer.group_add(get_group_name(self.session.user.id), self.channel_name)
        await self._send_event(LiveEventType.READY)
        self._start_close_timer(settings.WEBSOCKET_MAX_AGE_SECONDS)

    async def disconnect(self, code: int) -> None:
        self.close_timer.cancel()
        if self.session is not None:
            group_name = get_group_name(self.session.user.id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def handle_shares_changed(self, event: dict[str, Any]) -> None:
        await self._send_event(LiveEventType.SHARES_CHANGED)

    async def handle_sessions_revoked(self, event: dict[str, Any]) -> None:
        if self.session is not None and str(self.session.id) in event["session_ids"]:
            await self.close(CLOSE_CODE_NOT_AUTHENTICATED)

    async def _send_event(self, event_type: LiveEventType) -> None:
        await self.send(json.dumps({"type": event_type}))

    def _start_close_timer(self, timeout_seconds: float) -> None:
        async def close_after_timeout() -> None:
            await asyncio.sleep(timeout_seconds)
            await self.close(CLOSE_CODE_TIMEOUT)

        self.close_timer = asyncio.create_task(close_after_timeout())


def _authenticate_message(text: str) -> ActiveSession | None:
    try:
        message = validate_input(LiveAuthenticationSerializer, json.loads(text))
    except (ValueError, RecursionError, ValidationError):
        return None
    return find_session(token=message["token"])
