from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from downroute.sync.models import RecordKind, SyncedRecord


class DutyType(StrEnum):
    FLIGHT = "flight"
    STANDBY = "standby"
    RESERVE = "reserve"
    TRAINING = "training"
    OFF = "off"
    ANNUAL_LEAVE = "annual_leave"
    SICK_LEAVE = "sick_leave"


class StandbyType(StrEnum):
    STANDBY = "standby"
    RESERVE = "reserve"


class DutySource(StrEnum):
    IMPORT = "import"
    MANUAL = "manual"


class Duty(SyncedRecord):
    __tablename__ = "duties"
    __table_args__ = (
        Index(None, "user_id", "version"),
        # Deferred, since an import can move a key from one duty to another.
        UniqueConstraint("user_id", "import_key", deferrable=True, initially="DEFERRED"),
        CheckConstraint("end_at > report_at", name="ends_after_report"),
        CheckConstraint(
            "num_nulls(called_out_at, standby_type, standby_start_at, standby_end_at) IN (0, 4)",
            name="call_out_is_complete",
        ),
    )
    kind = RecordKind.DUTY

    type: Mapped[DutyType]
    title: Mapped[str | None]
    report_at: Mapped[datetime]
    end_at: Mapped[datetime]
    source: Mapped[DutySource]
    import_key: Mapped[str | None]
    import_uid: Mapped[str | None]
    is_all_day: Mapped[bool]
    is_augmented: Mapped[bool]
    is_report_estimated: Mapped[bool]
    is_end_estimated: Mapped[bool]
    called_out_at: Mapped[datetime | None]
    standby_type: Mapped[StandbyType | None]
    standby_start_at: Mapped[datetime | None]
    standby_end_at: Mapped[datetime | None]
    # schemas.Sector objects. They are read, written and versioned only with their duty.
    sectors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
