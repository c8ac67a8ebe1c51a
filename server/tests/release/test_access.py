"""Walks every route in openapi.json: signed out, with a watch token, and as another pilot."""

import json
import re
from pathlib import Path

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient, Response

from downroute.core.database import SessionFactory
from tests.release.owner import Owner, create_owner, read_user_rows, register_member
from tests.release.routes import ATTEMPTS, INTERACTIONS, PUBLIC_ROUTES
from tests.support import create_client, expect_json

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.fixture(scope="module")
async def owner(app: FastAPI) -> Owner:
    return await create_owner(app)


async def send_attempt(client: AsyncClient, route: str, owner: Owner) -> Response:
    attempt = ATTEMPTS[route]
    method, template = route.split()
    values = owner.ids | {"icao": "EDDF", "receipt": owner.receipt["proof"]}
    template = re.sub(r"\{\w+_id\}", f"{{{attempt.target}}}", template)
    request = json.dumps([template, attempt.body, attempt.query])
    path, body, query = json.loads(re.sub(r"\{(\w+)\}", lambda match: values[match[1]], request))
    return await client.request(method, path, json=body, params=query)


def test_every_route_is_covered() -> None:
    paths = json.loads(OPENAPI_PATH.read_text())["paths"]
    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == PUBLIC_ROUTES | ATTEMPTS.keys()


@pytest.mark.parametrize("route", ATTEMPTS)
async def test_signed_out_request_gets_401(client: AsyncClient, owner: Owner, route: str) -> None:
    assert (await send_attempt(client, route, owner)).status_code == 401


@pytest.mark.parametrize("route", ATTEMPTS)
async def test_watch_token_opens_only_the_summary(app: FastAPI, owner: Owner, route: str) -> None:
    token = expect_json(await owner.pilot.client.get("/me/watch-token"))["token"]

    response = await send_attempt(create_client(app, token), route, owner)

    assert response.status_code == (200 if route == "GET /me/summary" else 401)


@pytest.mark.parametrize("route", ATTEMPTS)
async def test_other_pilot_neither_reads_nor_changes_private_data(
    app: FastAPI, session_factory: SessionFactory, owner: Owner, route: str
) -> None:
    other_pilot = await register_member(app)
    rows_before = await read_user_rows(session_factory, owner.pilot.id)

    response = await send_attempt(other_pilot.client, route, owner)

    assert response.status_code == ATTEMPTS[route].status, response.text
    assert owner.secret not in response.text
    assert owner.pilot.email not in response.text
    if route not in INTERACTIONS:
        assert await read_user_rows(session_factory, owner.pilot.id) == rows_before
