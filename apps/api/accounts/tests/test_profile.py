import pytest

from tests.client import get_error


def test_profile_has_the_name_and_identifier(sender):
    assert sender.get("/users/me").json() == {
        "id": sender.user_id,
        "displayName": "Alex Rivera",
        "email": "alex@example.com",
        "phone": None,
    }


def test_display_name_is_saved_on_one_line(sender):
    sender.patch("/users/me", {"displayName": " Álex\n  Rivera 🌿 "})

    assert sender.get("/users/me").json()["displayName"] == "Álex Rivera 🌿"


@pytest.mark.parametrize("display_name", ["", "  ", "x" * 81, None])
def test_invalid_display_name_is_refused(sender, display_name):
    response = sender.patch("/users/me", {"displayName": display_name})

    assert get_error(response) == (400, "validation_failed")


def test_identifier_cannot_be_changed(sender):
    sender.patch("/users/me", {"displayName": "Alex", "email": "other@example.com"})

    assert sender.get("/users/me").json()["email"] == "alex@example.com"
