"""Invents taxiways, an apron and stands around an airport's real runways."""

import cmath
import math
from dataclasses import dataclass
from itertools import product

from downroute.airports.ground_maps import schemas
from downroute.airports.ground_maps.geometry import project_position

METRES_PER_FOOT = 0.3048
TAXIWAY_OFFSET_M = 190
APRON_HALF_LENGTH_M = 600
APRON_DEPTH_M = 420
PIER_POSITIONS_M = (-400, 0, 400)
EXIT_FRACTIONS = (0.01, 0.25, 0.5, 0.75, 0.99)


@dataclass(frozen=True)
class Runway:
    """A position is a complex number: metres east, and metres south."""

    ref: str
    width_m: float
    start: complex
    end: complex


@dataclass(frozen=True)
class Frame:
    """Measures along a runway from its middle, and across it towards `side` (1 or -1)."""

    runway: Runway
    side: int

    def get_position(self, along: float, across: float) -> complex:
        direction = cmath.rect(1, cmath.phase(self.runway.end - self.runway.start))
        middle = (self.runway.start + self.runway.end) / 2
        return middle + direction * complex(along, across * self.side)

    def create_line(self, *offsets: tuple[float, float]) -> schemas.Coordinates:
        positions = [self.get_position(along, across) for along, across in offsets]
        return [round(value, 1) for point in positions for value in (point.real, point.imag)]

    def create_area(
        self, name: str | None, left: float, right: float, near: float, far: float
    ) -> schemas.GroundArea:
        ring = self.create_line((left, near), (right, near), (right, far), (left, far))
        return schemas.GroundArea(name=name, rings=[ring])


def parse_runways(record: str, lat: float, lon: float) -> list[Runway]:
    """Read the airport table's runways, leaving out those without end positions."""
    runways = []
    for runway in record.split(";"):
        _, width_ft, _, _, *end_records = runway.split("|")
        ends = [end.split(",") for end in end_records]
        if len(ends) == 2 and all(len(end) == 4 for end in ends):
            start, end = (
                complex(*project_position(float(end[2]), float(end[3]), lat, lon)) for end in ends
            )
            width_m = round(float(width_ft or 150) * METRES_PER_FOOT)
            runways.append(Runway(f"{ends[0][0]}/{ends[1][0]}", width_m, start, end))
    return runways


def measure_apron_cost(frame: Frame, runways: list[Runway]) -> float:
    """Lower is better: an apron clear of every runway, and near the airport's reference point."""
    centre = frame.get_position(0, TAXIWAY_OFFSET_M + APRON_DEPTH_M / 2)
    apron_points = [
        frame.get_position(along, TAXIWAY_OFFSET_M + across)
        for along, across in product((-APRON_HALF_LENGTH_M, 0, APRON_HALF_LENGTH_M), (150, 420))
    ]
    clearance = min(
        abs(runway.start + (runway.end - runway.start) * step / 20 - point)
        for runway, step, point in product(runways, range(21), apron_points)
    )
    return abs(centre) - 100 * min(clearance, 330)


def create_taxiways(frame: Frame, letter: str) -> list[schemas.GroundTaxiway]:
    length = abs(frame.runway.end - frame.runway.start)
    exits = [(fraction - 0.5) * length for fraction in EXIT_FRACTIONS]
    parallel = frame.create_line((exits[0], TAXIWAY_OFFSET_M), (exits[-1], TAXIWAY_OFFSET_M))
    taxiways = [schemas.GroundTaxiway(ref=letter, points=parallel)]
    for index, along in enumerate(exits):
        # The second and fourth exits are rapid exits.
        lead = math.copysign(260, along) if index % 2 else 0
        points = frame.create_line((along - lead, 0), (along, TAXIWAY_OFFSET_M))
        taxiways.append(schemas.GroundTaxiway(ref=f"{letter}{index + 1}", points=points))
    return taxiways


def add_terminal(layout: schemas.GroundLayout, frame: Frame) -> None:
    near, far = TAXIWAY_OFFSET_M, TAXIWAY_OFFSET_M + APRON_DEPTH_M
    half_length = APRON_HALF_LENGTH_M
    layout.aprons.append(frame.create_area(None, -half_length, half_length, near, far))
    layout.terminals.append(frame.create_area("Terminal", -480, 480, far - 10, far + 80))
    for pier_index, along in enumerate(PIER_POSITIONS_M):
        layout.terminals.append(frame.create_area(None, along - 18, along + 18, near + 90, far))
        for side_index, side in enumerate((-1, 1)):
            lane = along + side * 130
            points = frame.create_line((lane, near), (lane, far - 60))
            layout.taxilanes.append(schemas.GroundTaxiway(ref=None, points=points))
            for row in range(5):
                across = far - 60 - row * 62
                points = frame.create_line((lane, across), (along + side * 38, across))
                ref = f"{pier_index + 1}{row * 2 + side_index + 1:02}"
                layout.stands.append(schemas.GroundStand(ref=ref, points=points))


def create_sample_layout(runway_record: str, lat: float, lon: float) -> schemas.GroundLayout | None:
    runways = parse_runways(runway_record, lat, lon)
    if not runways:
        return None
    layout = schemas.GroundLayout(
        origin_lat=lat,
        origin_lon=lon,
        runways=[],
        stopways=[],
        taxiways=[],
        taxilanes=[],
        aprons=[],
        terminals=[],
        hangars=[],
        stands=[],
    )
    frames = [
        min(Frame(runway, 1), Frame(runway, -1), key=lambda side: measure_apron_cost(side, runways))
        for runway in runways
    ]
    for frame, letter in zip(frames, "ABCDEFGHJKLM", strict=False):
        runway = frame.runway
        half_length = abs(runway.end - runway.start) / 2
        points = frame.create_line((-half_length, 0), (half_length, 0))
        layout.runways.append(
            schemas.GroundRunway(ref=runway.ref, width_m=runway.width_m, points=points)
        )
        layout.taxiways += create_taxiways(frame, letter)
    add_terminal(layout, min(frames, key=lambda frame: measure_apron_cost(frame, runways)))
    return layout
