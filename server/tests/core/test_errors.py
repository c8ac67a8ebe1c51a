from typing import NoReturn

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.app import MAX_BODY_BYTES
from tests.records import build_duty, build_log_entry, get_changes, put_record
from tests.support import Pilot, expect_json, override_services

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_has_the_error_schema(client: AsyncClient) -> None:
    error = expect_json(await client.get("/unknown"), 404)

    assert error == {"code": "not_found", "message": "Not Found.", "fieldErrors": {}}


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b'{"displayName": "\\ud800"}', b"\xff"])
async def test_malformed_body_has_the_error_schema(pilot: Pilot, content: bytes) -> None:
    response = await pilot.client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert set(response.json()) == {"code", "message", "fieldErrors"}


async def test_message_names_the_invalid_field(pilot: Pilot) -> None:
    response = await put_record(pilot, "/log-entries", build_log_entry(aircraftType="x" * 31))

    assert expect_json(response, 422)["message"] == "Aircraft type: Use at most 30 characters."


async def test_oversized_body_is_refused(pilot: Pilot) -> None:
    content = bytes(MAX_BODY_BYTES + 1)

    response = await pilot.client.patch("/me", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413


async def test_unhandled_exception_has_the_error_schema(app: FastAPI, pilot: Pilot) -> None:
    with override_services(app, password_context=None):
        response = await pilot.client.post("/auth/confirm", json={"password": "any"})

    assert expect_json(response, 500)["code"] == "internal_error"


async def test_failed_commit_is_reported_and_can_be_retried(
    pilot: Pilot, monkeypatch: pytest.MonkeyPatch
) -> None:
    async def fail_commit(_session: AsyncSession) -> NoReturn:
        raise OperationalError("COMMIT", None, ConnectionResetError())

    duty = build_duty()
    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", fail_commit)
        failed = await put_record(pilot, "/duties", duty, "key")

    retried = expect_json(await put_record(pilot, "/duties", duty, "key"))

    assert expect_json(failed, 503)["code"] == "service_unavailable"
    assert (await get_changes(pilot))["duties"] == [retried]
