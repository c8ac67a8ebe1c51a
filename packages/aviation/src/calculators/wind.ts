import { normalizeDirection, toRadians } from '../airports/geometry';
import type { Wind } from '../weather/types';

/** Whole knots. */
export interface WindComponents {
  /** Negative for a tailwind; undefined for a variable wind. */
  headwindKt?: number;
  crosswindKt: number;
  /** The side that the wind comes from; undefined for a variable wind or no crosswind. */
  crosswindSide?: 'left' | 'right';
}

export interface RunwayWind {
  steady: WindComponents;
  gust?: WindComponents;
  /** The lowest headwind and the highest crosswind within the variable range, at the gust speed if any. */
  worstCase?: WindComponents;
}

/** Rounds halves away from zero, after removing floating-point error: sin 30° × 15 kt is 8 kt on both sides. */
function roundKnots(knots: number): number {
  return Math.sign(knots) * Math.round(Math.abs(knots) + 1e-9) + 0;
}

/** `directionDeg` and `headingDeg` must both be true or both be magnetic. */
export function calculateWindComponents(
  directionDeg: number | 'VRB',
  speedKt: number,
  headingDeg: number,
): WindComponents {
  if (directionDeg === 'VRB')
    return speedKt === 0 ? { headwindKt: 0, crosswindKt: 0 } : { crosswindKt: speedKt };
  const angle = toRadians(directionDeg - headingDeg);
  const crosswindKt = roundKnots(speedKt * Math.sin(angle));
  return {
    headwindKt: roundKnots(speedKt * Math.cos(angle)),
    crosswindKt: Math.abs(crosswindKt),
    crosswindSide: crosswindKt === 0 ? undefined : crosswindKt > 0 ? 'right' : 'left',
  };
}

function calculateWorstCase(
  { fromDeg, toDeg }: NonNullable<Wind['variableRange']>,
  speedKt: number,
  headingDeg: number,
): WindComponents {
  // The extremes lie at the ends of the range, or where it crosses the beam or the tail.
  const rangeWidthDeg = normalizeDirection(toDeg - fromDeg);
  const innerDirections = [headingDeg + 90, headingDeg + 180, headingDeg + 270].filter(
    (directionDeg) => normalizeDirection(directionDeg - fromDeg) <= rangeWidthDeg,
  );
  const candidates = [fromDeg, toDeg, ...innerDirections].map((directionDeg) =>
    calculateWindComponents(directionDeg, speedKt, headingDeg),
  );
  return {
    ...candidates.reduce((worst, candidate) =>
      candidate.crosswindKt > worst.crosswindKt ? candidate : worst,
    ),
    headwindKt: Math.min(...candidates.map(({ headwindKt = 0 }) => headwindKt)),
  };
}

export function calculateRunwayWind(wind: Wind, headingDeg: number): RunwayWind {
  const { directionDeg, speedKt, gustKt, variableRange } = wind;
  return {
    steady: calculateWindComponents(directionDeg, speedKt, headingDeg),
    gust: gustKt ? calculateWindComponents(directionDeg, gustKt, headingDeg) : undefined,
    worstCase: variableRange && calculateWorstCase(variableRange, gustKt ?? speedKt, headingDeg),
  };
}

export function isTailwind({ headwindKt = 0 }: WindComponents): boolean {
  return headwindKt < 0;
}

/** "17 kt", "−5 kt" for a tailwind, or "variable" */
export function formatHeadwind({ headwindKt }: WindComponents): string {
  return headwindKt === undefined ? 'variable' : `${headwindKt} kt`.replace('-', '−');
}

/** "10 kt R" */
export function formatCrosswind({ crosswindKt, crosswindSide }: WindComponents): string {
  return `${crosswindKt} kt${crosswindSide ? ` ${crosswindSide.charAt(0).toUpperCase()}` : ''}`;
}

/** "headwind 17 kt, crosswind 10 kt from the right" */
export function describeWindComponents(components: WindComponents): string {
  const { headwindKt = 0, crosswindKt, crosswindSide } = components;
  const headwind = isTailwind(components)
    ? `tailwind ${-headwindKt} kt`
    : `headwind ${formatHeadwind(components)}`;
  return `${headwind}, crosswind ${crosswindKt} kt${crosswindSide ? ` from the ${crosswindSide}` : ''}`;
}
