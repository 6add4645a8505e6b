from contextlib import contextmanager

from redis import Redis

from dev.stack.processes import LOOPBACK, wait_until
from tests.endpoints import list_shares, send_share, update_share
from tests.integration.client import receive_event


@contextmanager
def stop_redis(stack):
    redis = stack.processes["redis"]
    redis.stop()
    try:
        yield
    finally:
        redis.start()
        redis.wait_for_port(stack.redis_port)


def test_share_is_created_while_redis_is_down(stack, sender, recipient):
    with stop_redis(stack):
        response = send_share(sender, recipient)

        assert response.status_code == 201
        assert list_shares(recipient) == [response.json()]


def test_push_is_sent_after_redis_restarts(stack, sender, recipient):
    with stop_redis(stack):
        share = send_share(sender, recipient).json()
        # The scheduler must also recover from a run that failed during the outage.
        scheduler_log = stack.processes["scheduler"].log_path
        failure_count = scheduler_log.read_text().count("ERROR")
        wait_until(lambda: scheduler_log.read_text().count("ERROR") > failure_count)

    assert [push["shareId"] for push in recipient.wait_for_pushes()] == [share["id"]]


def test_open_socket_receives_events_after_redis_restarts(stack, sender, recipient):
    with recipient.open_socket() as socket:
        with stop_redis(stack):
            share = send_share(sender, recipient).json()
        with Redis(LOOPBACK, stack.redis_port) as redis:
            wait_until(lambda: redis.pubsub_channels(f"*{recipient.user_id}"))

        update_share(sender, share, title="Buy envelopes")

        assert receive_event(socket) == {"type": "shares_changed"}
