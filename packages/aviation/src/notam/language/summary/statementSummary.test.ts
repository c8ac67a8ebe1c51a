import { interpretNotamBody } from '../index';

function summarize(text: string, qCode?: string): string {
  return interpretNotamBody({ text, qCode, locations: ['EDDX'] }).summary;
}

const LONG_LIST = Array.from({ length: 8 }, (_, index) => `\n- STAND ${index + 1} NEAR THE FENCE`).join('');
const LONG_SCHEDULE = ['MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'].map((day) => `\n${day} 0600-1000`).join('');
const LONG_TAIL = 'NEAR THE OLD FENCE AND '.repeat(9);

describe('first statement', () => {
  it.each([
    ['NAV VOR KLO U/S', 'VOR KLO unserviceable'],
    ['DLY 0600-1000\nATIS AVBL', 'ATIS available at certain times'],
    ['/KLO/ NAV VOR U/S', 'KLO VOR unserviceable'],
    ['STAND 4 NEW COORD 401122N 0801122W', 'Stand 4 new coordinates'],
    ['HELICOPTER POSITION H7 NOT AVBL. MAX LENGTH 17.5M', 'Helicopter position H7 not available'],
    ['TWY Q AVBL UP TO REFERENCE CODE D', 'Taxiway Q available up to reference code D'],
    ['CTN ADZ DURING TAXI DUE TO LOOSE GRAVEL', 'Caution advised during taxi due to loose gravel'],
    ['GPS NOT AVBL WI 20NM RADIUS OF 401122N0801122W', 'GPS not available in a defined area'],
    ['REF AIP SUP 12/26: PHASE 3 IS COMPLETED', 'AIP supplement 12/26: phase 3 is completed'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });

  it('reads the English part of a bilingual notice', () => {
    expect(summarize('TESTO ITALIANO:\nLA GRUE EST EN PANNE.\nENGLISH TEXT:\nATIS NOT AVBL')).toBe(
      'ATIS not available',
    );
  });
});

describe('parentheses', () => {
  it.each([
    ['STANDS (4, 5) U/S', 'Stands (4, 5) unserviceable'],
    ['TWY Q (BTN Q1 AND Q2) LTD', 'Taxiway Q (between Q1 and Q2) limited'],
    ['PRECISION APPROACH RADAR (PAR) U/S', 'Precision approach radar unserviceable'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('lists', () => {
  it.each([
    ['a plural subject', `FLW STANDS U/S:${LONG_LIST}`, 'Certain stands unserviceable'],
    [
      'a schedule',
      `RFFS DOWNGRADED TO CAT 4:${LONG_SCHEDULE}`,
      'RFFS downgraded to category 4 at certain times',
    ],
    [
      'sectors',
      `VOR KLO U/S:${'\n- BEYOND 20NM BLW 5000FT'.repeat(6)}`,
      'VOR KLO unserviceable in certain sectors',
    ],
    ['hours of service', `TWR HR OF SER:${LONG_SCHEDULE}`, 'Tower hours of service changed'],
  ])('stands without a long list of %s', (_, text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('later statements', () => {
  it.each([
    ['ATIS U/S.\nRMK: EXC ON 123.450', 'ATIS unserviceable (with exceptions)'],
    ['THR 07 DISPLACED 90M. ELEV OF DISPLACED THR 80FT.', 'Threshold 07 displaced 90 m'],
    ['PAR U/S. AVBL PPR 20 MIN.', 'PAR unserviceable, but available on request'],
    [`PAR U/S. SIGNS ${LONG_TAIL}GATE U/S.`, 'PAR unserviceable; other outages'],
  ])('summarizes %s', (text, expected) => {
    expect(summarize(text)).toBe(expected);
  });
});

describe('composed line', () => {
  it.each([
    ['QMPLT', `STANDS 4 AND 5 ${LONG_TAIL}GATE ARE RESTRICTED`, 'Stands 4 and 5: restrictions'],
    ['QMRXX', `RWY 07/25 ${LONG_TAIL}GATE IS SLIPPERY`, 'Runway 07/25: slippery surface'],
    ['QNVAS', `VOR KLO ${LONG_TAIL}GATE U/S`, 'VOR KLO: limited availability'],
    ['QFFCH', `RFFS CHANGED TO:\nCAT 6${LONG_LIST}`, 'RFFS changed: category 6'],
    ['QMXXX', `TWY ${'A1, '.repeat(40)}B FICON ICE`, 'Several taxiways, field condition: ice'],
    ['QMPXX', 'STAND 4 COORD 401122N 0801122W', 'Stand 4: position data'],
    [
      'QFAXX',
      'PRESENCE DES OISEAUX SUR LA PISTE ET DANS LES AXES',
      'Runway: bird hazard (text not in English)',
    ],
  ])('names the subject and the change for %s', (qCode, text, expected) => {
    expect(summarize(text, qCode)).toBe(expected);
  });
});
