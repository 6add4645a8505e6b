import pytest

from notifications.models import OutgoingMessage
from tests.client import get_error
from tests.endpoints import list_shares, send_share, update_share
from tests.messages import list_pushes

SHARE_ID = "5f0c7f0e-6f0b-4d7c-9d55-0a3a1c2b9e41"


def test_new_share_is_returned_with_both_participants(clock, sender, recipient):
    response = send_share(
        sender,
        recipient,
        id=SHARE_ID,
        title="Buy stamps",
        note="Second class",
        dueAt="2027-01-16T17:30:00.000Z",
        hasTime=True,
        reminderOn=True,
    )

    assert response.status_code == 201
    assert response.json() == {
        "id": SHARE_ID,
        "fromUserId": sender.user_id,
        "fromDisplayName": "Alex Rivera",
        "toUserId": recipient.user_id,
        "toDisplayName": "Maya Klein",
        "title": "Buy stamps",
        "note": "Second class",
        "dueAt": "2027-01-16T17:30:00.000Z",
        "hasTime": True,
        "reminderOn": True,
        "status": "pending",
        "revision": 1,
        "remindedAt": None,
        "createdAt": "2027-01-15T09:00:00.000Z",
        "updatedAt": "2027-01-15T09:00:00.000Z",
    }


def test_title_is_trimmed(sender, recipient):
    assert send_share(sender, recipient, title="  Buy stamps ").json()["title"] == "Buy stamps"


def test_due_at_is_converted_to_utc(sender, recipient):
    response = send_share(sender, recipient, dueAt="2027-01-16T18:30:00+01:00", hasTime=True)

    assert response.json()["dueAt"] == "2027-01-16T17:30:00.000Z"


def test_recipient_gets_a_push(sender, recipient):
    send_share(sender, recipient, id=SHARE_ID)

    assert list_pushes(recipient) == [
        {
            "shareId": SHARE_ID,
            "event": "created",
            "revision": 1,
            "title": "Alex Rivera sent you a task",
            "body": "Buy stamps",
        }
    ]


def test_new_share_stores_no_push_without_a_gateway(settings, sender, recipient):
    settings.PUSH_GATEWAY = None

    assert send_share(sender, recipient).status_code == 201
    assert not OutgoingMessage.objects.exists()


def test_repeated_id_returns_the_current_share(sender, recipient, share):
    accepted_share = update_share(recipient, share, status="accepted").json()

    response = send_share(sender, recipient, id=share["id"], title="Changed")

    assert (response.status_code, response.json()) == (200, accepted_share)


def test_repeated_id_sends_no_push(sender, recipient, share):
    send_share(sender, recipient, id=share["id"])

    assert list_pushes(recipient) == []


def test_id_cannot_be_reused_for_another_recipient(sender, unrelated_user, share):
    response = send_share(sender, unrelated_user, id=share["id"])

    assert get_error(response) == (409, "share_id_conflict")


@pytest.mark.parametrize(
    ("field", "text"),
    [
        pytest.param("title", "a" * 199 + "🎉", id="longest title"),
        pytest.param("note", "🎉" * 10_000, id="longest note"),
        pytest.param("note", "  Second class\n", id="whitespace around a note"),
        pytest.param("title", "'; -- <b>{name}</b> 100%s \\", id="metacharacters"),
    ],
)
def test_text_reaches_the_recipient_unchanged(sender, recipient, field, text):
    send_share(sender, recipient, **{field: text})

    assert list_shares(recipient)[0][field] == text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("title", "a" * 200 + "🎉", id="title of 201 code points"),
        pytest.param("title", " \n", id="blank title"),
        pytest.param("title", "a\x00b", id="NUL in title"),
        pytest.param("note", "a" * 10_001, id="note of 10,001 code points"),
        pytest.param("id", "42", id="id that is no UUID"),
        pytest.param("dueAt", "2027-02-31T00:00:00Z", id="impossible date"),
        pytest.param("dueAt", "2027-01-16T00:00", id="date without an offset"),
        pytest.param("dueAt", "2027-01-16T00:00:00+01:00", id="date-only at local midnight"),
        pytest.param("dueAt", "0999-01-01T00:00:00Z", id="year before 1000"),
        pytest.param("dueAt", "9999-12-31T23:00:00-01:00", id="year after 9999"),
    ],
)
def test_invalid_field_is_refused_by_name(sender, recipient, field, value):
    response = send_share(sender, recipient, **{field: value})

    assert get_error(response) == (400, "validation_failed")
    assert list(response.json()["fields"]) == [field]


def test_refused_share_is_not_stored(sender, recipient):
    send_share(sender, recipient, dueAt="2027-01-16T17:30:00Z", hasTime=False)

    assert list_shares(recipient) == []


def test_share_to_oneself_is_refused(sender):
    assert get_error(send_share(sender, sender)) == (400, "recipient_is_sender")


def test_pending_shares_to_one_recipient_are_limited(settings, sender, recipient, share):
    settings.MAX_PENDING_SHARES_PER_RECIPIENT = 1

    assert get_error(send_share(sender, recipient)) == (409, "too_many_pending_shares")


def test_answered_shares_do_not_count_as_pending(settings, sender, recipient, share):
    settings.MAX_PENDING_SHARES_PER_RECIPIENT = 1
    update_share(recipient, share, status="accepted")

    assert send_share(sender, recipient).status_code == 201


def test_pending_limit_does_not_affect_other_senders(settings, unrelated_user, recipient, share):
    settings.MAX_PENDING_SHARES_PER_RECIPIENT = 1

    assert send_share(unrelated_user, recipient).status_code == 201


@pytest.fixture
def _allow_one_share_an_hour(settings):
    _, window, unit = settings.RATE_LIMITS["new_shares_per_user"]
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "new_shares_per_user": (1, window, unit)}


@pytest.mark.usefixtures("_allow_one_share_an_hour")
def test_new_shares_are_rate_limited(sender, unrelated_user, share):
    assert get_error(send_share(sender, unrelated_user)) == (429, "rate_limited")


@pytest.mark.usefixtures("_allow_one_share_an_hour")
def test_repeated_id_is_not_rate_limited(sender, recipient, share):
    assert send_share(sender, recipient, id=share["id"]).status_code == 200
