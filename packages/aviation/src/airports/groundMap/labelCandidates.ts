import { findPointAlong, measureLength, measureRing, toPoints } from './plane';
import { listRunwayLabels } from './runwayLabels';
import type { GroundArea, GroundLayout, GroundLine, LabelCandidate } from './types';

const TAXIWAY_CANDIDATE_SPACING_M = 80;
/** A feature gets a label once it is this large on the screen, in points. */
const MIN_TAXIWAY_LENGTH = 130;
const MIN_TERMINAL_SIZE = 30;
/** From these scales, in points per metre, every feature of the kind may have a label. */
const ALL_TAXIWAYS_SCALE = 0.28;
const ALL_STANDS_SCALE = 0.45;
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

export function listLabelCandidates(layout: GroundLayout): LabelCandidate[] {
  return [
    ...listRunwayLabels(layout.runways),
    ...listTaxiwayLabels([...layout.taxiways, ...layout.taxilanes]),
    ...listStandLabels(layout.stands),
    ...listTerminalLabels(layout.terminals),
  ];
}
