import asyncio

from fastapi import FastAPI

from downroute.sync.changes import PAGE_SIZE
from tests.records import build_document, build_duty, build_log_entry, get_changes, save_record
from tests.support import Pilot, record_queries


async def test_sync_without_changes_keeps_the_cursor(pilot: Pilot) -> None:
    await save_record(pilot, "/duties", build_duty())
    cursor = (await get_changes(pilot))["cursor"]

    assert await get_changes(pilot, cursor) == {
        "duties": [],
        "logEntries": [],
        "documents": [],
        "deletions": [],
        "cursor": cursor,
        "hasMore": False,
    }


async def test_sync_after_one_change_transfers_one_entry(pilot: Pilot) -> None:
    entries = [await save_record(pilot, "/log-entries", build_log_entry()) for _ in range(3)]
    cursor = (await get_changes(pilot))["cursor"]

    edited = await save_record(pilot, "/log-entries", {**entries[0], "remarks": "Go-around"})

    assert (await get_changes(pilot, cursor))["logEntries"] == [edited]


async def test_pages_cover_every_kind_exactly_once(pilot: Pilot) -> None:
    entry = await save_record(pilot, "/log-entries", build_log_entry())
    duties = [build_duty() for _ in range(PAGE_SIZE + 1)]
    await pilot.client.post("/duties/import", json={"duties": duties, "deletedIds": []})
    document = await save_record(pilot, "/documents", build_document())

    first = await get_changes(pilot)
    second = await get_changes(pilot, first["cursor"])

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert (first["logEntries"], first["documents"]) == ([entry], [])
    assert (second["logEntries"], second["documents"]) == ([], [document])
    synced_ids = [duty["id"] for duty in first["duties"] + second["duties"]]
    assert synced_ids == [duty["id"] for duty in duties]


async def test_sync_during_concurrent_writes_misses_nothing(pilot: Pilot) -> None:
    writes = asyncio.gather(
        *(save_record(pilot, "/duties", build_duty()) for _ in range(15)),
        *(save_record(pilot, "/log-entries", build_log_entry()) for _ in range(15)),
    )
    synced_ids: list[str] = []
    cursor = 0
    is_last_sync = False
    while not is_last_sync:
        is_last_sync = writes.done()
        page = await get_changes(pilot, cursor)
        synced_ids += [record["id"] for record in page["duties"] + page["logEntries"]]
        cursor = page["cursor"]

    assert sorted(synced_ids) == sorted(record["id"] for record in await writes)


async def test_sync_takes_two_queries_with_authentication(app: FastAPI, pilot: Pilot) -> None:
    await save_record(pilot, "/duties", build_duty())
    await save_record(pilot, "/documents", build_document())

    with record_queries(app) as statements:
        await get_changes(pilot)

    assert len(statements) == 2
