import re

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from core.models import RateLimitCounter
from shares.models import Share
from tests.client import OPENAPI_PATH
from tests.endpoints import send_share
from tests.factories import create_account

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def call_application(environ, start_response):
    return application({**environ, "REMOTE_ADDR": "192.0.2.1"}, start_response)


schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=2027))
schema.app = call_application


def substitute_existing_ids(values, client):
    """Replace generated UUIDs with ids of existing rows, so that requests get past the 404."""
    id_factories = {
        "userId": lambda: create_account().user_id,
        "toUserId": lambda: create_account().user_id,
        "shareId": lambda: send_share(client, create_account()).json()["id"],
        "exportId": lambda: client.post("/users/me/exports").json()["id"],
    }
    for name, create_id in id_factories.items():
        if isinstance(values, dict) and re.fullmatch("[0-9a-f-]{36}", str(values.get(name))):
            values[name] = create_id()


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.settings(max_examples=30)
def test_generated_request_gets_a_documented_response(case):
    # Generated examples share one database and often repeat an id.
    RateLimitCounter.objects.all().delete()
    Share.objects.all().delete()
    client = create_account()
    substitute_existing_ids(case.path_parameters, client)
    substitute_existing_ids(case.body, client)

    case.call_and_validate(headers={"Authorization": f"Bearer {client.token}"}, checks=CHECKS)
