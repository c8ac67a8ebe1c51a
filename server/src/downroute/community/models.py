from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from downroute.accounts.models import User
from downroute.airports.models import Airport
from downroute.core.database import Base

# English stemming without accents. The migration creates it.
SEARCH_CONFIGURATION = "forum"
SEARCH_VECTOR_SQL = (
    f"CASE WHEN type = 'topic' THEN to_tsvector('{SEARCH_CONFIGURATION}', "
    "regexp_replace(title || ' ' || body, '<@[0-9a-f-]{36}>|[[:punct:]]', ' ', 'g')) END"
)
REQUIRED_COLUMNS_SQL = """CASE type
    WHEN 'topic' THEN num_nulls(title, topic_category) = 0
    WHEN 'reply' THEN parent_id IS NOT NULL
    WHEN 'note' THEN num_nulls(icao, note_category, flight_date) = 0
    WHEN 'noise' THEN icao IS NOT NULL
    WHEN 'spot' THEN num_nulls(icao, title, spot_kind, lat, lon) = 0
    ELSE false END"""
IS_TOPIC = text("type = 'topic'")
IS_SEARCHABLE = text("search_vector IS NOT NULL")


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
            "ix_posts_search",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=IS_SEARCHABLE,
        ),
        # A search for a common word reads the newest topics instead of sorting every match.
        Index("ix_posts_search_order", "created_at", "id", postgresql_where=IS_SEARCHABLE),
        # The included columns make a reply count an index-only scan.
        Index(
            "ix_posts_replies",
            "parent_id",
            "created_at",
            "id",
            postgresql_include=["author_id", "is_hidden"],
            postgresql_where=text("parent_id IS NOT NULL"),
        ),
        Index("ix_posts_airport", "icao", "type", postgresql_where=text("icao IS NOT NULL")),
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
    search_vector: Mapped[str | None] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    icao: Mapped[str | None] = mapped_column(ForeignKey(Airport.icao))
    note_category: Mapped[NoteCategory | None]
    flight_date: Mapped[date | None]
    spot_kind: Mapped[SpotKind | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]

    author: Mapped[User | None] = relationship(lazy="raise", viewonly=True)
    parent: Mapped["Post | None"] = relationship(remote_side="Post.id", lazy="raise", viewonly=True)
    mentions: Mapped[list[User]] = relationship(secondary="mentions", lazy="raise", viewonly=True)

    # Aggregated on read (see queries.py), so that no stored counter can drift.
    score: Mapped[int] = query_expression()
    my_vote: Mapped[int] = query_expression()
    reply_count: Mapped[int] = query_expression()
    confirm_count: Mapped[int] = query_expression()
    last_confirmed_at: Mapped[datetime | None] = query_expression()
    is_confirmed: Mapped[bool] = query_expression()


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

    post_id: Mapped[UUID] = create_post_key()
    user_id: Mapped[UUID] = create_user_key()
    kind: Mapped[NotificationKind]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    is_read: Mapped[bool] = mapped_column(server_default="false")

    post: Mapped[Post] = relationship(lazy="raise", viewonly=True)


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
