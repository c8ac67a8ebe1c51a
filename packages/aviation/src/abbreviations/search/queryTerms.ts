import { findAbbreviation } from '../glossary';
import { listSynonyms, listTranspositions, normalizeWord } from './spelling';
import type { IndexedWord, TextIndex } from './textIndex';

/** The cost of each way in which a query word can match an indexed word. */
export const WORD_COSTS = { exact: 0, prefix: 0.3, expansion: 0.4, stem: 0.6, synonym: 1.1, edit: 1.2 };

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');
const MIN_PREFIX_LENGTH = 3;
const MIN_STEM_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 7;

/** One word of the query, with the indexed words that it can stand for. */
export interface QueryTerm {
  text: string;
  costs: Map<IndexedWord, number>;
  /** True when `text` is too short for `costs` to list its completions. */
  isShort: boolean;
  documentCount: number;
}

/** Selects the query words that count as possible misspellings: none, those that match nothing, or all. */
type Correction = 'never' | 'unknown' | 'always';

type AddWord = (word: IndexedWord | undefined, cost: number) => void;

function addCompletions(index: TextIndex, prefix: string, cost: number, addWord: AddWord): void {
  index
    .getTree(prefix)
    .atPrefix(prefix)
    .forEach((_, word) => addWord(word, cost));
}

function addCorrections(index: TextIndex, text: string, addWord: AddWord): void {
  // The radix tree counts a transposition as two edits, and holds only words with the same initial.
  const initialEdits = LETTERS.flatMap((letter) => [letter + text, letter + text.slice(1)]);
  listTranspositions(text)
    .concat(initialEdits, text.slice(1))
    .forEach((spelling) => addWord(index.findSpelling(spelling), WORD_COSTS.edit));
  index
    .getTree(text)
    .fuzzyGet(text, text.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1)
    .forEach(([word, distance]) => addWord(word, distance * WORD_COSTS.edit));
}

export function createQueryTerm(index: TextIndex, text: string, correction: Correction): QueryTerm {
  const term: QueryTerm = {
    text,
    costs: new Map(),
    isShort: text.length < MIN_PREFIX_LENGTH,
    documentCount: 0,
  };
  const addWord: AddWord = (word, cost) => {
    if (!word) return;
    const previousCost = term.costs.get(word);
    if (previousCost === undefined) term.documentCount += word.documents.length;
    if (previousCost === undefined || cost < previousCost) term.costs.set(word, cost);
  };

  const key = normalizeWord(text);
  addWord(index.findSpelling(text) ?? index.findSpelling(key), WORD_COSTS.exact);
  if (term.isShort) return term;

  addCompletions(index, text, WORD_COSTS.prefix, addWord);
  listSynonyms(key).forEach((synonym) => addWord(index.findSpelling(synonym), WORD_COSTS.synonym));
  const isUnknown = term.costs.size === 0;
  const stem = key.replace(/(ing|ed)$/, '');
  if (stem !== text && stem.length >= MIN_STEM_LENGTH) addCompletions(index, stem, WORD_COSTS.stem, addWord);
  // Pilots mix contractions into phrases, as in "rwy visual range".
  const expansion = isUnknown ? findAbbreviation(text.toUpperCase())?.senses[0].meaning : undefined;
  if (expansion) addWord(index.findWord(expansion.toLowerCase()), WORD_COSTS.expansion);

  const needsCorrection = correction === 'always' || (correction === 'unknown' && isUnknown && !expansion);
  if (needsCorrection && !/\d/.test(text)) addCorrections(index, text, addWord);
  return term;
}
