"""Crew notes, noise procedures and crew spots."""

from datetime import UTC, date, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from downroute.accounts.sessions import CurrentUser
from downroute.airports.models import Airport
from downroute.airports.service import UnknownAirportError
from downroute.community import schemas, service
from downroute.community.models import Confirmation, Post, PostType
from downroute.community.pagination import (
    BY_CREATION,
    Cursor,
    PagedQuery,
    SortKey,
    build_merged_page_filter,
)
from downroute.community.queries import IS_VISIBLE
from downroute.community.rows import NOISE_PROCEDURES, NOTES, REPLIES, SPOTS
from downroute.community.service import PostingUser
from downroute.core.dependencies import Database
from downroute.core.errors import FieldError
from downroute.core.fields import IcaoCode, UtcDateTime
from downroute.idempotency.decorator import idempotent

# Large, because the app reads every page to save an airport.
PAGE_SIZE = 100
MAX_FLIGHT_AGE = timedelta(days=731)
BY_FLIGHT_DATE = SortKey(
    (Post.flight_date, Post.created_at, Post.id),
    TypeAdapter(tuple[date, UtcDateTime, UUID]),
    (date.max, *BY_CREATION.maximum),
)

IS_AT_AIRPORT = Post.icao == bindparam("icao")
SPOT_IDS = SPOTS.with_only_columns(Post.id).where(IS_AT_AIRPORT)
NOTE_LIST = PagedQuery(NOTES.where(IS_AT_AIRPORT), schemas.Note, PAGE_SIZE, BY_FLIGHT_DATE)
NOISE_LIST = PagedQuery(NOISE_PROCEDURES.where(IS_AT_AIRPORT), schemas.NoiseProcedure, PAGE_SIZE)
SPOT_LIST = PagedQuery(SPOTS.where(IS_AT_AIRPORT), schemas.Spot, PAGE_SIZE)
SPOT_REPLY_LIST = PagedQuery(
    REPLIES.where(build_merged_page_filter(Post.parent_id, SPOT_IDS, [IS_VISIBLE], PAGE_SIZE)),
    schemas.Reply,
    PAGE_SIZE,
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
    return await NOTE_LIST.read_page(database, cursor, viewer_id=user.id, icao=icao)


@router.post("/airports/{icao}/notes", status_code=HTTPStatus.CREATED)
@idempotent
async def create_note(
    icao: KnownIcao, body: schemas.NewNote, user: PostingUser, database: Database
) -> schemas.Note:
    check_flight_date(body.flight_date)
    await service.create_post(database, user, PostType.NOTE, icao=icao, **body.model_dump())
    return await service.read_post(database, schemas.Note, body.id, user)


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
    return await NOISE_LIST.read_page(database, cursor, viewer_id=user.id, icao=icao)


@router.post("/airports/{icao}/noise", status_code=HTTPStatus.CREATED)
@idempotent
async def create_noise_procedure(
    icao: KnownIcao, body: schemas.NewNoiseProcedure, user: PostingUser, database: Database
) -> schemas.NoiseProcedure:
    await service.create_post(database, user, PostType.NOISE, icao=icao, **body.model_dump())
    return await service.read_post(database, schemas.NoiseProcedure, body.id, user)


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
    return await SPOT_LIST.read_page(database, cursor, viewer_id=user.id, icao=icao)


@router.get("/airports/{icao}/spot-replies")
async def list_spot_replies(
    icao: KnownIcao, user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.Reply]:
    """Return the replies to all crew spots of the airport, newest first."""
    return await SPOT_REPLY_LIST.read_page(database, cursor, viewer_id=user.id, icao=icao)


@router.post("/airports/{icao}/spots", status_code=HTTPStatus.CREATED)
@idempotent
async def create_spot(
    icao: KnownIcao, body: schemas.NewSpot, user: PostingUser, database: Database
) -> schemas.Spot:
    await service.create_post(database, user, PostType.SPOT, icao=icao, **body.model_dump())
    return await service.read_post(database, schemas.Spot, body.id, user)


@router.put("/spots/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_spot(
    post_id: UUID, body: schemas.SpotContent, user: PostingUser, database: Database
) -> None:
    spot = await service.lock_own_post(database, post_id, user, PostType.SPOT)
    await service.edit_post(database, spot, **body.model_dump())
