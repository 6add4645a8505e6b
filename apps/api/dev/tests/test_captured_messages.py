import json
from unittest.mock import ANY

import pytest

from accounts.tests.sign_in import post_code_request
from tests.endpoints import send_share

pytestmark = pytest.mark.urls("dev.urls")


def test_messages_are_filtered_by_normalized_identifier(client):
    post_code_request("alex@example.com")
    post_code_request("+12025550143")

    response = client.get("/dev/messages", {"recipient": "+1 202 555 0143"})

    assert response.json() == [{"channel": "sms", "recipient": "+12025550143", "body": ANY}]


def test_pushes_are_listed_by_user_id_oldest_first(client, sender, recipient):
    send_share(sender, recipient, title="First")
    send_share(sender, recipient, title="Second")

    messages = client.get("/dev/messages", {"recipient": recipient.user_id}).json()

    assert [json.loads(message["body"])["body"] for message in messages] == ["First", "Second"]
