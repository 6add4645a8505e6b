from datetime import timedelta

import pytest
from django.db import transaction

from accounts.tests.sign_in import CLIENT_ADDRESS, post_code_request
from core.models import RateLimitCounter
from core.rate_limits import lock_quota
from core.tasks import purge_expired_counters
from tests.concurrency import run_concurrently


@pytest.mark.django_db(transaction=True)
def test_purge_skips_an_expired_counter_that_a_request_has_locked(clock):
    post_code_request()
    clock.shift(timedelta(hours=1))

    with transaction.atomic():
        quota = lock_quota("code_requests_per_ip", CLIENT_ADDRESS)
        run_concurrently([purge_expired_counters])

    assert list(RateLimitCounter.objects.all()) == [quota.counter]
