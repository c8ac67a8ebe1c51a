from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from downroute.core.fields import (
    CalendarDate,
    IcaoCode,
    MultilineText,
    NonNegativeInt32,
    SingleLineText,
    UtcDateTime,
)
from downroute.core.schemas import ApiModel
from downroute.logbook.models import PilotRole
from downroute.sync.schemas import VersionedRecord, VersionedWrite

MAX_BLOCK_MINUTES = 24 * 60

LandingCount = Annotated[int, Field(ge=0, le=99)]


def calculate_block_minutes(off_block: datetime, on_block: datetime) -> int:
    return round((on_block - off_block) / timedelta(minutes=1))


class LogEntryFields(ApiModel):
    sector_id: Annotated[UUID | None, Field(description="Unique per pilot.")] = None
    date: CalendarDate
    aircraft_type: Annotated[SingleLineText, Field(max_length=30)]
    registration: Annotated[SingleLineText, Field(max_length=20)]
    dep: IcaoCode
    arr: IcaoCode
    off_block: UtcDateTime
    on_block: UtcDateTime
    night_min: NonNegativeInt32
    is_night_overridden: bool = False
    role: PilotRole
    pic_name: Annotated[SingleLineText, Field(max_length=60)] = ""
    landings_day: LandingCount
    landings_night: LandingCount
    remarks: Annotated[MultilineText, Field(max_length=2000)] = ""


class LogEntryWrite(LogEntryFields, VersionedWrite):
    @field_validator("on_block")
    @classmethod
    def check_block_time(cls, on_block: datetime, info: ValidationInfo) -> datetime:
        if "off_block" in info.data:
            block_minutes = calculate_block_minutes(info.data["off_block"], on_block)
            if not 0 < block_minutes <= MAX_BLOCK_MINUTES:
                raise ValueError("Block time must be over 0:00 and at most 24:00.")
        return on_block

    @field_validator("night_min")
    @classmethod
    def check_night_time(cls, night_min: int, info: ValidationInfo) -> int:
        off_block, on_block = info.data.get("off_block"), info.data.get("on_block")
        if off_block and on_block and night_min > calculate_block_minutes(off_block, on_block):
            raise ValueError("Night time can't be longer than block time.")
        return night_min


class LogEntry(LogEntryFields, VersionedRecord):
    block_min: int


class PreviousExperience(ApiModel):
    """Totals brought forward from earlier logbooks."""

    block_min: NonNegativeInt32
    pic_min: NonNegativeInt32
    copilot_min: NonNegativeInt32
    dual_min: NonNegativeInt32
    night_min: NonNegativeInt32
    landings_day: NonNegativeInt32
    landings_night: NonNegativeInt32

    @field_validator("pic_min", "copilot_min", "dual_min", "night_min")
    @classmethod
    def check_within_total(cls, minutes: int, info: ValidationInfo) -> int:
        if minutes > info.data.get("block_min", minutes):
            raise ValueError("PIC, co-pilot, dual and night time can't be more than total time.")
        return minutes


NO_PREVIOUS_EXPERIENCE = PreviousExperience(**dict.fromkeys(PreviousExperience.model_fields, 0))
