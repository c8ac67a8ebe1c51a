import { DAY_MS, type Duty, getFdpTable, HOUR_MS } from '@downroute/aviation';

import { createDuty, createSector, parseTime } from '../../../aviation/src/roster/tests/builders';
import { createDutyValues } from './dutyFormValues';
import { convertDutyToRecord, convertRecordToDuty } from './dutyRecords';
import { describeDutyStatus, formatCountdown } from './dutyStatus';
import { describeDutyRow } from './dutyText';
import { sumTimeSpans } from './elapsedTimeCalculator';
import { calculateFdp } from './fdpCalculator';
import { listCalendarDays, selectRosterMonth } from './rosterMonth';

const ZONE = 'Europe/Amsterdam';
const FLIGHT = createDuty('06 16:00', '07 04:00', {
  sectors: [
    createSector('EHAM-GCTS', '06 17:00', '06 21:30'),
    createSector('GCTS-EHAM', '06 23:00', '07 03:30'),
  ],
});

function describeStatus(duty: Duty) {
  const context = { fdpTable: getFdpTable('easa'), homeBase: 'EHAM', homeTimeZone: ZONE, reportLeadMin: 90 };
  return describeDutyStatus(duty, { ...context, duties: [duty], now: parseTime('06 08:00') });
}

describe('duty status', () => {
  it('flags an FDP above the limit, and names the table', () => {
    const { gauge, notes } = describeStatus(FLIGHT);
    expect(gauge).toMatchObject({ value: '11:30', caption: 'max 11:00', tone: 'danger' });
    expect(notes[0]?.text).toBe(
      '0:30 over the max FDP. Latest on blocks 03:00Z. Advisory: EASA table 2, two pilots acclimatized to EHAM.',
    );
  });

  it('shows no limit for an augmented crew', () => {
    expect(describeStatus({ ...FLIGHT, isAugmented: true }).gauge).toMatchObject({
      caption: 'planned',
      fraction: undefined,
    });
  });

  it.each([
    [-5, '00:00:00'],
    [5 * HOUR_MS + 8200, '05:00:09'],
    [2 * DAY_MS + HOUR_MS, '2d 01:00'],
  ])('formats a countdown of %i ms', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

it('names the UTC weekday of a duty that is filed under another local date', () => {
  expect(
    describeDutyRow(createDuty('04 18:00', '05 02:00', { type: 'standby' }), 'Pacific/Auckland'),
  ).toMatchObject({
    weekday: 'Tue',
    primaryTimes: 'Mon 18:00–02:00Z',
    secondaryTimes: '07:00–15:00L',
  });
});

it("totals a month without positioning and without the next month's leave", () => {
  const positioning = createDuty('08 06:00', '08 09:00', {
    sectors: [createSector('EHAM-EGLL', '08 07:00', '08 08:15', { isPositioning: true })],
  });
  const leave = createDuty('28 22:00', '31 23:00', {
    type: 'annual_leave',
    isAllDay: true,
    endAt: new Date('2027-11-05T23:00Z'),
  });
  expect(selectRosterMonth([FLIGHT, positioning, leave], '2027-10-01', ZONE).totals).toEqual({
    blockMin: 540,
    dutyMin: 900,
    sectorCount: 2,
    freeDayCount: 3,
  });
});

it('shows leave on each of its days, and a night duty on the day of its report only', () => {
  const leave = createDuty('09 22:00', '11 22:00', { type: 'annual_leave', isAllDay: true });
  const days = listCalendarDays([FLIGHT, leave], '2027-10-01', ZONE);
  expect(days).toHaveLength(31);
  expect(days.filter(({ duties }) => duties.length > 0).map(({ date }) => date)).toEqual([
    '2027-10-06',
    '2027-10-10',
    '2027-10-11',
  ]);
});

describe('leave from 25 to 31 October whose midnights are in UTC', () => {
  const leave = createDuty('25 00:00', '31 00:00', {
    type: 'annual_leave',
    isAllDay: true,
    endAt: new Date('2027-11-01T00:00Z'),
  });

  it.each([ZONE, 'America/New_York'])('keeps its dates at a home base in %s', (timeZone) => {
    expect(describeDutyRow(leave, timeZone)).toMatchObject({
      dayOfMonth: '25',
      secondaryTimes: 'to Sun 31 Oct',
    });
    expect(createDutyValues(leave, timeZone)).toMatchObject({ date: '2027-10-25', lastDate: '2027-10-31' });
  });

  it('is not in November', () => {
    expect(selectRosterMonth([leave], '2027-11-01', ZONE)).toMatchObject({
      duties: [],
      totals: { freeDayCount: 0 },
    });
  });

  it('counts a day off within it once', () => {
    const dayOff = createDuty('25 22:00', '26 22:00', { type: 'off', isAllDay: true });
    expect(selectRosterMonth([leave, dayOff], '2027-10-01', ZONE).totals.freeDayCount).toBe(7);
  });
});

it('opens an all-day event that was imported as a flight with its local days', () => {
  const duty = createDuty('04 22:00', '06 22:00', { isAllDay: true });
  expect(createDutyValues(duty, ZONE)).toMatchObject({
    date: '2027-10-05',
    lastDate: '2027-10-06',
    isAllDay: true,
  });
});

it('converts a duty to a record and back', () => {
  const callOut = {
    calledOutAt: parseTime('06 14:00'),
    standbyType: 'reserve',
    standbyStartAt: parseTime('06 12:00'),
    standbyEndAt: parseTime('06 20:00'),
  } as const;
  expect(convertRecordToDuty(convertDutyToRecord({ ...FLIGHT, callOut }, 3))).toEqual({
    ...FLIGHT,
    callOut,
    version: 3,
  });
});

it('looks the FDP up by local time when the report is typed in UTC', () => {
  const input = {
    table: getFdpTable('easa'),
    airportCode: 'AMS',
    date: '2027-10-06',
    reportTime: '15:00',
    timeMode: 'utc',
    sectorCount: 3,
  } as const;
  expect(calculateFdp(input)).toMatchObject({
    limit: '10:30',
    stats: [{ note: '17:00L' }, { value: 'Thu 01:30Z' }],
  });
});

it('adds complete time spans only', () => {
  const { spans, total } = sumTimeSpans([
    { start: '23:10', end: '01:25' },
    { start: '08:00', end: '08:00' },
    { start: '09:00', end: '10' },
  ]);
  expect(spans).toEqual([{ hint: '2:15, next day' }, { error: 'The two times must differ.' }, {}]);
  expect(total).toMatchObject({ duration: '2:15', decimalHours: '2.25' });
});
