from io import StringIO

import yaml
from django.core.management import call_command

from tests.client import load_openapi


def test_openapi_file_matches_the_code():
    output = StringIO()

    call_command("spectacular", "--validate", "--fail-on-warn", stdout=output)

    assert yaml.safe_load(output.getvalue()) == load_openapi()


def test_migrations_match_the_models():
    output = StringIO()

    call_command("makemigrations", "--dry-run", "--no-input", stdout=output)

    assert output.getvalue() == "No changes detected\n"
