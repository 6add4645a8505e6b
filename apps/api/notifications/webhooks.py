"""Gateways that post signed JSON to a URL of the operator's. docs/deployment.md has the format."""

import hashlib
import hmac
import json
import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cache
from uuid import UUID

import httpx
from django.utils import timezone

from accounts.models import Session
from notifications.gateways import DeliveryError, PushGateway, PushToken, SmsGateway

TIMEOUT_SECONDS = 10
RETRYABLE_CLIENT_ERRORS = {408, 429}


@cache
def _get_http_client() -> httpx.Client:
    # Created on first use, so that forked workers do not share connections.
    return httpx.Client(timeout=TIMEOUT_SECONDS)


@dataclass(frozen=True)
class Webhook:
    url: str
    secret: str = field(repr=False)

    def post_event(self, event: Mapping[str, object]) -> None:
        body = json.dumps(event)
        timestamp = str(int(time.time()))
        signature = hmac.new(self.secret.encode(), f"{timestamp}.{body}".encode(), hashlib.sha256)
        headers = {
            "Content-Type": "application/json",
            "Offhand-Timestamp": timestamp,
            "Offhand-Signature": f"v1={signature.hexdigest()}",
        }
        try:
            response = _get_http_client().post(self.url, content=body, headers=headers)
        except httpx.RequestError as error:
            raise DeliveryError(type(error).__name__, is_permanent=False) from error
        if not response.is_success:
            status = response.status_code
            is_permanent = response.is_client_error and status not in RETRYABLE_CLIENT_ERRORS
            raise DeliveryError(f"HTTP status {status}", is_permanent=is_permanent)


class WebhookSmsGateway(Webhook, SmsGateway):
    def send(self, phone: str, text: str) -> None:
        self.post_event({"type": "sms.send", "phone": phone, "text": text})


class WebhookPushGateway(Webhook, PushGateway):
    def register(self, token: PushToken) -> None:
        device = {"platform": token.platform, "token": token.token}
        self.post_event({"type": "push.register", "userId": str(token.user_id), "device": device})

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        # Read at send time, so that a retry does not reach a device that has signed out since.
        sessions = Session.objects.filter(user_id=user_id, expires_at__gt=timezone.now())
        devices = [
            {"platform": session.push_platform, "token": session.push_token}
            for session in sessions.exclude(push_token="")
        ]
        self.post_event(
            {"type": "push.send", "userId": str(user_id), "devices": devices, "payload": payload}
        )
