"""Holds the messages that the fakes capture, in this process's memory."""

import logging
import re
from dataclasses import dataclass
from typing import Literal

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CapturedMessage:
    channel: Literal["email", "sms", "push"]
    recipient: str
    body: str


_messages: list[CapturedMessage] = []


def capture_message(message: CapturedMessage) -> None:
    _messages.append(message)
    logger.info("%s to %s: %s", message.channel, message.recipient, " ".join(message.body.split()))


def list_messages(recipient: str = "") -> list[CapturedMessage]:
    """Return the messages to `recipient`, or all of them if it is empty, oldest first."""
    return [message for message in _messages if not recipient or message.recipient == recipient]


def clear_messages() -> None:
    _messages.clear()


def extract_code(text: str) -> str:
    codes: list[str] = re.findall(r"\b\d{6}\b", text)
    return codes[0]
