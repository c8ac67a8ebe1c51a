"""Helpers shared by the tests of every feature."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID, uuid4

from fastapi import FastAPI
from httpx2 import ASGITransport, AsyncClient, Response
from sqlalchemy import event, make_url

from dev.settings import DevSettings

PASSWORD = "correct horse battery"

Json = dict[str, Any]


@dataclass(frozen=True)
class Pilot:
    id: UUID
    email: str
    token: str
    client: AsyncClient


def create_random_database_url() -> str:
    """Name a new database on the server that DATABASE_URL names."""
    url = make_url(DevSettings().database_url).set(database=f"downroute_test_{uuid4().hex[:12]}")
    return url.render_as_string(hide_password=False)


def create_email() -> str:
    return f"pilot-{uuid4().hex[:12]}@example.com"


def create_client(app: FastAPI, token: str | None = None) -> AsyncClient:
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver", headers=headers)


async def register_pilot(app: FastAPI) -> Pilot:
    email = create_email()
    body = {"email": email, "password": PASSWORD}
    session = expect_json(await create_client(app).post("/auth/register", json=body), 201)
    token = session["token"]
    return Pilot(UUID(session["user"]["id"]), email, token, create_client(app, token))


def expect_json(response: Response, status: int = 200) -> Json:
    assert response.status_code == status, response.text
    body: Json = response.json()
    return body


@contextmanager
def override_services(app: FastAPI, **services: Any) -> Iterator[None]:
    context = app.state.context
    app.state.context = replace(context, services=replace(context.services, **services))
    try:
        yield
    finally:
        app.state.context = context


@contextmanager
def override_rate_limits(app: FastAPI, **limits: str) -> Iterator[None]:
    context = app.state.context
    rate_limits = context.settings.rate_limits.model_copy(update=limits)
    settings = context.settings.model_copy(update={"rate_limits": rate_limits})
    app.state.context = replace(context, settings=settings)
    try:
        yield
    finally:
        app.state.context = context


@contextmanager
def record_queries(app: FastAPI) -> Iterator[list[str]]:
    """Collect the SQL statements that the app executes."""
    statements: list[str] = []

    def record_statement(statement: str, **_: Any) -> None:
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
