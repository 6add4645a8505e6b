from django.db import models

# MySQL's default collation ignores case and accents, so it equates distinct addresses and tokens.
BINARY_COLLATION = "utf8mb4_bin"


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True, max_length=64)
    limit_name = models.CharField(max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
