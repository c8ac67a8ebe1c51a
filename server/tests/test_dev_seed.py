from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest

from dev.seed.records import FIRST_OFFICER, seed_flying
from dev.seed.roster import FRANKFURT, LONDON, Network, build_roster, get_next_duty_date
from downroute.core.database import SessionFactory
from tests.records import get_changes
from tests.support import Pilot

NOW = datetime(2026, 3, 25, 14, tzinfo=UTC)


@pytest.mark.parametrize("hour", [0, 6, 7, 23])
def test_next_flight_is_within_a_day(hour: int) -> None:
    now = NOW.replace(hour=hour)
    duties = build_roster(LONDON, get_next_duty_date(now))

    next_flight = next(duty for duty in duties if duty.sectors and duty.end_at > now)

    assert now < next_flight.report_at <= now + timedelta(days=1)


@pytest.mark.parametrize("network", [LONDON, FRANKFURT], ids=lambda network: network.base)
def test_roster_has_no_overlap_and_one_short_rest(network: Network) -> None:
    duties = build_roster(network, NOW.date())
    working_duties = [duty for duty in duties if not duty.is_all_day]

    rests = [second.report_at - first.end_at for first, second in pairwise(working_duties)]

    assert all(first.end_at <= second.report_at for first, second in pairwise(duties))
    assert sum(rest < timedelta(hours=12) for rest in rests) == 1


async def test_latest_sectors_are_unlogged(pilot: Pilot, session_factory: SessionFactory) -> None:
    async with session_factory.begin() as database:
        await seed_flying(database, pilot.id, LONDON, FIRST_OFFICER, NOW)

    changes = await get_changes(pilot)

    logged_ids = {entry["sectorId"] for entry in changes["logEntries"]}
    sectors = [sector for duty in changes["duties"] for sector in duty["sectors"]]
    past_sectors = [sector for sector in sectors if datetime.fromisoformat(sector["sta"]) < NOW]
    assert len(changes["logEntries"]) == 150
    assert [sector for sector in past_sectors if sector["id"] not in logged_ids] == past_sectors[
        -4:
    ]
