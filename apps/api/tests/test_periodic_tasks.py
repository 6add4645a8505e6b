from datetime import timedelta

import pytest

from accounts.models import Session, SignInCode
from accounts.tasks import purge_expired_codes, purge_expired_sessions
from accounts.tests.sign_in import post_code_request
from config import celery_app
from core.models import RateLimitCounter
from core.tasks import purge_expired_counters
from notifications.models import OutgoingMessage
from notifications.tasks import purge_expired_messages


@pytest.mark.parametrize(("offset_seconds", "is_kept"), [(-1, True), (0, False)])
@pytest.mark.parametrize(
    ("model", "purge_rows", "lifetime"),
    [
        (SignInCode, purge_expired_codes, timedelta(minutes=10)),
        (OutgoingMessage, purge_expired_messages, timedelta(minutes=10)),
        (RateLimitCounter, purge_expired_counters, timedelta(hours=1)),
        (Session, purge_expired_sessions, timedelta(days=90)),
    ],
    ids=["codes", "messages", "counters", "sessions"],
)
def test_rows_are_purged_once_they_expire(
    clock, sender, model, purge_rows, lifetime, offset_seconds, is_kept
):
    post_code_request()
    clock.shift(lifetime + timedelta(seconds=offset_seconds))

    purge_rows()

    assert model.objects.exists() == is_kept


def test_schedule_lists_every_purge_and_enqueue_task(settings):
    celery_app.autodiscover_tasks(force=True)

    task_names = {name for name in celery_app.tasks if ".purge_" in name or ".enqueue_" in name}

    assert set(settings.CELERY_BEAT_SCHEDULE) == task_names
