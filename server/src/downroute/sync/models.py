from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.core.database import Base


class RecordKind(StrEnum):
    DUTY = "duty"
    LOG_ENTRY = "logEntry"
    DOCUMENT = "document"


class VersionedRow(Base):
    """Clients generate ids, so an id is unique, and visible, only within its pilot's rows."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # The value of the pilot's SyncCounter at the last write.
    version: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class SyncedRecord(VersionedRow):
    __abstract__ = True

    kind: ClassVar[RecordKind]


class Tombstone(VersionedRow):
    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "version"),)

    kind: Mapped[RecordKind] = mapped_column(primary_key=True)


class SyncCounter(Base):
    """Its row lock orders a pilot's writes, so versions commit in ascending order."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger)
