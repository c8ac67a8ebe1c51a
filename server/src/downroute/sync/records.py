"""Versioned writes, shared by duties, log entries and documents."""

from collections.abc import Collection, Mapping
from http import HTTPStatus
from typing import Any, Generic
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.core.database import upsert_rows
from downroute.core.errors import RequestError
from downroute.sync.models import SyncCounter, SyncedRecord, Tombstone
from downroute.sync.schemas import Conflict, RecordT, VersionedRecord


class ConflictError(RequestError):
    def __init__(self, code: str, message: str, current: VersionedRecord | None) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)
        self.body = Conflict[Any](code=code, message=message, current=current)


class VersionConflictError(ConflictError):
    def __init__(self, current: VersionedRecord | None) -> None:
        change = "changed" if current else "deleted"
        super().__init__("version_conflict", f"This was {change} on another device.", current)


async def reserve_versions(database: AsyncSession, user_id: UUID, count: int) -> range:
    """Advance the pilot's counter by `count`, and hold its lock until the transaction ends."""
    result = await database.execute(
        insert(SyncCounter)
        .values(user_id=user_id, value=count)
        .on_conflict_do_update(
            index_elements=["user_id"], set_={"value": SyncCounter.value + count}
        )
        .returning(SyncCounter.value)
    )
    last_version = result.scalar_one()
    return range(last_version - count + 1, last_version + 1)


async def lock_records(database: AsyncSession, user_id: UUID) -> None:
    """Block the pilot's other synced writes. Call it before the reads that a write relies on."""
    await reserve_versions(database, user_id, 0)


class RecordStore(Generic[RecordT]):
    """Reads and writes the records of one kind, always within one pilot's rows."""

    def __init__(self, model: type[SyncedRecord], schema: type[RecordT]) -> None:
        self.model = model
        self.schema = schema

    async def find_record(
        self, database: AsyncSession, user_id: UUID, **column_values: object
    ) -> RecordT | None:
        query = select(self.model.__table__).filter_by(user_id=user_id, **column_values)
        row = (await database.execute(query)).one_or_none()
        return None if row is None else self.schema.model_validate(row)

    async def lock_for_write(
        self, database: AsyncSession, user_id: UUID, record_id: UUID, base_version: int | None
    ) -> None:
        """Lock the pilot's records, and raise 409 unless `base_version` is the stored version."""
        await lock_records(database, user_id)
        current = await self.find_record(database, user_id, id=record_id)
        if base_version != (current.version if current else None):
            raise VersionConflictError(current)

    async def write_records(
        self, database: AsyncSession, user_id: UUID, values_by_id: Mapping[UUID, Mapping[str, Any]]
    ) -> list[RecordT]:
        """Store the column values under new versions, without checking the stored versions."""
        versions = await reserve_versions(database, user_id, len(values_by_id))
        rows = [
            {**values, "user_id": user_id, "id": record_id, "version": version}
            for (record_id, values), version in zip(values_by_id.items(), versions, strict=True)
        ]
        await upsert_rows(database, self.model, rows)
        await database.execute(
            delete(Tombstone)
            .filter_by(user_id=user_id, kind=self.model.kind)
            .where(Tombstone.id.in_(values_by_id))
        )
        return [self.schema.model_validate(row) for row in rows]

    async def write_record(
        self, database: AsyncSession, user_id: UUID, record_id: UUID, values: Mapping[str, Any]
    ) -> RecordT:
        [record] = await self.write_records(database, user_id, {record_id: values})
        return record

    async def delete_records(
        self, database: AsyncSession, user_id: UUID, record_ids: Collection[UUID]
    ) -> None:
        """Replace the records with tombstones, without checking the stored versions."""
        versions = await reserve_versions(database, user_id, len(record_ids))
        await database.execute(
            delete(self.model).filter_by(user_id=user_id).where(self.model.id.in_(record_ids))
        )
        tombstones = [
            {"user_id": user_id, "kind": self.model.kind, "id": record_id, "version": version}
            for record_id, version in zip(record_ids, versions, strict=True)
        ]
        await upsert_rows(database, Tombstone, tombstones)

    async def delete_record(
        self, database: AsyncSession, user_id: UUID, record_id: UUID, base_version: int
    ) -> None:
        """Delete the record, or raise 409 when it has changed. A missing record is no error."""
        await lock_records(database, user_id)
        current = await self.find_record(database, user_id, id=record_id)
        if current is None:
            return
        if current.version != base_version:
            raise VersionConflictError(current)
        await self.delete_records(database, user_id, [record_id])
