"""What a pilot may read. Each query takes the parameter `viewer_id`."""

import re
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    exists,
    func,
    literal,
    literal_column,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import REGCONFIG
from sqlalchemy.orm import joinedload, selectinload, with_expression

from downroute.community.models import (
    SEARCH_CONFIGURATION,
    Block,
    Confirmation,
    Follow,
    Post,
    PostType,
    Vote,
)

MIN_PREFIX_LENGTH = 3
VIEWER_ID = bindparam("viewer_id", type_=Uuid)

# A block works in both directions.
BLOCKED_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)
FOLLOWED_IDS = select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID)


def build_visibility_filter(
    is_hidden: SQLColumnExpression[bool], author_id: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    return and_(~is_hidden, or_(author_id.is_(None), author_id.not_in(BLOCKED_IDS)))


related = Post.__table__.alias("related")
IS_RELATED_VISIBLE = build_visibility_filter(related.c.is_hidden, related.c.author_id)
IS_VISIBLE = build_visibility_filter(Post.is_hidden, Post.author_id)
IS_VISIBLE_WITH_PARENT = and_(
    IS_VISIBLE,
    or_(
        Post.parent_id.is_(None),
        exists().where(related.c.id == Post.parent_id, IS_RELATED_VISIBLE),
    ),
)

vote_sum = select(func.coalesce(func.sum(Vote.value), 0)).where(Vote.post_id == Post.id)
confirmations = select(Confirmation.user_id).where(Confirmation.post_id == Post.id)

WITH_PILOTS = (joinedload(Post.author), selectinload(Post.mentions))
WITH_VOTES = (
    with_expression(Post.score, vote_sum.scalar_subquery()),
    with_expression(Post.my_vote, vote_sum.where(Vote.user_id == VIEWER_ID).scalar_subquery()),
)
WITH_REPLY_COUNT = with_expression(
    Post.reply_count,
    select(func.count())
    .where(related.c.parent_id == Post.id, IS_RELATED_VISIBLE)
    .scalar_subquery(),
)
WITH_CONFIRMATIONS = (
    with_expression(
        Post.confirm_count, confirmations.with_only_columns(func.count()).scalar_subquery()
    ),
    with_expression(
        Post.last_confirmed_at,
        confirmations.with_only_columns(func.max(Confirmation.created_at)).scalar_subquery(),
    ),
    with_expression(
        Post.is_confirmed, confirmations.where(Confirmation.user_id == VIEWER_ID).exists()
    ),
)
AS_SUMMARY = (*WITH_PILOTS, joinedload(Post.parent))


# populate_existing fills the expressions of a post that the session has just written.
POSTS = (
    select(Post).where(IS_VISIBLE).options(*WITH_PILOTS).execution_options(populate_existing=True)
)
POSTS_AS_TOPICS = POSTS.options(*WITH_VOTES, WITH_REPLY_COUNT)

TOPICS = POSTS_AS_TOPICS.where(Post.type == PostType.TOPIC)
REPLIES = POSTS.where(Post.type == PostType.REPLY).options(*WITH_VOTES)
NOTES = POSTS.where(Post.type == PostType.NOTE)
NOISE_PROCEDURES = POSTS.where(Post.type == PostType.NOISE).options(*WITH_CONFIRMATIONS)
SPOTS = POSTS.where(Post.type == PostType.SPOT).options(WITH_REPLY_COUNT)


def select_matching_topics(text: str) -> Select[Post]:
    """Match topics that have every word of `text`; the last word may be unfinished."""
    words = re.findall(r"[^\W_]+", text)
    if words and len(words[-1]) >= MIN_PREFIX_LENGTH:
        words[-1] += ":*"
    # The best plan depends on how common the words are. Literals prevent a generic plan, and a
    # redundant filter on the type would make the planner underestimate the matches.
    search_query = func.to_tsquery(
        literal_column(f"'{SEARCH_CONFIGURATION}'", REGCONFIG),
        literal(" & ".join(words), literal_execute=True),
    )
    return POSTS_AS_TOPICS.where(Post.search_vector.bool_op("@@")(search_query))
