import { interpretNotamBody } from '../index';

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
      'Obstacle light unserviceable: tower, 200 ft above ground level',
    ],
    [
      'STAND 4 U/S DUE WIP EXC FOR HEL',
      'Stand 4 unserviceable due to work in progress except for helicopters',
    ],
    [
      'IAP GREEN FLD, SALEM, OR.\nILS RWY 7, AMDT 2...\nVOR RWY 7, ORIG...\nPROCEDURE NA.',
      'ILS runway 7 and VOR runway 7: not authorised',
    ],
    ['MAST 401122N 0801122W OBST LGT PARTLY U/S', 'Obstacle light partly unserviceable: mast'],
    ['DME KLO ON TEST. DO NOT USE.', 'DME KLO on test; do not use'],
    ['SID KLO 1A NOT AVBL. EXC FOR HEL.', 'SID KLO 1A not available, except for helicopters'],
    ['CRANE 401122N0801122W 900FT (200FT AGL) LGTD', 'Obstacle: crane, 200 ft above ground level'],
    ['ZONE 4 OBST: RADIO MAST ID 77 HGT AGL 200FT', 'Obstacle: radio mast, 200 ft above ground level'],
    ['CRANE 1 90FT AGL, CRANE 2 120FT AGL', 'Obstacle: crane, up to 120 ft above ground level'],
    [
      'CRANE ID 4 LGT RED. CRANE WILL NOT OPR IN LVP',
      'Crane ID 4 light red: crane will not operate in low-visibility procedures',
    ],
    ['OBST ID 4, WIND TURBINE, COMPLETELY WITHDRAWN', 'Obstacle removed: wind turbine'],
    [
      'NV..AIRSPACE COLD CREEK, NV..TEMPORARY FLIGHT RESTRICTIONS WI 5NM OF ABC SFC-9000FT',
      'Temporary flight restriction (Cold Creek, NV), surface to 9000 ft',
    ],
    [
      'IAP GREEN FLD, SALEM, OR.\nILS RWY 7, AMDT 2...\nMISSED APPROACH: CLIMB TO 900, ABC VOR U/S.',
      'ILS runway 7: missed approach: climb to 900',
    ],
    ['ATS ROUTE M1 AVBL FL220 AND ABV.', 'ATS route M1 available FL220 and above'],
    [
      'TRIGGER NOTAM - AIP SUP 1/26 WEF 11 MAY',
      'Trigger NOTAM - AIP supplement 1/26 with effect from 11 May',
    ],

    ['DANGER AREA BOUNDED BY 401122N0801122W - 401222N0801122W ACTIVATED', 'Danger area activated'],
    [
      'TWR HR SER:\nMON 0600-1000\nTUE 0700-1000',
      'Tower hours of service: Monday 06:00-10:00; Tuesday 07:00-10:00',
    ],
    ['REF AIP PART 2 AD 2.14 APCH LGT REDUCED TO 800M', 'Approach lights reduced to 800 m'],
    ['FLIGHT INFORMATION CENTRE CLSD', 'Flight information centre closed'],
    [
      'REF AIP AD 2.14: PAPI DOES NOT GIVE WHEEL CLEARANCE. GP AVBL.',
      'PAPI does not give wheel clearance; glide path available',
    ],
    ['THREE NEW MASTS: T01 401122N0801122W, T02 401123N0801123W', 'Three new masts: T01, T02'],
    [
      'TRIGGER NOTAM - AIP SUP 12/26.\nNEW STANDS ON APRON 2.',
      'Trigger NOTAM - AIP supplement 12/26: new stands on apron 2',
    ],
    ['HAND AMENDMENT\nREF AIP AD 2.12.\nSTRIP WIDTH CHANGED TO 280M.', 'Strip width changed to 280 m'],
    ['GLIDER FLYING WI FLW AREA:\n401122N0801122W - 401222N0801122W', 'Glider flying in a defined area'],

    ['RWY 07/25 CLSD EXC MIL FLT', 'Runway 07/25 closed except military flights'],
    [
      'VORTAC KLO AVBL AS FLW:\n- VOR OPERATIVE\n- DME NOT AVBL\nREF AIP ENR 4.1',
      'VORTAC KLO available as follows: VOR operative; DME not available',
    ],
    ['FLW CLSD:\n- STANDS 1-6,\n- TWY A.', 'Taxiway A closed; other closures'],
    ['AIRSPACE CLSD.\nMANNED ACFT NOT AFFECTED.', 'Airspace closed; manned aircraft not affected'],
    ['RVR NOT AVBL. LVP SUSPENDED.', 'RVR not available; low-visibility procedures suspended'],
    ['EXER CTN DUE TO BIRDS', 'Exercise caution due to birds'],
    ['USE TWY C TO APRON 1.', 'Use taxiway C to apron 1'],
    ['AD NOT AVBL AS ALTN FOR CODE E', 'Aerodrome not available as alternate for code E'],
    [
      'CRANE ID 4 LGT RED. OPR WHEN 09L/27R IS CLSD',
      'Crane ID 4 light red: operating when 09L/27R is closed',
    ],
    ['SRA RWY 07 MINIMA RAISED', 'SRA runway 07 minima raised'],
    ['CHECKLIST YEAR=2026 0101', 'Checklist of valid NOTAMs'],
  ])('summarizes %s', (text, expected) => {
    expect(interpret(text).summary).toBe(expected);
  });

  it('composes a line for text in another language', () => {
    expect(interpret('LE BALISAGE DE LA PISTE EST EN PANNE', 'QLEAS').summary).toBe(
      'Runway lighting unserviceable (text not in English)',
    );
  });

  it('shortens a long sentence between two phrases', () => {
    expect(interpret('PILOTS SHALL KEEP WATCH, '.repeat(20)).summary).toMatch(
      /^Pilots .{100,240} watch \(more in the text\)$/,
    );
  });

  it('names the subject of a correction whose text is a table', () => {
    expect(interpret('REF AIP AD 2.24\nLINE 3, COLUMN 2:\nREAD 4 INSTEAD OF 5', 'QPDXX').summary).toBe(
      'AIP section amended: charts',
    );
  });

  it('uses the Q code for a long sentence that has no phrase boundary', () => {
    expect(interpret('PILOTS SHALL KEEP WATCH AND '.repeat(20), 'QFAHX').summary).toBe(
      'Aerodrome: concentration of birds',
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
    ['TWY A SIGN FOR ILS RWY 07 LGT U/S', undefined, 'lighting', 'caution'],
    ['OPERATORS ARE ADVISED TO AVOID THE AIRSPACE', 'QXXXX', 'airspace', 'caution'],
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
