from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas, service
from downroute.community.events import publish_post_change
from downroute.community.models import Post, Report, ReportState
from downroute.community.pagination import Cursor, PagedQuery, create_time_key
from downroute.community.rows import SUMMARY
from downroute.community.service import PostingUser
from downroute.core.dependencies import Database
from downroute.core.errors import RequestError
from downroute.idempotency.decorator import idempotent

HIDING_REPORT_COUNT = 3
PAGE_SIZE = 30

open_reports = (
    select(
        Report.post_id,
        func.array_agg(Report.reason).label("reasons"),
        func.max(Report.created_at).label("reported_at"),
    )
    .filter_by(state=ReportState.OPEN)
    .group_by(Report.post_id)
    .subquery()
)
REPORTED_POSTS = select(
    SUMMARY, Post.is_hidden, open_reports.c.reasons, open_reports.c.reported_at
).join_from(Post, open_reports)
REPORT_LIST = PagedQuery(
    REPORTED_POSTS,
    schemas.ReportedPost,
    PAGE_SIZE,
    create_time_key(open_reports.c.reported_at, Post.id),
)


async def require_moderator(user: CurrentUser) -> None:
    if not user.is_moderator:
        raise RequestError(HTTPStatus.FORBIDDEN, "not_moderator", "Only moderators can do this.")


report_router = APIRouter()
router = APIRouter(prefix="/moderation", dependencies=[Depends(require_moderator)])


async def set_hidden(database: AsyncSession, post: Post, *, is_hidden: bool) -> None:
    post.is_hidden = is_hidden
    await publish_post_change(database, post)


async def lock_any_post(database: AsyncSession, post_id: UUID) -> Post:
    post = await database.get(Post, post_id, with_for_update={"key_share": True})
    if post is None:
        raise service.PostNotFoundError
    return post


async def close_reports(database: AsyncSession, post_id: UUID, state: ReportState) -> int:
    """Return the number of reports that were open."""
    closed_ids = await database.scalars(
        update(Report)
        .filter_by(post_id=post_id, state=ReportState.OPEN)
        .values(state=state)
        .returning(Report.id)
    )
    return len(closed_ids.all())


@report_router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def report_post(body: schemas.NewReport, user: PostingUser, database: Database) -> None:
    """Each pilot counts once. A hidden post still takes reports, which may have been queued."""
    post = await lock_any_post(database, body.target_id)
    if post.author_id == user.id:
        raise RequestError(HTTPStatus.FORBIDDEN, "own_post", "You can't report your own post.")
    count_query = select(func.count()).where(
        Report.post_id == post.id, Report.state == ReportState.OPEN
    )
    if post.is_hidden and not await database.scalar(count_query):
        # A moderator hid it. A new report would let a dismissal restore it.
        return
    await database.execute(
        insert(Report)
        .values(post_id=post.id, reporter_id=user.id, reason=body.reason)
        .on_conflict_do_nothing()
    )
    report_count = (await database.execute(count_query)).scalar_one()
    if report_count >= HIDING_REPORT_COUNT and not post.is_hidden:
        await set_hidden(database, post, is_hidden=True)


@router.get("/reports")
async def list_reported_posts(
    database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.ReportedPost]:
    """Return the posts that have open reports, most recently reported first."""
    return await REPORT_LIST.read_page(database, cursor)


@router.post("/posts/{post_id}/hide", status_code=HTTPStatus.NO_CONTENT)
async def hide_post(post_id: UUID, database: Database) -> None:
    """Hide a post, whether or not it has reports."""
    post = await lock_any_post(database, post_id)
    await close_reports(database, post_id, ReportState.ACTIONED)
    await set_hidden(database, post, is_hidden=True)


@router.post("/posts/{post_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_reports(post_id: UUID, database: Database) -> None:
    """Close the open reports, and restore the post if they had hidden it."""
    post = await lock_any_post(database, post_id)
    if await close_reports(database, post_id, ReportState.DISMISSED):
        await set_hidden(database, post, is_hidden=False)
