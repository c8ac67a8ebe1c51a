import { createLogEntry, createSector } from '../../tests/records';
import {
  createEditValues,
  createNewValues,
  listEntryWarnings,
  logEntrySchema,
  type LogEntryValues,
} from './entryForm';
import { previousExperienceSchema } from './previousExperience';

const ENTRY = createLogEntry('a');
const parseChanges = (changes: Partial<LogEntryValues>) =>
  logEntrySchema.safeParse({ ...createEditValues(ENTRY), ...changes });

test('IATA codes, block time and night time are resolved', () => {
  expect(parseChanges({ dep: 'FRA', arr: 'agp' }).data).toMatchObject({
    dep: 'EDDF',
    arr: 'LEMG',
    blockMin: 180,
    nightMin: 83,
  });
});

test.each([
  ['20:00', { landingsDay: 0, landingsNight: 1 }],
  ['18:00', { landingsDay: 1, landingsNight: 0 }],
])('"My landing" at %s follows the sun at arrival', (onTime, expectedLandings) => {
  expect(parseChanges({ onTime }).data).toMatchObject(expectedLandings);
});

test.each<[Partial<LogEntryValues>, string]>([
  [{ onTime: '17:00' }, 'onTime'],
  [{ offTime: '17:0' }, 'offTime'],
  [{ arr: 'QQQQ' }, 'arr'],
  [{ date: '2199-01-01' }, 'date'],
  [{ date: '0026-03-20' }, 'date'],
  [{ isNightOverridden: true, nightTime: '03:01' }, 'nightTime'],
])('%j is refused at %s', (changes, field) => {
  expect(parseChanges(changes).error?.issues.map(({ path }) => path[0])).toEqual([field]);
});

test('equal times are 24 hours once confirmed', () => {
  expect(parseChanges({ onTime: '17:00', isFullDay: true }).data).toMatchObject({
    onBlock: '2026-03-21T17:00:00Z',
    blockMin: 1440,
  });
});

test('an edit keeps 24 hours of block time and night time', () => {
  const stored = { onBlock: '2026-03-21T17:00:00Z', blockMin: 1440, nightMin: 1440 };
  expect(logEntrySchema.parse(createEditValues({ ...ENTRY, ...stored }))).toMatchObject(stored);
});

test('an edit keeps night time and landings that differ from the calculation', () => {
  const stored = { nightMin: 60, landingsDay: 3, landingsNight: 0 };
  expect(logEntrySchema.parse(createEditValues({ ...ENTRY, ...stored }))).toMatchObject(stored);
});

test.each([
  [['first', 'second'], 'G-ABCD'],
  [['second'], ''],
])('with the duty sectors %j, the registration starts as "%s"', (dutySectorIds, registration) => {
  const sector = {
    ...createSector('second'),
    std: new Date(ENTRY.offBlock),
    sta: new Date(ENTRY.onBlock),
    dutySectorIds,
  };
  const values = createNewValues({
    entries: [{ ...ENTRY, sectorId: 'first' }],
    sector,
    defaultRole: 'pic',
    now: new Date(),
  });
  expect(values).toMatchObject({ registration, aircraftType: 'A320', offTime: '17:00', onTime: '20:00' });
});

test('an overlap and a block time over 20 hours each need confirmation', () => {
  expect(
    listEntryWarnings(createLogEntry('b', { blockMin: 1430 }), [ENTRY]).map(({ title }) => title),
  ).toEqual(['Is 23:50 block time right?', 'This overlaps another entry']);
});

describe('previous experience', () => {
  const BLANK = {
    blockMin: '',
    picMin: '',
    copilotMin: '',
    dualMin: '',
    nightMin: '',
    landingsDay: '',
    landingsNight: '',
  };

  test.each([
    ['1250:30', 75_030],
    [' 1,250:30 ', 75_030],
    ['1.250,5', 75_030],
    ['1250.5', 75_030],
    ['1 250', 75_000],
    ['', 0],
    ['1250.30', undefined],
    ['1.250', undefined],
    ['12:75', undefined],
    ['-5', undefined],
  ])('reads "%s" as %s minutes', (blockMin, expectedMinutes) => {
    expect(previousExperienceSchema.safeParse({ ...BLANK, blockMin }).data?.blockMin).toBe(expectedMinutes);
  });

  test('refuses more PIC time than total time', () => {
    expect(
      previousExperienceSchema.safeParse({ ...BLANK, blockMin: '10', picMin: '11' }).error?.issues[0]?.path,
    ).toEqual(['picMin']);
  });
});
