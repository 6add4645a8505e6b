import secrets
from collections.abc import Iterator
from contextlib import closing, contextmanager
from urllib.parse import urlsplit

from django.conf import settings
from django.db.utils import ConnectionHandler

from config.settings.database import CHARSET, build_database_config


def create_database_if_missing(url: str) -> None:
    _execute_on_server(url, f"CREATE DATABASE IF NOT EXISTS {{name}} CHARACTER SET {CHARSET}")


@contextmanager
def use_temporary_database_url() -> Iterator[str]:
    """Yield DATABASE_URL with an unused database name, and drop that database afterwards."""
    name = f"test_offhand_{secrets.token_hex(4)}"
    url = urlsplit(settings.DATABASE_URL)._replace(path=f"/{name}").geturl()
    try:
        yield url
    finally:
        _execute_on_server(url, "DROP DATABASE IF EXISTS {name}")


def _execute_on_server(url: str, statement_template: str) -> None:
    """Connect without selecting the database of `url`, and substitute its name for `{name}`."""
    config = build_database_config(url, connection_max_age_seconds=0)
    connection = ConnectionHandler({"default": {**config, "NAME": ""}})["default"]
    with closing(connection), connection.cursor() as cursor:
        cursor.execute(statement_template.format(name=connection.ops.quote_name(config["NAME"])))
