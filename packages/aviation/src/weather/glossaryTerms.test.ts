import { resolveAbbreviation } from '../abbreviations';
import { splitReportTerms } from './glossaryTerms';

const REPORT =
  'METAR EGLL 101150Z 24010G20KT 0800 R27L/0550 +TSRAGR BKN008CB 07/05 Q1013\n TEMPO FM1230 FZFG VV001';

describe('splitReportTerms', () => {
  const segments = splitReportTerms(REPORT);
  const terms = segments.flatMap(({ term }) => term ?? []);

  it('preserves the text', () => {
    expect(segments.map(({ text }) => text).join('')).toBe(REPORT);
  });

  it('names the term of each coded group', () => {
    expect(terms).toEqual(['METAR', 'KT', 'RVR', 'TSRA', 'BKN', 'QNH', 'TEMPO', 'FM', 'FZFG', 'VV']);
  });

  it('names terms that the glossary has', () => {
    expect(terms.filter((term) => !resolveAbbreviation(term))).toEqual([]);
  });
});
