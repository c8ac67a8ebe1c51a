"""Realtime events. PostgreSQL delivers them to every API process when the transaction commits."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.community.models import Post
from downroute.core.schemas import ApiModel

CHANNEL = "realtime"


class ThreadEvent(ApiModel):
    """The topic or crew spot `post_id`, or one of its replies, changed."""

    type: Literal["thread"] = "thread"
    post_id: UUID
    author_id: UUID | None


class NotificationEvent(ApiModel):
    type: Literal["notification"] = "notification"
    post_id: UUID
    user_ids: list[UUID]


class RevocationEvent(ApiModel):
    """Sent by a trigger on `sessions`, so that a cascading delete sends it too."""

    type: Literal["revocation"]
    session_id: UUID


Event = ThreadEvent | NotificationEvent | RevocationEvent
EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])


async def publish_event(database: AsyncSession, event: Event) -> None:
    await database.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def publish_post_change(database: AsyncSession, post: Post) -> None:
    event = ThreadEvent(post_id=post.parent_id or post.id, author_id=post.author_id)
    await publish_event(database, event)
