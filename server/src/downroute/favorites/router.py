from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete, select

from downroute.accounts.sessions import CurrentUser
from downroute.airports.models import Airport
from downroute.airports.service import UnknownAirportError
from downroute.core.dependencies import Database
from downroute.core.errors import RequestError
from downroute.core.fields import IcaoCode
from downroute.favorites import schemas
from downroute.favorites.models import Favorite
from downroute.idempotency.decorator import idempotent

FREE_FAVORITE_LIMIT = 5

router = APIRouter(prefix="/me/favorites", tags=["favorites"])


@router.get("")
async def list_favorites(user: CurrentUser, database: Database) -> schemas.FavoriteList:
    """Return the favorites, oldest first."""
    query = select(Favorite).filter_by(user_id=user.id).order_by(Favorite.created_at, Favorite.icao)
    favorites = await database.scalars(query)
    return schemas.FavoriteList(items=[schemas.Favorite.model_validate(row) for row in favorites])


@router.put("/{icao}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def add_favorite(icao: IcaoCode, user: CurrentUser, database: Database) -> None:
    """Without Pro, a favorite beyond the fifth gets 403 with the code `favorite_limit_reached`."""
    airport = await database.get(Airport, icao)
    if airport is None or airport.is_military:
        raise UnknownAirportError(icao)
    # The row lock makes the pilot's concurrent requests count one after another.
    await database.refresh(user, with_for_update={"key_share": True})
    icaos = set(await database.scalars(select(Favorite.icao).filter_by(user_id=user.id)))
    if icao in icaos:
        return
    if len(icaos) >= FREE_FAVORITE_LIMIT and not user.is_pro:
        raise RequestError(
            HTTPStatus.FORBIDDEN,
            "favorite_limit_reached",
            f"The free plan keeps {FREE_FAVORITE_LIMIT} favorites. Remove one, or go Pro.",
        )
    database.add(Favorite(user_id=user.id, icao=icao))


@router.delete("/{icao}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def remove_favorite(icao: IcaoCode, user: CurrentUser, database: Database) -> None:
    await database.execute(delete(Favorite).filter_by(user_id=user.id, icao=icao))
