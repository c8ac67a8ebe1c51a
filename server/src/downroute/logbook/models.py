import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.core.database import Base
from downroute.sync.models import RecordKind, SyncedRecord


class PilotRole(StrEnum):
    PIC = "pic"
    COPILOT = "copilot"
    DUAL = "dual"


class LogEntry(SyncedRecord):
    __tablename__ = "log_entries"
    __table_args__ = (
        Index(None, "user_id", "version"),
        UniqueConstraint("user_id", "sector_id"),
        CheckConstraint("block_min BETWEEN 1 AND 1440", name="block_time_in_range"),
        CheckConstraint("night_min BETWEEN 0 AND block_min", name="night_time_within_block_time"),
    )
    kind = RecordKind.LOG_ENTRY

    # Not a foreign key: the entry outlives its duty, and refers to it again after an undo.
    sector_id: Mapped[UUID | None]
    date: Mapped[datetime.date]
    aircraft_type: Mapped[str]
    registration: Mapped[str]
    dep: Mapped[str]
    arr: Mapped[str]
    off_block: Mapped[datetime.datetime]
    on_block: Mapped[datetime.datetime]
    block_min: Mapped[int]
    night_min: Mapped[int]
    is_night_overridden: Mapped[bool]
    role: Mapped[PilotRole]
    pic_name: Mapped[str]
    landings_day: Mapped[int]
    landings_night: Mapped[int]
    remarks: Mapped[str]


class PreviousExperience(Base):
    """Totals brought forward from the pilot's earlier logbooks."""

    __tablename__ = "previous_experience"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    block_min: Mapped[int]
    pic_min: Mapped[int]
    copilot_min: Mapped[int]
    dual_min: Mapped[int]
    night_min: Mapped[int]
    landings_day: Mapped[int]
    landings_night: Mapped[int]
