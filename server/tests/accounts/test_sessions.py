from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from fastapi import FastAPI
from sqlalchemy import select, update

from downroute.accounts.models import UserSession
from downroute.accounts.tasks import delete_expired_credentials
from downroute.core.database import SessionFactory
from downroute.core.tasks import TaskContext
from tests.support import PASSWORD, Pilot, create_client, expect_json


async def set_remaining_days(session_factory: SessionFactory, pilot: Pilot, days: int) -> None:
    expires_at = datetime.now(UTC) + timedelta(days=days)
    async with session_factory.begin() as database:
        await database.execute(
            update(UserSession).filter_by(user_id=pilot.id).values(expires_at=expires_at)
        )


async def get_expiry(session_factory: SessionFactory, pilot: Pilot) -> datetime | None:
    async with session_factory() as database:
        return await database.scalar(select(UserSession.expires_at).filter_by(user_id=pilot.id))


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_request_without_a_valid_token_gets_401(app: FastAPI, token: str | None) -> None:
    response = await create_client(app, token).get("/me")

    assert expect_json(response, 401)["code"] == "unauthenticated"


async def test_token_signed_with_another_key_gets_401(app: FastAPI, pilot: Pilot) -> None:
    claims = jwt.decode(pilot.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load(uuid4().hex, "HS256"), "HS256")

    assert (await create_client(app, token).get("/me")).status_code == 401


async def test_sign_out_revokes_only_its_own_session(app: FastAPI, pilot: Pilot) -> None:
    login = {"email": pilot.email, "password": PASSWORD}
    second_token = expect_json(await pilot.client.post("/auth/login", json=login))["token"]

    await pilot.client.post("/auth/logout")

    assert (await pilot.client.get("/me")).status_code == 401
    assert (await create_client(app, second_token).get("/me")).status_code == 200


async def test_expired_session_gets_401(pilot: Pilot, session_factory: SessionFactory) -> None:
    await set_remaining_days(session_factory, pilot, -1)

    assert (await pilot.client.get("/me")).status_code == 401


async def test_use_extends_a_session_to_90_days(
    pilot: Pilot, session_factory: SessionFactory
) -> None:
    await set_remaining_days(session_factory, pilot, 1)
    expected_minimum = datetime.now(UTC) + timedelta(days=90)

    await pilot.client.get("/me")

    expiry = await get_expiry(session_factory, pilot)
    assert expiry is not None
    assert expiry >= expected_minimum


async def test_cleanup_deletes_only_expired_sessions(
    pilot: Pilot, other_pilot: Pilot, task_context: TaskContext
) -> None:
    await set_remaining_days(task_context.session_factory, pilot, -1)

    await delete_expired_credentials(task_context)

    assert await get_expiry(task_context.session_factory, pilot) is None
    assert await get_expiry(task_context.session_factory, other_pilot) is not None
