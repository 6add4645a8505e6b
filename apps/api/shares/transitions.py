"""The share status state machine."""

from enum import Enum, auto
from typing import NamedTuple

from core.errors import ApiError, ErrorCode
from shares.events import ShareEvent
from shares.models import ShareStatus


class Role(Enum):
    SENDER = auto()
    RECIPIENT = auto()


class Transition(NamedTuple):
    role: Role
    source: ShareStatus
    target: ShareStatus
    event: ShareEvent


TRANSITIONS = [
    Transition(Role.RECIPIENT, ShareStatus.PENDING, ShareStatus.ACCEPTED, ShareEvent.ACCEPTED),
    Transition(Role.RECIPIENT, ShareStatus.PENDING, ShareStatus.DECLINED, ShareEvent.DECLINED),
    Transition(Role.RECIPIENT, ShareStatus.ACCEPTED, ShareStatus.DONE, ShareEvent.DONE),
    Transition(Role.RECIPIENT, ShareStatus.ACCEPTED, ShareStatus.DECLINED, ShareEvent.DECLINED),
    Transition(Role.RECIPIENT, ShareStatus.DONE, ShareStatus.ACCEPTED, ShareEvent.REOPENED),
    Transition(Role.SENDER, ShareStatus.PENDING, ShareStatus.CANCELLED, ShareEvent.CANCELLED),
    Transition(Role.SENDER, ShareStatus.ACCEPTED, ShareStatus.CANCELLED, ShareEvent.CANCELLED),
]

TARGET_STATUSES = sorted({transition.target.value for transition in TRANSITIONS})


def resolve_transition(*, role: Role, source: str, target: str) -> Transition | None:
    """Return None for a repeated request, in which `source` already equals `target`."""
    candidates = [
        transition
        for transition in TRANSITIONS
        if transition.role == role and transition.target == target
    ]
    if not candidates:
        raise ApiError(ErrorCode.WRONG_ROLE)
    if source == target:
        return None
    for transition in candidates:
        if transition.source == source:
            return transition
    raise ApiError(ErrorCode.WRONG_STATE)
