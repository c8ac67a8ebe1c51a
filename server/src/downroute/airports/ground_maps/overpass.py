"""Converts the Overpass API's JSON (`out geom`) into a simplified GroundLayout."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from pydantic import BaseModel, Field, ValidationError

from downroute.airports.feeds.records import FeedError
from downroute.airports.ground_maps import schemas
from downroute.airports.ground_maps.geometry import (
    Point,
    join_lines,
    project_position,
    simplify_line,
)
from downroute.airports.ground_maps.tags import (
    read_feature_type,
    read_name,
    read_ref,
    read_runway_width,
)
from downroute.core.fields import UtcDateTime

TOLERANCE_M = 0.5
# Larger than any airport; guards against the file of another airport.
MAX_DISTANCE_M = 10_000
LINE_TYPES = {"runway", "stopway", "taxiway", "taxilane"}
AREA_TYPES = {"apron", "terminal", "hangar"}
DRAWN_TYPES = LINE_TYPES | AREA_TYPES | {"parking_position", "gate"}


class Position(BaseModel):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lon: Annotated[float, Field(ge=-180, le=180)]


class Member(BaseModel):
    geometry: list[Position] = []


class Element(BaseModel):
    tags: dict[str, str] = {}
    lat: float | None = None
    lon: float | None = None
    geometry: list[Position] = []
    members: list[Member] = []


class Metadata(BaseModel):
    timestamp_osm_base: UtcDateTime


class OverpassResponse(BaseModel):
    osm3s: Metadata
    elements: list[Any]
    # Overpass answers 200 with a remark when it stopped early, so the elements are incomplete.
    remark: str | None = None


@dataclass(frozen=True)
class Feature:
    tags: dict[str, str]
    lines: list[list[Point]]


@dataclass(frozen=True)
class ConvertedMap:
    layout: schemas.GroundLayout
    surveyed_at: datetime
    skipped_count: int


def project_element(element: Element, origin: Position) -> list[list[Point]]:
    """Raise ValueError when `element` has no geometry or is far from `origin`."""
    if element.lat is not None and element.lon is not None:
        ways = [[Position(lat=element.lat, lon=element.lon)]]
    else:
        ways = [element.geometry, *(member.geometry for member in element.members)]
    lines = [
        [project_position(node.lat, node.lon, origin.lat, origin.lon) for node in way]
        for way in ways
        if way
    ]
    if not lines or any(math.hypot(*point) > MAX_DISTANCE_M for line in lines for point in line):
        raise ValueError("element has no geometry near the origin")
    return lines


def flatten_line(line: Sequence[Point]) -> schemas.Coordinates:
    return [round(value, 1) for point in simplify_line(line, TOLERANCE_M) for value in point]


def build_runways(features: Sequence[Feature]) -> list[schemas.GroundRunway]:
    return [
        schemas.GroundRunway(
            ref=read_ref(feature.tags),
            width_m=read_runway_width(feature.tags),
            points=flatten_line(line),
        )
        for feature in features
        for line in feature.lines
        # A closed way is an outline, not a centreline.
        if line[0] != line[-1]
    ]


def build_taxiways(features: Sequence[Feature]) -> list[schemas.GroundTaxiway]:
    """Join the pieces of each taxiway, since OpenStreetMap splits ways at junctions."""
    lines_by_ref: dict[str | None, list[list[Point]]] = defaultdict(list)
    for feature in features:
        lines_by_ref[read_ref(feature.tags)] += [line for line in feature.lines if len(line) > 1]
    return [
        schemas.GroundTaxiway(ref=ref, points=flatten_line(line))
        for ref, lines in lines_by_ref.items()
        for line in (join_lines(lines) if ref else lines)
    ]


def build_areas(features: Sequence[Feature]) -> list[schemas.GroundArea]:
    areas = []
    for feature in features:
        closed_lines = [line for line in join_lines(feature.lines) if line[0] == line[-1]]
        rings = [ring for line in closed_lines if len(ring := flatten_line(line)[:-2]) >= 6]
        if rings:
            areas.append(schemas.GroundArea(name=read_name(feature.tags), rings=rings))
    return areas


def build_stands(features: dict[str, list[Feature]]) -> list[schemas.GroundStand]:
    taxiway_points = {
        point
        for feature in features["taxiway"] + features["taxilane"]
        for line in feature.lines
        for point in line
    }
    positions = features["parking_position"]
    if not any(read_ref(position.tags) for position in positions):
        positions = positions + features["gate"]
    stands = []
    for position in positions:
        line = position.lines[0]
        # A lead-in line should start on the taxiway, but many are drawn the other way.
        is_reversed = line[-1] in taxiway_points and line[0] not in taxiway_points
        points = flatten_line(line[::-1] if is_reversed else line)
        stands.append(schemas.GroundStand(ref=read_ref(position.tags), points=points))
    return stands


def convert_overpass_json(text: str, origin: Position) -> ConvertedMap:
    try:
        response = OverpassResponse.model_validate_json(text)
    except ValidationError as error:
        raise FeedError('expected Overpass JSON with "osm3s" and "elements"') from error
    if response.remark and "error" in response.remark:
        raise FeedError(f"the Overpass result is incomplete: {response.remark}")

    features: dict[str, list[Feature]] = defaultdict(list)
    skipped_count = 0
    for value in response.elements:
        try:
            element = Element.model_validate(value)
            if (feature_type := read_feature_type(element.tags)) in DRAWN_TYPES:
                feature = Feature(element.tags, project_element(element, origin))
                features[feature_type].append(feature)
        except ValueError:
            skipped_count += 1

    layout = schemas.GroundLayout(
        origin_lat=origin.lat,
        origin_lon=origin.lon,
        runways=build_runways(features["runway"]),
        stopways=build_runways(features["stopway"]),
        taxiways=build_taxiways(features["taxiway"]),
        taxilanes=build_taxiways(features["taxilane"]),
        aprons=build_areas(features["apron"]),
        terminals=build_areas(features["terminal"]),
        hangars=build_areas(features["hangar"]),
        stands=build_stands(features),
    )
    if not layout.runways and not layout.taxiways:
        raise FeedError(f"no runway or taxiway geometry within {MAX_DISTANCE_M} m of the airport")
    return ConvertedMap(layout, response.osm3s.timestamp_osm_base, skipped_count)
