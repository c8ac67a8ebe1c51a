import { BOUNDARY, isOneOf, tokenize } from './tokens';

function listSpellings(text: string): string[] {
  const spellings: string[] = [];
  for (let token = tokenize(text); token !== BOUNDARY; token = token.next) spellings.push(token.raw);
  return spellings;
}

describe('tokenize', () => {
  it.each([
    ['a closure without a space after it', 'CLSDEXC', ['CLSD', 'EXC']],
    ['only the first of repeated closures', 'CLSDCLSDCLSD', ['CLSD', 'CLSDCLSD']],
    ['a list of letters that starts like a term', 'A/C/E', ['A', '/', 'C', '/', 'E']],
    ['a list number from a length', 'AT\n1.20.5M', ['AT', '1', '.', '20.5M']],
    ['a list number from a runway', 'AT\n2.09L', ['AT', '2', '.', '09L']],
    ['no decimal length', 'AT\n2.15M', ['AT', '2.15M']],
  ])('splits %s', (_, text, expected) => {
    expect(listSpellings(text)).toEqual(expected);
  });

  it.each([
    ['word', 'CLSD'.repeat(7500)],
    ['number', `${'1'.repeat(30_000)}.700MHZ`],
  ])('splits an overlong %s without losing a character', (_, text) => {
    const spellings = listSpellings(text);
    expect(spellings.join('')).toBe(text);
    expect(Math.max(...spellings.map(({ length }) => length))).toBeLessThanOrEqual(200);
  });
});

describe('isOneOf', () => {
  it.each([
    ['ARE', 'ARE AREA', true],
    ['ARE', 'AREA\n  ARE', true],
    ['ARE', 'AREA SQUARE', false],
  ])('matches %s in %j only as a whole word', (word, words, expected) => {
    expect(isOneOf(tokenize(word), words)).toBe(expected);
  });
});
