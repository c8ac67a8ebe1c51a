from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from downroute.media.models import MediaFile
from downroute.sync.models import RecordKind, SyncedRecord


class DocumentType(StrEnum):
    LICENCE = "licence"
    MEDICAL = "medical"
    PASSPORT = "passport"
    RATING = "rating"
    OTHER = "other"


class Document(SyncedRecord):
    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "user_id", "version"),
        CheckConstraint("expiry_date >= issue_date", name="expires_after_issue"),
    )
    kind = RecordKind.DOCUMENT

    type: Mapped[DocumentType]
    title: Mapped[str]
    number: Mapped[str]
    issue_date: Mapped[date | None]
    expiry_date: Mapped[date | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey(MediaFile.id), index=True)
