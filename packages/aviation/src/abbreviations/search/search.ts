import { splitSearchWords } from '../../airports/searchWords';
import type { AbbreviationEntry } from '../types';
import { AbbreviationMatcher } from './abbreviationMatches';
import { advanceAbbreviationIndex, getTextIndexes, isAbbreviationIndexComplete } from './indexing';
import { rankMatches } from './ranking';
import { removeStopWords } from './spelling';
import { findTextMatches, type TextSearch } from './textMatches';
import type { AbbreviationMatch, SearchOptions } from './types';

const DEFAULT_LIMIT = 50;
const MAX_QUERY_LENGTH = 120;
/** Shorter queries are one edit away from dozens of abbreviations and occur in most explanations. */
const MIN_LOOSE_MATCH_LENGTH = 4;
const MIN_PARTIAL_WORD_COUNT = 3;
const SUGGESTION_COUNT = 6;

interface Query {
  /** Upper case, with single spaces. */
  text: string;
  /** Lower case, without punctuation. */
  words: string[];
}

function parseQuery(input: string): Query | undefined {
  const trimmedInput = input.trim();
  if (trimmedInput.length > MAX_QUERY_LENGTH) return undefined;
  const words = splitSearchWords(trimmedInput);
  if (words.length === 0) return undefined;
  return { words, text: trimmedInput.normalize('NFKD').toUpperCase().replace(/\s+/g, ' ') };
}

/**
 * Ranks the entries that match `input`, and never waits for the index: until `isAbbreviationIndexComplete`,
 * matches in meanings and explanations come from the entries indexed so far.
 */
export function findAbbreviationMatches(input: string, options: SearchOptions = {}): AbbreviationMatch[] {
  const { category, limit = DEFAULT_LIMIT } = options;
  const query = parseQuery(input);
  if (!query) return [];
  const { text, words } = query;
  const { meanings, explanations } = getTextIndexes();
  const compactText = words.join('');
  // "Hold" is a word, not HOL with an ending or a mistyped HLD. "SIDs" can be both a word and a plural.
  const knownWord = meanings.findSpelling(compactText);
  const isPlainText = words.length > 1 || knownWord !== undefined;
  const isPlural = compactText === `${knownWord?.key}s`;

  const matcher = new AbbreviationMatcher(text, category);
  matcher.addExactAndVariants();
  if (!isPlainText || isPlural || /['’/-]/.test(text)) matcher.addInflections();
  const isAbbreviation = matcher.matches.length > 0;
  matcher.addPrefixes();
  matcher.addComponents();
  const allowsLooseMatches = compactText.length >= MIN_LOOSE_MATCH_LENGTH && !isAbbreviation;
  if (allowsLooseMatches && !isPlainText) matcher.addMisspellings();
  let matches = rankMatches(matcher.matches, limit);
  if (matches[limit - 1]?.kind === 'prefix') return matches;

  const addTextMatches = (search: Omit<TextSearch, 'category'>): void => {
    matches = rankMatches(matches.concat(findTextMatches(words, { ...search, category })), limit);
  };
  addTextMatches({ index: meanings, kind: 'meaning', correction: allowsLooseMatches ? 'unknown' : 'never' });
  if (!allowsLooseMatches) return matches;

  const hasMeaningMatch = matches.some((match) => match.matchedWords);
  // A misspelling can be another valid word, as in "wind sheer".
  if (!hasMeaningMatch && words.length > 1)
    addTextMatches({ index: meanings, kind: 'meaning', correction: 'always' });
  if (matches.length < limit)
    addTextMatches({ index: explanations, kind: 'explanation', correction: 'never' });
  if (!hasMeaningMatch && removeStopWords(words).length >= MIN_PARTIAL_WORD_COUNT) {
    addTextMatches({ index: meanings, kind: 'partial', correction: 'unknown' });
  }
  return matches;
}

/** Returns the entries that match `query`, best first. The first call builds the whole index. */
export function searchAbbreviations(query: string, limit = DEFAULT_LIMIT): AbbreviationEntry[] {
  while (!isAbbreviationIndexComplete()) advanceAbbreviationIndex();
  return findAbbreviationMatches(query, { limit }).map((match) => match.entry);
}

/** Lists loosely similar entries for a query that has no match. */
export function suggestAbbreviations(input: string): AbbreviationMatch[] {
  const query = parseQuery(input);
  if (!query) return [];
  const matcher = new AbbreviationMatcher(query.text);
  matcher.addMisspellings();
  const index = getTextIndexes().meanings;
  const partialMatches =
    query.words.length > 1
      ? findTextMatches(query.words, { index, kind: 'partial', correction: 'unknown' })
      : [];
  return rankMatches(matcher.matches.concat(partialMatches), SUGGESTION_COUNT);
}

/** Finds the entry for a term as a report spells it: any case or punctuation, inflected, or a Q code. */
export function resolveAbbreviation(term: string): AbbreviationEntry | undefined {
  const matcher = new AbbreviationMatcher(term.trim().toUpperCase());
  matcher.addExactAndVariants();
  matcher.addInflections();
  matcher.addComponents();
  return rankMatches(matcher.matches, 1)[0]?.entry;
}
