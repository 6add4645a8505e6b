from celery import shared_task

from accounts.services import deletion, sessions, sign_in


@shared_task
def purge_expired_codes() -> None:
    sign_in.purge_expired_codes()


@shared_task
def purge_expired_sessions() -> None:
    sessions.purge_expired_sessions()


@shared_task
def purge_deleted_accounts() -> None:
    deletion.purge_deleted_accounts()
