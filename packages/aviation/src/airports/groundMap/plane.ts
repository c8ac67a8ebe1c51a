import type { Coordinates, MapBounds, MapPoint } from './types';

export function toPoints(coordinates: Coordinates): MapPoint[] {
  const points: MapPoint[] = [];
  for (let index = 0; index + 1 < coordinates.length; index += 2) {
    points.push({ x: coordinates[index]!, y: coordinates[index + 1]! });
  }
  return points;
}

export function measureDistance(from: MapPoint, to: MapPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the unit vector from `from` to `to`, or a zero vector if they are equal. */
export function getDirection(from: MapPoint, to: MapPoint): MapPoint {
  const distance = measureDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}

export function movePoint(point: MapPoint, direction: MapPoint, distance: number): MapPoint {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function measureLength(line: readonly MapPoint[]): number {
  return line.reduce((sum, point, index) => sum + measureDistance(line[index - 1] ?? point, point), 0);
}

/** Returns the point at `distance` from the start of `line`, which must not be empty. */
export function findPointAlong(line: readonly MapPoint[], distance: number): MapPoint {
  let remaining = distance;
  for (let index = 1; index < line.length; index++) {
    const start = line[index - 1]!;
    const end = line[index]!;
    const length = measureDistance(start, end);
    if (remaining <= length) return movePoint(start, getDirection(start, end), remaining);
    remaining -= length;
  }
  return line[line.length - 1]!;
}

/** `signedArea` is positive for a ring that is clockwise on the screen. */
export function measureRing(ring: readonly MapPoint[]): { signedArea: number; centroid: MapPoint } {
  let doubleArea = 0;
  let x = 0;
  let y = 0;
  ring.forEach((point, index) => {
    const next = ring[(index + 1) % ring.length]!;
    const cross = point.x * next.y - next.x * point.y;
    doubleArea += cross;
    x += (point.x + next.x) * cross;
    y += (point.y + next.y) * cross;
  });
  const divisor = 3 * doubleArea || 1;
  return { signedArea: doubleArea / 2, centroid: { x: x / divisor, y: y / divisor } };
}

export function isInsideRing({ x, y }: MapPoint, ring: readonly MapPoint[]): boolean {
  let isInside = false;
  ring.forEach((start, index) => {
    const end = ring[(index + 1) % ring.length]!;
    const crossesRow = start.y > y !== end.y > y;
    if (crossesRow && x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y)) {
      isInside = !isInside;
    }
  });
  return isInside;
}

export function measureBounds(lines: readonly Coordinates[]): MapBounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const line of lines) {
    for (const { x, y } of toPoints(line)) {
      bounds.left = Math.min(bounds.left, x);
      bounds.top = Math.min(bounds.top, y);
      bounds.right = Math.max(bounds.right, x);
      bounds.bottom = Math.max(bounds.bottom, y);
    }
  }
  return bounds.left === Infinity ? { left: 0, top: 0, right: 0, bottom: 0 } : bounds;
}
