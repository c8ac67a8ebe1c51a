import { createEvent, createRawEvent, parseEvents } from '../tests/builders';

function parseSummary(summary: string, ...lines: string[]) {
  return parseEvents([createEvent(summary, '04 08:00', '04 10:30', ...lines)]);
}

describe('duty types', () => {
  it.each([
    [
      'standby',
      [
        'SBY',
        'sby',
        'STBY-B2',
        'ESBY STN-STN',
        'PSBL',
        'APSBY-40S',
        'SBYAD',
        'SB3 OSL',
        'SBY OSL',
        'SBY-OSL',
        'SBY LGW-STN',
        'Hotel standby',
        '📟 Stand-by 1',
        'SB90 MUC-FRA',
        'Bereitschaftsdienst',
      ],
    ],
    ['reserve', ['RES', 'RESX', 'RSV 0400-1800', 'Riserva', 'Long call']],
    ['training', ['SIM', 'SIM A320 AMS', 'TRN OSL', 'Recurrent training', 'CRM', 'OPC/LPC']],
    [
      'off',
      ['OFF', 'DAY OFF', 'DAY-OFF', 'Day-off', 'OFF OSL', 'D/O', 'S_OFF', 'Free day', 'F', 'REST Rest Day'],
    ],
    ['annual_leave', ['AL', 'al', 'A/L', 'AL - summer', 'VAC OSL', 'U', 'Annual leave', 'Urlaub', 'Congés']],
    ['sick_leave', ['SICK', 'Sick leave', 'Off sick', 'Krank', 'Medical leave']],
  ])('recognizes %s', (type, summaries) => {
    const types = summaries.map((summary) => [summary, parseSummary(summary).duties[0]?.type]);
    expect(types).toEqual(summaries.map((summary) => [summary, type]));
  });

  it.each(['PALMA', 'Takeoff briefcase', 'WOFF', 'Working day off', 'Dinner with Al', 'Offenbach'])(
    'imports "%s" as a flight flagged for its missing route',
    (summary) => {
      expect(parseSummary(summary).duties).toMatchObject([
        { type: 'flight', title: summary, warnings: ['no_route'] },
      ]);
    },
  );

  it.each([
    ['Hotel Al Bandar', 'hotel'],
    ['Layover (OSL)', 'hotel'],
    ['P/U', 'transport'],
    ['Pickup for SK 4455 OSL-CPH', 'transport'],
    ['REST OSL', 'rest'],
    ['Office day', 'office'],
    ['Cancelled: SK455 OSL-CPH', 'cancelled'],
    ['SK455 OSL-CPH (cancelled)', 'cancelled'],
    ['Check-in', 'unmatched_marker'],
  ])('skips "%s"', (summary, reason) => {
    expect(parseSummary(summary)).toMatchObject({ duties: [], skippedEvents: [{ summary, reason }] });
  });

  it('reads an all-day REST as a day off', () => {
    const { duties } = parseEvents([createRawEvent('SUMMARY:REST', 'DTSTART;VALUE=DATE:20271004')]);
    expect(duties[0]?.type).toBe('off');
  });

  it.each(['DESCRIPTION:Q7 (Airport standby)', 'CATEGORIES:STANDBY'])(
    'explains an unknown code by %s',
    (line) => {
      expect(parseSummary('Q7 OSL', line).duties[0]?.type).toBe('standby');
    },
  );
});

describe('routes', () => {
  it.each([
    ['SK455 OSL-CPH', 'SK455 ENGM EKCH'],
    ['SK 455: ENGM ✈️ EKCH', 'SK455 ENGM EKCH'],
    ['455 OSL/CPH', '455 ENGM EKCH'],
    ['SK455 OSL CPH', 'SK455 ENGM EKCH'],
    ['sk455 osl-cph', 'SK455 ENGM EKCH'],
    ['OSL → CPH (SK455)', 'SK455 ENGM EKCH'],
    ['SK455 OSL 1000 CPH 1230 32N [FO]', 'SK455 ENGM EKCH'],
    ['Flight SK455 from OSL to CPH', 'SK455 ENGM EKCH'],
    ['SK455 Oslo (OSL) to Copenhagen (CPH)', 'SK455 ENGM EKCH'],
    ['SK455 OSL (Oslo) – CPH (Copenhagen)', 'SK455 ENGM EKCH'],
    ['SAT SK455 A320 OSL-CPH', 'SK455 ENGM EKCH'],
    ['08:00 D8 3221 OSL - CPH', 'D83221 ENGM EKCH'],
    ['(NOZ12X) Flight OSL - CPH', 'NOZ12X ENGM EKCH'],
    ['FO1 (SK455 OSL-CPH)', 'SK455 ENGM EKCH'],
    ['Line training SK455 OSL-CPH', 'SK455 ENGM EKCH'],
    ['SK455 OSL-CPH (called from SBY)', 'SK455 ENGM EKCH'],
    ['AL 455 OSL-CPH', 'AL455 ENGM EKCH'],
    ['AZ1420 TRN FCO', 'AZ1420 LIMF LIRF'],
    ['TRN-FCO', ' LIMF LIRF'],
    ['5921 SBY-CLT', '5921 KSBY KCLT'],
    ['CLT-SBY', ' KCLT KSBY'],
    ['BW415 POS-BGI', 'BW415 TTPP TBPB'],
    ['TG103 CNX-BKK', 'TG103 VTCC VTBS'],
  ])('reads "%s"', (summary, expected) => {
    const sectors = parseSummary(summary).duties.flatMap((duty) => duty.sectors);
    expect(sectors.map(({ flightNo, dep, arr }) => `${flightNo} ${dep} ${arr}`)).toEqual([expected]);
    expect(sectors[0]?.isPositioning).toBe(false);
  });

  it.each(['DH SK455 OSL-CPH', 'SK455 OSL-CPH (deadhead)', 'POS SK455 OSL-CPH', 'DH/SK455 OSL CPH'])(
    'marks "%s" as positioning',
    (summary) => {
      expect(parseSummary(summary).duties[0]?.sectors).toMatchObject([
        { flightNo: 'SK455', isPositioning: true },
      ]);
    },
  );

  it('takes the route from the location', () => {
    expect(parseSummary('SK455', 'LOCATION:OSL - CPH').duties[0]?.sectors).toMatchObject([
      { flightNo: 'SK455', arr: 'EKCH' },
    ]);
  });

  it('flags a route with an unknown airport', () => {
    expect(parseSummary('SK455 OSL-QQX').duties).toMatchObject([
      { sectors: [], warnings: ['unknown_airport'] },
    ]);
  });
});
