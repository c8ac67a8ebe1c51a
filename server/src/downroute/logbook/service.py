from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.lookup import require_airports
from downroute.logbook import models
from downroute.logbook.schemas import (
    LogEntry,
    LogEntryFields,
    LogEntryWrite,
    calculate_block_minutes,
)
from downroute.sync.records import ConflictError, RecordStore

log_entry_store = RecordStore(models.LogEntry, LogEntry)


def get_column_values(entry: LogEntryFields) -> dict[str, Any]:
    block_min = calculate_block_minutes(entry.off_block, entry.on_block)
    return {**entry.model_dump(exclude={"base_version"}), "block_min": block_min}


async def save_log_entry(
    database: AsyncSession, user_id: UUID, entry_id: UUID, entry: LogEntryWrite
) -> LogEntry:
    await require_airports(database, {"dep": entry.dep, "arr": entry.arr})
    await log_entry_store.lock_for_write(database, user_id, entry_id, entry.base_version)
    if entry.sector_id is not None:
        other = await log_entry_store.find_record(database, user_id, sector_id=entry.sector_id)
        if other and other.id != entry_id:
            message = "This flight is already in your logbook."
            raise ConflictError("sector_already_logged", message, other)
    return await log_entry_store.write_record(database, user_id, entry_id, get_column_values(entry))
