import uuid

from accounts.models import User
from accounts.services.sessions import create_session, issue_token
from tests.client import ApiClient


class SignedInClient(ApiClient):
    """A client with a new session of `user`."""

    def __init__(self, user):
        super().__init__()
        self.user = user
        self.user_id = str(user.id)
        self.token = issue_token(session=create_session(user=user))
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")


def generate_email():
    return f"{uuid.uuid4().hex}@example.com"


def create_account(identifier=None, display_name=""):
    user = User.objects.create(identifier=identifier or generate_email(), display_name=display_name)
    return SignedInClient(user)


def send_share(sender, recipient, **fields):
    body = {"id": str(uuid.uuid4()), "toUserId": recipient.user_id, "title": "Buy stamps", **fields}
    return sender.post("/shares", body)


def update_share(client, share, **fields):
    return client.patch(f"/shares/{share['id']}", fields)


def send_reminder(client, share):
    return client.post(f"/shares/{share['id']}/remind")


def list_shares(client):
    return client.get("/shares").json()["shares"]


def block_user(client, blocked):
    return client.put(f"/users/me/blocks/{blocked.user_id}")


def match_users(client, *identifiers):
    return client.post("/users/match", {"identifiers": identifiers})
