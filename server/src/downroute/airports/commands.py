import asyncio
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from downroute.airports.feeds.content import check_feed_size
from downroute.airports.feeds.loader import LoadResult, load_feed
from downroute.airports.feeds.records import FeedError
from downroute.airports.feeds.settings import Feed, FeedKind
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


@commands.command("load-feed")
def load_feed_file(
    kind: FeedKind,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    icao: Annotated[str | None, typer.Option(help="The airport of a ground map.")] = None,
    source: Annotated[str | None, typer.Option(help="The provider, as pilots see it.")] = None,
    reference_time: Annotated[
        datetime | None, typer.Option(help="When FILE was downloaded, in UTC. Default: now.")
    ] = None,
) -> None:
    """Load weather, NOTAMs, ATIS or a ground map into the database at DATABASE_URL."""
    try:
        feed = Feed(kind=kind, icao=icao, source=source)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint="--icao") from error
    time = reference_time.replace(tzinfo=UTC) if reference_time else datetime.now(UTC)

    async def load_content(content: bytes) -> LoadResult:
        async with begin_transaction(load_settings(DatabaseSettings)) as database:
            return await load_feed(database, feed, content, time)

    try:
        check_feed_size(file.stat().st_size)
        result = asyncio.run(load_content(file.read_bytes()))
    except FeedError as error:
        raise typer.BadParameter(str(error), param_hint="FILE") from error
    typer.echo(
        f"Stored {result.stored_count}, superseded {result.superseded_count}, "
        f"skipped {result.skipped_count}."
    )
