import { formatDuration, parseClockTime } from '../time';
import type { Duty } from './duty';
import { type FdpTableId, getDefaultFdpTableId, getFdpTable } from './fdpTables';
import { assessFdp, findMaxFdp } from './maxFdp';
import { createDuty, createSector, parseTime } from './tests/builders';

describe('findMaxFdp', () => {
  it.each<[FdpTableId, string, number, string | null]>([
    ['easa', '06:00', 2, '13:00'],
    ['easa', '13:29', 4, '12:00'],
    ['easa', '13:30', 9, '9:15'],
    ['easa', '16:59', 1, '11:15'],
    ['easa', '04:59', 3, '10:30'],
    ['easa', '05:15', 10, '9:00'],
    ['easa', '08:00', 11, null],
    ['faa', '03:59', 1, '9:00'],
    ['faa', '07:00', 2, '14:00'],
    ['faa', '12:59', 5, '12:30'],
    ['faa', '17:00', 12, '9:00'],
    ['faa', '08:00', 0, null],
  ])('%s at %s with %i sectors gives %s', (id, clock, sectorCount, expected) => {
    const maxFdp = findMaxFdp(getFdpTable(id), parseClockTime(clock) ?? NaN, sectorCount);
    expect(maxFdp && formatDuration(maxFdp.limitMin)).toBe(expected);
  });

  it('wraps the last band of a custom table past midnight', () => {
    const table = getFdpTable('custom', [
      { startMinute: 1200, limitsMin: [600] },
      { startMinute: 360, limitsMin: [720] },
    ]);
    expect(findMaxFdp(table, 60, 1)).toEqual({ limitMin: 600, bandStartMinute: 1200, bandEndMinute: 359 });
  });

  it('starts a US home base with the FAA table', () => {
    expect(['KORD', 'PANC', 'CYYZ', 'EHAM'].map(getDefaultFdpTableId)).toEqual([
      'faa',
      'faa',
      'easa',
      'easa',
    ]);
  });
});

describe('assessFdp', () => {
  const sectors = [
    createSector('EHAM-LIRF', '06 05:00', '06 07:15'),
    createSector('LIRF-EHAM', '06 08:00', '06 10:30', { isPositioning: true }),
  ];
  const duty = createDuty('06 04:00', '06 11:00', { sectors });
  const assessDuty = (fields: Partial<Duty>, others: Duty[] = []) =>
    assessFdp({ ...duty, ...fields }, others, getFdpTable('easa'), 'Europe/Amsterdam');
  const longHaul = createDuty('04 22:00', '05 07:00', {
    sectors: [createSector('KJFK-EHAM', '04 23:00', '05 06:30')],
  });

  it('uses the local report time and ends at the last operating sector', () => {
    expect(assessDuty({})).toEqual({
      plannedMin: 195,
      sectorCount: 1,
      limit: { limitMin: 780, latestOnBlocksAt: parseTime('06 17:00') },
    });
  });

  it('gives no limit for augmented crew', () => {
    expect(assessDuty({ isAugmented: true })?.limit).toBe('augmented');
  });

  it('gives no limit in or soon after a distant zone', () => {
    expect([assessDuty(longHaul)?.limit, assessDuty({}, [longHaul])?.limit]).toEqual([
      'not_acclimatized',
      'not_acclimatized',
    ]);
  });

  it('gives no limit after a long standby', () => {
    const callOut = {
      calledOutAt: parseTime('06 02:00'),
      standbyType: 'standby',
      standbyStartAt: parseTime('05 22:00'),
      standbyEndAt: parseTime('06 08:00'),
    } as const;
    expect(assessDuty({ callOut })?.limit).toBe('long_standby');
  });

  it('finds no FDP in a duty that only positions', () => {
    expect(assessDuty({ sectors: sectors.slice(1) })).toBeNull();
  });
});
