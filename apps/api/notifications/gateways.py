"""The SMS and push interfaces. SMS_GATEWAY and PUSH_GATEWAY in settings select their backends."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any, Protocol, cast
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string


class DeliveryError(Exception):
    """`reason` is logged, so it must not contain the message's content or recipient."""

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


@dataclass(frozen=True)
class PushToken:
    user_id: UUID
    platform: str
    token: str


class SmsGateway(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise DeliveryError."""


class PushGateway(Protocol):
    def register(self, token: PushToken) -> None:
        """Announce a device's new push token, or raise DeliveryError."""

    def send(self, user_id: UUID, payload: Mapping[str, object]) -> None:
        """Send `payload` to every device of `user_id`, or raise DeliveryError."""


def get_sms_gateway() -> SmsGateway:
    return cast(SmsGateway, _create_gateway(settings.SMS_GATEWAY))


def get_push_gateway() -> PushGateway:
    return cast(PushGateway, _create_gateway(settings.PUSH_GATEWAY))


def _create_gateway(config: Mapping[str, Any] | None) -> object:
    # An operator can remove a gateway while its messages are pending.
    if config is None:
        raise DeliveryError("the gateway is not configured", is_permanent=True)
    return import_string(config["BACKEND"])(**config.get("OPTIONS", {}))
