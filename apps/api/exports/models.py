import uuid

from django.db import models

from accounts.models import User


class DataExportStatus(models.TextChoices):
    PENDING = "pending"
    READY = "ready"


class DataExport(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    file = models.FileField(upload_to="exports", blank=True)
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def status(self) -> DataExportStatus:
        return DataExportStatus.READY if self.file else DataExportStatus.PENDING
