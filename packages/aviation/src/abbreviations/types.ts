import type { AbbreviationCategory } from './categories';

export interface AbbreviationSense {
  meaning: string;
  category: AbbreviationCategory;
  explanation?: string;
}

export interface AbbreviationEntry {
  /** Upper case and unique. */
  abbreviation: string;
  /** Ordered by how likely an airline pilot is to mean each one. */
  senses: [AbbreviationSense, ...AbbreviationSense[]];
  /** How often pilots meet the term: 1 daily, 2 regularly, 3 seldom. */
  tier: number;
  /** Abbreviations of other entries. */
  related: readonly string[];
}
