import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import type { StatedClosure } from '../closures/closures';
import { WordClass } from '../lexicon/wordClasses';
import { isOutage } from '../outages';
import { hasClass, isOneOf, type Token } from '../tokens';
import { RESTRICTIONS_SUFFIX } from './suffixes';

const SURFACE_WORDS = `STAND STANDS SPOT SPOTS BAY BAYS GATE GATES APN APRON APRONS RAMP PRKG PARKING PSN TWY TWYS TAXIWAY TAXIWAYS
  TXL TAXILANE RWY RUNWAY EXIT LINK INT INTERSECTION JUNCTION HELIPAD FATO PAD RTE`;
const STATEMENT_CLASSES = WordClass.Closed | WordClass.Outage | WordClass.Negation | WordClass.Restriction;

/** False for the adjective of `CLSD AREA MARKED` and for `WHEN RWY 09 CLSD`. */
function isClosedPredicate(token: Token): boolean {
  const isAdjective =
    hasClass(token.previous, WordClass.Function) && !hasClass(token.previous, WordClass.Auxiliary);
  return (
    hasClass(token, WordClass.Closed) &&
    !isAdjective &&
    !isOneOf(token.next, 'AREA AREAS PORTION SEGMENT SECTION PART')
  );
}

function closesSurface({ first, end, classes }: Clause): boolean {
  const predicate = classes & WordClass.Closed ? findToken(first, end, isClosedPredicate) : undefined;
  if (!predicate || containsWord(first, 'WHEN WHILE IF DRG DURING', predicate)) return false;
  return containsWord(first, SURFACE_WORDS, predicate);
}

function statesRestriction({ first, end, classes }: Clause): boolean {
  if (!(classes & STATEMENT_CLASSES)) return false;
  const isRestriction = (token: Token): boolean =>
    (isOutage(token) && !hasClass(token, WordClass.Closed)) ||
    isOneOf(token, 'PROHIBITED RESTRICTED DOWNGRADED');
  return findToken(first, end, isRestriction) !== undefined;
}

function displacesThreshold({ first, end, classes }: Clause): boolean {
  if (!(classes & WordClass.Restriction) || !(classes & WordClass.RunwayLabel)) return false;
  return containsWord(first, 'DISPLACED', end) && containsWord(first, 'THR THRESHOLD', end);
}

function closesWholeAerodrome({ facility, extent }: StatedClosure): boolean {
  return facility === 'aerodrome' && extent === 'full';
}

/**
 * Returns the suffix that tells of what the notice states beside `closures`, so that the summary does not pass
 * for all of it. `hidesClosure` says that the summary already omits a closure.
 */
export function describeOtherStatements(
  closures: readonly StatedClosure[],
  clauses: readonly Clause[],
  hidesClosure: boolean,
): string {
  if (closures.some(closesWholeAerodrome)) return '';
  const closureEnds = new Set(closures.map(({ clause }) => clause.end));
  const others = clauses.filter(({ first, end }) => !closureEnds.has(end) && first.role !== 'foreign');
  const listOffset = closures.find(({ predicate }) => !predicate)?.clause.first.offset;
  const isUnreadItem = (clause: Clause): boolean =>
    listOffset !== undefined &&
    skipListMarker(clause) !== clause.first &&
    isOneOf(skipListMarker(clause), SURFACE_WORDS);
  const isIntroduction = ({ first, end }: Clause): boolean =>
    listOffset !== undefined &&
    first.offset < listOffset &&
    containsWord(first, 'FLW FOLLOWING FOLLOWS :', end);
  const threshold = clauses.some(displacesThreshold) ? '; threshold displaced' : '';
  if (
    hidesClosure ||
    others.some((clause) => isUnreadItem(clause) || (closesSurface(clause) && !isIntroduction(clause)))
  ) {
    return `${threshold}; other closures`;
  }
  return threshold || (others.some(statesRestriction) ? RESTRICTIONS_SUFFIX : '');
}
