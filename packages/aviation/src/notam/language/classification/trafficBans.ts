import { containsWord, findToken } from '../clauses/clauses';
import { excludesMinorTraffic } from '../closures/closureQualifiers';
import { readRunways, skipWords } from '../closures/designators';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { followsWord, isProhibition, PROHIBITION_CLASSES } from './operationalEffects';

const MOVEMENT_WORDS = `TKOF TAKEOFF TAKEOFFS OFF OFFS LDG LANDING LANDINGS FLT FLTS FLIGHT FLIGHTS OPS OPERATIONS TFC
  ATTERRISSAGE ATTERRISSAGES DECOLLAGE DECOLLAGES`;
/** Words of the subject of a ban that leave airline flights within its scope. */
const SCOPE_WORDS = `TAKE - / AND OR OF ON ALL THE FIXED WING WINGS ACFT IS ARE RWY AD GRASS TO FROM TO/FROM TEMPO IFR DRG AT BY
  NGT NIGHT TIME APCH APPROCHE ET DE NUIT`;
const AIRLINE_WORDS = 'COMMERCIAL COMMERCIAUX SCHEDULED SKED';
const RESERVATION_WORDS = 'RESERVED RESERVE RESERVEE';
const PRIVILEGED_TRAFFIC_WORDS = `BASED BASE BASES GLIDER GLIDERS PLANEURS ULM ULTRA HEL HELICOPTERS HELICOPTERES MIL MILITARY TAXIWAY`;
const RUNWAY_NAME_WORDS = 'NORTH SOUTH EAST WEST PARALLEL SECONDARY GRASS UNPAVED TRAVNATA';
const RUNWAY_DESCRIPTION_WORDS =
  'ALL THE GRASS ASPH UNPAVED EMERGENCY WATERLANE AIRPLANES PORTION AND OF AIRFIELD IS ARE';
const MAX_SUBJECT_LENGTH = 16;

/** Whether the words from one of `delimiters` up to `predicate` name movements without narrowing them. */
function hasUnlimitedSubject(predicate: Token, delimiters: string): boolean {
  let hasMovement = false;
  let token = predicate.previous;
  for (let count = 0; count < MAX_SUBJECT_LENGTH; count++, token = token.previous) {
    const isListedVfr =
      token.raw === 'VFR' && [token.previous.previous.raw, token.next.next.raw].includes('IFR');
    const isDesignator = token.next.raw === 'AD' || (token.role === 'identifier' && hasDigits(token));
    if (isOneOf(token, MOVEMENT_WORDS)) hasMovement = true;
    else if (!isListedVfr && !isDesignator && !isOneOf(token, SCOPE_WORDS)) break;
  }
  return hasMovement && (token === BOUNDARY || isOneOf(token, delimiters));
}

/** Whether the words from `first`, which follow a ban, do not confine it to a place, a condition or minor traffic. */
function hasUnlimitedScope(first: Token): boolean {
  if (isOneOf(first, 'FOR TO')) return isOneOf(first.next, 'FIXED LARGE HEAVY CIV CIVIL IFR');
  if (first.raw === 'AT') return isOneOf(skipWords(first.next, 'THE'), 'NGT NIGHT AD AERODROME AIRFIELD');
  return first === BOUNDARY || isOneOf(first, '. ( DUE CAUSE EXC EXCEPT SAUF');
}

/** `LDG RWY 09 PROHIBITED`, `ALL FLT OPS SUSPENDED` and `NO LANDINGS OR TAXIING`. */
function startsBan(token: Token, delimiters: string): boolean {
  if (token.shape !== 'word') return false;
  if (token.raw === 'NO') {
    const opensStatement = token.previous.shape !== 'word' && token.previous.raw !== ',';
    if (!opensStatement || !isOneOf(token.next, 'LANDINGS TAKEOFFS')) return false;
    return isOneOf(token.next.next, 'OR AND') || hasUnlimitedScope(token.next.next);
  }
  const isFrench = token.role === 'foreign' && token.raw.startsWith('INTERDIT');
  if (!isFrench && !(token.classes & PROHIBITION_CLASSES && isProhibition(token))) return false;
  const scope = token.raw === 'NOT' ? token.next.next : token.next;
  return hasUnlimitedSubject(token, delimiters) && hasUnlimitedScope(scope);
}

/** Returns the token after the runway or aerodrome that opens the text, or `BOUNDARY` for another subject. */
function skipFacility(first: Token): Token {
  if (hasClass(first, WordClass.AerodromeLabel)) return first.next;
  const label = first.raw === 'RWY' ? first : skipWords(first, `${RUNWAY_NAME_WORDS} PISTE NON REVETUE`);
  const runwayLabel = isOneOf(label, 'RWY RUNWAY VPS') ? label : label.previous;
  if (!isOneOf(runwayLabel, 'RWY RUNWAY VPS PISTE REVETUE')) return BOUNDARY;
  return skipWords(readRunways(runwayLabel).last.next, '( GRASS )');
}

/** `RESERVED FOR HOME BASED ACFT` and `AVBL FOR GLIDERS ONLY` at `predicate`. */
function reservesFacility(predicate: Token): boolean {
  if (!isOneOf(predicate, RESERVATION_WORDS) && !isOneOf(predicate, 'AVBL AVAILABLE USABLE ONLY'))
    return false;
  const end = findToken(predicate, BOUNDARY, (token) => isOneOf(token, '. DUE EXC'));
  const isExclusive = isOneOf(predicate, RESERVATION_WORDS) || containsWord(predicate, 'ONLY', end);
  if (!isExclusive || containsWord(predicate, 'PPR CIV CIVIL', end)) return false;
  return containsWord(predicate, PRIVILEGED_TRAFFIC_WORDS, end);
}

/** `SOUTH PARALLEL RWY CLSD` is not listed as a closure, since no designator tells it from the other runways. */
function closesNamedRunway(first: Token, next: Token): boolean {
  const isNamed = isOneOf(first, RUNWAY_NAME_WORDS) || isOneOf(next.previous, 'GRASS )');
  if (!isNamed || !isOneOf(next, 'CLSD CLOSED UNAVAILABLE ZAPRTA , AND')) return false;
  const predicate = findToken(next, BOUNDARY, (token) => isOneOf(token, 'CLSD CLOSED UNAVAILABLE ZAPRTA .'));
  return predicate !== undefined && predicate.raw !== '.' && !excludesMinorTraffic(predicate.next);
}

/** `ALL GRASS RUNWAYS CLSD` and `RWY 09/27 (EMERGENCY RWY) CLSD`, whose subject has only runways and their names. */
function closesDescribedRunway(first: Token): boolean {
  const predicate = findToken(
    first,
    BOUNDARY,
    (token) => hasClass(token, WordClass.Closed) || token.raw === '.',
  );
  if (!predicate || predicate.raw === '.' || excludesMinorTraffic(predicate.next)) return false;
  let hasRunway = false;
  for (let token = predicate.previous; token !== BOUNDARY && token.raw !== ','; token = token.previous) {
    const isName =
      token.shape !== 'word' ||
      token.role === 'name' ||
      token.role === 'identifier' ||
      token.role === 'unknown';
    if (isOneOf(token, 'RWY RWYS RUNWAY RUNWAYS')) hasRunway = true;
    else if (!isName && !isOneOf(token, RUNWAY_DESCRIPTION_WORDS)) return false;
  }
  return hasRunway && !isOneOf(predicate.next, 'WHEN IF');
}

/** Opening hours that list no period, as `AD OPR HR: DAILY CLSD`. */
function listsNoOpeningHours(first: Token, qCode: string): boolean {
  const namesHours = qCode ? qCode === 'QFAAH' : isOneOf(first.next.next, 'HR HOURS');
  if (!namesHours || findToken(first, BOUNDARY, hasDigits)) return false;
  const state = findToken(first, BOUNDARY, (token) => isOneOf(token, 'CLSD CLOSED KAPALI KAPALIDIR'));
  return state !== undefined && followsWord(state, 'DAILY DLY GUN');
}

/** Whether a notice about a runway or an aerodrome keeps airline flights from it without a listed closure. */
export function excludesAirlineTraffic(first: Token, qCode: string, hasRestriction: boolean): boolean {
  const predicate = skipFacility(first);
  if (closesNamedRunway(first, predicate) || listsNoOpeningHours(first, qCode)) return true;
  if (hasRestriction && closesDescribedRunway(first)) return true;
  if (isOneOf(predicate, 'WITHDRAWN DECOMMISSIONED')) return true;
  if (qCode === 'QMRAW' && predicate.raw === 'AND') return true;
  if (first.raw === 'DISCONTINUATION') return containsWord(first, 'RECEIVING');
  if (reservesFacility(predicate)) return !containsWord(first, AIRLINE_WORDS);
  if (!hasRestriction && qCode !== '' && qCode.charAt(3) !== 'L') return false;
  // A heading such as `VFR TFC:` narrows the ban, unless it names the facility.
  const ban = findToken(first, BOUNDARY, (token) => startsBan(token, predicate === BOUNDARY ? '.' : '. :'));
  return ban !== undefined && !containsWord(ban, AIRLINE_WORDS);
}

/** Whether `predicate` is the `CLSD` of `ALL AIRPORTS IN THE FIR ARE CLSD`. */
export function closesAerodromes(predicate: Token): boolean {
  if (!hasClass(predicate, WordClass.Closed) || predicate.previous.raw !== 'ARE') return false;
  const isMinor = excludesMinorTraffic(predicate.next) || followsWord(predicate, 'WHEN IF');
  return !isMinor && followsWord(predicate, 'AIRPORTS AERODROMES');
}
