import asyncio
from uuid import uuid4

import pytest

from tests.records import (
    build_duty,
    build_log_entry,
    delete_record,
    get_changes,
    put_record,
    save_record,
)
from tests.support import Json, Pilot, expect_json

PATH = "/log-entries"
EXPERIENCE = {
    "blockMin": 90_000,
    "picMin": 6_000,
    "copilotMin": 76_000,
    "dualMin": 8_000,
    "nightMin": 12_345,
    "landingsDay": 410,
    "landingsNight": 96,
}


@pytest.mark.parametrize(
    ("on_block", "expected_minutes"), [("2026-03-02T07:05:00Z", 1), ("2026-03-03T07:04:00Z", 1440)]
)
async def test_server_calculates_block_time(
    pilot: Pilot, on_block: str, expected_minutes: int
) -> None:
    saved = await save_record(pilot, PATH, build_log_entry(onBlock=on_block, blockMin=999))

    assert saved["blockMin"] == expected_minutes


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"onBlock": "2026-03-02T07:04:00Z"}, "onBlock"),
        ({"onBlock": "2026-03-03T07:05:00Z"}, "onBlock"),
        ({"nightMin": 138}, "nightMin"),
        ({"landingsDay": 2**31}, "landingsDay"),
        ({"arr": "QQQQ"}, "arr"),
    ],
)
async def test_invalid_entry_names_the_field(pilot: Pilot, changes: Json, field: str) -> None:
    error = expect_json(await put_record(pilot, PATH, build_log_entry(**changes)), 422)

    assert list(error["fieldErrors"]) == [field]


async def test_sector_logged_on_two_devices_has_one_entry(pilot: Pilot) -> None:
    sector_id = str(uuid4())

    responses = await asyncio.gather(
        *(put_record(pilot, PATH, build_log_entry(sectorId=sector_id)) for _ in range(2))
    )

    accepted, rejected = sorted(responses, key=lambda response: response.status_code)
    conflict = expect_json(rejected, 409)
    assert (conflict["code"], conflict["current"]) == ("sector_already_logged", accepted.json())
    assert (await get_changes(pilot))["logEntries"] == [accepted.json()]


async def test_entry_keeps_its_sector_when_edited(pilot: Pilot) -> None:
    saved = await save_record(pilot, PATH, build_log_entry(sectorId=str(uuid4())))

    diverted = await save_record(pilot, PATH, {**saved, "arr": "LEVC"})

    assert diverted["sectorId"] == saved["sectorId"]


async def test_deleting_an_entry_frees_its_sector(pilot: Pilot) -> None:
    saved = await save_record(pilot, PATH, build_log_entry(sectorId=str(uuid4())))
    await delete_record(pilot, PATH, saved)

    response = await put_record(pilot, PATH, build_log_entry(sectorId=saved["sectorId"]))

    assert response.status_code == 200


async def test_deleting_the_duty_keeps_the_entry(pilot: Pilot) -> None:
    duty = await save_record(pilot, "/duties", build_duty())
    entry = await save_record(pilot, PATH, build_log_entry(sectorId=duty["sectors"][0]["id"]))

    await delete_record(pilot, "/duties", duty)

    assert (await get_changes(pilot))["logEntries"] == [entry]


async def test_previous_experience_is_stored_per_pilot(pilot: Pilot, other_pilot: Pilot) -> None:
    await pilot.client.put("/me/previous-experience", json=EXPERIENCE)

    own = expect_json(await pilot.client.get("/me/previous-experience"))
    foreign = expect_json(await other_pilot.client.get("/me/previous-experience"))

    assert (own, foreign) == (EXPERIENCE, dict.fromkeys(EXPERIENCE, 0))


async def test_previous_night_time_cannot_exceed_the_total(pilot: Pilot) -> None:
    body = {**EXPERIENCE, "nightMin": 90_001}

    error = expect_json(await pilot.client.put("/me/previous-experience", json=body), 422)

    assert list(error["fieldErrors"]) == ["nightMin"]
