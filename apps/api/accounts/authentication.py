from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import User
from accounts.tokens import ActiveSession, find_session


class AuthenticatedRequest(Request):
    """The type of a request that passed SessionTokenAuthentication."""

    user: User
    auth: ActiveSession


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, ActiveSession] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(token=token)
        if session is None:
            raise AuthenticationFailed
        return session.user, session
