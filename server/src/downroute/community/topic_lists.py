"""The statements behind the feeds and the search."""

import functools
import re

from sqlalchemy import Text, bindparam, func, literal_column
from sqlalchemy.dialects.postgresql import REGCONFIG

from downroute.community import schemas
from downroute.community.models import SEARCH_CONFIGURATION, Post, PostType
from downroute.community.pagination import PagedQuery, build_merged_page_filter
from downroute.community.queries import FOLLOWED_IDS, build_type_filter
from downroute.community.rows import TOPICS, select_rows

PAGE_SIZE = 20
MIN_PREFIX_LENGTH = 3

# The best plan depends on how common the words are. A literal prevents a generic plan, and a
# redundant filter on the type would make the planner underestimate the matches.
SEARCH_QUERY = func.to_tsquery(
    literal_column(f"'{SEARCH_CONFIGURATION}'", REGCONFIG),
    bindparam("search", type_=Text, literal_execute=True),
)
MATCHING_TOPICS = select_rows(schemas.Topic).where(Post.search_vector.bool_op("@@")(SEARCH_QUERY))


def create_search_terms(text: str) -> str:
    """Return the tsquery that requires every word of `text`. The last word may be unfinished."""
    words = re.findall(r"[^\W_]+", text)
    if words and len(words[-1]) >= MIN_PREFIX_LENGTH:
        words[-1] += ":*"
    return " & ".join(words)


@functools.cache
def build_topic_list(
    *, is_following: bool, has_category: bool, has_author: bool, has_search: bool
) -> PagedQuery[schemas.Topic]:
    """The `has_` flags add the parameters `category`, `author_id` and `search`."""
    filters = [Post.topic_category == bindparam("category")] if has_category else []
    if has_author:
        filters.append(Post.author_id == bindparam("author_id"))
    query = (MATCHING_TOPICS if has_search else TOPICS).where(*filters)
    if is_following and has_search:
        query = query.where(Post.author_id.in_(FOLLOWED_IDS))
    elif is_following:
        filters += [build_type_filter(PostType.TOPIC), ~Post.is_hidden]
        is_on_page = build_merged_page_filter(Post.author_id, FOLLOWED_IDS, filters, PAGE_SIZE)
        query = select_rows(schemas.Topic).where(is_on_page)
    return PagedQuery(query, schemas.Topic, PAGE_SIZE)
