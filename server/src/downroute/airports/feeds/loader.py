"""Stores a feed's records, never replacing a newer record with an older one."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import inspect, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.feeds.content import decode_feed
from downroute.airports.feeds.json_feeds import parse_atis_feed, parse_notam_feed
from downroute.airports.feeds.records import FeedError, ParsedFeed, Row
from downroute.airports.feeds.settings import Feed, FeedKind
from downroute.airports.feeds.weather import parse_weather_feed
from downroute.airports.ground_maps.overpass import Position, convert_overpass_json
from downroute.airports.models import Airport
from downroute.airports.store_models import (
    AtisReport,
    FeedRow,
    NotamList,
    ReportKind,
    StoredGroundMap,
    WeatherReport,
)

GROUND_MAP_SOURCE = "© OpenStreetMap contributors"


@dataclass(frozen=True)
class LoadResult:
    stored_count: int
    # Valid records that are duplicates, or older than a stored or another loaded record.
    superseded_count: int
    skipped_count: int


async def store_newest_rows(database: AsyncSession, model: type[FeedRow], rows: list[Row]) -> int:
    """Return the number of rows that were inserted or updated."""
    table = inspect(model).tables[0]
    # At an equal time, a correction outranks the original report.
    rank_names = [name for name in ("issued_at", "is_correction") if name in table.columns]
    newest_rows = {
        tuple(row[column.name] for column in table.primary_key): row
        for row in sorted(rows, key=lambda row: [row[name] for name in rank_names])
    }
    statement = insert(table)
    stored_rank = tuple_(*(table.columns[name] for name in rank_names))
    condition = tuple_(*(statement.excluded[name] for name in rank_names)) >= stored_rank
    if "text" in table.columns:
        # A report omits its month, and an ATIS its day: a stalled feed must not look fresh.
        condition &= statement.excluded.text != table.columns.text
    result = await database.execute(
        statement.on_conflict_do_update(
            index_elements=table.primary_key,
            set_={name: statement.excluded[name] for name in rows[0]},
            where=condition,
        ).returning(table.columns.icao),
        # Concurrent loads lock rows in the same order, so they cannot deadlock.
        [newest_rows[key] for key in sorted(newest_rows)],
    )
    return len(result.all())


async def parse_ground_map(database: AsyncSession, icao: str | None, text: str) -> ParsedFeed:
    airport = await database.get(Airport, icao)
    if airport is None:
        raise FeedError(f"airport {icao} is not in the airport table")
    converted = convert_overpass_json(text, Position(lat=airport.lat, lon=airport.lon))
    layout = converted.layout.model_dump_json(by_alias=True)
    row = {"icao": icao, "issued_at": converted.surveyed_at, "layout": layout}
    return ParsedFeed([row], converted.skipped_count)


async def load_feed(
    database: AsyncSession, feed: Feed, content: bytes, reference_time: datetime
) -> LoadResult:
    """Raise FeedError, before any write, when `content` is unusable.

    `reference_time` supplies the date where a record states only a day or a time of day.
    """
    text = decode_feed(content)
    source = feed.source
    model: type[FeedRow]
    match feed.kind:
        case FeedKind.METAR | FeedKind.TAF:
            model = WeatherReport
            parsed = parse_weather_feed(text, ReportKind(feed.kind), reference_time)
        case FeedKind.NOTAM:
            model, parsed = NotamList, parse_notam_feed(text, reference_time)
        case FeedKind.ATIS:
            model, parsed = AtisReport, parse_atis_feed(text, reference_time)
        case FeedKind.GROUND_MAP:
            model, parsed = StoredGroundMap, await parse_ground_map(database, feed.icao, text)
            source = source or GROUND_MAP_SOURCE
    rows = [row | {"source": source} for row in parsed.rows]
    stored_count = await store_newest_rows(database, model, rows)
    return LoadResult(stored_count, len(rows) - stored_count, parsed.skipped_count)
