"""Closes shares in bulk, after a block or an account deletion. Sends no pushes."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_users
from shares.feed import append_to_feeds
from shares.models import OPEN_STATUSES, Share, ShareStatus


@contextmanager
def lock_open_share_participants(*, user: User) -> Iterator[Mapping[UUID, User]]:
    """Open a transaction that locks `user` and the other participant of each open share."""
    while True:
        with transaction.atomic():
            locked_users = lock_users(actor=user, other_ids=_get_participant_ids(user))
            # A share with a new participant can commit before `user` is locked. Locking that
            # participant now would break the lock order, so the transaction starts again.
            if _get_participant_ids(user) <= locked_users.keys():
                yield locked_users
                return


def close_open_shares(*, user: User, locked_users: Mapping[UUID, User]) -> None:
    open_shares = _filter_open_shares(user)
    _close_shares(open_shares.filter(sender=user), ShareStatus.CANCELLED, locked_users)
    _close_shares(open_shares.filter(recipient=user), ShareStatus.DECLINED, locked_users)


def decline_pending_shares(
    *, recipient: User, sender: User, locked_users: Mapping[UUID, User]
) -> None:
    pending = Share.objects.filter(sender=sender, recipient=recipient, status=ShareStatus.PENDING)
    _close_shares(pending, ShareStatus.DECLINED, locked_users)


def _close_shares(
    queryset: QuerySet[Share], status: ShareStatus, locked_users: Mapping[UUID, User]
) -> None:
    if shares := list(queryset):
        queryset.update(status=status, revision=F("revision") + 1, updated_at=timezone.now())
        append_to_feeds(shares=shares, locked_users=locked_users)


def _filter_open_shares(user: User) -> QuerySet[Share]:
    return Share.objects.filter(Q(sender=user) | Q(recipient=user), status__in=OPEN_STATUSES)


def _get_participant_ids(user: User) -> set[UUID]:
    return set(chain.from_iterable(_filter_open_shares(user).values_list("sender", "recipient")))
