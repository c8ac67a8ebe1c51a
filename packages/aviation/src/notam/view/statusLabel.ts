import { getUtcCalendarDate } from '../../time/calendarDate';
import {
  DAY_MS,
  formatApproximateDuration,
  formatUtcDateTime,
  formatUtcDayMonth,
  formatUtcTime,
} from '../../time/format';
import type { TimeInterval } from '../schedule/types';
import { getNotamStatus, isSupersededAt, listActiveIntervals } from '../status';
import type { DecodedNotam, NotamStatus } from '../types';

export interface NotamStatusLabel {
  status: NotamStatus;
  /** For example "In force until 18:00Z" or "Starts in 3 h". */
  label: string;
}

const LOOKAHEAD_DAYS = 14;

/** Omits the date when it is that of `at`, and the year when it is that of `at`. */
function formatTimeRelativeTo(time: Date, at: Date): string {
  if (getUtcCalendarDate(time) === getUtcCalendarDate(at)) return formatUtcTime(time);
  const isSameYear = time.getUTCFullYear() === at.getUTCFullYear();
  return isSameYear ? `${formatUtcDayMonth(time)} ${formatUtcTime(time)}` : formatUtcDateTime(time);
}

function createLookahead(start: Date): TimeInterval {
  return { start, end: new Date(start.getTime() + LOOKAHEAD_DAYS * DAY_MS) };
}

function formatTimeUntil(time: Date, at: Date): string {
  return formatApproximateDuration(time.getTime() - at.getTime());
}

function describeActive(notam: DecodedNotam, at: Date): string {
  if (notam.schedule) {
    const window = createLookahead(at);
    const periodEnd = listActiveIntervals(notam, window)?.[0]?.end;
    if (!periodEnd || periodEnd >= window.end) return 'In force';
    return `In force until ${formatTimeRelativeTo(periodEnd, at)}`;
  }
  if (notam.isPermanent) return 'In force, permanent';
  if (!notam.validTo) return 'In force until further notice';
  if (at > notam.validTo) return 'In force, estimated end has passed';
  return `In force until ${formatTimeRelativeTo(notam.validTo, at)}${notam.isEndEstimated ? ' (estimated)' : ''}`;
}

function describeInactive(notam: DecodedNotam, at: Date): string {
  const nextStart = listActiveIntervals(notam, createLookahead(at))?.[0]?.start;
  return nextStart
    ? `Not in force, next in ${formatTimeUntil(nextStart, at)}`
    : 'Not in force, outside its schedule';
}

function describeUpcoming(notam: DecodedNotam, at: Date): string {
  const validFrom = notam.validFrom ?? at;
  const firstStart = listActiveIntervals(notam, createLookahead(validFrom))?.[0]?.start ?? validFrom;
  return `Starts in ${formatTimeUntil(firstStart, at)}`;
}

function describeExpired(notam: DecodedNotam, at: Date): string {
  if (notam.action === 'cancel') return 'Cancellation';
  if (isSupersededAt(notam, at)) {
    const verb = notam.supersededBy?.action === 'cancel' ? 'Cancelled' : 'Replaced';
    return `${verb} by ${notam.supersededBy?.id ?? 'a later report'}`;
  }
  return `Ended ${formatTimeRelativeTo(notam.validTo ?? at, at)}`;
}

function describeUnknown(notam: DecodedNotam): string {
  if (!notam.validFrom && !notam.validTo) return 'Dates unknown';
  return notam.schedule ? 'Check the schedule' : 'Check the dates';
}

const DESCRIBERS: Record<NotamStatus, (notam: DecodedNotam, at: Date) => string> = {
  active: describeActive,
  inactive: describeInactive,
  upcoming: describeUpcoming,
  expired: describeExpired,
  unknown: describeUnknown,
};

export function describeNotamStatus(notam: DecodedNotam, at: Date): NotamStatusLabel {
  const status = getNotamStatus(notam, at);
  return { status, label: DESCRIBERS[status](notam, at) };
}
