"""Reads the station and time of each METAR and TAF. The app decodes the rest."""

import re
from datetime import datetime, timedelta

from pydantic import TypeAdapter

from downroute.airports.feeds.records import (
    MAX_CLOCK_SKEW,
    ParsedFeed,
    Row,
    convert_records,
    require_past_time,
    resolve_time,
)
from downroute.airports.feeds.weather_formats import RawReport, split_reports
from downroute.airports.store_models import ReportKind
from downroute.core.fields import UtcDateTime

MAX_REPORT_LENGTH = 4000
# How long before its validity a TAF without an issue time may appear.
MAX_TAF_LEAD_TIME = timedelta(hours=12)

HEADER_PATTERN = re.compile(
    r"(?:(?:METAR|SPECI|TAF|AMD|COR) )*(?P<station>[A-Z][A-Z0-9]{3}) (?:(?:COR|AMD) )?"
    r"(?:(?P<issued>\d{6})Z? )?(?:(?:COR|AMD|RTD|CC[A-Z]) )?(?:(?P<valid>\d{4})/\d{4} )?"
)
CORRECTION_PATTERN = re.compile(r" (?:COR|AMD|CC[A-Z]) ")
NIL_PATTERN = re.compile(r"(?:AUTO |RMK )?NIL\b")
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(UtcDateTime)


def read_issue_time(header: re.Match[str], timestamp: str | None, now: datetime) -> datetime:
    stated_time = TIMESTAMP_ADAPTER.validate_python(timestamp) if timestamp else None
    if digits := header["issued"]:
        # The report's own time group is exact; a feed's timestamp only supplies the month.
        latest = stated_time + timedelta(days=1) if stated_time else now + MAX_CLOCK_SKEW
        return resolve_time(int(digits[:2]), int(digits[2:4]), int(digits[4:]), latest)
    if stated_time:
        return stated_time
    digits = header["valid"]
    return min(now, resolve_time(int(digits[:2]), int(digits[2:]), 0, now + MAX_TAF_LEAD_TIME))


def convert_report(report: RawReport, kind: ReportKind, reference_time: datetime) -> Row:
    text = " ".join(report.text.replace("=", " ").split())
    header = HEADER_PATTERN.match(text)
    if header is None or len(text) > MAX_REPORT_LENGTH or not text.isprintable():
        raise ValueError("text is not a report")
    if NIL_PATTERN.match(text, header.end()):
        raise ValueError("report is NIL")
    is_taf = header["valid"] is not None
    is_metar = not is_taf and header["issued"] is not None and not text.startswith("TAF ")
    if not (is_taf if kind == ReportKind.TAF else is_metar):
        raise ValueError(f"report is not a {kind}")
    issued_at = read_issue_time(header, report.timestamp, reference_time)
    return {
        "icao": header["station"],
        "kind": kind,
        "text": text,
        "issued_at": require_past_time(issued_at, reference_time),
        "is_correction": report.is_correction or bool(CORRECTION_PATTERN.search(f" {header[0]}")),
    }


def parse_weather_feed(text: str, kind: ReportKind, reference_time: datetime) -> ParsedFeed:
    return convert_records(
        split_reports(text), lambda report: convert_report(report, kind, reference_time)
    )
