from datetime import UTC, datetime
from uuid import uuid4

from fastapi import FastAPI

from downroute.accounts.models import Rank, User
from downroute.accounts.sessions import create_session
from tests.support import Json, Pilot, create_client, create_email, expect_json


async def create_member(app: FastAPI, name: str = "Robin Hale", **columns: object) -> Pilot:
    """Create a signed-in pilot who has a profile."""
    context = app.state.context
    user = User(email=create_email(), display_name=name, rank=Rank.CAPTAIN, **columns)
    async with context.session_factory.begin() as database:
        database.add(user)
        await database.flush()
        token = await create_session(database, context.settings, user.id)
    return Pilot(user.id, user.email, token, create_client(app, token))


def create_unique_word() -> str:
    return f"w{uuid4().hex[:10]}"


async def post_topic(author: Pilot, title: str = "A question", body: str = "") -> Json:
    response = await author.client.post("/topics", json={"title": title, "body": body})
    return expect_json(response, 201)


async def post_reply(author: Pilot, parent: Json, body: str = "Agreed.") -> Json:
    response = await author.client.post("/replies", json={"parentId": parent["id"], "body": body})
    return expect_json(response, 201)


def create_note_body(**fields: object) -> Json:
    today = datetime.now(UTC).date().isoformat()
    return {"noteCategory": "taxi", "body": "Long taxi from 25R.", "flightDate": today, **fields}


async def post_to_airport(author: Pilot, tab: str, icao: str = "EDDF", **fields: object) -> Json:
    """`tab` is notes, noise or spots."""
    spot_fields = {"title": "Riverbank", "spotKind": "walk", "lat": 50.06, "lon": 8.53}
    body = create_note_body(**spot_fields) | fields
    return expect_json(await author.client.post(f"/airports/{icao}/{tab}", json=body), 201)


async def send_action(pilot: Pilot, method: str, path: str, body: Json | None = None) -> None:
    response = await pilot.client.request(method, path, json=body)
    assert response.status_code == 204, response.text


async def report_post(reporter: Pilot, post: Json) -> None:
    await send_action(reporter, "POST", "/reports", {"targetId": post["id"], "reason": "spam"})


async def cast_vote(voter: Pilot, post: Json, value: int) -> None:
    await send_action(voter, "POST", "/votes", {"targetId": post["id"], "value": value})


async def get_json(viewer: Pilot, path: str, **params: str) -> Json:
    return expect_json(await viewer.client.get(path, params=params))


async def list_items(viewer: Pilot, path: str, **params: str) -> list[Json]:
    items: list[Json] = (await get_json(viewer, path, **params))["items"]
    return items


async def list_ids(viewer: Pilot, path: str, **params: str) -> list[str]:
    return [item["id"] for item in await list_items(viewer, path, **params)]
