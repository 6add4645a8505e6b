"""Renders every error, from DRF or from Django itself, in one JSON shape."""

from typing import Any

from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings

from core.errors import ApiError, ErrorCode


def build_error_response(error: ApiError) -> JsonResponse:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return JsonResponse(body, status=error.status, headers=error.headers)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return None for an unexpected exception, so that Django logs it and calls handler500."""
    match exception:
        case ApiError():
            error = exception
        case exceptions.ValidationError():
            error = _convert_validation_error(exception)
        case exceptions.ParseError():
            error = ApiError(ErrorCode.MALFORMED_REQUEST)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            error = ApiError(ErrorCode.NOT_AUTHENTICATED, headers={"WWW-Authenticate": "Bearer"})
        case exceptions.MethodNotAllowed():
            error = ApiError(ErrorCode.METHOD_NOT_ALLOWED)
        case exceptions.NotAcceptable():
            error = ApiError(ErrorCode.NOT_ACCEPTABLE)
        case exceptions.UnsupportedMediaType():
            error = ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE)
        case _:
            return None
    return build_error_response(error)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.MALFORMED_REQUEST))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.NOT_FOUND))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_ERROR))


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    fields = {
        name: _flatten_messages(detail) for name, detail in as_serializer_error(exception).items()
    }
    first_message = _flatten_messages(fields)[0]
    fields.pop(api_settings.NON_FIELD_ERRORS_KEY, None)
    return ApiError(ErrorCode.VALIDATION_FAILED, first_message, fields=fields)


def _flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        return _flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in _flatten_messages(item)]
    return [str(detail)]
