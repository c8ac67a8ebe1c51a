"""A month of short-haul duties around the present."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from uuid import uuid4
from zoneinfo import ZoneInfo

from downroute.roster.models import DutyType
from downroute.roster.schemas import DutyFields, Sector

REPORT_LEAD = timedelta(minutes=60)
TURNAROUND = timedelta(minutes=45)
POST_FLIGHT = timedelta(minutes=30)


class Network(NamedTuple):
    """`destinations` maps a letter of ROSTER's routes to an ICAO code and its block minutes."""

    base: str
    time_zone: str
    airline_code: str
    destinations: dict[str, tuple[str, int]]


class Flying(NamedTuple):
    """`route` has one letter for each stop; H is the home base."""

    report_time: time
    route: str


class Ground(NamedTuple):
    type: DutyType
    start_time: time
    hours: int
    title: str | None = None


class AllDay(NamedTuple):
    type: DutyType = DutyType.OFF
    day_count: int = 1


LONDON = Network(
    "EGLL",
    "Europe/London",
    "AB",
    {
        "A": ("EDDF", 100),
        "B": ("LEMD", 145),
        "C": ("EHAM", 80),
        "D": ("LSZH", 105),
        "E": ("LIRF", 155),
        "F": ("ESSA", 150),
    },
)
FRANKFURT = Network(
    "EDDF",
    "Europe/Berlin",
    "RF",
    {
        "A": ("EGLL", 105),
        "B": ("LEMD", 160),
        "C": ("EHAM", 75),
        "D": ("LOWW", 85),
        "E": ("LIRF", 115),
        "F": ("ESSA", 130),
    },
)

NEXT_DUTY = Flying(time(6, 10), "HAHCH")
# Keys are days from the next duty, and times are UTC. The rest before day 2 is short.
ROSTER: dict[int, Flying | Ground | AllDay] = {
    -16: Flying(time(5, 40), "HCHDH"),
    -15: Flying(time(6, 25), "HBH"),
    -14: Flying(time(11, 50), "HAHF"),
    -13: Flying(time(9, 15), "FHCH"),
    -12: AllDay(),
    -11: AllDay(),
    -10: Ground(DutyType.TRAINING, time(9), 6, "Simulator OPC"),
    -9: Flying(time(13, 20), "HEH"),
    -8: Flying(time(14, 5), "HDH"),
    -7: Ground(DutyType.STANDBY, time(10), 8, "Home standby"),
    -6: AllDay(),
    -5: AllDay(),
    -4: Flying(time(6, 45), "HDHAH"),
    -3: Flying(time(7, 30), "HCHB"),
    -2: Flying(time(8, 20), "BH"),
    -1: AllDay(),
    0: NEXT_DUTY,
    1: Flying(time(13), "HEH"),
    2: Flying(time(6, 30), "HDHB"),
    3: Flying(time(9, 40), "BHCH"),
    4: Ground(DutyType.STANDBY, time(8), 8, "Home standby"),
    5: AllDay(),
    6: AllDay(),
    7: AllDay(DutyType.ANNUAL_LEAVE, day_count=5),
    12: Ground(DutyType.RESERVE, time(6), 10),
    13: Flying(time(7, 5), "HFH"),
    14: Flying(time(12, 35), "HAHCH"),
}


def get_next_duty_date(now: datetime) -> date:
    return now.date() + timedelta(days=now.time() >= NEXT_DUTY.report_time)


def build_sectors(network: Network, report_at: datetime, route: str) -> list[Sector]:
    sectors = []
    std = report_at + REPORT_LEAD
    for origin, destination in pairwise(route):
        is_inbound = destination == "H"
        letter = origin if is_inbound else destination
        outstation, block_minutes = network.destinations[letter]
        sta = std + timedelta(minutes=block_minutes)
        number = 200 + 100 * (ord(letter) - ord("A")) + 2 * std.hour + is_inbound
        sectors.append(
            Sector(
                id=uuid4(),
                flight_no=f"{network.airline_code}{number}",
                dep=outstation if is_inbound else network.base,
                arr=network.base if is_inbound else outstation,
                std=std,
                sta=sta,
                is_positioning=False,
            )
        )
        std = sta + TURNAROUND
    return sectors


def build_duty(network: Network, day: date, activity: Flying | Ground | AllDay) -> DutyFields:
    if isinstance(activity, Flying):
        report_at = datetime.combine(day, activity.report_time, UTC)
        sectors = build_sectors(network, report_at, activity.route)
        end_at = sectors[-1].sta + POST_FLIGHT
        return DutyFields(type=DutyType.FLIGHT, report_at=report_at, end_at=end_at, sectors=sectors)
    if isinstance(activity, Ground):
        report_at = datetime.combine(day, activity.start_time, UTC)
        end_at = report_at + timedelta(hours=activity.hours)
        return DutyFields(
            type=activity.type, title=activity.title, report_at=report_at, end_at=end_at, sectors=[]
        )
    midnight = datetime.combine(day, time(), ZoneInfo(network.time_zone))
    end_at = midnight + timedelta(days=activity.day_count)
    return DutyFields(
        type=activity.type, report_at=midnight, end_at=end_at, is_all_day=True, sectors=[]
    )


def build_roster(network: Network, next_duty_date: date) -> list[DutyFields]:
    return [
        build_duty(network, next_duty_date + timedelta(days=offset), activity)
        for offset, activity in ROSTER.items()
    ]
