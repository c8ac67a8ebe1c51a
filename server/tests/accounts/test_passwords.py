import asyncio
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient

from downroute.accounts.models import User
from downroute.core.database import SessionFactory
from tests.support import (
    PASSWORD,
    Pilot,
    create_client,
    create_email,
    expect_json,
    override_rate_limits,
)


async def test_email_is_case_insensitive(app: FastAPI, client: AsyncClient) -> None:
    email = create_email()
    await client.post("/auth/register", json={"email": email.upper(), "password": PASSWORD})

    login = {"email": f" {email.title()} ", "password": PASSWORD}
    session = expect_json(await client.post("/auth/login", json=login))

    assert expect_json(await create_client(app, session["token"]).get("/me"))["email"] == email


async def test_concurrent_registrations_create_one_account(client: AsyncClient) -> None:
    body = {"email": create_email(), "password": PASSWORD}

    responses = await asyncio.gather(*(client.post("/auth/register", json=body) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_taken_email_is_a_field_error(client: AsyncClient, pilot: Pilot) -> None:
    body = {"email": pilot.email.upper(), "password": PASSWORD}

    error = expect_json(await client.post("/auth/register", json=body), 409)

    assert (error["code"], list(error["fieldErrors"])) == ("email_taken", ["email"])


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("email", "pilot@", "Enter a valid email address."),
        ("email", "a@example.com\r\nBcc: b@example.com", "Enter a valid email address."),
        ("password", "short", "Use at least 8 characters."),
        ("password", "x" * 257, "Use at most 256 characters."),
    ],
)
async def test_invalid_registration_names_the_field(
    client: AsyncClient, field: str, value: str, message: str
) -> None:
    body = {"email": create_email(), "password": PASSWORD, field: value}

    error = expect_json(await client.post("/auth/register", json=body), 422)

    assert error["fieldErrors"] == {field: message}


async def test_password_is_stored_as_an_argon2_hash(
    pilot: Pilot, session_factory: SessionFactory
) -> None:
    async with session_factory() as database:
        user = await database.get_one(User, pilot.id)

    assert str(user.password_hash).startswith("$argon2id$")


async def test_wrong_password_and_unknown_email_get_the_same_answer(
    client: AsyncClient, pilot: Pilot
) -> None:
    wrong = await client.post("/auth/login", json={"email": pilot.email, "password": "wrong"})
    unknown = await client.post("/auth/login", json={"email": create_email(), "password": "wrong"})

    assert expect_json(wrong, 401) == expect_json(unknown, 401)


async def test_sign_in_is_rate_limited_per_account(
    app: FastAPI, client: AsyncClient, pilot: Pilot, other_pilot: Pilot
) -> None:
    with override_rate_limits(app, sign_in_per_account="2/hour"):
        for _ in range(2):
            await client.post("/auth/login", json={"email": pilot.email, "password": uuid4().hex})
        limited, allowed = [
            await client.post("/auth/login", json={"email": email, "password": PASSWORD})
            for email in (pilot.email, other_pilot.email)
        ]

    assert expect_json(limited, 429)["code"] == "rate_limited"
    assert 0 < int(limited.headers["Retry-After"]) <= 3600
    assert allowed.status_code == 200


async def test_sign_in_is_rate_limited_per_address(app: FastAPI, client: AsyncClient) -> None:
    with override_rate_limits(app, sign_in_per_address="2/hour"):
        responses = [
            await client.post("/auth/login", json={"email": create_email(), "password": PASSWORD})
            for _ in range(3)
        ]

    assert [response.status_code for response in responses] == [401, 401, 429]


async def test_confirmation_accepts_the_password(pilot: Pilot) -> None:
    response = await pilot.client.post("/auth/confirm", json={"password": PASSWORD})

    assert response.status_code == 204


@pytest.mark.parametrize("proof", [{"password": "wrong"}, {"code": "000000"}, {}])
async def test_failed_confirmation_keeps_the_session(pilot: Pilot, proof: dict[str, str]) -> None:
    response = await pilot.client.post("/auth/confirm", json=proof)

    assert response.status_code == 422
    assert (await pilot.client.get("/me")).status_code == 200
