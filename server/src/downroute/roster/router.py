from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import Database
from downroute.idempotency.decorator import idempotent
from downroute.roster import importer, service
from downroute.roster.schemas import Duty, DutyImport, DutyImportResult, DutyWrite
from downroute.sync.schemas import BaseVersionQuery, Conflict

MAX_IMPORT_BYTES = 10 * 1024 * 1024

router = APIRouter(prefix="/duties", tags=["roster"], responses={409: {"model": Conflict[Duty]}})


@router.post("/import", max_body_size=MAX_IMPORT_BYTES)
@idempotent
async def import_duties(
    body: DutyImport, user: CurrentUser, database: Database
) -> DutyImportResult:
    """Apply all of the import or none. It adds no duplicate and undoes no call-out."""
    return await importer.import_duties(database, user.id, body)


@router.put("/{duty_id}")
@idempotent
async def save_duty(duty_id: UUID, body: DutyWrite, user: CurrentUser, database: Database) -> Duty:
    """A 409 is `version_conflict`, or `duty_already_imported` when another duty has the key."""
    return await service.save_duty(database, user.id, duty_id, body)


@router.delete("/{duty_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def delete_duty(
    duty_id: UUID, base_version: BaseVersionQuery, user: CurrentUser, database: Database
) -> None:
    await service.duty_store.delete_record(database, user.id, duty_id, base_version)
