"""Selects a post as one row that has the fields of its response schema.

Pilots and counts are subqueries, which PostgreSQL evaluates only for the rows of a page. Build a
statement once, at import: building it, or loading ORM objects, takes longer than running it.
"""

from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)

from downroute.accounts.models import User
from downroute.community import schemas
from downroute.community.models import Confirmation, Mention, Post, PostTotal, PostType, Vote
from downroute.community.queries import (
    BLOCKED_IDS,
    IS_VISIBLE,
    VIEWER_ID,
    build_type_filter,
    related,
)
from downroute.core.schemas import ApiModel

RowSelect = Select[*tuple[Any, ...]]


def build_json(schema: type[ApiModel], columns: Any, **overrides: Any) -> ColumnElement[Any]:
    """Build an object with the fields of `schema`, from `overrides` or attributes of `columns`."""
    arguments: list[Any] = []
    for name in schema.model_fields:
        value = overrides[name] if name in overrides else getattr(columns, name)
        arguments += [literal_column(f"'{name}'"), value]
    return func.json_build_object(*arguments, type_=JSON)


def select_for_post(
    column: SQLColumnExpression[Any], *filters: ColumnElement[bool]
) -> ColumnElement[Any]:
    return select(column).where(*filters).correlate(Post).scalar_subquery()


def select_total(column: SQLColumnExpression[int]) -> ColumnElement[int]:
    return func.coalesce(select_for_post(column, PostTotal.post_id == Post.id), 0)


AVATAR_URL = literal_column("'/media/'", Text) + cast(User.avatar_id, Text)
IS_CONFIRMATION = Confirmation.post_id == Post.id
# IS TRUE hashes the ids once, where a join would read them for each post. EXISTS skips the scan
# for a viewer without blocks.
BLOCKED_REPLY_COUNT = select_for_post(
    func.count(),
    related.c.parent_id == Post.id,
    ~related.c.is_hidden,
    related.c.author_id.in_(BLOCKED_IDS).is_(True),
    BLOCKED_IDS.exists(),
)

COMPUTED_FIELDS: dict[str, SQLColumnExpression[Any]] = {
    "author": select_for_post(
        build_json(schemas.Pilot, User, avatar_url=AVATAR_URL), User.id == Post.author_id
    ),
    "mentions": select_for_post(
        func.coalesce(
            func.json_agg(build_json(schemas.MentionedPilot, User), type_=JSON),
            func.json_build_array(),
        ),
        Mention.post_id == Post.id,
        User.id == Mention.user_id,
    ),
    "parent": select_for_post(
        build_json(schemas.ParentPost, related.c), related.c.id == Post.parent_id
    ),
    "score": select_total(PostTotal.score),
    "my_vote": func.coalesce(
        select_for_post(Vote.value, Vote.post_id == Post.id, Vote.user_id == VIEWER_ID), 0
    ),
    "reply_count": select_total(PostTotal.reply_count) - BLOCKED_REPLY_COUNT,
    "confirm_count": select_for_post(func.count(), IS_CONFIRMATION),
    "last_confirmed_at": select_for_post(func.max(Confirmation.created_at), IS_CONFIRMATION),
    "is_confirmed": select_for_post(
        func.count() > 0, IS_CONFIRMATION, Confirmation.user_id == VIEWER_ID
    ),
}


def select_rows(schema: type[schemas.Post]) -> RowSelect:
    """Select the posts that are neither hidden nor across a block from `viewer_id`."""
    columns: list[Any] = [
        COMPUTED_FIELDS[name].label(name) if name in COMPUTED_FIELDS else getattr(Post, name)
        for name in schema.model_fields
    ]
    return select(*columns).where(IS_VISIBLE)


TOPICS = select_rows(schemas.Topic).where(build_type_filter(PostType.TOPIC))
REPLIES = select_rows(schemas.Reply)
NOTES = select_rows(schemas.Note).where(build_type_filter(PostType.NOTE))
NOISE_PROCEDURES = select_rows(schemas.NoiseProcedure).where(build_type_filter(PostType.NOISE))
SPOTS = select_rows(schemas.Spot).where(build_type_filter(PostType.SPOT))
# The value of a field whose schema is PostSummary.
SUMMARY = build_json(schemas.PostSummary, Post, **COMPUTED_FIELDS).label("post")

ROWS_BY_ID: dict[type[schemas.Post], RowSelect] = {
    schema: query.where(Post.id == bindparam("post_id"))
    for schema, query in (
        (schemas.Topic, TOPICS),
        (schemas.Reply, REPLIES),
        (schemas.Note, NOTES),
        (schemas.NoiseProcedure, NOISE_PROCEDURES),
        (schemas.Spot, SPOTS),
    )
}
