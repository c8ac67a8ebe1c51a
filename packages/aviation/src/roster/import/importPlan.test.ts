import { randomUUID } from 'node:crypto';

import { callOutStandby } from '../callOut';
import type { Duty } from '../duty';
import { createDuty, createEvent, createSector, parseEvents, parseTime } from '../tests/builders';
import { planImport } from './importPlan';

const OUTBOUND = createEvent('KL1601 AMS-FCO', '04 07:00', '04 09:15', 'UID:1');
const INBOUND = createEvent('KL1602 FCO-AMS', '04 10:05', '04 12:35', 'UID:2');
const STANDBY = createEvent('SBY', '06 05:00', '06 13:00', 'UID:3');
const SIMULATOR = createEvent('SIM', '08 05:00', '08 13:00', 'UID:4');

const planEvents = (events: string[], stored: Duty[] = []) =>
  planImport(parseEvents(events), stored, 'pilot');
const importEvents = (events: string[]) => planEvents(events).items.map(({ duty }) => duty);
const listStatuses = (events: string[], stored: Duty[]) =>
  planEvents(events, stored).items.map(({ status }) => status);

function callOut(standby: Duty): Duty {
  const assignment = {
    reportAt: parseTime('06 08:00'),
    endAt: parseTime('06 16:00'),
    isEndEstimated: true,
    sectors: [],
  };
  return callOutStandby(standby, assignment, {
    now: parseTime('06 06:30'),
    homeTimeZone: 'UTC',
    createId: randomUUID,
  }).flight;
}

describe('planImport', () => {
  it('adds nothing on a second import', () => {
    const events = [OUTBOUND, INBOUND, STANDBY, SIMULATOR];
    expect(listStatuses(events, [])).toEqual(['new', 'new', 'new']);
    expect(listStatuses(events, importEvents(events))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });

  it('gives the same ids on two devices', () => {
    expect(importEvents([OUTBOUND, INBOUND])).toEqual(importEvents([OUTBOUND, INBOUND]));
  });

  it('does not reuse the id of a duty that has moved', () => {
    const stored = importEvents([STANDBY]).map((duty) => ({
      ...duty,
      ...createDuty('20 05:00', '20 13:00'),
      id: duty.id,
    }));
    expect(planEvents([STANDBY], stored).items[0]?.duty.id).not.toBe(stored[0]?.id);
  });

  it('moves a duty with a repeated UID', () => {
    const stored = importEvents([STANDBY]);
    const { items } = planEvents([createEvent('SBY', '07 09:00', '07 17:00', 'UID:3')], stored);
    expect(items).toMatchObject([
      { status: 'changed', duty: { id: stored[0]?.id, reportAt: parseTime('07 09:00') } },
    ]);
  });

  it("does not move a duty when next month's file reuses its UID", () => {
    expect(
      listStatuses([createEvent('SBY', '30 05:00', '30 13:00', 'UID:3')], importEvents([STANDBY])),
    ).toEqual(['new']);
  });

  it('is not misled by UIDs that shift between exports', () => {
    const shifted = [STANDBY.replace('UID:3', 'UID:4'), SIMULATOR.replace('UID:4', 'UID:3')];
    expect(listStatuses(shifted, importEvents([STANDBY, SIMULATOR]))).toEqual(['unchanged', 'unchanged']);
  });

  it('keeps a past duty whose UID a rolling export has given to a new one', () => {
    const events = [SIMULATOR.replace('UID:4', 'UID:3'), createEvent('SBY', '09 05:00', '09 13:00', 'UID:1')];
    expect(listStatuses(events, importEvents([OUTBOUND, STANDBY, SIMULATOR]))).toEqual(['unchanged', 'new']);
  });

  it('matches a retimed flight with a new UID, and keeps its sector ids', () => {
    const [stored] = importEvents([OUTBOUND, INBOUND]);
    const retimed = createEvent('KL1601 AMS-FCO', '04 07:20', '04 09:35', 'UID:random');
    const [item] = planEvents([retimed, INBOUND], stored ? [stored] : []).items;
    expect(item?.status).toBe('changed');
    expect(item?.duty.sectors.map(({ id }) => id)).toEqual(stored?.sectors.map(({ id }) => id));
  });

  it('matches a flight that the pilot typed, and keeps its known report time', () => {
    const manual = createDuty('04 05:45', '04 09:40', {
      sectors: [createSector('EHAM-LIRF', '04 07:00', '04 09:15', { flightNo: 'KL1601' })],
    });
    expect(listStatuses([OUTBOUND], [manual])).toEqual(['unchanged']);
  });

  it('keeps the type that the pilot chose', () => {
    const events = [createEvent('Q7', '04 07:00', '04 15:00')];
    const stored = importEvents(events).map((duty): Duty => ({ ...duty, type: 'training' }));
    expect(listStatuses(events, stored)).toEqual(['unchanged']);
  });

  it('marks an overlap with a stored duty', () => {
    const leave = createDuty('05 00:00', '07 00:00', { type: 'annual_leave' });
    expect(planEvents([STANDBY, SIMULATOR], [leave]).items.map(({ conflicts }) => conflicts)).toEqual([
      [leave],
      [],
    ]);
  });

  it("offers to remove only imported duties within the file's range", () => {
    const later = createEvent('SBY', '20 05:00', '20 13:00');
    const stored = [
      ...importEvents([OUTBOUND, STANDBY, SIMULATOR, later]),
      createDuty('07 05:00', '07 13:00'),
    ];
    expect(planEvents([OUTBOUND, SIMULATOR], stored).removableDuties).toEqual([
      { duty: stored[1], isReplaced: false },
    ]);
  });

  it('offers to remove a cancelled duty at the edge of the file', () => {
    const stored = importEvents([STANDBY, SIMULATOR]);
    const cancelled = SIMULATOR.replace('UID', 'STATUS:CANCELLED\r\nUID');
    expect(planEvents([STANDBY, cancelled], stored).removableDuties).toMatchObject([
      { duty: { type: 'training' } },
    ]);
  });

  it('never undoes a call-out', () => {
    const stored = importEvents([STANDBY]).map(callOut);
    const retimed = createEvent('SBY', '06 04:00', '06 12:00', 'UID:3');
    expect(planEvents([retimed], stored)).toMatchObject({
      items: [{ status: 'unchanged', duty: stored[0] }],
      removableDuties: [],
    });
  });

  it('fills a call-out with the flight that the file lists beside the standby', () => {
    const stored = importEvents([STANDBY]).map(callOut);
    const { items } = planEvents([STANDBY, createEvent('KL1603 AMS-FCO', '06 09:00', '06 11:15')], stored);
    expect(items.map(({ status }) => status)).toEqual(['unchanged', 'changed']);
    expect(items[1]).toMatchObject({
      conflicts: [],
      duty: {
        id: stored[0]?.id,
        title: stored[0]?.title,
        callOut: stored[0]?.callOut,
        sectors: [{ flightNo: 'KL1603' }],
      },
    });
  });

  it('ends a standby at the report time of the flight that it became', () => {
    const { items } = planEvents([STANDBY, createEvent('KL1603 AMS-FCO', '06 09:00', '06 11:15')]);
    expect(items).toMatchObject([
      { duty: { endAt: parseTime('06 08:00') }, conflicts: [] },
      { conflicts: [] },
    ]);
  });
});
