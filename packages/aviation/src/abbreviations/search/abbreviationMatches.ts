import type { AbbreviationCategory } from '../categories';
import { findAbbreviation, findSense } from '../glossary';
import { createQCodeEntry } from '../qCodeEntry';
import type { AbbreviationEntry } from '../types';
import { createKey, getKeyGroup } from './keyIndex';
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
    getKeyGroup(key.charAt(0)).forEach((entries, candidate) => {
      if (candidate === key || !candidate.startsWith(key)) return;
      entries.forEach((entry) => {
        const punctuationCost =
          text === key || entry.abbreviation.startsWith(text) ? 0 : COSTS.otherPunctuation;
        this.addEntry(entry, 'prefix', punctuationCost + candidate.length * COSTS.character, key.length);
      });
    });
  }

  /** Answers coded text such as "BKN020" or "RWY 27 CLSD" when every run of letters is an abbreviation. */
  addComponents(): void {
    const parts: string[] = this.text.match(/[A-Z]{2,}/g) ?? [];
    const entries = parts.flatMap((part) => findAbbreviation(part) ?? []);
    if (entries.length < parts.length) return;
    entries.forEach((entry, index) => this.addEntry(entry, 'component', index, entry.abbreviation.length));
  }

  addMisspellings(): void {
    if (this.key.length > MAX_MISSPELLED_LENGTH) return;
    listTranspositions(this.key).forEach((key) => this.addKey(key, 'misspelling', COSTS.transposition));
    // The first letter is taken as correct, which keeps the look-ups within one key group.
    const initial = this.key.charAt(0);
    listSingleEdits(this.key.slice(1)).forEach((rest) =>
      this.addKey(initial + rest, 'misspelling', COSTS.edit),
    );
  }

  private addKey(key: string, kind: MatchKind, cost: number): void {
    getKeyGroup(key.charAt(0))
      .get(key)
      ?.forEach((entry) => this.addEntry(entry, kind, cost, key.length));
  }

  private addEntry(entry: AbbreviationEntry, kind: MatchKind, cost: number, matchedLength: number): void {
    const sense = findSense(entry, this.category);
    if (sense) this.matches.push({ entry, sense, kind, cost: cost + getTierCost(entry), matchedLength });
  }
}
