"""Dates and requests that the tests of both stores share."""

from datetime import UTC, datetime, timedelta

from httpx2 import Response

from tests.support import Pilot, expect_json

NOW = datetime.now(UTC).replace(microsecond=0)


def add_days(day_count: float) -> datetime:
    return NOW + timedelta(days=day_count)


async def submit_receipt(pilot: Pilot, store: str, proof: str) -> Response:
    return await pilot.client.post("/me/purchases", json={"store": store, "proof": proof})


async def get_pro_until(pilot: Pilot) -> datetime | None:
    """Return None for a pilot on Free."""
    value = expect_json(await pilot.client.get("/me"))["proUntil"]
    pro_until = datetime.fromisoformat(value) if value else None
    return pro_until if pro_until and pro_until > datetime.now(UTC) else None
