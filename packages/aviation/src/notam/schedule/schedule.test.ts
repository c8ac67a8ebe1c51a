import fc from 'fast-check';

import { decodeIcaoNotam, decodeSingleNotam, parseUtc } from '../../../tests/notamFixtures';
import { type DecodedNotam, getNotamStatus, listActiveIntervals } from '..';

/** From Monday 3 May to the end of Sunday 9 May 2027. */
const WEEK = { start: parseUtc('2027-05-03T00:00'), end: parseUtc('2027-05-09T23:59') };

/** Formats the periods of `notam` in WEEK as "DDhhmm-DDhhmm". */
function formatWeek(notam: DecodedNotam): string | undefined {
  const formatTime = (time: Date): string => time.toISOString().replace(/\D/g, '').slice(6, 12);
  return listActiveIntervals(notam, WEEK)
    ?.map(({ start, end }) => `${formatTime(start)}-${formatTime(end)}`)
    .join(' ');
}

describe('item D', () => {
  test.each([
    ['MON WED 0800-1000 1400-1500', '030800-031000 031400-031500 050800-051000 051400-051500'],
    ['MON, WED 0800-1000', '030800-031000 050800-051000'],
    ['MON 0800-1000, 1400-1500', '030800-031000 031400-031500'],
    ['SAT-MON 0800/1000', '030800-031000 080800-081000 090800-091000'],
    ['0800-1000 EVERY TUE AND FRI', '040800-041000 070800-071000'],
    ['0800-1000 EXC MON-FRI', '080800-081000 090800-091000'],
    ['DAILY EXC TUE-SUN 0800 - 1000', '030800-031000'],
    ['MON 0800-1000, TUE 0900-1100 EXC MAY 03', '040900-041100'],
    ['APR 28-MAY 04 0800-1000', '030800-031000 040800-041000'],
    ['MAY 01-05 TUE-FRI 0800-1000', '040800-041000 050800-051000'],
    ['04-06 0000-2359', '040000-062359'],
    ['04 2200-06 0500', '042200-060500'],
    ['FRI 2300-MON 0400', '030000-030400 072300-092359'],
    ['2705042200 TO 2705050100 2705070600 TO 2705070900', '042200-050100 070600-070900'],
    ['MON 2200-0000', '032200-040000'],
    ['MON 0600-SS', '030600-031847'],
    ['MON 1930-SS', ''],
    ['TUE WED', '040000-060000'],
    ['MON HJ', '030359-031847'],
    ['MON HN', '031847-040357'],
  ])('%s', (d, expected) => {
    expect(formatWeek(decodeIcaoNotam({ d }))).toBe(expected);
  });

  test('SR-SS covers one solar day where it spans midnight UTC', () => {
    const notam = decodeIcaoNotam({ q: 'YMMM/QMXLC/IV/M/A/000/999/3357S15111E005', d: 'SR-SS' });
    const statuses = ['2027-05-04T23:00', '2027-05-05T04:00', '2027-05-05T12:00'].map((time) =>
      getNotamStatus(notam, parseUtc(time)),
    );

    expect(statuses).toEqual(['active', 'active', 'inactive']);
  });

  test.each([
    ['an unknown word', 'MON-FRI 0800-1000 EXC HOL'],
    ['local time', '0800-1000 LT'],
    ['an impossible time', '0800-2500'],
    ['a time without an end', 'MON 0800-1000 1400'],
    ['days without times', 'MON 0800-1000, TUE'],
    ['excluded times', 'H24 EXC 1200-1300'],
    ['times after excluded days', 'H24 EXC SAT 0800-1000'],
    ['a period that may start on either of two days', 'MON 2000-0030 0200-0600'],
    ['a day that has lost its month', 'MAY 20 21 02 0800-1000'],
    ['a month after its day', '20 MAY 0800-1000'],
    ['dates outside the validity', 'AUG 02 0800-1000'],
  ])('gives status unknown for %s', (_, d) => {
    const notam = decodeIcaoNotam({ b: '2705100000', d });

    expect(notam.schedule).toEqual({ rawText: d, isParsed: false, rules: [] });
    expect(getNotamStatus(notam, parseUtc('2027-05-12T15:00'))).toBe('unknown');
  });

  test('gives status unknown when the sun does not set', () => {
    const notam = decodeIcaoNotam({ q: 'ENOR/QMXLC/IV/M/A/000/999/7815N01528E005', d: 'SR-SS' });

    expect(getNotamStatus(notam, parseUtc('2027-05-12T12:00'))).toBe('unknown');
  });

  test('gives status unknown for listed dates after an estimated end', () => {
    const notam = decodeIcaoNotam({ c: '2705201000EST', d: '19 20 0800-1000' });

    expect(getNotamStatus(notam, parseUtc('2027-05-21T09:00'))).toBe('unknown');
  });

  test('a weekly period is active exactly from its start to its end', () => {
    const minuteOfDay = fc.integer({ min: 0, max: 1439 });
    const formatMinutes = (minutes: number): string =>
      String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
    fc.assert(
      fc.property(
        minuteOfDay,
        fc.integer({ min: 1, max: 1439 }),
        fc.nat(7 * 1440 - 1),
        (start, duration, minuteOfWeek) => {
          const notam = decodeIcaoNotam({
            d: `MON ${formatMinutes(start)}-${formatMinutes((start + duration) % 1440)}`,
          });
          const isWithinPeriod = minuteOfWeek >= start && minuteOfWeek <= start + duration;

          expect(getNotamStatus(notam, new Date(WEEK.start.getTime() + minuteOfWeek * 60_000))).toBe(
            isWithinPeriod ? 'active' : 'inactive',
          );
        },
      ),
      { seed: 503, numRuns: 300 },
    );
  });
});

describe('schedules in the body', () => {
  const decodeFaaBody = (body: string): DecodedNotam =>
    decodeSingleNotam(`!SEA 05/044 SEA ${body} 2705010000-2705312359`);

  test('reads the end of an FAA body', () => {
    expect(formatWeek(decodeFaaBody('RWY 16L/34R CLSD TUE\n THU 0700-1200'))).toBe(
      '040700-041200 060700-061200',
    );
  });

  test('finds the sun position from an FAA location', () => {
    expect(getNotamStatus(decodeFaaBody('TWY Q CLSD DLY SR-SS'), parseUtc('2027-05-12T09:00'))).toBe(
      'inactive',
    );
  });

  test.each(['SVC TWR HR OF OPS DLY 1300-0500', 'TWY Q CLSD EXC MON-FRI 1300-0500'])(
    'does not limit "%s" to those times',
    (body) => {
      expect(getNotamStatus(decodeFaaBody(body), parseUtc('2027-05-12T09:00'))).toBe('active');
    },
  );

  test('does not apply times that belong to one sentence to the whole notice', () => {
    const notam = decodeFaaBody('TWY Q CLSD. TWY W CLSD DLY 1300-0500 AND TWY T CLSD');

    expect(getNotamStatus(notam, parseUtc('2027-05-12T09:00'))).toBe('unknown');
  });

  test('reads the schedule after the limits of a report', () => {
    const report =
      'PJE. 3000FT AMSL - FL100, 04 0700-0900, 06 1000-1200, 04 MAY 07:00 2027 UNTIL 06 MAY 12:00 2027.';

    expect(formatWeek(decodeSingleNotam(report))).toBe('040700-040900 061000-061200');
  });
});
