"""Converts between a session and its bearer tokens."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from django.db.models import F
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import User

SESSION_ID_CLAIM = "sid"

# One row for each session. Loading a Session with select_related takes 1.5 times as long.
SESSION_USERS = User.objects.alias(session_id=F("sessions__id")).annotate(
    session_expires_at=F("sessions__expires_at")
)


@dataclass(frozen=True)
class ActiveSession:
    """The id and the user of an unexpired Session row."""

    id: UUID
    user: User


def issue_token(*, session: ActiveSession) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def find_session(*, token: str) -> ActiveSession | None:
    """Return the session of `token`, or None if the token is invalid, expired or revoked."""
    now = timezone.now()
    try:
        access_token = _decode_token(token)
        access_token.check_exp(current_time=now)
        session_id = UUID(access_token[SESSION_ID_CLAIM])
        user = SESSION_USERS.get(session_id=session_id)
    except (TokenError, KeyError, User.DoesNotExist):
        return None
    # A sign-in that overlaps an account's deletion can leave a session behind.
    if user.deleted_at or user.session_expires_at <= now:
        return None
    return ActiveSession(session_id, user)


# A device repeats one token with every poll. An invalid token raises, so it is never cached.
@lru_cache(maxsize=10_000)
def _decode_token(token: str) -> AccessToken:
    """Verify the signature. The caller checks the expiry, which can pass while it is cached."""
    # simplejwt annotates the encoded string as a Token.
    return AccessToken(token)  # type: ignore[arg-type]
