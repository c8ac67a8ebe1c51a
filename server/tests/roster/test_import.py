import asyncio
from collections.abc import Sequence
from typing import Any

from fastapi import FastAPI
from httpx2 import Response

from tests.records import build_duty, build_sector, get_changes, save_record
from tests.support import Json, Pilot, expect_json, record_queries

CALL_OUT = {
    "type": "flight",
    "calledOutAt": "2026-03-02T04:30:00Z",
    "standbyType": "standby",
    "standbyStartAt": "2026-03-02T04:00:00Z",
    "standbyEndAt": "2026-03-02T12:00:00Z",
}


def build_imported_duty(key: str, **overrides: Any) -> Json:
    return build_duty(source="import", importKey=key, **overrides)


async def post_import(
    pilot: Pilot, duties: Sequence[Json], deleted_ids: Sequence[str] = ()
) -> Response:
    body = {"duties": duties, "deletedIds": deleted_ids}
    return await pilot.client.post("/duties/import", json=body)


async def import_duty(pilot: Pilot, duty: Json) -> Json:
    [stored] = expect_json(await post_import(pilot, [duty]))["duties"]
    return dict(stored)


async def list_duties(pilot: Pilot) -> list[Json]:
    return list((await get_changes(pilot))["duties"])


async def test_second_import_of_a_file_changes_nothing(pilot: Pilot) -> None:
    duties = [build_imported_duty(key) for key in "abc"]
    first = expect_json(await post_import(pilot, duties))

    second = expect_json(await post_import(pilot, duties))

    assert first == second == {"duties": await list_duties(pilot), "deletedIds": []}


async def test_concurrent_imports_from_two_devices_add_no_duplicate(pilot: Pilot) -> None:
    imports = [[build_imported_duty(key) for key in "abc"] for _ in range(2)]

    responses = await asyncio.gather(*(post_import(pilot, duties) for duties in imports))

    stored = await list_duties(pilot)
    assert len(stored) == 3
    assert [expect_json(response)["duties"] for response in responses] == [stored, stored]


async def test_duplicate_keeps_the_stored_duty_and_sector_ids(pilot: Pilot) -> None:
    stored = await import_duty(pilot, build_imported_duty("a", isAugmented=True))
    duplicate = build_imported_duty("a", endAt="2026-03-02T11:00:00Z")

    result = expect_json(await post_import(pilot, [duplicate]))

    [updated] = result["duties"]
    assert updated == {**stored, "endAt": duplicate["endAt"], "version": updated["version"]}
    assert result["deletedIds"] == [duplicate["id"]]


async def test_repeated_route_keeps_the_id_of_the_nearest_sector(pilot: Pilot) -> None:
    later_times = {"std": "2026-03-02T14:00:00Z", "sta": "2026-03-02T16:25:00Z"}
    sectors = [build_sector(), build_sector(**later_times)]
    await import_duty(pilot, build_imported_duty("a", sectors=sectors))

    updated = await import_duty(
        pilot, build_imported_duty("a", sectors=[build_sector(**later_times)])
    )

    assert updated["sectors"] == sectors[1:]


async def test_retimed_event_from_another_device_matches_by_uid(pilot: Pilot) -> None:
    stored = await import_duty(pilot, build_imported_duty("a", importUid="uid"))
    retimed = build_imported_duty("b", importUid="uid", reportAt="2026-03-02T06:30:00Z")

    updated = await import_duty(pilot, retimed)

    assert (updated["id"], updated["reportAt"]) == (stored["id"], retimed["reportAt"])
    assert await list_duties(pilot) == [updated]


async def test_duties_of_one_pairing_share_a_uid(pilot: Pilot) -> None:
    await import_duty(pilot, build_imported_duty("a", importUid="uid"))
    evening_times = {"reportAt": "2026-03-02T22:00:00Z", "endAt": "2026-03-03T03:00:00Z"}

    await import_duty(pilot, build_imported_duty("b", importUid="uid", **evening_times))

    assert len(await list_duties(pilot)) == 2


async def test_event_listed_twice_is_stored_once(pilot: Pilot) -> None:
    await post_import(pilot, [build_imported_duty("a"), build_imported_duty("a")])

    assert len(await list_duties(pilot)) == 1


async def test_two_duties_can_swap_keys(pilot: Pilot) -> None:
    first, second = build_imported_duty("a"), build_imported_duty("b")
    await post_import(pilot, [first, second])

    await post_import(pilot, [{**first, "importKey": "b"}, {**second, "importKey": "a"}])

    keys_by_id = {duty["id"]: duty["importKey"] for duty in await list_duties(pilot)}
    assert keys_by_id == {first["id"]: "b", second["id"]: "a"}


async def test_import_never_undoes_a_call_out(pilot: Pilot) -> None:
    standby = build_imported_duty("a", type="standby", sectors=[])
    stored = await import_duty(pilot, standby)
    called_out = await save_record(pilot, "/duties", {**stored, **CALL_OUT})

    responses = [
        await post_import(pilot, [standby]),
        await post_import(pilot, [build_imported_duty("a", type="standby", sectors=[])]),
        await post_import(pilot, [], [standby["id"]]),
    ]

    assert [expect_json(response)["duties"] for response in responses] == [[called_out]] * 3
    assert await list_duties(pilot) == [called_out]


async def test_device_that_has_seen_a_call_out_can_add_its_flights(pilot: Pilot) -> None:
    called_out = await save_record(
        pilot, "/duties", build_imported_duty("a", sectors=[], **CALL_OUT)
    )
    sectors = [build_sector()]

    updated = await import_duty(pilot, {**called_out, "importKey": "b", "sectors": sectors})

    assert (updated["sectors"], updated["calledOutAt"]) == (sectors, CALL_OUT["calledOutAt"])


async def test_called_out_duty_is_not_merged_into_another(pilot: Pilot) -> None:
    called_out = await save_record(pilot, "/duties", build_imported_duty("a", **CALL_OUT))
    await import_duty(pilot, build_imported_duty("b"))

    updated = await import_duty(pilot, {**called_out, "importKey": "b"})

    assert (updated["id"], updated["calledOutAt"]) == (called_out["id"], CALL_OUT["calledOutAt"])


async def test_import_removes_only_the_pilots_own_duties(pilot: Pilot, other_pilot: Pilot) -> None:
    own = await import_duty(pilot, build_imported_duty("a"))
    foreign = await import_duty(other_pilot, build_imported_duty("a"))

    await post_import(pilot, [], [own["id"], foreign["id"]])

    assert (await get_changes(pilot))["deletions"] == [{"kind": "duty", "id": own["id"]}]
    assert await list_duties(other_pilot) == [foreign]


async def test_invalid_duty_rejects_the_whole_import(pilot: Pilot) -> None:
    stored = await import_duty(pilot, build_imported_duty("a"))
    invalid = build_imported_duty("c", sectors=[build_sector(arr="QQQQ")])

    response = await post_import(pilot, [build_imported_duty("b"), invalid], [stored["id"]])

    assert list(expect_json(response, 422)["fieldErrors"]) == ["duties.1.sectors.0.arr"]
    assert await list_duties(pilot) == [stored]


async def test_stale_duty_rejects_the_whole_import(pilot: Pilot) -> None:
    stored = await import_duty(pilot, build_imported_duty("a"))
    edited = await save_record(pilot, "/duties", {**stored, "title": "Line check"})
    stale = {**stored, "baseVersion": stored["version"]}

    response = await post_import(pilot, [build_imported_duty("b"), stale])

    assert expect_json(response, 409)["current"] == edited
    assert await list_duties(pilot) == [edited]


async def test_query_count_does_not_grow_with_the_import(app: FastAPI, pilot: Pilot) -> None:
    query_counts = []
    for duty_count in (2, 200):
        duties = [
            build_imported_duty(f"{duty_count}-{index}", title="Sim" if index % 2 else None)
            for index in range(duty_count)
        ]
        with record_queries(app) as statements:
            expect_json(await post_import(pilot, duties))
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
