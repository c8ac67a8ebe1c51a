import { advanceAbbreviationIndex, isAbbreviationIndexComplete } from './indexing';
import { findAbbreviationMatches } from './search';

it('finds an abbreviation without the text index', () => {
  expect(findAbbreviationMatches('cavo')[0]?.entry.abbreviation).toBe('CAVOK');
  expect(isAbbreviationIndexComplete()).toBe(false);
});

it('finds the meaning of a common term after the first steps', () => {
  for (let step = 0; step < 10; step++) advanceAbbreviationIndex();
  expect(findAbbreviationMatches('zero fuel weight')[0]?.entry.abbreviation).toBe('ZFW');
  expect(isAbbreviationIndexComplete()).toBe(false);
});
