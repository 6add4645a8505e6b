from datetime import timedelta

import jwt
import pytest
from rest_framework_simplejwt.tokens import AccessToken

from tests.client import ApiClient, get_error
from tests.factories import SignedInClient


def get_profile(token):
    return ApiClient().get("/users/me", HTTP_AUTHORIZATION=f"Bearer {token}")


def test_token_expires_after_90_days(clock, sender):
    clock.shift(timedelta(days=90))

    assert get_error(sender.get("/users/me")) == (401, "not_authenticated")


def test_refreshed_token_lasts_another_90_days(clock, sender):
    clock.shift(timedelta(days=89))
    token = sender.post("/auth/refresh").json()["token"]
    clock.shift(timedelta(days=89))

    assert get_profile(token).status_code == 200


def test_used_token_expires_although_its_session_was_extended(clock, sender):
    clock.shift(timedelta(days=89))
    sender.post("/auth/refresh")
    clock.shift(timedelta(days=1))

    assert get_profile(sender.token).status_code == 401


def test_sign_out_revokes_every_token_of_the_session(sender):
    refreshed_token = sender.post("/auth/refresh").json()["token"]

    sender.post("/auth/sign-out")

    assert get_profile(sender.token).status_code == 401
    assert get_profile(refreshed_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(sender):
    other_device = SignedInClient(sender.user)

    sender.post("/auth/sign-out")

    assert other_device.get("/users/me").status_code == 200


def test_signing_out_other_sessions_revokes_them(sender):
    other_device = SignedInClient(sender.user)

    sender.delete("/users/me/other-sessions")

    assert other_device.get("/users/me").status_code == 401


def test_signing_out_other_sessions_keeps_the_current_one(sender):
    sender.delete("/users/me/other-sessions")

    assert sender.get("/users/me").status_code == 200


def test_signing_out_other_sessions_keeps_those_of_other_users(sender, unrelated_user):
    sender.delete("/users/me/other-sessions")

    assert unrelated_user.get("/users/me").status_code == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 64, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_refused(sender, key, algorithm):
    claims = jwt.decode(sender.token, options={"verify_signature": False})

    assert get_profile(jwt.encode(claims, key, algorithm)).status_code == 401


def test_signed_token_without_a_session_id_is_refused(sender):
    sender.post("/auth/sign-out")

    assert get_profile(AccessToken.for_user(sender.user)).status_code == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "two words", "é"])
def test_malformed_token_is_refused(token):
    assert get_error(get_profile(token)) == (401, "not_authenticated")


def test_revoked_token_does_not_prevent_requesting_a_code(sender):
    sender.post("/auth/sign-out")

    assert sender.post("/auth/request", {"identifier": "alex@example.com"}).status_code == 204
