"""Passes events from PostgreSQL to the sockets of this process."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog
from starlette.status import WS_1013_TRY_AGAIN_LATER

from downroute.community.events import (
    CHANNEL,
    EVENT_ADAPTER,
    Event,
    NotificationEvent,
    RevocationEvent,
    ThreadEvent,
)
from downroute.community.queries import BLOCKED_IDS
from downroute.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from downroute.core.dependencies import AppContext

SESSION_REVOKED_CODE = 4401
MAX_QUEUED_MESSAGES = 100
KEEPALIVE_IDLE_SECONDS = 30

logger = structlog.get_logger()


@dataclass(eq=False)
class Subscriber:
    """One socket. `outbox` holds its JSON messages, and finally a close code."""

    session_id: UUID
    user_id: UUID | None = None
    watched_ids: frozenset[UUID] = frozenset()
    outbox: asyncio.Queue[str | int] = field(default_factory=asyncio.Queue)


class RealtimeHub:
    """Opens its dedicated connection for the first subscriber, and again after losing it."""

    def __init__(self, context: AppContext) -> None:
        self.context = context
        self.subscribers: set[Subscriber] = set()
        self.listener: asyncio.Task[None] | None = None
        self.connection_lock = asyncio.Lock()

    @asynccontextmanager
    async def subscribe(self, session_id: UUID) -> AsyncIterator[Subscriber]:
        async with self.connection_lock:
            if self.listener is None or self.listener.done():
                self.listener = asyncio.create_task(self.forward_events(await self.listen()))
        subscriber = Subscriber(session_id)
        self.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self.subscribers.discard(subscriber)

    async def close(self) -> None:
        if self.listener:
            self.listener.cancel()
            await asyncio.wait([self.listener])

    async def listen(self) -> psycopg.AsyncConnection:
        url = parse_database_url(self.context.settings.database_url).set(drivername="postgresql")
        connection = await psycopg.AsyncConnection.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        )
        await connection.execute(f"LISTEN {CHANNEL}")
        return connection

    async def forward_events(self, connection: psycopg.AsyncConnection) -> None:
        try:
            async with connection:
                async for notification in connection.notifies():
                    await self.deliver_event(EVENT_ADAPTER.validate_json(notification.payload))
        except Exception:
            logger.exception("realtime_listener_failed")
            # Events may be lost from here on. Clients refetch when they reconnect.
            self.disconnect(self.subscribers, WS_1013_TRY_AGAIN_LATER)

    async def deliver_event(self, event: Event) -> None:
        match event:
            case RevocationEvent():
                revoked = [item for item in self.subscribers if item.session_id == event.session_id]
                self.disconnect(revoked, SESSION_REVOKED_CODE)
            case NotificationEvent():
                recipients = [item for item in self.subscribers if item.user_id in event.user_ids]
                self.send_event(recipients, event)
            case ThreadEvent():
                self.send_event(await self.find_watchers(event), event)

    async def find_watchers(self, event: ThreadEvent) -> list[Subscriber]:
        watchers = [item for item in self.subscribers if event.post_id in item.watched_ids]
        if not watchers:
            return []
        async with self.context.session_factory() as database:
            blocked_ids = set(await database.scalars(BLOCKED_IDS, {"viewer_id": event.author_id}))
        return [watcher for watcher in watchers if watcher.user_id not in blocked_ids]

    def send_event(self, subscribers: Iterable[Subscriber], event: Event) -> None:
        message = event.model_dump_json(include={"type", "post_id"}, by_alias=True)
        for subscriber in subscribers:
            if subscriber.outbox.qsize() < MAX_QUEUED_MESSAGES:
                subscriber.outbox.put_nowait(message)
            else:
                self.disconnect([subscriber], WS_1013_TRY_AGAIN_LATER)

    def disconnect(self, subscribers: Iterable[Subscriber], code: int) -> None:
        for subscriber in list(subscribers):
            subscriber.outbox.put_nowait(code)
            self.subscribers.discard(subscriber)
