"""Keyset pagination, newest first: the last page costs as much as the first."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, any_, bindparam, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.community.models import Post
from downroute.community.rows import RowSelect
from downroute.community.schemas import Page
from downroute.core.errors import FieldError
from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel

ItemT = TypeVar("ItemT", bound=ApiModel)
Cursor = Annotated[str | None, Query(max_length=200, description="The last page's `nextCursor`.")]

MAX_TIME_AND_ID = (datetime.max.replace(tzinfo=UTC), UUID(int=2**128 - 1))


@dataclass(frozen=True)
class SortKey:
    """`columns` identify a row, `adapter` parses their values, and no row reaches `maximum`."""

    columns: Sequence[Any]
    adapter: TypeAdapter[Any]
    maximum: tuple[Any, ...]


def create_time_key(time_column: Any, id_column: Any) -> SortKey:
    adapter = TypeAdapter(tuple[UtcDateTime, UUID])
    return SortKey((time_column, id_column), adapter, MAX_TIME_AND_ID)


BY_CREATION = create_time_key(Post.created_at, Post.id)


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(sort_key: SortKey, cursor: str) -> Any:
    try:
        return sort_key.adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise FieldError("cursor", "This list is out of date. Refresh it.") from None


def limit_to_page(query: RowSelect, sort_key: SortKey, page_size: int) -> RowSelect:
    """Select one row more than `page_size`, which shows whether another page follows."""
    cursor = [
        bindparam(f"cursor_{index}", type_=column.type)
        for index, column in enumerate(sort_key.columns)
    ]
    return (
        query.where(tuple_(*sort_key.columns) < tuple_(*cursor))
        .order_by(*(column.desc() for column in sort_key.columns))
        .limit(page_size + 1)
    )


def build_id_filter(post_ids: RowSelect) -> ColumnElement[bool]:
    """Unlike IN, an array makes PostgreSQL run `post_ids` first, and then use the primary key."""
    return Post.id == any_(func.array(post_ids.scalar_subquery()))


def build_merged_page_filter(
    column: Any, values: Select[Any], filters: Sequence[ColumnElement[bool]], page_size: int
) -> ColumnElement[bool]:
    """Match one page, by creation, of the posts that pass `filters` and have `column` in `values`.

    It merges a page for each value. A plain IN can scan all posts to fill a page.
    """
    source = values.subquery()
    posts = select(Post.id, Post.created_at).where(column == source.c[0], *filters)
    page = limit_to_page(posts.correlate(source), BY_CREATION, page_size).lateral()
    post_ids = (
        select(page.c.id)
        .join_from(source, page, true())
        .order_by(page.c.created_at.desc(), page.c.id.desc())
        .limit(page_size + 1)
    )
    return build_id_filter(post_ids)


class PagedQuery(Generic[ItemT]):
    """One statement for every page of `query`, whose columns are the fields of `schema`."""

    def __init__(
        self, query: RowSelect, schema: type[ItemT], page_size: int, sort_key: SortKey = BY_CREATION
    ) -> None:
        sort_columns = [column.label(None) for column in sort_key.columns]
        self.statement = limit_to_page(query.add_columns(*sort_columns), sort_key, page_size)
        self.page_schema: type[Page[ItemT]] = Page[schema]  # type: ignore[valid-type]
        self.page_size = page_size
        self.sort_key = sort_key

    async def read_page(
        self, database: AsyncSession, cursor: str | None, **parameters: Any
    ) -> Page[ItemT]:
        values = decode_cursor(self.sort_key, cursor) if cursor else self.sort_key.maximum
        parameters |= {f"cursor_{index}": value for index, value in enumerate(values)}
        result = await database.execute(self.statement, parameters)
        names, rows = tuple(result.keys()), result.all()
        has_next_page = len(rows) > self.page_size
        rows = rows[: self.page_size]
        return self.page_schema.model_validate(
            {
                "items": [dict(zip(names, row, strict=True)) for row in rows],
                "next_cursor": encode_cursor(rows[-1][-len(values) :]) if has_next_page else None,
            }
        )
