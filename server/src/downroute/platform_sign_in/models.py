from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.core.database import Base


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class PlatformIdentity(Base):
    __tablename__ = "platform_identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    # The token's `sub` claim, which outlasts a change of the email address.
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)


class SignInNonce(Base):
    """A sign-in deletes its nonce, so an identity token works once."""

    __tablename__ = "sign_in_nonces"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    expires_at: Mapped[datetime]
