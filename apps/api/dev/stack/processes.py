import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import TypeVar

from django.conf import settings

Result = TypeVar("Result")

LOOPBACK = "127.0.0.1"


def wait_until(get_result: Callable[[], Result], timeout_seconds: float = 60) -> Result:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result} returned no result in {timeout_seconds} s")
        time.sleep(0.02)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return int(server.getsockname()[1])


class Process:
    """A child process in its own process group, which can be stopped and started again."""

    def __init__(
        self, command: Sequence[str], *, environment: Mapping[str, str], log_path: Path
    ) -> None:
        self.command = command
        self.environment = environment
        self.log_path = log_path

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self._popen = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )

    def stop(self) -> None:
        if self._popen.poll() is None:
            os.killpg(self._popen.pid, signal.SIGKILL)
            self._popen.wait()

    def wait_for_port(self, port: int) -> None:
        def is_listening() -> bool:
            self._raise_if_failed()
            with socket.socket() as client:
                return client.connect_ex((LOOPBACK, port)) == 0

        wait_until(is_listening)

    def wait_for_exit(self) -> None:
        wait_until(lambda: self._popen.poll() is not None)
        self._raise_if_failed()

    def _raise_if_failed(self) -> None:
        if exit_code := self._popen.poll():
            raise RuntimeError(
                f"{self.command[0]} exited with code {exit_code}:\n{self.log_path.read_text()}"
            )
