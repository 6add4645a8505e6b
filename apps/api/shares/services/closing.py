"""Closes shares in bulk, after a block or an account deletion."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from itertools import chain
from uuid import UUID

from django.db import transaction
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts.models import Block, User
from accounts.services.users import lock_users
from shares.events import ShareEvent, enqueue_anonymous_pushes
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
    _close_shares(open_shares.filter(sender=user), ShareStatus.CANCELLED, user, locked_users)
    _close_shares(open_shares.filter(recipient=user), ShareStatus.DECLINED, user, locked_users)


def decline_pending_shares(
    *, recipient: User, sender: User, locked_users: Mapping[UUID, User]
) -> None:
    pending = Share.objects.filter(sender=sender, recipient=recipient, status=ShareStatus.PENDING)
    _close_shares(pending, ShareStatus.DECLINED, recipient, locked_users)


def _close_shares(
    queryset: QuerySet[Share], status: ShareStatus, actor: User, locked_users: Mapping[UUID, User]
) -> None:
    share_ids = list(queryset.values_list("id", flat=True))
    if not share_ids:
        return
    shares = Share.objects.filter(id__in=share_ids)
    shares.update(status=status, revision=F("revision") + 1, updated_at=timezone.now())
    append_to_feeds(shares=list(shares), locked_users=locked_users)

    blocker_ids = set(Block.objects.filter(blocked=actor).values_list("blocker_id", flat=True))
    pushed_shares = [
        share for share in shares if share.get_other_participant_id(actor) not in blocker_ids
    ]
    # A stored push must not keep the name that an account deletion erases.
    enqueue_anonymous_pushes(shares=pushed_shares, event=ShareEvent(status), actor=actor)


def _filter_open_shares(user: User) -> QuerySet[Share]:
    return Share.objects.filter(Q(sender=user) | Q(recipient=user), status__in=OPEN_STATUSES)


def _get_participant_ids(user: User) -> set[UUID]:
    return set(chain.from_iterable(_filter_open_shares(user).values_list("sender", "recipient")))
