"""Request bodies for duties, log entries and documents."""

from typing import Any
from uuid import uuid4

from httpx2 import Response

from tests.support import Json, Pilot, expect_json


def build_sector(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "flightNo": "ZZ412",
        "dep": "EGLL",
        "arr": "LEMD",
        "std": "2026-03-02T07:00:00Z",
        "sta": "2026-03-02T09:25:00Z",
        "isPositioning": False,
        **overrides,
    }


def build_duty(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "type": "flight",
        "reportAt": "2026-03-02T06:00:00Z",
        "endAt": "2026-03-02T09:55:00Z",
        "sectors": [build_sector()],
        **overrides,
    }


def build_log_entry(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "date": "2026-03-02",
        "aircraftType": "A320",
        "registration": "G-ZZAA",
        "dep": "EGLL",
        "arr": "LEMD",
        "offBlock": "2026-03-02T07:04:00Z",
        "onBlock": "2026-03-02T09:21:00Z",
        "nightMin": 0,
        "role": "copilot",
        "landingsDay": 1,
        "landingsNight": 0,
        **overrides,
    }


def build_document(**overrides: Any) -> Json:
    return {
        "id": str(uuid4()),
        "type": "medical",
        "number": "MED-1",
        "issueDate": "2026-01-31",
        "expiryDate": "2027-01-31",
        **overrides,
    }


async def put_record(pilot: Pilot, path: str, record: Json, key: str | None = None) -> Response:
    """Write `record` on top of its own `version`, or as a new record when it has none."""
    return await pilot.client.put(
        f"{path}/{record['id']}",
        json={**record, "baseVersion": record.get("version")},
        headers={"Idempotency-Key": key} if key else {},
    )


async def save_record(pilot: Pilot, path: str, record: Json) -> Json:
    return expect_json(await put_record(pilot, path, record))


async def delete_record(pilot: Pilot, path: str, record: Json, key: str | None = None) -> Response:
    return await pilot.client.delete(
        f"{path}/{record['id']}",
        params={"baseVersion": record["version"]},
        headers={"Idempotency-Key": key} if key else {},
    )


async def get_changes(pilot: Pilot, cursor: int = 0) -> Json:
    return expect_json(await pilot.client.get("/sync", params={"cursor": cursor}))
