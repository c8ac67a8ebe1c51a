import { type Airport, findAirport } from '../airports';
import { calculateElapsedMinutes } from '../roster/elapsedTime';
import { type CalendarDate, createUtcTime, formatDuration, parseClockTime } from '../time';
import { calculateLightSegments, type LightSegment, sumNightMinutes } from './night';
import type { LightPhase } from './sun';

/** The night-time calculator's fields as typed. Times are UTC. */
export interface NightTimeInput {
  departure: string;
  arrival: string;
  date: CalendarDate;
  offBlock: string;
  onBlock: string;
}

export interface NightTimeSolution {
  departure: Airport;
  arrival: Airport;
  blockMinutes: number;
  nightMinutes: number;
  segments: LightSegment[];
}

/** Returns undefined until every field is valid. An on-block time before the off-block time is on the next day. */
export function solveNightTime(input: NightTimeInput): NightTimeSolution | undefined {
  const departure = findAirport(input.departure);
  const arrival = findAirport(input.arrival);
  const offMinute = parseClockTime(input.offBlock);
  const onMinute = parseClockTime(input.onBlock);
  if (!departure || !arrival || !input.date || offMinute === null || onMinute === null) return undefined;
  const blockMinutes = calculateElapsedMinutes(offMinute, onMinute);
  if (blockMinutes === null) return undefined;

  const segments = calculateLightSegments({
    departure,
    arrival,
    offBlock: createUtcTime(input.date, offMinute),
    onBlock: createUtcTime(input.date, offMinute + blockMinutes),
  });
  return { departure, arrival, blockMinutes, nightMinutes: sumNightMinutes(segments), segments };
}

export const LIGHT_PHASE_LABELS: Record<LightPhase, string> = {
  day: 'Day',
  twilight: 'Civil twilight',
  night: 'Night',
};

export const NIGHT_TIME_EXPLANATION =
  'Night runs from the end of evening civil twilight to the start of morning civil twilight, with the sun more than 6° below the horizon. It is checked each minute along the great circle.';

/** "Day 0:47, Civil twilight 0:30, Night 3:33" */
export function describeLightSegments(segments: LightSegment[]): string {
  return segments
    .map(({ phase, minutes }) => `${LIGHT_PHASE_LABELS[phase]} ${formatDuration(minutes)}`)
    .join(', ');
}
