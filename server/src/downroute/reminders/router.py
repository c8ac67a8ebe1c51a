from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from downroute.accounts.sessions import CurrentSession, CurrentUser
from downroute.core.database import upsert_rows
from downroute.core.dependencies import Database
from downroute.reminders.models import DeviceToken, Reminder
from downroute.reminders.schemas import DeviceRegistration, ReminderList, ReminderListWrite
from downroute.sync.records import lock_records

router = APIRouter(prefix="/me", tags=["reminders"])


@router.get("/reminders")
async def list_reminders(user: CurrentUser, database: Database) -> ReminderList:
    query = select(Reminder).filter_by(user_id=user.id).order_by(Reminder.fire_at)
    return ReminderList.model_validate({"reminders": (await database.scalars(query)).all()})


@router.put("/reminders", status_code=HTTPStatus.NO_CONTENT)
async def replace_reminders(body: ReminderListWrite, user: CurrentUser, database: Database) -> None:
    """Replace the future reminders. One that has fired keeps its state, also when resubmitted."""
    # Without the lock, two devices' lists would be merged.
    await lock_records(database, user.id)
    await database.execute(
        delete(Reminder).filter_by(user_id=user.id).where(Reminder.fire_at > func.now())
    )
    if body.reminders:
        rows = [{"user_id": user.id, **reminder.model_dump()} for reminder in body.reminders]
        await database.execute(insert(Reminder).on_conflict_do_nothing(), rows)


@router.put("/device-token", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    body: DeviceRegistration, session: CurrentSession, database: Database
) -> None:
    """Store this session's push token, in place of its previous one."""
    await database.execute(delete(DeviceToken).filter_by(session_id=session.session_id))
    row = {"user_id": session.user.id, "session_id": session.session_id, **body.model_dump()}
    await upsert_rows(database, DeviceToken, [row])
