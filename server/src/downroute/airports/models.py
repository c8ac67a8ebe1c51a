from sqlalchemy.orm import Mapped, mapped_column

from downroute.core.database import Base


class Airport(Base):
    """The server's copy of the airport table that the app bundles."""

    __tablename__ = "airports"

    icao: Mapped[str] = mapped_column(primary_key=True)
    iata: Mapped[str | None]
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    elevation_ft: Mapped[int | None]
    country: Mapped[str]
    time_zone: Mapped[str]
    is_military: Mapped[bool]
    has_atis: Mapped[bool]
