import enum
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, inspect, make_url
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from downroute.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# JIT compilation would take longer than any query of a request.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver, which a plain postgresql:// URL does not name."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": SESSION_OPTIONS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def connect_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    """Provide sessions to a command or a task, and close its connections afterwards."""
    engine = create_database_engine(settings)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()


@asynccontextmanager
async def begin_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    async with connect_database(settings) as session_factory, session_factory.begin() as database:
        yield database


async def upsert_rows(
    database: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, overwriting those with the same primary key. All have the same columns."""
    if not rows:
        return
    statement = insert(model)
    await database.execute(
        statement.on_conflict_do_update(
            index_elements=inspect(model).primary_key,
            set_={column: statement.excluded[column] for column in rows[0]},
        ),
        rows,
        # Without this option, rows with nulls in different columns go in separate batches.
        execution_options={"render_nulls": True},
    )
