from celery import shared_task

from notifications import delivery


@shared_task
def deliver_message(message_id: int) -> None:
    delivery.deliver_message(message_id=message_id)


@shared_task
def enqueue_due_messages() -> None:
    """Enqueue the retries that are due, and the messages whose task Redis never delivered."""
    for message_id in delivery.list_due_message_ids():
        deliver_message.delay(message_id)


@shared_task
def purge_expired_messages() -> None:
    delivery.purge_expired_messages()
