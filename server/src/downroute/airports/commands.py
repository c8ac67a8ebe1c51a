import asyncio
from pathlib import Path
from typing import Annotated

import typer

from downroute.airports.importer import AirportTableError, import_airport_table
from downroute.core.database import begin_transaction
from downroute.settings import DatabaseSettings, load_settings

commands = typer.Typer()


@commands.command()
def import_airports(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Load the app's airport table, airports.json, into the database at DATABASE_URL."""

    async def import_file() -> int:
        async with begin_transaction(load_settings(DatabaseSettings)) as database:
            return await import_airport_table(database, file)

    try:
        typer.echo(f"Imported {asyncio.run(import_file())} airports.")
    except AirportTableError as error:
        raise typer.BadParameter(str(error), param_hint="FILE") from error
