import { addCalendarDays, type CalendarDate } from '../time';
import type { LogEntry } from './entry';

/** Durations are integer minutes. */
export interface LogTotals {
  blockMin: number;
  picMin: number;
  copilotMin: number;
  dualMin: number;
  nightMin: number;
  landingsDay: number;
  landingsNight: number;
}

export interface PeriodTotals {
  last28Days: LogTotals;
  last90Days: LogTotals;
  calendarYear: LogTotals;
  last12Months: LogTotals;
}

export const ZERO_TOTALS: LogTotals = {
  blockMin: 0,
  picMin: 0,
  copilotMin: 0,
  dualMin: 0,
  nightMin: 0,
  landingsDay: 0,
  landingsNight: 0,
};

/** Returns `initial` plus the times and landings of `entries`. */
export function sumEntries(entries: readonly LogEntry[], initial: LogTotals = ZERO_TOTALS): LogTotals {
  let { blockMin, picMin, copilotMin, dualMin, nightMin, landingsDay, landingsNight } = initial;
  entries.forEach((entry) => {
    blockMin += entry.blockMin;
    if (entry.role === 'pic') picMin += entry.blockMin;
    else if (entry.role === 'copilot') copilotMin += entry.blockMin;
    else dualMin += entry.blockMin;
    nightMin += entry.nightMin;
    landingsDay += entry.landingsDay;
    landingsNight += entry.landingsNight;
  });
  return { blockMin, picMin, copilotMin, dualMin, nightMin, landingsDay, landingsNight };
}

/** Each period is whole UTC days and ends with `today`. A flight counts in full on its off-blocks date. */
export function calculatePeriodTotals(entries: readonly LogEntry[], today: CalendarDate): PeriodTotals {
  const year = Number(today.slice(0, 4));
  // Dates compare as text, so 29 February of a common year is a valid bound.
  const yearAgo = `${year - 1}${today.slice(4)}`;
  const recentEntries = entries.filter(({ date }) => date > yearAgo && date <= today);
  const sumAfter = (bound: CalendarDate): LogTotals =>
    sumEntries(recentEntries.filter(({ date }) => date > bound));
  return {
    last28Days: sumAfter(addCalendarDays(today, -28)),
    last90Days: sumAfter(addCalendarDays(today, -90)),
    calendarYear: sumAfter(`${year - 1}-12-31`),
    last12Months: sumEntries(recentEntries),
  };
}
