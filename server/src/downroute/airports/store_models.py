"""The tables that the data feeds fill. They may name stations that the airport table lacks."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from downroute.core.database import Base


class ReportKind(StrEnum):
    METAR = "metar"
    TAF = "taf"


class AtisType(StrEnum):
    COMBINED = "combined"
    ARRIVAL = "arrival"
    DEPARTURE = "departure"


class FeedRow(Base):
    __abstract__ = True

    icao: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    issued_at: Mapped[datetime]
    source: Mapped[str | None]


class WeatherReport(FeedRow):
    __tablename__ = "weather_reports"

    kind: Mapped[ReportKind] = mapped_column(primary_key=True)
    text: Mapped[str]
    is_correction: Mapped[bool]


class NotamList(FeedRow):
    """All notices of an airport at `issued_at`. No row means that nothing is known."""

    __tablename__ = "notam_lists"

    notams: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class AtisReport(FeedRow):
    __tablename__ = "atis_reports"

    type: Mapped[AtisType] = mapped_column(primary_key=True)
    letter: Mapped[str | None]
    text: Mapped[str]


class StoredGroundMap(FeedRow):
    __tablename__ = "ground_maps"

    # A GroundLayout, serialized as the API sends it.
    layout: Mapped[str]
