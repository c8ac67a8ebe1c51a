from dataclasses import replace
from datetime import UTC, datetime

import pytest
from structlog.testing import capture_logs

from downroute.airports.feeds.settings import RemoteFeed
from downroute.airports.tasks import load_weather_feeds
from downroute.core.database import SessionFactory
from downroute.core.tasks import TaskContext
from tests.airports.feeds import METAR, load_text
from tests.mock_server import run_mock_server
from tests.support import Pilot, expect_json


@pytest.mark.parametrize("failure", [(503, b""), (200, b"<html>Sign in</html>"), (200, b"")])
async def test_failed_feed_keeps_its_data_and_spares_the_others(
    store: SessionFactory, task_context: TaskContext, pilot: Pilot, failure: tuple[int, bytes]
) -> None:
    await load_text(store, "metar", METAR)
    taf = f"TAF EGLL {datetime.now(UTC):%d%H%M}Z 0212/0318 24012KT CAVOK"

    with run_mock_server() as provider, capture_logs() as events:
        provider.responses = {"/metar?key=secret": failure, "/taf?key=secret": (200, taf.encode())}
        feeds = [
            RemoteFeed.model_validate({"kind": kind, "url": f"{provider.url}/{kind}?key=secret"})
            for kind in ("metar", "taf")
        ]
        settings = task_context.settings.model_copy(update={"feeds": feeds})
        await load_weather_feeds(replace(task_context, settings=settings))

    weather = expect_json(await pilot.client.get("/airports/EGLL/weather"))
    assert (weather["metarRaw"], weather["tafRaw"]) == (METAR, taf)
    assert events[0]["event"] == "feed_not_loaded"
    assert "secret" not in str(events)
