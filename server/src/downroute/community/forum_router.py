from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import ColumnElement, Select, delete, select, true

from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas, service
from downroute.community.categories import categorize_topic
from downroute.community.events import publish_post_change
from downroute.community.mentions import notify_pilots
from downroute.community.models import Follow, NotificationKind, Post, PostType, TopicCategory, Vote
from downroute.community.pagination import BY_CREATION, Cursor, limit_to_page, read_page
from downroute.community.queries import (
    FOLLOWED_IDS,
    REPLIES,
    TOPICS,
    VIEWER_ID,
    select_matching_topics,
)
from downroute.community.service import PostingUser
from downroute.core.database import upsert_rows
from downroute.core.dependencies import Database
from downroute.core.errors import RequestError
from downroute.idempotency.decorator import idempotent

TOPIC_PAGE_SIZE = 20
REPLY_PAGE_SIZE = 30
PARENT_TYPES = (PostType.TOPIC, PostType.SPOT)

router = APIRouter()


def select_followed_page(filters: list[ColumnElement[bool]], cursor: str | None) -> Select[UUID]:
    """Merge a page from each followed pilot. A plain join can scan every topic to fill a page."""
    own_topics = (
        select(Post.id, Post.created_at)
        .where(Post.author_id == Follow.followee_id, Post.type == PostType.TOPIC)
        .where(~Post.is_hidden, *filters)
        .correlate(Follow)
    )
    page = limit_to_page(own_topics, BY_CREATION, cursor, TOPIC_PAGE_SIZE).lateral()
    return (
        select(page.c.id)
        .join_from(Follow, page, true())
        .where(Follow.follower_id == VIEWER_ID)
        .order_by(page.c.created_at.desc(), page.c.id.desc())
        .limit(TOPIC_PAGE_SIZE + 1)
    )


@router.get("/topics")
async def list_topics(
    user: CurrentUser,
    database: Database,
    feed: Literal["all", "following"] = "all",
    category: TopicCategory | None = None,
    author_id: Annotated[UUID | None, Query(alias="authorId")] = None,
    search: Annotated[str | None, Query(max_length=100)] = None,
    cursor: Cursor = None,
) -> schemas.Page[schemas.Topic]:
    """Return the topics that match every given filter, newest first."""
    filters = [Post.topic_category == category] if category else []
    if author_id:
        filters.append(Post.author_id == author_id)
    query = (select_matching_topics(search) if search else TOPICS).where(*filters)
    if feed == "following" and search:
        query = query.where(Post.author_id.in_(FOLLOWED_IDS))
    elif feed == "following":
        query = query.where(Post.id.in_(select_followed_page(filters, cursor)))
    return await read_page(
        database, query, schemas.Topic, cursor=cursor, page_size=TOPIC_PAGE_SIZE, viewer_id=user.id
    )


@router.get("/topics/{post_id}")
async def get_topic(post_id: UUID, user: CurrentUser, database: Database) -> schemas.Topic:
    return schemas.Topic.model_validate(await service.read_post(database, TOPICS, post_id, user))


@router.post("/topics", status_code=HTTPStatus.CREATED)
@idempotent
async def create_topic(
    body: schemas.NewTopic, user: PostingUser, database: Database
) -> schemas.Topic:
    category = categorize_topic(body.title, body.body)
    await service.create_post(
        database, user, PostType.TOPIC, topic_category=category, **body.model_dump()
    )
    return await get_topic(body.id, user, database)


@router.put("/topics/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_topic(
    post_id: UUID, body: schemas.TopicContent, user: PostingUser, database: Database
) -> None:
    """The category is assigned again, unless the author has changed it."""
    topic = await service.lock_own_post(database, post_id, user, PostType.TOPIC)
    await service.edit_post(database, topic, **body.model_dump())
    if not topic.is_category_changed:
        topic.topic_category = categorize_topic(body.title, body.body)


@router.put("/topics/{post_id}/category", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def change_category(
    post_id: UUID, body: schemas.CategoryChange, user: CurrentUser, database: Database
) -> None:
    topic = await service.lock_own_post(database, post_id, user, PostType.TOPIC)
    if topic.topic_category == body.topic_category:
        return
    if topic.is_category_changed:
        raise RequestError(
            HTTPStatus.FORBIDDEN, "category_changed", "A category can be changed only once."
        )
    topic.topic_category = body.topic_category
    topic.is_category_changed = True


@router.get("/replies")
async def list_replies(
    parent_id: Annotated[UUID, Query(alias="parentId")],
    user: CurrentUser,
    database: Database,
    cursor: Cursor = None,
) -> schemas.Page[schemas.Reply]:
    """Return the replies to a topic or a crew spot, newest first."""
    await service.read_post(database, service.select_visible(*PARENT_TYPES), parent_id, user)
    query = REPLIES.where(Post.parent_id == parent_id)
    return await read_page(
        database, query, schemas.Reply, cursor=cursor, page_size=REPLY_PAGE_SIZE, viewer_id=user.id
    )


@router.post("/replies", status_code=HTTPStatus.CREATED)
@idempotent
async def create_reply(
    body: schemas.NewReply, user: PostingUser, database: Database
) -> schemas.Reply:
    parent = await service.lock_post(database, body.parent_id, user, *PARENT_TYPES)
    reply = await service.create_post(database, user, PostType.REPLY, **body.model_dump())
    if parent.author_id:
        await notify_pilots(database, reply, {parent.author_id}, NotificationKind.REPLY)
    await publish_post_change(database, reply)
    return schemas.Reply.model_validate(await service.read_post(database, REPLIES, reply.id, user))


@router.put("/replies/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def edit_reply(
    post_id: UUID, body: schemas.ReplyContent, user: PostingUser, database: Database
) -> None:
    reply = await service.lock_own_post(database, post_id, user, PostType.REPLY)
    await service.edit_post(database, reply, **body.model_dump())


@router.delete("/posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def delete_post(post_id: UUID, user: CurrentUser, database: Database) -> None:
    """Delete a post of any type, with its replies. A post that is already gone is no error."""
    post = await database.get(Post, post_id)
    if post is None:
        return
    service.require_author(post, user)
    await publish_post_change(database, post)
    await database.execute(delete(Post).filter_by(id=post_id))


@router.post("/votes", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def save_vote(body: schemas.NewVote, user: CurrentUser, database: Database) -> None:
    await service.lock_post(database, body.target_id, user, PostType.TOPIC, PostType.REPLY)
    key = {"post_id": body.target_id, "user_id": user.id}
    if body.value == 0:
        await database.execute(delete(Vote).filter_by(**key))
    else:
        await upsert_rows(database, Vote, [{**key, "value": body.value}])
