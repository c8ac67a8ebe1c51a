"""Public profiles, follows and blocks."""

from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import Text, bindparam, delete, exists, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User
from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas
from downroute.community.models import Block, Follow, Post, PostType
from downroute.community.pagination import Cursor, PagedQuery
from downroute.community.queries import (
    BLOCKED_IDS,
    FOLLOWED_IDS,
    IS_PARENT_VISIBLE,
    IS_VISIBLE,
    VIEWER_ID,
    build_type_filter,
)
from downroute.community.rows import select_rows
from downroute.core.dependencies import Database
from downroute.core.errors import NotFoundError
from downroute.core.fields import SingleLineText
from downroute.idempotency.decorator import idempotent

SUGGESTION_COUNT = 6
POST_PAGE_SIZE = 20

PILOTS = select(User).where(User.display_name.is_not(None))
OTHER_PILOTS = PILOTS.where(User.id != VIEWER_ID)
UNBLOCKED_PILOTS = OTHER_PILOTS.where(User.id.not_in(BLOCKED_IDS))
IS_FOLLOWED = User.id.in_(FOLLOWED_IDS)
IS_BLOCKED = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id)

FOLDED_NAME = func.lower(func.unaccent(" " + User.display_name))
# As a subquery it is evaluated once, not for each pilot.
FOLDED_SEARCH = select(func.lower(func.unaccent(bindparam("search", type_=Text)))).scalar_subquery()
SUGGESTIONS = (
    UNBLOCKED_PILOTS.where(func.strpos(FOLDED_NAME, FOLDED_SEARCH) > 0)
    .order_by(IS_FOLLOWED.desc(), User.display_name, User.id)
    .limit(SUGGESTION_COUNT)
)

PROFILE = PILOTS.add_columns(
    select(func.count()).where(Follow.followee_id == User.id).label("follower_count"),
    select(func.count()).where(Follow.follower_id == User.id).label("following_count"),
    select(func.count())
    .where(Post.author_id == User.id, Post.type == PostType.TOPIC, IS_VISIBLE)
    .label("topic_count"),
    IS_FOLLOWED.label("is_followed"),
    IS_BLOCKED.label("is_blocked"),
).where(User.id == bindparam("pilot_id"), IS_BLOCKED | User.id.not_in(BLOCKED_IDS))

PILOT_POSTS = select_rows(schemas.PostSummary).where(
    Post.author_id == bindparam("pilot_id"), IS_PARENT_VISIBLE
)
POST_LISTS = {
    kind: PagedQuery(PILOT_POSTS.where(type_filter), schemas.PostSummary, POST_PAGE_SIZE)
    for kind, type_filter in (
        ("replies", build_type_filter(PostType.REPLY)),
        ("airports", build_type_filter(PostType.NOTE, PostType.NOISE, PostType.SPOT)),
    )
}

router = APIRouter()


class PilotNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This profile isn't available.")


async def lock_pilots(database: AsyncSession, *user_ids: UUID) -> None:
    """Serialize a follow and a block between the same pilots."""
    query = select(User.id).where(User.id.in_(user_ids)).order_by(User.id)
    await database.execute(query.with_for_update(key_share=True))


@router.get("/pilots")
async def suggest_pilots(
    user: CurrentUser,
    database: Database,
    search: Annotated[SingleLineText, Query(max_length=60)] = "",
) -> schemas.PilotList:
    """Return pilots with a name that has a word starting with `search`, followed ones first."""
    pilots = await database.scalars(SUGGESTIONS, {"viewer_id": user.id, "search": f" {search}"})
    return schemas.PilotList(items=[schemas.Pilot.model_validate(pilot) for pilot in pilots])


@router.get("/pilots/{pilot_id}")
async def get_pilot_profile(
    pilot_id: UUID, user: CurrentUser, database: Database
) -> schemas.PilotProfile:
    result = await database.execute(PROFILE, {"pilot_id": pilot_id, "viewer_id": user.id})
    row = result.mappings().one_or_none()
    if row is None:
        raise PilotNotFoundError
    pilot = row["User"]
    return schemas.PilotProfile.model_validate(
        {**row, "pilot": pilot, "cover_url": pilot.cover_url}
    )


@router.get("/pilots/{pilot_id}/posts")
async def list_pilot_posts(
    pilot_id: UUID,
    kind: Literal["replies", "airports"],
    user: CurrentUser,
    database: Database,
    cursor: Cursor = None,
) -> schemas.Page[schemas.PostSummary]:
    """Return the pilot's replies, or their notes, noise procedures and crew spots, newest first.

    `GET /topics?authorId=` returns their topics.
    """
    return await POST_LISTS[kind].read_page(database, cursor, viewer_id=user.id, pilot_id=pilot_id)


@router.put("/pilots/{pilot_id}/follow", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def follow_pilot(pilot_id: UUID, user: CurrentUser, database: Database) -> None:
    await lock_pilots(database, user.id, pilot_id)
    if not await database.scalar(
        UNBLOCKED_PILOTS.where(User.id == pilot_id), {"viewer_id": user.id}
    ):
        raise PilotNotFoundError
    await database.execute(
        insert(Follow).values(follower_id=user.id, followee_id=pilot_id).on_conflict_do_nothing()
    )


@router.delete("/pilots/{pilot_id}/follow", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def unfollow_pilot(pilot_id: UUID, user: CurrentUser, database: Database) -> None:
    await database.execute(delete(Follow).filter_by(follower_id=user.id, followee_id=pilot_id))


@router.get("/me/blocks")
async def list_blocked_pilots(user: CurrentUser, database: Database) -> schemas.PilotList:
    query = PILOTS.where(IS_BLOCKED).order_by(User.display_name)
    pilots = await database.scalars(query, {"viewer_id": user.id})
    return schemas.PilotList(items=[schemas.Pilot.model_validate(pilot) for pilot in pilots])


@router.put("/pilots/{pilot_id}/block", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def block_pilot(pilot_id: UUID, user: CurrentUser, database: Database) -> None:
    """The two pilots stop following each other, and neither sees the other's posts."""
    await lock_pilots(database, user.id, pilot_id)
    if not await database.scalar(OTHER_PILOTS.where(User.id == pilot_id), {"viewer_id": user.id}):
        raise PilotNotFoundError
    await database.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=pilot_id).on_conflict_do_nothing()
    )
    pair = tuple_(Follow.follower_id, Follow.followee_id)
    await database.execute(
        delete(Follow).where(pair.in_([(user.id, pilot_id), (pilot_id, user.id)]))
    )


@router.delete("/pilots/{pilot_id}/block", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def unblock_pilot(pilot_id: UUID, user: CurrentUser, database: Database) -> None:
    await database.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=pilot_id))
