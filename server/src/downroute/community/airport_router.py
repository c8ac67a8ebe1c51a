"""Crew notes, noise procedures and crew spots."""

from datetime import UTC, date, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from pydantic import TypeAdapter
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from downroute.accounts.sessions import CurrentUser
from downroute.airports.models import Airport
from downroute.airports.service import UnknownAirportError
from downroute.community import schemas, service
from downroute.community.models import Confirmation, Post, PostType
from downroute.community.pagination import Cursor, SortKey, read_page
from downroute.community.queries import NOISE_PROCEDURES, NOTES, SPOTS
from downroute.community.service import PostingUser
from downroute.core.dependencies import Database
from downroute.core.errors import FieldError
from downroute.core.fields import IcaoCode, UtcDateTime
from downroute.idempotency.decorator import idempotent

# Large, because the app saves only the first page for offline use.
PAGE_SIZE = 100
MAX_FLIGHT_AGE = timedelta(days=731)
BY_FLIGHT_DATE = SortKey(
    (Post.flight_date, Post.created_at, Post.id), TypeAdapter(tuple[date, UtcDateTime, UUID])
)

router = APIRouter()


async def require_airport(icao: IcaoCode, _user: CurrentUser, database: Database) -> str:
    if await database.get(Airport, icao) is None:
        raise UnknownAirportError(icao)
    return icao


KnownIcao = Annotated[str, Depends(require_airport)]


def check_flight_date(flight_date: date) -> None:
    today = datetime.now(UTC).date()
    if flight_date > today:
        raise FieldError("flightDate", "The flight date can't be in the future.")
    if flight_date < today - MAX_FLIGHT_AGE:
        raise FieldError("flightDate", "Choose a flight from the last two years.")


@router.get("/airports/{icao}/notes")
async def list_notes(
    icao: KnownIcao, user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.Note]:
    """Return the notes, newest flight date first."""
    return await read_page(
        database,
        NOTES.where(Post.icao == icao),
        schemas.Note,
        cursor=cursor,
        page_size=PAGE_SIZE,
        viewer_id=user.id,
        sort_key=BY_FLIGHT_DATE,
    )


@router.post("/airports/{icao}/notes", status_code=HTTPStatus.CREATED)
@idempotent
async def create_note(
    icao: KnownIcao, body: schemas.NewNote, user: PostingUser, database: Database
) -> schemas.Note:
    check_flight_date(body.flight_date)
    await service.create_post(database, user, PostType.NOTE, icao=icao, **body.model_dump())
    return schemas.Note.model_validate(await service.read_post(database, NOTES, body.id, user))


@router.put("/notes/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_note(
    post_id: UUID, body: schemas.NoteContent, user: PostingUser, database: Database
) -> None:
    note = await service.lock_own_post(database, post_id, user, PostType.NOTE)
    if body.flight_date != note.flight_date:
        check_flight_date(body.flight_date)
    await service.edit_post(database, note, **body.model_dump())


@router.get("/airports/{icao}/noise")
async def list_noise_procedures(
    icao: KnownIcao, user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.NoiseProcedure]:
    return await read_page(
        database,
        NOISE_PROCEDURES.where(Post.icao == icao),
        schemas.NoiseProcedure,
        cursor=cursor,
        page_size=PAGE_SIZE,
        viewer_id=user.id,
    )


@router.post("/airports/{icao}/noise", status_code=HTTPStatus.CREATED)
@idempotent
async def create_noise_procedure(
    icao: KnownIcao, body: schemas.NewNoiseProcedure, user: PostingUser, database: Database
) -> schemas.NoiseProcedure:
    await service.create_post(database, user, PostType.NOISE, icao=icao, **body.model_dump())
    procedure = await service.read_post(database, NOISE_PROCEDURES, body.id, user)
    return schemas.NoiseProcedure.model_validate(procedure)


@router.put("/noise/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_noise_procedure(
    post_id: UUID, body: schemas.NoiseContent, user: PostingUser, database: Database
) -> None:
    """A changed text loses its confirmations."""
    procedure = await service.lock_own_post(database, post_id, user, PostType.NOISE)
    if body.body != procedure.body:
        await database.execute(delete(Confirmation).filter_by(post_id=post_id))
    await service.edit_post(database, procedure, **body.model_dump())


@router.post("/noise/{post_id}/confirm", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def confirm_noise_procedure(post_id: UUID, user: CurrentUser, database: Database) -> None:
    """A pilot's second confirmation changes nothing."""
    await service.lock_post(database, post_id, user, PostType.NOISE)
    await database.execute(
        insert(Confirmation).values(post_id=post_id, user_id=user.id).on_conflict_do_nothing()
    )


@router.get("/airports/{icao}/spots")
async def list_spots(
    icao: KnownIcao, user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.Spot]:
    query = SPOTS.where(Post.icao == icao)
    return await read_page(
        database, query, schemas.Spot, cursor=cursor, page_size=PAGE_SIZE, viewer_id=user.id
    )


@router.post("/airports/{icao}/spots", status_code=HTTPStatus.CREATED)
@idempotent
async def create_spot(
    icao: KnownIcao, body: schemas.NewSpot, user: PostingUser, database: Database
) -> schemas.Spot:
    await service.create_post(database, user, PostType.SPOT, icao=icao, **body.model_dump())
    return schemas.Spot.model_validate(await service.read_post(database, SPOTS, body.id, user))


@router.put("/spots/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_spot(
    post_id: UUID, body: schemas.SpotContent, user: PostingUser, database: Database
) -> None:
    spot = await service.lock_own_post(database, post_id, user, PostType.SPOT)
    await service.edit_post(database, spot, **body.model_dump())
