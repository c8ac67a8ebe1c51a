import type { AnalyzedClause } from './closures';
import type { Mention } from './mentions';
import { isOneOf, type Token } from '../tokens';
import type { Closure } from '../types';

const MOVEMENT_WORDS = 'TKOF LDG DEP ARR TAKEOFF TAKE LANDING LANDINGS DEPARTURE DEPARTURES ARRIVAL ARRIVALS';
/** What joins the movements of `TAKE-OFF AND LDG ON`. */
const JOINING_WORDS = '- / OFF AND ON';
const PROHIBITION_WORDS = 'PROHIBITED FORBIDDEN';
const MAX_SKIPPED_WORD_COUNT = 8;

function skipWords(first: Token, isSkipped: (token: Token) => boolean): Token {
  let token = first;
  for (let count = 0; count < MAX_SKIPPED_WORD_COUNT && isSkipped(token); count++) token = token.next;
  return token;
}

function skipMovements(first: Token): Token {
  return skipWords(first, (token) => isOneOf(token, MOVEMENT_WORDS) || isOneOf(token, JOINING_WORDS));
}

function skipCopula(first: Token): Token {
  return isOneOf(first, 'IS ARE') ? first.next : first;
}

/** `AVBL FOR TKOF ONLY`, `DEP ONLY`, `LDG PROHIBITED` and `FORBIDDEN FOR LDG` after the runway. */
function isFollowedByLimit({ last }: Mention): boolean {
  const predicate = skipCopula(last.next);
  if (isOneOf(predicate, PROHIBITION_WORDS)) {
    return isOneOf(predicate.next, 'TO FOR') && isOneOf(predicate.next.next, MOVEMENT_WORDS);
  }
  const movement = skipWords(predicate, (token) => isOneOf(token, 'AVBL AVAILABLE USABLE OPEN FOR'));
  // A runway that is open for flight checks is closed to other traffic.
  if (movement.raw === 'FLTCK') return movement.previous.previous.raw === 'OPEN';
  return isOneOf(movement, MOVEMENT_WORDS) && isOneOf(movement.next, 'ONLY PROHIBITED FORBIDDEN');
}

/** `LDG RWY 27L PROHIBITED` and `TKOF AND LDG ON RWY 27L UNAVAILABLE`. */
function isObjectOfProhibition({ first, last }: Mention, start: Token): boolean {
  if (!isOneOf(start, MOVEMENT_WORDS) || skipMovements(start) !== first) return false;
  const predicate = skipCopula(last.next);
  return (
    isOneOf(predicate, PROHIBITION_WORDS) || (first.previous.raw === 'ON' && predicate.raw === 'UNAVAILABLE')
  );
}

/** Finds the runways that the text keeps from take-off or from landing without calling them closed. */
export function findRunwayLimits(clauses: readonly AnalyzedClause[]): Closure[] {
  const closures: Closure[] = [];
  for (const clause of clauses) {
    const [mention] = clause.mentions;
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
