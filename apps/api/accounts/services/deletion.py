from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from accounts.models import Block, SignInCode, User
from accounts.services.sessions import revoke_all_sessions
from exports.services import expire_exports
from notifications import outbox
from shares.services.closing import close_open_shares, lock_open_share_participants

# The other participants' devices have this long to fetch the final status of each share.
DELETED_ACCOUNT_RETENTION = timedelta(days=30)


def delete_account(*, user: User) -> None:
    with lock_open_share_participants(user=user) as locked_users:
        close_open_shares(user=user, locked_users=locked_users)
        revoke_all_sessions(user=user)
        _erase_personal_data(user)


def purge_deleted_accounts() -> None:
    """Delete the anonymized user rows past their retention, and by cascade their shares."""
    User.objects.filter(deleted_at__lte=timezone.now() - DELETED_ACCOUNT_RETENTION).delete()


def _erase_personal_data(user: User) -> None:
    expire_exports(user=user)
    outbox.discard_messages(recipients=[str(user.id), str(user.identifier)])
    SignInCode.objects.filter(identifier=user.identifier).delete()
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()
    User.objects.filter(id=user.id).update(
        identifier=None, display_name="", deleted_at=timezone.now()
    )
