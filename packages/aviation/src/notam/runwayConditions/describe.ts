import { MONTH_NAMES } from '../../time/format';
import type { Contaminant, RunwayCondition, RunwayThird } from './types';

/** The braking action that corresponds to each runway condition code. Code 6 is a dry runway. */
const BRAKING_ACTIONS = [
  'less than poor',
  'poor',
  'medium to poor',
  'medium',
  'good to medium',
  'good',
  'dry',
] as const;

export type SurfaceRating = 'good' | 'medium' | 'poor' | 'unrated';

/** Stands for a description that was not understood, so that its runway is not omitted from the summary. */
export const UNDECODED_SURFACE: Contaminant = { description: 'see text' };

const THIRD_NAMES = ['first third', 'middle third', 'last third'];

function describeContaminant({ description, coveragePercent, depth }: Contaminant): string {
  const coverage = coveragePercent === undefined ? undefined : `${coveragePercent}%`;
  const surface = description ?? 'coverage';
  return [coverage, surface, depth && `(${depth})`].filter(Boolean).join(' ');
}

/** "100% wet snow (3 mm)" */
export function describeSurface({ contaminants }: RunwayThird): string {
  return contaminants.map(describeContaminant).join(' and ') || 'surface not reported';
}

/** "braking good" or "friction medium"; undefined when the report rates neither. */
export function describeBraking({ conditionCode, estimatedFriction }: RunwayThird): string | undefined {
  if (estimatedFriction !== undefined) return `friction ${estimatedFriction}`;
  return conditionCode === undefined || conditionCode === 6
    ? undefined
    : `braking ${BRAKING_ACTIONS[conditionCode]}`;
}

export function rateSurface({ conditionCode, estimatedFriction }: RunwayThird): SurfaceRating {
  if (conditionCode !== undefined)
    return conditionCode >= 5 ? 'good' : conditionCode >= 3 ? 'medium' : 'poor';
  if (estimatedFriction?.includes('poor')) return 'poor';
  if (estimatedFriction?.includes('medium')) return 'medium';
  return estimatedFriction === 'good' ? 'good' : 'unrated';
}

export function formatConditionCodes({ thirds }: RunwayCondition): string | undefined {
  if (thirds.every((third) => third.conditionCode === undefined)) return undefined;
  return thirds.map((third) => third.conditionCode ?? 'NR').join('/');
}

/** Formats MMDDhhmm as "2 Mar 06:00Z". */
export function formatObservationTime(time: string): string {
  const month = MONTH_NAMES[Number(time.slice(0, 2)) - 1]?.slice(0, 3);
  return month ? `${Number(time.slice(2, 4))} ${month} ${time.slice(4, 6)}:${time.slice(6)}Z` : time;
}

export function describeRunwayCondition(
  condition: RunwayCondition,
  observationTime: string | undefined,
): string {
  const thirds = condition.thirds.map((third) =>
    [describeSurface(third), describeBraking(third)].filter(Boolean).join(', '),
  );
  const surface = thirds.every((text) => text === thirds[0])
    ? `all thirds ${thirds[0]}`
    : thirds.map((text, index) => `${THIRD_NAMES[index]} ${text}`).join('; ');
  const observation = observationTime ? `, observed ${formatObservationTime(observationTime)}` : '';
  const codes = formatConditionCodes(condition);
  return `Runway ${condition.runway}${observation}: ${codes ? `condition codes ${codes}; ` : ''}${surface}.`;
}
