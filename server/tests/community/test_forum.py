import asyncio
from uuid import uuid4

import pytest
from fastapi import FastAPI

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
from tests.support import Pilot, expect_json, override_rate_limits, record_queries


async def test_category_is_assigned_on_posting(author: Pilot) -> None:
    topic = await post_topic(author, "Crosswind landing technique on the A320")

    assert topic["topicCategory"] == "ops"


async def test_author_changes_category_once(author: Pilot) -> None:
    path = f"/topics/{(await post_topic(author))['id']}"

    await send_action(author, "PUT", f"{path}/category", {"topicCategory": "careers"})
    second_change = await author.client.put(f"{path}/category", json={"topicCategory": "ops"})
    await send_action(author, "PUT", path, {"title": "Hotel in Oslo", "body": ""})

    assert expect_json(second_change, 403)["code"] == "category_changed"
    assert (await get_json(author, path))["topicCategory"] == "careers"


async def test_only_author_edits_and_deletes(author: Pilot, reader: Pilot) -> None:
    post_id = (await post_topic(author))["id"]

    edit = await reader.client.put(f"/topics/{post_id}", json={"title": "Changed", "body": ""})
    deletion = await reader.client.delete(f"/posts/{post_id}")
    await send_action(author, "DELETE", f"/posts/{post_id}")

    assert (edit.status_code, deletion.status_code) == (403, 403)
    assert (await reader.client.get(f"/topics/{post_id}")).status_code == 404


async def test_used_id_does_not_overwrite_a_post(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)

    response = await reader.client.post("/topics", json={**topic, "title": "Replaced"})

    assert expect_json(response, 409)["code"] == "already_posted"


async def test_pages_are_complete_with_constant_query_count(app: FastAPI, author: Pilot) -> None:
    topics = [await post_topic(author, body=f"<@{author.id}>") for _ in range(23)]

    with record_queries(app) as first_queries:
        first = await get_json(author, "/topics", authorId=str(author.id))
    with record_queries(app) as last_queries:
        last = await get_json(
            author, "/topics", authorId=str(author.id), cursor=first["nextCursor"]
        )

    assert first["items"] + last["items"] == topics[::-1]
    assert last["nextCursor"] is None
    assert len(first_queries) == len(last_queries) == 2


@pytest.mark.parametrize("cursor", ["x", "W10=", "é"])
async def test_invalid_cursor_is_rejected(reader: Pilot, cursor: str) -> None:
    assert (await reader.client.get("/topics", params={"cursor": cursor})).status_code == 422


@pytest.mark.parametrize("search", ["zurich", "HOTELS", "737 800", "breakf", "hotel & ') | !\0"])
async def test_search_matches_variants(author: Pilot, search: str) -> None:
    word = create_unique_word()
    topic = await post_topic(author, f"Zürich hotel {word}", "Breakfast before the 737-800.")
    await post_topic(author, f"Unrelated {word}")

    assert await list_ids(author, "/topics", search=f"{word} {search}") == [topic["id"]]


async def test_following_feed_has_followed_authors_only(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author, "Hotel in Oslo")
    await post_topic(reader)
    await send_action(reader, "PUT", f"/pilots/{author.id}/follow")

    assert await list_ids(reader, "/topics", feed="following") == [topic["id"]]
    assert await list_ids(reader, "/topics", feed="following", category="ops") == []


async def test_following_pages_merge_the_authors(app: FastAPI, reader: Pilot) -> None:
    authors = [await create_member(app) for _ in range(2)]
    for author in authors:
        await send_action(reader, "PUT", f"/pilots/{author.id}/follow")
    topics = [await post_topic(authors[index % 8 == 0]) for index in range(25)]

    first = await get_json(reader, "/topics", feed="following")
    last = await get_json(reader, "/topics", feed="following", cursor=first["nextCursor"])

    assert first["items"] + last["items"] == topics[::-1]


async def test_vote_is_changed_and_withdrawn(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)
    await cast_vote(author, topic, 1)
    results = []

    for value in (1, -1, 0):
        await cast_vote(reader, topic, value)
        stored = await get_json(reader, f"/topics/{topic['id']}")
        results.append((stored["score"], stored["myVote"]))

    assert results == [(2, 1), (0, -1), (1, 0)]


async def test_concurrent_votes_are_exact(app: FastAPI, author: Pilot) -> None:
    topic = await post_topic(author)
    voters = [await create_member(app) for _ in range(50)]

    await asyncio.gather(
        *(cast_vote(voter, topic, 1 if index < 40 else -1) for index, voter in enumerate(voters))
    )

    assert (await get_json(author, f"/topics/{topic['id']}"))["score"] == 30


async def test_mention_follows_the_id_through_equal_and_changed_names(
    app: FastAPI, author: Pilot, reader: Pilot
) -> None:
    namesake = await create_member(app)
    topic = await post_topic(author, body=f"<@{reader.id}> and <@{uuid4()}>")

    await reader.client.patch("/me", json={"displayName": "Robin Vale"})

    stored = await get_json(author, f"/topics/{topic['id']}")
    assert stored["mentions"] == [{"id": str(reader.id), "displayName": "Robin Vale"}]
    assert [item["kind"] for item in await list_items(reader, "/me/notifications")] == ["mention"]
    assert await list_items(namesake, "/me/notifications") == []


async def test_removing_a_mention_removes_its_notification(author: Pilot, reader: Pilot) -> None:
    reply = await post_reply(author, await post_topic(author), f"<@{reader.id}>")

    await send_action(author, "PUT", f"/replies/{reply['id']}", {"body": "Never mind."})

    assert await list_items(reader, "/me/notifications") == []


async def test_read_marker_leaves_later_replies_unread(author: Pilot, reader: Pilot) -> None:
    topic = await post_topic(author)
    await post_reply(reader, topic)
    [notification] = await list_items(author, "/me/notifications")
    await post_reply(reader, topic)
    await post_reply(author, topic)

    await send_action(
        author, "POST", "/me/notifications/read", {"until": notification["createdAt"]}
    )

    assert notification["post"]["parent"]["title"] == topic["title"]
    assert await get_json(author, "/me/notifications/unread-count") == {"unreadCount": 1}


async def test_posting_is_rate_limited(app: FastAPI, author: Pilot) -> None:
    with override_rate_limits(app, post_per_account="1/hour"):
        topic = await post_topic(author)
        response = await author.client.post("/replies", json={"parentId": topic["id"], "body": "x"})

    assert response.status_code == 429


async def test_posting_requires_a_name(pilot: Pilot) -> None:
    response = await pilot.client.post("/topics", json={"title": "A question", "body": ""})

    assert expect_json(response, 403)["code"] == "profile_required"


async def test_search_combines_with_the_feed_and_the_category(author: Pilot, reader: Pilot) -> None:
    word = create_unique_word()
    hotel = await post_topic(author, f"Hotel {word}")
    pension = await post_topic(author, f"Pension {word}")
    own_hotel = await post_topic(reader, f"Hotel {word}")
    assert await list_ids(reader, "/topics", search=word, feed="following") == []

    await send_action(reader, "PUT", f"/pilots/{author.id}/follow")

    followed_ids = await list_ids(reader, "/topics", search=word, feed="following")
    layover_ids = await list_ids(reader, "/topics", search=word, category="layovers")
    assert followed_ids == [pension["id"], hotel["id"]]
    assert layover_ids == [own_hotel["id"], hotel["id"]]


async def test_search_follows_edits_and_deletion(author: Pilot) -> None:
    old_word, new_word = create_unique_word(), create_unique_word()
    post_id = (await post_topic(author, old_word))["id"]

    await send_action(author, "PUT", f"/topics/{post_id}", {"title": "Hotel", "body": new_word})
    await send_action(author, "PUT", f"/topics/{post_id}/category", {"topicCategory": "ops"})

    assert await list_ids(author, "/topics", search=old_word) == []
    assert await list_ids(author, "/topics", search=new_word, category="ops") == [post_id]
    await send_action(author, "DELETE", f"/posts/{post_id}")
    assert await list_ids(author, "/topics", search=new_word) == []


async def test_search_pages_are_full_despite_a_blocked_author(author: Pilot, reader: Pilot) -> None:
    word = create_unique_word()
    topics = [await post_topic(reader, word) for _ in range(22)]
    await post_topic(author, word)
    await send_action(reader, "PUT", f"/pilots/{author.id}/block")

    first = await get_json(reader, "/topics", search=word)
    last = await get_json(reader, "/topics", search=word, cursor=first["nextCursor"])

    assert (first["items"], last["items"]) == (topics[:1:-1], topics[1::-1])
