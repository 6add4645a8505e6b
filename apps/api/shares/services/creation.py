from typing import Unpack
from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, transaction

from accounts.models import User
from accounts.services.users import is_reachable, lock_users
from core.errors import ApiError, ErrorCode
from core.rate_limits import lock_quota
from shares.events import ShareEvent, enqueue_share_push
from shares.feed import append_to_feeds
from shares.models import Share, ShareContent, ShareStatus
from shares.services.due_dates import clean_due_date


@transaction.atomic
def create_share(
    *, sender: User, share_id: UUID, recipient_id: UUID, **content: Unpack[ShareContent]
) -> tuple[Share, bool]:
    """Return the share and whether it is new. A repeated request changes nothing."""
    locked_users = lock_users(actor=sender, other_ids=[recipient_id])

    existing_share = (
        Share.objects.select_related("sender", "recipient")
        .filter(id=share_id, sender=sender, recipient_id=recipient_id)
        .first()
    )
    if existing_share:
        return existing_share, False

    recipient = locked_users.get(recipient_id)
    if recipient == sender:
        raise ApiError(ErrorCode.RECIPIENT_IS_SENDER)
    if recipient is None or not is_reachable(user=recipient, actor=sender):
        raise ApiError(ErrorCode.RECIPIENT_NOT_FOUND)
    _check_pending_limit(sender, recipient)
    lock_quota("new_shares_per_user", sender.id).consume()

    share = Share(id=share_id, sender=sender, recipient=recipient, **content)
    clean_due_date(share)
    try:
        share.save(force_insert=True)
    except IntegrityError as error:
        raise ApiError(ErrorCode.SHARE_ID_CONFLICT) from error

    append_to_feeds(shares=[share], locked_users=locked_users)
    enqueue_share_push(share=share, event=ShareEvent.CREATED, actor=sender)
    return share, True


def _check_pending_limit(sender: User, recipient: User) -> None:
    limit = settings.MAX_PENDING_SHARES_PER_RECIPIENT
    pending = Share.objects.filter(sender=sender, recipient=recipient, status=ShareStatus.PENDING)
    if pending.count() >= limit:
        raise ApiError(
            ErrorCode.TOO_MANY_PENDING_SHARES,
            f"This person already has {limit} of your tasks waiting for an answer.",
        )
