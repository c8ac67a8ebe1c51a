import type { PhraseWord } from './phrasings';
import { type QueryTerm, WORD_COSTS } from './queryTerms';
import { getTierCost } from './ranking';
import type { IndexedDocument, IndexedWord } from './textIndex';
import type { AbbreviationMatch, MatchKind } from './types';

export type PhraseTerm = QueryTerm & PhraseWord;

const COSTS = {
  omittedWord: 1,
  omittedRemarkWord: 0.05,
  omittedFirstWord: 0.3,
  remarkOnly: 1,
  interveningWord: 0.2,
  reorderedWord: 0.5,
  unmatchedTerm: 2,
  otherSense: 0.25,
  abbreviationCharacter: 0.01,
};

function getWordCost(term: QueryTerm, word: IndexedWord): number {
  return (
    term.costs.get(word) ?? (term.isShort && word.key.startsWith(term.text) ? WORD_COSTS.stem : Infinity)
  );
}

function getOmissionCost(document: IndexedDocument, positions: number[], kind: MatchKind): number {
  // An explanation is prose, so only the words between the matched ones count.
  if (kind === 'explanation')
    return (Math.max(...positions) - Math.min(...positions)) * COSTS.interveningWord;
  const { words, mainWordCount } = document;
  const mainMatchCount = positions.filter((position) => position < mainWordCount).length;
  const omittedRemarkCount = words.length - mainWordCount - (positions.length - mainMatchCount);
  // A remark that matches on its own is another name for the term.
  if (mainMatchCount === 0) return COSTS.remarkOnly + omittedRemarkCount * COSTS.omittedWord;
  return (
    (mainWordCount - mainMatchCount) * COSTS.omittedWord +
    omittedRemarkCount * COSTS.omittedRemarkWord +
    (positions.includes(0) ? 0 : COSTS.omittedFirstWord)
  );
}

/**
 * Assigns each term to its cheapest unused word of `document`. A 'partial' match may leave one term
 * unassigned, and a 'meaning' match that needs a correction becomes a 'misspelling'.
 */
export function matchDocument(
  document: IndexedDocument,
  terms: PhraseTerm[],
  requestedKind: MatchKind,
): AbbreviationMatch | undefined {
  const { entry, sense, words } = document;
  const positions: number[] = [];
  const matchedWords: string[] = [];
  let kind = requestedKind;
  let cost = 0;
  let canSkipTerm = requestedKind === 'partial';

  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    const term = terms[termIndex] as PhraseTerm;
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
