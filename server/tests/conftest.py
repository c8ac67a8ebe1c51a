"""Fixtures. A run has its own database; each test registers its own pilots in it."""

from collections.abc import AsyncIterator, Iterator
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient
from pydantic import SecretStr

from dev.database import create_database_if_missing, drop_database
from dev.fakes import ConsoleMailer, create_fake_services
from dev.logs import configure_console_logs
from dev.settings import AIRPORT_TABLE_PATH, DevSettings
from downroute.airports.importer import import_airport_table
from downroute.app import create_app
from downroute.core.database import SessionFactory, begin_transaction
from downroute.core.dependencies import AppContext
from downroute.core.tasks import TaskContext
from downroute.migrations import upgrade_database
from downroute.settings import Settings
from tests.support import Pilot, create_client, create_random_database_url, register_pilot


def pytest_configure() -> None:
    configure_console_logs()


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    url = create_random_database_url()
    create_database_if_missing(url)
    try:
        upgrade_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Settings:
    media_directory = tmp_path_factory.mktemp("media")
    return DevSettings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key=SecretStr(uuid4().hex),
    )


@pytest.fixture(scope="session")
def mailer() -> ConsoleMailer:
    return ConsoleMailer()


@pytest.fixture(scope="session")
async def app(settings: Settings, mailer: ConsoleMailer) -> AsyncIterator[FastAPI]:
    async with begin_transaction(settings) as database:
        await import_airport_table(database, AIRPORT_TABLE_PATH)
    app = create_app(settings, create_fake_services(settings, mailer))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context


@pytest.fixture
def session_factory(context: AppContext) -> SessionFactory:
    return context.session_factory


@pytest.fixture
def task_context(context: AppContext) -> TaskContext:
    return TaskContext(context.settings, context.services.mailer, context.session_factory)


@pytest.fixture
def client(app: FastAPI) -> AsyncClient:
    """A signed-out client."""
    return create_client(app)


@pytest.fixture
async def pilot(app: FastAPI) -> Pilot:
    return await register_pilot(app)


@pytest.fixture
async def other_pilot(app: FastAPI) -> Pilot:
    return await register_pilot(app)
