"""Local servers that record what the production mail backend and gateways send."""

import json
from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any, Self

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.inbox import extract_code
from dev.stack.processes import LOOPBACK, find_free_port, wait_until


class SmtpReceiver:
    def __init__(self) -> None:
        self.port = find_free_port()
        # The latest message to each address.
        self.messages: dict[str, Message] = {}
        # SMTP replies with which to refuse the next recipients.
        self.failure_replies: deque[str] = deque()
        self._controller = Controller(self, LOOPBACK, self.port, server_hostname="localhost")

    def __enter__(self) -> Self:
        self._controller.start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._controller.stop()

    def wait_for_code(self, address: str) -> str:
        wait_until(lambda: address in self.messages)
        return extract_code(self.messages[address]["Subject"])

    async def handle_RCPT(  # noqa: N802
        self, server: object, session: object, envelope: Envelope, address: str, options: object
    ) -> str:
        if self.failure_replies:
            return self.failure_replies.popleft()
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: object, session: object, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        for address in envelope.rcpt_tos:
            self.messages[address] = message_from_bytes(content, policy=policy.default)
        return "250 OK"


@dataclass(frozen=True)
class WebhookRequest:
    headers: Message
    body: bytes


class WebhookReceiver(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((LOOPBACK, 0), _WebhookHandler)
        self.url = f"http://{LOOPBACK}:{self.server_port}/"
        self.requests: list[WebhookRequest] = []
        # HTTP statuses with which to refuse the next requests, which are not recorded.
        self.failure_statuses: deque[int] = deque()

    def __enter__(self) -> Self:
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.05}).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.shutdown()
        self.server_close()

    def list_events(self, **expected_fields: str) -> list[dict[str, Any]]:
        events = [json.loads(request.body) for request in self.requests]
        return [event for event in events if expected_fields.items() <= event.items()]


class _WebhookHandler(BaseHTTPRequestHandler):
    server: WebhookReceiver

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        if self.server.failure_statuses:
            self.send_response_only(self.server.failure_statuses.popleft())
        else:
            self.server.requests.append(WebhookRequest(self.headers, body))
            self.send_response_only(204)
        self.end_headers()
