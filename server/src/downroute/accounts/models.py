from datetime import UTC, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, false, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from downroute.core.database import Base
from downroute.media.models import MediaFile, get_media_url


class Rank(StrEnum):
    CAPTAIN = "captain"
    FIRST_OFFICER = "first_officer"
    SECOND_OFFICER = "second_officer"
    OTHER = "other"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email !~ '[A-Z]'", name="email_is_lowercase"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # False while only the registration, which anyone can make, ties the account to `email`.
    is_email_verified: Mapped[bool] = mapped_column(server_default=false())
    display_name: Mapped[str | None]
    rank: Mapped[Rank | None]
    home_base: Mapped[str | None]
    airline: Mapped[str | None]
    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MediaFile.id, ondelete="SET NULL", use_alter=True), index=True
    )
    cover_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MediaFile.id, ondelete="SET NULL", use_alter=True), index=True
    )
    is_moderator: Mapped[bool] = mapped_column(default=False)
    pro_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def avatar_url(self) -> str | None:
        return get_media_url(self.avatar_id) if self.avatar_id else None

    @property
    def cover_url(self) -> str | None:
        return get_media_url(self.cover_id) if self.cover_id else None

    @property
    def is_pro(self) -> bool:
        return self.pro_until is not None and self.pro_until > datetime.now(UTC)


class UserSession(Base):
    """A session token is valid exactly while its row exists and has not expired."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The latest code that was sent for a purpose; a new one replaces it."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class StoredSettings(Base):
    """A pilot's UserSettings as one JSON object, which the server does not query."""

    __tablename__ = "user_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
