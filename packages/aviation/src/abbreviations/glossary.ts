import { ABBREVIATION_CATEGORIES, type AbbreviationCategory } from './categories';
import { getDataFiles, type StoredEntry } from './dataFiles';
import type { AbbreviationEntry, AbbreviationSense } from './types';

const DEFAULT_TIER = 3;
const NO_RELATED_TERMS: readonly string[] = [];

const entriesByAbbreviation = new Map<string, AbbreviationEntry>();
let categoriesByAbbreviation: Map<string, AbbreviationCategory> | undefined;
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

function loadCategories(): Map<string, AbbreviationCategory> {
  const categories = new Map<string, AbbreviationCategory>();
  const dataFiles = getDataFiles();
  for (const category of ABBREVIATION_CATEGORIES) {
    for (const abbreviation of Object.keys(dataFiles[category])) categories.set(abbreviation, category);
  }
  return categories;
}

function getCategories(): Map<string, AbbreviationCategory> {
  return (categoriesByAbbreviation ??= loadCategories());
}

/** An entry is created at first use, because decoding a briefing needs few of them. */
function loadEntry(abbreviation: string): AbbreviationEntry | undefined {
  const category = getCategories().get(abbreviation);
  const stored = category && getDataFiles()[category][abbreviation];
  if (!category || !stored) return undefined;
  const entry = createEntry(abbreviation, category, stored);
  entriesByAbbreviation.set(abbreviation, entry);
  return entry;
}

/** Looks up `abbreviation` exactly as the glossary spells it, in upper case and with its punctuation. */
export function findAbbreviation(abbreviation: string): AbbreviationEntry | undefined {
  return entriesByAbbreviation.get(abbreviation) ?? loadEntry(abbreviation);
}

/** Returns every entry in alphabetical order. */
export function listAbbreviations(): AbbreviationEntry[] {
  sortedEntries ??= Array.from(getCategories().keys())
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
