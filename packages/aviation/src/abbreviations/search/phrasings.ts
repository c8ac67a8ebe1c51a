import { removeStopWords } from './spelling';
import type { TextIndex } from './textIndex';

const MIN_COMPOUND_LENGTH = 5;
const MIN_HALF_LENGTH = 3;
const MAX_SPLIT_COUNT = 2;
const MAX_PHRASING_COUNT = 6;

export interface PhraseWord {
  text: string;
  /** True for the second half of a split compound, which must directly follow the first half. */
  isSecondHalf: boolean;
}

function createWord(text: string, isSecondHalf = false): PhraseWord {
  return { text, isSecondHalf };
}

/** Splits "windshear" into "wind" and "shear". One half of an unknown word may be incomplete or misspelled. */
function listSplits(index: TextIndex, text: string): PhraseWord[][] {
  if (text.length < MIN_COMPOUND_LENGTH) return [];
  const isUnknown = !index.findWord(text) && !index.hasPrefix(text);
  const splits: PhraseWord[][] = [];
  for (let length = text.length - 1; length >= 2; length--) {
    const head = text.slice(0, length);
    const tail = text.slice(length);
    const hasHead = index.findSpelling(head) !== undefined;
    const hasTail = tail.length >= MIN_HALF_LENGTH && index.findSpelling(tail) !== undefined;
    const hasOneHalf = length >= MIN_HALF_LENGTH && (hasHead || (hasTail && index.hasPrefix(head)));
    const split = [createWord(head), createWord(tail, true)];
    if (hasHead && hasTail) return [split];
    if (isUnknown && hasOneHalf) splits.push(split);
  }
  return splits.slice(0, MAX_SPLIT_COUNT);
}

/** Lists `words` and its variants with compounds split or joined ("take off", "takeoff"), without stop words. */
export function listPhrasings(index: TextIndex, words: string[]): PhraseWord[][] {
  const contentWords = removeStopWords(words);
  // Element N holds the phrasings of the words from position N on.
  const suffixPhrasings: PhraseWord[][][] = [];
  suffixPhrasings[words.length] = [[]];
  for (let position = words.length - 1; position >= 0; position--) {
    const prependTo = (offset: number, head: PhraseWord[]): PhraseWord[][] =>
      (suffixPhrasings[position + offset] ?? []).map((tail) => head.concat(tail));
    const word = words[position] ?? '';
    const joined = word + (words[position + 1] ?? '');
    const isJoinable = joined !== word && (index.hasPrefix(joined) || index.findWord(joined));
    suffixPhrasings[position] = [
      ...prependTo(1, contentWords.includes(word) ? [createWord(word)] : []),
      ...(isJoinable ? prependTo(2, [createWord(joined)]) : []),
      ...listSplits(index, word).flatMap((split) => prependTo(1, split)),
    ].slice(0, MAX_PHRASING_COUNT);
  }
  return suffixPhrasings[0] ?? [];
}
