from django.db import models

from accounts.identifiers import MAX_IDENTIFIER_LENGTH
from core.models import BINARY_COLLATION


class MessageKind(models.TextChoices):
    EMAIL = "email"
    SMS = "sms"
    PUSH = "push"
    PUSH_REGISTRATION = "push_registration"


class MessageStatus(models.TextChoices):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class OutgoingMessage(models.Model):
    kind = models.CharField(max_length=32, choices=MessageKind)
    # An identifier for e-mail and SMS; a user id otherwise.
    recipient = models.CharField(
        max_length=MAX_IDENTIFIER_LENGTH, db_index=True, db_collation=BINARY_COLLATION
    )
    # Emptied when delivery ends, because it holds a sign-in code, a push token or task text.
    payload = models.JSONField()
    status = models.CharField(max_length=16, choices=MessageStatus, default=MessageStatus.PENDING)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        indexes = [models.Index(fields=["status", "next_attempt_at"], name="message_due")]

    def __str__(self) -> str:
        return f"{self.kind} message {self.id}"
