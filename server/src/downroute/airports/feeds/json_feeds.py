"""Parses the NOTAM and ATIS feeds: a JSON array of records, or one record on each line."""

import json
import re
from datetime import datetime, timedelta
from typing import Annotated, Literal

from pydantic import Field

from downroute.airports.feeds.records import (
    FeedError,
    ParsedFeed,
    Row,
    convert_records,
    require_past_time,
    resolve_time,
)
from downroute.airports.schemas import Notam
from downroute.airports.store_models import AtisType
from downroute.core.fields import IcaoCode, MultilineText, UtcDateTime
from downroute.core.schemas import ApiModel

ATIS_TYPES = {"combined": AtisType.COMBINED, "arr": AtisType.ARRIVAL, "dep": AtisType.DEPARTURE}
ATIS_LETTER_PATTERN = re.compile(r"\bINFO(?:RMATION)? ([A-Z])[A-Z-]*\b")
ATIS_TIME_PATTERN = re.compile(r"\b(\d\d)(\d\d)Z\b")
# An ATIS can be broadcast a few minutes before the time of its observation.
MAX_ATIS_LEAD_TIME = timedelta(minutes=15)


class NotamRecord(ApiModel):
    """An airport's complete list. One invalid notice invalidates it, rather than go missing."""

    icao: IcaoCode
    checked_at: UtcDateTime
    notams: list[Notam]


class AtisRecord(ApiModel):
    station: IcaoCode
    type: Literal["combined", "arr", "dep"] = "combined"
    text: Annotated[MultilineText, Field(min_length=1, max_length=10_000)]
    issued_at: UtcDateTime | None = None


def split_json_records(text: str) -> list[str]:
    try:
        document = json.loads(text)
    except (ValueError, RecursionError) as error:
        if text.startswith("["):
            raise FeedError(f"invalid JSON: {error}") from error
        return [line for line in text.split("\n") if line.strip()]
    return [json.dumps(record) for record in document] if isinstance(document, list) else [text]


def convert_notam_record(text: str, reference_time: datetime) -> Row:
    record = NotamRecord.model_validate_json(text)
    return {
        "icao": record.icao,
        "issued_at": require_past_time(record.checked_at, reference_time),
        "notams": [notam.model_dump(mode="json") for notam in record.notams],
    }


def read_atis_time(record: AtisRecord, reference_time: datetime) -> datetime:
    if record.issued_at:
        return require_past_time(record.issued_at, reference_time)
    time = ATIS_TIME_PATTERN.search(record.text)
    if time is None:
        raise ValueError("record has no issuedAt, and its text has no time")
    return resolve_time(None, int(time[1]), int(time[2]), reference_time + MAX_ATIS_LEAD_TIME)


def convert_atis_record(text: str, reference_time: datetime) -> Row:
    record = AtisRecord.model_validate_json(text)
    letter = ATIS_LETTER_PATTERN.search(record.text)
    return {
        "icao": record.station,
        "type": ATIS_TYPES[record.type],
        "letter": letter[1] if letter else None,
        "text": record.text,
        "issued_at": read_atis_time(record, reference_time),
    }


def parse_notam_feed(text: str, reference_time: datetime) -> ParsedFeed:
    return convert_records(
        split_json_records(text), lambda record: convert_notam_record(record, reference_time)
    )


def parse_atis_feed(text: str, reference_time: datetime) -> ParsedFeed:
    return convert_records(
        split_json_records(text), lambda record: convert_atis_record(record, reference_time)
    )
