from enum import StrEnum
from typing import Self

from pydantic import BaseModel, HttpUrl, model_validator

from downroute.core.fields import IcaoCode


class FeedKind(StrEnum):
    METAR = "metar"
    TAF = "taf"
    NOTAM = "notam"
    ATIS = "atis"
    GROUND_MAP = "ground-map"


class Feed(BaseModel, extra="forbid"):
    kind: FeedKind
    # The provider's name, which pilots see beside the data.
    source: str | None = None
    icao: IcaoCode | None = None

    @model_validator(mode="after")
    def check_icao(self) -> Self:
        if (self.kind == FeedKind.GROUND_MAP) != (self.icao is not None):
            raise ValueError("icao is required for kind ground-map, and allowed for no other kind")
        return self


class RemoteFeed(Feed):
    url: HttpUrl
