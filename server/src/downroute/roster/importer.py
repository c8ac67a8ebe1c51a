"""Applies a confirmed calendar import, which may come from a device that has not synced."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.airports.lookup import require_airports
from downroute.roster import models
from downroute.roster.schemas import Duty, DutyImport, DutyImportResult, ImportedDuty, Sector
from downroute.roster.service import duty_store, get_airport_codes_by_field, get_column_values
from downroute.sync.records import VersionConflictError, lock_records


@dataclass
class ImportPlan:
    writes: dict[UUID, ImportedDuty] = field(default_factory=dict)
    unchanged: dict[UUID, Duty] = field(default_factory=dict)
    deleted_ids: list[UUID] = field(default_factory=list)


class DuplicateIndex:
    """Finds the stored duty that an imported duty repeats under another id."""

    def __init__(self, candidates: Sequence[Duty], imported: Sequence[ImportedDuty]) -> None:
        imported_keys = {duty.import_key for duty in imported}
        self._by_key = {duty.import_key: duty for duty in candidates if duty.import_key}
        self._by_uid_and_date = {
            (duty.import_uid, duty.report_at.date()): duty
            for duty in candidates
            if duty.import_uid and duty.import_key not in imported_keys
        }

    def find_by_key(self, duty: ImportedDuty) -> Duty | None:
        return self._by_key.get(duty.import_key or "")

    def pop_by_uid(self, duty: ImportedDuty) -> Duty | None:
        """The duties of a pairing or a recurring event share a UID, so times must overlap too."""
        key = (duty.import_uid or "", duty.report_at.date())
        stored = self._by_uid_and_date.get(key)
        if stored and stored.report_at < duty.end_at and duty.report_at < stored.end_at:
            return self._by_uid_and_date.pop(key)
        return None


def keep_sector_ids(sectors: Sequence[Sector], stored_sectors: Sequence[Sector]) -> list[Sector]:
    """Give each new sector the id of a stored one on the same route: log entries refer to it."""
    submitted_ids = {sector.id for sector in sectors}
    stored_ids = {sector.id for sector in stored_sectors}
    unmatched = [sector for sector in stored_sectors if sector.id not in submitted_ids]
    result = []
    for sector in sectors:
        matches = [old for old in unmatched if (old.dep, old.arr) == (sector.dep, sector.arr)]
        if sector.id in stored_ids or not matches:
            result.append(sector)
        else:
            nearest = min(matches, key=lambda old: abs(old.std - sector.std))
            unmatched.remove(nearest)
            result.append(sector.model_copy(update={"id": nearest.id}))
    return result


def is_undoing_call_out(duty: ImportedDuty, stored: Duty) -> bool:
    """A device that has seen the call-out repeats its time, and may then update the duty."""
    return stored.called_out_at not in (None, duty.called_out_at)


def plan_update(plan: ImportPlan, duty: ImportedDuty, stored: Duty) -> None:
    changes: dict[str, object] = {"sectors": keep_sector_ids(duty.sectors, stored.sectors)}
    if stored.id != duty.id:
        plan.deleted_ids.append(duty.id)
        # The pilot sets this, not the calendar, and the importing device has not seen it.
        changes["is_augmented"] = stored.is_augmented
    updated = duty.model_copy(update=changes)
    is_identical = get_column_values(updated) == get_column_values(stored)
    if is_identical or is_undoing_call_out(duty, stored):
        plan.unchanged[stored.id] = stored
    elif stored.id == duty.id and duty.base_version not in (None, stored.version):
        raise VersionConflictError(stored)
    else:
        plan.writes[stored.id] = updated


def plan_import(request: DutyImport, stored_by_id: dict[UUID, Duty]) -> ImportPlan:
    plan = ImportPlan()
    for duty_id in request.deleted_ids:
        stored = stored_by_id.get(duty_id)
        if stored and stored.called_out_at:
            plan.unchanged[duty_id] = stored
        else:
            plan.deleted_ids.append(duty_id)

    accepted_duties = []
    for duty in request.duties:
        stored = stored_by_id.get(duty.id)
        if stored and is_undoing_call_out(duty, stored):
            plan.unchanged[duty.id] = stored
        else:
            accepted_duties.append(duty)

    # A duty that the import rewrites or deletes gives up its stored key.
    replaced_ids = {*plan.deleted_ids, *(duty.id for duty in accepted_duties)}
    candidates = [duty for duty in stored_by_id.values() if duty.id not in replaced_ids]
    index = DuplicateIndex(candidates, request.duties)
    seen_keys: set[str] = set()
    for duty in accepted_duties:
        stored = stored_by_id.get(duty.id)
        duplicate = index.find_by_key(duty)
        is_key_taken = duplicate is not None or duty.import_key in seen_keys
        if stored and stored.called_out_at and is_key_taken:
            # Merging it into the key's holder would delete it. It keeps no key instead.
            plan_update(plan, duty.model_copy(update={"import_key": None}), stored)
        elif duty.import_key in seen_keys:
            plan.deleted_ids.append(duty.id)
        elif match := duplicate or stored or index.pop_by_uid(duty):
            plan_update(plan, duty, match)
        else:
            plan.writes[duty.id] = duty
        if duty.import_key:
            seen_keys.add(duty.import_key)
    return plan


async def load_related_duties(
    database: AsyncSession, user_id: UUID, request: DutyImport
) -> dict[UUID, Duty]:
    duties = request.duties
    query = (
        select(models.Duty.__table__)
        .filter_by(user_id=user_id)
        .where(
            or_(
                models.Duty.id.in_([*request.deleted_ids, *(duty.id for duty in duties)]),
                models.Duty.import_key.in_({duty.import_key for duty in duties}),
                models.Duty.import_uid.in_({duty.import_uid for duty in duties}),
            )
        )
    )
    rows = (await database.execute(query)).mappings()
    return {row["id"]: Duty.model_validate(dict(row)) for row in rows}


async def import_duties(
    database: AsyncSession, user_id: UUID, request: DutyImport
) -> DutyImportResult:
    codes_by_field: dict[str, str] = {}
    for index, duty in enumerate(request.duties):
        codes_by_field |= get_airport_codes_by_field(duty, f"duties.{index}.")
    await require_airports(database, codes_by_field)

    await lock_records(database, user_id)
    stored_by_id = await load_related_duties(database, user_id, request)
    plan = plan_import(request, stored_by_id)
    await duty_store.delete_records(
        database, user_id, [duty_id for duty_id in plan.deleted_ids if duty_id in stored_by_id]
    )
    values_by_id = {duty_id: get_column_values(duty) for duty_id, duty in plan.writes.items()}
    written = await duty_store.write_records(database, user_id, values_by_id)
    return DutyImportResult(
        duties=[*written, *plan.unchanged.values()], deleted_ids=plan.deleted_ids
    )
