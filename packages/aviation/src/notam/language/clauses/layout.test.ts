import { interpretNotamBody } from '../index';
import { tokenize } from '../tokens';
import { splitClauses } from './clauses';
import { findWrapColumn } from './lineBreaks';

const getPlainText = (text: string) => interpretNotamBody({ text, locations: ['EGLL'] }).plainText;
const getLines = (text: string) => getPlainText(text).split('\n');
const countClauses = (text: string) => splitClauses(tokenize(text), findWrapColumn(text)).length;

describe('uncertain line breaks', () => {
  it.each([
    ['a line that had room', 'GRASS CUTTING BESIDE THE WHOLE NORTHERN FENCE\nWORKERS PRESENT'],
    ['a preposition after a schedule row', 'MON 0800-1600\nAFTER HOURS PPR'],
    ['an exception after a schedule row', 'SUN 0900-1200 PPR\nEXC JUN 07 0900-1000'],

    ['like rows that end with a comma', 'MON 0800-1600,\nTUE 0900-1700'],
    ['the old value of a correction', 'READ 120.500\nINSTEAD OF 120.600'],
  ])('keeps the break without a new clause at %s', (_, text) => {
    expect(getLines(text)).toHaveLength(2);
    expect(countClauses(text)).toBe(1);
  });

  it.each([
    ['full lines of prose', 'PILOTS MAY SEE REFLECTIONS FROM THE NEWLY BUILT NORTHERN SOLAR\nPANELS'],
    ['the condition of a closure', 'TWY B CLSD TO ACFT WITH AN UNUSUALLY WIDE MAIN\nGEAR TRACK'],
    ['a date', 'THE WORKS ON THE NORTHERN APRON ARE EXTENDED AND WILL END ON 20\nJAN 2030'],
    ['two heights', 'THE RADIO MAST BESIDE THE NORTHERN ACCESS ROAD IS NOW 300FT AGL\n900FT AMSL'],
    ['the new value of a change', 'SPAN LIMIT CHANGED\nTO:30M'],
    ['a notice period', 'FUEL AVBL 2HR\nPPR'],
  ])('joins %s', (_, text) => {
    expect(getLines(text)).toHaveLength(1);
  });
});

describe('tables', () => {
  it('starts a line under a ruled line', () => {
    expect(getLines('WORKS EXTENDED.\n-----\nNEW DATES FOLLOW')).toContain('New dates follow');
  });

  it('separates two columns under a ruled header', () => {
    expect(getLines('STAND    SPAN\n=====    ====\n12       36M')).toEqual(['Stand | span', '12 | 36 m']);
  });

  it('keeps an item number out of the columns', () => {
    expect(getLines('    RWY   TORA   LDA\n1)  09    2400   2300')[1]).toBe('1) 09 | 2400 | 2300');
  });

  it('separates the columns', () => {
    expect(getLines('RWY TORA  TODA   LDA\n09  2400  2500   2300')).toEqual([
      'Runway | TORA | TODA | LDA',
      '09 | 2400 | 2500 | 2300',
    ]);
  });

  it('separates a row whose values fill their columns', () => {
    expect(getLines('CAT  MDA      RVR\nC 1100(700) 2400')[1]).toBe('C | 1100(700) | 2400');
  });

  it('keeps the overflow of a cell out of the last column', () => {
    expect(
      getLines('NORTH RADIO MAST NUMBER ONE        120M        RED AND WHITE     LIT\nTOP'),
    ).toHaveLength(2);
  });

  it.each([
    ['prose', 'STAND 4 IS  NOT TO BE  USED AT NIGHT'],
    ['rows with more cells than the header', 'RWY   TORA   LDA\n09   2400   900   2300'],
    [
      'a cell far from its heading',
      'OCA                                    A      B\nCLIMB   3 PER CENT                     900(400)',
    ],
    ['padded colons', 'HGT   :   20M'],
    ['a checklist', 'YEAR=2030  0101  0102  0103  0104  0105  0106  0107'],
  ])('finds no columns in %s', (_, text) => {
    expect(getPlainText(text)).not.toContain('|');
  });
});

describe('lines that were cut inside a word', () => {
  const fullLine = 'THE LAYOUT OF THE NORTHERN APRON AND ITS ACCESS ROAD';

  it.each([
    ['IS CHAN\nGED', 'is changed'],
    ['IS AT 5000\n00N 0100000E', '50°00′00″N'],
    ['IS 2NM SW\nEAR', 'south-west of EAR'],
    ['IS IN SE\nCT 4', 'sector 4'],
    ['IS FOR CAT\nE', 'category E'],
    ['ADJOINS ARE\nAS.', 'areas.'],
    ['AT TWY B\nAND TWY C', 'B and'],
  ])('reads %s', (ending, expected) => {
    expect(getPlainText(`${fullLine} ${ending}`)).toContain(expected);
  });
});

describe('wrapped values and marks', () => {
  const fullLine = 'DURING THE WORKS ON THE NORTHERN APRON ALL CREWS SHALL CALL GROUND ON';

  it.each([
    [`${fullLine} 121\n.675 MHZ`, '121.675 MHz'],
    [`${fullLine} 121.675M\nHZ`, '121.675 MHz'],
    ['DIST TO READ 4.1 4.1 5.\n2.\nSEE CHART', '4.1 4.1 5.2.'],
    ['CRANE 900M BEFORE THR 27,450M NORTH OF CENTRELINE', '27, 450 m'],
    ['CHART EFF. 12 MAR 2030 WITHDRAWN', 'effective 12 March'],
    ['CHART DATED 12 AUG. 2030 WITHDRAWN', '12 August 2030'],
    ['STAND 4 FOR ACFT WITH SPAN\nNO MORE THAN 30M', 'span no more'],
    ['OLD ATIS\nFREQ 120.125 WITHDRAWN', 'ATIS frequency'],
    ['LEVELS:\n- ROUTE ONE\nMEA: ABKOL - DEMIX: 2000FT', 'ABKOL - DEMIX'],
    ['NEW STANDS\nSUP IS POSTED ONLINE', '\nSupplement'],
    ['NEW STANDS\nAVBL FM AIS WEBSITE', '\nAvailable'],
  ])('renders %j with %j', (text, expected) => {
    expect(getPlainText(text)).toContain(expected);
  });
});
