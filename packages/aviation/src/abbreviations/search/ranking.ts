import type { AbbreviationEntry } from '../types';
import { type AbbreviationMatch, MATCH_KINDS } from './types';

// Less than the cost of one omitted word, so that a complete meaning beats a longer, more common one.
const TIER_COSTS: Record<number, number> = { 1: 0, 2: 0.35, 3: 0.9 };

export function getTierCost(entry: AbbreviationEntry): number {
  return TIER_COSTS[entry.tier] ?? 0;
}

function compareMatches(left: AbbreviationMatch, right: AbbreviationMatch): number {
  if (left.kind !== right.kind) return MATCH_KINDS.indexOf(left.kind) - MATCH_KINDS.indexOf(right.kind);
  return left.cost - right.cost || (left.entry.abbreviation < right.entry.abbreviation ? -1 : 1);
}

/** Returns the best match of each entry, best first and at most `limit` of them. */
export function rankMatches(matches: AbbreviationMatch[], limit: number): AbbreviationMatch[] {
  const ranked: AbbreviationMatch[] = [];
  const seenEntries = new Set<AbbreviationEntry>();
  // A bounded insertion rejects most of a long list with one comparison each, unlike a full sort.
  matches.forEach((match) => {
    const last = ranked[limit - 1];
    if (last && compareMatches(match, last) >= 0) return;
    if (seenEntries.has(match.entry)) {
      const previousIndex = ranked.findIndex((other) => other.entry === match.entry);
      const previous = ranked[previousIndex];
      if (previous && compareMatches(match, previous) >= 0) return;
      if (previous) ranked.splice(previousIndex, 1);
    }
    seenEntries.add(match.entry);
    ranked.splice(findInsertionIndex(ranked, match), 0, match);
    if (ranked.length > limit) ranked.pop();
  });
  return ranked;
}

function findInsertionIndex(ranked: AbbreviationMatch[], match: AbbreviationMatch): number {
  let low = 0;
  let high = ranked.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = ranked[middle];
    if (other && compareMatches(other, match) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}
