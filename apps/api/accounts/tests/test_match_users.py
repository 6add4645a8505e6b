from tests.client import get_error
from tests.endpoints import match_users


def test_matches_echo_identifiers_as_sent(sender, recipient, unrelated_user):
    response = match_users(sender, " Maya@Example.com", "+1 202 555 0143")

    assert response.json()["matches"] == [
        {"identifier": " Maya@Example.com", "userId": recipient.user_id},
        {"identifier": "+1 202 555 0143", "userId": unrelated_user.user_id},
    ]


def test_unknown_and_invalid_identifiers_are_omitted(sender, recipient):
    response = match_users(sender, "nobody@example.com", "ask reception", "", "maya@example.com")

    assert [match["userId"] for match in response.json()["matches"]] == [recipient.user_id]


def test_accented_address_does_not_match_the_unaccented_one(sender, recipient):
    assert match_users(sender, "maya@exämple.com", "mäya@example.com").json() == {"matches": []}


def test_more_than_20_identifiers_are_refused(sender):
    response = match_users(sender, *["maya@example.com"] * 21)

    assert get_error(response) == (400, "validation_failed")


def test_more_than_300_identifiers_an_hour_are_refused(sender):
    for _ in range(15):
        assert match_users(sender, *["maya@example.com"] * 20).status_code == 200

    assert get_error(match_users(sender, "maya@example.com")) == (429, "rate_limited")
