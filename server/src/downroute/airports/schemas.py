from datetime import datetime
from typing import Annotated

from pydantic import Field

from downroute.airports.ground_maps.schemas import GroundLayout
from downroute.airports.store_models import AtisType
from downroute.core.fields import MultilineText, SingleLineText, UtcDateTime
from downroute.core.schemas import ApiModel


class AirportWeather(ApiModel):
    """The latest reports. `source` names the provider of the METAR, or else of the TAF."""

    icao: str
    metar_raw: str | None
    observed_at: datetime | None
    taf_raw: str | None
    taf_issued_at: datetime | None
    source: str | None


class AirportWeatherList(ApiModel):
    items: list[AirportWeather]


class Notam(ApiModel):
    """A notice as its provider gave it. The validity is null unless the provider stated it."""

    id: Annotated[SingleLineText, Field(min_length=1, max_length=100)]
    text: Annotated[MultilineText, Field(min_length=1, max_length=100_000)]
    valid_from: UtcDateTime | None = None
    valid_to: UtcDateTime | None = None


class AirportNotams(ApiModel):
    """`checkedAt` is null when the server has no data, which does not mean "no NOTAMs"."""

    icao: str
    checked_at: datetime | None
    source: str | None
    notams: list[Notam]


class Atis(ApiModel):
    type: AtisType
    letter: str | None
    text: str
    issued_at: datetime
    source: str | None


class AirportInfo(ApiModel):
    icao: str
    has_atis: bool
    atis: list[Atis]


class AirportGroundMap(ApiModel):
    """`layout` is null when no map was imported for the airport."""

    icao: str
    layout: GroundLayout | None
    surveyed_at: datetime | None
    source: str | None
