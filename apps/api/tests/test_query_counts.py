from unittest.mock import Mock

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.endpoints import block_user, fetch_cursor, send_reminder, send_share, update_share
from tests.factories import create_account

REQUESTS = {
    "list": lambda sender, recipient, share: recipient.get("/shares"),
    "create": lambda sender, recipient, share: send_share(sender, recipient),
    "accept": lambda sender, recipient, share: update_share(recipient, share, status="accepted"),
    "edit": lambda sender, recipient, share: update_share(sender, share, title="Edited"),
    "remind": lambda sender, recipient, share: send_reminder(sender, share),
    "block": lambda sender, recipient, share: block_user(recipient, sender),
    "export": lambda sender, recipient, share: recipient.post("/users/me/exports"),
    "delete account": lambda sender, recipient, share: recipient.delete("/users/me"),
}


def count_queries(send_request, shares_per_source):
    """Give a recipient shares from one sender and as many from distinct senders, then count."""
    sender, recipient = create_account(), create_account()
    for _ in range(shares_per_source):
        send_share(create_account(), recipient)
        share = send_share(sender, recipient).json()

    with CaptureQueriesContext(connection) as queries:
        assert send_request(sender, recipient, share).status_code < 300
    return len(queries)


@pytest.mark.parametrize("name", REQUESTS)
def test_query_count_is_constant_in_the_number_of_shares(monkeypatch, name):
    # Tests run tasks eagerly, which would add the worker's queries for each push.
    monkeypatch.setattr("notifications.delivery.deliver_message", Mock())

    assert count_queries(REQUESTS[name], 10) == count_queries(REQUESTS[name], 1) > 0


def test_poll_without_changes_runs_one_query(django_assert_num_queries, recipient, share):
    cursor = fetch_cursor(recipient)

    with django_assert_num_queries(1):
        recipient.get("/shares", {"since": cursor})


def test_poll_with_changes_runs_two_queries(django_assert_num_queries, recipient, share):
    with django_assert_num_queries(2):
        recipient.get("/shares")
