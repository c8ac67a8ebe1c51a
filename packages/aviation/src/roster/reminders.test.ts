import { calculateReminders, type ReminderInputs } from './reminders';
import { createDuty, createSector, parseTime } from './tests/builders';

const FLIGHT = createDuty('06 05:00', '06 09:00', {
  sectors: [createSector('EHAM-LIRF', '06 06:00', '06 08:15', { flightNo: 'KL1601' })],
});

function listReminders(inputs: Partial<ReminderInputs>) {
  return calculateReminders({
    duties: [],
    documents: [],
    reportLeadMin: 90,
    homeTimeZone: 'Europe/Amsterdam',
    now: parseTime('04 10:00'),
    ...inputs,
  });
}

describe('calculateReminders', () => {
  it('fires the lead time before report', () => {
    expect(listReminders({ duties: [FLIGHT] })).toMatchObject([
      {
        targetId: FLIGHT.id,
        fireAt: parseTime('06 03:30'),
        isMuted: false,
        title: 'KL1601 AMS–FCO',
        body: 'Report at 05:00Z (07:00 local)',
      },
    ]);
  });

  it('has none for past times, days off and all-day duties', () => {
    const duties = [
      createDuty('04 11:30', '04 18:00'),
      createDuty('05 06:00', '05 18:00', { type: 'off' }),
      createDuty('06 22:00', '07 22:00', { type: 'reserve', isAllDay: true }),
    ];
    expect(listReminders({ duties })).toEqual([]);
  });

  it.each([
    ['06 03:31', true],
    ['06 03:30', false],
  ])('with leave until %s has isMuted %s', (leaveEnd, isMuted) => {
    expect(
      listReminders({ duties: [FLIGHT, createDuty('01 00:00', leaveEnd, { type: 'sick_leave' })] })[0]
        ?.isMuted,
    ).toBe(isMuted);
  });

  it('fires at 09:00 local 90, 30 and 7 days before expiry, across a clock change', () => {
    const reminders = listReminders({
      documents: [{ id: 'medical', name: 'Medical', expiryDate: '2028-01-10' }],
    });
    expect(reminders.map(({ fireAt }) => fireAt.toISOString())).toEqual([
      '2027-10-12T07:00:00.000Z',
      '2027-12-11T08:00:00.000Z',
      '2028-01-03T08:00:00.000Z',
    ]);
  });

  it('orders both kinds by time, and leaves out expiry reminders that have passed', () => {
    const reminders = listReminders({
      duties: [createDuty('20 05:00', '20 09:00'), FLIGHT],
      documents: [{ id: 'licence', name: 'Licence', expiryDate: '2027-10-24' }],
    });
    expect(reminders.map(({ title }) => title)).toEqual([
      'KL1601 AMS–FCO',
      'Licence expires in 7 days',
      'Flight',
    ]);
  });
});
