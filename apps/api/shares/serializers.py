from typing import Any

from rest_framework import serializers

from accounts.serializers import DisplayNameField
from core.serializers import InstantField
from shares.events import ShareEvent
from shares.feed import FeedPage
from shares.models import MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, Share, ShareStatus
from shares.transitions import TARGET_STATUSES

DUE_AT_HELP = "An instant if `hasTime` is true; otherwise midnight UTC of the calendar day."


class ShareSerializer(serializers.Serializer[Share]):
    id = serializers.UUIDField()
    fromUserId = serializers.UUIDField(source="sender_id")
    fromDisplayName = DisplayNameField(source="sender_name")
    toUserId = serializers.UUIDField(source="recipient_id")
    toDisplayName = DisplayNameField(source="recipient_name")
    title = serializers.CharField()
    note = serializers.CharField(help_text="Empty if the task has no note.")
    dueAt = InstantField(source="due_at", allow_null=True, help_text=DUE_AT_HELP)
    hasTime = serializers.BooleanField(source="has_time")
    reminderOn = serializers.BooleanField(source="reminder_on")
    status = serializers.ChoiceField(ShareStatus.choices)
    revision = serializers.IntegerField(help_text="Starts at 1 and grows by 1 with every change.")
    remindedAt = InstantField(
        source="reminded_at", allow_null=True, help_text="The time of the sender's last Remind."
    )
    createdAt = InstantField(source="created_at")
    updatedAt = InstantField(source="updated_at")

    def to_representation(self, instance: object) -> dict[str, Any]:
        # Every source is one attribute, so DRF's slower lookup of paths and callables is skipped.
        data = {}
        for name, field in self.fields.items():
            value = getattr(instance, str(field.source))
            data[name] = None if value is None else field.to_representation(value)
        return data


class SharePageQuerySerializer(serializers.Serializer[Any]):
    since = serializers.RegexField(
        "^[0-9]{1,18}$",
        required=False,
        help_text="The previous response's `cursor`. Omit it to start from the beginning.",
    )

    def validate_since(self, value: str) -> int:
        return int(value)


class SharePageSerializer(serializers.Serializer[FeedPage]):
    shares = ShareSerializer(many=True)
    cursor = serializers.CharField(help_text="Opaque, and valid for this account only.")
    hasMore = serializers.BooleanField(source="has_more")


class ShareContentSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)
    note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True, trim_whitespace=False
    )
    dueAt = InstantField(source="due_at", required=False, allow_null=True, help_text=DUE_AT_HELP)
    hasTime = serializers.BooleanField(source="has_time", required=False)
    reminderOn = serializers.BooleanField(source="reminder_on", required=False)


class CreateShareSerializer(ShareContentSerializer):
    id = serializers.UUIDField(source="share_id")
    toUserId = serializers.UUIDField(source="recipient_id")
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class UpdateShareSerializer(ShareContentSerializer):
    """Either `status` alone, or one or more of the other fields."""

    status = serializers.ChoiceField(TARGET_STATUSES, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs or ("status" in attrs and len(attrs) > 1):
            raise serializers.ValidationError("Send either status alone or the edited fields.")
        return attrs


class PushPayloadSerializer(serializers.Serializer[Any]):
    """The data of a push. `shareId` and `revision` together identify the event."""

    shareId = serializers.UUIDField()
    event = serializers.ChoiceField(ShareEvent.choices)
    revision = serializers.IntegerField(help_text="The share's revision after the event.")
    title = serializers.CharField(help_text="The notification's title, which names the actor.")
    body = serializers.CharField(help_text="The share's title.")
