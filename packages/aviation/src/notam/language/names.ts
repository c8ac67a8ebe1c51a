import { findAirport } from '../../airports';
import { toTitleCase } from './lexicon';
import { BOUNDARY, hasClass, hasDigits, isOneOf, markVerbatim, type Token } from './tokens';
import { WordClass } from './wordClasses';

export interface NameContext {
  locations: readonly string[];
  /** Whether the notice is about a route or a procedure, where a five-letter word is likely a waypoint. */
  isRouteText: boolean;
}

export const WAYPOINT_LENGTH = 5;
const NAME_INTRODUCERS =
  'READ IDENTIFIER AT IN OF NEAR OVER FROM FM TO VIA BTN BETWEEN WI WITHIN ABM ABEAM AROUND';

const NAME_CLASSES = WordClass.NameLabel | WordClass.Navaid | WordClass.PlaceNoun;

export function isUnlisted({ shape, lexeme }: Token): boolean {
  return shape === 'word' && (lexeme.form === 'unlisted' || lexeme.form === 'glossary');
}

function isNameLike(token: Token): boolean {
  return (
    token.role === 'name' || token.role === 'identifier' || isUnlisted(token) || token.lexeme.form === 'name'
  );
}

/** A contraction drops its vowels; a name keeps them. */
export function isPronounceable(word: string): boolean {
  return /[AEIOUYÀ-ԯ]/.test(word) && !/^[^AEIOUY]{4}|[B-DF-HJ-NP-TV-XZ]{5}/.test(word);
}

export function markName(token: Token): void {
  token.role = 'name';
  token.text = toTitleCase(token.raw);
  token.classes = 0;
}

/** `CT` in `WINDSOR LOCKS, CT.` or `NY` in `NY..AIRSPACE`. */
function isUsState(token: Token): boolean {
  const { previous, next } = token;
  if (!hasClass(token, WordClass.UsState)) return false;
  if (next.raw === '..') return true;
  if (previous.raw !== ',' || (previous.previous.shape !== 'word' && previous.previous.raw !== ')'))
    return false;
  if (next.raw.startsWith('.') || next.raw === ',') return true;
  const followsFix = hasClass(previous.previous, WordClass.Navaid) || isNameLike(previous.previous);
  if (hasClass(token, WordClass.Function)) return followsFix && isOneOf(next, 'TO R MEA MOCA NA');
  return followsFix || previous.previous.raw === 'INT';
}

export function isAcronymOfPrecedingWords({ previous, next }: Token): boolean {
  let word = previous;
  for (let index = next.raw.length - 1; index >= 0; index--, word = word.previous) {
    if (word.raw[0] !== next.raw[index]) return false;
  }
  return true;
}

function isQuoted({ previous, next }: Token): boolean {
  return next.isAttached && previous.raw === next.raw && (next.raw === "'" || next.raw === '"');
}

/** `(ABC)`, or the FAA's `/ABC/`. */
function isBracketed({ previous, next }: Token): boolean {
  return (previous.raw === '(' && next.raw === ')') || (previous.raw === '/' && next.raw === '/');
}

/** `FYV` in the FAA's `(12.5NM S FYV)`. */
export function isBearingOrigin({ previous, next, raw }: Token): boolean {
  return (
    next.raw === ')' &&
    raw.length <= 4 &&
    raw !== 'AD' &&
    previous.raw.length <= 3 &&
    previous.previous.raw.endsWith('NM') &&
    /^[NESW]+$/.test(previous.raw)
  );
}

/** A five-letter word is a waypoint in `WIDER INT`, `CHAMP ONE ARRIVAL` or `LAKAD-TOWER`. */
function isWordLikeWaypoint(token: Token): boolean {
  const { previous, next, raw } = token;
  if (next.raw === 'INT' || next.raw === 'DCT' || previous.raw === 'DCT')
    return !/^(?:AFTER|FINAL|ROUTE|TRACK|OTHER)$/.test(raw);
  if (previous.previous.raw === 'INSTEAD') return previous.previous.previous.role === 'identifier';
  if (hasClass(next, WordClass.Numeral)) return isOneOf(next.next, 'DEPARTURE ARRIVAL DEP ARR');
  if (next.raw === 'FIX' || next.raw === 'TRANSITION')
    return previous.shape === 'symbol' && !/^(?:FINAL|OUTER|RADAR)$/.test(raw);
  if (next.raw === ',' && /^[VJQT]\d+$/.test(previous.raw)) return true;
  if (next.raw === ',' && isUsState(next.next)) return !next.next.next.raw.startsWith('.');
  // `R-175 TO ALGAE, LA`.
  if (next.raw === ',' && previous.raw === 'TO' && previous.previous.previous.previous.raw === 'R')
    return true;
  return isJoinedToWaypoint(token);
}

function isJoinedToWaypoint({ previous, next }: Token): boolean {
  if (previous.raw !== '-' && next.raw !== '-') return false;
  const partner = previous.raw === '-' && previous.isAttached ? previous.previous : next.next;
  const isJoined = partner === previous.previous || (next.raw === '-' && next.isAttached);
  return isJoined && partner.raw.length === WAYPOINT_LENGTH && partner.lexeme.form === 'unlisted';
}

/** An FAA text names `KJFK` as `JFK`. */
function isAmongLocations(word: string, locations: readonly string[]): boolean {
  for (const code of locations) {
    if (code.charCodeAt(code.length - 1) === word.charCodeAt(word.length - 1) && code.endsWith(word))
      return true;
  }
  return false;
}

/** The keywords with which the text of an FAA domestic NOTAM starts. */
export function isFaaKeyword(token: Token): boolean {
  return isOneOf(token, 'RWY TWY APRON AD OBST NAV COM SVC AIRSPACE');
}

/** Whether the context proves `token` an identifier, even if it is spelled like a word or a contraction. */
export function isCertainIdentifier(token: Token, { locations }: NameContext): boolean {
  const { raw, previous, next } = token;
  if (raw.length > WAYPOINT_LENGTH || raw.length < 2) return false;
  const { form } = token.lexeme;
  if (raw.length === WAYPOINT_LENGTH)
    return (form === 'word' || form === 'name') && isWordLikeWaypoint(token);
  const isKnownTerm = form === 'word' || form === 'contraction' || form === 'acronym';
  const isInRunningText =
    previous.shape !== 'symbol' && previous.shape !== 'boundary' && next.shape !== 'symbol';
  if (isKnownTerm && isInRunningText && !((previous.classes | next.classes) & WordClass.Navaid)) return false;
  if (previous.shape === 'symbol') {
    const isInPageName =
      previous.raw === '-' &&
      token.isAttached &&
      previous.previous.shape === 'code' &&
      next.raw === '-' &&
      raw.length === 4;
    if (isInPageName) return true;
    if (isUsState(token) || isQuoted(token)) return true;
    const isBesideNavaid =
      hasClass(previous.previous, WordClass.Navaid) || hasClass(next.next, WordClass.Navaid);
    if (isBracketed(token) && isBesideNavaid && form !== 'acronym') return true;
    if (form !== 'acronym' && isBracketed(token) && isAcronymOfPrecedingWords(previous)) return true;
    if (raw === 'IF' && isBracketed(token)) return true;
    const isInRoute = previous.raw === '-' && token.isAttached && previous.previous.role === 'identifier';
    if (raw.length === 4 && isInRoute && findAirport(raw)?.icao === raw) return true;
    // `AIRCRAFT (ACFT)` defines the contraction.
    if (form === 'contraction' && isBracketed(token) && previous.previous.text === token.lexeme.text)
      return true;
    const isInSerialNumber = previous.previous.shape === 'number' && next.raw === '-' && hasDigits(next.next);
    if (previous.raw === '-' && (isInSerialNumber || (previous.previous.raw === 'I' && raw.length === 3)))
      return !hasClass(token, WordClass.Month | WordClass.Weekday) && !isOneOf(token, 'SR SS');
  } else if (next.shape === 'symbol' && (isBearingOrigin(token) || isUsState(token))) {
    return true;
  }
  const isNavaidIdentifier =
    raw.length === 3 &&
    form === 'word' &&
    hasClass(previous, WordClass.Navaid) &&
    (hasClass(next, WordClass.RunwayLabel) || /^\d{3}[.MK]/.test(next.raw));
  if (isNavaidIdentifier) return !isOneOf(token, 'FOR AND ALL');
  if (raw.length === 3 && form === 'word' && isJoinedToWaypoint(token))
    return !isOneOf(token, 'NON PRE SUB MID');
  if (raw.length === 2 || hasClass(token, WordClass.Function) || form === 'acronym') return false;
  if (raw.length === 3 && form === 'name' && hasClass(previous, WordClass.Navaid)) return true;
  if (raw.length === 3 && form === 'word' && hasClass(next, WordClass.Navaid))
    return !isOneOf(token, 'NEW OLD USE ADD SEE ONE TWO');
  if (previous === BOUNDARY && isUnlisted(token) && isFaaKeyword(next) && findAirport(raw))
    return !isOneOf(token, 'SRA ASR');
  const isLocation = isAmongLocations(raw, locations);
  if (isLocation && form === 'contraction') return previous === BOUNDARY && isFaaKeyword(next);
  if (isLocation && form === 'word') return previous === BOUNDARY;
  return isLocation;
}

/** Returns the nearest token in `direction` that is not a separator within a name or a list of names. */
function findNeighbor(token: Token, direction: 'previous' | 'next'): Token {
  const neighbor = token[direction];
  return isOneOf(neighbor, `- / , : ' " ( ) AND OR`) ? neighbor[direction] : neighbor;
}

function isBesideName(token: Token): boolean {
  const before = findNeighbor(token, 'previous');
  const after = findNeighbor(token, 'next');
  return (
    hasClass(before, NAME_CLASSES) ||
    (hasClass(after, WordClass.Numeral) && hasClass(after.next, NAME_CLASSES)) ||
    hasClass(hasClass(after, WordClass.Direction) ? after.next : after, NAME_CLASSES) ||
    before.role === 'name' ||
    (before.role === 'identifier' && before.raw.length > 2) ||
    before.role === 'coordinate' ||
    (isNameLike(after) &&
      (token.next.raw !== ',' || !isUnlisted(after) || after.raw.length <= WAYPOINT_LENGTH) &&
      after.raw.length > 3 &&
      isPronounceable(after.raw)) ||
    (after.shape === 'code' && !/^\d+(?:FT|M|MIN|HR)$/.test(after.raw)) ||
    isQuoted(token) ||
    isBracketed(token)
  );
}

function isShortIdentifier(token: Token): boolean {
  const { raw, previous, next } = token;
  const before = findNeighbor(token, 'previous');
  const after = findNeighbor(token, 'next');
  if (hasClass(before, WordClass.Navaid) || hasClass(after, WordClass.Navaid)) return true;
  const isJoined =
    (previous.isAttached && token.isAttached && isOneOf(previous, '- /')) ||
    (next.isAttached && next.next.isAttached && isOneOf(next, '- /'));
  if (isJoined && (hasDigits(before) || hasDigits(after) || before.role === 'identifier')) return true;
  if (raw.startsWith('I') && isOneOf(before, 'ILS LOC LLZ GP')) return true;
  if (raw.length === 4 && findAirport(raw)?.icao === raw) return true;
  if (token.lexeme.form === 'glossary')
    return isOneOf(previous, 'DCT IDENT ILS LOC') || isOneOf(next, 'DCT R');
  return /^Z[A-Z]{2}$/.test(raw) || isJoined || isBesideName(token);
}

function isBesidePlaceName({ previous, next }: Token): boolean {
  const isLongName = next.raw.length > WAYPOINT_LENGTH && (next.lexeme.form === 'name' || isUnlisted(next));
  return (
    previous.role === 'name' || isLongName || hasClass(next, WordClass.PlaceNoun | WordClass.AerodromeLabel)
  );
}

/** Decides whether a word that is in no trusted list is a name, an identifier, a glossary term or unknown. */
export function resolveUnlistedWord(token: Token, { isRouteText }: NameContext): void {
  const { raw, previous } = token;
  const isInGlossary = token.lexeme.form === 'glossary';
  if (!isInGlossary && previous.raw === '(' && isAcronymOfPrecedingWords(previous)) {
    markVerbatim(token, 'identifier');
  } else if (raw.length < WAYPOINT_LENGTH && isShortIdentifier(token)) {
    const isNamePart =
      raw.length > 2 && previous.role === 'name' && !token.next.isAttached && /^.[AEIOU].[AEIOU]$/.test(raw);
    const isParticle =
      hasClass(token, WordClass.Foreign) && token.next.raw.length > 3 && isNameLike(token.next);
    if (isNamePart || isParticle || (raw === 'SHI' && previous.raw === '-')) markName(token);
    else markVerbatim(token, 'identifier');
  } else if (isInGlossary) {
    token.role = 'term';
  } else if (raw.length === 8 && /(?:YNY|ZPZ|ZQZ|YAY|YIY|YOY|ZTZ|ZRZ)[A-Z]$/.test(raw)) {
    markVerbatim(token, 'identifier');
  } else if (raw.length === WAYPOINT_LENGTH && isRouteText && previous.role !== 'name') {
    markVerbatim(token, 'identifier');
  } else if (raw.length < WAYPOINT_LENGTH || !(isBesideName(token) || isOneOf(previous, NAME_INTRODUCERS))) {
    token.role = 'unknown';
  } else if (
    raw.length === WAYPOINT_LENGTH &&
    (!isBesidePlaceName(token) || /^(?!S[CPT][HLR]|[CT]HR)[^AEIOUY]{3}/.test(raw))
  ) {
    markVerbatim(token, 'identifier');
  } else if (isPronounceable(raw)) {
    markName(token);
  } else {
    token.role = 'unknown';
  }
}

/** Whether the ordinary word `token` belongs to a neighbouring name, as in `NEW YORK` or `KARAVIA ISLANDS`. */
export function isPartOfName(token: Token): boolean {
  const { raw, previous, next } = token;
  if (next.raw === '(' && hasClass(next.next.next.next, WordClass.Navaid))
    return !hasClass(token, WordClass.Function);
  const opensNavaidName =
    next.next.raw === '(' &&
    (previous.raw === 'TO' || previous.role === 'identifier') &&
    hasClass(next.next.next.next.next, WordClass.Navaid);
  if (opensNavaidName) return !hasClass(token, WordClass.Function);
  if (hasClass(token, WordClass.PlaceNoun)) {
    if (next.raw === '-') return isNameLike(next.next);
    return (
      previous.role === 'name' || next.lexeme.form === 'name' || (isUnlisted(next) && next.raw.length > 3)
    );
  }
  if (hasClass(token, WordClass.Numeral))
    return (
      (isOneOf(next, 'DEPARTURE ARRIVAL') || (previous.role === 'identifier' && next.raw === '(')) &&
      previous.shape === 'word' &&
      !hasClass(previous, WordClass.Function)
    );
  if (previous.raw === "'" && previous.previous.raw === 'O') return true;
  if (
    next.raw === 'ARTCC' ||
    (previous.raw === 'AIRSPACE' &&
      previous.previous === BOUNDARY &&
      next.shape === 'number' &&
      next.next.next.raw === 'MOA') ||
    (previous.raw === 'SVC' && previous.previous === BOUNDARY && next.raw === 'APP')
  )
    return !hasClass(token, WordClass.Function) && !isOneOf(token, 'CONTACT NEAREST APPROPRIATE');
  if (next.raw === 'SEA' && isOneOf(token, 'NORTH BLACK RED IRISH')) return true;
  if (raw === 'NEW') return isOneOf(next, 'YORK ZEALAND ORLEANS JERSEY MEXICO DELHI GUINEA CALEDONIA');
  if (raw === 'UNITED') return isOneOf(next, 'STATES KINGDOM NATIONS ARAB');
  return previous.raw === 'UNITED' && previous.role === 'name';
}
