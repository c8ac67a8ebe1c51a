import {
  formatDuration,
  formatUtcClock,
  formatUtcTime,
  getEntryClock,
  getMinutesBetween,
  getUtcCalendarDate,
  groupByMonth,
  PILOT_ROLE_LABELS,
  searchLogEntries,
  sumEntries,
  type CalendarDate,
  type LogEntry,
} from '@downroute/aviation';
import { formatCount } from '../roster/dutyText';
import type { RosterSector } from './rosterSectors';

export interface MonthSection<Item> {
  title: string;
  detail: string;
  items: readonly Item[];
}

/** One flight in a list: a log entry, or a roster sector that can be logged. */
export interface FlightSummary {
  date: CalendarDate;
  dep: string;
  arr: string;
  detail: string;
  blockMin: number;
  /** "09:00–11:45Z" */
  times: string;
}

/** Returns the entries that match `query`, newest first. `entries` are oldest first. */
export function listEntryMonths(entries: readonly LogEntry[], query: string): MonthSection<LogEntry>[] {
  return groupByMonth(searchLogEntries(entries, query).slice().reverse()).map(({ title, items }) => ({
    title,
    items,
    detail: `${formatDuration(sumEntries(items).blockMin)} · ${formatCount(items.length, 'flight')}`,
  }));
}

export function summarizeEntry(entry: LogEntry): FlightSummary {
  const { date, dep, arr, blockMin, role, aircraftType, registration } = entry;
  return {
    date,
    dep,
    arr,
    blockMin,
    detail: [PILOT_ROLE_LABELS[role], aircraftType, registration || 'No registration']
      .filter(Boolean)
      .join(' · '),
    times: `${getEntryClock(entry.offBlock)}–${getEntryClock(entry.onBlock)}Z`,
  };
}

/** "LDG" or "3 LDG"; undefined without a landing. */
export function formatLandingBadge({ landingsDay, landingsNight }: LogEntry): string | undefined {
  const landingCount = landingsDay + landingsNight;
  if (landingCount === 0) return undefined;
  return landingCount > 1 ? `${landingCount} LDG` : 'LDG';
}

export function listSectorMonths(
  sectors: readonly RosterSector[],
): MonthSection<FlightSummary & { id: string }>[] {
  // The sectors of overlapping duties interleave.
  const sortedSectors = [...sectors].sort((left, right) => right.std.getTime() - left.std.getTime());
  const summaries = sortedSectors.map(({ id, dep, arr, flightNo, std, sta }) => ({
    id,
    dep,
    arr,
    date: getUtcCalendarDate(std),
    detail: [flightNo, 'Scheduled'].filter(Boolean).join(' · '),
    blockMin: getMinutesBetween(std, sta),
    times: `${formatUtcClock(std)}–${formatUtcTime(sta)}`,
  }));
  return groupByMonth(summaries).map((month) => ({ ...month, detail: `${month.items.length} to log` }));
}
