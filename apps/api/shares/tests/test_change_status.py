import pytest

from shares.models import Share
from tests.client import get_error
from tests.endpoints import update_share
from tests.messages import list_push_events, list_pushes

# Each tuple is (source status, target status, push event).
RECIPIENT_TRANSITIONS = [
    ("pending", "accepted", "accepted"),
    ("pending", "declined", "declined"),
    ("accepted", "done", "done"),
    ("accepted", "declined", "declined"),
    ("done", "accepted", "reopened"),
]


def attempt_transition(client, share, source, target):
    Share.objects.filter(id=share["id"]).update(status=source)
    return update_share(client, share, status=target)


@pytest.mark.parametrize(("source", "target"), [row[:2] for row in RECIPIENT_TRANSITIONS])
def test_recipient_transition_sets_the_status(recipient, share, source, target):
    assert attempt_transition(recipient, share, source, target).json()["status"] == target


@pytest.mark.parametrize(("source", "target", "expected_event"), RECIPIENT_TRANSITIONS)
def test_recipient_transition_notifies_the_sender(
    sender, recipient, share, source, target, expected_event
):
    attempt_transition(recipient, share, source, target)

    assert list_push_events(sender) == [expected_event]


@pytest.mark.parametrize("source", ["pending", "accepted"])
def test_sender_cancels_an_open_share(sender, share, source):
    assert attempt_transition(sender, share, source, "cancelled").json()["status"] == "cancelled"


@pytest.mark.parametrize("source", ["pending", "accepted"])
def test_cancellation_notifies_the_recipient(sender, recipient, share, source):
    attempt_transition(sender, share, source, "cancelled")

    assert list_push_events(recipient) == ["cancelled"]


def test_push_carries_the_new_revision(sender, recipient, share):
    response = update_share(recipient, share, status="accepted")

    assert list_pushes(sender)[0]["revision"] == response.json()["revision"] == 2


def test_transition_sets_updated_at(clock, recipient, share):
    clock.shift(60)

    response = update_share(recipient, share, status="accepted")

    assert response.json()["updatedAt"] == "2027-01-15T09:01:00.000Z"


def test_repeated_transition_returns_the_unchanged_share(recipient, share):
    first_response = update_share(recipient, share, status="declined")

    second_response = update_share(recipient, share, status="declined")

    assert second_response.json() == first_response.json()


def test_repeated_transition_sends_one_push(sender, recipient, share):
    update_share(recipient, share, status="declined")
    update_share(recipient, share, status="declined")

    assert list_push_events(sender) == ["declined"]


@pytest.mark.parametrize("target", ["accepted", "declined", "done"])
def test_sender_cannot_answer(sender, share, target):
    assert get_error(update_share(sender, share, status=target)) == (403, "wrong_role")


def test_recipient_cannot_cancel(recipient, share):
    assert get_error(update_share(recipient, share, status="cancelled")) == (403, "wrong_role")


@pytest.mark.parametrize(
    ("source", "target"),
    [
        ("pending", "done"),
        ("done", "declined"),
        ("declined", "accepted"),
        ("declined", "done"),
        ("cancelled", "accepted"),
        ("cancelled", "declined"),
        ("cancelled", "done"),
    ],
)
def test_other_recipient_transitions_conflict(recipient, share, source, target):
    assert get_error(attempt_transition(recipient, share, source, target)) == (409, "wrong_state")


@pytest.mark.parametrize("source", ["declined", "done"])
def test_closed_share_cannot_be_cancelled(sender, share, source):
    assert get_error(attempt_transition(sender, share, source, "cancelled")) == (409, "wrong_state")


def test_share_cannot_return_to_pending(recipient, share):
    assert get_error(update_share(recipient, share, status="pending")) == (400, "validation_failed")
