from collections import defaultdict
from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from drf_spectacular.utils import OpenApiResponse, extend_schema, inline_serializer
from rest_framework import serializers

from core.errors import ERROR_CODES, ERROR_DEFINITIONS, ErrorCode
from core.serializers import SerializerClass

ViewMethod = TypeVar("ViewMethod", bound=Callable[..., Any])

ERROR_SERIALIZER = inline_serializer(
    "Error",
    {
        "code": serializers.ChoiceField(ERROR_CODES),
        "message": serializers.CharField(),
        "fields": serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()),
            required=False,
            help_text="Messages by request field, with `validation_failed`.",
        ),
    },
)

COMMON_ERRORS = [
    ErrorCode.MALFORMED_REQUEST,
    ErrorCode.NOT_ACCEPTABLE,
    ErrorCode.BODY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.SERVER_ERROR,
]


def document_operation(
    operation_id: str,
    *,
    responses: dict[int, Any],
    body: SerializerClass | None = None,
    query: SerializerClass | None = None,
    errors: Sequence[ErrorCode] = (),
    is_public: bool = False,
) -> Callable[[ViewMethod], ViewMethod]:
    """Describe a view method in OpenAPI, adding to `errors` those that any request can get."""
    error_codes = [*COMMON_ERRORS, *errors]
    if body or query:
        error_codes.append(ErrorCode.VALIDATION_FAILED)
    if not is_public:
        error_codes.append(ErrorCode.NOT_AUTHENTICATED)
    return extend_schema(
        operation_id=operation_id,
        request=body,
        parameters=[query] if query else None,
        responses={**responses, **_build_error_responses(error_codes)},
    )


def _build_error_responses(error_codes: list[ErrorCode]) -> dict[int, OpenApiResponse]:
    codes_by_status = defaultdict(list)
    for code in error_codes:
        codes_by_status[ERROR_DEFINITIONS[code].status].append(f"`{code}`")
    return {
        status: OpenApiResponse(ERROR_SERIALIZER, description=", ".join(codes))
        for status, codes in sorted(codes_by_status.items())
    }
