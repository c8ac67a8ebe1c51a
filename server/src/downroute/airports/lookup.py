from collections.abc import Mapping

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.models import Airport
from downroute.core.errors import FieldError


async def require_airports(database: AsyncSession, codes_by_field: Mapping[str, str]) -> None:
    """Reject the first field whose ICAO code is not in the airport table."""
    if not codes_by_field:
        return
    query = select(Airport.icao).where(Airport.icao.in_(set(codes_by_field.values())))
    known_codes = set(await database.scalars(query))
    for field, code in codes_by_field.items():
        if code not in known_codes:
            raise FieldError(field, f"No airport has the code {code}.", code="unknown_airport")
