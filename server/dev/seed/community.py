import tomllib
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import uuid4

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedUsers
from downroute.accounts.models import User
from downroute.community.categories import categorize_topic
from downroute.community.mentions import notify_pilots
from downroute.community.models import (
    Confirmation,
    Follow,
    Notification,
    NotificationKind,
    Post,
    PostType,
    Report,
    Vote,
)
from downroute.community.service import create_post

SAMPLE_PATH = Path(__file__).parents[1] / "samples/community.toml"
REPLY_INTERVAL = timedelta(minutes=23)

Sample = dict[str, Any]


async def seed_post(
    database: AsyncSession,
    pilots: dict[str, User],
    post_type: PostType,
    created_at: datetime,
    sample: Sample,
) -> Post:
    """The keys of `sample` that name a column of Post are stored as they are."""
    columns = {key: value for key, value in sample.items() if key in Post.__table__.columns}
    columns["body"] = sample["body"].format_map({key: f"<@{pilots[key].id}>" for key in pilots})
    author = pilots[sample["author"]]
    post = await create_post(
        database, author, post_type, id=uuid4(), created_at=created_at, **columns
    )
    other_ids = [pilot.id for pilot in reversed(pilots.values()) if pilot is not author]
    for user_id in other_ids[: sample.get("votes", 0)]:
        database.add(Vote(post_id=post.id, user_id=user_id, value=1))
    for index, user_id in enumerate(other_ids[: sample.get("confirmations", 0)]):
        confirmed_at = created_at + timedelta(days=9 * index + 1)
        database.add(Confirmation(post_id=post.id, user_id=user_id, created_at=confirmed_at))
    for key, reason in sample.get("reports", []):
        database.add(Report(post_id=post.id, reporter_id=pilots[key].id, reason=reason))
    for index, (key, body) in enumerate(sample.get("replies", []), start=1):
        reply_sample = {"author": key, "body": body, "parent_id": post.id, "votes": len(body) % 4}
        replied_at = created_at + index * REPLY_INTERVAL
        reply = await seed_post(database, pilots, PostType.REPLY, replied_at, reply_sample)
        await notify_pilots(database, reply, {author.id}, NotificationKind.REPLY)
    return post


async def seed_community(database: AsyncSession, users: SeedUsers) -> None:
    samples = tomllib.loads(SAMPLE_PATH.read_text())
    now = datetime.now(UTC)
    pilots = users._asdict() | {
        key: User(email=f"{key}@example.com", **profile)
        for key, profile in samples["pilots"].items()
    }
    database.add_all(pilots.values())
    await database.flush()
    for key, followee_keys in samples["follows"].items():
        for followee_key in followee_keys:
            database.add(Follow(follower_id=pilots[key].id, followee_id=pilots[followee_key].id))

    for topic in samples["topics"]:
        topic["topic_category"] = categorize_topic(topic["title"], topic["body"])
        created_at = now - timedelta(hours=topic["hours"])
        await seed_post(database, pilots, PostType.TOPIC, created_at, topic)
    for note in samples["notes"]:
        created_at = now - timedelta(days=note["days"])
        note["flight_date"] = created_at.date()
        await seed_post(database, pilots, PostType.NOTE, created_at, note)
    for index, procedure in enumerate(samples["noise"]):
        created_at = now - timedelta(days=50 + index)
        await seed_post(database, pilots, PostType.NOISE, created_at, procedure)
    for index, spot in enumerate(samples["spots"]):
        await seed_post(database, pilots, PostType.SPOT, now - timedelta(days=3 + 4 * index), spot)

    post_time = select(Post.created_at).where(Post.id == Notification.post_id).scalar_subquery()
    is_old = post_time < func.now() - timedelta(days=1)
    await database.execute(update(Notification).values(created_at=post_time, is_read=is_old))
