import logging
from collections.abc import Callable

from django.db import transaction
from kombu.exceptions import OperationalError
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)


def publish_on_commit(publish: Callable[[], object]) -> None:
    """Call `publish` after the commit. A Redis outage does not fail the committed request."""

    def publish_or_log() -> None:
        try:
            publish()
        except (OperationalError, RedisError) as error:
            logger.warning("Could not publish to Redis: %s", error)

    transaction.on_commit(publish_or_log)
