from typing import Any

from django.db import DatabaseError, connection
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode
from core.openapi import document_operation
from core.views import PublicView


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(PublicView):
    @document_operation(
        "getHealth",
        responses={200: HealthSerializer},
        errors=[ErrorCode.SERVICE_UNAVAILABLE],
        is_public=True,
    )
    def get(self, request: Request) -> Response:
        """Check that the server can query its database."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error
        return Response({"status": "ok"})
