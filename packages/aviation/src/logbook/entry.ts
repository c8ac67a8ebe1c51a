import type { Position } from '../airports';
import { calculateNightMinutes, isNight } from '../calculators';
import { calculateElapsedMinutes, DAY_MIN } from '../roster/elapsedTime';
import { createUtcTime, DAY_MS, getUtcCalendarDate, MINUTE_MS, type CalendarDate } from '../time';

export const PILOT_ROLES = ['pic', 'copilot', 'dual'] as const;

export type PilotRole = (typeof PILOT_ROLES)[number];

export const PILOT_ROLE_LABELS: Record<PilotRole, string> = { pic: 'PIC', copilot: 'Co-pilot', dual: 'Dual' };

/** Times stay ISO 8601 strings in UTC, so that a long logbook needs no conversion. */
export interface LogEntry {
  id: string;
  /** The roster sector that this entry logs. */
  sectorId: string | null;
  /** The UTC date of `offBlock`. */
  date: CalendarDate;
  aircraftType: string;
  registration: string;
  dep: string;
  arr: string;
  offBlock: string;
  onBlock: string;
  blockMin: number;
  nightMin: number;
  isNightOverridden: boolean;
  role: PilotRole;
  picName: string;
  landingsDay: number;
  landingsNight: number;
  remarks: string;
}

export interface BlockTimes {
  offBlock: Date;
  onBlock: Date;
  blockMin: number;
}

/** "14:30" from an entry's `offBlock` or `onBlock`. */
export function getEntryClock(isoTime: string): string {
  return isoTime.slice(11, 16);
}

/** Formats `time` as the API does, without milliseconds, so that equal times are equal strings. */
export function formatEntryTime(time: Date): string {
  return `${time.toISOString().slice(0, 19)}Z`;
}

/**
 * `offMinute` and `onMinute` count from 00:00 UTC. An earlier `onMinute` is on the next day. Equal minutes
 * give a block time of 0, or of 24 hours with `isFullDay`.
 */
export function resolveBlockTimes(
  date: CalendarDate,
  offMinute: number,
  onMinute: number,
  isFullDay = false,
): BlockTimes {
  const blockMin = calculateElapsedMinutes(offMinute, onMinute) ?? (isFullDay ? DAY_MIN : 0);
  return {
    offBlock: createUtcTime(date, offMinute),
    onBlock: createUtcTime(date, offMinute + blockMin),
    blockMin,
  };
}

/** Returns the date on which `minuteOfDay` UTC is nearest to `reference`, for a delay past midnight. */
export function findNearestDate(reference: Date, minuteOfDay: number): CalendarDate {
  const midnightMs = Math.round((reference.getTime() - minuteOfDay * MINUTE_MS) / DAY_MS) * DAY_MS;
  return getUtcCalendarDate(new Date(midnightMs));
}

export function calculateNightDetails(
  departure: Position,
  arrival: Position,
  { offBlock, onBlock }: BlockTimes,
): { nightMin: number; isNightLanding: boolean } {
  return {
    nightMin: calculateNightMinutes({ departure, arrival, offBlock, onBlock }),
    isNightLanding: isNight(onBlock, arrival),
  };
}

/** Entries that only touch, where one ends as the other starts, do not overlap. */
export function findOverlappingEntries<Entry extends LogEntry>(
  entry: LogEntry,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter(
    (other) => other.offBlock < entry.onBlock && entry.offBlock < other.onBlock && other.id !== entry.id,
  );
}
