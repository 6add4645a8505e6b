from dev import inbox
from dev.inbox import extract_code
from tests.client import ApiClient

EMAIL = "jose@example.com"
CLIENT_ADDRESS = "192.0.2.1"
OTHER_CLIENT_ADDRESS = "192.0.2.2"


def post_code_request(identifier=EMAIL, address=CLIENT_ADDRESS, **extra):
    return ApiClient().post(
        "/auth/request", {"identifier": identifier}, REMOTE_ADDR=address, **extra
    )


def receive_code(identifier=EMAIL, address=CLIENT_ADDRESS):
    assert post_code_request(identifier, address).status_code == 204
    return extract_code(inbox.list_messages()[-1].body)


def verify_code(code, identifier=EMAIL, address=CLIENT_ADDRESS):
    body = {"identifier": identifier, "code": code}
    return ApiClient().post("/auth/verify", body, REMOTE_ADDR=address)


def sign_in(identifier):
    return verify_code(receive_code(identifier), identifier).json()


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
