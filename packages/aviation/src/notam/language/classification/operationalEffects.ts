import { containsWord, findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, getWordSet, hasClass, isOneOf, type Token } from '../tokens';

const PROHIBITION_CLASSES = WordClass.Restriction | WordClass.Negation | WordClass.Outage;
const TAKEOFF_WORDS = 'TKOF TAKEOFF TAKEOFFS OFF OFFS';
const LANDING_WORDS = 'LDG LANDING LANDINGS';
/** Words that may stand in `TAKE-OFF AND LDG OF FIXED WING ACFT ARE PROHIBITED` without narrowing it. */
const BAN_FILLERS = 'TAKE - / AND OR OF ALL FIXED WING WINGS ACFT IS ARE';
const PROCEDURE_WORDS = 'OCA OCH MDA MINIMA MINIMUMS ALTITUDES PROC PROCEDURE PROCEDURES';
const OPERATION_WORDS = 'CIRCLING APCH APPROACH DEP DEPARTURES RNP ILS TKOF LDG LANDING LANDINGS FLT OPS TAX';
const CHANGE_WORDS = getWordSet('RAISED RAISES INCREASED VARIATION IMPACTED IMPACTEES AFFECTED');
const MAX_PHRASE_LENGTH = 12;
const MAX_CHANGE_DISTANCE = 3;

/** Whether `token` starts `PROHIBITED`, `SUSPENDED` or `NOT ALLOWED`. */
function isProhibition(token: Token): boolean {
  if (!(token.classes & PROHIBITION_CLASSES)) return false;
  if (token.raw === 'NOT') return isOneOf(token.next, 'ALLOWED PERMITTED AUTHORIZED AUTHORISED');
  return isOneOf(token, 'PROHIBITED FORBIDDEN SUSPENDED');
}

/** Whether `predicate` bans both take-off and landing, and not only of some kind or in some weather. */
function bansMovements(predicate: Token): boolean {
  if (!isProhibition(predicate)) return false;
  const last = predicate.raw === 'NOT' ? predicate.next : predicate;
  if (isOneOf(last.next, 'WITH WHEN IF FOR TO AT')) return false;
  let hasTakeoff = false;
  let hasLanding = false;
  let token = predicate.previous;
  for (let count = 0; count < MAX_PHRASE_LENGTH; count++, token = token.previous) {
    if (isOneOf(token, TAKEOFF_WORDS)) hasTakeoff = true;
    else if (isOneOf(token, LANDING_WORDS)) hasLanding = true;
    else if (!isOneOf(token, BAN_FILLERS)) break;
  }
  return hasTakeoff && hasLanding && (token.shape !== 'word' || token.next.lineBreakCount > 0);
}

/** `OCA RAISED` and `VARIATION OF OCA`, but not `OCA NOT AFFECTED` or the column heading `AREA AFFECTED`. */
function changesProcedure(token: Token): boolean {
  if (!CHANGE_WORDS.has(token.raw) || isOneOf(token.previous, 'NOT NO NON BE AREA')) return false;
  let [before, after] = [token.previous, token.next];
  for (let count = 0; count < MAX_CHANGE_DISTANCE; count++) {
    if (isOneOf(before, PROCEDURE_WORDS) || isOneOf(after, PROCEDURE_WORDS)) return true;
    [before, after] = [before.previous, after.next];
  }
  return false;
}

/** `CIRCLING NOT AUTHORIZED`, as opposed to a ban on working the crane. */
function forbidsProcedure(predicate: Token): boolean {
  if (!isProhibition(predicate)) return false;
  let token = predicate.previous;
  for (let count = 0; count < MAX_PHRASE_LENGTH && token.raw !== '.'; count++, token = token.previous) {
    if (isOneOf(token, PROCEDURE_WORDS) || isOneOf(token, OPERATION_WORDS)) return true;
  }
  return false;
}

/** `FATO CLSD`, as opposed to `WHEN RWY 09 IS CLSD`, which says when a crane works. */
function statesClosure(predicate: Token): boolean {
  if (!(predicate.classes & WordClass.Closed)) return false;
  let token = predicate.previous;
  for (let count = 0; count < MAX_PHRASE_LENGTH && token.raw !== '.'; count++, token = token.previous) {
    if (isOneOf(token, 'WHEN WHILE WHILST IF DRG DURING UNLESS')) return false;
  }
  return true;
}

/** Whether the text bans take-off and landing, other than under VFR. */
export function statesMovementBan(first: Token): boolean {
  const ban = findToken(first, BOUNDARY, bansMovements);
  return ban !== undefined && !containsWord(first, 'VFR', ban);
}

/** Returns what an obstacle does to flights, as a phrase for its summary. */
export function describeObstacleEffect(first: Token): string | undefined {
  const effect = findToken(
    first,
    BOUNDARY,
    (token) =>
      token.shape === 'word' && (changesProcedure(token) || forbidsProcedure(token) || statesClosure(token)),
  );
  if (!effect) {
    const isRunwayWork = hasClass(first, WordClass.RunwayLabel) && containsWord(first, 'WIP INSAAT TRAVAUX');
    return isRunwayWork ? 'work in progress near the runway' : undefined;
  }
  if (hasClass(effect, WordClass.Closed)) return 'closure in the text';
  if (bansMovements(effect)) return 'take-off and landing restricted';
  return isProhibition(effect) ? 'flight operations restricted' : 'minima or procedures affected';
}
