from datetime import timedelta

from tests.client import get_error
from tests.endpoints import fetch_cursor, send_reminder, update_share
from tests.messages import list_push_events


def test_reminder_sends_a_push(sender, recipient, share):
    send_reminder(sender, share)

    assert list_push_events(recipient) == ["reminded"]


def test_polling_recipient_fetches_the_reminder(clock, sender, recipient, share):
    cursor = fetch_cursor(recipient)

    send_reminder(sender, share)

    assert recipient.get("/shares", {"since": cursor}).json()["shares"] == [
        {**share, "remindedAt": "2027-01-15T09:00:00.000Z", "revision": 2}
    ]


def test_second_reminder_within_an_hour_is_refused(clock, sender, share):
    send_reminder(sender, share)
    clock.shift(timedelta(minutes=59))

    assert get_error(send_reminder(sender, share)) == (409, "remind_too_soon")


def test_reminder_is_allowed_again_after_an_hour(clock, sender, share):
    send_reminder(sender, share)
    clock.shift(timedelta(hours=1))

    assert send_reminder(sender, share).status_code == 200


def test_recipient_cannot_remind(recipient, share):
    assert get_error(send_reminder(recipient, share)) == (403, "wrong_role")


def test_closed_share_cannot_be_reminded(sender, recipient, share):
    update_share(recipient, share, status="declined")

    assert get_error(send_reminder(sender, share)) == (409, "wrong_state")
