import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tests.endpoints import send_share, update_share
from tests.factories import SignedInClient

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect()


@pytest.fixture
def other_device(recipient):
    return SignedInClient(recipient.user)


async def authenticate_socket(socket, client):
    await socket.send_json_to({"token": client.token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_recipient_receives_an_event_for_a_new_share(socket, sender, recipient):
    await authenticate_socket(socket, recipient)

    await database_sync_to_async(send_share)(sender, recipient)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "shares_changed"}


async def test_sender_receives_an_event_for_a_status_change(socket, sender, recipient, share):
    await authenticate_socket(socket, sender)

    await database_sync_to_async(update_share)(recipient, share, status="accepted")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "shares_changed"}


async def test_unrelated_user_receives_no_event(socket, sender, recipient, unrelated_user):
    await authenticate_socket(socket, unrelated_user)

    await database_sync_to_async(send_share)(sender, recipient)

    assert await socket.receive_nothing()


async def test_unauthenticated_socket_receives_no_event(socket, sender, recipient):
    await database_sync_to_async(send_share)(sender, recipient)

    assert await socket.receive_nothing()


@pytest.mark.parametrize("text", ['{"token": "a.b.c"}', '{"token": null}', "null", "[]", "hello"])
async def test_invalid_first_message_closes_the_socket(socket, text):
    await socket.send_to(text)

    assert await receive_close_code(socket) == 4401


async def test_binary_first_message_closes_the_socket(socket):
    await socket.send_to(bytes_data=b"\xff")

    assert await receive_close_code(socket) == 4401


async def test_socket_without_a_token_times_out(settings):
    settings.WEBSOCKET_AUTH_TIMEOUT_SECONDS = 0.01
    socket = WebsocketCommunicator(application, "/ws")

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4408


async def test_authenticated_socket_closes_at_its_maximum_age(settings, socket, recipient):
    settings.WEBSOCKET_MAX_AGE_SECONDS = 0.01

    await authenticate_socket(socket, recipient)

    assert await receive_close_code(socket) == 4408


async def test_handshake_at_an_unknown_path_is_refused():
    is_connected, _ = await WebsocketCommunicator(application, "/WS").connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_revoking_the_session_closes_its_socket(socket, recipient, other_device):
    await authenticate_socket(socket, recipient)

    await database_sync_to_async(other_device.delete)("/users/me/other-sessions")

    assert await receive_close_code(socket) == 4401


async def test_sign_out_on_another_device_keeps_the_socket_open(socket, recipient, other_device):
    await authenticate_socket(socket, recipient)

    await database_sync_to_async(other_device.post)("/auth/sign-out")

    assert await socket.receive_nothing()
