from datetime import UTC, datetime
from functools import cache
from typing import Any

from rest_framework import serializers

SerializerClass = type[serializers.Serializer[Any]]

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


def validate_input(serializer_class: SerializerClass, data: object) -> dict[str, Any]:
    return dict(_get_serializer(serializer_class).run_validation(data))


def serialize_output(serializer_class: SerializerClass, instance: object) -> dict[str, Any]:
    return _get_serializer(serializer_class).to_representation(instance)


@cache
def _get_serializer(serializer_class: SerializerClass) -> serializers.Serializer[Any]:
    """Return a stateless instance for all requests. A new one deep-copies each declared field."""
    return serializer_class()
