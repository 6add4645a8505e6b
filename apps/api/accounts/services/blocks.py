from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts.models import Block, User
from accounts.services.users import lock_users
from core.errors import ApiError, ErrorCode
from shares.services.closing import decline_pending_shares


def list_blocks(*, user: User) -> QuerySet[Block]:
    return user.blocks.select_related("blocked").order_by("-created_at")


@transaction.atomic
def block_user(*, user: User, blocked_id: UUID) -> None:
    locked_users = lock_users(actor=user, other_ids=[blocked_id])
    blocked = locked_users.get(blocked_id)
    if blocked is None or blocked.deleted_at or blocked == user:
        raise ApiError(ErrorCode.NOT_FOUND)
    Block.objects.get_or_create(blocker=user, blocked=blocked)
    decline_pending_shares(recipient=user, sender=blocked, locked_users=locked_users)


def unblock_user(*, user: User, blocked_id: UUID) -> None:
    user.blocks.filter(blocked_id=blocked_id).delete()
