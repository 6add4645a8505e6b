from datetime import time

from accounts.models import Block, User
from core.errors import ApiError, ErrorCode
from shares.models import Share


def is_reachable(*, user: User, actor: User) -> bool:
    """Return False for a deleted account and for one that blocks `actor`, without distinction."""
    return (
        user.deleted_at is None and not Block.objects.filter(blocker=user, blocked=actor).exists()
    )


def clean_due_date(share: Share) -> None:
    """Clear `has_time` on an undated share, and require midnight UTC on a date-only one."""
    if share.due_at is None:
        share.has_time = False
    elif not share.has_time and share.due_at.time() != time.min:
        message = "dueAt must be midnight UTC unless hasTime is true."
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields={"dueAt": [message]})
