import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from accounts.identifiers import MAX_IDENTIFIER_LENGTH, is_email
from core.models import BINARY_COLLATION

MAX_DISPLAY_NAME_LENGTH = 80
MAX_PUSH_TOKEN_LENGTH = 512


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # NULL after account deletion, which frees the identifier for a new account.
    identifier = models.CharField(
        max_length=MAX_IDENTIFIER_LENGTH,
        unique=True,
        null=True,
        blank=True,
        db_collation=BINARY_COLLATION,
    )
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    # The sequence number of the latest entry in this user's share feed.
    feed_sequence = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(auto_now_add=True)
    deleted_at = models.DateTimeField(null=True, db_index=True)

    # Sign-in is by code only.
    password = None  # type: ignore[assignment]
    last_login = None

    objects = BaseUserManager()

    USERNAME_FIELD = "identifier"

    def __str__(self) -> str:
        return str(self.id)

    @property
    def email(self) -> str | None:
        return self.identifier if self.identifier and is_email(self.identifier) else None

    @property
    def phone(self) -> str | None:
        return None if self.email else self.identifier


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its bearer tokens and its push token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    push_platform = models.CharField(max_length=16, choices=PushPlatform, blank=True)
    push_token = models.CharField(
        max_length=MAX_PUSH_TOKEN_LENGTH, blank=True, db_index=True, db_collation=BINARY_COLLATION
    )
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    identifier = models.CharField(
        max_length=MAX_IDENTIFIER_LENGTH, db_index=True, db_collation=BINARY_COLLATION
    )
    code_hash = models.CharField(max_length=64)
    client_address_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class Block(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks")
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique")]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
