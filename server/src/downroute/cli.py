import asyncio
import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from downroute.airports import commands as airport_commands
from downroute.app import create_api
from downroute.community import commands as community_commands
from downroute.core.logs import configure_json_logs
from downroute.migrations import upgrade_database
from downroute.production import create_production_services
from downroute.scheduler import create_scheduler
from downroute.settings import DatabaseSettings, ProductionSettings, load_settings
from downroute.worker import create_worker

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(airport_commands.commands)
cli.add_typer(community_commands.commands)


@cli.command()
def export_openapi(path: Annotated[Path, typer.Argument(dir_okay=False)]) -> None:
    """Write the OpenAPI document to PATH."""
    path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command()
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the HTTP API."""
    load_settings(ProductionSettings)
    uvicorn.run(
        "downroute.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        # uvicorn's access log contains addresses and query strings.
        access_log=False,
        log_config=None,
    )


@cli.command()
def run_worker(concurrency: int = 2) -> None:
    """Run background tasks from the Redis queue."""
    configure_json_logs()
    worker = create_worker(load_settings(ProductionSettings))
    worker.start(["--quiet", "worker", f"--concurrency={concurrency}"])


@cli.command()
def run_scheduler() -> None:
    """Run the periodic jobs. Start one scheduler for each deployment."""
    configure_json_logs()
    settings = load_settings(ProductionSettings)

    async def run_forever() -> None:
        create_scheduler(settings, create_production_services(settings)).start()
        await asyncio.Event().wait()

    asyncio.run(run_forever())
