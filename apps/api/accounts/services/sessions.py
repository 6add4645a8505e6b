from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import Session, User
from accounts.tokens import ActiveSession
from notifications import outbox
from notifications.live_updates import publish_sessions_revoked


def create_session(*, user: User) -> ActiveSession:
    session = user.sessions.create(expires_at=timezone.now() + settings.SESSION_LIFETIME)
    return ActiveSession(session.id, user)


def extend_session(*, session: ActiveSession) -> None:
    expires_at = timezone.now() + settings.SESSION_LIFETIME
    Session.objects.filter(id=session.id).update(expires_at=expires_at)


def revoke_session(*, session: ActiveSession) -> None:
    _revoke_sessions(session.user, session.user.sessions.filter(id=session.id))


def revoke_other_sessions(*, session: ActiveSession) -> None:
    _revoke_sessions(session.user, session.user.sessions.exclude(id=session.id))


def revoke_all_sessions(*, user: User) -> None:
    _revoke_sessions(user, user.sessions.all())


@transaction.atomic
def set_push_token(*, session: ActiveSession, platform: str, token: str) -> None:
    if Session.objects.filter(id=session.id, push_platform=platform, push_token=token).exists():
        return
    # A device that signed out offline left a session that would keep receiving its pushes.
    Session.objects.filter(push_token=token).update(push_platform="", push_token="")
    Session.objects.filter(id=session.id).update(push_platform=platform, push_token=token)
    outbox.enqueue_push_registration(user_id=session.user.id, platform=platform, token=token)


def purge_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()


def _revoke_sessions(user: User, sessions: QuerySet[Session]) -> None:
    session_ids = list(sessions.values_list("id", flat=True))
    Session.objects.filter(id__in=session_ids).delete()
    publish_sessions_revoked(user_id=user.id, session_ids=session_ids)
