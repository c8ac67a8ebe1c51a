import asyncio
from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update

from downroute.core.tasks import TaskContext
from downroute.idempotency.models import IdempotencyKey
from downroute.idempotency.tasks import delete_old_idempotency_keys
from tests.records import build_duty, delete_record, get_changes, put_record, save_record
from tests.support import Pilot, expect_json


async def test_retry_after_a_lost_response_writes_once(pilot: Pilot) -> None:
    duty = build_duty()
    first = expect_json(await put_record(pilot, "/duties", duty, "key"))

    retry = expect_json(await put_record(pilot, "/duties", duty, "key"))

    assert retry == first
    assert (await get_changes(pilot))["duties"] == [first]


async def test_concurrent_retries_get_the_same_response(pilot: Pilot) -> None:
    duty = build_duty()

    responses = await asyncio.gather(*(put_record(pilot, "/duties", duty, "key") for _ in range(8)))

    [stored] = (await get_changes(pilot))["duties"]
    assert [expect_json(response) for response in responses] == [stored] * 8


async def test_late_retry_does_not_restore_a_deleted_record(pilot: Pilot) -> None:
    duty = build_duty()
    saved = expect_json(await put_record(pilot, "/duties", duty, "key"))
    await delete_record(pilot, "/duties", saved)

    await put_record(pilot, "/duties", duty, "key")

    assert (await get_changes(pilot))["duties"] == []


async def test_late_retry_does_not_delete_a_restored_record(pilot: Pilot) -> None:
    duty = build_duty()
    saved = await save_record(pilot, "/duties", duty)
    await delete_record(pilot, "/duties", saved, "key")
    restored = await save_record(pilot, "/duties", duty)

    retry = await delete_record(pilot, "/duties", saved, "key")

    assert (retry.status_code, retry.content) == (204, b"")
    assert (await get_changes(pilot))["duties"] == [restored]


async def test_key_reused_for_another_body_is_rejected(pilot: Pilot) -> None:
    duty = build_duty()
    await put_record(pilot, "/duties", duty, "key")

    response = await put_record(pilot, "/duties", {**duty, "title": "Edited"}, "key")

    assert expect_json(response, 422)["code"] == "idempotency_key_reused"


async def test_rejected_write_leaves_its_key_unused(pilot: Pilot) -> None:
    duty = build_duty()
    rejected = await put_record(pilot, "/duties", {**duty, "version": 7}, "key")

    accepted = await put_record(pilot, "/duties", duty, "key")

    assert (rejected.status_code, accepted.status_code) == (409, 200)


async def test_keys_are_separate_for_each_pilot(pilot: Pilot, other_pilot: Pilot) -> None:
    duty = build_duty()
    await put_record(pilot, "/duties", duty, "key")

    saved = expect_json(await put_record(other_pilot, "/duties", duty, "key"))

    assert (await get_changes(other_pilot))["duties"] == [saved]


async def test_cleanup_keeps_keys_for_90_days(pilot: Pilot, task_context: TaskContext) -> None:
    for key, age_days in (("recent", 89), ("old", 91)):
        await put_record(pilot, "/duties", build_duty(), key)
        async with task_context.session_factory.begin() as database:
            await database.execute(
                update(IdempotencyKey)
                .filter_by(user_id=pilot.id, key=key)
                .values(created_at=datetime.now(UTC) - timedelta(days=age_days))
            )

    await delete_old_idempotency_keys(task_context)

    async with task_context.session_factory() as database:
        keys = await database.scalars(select(IdempotencyKey.key).filter_by(user_id=pilot.id))
        assert list(keys) == ["recent"]
