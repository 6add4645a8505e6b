from unittest.mock import ANY

import pytest

from dev import inbox
from tests.client import get_error
from tests.endpoints import list_shares, send_share, update_share


@pytest.fixture
def timed_share(sender, recipient):
    fields = {"note": "Second class", "dueAt": "2027-01-16T17:30:00Z", "hasTime": True}
    return send_share(sender, recipient, **fields).json()


def test_edit_changes_only_the_sent_fields(sender, recipient, timed_share):
    update_share(sender, timed_share, title="Buy envelopes")

    assert list_shares(recipient) == [
        {**timed_share, "title": "Buy envelopes", "revision": 2, "updatedAt": ANY}
    ]


def test_accepted_share_can_be_edited(sender, recipient, share):
    update_share(recipient, share, status="accepted")

    assert update_share(sender, share, note="First class").json()["note"] == "First class"


def test_edit_sends_no_push(sender, share):
    update_share(sender, share, title="Buy envelopes")

    assert inbox.list_messages() == []


def test_edit_without_a_difference_keeps_the_revision(sender, share):
    assert update_share(sender, share, title="Buy stamps").json() == share


def test_clearing_the_date_clears_has_time(sender, timed_share):
    edited_share = update_share(sender, timed_share, dueAt=None).json()

    assert (edited_share["dueAt"], edited_share["hasTime"]) == (None, False)


def test_invalid_edit_applies_none_of_its_fields(sender, timed_share):
    response = update_share(sender, timed_share, title="Buy envelopes", hasTime=False)

    assert get_error(response) == (400, "validation_failed")
    assert list_shares(sender) == [timed_share]


def test_recipient_cannot_edit(recipient, share):
    assert get_error(update_share(recipient, share, title="Relax")) == (403, "wrong_role")


def test_closed_share_cannot_be_edited(sender, recipient, share):
    update_share(recipient, share, status="declined")

    assert get_error(update_share(sender, share, title="Please")) == (409, "wrong_state")


def test_edit_cannot_change_the_recipient(sender, unrelated_user, share):
    update_share(sender, share, title="Buy envelopes", toUserId=unrelated_user.user_id)

    assert list_shares(sender)[0]["toUserId"] == share["toUserId"]


@pytest.mark.parametrize("fields", [{}, {"status": "cancelled", "title": "Buy envelopes"}])
def test_update_needs_either_a_status_or_edits(sender, share, fields):
    assert get_error(update_share(sender, share, **fields)) == (400, "validation_failed")
