import subprocess
import sys

from django.conf import settings


def run_management_command(*arguments, environment, directory=settings.BASE_DIR):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=directory,
        env=environment,
        capture_output=True,
        text=True,
        timeout=120,
    )
