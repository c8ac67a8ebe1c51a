import { ABBREVIATION_CATEGORIES, type AbbreviationCategory } from './categories';
import { getDataFiles, type StoredEntry } from './dataFiles';
import type { AbbreviationEntry, AbbreviationSense } from './types';

const DEFAULT_TIER = 3;
const NO_RELATED_TERMS: readonly string[] = [];

let entriesByAbbreviation: Map<string, AbbreviationEntry> | undefined;
let sortedEntries: AbbreviationEntry[] | undefined;

function createEntry(
  abbreviation: string,
  category: AbbreviationCategory,
  stored: string | StoredEntry,
): AbbreviationEntry {
  if (typeof stored === 'string') {
    const sense = { meaning: stored, category };
    return { abbreviation, senses: [sense], tier: DEFAULT_TIER, related: NO_RELATED_TERMS };
  }
  const { meaning, explanation, tier = DEFAULT_TIER, related = NO_RELATED_TERMS, otherSenses = [] } = stored;
  // JSON modules type each category as `string`; glossary.test.ts validates the values.
  const senses: AbbreviationEntry['senses'] = [
    { meaning, category, explanation },
    ...(otherSenses as AbbreviationSense[]),
  ];
  return { abbreviation, senses, tier, related };
}

function loadEntries(): Map<string, AbbreviationEntry> {
  const entries = new Map<string, AbbreviationEntry>();
  const dataFiles = getDataFiles();
  for (const category of ABBREVIATION_CATEGORIES) {
    const dataFile = dataFiles[category];
    for (const abbreviation in dataFile) {
      const stored = dataFile[abbreviation];
      if (stored) entries.set(abbreviation, createEntry(abbreviation, category, stored));
    }
  }
  return entries;
}

function getEntries(): Map<string, AbbreviationEntry> {
  return (entriesByAbbreviation ??= loadEntries());
}

/** Looks up `abbreviation` exactly as the glossary spells it, in upper case and with its punctuation. */
export function findAbbreviation(abbreviation: string): AbbreviationEntry | undefined {
  return getEntries().get(abbreviation);
}

/** Returns every entry in alphabetical order. */
export function listAbbreviations(): AbbreviationEntry[] {
  sortedEntries ??= Array.from(getEntries().keys())
    .sort()
    .map((abbreviation) => findAbbreviation(abbreviation) as AbbreviationEntry);
  return sortedEntries;
}

/** Returns the first sense of `entry`, or its first sense in `category` when that is given. */
export function findSense(
  entry: AbbreviationEntry,
  category?: AbbreviationCategory,
): AbbreviationSense | undefined {
  return category ? entry.senses.find((sense) => sense.category === category) : entry.senses[0];
}
