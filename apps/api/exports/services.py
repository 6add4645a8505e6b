from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_users
from core.errors import ApiError, ErrorCode
from core.publishing import publish_on_commit
from core.rate_limits import lock_quota
from exports import tasks
from exports.models import DataExport

EXPORT_LIFETIME = timedelta(hours=24)


@transaction.atomic
def request_export(*, user: User) -> DataExport:
    lock_users(actor=user)
    lock_quota("exports_per_user", user.id).consume()
    export = DataExport.objects.create(user=user, expires_at=timezone.now() + EXPORT_LIFETIME)
    publish_on_commit(lambda: tasks.write_export_file.delay(export.id))
    return export


def get_export(*, user: User, export_id: UUID) -> DataExport:
    try:
        return DataExport.objects.get(id=export_id, user=user, expires_at__gt=timezone.now())
    except DataExport.DoesNotExist as error:
        raise ApiError(ErrorCode.NOT_FOUND) from error


def expire_exports(*, user: User) -> None:
    """Deleting a file cannot be rolled back, so a task does it after the commit."""
    if DataExport.objects.filter(user=user).update(expires_at=timezone.now()):
        publish_on_commit(tasks.purge_expired_exports.delay)
