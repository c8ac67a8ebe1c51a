import { getAngleBetween, toDegrees } from '../geometry';
import { getDirection, measureDistance, toPoints } from './plane';
import type { GroundRunway, LabelCandidate, MapPoint } from './types';

const IDENT_PATTERN = /\d{1,2}[A-Z]?/g;
const MAX_CENTRELINE_OFFSET_M = 15;

function findFarthestPoint(points: readonly MapPoint[], from: MapPoint): MapPoint {
  return points.reduce((farthest, point) =>
    measureDistance(from, point) > measureDistance(from, farthest) ? point : farthest,
  );
}

function findEnds(points: readonly MapPoint[]): [MapPoint, MapPoint] {
  const start = findFarthestPoint(points, points[0]!);
  return [start, findFarthestPoint(points, start)];
}

/** Displaced thresholds are separate lines, often without a designator. */
function findPhysicalEnds(ref: string, runways: readonly GroundRunway[]): [MapPoint, MapPoint] {
  const points = runways.filter((runway) => runway.ref === ref).flatMap((runway) => toPoints(runway.points));
  const [start, end] = findEnds(points);
  const { x, y } = getDirection(start, end);
  const isOnCentreline = (point: MapPoint): boolean =>
    Math.abs((point.x - start.x) * y - (point.y - start.y) * x) < MAX_CENTRELINE_OFFSET_M;
  const extensions = runways
    .filter((runway) => runway.ref === null)
    .map((runway) => toPoints(runway.points))
    .filter((line) => line.every(isOnCentreline));
  return findEnds([...points, ...extensions.flat()]);
}

/** Puts each designator at the end where a take-off in its direction begins. */
export function listRunwayLabels(runways: readonly GroundRunway[]): LabelCandidate[] {
  const refs = new Set(runways.flatMap((runway) => runway.ref ?? []));
  return [...refs].flatMap((ref) => {
    const [first, second] = findPhysicalEnds(ref, runways);
    const bearingDeg = toDegrees(Math.atan2(second.x - first.x, first.y - second.y));
    return (ref.match(IDENT_PATTERN) ?? []).map((ident): LabelCandidate => {
      const startsAtFirst = getAngleBetween(parseInt(ident, 10) * 10, bearingDeg) < 90;
      const [start, end] = startsAtFirst ? [first, second] : [second, first];
      return { ...start, kind: 'runway', text: ident, minScale: 0, direction: getDirection(end, start) };
    });
  });
}
