import re
import uuid

import pytest

from tests.client import get_error, load_openapi

PUBLIC_PATHS = {"/auth/request", "/auth/verify", "/health"}
PROTECTED_OPERATIONS = [
    (method.upper(), path)
    for path, operations in load_openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_operation_requires_a_token(client, method, path):
    response = client.generic(method, re.sub(r"{\w+}", str(uuid.uuid4()), path))

    assert get_error(response) == (401, "not_authenticated")
