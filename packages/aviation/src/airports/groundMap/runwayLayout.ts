import { calculateBearing, calculateDistanceKm, toRadians } from '../geometry';
import type { Position, Runway } from '../types';
import { movePoint } from './plane';
import type { GroundLayout, MapPoint } from './types';

const DEFAULT_LENGTH_M = 1500;
const DEFAULT_WIDTH_M = 45;
const PARALLEL_OFFSETS_M: Record<string, number> = { L: -250, R: 250 };

function getUnitVector(bearingDeg: number): MapPoint {
  return { x: Math.sin(toRadians(bearingDeg)), y: -Math.cos(toRadians(bearingDeg)) };
}

/** Returns meters east (x) and south (y) of `origin`. */
export function projectPosition(position: Position, origin: Position): MapPoint {
  const direction = getUnitVector(calculateBearing(origin, position));
  return movePoint({ x: 0, y: 0 }, direction, calculateDistanceKm(origin, position) * 1000);
}

/** A runway without coordinates is centred on the origin, beside its parallels. */
function findEndPoints({ ends, lengthM = DEFAULT_LENGTH_M }: Runway, origin: Position): MapPoint[] {
  const [first, second] = ends;
  if (!first) return [];
  const direction = getUnitVector(first.headingTrue);
  const sideOffsetM = PARALLEL_OFFSETS_M[first.ident.slice(-1)] ?? 0;
  const centre = movePoint({ x: 0, y: 0 }, getUnitVector(first.headingTrue + 90), sideOffsetM);
  const start = first.position
    ? projectPosition(first.position, origin)
    : movePoint(centre, direction, -lengthM / 2);
  const end =
    first.position && second?.position
      ? projectPosition(second.position, origin)
      : movePoint(start, direction, lengthM);
  return [start, end];
}

/** Returns the layout of an airport that has no imported map. */
export function createRunwayLayout(origin: Position, runways: readonly Runway[]): GroundLayout {
  return {
    runways: runways.map((runway) => ({
      ref: runway.ends.map((end) => end.ident).join('/'),
      widthM: runway.widthM ?? DEFAULT_WIDTH_M,
      points: findEndPoints(runway, origin).flatMap(({ x, y }) => [Math.round(x), Math.round(y)]),
    })),
    stopways: [],
    taxiways: [],
    taxilanes: [],
    aprons: [],
    terminals: [],
    hangars: [],
    stands: [],
  };
}
