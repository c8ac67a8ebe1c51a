"""Reads and writes that every type of post shares."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends
from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User
from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas
from downroute.community.events import publish_post_change
from downroute.community.mentions import store_mentions
from downroute.community.models import Post, PostType, Report, ReportState
from downroute.community.queries import IS_VISIBLE_WITH_PARENT
from downroute.community.rows import ROWS_BY_ID
from downroute.core.dependencies import Context
from downroute.core.errors import NotFoundError, RequestError
from downroute.core.rate_limits import enforce_rate_limit

TYPES_WITH_MENTIONS = (PostType.TOPIC, PostType.REPLY)
LOCKED_POST = (
    select(Post)
    .where(Post.id == bindparam("post_id"), IS_VISIBLE_WITH_PARENT)
    .with_for_update(of=Post, key_share=True)
)

PostT = TypeVar("PostT", bound=schemas.Post)


class PostNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This post is no longer available.")


async def authorize_posting(user: CurrentUser, context: Context) -> User:
    if user.display_name is None:
        raise RequestError(
            HTTPStatus.FORBIDDEN, "profile_required", "Add your name to your profile first."
        )
    limit = context.settings.rate_limits.post_per_account
    await enforce_rate_limit(context, limit, "post", str(user.id))
    return user


PostingUser = Annotated[User, Depends(authorize_posting)]


async def read_post(
    database: AsyncSession, schema: type[PostT], post_id: UUID, user: User
) -> PostT:
    result = await database.execute(ROWS_BY_ID[schema], {"post_id": post_id, "viewer_id": user.id})
    row = result.one_or_none()
    if row is None:
        raise PostNotFoundError
    return schema.model_validate(row)


async def lock_post(
    database: AsyncSession, post_id: UUID, user: User, *post_types: PostType
) -> Post:
    """Load a visible post, and make other writes to it wait for this transaction."""
    post = await database.scalar(LOCKED_POST, {"post_id": post_id, "viewer_id": user.id})
    if post is None or post.type not in post_types:
        raise PostNotFoundError
    return post


def require_author(post: Post, user: User) -> None:
    if post.author_id != user.id:
        raise RequestError(HTTPStatus.FORBIDDEN, "not_author", "Only its author can change a post.")


async def lock_own_post(
    database: AsyncSession, post_id: UUID, user: User, post_type: PostType
) -> Post:
    post = await lock_post(database, post_id, user, post_type)
    require_author(post, user)
    return post


async def create_post(
    database: AsyncSession, user: User, post_type: PostType, **columns: Any
) -> Post:
    post = Post(type=post_type, author_id=user.id, **columns)
    database.add(post)
    try:
        await database.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise RequestError(
            HTTPStatus.CONFLICT, "already_posted", "This has already been posted."
        ) from None
    if post_type in TYPES_WITH_MENTIONS:
        await store_mentions(database, post)
    return post


async def edit_post(database: AsyncSession, post: Post, **columns: Any) -> None:
    if all(getattr(post, column) == value for column, value in columns.items()):
        return
    for column, value in columns.items():
        setattr(post, column, value)
    post.edited_at = datetime.now(UTC)
    # A dismissal applied to the old text, so its reporters may report the new one.
    await database.execute(delete(Report).filter_by(post_id=post.id, state=ReportState.DISMISSED))
    if post.type in TYPES_WITH_MENTIONS:
        await store_mentions(database, post)
    await publish_post_change(database, post)
