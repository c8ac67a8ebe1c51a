from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.airports.models import Airport
from downroute.core.database import Base


class Favorite(Base):
    __tablename__ = "favorites"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    icao: Mapped[str] = mapped_column(ForeignKey(Airport.icao), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
