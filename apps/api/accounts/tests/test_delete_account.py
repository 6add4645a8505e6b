from datetime import timedelta
from functools import partial
from io import StringIO

import pytest
from django.core.management import call_command

from accounts import tasks
from accounts.tests.sign_in import receive_code, sign_in
from shares.models import OPEN_STATUSES, Share
from tests.client import get_error
from tests.concurrency import run_concurrently
from tests.endpoints import block_user, fetch_cursor, list_shares, send_share, update_share
from tests.factories import SignedInClient, create_account
from tests.messages import list_pushes


def dump_database():
    output = StringIO()
    call_command("dumpdata", stdout=output)
    return output.getvalue()


def test_deletion_revokes_every_session(sender):
    other_device = SignedInClient(sender.user)

    sender.delete("/users/me")

    assert sender.get("/users/me").status_code == 401
    assert other_device.get("/users/me").status_code == 401


def test_recipient_fetches_the_cancellation_of_a_deleted_senders_share(sender, recipient, share):
    cursor = fetch_cursor(recipient)

    sender.delete("/users/me")

    [fetched_share] = recipient.get("/shares", {"since": cursor}).json()["shares"]
    assert (fetched_share["status"], fetched_share["revision"]) == ("cancelled", 2)


def test_deletion_pushes_the_cancellation_without_the_name(sender, recipient, share):
    sender.delete("/users/me")

    assert list_pushes(recipient) == [
        {
            "shareId": share["id"],
            "event": "cancelled",
            "revision": 2,
            "title": "Someone cancelled a task",
            "body": "Buy stamps",
        }
    ]


def test_deletion_declines_received_open_shares(sender, recipient, share):
    update_share(recipient, share, status="accepted")

    recipient.delete("/users/me")

    assert list_shares(sender)[0]["status"] == "declined"


def test_deletion_keeps_the_status_of_done_shares(sender, recipient, share):
    update_share(recipient, share, status="accepted")
    update_share(recipient, share, status="done")

    recipient.delete("/users/me")

    assert list_shares(sender)[0]["status"] == "done"


def test_no_table_keeps_the_identifier_name_or_push_token(sender, share):
    receive_code("alex@example.com")
    sender.put("/users/me/push-token", {"platform": "ios", "token": "alex-device"})

    sender.delete("/users/me")

    assert "alex" not in dump_database().lower()


def test_deletion_removes_the_account_from_block_lists(sender, recipient):
    block_user(recipient, sender)

    sender.delete("/users/me")

    assert recipient.get("/users/me/blocks").json() == {"blocks": []}


def test_deleted_account_receives_no_shares(sender, recipient):
    recipient.delete("/users/me")

    assert get_error(send_share(sender, recipient)) == (404, "recipient_not_found")


def test_same_identifier_starts_a_new_account(sender):
    sender.delete("/users/me")

    assert sign_in("alex@example.com")["user"]["id"] != sender.user_id


@pytest.mark.parametrize(("age_days", "expected_share_count"), [(29, 1), (30, 0)])
def test_shares_of_a_deleted_account_are_purged_after_30_days(
    clock, sender, recipient, share, age_days, expected_share_count
):
    sender.delete("/users/me")
    clock.shift(timedelta(days=age_days))

    tasks.purge_deleted_accounts()

    assert len(list_shares(recipient)) == expected_share_count


@pytest.mark.django_db(transaction=True)
def test_shares_sent_during_deletion_do_not_stay_open(recipient):
    sends = [partial(send_share, create_account(), recipient) for _ in range(10)]

    run_concurrently([*sends, partial(recipient.delete, "/users/me"), *sends])

    assert not Share.objects.filter(status__in=OPEN_STATUSES).exists()
