import { randomUUID } from 'node:crypto';

import { callOutStandby, createCallOutTitle, getStandbyMinutes, undoCallOut } from './callOut';
import { createDuty, parseTime } from './tests/builders';

const ZONE = 'Europe/Amsterdam';
const CONTEXT = { now: parseTime('06 06:30'), homeTimeZone: ZONE, createId: randomUUID };
const ASSIGNMENT = {
  reportAt: parseTime('06 08:00'),
  endAt: parseTime('06 16:00'),
  isEndEstimated: true,
  sectors: [],
};
const STANDBY = createDuty('06 05:00', '06 13:00', { type: 'standby' });

describe('callOutStandby', () => {
  const { flight, otherDays } = callOutStandby(STANDBY, ASSIGNMENT, CONTEXT);

  it('converts the standby and keeps its start', () => {
    expect(flight).toMatchObject({
      id: STANDBY.id,
      type: 'flight',
      callOut: { calledOutAt: CONTEXT.now, standbyStartAt: STANDBY.reportAt },
    });
    expect(otherDays).toEqual([]);
  });

  it('counts standby time up to the report or the end of the standby', () => {
    const minutes = ['06 08:00', '06 15:00'].map(
      (time) => flight.callOut && getStandbyMinutes(flight.callOut, parseTime(time)),
    );
    expect(minutes).toEqual([180, 480]);
  });

  it('can be undone', () => {
    expect(undoCallOut(flight, ZONE)).toEqual(STANDBY);
  });

  it.each(['Airport standby', ''])('restores the note "%s" without the flight number', (note) => {
    const title = createCallOutTitle('KL1603', createCallOutTitle('KL1601', note));
    const result = callOutStandby({ ...STANDBY, title: note }, { ...ASSIGNMENT, title }, CONTEXT);
    expect(undoCallOut(result.flight, ZONE).title).toBe(note);
  });

  it('keeps the other days of a block of reserve', () => {
    const result = callOutStandby(
      createDuty('03 22:00', '08 22:00', { type: 'reserve', isAllDay: true }),
      ASSIGNMENT,
      CONTEXT,
    );
    expect([...result.otherDays, undoCallOut(result.flight, ZONE)]).toMatchObject([
      { type: 'reserve', reportAt: parseTime('03 22:00'), endAt: parseTime('05 22:00') },
      { type: 'reserve', reportAt: parseTime('06 22:00'), endAt: parseTime('08 22:00') },
      { type: 'reserve', reportAt: parseTime('05 22:00'), endAt: parseTime('06 22:00'), isAllDay: true },
    ]);
  });

  it('refuses another type of duty', () => {
    expect(() => callOutStandby(flight, ASSIGNMENT, CONTEXT)).toThrow(RangeError);
  });
});
