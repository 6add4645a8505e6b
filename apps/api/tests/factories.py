import uuid

from accounts.models import User
from accounts.services.sessions import create_session
from accounts.tokens import issue_token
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
