import re
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User
from downroute.community.events import NotificationEvent, publish_event
from downroute.community.models import Mention, Notification, NotificationKind, Post
from downroute.community.queries import BLOCKED_IDS
from downroute.core.errors import FieldError

MAX_MENTION_COUNT = 10
MENTION_PATTERN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")


async def notify_pilots(
    database: AsyncSession, post: Post, user_ids: set[UUID], kind: NotificationKind
) -> None:
    """Notify each pilot once for `post`, except its author and across a block."""
    if not user_ids:
        return
    blocked_ids = await database.scalars(BLOCKED_IDS, {"viewer_id": post.author_id})
    recipient_ids = user_ids - {post.author_id, *blocked_ids}
    if not recipient_ids:
        return
    rows = [{"post_id": post.id, "user_id": user_id, "kind": kind} for user_id in recipient_ids]
    notified_ids = await database.scalars(
        insert(Notification).values(rows).on_conflict_do_nothing().returning(Notification.user_id)
    )
    await publish_event(database, NotificationEvent(post_id=post.id, user_ids=list(notified_ids)))


async def store_mentions(database: AsyncSession, post: Post) -> None:
    """Replace the mentions of `post` with those in its body, and notify the new ones."""
    typed_ids = {UUID(user_id) for user_id in MENTION_PATTERN.findall(post.body)}
    if len(typed_ids) > MAX_MENTION_COUNT:
        raise FieldError("body", f"Mention at most {MAX_MENTION_COUNT} pilots.")
    user_ids = set(
        await database.scalars(
            select(User.id).where(User.id.in_(typed_ids), User.display_name.is_not(None))
        )
    )
    await database.execute(delete(Mention).filter_by(post_id=post.id))
    await database.execute(
        delete(Notification)
        .filter_by(post_id=post.id, kind=NotificationKind.MENTION)
        .where(Notification.user_id.not_in(user_ids))
    )
    database.add_all(Mention(post_id=post.id, user_id=user_id) for user_id in user_ids)
    await notify_pilots(database, post, user_ids, NotificationKind.MENTION)
