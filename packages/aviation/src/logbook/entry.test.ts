import { createEntry } from '../../tests/logEntries';
import { findNearestDate, findOverlappingEntries, resolveBlockTimes } from './entry';

test('an on-blocks time earlier than off blocks is on the next day', () => {
  expect(resolveBlockTimes('2026-12-31', 23 * 60 + 30, 90)).toMatchObject({
    onBlock: new Date('2027-01-01T01:30:00Z'),
    blockMin: 120,
  });
});

test.each([
  ['2026-03-20T23:50:00Z', 10, '2026-03-21'],
  ['2026-03-21T00:05:00Z', 23 * 60 + 58, '2026-03-20'],
  ['2026-03-20T09:00:00Z', 14 * 60, '2026-03-20'],
])('a flight scheduled at %s that leaves at minute %i is dated %s', (std, minute, expectedDate) => {
  expect(findNearestDate(new Date(std), minute)).toBe(expectedDate);
});

test('an entry overlaps neither itself nor an entry that only touches it', () => {
  const entry = createEntry('a');
  const touching = createEntry('b', { offBlock: entry.onBlock, onBlock: '2026-03-20T22:00:00Z' });
  const overlapping = createEntry('c', { offBlock: '2026-03-20T19:59:00Z', onBlock: '2026-03-20T22:00:00Z' });
  expect(findOverlappingEntries(entry, [entry, touching, overlapping])).toEqual([overlapping]);
});
