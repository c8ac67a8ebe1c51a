/**
 * Builds the English vocabulary of the NOTAM decoder from SCOWL.
 * Usage: npx tsx scripts/notam/buildVocabulary.ts /usr/share/dict/scowl
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listStems } from '../../packages/aviation/src/notam/language/lexicon/stems';
import { getBucketIndex } from '../../packages/aviation/src/notam/language/lexicon/vocabulary';

const OUTPUT_PATH = 'packages/aviation/data/notam/vocabulary.json';
const WORD_FILE_PATTERN = /^(?:english|american|british|variant_1)-words\.(\d+)$/;
const NAME_FILE_PATTERN = /^(?:english|american|british)-(?:upper|proper-names)\.(\d+)$/;
const ENTRIES_PER_BUCKET = 24;
const MAX_NAME_LEVEL = 50;
/** A spelling that is both a name and a word is a word up to this SCOWL level. */
const MAX_COMMON_WORD_LEVEL = 35;

/** Short rare words collide with contractions and identifiers. `SHORT_WORDS` lists those of up to three letters. */
function getMaxWordLevel(length: number): number {
  if (length <= 3) return 0;
  if (length === 4) return 35;
  return length === 5 ? 40 : 60;
}

/** Maps each upper-cased entry that matches `entryPattern` to its lowest SCOWL level. */
function readLevels(directory: string, filePattern: RegExp, entryPattern: RegExp): Map<string, number> {
  const levels = new Map<string, number>();
  for (const fileName of readdirSync(directory)) {
    const level = Number(filePattern.exec(fileName)?.[1]);
    if (!level) continue;
    for (const entry of readFileSync(path.join(directory, fileName), 'latin1').split('\n')) {
      const key = entry.toUpperCase();
      if (entryPattern.test(entry)) levels.set(key, Math.min(level, levels.get(key) ?? level));
    }
  }
  return levels;
}

/** Distributes `entries` over hash buckets, each the concatenation of its entries. */
function packBuckets(entries: string[]): string[] {
  const buckets = new Array<string>(Math.ceil(entries.length / ENTRIES_PER_BUCKET)).fill('');
  for (const entry of entries) buckets[getBucketIndex(entry, buckets.length)] += entry;
  return buckets;
}

/** Element n holds the buckets of all entries of length n. */
function packByLength(entries: string[]): string[][] {
  const maxLength = entries.reduce((length, entry) => Math.max(length, entry.length), 0);
  const sorted = [...entries].sort();
  return Array.from({ length: maxLength + 1 }, (_, length) =>
    packBuckets(sorted.filter((entry) => entry.length === length)),
  );
}

const scowlDirectory = process.argv[2];
if (!scowlDirectory) throw new Error('Pass the directory of the SCOWL word lists as the first argument.');

const wordLevels = readLevels(scowlDirectory, WORD_FILE_PATTERN, /^[a-z]{2,}$/);
const names = [...readLevels(scowlDirectory, NAME_FILE_PATTERN, /^[A-Z][a-z]{3,}$/)]
  .filter(([name, level]) => level <= MAX_NAME_LEVEL && (wordLevels.get(name) ?? 99) > MAX_COMMON_WORD_LEVEL)
  .map(([name]) => name);
const words = new Set(
  [...wordLevels].filter(([word, level]) => level <= getMaxWordLevel(word.length)).map(([word]) => word),
);
// The decoder looks for a word before a name, so a spelling must be in one list only.
for (const name of names) words.delete(name);
const baseWords = new Set<string>();
for (const word of [...words].sort((first, second) => first.length - second.length)) {
  if (!listStems(word).some((stem) => baseWords.has(stem))) baseWords.add(word);
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ words: packByLength([...baseWords]), names: packByLength(names) }, null, 1)}\n`,
);
console.log(`${OUTPUT_PATH}: ${baseWords.size} words, ${names.length} names`);
