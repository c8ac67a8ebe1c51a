from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.lookup import require_airports
from downroute.roster import models
from downroute.roster.schemas import Duty, DutyFields, DutyWrite
from downroute.sync.records import ConflictError, RecordStore

duty_store = RecordStore(models.Duty, Duty)

SCALAR_FIELDS = set(DutyFields.model_fields) - {"sectors"}


def get_column_values(duty: DutyFields) -> dict[str, Any]:
    sectors = [sector.model_dump(mode="json") for sector in duty.sectors]
    return {**duty.model_dump(include=SCALAR_FIELDS), "sectors": sectors}


def get_airport_codes_by_field(duty: DutyFields, field_prefix: str = "") -> dict[str, str]:
    return {
        f"{field_prefix}sectors.{index}.{field}": code
        for index, sector in enumerate(duty.sectors)
        for field, code in (("dep", sector.dep), ("arr", sector.arr))
    }


async def save_duty(database: AsyncSession, user_id: UUID, duty_id: UUID, duty: DutyWrite) -> Duty:
    await require_airports(database, get_airport_codes_by_field(duty))
    await duty_store.lock_for_write(database, user_id, duty_id, duty.base_version)
    if duty.import_key is not None:
        other = await duty_store.find_record(database, user_id, import_key=duty.import_key)
        if other and other.id != duty_id:
            raise ConflictError(
                "duty_already_imported", "This duty is already in your roster.", other
            )
    return await duty_store.write_record(database, user_id, duty_id, get_column_values(duty))
