import type { SkippedEvent } from '../calendar/types';
import type { DutyDetails, DutyPeriod } from '../duty';

export type ImportWarning =
  'no_route' | 'unknown_airport' | 'estimated_sector_times' | 'implausible_block_time';

export interface ParsedDuty extends DutyDetails {
  /** The UID of the duty's first event. */
  importUid: string | null;
  /** Derived from the duty's content, so it is the same in every export and on every device. */
  importKey: string;
  warnings: ImportWarning[];
}

export type UnkeyedDuty = Omit<ParsedDuty, 'importKey'>;

export interface RosterOptions {
  /** The IANA zone of times that state none, or `AIRPORT_LOCAL_TIME`. */
  floatingTimeZone: string;
  /** The IANA zone whose days all-day duties span. Defaults to `floatingTimeZone`. */
  homeTimeZone?: string;
}

export interface ParsedRoster {
  /** In chronological order. */
  duties: ParsedDuty[];
  skippedEvents: SkippedEvent[];
  /** From the start of the first duty or cancelled event to the end of the last; null without either. */
  range: DutyPeriod | null;
  /** The result depends on `floatingTimeZone`. */
  hasFloatingTimes: boolean;
  /** The file labels its times with one zone, but the flights are only possible in airport local time. */
  hasMislabelledZone: boolean;
}
