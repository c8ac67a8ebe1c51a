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
    post_to_airport,
    post_topic,
    send_action,
)
from tests.media.support import upload_photo
from tests.support import Pilot, expect_json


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


async def test_author_of_a_post_equals_the_pilot_of_the_profile(author: Pilot) -> None:
    photo = await upload_photo(author, "avatar")
    expect_json(await author.client.patch("/me", json={"avatarId": photo["id"], "airline": "Oy"}))

    topic = await post_topic(author)

    assert topic["author"] == (await get_json(author, f"/pilots/{author.id}"))["pilot"]
    assert topic["author"]["avatarUrl"] == photo["url"]


async def test_profile_lists_replies_and_airport_posts(author: Pilot, reader: Pilot) -> None:
    path = f"/pilots/{author.id}/posts"
    topic = await post_topic(reader, "Hotel in Oslo")
    await post_reply(reader, topic)
    reply = await post_reply(author, topic)
    posts = [await post_to_airport(author, tab) for tab in ("notes", "noise", "spots")]

    [listed_reply] = await list_items(reader, path, kind="replies")

    assert (listed_reply["id"], listed_reply["parent"]["title"]) == (reply["id"], "Hotel in Oslo")
    assert await list_ids(reader, path, kind="airports") == [post["id"] for post in posts[::-1]]


async def test_profile_omits_replies_that_the_viewer_cannot_open(
    app: FastAPI, author: Pilot, reader: Pilot, moderator: Pilot
) -> None:
    blocked_pilot = await create_member(app)
    topic, hidden_topic, deleted_topic = [await post_topic(moderator) for _ in range(3)]
    visible_reply, hidden_reply = await post_reply(author, topic), await post_reply(author, topic)
    for parent in (hidden_topic, deleted_topic, await post_topic(blocked_pilot)):
        await post_reply(author, parent)

    for post in (hidden_topic, hidden_reply):
        await send_action(moderator, "POST", f"/moderation/posts/{post['id']}/hide")
    await send_action(moderator, "DELETE", f"/posts/{deleted_topic['id']}")
    await send_action(reader, "PUT", f"/pilots/{blocked_pilot.id}/block")

    path = f"/pilots/{author.id}/posts"
    assert await list_ids(reader, path, kind="replies") == [visible_reply["id"]]


async def test_profile_lists_nothing_across_a_block(author: Pilot, reader: Pilot) -> None:
    await post_to_airport(author, "notes")

    await send_action(author, "PUT", f"/pilots/{reader.id}/block")

    assert await list_items(reader, f"/pilots/{author.id}/posts", kind="airports") == []
