from contextlib import closing

from django.db import connection

from config.settings.database import CHARSET


def create_database_if_missing() -> None:
    _execute_on_server(
        f"CREATE DATABASE IF NOT EXISTS {_get_quoted_name()} CHARACTER SET {CHARSET}"
    )


def drop_database() -> None:
    connection.close()
    _execute_on_server(f"DROP DATABASE IF EXISTS {_get_quoted_name()}")


def _get_quoted_name() -> str:
    return connection.ops.quote_name(connection.settings_dict["NAME"])


def _execute_on_server(statement: str) -> None:
    server_connection = connection.copy()
    server_connection.settings_dict["NAME"] = None
    with closing(server_connection), server_connection.cursor() as cursor:
        cursor.execute(statement)
