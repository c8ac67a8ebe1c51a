import { measureDistance, movePoint } from './plane';
import type { LabelCandidate, MapLabelKind, MapPoint, MapSize } from './types';

/** A box around its centre (`x`, `y`), in points from the layout's origin. */
export interface PlacedMapLabel extends MapPoint, MapSize {
  kind: MapLabelKind;
  text: string;
  /** For a monospaced font. */
  fontSize: number;
}

/** In points. `repeatDistance` is the least distance between labels with the same text. */
const LABEL_METRICS = {
  runway: { fontSize: 12, padding: 3, margin: 1, repeatDistance: 0 },
  taxiway: { fontSize: 10, padding: 2.5, margin: 4, repeatDistance: 190 },
  stand: { fontSize: 9, padding: 1.5, margin: 0.5, repeatDistance: 250 },
  terminal: { fontSize: 10, padding: 2, margin: 1, repeatDistance: 250 },
} satisfies Record<MapLabelKind, object>;

const CHARACTER_WIDTH_EM = 0.6;
const GRID_CELL_SIZE = 64;
const GRID_ROW_LENGTH = 4096;
/** The extra distances that a label tries along its direction, in points: outwards, then onto its runway. */
const SHIFTS = [0, 10, 20, -15, -25, -35, -45, 30, 40];

/** Finds overlaps by comparing only the labels that share a grid cell. */
class LabelGrid {
  private readonly labelsByCell = new Map<number, PlacedMapLabel[]>();

  /** Adds `label` unless it is within `margin` of another. */
  addIfFree(label: PlacedMapLabel, margin: number): boolean {
    const halfWidth = label.width / 2 + margin;
    const halfHeight = label.height / 2 + margin;
    const cells: number[] = [];
    const lastColumn = Math.floor((label.x + halfWidth) / GRID_CELL_SIZE);
    const lastRow = Math.floor((label.y + halfHeight) / GRID_CELL_SIZE);
    for (let column = Math.floor((label.x - halfWidth) / GRID_CELL_SIZE); column <= lastColumn; column++) {
      for (let row = Math.floor((label.y - halfHeight) / GRID_CELL_SIZE); row <= lastRow; row++) {
        cells.push(row * GRID_ROW_LENGTH + column);
      }
    }
    const overlaps = (other: PlacedMapLabel): boolean =>
      Math.abs(other.x - label.x) < halfWidth + other.width / 2 &&
      Math.abs(other.y - label.y) < halfHeight + other.height / 2;
    if (cells.some((cell) => this.labelsByCell.get(cell)?.some(overlaps))) return false;
    for (const cell of cells) appendValue(this.labelsByCell, cell, label);
    return true;
  }
}

function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function listBoxes({ kind, text, direction }: LabelCandidate, position: MapPoint): PlacedMapLabel[] {
  const { fontSize, padding } = LABEL_METRICS[kind];
  const width = text.length * fontSize * CHARACTER_WIDTH_EM + 2 * padding;
  const height = fontSize + 2 * padding;
  const box = { kind, text, fontSize, width, height, x: position.x, y: position.y };
  if (!direction) return [box];
  const clearance = (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2 + 3;
  return SHIFTS.map((shift) => ({
    ...box,
    ...movePoint(position, direction, clearance + shift),
  }));
}

/** Chooses labels that do not overlap at `scale` points per metre. Panning does not change the result. */
export function placeMapLabels(candidates: readonly LabelCandidate[], scale: number): PlacedMapLabel[] {
  const grid = new LabelGrid();
  const labelsByText = new Map<string, PlacedMapLabel[]>();
  const labels: PlacedMapLabel[] = [];
  for (const candidate of candidates) {
    if (scale < candidate.minScale) continue;
    const { margin, repeatDistance } = LABEL_METRICS[candidate.kind];
    const position = { x: candidate.x * scale, y: candidate.y * scale };
    const isRepeat = labelsByText
      .get(candidate.text)
      ?.some((other) => other.kind === candidate.kind && measureDistance(other, position) < repeatDistance);
    if (isRepeat) continue;
    const label = listBoxes(candidate, position).find((box) => grid.addIfFree(box, margin));
    if (!label) continue;
    labels.push(label);
    appendValue(labelsByText, label.text, label);
  }
  return labels;
}
