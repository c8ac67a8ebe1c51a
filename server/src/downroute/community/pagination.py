"""Keyset pagination, newest first: the last page costs as much as the first."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.community.models import Post
from downroute.community.schemas import Page
from downroute.core.errors import FieldError
from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel

ItemT = TypeVar("ItemT", bound=ApiModel)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
Cursor = Annotated[str | None, Query(max_length=200, description="The last page's `nextCursor`.")]


@dataclass(frozen=True)
class SortKey:
    """`columns` identify a row, and `adapter` parses a tuple of their values."""

    columns: Sequence[SQLColumnExpression[Any]]
    adapter: TypeAdapter[Any]


TIME_AND_ID: TypeAdapter[Any] = TypeAdapter(tuple[UtcDateTime, UUID])
BY_CREATION = SortKey((Post.created_at, Post.id), TIME_AND_ID)


def encode_cursor(values: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(sort_key: SortKey, cursor: str) -> Any:
    try:
        return sort_key.adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise FieldError("cursor", "This list is out of date. Refresh it.") from None


def limit_to_page(query: SelectT, sort_key: SortKey, cursor: str | None, page_size: int) -> SelectT:
    """Select one row more than `page_size`, which shows whether another page follows."""
    if cursor:
        query = query.where(tuple_(*sort_key.columns) < decode_cursor(sort_key, cursor))
    return query.order_by(*(column.desc() for column in sort_key.columns)).limit(page_size + 1)


async def read_rows(
    database: AsyncSession,
    query: Select[*tuple[Any, ...]],
    sort_key: SortKey,
    cursor: str | None,
    page_size: int,
    viewer_id: UUID,
) -> tuple[Sequence[Any], str | None]:
    """Return the rows after `cursor`, and the next cursor."""
    query = limit_to_page(query.add_columns(*sort_key.columns), sort_key, cursor, page_size)
    rows = (await database.execute(query, {"viewer_id": viewer_id})).all()
    if len(rows) <= page_size:
        return rows, None
    return rows[:page_size], encode_cursor(rows[page_size - 1][-len(sort_key.columns) :])


async def read_page(
    database: AsyncSession,
    query: Select[Any],
    schema: type[ItemT],
    *,
    cursor: str | None,
    page_size: int,
    viewer_id: UUID,
    sort_key: SortKey = BY_CREATION,
) -> Page[ItemT]:
    rows, next_cursor = await read_rows(database, query, sort_key, cursor, page_size, viewer_id)
    return Page(items=[schema.model_validate(row[0]) for row in rows], next_cursor=next_cursor)
