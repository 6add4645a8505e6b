from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from accounts.models import Block, User
from core.errors import ApiError, ErrorCode


def lock_users(*, actor: User, other_ids: Iterable[UUID] = ()) -> dict[UUID, User]:
    """Lock the rows of `actor` and `other_ids` until the next commit, and return those that exist.

    Every write to a share starts here. Locking in id order rules out deadlocks.
    """
    queryset = User.objects.select_for_update().filter(id__in=[actor.id, *other_ids])
    users = {user.id: user for user in queryset.order_by("id")}
    # The account can be deleted between the request's authentication and this lock.
    if users[actor.id].deleted_at:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED)
    return users


def is_reachable(*, user: User, actor: User) -> bool:
    """Return False for a deleted account and for one that blocks `actor`, without distinction."""
    return (
        user.deleted_at is None and not Block.objects.filter(blocker=user, blocked=actor).exists()
    )


@transaction.atomic
def set_display_name(*, user: User, display_name: str) -> None:
    lock_users(actor=user)
    user.display_name = display_name
    user.save(update_fields=["display_name"])
