import type { AbbreviationCategory } from '../categories';
import { listPhrasings, type PhraseWord } from './phrasings';
import { type Correction, createQueryTerm, type QueryTerm, WORD_COSTS } from './queryTerms';
import { getTierCost } from './ranking';
import type { IndexedDocument, IndexedWord, TextIndex } from './textIndex';
import type { AbbreviationMatch, MatchKind } from './types';

const COSTS = {
  omittedWord: 1,
  omittedRemarkWord: 0.05,
  omittedFirstWord: 0.3,
  reorderedWord: 0.5,
  unmatchedTerm: 2,
  otherSense: 0.25,
  identicalText: -0.5,
  abbreviationCharacter: 0.01,
};

export interface TextSearch {
  index: TextIndex;
  /** A 'partial' match may leave one query word unmatched. A 'meaning' match may become a 'misspelling'. */
  kind: Extract<MatchKind, 'meaning' | 'explanation' | 'partial'>;
  correction: Correction;
  category?: AbbreviationCategory;
}

function getWordCost(term: QueryTerm, word: IndexedWord): number {
  return (
    term.costs.get(word) ?? (term.isShort && word.key.startsWith(term.text) ? WORD_COSTS.stem : Infinity)
  );
}

function getOmissionCost(document: IndexedDocument, positions: number[], kind: MatchKind): number {
  // An explanation is prose, so its length says nothing about the quality of a match.
  if (kind === 'explanation') return 0;
  let cost = positions.includes(0) ? 0 : COSTS.omittedFirstWord;
  for (let position = 0; position < document.words.length; position++) {
    if (positions.includes(position)) continue;
    cost += position < document.mainWordCount ? COSTS.omittedWord : COSTS.omittedRemarkWord;
  }
  return cost;
}

/** Assigns each term to its cheapest unused word of `document`. */
function matchDocument(
  document: IndexedDocument,
  terms: (QueryTerm & PhraseWord)[],
  requestedKind: MatchKind,
): AbbreviationMatch | undefined {
  const { entry, sense, words } = document;
  const positions: number[] = [];
  const matchedWords: string[] = [];
  let kind = requestedKind;
  let cost = 0;
  let canSkipTerm = requestedKind === 'partial';

  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    const term = terms[termIndex] as QueryTerm & PhraseWord;
    let bestCost = Infinity;
    let bestPosition = -1;
    for (let position = 0; position < words.length; position++) {
      const wordCost = getWordCost(term, words[position] as IndexedWord);
      if (wordCost < bestCost && !positions.includes(position)) {
        bestCost = wordCost;
        bestPosition = position;
      }
    }
    const previousPosition = positions[positions.length - 1] ?? -1;
    if (term.isSecondHalf && (bestPosition < 1 || bestPosition !== previousPosition + 1)) return undefined;
    const word = words[bestPosition];
    if (!word) {
      if (!canSkipTerm) return undefined;
      canSkipTerm = false;
      cost += COSTS.unmatchedTerm;
      continue;
    }
    if (kind === 'meaning' && bestCost >= WORD_COSTS.edit) kind = 'misspelling';
    cost += bestCost + (bestPosition < previousPosition ? COSTS.reorderedWord : 0);
    positions.push(bestPosition);
    matchedWords.push(word.key);
  }

  cost += getOmissionCost(document, positions, kind) + getTierCost(entry);
  cost +=
    entry.senses.indexOf(sense) * COSTS.otherSense + entry.abbreviation.length * COSTS.abbreviationCharacter;
  return { entry, sense, kind, cost, matchedWords };
}

/** Every match contains the rarest term, or one of the two rarest when a term may stay unmatched. */
function listCandidates(terms: QueryTerm[], kind: MatchKind): Set<IndexedDocument> {
  const longTerms = terms.filter((term) => !term.isShort);
  const candidates = new Set<IndexedDocument>();
  (longTerms.length > 0 ? longTerms : terms.slice(0, 1))
    .sort((left, right) => left.documentCount - right.documentCount)
    .slice(0, kind === 'partial' ? 2 : 1)
    .forEach((term) =>
      term.costs.forEach((_, word) => word.documents.forEach((document) => candidates.add(document))),
    );
  return candidates;
}

/** Matches lowercase `words` against the documents of an index. An entry can occur more than once. */
export function findTextMatches(words: string[], search: TextSearch): AbbreviationMatch[] {
  const { index, kind, correction, category } = search;
  const termsByText = new Map<string, QueryTerm>();
  const getTerm = (text: string): QueryTerm => {
    const term = termsByText.get(text) ?? createQueryTerm(index, text, correction);
    termsByText.set(text, term);
    return term;
  };

  const compactText = words.join('');
  const matches: AbbreviationMatch[] = [];
  listPhrasings(index, words).forEach((phrasing) => {
    const terms = phrasing.map(({ text, isSecondHalf }) => ({ ...getTerm(text), isSecondHalf }));
    listCandidates(terms, kind).forEach((document) => {
      if (category && document.sense.category !== category) return;
      const match = matchDocument(document, terms, kind);
      if (!match) return;
      if (document.compactText === compactText) match.cost += COSTS.identicalText;
      matches.push(match);
    });
  });
  return matches;
}
