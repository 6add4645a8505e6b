import itertools
import json
from contextlib import contextmanager

import httpx
from websockets.sync.client import connect

from dev.stack.processes import LOOPBACK, wait_until
from dev.stack.runner import PROXY_HEADERS
from tests.factories import generate_email

TIMEOUT_SECONDS = 30

_client_indexes = itertools.count(1)


class StackClient(httpx.Client):
    """Sends requests as Caddy forwards them, each client from its own IP address."""

    def __init__(self, stack):
        super().__init__(
            base_url=f"http://{LOOPBACK}:{stack.http_port}",
            headers={**PROXY_HEADERS, "X-Forwarded-For": f"192.0.2.{next(_client_indexes)}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        self.stack = stack

    # These signatures match ApiClient's, so that tests.endpoints works with both clients.
    def post(self, path, body=None):
        return super().post(path, json=body)

    def patch(self, path, body):
        return super().patch(path, json=body)

    def sign_in_by_email(self):
        email = generate_email()
        self.post("/auth/request", {"identifier": email}).raise_for_status()
        self.verify_code(email, self.stack.smtp.wait_for_code(email))

    def verify_code(self, identifier, code):
        response = self.post("/auth/verify", {"identifier": identifier, "code": code})
        session = response.raise_for_status().json()
        self.code = code
        self.token = session["token"]
        self.user_id = session["user"]["id"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    @contextmanager
    def open_socket(self):
        with connect(self.stack.websocket_url, proxy=None) as socket:
            socket.send(json.dumps({"token": self.token}))
            assert receive_event(socket) == {"type": "ready"}
            yield socket

    def wait_for_pushes(self):
        webhook = self.stack.webhook
        events = wait_until(lambda: webhook.list_events(type="push.send", userId=self.user_id))
        return [event["payload"] for event in events]


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))
