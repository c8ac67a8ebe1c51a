import { isOneOf, type Token } from '../tokens';
import type { Closure } from '../types';
import type { AnalyzedClause } from './closures';
import { skipWords } from './designators';
import type { Mention } from './mentions';

const MOVEMENT_WORDS = 'TKOF LDG DEP ARR TAKEOFF TAKE LANDING LANDINGS DEPARTURE DEPARTURES ARRIVAL ARRIVALS';
const PROHIBITION_WORDS = 'PROHIBITED FORBIDDEN';
const MOVEMENT_PHRASE_WORDS = `${MOVEMENT_WORDS} - / OFF AND ON`;

/** `AVBL FOR TKOF ONLY`, `DEP ONLY`, `LTD TO LDG ONLY`, `LDG PROHIBITED` and `FORBIDDEN FOR LDG` after the runway. */
function isFollowedByLimit({ last }: Mention): boolean {
  const predicate = skipWords(last.next, 'IS ARE');
  if (predicate.shape !== 'word') return false;
  if (isOneOf(predicate, PROHIBITION_WORDS)) {
    return isOneOf(predicate.next, 'TO FOR') && isOneOf(predicate.next.next, MOVEMENT_WORDS);
  }
  if (isOneOf(predicate, 'LTD LIMITED') && predicate.next.raw === 'TO') {
    const use = predicate.next.next;
    return isOneOf(use, 'TKOF LDG DEP ARR') && isOneOf(use.next, 'RWY ONLY');
  }
  const movement = skipWords(predicate, 'AVBL AVAILABLE USABLE OPEN FOR');
  // A runway that is open for flight checks is closed to other traffic.
  if (movement.raw === 'FLTCK') return movement.previous.previous.raw === 'OPEN';
  return isOneOf(movement, MOVEMENT_WORDS) && isOneOf(movement.next, 'ONLY PROHIBITED FORBIDDEN');
}

/** `LDG RWY 27L PROHIBITED` and `TKOF AND LDG ON RWY 27L UNAVAILABLE`. */
function isObjectOfProhibition({ first, last }: Mention, start: Token): boolean {
  if (!isOneOf(start, MOVEMENT_WORDS) || skipWords(start, MOVEMENT_PHRASE_WORDS) !== first) return false;
  const predicate = skipWords(last.next, 'IS ARE');
  return (
    isOneOf(predicate, PROHIBITION_WORDS) || (first.previous.raw === 'ON' && predicate.raw === 'UNAVAILABLE')
  );
}

/** Finds the runways that the text keeps from take-off or from landing without calling them closed. */
export function findRunwayLimits(clauses: readonly AnalyzedClause[]): Closure[] {
  const closures: Closure[] = [];
  for (const clause of clauses) {
    const mention = clause.mentions[0];
    if (mention?.facility !== 'runway') continue;
    const isLimited =
      mention.first === clause.first
        ? isFollowedByLimit(mention)
        : isObjectOfProhibition(mention, clause.first);
    if (!isLimited) continue;
    for (const designator of mention.designators)
      closures.push({ facility: 'runway', designator, extent: 'conditional' });
  }
  return closures;
}
