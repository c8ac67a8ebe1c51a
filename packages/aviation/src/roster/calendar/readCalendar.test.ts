import { parseRoster } from '../import/parseRoster';
import { createCalendar, createEvent, createRawEvent, describeEvents, parseEvents } from '../tests/builders';

const STANDBY = createEvent('SBY', '04 05:00', '04 13:00');
const createZonedStandby = (tzid: string, ...lines: string[]) =>
  createRawEvent(
    'SUMMARY:SBY',
    `DTSTART;TZID=${tzid}:20271030T060000`,
    `DTEND;TZID=${tzid}:20271030T140000`,
    ...lines,
  );
const listReasons = (events: string[]) => parseEvents(events).skippedEvents.map(({ reason }) => reason);

describe('zones', () => {
  it.each([
    'Europe/Oslo',
    'W. Europe Standard Time',
    '"Romance Standard Time"',
    '/example.org/2024_1/Europe/Oslo',
    'GMT+0200',
  ])('resolves TZID %s without a VTIMEZONE', (tzid) => {
    expect(describeEvents([createZonedStandby(tzid)])).toEqual(['standby 30 04:00 to 30 12:00']);
  });

  it('applies the summer time of a past year', () => {
    const event = createZonedStandby('Europe/Oslo').replaceAll('20271030', '20190715');
    expect(parseEvents([event]).duties[0]?.reportAt).toEqual(new Date('2019-07-15T04:00Z'));
  });

  it("resolves another TZID by the file's VTIMEZONE", () => {
    const zone =
      'BEGIN:VTIMEZONE\nTZID:Crew time\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETFROM:+0530\nTZOFFSETTO:+0530\nEND:STANDARD\nEND:VTIMEZONE';
    expect(describeEvents([createZonedStandby('Crew time'), zone])).toEqual(['standby 30 00:30 to 30 08:30']);
  });

  it('treats a TZID that cannot be resolved as floating', () => {
    const events = [createZonedStandby('Crew time')];
    expect(parseEvents(events).hasFloatingTimes).toBe(true);
    expect(describeEvents(events, { floatingTimeZone: 'Asia/Dubai' })).toEqual([
      'standby 30 02:00 to 30 10:00',
    ]);
  });

  it("spans the home base's 25-hour day at the end of daylight saving", () => {
    const event = createRawEvent('SUMMARY:OFF', 'DTSTART;VALUE=DATE:20271031');
    const options = { floatingTimeZone: 'UTC', homeTimeZone: 'Europe/Oslo' };
    expect(describeEvents([event], options)).toEqual(['off 30 22:00 to 31 23:00']);
    expect(parseEvents([event], options).hasFloatingTimes).toBe(false);
  });
});

describe('recurrence', () => {
  it.each(['COUNT=2', 'UNTIL=20271031T050000Z', 'UNTIL=20271031'])(
    'keeps the local time across a clock change with %s',
    (limit) => {
      expect(describeEvents([createZonedStandby('Europe/Oslo', `RRULE:FREQ=DAILY;${limit}`)])).toEqual([
        'standby 30 04:00 to 30 12:00',
        'standby 31 05:00 to 31 13:00',
      ]);
    },
  );

  it('applies exclusions, additions, overrides and cancelled occurrences', () => {
    const events = [
      createEvent(
        'SBY',
        '04 05:00',
        '04 13:00',
        'UID:a',
        'RRULE:FREQ=DAILY;COUNT=4',
        'EXDATE:20271005T050000Z',
        'RDATE:20271009T060000Z',
      ),
      createEvent('SBY', '06 09:00', '06 17:00', 'UID:a', 'RECURRENCE-ID:20271006T050000Z'),
      createEvent(
        'SBY',
        '07 05:00',
        '07 13:00',
        'UID:a',
        'RECURRENCE-ID:20271007T050000Z',
        'STATUS:CANCELLED',
      ),
    ];
    expect(describeEvents(events)).toEqual([
      'standby 04 05:00 to 04 13:00',
      'standby 06 09:00 to 06 17:00',
      'standby 09 06:00 to 09 14:00',
    ]);
  });

  it('expands a rule without an end for one year', () => {
    expect(
      parseEvents([createRawEvent('SUMMARY:OFF', 'DTSTART;VALUE=DATE:20271004', 'RRULE:FREQ=WEEKLY')]).duties,
    ).toHaveLength(53);
  });

  it.each([
    'FREQ=SECONDLY',
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
    'FREQ=DAILY;COUNT=99999',
    'nonsense',
  ])('skips the rule %s', (rule) => {
    expect(listReasons([createEvent('SBY', '04 05:00', '04 13:00', `RRULE:${rule}`)])).toEqual([
      'unsupported_recurrence',
    ]);
  });
});

describe('revisions', () => {
  it('keeps the highest SEQUENCE of a UID', () => {
    const events = [
      createEvent('SBY', '06 05:00', '06 13:00', 'UID:a', 'SEQUENCE:2'),
      createEvent('SBY', '04 05:00', '04 13:00', 'UID:a', 'SEQUENCE:1'),
    ];
    expect(describeEvents(events)).toEqual(['standby 06 05:00 to 06 13:00']);
    expect(listReasons(events)).toEqual(['superseded']);
  });

  it('keeps distinct events that share a UID', () => {
    const events = [
      createEvent('SBY', '04 05:00', '04 13:00', 'UID:a'),
      createEvent('SIM', '06 05:00', '06 13:00', 'UID:a'),
    ];
    expect(parseEvents(events).duties).toHaveLength(2);
  });
});

describe('syntax', () => {
  const text = createCalendar([STANDBY]);

  it.each([
    ['a byte order mark', `\ufeff${text}`],
    ['LF line ends', text.replace(/\r/g, '')],
    ['CR line ends', text.replace(/\n/g, '')],
    ['blank lines', text.replace(/\r\n/g, '\r\n\r\n')],
    ['a folded line', text.replace('SBY', 'S\r\n BY')],
    ['lower-case names', text.replace(/^[A-Z]+:/gm, (name) => name.toLowerCase())],
    [
      'a raw line break in the description',
      text.replace('SUMMARY', 'DESCRIPTION:Call\r\nHotel: crew desk\r\nSUMMARY'),
    ],
    ['an alarm', text.replace('END:VEVENT', 'BEGIN:VALARM\r\nSUMMARY:SICK\r\nEND:VALARM\r\nEND:VEVENT')],
    ['a duration', text.replace(/DTEND.*/, 'DURATION:PT8H')],
    ['times without seconds', text.replace(/00Z/g, 'Z')],
  ])('reads a file with %s', (_name, variant) => {
    expect(parseRoster(variant, { floatingTimeZone: 'UTC' })).toEqual(parseEvents([STANDBY]));
  });

  it('reads a date without VALUE=DATE', () => {
    expect(describeEvents([createRawEvent('SUMMARY:AL', 'DTSTART:20271004', 'DTEND:20271007')])).toEqual([
      'annual_leave 04 00:00 to 07 00:00',
    ]);
  });

  it.each([
    [[]],
    [['DTSTART:20270231T050000Z']],
    [['DTSTART:20271005T050000Z', 'DTEND:20271005T040000Z']],
    [['DTSTART:20271005T050000Z', 'DTEND:soon']],
  ])('skips only the event with the times %j', (lines) => {
    expect(parseEvents([createRawEvent('SUMMARY:SIM', ...lines), STANDBY])).toMatchObject({
      duties: [{ type: 'standby' }],
      skippedEvents: [{ summary: 'SIM', reason: 'invalid_times' }],
    });
  });

  it('reports the event at which a file is cut off', () => {
    const roster = parseRoster(`${STANDBY}\r\nBEGIN:VEVENT\r\nSUMMARY:SIM`, { floatingTimeZone: 'UTC' });
    expect(roster).toMatchObject({ duties: [{ type: 'standby' }], skippedEvents: [{ reason: 'truncated' }] });
  });
});
