import { splitSearchWords } from '../../airports/searchWords';
import type { AbbreviationCategory } from '../categories';
import type { AbbreviationEntry } from '../types';
import { AbbreviationMatcher } from './abbreviationMatches';
import { advanceAbbreviationIndex, getTextIndexes, isAbbreviationIndexComplete } from './indexing';
import { rankMatches } from './ranking';
import { removeStopWords } from './spelling';
import { TextMatcher } from './textMatches';
import type { AbbreviationMatch, SearchOptions } from './types';

const DEFAULT_LIMIT = 50;
const MAX_QUERY_LENGTH = 120;
/** Shorter queries are one edit away from dozens of abbreviations and occur in most explanations. */
const MIN_LOOSE_MATCH_LENGTH = 4;
/** Explanations are searched only while there are fewer matches than this. */
const MAX_COUNT_FOR_EXPLANATIONS = 10;
const MIN_PARTIAL_WORD_COUNT = 3;
/** A match that omits a word of the meaning costs at least this. */
const MAX_WHOLE_MEANING_COST = 1;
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

function matchAbbreviations(
  { text, words }: Query,
  category?: AbbreviationCategory,
): { matches: AbbreviationMatch[]; allowsLooseMatches: boolean } {
  const compactText = words.join('');
  // "Hold" is a word, not HOL with an ending or a mistyped HLD. "SIDs" can be both a word and a plural.
  const knownWord = getTextIndexes().meanings.findSpelling(compactText);
  const isPlainText = words.length > 1 || knownWord !== undefined;
  const isPlural = compactText === `${knownWord?.key}s`;

  const matcher = new AbbreviationMatcher(text, category);
  matcher.addExactAndVariants();
  if (!isPlainText || isPlural || /[/-]/.test(text)) matcher.addInflections();
  const allowsLooseMatches = compactText.length >= MIN_LOOSE_MATCH_LENGTH && matcher.matches.length === 0;
  matcher.addPrefixes();
  matcher.addComponents();
  if (allowsLooseMatches && !isPlainText) matcher.addMisspellings();
  return { matches: matcher.matches, allowsLooseMatches };
}

/** Finds the entry that each word is or spells out: RWY and CLSD for "runway closed". */
function matchEachWord(words: string[], category?: AbbreviationCategory): AbbreviationMatch[] {
  const { meanings } = getTextIndexes();
  return words.flatMap((word, index) => {
    const matcher = new AbbreviationMatcher(word.toUpperCase(), category);
    matcher.addExactAndVariants();
    const meaningMatches = new TextMatcher(meanings, [word], {
      category,
      limit: 1,
      correctsUnknownWords: false,
    })
      .findMatches('meaning')
      .filter((match) => match.cost < MAX_WHOLE_MEANING_COST);
    const [match] = rankMatches(matcher.matches.concat(meaningMatches), 1);
    return match ? { ...match, kind: 'component', cost: index } : [];
  });
}

/** Answers several words that no meaning contains together. */
function matchUnknownPhrase(
  matcher: TextMatcher,
  words: string[],
  category?: AbbreviationCategory,
): AbbreviationMatch[] {
  const contentWords = removeStopWords(words);
  if (contentWords.length >= MIN_PARTIAL_WORD_COUNT) return matcher.findMatches('partial');
  const corrections = matcher.findValidWordMisspellings();
  if (corrections.length > 0) return corrections;
  const components = matchEachWord(contentWords, category);
  return components.length === contentWords.length ? components : [];
}

/**
 * Ranks the entries that match `input`, and never waits for the index: until `isAbbreviationIndexComplete`,
 * matches in meanings and explanations come from the entries indexed so far.
 */
export function findAbbreviationMatches(
  input: string,
  { category, limit = DEFAULT_LIMIT }: SearchOptions = {},
): AbbreviationMatch[] {
  const query = parseQuery(input);
  if (!query) return [];
  const { matches, allowsLooseMatches } = matchAbbreviations(query, category);
  if (matches.filter((match) => match.kind === 'prefix').length >= limit) return rankMatches(matches, limit);

  const { words } = query;
  const { meanings, explanations } = getTextIndexes();
  const options = { category, limit, correctsUnknownWords: allowsLooseMatches };
  const meaningMatcher = new TextMatcher(meanings, words, options);
  let textMatches = meaningMatcher.findMatches('meaning');
  if (allowsLooseMatches && textMatches.length === 0 && words.length > 1) {
    textMatches = matchUnknownPhrase(meaningMatcher, words, category);
  }
  const needsExplanations =
    allowsLooseMatches &&
    textMatches.filter((match) => match.kind !== 'partial').length < MAX_COUNT_FOR_EXPLANATIONS;
  const explanationMatches = needsExplanations
    ? new TextMatcher(explanations, words, { ...options, correctsUnknownWords: false }).findMatches(
        'explanation',
      )
    : [];
  return rankMatches(matches.concat(textMatches, explanationMatches), limit);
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
  const options = { limit: SUGGESTION_COUNT, correctsUnknownWords: true };
  const partialMatches = new TextMatcher(getTextIndexes().meanings, query.words, options).findMatches(
    'partial',
  );
  return rankMatches(
    matcher.matches.concat(matchEachWord(removeStopWords(query.words)), partialMatches),
    SUGGESTION_COUNT,
  );
}

/** Finds the entry for a term as a report spells it: any case or punctuation, inflected, or a Q code. */
export function resolveAbbreviation(term: string): AbbreviationEntry | undefined {
  const matcher = new AbbreviationMatcher(term.trim().toUpperCase());
  matcher.addExactAndVariants();
  matcher.addInflections();
  matcher.addComponents();
  return rankMatches(matcher.matches, 1)[0]?.entry;
}
