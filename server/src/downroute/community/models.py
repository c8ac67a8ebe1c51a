from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from downroute.accounts.models import User
from downroute.airports.models import Airport
from downroute.core.database import Base

REQUIRED_COLUMNS_SQL = """CASE type
    WHEN 'topic' THEN num_nulls(title, topic_category) = 0
    WHEN 'reply' THEN parent_id IS NOT NULL
    WHEN 'note' THEN num_nulls(icao, note_category, flight_date) = 0
    WHEN 'noise' THEN icao IS NOT NULL
    WHEN 'spot' THEN num_nulls(icao, title, spot_kind, lat, lon) = 0
    ELSE false END"""
IS_TOPIC = text("type = 'topic'")


class PostType(StrEnum):
    TOPIC = "topic"
    REPLY = "reply"
    NOTE = "note"
    NOISE = "noise"
    SPOT = "spot"


class TopicCategory(StrEnum):
    OPS = "ops"
    AIRCRAFT = "aircraft"
    CAREERS = "careers"
    LAYOVERS = "layovers"
    TRAINING = "training"
    GENERAL = "general"


class NoteCategory(StrEnum):
    TAXI = "taxi"
    PARKING = "parking"
    FUEL = "fuel"
    PROCEDURES = "procedures"


class SpotKind(StrEnum):
    EAT = "eat"
    WALK = "walk"
    REST = "rest"


class NotificationKind(StrEnum):
    MENTION = "mention"
    REPLY = "reply"


class ReportReason(StrEnum):
    INACCURATE = "inaccurate"
    ABUSIVE = "abusive"
    SPAM = "spam"
    PRIVATE = "private"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


def create_user_key(*, index: bool = True) -> Mapped[UUID]:
    return mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=index)


def create_post_key() -> Mapped[UUID]:
    """Sorted first, so that the primary key also serves lookups by post."""
    return mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Post(Base):
    """Everything that a pilot publishes. One table lets votes and reports use a foreign key."""

    __tablename__ = "posts"
    __table_args__ = (
        CheckConstraint(REQUIRED_COLUMNS_SQL, name="has_columns_of_type"),
        Index("ix_posts_feed", "created_at", "id", postgresql_where=IS_TOPIC),
        Index("ix_posts_category", "topic_category", "created_at", "id", postgresql_where=IS_TOPIC),
        Index(
            "ix_posts_author",
            "author_id",
            "type",
            "created_at",
            "id",
            postgresql_include=["topic_category", "is_hidden"],
        ),
        Index(
            "ix_posts_replies",
            "parent_id",
            "created_at",
            "id",
            postgresql_include=["author_id", "is_hidden"],
            postgresql_where=text("parent_id IS NOT NULL"),
        ),
        Index(
            "ix_posts_airport",
            "icao",
            "type",
            "created_at",
            "id",
            postgresql_where=text("icao IS NOT NULL"),
        ),
        Index(
            "ix_posts_notes",
            "icao",
            "flight_date",
            "created_at",
            "id",
            postgresql_where=text("type = 'note'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[PostType]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    title: Mapped[str | None]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    edited_at: Mapped[datetime | None]
    is_hidden: Mapped[bool] = mapped_column(server_default="false")

    topic_category: Mapped[TopicCategory | None]
    is_category_changed: Mapped[bool] = mapped_column(server_default="false")
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    icao: Mapped[str | None] = mapped_column(ForeignKey(Airport.icao))
    note_category: Mapped[NoteCategory | None]
    flight_date: Mapped[date | None]
    spot_kind: Mapped[SpotKind | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]


class PostTotal(Base):
    """Only triggers on `votes` and `posts` write this table. A post without a row has zeros.

    The totals are not columns of `posts`, whose every update can rewrite all its indexes.
    """

    __tablename__ = "post_totals"

    post_id: Mapped[UUID] = create_post_key()
    score: Mapped[int] = mapped_column(server_default="0")
    # Excludes hidden replies. Those that a block conceals are subtracted on read.
    reply_count: Mapped[int] = mapped_column(server_default="0")


class SearchEntry(Base):
    """A topic that is not hidden. Only a trigger on `posts` writes this table.

    Among the replies in `posts`, each topic is on a disk page of its own, and the planner
    underestimates the matches of every filter.
    """

    __tablename__ = "search_entries"
    __table_args__ = (
        Index("ix_search_entries_words", "words", postgresql_using="gin"),
        # A search for a common word reads the newest topics instead of sorting every match.
        Index("ix_search_entries_order", "created_at", "post_id"),
        Index("ix_search_entries_category", "topic_category", "created_at", "post_id"),
    )

    post_id: Mapped[UUID] = create_post_key()
    created_at: Mapped[datetime]
    author_id: Mapped[UUID | None] = mapped_column(index=True)
    topic_category: Mapped[str]
    words: Mapped[str] = mapped_column(TSVECTOR)


class Vote(Base):
    __tablename__ = "votes"
    __table_args__ = (CheckConstraint("value IN (-1, 1)", name="value_is_unit"),)

    post_id: Mapped[UUID] = create_post_key()
    user_id: Mapped[UUID] = create_user_key()
    value: Mapped[int] = mapped_column(SmallInteger)


class Confirmation(Base):
    __tablename__ = "confirmations"

    post_id: Mapped[UUID] = create_post_key()
    user_id: Mapped[UUID] = create_user_key()
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Mention(Base):
    __tablename__ = "mentions"

    post_id: Mapped[UUID] = create_post_key()
    user_id: Mapped[UUID] = create_user_key()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index("ix_notifications_list", "user_id", "created_at", "post_id"),)

    post_id: Mapped[UUID] = create_post_key()
    user_id: Mapped[UUID] = create_user_key(index=False)
    kind: Mapped[NotificationKind]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    is_read: Mapped[bool] = mapped_column(server_default="false")


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (CheckConstraint("follower_id <> followee_id", name="is_not_self"),)

    follower_id: Mapped[UUID] = create_user_key(index=False)
    followee_id: Mapped[UUID] = create_user_key()


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="is_not_self"),)

    blocker_id: Mapped[UUID] = create_user_key(index=False)
    blocked_id: Mapped[UUID] = create_user_key()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_post_id_reporter_id", "post_id", "reporter_id", unique=True),
        Index("ix_reports_open", "post_id", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    post_id: Mapped[UUID] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"))
    # The report outlives its reporter: a hidden post must not drop out of the queue.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    state: Mapped[ReportState] = mapped_column(server_default=ReportState.OPEN)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
