import { formatEntryTime, getUtcCalendarDate, HOUR_MS, MINUTE_MS, PILOT_ROLES, type LogEntry } from '../src';

const AIRPORTS = ['EGLL', 'LEMG', 'EDDF', 'LIRF', 'ENGM', 'LPPT', 'LGAV'];

/** A three-hour flight with dusk en route and a night landing. */
export function createEntry(id: string, overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id,
    sectorId: null,
    date: '2026-03-20',
    aircraftType: 'A320',
    registration: 'G-ABCD',
    dep: 'EDDF',
    arr: 'LEMG',
    offBlock: '2026-03-20T17:00:00Z',
    onBlock: '2026-03-20T20:00:00Z',
    blockMin: 180,
    nightMin: 83,
    isNightOverridden: false,
    role: 'copilot',
    picName: 'R. Okafor',
    landingsDay: 0,
    landingsNight: 1,
    remarks: '',
    ...overrides,
  };
}

/** Returns `count` varied entries, oldest first, the last of which starts 14 hours before `endTime`. */
export function createCareer(count: number, endTime: Date): LogEntry[] {
  return Array.from({ length: count }, (_, index) => {
    const offBlock = new Date(endTime.getTime() - (count - index) * 14 * HOUR_MS);
    const blockMin = 45 + ((index * 37) % 200);
    return createEntry(`00000000-0000-4000-8000-${String(index).padStart(12, '0')}`, {
      date: getUtcCalendarDate(offBlock),
      offBlock: formatEntryTime(offBlock),
      onBlock: formatEntryTime(new Date(offBlock.getTime() + blockMin * MINUTE_MS)),
      blockMin,
      nightMin: index % 3 === 0 ? blockMin - 20 : 0,
      dep: AIRPORTS[index % AIRPORTS.length],
      arr: AIRPORTS[(index + 1) % AIRPORTS.length],
      registration: `G-AB${String.fromCharCode(65 + (index % 26))}X`,
      role: PILOT_ROLES[index % 11 === 0 ? 2 : index % 2],
      landingsDay: index % 3 === 1 ? 1 : 0,
      landingsNight: index % 6 === 0 ? 1 : 0,
      remarks: index % 5 === 0 ? `Line check ${index}, CAT II approach` : '',
    });
  });
}
