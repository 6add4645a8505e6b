"""Closes shares in bulk, after a block or an account deletion. Sends no pushes."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_users
from shares.feed import append_to_feeds
from shares.models import OPEN_STATUSES, Share, ShareStatus


def decline_pending_shares(*, recipient: User, sender: User) -> None:
    pending = Share.objects.filter(sender=sender, recipient=recipient, status=ShareStatus.PENDING)
    _close_shares(recipient, pending)


def close_open_shares(*, user: User) -> None:
    is_participant = Q(sender=user) | Q(recipient=user)
    _close_shares(user, Share.objects.filter(is_participant, status__in=OPEN_STATUSES))


def _close_shares(actor: User, queryset: QuerySet[Share]) -> None:
    """Cancel the shares that `actor` sent, and decline those that `actor` received."""
    lock_users(actor=actor, other_ids=_get_participant_ids(queryset))
    # Read again, because a share with a new participant can commit before `actor` is locked.
    shares = list(queryset.all())
    locked_users = lock_users(actor=actor, other_ids=_get_participant_ids(shares))

    changes = {"revision": F("revision") + 1, "updated_at": timezone.now()}
    queryset.filter(sender=actor).update(status=ShareStatus.CANCELLED, **changes)
    queryset.filter(recipient=actor).update(status=ShareStatus.DECLINED, **changes)
    append_to_feeds(shares=shares, locked_users=locked_users)


def _get_participant_ids(shares: Iterable[Share]) -> set[UUID]:
    return {user_id for share in shares for user_id in (share.sender_id, share.recipient_id)}
