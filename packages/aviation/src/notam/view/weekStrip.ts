import { DAY_MS, formatUtcClock, formatUtcWeekday } from '../../time/format';
import type { TimeInterval } from '../schedule/types';
import { listActiveIntervals } from '../status';
import type { DecodedNotam } from '../types';

/** Fractions count from 0 at 00:00Z to 1 at 24:00Z. */
export interface WeekStripPeriod {
  startFraction: number;
  endFraction: number;
  /** "06:00–18:00" */
  label: string;
}

export interface WeekStripDay {
  date: Date;
  /** "Mon" */
  weekday: string;
  periods: WeekStripPeriod[];
  /** The position of the chosen time, on the day that contains it. */
  markerFraction?: number;
}

const DAY_COUNT = 7;

function clipToDay(intervals: TimeInterval[], dayMs: number): WeekStripPeriod[] {
  return intervals.flatMap(({ start, end }) => {
    const startMs = Math.max(start.getTime(), dayMs);
    const endMs = Math.min(end.getTime(), dayMs + DAY_MS);
    if (startMs >= endMs) return [];
    const endClock = endMs === dayMs + DAY_MS ? '24:00' : formatUtcClock(new Date(endMs));
    return {
      startFraction: (startMs - dayMs) / DAY_MS,
      endFraction: (endMs - dayMs) / DAY_MS,
      label: `${formatUtcClock(new Date(startMs))}–${endClock}`,
    };
  });
}

/**
 * Returns seven UTC days of the schedule of `notam`, from the day of `at`, or from the start of the validity
 * when `at` is outside it. Returns undefined without a schedule that can be evaluated.
 */
export function createWeekStrip(notam: DecodedNotam, at: Date): WeekStripDay[] | undefined {
  const { schedule, validFrom, validTo } = notam;
  if (!schedule?.isParsed || !validFrom) return undefined;
  const isOutsideValidity =
    at < validFrom || (validTo !== undefined && at > validTo && !notam.isEndEstimated);
  const firstDayMs = Math.floor((isOutsideValidity ? validFrom : at).getTime() / DAY_MS) * DAY_MS;
  const window = { start: new Date(firstDayMs), end: new Date(firstDayMs + DAY_COUNT * DAY_MS) };
  const intervals = listActiveIntervals(notam, window);
  if (!intervals) return undefined;
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const dayMs = firstDayMs + index * DAY_MS;
    const date = new Date(dayMs);
    const atFraction = (at.getTime() - dayMs) / DAY_MS;
    return {
      date,
      weekday: formatUtcWeekday(date),
      periods: clipToDay(intervals, dayMs),
      markerFraction: atFraction >= 0 && atFraction < 1 ? atFraction : undefined,
    };
  });
}
