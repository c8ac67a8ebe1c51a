import json
from datetime import UTC, datetime
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.samples.feeds import list_sample_airports
from dev.samples.layout import create_sample_layout
from dev.settings import AIRPORT_TABLE_PATH
from downroute.airports.feeds.loader import load_feed
from downroute.airports.feeds.settings import Feed, FeedKind
from downroute.airports.store_models import StoredGroundMap

LAYOUT_SOURCE = "Sample layout, not the real airport"


def create_sample_rows() -> list[dict[str, object]]:
    table = json.loads(AIRPORT_TABLE_PATH.read_text())
    sample_icaos = set(list_sample_airports())
    rows: list[dict[str, object]] = []
    for airport, runways in zip(table["airports"], table["runways"], strict=True):
        icao, lat, lon, _ = airport.split("|", 3)
        if icao in sample_icaos and (
            layout := create_sample_layout(runways, float(lat), float(lon))
        ):
            row = {"icao": icao, "issued_at": datetime.now(UTC), "source": LAYOUT_SOURCE}
            rows.append({**row, "layout": layout.model_dump_json(by_alias=True)})
    return rows


def read_map_files(directory: Path) -> dict[str, bytes]:
    return {path.stem: path.read_bytes() for path in sorted(directory.glob("????.json"))}


async def load_ground_maps(database: AsyncSession, directory: Path | None) -> None:
    """Import the <ICAO>.json files in `directory`; other sample airports get a sample layout."""
    await database.execute(delete(StoredGroundMap).filter_by(source=LAYOUT_SOURCE))
    for icao, content in (read_map_files(directory) if directory else {}).items():
        feed = Feed(kind=FeedKind.GROUND_MAP, icao=icao)
        await load_feed(database, feed, content, datetime.now(UTC))
    await database.execute(insert(StoredGroundMap).on_conflict_do_nothing(), create_sample_rows())
