"""Fixed-window rate limits, counted in MySQL so that they are atomic and independent of Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.template.defaultfilters import pluralize
from django.utils import timezone

from core.errors import ApiError, ErrorCode
from core.hashing import compute_keyed_hash
from core.models import RateLimitCounter


@dataclass(frozen=True)
class Quota:
    counter: RateLimitCounter
    max_count: int
    window: timedelta
    unit: str

    def require_capacity(self, cost: int = 1) -> None:
        if self.counter.count + cost <= self.max_count:
            return
        retry_seconds = max(
            1, math.ceil((self.counter.expires_at - timezone.now()).total_seconds())
        )
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit is {self.max_count} {self.unit} in "
            f"{_format_duration(self.window.total_seconds())}. "
            f"Try again in {_format_duration(retry_seconds)}.",
            headers={"Retry-After": str(retry_seconds)},
        )

    def consume(self, cost: int = 1) -> None:
        self.require_capacity(cost)
        self.counter.count += cost
        self.counter.save()


def lock_quota(limit_name: str, *subject: object) -> Quota:
    """Lock `subject`'s counter for `settings.RATE_LIMITS[limit_name]` until the next commit."""
    max_count, window, unit = settings.RATE_LIMITS[limit_name]
    now = timezone.now()
    key = compute_keyed_hash(limit_name, *subject)
    # A failed INSERT keeps a shared lock, so concurrent get_or_create calls deadlock when they
    # upgrade it. ON DUPLICATE KEY UPDATE takes the exclusive lock directly.
    RateLimitCounter.objects.bulk_create(
        [RateLimitCounter(key=key, limit_name=limit_name, expires_at=now + window)],
        update_conflicts=True,
        update_fields=["limit_name"],
    )
    counter = RateLimitCounter.objects.get(key=key)
    if counter.expires_at <= now:
        counter.count = 0
        counter.expires_at = now + window
    return Quota(counter, max_count, window, unit)


@transaction.atomic
def purge_expired_counters() -> None:
    expired_counters = RateLimitCounter.objects.filter(expires_at__lte=timezone.now())
    # Waiting for a locked counter would deadlock with the request that is renewing it.
    keys = list(expired_counters.select_for_update(skip_locked=True).values_list("key", flat=True))
    RateLimitCounter.objects.filter(key__in=keys).delete()


def _format_duration(seconds: float) -> str:
    if seconds < 60:
        count, unit = math.ceil(seconds), "second"
    elif seconds < 3600:
        count, unit = math.ceil(seconds / 60), "minute"
    else:
        count, unit = math.ceil(seconds / 3600), "hour"
    return f"{count} {unit}{pluralize(count)}"
