from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import bindparam, delete, select

from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas, service
from downroute.community.categories import categorize_topic
from downroute.community.events import publish_post_change
from downroute.community.mentions import notify_pilots
from downroute.community.models import NotificationKind, Post, PostType, TopicCategory, Vote
from downroute.community.pagination import Cursor, PagedQuery
from downroute.community.queries import IS_VISIBLE, build_type_filter
from downroute.community.rows import REPLIES
from downroute.community.service import PostingUser
from downroute.community.topic_lists import read_topics
from downroute.core.database import upsert_rows
from downroute.core.dependencies import Database
from downroute.core.errors import RequestError
from downroute.idempotency.decorator import idempotent

REPLY_PAGE_SIZE = 30
PARENT_TYPES = (PostType.TOPIC, PostType.SPOT)
PARENT_ID = bindparam("parent_id", type_=Post.id.type)
VISIBLE_PARENT = select(Post.id).where(
    Post.id == PARENT_ID, build_type_filter(*PARENT_TYPES), IS_VISIBLE
)
REPLY_LIST = PagedQuery(REPLIES.where(Post.parent_id == PARENT_ID), schemas.Reply, REPLY_PAGE_SIZE)

router = APIRouter()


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
    return await read_topics(
        database,
        cursor,
        viewer_id=user.id,
        is_following=feed == "following",
        category=category,
        author_id=author_id,
        search=search,
    )


@router.get("/topics/{post_id}")
async def get_topic(post_id: UUID, user: CurrentUser, database: Database) -> schemas.Topic:
    return await service.read_post(database, schemas.Topic, post_id, user)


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
    if not await database.scalar(VISIBLE_PARENT, {"parent_id": parent_id, "viewer_id": user.id}):
        raise service.PostNotFoundError
    return await REPLY_LIST.read_page(database, cursor, viewer_id=user.id, parent_id=parent_id)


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
    return await service.read_post(database, schemas.Reply, reply.id, user)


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
