import { DAY_MS, formatUtcDate, MINUTE_MS } from './format';

/** A date without a time or a zone, as YYYY-MM-DD. */
export type CalendarDate = string;

export function getUtcCalendarDate(time: Date): CalendarDate {
  return time.toISOString().slice(0, 10);
}

/** Returns the instant that is `minuteOfDay` minutes after 00:00 UTC on `date`. */
export function createUtcTime(date: CalendarDate, minuteOfDay = 0): Date {
  return new Date(Date.parse(`${date}T00:00:00Z`) + minuteOfDay * MINUTE_MS);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcCalendarDate(new Date(createUtcTime(date).getTime() + dayCount * DAY_MS));
}

/** "2 Mar 2026" */
export function formatCalendarDate(date: CalendarDate): string {
  return formatUtcDate(createUtcTime(date));
}

/** Parses "1430" or "14:30" into minutes after midnight; returns null for any other text. */
export function parseClockTime(text: string): number | null {
  const match = /^([01]\d|2[0-3]):?([0-5]\d)$/.exec(text.trim());
  return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}

/**
 * Formats the digits typed so far as a prefix of "hh:mm". A first digit above 2 gets a leading zero.
 * Returns null when no time starts with those digits.
 */
export function maskClockTime(text: string): string | null {
  const digits = text.replace(/\D/g, '').replace(/^[3-9]/, '0$&');
  if (parseClockTime(digits.padEnd(4, '0')) === null) return null;
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}
