"""Which posts a pilot may read. Each filter takes the parameter `viewer_id`."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    literal_column,
    or_,
    select,
    union_all,
)

from downroute.community.models import Block, Follow, Post, PostType

VIEWER_ID = bindparam("viewer_id", type_=Uuid)

# A block works in both directions.
BLOCKED_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)
FOLLOWED_IDS = select(Follow.followee_id).where(Follow.follower_id == VIEWER_ID)

# The parent or the replies of a post, in a subquery.
related = Post.__table__.alias("related")


def build_type_filter(*post_types: PostType) -> ColumnElement[bool]:
    """The types are literals, since a generic plan cannot use a partial index for a parameter."""
    return Post.type.in_([literal_column(f"'{post_type}'") for post_type in post_types])


def build_block_filter(author_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return or_(author_id.is_(None), author_id.not_in(BLOCKED_IDS))


IS_VISIBLE = and_(~Post.is_hidden, build_block_filter(Post.author_id))
IS_RELATED_VISIBLE = and_(~related.c.is_hidden, build_block_filter(related.c.author_id))
# A scalar subquery reads one parent for each post. PostgreSQL may run EXISTS as a scan of all.
IS_PARENT_VISIBLE = or_(
    Post.parent_id.is_(None),
    select(IS_RELATED_VISIBLE).where(related.c.id == Post.parent_id).scalar_subquery(),
)
IS_VISIBLE_WITH_PARENT = and_(IS_VISIBLE, IS_PARENT_VISIBLE)
