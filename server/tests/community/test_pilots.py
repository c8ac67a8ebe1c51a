from fastapi import FastAPI
from sqlalchemy import delete

from downroute.accounts.models import User
from downroute.core.database import SessionFactory
from tests.community.support import (
    cast_vote,
    create_member,
    create_unique_word,
    get_json,
    list_ids,
    list_items,
    post_reply,
    post_topic,
    send_action,
)
from tests.support import Pilot


async def test_profile_has_counts_and_public_fields_only(author: Pilot, reader: Pilot) -> None:
    await post_topic(author)
    await send_action(reader, "PUT", f"/pilots/{author.id}/follow")

    assert await get_json(reader, f"/pilots/{author.id}") == {
        "pilot": {
            "id": str(author.id),
            "displayName": "Avery Stone",
            "rank": "captain",
            "airline": None,
            "homeBase": None,
            "avatarUrl": None,
        },
        "coverUrl": None,
        "followerCount": 1,
        "followingCount": 0,
        "topicCount": 1,
        "isFollowed": True,
        "isBlocked": False,
    }


async def test_suggestions_ignore_accents_and_start_with_followed_pilots(
    app: FastAPI, reader: Pilot
) -> None:
    word = create_unique_word()
    other = await create_member(app, f"Ana É{word}")
    followed = await create_member(app, f"Zoe É{word}")
    await send_action(reader, "PUT", f"/pilots/{followed.id}/follow")

    suggested_ids = await list_ids(reader, "/pilots", search=f"e{word[:-1]}")

    assert suggested_ids == [str(followed.id), str(other.id)]


async def test_block_separates_both_pilots(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(reader)
    await post_reply(author, topic)
    await send_action(author, "PUT", f"/pilots/{reader.id}/follow")

    await send_action(reader, "PUT", f"/pilots/{author.id}/block")
    await post_topic(author, body=f"<@{reader.id}>")

    reply = await author.client.post("/replies", json={"parentId": topic["id"], "body": "Hello"})
    follow = await author.client.put(f"/pilots/{reader.id}/follow")
    profile = await author.client.get(f"/pilots/{reader.id}")
    assert (reply.status_code, follow.status_code, profile.status_code) == (404, 404, 404)
    assert await list_items(reader, "/topics", authorId=str(author.id)) == []
    assert await list_items(reader, "/me/notifications") == []
    assert (await get_json(reader, f"/topics/{topic['id']}"))["replyCount"] == 0
    assert (await get_json(reader, f"/pilots/{reader.id}"))["followerCount"] == 0
    assert await list_ids(reader, "/me/blocks") == [str(author.id)]


async def test_unblock_shows_posts_again(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)
    await send_action(reader, "PUT", f"/pilots/{author.id}/block")

    await send_action(reader, "DELETE", f"/pilots/{author.id}/block")

    assert await list_ids(reader, "/topics", authorId=str(author.id)) == [topic["id"]]


async def test_deleted_account_leaves_posts_without_personal_rows(
    author: Pilot, reader: Pilot, session_factory: SessionFactory
) -> None:
    topic = await post_topic(reader, body=f"<@{author.id}>")
    await post_reply(author, topic)
    await cast_vote(author, topic, 1)
    await send_action(author, "PUT", f"/pilots/{reader.id}/follow")

    async with session_factory.begin() as database:
        await database.execute(delete(User).filter_by(id=author.id))

    stored = await get_json(reader, f"/topics/{topic['id']}")
    [reply] = await list_items(reader, "/replies", parentId=topic["id"])
    assert (stored["score"], stored["replyCount"], stored["mentions"]) == (0, 1, [])
    assert (reply["author"], reply["body"]) == (None, "Agreed.")
    assert (await get_json(reader, f"/pilots/{reader.id}"))["followerCount"] == 0
