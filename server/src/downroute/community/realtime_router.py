"""The WebSocket at /realtime. docs/community.md describes its protocol."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import Field, ValidationError
from starlette.status import WS_1008_POLICY_VIOLATION

from downroute.accounts.sessions import (
    UnauthenticatedError,
    authenticate_token,
    decode_session_id,
)
from downroute.community.hub import RealtimeHub, Subscriber
from downroute.core.dependencies import Context
from downroute.core.schemas import ApiModel

TOKEN_SUBPROTOCOL = "bearer"
WATCHING_MESSAGE = '{"type":"watching"}'


class WatchRequest(ApiModel):
    """Replaces the topics and crew spots whose changes the socket receives."""

    watch: Annotated[frozenset[UUID], Field(max_length=50)]


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.realtime_hub = hub = RealtimeHub(app.state.context)
    yield
    await hub.close()


router = APIRouter(lifespan=run_hub)


def read_credentials(socket: WebSocket) -> tuple[str, str | None]:
    """Return the token and the subprotocol to accept. A browser offers ["bearer", token]."""
    match socket.scope["subprotocols"]:
        case [name, token] if name == TOKEN_SUBPROTOCOL:
            return token, name
    scheme, token = get_authorization_scheme_param(socket.headers.get("Authorization"))
    return (token if scheme.lower() == "bearer" else ""), None


async def receive_watch_requests(socket: WebSocket, subscriber: Subscriber) -> None:
    """Ends by queueing a close code, also when the client has disconnected."""
    with suppress(ValidationError, WebSocketDisconnect):
        while text := (await socket.receive()).get("text"):
            subscriber.watched_ids = WatchRequest.model_validate_json(text).watch
            await socket.send_text(WATCHING_MESSAGE)
    subscriber.outbox.put_nowait(WS_1008_POLICY_VIOLATION)


async def exchange_messages(socket: WebSocket, subscriber: Subscriber) -> None:
    receiver = asyncio.create_task(receive_watch_requests(socket, subscriber))
    try:
        with suppress(WebSocketDisconnect):
            while isinstance(message := await subscriber.outbox.get(), str):
                await socket.send_text(message)
            await socket.close(message)
    finally:
        receiver.cancel()


@router.websocket("/realtime")
async def stream_events(socket: WebSocket, context: Context) -> None:
    hub: RealtimeHub = socket.app.state.realtime_hub
    token, subprotocol = read_credentials(socket)
    try:
        session_id = decode_session_id(context.settings, token, accepted_scope=None)
        # Subscribing before the session is read leaves no gap in which a revocation is missed.
        async with hub.subscribe(session_id) as subscriber:
            async with context.session_factory() as database:
                session = await authenticate_token(database, context.settings, token)
            subscriber.user_id = session.user.id
            await socket.accept(subprotocol)
            await exchange_messages(socket, subscriber)
    except UnauthenticatedError:
        await socket.close(WS_1008_POLICY_VIOLATION)
