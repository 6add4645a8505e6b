from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import OperationalError, connection

from accounts.models import User
from dev.database import create_database_if_missing

TEST_LOGINS = {
    "alex@example.com": "Alex Rivera",
    "maya@example.com": "Maya Klein",
    "+12025550143": "Jonas Tan",
}


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if missing, migrates it and adds the test logins."
    # The MySQL backend's checks connect to the database, which may not exist yet.
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        try:
            create_database_if_missing(settings.DATABASE_URL)
        except OperationalError as error:
            address = "{HOST}:{PORT}".format_map(connection.settings_dict)
            raise CommandError(
                f"Cannot use MySQL at {address}. Start it or correct DATABASE_URL. "
                f"Cause: {error.args[-1]}"
            ) from error

        call_command("migrate", verbosity=0)
        for identifier, display_name in TEST_LOGINS.items():
            User.objects.get_or_create(
                identifier=identifier, defaults={"display_name": display_name}
            )
        self.stdout.write(f"The database is ready. Test logins: {', '.join(TEST_LOGINS)}")
