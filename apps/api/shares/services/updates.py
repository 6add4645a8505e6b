from datetime import timedelta
from typing import Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.users import is_reachable, lock_users
from core.errors import ApiError, ErrorCode
from shares.events import ShareEvent, enqueue_share_push
from shares.feed import append_to_feeds
from shares.models import OPEN_STATUSES, Share, ShareContent
from shares.services.due_dates import clean_due_date
from shares.transitions import Role, resolve_transition

REMIND_INTERVAL = timedelta(hours=1)


@transaction.atomic
def change_status(*, actor: User, share_id: UUID, status: str) -> Share:
    share = _lock_share(actor, share_id)
    role = Role.SENDER if actor == share.sender else Role.RECIPIENT
    transition = resolve_transition(role=role, source=share.status, target=status)
    if transition is None:
        return share

    share.status = transition.target
    _save_revision(share)
    other_user = share.recipient if role is Role.SENDER else share.sender
    if is_reachable(user=other_user, actor=actor):
        enqueue_share_push(share=share, event=transition.event, actor=actor)
    return share


@transaction.atomic
def edit_share(*, actor: User, share_id: UUID, **content: Unpack[ShareContent]) -> Share:
    share = _lock_open_sent_share(actor, share_id)
    previous_content = _get_content(share)
    for name, value in content.items():
        setattr(share, name, value)
    clean_due_date(share)
    if _get_content(share) != previous_content:
        _save_revision(share)
    return share


@transaction.atomic
def remind_recipient(*, actor: User, share_id: UUID) -> Share:
    share = _lock_open_sent_share(actor, share_id)
    now = timezone.now()
    # Not a 429: clients retry that status, which would send an unrequested reminder later.
    if share.reminded_at and now < share.reminded_at + REMIND_INTERVAL:
        raise ApiError(ErrorCode.REMIND_TOO_SOON)
    share.reminded_at = now
    _save_revision(share)
    enqueue_share_push(share=share, event=ShareEvent.REMINDED, actor=actor)
    return share


def _lock_share(actor: User, share_id: UUID) -> Share:
    """Return the share with its participants' rows locked, which excludes every other writer."""
    queryset = Share.objects.filter(id=share_id)
    participant_ids = queryset.values_list("sender_id", "recipient_id").first()
    if participant_ids is None or actor.id not in participant_ids:
        raise ApiError(ErrorCode.NOT_FOUND)
    locked_users = lock_users(actor=actor, other_ids=participant_ids)
    share = queryset.get()
    share.sender = locked_users[share.sender_id]
    share.recipient = locked_users[share.recipient_id]
    return share


def _lock_open_sent_share(actor: User, share_id: UUID) -> Share:
    share = _lock_share(actor, share_id)
    if actor != share.sender:
        raise ApiError(ErrorCode.WRONG_ROLE)
    if share.status not in OPEN_STATUSES:
        raise ApiError(ErrorCode.WRONG_STATE)
    if not is_reachable(user=share.recipient, actor=actor):
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND)
    return share


def _get_content(share: Share) -> dict[str, object]:
    return {name: getattr(share, name) for name in ShareContent.__annotations__}


def _save_revision(share: Share) -> None:
    share.revision += 1
    share.save()
    locked_users = {share.sender_id: share.sender, share.recipient_id: share.recipient}
    append_to_feeds(shares=[share], locked_users=locked_users)
