import re
from functools import cache

import yaml
from django.conf import settings
from django.test import TestCase
from rest_framework.test import APIClient

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"


class ApiClient(APIClient):
    """Runs on-commit callbacks, and fails on a response that openapi.yaml does not document."""

    default_format = "json"

    def request(self, **request):
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = super().request(**request)
        operation = _find_operation(request["REQUEST_METHOD"], request["PATH_INFO"])
        if operation:
            description = operation["responses"][str(response.status_code)]["description"]
            assert response.status_code < 400 or f"`{response.json()['code']}`" in description
        return response


def get_error(response):
    return response.status_code, response.json().get("code")


@cache
def load_openapi():
    return yaml.safe_load(OPENAPI_PATH.read_text())


def _find_operation(method, path):
    for template, operations in load_openapi()["paths"].items():
        if re.fullmatch(re.sub(r"{\w+}", "[^/]+", template), path):
            return operations.get(method.lower())
    return None
