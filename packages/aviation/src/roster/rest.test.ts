import type { Duty } from './duty';
import { calculateRests } from './rest';
import { createDuty, createSector, parseTime } from './tests/builders';

const AT_HOME = createDuty('04 06:00', '04 14:00', {
  sectors: [createSector('LIRF-EHAM', '04 11:00', '04 13:30')],
});
const AWAY = createDuty('04 06:00', '04 14:00', {
  sectors: [createSector('EHAM-LIRF', '04 11:00', '04 13:30')],
});

function getRestBefore(reportAt: string, ...precedingDuties: Duty[]) {
  return calculateRests([createDuty(reportAt, '20 00:00'), ...precedingDuties], 'EHAM').get(reportAt);
}

describe('calculateRests', () => {
  it.each([
    [AT_HOME, '05 01:59', 'short'],
    [AT_HOME, '05 02:00', 'sufficient'],
    [AWAY, '04 23:59', 'short'],
    [AWAY, '05 00:00', 'sufficient'],
    [AT_HOME, '04 13:00', 'overlap'],
  ])('applies the minimum of the last arrival (case %#)', (preceding, reportAt, status) => {
    expect(getRestBefore(reportAt, preceding)?.status).toBe(status);
  });

  it('warns of rest that is shorter than the preceding duty', () => {
    expect(getRestBefore('05 07:00', createDuty('04 05:00', '04 18:30'))?.status).toBe('shorter_than_duty');
  });

  it('counts days off and leave as rest', () => {
    const dayOff = createDuty('05 00:00', '06 00:00', { type: 'off' });
    expect(getRestBefore('06 05:00', AT_HOME, dayOff)).toMatchObject({
      minutes: 39 * 60,
      status: 'sufficient',
    });
  });

  it('keeps the location through a standby down route', () => {
    const standby = createDuty('05 06:00', '05 12:00', { type: 'standby' });
    expect(getRestBefore('05 23:00', AWAY, standby)).toMatchObject({
      location: 'LIRF',
      status: 'sufficient',
    });
  });

  it('treats a duty that starts as the last one ends as its continuation', () => {
    expect(getRestBefore('04 14:00', AT_HOME)).toBeUndefined();
    expect(getRestBefore('05 09:00', AT_HOME, createDuty('04 14:00', '04 20:00'))?.precedingDutyMinutes).toBe(
      14 * 60,
    );
  });

  it('ends the rest at the start of a called-out standby', () => {
    const callOut = {
      calledOutAt: parseTime('05 03:00'),
      standbyType: 'standby',
      standbyStartAt: parseTime('05 01:00'),
      standbyEndAt: parseTime('05 09:00'),
    } as const;
    const rests = calculateRests([AT_HOME, createDuty('05 05:00', '05 12:00', { callOut })], 'EHAM');
    expect(rests.get('05 05:00')?.minutes).toBe(11 * 60);
  });

  it('says when it depends on an estimate', () => {
    expect(getRestBefore('05 06:00', { ...AT_HOME, isEndEstimated: true })?.isEstimated).toBe(true);
  });
});
