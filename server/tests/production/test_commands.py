import json
import mailbox
import re
import subprocess
from contextlib import ExitStack
from pathlib import Path

import httpx2
import pytest
from typer.testing import CliRunner

from dev.settings import AIRPORT_TABLE_PATH
from downroute.cli import cli
from tests.production.processes import (
    CLI_COMMAND,
    HOST,
    TIMEOUT_SECONDS,
    Environment,
    find_free_port,
    is_listening,
    run_process,
    wait_until,
)
from tests.support import PASSWORD, expect_json

EMAIL = "first.user@example.com"


def test_empty_database_becomes_a_working_deployment(
    environment: Environment, tmp_path: Path
) -> None:
    for arguments in (["migrate"], ["import-airports", str(AIRPORT_TABLE_PATH)]):
        subprocess.run([*CLI_COMMAND, *arguments], env=environment, cwd=tmp_path, check=True)
    port = find_free_port()
    inbox = mailbox.Maildir(tmp_path / "mail")

    with ExitStack() as stack:
        for command in (["run-api", f"--port={port}"], ["run-worker"], ["run-scheduler"]):
            log_path = tmp_path / f"{command[0]}.log"
            stack.enter_context(run_process([*CLI_COMMAND, *command], environment, log_path))
        wait_until(lambda: is_listening(port))
        client = httpx2.Client(base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS)

        client.post("/auth/register", json={"email": EMAIL, "password": PASSWORD})
        client.post("/auth/codes", json={"email": EMAIL, "purpose": "password_reset"})
        [mail] = inbox
        [code] = re.findall(r"\b\d{6}\b", str(mail.get_payload()))
        reset = {"email": EMAIL, "code": code, "password": PASSWORD[::-1]}
        token = expect_json(client.post("/auth/reset", json=reset))["token"]
        response = client.patch(
            "/me", json={"homeBase": "NZAA"}, headers={"Authorization": f"Bearer {token}"}
        )
        # The worker sends the notice of the password change.
        wait_until(lambda: len(inbox) == 2)

    assert (mail["To"], expect_json(response)["homeBase"]) == (EMAIL, "NZAA")
    log = "".join(path.read_text() for path in tmp_path.glob("run-*.log"))
    events = [json.loads(line) for line in log.splitlines() if line.startswith("{")]
    [event] = [event for event in events if event.get("route") == "/me"]
    assert event["request_id"] == response.headers["X-Request-ID"]
    assert [event for event in events if event["level"] == "error"] == []
    assert [value for value in (EMAIL, PASSWORD, token) if value in log] == []


def test_api_refuses_to_start_without_its_settings() -> None:
    result = subprocess.run([*CLI_COMMAND, "run-api"], env={}, capture_output=True, text=True)

    assert result.returncode == 1
    assert {line.split(":")[0] for line in result.stderr.splitlines()[1:]} == {
        "DATABASE_URL",
        "SECRET_KEY",
        "MEDIA_DIRECTORY",
        "REDIS_URL",
        "SMTP_HOST",
        "MAIL_SENDER",
    }


@pytest.mark.parametrize("content", ["ident,name\n", '{"airports": ["EGLL|north"]}'])
def test_import_of_another_file_format_is_refused(
    database_url: str, tmp_path: Path, content: str
) -> None:
    path = tmp_path / "airports.json"
    path.write_text(content)

    result = CliRunner().invoke(
        cli, ["import-airports", str(path)], env={"DATABASE_URL": database_url}
    )

    assert (result.exit_code, "Invalid value" in result.output) == (2, True)
