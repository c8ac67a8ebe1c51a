import fc from 'fast-check';

import { createCalendar, createEvent, createRawEvent, describeEvents, parseEvents } from '../tests/builders';
import { AIRPORT_LOCAL_TIME, MAX_ROSTER_FILE_BYTES, parseRoster } from './parseRoster';

const OUTBOUND = createEvent('KL1601 AMS-FCO', '04 07:00', '04 09:15');
const INBOUND = createEvent('KL1602 FCO-AMS', '04 10:05', '04 12:35');
const SECTORS = ['KL1601 EHAM-LIRF 04 07:00 to 04 09:15', 'KL1602 LIRF-EHAM 04 10:05 to 04 12:35'];
const STATED_DUTY = ['flight 04 05:50 to 04 13:00', ...SECTORS];

const describeDescription = (...lines: string[]) =>
  describeEvents([createEvent('AMS-FCO-AMS', '04 05:50', '04 13:00', `DESCRIPTION:${lines.join('\\n')}`)]);

describe('per-sector events', () => {
  it('groups sectors in any order, and estimates report and end', () => {
    expect(describeEvents([INBOUND, OUTBOUND])).toEqual(['flight ~04 06:00 to ~04 13:05', ...SECTORS]);
  });

  it('starts a new duty after a night stop', () => {
    expect(
      parseEvents([OUTBOUND, createEvent('KL1598 FCO-AMS', '04 20:30', '04 23:00')]).duties,
    ).toHaveLength(2);
  });

  it('uses check-in and check-out events', () => {
    const markers = [createEvent('C/I', '04 05:50', '04 06:30'), createEvent('C/O', '04 13:00', '04 13:30')];
    expect(describeEvents([...markers, OUTBOUND, INBOUND])).toEqual(STATED_DUTY);
  });

  it('ends at the end of a debriefing that starts at on-blocks', () => {
    const markers = [
      createEvent('Report', '04 05:50', '04 05:50'),
      createEvent('Debrief', '04 12:35', '04 13:00'),
    ];
    expect(describeEvents([...markers, OUTBOUND, INBOUND])).toEqual(STATED_DUTY);
  });

  it('splits a short break that has a check-out and a check-in', () => {
    const markers = [
      createEvent('Check-out', '04 09:45', '04 09:45'),
      createEvent('Check-in', '04 15:00', '04 15:00'),
    ];
    const { duties } = parseEvents([
      OUTBOUND,
      ...markers,
      createEvent('KL1598 FCO-AMS', '04 16:00', '04 18:30'),
    ]);
    expect(duties).toMatchObject([{ isEndEstimated: false }, { isReportEstimated: false }]);
  });

  it('gives a simulator session its check-in', () => {
    const events = [
      createEvent('Check-in', '04 07:00', '04 07:30'),
      createEvent('SIM', '04 08:30', '04 12:30'),
    ];
    expect(describeEvents(events)).toEqual(['training 04 07:00 to 04 12:30']);
  });

  it('reads STD from the location when each event starts an hour earlier', () => {
    const events = [
      createEvent('KL1601 AMS-FCO', '04 05:50', '04 09:15', 'LOCATION:(0700Z-0915Z) AMS'),
      createEvent('KL1602 FCO-AMS', '04 09:05', '04 13:00', 'LOCATION:(1005Z-1235Z) FCO'),
    ];
    expect(describeEvents(events)).toEqual(STATED_DUTY);
  });

  it('reads labelled times from the description', () => {
    const events = [
      createEvent('KL1601 AMS-FCO', '04 07:00', '04 09:15', 'DESCRIPTION:Report 07:50 (05:50Z)'),
      createEvent('KL1602 FCO-AMS', '04 10:05', '04 13:00', 'DESCRIPTION:STD 1005Z STA 1235Z\\nCO 1300Z'),
    ];
    expect(describeEvents(events)).toEqual(STATED_DUTY);
  });

  it('takes a flight number from the location, and a check-in from the description', () => {
    const events = [
      createEvent('✈️ AMS', '04 05:50', '04 05:50', 'DESCRIPTION:0550Z 0750L Check In'),
      createEvent('✈️ AMS - FCO', '04 07:00', '04 09:15', 'LOCATION:(0700Z-0915Z) 1601'),
    ];
    expect(describeEvents(events)).toEqual([
      'flight 04 05:50 to ~04 09:45',
      '1601 EHAM-LIRF 04 07:00 to 04 09:15',
    ]);
  });

  it('lists a repeated sector once', () => {
    expect(parseEvents([OUTBOUND, OUTBOUND])).toMatchObject({
      duties: [{ sectors: [{}] }],
      skippedEvents: [{ reason: 'duplicate' }],
    });
  });
});

describe('per-duty events', () => {
  it.each([
    [['07:00z-09:15z KL1601 AMS/FCO', '10:05z-12:35z KL1602 FCO/AMS']],
    [
      [
        '0550Z 0750L Report',
        '0700Z-0915Z 0900L-1115L AMS-FCO KL1601 PHBXA',
        '1005Z-1235Z 1205L-1435L FCO-AMS KL1602 PHBXA',
      ],
    ],
    [['KL1601 AMS 0900 FCO 1115', 'KL1602 FCO 1205 AMS 1435']],
    [['KL1601 AMS-FCO 0700 0915 0215', 'KL1602 FCO-AMS 1005 1235 0230']],
    [
      [
        'KL1601 - AMS (0900) - FCO (1115)',
        'KL1602 - FCO (1205) - AMS (1435)',
        '* All times in Local Base (AMS)',
      ],
    ],
    [['KL1601 AMS - FCO', 'Dep 9:00 AM', 'Arr 11:15 AM', 'KL1602 FCO - AMS', 'Dep 12:05 PM', 'Arr 2:35 PM']],
  ])('reads the sectors of %j', (lines) => {
    expect(describeDescription(...lines)).toEqual(STATED_DUTY);
  });

  it('marks only the positioning line', () => {
    const lines = describeDescription(
      '0700Z-0915Z AMS-FCO KL1601',
      '1005Z-1235Z (FCO-AMS) Positioning KL1602',
    );
    expect(lines.slice(1)).toEqual([SECTORS[0], `DH ${SECTORS[1]}`]);
  });

  it.each([
    createEvent('Flight duty', '04 05:50', '04 13:00'),
    createEvent('AMS-FCO-AMS', '04 05:50', '04 13:00'),
    createEvent('Duty', '04 05:50', '04 13:00', 'DESCRIPTION:0700Z-0915Z AMS-FCO\\n1005Z-1235Z FCO-AMS'),
  ])('merges duty event %# with its sector events', (dutyEvent) => {
    expect(describeEvents([dutyEvent, OUTBOUND, INBOUND])).toEqual(STATED_DUTY);
  });

  it('keeps the flights that a standby event lists', () => {
    const description =
      'DESCRIPTION:01:00z-06:00z ESBY\\n07:00z-09:15z KL1601 AMS/FCO\\n10:05z-12:35z KL1602 FCO/AMS';
    expect(describeEvents([createEvent('ESBY-AMS-FCO-AMS', '04 01:00', '04 13:00', description)])).toEqual([
      'standby 04 01:00 to 04 13:00',
      'flight ~04 06:00 to 04 13:00',
      ...SECTORS,
    ]);
  });

  it('estimates and flags sector times that the file does not state', () => {
    const [duty] = parseEvents([
      createEvent('FO2 (KL1601 AMS-FCO) | FO2 (KL1602 FCO-AMS)', '04 05:50', '04 13:00'),
    ]).duties;
    expect(duty).toMatchObject({
      warnings: ['estimated_sector_times'],
      isReportEstimated: false,
      isEndEstimated: false,
      sectors: [{ flightNo: 'KL1601' }, { flightNo: 'KL1602' }],
    });
  });
});

describe('pairings', () => {
  const createPairing = (end: string, ...lines: string[]) =>
    createEvent('Trip P4471', '04 11:00', end, `DESCRIPTION:${lines.join('\\n')}`);

  it('splits a pairing into its duties', () => {
    const pairing = createPairing(
      '05 17:45',
      'Report 0600',
      '1432 ORD-DEN 0700 0845',
      'Release 0900',
      'Report 0800',
      '877 DEN-ORD 0900 1230',
    );
    expect(describeEvents([pairing])).toEqual([
      'flight 04 11:00 to 04 15:00',
      '1432 KORD-KDEN 04 12:00 to 04 14:45',
      'flight 05 14:00 to 05 17:45',
      '877 KDEN-KORD 05 15:00 to 05 17:30',
    ]);
  });

  it.each(['06OCT', 'Oct 6', '2027-10-06', '10/06', '06.10.', 'WE 06', 'Day 3'])(
    'dates a leg after a long layover by "%s"',
    (date) => {
      const pairing = createPairing('06 17:45', '1432 ORD-DEN 0700 0845', `${date} 877 DEN-ORD 0900 1230`);
      expect(describeEvents([pairing])).toContain('877 KDEN-KORD 06 15:00 to 06 17:30');
    },
  );

  it.each([[['1432 ORD-DEN 0700 0845', '877 DEN-ORD 0900 1230']], [[]]])(
    'skips a pairing with the undated legs %j',
    (lines) => {
      expect(parseEvents([createPairing('06 17:45', ...lines)])).toMatchObject({
        duties: [],
        skippedEvents: [{ reason: 'pairing_without_times' }],
      });
    },
  );

  it('skips a pairing whose sectors are separate events', () => {
    const { duties, skippedEvents } = parseEvents([
      createEvent('AMS-FCO-AMS', '04 05:50', '06 13:00'),
      OUTBOUND,
    ]);
    expect(duties).toHaveLength(1);
    expect(skippedEvents).toMatchObject([{ reason: 'pairing_with_sectors' }]);
  });
});

describe('airport local times', () => {
  const createFlight = (parameter: string) =>
    createRawEvent(
      'SUMMARY:KL641 AMS JFK',
      `DTSTART${parameter}:20271004T133000`,
      `DTEND${parameter}:20271004T153000`,
    );
  const SECTOR = 'KL641 EHAM-KJFK 04 11:30 to 04 19:30';

  it('reads floating times at each airport on request', () => {
    expect(describeEvents([createFlight('')], { floatingTimeZone: AIRPORT_LOCAL_TIME })).toContain(SECTOR);
  });

  it('flags a flight that is impossible in the chosen zone', () => {
    expect(parseEvents([createFlight('')]).duties[0]?.warnings).toEqual(['implausible_block_time']);
  });

  it('corrects a file that labels airport times with one zone', () => {
    const events = [createFlight(';TZID=Europe/Amsterdam')];
    expect(parseEvents(events).hasMislabelledZone).toBe(true);
    expect(describeEvents(events)).toContain(SECTOR);
  });
});

describe('input', () => {
  const options = { floatingTimeZone: 'UTC' };

  it.each(['', 'Date,Duty\n4 Oct,SBY', '%PDF-1.7\0', createCalendar([])])('finds no duties in %j', (text) => {
    expect(parseRoster(text, options)).toMatchObject({ duties: [], range: null });
  });

  it('refuses text above the size limit', () => {
    expect(() => parseRoster(' '.repeat(MAX_ROSTER_FILE_BYTES + 1), options)).toThrow(RangeError);
  });

  it('refuses an unknown zone option', () => {
    expect(() => parseRoster('', { floatingTimeZone: 'Mars/Olympus' })).toThrow('Mars/Olympus');
  });

  it('keeps nothing of the description', () => {
    const roster = parseEvents([createEvent('SBY', '04 05:00', '04 13:00', 'DESCRIPTION:Captain Jansen')]);
    expect(JSON.stringify(roster)).not.toContain('Jansen');
  });

  it('keeps no control character in a title or a UID', () => {
    const { duties } = parseEvents([createEvent('SBY\x1b home', '04 05:00', '04 13:00', 'UID:a\0')]);
    expect(duties).toMatchObject([{ title: 'SBY home', importUid: 'a' }]);
  });

  it('returns only valid duties for a damaged file', () => {
    const text = createCalendar([
      OUTBOUND,
      createEvent(
        'FCO-AMS-OSL',
        '05 05:50',
        '05 13:00',
        'DESCRIPTION:05OCT 0700Z-0915Z FCO-AMS\\n1005Z-1235Z AMS-OSL',
      ),
      createRawEvent(
        'SUMMARY:SBY',
        'DTSTART;TZID=Europe/Oslo:20271006T060000',
        'DURATION:PT8H',
        'RRULE:FREQ=WEEKLY;BYDAY=WE,TH;COUNT=3',
      ),
    ]);
    const edit = fc.tuple(
      fc.nat(text.length),
      fc.nat(3),
      fc.string({ unit: fc.constantFrom(...'0139:;=-,Z\n A'), maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 6 }), (edits) => {
        const damaged = edits.reduce(
          (result, [index, length, insertion]) =>
            result.slice(0, index) + insertion + result.slice(index + length),
          text,
        );
        return parseRoster(damaged, options).duties.every(
          ({ reportAt, endAt, sectors }) =>
            reportAt < endAt && sectors.every(({ std, sta }) => reportAt <= std && std < sta && sta <= endAt),
        );
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});
