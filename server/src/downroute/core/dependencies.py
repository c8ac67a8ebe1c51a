"""FastAPI dependencies. All are coroutines, since FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.core.database import SessionFactory
from downroute.core.tasks import enqueue_deferred_tasks
from downroute.services import Services
from downroute.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    session_factory: SessionFactory


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    async with context.session_factory() as database:
        yield database
        await database.commit()
    await enqueue_deferred_tasks(database, context.services.task_queue)


# scope="function" commits before the response is sent, so a failed commit is never a 200.
Database = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
