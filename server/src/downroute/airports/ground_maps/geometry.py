"""Plane geometry, in metres."""

import math
from collections.abc import Sequence

Point = tuple[float, float]

METRES_PER_DEGREE = 111_195


def project_position(lat: float, lon: float, origin_lat: float, origin_lon: float) -> Point:
    """Return the metres east and south of the origin, by the equirectangular projection."""
    lon_difference = (lon - origin_lon + 180) % 360 - 180
    return (
        lon_difference * METRES_PER_DEGREE * math.cos(math.radians(origin_lat)),
        (origin_lat - lat) * METRES_PER_DEGREE,
    )


def measure_distance_to_segment(point: Point, start: Point, end: Point) -> float:
    dx, dy = end[0] - start[0], end[1] - start[1]
    length_squared = dx * dx + dy * dy
    if length_squared == 0:
        return math.dist(point, start)
    fraction = ((point[0] - start[0]) * dx + (point[1] - start[1]) * dy) / length_squared
    fraction = min(1, max(0, fraction))
    return math.dist(point, (start[0] + fraction * dx, start[1] + fraction * dy))


def simplify_line(points: Sequence[Point], tolerance: float) -> list[Point]:
    """Drop the points within `tolerance` of the result (Douglas-Peucker). Both ends stay."""
    kept_indexes = {0, len(points) - 1}
    pending_ranges = [(0, len(points) - 1)]
    while pending_ranges:
        first, last = pending_ranges.pop()
        distance, index = max(
            (
                (measure_distance_to_segment(points[index], points[first], points[last]), index)
                for index in range(first + 1, last)
            ),
            default=(0.0, first),
        )
        if distance > tolerance:
            kept_indexes.add(index)
            pending_ranges += [(first, index), (index, last)]
    return [points[index] for index in sorted(kept_indexes)]


def join_lines(lines: Sequence[Sequence[Point]]) -> list[list[Point]]:
    """Concatenate the lines that share an end point, reversing them where required."""
    remaining = [list(line) for line in lines]
    joined_lines = []
    while remaining:
        line = remaining.pop(0)
        for _ in ("end", "start"):
            while line[0] != line[-1] and (neighbor := pop_line_from(remaining, line[-1])):
                line += neighbor[1:]
            line.reverse()
        joined_lines.append(line)
    return joined_lines


def pop_line_from(lines: list[list[Point]], start: Point) -> list[Point] | None:
    """Remove a line that has `start` as either end, and return it starting there."""
    for index, line in enumerate(lines):
        if line[0] == start:
            return lines.pop(index)
        if line[-1] == start:
            return lines.pop(index)[::-1]
    return None
