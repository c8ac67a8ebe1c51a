import fc from 'fast-check';

import { listAbbreviations } from '../glossary';
import {
  findAbbreviationMatches,
  resolveAbbreviation,
  searchAbbreviations,
  suggestAbbreviations,
} from './search';
import { MATCH_KINDS } from './types';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 200 };

function listResults(query: string, limit?: number): string[] {
  return searchAbbreviations(query, limit).map((entry) => entry.abbreviation);
}

describe('searchAbbreviations', () => {
  it('ranks every entry first for its own abbreviation', () => {
    const misranked = listAbbreviations().filter(
      (entry) => searchAbbreviations(entry.abbreviation, 1)[0] !== entry,
    );
    expect(misranked).toEqual([]);
  });

  it.each([
    ['lower case', ' tsat ', 'TSAT'],
    ['other punctuation', 't-o', 'T/O'],
    ['dots', 'i.l.s.', 'ILS'],
    ['full-width letters', 'ＩＬＳ', 'ILS'],
    ['an Arabic category number', 'cat 3', 'CAT III'],
    ['a plural', 'TWYs', 'TWY'],
    ['a plural that also occurs in meanings', 'NOTAMs', 'NOTAM'],
    ['a contracted ending', 'OPRG', 'OPR'],
    ['a prefix', 'snowt', 'SNOWTAM'],
    ['a whole meaning', 'cost index', 'CI'],
    ['an unfinished phrase', 'runway vis', 'RVR'],
    ['words in another order', 'descent top', 'TOD'],
    ['American spelling', 'center of gravity', 'CG'],
    ['unfinished American spelling', 'area control cente', 'ACC'],
    ['a joined compound', 'windshear', 'WS'],
    ['a split compound', 'thunder storm', 'TS'],
    ['a synonym', 'airport reference point', 'ARP'],
    ['a contraction in a phrase', 'rwy visual range', 'RVR'],
    ['the name in a remark', 'standard terminal arrival route', 'STAR'],
    ['a misspelled word', 'turbulance', 'TURB'],
    ['a misspelled compound', 'windsheer', 'WS'],
    ['a misspelling that is a valid word', 'breaking action', 'BA'],
    ['transposed letters of an abbreviation', 'CPLDC', 'CPDLC'],
    ['one wrong word in a phrase', 'notice to air missions', 'NOTAM'],
    ['a coded group', 'BKN020', 'BKN'],
    ['a number in an explanation', '7700', 'SQK'],
  ])('understands %s', (_, query, expected) => {
    expect(listResults(query)[0]).toBe(expected);
  });

  it('ranks a common term above a shorter, rare one', () => {
    const results = listResults('nos').filter((abbreviation) => abbreviation.startsWith('NOSI'));
    expect(results).toEqual(['NOSIG', 'NOSI']);
  });

  it('does not read a word as an abbreviation with an ending', () => {
    expect(listResults('hold')).not.toContain('HOL');
  });

  it('answers each word of a pair that no meaning contains', () => {
    expect(listResults('runway closed', 2)).toEqual(['RWY', 'CLSD']);
  });

  it('answers a Q code', () => {
    expect(searchAbbreviations('qmrlc')[0]?.senses[0].meaning).toBe('Runway: closed');
  });

  it('ignores a Q code with an unassigned half', () => {
    expect(listResults('QMRZZ')).not.toContain('QMRZZ');
  });

  it.each(['', '   ', '✈️', '.*', '\\', 'runway '.repeat(143), 'a'.repeat(1000)])(
    'finds nothing for case %#',
    (query) => {
      expect(listResults(query)).toEqual([]);
    },
  );

  it('returns nothing for a limit of zero', () => {
    expect(listResults('runway', 0)).toEqual([]);
  });
});

describe('findAbbreviationMatches', () => {
  beforeAll(() => searchAbbreviations('a'));

  it('returns the sense in the requested category', () => {
    expect(findAbbreviationMatches('ra', { category: 'weather' })[0]?.sense.meaning).toBe('Rain');
  });

  it('returns distinct entries in the order of the match kinds, for any text', () => {
    const words = fc.constantFrom('air', 'take', 'off', 'of', 'r', 'sytem', 'a/c', 'constructor', '(', '27');
    const queries = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      fc.array(words).map((list) => list.join(' ')),
    );
    const property = fc.property(queries, (query) => {
      const matches = findAbbreviationMatches(query, { limit: 20 });
      const kindIndexes = matches.map((match) => MATCH_KINDS.indexOf(match.kind));
      expect(kindIndexes).toEqual([...kindIndexes].sort());
      expect(new Set(matches.map((match) => match.entry)).size).toBe(matches.length);
      expect(matches.length).toBeLessThanOrEqual(20);
      expect(suggestAbbreviations(query).length).toBeLessThanOrEqual(6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('suggestAbbreviations', () => {
  beforeAll(() => searchAbbreviations('a'));

  it.each([
    ['ilz', 'ILS'],
    ['what is cavok', 'CAVOK'],
    ['glide pizza', 'G/S'],
  ])('suggests for "%s" the entry %s', (query, expected) => {
    expect(suggestAbbreviations(query).map((match) => match.entry.abbreviation)).toContain(expected);
  });
});

describe('resolveAbbreviation', () => {
  it.each([
    ['twy', 'TWY'],
    ['TWYS', 'TWY'],
    ['-SHRA', 'SHRA'],
    ['OVC004', 'OVC'],
    ['QMXLC', 'QMXLC'],
    ['HEATHROW', undefined],
    ['', undefined],
  ])('resolves "%s" to %s', (term, expected) => {
    expect(resolveAbbreviation(term)?.abbreviation).toBe(expected);
  });
});
