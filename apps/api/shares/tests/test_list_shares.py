import pytest

from tests.client import get_error
from tests.endpoints import fetch_cursor, list_shares, send_share, update_share
from tests.factories import create_account


def get_titles(page):
    return [share["title"] for share in page["shares"]]


def test_both_participants_list_the_share(sender, recipient, share):
    assert list_shares(sender) == list_shares(recipient) == [share]


def test_sender_without_a_name_is_listed_with_null(recipient):
    send_share(create_account(), recipient)

    assert list_shares(recipient)[0]["fromDisplayName"] is None


def test_current_cursor_gives_an_empty_page(recipient, share):
    cursor = fetch_cursor(recipient)

    page = recipient.get("/shares", {"since": cursor}).json()

    assert page == {"shares": [], "cursor": cursor, "hasMore": False}


def test_cursor_gives_each_changed_share_once(sender, recipient, share):
    send_share(sender, recipient, title="Unchanged")
    cursor = fetch_cursor(recipient)
    update_share(sender, share, title="First edit")
    update_share(sender, share, title="Second edit")

    assert get_titles(recipient.get("/shares", {"since": cursor}).json()) == ["Second edit"]


def test_changed_share_moves_to_the_end(sender, recipient, share):
    send_share(sender, recipient, title="Unchanged")

    update_share(sender, share, title="Edited")

    assert get_titles(recipient.get("/shares").json()) == ["Unchanged", "Edited"]


def test_cursor_is_independent_of_the_other_participants_feed(sender, recipient, unrelated_user):
    send_share(sender, unrelated_user)
    send_share(sender, recipient, title="Fetched")
    cursor = fetch_cursor(recipient)

    send_share(sender, recipient, title="New")

    assert get_titles(recipient.get("/shares", {"since": cursor}).json()) == ["New"]


def test_pages_continue_until_has_more_is_false(settings, sender, recipient):
    settings.SHARE_PAGE_SIZE = 2
    for title in "ABCD":
        send_share(sender, recipient, title=title)

    first_page = recipient.get("/shares").json()
    second_page = recipient.get("/shares", {"since": first_page["cursor"]}).json()

    assert (get_titles(first_page), first_page["hasMore"]) == (["A", "B"], True)
    assert (get_titles(second_page), second_page["hasMore"]) == (["C", "D"], False)


def test_empty_cursor_starts_from_the_beginning(recipient, share):
    assert recipient.get("/shares?since=").json()["shares"] == [share]


def test_cursor_ahead_of_the_feed_starts_from_the_beginning(recipient, share):
    assert recipient.get("/shares", {"since": "999"}).json()["shares"] == [share]


@pytest.mark.parametrize("cursor", ["-1", "2027-01-15", "9" * 19])
def test_malformed_cursor_is_refused(recipient, cursor):
    assert get_error(recipient.get("/shares", {"since": cursor})) == (400, "validation_failed")
