import { type Clause, containsWord, findToken, skipListMarker } from '../clauses';
import type { StatedClosure } from '../closures';
import { buildExcerpt, MAX_SUMMARY_LENGTH } from './excerpt';
import { hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

const MAX_LISTED_DESIGNATORS = 5;
const PARKING_WORDS = 'STAND STANDS SPOT SPOTS BAY BAYS GATE GATES APN APRON RAMP PRKG PARKING';
const MAX_CLOSURE_GROUPS = 3;
const MAX_CONDITION_LENGTH = 80;

function isRange(designator: string): boolean {
  return /\d-[A-Z]*\d/.test(designator);
}

function listDesignators(designators: string[]): string {
  // "And 1 more" would be longer than the designator that it hides.
  const shown = designators.slice(
    0,
    designators.length > MAX_LISTED_DESIGNATORS + 1 ? MAX_LISTED_DESIGNATORS : undefined,
  );
  const hiddenCount = designators.length - shown.length;
  const last =
    hiddenCount > 0
      ? designators.slice(shown.length).some(isRange)
        ? 'others'
        : `${hiddenCount} more`
      : shown.pop();
  return shown.length > 0 ? `${shown.join(', ')} and ${last}` : (last ?? '');
}

/** False for a preposition whose object was lost. */
function isStated(condition: Token): boolean {
  return !isOneOf(condition, 'TO FOR') || condition.next.shape !== 'symbol';
}

function describeClosureGroup(closure: StatedClosure, designators: string[], isOnlyGroup: boolean): string {
  const { facility, extent, condition, clause, isAll } = closure;
  const isPlural = designators.length > 1 || designators.some(isRange);
  const subject =
    isAll && designators.length === 0
      ? `all ${facility}s`
      : `${facility}${isPlural ? 's' : ''} ${listDesignators(designators)}`.trim();
  const state = closure.predicate?.raw === 'NOT' ? 'not available' : 'closed';
  const predicate = extent === 'partial' ? 'partly closed' : state;
  const preposition = condition && isOneOf(condition, 'LDG TKOF ARR DEP') ? 'for ' : '';
  if (condition && isOnlyGroup && isStated(condition)) {
    const end = findToken(condition, clause.end, (token) => token.raw === ';') ?? clause.end;
    return `${subject} ${predicate} ${preposition}${buildExcerpt(condition, end, MAX_SUMMARY_LENGTH - 30)}`;
  }
  if (extent === 'partial' && condition && isStated(condition))
    return `${subject} ${predicate}, with conditions`;
  if (extent !== 'conditional') return `${subject} ${predicate}`;
  if (!condition || !isStated(condition) || hasClass(condition, WordClass.Exception))
    return `${subject} ${state}, with exceptions`;
  return `${subject} ${state} ${preposition}${buildExcerpt(condition, findConditionEnd(condition, clause), MAX_CONDITION_LENGTH)}`;
}

function findConditionEnd(condition: Token, { end }: Clause): Token {
  return (
    findToken(condition, end, (token) => hasClass(token, WordClass.RunwayLabel | WordClass.TaxiwayLabel)) ??
    end
  );
}

function isClosurePredicate(token: Token): boolean {
  return hasClass(token, WordClass.Closed) || (token.raw === 'NOT' && isOneOf(token.next, 'AVBL AVAILABLE'));
}

/** Whether the text also closes stands or an apron, which are no facility of a `Closure`. */
function closesParking(clauses: readonly Clause[], closures: readonly StatedClosure[]): boolean {
  if (clauses.length === 1) return false;
  const isList = closures.some(({ predicate }) => predicate === undefined);
  const closureEnds = new Set(closures.map(({ clause }) => clause.end));
  return clauses.some((clause) => {
    if (closureEnds.has(clause.end)) return false;
    if (isList && isOneOf(skipListMarker(clause), PARKING_WORDS)) return true;
    const predicate = findToken(clause.first, clause.end, isClosurePredicate);
    return predicate !== undefined && containsWord(clause.first, PARKING_WORDS, predicate);
  });
}

export function summarizeClosures(closures: readonly StatedClosure[], clauses: readonly Clause[]): string {
  const groups = new Map<string, { closure: StatedClosure; designators: Set<string> }>();
  for (const facility of ['aerodrome', 'runway', 'taxiway']) {
    for (const closure of closures) {
      if (closure.facility !== facility) continue;
      const key = `${facility} ${closure.extent} ${closure.condition?.offset}`;
      const group = groups.get(key) ?? { closure, designators: new Set() };
      if (closure.designator) group.designators.add(closure.designator);
      groups.set(key, group);
    }
  }
  const text = [...groups.values()]
    .slice(0, MAX_CLOSURE_GROUPS)
    .map(({ closure, designators }) => describeClosureGroup(closure, [...designators], groups.size === 1))
    .join('; ');
  return groups.size > MAX_CLOSURE_GROUPS || closesParking(clauses, closures)
    ? `${text}; other closures`
    : text;
}
