from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db import models
from django.db.models import F, Q

from accounts.models import User

MAX_TITLE_LENGTH = 200
MAX_NOTE_LENGTH = 10_000


class ShareStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_STATUSES = (ShareStatus.PENDING, ShareStatus.ACCEPTED)


class ShareContent(TypedDict, total=False):
    """The fields of a share that its sender sets."""

    title: str
    note: str
    due_at: datetime | None
    has_time: bool
    reminder_on: bool


class Share(models.Model):
    # Chosen by the client, which makes creation idempotent.
    id = models.UUIDField(primary_key=True)
    # The share_participants index covers this foreign key.
    sender = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    recipient = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    note = models.TextField(blank=True)
    due_at = models.DateTimeField(null=True)
    has_time = models.BooleanField(default=False)
    reminder_on = models.BooleanField(default=False)
    status = models.CharField(max_length=16, choices=ShareStatus, default=ShareStatus.PENDING)
    revision = models.PositiveIntegerField(default=1)
    reminded_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        indexes = [
            models.Index(fields=["sender", "recipient", "status"], name="share_participants")
        ]
        constraints = [
            models.CheckConstraint(condition=~Q(sender=F("recipient")), name="share_two_users"),
            models.CheckConstraint(
                condition=Q(status__in=ShareStatus.values), name="share_status_valid"
            ),
            models.CheckConstraint(
                condition=Q(has_time=False) | Q(due_at__isnull=False),
                name="share_time_requires_date",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def sender_name(self) -> str:
        return self.sender.display_name

    @property
    def recipient_name(self) -> str:
        return self.recipient.display_name

    def get_other_participant_id(self, user: User) -> UUID:
        return self.recipient_id if user.id == self.sender_id else self.sender_id


class FeedEntry(models.Model):
    """The position of a share's latest change in one participant's feed."""

    # InnoDB stores rows in primary key order, so a page of a feed is one range scan.
    pk = models.CompositePrimaryKey("user_id", "sequence")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    sequence = models.PositiveBigIntegerField()
    share = models.ForeignKey(Share, on_delete=models.CASCADE, related_name="feed_entries")

    def __str__(self) -> str:
        return f"{self.user_id} at {self.sequence}"
