"""Reads the stored feed data of an airport, with one query for each function."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import ARRAY, Text, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from downroute.airports import schemas
from downroute.airports.ground_maps.schemas import GroundLayout
from downroute.airports.models import Airport
from downroute.airports.store_models import (
    AtisReport,
    AtisType,
    FeedRow,
    NotamList,
    ReportKind,
    StoredGroundMap,
    WeatherReport,
)
from downroute.core.errors import NotFoundError

FeedRowT = TypeVar("FeedRowT", bound=FeedRow)

Metar = aliased(WeatherReport)
Taf = aliased(WeatherReport)
WEATHER_QUERY = (
    select(
        Airport.icao,
        Metar.text.label("metar_raw"),
        Metar.issued_at.label("observed_at"),
        Taf.text.label("taf_raw"),
        Taf.issued_at.label("taf_issued_at"),
        func.coalesce(Metar.source, Taf.source).label("source"),
    )
    .outerjoin(Metar, (Metar.icao == Airport.icao) & (Metar.kind == ReportKind.METAR))
    .outerjoin(Taf, (Taf.icao == Airport.icao) & (Taf.kind == ReportKind.TAF))
    .where(Airport.icao == any_(bindparam("icaos", type_=ARRAY(Text))))
    .order_by(Airport.icao)
)


class UnknownAirportError(NotFoundError):
    def __init__(self, icao: str) -> None:
        super().__init__(f"No airport has the code {icao}.")


async def read_weather(
    database: AsyncSession, icaos: Sequence[str]
) -> list[schemas.AirportWeather]:
    """Return one item for each of `icaos` that the airport table has."""
    rows = await database.execute(WEATHER_QUERY, {"icaos": icaos})
    return [schemas.AirportWeather(**row) for row in rows.mappings()]


async def read_feed_rows(
    database: AsyncSession, model: type[FeedRowT], icao: str
) -> tuple[Airport, list[FeedRowT]]:
    query = select(Airport, model).outerjoin(model, model.icao == Airport.icao)
    rows = (await database.execute(query.where(Airport.icao == icao))).all()
    if not rows:
        raise UnknownAirportError(icao)
    return rows[0][0], [row[1] for row in rows if row[1] is not None]


async def read_notams(database: AsyncSession, icao: str) -> schemas.AirportNotams:
    _, lists = await read_feed_rows(database, NotamList, icao)
    if not lists:
        return schemas.AirportNotams(icao=icao, checked_at=None, source=None, notams=[])
    return schemas.AirportNotams(
        icao=icao,
        checked_at=lists[0].issued_at,
        source=lists[0].source,
        notams=[schemas.Notam.model_validate(notam) for notam in lists[0].notams],
    )


def select_current_atis(reports: Sequence[AtisReport]) -> list[AtisReport]:
    """An airport switches between one broadcast and two; the latest report tells which is on."""
    if not reports:
        return []
    latest = max(reports, key=lambda report: (report.issued_at, report.type))
    if latest.type == AtisType.COMBINED:
        return [latest]
    separate_reports = [report for report in reports if report.type != AtisType.COMBINED]
    return sorted(separate_reports, key=lambda report: report.type)


async def read_info(database: AsyncSession, icao: str) -> schemas.AirportInfo:
    airport, reports = await read_feed_rows(database, AtisReport, icao)
    atis = [schemas.Atis.model_validate(report) for report in select_current_atis(reports)]
    return schemas.AirportInfo(icao=icao, has_atis=airport.has_atis or bool(atis), atis=atis)


def convert_layout_json(layout: str) -> str:
    """Return a stored layout with the API's field names. Older rows have them in snake_case."""
    if not layout.startswith('{"origin_lat"'):
        return layout
    return GroundLayout.model_validate_json(layout).model_dump_json(by_alias=True)


async def read_ground_map_json(database: AsyncSession, icao: str) -> str:
    """Return a serialized AirportGroundMap. Parsing a large layout would block the event loop."""
    _, maps = await read_feed_rows(database, StoredGroundMap, icao)
    stored_map = maps[0] if maps else None
    envelope = schemas.AirportGroundMap(
        icao=icao,
        layout=None,
        surveyed_at=stored_map.issued_at if stored_map else None,
        source=stored_map.source if stored_map else None,
    ).model_dump_json(by_alias=True)
    if stored_map is None:
        return envelope
    layout = convert_layout_json(stored_map.layout)
    return envelope.replace('"layout":null', f'"layout":{layout}', 1)
