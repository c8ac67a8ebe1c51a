import { DAY_MS, MINUTE_MS } from '../time/format';

const MONTH_CODES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
export const MONTH_PATTERN = MONTH_CODES.join('|');

/** Two-digit years from this value belong to the 20th century. */
const CENTURY_PIVOT = 90;

const COMPACT_TIME = /^\d{10}$/;
const ISO_TIME = /^(\d{4})-(\d\d)-(\d\d)[\sT]+(\d\d:\d\d)(?::\d\d)?$/;
const DAY_FIRST_TIME = /^(\d\d?)[\s/-]+(\d\d|[A-Z]{3})[\s/-]+(\d{4}|\d\d)\s+(\d\d:?\d\d)(?::\d\d)?$/;
const YEAR_LAST_TIME = /^(\d\d?)\s+([A-Z]{3})\s+(\d\d:\d\d)\s+(\d{4})$/;

/** Returns the one-based month for "03" or "MAR", and 0 for any other text. */
function parseMonth(text = ''): number {
  return Number(text) || MONTH_CODES.indexOf(text) + 1;
}

/** `clock` is hhmm as a number, where 2400 ends the day. Returns undefined for an impossible date or time. */
function createTime(year: number, month: number, day: number, clock: number): Date | undefined {
  if (month < 1 || month > 12 || day < 1 || clock > 2400 || clock % 100 > 59) return undefined;
  const fullYear = year >= 100 ? year : year + (year >= CENTURY_PIVOT ? 1900 : 2000);
  const dayMs = Date.UTC(fullYear, month - 1, day);
  if (day > 28 && dayMs >= Date.UTC(fullYear, month, 1)) return undefined;
  return new Date(dayMs + (Math.floor(clock / 100) * 60 + (clock % 100)) * MINUTE_MS);
}

function parseTimeFields(year?: string, month?: string, day?: string, clock = ''): Date | undefined {
  return createTime(Number(year), parseMonth(month), Number(day), Number(clock.replace(':', '')));
}

function parseCompactTime(digits: string): Date | undefined {
  const value = Number(digits);
  return createTime(
    Math.floor(value / 1e8),
    Math.floor(value / 1e6) % 100,
    Math.floor(value / 1e4) % 100,
    value % 1e4,
  );
}

/**
 * Parses a UTC time in any of the forms "2603020600", "2026-03-02 06:00", "02 03 2026 06:00",
 * "02 MAR 2026 06:00", "02-MAR-26 0600" and "02 MAR 06:00 2026".
 */
export function parseNotamTime(text: string): Date | undefined {
  if (COMPACT_TIME.test(text)) return parseCompactTime(text);
  const dayFirst = DAY_FIRST_TIME.exec(text);
  if (dayFirst) return parseTimeFields(dayFirst[3], dayFirst[2], dayFirst[1], dayFirst[4]);
  const yearFirst = ISO_TIME.exec(text);
  if (yearFirst) return parseTimeFields(yearFirst[1], yearFirst[2], yearFirst[3], yearFirst[4]);
  const yearLast = YEAR_LAST_TIME.exec(text);
  return yearLast ? parseTimeFields(yearLast[4], yearLast[2], yearLast[1], yearLast[3]) : undefined;
}

/**
 * Resolves `monthDayTime` ("MMDDhhmm" or "MAR 02 0600") to its latest occurrence that is at most two days
 * after `referenceTime`: an observation is never in the future, and a report lasts a day at most.
 */
export function parseYearlessTime(monthDayTime: string, referenceTime: Date | undefined): Date | undefined {
  const match = /^(\d\d|[A-Z]{3})\s*(\d\d)\s*(\d{4})$/.exec(monthDayTime);
  if (!match || !referenceTime) return undefined;
  const latestTime = new Date(referenceTime.getTime() + 2 * DAY_MS);
  const year = latestTime.getUTCFullYear();
  return [year, year - 1]
    .map((candidateYear) => parseTimeFields(String(candidateYear), match[1], match[2], match[3]))
    .find((time) => time !== undefined && time <= latestTime);
}
