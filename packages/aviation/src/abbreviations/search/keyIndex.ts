import { listAbbreviations } from '../glossary';
import type { AbbreviationEntry } from '../types';

type EntriesByKey = Map<string, AbbreviationEntry[]>;

const groupsByInitial = new Map<string, EntriesByKey>();

/** Removes punctuation and spaces from upper-case `text`. */
export function createKey(text: string): string {
  return text.replace(/[^A-Z0-9]/g, '');
}

function createKeyGroup(initial: string): EntriesByKey {
  const group: EntriesByKey = new Map();
  listAbbreviations().forEach((entry) => {
    const firstCharacter = entry.abbreviation[0];
    if (firstCharacter !== initial && firstCharacter !== '+' && firstCharacter !== '-') return;
    const key = createKey(entry.abbreviation);
    if (key.startsWith(initial)) group.set(key, (group.get(key) ?? []).concat(entry));
  });
  return group;
}

/** Returns the entries whose key starts with `initial`. Each group is built at its first use. */
export function getKeyGroup(initial: string): EntriesByKey {
  let group = groupsByInitial.get(initial);
  if (!group) groupsByInitial.set(initial, (group = createKeyGroup(initial)));
  return group;
}
