"""Feed content for the tests."""

import json
from datetime import UTC, datetime

from downroute.airports.feeds.loader import LoadResult, load_feed
from downroute.airports.feeds.settings import Feed, FeedKind
from downroute.core.database import SessionFactory
from tests.support import Json

NOW = datetime(2026, 3, 2, 12, 30, tzinfo=UTC)
METAR = "EGLL 021220Z 24012KT 9999 FEW030 11/06 Q1015"
TAF = "TAF EGLL 021100Z 0212/0318 24012KT 9999 SCT030 TEMPO 0214/0218 4000 RA"
HEATHROW = (51.47, -0.46)


async def load_text(
    store: SessionFactory, kind: str, text: str, icao: str | None = None, now: datetime = NOW
) -> LoadResult:
    async with store.begin() as database:
        feed = Feed(kind=FeedKind(kind), icao=icao, source="Test provider")
        return await load_feed(database, feed, text.encode(), now)


def build_way(tags: dict[str, str], *offsets: tuple[float, float]) -> Json:
    """`offsets` are thousandths of a degree east and north of Heathrow."""
    geometry = [
        {"lat": HEATHROW[0] + north / 1000, "lon": HEATHROW[1] + east / 1000}
        for east, north in offsets
    ]
    return {"type": "way", "tags": tags, "geometry": geometry}


def build_overpass_json(*elements: object, timestamp: str = "2026-01-05T00:00:00Z") -> str:
    runway = build_way({"aeroway": "runway", "ref": "09/27"}, (-20, 0), (20, 0))
    return json.dumps({"osm3s": {"timestamp_osm_base": timestamp}, "elements": [runway, *elements]})
