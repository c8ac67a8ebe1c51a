import SearchableMap from 'minisearch/SearchableMap';

import { splitSearchWords } from '../../airports/searchWords';
import type { AbbreviationEntry, AbbreviationSense } from '../types';
import { convertToAmerican, normalizeWord, removeStopWords } from './spelling';

export interface IndexedWord {
  /** The result of `normalizeWord`. */
  key: string;
  documents: IndexedDocument[];
}

/** The meaning or the explanation of one sense. */
export interface IndexedDocument {
  entry: AbbreviationEntry;
  sense: AbbreviationSense;
  words: IndexedWord[];
  /** The number of words before a parenthetical remark. */
  mainWordCount: number;
  /** The words before a parenthetical remark, with stop words and without spaces. */
  compactText: string;
}

/** An inverted index whose vocabulary is held in MiniSearch radix trees, for prefix and fuzzy look-up. */
export class TextIndex {
  /** One tree per initial letter, because a fuzzy search of all words takes a whole frame on Hermes. */
  private readonly treesByInitial = new Map<string, SearchableMap<IndexedWord>>();
  private readonly wordsByKey = new Map<string, IndexedWord>();
  private readonly wordsBySpelling = new Map<string, IndexedWord>();

  addDocument(entry: AbbreviationEntry, sense: AbbreviationSense, text: string): void {
    const remarkIndex = text.endsWith(')') ? text.lastIndexOf('(') : text.length;
    const mainWords = splitSearchWords(text.slice(0, remarkIndex));
    const contentWords = removeStopWords(mainWords);
    const remarkWords = remarkIndex < text.length ? splitSearchWords(text.slice(remarkIndex)) : [];
    const words = contentWords.concat(remarkWords).map((spelling) => this.registerWord(spelling));
    const compactText = mainWords.join('');
    const document = { entry, sense, words, mainWordCount: contentWords.length, compactText };
    words.forEach(({ documents }) => {
      if (documents[documents.length - 1] !== document) documents.push(document);
    });
  }

  /** Finds a lowercase word in any spelling, singular or plural. */
  findWord(spelling: string): IndexedWord | undefined {
    return this.wordsBySpelling.get(spelling) ?? this.wordsByKey.get(normalizeWord(spelling));
  }

  /** Finds a lowercase word only as the indexed text spells it, or by its key. */
  findSpelling(spelling: string): IndexedWord | undefined {
    return this.wordsBySpelling.get(spelling) ?? this.wordsByKey.get(spelling);
  }

  /** Returns the words that share the initial of `text`, as the documents spell them and in American spelling. */
  getTree(text: string): SearchableMap<IndexedWord> {
    const initial = text.charAt(0);
    let tree = this.treesByInitial.get(initial);
    if (!tree) this.treesByInitial.set(initial, (tree = new SearchableMap()));
    return tree;
  }

  hasPrefix(prefix: string): boolean {
    return !this.getTree(prefix).atPrefix(prefix).keys().next().done;
  }

  private registerWord(spelling: string): IndexedWord {
    const knownWord = this.wordsBySpelling.get(spelling);
    if (knownWord) return knownWord;
    const key = normalizeWord(spelling);
    const word = this.wordsByKey.get(key) ?? { key, documents: [] };
    this.wordsByKey.set(key, word);
    this.wordsBySpelling.set(spelling, word);
    this.getTree(spelling).set(spelling, word);
    const americanSpelling = key === spelling ? spelling : convertToAmerican(spelling);
    if (americanSpelling !== spelling) this.getTree(americanSpelling).set(americanSpelling, word);
    return word;
  }
}
