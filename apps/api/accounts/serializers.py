from typing import Any

from rest_framework import serializers

from accounts.identifiers import MAX_IDENTIFIER_LENGTH, normalize_identifier
from accounts.models import (
    MAX_DISPLAY_NAME_LENGTH,
    MAX_PUSH_TOKEN_LENGTH,
    Block,
    PushPlatform,
    User,
)
from accounts.services.sign_in import CODE_LENGTH
from core.serializers import InstantField

MAX_IDENTIFIERS_PER_MATCH = 20


class DisplayNameField(serializers.CharField):
    def __init__(self, source: str) -> None:
        super().__init__(
            source=source,
            allow_null=True,
            help_text="Null until the user sets a name, and after account deletion.",
        )

    def to_representation(self, value: str) -> Any:
        return value or None


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    displayName = DisplayNameField(source="display_name")
    email = serializers.CharField(allow_null=True)
    phone = serializers.CharField(allow_null=True)


class UpdateUserSerializer(serializers.Serializer[Any]):
    displayName = serializers.CharField(source="display_name", max_length=MAX_DISPLAY_NAME_LENGTH)

    def validate_displayName(self, value: str) -> str:
        # The name starts push titles, where a line break could imitate another message.
        return " ".join(value.split())


class SignInCodeSerializer(serializers.Serializer[Any]):
    identifier = serializers.CharField(
        max_length=MAX_IDENTIFIER_LENGTH, help_text="An e-mail address or an E.164 phone number."
    )

    def validate_identifier(self, value: str) -> str:
        identifier = normalize_identifier(value)
        if identifier is None:
            raise serializers.ValidationError(
                "Enter an e-mail address, or a phone number with its country code."
            )
        return identifier


class VerifyCodeSerializer(SignInCodeSerializer):
    code = serializers.RegexField(
        f"^[0-9]{{{CODE_LENGTH}}}$",
        error_messages={"invalid": f"Enter the {CODE_LENGTH}-digit code."},
    )


class SessionTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class PushTokenSerializer(serializers.Serializer[Any]):
    platform = serializers.ChoiceField(PushPlatform.choices)
    token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)


class MatchUsersSerializer(serializers.Serializer[Any]):
    identifiers = serializers.ListField(
        child=serializers.CharField(
            max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True, trim_whitespace=False
        ),
        max_length=MAX_IDENTIFIERS_PER_MATCH,
    )


class UserMatchSerializer(serializers.Serializer[Any]):
    identifier = serializers.CharField(help_text="Exactly as it was sent.")
    userId = serializers.UUIDField(source="user_id")


class UserMatchListSerializer(serializers.Serializer[Any]):
    matches = UserMatchSerializer(many=True)


class BlockSerializer(serializers.Serializer[Block]):
    userId = serializers.UUIDField(source="blocked_id")
    displayName = DisplayNameField(source="blocked.display_name")
    createdAt = InstantField(source="created_at")


class BlockListSerializer(serializers.Serializer[Any]):
    blocks = BlockSerializer(many=True)
