"""A pilot with a row in every table that refers to a user."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from fastapi import FastAPI
from sqlalchemy import Column, select

from downroute.accounts.models import User
from downroute.accounts.schemas import DEFAULT_SETTINGS
from downroute.core.database import Base, SessionFactory
from tests.community.support import (
    cast_vote,
    create_member,
    post_reply,
    post_to_airport,
    post_topic,
    report_post,
)
from tests.media.support import upload_photo
from tests.records import build_document, build_duty, build_log_entry, delete_record, save_record
from tests.support import PASSWORD, Json, Pilot, create_client, expect_json, register_pilot

SETTINGS = DEFAULT_SETTINGS.model_dump(mode="json", by_alias=True)
EXPERIENCE = dict.fromkeys(
    ["blockMin", "picMin", "copilotMin", "dualMin", "nightMin", "landingsDay", "landingsNight"], 0
)


@dataclass(frozen=True)
class Owner:
    pilot: Pilot
    # Occurs in each of the pilot's private records.
    secret: str
    receipt: Json
    ids: dict[str, str]


def list_user_columns() -> list[Column[UUID]]:
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is User.__table__
    ]


async def read_user_rows(session_factory: SessionFactory, user_id: UUID) -> dict[str, list[str]]:
    """Return the rows that refer to the user, by "table.column"."""
    rows = {}
    async with session_factory() as database:
        for column in [User.__table__.c.id, *list_user_columns()]:
            result = await database.execute(select(column.table).where(column == user_id))
            rows[str(column)] = sorted(map(repr, map(tuple, result)))
    return rows


async def send_write(pilot: Pilot, method: str, path: str, body: Json | None = None) -> None:
    headers = {"Idempotency-Key": str(uuid4())}
    response = await pilot.client.request(method, path, json=body, headers=headers)
    assert response.is_success, f"{method} {path}: {response.text}"


async def create_private_data(pilot: Pilot, secret: str) -> dict[str, str]:
    photo = await upload_photo(pilot, "document")
    document = build_document(number=secret, photoId=photo["id"])
    records = {
        "duty": await save_record(pilot, "/duties", build_duty(title=secret)),
        "entry": await save_record(pilot, "/log-entries", build_log_entry(remarks=secret)),
        "document": await save_record(pilot, "/documents", document),
        "photo": photo,
    }
    await delete_record(pilot, "/duties", await save_record(pilot, "/duties", build_duty()))
    fire_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    reminder = {"targetId": photo["id"], "kind": "report", "fireAt": fire_at, "state": "scheduled"}
    await send_write(pilot, "PUT", "/me/reminders", {"reminders": [reminder]})
    await send_write(pilot, "PUT", "/me/settings", SETTINGS)
    await send_write(pilot, "PUT", "/me/previous-experience", EXPERIENCE)
    await send_write(pilot, "PUT", "/me/device-token", {"token": secret, "platform": "ios"})
    await send_write(pilot, "PUT", "/me/favorites/EDDF")
    return {name: record["id"] for name, record in records.items()}


async def create_community_data(app: FastAPI, pilot: Pilot) -> dict[str, str]:
    peer, blocked_pilot = await create_member(app), await create_member(app)
    posts = {tab: await post_to_airport(pilot, tab) for tab in ("notes", "noise", "spots")}
    posts["topic"] = await post_topic(pilot)
    posts["reply"] = await post_reply(pilot, await post_topic(peer))
    await post_reply(peer, posts["topic"], f"Thanks, <@{pilot.id}>")
    await cast_vote(pilot, await post_topic(peer), 1)
    await report_post(pilot, await post_topic(peer))
    procedure = await post_to_airport(peer, "noise")
    await send_write(pilot, "POST", f"/noise/{procedure['id']}/confirm")
    for source, target in ((pilot, peer), (peer, pilot)):
        await send_write(source, "PUT", f"/pilots/{target.id}/follow")
    await send_write(pilot, "PUT", f"/pilots/{blocked_pilot.id}/block")
    await send_write(await create_member(app), "PUT", f"/pilots/{pilot.id}/block")
    return {name: post["id"] for name, post in posts.items()}


async def create_credentials(app: FastAPI, pilot: Pilot) -> None:
    client = create_client(app)
    await send_write(pilot, "POST", "/auth/codes", {"email": pilot.email, "purpose": "sign_in"})
    nonce = expect_json(await client.post("/auth/platform/nonces"), 201)["nonce"]
    login = {"provider": "apple", "identityToken": f"sample:{pilot.email}:{nonce}"}
    expect_json(await client.post("/auth/platform", json=login | {"proof": {"password": PASSWORD}}))


async def register_member(app: FastAPI) -> Pilot:
    pilot = await register_pilot(app)
    profile = {"displayName": "Test Pilot", "rank": "captain", "homeBase": "EGLL"}
    await send_write(pilot, "PATCH", "/me", profile)
    return pilot


async def create_owner(app: FastAPI) -> Owner:
    pilot = await register_member(app)
    secret = uuid4().hex[:20].upper()
    receipt = {"store": "app_store", "proof": f"sample:monthly:{uuid4()}"}
    await send_write(pilot, "POST", "/me/purchases", receipt)
    await create_credentials(app, pilot)
    ids = await create_private_data(pilot, secret) | await create_community_data(app, pilot)
    return Owner(pilot, secret, receipt, ids | {"pilot": str(pilot.id)})
