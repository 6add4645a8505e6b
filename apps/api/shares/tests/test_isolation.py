import uuid

import pytest

from tests.client import get_error
from tests.endpoints import list_shares, send_reminder, send_share, update_share


def test_unrelated_user_lists_only_their_own_shares(sender, unrelated_user, share):
    own_share = send_share(sender, unrelated_user).json()

    assert list_shares(unrelated_user) == [own_share]


@pytest.mark.parametrize(
    "fields",
    [{"status": "accepted"}, {"status": "declined"}, {"status": "cancelled"}, {"title": "Changed"}],
)
def test_unrelated_user_cannot_update_a_share(sender, unrelated_user, share, fields):
    response = update_share(unrelated_user, share, **fields)

    assert get_error(response) == (404, "not_found")
    assert list_shares(sender) == [share]


def test_unrelated_and_missing_shares_get_the_same_response(unrelated_user, share):
    existing_response = update_share(unrelated_user, share, status="accepted")
    missing_response = update_share(unrelated_user, {"id": uuid.uuid4()}, status="accepted")

    assert existing_response.serialize() == missing_response.serialize()


def test_unrelated_user_cannot_remind(unrelated_user, share):
    assert get_error(send_reminder(unrelated_user, share)) == (404, "not_found")


def test_reusing_an_id_neither_returns_nor_replaces_the_share(recipient, unrelated_user, share):
    response = send_share(unrelated_user, recipient, id=share["id"], title="Replaced")

    assert get_error(response) == (409, "share_id_conflict")
    assert list_shares(recipient) == [share]
