from typing import Any

from rest_framework import serializers

from accounts.models import Session
from accounts.serializers import BlockSerializer, UserSerializer
from core.serializers import InstantField
from exports.models import DataExport, DataExportStatus
from shares.serializers import ShareSerializer


class DataExportSerializer(serializers.Serializer[DataExport]):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(DataExportStatus.choices)
    createdAt = InstantField(source="created_at")
    expiresAt = InstantField(source="expires_at")


class ExportedSessionSerializer(serializers.Serializer[Session]):
    pushPlatform = serializers.CharField(source="push_platform")
    createdAt = InstantField(source="created_at")
    expiresAt = InstantField(source="expires_at")


class AccountDataSerializer(serializers.Serializer[Any]):
    """The content of an export file."""

    version = serializers.IntegerField()
    exportedAt = InstantField(source="exported_at")
    accountCreatedAt = InstantField(source="user.created_at")
    user = UserSerializer()
    sessions = ExportedSessionSerializer(many=True)
    blocks = BlockSerializer(many=True)
    shares = ShareSerializer(many=True)
