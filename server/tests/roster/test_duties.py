import pytest

from tests.records import build_duty, build_sector, delete_record, put_record, save_record
from tests.support import Json, Pilot, expect_json

SECTOR = build_sector()


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"endAt": "2026-03-02T06:00:00Z"}, "endAt"),
        ({"reportAt": "2026-03-02T06:00:00"}, "reportAt"),
        ({"reportAt": "0001-01-01T00:00:00+14:00"}, "reportAt"),
        ({"sectors": [SECTOR, build_sector(arr="QQQQ")]}, "sectors.1.arr"),
        ({"sectors": [build_sector(dep="LHR")]}, "sectors.0.dep"),
        ({"sectors": [build_sector(sta=SECTOR["std"])]}, "sectors.0.sta"),
        ({"sectors": [SECTOR, SECTOR]}, "sectors"),
    ],
)
async def test_invalid_duty_names_the_field(pilot: Pilot, changes: Json, field: str) -> None:
    error = expect_json(await put_record(pilot, "/duties", build_duty(**changes)), 422)

    assert list(error["fieldErrors"]) == [field]


async def test_times_are_stored_in_utc(pilot: Pilot) -> None:
    sector = build_sector(std="2026-03-01T23:00:00-08:00")
    duty = build_duty(reportAt="2026-03-02T19:00:00+13:00", sectors=[sector])

    saved = await save_record(pilot, "/duties", duty)

    assert saved["reportAt"] == "2026-03-02T06:00:00Z"
    assert saved["sectors"][0]["std"] == "2026-03-02T07:00:00Z"


async def test_military_airport_is_accepted(pilot: Pilot) -> None:
    saved = await save_record(pilot, "/duties", build_duty(sectors=[build_sector(arr="ETAR")]))

    assert saved["sectors"][0]["arr"] == "ETAR"


async def test_call_out_without_its_standby_is_rejected(pilot: Pilot) -> None:
    duty = build_duty(calledOutAt="2026-03-02T04:30:00Z")

    assert (await put_record(pilot, "/duties", duty)).status_code == 422


async def test_import_key_is_unique_among_stored_duties(pilot: Pilot) -> None:
    first = await save_record(pilot, "/duties", build_duty(importKey="key"))
    second = build_duty(importKey="key")

    conflict = expect_json(await put_record(pilot, "/duties", second), 409)

    assert (conflict["code"], conflict["current"]) == ("duty_already_imported", first)
    await delete_record(pilot, "/duties", first)
    assert (await put_record(pilot, "/duties", second)).status_code == 200
