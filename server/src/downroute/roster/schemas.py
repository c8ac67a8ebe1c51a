from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator, model_validator

from downroute.core.fields import IcaoCode, MultilineText, SingleLineText, UtcDateTime
from downroute.core.schemas import ApiModel
from downroute.roster.models import DutySource, DutyType, StandbyType
from downroute.sync.schemas import Version, VersionedRecord, VersionedWrite

MAX_IMPORTED_DUTY_COUNT = 10_000

ImportIdentifier = Annotated[MultilineText, Field(min_length=1, max_length=255)]


class Sector(ApiModel):
    id: UUID
    flight_no: Annotated[SingleLineText, Field(max_length=10)]
    dep: IcaoCode
    arr: IcaoCode
    std: UtcDateTime
    sta: UtcDateTime
    is_positioning: bool

    @field_validator("sta")
    @classmethod
    def check_arrival_time(cls, sta: datetime, info: ValidationInfo) -> datetime:
        if "std" in info.data and sta <= info.data["std"]:
            raise ValueError("STA must be after STD.")
        return sta


class DutyFields(ApiModel):
    type: DutyType
    title: Annotated[SingleLineText, Field(max_length=120)] | None = None
    report_at: UtcDateTime
    end_at: UtcDateTime
    source: DutySource = DutySource.MANUAL
    import_key: Annotated[ImportIdentifier | None, Field(description="Unique per pilot.")] = None
    import_uid: Annotated[ImportIdentifier | None, Field(description="The event's UID.")] = None
    is_all_day: bool = False
    is_augmented: bool = False
    is_report_estimated: bool = False
    is_end_estimated: bool = False
    called_out_at: UtcDateTime | None = None
    standby_type: StandbyType | None = None
    standby_start_at: UtcDateTime | None = None
    standby_end_at: UtcDateTime | None = None
    sectors: Annotated[list[Sector], Field(max_length=20)]

    @field_validator("end_at")
    @classmethod
    def check_end_time(cls, end_at: datetime, info: ValidationInfo) -> datetime:
        if "report_at" in info.data and end_at <= info.data["report_at"]:
            raise ValueError("The duty must end after its report time.")
        return end_at

    @field_validator("sectors")
    @classmethod
    def check_distinct_sectors(cls, sectors: list[Sector]) -> list[Sector]:
        if len({sector.id for sector in sectors}) < len(sectors):
            raise ValueError("The duty has the same sector twice.")
        return sectors

    @model_validator(mode="after")
    def check_call_out(self) -> Self:
        values = (self.called_out_at, self.standby_type, self.standby_start_at, self.standby_end_at)
        if any(values) and not all(values):
            raise ValueError("A call-out needs its time, and the standby's type, start and end.")
        return self


class DutyWrite(DutyFields, VersionedWrite):
    pass


class Duty(DutyFields, VersionedRecord):
    """After a call-out, the `standby` fields hold the duty that it replaced."""


class ImportedDuty(DutyFields):
    id: UUID
    base_version: Annotated[
        Version | None,
        Field(description="When set, a different version with other content rejects the import."),
    ] = None


class DutyImport(ApiModel):
    duties: Annotated[list[ImportedDuty], Field(max_length=MAX_IMPORTED_DUTY_COUNT)]
    deleted_ids: Annotated[list[UUID], Field(max_length=MAX_IMPORTED_DUTY_COUNT)]

    @model_validator(mode="after")
    def check_distinct_ids(self) -> Self:
        ids = [*(duty.id for duty in self.duties), *self.deleted_ids]
        if len(set(ids)) < len(ids):
            raise ValueError("The import lists the same duty twice.")
        return self


class DutyImportResult(ApiModel):
    """The stored state of everything that the import named.

    `deletedIds` includes each submitted id whose duty was already stored under another id.
    """

    duties: list[Duty]
    deleted_ids: list[UUID]
