"""Writes and deletes export files in the default storage."""

from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework.renderers import JSONRenderer

from accounts.models import User
from accounts.services.blocks import list_blocks
from exports.models import DataExport
from exports.serializers import AccountDataSerializer
from shares.models import Share

FORMAT_VERSION = 1


@transaction.atomic
def write_export_file(*, export_id: UUID) -> None:
    exports = _filter_pending_exports().select_for_update(skip_locked=True)
    export = exports.filter(id=export_id).first()
    if export is not None:
        export.file.save(f"{export.id}.json", ContentFile(_render_account_data(export.user)))


def list_pending_export_ids() -> list[UUID]:
    return list(_filter_pending_exports().values_list("id", flat=True))


def purge_expired_exports() -> None:
    for export in DataExport.objects.filter(expires_at__lte=timezone.now()):
        export.file.delete(save=False)
        export.delete()


def _filter_pending_exports() -> QuerySet[DataExport]:
    return DataExport.objects.filter(file="", expires_at__gt=timezone.now())


def _render_account_data(user: User) -> bytes:
    shares = Share.objects.filter(feed_entries__user=user).select_related("sender", "recipient")
    serializer = AccountDataSerializer(
        {
            "version": FORMAT_VERSION,
            "exported_at": timezone.now(),
            "user": user,
            "sessions": user.sessions.order_by("created_at"),
            "blocks": list_blocks(user=user),
            "shares": shares.order_by("created_at"),
        }
    )
    return bytes(JSONRenderer().render(serializer.data, renderer_context={"indent": 2}))
