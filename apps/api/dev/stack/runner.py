import os
import secrets
import shlex
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import yaml
from django.conf import settings

from dev.database import create_database_if_missing, use_temporary_database_url
from dev.stack.processes import LOOPBACK, Process, find_free_port
from dev.stack.receivers import SmtpReceiver, WebhookReceiver

COMPOSE_PATH = settings.BASE_DIR.parents[1] / "compose.yml"
# Caddy adds this header in production; without it, Django redirects to HTTPS.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


@dataclass(frozen=True)
class Stack:
    database_url: str
    http_port: int
    websocket_url: str
    redis_port: int
    processes: Mapping[str, Process]
    smtp: SmtpReceiver
    webhook: WebhookReceiver


@contextmanager
def run_stack(**extra_environment: str) -> Iterator[Stack]:
    """Run the services of compose.yml, except Caddy and MySQL, on a temporary database."""
    with ExitStack() as cleanup:
        directory = Path(cleanup.enter_context(TemporaryDirectory()))
        database_url = cleanup.enter_context(use_temporary_database_url())
        smtp = cleanup.enter_context(SmtpReceiver())
        webhook = cleanup.enter_context(WebhookReceiver())
        ports = {name: find_free_port() for name in ("redis", "api", "websocket")}
        environment = {
            "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
            "API_HOST": LOOPBACK,
            "DJANGO_SECRET_KEY": secrets.token_hex(32),
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK}:{ports['redis']}/0",
            "EMAIL_URL": f"smtp://{LOOPBACK}:{smtp.port}",
            "EMAIL_FROM": "Offhand <sign-in@example.com>",
            "SMS_WEBHOOK_URL": webhook.url,
            "PUSH_WEBHOOK_URL": webhook.url,
            "WEBHOOK_SECRET": secrets.token_hex(32),
            "MEDIA_ROOT": str(directory),
            "WEB_CONCURRENCY": "2",
            **extra_environment,
        }
        processes: dict[str, Process] = {}

        def start_service(name: str, *extra_arguments: str) -> Process:
            command = [*_read_command(name, ports.get(name), directory), *extra_arguments]
            process = Process(command, environment=environment, log_path=directory / f"{name}.log")
            process.start()
            cleanup.callback(process.stop)
            processes[name] = process
            return process

        create_database_if_missing(database_url)
        start_service("redis", "--bind", LOOPBACK, "--port", str(ports["redis"]))
        start_service("migrate").wait_for_exit()
        for name in ("api", "websocket", "worker", "scheduler"):
            start_service(name)
        for name, port in ports.items():
            processes[name].wait_for_port(port)

        yield Stack(
            database_url=database_url,
            http_port=ports["api"],
            websocket_url=f"ws://{LOOPBACK}:{ports['websocket']}/ws",
            redis_port=ports["redis"],
            processes=processes,
            smtp=smtp,
            webhook=webhook,
        )


def _read_command(service_name: str, port: int | None, data_directory: Path) -> list[str]:
    """Return a service's command, with the container's address and volume replaced."""
    command = yaml.safe_load(COMPOSE_PATH.read_text())["services"][service_name]["command"]
    return shlex.split(
        command.replace("0.0.0.0", LOOPBACK)
        .replace("8000", str(port))
        .replace("/var/lib/offhand", shlex.quote(str(data_directory)))
    )
