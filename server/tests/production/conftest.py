"""A Redis server, an SMTP server and production settings of the test's own."""

import os
import subprocess
import zipfile
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from dev.database import create_database_if_missing, drop_database
from dev.settings import SERVER_DIRECTORY
from tests.production.processes import (
    HOST,
    Environment,
    find_free_port,
    is_listening,
    run_process,
    wait_until,
)
from tests.support import create_random_database_url


@pytest.fixture
def redis_url(tmp_path: Path) -> Iterator[str]:
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    with run_process(command, dict(os.environ), tmp_path / "redis.log"):
        wait_until(lambda: is_listening(port))
        yield f"redis://{HOST}:{port}/0"


@pytest.fixture
def smtp_port(tmp_path: Path) -> Iterator[int]:
    """Received mail is stored in the Maildir at tmp_path / "mail"."""
    controller = Controller(Mailbox(tmp_path / "mail"), hostname=HOST, port=find_free_port())
    controller.start()
    yield controller.port
    controller.stop()


@pytest.fixture(scope="session")
def package_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    """The built wheel, unpacked outside the checkout."""
    directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    [wheel_path] = directory.glob("*.whl")
    with zipfile.ZipFile(wheel_path) as wheel:
        wheel.extractall(directory)
    return directory


@pytest.fixture
def environment(
    redis_url: str, smtp_port: int, package_directory: Path, tmp_path: Path
) -> Iterator[Environment]:
    """Production settings that name an empty database. A process that has them runs the wheel."""
    database_url = create_random_database_url()
    create_database_if_missing(database_url)
    yield {
        "PYTHONPATH": str(package_directory),
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": uuid4().hex,
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "Downroute <no-reply@example.com>",
    }
    drop_database(database_url)
