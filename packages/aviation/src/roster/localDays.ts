import { findAirport } from '../airports';
import { addCalendarDays, type CalendarDate, createZonedTime, DAY_MS, getLocalTime } from '../time';
import type { DutyPeriod } from './duty';

export interface LocalDateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Returns the IANA zone of an airport, or UTC when `code` is absent or unknown. */
export function getAirportTimeZone(code: string | null | undefined): string {
  return (code ? findAirport(code)?.timeZone : undefined) ?? 'UTC';
}

/** Returns the period from the local midnight before `firstDate` to the one after `lastDate`. */
export function createAllDayPeriod(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  timeZone: string,
): DutyPeriod {
  return {
    reportAt: createZonedTime(firstDate, 0, timeZone),
    endAt: createZonedTime(addCalendarDays(lastDate, 1), 0, timeZone),
  };
}

/** Returns the first and the last local date that a period touches. */
export function getLocalDateRange({ reportAt, endAt }: DutyPeriod, timeZone: string): LocalDateRange {
  return {
    firstDate: getLocalTime(reportAt, timeZone).date,
    lastDate: getLocalTime(new Date(endAt.getTime() - 1), timeZone).date,
  };
}

export function countWholeDays({ reportAt, endAt }: DutyPeriod): number {
  return Math.max(1, Math.round((endAt.getTime() - reportAt.getTime()) / DAY_MS));
}

/**
 * Returns the dates of a period of whole days. It starts at the nearest local midnight, because its own
 * midnights can be those of UTC or of an earlier home base.
 */
export function getWholeDayRange(period: DutyPeriod, timeZone: string): LocalDateRange {
  const firstDate = getLocalTime(new Date(period.reportAt.getTime() + DAY_MS / 2), timeZone).date;
  return { firstDate, lastDate: addCalendarDays(firstDate, countWholeDays(period) - 1) };
}
