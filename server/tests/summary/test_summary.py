from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fastapi import FastAPI
from httpx2 import AsyncClient

from tests.records import build_duty, delete_record, save_record
from tests.support import Json, Pilot, create_client, expect_json


async def save_duty(pilot: Pilot, duty_type: str, start_hours: int) -> Json:
    report_at = datetime.now(UTC) + timedelta(hours=start_hours)
    end_at = report_at + timedelta(hours=8)
    duty = build_duty(
        type=duty_type, reportAt=report_at.isoformat(), endAt=end_at.isoformat(), sectors=[]
    )
    return await save_record(pilot, "/duties", duty)


async def get_summary(client: AsyncClient) -> Json:
    return expect_json(await client.get("/me/summary"))


async def create_watch(app: FastAPI, pilot: Pilot) -> AsyncClient:
    return create_client(app, expect_json(await pilot.client.get("/me/watch-token"))["token"])


async def test_summary_lists_unfinished_working_duties_in_order(app: FastAPI, pilot: Pilot) -> None:
    future, active = await save_duty(pilot, "training", 30), await save_duty(pilot, "standby", -1)
    await save_duty(pilot, "standby", -30)
    await save_duty(pilot, "off", 10)
    await delete_record(pilot, "/duties", await save_duty(pilot, "reserve", 50))

    summary = await get_summary(await create_watch(app, pilot))

    assert [duty["id"] for duty in summary["duties"]] == [active["id"], future["id"]]


async def test_purchase_unlocks_the_weather(pilot: Pilot) -> None:
    expect_json(await pilot.client.patch("/me", json={"homeBase": "EGLL"}))
    free_summary = await get_summary(pilot.client)

    receipt = {"store": "app_store", "proof": f"sample:monthly:{uuid4()}"}
    expect_json(await pilot.client.post("/me/purchases", json=receipt))

    pro_summary = await get_summary(pilot.client)
    assert free_summary["weather"] == []
    assert [report["icao"] for report in pro_summary["weather"]] == ["EGLL"]


async def test_sign_out_revokes_the_watch_token(app: FastAPI, pilot: Pilot) -> None:
    watch = await create_watch(app, pilot)

    await pilot.client.post("/auth/logout")

    assert (await watch.get("/me/summary")).status_code == 401
