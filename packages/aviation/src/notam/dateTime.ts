import { DAY_MS, MINUTE_MS } from '../time/format';

const MONTH_CODES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
export const MONTH_PATTERN = MONTH_CODES.join('|');

/** Two-digit years from this value belong to the 20th century. */
const CENTURY_PIVOT = 90;

const COMPACT_TIME = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)$/;
const ISO_TIME = /^(\d{4})-(\d\d)-(\d\d)[\sT]+(\d\d):(\d\d)(?::\d\d)?$/;
const DAY_FIRST_TIME = /^(\d\d?)[\s/-]+(\d\d|[A-Z]{3})[\s/-]+(\d{4}|\d\d)\s+(\d\d):?(\d\d)(?::\d\d)?$/;
const YEAR_LAST_TIME = /^(\d\d?)\s+([A-Z]{3})\s+(\d\d):(\d\d)\s+(\d{4})$/;

type Field = string | number | undefined;

/** Returns the one-based month for "03" or "MAR", and NaN for any other text. */
function parseMonth(text: Field): number {
  return Number(text) || MONTH_CODES.indexOf(String(text)) + 1 || NaN;
}

/** Returns undefined for an impossible date or time. 24:00 is midnight at the end of the day. */
function createTime(year: Field, month: Field, day: Field, hour: Field, minute: Field): Date | undefined {
  const yearNumber = Number(year);
  const century = yearNumber >= 100 ? 0 : yearNumber >= CENTURY_PIVOT ? 1900 : 2000;
  const monthIndex = parseMonth(month) - 1;
  const minuteOfDay = Number(hour) * 60 + Number(minute);
  const dayMs = Date.UTC(century + yearNumber, monthIndex, Number(day));
  const isInMonth = Number(day) >= 1 && dayMs < Date.UTC(century + yearNumber, monthIndex + 1, 1);
  const isValid = monthIndex < 12 && isInMonth && Number(minute) < 60 && minuteOfDay <= 24 * 60;
  return isValid ? new Date(dayMs + minuteOfDay * MINUTE_MS) : undefined;
}

/**
 * Parses a UTC time in any of the forms "2603020600", "2026-03-02 06:00", "02 03 2026 06:00",
 * "02 MAR 2026 06:00", "02-MAR-26 0600" and "02 MAR 06:00 2026".
 */
export function parseNotamTime(text: string): Date | undefined {
  const yearFirst = COMPACT_TIME.exec(text) ?? ISO_TIME.exec(text);
  if (yearFirst) return createTime(yearFirst[1], yearFirst[2], yearFirst[3], yearFirst[4], yearFirst[5]);
  const dayFirst = DAY_FIRST_TIME.exec(text);
  if (dayFirst) return createTime(dayFirst[3], dayFirst[2], dayFirst[1], dayFirst[4], dayFirst[5]);
  const yearLast = YEAR_LAST_TIME.exec(text);
  if (yearLast) return createTime(yearLast[5], yearLast[2], yearLast[1], yearLast[3], yearLast[4]);
  return undefined;
}

/**
 * Resolves `monthDayTime` ("MMDDhhmm" or "MAR 02 0600") to its latest occurrence that is at most two days
 * after `referenceTime`: an observation is never in the future, and a report lasts a day at most.
 */
export function parseYearlessTime(monthDayTime: string, referenceTime: Date | undefined): Date | undefined {
  const match = /^(\d\d|[A-Z]{3})\s*(\d\d)\s*(\d\d)(\d\d)$/.exec(monthDayTime);
  if (!match || !referenceTime) return undefined;
  const latestTime = new Date(referenceTime.getTime() + 2 * DAY_MS);
  const year = latestTime.getUTCFullYear();
  return [year, year - 1]
    .map((candidateYear) => createTime(candidateYear, match[1], match[2], match[3], match[4]))
    .find((time) => time !== undefined && time <= latestTime);
}
