export {
  formatEntryText,
  type GlossaryList,
  type GlossaryTerm,
  listCategoryOptions,
  summarizeTerm,
} from './glossaryRows';
export { useGlossarySearch } from './useGlossarySearch';
export { useSavedTerms } from './useSavedTerms';
export { createTermSelection, type TermHistory, type TermSelection, useTermHistory } from './useTermHistory';
