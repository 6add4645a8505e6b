from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from notifications.serializers import LiveAuthenticationSerializer, LiveEventSerializer
from shares.serializers import PushPayloadSerializer


def add_message_components(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: object
) -> dict[str, Any]:
    """Add the WebSocket and push messages, which no HTTP operation references."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = APIView(request=None)
    inspector.resolve_serializer(LiveAuthenticationSerializer, "request")
    inspector.resolve_serializer(LiveEventSerializer, "response")
    inspector.resolve_serializer(PushPayloadSerializer, "response")
    return {**result, "components": generator.registry.build({})}
