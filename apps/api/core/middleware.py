from collections.abc import Callable

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, HttpResponseBase

from core.error_handlers import build_error_response
from core.errors import ApiError, ErrorCode


class NoStoreMiddleware:
    """Keeps tokens and task text out of HTTP caches, such as the one that iOS writes to disk."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.headers["Cache-Control"] = "no-store"
        return response


class RequestBodyMiddleware:
    """Refuses a body that is oversized or not UTF-8 before any view runs."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        # Django accepts any Python codec as a charset, including non-text ones such as "hex".
        if request.encoding and request.encoding.lower() not in {"utf-8", "utf8"}:
            return build_error_response(ApiError(ErrorCode.UNSUPPORTED_MEDIA_TYPE))
        try:
            # Django compares Content-Length with the limit on the first access, before reading.
            _ = request.body
        except RequestDataTooBig:
            message = f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE // 1024} KB."
            return build_error_response(ApiError(ErrorCode.BODY_TOO_LARGE, message))
        return self.get_response(request)
