"""The pilot's list of mentions and replies."""

from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import func, select, update

from downroute.accounts.sessions import CurrentUser
from downroute.community import schemas
from downroute.community.models import Notification, Post
from downroute.community.pagination import Cursor, PagedQuery, create_time_key
from downroute.community.queries import IS_VISIBLE_WITH_PARENT, VIEWER_ID
from downroute.community.rows import SUMMARY
from downroute.core.dependencies import Database

PAGE_SIZE = 30
NOTIFICATIONS = (
    select(Notification.kind, Notification.created_at, Notification.is_read, SUMMARY)
    .join_from(Notification, Post)
    .where(Notification.user_id == VIEWER_ID, IS_VISIBLE_WITH_PARENT)
)
NOTIFICATION_LIST = PagedQuery(
    NOTIFICATIONS,
    schemas.Notification,
    PAGE_SIZE,
    create_time_key(Notification.created_at, Notification.post_id),
)
UNREAD_COUNT = NOTIFICATIONS.with_only_columns(func.count()).where(~Notification.is_read)

router = APIRouter(prefix="/me/notifications")


@router.get("")
async def list_notifications(
    user: CurrentUser, database: Database, cursor: Cursor = None
) -> schemas.Page[schemas.Notification]:
    return await NOTIFICATION_LIST.read_page(database, cursor, viewer_id=user.id)


@router.get("/unread-count")
async def count_unread_notifications(user: CurrentUser, database: Database) -> schemas.UnreadCount:
    result = await database.execute(UNREAD_COUNT, {"viewer_id": user.id})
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
