"""The sockets are served by a second process, while the requests go to the tests' own."""

import asyncio
import json
import sys
from collections.abc import Iterator

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed, InvalidStatus, Subprotocol
from websockets.asyncio.client import ClientConnection, connect

from dev.settings import SERVER_DIRECTORY
from downroute.core.database import SessionFactory
from downroute.settings import Settings
from tests.community.support import post_reply, post_topic, send_action
from tests.production.processes import (
    HOST,
    TIMEOUT_SECONDS,
    find_free_port,
    is_listening,
    run_process,
    wait_until,
)
from tests.support import Json, Pilot


@pytest.fixture(scope="module")
def socket_url(settings: Settings, tmp_path_factory: pytest.TempPathFactory) -> Iterator[str]:
    port = find_free_port()
    environment = {
        "API_PORT": str(port),
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PYTHONPATH": str(SERVER_DIRECTORY),
    }
    command = [sys.executable, "-m", "tests.community.socket_process"]
    with run_process(command, environment, tmp_path_factory.mktemp("socket") / "api.log"):
        wait_until(lambda: is_listening(port))
        yield f"ws://{HOST}:{port}/realtime"


def open_socket(url: str, token: str) -> connect:
    return connect(url, additional_headers={"Authorization": f"Bearer {token}"}, proxy=None)


async def receive_event(socket: ClientConnection) -> Json:
    event: Json = json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))
    return event


async def watch_posts(socket: ClientConnection, *posts: Json) -> None:
    await socket.send(json.dumps({"watch": [post["id"] for post in posts]}))
    assert await receive_event(socket) == {"type": "watching"}


async def receive_close_code(socket: ClientConnection) -> int | None:
    with pytest.raises(ConnectionClosed):
        await receive_event(socket)
    return socket.close_code


async def test_reply_reaches_a_socket_on_another_process(
    socket_url: str, author: Pilot, reader: Pilot
) -> None:
    topic = await post_topic(author)
    async with open_socket(socket_url, reader.token) as socket:
        await watch_posts(socket, topic)

        await post_reply(author, await post_topic(author))
        await post_reply(author, topic)

        assert await receive_event(socket) == {"type": "thread", "postId": topic["id"]}


async def test_mention_reaches_a_browser(socket_url: str, author: Pilot, reader: Pilot) -> None:
    subprotocols = [Subprotocol("bearer"), Subprotocol(reader.token)]
    async with connect(socket_url, subprotocols=subprotocols, proxy=None) as socket:
        topic = await post_topic(author, body=f"<@{reader.id}>")

        assert socket.subprotocol == "bearer"
        assert await receive_event(socket) == {"type": "notification", "postId": topic["id"]}


async def test_blocked_and_hidden_posts_send_no_event(
    socket_url: str, author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    topic, hidden_topic = await post_topic(moderator), await post_topic(reader)
    await send_action(reader, "PUT", f"/pilots/{author.id}/block")
    await send_action(moderator, "POST", f"/moderation/posts/{hidden_topic['id']}/hide")
    async with open_socket(socket_url, reader.token) as socket:
        await watch_posts(socket, topic, hidden_topic)

        await post_reply(author, topic, f"<@{reader.id}>")
        await moderator.client.post("/replies", json={"parentId": hidden_topic["id"], "body": "x"})
        mention = await post_topic(moderator, body=f"<@{reader.id}>")

        assert await receive_event(socket) == {"type": "notification", "postId": mention["id"]}


async def test_sign_out_closes_the_socket_and_refuses_the_next(
    socket_url: str, reader: Pilot
) -> None:
    async with open_socket(socket_url, reader.token) as socket:
        await send_action(reader, "POST", "/auth/logout")

        assert await receive_close_code(socket) == 4401
    with pytest.raises(InvalidStatus, match="403"):
        await open_socket(socket_url, reader.token)


async def test_handshake_requires_a_token(socket_url: str) -> None:
    with pytest.raises(InvalidStatus, match="403"):
        await connect(socket_url, proxy=None)


async def test_invalid_message_closes_the_socket(socket_url: str, reader: Pilot) -> None:
    async with open_socket(socket_url, reader.token) as socket:
        await socket.send("hello")

        assert await receive_close_code(socket) == 1008


async def test_events_resume_after_the_database_connection_is_lost(
    socket_url: str, author: Pilot, reader: Pilot, session_factory: SessionFactory
) -> None:
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query = 'LISTEN realtime'"
    )
    async with open_socket(socket_url, reader.token) as socket, session_factory() as database:
        await database.execute(terminate_listener)
        assert await receive_close_code(socket) == 1013

    async with open_socket(socket_url, reader.token) as socket:
        await post_topic(author, body=f"<@{reader.id}>")
        assert (await receive_event(socket))["type"] == "notification"
