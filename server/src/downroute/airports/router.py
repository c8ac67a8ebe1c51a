from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from downroute.accounts.sessions import authenticate_request
from downroute.airports import schemas, service
from downroute.airports.etags import NOT_MODIFIED_RESPONSES, create_etag_response
from downroute.core.dependencies import Database
from downroute.core.fields import IcaoCode

IcaoList = Annotated[
    str,
    Query(
        pattern=r"^[A-Za-z]{4}(,[A-Za-z]{4}){0,99}$",
        description="Up to 100 ICAO codes, separated by commas",
    ),
]

router = APIRouter(
    prefix="/airports",
    tags=["airports"],
    dependencies=[Depends(authenticate_request)],
    responses=NOT_MODIFIED_RESPONSES,
)


@router.get("/weather", response_model=schemas.AirportWeatherList)
async def list_weather(icaos: IcaoList, request: Request, database: Database) -> Response:
    """Return the weather of several airports. Unknown codes are left out."""
    items = await service.read_weather(database, icaos.upper().split(","))
    return create_etag_response(request, schemas.AirportWeatherList(items=items))


@router.get("/{icao}/weather", response_model=schemas.AirportWeather)
async def get_weather(icao: IcaoCode, request: Request, database: Database) -> Response:
    items = await service.read_weather(database, [icao])
    if not items:
        raise service.UnknownAirportError(icao)
    return create_etag_response(request, items[0])


@router.get("/{icao}/notams", response_model=schemas.AirportNotams)
async def get_notams(icao: IcaoCode, request: Request, database: Database) -> Response:
    return create_etag_response(request, await service.read_notams(database, icao))


@router.get("/{icao}/info", response_model=schemas.AirportInfo)
async def get_airport_info(icao: IcaoCode, request: Request, database: Database) -> Response:
    return create_etag_response(request, await service.read_info(database, icao))


@router.get("/{icao}/ground-map", response_model=schemas.AirportGroundMap)
async def get_ground_map(icao: IcaoCode, request: Request, database: Database) -> Response:
    return create_etag_response(request, await service.read_ground_map_json(database, icao))
