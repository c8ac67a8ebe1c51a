import type { AbbreviationCategory } from '../categories';
import type { AbbreviationEntry, AbbreviationSense } from '../types';

/** The ways in which a query can match an entry, best first. */
export const MATCH_KINDS = [
  'exact',
  'variant',
  'inflection',
  'prefix',
  'meaning',
  'component',
  'misspelling',
  'explanation',
  'partial',
] as const;

export type MatchKind = (typeof MATCH_KINDS)[number];

export interface AbbreviationMatch {
  entry: AbbreviationEntry;
  /** The sense whose words matched; otherwise the first sense in the requested category. */
  sense: AbbreviationSense;
  kind: MatchKind;
  /** Orders matches of the same kind. Lower is better, and 1 is the cost of a word that the query omits. */
  cost: number;
  /** The number of leading letters and digits of the abbreviation that the query matched. */
  matchedLength?: number;
  /** The normalized words of the meaning or explanation that the query matched. */
  matchedWords?: string[];
}

export interface SearchOptions {
  category?: AbbreviationCategory;
  limit?: number;
}
