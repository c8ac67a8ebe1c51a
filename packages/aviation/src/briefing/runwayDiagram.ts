import { EARTH_RADIUS_KM, type Position, type Runway, toRadians } from '../airports';

/** Diagram units, with the origin at the centre and y pointing south. */
export interface Point {
  x: number;
  y: number;
}

export interface DiagramEnd {
  ident: string;
  threshold: Point;
  /** The centre of the ident's label, on the approach side. */
  label: Point;
}

export interface DiagramRunway {
  start: Point;
  end: Point;
  ends: DiagramEnd[];
}

export interface RunwayDiagram {
  runways: DiagramRunway[];
  runwayWidth: number;
}

export const COMPASS_RADIUS = 138;
export const RUNWAY_LABEL_SIZE = { width: 28, height: 15 };
const LAYOUT_RADIUS = 94;
const LABEL_GAP = 17;
const LABEL_STEP = 4;
const MIN_LABEL_SHIFT = -12;
const MAX_LABEL_SHIFT = 48;
const SIDEWAYS_SHIFTS = [0, -4, 4, -8, 8, -14, 14, -22, 22];
const DEFAULT_LENGTH_M = 1500;
const PARALLEL_SPACING_M = 450;
const METERS_PER_RADIAN = EARTH_RADIUS_KM * 1000;

type Segment = [start: Point, end: Point];

/** Returns the point at `distance` from `origin` in the compass direction `directionDeg`. */
export function projectPoint(directionDeg: number, distance: number, origin: Point = { x: 0, y: 0 }): Point {
  const angle = toRadians(directionDeg);
  return { x: origin.x + distance * Math.sin(angle), y: origin.y - distance * Math.cos(angle) };
}

function projectPosition({ lat, lon }: Position, origin: Position): Point {
  const lonDifference = ((lon - origin.lon + 540) % 360) - 180;
  return {
    x: toRadians(lonDifference) * Math.cos(toRadians(origin.lat)) * METERS_PER_RADIAN,
    y: toRadians(origin.lat - lat) * METERS_PER_RADIAN,
  };
}

/** Places a runway in metres. One without coordinates passes through `origin`, offset by its L or R. */
function createSegment(
  { ends: [firstEnd, secondEnd], lengthM = DEFAULT_LENGTH_M }: Runway,
  origin: Position,
): Segment {
  const heading = firstEnd?.headingTrue ?? 0;
  if (firstEnd?.position) {
    const start = projectPosition(firstEnd.position, origin);
    return [
      start,
      secondEnd?.position
        ? projectPosition(secondEnd.position, origin)
        : projectPoint(heading, lengthM, start),
    ];
  }
  const side = Number(firstEnd?.ident.includes('R')) - Number(firstEnd?.ident.includes('L'));
  const center = projectPoint(heading + 90, side * PARALLEL_SPACING_M);
  return [projectPoint(heading, -lengthM / 2, center), projectPoint(heading, lengthM / 2, center)];
}

function createFitTransform(points: Point[]): (point: Point) => Point {
  const getMiddle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const center = { x: getMiddle(points.map(({ x }) => x)), y: getMiddle(points.map(({ y }) => y)) };
  const radius = Math.max(1, ...points.map((point) => getDistance(point, center)));
  return ({ x, y }) => ({
    x: ((x - center.x) * LAYOUT_RADIUS) / radius,
    y: ((y - center.y) * LAYOUT_RADIUS) / radius,
  });
}

function doLabelsOverlap(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < RUNWAY_LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < RUNWAY_LABEL_SIZE.height
  );
}

function getDistanceToSegment(point: Point, [start, end]: Segment): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(point.x - start.x - fraction * dx, point.y - start.y - fraction * dy);
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Keeps a label close to its extended centreline and off other labels. If possible, it is also off
 * runways and nearer to `threshold` than to any other runway end.
 */
function placeLabel(headingDeg: number, threshold: Point, placedLabels: Point[], segments: Segment[]): Point {
  const runwayEnds = segments.flat();
  let best = { label: threshold, cost: Infinity };
  for (
    let outward = MIN_LABEL_SHIFT;
    outward <= MAX_LABEL_SHIFT && outward < best.cost;
    outward += LABEL_STEP
  ) {
    const centerlinePoint = projectPoint(headingDeg + 180, LABEL_GAP + outward, threshold);
    for (const sideways of SIDEWAYS_SHIFTS) {
      const label = projectPoint(headingDeg + 90, sideways, centerlinePoint);
      const isOnLabel = placedLabels.some((other) => doLabelsOverlap(other, label));
      const isOnRunway = segments.some(
        (segment) => getDistanceToSegment(label, segment) < RUNWAY_LABEL_SIZE.height,
      );
      const isNearerOtherEnd = runwayEnds.some(
        (end) => getDistance(label, end) < getDistance(label, threshold),
      );
      const isOutside = Math.hypot(label.x, label.y) > COMPASS_RADIUS;
      const cost =
        Math.abs(outward) +
        4 * Math.abs(sideways) +
        (isOnRunway ? 70 : 0) +
        (isNearerOtherEnd ? 30 : 0) +
        (isOnLabel || isOutside ? 1000 : 0);
      if (cost < best.cost) best = { label, cost };
    }
  }
  return best.label;
}

/** Lays `runways` out to scale, true north up. `origin` is the airport's reference point. */
export function createRunwayDiagram(runways: Runway[], origin: Position): RunwayDiagram {
  const metricSegments = runways.map((runway) => createSegment(runway, origin));
  const fitPoint = createFitTransform(metricSegments.flat());
  const segments = metricSegments.map(([start, end]): Segment => [fitPoint(start), fitPoint(end)]);
  const placedLabels: Point[] = [];
  return {
    runways: segments.map(([start, end], runwayIndex) => {
      const ends = (runways[runwayIndex]?.ends ?? []).map(({ ident, headingTrue }, index) => {
        const threshold = index === 0 ? start : end;
        const label = placeLabel(headingTrue, threshold, placedLabels, segments);
        placedLabels.push(label);
        return { ident, threshold, label };
      });
      return { start, end, ends };
    }),
    runwayWidth: Math.max(5, 16 - 2.5 * runways.length),
  };
}

/** Without coordinates, only the directions and the lengths in the diagram are real. */
export function createDiagramCaption(runways: Runway[]): string {
  const isSchematic = runways.length > 1 && runways.some(({ ends }) => !ends[0]?.position);
  return `True north, true wind.${isSchematic ? ' Runway positions are schematic.' : ''}`;
}
