import {
  type AbbreviationCategory,
  advanceAbbreviationIndex,
  findAbbreviationMatches,
  isAbbreviationIndexComplete,
  suggestAbbreviations,
} from '@downroute/aviation';
import { useEffect, useMemo, useState } from 'react';

import { createAlphabeticalList, type GlossaryList, type GlossaryTerm } from './glossaryRows';

export interface NoResultsView {
  title: string;
  suggestions: GlossaryTerm[];
  /** True when the suggestions are the matches outside the selected category. */
  isInOtherCategory: boolean;
}

type SearchResults =
  | { status: 'found'; terms: GlossaryTerm[] }
  /** Nothing matches so far, and the index is incomplete. */
  | { status: 'searching' }
  | ({ status: 'notFound' } & NoResultsView);

const MAX_QUOTED_LENGTH = 30;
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

function shortenQuery(query: string): string {
  const characters = Array.from(query.trim());
  return characters.slice(0, MAX_QUOTED_LENGTH).join('') + (characters.length > MAX_QUOTED_LENGTH ? '…' : '');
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
  const title = `Nothing for “${shortenQuery(query)}”${isInOtherCategory ? ' in this category' : ''}`;
  return { status: 'notFound', title, suggestions, isInOtherCategory };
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
