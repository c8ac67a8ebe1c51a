from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User, UserSession
from downroute.core.database import Base


class ReminderKind(StrEnum):
    REPORT = "report"
    EXPIRY = "expiry"


class ReminderState(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    MUTED = "muted"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Reminder(Base):
    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("user_id", "target_id", "kind", "fire_at"),
        Index(None, "fire_at", postgresql_where=text("state = 'scheduled'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    # A duty or a document, which may still be in the device's write queue.
    target_id: Mapped[UUID]
    kind: Mapped[ReminderKind]
    fire_at: Mapped[datetime]
    state: Mapped[ReminderState]


class DeviceToken(Base):
    """Belongs to the session that last registered it, so signing out removes it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
