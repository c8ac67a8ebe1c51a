import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from downroute.core.database import SessionFactory
from downroute.core.dependencies import AppContext
from downroute.core.tasks import TaskContext
from downroute.reminders.models import DeviceToken
from downroute.reminders.tasks import delete_old_reminders, mark_due_reminders_sent
from downroute.scheduler import create_scheduler
from tests.support import Json, Pilot, expect_json


def build_reminder(hours_from_now: int, state: str = "scheduled") -> Json:
    fire_at = datetime.now(UTC) + timedelta(hours=hours_from_now)
    return {
        "targetId": str(uuid4()),
        "kind": "report",
        "fireAt": fire_at.isoformat(),
        "state": state,
    }


async def put_reminders(pilot: Pilot, *reminders: Json) -> None:
    response = await pilot.client.put("/me/reminders", json={"reminders": reminders})
    assert response.status_code == 204, response.text


async def list_field_values(pilot: Pilot, field: str) -> list[str]:
    reminders = expect_json(await pilot.client.get("/me/reminders"))["reminders"]
    return [reminder[field] for reminder in reminders]


async def register_device(pilot: Pilot, token: str) -> None:
    await pilot.client.put("/me/device-token", json={"token": token, "platform": "ios"})


async def list_device_tokens(session_factory: SessionFactory, pilot: Pilot) -> list[str]:
    async with session_factory() as database:
        return list(await database.scalars(select(DeviceToken.token).filter_by(user_id=pilot.id)))


async def test_new_set_replaces_one_pilots_reminders(pilot: Pilot, other_pilot: Pilot) -> None:
    removed, kept, foreign = build_reminder(1), build_reminder(2), build_reminder(3)
    await put_reminders(other_pilot, foreign)
    await put_reminders(pilot, removed, kept)

    await put_reminders(pilot, kept)

    assert await list_field_values(pilot, "targetId") == [kept["targetId"]]
    assert await list_field_values(other_pilot, "targetId") == [foreign["targetId"]]


async def test_only_due_unmuted_reminders_are_sent(pilot: Pilot, task_context: TaskContext) -> None:
    await put_reminders(pilot, build_reminder(-2, "muted"), build_reminder(-1), build_reminder(1))

    await mark_due_reminders_sent(task_context)

    assert await list_field_values(pilot, "state") == ["muted", "sent", "scheduled"]


async def test_sent_reminder_is_not_scheduled_again(
    pilot: Pilot, task_context: TaskContext
) -> None:
    reminder = build_reminder(-1)
    await put_reminders(pilot, reminder)
    await mark_due_reminders_sent(task_context)

    await put_reminders(pilot, reminder)

    assert await list_field_values(pilot, "state") == ["sent"]


async def test_scheduler_runs_the_reminder_job(pilot: Pilot, context: AppContext) -> None:
    await put_reminders(pilot, build_reminder(-1))
    scheduler = create_scheduler(context.settings, context.services)
    [job] = [job for job in scheduler.get_jobs() if job.name == "mark_due_reminders_sent"]

    await job.func(*job.args)

    assert job.trigger.interval == timedelta(minutes=1)
    assert await list_field_values(pilot, "state") == ["sent"]


async def test_cleanup_keeps_reminders_for_30_days(pilot: Pilot, task_context: TaskContext) -> None:
    recent = build_reminder(-29 * 24)
    await put_reminders(pilot, build_reminder(-31 * 24), recent)

    await delete_old_reminders(task_context)

    assert await list_field_values(pilot, "targetId") == [recent["targetId"]]


async def test_concurrent_sets_are_not_merged(pilot: Pilot) -> None:
    await asyncio.gather(*(put_reminders(pilot, build_reminder(1)) for _ in range(4)))

    assert await list_field_values(pilot, "state") == ["scheduled"]


async def test_device_token_moves_to_the_latest_pilot(
    pilot: Pilot, other_pilot: Pilot, session_factory: SessionFactory
) -> None:
    token = uuid4().hex
    await register_device(pilot, token)

    await register_device(other_pilot, token)

    assert await list_device_tokens(session_factory, pilot) == []
    assert await list_device_tokens(session_factory, other_pilot) == [token]


async def test_sign_out_removes_the_device_token(
    pilot: Pilot, session_factory: SessionFactory
) -> None:
    await register_device(pilot, uuid4().hex)

    await pilot.client.post("/auth/logout")

    assert await list_device_tokens(session_factory, pilot) == []
