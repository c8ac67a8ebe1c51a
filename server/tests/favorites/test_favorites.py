import asyncio
from datetime import UTC, datetime

import pytest
from httpx2 import Response
from sqlalchemy import update

from downroute.accounts.models import User
from downroute.core.database import SessionFactory
from tests.support import Pilot, expect_json

ICAOS = ["EGLL", "EDDF", "EHAM", "LFPG", "LEMD", "LSZH", "LOWW", "LIRF", "ESSA", "EKCH"]


async def add_favorite(pilot: Pilot, icao: str) -> Response:
    return await pilot.client.put(f"/me/favorites/{icao}")


async def add_favorites(pilot: Pilot, count: int) -> None:
    for icao in ICAOS[:count]:
        assert (await add_favorite(pilot, icao)).status_code == 204


async def list_icaos(pilot: Pilot) -> list[str]:
    return [item["icao"] for item in expect_json(await pilot.client.get("/me/favorites"))["items"]]


async def buy_pro(pilot: Pilot) -> None:
    receipt = {"store": "app_store", "proof": f"sample:monthly:{pilot.id}"}
    expect_json(await pilot.client.post("/me/purchases", json=receipt))


async def test_favorites_are_private_and_oldest_first(pilot: Pilot, other_pilot: Pilot) -> None:
    await add_favorites(pilot, 3)
    await other_pilot.client.delete("/me/favorites/EGLL")

    assert (await list_icaos(pilot), await list_icaos(other_pilot)) == (ICAOS[:3], [])


async def test_sixth_favorite_is_refused(pilot: Pilot) -> None:
    await add_favorites(pilot, 5)

    assert expect_json(await add_favorite(pilot, "KJFK"), 403)["code"] == "favorite_limit_reached"


async def test_repeated_favorite_does_not_count(pilot: Pilot) -> None:
    await add_favorites(pilot, 5)

    assert (await add_favorite(pilot, "EGLL")).status_code == 204


async def test_removal_makes_room(pilot: Pilot) -> None:
    await add_favorites(pilot, 5)
    await pilot.client.delete("/me/favorites/EGLL")

    await add_favorite(pilot, "KJFK")

    assert await list_icaos(pilot) == [*ICAOS[1:5], "KJFK"]


async def test_limit_holds_under_concurrent_requests(pilot: Pilot) -> None:
    responses = await asyncio.gather(*(add_favorite(pilot, icao) for icao in ICAOS))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [403] * 5
    assert len(await list_icaos(pilot)) == 5


async def test_purchase_lifts_the_limit(pilot: Pilot) -> None:
    await buy_pro(pilot)

    await add_favorites(pilot, 10)

    assert await list_icaos(pilot) == ICAOS


async def test_lapsed_pro_keeps_favorites(pilot: Pilot, session_factory: SessionFactory) -> None:
    await buy_pro(pilot)
    await add_favorites(pilot, 7)
    async with session_factory.begin() as database:
        await database.execute(
            update(User).filter_by(id=pilot.id).values(pro_until=datetime.now(UTC))
        )

    assert (await add_favorite(pilot, "KJFK")).status_code == 403
    assert await list_icaos(pilot) == ICAOS[:7]


@pytest.mark.parametrize("icao", ["QQQQ", "ETAR"], ids=["unknown", "military"])
async def test_hidden_airport_is_not_found(pilot: Pilot, icao: str) -> None:
    assert (await add_favorite(pilot, icao)).status_code == 404
