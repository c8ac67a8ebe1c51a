import ICAL from 'ical.js';

import { DAY_MS } from '../../time';
import type { CalendarProperty, EventComponent } from './components';
import { convertFromUtc } from './timeZones';
import type { CalendarEvent, CalendarTime, ZoneConverter } from './types';

export interface ZoneConverters {
  /** Applies to times without a zone. */
  floating: ZoneConverter;
  /** Applies to dates. */
  home: ZoneConverter;
  resolveTzid: (tzid: string) => ZoneConverter | undefined;
}

/** A VEVENT before its recurrence is expanded. */
export interface EventDefinition {
  event: CalendarEvent;
  isCancelled: boolean;
  sequence: number;
  lastModified: string;
  /** The start of the occurrence that this event replaces. */
  recurrenceIdMs: number | null;
  recurrenceRule: CalendarProperty | undefined;
  additionalStarts: CalendarTime[];
  excludedStarts: CalendarTime[];
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2100;
const MAX_EVENT_DURATION_MS = 366 * DAY_MS;
const MAX_SHORT_TEXT_LENGTH = 500;
const MAX_DESCRIPTION_LENGTH = 20_000;
const MAX_UID_LENGTH = 200;
// RFC 5545 forbids these in text, and the server rejects a whole import for one.
const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f]/g;
// jCal renders a date that lacks VALUE=DATE as "2027-03-12T::".
const JCAL_TIME = /^(\d{4})-(\d\d)-(\d\d)(?:T(?:(\d\d):(\d\d):(?:\d\d)?(Z)?|::))?$/;

/** Returns the text values of all properties called `name`, one a line. */
export function getText(component: EventComponent, name: string, maxLength = MAX_SHORT_TEXT_LENGTH): string {
  const properties = component.properties.get(name);
  if (!properties) return '';
  return properties
    .map((property) => property.slice(3).join(' '))
    .join('\n')
    .replace(CONTROL_CHARACTERS, ' ')
    .slice(0, maxLength)
    .trim();
}

function readTime(value: unknown, tzid: string | undefined, zones: ZoneConverters): CalendarTime | undefined {
  const match = typeof value === 'string' ? JCAL_TIME.exec(value) : null;
  if (!match) return undefined;
  const year = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const dateMs = Date.UTC(year, monthIndex, Number(match[3]));
  const isValidDate = year >= MIN_YEAR && year <= MAX_YEAR && new Date(dateMs).getUTCMonth() === monthIndex;
  if (!isValidDate || hour > 24 || minute > 59) return undefined;

  const wallClockMs = Date.UTC(year, monthIndex, Number(match[3]), hour, minute);
  if (match[4] === undefined) return { wallClockMs, kind: 'date', convertToUtc: zones.home };
  if (match[6]) return { wallClockMs, kind: 'utc', convertToUtc: convertFromUtc };
  const convertToUtc = tzid ? zones.resolveTzid(tzid) : undefined;
  if (convertToUtc) return { wallClockMs, kind: 'zoned', convertToUtc };
  return { wallClockMs, kind: 'floating', convertToUtc: zones.floating };
}

function readTimes(component: EventComponent, name: string, zones: ZoneConverters): CalendarTime[] {
  const times: CalendarTime[] = [];
  for (const property of component.properties.get(name) ?? []) {
    for (const value of property.slice(3)) {
      const time = readTime(value, property[1].tzid, zones);
      if (time) times.push(time);
    }
  }
  return times;
}

function readDurationMs(text: string): number | undefined {
  try {
    return ICAL.Duration.fromString(text).toSeconds() * 1000;
  } catch {
    return undefined;
  }
}

function readEnd(
  component: EventComponent,
  start: CalendarTime,
  zones: ZoneConverters,
): CalendarTime | undefined {
  if (component.properties.has('dtend')) return readTimes(component, 'dtend', zones)[0];
  if (!component.properties.has('duration')) return start;
  const durationMs = readDurationMs(getText(component, 'duration'));
  if (durationMs === undefined || Math.abs(durationMs) > MAX_EVENT_DURATION_MS) return undefined;
  if (start.kind === 'date') return { ...start, wallClockMs: start.wallClockMs + durationMs };
  // Hours and minutes are elapsed time, also across a daylight-saving change.
  return { wallClockMs: getUtcMs(start) + durationMs, kind: 'utc', convertToUtc: convertFromUtc };
}

export function getUtcMs(time: CalendarTime): number {
  return time.convertToUtc(time.wallClockMs);
}

/** Returns undefined when the event's start or end is absent, malformed or out of range. */
export function readEventDefinition(
  component: EventComponent,
  zones: ZoneConverters,
): EventDefinition | undefined {
  const start = readTimes(component, 'dtstart', zones)[0];
  const statedEnd = start && readEnd(component, start, zones);
  if (!start || !statedEnd || statedEnd.wallClockMs - start.wallClockMs > MAX_EVENT_DURATION_MS)
    return undefined;
  const isSingleDate = start.kind === 'date' && statedEnd.wallClockMs === start.wallClockMs;
  const end = isSingleDate ? { ...start, wallClockMs: start.wallClockMs + DAY_MS } : statedEnd;
  const recurrenceId = readTimes(component, 'recurrence-id', zones)[0];

  return {
    event: {
      uid: getText(component, 'uid', MAX_UID_LENGTH) || null,
      summary: getText(component, 'summary'),
      location: getText(component, 'location'),
      description: getText(component, 'description', MAX_DESCRIPTION_LENGTH),
      categories: getText(component, 'categories'),
      start,
      end,
      startMs: getUtcMs(start),
      endMs: getUtcMs(end),
    },
    isCancelled: /^CANCELL?ED$/i.test(getText(component, 'status')),
    sequence: Number(getText(component, 'sequence')) || 0,
    lastModified: getText(component, 'last-modified'),
    recurrenceIdMs: recurrenceId ? getUtcMs(recurrenceId) : null,
    recurrenceRule: component.properties.get('rrule')?.[0],
    additionalStarts: readTimes(component, 'rdate', zones),
    excludedStarts: readTimes(component, 'exdate', zones),
  };
}
