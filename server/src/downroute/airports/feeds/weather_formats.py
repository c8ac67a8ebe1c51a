"""Splits a METAR or TAF feed into reports. The format is recognized from the content."""

import csv
import re
from collections.abc import Iterator
from typing import NamedTuple
from xml.etree import ElementTree

from downroute.airports.feeds.records import FeedError

CSV_HEADER_PATTERN = re.compile(r'^"?raw_text"?,', re.MULTILINE)
CYCLE_TIME_PATTERN = re.compile(r"^(\d{4})/(\d\d)/(\d\d) (\d\d:\d\d)\s*$", re.MULTILINE)
# The sequence number, the WMO heading ("SAUS70 KWBC 011200 RRA") and the AWIPS id ("TAFJFK").
BULLETIN_HEADING_PATTERN = re.compile(
    r"^(?:\d{3,5}\s+)?[A-Z]{4}(?:\d\d)? [A-Z]{4} \d{6}(?: (?P<indicator>[A-Z]{3}))? *$"
    r"(?:\s+(?:MTR|TAF)[A-Z0-9]{3} *$)?",
    re.MULTILINE,
)
REPORT_START = r"(?:(?:METAR|SPECI|TAF|AMD|COR) +)*[A-Z][A-Z0-9]{3} +(?:COR +)?\d{6}Z"
TAF_START = r"TAF +(?:(?:AMD|COR) +)?[A-Z][A-Z0-9]{3} +\d{4}/\d{4}"
# A line that starts a report also ends the previous one, whose "=" may be missing.
REPORT_SEPARATOR_PATTERN = re.compile(rf"=|^(?= *(?:{REPORT_START}|{TAF_START}))", re.MULTILINE)
TYPE_LINE_PATTERN = re.compile(r"(METAR|SPECI|TAF)( (?:AMD|COR))?(?: \d{6}Z?)?")


class RawReport(NamedTuple):
    text: str
    # ISO 8601, where the format states the full date.
    timestamp: str | None = None
    is_correction: bool = False


def split_xml(text: str) -> Iterator[RawReport]:
    try:
        root = ElementTree.fromstring(text)
    except ElementTree.ParseError as error:
        raise FeedError(f"invalid XML: {error}") from error
    for element in root.iterfind("data/*"):
        timestamp = element.findtext("observation_time") or element.findtext("issue_time")
        yield RawReport(element.findtext("raw_text", ""), timestamp)


def split_csv(text: str) -> Iterator[RawReport]:
    header, *lines = text.split("\n")
    columns = next(csv.reader([header]))
    for line in filter(str.strip, lines):
        # One reader for each line, so that an unclosed quote spoils no other row.
        try:
            row = dict(zip(columns, next(csv.reader([line], strict=True)), strict=False))
        except csv.Error:
            row = {}
        timestamp = row.get("observation_time") or row.get("issue_time")
        # A row without its time was cut off, possibly inside the report.
        yield RawReport(row["raw_text"] if timestamp else "", timestamp)


def split_cycle_file(text: str) -> Iterator[RawReport]:
    _, *parts = CYCLE_TIME_PATTERN.split(text)
    for index in range(0, len(parts), 5):
        year, month, day, time, report = parts[index : index + 5]
        yield RawReport(report, f"{year}-{month}-{day}T{time}Z")


def split_bulletins(text: str) -> Iterator[RawReport]:
    """Read WMO bulletins, or bare reports that each start on a new line."""
    parts = BULLETIN_HEADING_PATTERN.split(re.sub("[\x01\x03]", "\n", text))
    for indicator, body in zip([None, *parts[1::2]], parts[::2], strict=True):
        is_correction = (indicator or "").startswith(("CC", "AA"))
        prefix = ""
        for piece in REPORT_SEPARATOR_PATTERN.split(body):
            report = " ".join(piece.split())
            if type_line := TYPE_LINE_PATTERN.fullmatch(report):
                prefix = f"{type_line[1]}{type_line[2] or ''} "
            elif report and report != "NNNN":
                has_type = report.startswith(("METAR ", "SPECI ", "TAF "))
                yield RawReport(report if has_type else prefix + report, None, is_correction)


def split_reports(text: str) -> Iterator[RawReport]:
    if text.startswith("<"):
        return split_xml(text)
    if header := CSV_HEADER_PATTERN.search(text):
        return split_csv(text[header.start() :])
    if CYCLE_TIME_PATTERN.match(text):
        return split_cycle_file(text)
    return split_bulletins(text)
