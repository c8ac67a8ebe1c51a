import { findAirport } from '../airports';
import { MONTH_NAMES, type CalendarDate } from '../time';
import type { LogEntry } from './entry';

const RECENT_ENTRY_COUNT = 300;
const SUGGESTION_COUNT = 6;

export interface Aircraft {
  aircraftType: string;
  registration: string;
}

function formatMonth(date: string): string {
  return `${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
}

/** Hyphens are dropped, so that "geuya" finds G-EUYA. */
function normalizeCode(text: string): string {
  return text.toLowerCase().split('-').join('');
}

// Entries are immutable, so each one's text is built once.
const searchTexts = new WeakMap<LogEntry, string>();

function getSearchText(entry: LogEntry): string {
  let text = searchTexts.get(entry);
  if (text === undefined) {
    const { date, dep, arr, aircraftType, registration, picName, remarks } = entry;
    const aircraft = `${aircraftType} ${registration} ${registration.replace('-', '')}`;
    text = `${formatMonth(date)} ${date} ${dep} ${arr} ${aircraft} ${picName} ${remarks}`.toLowerCase();
    searchTexts.set(entry, text);
  }
  return text;
}

/** Keeps the entries in which every word of `query` occurs. An IATA code also matches its airport. */
export function searchLogEntries<Entry extends LogEntry>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  return words.reduce((matches, word) => {
    const icao = findAirport(word)?.icao;
    return matches.filter(
      (entry) => entry.dep === icao || entry.arr === icao || getSearchText(entry).includes(word),
    );
  }, entries);
}

/** Groups `items`, which are in date order, by month. A title is "March 2026". */
export function groupByMonth<Item extends { date: CalendarDate }>(
  items: readonly Item[],
): { title: string; items: Item[] }[] {
  const months: { title: string; items: Item[] }[] = [];
  let currentMonth = '';
  items.forEach((item) => {
    const month = item.date.slice(0, 7);
    if (month !== currentMonth) months.push({ title: formatMonth(month), items: [] });
    currentMonth = month;
    months[months.length - 1]?.items.push(item);
  });
  return months;
}

/** Returns recent aircraft, newest first, whose `field` contains `typedText`. `entries` are oldest first. */
export function suggestAircraft(
  entries: readonly LogEntry[],
  field: keyof Aircraft,
  typedText: string,
): Aircraft[] {
  const text = normalizeCode(typedText.trim());
  const aircraftByValue = new Map<string, Aircraft>();
  for (const { aircraftType, registration } of entries.slice(-RECENT_ENTRY_COUNT).reverse()) {
    const aircraft = { aircraftType, registration };
    const value = aircraft[field];
    if (value !== '' && !aircraftByValue.has(value) && normalizeCode(value).includes(text))
      aircraftByValue.set(value, aircraft);
  }
  return Array.from(aircraftByValue.values()).slice(0, SUGGESTION_COUNT);
}
