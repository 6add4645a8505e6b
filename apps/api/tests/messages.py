import json

from dev import inbox


def list_pushes(client):
    return [json.loads(message.body) for message in inbox.list_messages(client.user_id)]


def list_push_events(client):
    return [push["event"] for push in list_pushes(client)]
