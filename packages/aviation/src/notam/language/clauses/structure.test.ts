import { interpretNotamBody } from '../index';

const getPlainText = (text: string) => interpretNotamBody({ text, locations: ['EGLL'] }).plainText;
const getLines = (text: string) => getPlainText(text).split('\n');

describe('wrapped lines', () => {
  it.each([
    ['running text', 'MINIMA RAISED FOR ALL CATEGORIES ON THE NORTHERN CIRCUIT. SOUTHERN\nCIRCUIT NOTE: NIL'],
    ['a parenthesis', 'TWY B (AT COORD:\n500000N 0100000E) CLSD'],
    ['a position', 'AREA:  500000N\n0100000E'],
    ['a condition', 'FOR INOP\nALS, INCREASE VIS'],
    ['a citation', 'FULL DETAILS OF THE NEW CIRCUIT PATTERN ARE IN THE CURRENT\nUK AIP'],
    [
      'a blank line in a phrase',
      'THE NORTHERN APRON AND BOTH OF ITS ACCESS ROADS CAN BE USED ONLY WITH\n\nPERMISSION',
    ],
    ['a label of two words', 'MODEL FLYING BESIDE THE NORTHERN FENCE TAKES PLACE DAILY. FUA\nREF: 12'],
    ['the last word of a sentence', 'FENCE 90M EAST OF RWY09/27\nCL.'],
    ['a correction', 'WHERE IT SAYS 100 IT MUST SAY 110'],
  ])('joins %s', (_, text) => {
    expect(getLines(text)).toHaveLength(1);
  });

  it.each([
    ['THE BEARING STRENGTH OF THE WHOLE NORTHERN APRON IS NOW PCR 410/\nR/B/W/T', 'PCR 410/R/B/W/T'],
    ['BIRDS ON RWY 09\n/27', '09/27'],
    ['MAST ELEV. 90FT', 'elevation 90 ft'],
    ['SEE PAGE ENR 4.1\n-12', 'ENR 4.1-12'],
    ['MAST AT 40.123456,\n-70.654321', '40.123456, -70.654321'],
    ['VALID TILL 30 . 11 .2031', '30.11.2031'],
    ['TREES 900 FT. WEST OF RWY 09', '900 ft west of'],
    ['THE NORTHERN APRON CAN TAKE NO MORE THAN 2 ACFT OF THE TYPE C O\nR 3 HEL', 'type C or 3'],
  ])('keeps the value in %j whole', (text, expected) => {
    expect(getPlainText(text)).toContain(expected);
  });
});

describe('rows and statements', () => {
  it.each([
    ['RMK: FLAG ON MAST\nFROM SFC TO 90FT AMSL', 'From surface to 90 ft above mean sea level'],
    ['- ABKOL A1 DEMIX\nFOR WESTBOUND:', 'For westbound:'],
    ['- ABKOL A1 DEMIX,\nFOR WESTBOUND:', 'For westbound:'],
    ['CHARTS:\nSID RWY 09,\nSTAR RWY 27', 'STAR runway 27'],
    ['ROUTES:\nY1.THANK..KXYZ\nY2.ABKOL.L3.DEMIX', 'Y1.THANK..KXYZ'],
    ['NOTAM SUBJECT TO QUERY - DATES TO BE CONFIRMED\nAPRON CLSD', 'Apron closed'],
    ['TRIGGER NOTAM - PERM AIRAC AIP AMDT 07/31 WEF 10 JUL 2031\nNEW APRON', 'New apron'],
    ['SUN 0800-1200\nOUT OF THESE HOURS NO FUEL', 'Out of these hours no fuel'],
    ['CROSS ABKOL AT FL070+\nREF AIP ENR 3', 'Reference AIP ENR 3'],
    ['AREA R1 ACT DUE MIL FLYING\nFOR ACCESS, CTC TWR', 'For access, contact tower'],
    ['MAST FLAGGED AND LGTD CRANE WILL BE LOWERED', 'Crane will be lowered'],
    ['OVER WATER 900FT\nOVER HILLS 2000FT', 'Over hills 2000 ft'],
    ['HGT: 40FT AGL\nNOT LIGHTED', 'Not lighted'],
    ['FLOW MEASURES APPLY\nFOR SLOT DETAILS SEE WEBSITE', 'For slot details see website'],
    ['MON 0800-TUE 0900 - CARGO ONLY,\nWED 0800-1600', 'Wednesday 08:00-16:00'],
    ['AREAS:\n1.- NORTH FIELD', '1. North field'],
    ['TWY B CLSD.\n-DUE TO FLOODING-', 'Due to flooding'],
    ['LIMITS: - NO CIRCUITS, - NO TRAINING', '- No training'],
    ['CIRCUITS ARE SUSPENDED. 4.2 THERE IS NO FUEL', '4.2 There is no fuel'],
  ])('starts a line in %j', (text, expectedLine) => {
    expect(getLines(text)).toContain(expectedLine);
  });

  it('keeps a limit with the state that it restricts', () => {
    expect(getLines('VOR U/S\nFROM SFC TO 3000FT')).toHaveLength(1);
  });

  it('keeps rows that start with a position', () => {
    const row = '500000.000N0100000.000E 12M HEIGHT FLOODLIGHT MAST';
    expect(getLines(`${row}\n${row}`)).toHaveLength(2);
  });
});

describe('table rows', () => {
  it('moves a wrapped longitude behind its latitude', () => {
    expect(getLines('MAST   COORD      ELEV\nM1     500000N    120\n       0100000E')[1]).toBe(
      'M1 | 50°00′00″N 010°00′00″E | 120',
    );
  });

  it('finds no columns in one padded line', () => {
    expect(getPlainText('RWY 09  TORA  2400M')).not.toContain('|');
  });
});
