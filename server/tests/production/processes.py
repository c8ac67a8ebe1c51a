"""Starts and awaits the processes of a test."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

# Not the `downroute` script: `poetry -C server install` gives it a relative interpreter path.
CLI_COMMAND = [sys.executable, "-m", "downroute"]
HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90

Environment = dict[str, str]


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.1)


@contextmanager
def run_process(command: list[str], environment: Environment, log_path: Path) -> Iterator[None]:
    with log_path.open("w") as log:
        process = subprocess.Popen(
            command, env=environment, cwd=log_path.parent, stdout=log, stderr=subprocess.STDOUT
        )
        try:
            yield
        finally:
            process.terminate()
            process.wait(TIMEOUT_SECONDS)
