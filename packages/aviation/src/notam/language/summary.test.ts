import { interpretNotamBody } from './index';

const interpret = (text: string, qCode?: string) => interpretNotamBody({ text, qCode, locations: ['EDDX'] });

describe('summary', () => {
  it.each([
    ['RWY 07L/25R CLSD DUE TO WIP.', 'Runway 07L/25R closed'],
    ['TWY A, B AND C CLSD', 'Taxiways A, B and C closed'],
    ['RWY 07/25 CLSD EXC HEL', 'Runway 07/25 closed except helicopters'],
    ['TWY K BTN TWY L AND TWY M CLSD', 'Taxiway K partly closed'],
    ['REF AIP AD 2.19. DME KLO U/S DUE TO MAINT.', 'DME KLO unserviceable'],
    [
      'OBST TOWER LGT (ASR 1000001) 401122N0801122W 900FT (200FT AGL) U/S',
      'Obstacle: tower light unserviceable',
    ],
    ['STAND 4 U/S DUE WIP EXC FOR HEL', 'Stand 4 unserviceable (with exceptions)'],
    [
      'IAP GREEN FLD, SALEM, OR.\nILS RWY 7, AMDT 2...\nVOR RWY 7, ORIG...\nPROCEDURE NA.',
      'ILS runway 7 and 1 more: procedure not authorised',
    ],
    ['MAST 401122N 0801122W OBST LGT PARTLY U/S', 'Mast obstacle light partly unserviceable'],
    ['DME KLO ON TEST. DO NOT USE.', 'DME KLO on test, do not use'],
    ['SID KLO 1A NOT AVBL. EXC FOR HEL.', 'SID KLO 1A not available (with exceptions)'],
    ['CRANE 401122N0801122W 900FT (200FT AGL) LGTD', 'Crane, 200 ft above ground level'],
    ['FLIGHT INFORMATION CENTRE CLSD', 'Flight information centre closed'],
    ['REF AIP AD 2.14: PAPI DOES NOT GIVE WHEEL CLEARANCE. GP AVBL.', 'PAPI does not give wheel clearance'],
    ['THREE NEW MASTS: T01 401122N0801122W, T02 401123N0801123W', 'Three new masts'],
    [
      'TRIGGER NOTAM - AIP SUP 12/26.\nNEW STANDS ON APRON 2.',
      'Trigger NOTAM - AIP supplement 12/26: new stands on apron 2',
    ],
    ['HAND AMENDMENT\nREF AIP AD 2.12.\nSTRIP WIDTH CHANGED TO 280M.', 'Strip width changed to 280 m'],
    ['GLIDER FLYING WI FLW AREA:\n401122N0801122W - 401222N0801122W', 'Glider flying'],
    [
      'AIRSPACE PJE WI 2NM RADIUS OF 401122N0801122W SFC-9000FT',
      'Airspace: parachute jumping, surface to 9000 ft',
    ],
    ['RWY 07/25 CLSD EXC MIL FLT', 'Runway 07/25 closed except military flights'],
    [
      'VORTAC KLO AVBL AS FLW:\n- VOR OPERATIVE\n- DME NOT AVBL\nREF AIP ENR 4.1',
      'VORTAC KLO available as follows: VOR operative; DME not available',
    ],
    ['SRA RWY 07 MINIMA RAISED', 'SRA runway 07 minima raised'],
    ['CHECKLIST YEAR=2026 0101', 'Checklist of valid NOTAMs'],
  ])('summarizes %s', (text, expected) => {
    expect(interpret(text).summary).toBe(expected);
  });

  it('uses the Q code for text in another language', () => {
    expect(interpret('LE BALISAGE DE LA GRUE EST EN PANNE', 'QOLAS').summary).toBe(
      'Obstacle lights: unserviceable (text not in English)',
    );
  });

  it('shortens a long sentence between two phrases', () => {
    expect(interpret('PILOTS SHALL KEEP WATCH, '.repeat(20)).summary).toMatch(
      /^Pilots .{150,220} watch \(more in the text\)$/,
    );
  });

  it('uses the Q code for a long sentence that has no phrase boundary', () => {
    expect(interpret('PILOTS SHALL KEEP WATCH AND '.repeat(20), 'QFAHX').summary).toBe(
      'Aerodrome: concentration of birds',
    );
  });

  it('keeps the predicate of a long sentence', () => {
    const subject = 'FLIGHTS OF STATE, CHARTER AND TRAINING AIRCRAFT, '.repeat(6);
    expect(interpret(`${subject}GLIDERS ARE PROHIBITED AT NIGHT`).summary).toMatch(
      /^Flights .* … are prohibited at night$/,
    );
  });
});

describe('category and severity', () => {
  it.each([
    ['RWY 07/25 CLSD', 'QFAXX', 'runway', 'critical'],
    ['AD CLSD', 'QFALC', 'aerodrome', 'critical'],
    ['AD CLSD TO VFR TFC', 'QFALC', 'aerodrome', 'caution'],
    ['TWY K BTN RWY 07/25 AND TWY L CLSD', 'QXXXX', 'taxiway', 'caution'],
    ['NAV ILS RWY 07 U/S', undefined, 'navigation', 'critical'],
    ['NAV ILS RWY 07 DME U/S', undefined, 'navigation', 'caution'],
    ['RWY 07 PAPI U/S', undefined, 'lighting', 'caution'],
    ['THR RWY 07 DISPLACED 300M', 'QMTCM', 'runway', 'critical'],
    ['OBST TOWER LGT U/S', undefined, 'obstacle', 'information'],
    ['AD CAT 3 FOR FIRE FIGHTING', 'QFFXX', 'service', 'caution'],
    ['ED R12 ACT', 'QRRCA', 'airspace', 'caution'],
    ['APRON ALL FICON WET', undefined, 'apron', 'information'],
    ['TWY ALL FICON ICE', undefined, 'taxiway', 'caution'],
  ])('classifies %s', (text, qCode, category, severity) => {
    expect(interpret(text, qCode)).toMatchObject({ category, severity });
  });
});
