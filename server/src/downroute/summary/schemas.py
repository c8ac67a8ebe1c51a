from datetime import datetime
from uuid import UUID

from downroute.airports.schemas import AirportWeather
from downroute.core.schemas import ApiModel
from downroute.roster.models import DutyType
from downroute.roster.schemas import Sector


class SummaryDuty(ApiModel):
    id: UUID
    type: DutyType
    report_at: datetime
    end_at: datetime
    sectors: list[Sector]


class Summary(ApiModel):
    """What the watch and the widgets show. `weather` is empty without Pro."""

    generated_at: datetime
    home_base: str | None
    pro_until: datetime | None
    duties: list[SummaryDuty]
    weather: list[AirportWeather]


class WatchToken(ApiModel):
    token: str
