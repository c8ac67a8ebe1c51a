"""Schemathesis sends seeded, generated requests to every route."""

import asyncio
import socket
import sys
from pathlib import Path

import uvicorn
from fastapi import FastAPI

from tests.release.owner import Owner

# Sign-out would revoke the token that the other requests use.
OPTIONS = [
    "--checks=not_a_server_error",
    "--phases=fuzzing",
    "--seed=1",
    "--max-examples=8",
    "--generation-database=none",
    "--exclude-operation-id=sign_out",
]


async def test_no_request_causes_a_server_error(app: FastAPI, owner: Owner, tmp_path: Path) -> None:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        serving = asyncio.create_task(server.serve([listener]))
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            Path(sys.executable).with_name("schemathesis"),
            "run",
            f"http://127.0.0.1:{listener.getsockname()[1]}/openapi.json",
            f"--header=Authorization: Bearer {owner.pilot.token}",
            *OPTIONS,
            cwd=tmp_path,
            stdout=asyncio.subprocess.PIPE,
        )
        output, _ = await process.communicate()
        server.should_exit = True
        await serving

    assert process.returncode == 0, output.decode()
