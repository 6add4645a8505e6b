import pytest

from accounts.models import SignInCode
from accounts.tests.sign_in import EMAIL, OTHER_CLIENT_ADDRESS, post_code_request, receive_code
from dev import inbox
from tests.client import get_error


@pytest.mark.parametrize(
    ("identifier", "expected_channel", "expected_recipient"),
    [
        (" Jose@Example.COM ", "email", "jose@example.com"),
        ("jose@exämple.com", "email", "jose@xn--exmple-cua.com"),
        ("+44 (0)20 7946 0958", "sms", "+442079460958"),
    ],
)
def test_code_goes_to_the_normalized_identifier(identifier, expected_channel, expected_recipient):
    post_code_request(identifier)

    [message] = inbox.list_messages()
    assert (message.channel, message.recipient) == (expected_channel, expected_recipient)


def test_known_and_unknown_identifiers_get_the_same_response(sender):
    known = post_code_request("alex@example.com")
    unknown = post_code_request("nobody@example.com")

    assert known.status_code == unknown.status_code == 204
    assert known.serialize() == unknown.serialize()


@pytest.mark.parametrize(
    "identifier",
    [
        "jose",
        "jose@localhost",
        "josé@example.com",
        "=?utf-8?q?jose?=@example.com",
        "jose@example.com\nBcc: other@example.com",
        "jose@example.com, other@example.com",
        "020 7946 0958",
        "+1202555",
    ],
)
def test_invalid_identifier_is_refused(identifier):
    assert get_error(post_code_request(identifier)) == (400, "validation_failed")


def test_phone_is_refused_without_an_sms_gateway(settings):
    settings.SMS_GATEWAY = None

    assert get_error(post_code_request("+12025550143")) == (400, "phone_sign_in_unavailable")


def test_codes_are_random():
    codes = {receive_code(address=f"192.0.2.{index}") for index in range(5)}

    assert len(codes) > 1


def test_code_is_not_stored_in_plain_text():
    code = receive_code()

    assert code not in SignInCode.objects.values_list().get()


def test_resend_within_30_seconds_is_refused(clock):
    post_code_request()
    clock.shift(29)

    assert get_error(post_code_request()) == (429, "rate_limited")


def test_refused_resend_reports_the_remaining_time(clock):
    post_code_request()
    clock.shift(20)

    response = post_code_request()

    assert response.headers["Retry-After"] == "10"
    assert response.json()["message"] == (
        "The limit is 1 code in 30 seconds. Try again in 10 seconds."
    )


def test_sixth_code_in_an_hour_is_refused(clock):
    for _ in range(5):
        receive_code()
        clock.shift(30)

    assert get_error(post_code_request()) == (429, "rate_limited")


def test_refused_resends_do_not_count_toward_the_hourly_limit(clock):
    for _ in range(10):
        post_code_request()
    clock.shift(30)

    assert post_code_request().status_code == 204


def test_thirty_first_code_from_one_address_is_refused():
    for index in range(30):
        receive_code(f"user{index}@example.com")

    assert get_error(post_code_request()) == (429, "rate_limited")


def test_resend_limit_is_separate_for_each_client_address():
    post_code_request(EMAIL, OTHER_CLIENT_ADDRESS)

    assert post_code_request().status_code == 204


def test_addresses_in_one_ipv6_network_share_a_limit():
    post_code_request(address="2001:db8::1")

    assert post_code_request(address="2001:db8::2").status_code == 429


def test_forwarded_address_is_ignored_without_a_proxy():
    post_code_request(HTTP_X_FORWARDED_FOR="198.51.100.1")

    assert post_code_request(HTTP_X_FORWARDED_FOR="198.51.100.2").status_code == 429


def test_only_the_address_appended_by_the_proxy_is_trusted(settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    post_code_request(HTTP_X_FORWARDED_FOR="198.51.100.1, 203.0.113.7")

    assert post_code_request(HTTP_X_FORWARDED_FOR="198.51.100.2, 203.0.113.7").status_code == 429
