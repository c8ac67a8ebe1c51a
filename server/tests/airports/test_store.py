import json
from datetime import timedelta

import pytest
from fastapi import FastAPI

from dev.samples.feeds import list_sample_airports, load_sample_feeds
from dev.samples.ground_maps import load_ground_maps
from downroute.airports.feeds.loader import LoadResult
from downroute.airports.feeds.records import FeedError
from downroute.airports.ground_maps.schemas import GroundLayout
from downroute.airports.store_models import StoredGroundMap
from downroute.core.database import SessionFactory
from tests.airports.feeds import METAR, NOW, TAF, build_overpass_json, load_text
from tests.support import Json, Pilot, expect_json, record_queries

PATHS = [
    "/airports/weather?icaos=EGLL,EDDF",
    *(f"/airports/EGLL/{resource}" for resource in ("weather", "notams", "info", "ground-map")),
]
NOTICE = {"id": "A1/26", "text": "A1/26 NOTAMN\nE) TWY A CLSD"}


async def get_json(pilot: Pilot, path: str) -> Json:
    return expect_json(await pilot.client.get(f"/airports/{path}"))


def build_notam_record(notams: list[dict[str, str]], time: str = "12:00") -> str:
    return json.dumps({"icao": "EGLL", "checkedAt": f"2026-03-02T{time}:00Z", "notams": notams})


def build_atis_record(atis_type: str, letter: str, time: str) -> str:
    text = f"ATL INFO {letter} {time}Z. 09007KT 10SM."
    return json.dumps({"station": "KATL", "type": atis_type, "text": text})


async def test_weather_has_both_reports(store: SessionFactory, pilot: Pilot) -> None:
    await load_text(store, "metar", METAR)
    await load_text(store, "taf", TAF)

    assert await get_json(pilot, "egll/weather") == {
        "icao": "EGLL",
        "metarRaw": METAR,
        "observedAt": "2026-03-02T12:20:00Z",
        "tafRaw": TAF,
        "tafIssuedAt": "2026-03-02T11:00:00Z",
        "source": "Test provider",
    }


async def test_batch_has_one_item_for_each_airport(store: SessionFactory, pilot: Pilot) -> None:
    await load_text(store, "metar", METAR)

    items = (await get_json(pilot, "weather?icaos=EGLL,QQQQ,EDDF"))["items"]

    assert [(item["icao"], item["metarRaw"]) for item in items] == [("EDDF", None), ("EGLL", METAR)]


@pytest.mark.parametrize("resource", ["weather", "notams", "info", "ground-map"])
async def test_unknown_airport_is_not_found(pilot: Pilot, resource: str) -> None:
    assert (await pilot.client.get(f"/airports/QQQQ/{resource}")).status_code == 404


@pytest.mark.parametrize("path", PATHS)
async def test_request_takes_two_queries(app: FastAPI, pilot: Pilot, path: str) -> None:
    with record_queries(app) as statements:
        expect_json(await pilot.client.get(path))

    assert len(statements) == 2


@pytest.mark.parametrize("path", PATHS)
async def test_unchanged_data_is_not_sent_again(pilot: Pilot, path: str) -> None:
    etag = (await pilot.client.get(path)).headers["ETag"]

    response = await pilot.client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_new_report_changes_the_etag(store: SessionFactory, pilot: Pilot) -> None:
    etag = (await pilot.client.get(PATHS[1])).headers["ETag"]
    await load_text(store, "metar", METAR)

    response = await pilot.client.get(PATHS[1], headers={"If-None-Match": etag})

    assert expect_json(response)["metarRaw"] == METAR


@pytest.mark.parametrize("is_one_feed", [True, False])
@pytest.mark.parametrize(
    ("first", "second"),
    [
        (METAR, METAR.replace("021220Z", "021150Z")),
        (f"METAR COR {METAR}", METAR.replace("Q1015", "Q1051")),
    ],
    ids=["older report", "uncorrected report"],
)
async def test_newer_report_is_kept(
    store: SessionFactory, pilot: Pilot, first: str, second: str, is_one_feed: bool
) -> None:
    for text in [f"{first}\n{second}"] if is_one_feed else [first, second]:
        await load_text(store, "metar", text)

    assert (await get_json(pilot, "EGLL/weather"))["metarRaw"] == first


async def test_correction_replaces_its_report(store: SessionFactory, pilot: Pilot) -> None:
    await load_text(store, "metar", METAR)
    await load_text(store, "metar", f"METAR COR {METAR}")

    assert (await get_json(pilot, "EGLL/weather"))["metarRaw"] == f"METAR COR {METAR}"


async def test_load_counts_each_record(store: SessionFactory) -> None:
    result = await load_text(store, "metar", f"{METAR}=\n{METAR}=\nEGKK NIL=")

    assert result == LoadResult(stored_count=1, superseded_count=1, skipped_count=1)


async def test_no_notam_data_differs_from_no_notams(store: SessionFactory, pilot: Pilot) -> None:
    await load_text(store, "notam", build_notam_record([]))

    without_notams = await get_json(pilot, "EGLL/notams")
    without_data = await get_json(pilot, "EDDF/notams")

    assert (without_notams["checkedAt"], without_notams["notams"]) == ("2026-03-02T12:00:00Z", [])
    assert without_data["checkedAt"] is None


@pytest.mark.parametrize(("time", "expected_count"), [("12:15", 0), ("11:45", 1)])
async def test_only_a_later_list_withdraws_a_notice(
    store: SessionFactory, pilot: Pilot, time: str, expected_count: int
) -> None:
    await load_text(store, "notam", f"[{build_notam_record([NOTICE])}]")
    await load_text(store, "notam", build_notam_record([], time))

    assert len((await get_json(pilot, "EGLL/notams"))["notams"]) == expected_count


async def test_list_with_a_bad_notice_is_not_stored(store: SessionFactory, pilot: Pilot) -> None:
    await load_text(store, "notam", build_notam_record([NOTICE]))

    with pytest.raises(FeedError):
        await load_text(store, "notam", build_notam_record([{"id": "A2/26"}], "12:15"))

    notams = (await get_json(pilot, "EGLL/notams"))["notams"]
    assert notams == [NOTICE | {"validFrom": None, "validTo": None}]


async def test_separate_atis_replaces_combined(store: SessionFactory, pilot: Pilot) -> None:
    records = [("combined", "A", "2352"), ("dep", "N", "1152"), ("arr", "C", "1152")]
    await load_text(store, "atis", "\n".join(build_atis_record(*record) for record in records))

    atis = (await get_json(pilot, "KATL/info"))["atis"]

    assert [(item["type"], item["letter"], item["issuedAt"]) for item in atis] == [
        ("arrival", "C", "2026-03-02T11:52:00Z"),
        ("departure", "N", "2026-03-02T11:52:00Z"),
    ]


async def test_stalled_atis_keeps_its_date(store: SessionFactory, pilot: Pilot) -> None:
    for now in (NOW, NOW + timedelta(days=1)):
        await load_text(store, "atis", build_atis_record("combined", "A", "1152"), now=now)

    assert (await get_json(pilot, "KATL/info"))["atis"][0]["issuedAt"] == "2026-03-02T11:52:00Z"


async def test_older_map_does_not_replace_a_newer(store: SessionFactory, pilot: Pilot) -> None:
    for timestamp in ("2026-01-05T00:00:00Z", "2024-06-01T00:00:00Z"):
        await load_text(store, "ground-map", build_overpass_json(timestamp=timestamp), "EGLL")

    ground_map = await get_json(pilot, "EGLL/ground-map")

    assert ground_map["surveyedAt"] == "2026-01-05T00:00:00Z"
    assert [runway["ref"] for runway in ground_map["layout"]["runways"]] == ["09/27"]


async def test_map_stored_in_snake_case_gives_the_same_response(
    store: SessionFactory, pilot: Pilot
) -> None:
    await load_text(store, "ground-map", build_overpass_json(), "EGLL")
    expected = await get_json(pilot, "EGLL/ground-map")
    async with store.begin() as database:
        stored_map = await database.get_one(StoredGroundMap, "EGLL")
        stored_map.layout = GroundLayout.model_validate_json(stored_map.layout).model_dump_json()

    assert await get_json(pilot, "EGLL/ground-map") == expected
    assert expected["layout"]["runways"][0]["widthM"] == 45


async def test_sample_airports_have_marked_data(store: SessionFactory, pilot: Pilot) -> None:
    async with store.begin() as database:
        await load_sample_feeds(database)
        await load_ground_maps(database, None)
    icaos = list_sample_airports()

    items = (await get_json(pilot, f"weather?icaos={','.join(icaos)}"))["items"]

    assert len(items) == len(icaos)
    assert all(item["metarRaw"] and item["tafRaw"] and "Sample" in item["source"] for item in items)
    assert "Sample" in (await get_json(pilot, "EDDF/ground-map"))["source"]
