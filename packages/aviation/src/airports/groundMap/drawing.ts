import { listLabelCandidates } from './labelCandidates';
import { getDirection, isInsideRing, measureBounds, measureRing, movePoint, toPoints } from './plane';
import type {
  GroundArea,
  GroundLayout,
  GroundLine,
  GroundRunway,
  LabelCandidate,
  MapBounds,
  MapPoint,
} from './types';

export interface GroundMapDrawing {
  /** One SVG path in metres for each kind of feature. */
  paths: Record<keyof GroundLayout | 'runwayCentrelines', string>;
  /** In order of priority. */
  labelCandidates: LabelCandidate[];
  bounds: MapBounds;
  /** The middle of the stands, or else of `bounds`. */
  focus: MapPoint;
}

function createLinePath(lines: readonly GroundLine[]): string {
  // A stand without a lead-in line becomes a dot: a line of 0.1 m with round caps.
  return lines.map(({ points }) => `M${points.join(' ')}${points.length > 2 ? '' : 'h0.1'}`).join('');
}

function formatRing(ring: readonly MapPoint[]): string {
  return `M${ring.map(({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`).join(' ')}Z`;
}

/** Outer rings run clockwise and holes the other way, so overlapping areas merge under the nonzero rule. */
function createAreaPath(areas: readonly GroundArea[]): string {
  return areas
    .flatMap((area) => {
      const rings = area.rings.map(toPoints);
      return rings.map((ring) => {
        const depth = rings.filter((other) => other !== ring && isInsideRing(ring[0]!, other)).length;
        const isOriented = measureRing(ring).signedArea > 0 === (depth % 2 === 0);
        return formatRing(isOriented ? ring : [...ring].reverse());
      });
    })
    .join('');
}

function createRunwayPath(runways: readonly GroundRunway[]): string {
  return runways
    .flatMap(({ points, widthM }) => {
      const line = toPoints(points);
      return line.slice(1).map((end, index) => {
        const start = line[index]!;
        const { x, y } = getDirection(start, end);
        const shift = (point: MapPoint, side: number): MapPoint =>
          movePoint(point, { x: -y, y: x }, (side * widthM) / 2);
        return formatRing([shift(start, -1), shift(end, -1), shift(end, 1), shift(start, 1)]);
      });
    })
    .join('');
}

function findFocus(stands: readonly GroundLine[], { left, top, right, bottom }: MapBounds): MapPoint {
  const findMedian = (axis: 0 | 1): number | undefined =>
    stands.map(({ points }) => points[axis]!).sort((first, second) => first - second)[stands.length >> 1];
  return { x: findMedian(0) ?? (left + right) / 2, y: findMedian(1) ?? (top + bottom) / 2 };
}

/** Does the work that is independent of zoom and position. */
export function createGroundMapDrawing(layout: GroundLayout): GroundMapDrawing {
  const bounds = measureBounds([
    ...[...layout.runways, ...layout.taxiways, ...layout.stands].map((line) => line.points),
    ...layout.terminals.flatMap((area) => area.rings),
  ]);
  return {
    paths: {
      aprons: createAreaPath(layout.aprons),
      terminals: createAreaPath(layout.terminals),
      hangars: createAreaPath(layout.hangars),
      taxiways: createLinePath(layout.taxiways),
      taxilanes: createLinePath(layout.taxilanes),
      stands: createLinePath(layout.stands),
      stopways: createRunwayPath(layout.stopways),
      runways: createRunwayPath(layout.runways),
      runwayCentrelines: createLinePath(layout.runways),
    },
    labelCandidates: listLabelCandidates(layout),
    bounds,
    focus: findFocus(layout.stands, bounds),
  };
}
