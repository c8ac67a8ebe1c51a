"""What the parsers of every feed share."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, TypeVar

# A report dated further ahead would block every genuine report until that time.
MAX_CLOCK_SKEW = timedelta(hours=1)

Row = dict[str, Any]
RecordT = TypeVar("RecordT")


class FeedError(Exception):
    """The feed as a whole is unusable, so nothing of it is stored."""


@dataclass(frozen=True)
class ParsedFeed:
    rows: list[Row]
    skipped_count: int


def convert_records(records: Iterable[RecordT], convert: Callable[[RecordT], Row]) -> ParsedFeed:
    """Count and skip each record for which `convert` raises ValueError."""
    rows = []
    skipped_count = 0
    for record in records:
        try:
            rows.append(convert(record))
        except ValueError:
            skipped_count += 1
    if not rows:
        raise FeedError(f"no valid record found; {skipped_count} skipped")
    return ParsedFeed(rows, skipped_count)


def require_past_time(time: datetime, reference_time: datetime) -> datetime:
    if time > reference_time + MAX_CLOCK_SKEW:
        raise ValueError(f"time {time} is after reference_time {reference_time}")
    return time


def resolve_time(day: int | None, hour: int, minute: int, latest: datetime) -> datetime:
    """Return the last UTC time up to `latest` with this day of the month and time of day."""
    # Two months always contain a 31st.
    for day_offset in range(63):
        time = latest.replace(hour=hour, minute=minute, second=0, microsecond=0)
        time -= timedelta(days=day_offset)
        if time <= latest and day in (None, time.day):
            return time
    raise ValueError(f"day {day} is not a day of a month")
