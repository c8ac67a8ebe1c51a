import ICAL from 'ical.js';

import { DAY_MS } from '../../time';
import { type EventDefinition, getUtcMs } from './eventDefinition';
import { createFloatingIcalTime } from './timeZones';
import type { CalendarEvent } from './types';

type Recur = InstanceType<typeof ICAL.Recur>;

export const MAX_OCCURRENCE_COUNT = 1000;
const MAX_INTERVAL = 366;

// ical.js never returns from some other combinations, such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
const SUPPORTED_RULE_PARTS: Record<string, string[]> = {
  DAILY: ['', 'BYDAY'],
  WEEKLY: ['', 'BYDAY'],
  MONTHLY: ['', 'BYDAY', 'BYMONTHDAY'],
  YEARLY: [''],
};

function isSupportedRule(rule: Recur): boolean {
  const partNames = Object.keys(rule.parts).join();
  const staysOnOneWeekday = rule.freq === 'DAILY' && partNames === 'BYDAY' && rule.interval % 7 === 0;
  const hasSupportedParts = SUPPORTED_RULE_PARTS[rule.freq]?.includes(partNames) ?? false;
  const hasOrdinalWeekday = rule.freq !== 'MONTHLY' && /\d/.test(rule.parts.BYDAY?.join() ?? '');
  return hasSupportedParts && !staysOnOneWeekday && !hasOrdinalWeekday && rule.interval <= MAX_INTERVAL;
}

/** Returns the last start that UNTIL allows, in epoch milliseconds. */
function getUntilMs(until: NonNullable<Recur['until']>, event: CalendarEvent): number {
  const untilMs = until.toUnixTime() * 1000;
  if (until.zone === ICAL.Timezone.utcTimezone && event.start.kind !== 'date') return untilMs;
  return event.start.convertToUtc(until.isDate ? untilMs + DAY_MS - 1 : untilMs);
}

function listRuleStarts(ruleData: unknown, event: CalendarEvent, horizonMs: number): number[] | undefined {
  const rule = ICAL.Recur.fromData(ruleData as Parameters<typeof ICAL.Recur.fromData>[0]);
  if (!isSupportedRule(rule) || (rule.count ?? 0) > MAX_OCCURRENCE_COUNT) return undefined;
  const lastStartMs = rule.until ? getUntilMs(rule.until, event) : rule.count ? Infinity : horizonMs;
  // The iterator runs on wall clock time, and would compare a UTC UNTIL without converting it.
  rule.until = null;

  const wallClockStarts: number[] = [];
  const iterator = rule.iterator(createFloatingIcalTime(event.start.wallClockMs));
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wallClockMs = time.toUnixTime() * 1000;
    if (event.start.convertToUtc(wallClockMs) > lastStartMs) break;
    if (wallClockStarts.push(wallClockMs) > MAX_OCCURRENCE_COUNT) return undefined;
  }
  return wallClockStarts.length > 0 ? wallClockStarts : undefined;
}

function listWallClockStarts(definition: EventDefinition, horizonMs: number): number[] | undefined {
  const { event, recurrenceRule } = definition;
  if (!recurrenceRule) return [event.start.wallClockMs];
  try {
    return listRuleStarts(recurrenceRule[3], event, horizonMs);
  } catch {
    return undefined;
  }
}

/** Returns the UID of one occurrence, which a RECURRENCE-ID override shares with the occurrence it replaces. */
export function getOccurrenceUid(uid: string | null, startMs: number): string | null {
  return uid && `${uid}#${startMs}`;
}

function moveEvent(event: CalendarEvent, start: CalendarEvent['start']): CalendarEvent {
  const startMs = getUtcMs(start);
  const shiftMs =
    start.kind === event.start.kind ? start.wallClockMs - event.start.wallClockMs : startMs - event.startMs;
  const end = { ...event.end, wallClockMs: event.end.wallClockMs + shiftMs };
  return { ...event, uid: getOccurrenceUid(event.uid, startMs), start, end, startMs, endMs: getUtcMs(end) };
}

/**
 * Returns the occurrences of an event with RRULE or RDATE, or undefined for a rule that is not supported.
 * A rule without COUNT or UNTIL is expanded up to `horizonMs`.
 */
export function expandRecurrence(
  definition: EventDefinition,
  horizonMs: number,
): CalendarEvent[] | undefined {
  const { event, additionalStarts, excludedStarts } = definition;
  const ruleStarts = listWallClockStarts(definition, horizonMs)?.map((wallClockMs) => ({
    ...event.start,
    wallClockMs,
  }));
  if (!ruleStarts) return undefined;
  const excludedTimes = new Set(excludedStarts.map(getUtcMs));
  const excludedDays = new Set(
    excludedStarts.filter(({ kind }) => kind === 'date').map(({ wallClockMs }) => wallClockMs / DAY_MS),
  );
  return [...ruleStarts, ...additionalStarts]
    .filter(
      (start) =>
        !excludedTimes.has(getUtcMs(start)) && !excludedDays.has(Math.floor(start.wallClockMs / DAY_MS)),
    )
    .map((start) => moveEvent(event, start));
}
