import type { AbbreviationCategory } from '../categories';
import { findAbbreviation, findSense, listAbbreviations } from '../glossary';
import { createQCodeEntry } from '../qCodeEntry';
import type { AbbreviationEntry } from '../types';
import { getTierCost } from './ranking';
import { listTranspositions } from './spelling';
import type { AbbreviationMatch, MatchKind } from './types';

const ALPHABET = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
const MAX_MISSPELLED_LENGTH = 10;
const COSTS = { character: 0.05, otherPunctuation: 2, transposition: 0.8, edit: 1.2 };

/** Plural endings, then the endings that NOTAM and weather contractions take, as in LGTD and OPRG. */
const INFLECTIONS = [
  /^(.{2,})S$/,
  /^(.+(?:S|X|CH))ES$/,
  /^(.{3,})[DG]$/,
  /^(.{3,})(?:ED|NG|LY|MT)$/,
  /^(.{3,})ING$/,
];

interface KeyIndex {
  entriesByKey: Map<string, AbbreviationEntry[]>;
  keysByInitial: Map<string, string[]>;
}

let keyIndex: KeyIndex | undefined;

/** Removes punctuation and spaces from upper-case `text`. */
export function createKey(text: string): string {
  return text.replace(/[^A-Z0-9]/g, '');
}

function appendValue<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function getKeyIndex(): KeyIndex {
  if (keyIndex) return keyIndex;
  const { entriesByKey, keysByInitial }: KeyIndex = { entriesByKey: new Map(), keysByInitial: new Map() };
  listAbbreviations().forEach((entry) => {
    const key = createKey(entry.abbreviation);
    if (!entriesByKey.has(key)) appendValue(keysByInitial, key.charAt(0), key);
    appendValue(entriesByKey, key, entry);
  });
  return (keyIndex = { entriesByKey, keysByInitial });
}

function listSingleEdits(key: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= key.length; index++) {
    const head = key.slice(0, index);
    const rest = key.slice(index);
    const tail = key.slice(index + 1);
    edits.push(head + tail);
    ALPHABET.forEach((letter) => edits.push(head + letter + rest, head + letter + tail));
  }
  return edits;
}

/** Matches one query against the abbreviations themselves. Each method appends to `matches`. */
export class AbbreviationMatcher {
  readonly matches: AbbreviationMatch[] = [];
  private readonly key: string;

  /** `text` is the query in upper case, with single spaces. */
  constructor(
    private readonly text: string,
    private readonly category?: AbbreviationCategory,
  ) {
    // Approach categories take Roman numerals, so "cat 3" means CAT III.
    this.key = createKey(text).replace(/^CAT([123])/, (_, digit) => `CAT${'I'.repeat(Number(digit))}`);
  }

  addExactAndVariants(): void {
    const exactEntry = findAbbreviation(this.text) ?? createQCodeEntry(this.key);
    if (exactEntry) this.addEntry(exactEntry, 'exact', 0, this.key.length);
    this.addKey(this.key, 'variant', 0);
  }

  addInflections(): void {
    INFLECTIONS.forEach((pattern) => {
      const stem = pattern.exec(this.key)?.[1];
      if (stem) this.addKey(stem, 'inflection', this.key.length - stem.length);
    });
  }

  addPrefixes(): void {
    const { key, text } = this;
    const { entriesByKey, keysByInitial } = getKeyIndex();
    keysByInitial.get(key.charAt(0))?.forEach((candidate) => {
      if (candidate === key || !candidate.startsWith(key)) return;
      entriesByKey.get(candidate)?.forEach((entry) => {
        const punctuationCost =
          text === key || entry.abbreviation.startsWith(text) ? 0 : COSTS.otherPunctuation;
        this.addEntry(entry, 'prefix', punctuationCost + candidate.length * COSTS.character, key.length);
      });
    });
  }

  /** Answers coded text such as "BKN020" or "RWY 27 CLSD" when every run of letters is an abbreviation. */
  addComponents(): void {
    const parts: string[] = this.text.match(/[A-Z]{2,}/g) ?? [];
    if (!parts.every(findAbbreviation)) return;
    parts.forEach((part, index) => this.addKey(part, 'component', index));
  }

  addMisspellings(): void {
    if (this.key.length > MAX_MISSPELLED_LENGTH) return;
    listTranspositions(this.key).forEach((key) => this.addKey(key, 'misspelling', COSTS.transposition));
    listSingleEdits(this.key).forEach((key) => this.addKey(key, 'misspelling', COSTS.edit));
  }

  private addKey(key: string, kind: MatchKind, cost: number): void {
    getKeyIndex()
      .entriesByKey.get(key)
      ?.forEach((entry) => this.addEntry(entry, kind, cost, key.length));
  }

  private addEntry(entry: AbbreviationEntry, kind: MatchKind, cost: number, matchedLength: number): void {
    const sense = findSense(entry, this.category);
    if (sense) this.matches.push({ entry, sense, kind, cost: cost + getTierCost(entry), matchedLength });
  }
}
