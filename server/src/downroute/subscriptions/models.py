from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.core.database import Base


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class Plan(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Purchase(Base):
    """A store subscription with all its renewals. The primary key gives it at most one owner."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's original transaction id, or Google's purchase token.
    id: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its account, so that a refunded receipt cannot be reused on a new one.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    plan: Mapped[Plan]
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool | None]
    purchased_at: Mapped[datetime]
    stated_at: Mapped[datetime]
