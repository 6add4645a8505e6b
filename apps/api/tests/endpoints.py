import uuid


def send_share(sender, recipient, **fields):
    body = {"id": str(uuid.uuid4()), "toUserId": recipient.user_id, "title": "Buy stamps", **fields}
    return sender.post("/shares", body)


def update_share(client, share, **fields):
    return client.patch(f"/shares/{share['id']}", fields)


def send_reminder(client, share):
    return client.post(f"/shares/{share['id']}/remind")


def list_shares(client):
    return client.get("/shares").json()["shares"]


def fetch_cursor(client):
    return client.get("/shares").json()["cursor"]


def block_user(client, blocked):
    return client.put(f"/users/me/blocks/{blocked.user_id}")


def match_users(client, *identifiers):
    return client.post("/users/match", {"identifiers": identifiers})
