import { containsWord } from './clauses';
import type { AnalyzedClause } from './closures';
import type { Mention } from './mentions';
import { isOneOf } from './tokens';
import type { Closure } from './types';

const MOVEMENT_WORDS = 'TKOF LDG DEP ARR TAKEOFF LANDING LANDINGS DEPARTURE DEPARTURES ARRIVAL ARRIVALS';

/** `RWY 27L AVBL FOR TKOF ONLY`, `RWY 27L DEP ONLY` and `LDG RWY 27L PROHIBITED`. */
function isLimitedToOneMovement({ first, last }: Mention, clause: AnalyzedClause): boolean {
  if (first === clause.first) {
    let movement = last.next;
    while (isOneOf(movement, 'IS AVBL AVAILABLE USABLE FOR')) movement = movement.next;
    return isOneOf(movement, MOVEMENT_WORDS) && isOneOf(movement.next, 'ONLY PROHIBITED FORBIDDEN');
  }
  const movement = first.previous.raw === 'ON' ? first.previous.previous : first.previous;
  return (
    movement === clause.first &&
    isOneOf(movement, MOVEMENT_WORDS) &&
    containsWord(last.next, 'PROHIBITED FORBIDDEN', last.next.next.next)
  );
}

/** Finds the runways that the text keeps from take-off or from landing without calling them closed. */
export function findRunwayLimits(clauses: readonly AnalyzedClause[]): Closure[] {
  const closures: Closure[] = [];
  for (const clause of clauses) {
    const [mention] = clause.mentions;
    if (mention?.facility !== 'runway' || !isLimitedToOneMovement(mention, clause)) continue;
    for (const designator of mention.designators)
      closures.push({ facility: 'runway', designator, extent: 'conditional' });
  }
  return closures;
}
