import { containsWord } from '../clauses/clauses';
import { BOUNDARY, type Token } from '../tokens';
import type { NotamCategory, NotamSeverity } from '../types';

const CONTAMINANT_WORDS =
  'ICE SN SNOW SLUSH FROST WATER SLIPPERY POOR SNOWBANKS BERMS WINDROWS DRIFTS SNOWDRIFTS';

/** Returns the lowest code of a `5/5/3` runway condition group. */
function getLowestConditionCode(first: Token): number | undefined {
  let lowest: number | undefined;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.raw.length !== 1 || token.shape !== 'number' || token.next.raw !== '/') continue;
    const second = token.next.next;
    const group = `${token.raw}/${second.raw}${second.next.raw}${second.next.next.raw}`;
    if (/^[0-6]\/[0-6]\/[0-6]$/.test(group)) lowest = Math.min(lowest ?? 6, ...group.split('/').map(Number));
  }
  return lowest;
}

/** Rates the FICON or RSC report that starts at `first`. */
export function getSurfaceSeverity(first: Token, category: NotamCategory): NotamSeverity {
  const code = getLowestConditionCode(first);
  const isPoor = code === undefined ? containsWord(first, 'POOR') : code <= 2;
  if (category === 'runway' && isPoor) return 'critical';
  const isContaminated = code === undefined ? containsWord(first, CONTAMINANT_WORDS) : code <= 4;
  return isContaminated ? 'caution' : 'information';
}
