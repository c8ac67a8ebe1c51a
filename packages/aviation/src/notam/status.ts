import { findNotamPosition } from './location';
import { listScheduleIntervals } from './schedule/intervals';
import type { TimeInterval } from './schedule/types';
import type { DecodedNotam, NotamStatus } from './types';

function usesSunEvents({ schedule }: DecodedNotam): boolean {
  const periods = schedule?.rules.flatMap((rule) => rule.periods) ?? [];
  return periods.some(({ start, end }) => start.sunEvent ?? end.sunEvent);
}

export function isSupersededAt({ supersededBy }: DecodedNotam, at: Date): boolean {
  return supersededBy !== undefined && (supersededBy.at === undefined || supersededBy.at <= at);
}

/**
 * Returns the periods within `window` during which the validity and the schedule of `notam` both apply.
 * Returns undefined when the schedule cannot be evaluated.
 */
export function listActiveIntervals(notam: DecodedNotam, window: TimeInterval): TimeInterval[] | undefined {
  const { validFrom, validTo, isEndEstimated, schedule } = notam;
  const start = validFrom && validFrom > window.start ? validFrom : window.start;
  const end = validTo && !isEndEstimated && validTo < window.end ? validTo : window.end;
  if (start > end) return [];
  if (!schedule) return [{ start, end }];
  if (!schedule.isParsed) return undefined;
  const position = usesSunEvents(notam) ? findNotamPosition(notam) : undefined;
  return listScheduleIntervals(schedule.rules, { start, end }, position);
}

/**
 * Returns the status of `notam` at `at`; both ends of a period count as active. `inactive` means within the
 * validity but outside the schedule. A cancellation and the notice that it cancels are both `expired`.
 */
export function getNotamStatus(notam: DecodedNotam, at: Date): NotamStatus {
  const { validFrom, validTo, schedule } = notam;
  if (notam.action === 'cancel' || isSupersededAt(notam, at)) return 'expired';
  if (validFrom && at < validFrom) return 'upcoming';
  const isPastEnd = validTo !== undefined && at > validTo;
  if (isPastEnd && !notam.isEndEstimated) return 'expired';

  const hasStart = validFrom !== undefined || notam.isImmediate;
  const hasEnd = validTo !== undefined || notam.isPermanent || notam.isUntilFurtherNotice;
  if (!hasStart || !hasEnd) return 'unknown';
  // A list of dates says nothing about the time after an estimated end.
  if (isPastEnd && schedule?.rules.some((rule) => rule.days.dates.length > 0)) return 'unknown';
  const intervals = listActiveIntervals(notam, { start: at, end: at });
  if (!intervals) return 'unknown';
  return intervals.length > 0 ? 'active' : 'inactive';
}
