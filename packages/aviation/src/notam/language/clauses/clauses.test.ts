import { tokenize } from '../tokens';
import { splitClauses } from './clauses';
import { findWrapColumn } from './lineBreaks';

/** Returns the source text of each clause, with its white space collapsed. */
function getClauseTexts(text: string): string[] {
  const offsets = splitClauses(tokenize(text), findWrapColumn(text)).map(({ first }) => first.offset);
  return offsets.map((offset, index) =>
    text
      .slice(offset, offsets[index + 1])
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

describe('line breaks', () => {
  it.each([
    [
      'a state before a new subject',
      'THE WESTERN WINDSOCK BESIDE THE OLD FIRE STATION ACCESS ROAD IS U/S',
      'SPARE ON ORDER',
    ],
    ['an instruction', 'RWY 09 GLIDE PATH WITHDRAWN FOR CALIBRATION/TESTING', 'DO NOT USE'],
    [
      'rows that start alike',
      'STAND 11 PSN 500000.00N 0100000.00E ELEV 120.5M MAX SPAN 36.0M',
      'STAND 12 PSN 500001.00N',
    ],
    ['rows of a schedule', 'MAY 10 CLSD', 'MAY 11 0600-1800'],
    [
      'rows of a table',
      'MAST ALPHA      500000N 0100000E      120M      RED AND WHITE MARKS',
      'CHIMNEY      500001N',
    ],
    [
      'labelled fields',
      'LATERAL LIMITS: 500000N 0100000E 500100N 0100100E 500200N 0100200E',
      'UPPER LIMIT: FL100',
    ],
    ['numbered items', '1- TWY A RENAMED TWY B AND FITTED WITH NEW CENTRE LINE LIGHTS AND', '2- TWY C'],
    ['a schedule row and the next period', 'SUN CLSD', 'FROM 01/06 TO 30/09'],
    ['dotted items', '. HEIGHT 20M', '. NOT LIT'],
  ])('keeps the break between %s', (_, firstLine, secondLine) => {
    expect(getClauseTexts(`${firstLine}\n${secondLine}`)).toEqual(
      [firstLine, secondLine].map((line) => line.replace(/\s+/g, ' ')),
    );
  });

  it.each([
    ['a preposition', 'CRANE ERECTED NEAR\nHANGAR 2'],
    ['a condition', 'RWY 09/27 CLSD\nEXC HEL'],
    ['a participle', 'EDGE LIGHTS ON TWY B\nSWITCHED OFF'],
    ['a state after a dash', 'TWY B(BTN C AND D)\n-CLSD'],
    ['a run of numbers', '0101 0102 0103 0104 0105 0106 0107 0108 0109 0110 0111\n0112 0113'],
    ['a number in parentheses', 'ANGLE DIFFERS (HEIGHT\n(50))'],
    ['an abbreviation point', 'STAND NR.\n12 CLSD'],
  ])('joins the lines at %s', (_, text) => {
    expect(getClauseTexts(text)).toHaveLength(1);
  });
});

describe('full stops', () => {
  it.each([
    'MAST NEAR HENRY K. OLSEN FIELD',
    'SEE PAGE AD-2.XXAB-4',
    'FILE A1.ABKOL.B2.DEMIX',
    'MAST 90 FT. AGL',
  ])('ends no sentence inside %s', (text) => {
    expect(getClauseTexts(text)).toEqual([text]);
  });

  it.each([
    ['VOR U/S.', 'USE DME'],
    ['SMALLTOWN, MT.', 'VOR RWY 4'],
  ])('ends a sentence after %s', (firstSentence, secondSentence) => {
    expect(getClauseTexts(firstSentence + secondSentence)).toEqual([firstSentence, secondSentence]);
  });
});

describe('list items on one line', () => {
  it('starts a clause at the next ordinal', () => {
    expect(getClauseTexts('1. TWY A CLSD 2. TWY B CLSD')).toEqual(['1. TWY A CLSD', '2. TWY B CLSD']);
  });

  it('takes the number after a label for a designator', () => {
    expect(getClauseTexts('1. USE STAND 2. CTC TWR')).toEqual(['1. USE STAND 2.', 'CTC TWR']);
  });
});
