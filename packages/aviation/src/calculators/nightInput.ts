import { type Airport, findAirport } from '../airports';
import { calculateElapsedMinutes } from '../roster/elapsedTime';
import { type CalendarDate, createUtcTime, parseClockTime } from '../time';
import { calculateLightSegments, type LightSegment, sumNightMinutes } from './night';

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
