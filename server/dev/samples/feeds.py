"""Invented reports, dated to the present and stored by the production loaders.

In the text files, {N} is the time N hours after the start of the current hour.
"""

import json
import re
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from pathlib import Path
from string import ascii_uppercase

from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.feeds.loader import load_feed
from downroute.airports.feeds.settings import Feed, FeedKind
from downroute.core.database import begin_transaction
from downroute.settings import Settings

SAMPLE_SOURCE = "Sample data"
SAMPLE_DIRECTORY = Path(__file__).parent
REFRESH_INTERVAL = timedelta(minutes=5)
# Lets the app show its "No NOTAM data" state.
AIRPORTS_WITHOUT_NOTAM_DATA = {"LGAV", "WSSS"}
NOTAM_ID_PATTERN = re.compile(r"[A-Z]\d{4}/\d\d|\d\d/\d{3}|SNOWTAM \d{4}")


def list_sample_airports() -> list[str]:
    lines = (SAMPLE_DIRECTORY / "metars.txt").read_text().splitlines()
    return [line.split()[1] for line in lines]


def fill_template(name: str, now: datetime, time_format: str, **fields: str) -> str:
    hour_start = now.replace(minute=0, second=0, microsecond=0)
    text = re.sub(
        r"\{(-?\d+)\}",
        lambda match: (hour_start + timedelta(hours=int(match[1]))).strftime(time_format),
        (SAMPLE_DIRECTORY / name).read_text(),
    )
    return text.format(**fields)


def get_observation_time(now: datetime) -> datetime:
    """Return the latest of 20 and 50 minutes past the hour."""
    return now - timedelta(minutes=(now.minute - 20) % 30)


def create_metar_feed(now: datetime) -> str:
    return fill_template("metars.txt", now, "", observed=f"{get_observation_time(now):%d%H%MZ}")


def create_taf_feed(now: datetime) -> str:
    return fill_template("tafs.txt", now, "%d%H", issued=f"{now - timedelta(hours=1):%d%H}40Z")


def create_notam_feed(now: datetime) -> str:
    text = fill_template(
        "notams.txt",
        now,
        "%y%m%d%H%M",
        year=f"{now:%y}",
        month=f"{now:%m}",
        assessed=f"{get_observation_time(now):%m%d%H%M}",
    )
    notams_by_icao: dict[str, list[dict[str, str]]] = {
        icao: [] for icao in list_sample_airports() if icao not in AIRPORTS_WITHOUT_NOTAM_DATA
    }
    for block in text.split("\n\n"):
        icao, notice = block.split("\n", 1)
        notams_by_icao[icao].append({"id": NOTAM_ID_PATTERN.findall(notice)[0], "text": notice})
    return json.dumps(
        [
            {"icao": icao, "checkedAt": now.isoformat(), "notams": notams}
            for icao, notams in notams_by_icao.items()
        ]
    )


def create_atis_feed(now: datetime) -> str:
    time = get_observation_time(now)
    letter = ascii_uppercase[(time.hour * 2 + time.minute // 30) % len(ascii_uppercase)]
    text = fill_template("atis.txt", now, "", letter=letter, time=f"{time:%H%MZ}")
    records = [
        dict(zip(("station", "type", "text"), line.split(" ", 2), strict=True))
        for line in text.splitlines()
    ]
    return json.dumps(records)


FEED_FACTORIES: dict[FeedKind, Callable[[datetime], str]] = {
    FeedKind.METAR: create_metar_feed,
    FeedKind.TAF: create_taf_feed,
    FeedKind.NOTAM: create_notam_feed,
    FeedKind.ATIS: create_atis_feed,
}


async def load_sample_feeds(database: AsyncSession) -> None:
    now = datetime.now(UTC)
    for kind, create_feed in FEED_FACTORIES.items():
        feed = Feed(kind=kind, source=SAMPLE_SOURCE)
        await load_feed(database, feed, create_feed(now).encode(), now)


async def refresh_sample_feeds(settings: Settings) -> None:
    async with begin_transaction(settings) as database:
        await load_sample_feeds(database)
