from dataclasses import asdict
from datetime import UTC, datetime, timedelta

import structlog

from downroute.airports.feeds.content import download_feed
from downroute.airports.feeds.loader import load_feed
from downroute.airports.feeds.records import FeedError
from downroute.airports.feeds.settings import FeedKind
from downroute.core.tasks import Job, TaskContext

logger = structlog.get_logger()


async def load_remote_feeds(context: TaskContext, *kinds: FeedKind) -> None:
    """Load each feed in its own transaction, so that one failure does not affect the others."""
    for index, feed in enumerate(context.settings.feeds):
        if feed.kind not in kinds:
            continue
        log = logger.bind(feed_index=index, kind=feed.kind.value, host=feed.url.host)
        try:
            content = await download_feed(str(feed.url))
            async with context.session_factory.begin() as database:
                result = await load_feed(database, feed, content, datetime.now(UTC))
        except FeedError as error:
            log.error("feed_not_loaded", reason=str(error))
        else:
            log.info("feed_loaded", **asdict(result))


async def load_weather_feeds(context: TaskContext) -> None:
    await load_remote_feeds(context, FeedKind.METAR, FeedKind.TAF, FeedKind.ATIS)


async def load_notam_feeds(context: TaskContext) -> None:
    await load_remote_feeds(context, FeedKind.NOTAM)


async def load_ground_map_feeds(context: TaskContext) -> None:
    await load_remote_feeds(context, FeedKind.GROUND_MAP)


JOBS = [
    Job(load_weather_feeds, timedelta(minutes=5), is_queued=True),
    Job(load_notam_feeds, timedelta(minutes=15), is_queued=True),
    Job(load_ground_map_feeds, timedelta(days=7), is_queued=True),
]
