// This build needs no Intl. The smaller builds silently apply one fixed offset outside their range of years.
import moment from 'moment-timezone/builds/moment-timezone-with-data';

import { type CalendarDate, createUtcTime, getUtcCalendarDate } from './calendarDate';
import { DAY_MS, formatDuration, formatUtcClock, MINUTE_MS } from './format';

export interface LocalTime {
  date: CalendarDate;
  minuteOfDay: number;
}

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA zone name`);
  return zone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  // moment-timezone looks names up in a plain object, where "constructor" would be found.
  return !(timeZone.toLowerCase() in Object.prototype) && moment.tz.zone(timeZone) !== null;
}

/** Minutes east of UTC at `time`. Like every function below, throws a RangeError for an unknown zone. */
export function getUtcOffsetMinutes(time: Date, timeZone: string): number {
  return 0 - getZone(timeZone).utcOffset(time.getTime());
}

/** Returns a Date whose UTC fields equal the zone's wall clock at `time`, for use with the UTC formatters. */
export function shiftToWallClock(time: Date, timeZone: string): Date {
  return new Date(time.getTime() + getUtcOffsetMinutes(time, timeZone) * MINUTE_MS);
}

export function getLocalTime(time: Date, timeZone: string): LocalTime {
  const wallClock = shiftToWallClock(time, timeZone);
  return {
    date: getUtcCalendarDate(wallClock),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}

/**
 * Returns the function that converts a wall-clock time, encoded as if it were UTC, to epoch milliseconds. As in
 * RFC 5545, a repeated time is its first occurrence, and a skipped time uses the offset from before the change.
 */
export function createZoneConverter(timeZone: string): (wallClockMs: number) => number {
  const zone = getZone(timeZone);
  // `zone.parse` gives the same result, but scans every transition; `zone.utcOffset` is a binary search.
  return (wallClockMs) => {
    const earlierOffsetMin = zone.utcOffset(wallClockMs - DAY_MS);
    const laterOffsetMin = zone.utcOffset(wallClockMs + DAY_MS);
    const isValidOffset = (offsetMin: number): boolean =>
      zone.utcOffset(wallClockMs + offsetMin * MINUTE_MS) === offsetMin;
    const isAfterChange =
      earlierOffsetMin !== laterOffsetMin &&
      !isValidOffset(earlierOffsetMin) &&
      isValidOffset(laterOffsetMin);
    return wallClockMs + (isAfterChange ? laterOffsetMin : earlierOffsetMin) * MINUTE_MS;
  };
}

/** Returns the instant of a wall-clock time, by the rules of `createZoneConverter`. */
export function createZonedTime(date: CalendarDate, minuteOfDay: number, timeZone: string): Date {
  return new Date(createZoneConverter(timeZone)(createUtcTime(date, minuteOfDay).getTime()));
}

/** "15:30" */
export function formatLocalClock(time: Date, timeZone: string): string {
  return formatUtcClock(shiftToWallClock(time, timeZone));
}

/** "UTC", "UTC+2" or "UTC−3:30" */
export function formatUtcOffset(time: Date, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(time, timeZone);
  if (offsetMinutes === 0) return 'UTC';
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${formatDuration(Math.abs(offsetMinutes)).replace(':00', '')}`;
}
