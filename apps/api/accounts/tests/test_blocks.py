import uuid

import pytest

from tests.client import get_error
from tests.endpoints import (
    block_user,
    list_shares,
    match_users,
    send_reminder,
    send_share,
    update_share,
)
from tests.messages import list_pushes


@pytest.fixture
def share_accepted_before_block(sender, recipient, share):
    update_share(recipient, share, status="accepted")
    block_user(recipient, sender)
    return share


def test_block_is_listed_with_the_senders_name(clock, sender, recipient):
    block_user(recipient, sender)

    assert recipient.get("/users/me/blocks").json()["blocks"] == [
        {
            "userId": sender.user_id,
            "displayName": "Alex Rivera",
            "createdAt": "2027-01-15T09:00:00.000Z",
        }
    ]


def test_repeated_block_is_listed_once(sender, recipient):
    block_user(recipient, sender)
    block_user(recipient, sender)

    assert len(recipient.get("/users/me/blocks").json()["blocks"]) == 1


def test_block_is_not_listed_for_the_blocked_sender(sender, recipient):
    block_user(recipient, sender)

    assert sender.get("/users/me/blocks").json() == {"blocks": []}


def test_blocked_sender_does_not_match_the_blocker(sender, recipient):
    block_user(recipient, sender)

    assert match_users(sender, "maya@example.com").json() == {"matches": []}


def test_other_users_still_match_the_blocker(sender, recipient, unrelated_user):
    block_user(recipient, sender)

    assert len(match_users(unrelated_user, "maya@example.com").json()["matches"]) == 1


def test_blocker_and_missing_account_refuse_a_share_identically(sender, recipient):
    block_user(recipient, sender)

    blocked_response = send_share(sender, recipient)
    missing_response = send_share(sender, recipient, toUserId=str(uuid.uuid4()))

    assert get_error(blocked_response) == (404, "recipient_not_found")
    assert blocked_response.serialize() == missing_response.serialize()


def test_block_declines_only_that_senders_pending_shares(sender, recipient, unrelated_user):
    send_share(sender, recipient, title="Pending")
    accepted_share = send_share(sender, recipient, title="Accepted").json()
    update_share(recipient, accepted_share, status="accepted")
    send_share(unrelated_user, recipient, title="Other sender")

    block_user(recipient, sender)

    statuses = {share["title"]: share["status"] for share in list_shares(recipient)}
    assert statuses == {"Pending": "declined", "Accepted": "accepted", "Other sender": "pending"}


def test_block_pushes_each_decline_without_the_name(sender, recipient, share):
    send_share(sender, recipient)

    block_user(recipient, sender)

    assert [push["title"] for push in list_pushes(sender)] == ["Someone declined your task"] * 2


def test_blocked_sender_cannot_edit(sender, share_accepted_before_block):
    response = update_share(sender, share_accepted_before_block, title="Read this")

    assert get_error(response) == (404, "recipient_not_found")


def test_blocked_sender_cannot_remind(sender, share_accepted_before_block):
    response = send_reminder(sender, share_accepted_before_block)

    assert get_error(response) == (404, "recipient_not_found")


def test_blocked_sender_can_cancel(sender, share_accepted_before_block):
    response = update_share(sender, share_accepted_before_block, status="cancelled")

    assert response.json()["status"] == "cancelled"


def test_blocked_sender_cancels_without_a_push(sender, recipient, share_accepted_before_block):
    update_share(sender, share_accepted_before_block, status="cancelled")

    assert list_pushes(recipient) == []


def test_blocked_sender_is_deleted_without_a_push(sender, recipient, share_accepted_before_block):
    sender.delete("/users/me")

    assert list_pushes(recipient) == []


def test_blocked_sender_fetches_the_completion(sender, recipient, share_accepted_before_block):
    update_share(recipient, share_accepted_before_block, status="done")

    assert list_shares(sender)[0]["status"] == "done"


def test_unblocked_sender_can_send_again(sender, recipient):
    block_user(recipient, sender)

    recipient.delete(f"/users/me/blocks/{sender.user_id}")

    assert send_share(sender, recipient).status_code == 201


def test_blocked_sender_cannot_remove_the_block(sender, recipient):
    block_user(recipient, sender)

    sender.delete(f"/users/me/blocks/{sender.user_id}")
    sender.delete(f"/users/me/blocks/{recipient.user_id}")

    assert send_share(sender, recipient).status_code == 404


def test_user_cannot_block_themselves(sender):
    assert get_error(block_user(sender, sender)) == (404, "not_found")


def test_missing_user_cannot_be_blocked(sender):
    assert get_error(sender.put(f"/users/me/blocks/{uuid.uuid4()}")) == (404, "not_found")
