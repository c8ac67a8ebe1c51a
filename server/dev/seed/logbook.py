"""Log entries for the sample roster's past sectors and for the months before it."""

import math
import random
from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import NamedTuple

from downroute.airports.models import Airport
from downroute.logbook.models import PilotRole
from downroute.logbook.schemas import LogEntryFields
from downroute.roster.schemas import Sector

CIVIL_TWILIGHT_ALTITUDE = math.radians(-6)
CAPTAIN_NAMES = ["J. Whitaker", "P. Nair", "M. O'Connell", "S. Lindqvist", "R. Adeyemi"]
REMARKS = [
    "CAT III autoland",
    "Go-around, runway occupied",
    "Held 15 min on arrival",
    "De-iced on stand",
    "RNP approach",
    "Crosswind 24 kt, gusting 33",
    "Line check passed",
]
REMARK_PROBABILITY = 0.15


class LogbookProfile(NamedTuple):
    role: PilotRole
    # Aircraft type and registration.
    fleet: list[tuple[str, str]]


def is_night(time: datetime, lat: float, lon: float) -> bool:
    """Approximate to about 15 minutes, which suffices for sample data."""
    year_angle = 2 * math.pi * (time.timetuple().tm_yday + 10) / 365
    declination = math.radians(-23.44 * math.cos(year_angle))
    hour_angle = math.radians((time.hour + time.minute / 60 - 12) * 15 + lon)
    latitude = math.radians(lat)
    altitude = math.asin(
        math.sin(latitude) * math.sin(declination)
        + math.cos(latitude) * math.cos(declination) * math.cos(hour_angle)
    )
    return altitude < CIVIL_TWILIGHT_ALTITUDE


def build_log_entry(
    sector: Sector, profile: LogbookProfile, airports: Mapping[str, Airport], is_on_roster: bool
) -> LogEntryFields:
    # The aircraft and the captain stay the same for a day.
    daily_random = random.Random(sector.std.toordinal())
    sector_random = random.Random(sector.std.isoformat())
    aircraft_type, registration = daily_random.choice(profile.fleet)
    off_block = sector.std + timedelta(minutes=sector_random.randint(-3, 14))
    block_minutes = (sector.sta - sector.std).seconds // 60 + sector_random.randint(-12, 8)
    dep, arr = airports[sector.dep], airports[sector.arr]
    night_samples = [
        is_night(
            off_block + timedelta(minutes=minute),
            dep.lat + (arr.lat - dep.lat) * minute / block_minutes,
            dep.lon + (arr.lon - dep.lon) * minute / block_minutes,
        )
        for minute in range(block_minutes)
    ]
    is_own_landing = sector_random.random() < 0.5
    has_remark = sector_random.random() < REMARK_PROBABILITY
    return LogEntryFields(
        sector_id=sector.id if is_on_roster else None,
        date=off_block.date(),
        aircraft_type=aircraft_type,
        registration=registration,
        dep=sector.dep,
        arr=sector.arr,
        off_block=off_block,
        on_block=off_block + timedelta(minutes=block_minutes),
        night_min=sum(night_samples),
        role=profile.role,
        pic_name="SELF" if profile.role == PilotRole.PIC else daily_random.choice(CAPTAIN_NAMES),
        landings_day=int(is_own_landing and not night_samples[-1]),
        landings_night=int(is_own_landing and night_samples[-1]),
        remarks=sector_random.choice(REMARKS) if has_remark else "",
    )
