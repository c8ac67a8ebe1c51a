"""Loads the airport table, whose format docs/airports.md describes."""

from pathlib import Path
from typing import Any

from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.models import Airport
from downroute.core.database import upsert_rows


class AirportTable(BaseModel):
    airports: list[str]


class AirportTableError(Exception):
    """The file is not an airport table."""


def parse_airport(record: str) -> dict[str, Any]:
    try:
        icao, lat, lon, iata, name, _, country, elevation, zone, _, _, flags = record.split("|")
        return {
            "icao": icao,
            "iata": iata or None,
            "name": name,
            "lat": float(lat),
            "lon": float(lon),
            "elevation_ft": int(elevation) if elevation else None,
            "country": country,
            "time_zone": zone,
            "is_military": "M" in flags,
            "has_atis": "A" in flags,
        }
    except ValueError as error:
        raise AirportTableError(f"invalid airport record {record!r}: {error}") from error


def read_airport_table(path: Path) -> list[dict[str, Any]]:
    try:
        table = AirportTable.model_validate_json(path.read_bytes())
    except ValidationError as error:
        raise AirportTableError('expected JSON with an "airports" array of strings') from error
    return [parse_airport(record) for record in table.airports]


async def import_airport_table(database: AsyncSession, path: Path) -> int:
    """Return the file's airport count. Airports that it lacks stay, since records name them."""
    rows = read_airport_table(path)
    await upsert_rows(database, Airport, rows)
    return len(rows)
