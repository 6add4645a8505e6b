from uuid import UUID

from celery import shared_task

from exports import files


@shared_task
def write_export_file(export_id: UUID) -> None:
    files.write_export_file(export_id=export_id)


@shared_task
def enqueue_pending_exports() -> None:
    """Enqueue the exports whose task failed or was lost."""
    for export_id in files.list_pending_export_ids():
        write_export_file.delay(export_id)


@shared_task
def purge_expired_exports() -> None:
    files.purge_expired_exports()
