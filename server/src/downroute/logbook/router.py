from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from downroute.accounts.sessions import CurrentUser
from downroute.core.database import upsert_rows
from downroute.core.dependencies import Database
from downroute.idempotency.decorator import idempotent
from downroute.logbook import models, service
from downroute.logbook.schemas import (
    NO_PREVIOUS_EXPERIENCE,
    LogEntry,
    LogEntryWrite,
    PreviousExperience,
)
from downroute.sync.schemas import BaseVersionQuery, Conflict

router = APIRouter(tags=["logbook"])


@router.put("/log-entries/{entry_id}", responses={409: {"model": Conflict[LogEntry]}})
@idempotent
async def save_log_entry(
    entry_id: UUID, body: LogEntryWrite, user: CurrentUser, database: Database
) -> LogEntry:
    """A 409 is `version_conflict`, or `sector_already_logged` with the entry that logs it."""
    return await service.save_log_entry(database, user.id, entry_id, body)


@router.delete(
    "/log-entries/{entry_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses={409: {"model": Conflict[LogEntry]}},
)
@idempotent
async def delete_log_entry(
    entry_id: UUID, base_version: BaseVersionQuery, user: CurrentUser, database: Database
) -> None:
    await service.log_entry_store.delete_record(database, user.id, entry_id, base_version)


@router.get("/me/previous-experience")
async def get_previous_experience(user: CurrentUser, database: Database) -> PreviousExperience:
    stored = await database.get(models.PreviousExperience, user.id)
    return PreviousExperience.model_validate(stored or NO_PREVIOUS_EXPERIENCE)


@router.put("/me/previous-experience")
@idempotent
async def save_previous_experience(
    body: PreviousExperience, user: CurrentUser, database: Database
) -> PreviousExperience:
    row = {"user_id": user.id, **body.model_dump()}
    await upsert_rows(database, models.PreviousExperience, [row])
    return body
