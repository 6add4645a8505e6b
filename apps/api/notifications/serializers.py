from typing import Any

from rest_framework import serializers

from notifications.live_updates import LiveEventType


class LiveAuthenticationSerializer(serializers.Serializer[Any]):
    """The client's first message on the WebSocket at /ws."""

    token = serializers.CharField()


class LiveEventSerializer(serializers.Serializer[Any]):
    """A server message on the WebSocket at /ws. Either type means: fetch shares by cursor."""

    type = serializers.ChoiceField(LiveEventType.choices)
