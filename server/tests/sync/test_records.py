"""The write protocol, checked for each kind of synced record."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass

import pytest

from tests.records import (
    build_document,
    build_duty,
    build_log_entry,
    delete_record,
    get_changes,
    put_record,
    save_record,
)
from tests.support import Json, Pilot, expect_json


@dataclass(frozen=True)
class Kind:
    name: str
    path: str
    page_field: str
    text_field: str
    build_record: Callable[[], Json]


KINDS = [
    Kind("duty", "/duties", "duties", "title", build_duty),
    Kind("logEntry", "/log-entries", "logEntries", "remarks", build_log_entry),
    Kind("document", "/documents", "documents", "number", build_document),
]

pytestmark = pytest.mark.parametrize("kind", KINDS, ids=lambda kind: kind.name)


async def test_saved_record_is_returned_and_synced(pilot: Pilot, kind: Kind) -> None:
    record = kind.build_record()
    saved = await save_record(pilot, kind.path, record)

    assert {field: saved[field] for field in record} == record
    assert (await get_changes(pilot))[kind.page_field] == [saved]


async def test_two_devices_editing_one_record_lose_neither_edit(pilot: Pilot, kind: Kind) -> None:
    original = await save_record(pilot, kind.path, kind.build_record())
    first = await save_record(pilot, kind.path, {**original, kind.text_field: "phone"})

    response = await put_record(pilot, kind.path, {**original, kind.text_field: "tablet"})

    conflict = expect_json(response, 409)
    assert (conflict["code"], conflict["current"]) == ("version_conflict", first)
    merged = await save_record(pilot, kind.path, {**first, kind.text_field: "phone, tablet"})
    assert (await get_changes(pilot))[kind.page_field] == [merged]


async def test_one_of_several_concurrent_edits_succeeds(pilot: Pilot, kind: Kind) -> None:
    original = await save_record(pilot, kind.path, kind.build_record())
    edits = [{**original, kind.text_field: f"edit {index}"} for index in range(8)]

    responses = await asyncio.gather(*(put_record(pilot, kind.path, edit) for edit in edits))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_creation_does_not_overwrite_a_stored_record(pilot: Pilot, kind: Kind) -> None:
    record = kind.build_record()
    saved = await save_record(pilot, kind.path, record)

    assert expect_json(await put_record(pilot, kind.path, record), 409)["current"] == saved


async def test_deletion_leaves_a_tombstone(pilot: Pilot, kind: Kind) -> None:
    saved = await save_record(pilot, kind.path, kind.build_record())

    assert (await delete_record(pilot, kind.path, saved)).status_code == 204

    changes = await get_changes(pilot, saved["version"])
    assert changes["deletions"] == [{"kind": kind.name, "id": saved["id"]}]
    assert (await get_changes(pilot))[kind.page_field] == []


async def test_stale_deletion_is_rejected(pilot: Pilot, kind: Kind) -> None:
    original = await save_record(pilot, kind.path, kind.build_record())
    edited = await save_record(pilot, kind.path, {**original, kind.text_field: "edited"})

    assert expect_json(await delete_record(pilot, kind.path, original), 409)["current"] == edited


async def test_edit_of_a_deleted_record_conflicts_with_null(pilot: Pilot, kind: Kind) -> None:
    saved = await save_record(pilot, kind.path, kind.build_record())
    await delete_record(pilot, kind.path, saved)

    assert expect_json(await put_record(pilot, kind.path, saved), 409)["current"] is None


async def test_undo_restores_a_deleted_record(pilot: Pilot, kind: Kind) -> None:
    record = kind.build_record()
    saved = await save_record(pilot, kind.path, record)
    await delete_record(pilot, kind.path, saved)

    restored = await save_record(pilot, kind.path, record)

    changes = await get_changes(pilot, saved["version"])
    assert (changes[kind.page_field], changes["deletions"]) == ([restored], [])


async def test_another_pilot_cannot_read_or_change_a_record(
    pilot: Pilot, other_pilot: Pilot, kind: Kind
) -> None:
    saved = await save_record(pilot, kind.path, kind.build_record())

    assert (await get_changes(other_pilot))[kind.page_field] == []
    assert expect_json(await put_record(other_pilot, kind.path, saved), 409)["current"] is None
    await delete_record(other_pilot, kind.path, saved)
    await save_record(other_pilot, kind.path, {**kind.build_record(), "id": saved["id"]})

    assert (await get_changes(pilot))[kind.page_field] == [saved]


async def test_nul_character_is_a_field_error(pilot: Pilot, kind: Kind) -> None:
    record = {**kind.build_record(), kind.text_field: "a\x00b"}

    error = expect_json(await put_record(pilot, kind.path, record), 422)

    assert list(error["fieldErrors"]) == [kind.text_field]
