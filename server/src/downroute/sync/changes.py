"""Reads a page of a pilot's changes."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, literal, literal_column, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.core.schemas import ApiModel
from downroute.documents.models import Document as DocumentRow
from downroute.documents.schemas import Document
from downroute.logbook.models import LogEntry as LogEntryRow
from downroute.logbook.schemas import LogEntry
from downroute.roster.models import Duty as DutyRow
from downroute.roster.schemas import Duty
from downroute.sync.models import RecordKind, Tombstone, VersionedRow

PAGE_SIZE = 1000


class Deletion(ApiModel):
    kind: RecordKind
    id: UUID


class SyncPage(ApiModel):
    """Each changed record appears once, in its current state or as a deletion."""

    duties: list[Duty]
    log_entries: list[LogEntry]
    documents: list[Document]
    deletions: list[Deletion]
    cursor: int
    has_more: bool


MODELS_BY_PAGE_FIELD: dict[str, type[VersionedRow]] = {
    "duties": DutyRow,
    "log_entries": LogEntryRow,
    "documents": DocumentRow,
    "deletions": Tombstone,
}


def select_changes(page_field: str, model: type[VersionedRow]) -> Select[str, int, Any]:
    return (
        select(
            literal(page_field), model.version, func.to_json(literal_column(model.__tablename__))
        )
        .where(model.user_id == bindparam("user_id"), model.version > bindparam("cursor"))
        .order_by(model.version)
        .limit(PAGE_SIZE + 1)
    )


# One statement reads one snapshot. With a query for each table, a write that commits between
# two of them could be skipped by the cursor.
CHANGES_QUERY = (
    union_all(*(select_changes(field, model) for field, model in MODELS_BY_PAGE_FIELD.items()))
    .order_by("version")
    .limit(PAGE_SIZE + 1)
)


async def read_changes(database: AsyncSession, user_id: UUID, cursor: int) -> SyncPage:
    rows = (await database.execute(CHANGES_QUERY, {"user_id": user_id, "cursor": cursor})).all()
    records: dict[str, list[Any]] = {field: [] for field in MODELS_BY_PAGE_FIELD}
    for page_field, version, record in rows[:PAGE_SIZE]:
        records[page_field].append(record)
        cursor = version
    return SyncPage(**records, cursor=cursor, has_more=len(rows) > PAGE_SIZE)
