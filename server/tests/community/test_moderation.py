import asyncio

import pytest
from fastapi import FastAPI
from typer.testing import CliRunner

from downroute.cli import cli
from tests.community.support import (
    create_member,
    create_unique_word,
    get_json,
    list_ids,
    list_items,
    post_reply,
    post_to_airport,
    post_topic,
    report_post,
    send_action,
)
from tests.support import Json, Pilot


async def add_reports(app: FastAPI, post: Json, report_count: int) -> None:
    reporters = [await create_member(app) for _ in range(report_count)]
    await asyncio.gather(*(report_post(reporter, post) for reporter in reporters))


async def find_queue_item(moderator: Pilot, post: Json) -> Json | None:
    items = await list_items(moderator, "/moderation/reports")
    return next((item for item in items if item["post"]["id"] == post["id"]), None)


async def is_topic_visible(viewer: Pilot, topic: Json) -> bool:
    return (await viewer.client.get(f"/topics/{topic['id']}")).status_code == 200


async def test_three_reports_hide_a_topic_everywhere(
    app: FastAPI, author: Pilot, reader: Pilot
) -> None:
    word = create_unique_word()
    topic = await post_topic(author, word, f"<@{reader.id}>")
    await post_reply(author, topic, f"<@{reader.id}>")

    await add_reports(app, topic, 3)

    assert not await is_topic_visible(reader, topic)
    assert topic["id"] not in await list_ids(reader, "/topics")
    assert await list_items(reader, "/topics", search=word) == []
    assert (await reader.client.get(f"/replies?parentId={topic['id']}")).status_code == 404
    assert (await get_json(reader, f"/pilots/{author.id}"))["topicCount"] == 0
    assert await list_items(reader, "/me/notifications") == []
    assert await get_json(reader, "/me/notifications/unread-count") == {"unreadCount": 0}


@pytest.mark.parametrize("tab", ["notes", "noise", "spots"])
async def test_three_reports_hide_an_airport_post(app: FastAPI, author: Pilot, tab: str) -> None:
    post = await post_to_airport(author, tab)

    await add_reports(app, post, 3)

    assert post["id"] not in await list_ids(author, f"/airports/EDDF/{tab}")


async def test_one_pilot_counts_once(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)

    await asyncio.gather(*(report_post(reader, topic) for _ in range(3)))

    assert await is_topic_visible(reader, topic)


async def test_concurrent_reports_are_exact(app: FastAPI, author: Pilot, moderator: Pilot) -> None:
    topic = await post_topic(author)

    await add_reports(app, topic, 50)

    item = await find_queue_item(moderator, topic)
    assert item is not None
    assert (item["reasons"], item["isHidden"]) == (["spam"] * 50, True)


async def test_dismissal_restores_the_post(app: FastAPI, author: Pilot, moderator: Pilot) -> None:
    topic = await post_topic(author)
    await add_reports(app, topic, 3)

    await send_action(moderator, "POST", f"/moderation/posts/{topic['id']}/dismiss")
    assert await find_queue_item(moderator, topic) is None
    await add_reports(app, topic, 2)

    assert await is_topic_visible(author, topic)


async def test_late_dismissal_does_not_undo_a_moderator(
    app: FastAPI, author: Pilot, moderator: Pilot
) -> None:
    topic = await post_topic(author)
    reply = await post_reply(author, topic)

    await send_action(moderator, "POST", f"/moderation/posts/{reply['id']}/hide")
    await add_reports(app, reply, 1)
    await send_action(moderator, "POST", f"/moderation/posts/{reply['id']}/dismiss")

    assert await list_items(author, "/replies", parentId=topic["id"]) == []
    assert (await get_json(author, f"/topics/{topic['id']}"))["replyCount"] == 0


async def test_every_moderation_route_refuses_other_pilots(app: FastAPI, author: Pilot) -> None:
    topic = await post_topic(author)

    statuses = [
        (await author.client.request(method, path.format(post_id=topic["id"]))).status_code
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/moderation")
        for method in operations
    ]

    assert statuses == [403, 403, 403]


async def test_command_grants_the_moderator_flag(reader: Pilot, database_url: str) -> None:
    arguments = ["grant-moderator", reader.email.upper()]

    result = await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
    )

    assert result.exit_code == 0
    assert (await reader.client.get("/moderation/reports")).status_code == 200
