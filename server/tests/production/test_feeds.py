import json
from datetime import UTC, datetime
from pathlib import Path

import psycopg
from typer.testing import CliRunner

from downroute.cli import cli
from tests.airports.feeds import METAR
from tests.mock_server import run_mock_server
from tests.production.processes import CLI_COMMAND, Environment, run_process, wait_until


def list_reports(environment: Environment) -> list[tuple[str, str]]:
    with psycopg.connect(environment["DATABASE_URL"]) as connection:
        return connection.execute("SELECT text, source FROM weather_reports").fetchall()


def test_scheduler_has_a_worker_load_a_feed(environment: Environment, tmp_path: Path) -> None:
    assert CliRunner().invoke(cli, ["migrate"], env=environment).exit_code == 0
    metar = f"EGLL {datetime.now(UTC):%d%H%M}Z 24012KT CAVOK 11/06 Q1015"

    with run_mock_server() as provider:
        provider.responses["/metars"] = (200, metar.encode())
        feeds = [{"kind": "metar", "url": f"{provider.url}/metars", "source": "Mock"}]
        # Only the worker knows the feed, so the scheduler cannot have loaded it.
        worker_environment = environment | {"FEEDS": json.dumps(feeds)}
        with (
            run_process([*CLI_COMMAND, "run-worker"], worker_environment, tmp_path / "worker.log"),
            run_process([*CLI_COMMAND, "run-scheduler"], environment, tmp_path / "scheduler.log"),
        ):
            wait_until(lambda: list_reports(environment))

    assert list_reports(environment) == [(metar, "Mock")]


def test_command_loads_a_file(environment: Environment, tmp_path: Path) -> None:
    assert CliRunner().invoke(cli, ["migrate"], env=environment).exit_code == 0
    path = tmp_path / "metars.txt"
    path.write_text(f"{METAR}=\nEGKK NIL=")

    arguments = ["load-feed", "metar", str(path), "--source=File"]
    result = CliRunner().invoke(cli, arguments, env=environment)

    assert result.output == "Stored 1, superseded 0, skipped 1.\n"
    assert list_reports(environment) == [(METAR, "File")]
