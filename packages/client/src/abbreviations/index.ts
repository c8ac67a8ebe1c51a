export {
  EXAMPLE_QUERIES,
  formatEntryText,
  type GlossaryList,
  type GlossaryTerm,
  listCategoryOptions,
  summarizeTerm,
} from './glossaryRows';
export { type NoResultsView, useGlossarySearch } from './useGlossarySearch';
export { useSavedTerms } from './useSavedTerms';
export { createTermSelection, type TermHistory, type TermSelection, useTermHistory } from './useTermHistory';
export { hideGlossaryTerm, showGlossaryTerm, useShownGlossaryTerm } from './glossaryStore';
