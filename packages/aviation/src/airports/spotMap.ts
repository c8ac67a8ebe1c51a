import {
  calculateBearing,
  calculateDistanceKm,
  EARTH_RADIUS_KM,
  normalizeDirection,
  toDegrees,
  toRadians,
} from './geometry';
import { createRunwayLayout, projectPosition } from './groundMap/runwayLayout';
import type { MapPoint } from './groundMap/types';
import { listRunways } from './table';
import type { Airport, Position } from './types';

/** The map is a square of this many SVG units, north up, with the airport at (0, 0). */
export const SPOT_MAP_SIZE = 340;
export const MAX_SPOT_DISTANCE_KM = 150;
export const SPOT_MAP_RANGES_KM = [2, 4, 6, 10, 16, 30, 60, MAX_SPOT_DISTANCE_KM];
/** A pin whose tip is at (0, 0). */
export const SPOT_PIN_PATH = 'M0 0L-8 -9.5A11 11 0 1 1 8 -9.5Z';

const OUTER_RING_RADIUS = 148;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export interface SpotMap {
  viewBox: string;
  rings: { radius: number; label: string }[];
  runwayPath: string;
  projectPin: (position: Position) => MapPoint;
  /** The inverse of `projectPin`. */
  locatePoint: (point: MapPoint) => Position;
}

function calculateDestination(origin: Position, bearingRad: number, distanceKm: number): Position {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(angle) + Math.cos(originLat) * Math.sin(angle) * Math.cos(bearingRad);
  const lonOffset = Math.atan2(
    Math.sin(bearingRad) * Math.sin(angle) * Math.cos(originLat),
    Math.cos(angle) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: normalizeDirection(origin.lon + toDegrees(lonOffset) + 180) - 180,
  };
}

/** `rangeKm` is the radius of the outer ring. */
export function createSpotMap(airport: Airport, rangeKm: number): SpotMap {
  const unitsPerMeter = OUTER_RING_RADIUS / (rangeKm * 1000);
  const { runways } = createRunwayLayout(airport, listRunways(airport.icao));
  return {
    viewBox: `${-SPOT_MAP_SIZE / 2} ${-SPOT_MAP_SIZE / 2} ${SPOT_MAP_SIZE} ${SPOT_MAP_SIZE}`,
    rings: [0.5, 1].map((fraction) => ({
      radius: OUTER_RING_RADIUS * fraction,
      label: `${rangeKm * fraction} km`,
    })),
    runwayPath: runways
      .map(({ points }) => `M${points.map((meters) => (meters * unitsPerMeter).toFixed(1)).join(' ')}`)
      .join(''),
    projectPin: (position) => {
      const { x, y } = projectPosition(position, airport);
      return { x: x * unitsPerMeter, y: y * unitsPerMeter };
    },
    locatePoint: ({ x, y }) =>
      calculateDestination(airport, Math.atan2(x, -y), Math.hypot(x, y) / unitsPerMeter / 1000),
  };
}

/** Returns the smallest range that contains all `positions`. */
export function fitSpotMapRange(airport: Position, positions: readonly Position[]): number {
  const maxDistanceKm = Math.max(0, ...positions.map((position) => calculateDistanceKm(airport, position)));
  return SPOT_MAP_RANGES_KM.find((rangeKm) => rangeKm >= maxDistanceKm) ?? MAX_SPOT_DISTANCE_KM;
}

/** "3.2 km NW of EGLL" */
export function describeSpotLocation(airport: Airport, position: Position): string {
  const distanceKm = calculateDistanceKm(airport, position);
  if (distanceKm < 0.1) return `At ${airport.icao}`;
  const direction = COMPASS_POINTS[Math.round(calculateBearing(airport, position) / 45) % 8];
  return `${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)} km ${direction} of ${airport.icao}`;
}
