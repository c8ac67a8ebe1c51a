"""The stored scores and reply counts."""

import asyncio
from uuid import UUID

from fastapi import FastAPI
from sqlalchemy import delete

from downroute.accounts.models import User
from downroute.core.database import SessionFactory
from tests.community.support import (
    cast_vote,
    create_member,
    get_json,
    post_reply,
    post_topic,
    report_post,
    send_action,
)
from tests.support import Json, Pilot


async def get_totals(viewer: Pilot, topic: Json) -> tuple[int, int]:
    stored = await get_json(viewer, f"/topics/{topic['id']}")
    return stored["score"], stored["replyCount"]


async def hide_post(moderator: Pilot, post: Json) -> None:
    await send_action(moderator, "POST", f"/moderation/posts/{post['id']}/hide")


async def test_concurrent_posting_hiding_and_deleting_keep_the_count(
    author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    topic = await post_topic(author)
    replies = [await post_reply(author, topic) for _ in range(20)]

    await asyncio.gather(
        *(post_reply(reader, topic) for _ in range(30)),
        *(hide_post(moderator, reply) for reply in replies[:5] * 2),
        *(send_action(author, "DELETE", f"/posts/{reply['id']}") for reply in replies[10:] * 2),
    )

    assert await get_totals(reader, topic) == (0, 35)


async def test_hidden_reply_is_subtracted_once(
    author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    topic = await post_topic(reader)
    await post_reply(reader, topic)
    reply = await post_reply(author, topic)
    await hide_post(moderator, reply)

    await send_action(reader, "PUT", f"/pilots/{author.id}/block")
    assert await get_totals(reader, topic) == (0, 1)
    await send_action(author, "DELETE", f"/posts/{reply['id']}")
    assert await get_totals(reader, topic) == (0, 1)


async def test_restored_reply_counts_again(app: FastAPI, author: Pilot, moderator: Pilot) -> None:
    topic = await post_topic(author)
    reply = await post_reply(author, topic)
    for _ in range(3):
        await report_post(await create_member(app), reply)
    assert await get_totals(author, topic) == (0, 0)

    await send_action(moderator, "POST", f"/moderation/posts/{reply['id']}/dismiss")

    assert await get_totals(author, topic) == (0, 1)


async def test_mutual_block_changes_the_count_for_the_two_pilots_only(
    author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    topic = await post_topic(moderator)
    await post_reply(author, topic)

    await send_action(reader, "PUT", f"/pilots/{author.id}/block")
    await send_action(author, "PUT", f"/pilots/{reader.id}/block")

    assert await get_totals(reader, topic) == (0, 0)
    assert await get_totals(moderator, topic) == (0, 1)


async def test_topic_with_voted_replies_can_be_deleted(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)
    await cast_vote(reader, topic, 1)
    await cast_vote(author, await post_reply(reader, topic), 1)

    await send_action(author, "DELETE", f"/posts/{topic['id']}")

    assert (await reader.client.get(f"/topics/{topic['id']}")).status_code == 404


async def test_concurrent_account_deletions_remove_their_votes(
    app: FastAPI, author: Pilot, session_factory: SessionFactory
) -> None:
    topics = [await post_topic(author) for _ in range(4)]
    voters = [await create_member(app) for _ in range(6)]
    for index, voter in enumerate(voters):
        for topic in topics[:: 1 if index % 2 else -1]:
            await cast_vote(voter, topic, 1)

    async def delete_user(user_id: UUID) -> None:
        async with session_factory.begin() as database:
            await database.execute(delete(User).filter_by(id=user_id))

    await asyncio.gather(*(delete_user(voter.id) for voter in voters[1:]))

    assert [await get_totals(author, topic) for topic in topics] == [(1, 0)] * 4
