export type SkipReason =
  | 'cancelled'
  | 'superseded'
  | 'duplicate'
  | 'hotel'
  | 'transport'
  | 'rest'
  | 'office'
  | 'pairing_with_sectors'
  | 'pairing_without_times'
  | 'unmatched_marker'
  | 'invalid_times'
  | 'unsupported_recurrence'
  | 'truncated';

export interface SkippedEvent {
  summary: string;
  /** Null when the event has no readable start. */
  startAt: Date | null;
  reason: SkipReason;
}

/** Converts a wall clock reading, encoded as if it were UTC, to epoch milliseconds. */
export type ZoneConverter = (wallClockMs: number) => number;

/** A DATE or DATE-TIME property value. */
export interface CalendarTime {
  wallClockMs: number;
  /** A time with a TZID that cannot be resolved is `floating`. */
  kind: 'date' | 'utc' | 'zoned' | 'floating';
  convertToUtc: ZoneConverter;
}

/** One occurrence of a VEVENT. */
export interface CalendarEvent {
  uid: string | null;
  summary: string;
  location: string;
  description: string;
  categories: string;
  start: CalendarTime;
  end: CalendarTime;
  startMs: number;
  endMs: number;
}

export function createSkippedEvent(event: CalendarEvent, reason: SkipReason): SkippedEvent {
  return { summary: event.summary, startAt: new Date(event.startMs), reason };
}
