from downroute.core.schemas import ApiModel

# x0, y0, x1, y1, ...: metres east and south of the layout's origin.
Coordinates = list[float]


class GroundRunway(ApiModel):
    """One piece of a runway's centreline. `ref` is a designator such as "09L/27R"."""

    ref: str | None
    width_m: float
    points: Coordinates


class GroundTaxiway(ApiModel):
    ref: str | None
    points: Coordinates


class GroundArea(ApiModel):
    """Closed rings, without a repeated first point. A ring inside another is a hole."""

    name: str | None
    rings: list[Coordinates]


class GroundStand(ApiModel):
    """A lead-in line that ends at the parking position, or that position alone."""

    ref: str | None
    points: Coordinates


class GroundLayout(ApiModel):
    origin_lat: float
    origin_lon: float
    runways: list[GroundRunway]
    stopways: list[GroundRunway]
    taxiways: list[GroundTaxiway]
    taxilanes: list[GroundTaxiway]
    aprons: list[GroundArea]
    terminals: list[GroundArea]
    hangars: list[GroundArea]
    stands: list[GroundStand]
