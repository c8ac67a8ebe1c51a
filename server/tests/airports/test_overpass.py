import json

import pytest

from downroute.airports.feeds.records import FeedError
from downroute.airports.ground_maps.overpass import ConvertedMap, Position, convert_overpass_json
from downroute.airports.ground_maps.tags import read_ref, read_runway_width
from tests.airports.feeds import HEATHROW, build_overpass_json, build_way

ORIGIN = Position(lat=HEATHROW[0], lon=HEATHROW[1])


def convert_elements(*elements: object) -> ConvertedMap:
    return convert_overpass_json(build_overpass_json(*elements), ORIGIN)


def test_coordinates_are_metres_east_and_south() -> None:
    layout = convert_elements(build_way({"aeroway": "taxiway"}, (0, 0), (1, 1))).layout

    assert layout.taxiways[0].points == [0, 0, 69.3, -111.2]


def test_pieces_of_a_straight_taxiway_become_two_points() -> None:
    tags = {"aeroway": "taxiway", "ref": "A"}
    pieces = [build_way(tags, (1, 1), (2, 1), (3, 1)), build_way(tags, (1, 1), (0, 1))]

    [taxiway] = convert_elements(*pieces).layout.taxiways

    assert (taxiway.ref, sorted(taxiway.points[::2])) == ("A", [0, 207.8])


def test_relation_members_are_joined_into_rings() -> None:
    members = [
        build_way({}, (0, 0), (9, 0), (9, 9)),
        build_way({}, (0, 0), (0, 9), (9, 9)),
        build_way({}, (2, 2), (3, 2), (3, 3), (2, 2)),
    ]

    [apron] = convert_elements({"tags": {"aeroway": "apron"}, "members": members}).layout.aprons

    assert [len(ring) // 2 for ring in apron.rings] == [4, 3]


def test_lead_in_line_ends_away_from_the_taxiway() -> None:
    taxiway = build_way({"aeroway": "taxiway"}, (0, 0), (5, 0))
    reversed_stand = build_way({"aeroway": "parking_position", "ref": "12"}, (0, 1), (0, 0))

    [stand] = convert_elements(taxiway, reversed_stand).layout.stands

    assert stand.points == [0, 0, 0, -111.2]


def test_gates_stand_in_for_missing_stands() -> None:
    gate = {"tags": {"aeroway": "gate", "ref": "B4"}, "lat": HEATHROW[0], "lon": HEATHROW[1]}

    [stand] = convert_elements(gate).layout.stands

    assert (stand.ref, stand.points) == ("B4", [0, 0])


def test_bad_elements_are_counted_and_skipped() -> None:
    distant = build_way({"aeroway": "taxiway"}, (0, 0), (0, 900))

    converted = convert_elements(distant, {"tags": {"aeroway": "taxiway"}}, "text")

    assert (converted.skipped_count, converted.layout.taxiways) == (3, [])


def test_map_of_another_airport_is_refused() -> None:
    with pytest.raises(FeedError, match="no runway or taxiway"):
        convert_overpass_json(build_overpass_json(), Position(lat=50.03, lon=8.56))


def test_incomplete_result_is_refused() -> None:
    response = json.loads(build_overpass_json()) | {"remark": "runtime error: Query timed out"}

    with pytest.raises(FeedError, match="incomplete"):
        convert_overpass_json(json.dumps(response), ORIGIN)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"ref": "Taxiway F"}, "F"),
        ({"ref": "Bravo"}, "B"),
        ({"name": "W5"}, "W5"),
        ({"ref": "Link 41"}, "Link 41"),
        ({"name": "Maintenance access route"}, None),
    ],
)
def test_ref_reads_as_it_is_signposted(tags: dict[str, str], expected: str | None) -> None:
    assert read_ref(tags) == expected


@pytest.mark.parametrize(("width", "expected"), [("60", 60), ("150 ft", 45.7), ("wide", 45)])
def test_runway_width_is_in_metres(width: str, expected: float) -> None:
    assert read_runway_width({"width": width}) == expected
