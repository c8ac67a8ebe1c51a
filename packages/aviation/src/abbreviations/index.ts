export {
  ABBREVIATION_CATEGORIES,
  ABBREVIATION_CATEGORY_LABELS,
  type AbbreviationCategory,
} from './categories';
export { findAbbreviation, listAbbreviations } from './glossary';
export { searchAbbreviations } from './search';
export type { AbbreviationEntry, AbbreviationSense } from './types';
