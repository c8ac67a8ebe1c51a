"""The pilot's list of mentions and replies."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import func, select, update
from sqlalchemy.orm import contains_eager

from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas
from downroute.community.models import Notification
from downroute.community.pagination import TIME_AND_ID, Cursor, SortKey, read_page
from downroute.community.queries import AS_SUMMARY, IS_VISIBLE_WITH_PARENT, VIEWER_ID
from downroute.core.dependencies import Database

PAGE_SIZE = 30
NOTIFICATIONS = (
    select(Notification)
    .join(Notification.post)
    .where(Notification.user_id == VIEWER_ID, IS_VISIBLE_WITH_PARENT)
)

router = APIRouter(prefix="/me/notifications")


@router.get("")
async def list_notifications(
    user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.Notification]:
    return await read_page(
        database,
        NOTIFICATIONS.options(contains_eager(Notification.post).options(*AS_SUMMARY)),
        schemas.Notification,
        cursor=cursor,
        page_size=PAGE_SIZE,
        viewer_id=user.id,
        sort_key=SortKey((Notification.created_at, Notification.post_id), TIME_AND_ID),
    )


@router.get("/unread-count")
async def count_unread_notifications(user: CurrentUser, database: Database) -> schemas.UnreadCount:
    query = NOTIFICATIONS.with_only_columns(func.count()).where(~Notification.is_read)
    result = await database.execute(query, {"viewer_id": user.id})
    return schemas.UnreadCount(unread_count=result.scalar_one())


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(
    body: schemas.ReadMarker, user: CurrentUser, database: Database
) -> None:
    await database.execute(
        update(Notification)
        .filter_by(user_id=user.id, is_read=False)
        .where(Notification.created_at <= body.until)
        .values(is_read=True)
    )
