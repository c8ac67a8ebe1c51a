import { findAirport } from '../airports';
import { addCalendarDays, type CalendarDate, createZonedTime, getLocalTime } from '../time';
import type { DutyPeriod } from './duty';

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
export function getLocalDateRange(
  { reportAt, endAt }: DutyPeriod,
  timeZone: string,
): { firstDate: CalendarDate; lastDate: CalendarDate } {
  return {
    firstDate: getLocalTime(reportAt, timeZone).date,
    lastDate: getLocalTime(new Date(endAt.getTime() - 1), timeZone).date,
  };
}
