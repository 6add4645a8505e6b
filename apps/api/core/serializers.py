from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

# The lower bound of MySQL's DATETIME type.
MIN_YEAR = 1000


class InstantField(serializers.DateTimeField):
    """Requires a UTC offset on input. Its output matches JavaScript's `toISOString`."""

    default_error_messages = {
        "naive": "The date must include a UTC offset.",
        "min_year": f"The year must be {MIN_YEAR} or later.",
    }

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            self.fail("naive")
        instant = super().enforce_timezone(value)
        if instant.year < MIN_YEAR:
            self.fail("min_year")
        return instant

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_input(
    serializer_class: type[serializers.Serializer[Any]], data: object
) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
