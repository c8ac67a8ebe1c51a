import { listAbbreviations } from './glossary';
import type { AbbreviationEntry } from './types';

/** Returns the entries whose abbreviation starts with `query`. */
export function searchAbbreviations(query: string, limit = 50): AbbreviationEntry[] {
  const prefix = query.trim().toUpperCase();
  if (!prefix) return [];
  return listAbbreviations()
    .filter((entry) => entry.abbreviation.startsWith(prefix))
    .slice(0, limit);
}
