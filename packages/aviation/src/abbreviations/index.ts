export {
  ABBREVIATION_CATEGORIES,
  ABBREVIATION_CATEGORY_LABELS,
  type AbbreviationCategory,
} from './categories';
export { findAbbreviation, findSense, listAbbreviations } from './glossary';
export { highlightAbbreviation, highlightWords, type HighlightSegment } from './search/highlight';
export { advanceAbbreviationIndex, isAbbreviationIndexComplete } from './search/indexing';
export {
  findAbbreviationMatches,
  resolveAbbreviation,
  searchAbbreviations,
  suggestAbbreviations,
} from './search/search';
export type { AbbreviationMatch } from './search/types';
export type { AbbreviationEntry, AbbreviationSense } from './types';
