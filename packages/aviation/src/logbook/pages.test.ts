import fc from 'fast-check';
import { createCareer, createEntry } from '../../tests/logEntries';
import { PILOT_ROLES } from './entry';
import { createLogbook, findPageIndex, getLogbookPage, listLogbookPages, selectDateRange } from './pages';
import { calculatePeriodTotals, ZERO_TOTALS, type LogTotals } from './totals';

const FIELDS = Object.keys(ZERO_TOTALS) as (keyof LogTotals)[];
const PREVIOUS = {
  blockMin: 90_001,
  picMin: 6_000,
  copilotMin: 80_000,
  dualMin: 4_001,
  nightMin: 9_000,
  landingsDay: 700,
  landingsNight: 70,
};
const CAREER = createCareer(30, new Date('2026-04-01T00:00:00Z'));

const arbitraryEntries = fc
  .array(
    fc.record({
      offBlock: fc
        .integer({ min: 1, max: 120 })
        .map((day) => new Date(Date.UTC(2025, 10, day)).toISOString()),
      blockMin: fc.integer({ min: 1, max: 1440 }),
      nightMin: fc.nat(1440),
      role: fc.constantFrom(...PILOT_ROLES),
      landingsDay: fc.nat(9),
      landingsNight: fc.nat(9),
    }),
    { maxLength: 80, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => createEntry(`e${index}`, row)));

test('page totals add up to the grand total, and each entry is on one page', () => {
  const property = fc.property(arbitraryEntries, (entries) => {
    const logbook = createLogbook(entries, PREVIOUS);
    const pages = Array.from({ length: logbook.pageCount }, (_, index) => getLogbookPage(logbook, index));
    for (const field of FIELDS) {
      let runningTotal = PREVIOUS[field];
      for (const page of pages) {
        expect(page.previousTotals[field]).toBe(runningTotal);
        runningTotal += page.pageTotals[field];
        expect(page.totals[field]).toBe(runningTotal);
      }
      expect(logbook.totals[field]).toBe(runningTotal);
    }
    const { blockMin, picMin, copilotMin, dualMin } = logbook.totals;
    expect(blockMin).toBe(entries.reduce((sum, entry) => sum + entry.blockMin, PREVIOUS.blockMin));
    expect(picMin + copilotMin + dualMin).toBe(blockMin);
    expect(pages.flatMap((page) => page.entries.map(({ id }) => id)).sort()).toEqual(
      entries.map(({ id }) => id).sort(),
    );
    expect(listLogbookPages(logbook)).toEqual(pages);
  });
  fc.assert(property, { seed: 8, numRuns: 60 });
});

test('the order of entries does not depend on the order of their arrival', () => {
  const property = fc.property(arbitraryEntries, (entries) => {
    expect(createLogbook([...entries].reverse(), PREVIOUS).entries).toEqual(
      createLogbook(entries, PREVIOUS).entries,
    );
  });
  fc.assert(property, { seed: 8, numRuns: 30 });
});

test('entries are oldest first', () => {
  const property = fc.property(arbitraryEntries, (entries) => {
    const times = createLogbook(entries, PREVIOUS).entries.map(({ offBlock }) => offBlock);
    expect(times).toEqual(entries.map(({ offBlock }) => offBlock).sort());
  });
  fc.assert(property, { seed: 8, numRuns: 30 });
});

test('an empty logbook has one page that carries previous experience', () => {
  expect(listLogbookPages(createLogbook([], PREVIOUS))).toMatchObject([{ number: 1, totals: PREVIOUS }]);
});

test('a date range brings all earlier experience forward', () => {
  const logbook = createLogbook(CAREER, PREVIOUS);
  const range = selectDateRange(logbook, { from: '2026-03-25', to: '2026-03-31' });
  expect([range.entries[0]?.date, range.entries.length]).toEqual(['2026-03-25', 12]);
  expect(range.totals).toEqual(logbook.totals);
});

test.each([
  ['2020-01-01', 0],
  ['2026-03-22', 1],
  ['2030-01-01', 2],
])('the date %s is on the page with index %i', (date, expectedIndex) => {
  expect(findPageIndex(createLogbook(CAREER, ZERO_TOTALS), date)).toBe(expectedIndex);
});

test.each([
  ['last28Days', '2028-02-02', '2028-02-01'],
  ['last90Days', '2027-12-02', '2027-12-01'],
  ['calendarYear', '2028-01-01', '2027-12-31'],
  ['last12Months', '2027-03-01', '2027-02-28'],
] as const)('on 29 February, %s starts on %s', (period, firstDate, earlierDate) => {
  const entries = [
    createEntry('a', { date: firstDate, blockMin: 1 }),
    createEntry('b', { date: earlierDate, blockMin: 10 }),
    createEntry('c', { date: '2028-02-29', blockMin: 100 }),
  ];
  expect(calculatePeriodTotals(entries, '2028-02-29')[period].blockMin).toBe(101);
});
