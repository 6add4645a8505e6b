from celery import shared_task

from core import rate_limits


@shared_task
def purge_expired_counters() -> None:
    rate_limits.purge_expired_counters()
