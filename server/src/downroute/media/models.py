from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from downroute.core.database import Base


class MediaPurpose(StrEnum):
    AVATAR = "avatar"
    COVER = "cover"
    DOCUMENT = "document"


class MediaFile(Base):
    __tablename__ = "media_files"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Null once the account is deleted: the row remains until the cleanup has removed the file.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    purpose: Mapped[MediaPurpose]
    # When the cleanup first found no record that refers to the file.
    unused_since: Mapped[datetime | None]


def get_media_url(media_id: UUID) -> str:
    """Return a URL relative to the API's address."""
    return f"/media/{media_id}"
