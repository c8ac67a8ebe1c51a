import { findPointAlong, getDirection, measureDistance, measureLength, measureRing, toPoints } from './plane';
import { listRunwayLabels } from './runwayLabels';
import type { GroundArea, GroundLayout, GroundLine, GroundRunway, LabelCandidate, MapPoint } from './types';

const TAXIWAY_CANDIDATE_SPACING_M = 80;
/** A feature gets a label once it is this large on the screen, in points. */
const MIN_TAXIWAY_LENGTH = 100;
const MIN_TERMINAL_SIZE = 30;
/** From these scales, in points per metre, every feature of the kind may have a label. */
const ALL_TAXIWAYS_SCALE = 0.22;
const ALL_STANDS_SCALE = 0.33;
const MAX_TERMINAL_NAME_LENGTH = 24;

/** Longer taxiways come first, and on each line the positions nearest its middle. */
function listTaxiwayLabels(taxiways: readonly GroundLine[]): LabelCandidate[] {
  const lines = taxiways.flatMap(({ ref, points }) => {
    if (ref === null) return [];
    const line = toPoints(points);
    return { text: ref, line, length: measureLength(line) };
  });
  return lines
    .sort((first, second) => second.length - first.length)
    .flatMap(({ text, line, length }) => {
      const minScale = Math.min(ALL_TAXIWAYS_SCALE, MIN_TAXIWAY_LENGTH / length);
      const offsets = length < TAXIWAY_CANDIDATE_SPACING_M * 3 ? [0, -length / 4, length / 4] : [0];
      for (let step = 1; (step + 0.5) * TAXIWAY_CANDIDATE_SPACING_M <= length / 2; step++) {
        offsets.push(-step * TAXIWAY_CANDIDATE_SPACING_M, step * TAXIWAY_CANDIDATE_SPACING_M);
      }
      return offsets.map((offset): LabelCandidate => {
        const { x, y } = findPointAlong(line, length / 2 + offset);
        return { x, y, kind: 'taxiway', text, minScale };
      });
    });
}

function listTerminalLabels(terminals: readonly GroundArea[]): LabelCandidate[] {
  return terminals
    .flatMap(({ name, rings }): LabelCandidate[] => {
      const [largest] = rings
        .map((ring) => measureRing(toPoints(ring)))
        .sort((first, second) => Math.abs(second.signedArea) - Math.abs(first.signedArea));
      if (name === null || name.length > MAX_TERMINAL_NAME_LENGTH || !largest) return [];
      const minScale = MIN_TERMINAL_SIZE / Math.sqrt(Math.abs(largest.signedArea));
      return [{ ...largest.centroid, kind: 'terminal', text: name, minScale }];
    })
    .sort((first, second) => first.minScale - second.minScale);
}

/** The parking positions come first; the middle of a lead-in line is the second choice. */
function listStandLabels(stands: readonly GroundLine[]): LabelCandidate[] {
  return [1, 0.5].flatMap((fraction) =>
    stands.flatMap(({ ref, points }): LabelCandidate[] => {
      if (ref === null) return [];
      const line = toPoints(points);
      const { x, y } = findPointAlong(line, measureLength(line) * fraction);
      return [{ x, y, kind: 'stand', text: ref, minScale: ALL_STANDS_SCALE }];
    }),
  );
}

/** A taxiway's line runs to the runway's centre, where its label would seem to name the runway. */
function createRunwayTest(runways: readonly GroundRunway[]): (point: MapPoint) => boolean {
  const strips = runways.flatMap(({ points, widthM }) => {
    const line = toPoints(points);
    const [start, end] = [line[0], line[line.length - 1]];
    return start && end
      ? { start, direction: getDirection(start, end), length: measureDistance(start, end), widthM }
      : [];
  });
  return ({ x, y }) =>
    strips.some(({ start, direction, length, widthM }) => {
      const along = (x - start.x) * direction.x + (y - start.y) * direction.y;
      const across = (x - start.x) * direction.y - (y - start.y) * direction.x;
      return along >= 0 && along <= length && Math.abs(across) < widthM * 0.75;
    });
}

export function listLabelCandidates(layout: GroundLayout): LabelCandidate[] {
  const isOnRunway = createRunwayTest(layout.runways);
  return [
    ...listRunwayLabels(layout.runways),
    ...listTaxiwayLabels([...layout.taxiways, ...layout.taxilanes]).filter((label) => !isOnRunway(label)),
    ...listTerminalLabels(layout.terminals),
    ...listStandLabels(layout.stands),
  ];
}
