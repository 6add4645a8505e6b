from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import ANY

import pytest

from accounts.models import User
from accounts.tests.sign_in import (
    EMAIL,
    OTHER_CLIENT_ADDRESS,
    derive_wrong_code,
    receive_code,
    sign_in,
    verify_code,
)
from tests.client import get_error
from tests.concurrency import run_concurrently
from tests.factories import create_account


def submit_wrong_codes(code, attempt_count):
    for _ in range(attempt_count):
        assert get_error(verify_code(derive_wrong_code(code))) == (400, "code_incorrect")


def test_first_email_sign_in_creates_an_unnamed_account():
    assert sign_in(EMAIL)["user"] == {"id": ANY, "displayName": None, "email": EMAIL, "phone": None}


def test_first_phone_sign_in_creates_an_unnamed_account():
    user = sign_in("+12025550143")["user"]

    assert user == {"id": ANY, "displayName": None, "email": None, "phone": "+12025550143"}


def test_sign_in_reaches_the_existing_account_in_any_letter_case(sender):
    assert sign_in("ALEX@example.com")["user"]["id"] == sender.user_id


def test_token_authenticates_requests(client):
    session = sign_in(EMAIL)

    response = client.get("/users/me", HTTP_AUTHORIZATION=f"Bearer {session['token']}")

    assert response.json() == session["user"]


def test_wrong_code_creates_no_account():
    submit_wrong_codes(receive_code(), 1)

    assert not User.objects.exists()


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_works_until_10_minutes_have_passed(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=9, seconds=59))

    assert verify_code(code).status_code == 200


def test_code_expires_after_10_minutes(clock):
    code = receive_code()
    clock.shift(timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_code_works_on_the_fifth_attempt():
    code = receive_code()
    submit_wrong_codes(code, 4)

    assert verify_code(code).status_code == 200


def test_code_is_refused_after_five_wrong_attempts():
    code = receive_code()
    submit_wrong_codes(code, 5)

    assert get_error(verify_code(code)) == (400, "code_attempts_exceeded")


def test_identifier_is_limited_to_50_failed_attempts_a_day():
    for index in range(10):
        submit_wrong_codes(receive_code(address=f"198.51.100.{index}"), 5)

    assert get_error(verify_code(receive_code())) == (429, "rate_limited")


def test_requests_from_other_clients_do_not_invalidate_the_code():
    code = receive_code()
    for index in range(10):
        receive_code(address=f"198.51.100.{index}")

    assert verify_code(code).status_code == 200


def test_code_works_after_the_client_address_changes():
    assert verify_code(receive_code(), address=OTHER_CLIENT_ADDRESS).status_code == 200


def test_accented_domain_signs_in_to_a_separate_account():
    owner = create_account("jose@example.com")

    assert sign_in("jose@exämple.com")["user"]["id"] != owner.user_id


def test_code_for_an_accented_domain_does_not_work_for_the_plain_one():
    create_account("jose@example.com")
    code = receive_code("jose@exämple.com")

    assert get_error(verify_code(code, "jose@example.com")) == (400, "code_expired")


def test_database_distinguishes_accents_in_identifiers():
    create_account("jose@example.com")

    assert not User.objects.filter(identifier="jose@exämple.com").exists()


@pytest.mark.django_db(transaction=True)
def test_only_5_of_50_concurrent_attempts_are_evaluated():
    wrong_code = derive_wrong_code(receive_code())
    attempts = [
        partial(verify_code, wrong_code, address=f"198.51.100.{index}") for index in range(50)
    ]

    errors = Counter(response.json()["code"] for response in run_concurrently(attempts))

    assert errors == {"code_incorrect": 5, "code_attempts_exceeded": 45}


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_code_create_one_session():
    responses = run_concurrently([partial(verify_code, receive_code())] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}
