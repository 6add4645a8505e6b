from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User
from notifications import outbox
from notifications.live_updates import publish_sessions_revoked

SESSION_ID_CLAIM = "sid"


def create_session(*, user: User) -> Session:
    return Session.objects.create(user=user, expires_at=timezone.now() + settings.SESSION_LIFETIME)


def issue_token(*, session: Session) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def find_session(*, token: str) -> Session | None:
    """Return the session of `token`, or None if the token is invalid, expired or revoked."""
    try:
        # simplejwt annotates the encoded string as a Token.
        session_id = AccessToken(token).get(SESSION_ID_CLAIM)  # type: ignore[arg-type]
        session = Session.objects.select_related("user").get(id=session_id)
    except (TokenError, Session.DoesNotExist):
        return None
    # A sign-in that overlaps an account's deletion can leave a session behind.
    if session.user.deleted_at or session.expires_at <= timezone.now():
        return None
    return session


def extend_session(*, session: Session) -> None:
    expires_at = timezone.now() + settings.SESSION_LIFETIME
    Session.objects.filter(id=session.id).update(expires_at=expires_at)


def revoke_session(*, session: Session) -> None:
    _revoke_sessions(session.user, session.user.sessions.filter(id=session.id))


def revoke_other_sessions(*, session: Session) -> None:
    _revoke_sessions(session.user, session.user.sessions.exclude(id=session.id))


def revoke_all_sessions(*, user: User) -> None:
    _revoke_sessions(user, user.sessions.all())


@transaction.atomic
def set_push_token(*, session: Session, platform: str, token: str) -> None:
    if (session.push_platform, session.push_token) == (platform, token):
        return
    # A device that signed out offline left a session that would keep receiving its pushes.
    Session.objects.filter(push_token=token).update(push_platform="", push_token="")
    Session.objects.filter(id=session.id).update(push_platform=platform, push_token=token)
    outbox.enqueue_push_registration(user_id=session.user_id, platform=platform, token=token)


def purge_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()


def _revoke_sessions(user: User, sessions: QuerySet[Session]) -> None:
    session_ids = list(sessions.values_list("id", flat=True))
    Session.objects.filter(id__in=session_ids).delete()
    publish_sessions_revoked(user_id=user.id, session_ids=session_ids)
