from datetime import time

from core.errors import ApiError, ErrorCode
from shares.models import Share


def clean_due_date(share: Share) -> None:
    """Clear `has_time` on an undated share, and require midnight UTC on a date-only one."""
    if share.due_at is None:
        share.has_time = False
    elif not share.has_time and share.due_at.time() != time.min:
        message = "dueAt must be midnight UTC unless hasTime is true."
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, fields={"dueAt": [message]})
