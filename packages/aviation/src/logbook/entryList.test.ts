import { createEntry } from '../../tests/logEntries';
import { groupByMonth, searchLogEntries, suggestAircraft } from './entryList';

const ENTRIES = [
  createEntry('a', { date: '2026-02-27', dep: 'EGLL', remarks: 'Bird strike' }),
  createEntry('b', { aircraftType: 'A321', registration: 'G-WXYZ', blockMin: 61 }),
  createEntry('c', { registration: '' }),
];

test.each([
  ['', 'abc'],
  ['gwxyz', 'b'],
  ['LHR', 'a'],
  ['feb 2026 BIRD', 'a'],
  ['2026-03-20', 'bc'],
  ['a321 bird', ''],
])('the query "%s" finds the entries "%s"', (query, expectedIds) => {
  expect(
    searchLogEntries(ENTRIES, query)
      .map(({ id }) => id)
      .join(''),
  ).toBe(expectedIds);
});

test('entries are grouped by month in their order', () => {
  expect(groupByMonth(ENTRIES)).toMatchObject([
    { title: 'February 2026', items: [{ id: 'a' }] },
    { title: 'March 2026', items: [{ id: 'b' }, { id: 'c' }] },
  ]);
});

test('suggestions are distinct, newest first and never blank', () => {
  expect(suggestAircraft(ENTRIES, 'aircraftType', '').map(({ aircraftType }) => aircraftType)).toEqual([
    'A320',
    'A321',
  ]);
  expect(suggestAircraft(ENTRIES, 'registration', '').map(({ registration }) => registration)).toEqual([
    'G-WXYZ',
    'G-ABCD',
  ]);
});

test('part of a registration suggests the aircraft with its type', () => {
  expect(suggestAircraft(ENTRIES, 'registration', 'yz')).toEqual([
    { aircraftType: 'A321', registration: 'G-WXYZ' },
  ]);
});
