import json

from dev.database import use_temporary_database_url
from dev.stack.processes import find_free_port
from tests.commands import run_management_command


def run_dev_command(*arguments, database_url):
    environment = {"DJANGO_SETTINGS_MODULE": "dev.settings", "DATABASE_URL": database_url}
    return run_management_command(*arguments, environment=environment)


def test_missing_database_is_created_with_the_test_logins():
    with use_temporary_database_url() as database_url:
        run_dev_command("prepare_database", database_url=database_url)
        dump = run_dev_command("dumpdata", "accounts.User", database_url=database_url)

    names = {user["fields"]["display_name"] for user in json.loads(dump.stdout)}
    assert names == {"Alex Rivera", "Maya Klein", "Jonas Tan"}


def test_unreachable_database_fails_with_a_one_line_error():
    address = f"127.0.0.1:{find_free_port()}"

    result = run_dev_command("prepare_database", database_url=f"mysql://root@{address}/offhand")

    [line] = result.stderr.splitlines()
    assert f"Cannot use MySQL at {address}" in line
    assert result.returncode == 1
