import { findAbbreviationMatches, searchAbbreviations } from '@downroute/aviation';

import { createAlphabeticalList, summarizeTerm } from './glossaryRows';

describe('createAlphabeticalList', () => {
  it('puts digits and signs after the letters', () => {
    const titles = createAlphabeticalList().headings.map((heading) => heading.title);
    expect(titles.join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ#');
  });

  it('points each heading at its row', () => {
    const { rows, headings } = createAlphabeticalList('rosters');
    expect(headings.map(({ rowIndex }) => rows[rowIndex])).toEqual(headings.map(({ title }) => title));
  });

  it('shows an entry by its sense in the category', () => {
    const terms = createAlphabeticalList('weather').rows.filter((row) => typeof row !== 'string');
    expect(terms.find(({ entry }) => entry.abbreviation === 'RA')?.sense.meaning).toBe('Rain');
  });
});

describe('summarizeTerm', () => {
  beforeAll(() => searchAbbreviations('a'));

  it('names the category and the other meanings', () => {
    const [detail] = findAbbreviationMatches('cb', { limit: 1 }).flatMap(
      (match) => summarizeTerm(match).detail,
    );
    expect(detail?.text).toBe('Weather · Also: Circuit breaker');
  });

  it('starts an explanation shortly before its match', () => {
    const [lead, match] = findAbbreviationMatches('9999', { limit: 1 }).flatMap(
      (term) => summarizeTerm(term).detail,
    );
    expect(lead?.text).toMatch(/^….{1,24}$/);
    expect(match).toEqual({ text: '9999', isMatch: true });
  });
});
