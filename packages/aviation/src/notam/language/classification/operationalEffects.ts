import { containsWord, findToken } from '../clauses/clauses';
import { skipWords } from '../closures/designators';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, getWordSet, hasClass, isOneOf, type Token } from '../tokens';

export const PROHIBITION_CLASSES = WordClass.Restriction | WordClass.Negation | WordClass.Outage;
const EFFECT_CLASSES = PROHIBITION_CLASSES | WordClass.Closed;
const TAKEOFF_WORDS = 'TKOF TAKEOFF TAKEOFFS OFF OFFS';
const LANDING_WORDS = 'LDG LANDING LANDINGS';
/** Words that may stand in `TAKE-OFF AND LDG OF FIXED WING ACFT ARE PROHIBITED` without narrowing it. */
const BAN_FILLERS = 'TAKE - / AND OR OF ALL FIXED WING WINGS ACFT IS ARE';
const PROCEDURE_WORDS = 'OCA OCH MDA MINIMA MINIMUMS ALTITUDES PROC PROCEDURE PROCEDURES';
const OPERATION_WORDS = `${PROCEDURE_WORDS} CIRCLING APCH APPROACH DEP DEPARTURES RNP ILS TKOF LDG LANDING LANDINGS FLT OPS TAX`;
const CHANGE_WORDS = getWordSet('RAISED RAISES INCREASED VARIATION IMPACTED IMPACTEES AFFECTED');
const FLIGHT_PATH_WORDS = 'TKOF TAKE TAKEOFF TOFPA APCH APPROACH DEP DEPARTURE LDG LANDING SEGMENT VSS';
const PENETRATION_WORDS = getWordSet(
  'PENETRATE PENETRATES PENETRATED PENETRATING INFRINGE INFRINGES INFRINGING',
);
const FUNNEL_WORDS = getWordSet('FUNNEL FUNNELS TROUEE TROUEES');
const AFFECTED_PATH_PATTERN = /^(?:RWY|MSA$|SID$|STAR$|APCH$|APPROACH$|DEPARTURE$|CIRCLING$|SECTOR$|ATC$)/;
const MIN_KEYWORD_LENGTH = 5;
const MAX_PHRASE_LENGTH = 12;
const MAX_CHANGE_DISTANCE = 3;

/** Whether `token` starts `PROHIBITED`, `SUSPENDED` or `NOT ALLOWED`. */
export function isProhibition(token: Token): boolean {
  if (token.raw === 'NOT') return isOneOf(token.next, 'ALLOWED PERMITTED AUTHORIZED AUTHORISED');
  return token.raw === 'PROHIBITED' || token.raw === 'FORBIDDEN' || token.raw === 'SUSPENDED';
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

/** `OCA RAISED`, `WX MNM CHG` and `VARIATION OF OCA`, but not `OCA NOT AFFECTED` or the column heading `AREA AFFECTED`. */
function changesProcedure(token: Token): boolean {
  if (token.raw === 'CHG') return token.previous.raw === 'MNM';
  if (!CHANGE_WORDS.has(token.raw) || isOneOf(token.previous, 'NOT NO NON BE AREA')) return false;
  let [before, after] = [token.previous, token.next];
  for (let count = 0; count < MAX_CHANGE_DISTANCE; count++) {
    if (isOneOf(before, PROCEDURE_WORDS) || isOneOf(after, PROCEDURE_WORDS)) return true;
    [before, after] = [before.previous, after.next];
  }
  return false;
}

/** Whether one of `words` stands shortly before `token` in its sentence. */
export function followsWord(token: Token, words: string): boolean {
  let word = token.previous;
  for (let count = 0; count < MAX_PHRASE_LENGTH && word.raw !== '.'; count++, word = word.previous) {
    if (isOneOf(word, words)) return true;
  }
  return false;
}

/** Whether the text bans take-off and landing, other than under VFR. */
export function statesMovementBan(first: Token): boolean {
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.classes & PROHIBITION_CLASSES && bansMovements(token))
      return !containsWord(first, 'VFR', token);
  }
  return false;
}

/** A ban on working the crane is no effect, and `WHEN RWY 09 IS CLSD` only says when it works. */
function describePredicate(token: Token): string | undefined {
  if (hasClass(token, WordClass.Closed))
    return followsWord(token, 'WHEN WHILE WHILST IF DRG DURING UNLESS') ? undefined : 'closure in the text';
  if (!isProhibition(token) || !followsWord(token, OPERATION_WORDS)) return undefined;
  return bansMovements(token) ? 'take-off and landing restricted' : 'flight operations restricted';
}

/** Whether the phrase after `token`, as `PENETRATING` or `CTN`, names a take-off or approach path. */
function precedesFlightPath(token: Token): boolean {
  if (isOneOf(token.previous, 'NOT NON NO')) return false;
  let word = token.next;
  for (let count = 0; count < MAX_PHRASE_LENGTH && word.raw !== '.'; count++, word = word.next) {
    if (isOneOf(word, FLIGHT_PATH_WORDS)) return word.next.raw !== 'END';
  }
  return false;
}

/** `PENETRATING TKOF SFC`, `INFRINGES VISUAL SEGMENT` and `APCH SFC PENETRATED`. */
function penetratesFlightPath(token: Token): boolean {
  if (token.raw !== 'PENETRATED') return precedesFlightPath(token);
  return token.previous.raw !== 'NOT' && followsWord(token, FLIGHT_PATH_WORDS);
}

/** Whether a row of the table with the column heading `AREA AFFECTED` names a runway or a procedure. */
function listsAffectedPath(heading: Token): boolean {
  return findToken(heading, BOUNDARY, ({ raw }) => AFFECTED_PATH_PATTERN.test(raw)) !== undefined;
}

function describeKeyword(token: Token): string | undefined {
  const { raw } = token;
  if (raw === 'BLASTING') return 'blasting';
  if (raw === 'KOORDINE') return 'prior coordination required';
  if (raw === 'CLOSE') return skipWords(token.next, '-').raw === 'IN' ? 'close-in for departures' : undefined;
  if (raw === 'STRIP' && (token.next.raw === 'RWY' || followsWord(token, 'RWY RUNWAY')))
    return followsWord(token, 'OUTSIDE OUT BEYOND') ? undefined : 'in the runway strip';
  return changesProcedure(token) ? 'minima or procedures affected' : undefined;
}

/**
 * Returns what an obstacle does to flights: `effect` is a phrase for its summary, and `isHazard` is also true in a
 * take-off or approach path and for works beside a runway or taxiway.
 */
export function assessObstacle(first: Token): { effect?: string; isHazard: boolean } {
  let isHazard = false;
  let hasWorks = false;
  let tableHeading: Token | undefined;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'word') continue;
    const { raw } = token;
    let effect: string | undefined;
    if (token.classes & EFFECT_CLASSES) {
      effect = describePredicate(token);
      hasWorks ||= raw === 'WIP';
      isHazard ||= isOneOf(token, 'CTN CAUTION PENETRATE') && precedesFlightPath(token);
      isHazard ||= raw === 'NOT' && token.next.raw === 'RELIABLE';
    } else if (raw.length >= MIN_KEYWORD_LENGTH || raw === 'CHG') {
      effect = describeKeyword(token);
      isHazard ||= FUNNEL_WORDS.has(raw) || (PENETRATION_WORDS.has(raw) && penetratesFlightPath(token));
      isHazard ||= raw === 'FLIGHT' && token.next.raw === 'PATH' && isOneOf(token.previous, 'OFF TKOF');
      if (raw === 'AFFECTED' && token.previous.raw === 'AREA') tableHeading ??= token;
    }
    if (effect) return { effect, isHazard: true };
  }
  if (tableHeading && listsAffectedPath(tableHeading) && !containsWord(first, 'DELETE WITHDRAWN REMOVED'))
    return { effect: 'affects a procedure or flight path', isHazard: true };
  isHazard ||= hasWorks && containsWord(first, 'TWY TAXIWAY RWY RUNWAY RCL');
  const isRunwayWork = hasClass(first, WordClass.RunwayLabel) && containsWord(first, 'WIP INSAAT TRAVAUX');
  return isRunwayWork ? { effect: 'work in progress near the runway', isHazard: true } : { isHazard };
}
