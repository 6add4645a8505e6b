from celery import shared_task
from django.conf import settings

from notifications import delivery


@shared_task
def deliver_message(message_id: int) -> None:
    delivery.deliver_message(message_id=message_id)


@shared_task
def enqueue_due_messages() -> None:
    """Enqueue the retries that are due, and the messages whose task Redis never delivered."""
    for message_id in delivery.list_due_message_ids():
        # The next run enqueues what is still due. Without the expiry, a backlog for a relay that
        # times out would occupy every worker and delay new sign-in codes past their lifetime.
        deliver_message.apply_async((message_id,), expires=settings.OUTBOX_POLL_INTERVAL_SECONDS)


@shared_task
def purge_expired_messages() -> None:
    delivery.purge_expired_messages()
