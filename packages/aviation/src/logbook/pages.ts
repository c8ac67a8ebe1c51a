import type { CalendarDate } from '../time';
import type { LogEntry } from './entry';
import { sumEntries, type LogTotals } from './totals';

export const ENTRIES_PER_PAGE = 12;

export interface Logbook<Entry extends LogEntry = LogEntry> {
  /** Oldest first. */
  entries: readonly Entry[];
  /** The totals before the first entry. */
  broughtForward: LogTotals;
  totals: LogTotals;
  /** At least 1. */
  pageCount: number;
}

export interface LogbookPage {
  /** Starts at 1. */
  number: number;
  entries: readonly LogEntry[];
  pageTotals: LogTotals;
  previousTotals: LogTotals;
  totals: LogTotals;
}

/** Both ends are included. */
export interface LogbookPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

function compareEntries(left: LogEntry, right: LogEntry): number {
  // The id gives simultaneous entries the same order on every device.
  if (left.offBlock === right.offBlock) return left.id < right.id ? -1 : 1;
  return left.offBlock < right.offBlock ? -1 : 1;
}

/** Sorts each month by itself, which takes less than half the comparisons of one sort of a long logbook. */
function sortEntries<Entry extends LogEntry>(entries: readonly Entry[]): Entry[] {
  const entriesByMonth: Record<string, Entry[]> = {};
  entries.forEach((entry) => (entriesByMonth[entry.offBlock.slice(0, 7)] ??= []).push(entry));
  const months = Object.keys(entriesByMonth).sort();
  return months.flatMap((month) => entriesByMonth[month]?.sort(compareEntries) ?? []);
}

export function createLogbook<Entry extends LogEntry>(
  entries: readonly Entry[],
  broughtForward: LogTotals,
): Logbook<Entry> {
  return {
    entries: sortEntries(entries),
    broughtForward,
    totals: sumEntries(entries, broughtForward),
    pageCount: Math.max(1, Math.ceil(entries.length / ENTRIES_PER_PAGE)),
  };
}

/** Returns the entries in `range` as a logbook that brings all earlier experience forward. */
export function selectDateRange(logbook: Logbook, { from, to }: LogbookPeriod): Logbook {
  const earlierTotals = sumEntries(
    logbook.entries.filter(({ date }) => date < from),
    logbook.broughtForward,
  );
  return createLogbook(
    logbook.entries.filter(({ date }) => date >= from && date <= to),
    earlierTotals,
  );
}

function createPage(
  { entries: allEntries }: Logbook,
  pageIndex: number,
  previousTotals: LogTotals,
): LogbookPage {
  const entries = allEntries.slice(pageIndex * ENTRIES_PER_PAGE, (pageIndex + 1) * ENTRIES_PER_PAGE);
  return {
    number: pageIndex + 1,
    entries,
    pageTotals: sumEntries(entries),
    previousTotals,
    totals: sumEntries(entries, previousTotals),
  };
}

export function getLogbookPage(logbook: Logbook, pageIndex: number): LogbookPage {
  const earlierEntries = logbook.entries.slice(0, pageIndex * ENTRIES_PER_PAGE);
  return createPage(logbook, pageIndex, sumEntries(earlierEntries, logbook.broughtForward));
}

export function listLogbookPages(logbook: Logbook): LogbookPage[] {
  const pages: LogbookPage[] = [];
  for (let pageIndex = 0; pageIndex < logbook.pageCount; pageIndex++) {
    pages.push(createPage(logbook, pageIndex, pages[pageIndex - 1]?.totals ?? logbook.broughtForward));
  }
  return pages;
}

/** Returns the page of the first entry on or after `date`, or the last page. */
export function findPageIndex(logbook: Logbook, date: CalendarDate): number {
  const entryIndex = logbook.entries.findIndex((entry) => entry.date >= date);
  return entryIndex < 0 ? logbook.pageCount - 1 : Math.floor(entryIndex / ENTRIES_PER_PAGE);
}
