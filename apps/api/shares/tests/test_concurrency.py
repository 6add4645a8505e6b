import uuid
from collections import Counter
from functools import partial
from threading import Event

import pytest

from shares.models import Share
from tests.concurrency import run_concurrently
from tests.endpoints import list_shares, send_reminder, send_share, update_share
from tests.factories import create_account
from tests.messages import list_push_events

pytestmark = pytest.mark.django_db(transaction=True)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_duplicate_posts_create_one_share(sender, recipient):
    send = partial(send_share, sender, recipient, id=str(uuid.uuid4()))

    responses = run_concurrently([send] * 20)

    assert count_statuses(responses) == {201: 1, 200: 19}
    assert len(list_shares(recipient)) == 1


def test_duplicate_posts_send_one_push(sender, recipient):
    run_concurrently([partial(send_share, sender, recipient, id=str(uuid.uuid4()))] * 20)

    assert list_push_events(recipient) == ["created"]


def test_one_id_from_different_senders_creates_one_share():
    share_id = str(uuid.uuid4())
    sends = [partial(send_share, create_account(), create_account(), id=share_id) for _ in range(5)]

    assert count_statuses(run_concurrently(sends)) == {201: 1, 409: 4}


def test_accept_and_cancel_apply_in_one_of_the_two_serial_orders(sender, recipient):
    outcomes = set()
    for _ in range(20):
        share = send_share(sender, recipient).json()
        accept = partial(update_share, recipient, share, status="accepted")
        cancel = partial(update_share, sender, share, status="cancelled")

        accept_response, _ = run_concurrently([accept, cancel])

        stored_share = Share.objects.get(id=share["id"])
        outcomes.add((accept_response.status_code, stored_share.status, stored_share.revision))

    assert outcomes <= {(200, "cancelled", 3), (409, "cancelled", 2)}


def test_duplicate_reminders_send_one_push(sender, recipient, share):
    run_concurrently([partial(send_reminder, sender, share)] * 10)

    assert list_push_events(recipient) == ["reminded"]


def test_shares_in_opposite_directions_do_not_deadlock(sender, recipient):
    sends = [partial(send_share, sender, recipient), partial(send_share, recipient, sender)] * 10

    assert count_statuses(run_concurrently(sends)) == {201: 20}


def test_paging_during_writes_misses_no_change(settings, recipient):
    settings.SHARE_PAGE_SIZE = 3
    senders = [create_account() for _ in range(6)]
    writes_finished = Event()
    fetched_revisions = {}

    def send_and_edit_shares(sender):
        for _ in range(8):
            update_share(sender, send_share(sender, recipient).json(), title="Edited")

    def run_writers():
        try:
            run_concurrently([partial(send_and_edit_shares, sender) for sender in senders])
        finally:
            writes_finished.set()

    def read_pages():
        page = {"cursor": "", "hasMore": True}
        is_after_writes = False
        while page["hasMore"] or not is_after_writes:
            is_after_writes = writes_finished.is_set()
            page = recipient.get("/shares", {"since": page["cursor"]}).json()
            fetched_revisions.update({share["id"]: share["revision"] for share in page["shares"]})

    run_concurrently([run_writers, read_pages])

    assert list(fetched_revisions.values()) == [2] * 48
