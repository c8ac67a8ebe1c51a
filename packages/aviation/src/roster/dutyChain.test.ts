import { buildDutyChain, findCurrentOrNextDuty } from './dutyChain';
import { calculateRests } from './rest';
import { createDuty, parseTime } from './tests/builders';

describe('buildDutyChain', () => {
  const duties = [
    createDuty('03 06:00', '03 14:00'),
    createDuty('05 16:00', '06 04:00'),
    createDuty('10 22:00', '11 06:00'),
  ];
  const chain = buildDutyChain(
    duties,
    calculateRests(duties, 'EHAM'),
    parseTime('04 10:00'),
    'Europe/Amsterdam',
  );

  it('holds the duties of seven local days, with the rest since earlier duties', () => {
    expect(chain.links).toMatchObject([{ duty: duties[1], restBefore: { minutes: 50 * 60 } }]);
  });

  it('divides a duty at local midnight', () => {
    expect(chain.days.slice(0, 3)).toMatchObject([
      { date: '2027-10-04', segments: [], nowFraction: 0.5 },
      { segments: [{ startFraction: 0.75, endFraction: 1 }], nowFraction: undefined },
      { segments: [{ startFraction: 0, endFraction: 0.25 }] },
    ]);
  });
});

describe('findCurrentOrNextDuty', () => {
  const duties = [
    createDuty('04 00:00', '05 00:00', { type: 'off' }),
    createDuty('05 00:00', '08 00:00', { type: 'reserve' }),
    createDuty('06 06:00', '06 14:00'),
  ];

  it.each([
    ['04 12:00', '05 00:00'],
    ['06 06:00', '06 06:00'],
    ['06 14:00', '05 00:00'],
    ['08 00:00', undefined],
  ])('at %s returns the duty from %s', (now, id) => {
    expect(findCurrentOrNextDuty(duties, parseTime(now))?.id).toBe(id);
  });
});
