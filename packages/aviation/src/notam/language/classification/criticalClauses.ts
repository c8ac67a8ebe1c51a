import { type Clause, skipListMarker } from '../clauses/clauses';
import { getWordSet } from '../tokens';

const MAX_TOKEN_COUNT = 20;
const OPENING_WORDS =
  getWordSet(`NAV ILS LOC LLZ LOCALIZER LOCALISER GP ID RFFS RFF ARFF FIRE FIREFIGHTING JET FUEL REFUELLING
  REFUELING NO NIL RWY THR DECLARED NEW`);

const RUNWAY = String.raw`RWY ?\d\d[LRC]?(?: / \d\d[LRC]?)?`;
const OUTAGE =
  '(?:IS |WILL BE )?(?:U/S|OTS|UNSERVICEABLE|UNAVAILABLE|OUT OF SERVICE|SHUTDOWN|WITHDRAWN|(?:WILL NOT BE|NOT?) (?:AVBL|AVAILABLE|PROVIDED))';
/** Other words after an outage may limit it to a sector, a stand or a kind of traffic. */
const UNLIMITED_END = '(?: [.,]| DUE | MAINT|$)';

const AID = '(?:ILS|LOC|LLZ|GP|LOCALI[SZ]ER)';
/** The runway, the category, the identifier and the frequency of an aid. */
const AID_DETAIL = String.raw`(?:(?:FOR )?${RUNWAY}|CAT I|ID|I[A-Z]{2}[A-Z]?|FREQ|1[01]\d[.,]\d+(?: ?MHZ)?)`;
const FIRE_SERVICE = '(?:RFFS?|ARFF|(?:FIRE ?FIGHTING(?: AND RESCUE)?|FIRE AND RESCUE)(?: SERVICES?)?)';
const JET_FUEL =
  '(?:(?:FUEL |REFUELL?ING )?(?:JET|JA)(?: -)?(?: A1| A - 1| A| 1)?(?: FUEL)?(?: AND(?: AVGAS)? 100LL)?|(?:AVIATION )?FUEL)';

/** Each matches the start of a clause whose tokens are joined by spaces. */
const CRITICAL_WORDINGS = [
  `(?:NAV )?(?:${AID_DETAIL} ){0,5}${AID}(?: (?:${AID}|${AID_DETAIL}|(?:AND|/)(?: DME)?)){0,9} (?:${OUTAGE}|ON TEST)${UNLIMITED_END}`,
  String.raw`${FIRE_SERVICE}(?: CAT| CATEGORY)?(?: \d+)? (?:(?:IS )?DOWNGRADED|REDUCED TO CAT|${OUTAGE}${UNLIMITED_END})`,
  `${JET_FUEL} ${OUTAGE}${UNLIMITED_END}`,
  `(?:NO|NIL) (?:${JET_FUEL}|${FIRE_SERVICE})(?: AVBL| AVAILABLE)?${UNLIMITED_END}`,
  String.raw`(?:THR ${RUNWAY}|${RUNWAY} THR) (?:IS )?DISPLACED (?:BY )?\d`,
  `${RUNWAY}(?: AND ${RUNWAY})? (?:TORA|TODA|ASDA|LDA) (?:IS )?(?:REDUCED|TO READ|CHANGED)`,
  `(?:DECLARED DIST(?:ANCES?)?(?: ${RUNWAY})? (?:CHANGED|REDUCED)|NEW DECLARED DIST)`,
  `${RUNWAY}(?: AND ${RUNWAY})? (?:NO AVBL|DECOMMISSIONED)${UNLIMITED_END}`,
];
const CRITICAL_CLAUSE_PATTERN = new RegExp(`^(?:${CRITICAL_WORDINGS.join('|')})`);

function isCriticalClause(clause: Clause): boolean {
  let token = skipListMarker(clause);
  if (token.shape !== 'word' || !OPENING_WORDS.has(token.raw)) return false;
  const words: string[] = [];
  for (; token !== clause.end && words.length < MAX_TOKEN_COUNT; token = token.next) words.push(token.raw);
  return CRITICAL_CLAUSE_PATTERN.test(words.join(' '));
}

/**
 * Returns the first clause that states, in standard wording, the loss of an ILS, the fire service, jet fuel or
 * runway length. Such a clause is critical in any position and under any Q code.
 */
export function findCriticalClause(clauses: readonly Clause[]): Clause | undefined {
  return clauses.find(isCriticalClause);
}
