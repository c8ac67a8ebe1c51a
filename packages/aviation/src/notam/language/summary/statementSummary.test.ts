import { interpretNotamBody } from '../index';

function summarize(text: string, qCode?: string): string {
  return interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;
}

const LONG_LIST = Array.from({ length: 8 }, (_, index) => `\n- STAND ${index + 1} NEAR THE FENCE`).join('');
const LONG_SCHEDULE = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT']
  .map((day) => `\n${day} 0600-1000 1100-1300 1400-1600`)
  .join('');
const LONG_TAIL = 'NEAR THE OLD FENCE AND '.repeat(14);

describe('first statement', () => {
  it.each([
    ['NAV VOR KLO U/S', 'VOR KLO unserviceable'],
    ['DLY 0600-1000\nATIS AVBL', 'ATIS available (daily 06:00-10:00)'],
    ['/KLO/ NAV VOR U/S', 'KLO VOR unserviceable'],
    ['STAND 4 COORD 401122N 0801122W', 'Stand 4 coordinates'],
    ['AFIS HOURS OF SERVICE ARE NOW', 'AFIS hours of service changed'],
    ['STAND 4 NEW COORD 401122N 0801122W', 'Stand 4 new coordinates'],
    ['HELICOPTER POSITION H7 NOT AVBL', 'Helicopter position H7 not available'],
    ['TWY Q AVBL UP TO REFERENCE CODE D', 'Taxiway Q available up to reference code D'],
    ['CTN ADZ DURING TAXI DUE TO LOOSE GRAVEL', 'Caution advised during taxi due to loose gravel'],
    [
      'GPS NOT AVBL WI 20NM RADIUS OF 401122N0801122W',
      'GPS not available within 20 NM radius of a given position',
    ],
    ['REF SUP 12/26, FASE 2 WORKS COMPLETED', 'AIP supplement 12/26: FASE 2 works completed'],
    ['REF AIP SUP 12/26: PHASE 3 IS COMPLETED', 'AIP supplement 12/26: phase 3 is completed'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });

  it('names the subject of the Q code when the text has none', () => {
    expect(summarize('COMPLETELY WITHDRAWN', 'QNVAW')).toBe('VOR: completely withdrawn');
  });

  it('reads the English part of a bilingual notice', () => {
    expect(summarize('TESTO ITALIANO:\nLA GRUE EST EN PANNE.\nENGLISH TEXT:\nATIS NOT AVBL')).toBe(
      'ATIS not available',
    );
  });
});

describe('leading schedule', () => {
  it.each([
    ['TUE-SAT 0715-1845\nAFIS HR OF SER', 'AFIS hours of service: Tuesday-Saturday 07:15-18:45'],
    ['MAY 02-JUNE 09 0700-1100\nPAR U/S', 'PAR unserviceable (May 02-June 09 07:00-11:00)'],
    ['SAT 0700-1100\nZAB SVC SALEM APP OPN', 'Salem approach open (Saturday 07:00-11:00)'],
    ['0715-1845\nPAR U/S. EXPECT DELAYS.', 'PAR unserviceable (07:15-18:45); expect delays'],
    [`${LONG_SCHEDULE.trim()}\nAFIS HR OF SER`, 'AFIS hours of service (times in the text)'],
  ])('follows the subject in %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });

  it('stays in front when a later statement has another schedule', () => {
    expect(summarize('MON 0600-0900\nSTAND 4 U/S\nTUE 0700-0800\nSTAND 5 U/S')).toMatch(/^Monday/);
  });
});

describe('parentheses', () => {
  it.each([
    ['SBAS NOT AVBL FOR APCH (LPV)', 'SBAS not available for approach (LPV)'],
    ['VOR (Y) RWY 04 WITHDRAWN', 'VOR (Y) runway 04 withdrawn'],
    ['PAR U/S (EXC MON, SEE AIP) FOR JETS', 'PAR unserviceable (except Monday, see AIP) for jets'],
    ['STANDS (4, 5) U/S', 'Stands (4, 5) unserviceable'],
    ['TWY Q (BTN Q1 AND Q2) LTD', 'Taxiway Q (between Q1 and Q2) limited'],
    ['PAR U/S BLW FL100 (3050M)', 'PAR unserviceable below FL100'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('lists', () => {
  it('quotes the first items and says that there are more', () => {
    expect(summarize(`FLW STANDS U/S:${LONG_LIST}`)).toMatch(
      /^Following stands unserviceable: stand 1 .* \(more in the text\)$/,
    );
  });

  it.each([
    [
      'a schedule',
      `RFFS DOWNGRADED TO CAT 4:${LONG_SCHEDULE}`,
      'RFFS downgraded to category 4 at certain times',
    ],
    [
      'the items under a complete introduction',
      `TRANSIT FLIGHTS LEAVING THE CONTROL ZONE VIA BAKOL OR DENUX MUST ROUTE:${'\n- DCT ROKIL DCT BAKOL DCT DENUX'.repeat(6)}`,
      'Transit flights leaving the control zone via BAKOL or DENUX must route as given in the text',
    ],
    [
      'a table of one distance',
      'DECLARED DISTANCE CHANGES\nRWY TODA\n07 2100(1.5)',
      'Declared distances changed',
    ],
    [
      'the data of a new facility',
      `NEW REMOTE PARKING AREA ESTABLISHED:${LONG_LIST}`,
      'New remote parking area established (details in the text)',
    ],
    ['hours of service', `TWR HR OF SER:${LONG_SCHEDULE}`, 'Tower hours of service changed'],
    [
      'a table',
      'STRIP DATA CHANGED TO:\nRWY    LEN    WID\n07     900    60',
      'Strip data changed (details in the text)',
    ],
  ])('stands without %s', (_, text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('later statements', () => {
  it.each([
    ['ATIS U/S.\nRMK: EXC ON 123.450', 'ATIS unserviceable, except on 123.450'],
    [`PAR U/S. USE IS ALLOWED ${LONG_TAIL}GATE.`, 'PAR unserviceable (more in the text)'],
    [
      `PAR U/S ON ALL APPROACHES FROM THE NORTH AND THE SOUTH. MASTS STAND ${LONG_TAIL}GATE.`,
      'PAR unserviceable on all approaches from the north and the south (more in the text)',
    ],
    ['PAR ON TEST. DUE TO STAFFING PILOTS MAY HOLD.', 'PAR on test; due to staffing pilots may hold'],
    [
      'THR 07 MOVED 200M.\nRWY TORA TODA\n07 900 900',
      'Threshold 07 moved 200 m; declared distances in the text',
    ],
    ['REF SUP 7/26.\nSTAND 4 FOR HEL ONLY. SUP CNL', 'AIP supplement 7/26 cancelled'],
    [
      'LOCAL RULES AMD\nDELETE 7. STAND 4 NOT AVBL AT NIGHT.',
      'Local rules amended: delete 7, which read: stand 4 not available at night',
    ],
    ['PAR U/S. PILOTS TO EXER CTN.', 'PAR unserviceable'],
    [`PAR U/S. EXC ${LONG_TAIL}GATE.`, 'PAR unserviceable (with exceptions)'],
    [`PAR U/S. SIGNS ${LONG_TAIL}GATE U/S.`, 'PAR unserviceable; other restrictions'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('long sentence', () => {
  it('is not cut before its main verb', () => {
    const text = `VEHICLES LICENSED BY THE CITY, WHETHER THEY ARE ${LONG_TAIL}GATE, SHALL STOP`;
    expect(summarize(text)).not.toMatch(/^Vehicles/);
  });

  it.each([
    ['QMRXX', `RWY 07/25 ${LONG_TAIL}GATE IS SLIPPERY`, 'Runway 07/25: slippery surface'],
    ['QNVAS', `VOR KLO ${LONG_TAIL}GATE U/S`, 'VOR: restrictions (details in the text)'],
    ['QMXXX', `TWY ${'A1, '.repeat(60)}B FICON ICE`, 'Several taxiways, field condition: ice'],
  ])('gives way to the subject and the topic for %s', (qCode, text, expected) => {
    expect(summarize(text, qCode)).toBe(expected);
  });
});

describe('route with coordinates', () => {
  it('keeps a point between two fixes', () => {
    expect(summarize('ACFT SHALL FLY BAKOL - 501234N 0081234E - DENUX', 'QFAXX')).toBe(
      'Aircraft shall fly BAKOL - a given position - DENUX',
    );
  });
});
