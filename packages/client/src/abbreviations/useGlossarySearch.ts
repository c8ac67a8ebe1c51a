import {
  type AbbreviationCategory,
  advanceAbbreviationIndex,
  findAbbreviationMatches,
  isAbbreviationIndexComplete,
  suggestAbbreviations,
} from '@downroute/aviation';
import { useEffect, useMemo, useState } from 'react';

import { createAlphabeticalList, type GlossaryList, type GlossaryTerm } from './glossaryRows';

type SearchResults =
  | { status: 'found'; terms: GlossaryTerm[] }
  /** Nothing matches so far, and the index is incomplete. */
  | { status: 'searching' }
  /** `isInOtherCategory` is true when the suggestions are the matches outside the selected category. */
  | { status: 'notFound'; suggestions: GlossaryTerm[]; isInOtherCategory: boolean };

const OTHER_CATEGORY_SUGGESTION_COUNT = 3;

/** Builds the search index in short steps between frames, and returns whether it is complete. */
function useBackgroundIndexing(): boolean {
  const [isComplete, setIsComplete] = useState(isAbbreviationIndexComplete);
  useEffect(() => {
    const runStep = (): void => {
      advanceAbbreviationIndex();
      if (isAbbreviationIndexComplete()) setIsComplete(true);
      else timer = setTimeout(runStep);
    };
    let timer = setTimeout(runStep);
    return () => clearTimeout(timer);
  }, []);
  return isComplete;
}

function findResults(
  query: string,
  category: AbbreviationCategory | undefined,
  isIndexComplete: boolean,
): SearchResults {
  const terms = findAbbreviationMatches(query, { category });
  if (terms.length > 0) return { status: 'found', terms };
  if (!isIndexComplete) return { status: 'searching' };
  const otherTerms = category
    ? findAbbreviationMatches(query, { limit: OTHER_CATEGORY_SUGGESTION_COUNT })
    : [];
  const isInOtherCategory = otherTerms.length > 0;
  const suggestions = isInOtherCategory ? otherTerms : suggestAbbreviations(query);
  return { status: 'notFound', suggestions, isInOtherCategory };
}

/** Returns the A-Z list of `category` and, unless `query` is blank, its results in the same render. */
export function useGlossarySearch(
  query: string,
  category?: AbbreviationCategory,
): { list: GlossaryList; results?: SearchResults } {
  const isIndexComplete = useBackgroundIndexing();
  const list = useMemo(() => createAlphabeticalList(category), [category]);
  const results = useMemo(
    () => (query.trim() === '' ? undefined : findResults(query, category, isIndexComplete)),
    [query, category, isIndexComplete],
  );
  return { list, results };
}
