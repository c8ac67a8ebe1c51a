import { findAirport } from '../../../airports';
import {
  isAcronymOfPrecedingWords,
  isBearingOrigin,
  isBracketed,
  isFaaKeyword,
  isNameLike,
  isProcedureNumber,
  isQuoted,
  isUnlisted,
  type NameContext,
  WAYPOINT_LENGTH,
} from './names';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isJoinedToWaypoint, isWordLikeWaypoint } from './waypoints';
import { WordClass } from '../lexicon/wordClasses';

const NAVAID_IDENTIFIER_LENGTH = 3;
const LOCATION_CODE_LENGTH = 4;
const MAX_AIRPORT_LIST_LENGTH = 40;
/** Three-letter words that keep their meaning before a navaid type, as in `NEW VOR`. */
const WORDS_BEFORE_NAVAID = 'NEW OLD USE ADD SEE ONE TWO NOR NON SET';
/** Three-letter words that keep their meaning after a navaid type, as in `DME ARC`. */
const WORDS_AFTER_NAVAID = 'ARC FIX PAD USE ADD SEE NEW OLD ONE TWO NON LOW AID MAP SET LEG DAY NOW END KEY';

const CONTRACTIONS_BESIDE_NAVAID = 'NAV IAP AMD FLW MIL FRQ OPR CHG RDL TWY TXL RTE AWY ACT';

const COMMON_WORDS_AMONG_LOCATIONS = 'EDGE FACT FALL FOOT HEAR HEAT KIND LIFT LINE LOAD PAST SAME UNIT WAKE';

export function isLocationCode({ raw }: Token): boolean {
  return raw.length === LOCATION_CODE_LENGTH && findAirport(raw)?.icao === raw;
}

/** `CT` in `WINDSOR LOCKS, CT.` or `NY` in `NY..AIRSPACE`. */
function isUsState(token: Token): boolean {
  const { previous, next } = token;
  if (!hasClass(token, WordClass.UsState)) return false;
  if (next.raw === '..') return true;
  if (previous.raw !== ',' || (previous.previous.shape !== 'word' && previous.previous.raw !== ')'))
    return false;
  if (next.raw.startsWith('.') || next.raw === ',') return true;
  // `LA` opens the next name of a list in `MUCHACHOS, LA PALMA`.
  const precedesName = next.lexeme.form === 'unlisted' || next.lexeme.form === 'name';
  if (precedesName && isOneOf(token, 'LA DE AL') && !isProcedureNumber(next.next)) return false;
  const followsFix = hasClass(previous.previous, WordClass.Navaid) || isNameLike(previous.previous);
  if (hasClass(token, WordClass.Function)) return followsFix && isOneOf(next, 'TO R MEA MOCA NA');
  return followsFix || previous.previous.raw === 'INT';
}

/** An FAA text names `KJFK` as `JFK`. */
function isAmongLocations(word: string, locations: readonly string[]): boolean {
  for (const code of locations) {
    if (code.charCodeAt(code.length - 1) === word.charCodeAt(word.length - 1) && code.endsWith(word))
      return true;
  }
  return false;
}

/** `LIME` in `AD 2 LIME 1-1` or `LIME ARP`, or anywhere in a notice of that aerodrome. */
function isWordLikeLocation(token: Token, locations: readonly string[]): boolean {
  const { raw, previous, next } = token;
  const followsSection = previous.raw === 'AD2' || (previous.raw === '2' && previous.previous.raw === 'AD');
  if (followsSection) return isLocationCode(token);
  const isBesideLabel =
    next.raw === 'ARP' || next.raw === 'AD' || next.raw === 'FIR' || previous.raw === 'ARP';
  const isOwnLocation = locations.includes(raw);
  if (!isOwnLocation && !(isBesideLabel && isLocationCode(token))) return false;
  return (isOwnLocation && isBesideLabel) || !isOneOf(token, COMMON_WORDS_AMONG_LOCATIONS);
}

function isNoticeLocation(token: Token, locations: readonly string[]): boolean {
  const { raw, previous, next } = token;
  const airport = previous === BOUNDARY && isFaaKeyword(next) ? findAirport(raw) : undefined;
  if (airport && isUnlisted(token)) return !isOneOf(token, 'SRA ASR');
  if (airport && token.lexeme.form === 'word' && locations.includes(airport.icao)) return true;
  if (!isAmongLocations(raw, locations)) return false;
  const { form } = token.lexeme;
  if (form === 'contraction') return previous === BOUNDARY && isFaaKeyword(next);
  return form !== 'word' || previous === BOUNDARY || isBracketed(token);
}

function isFrequency({ raw, next }: Token): boolean {
  return /^\d{3}(?:\.\d|[MK]HZ)/.test(raw) || isOneOf(next, 'MHZ KHZ');
}

function precedesRadial({ next }: Token): boolean {
  return next.raw === 'R' && next.next.raw === '-' && next.next.next.shape === 'number';
}

/** A contraction is usual beside a navaid, so it needs a frequency, a closing parenthesis or the FAA's wording, as in `GPS, ALS VOR OUT OF SERVICE`. */
function isContractionLikeNavaid(token: Token): boolean {
  const { previous, next } = token;
  if (isOneOf(token, CONTRACTIONS_BESIDE_NAVAID)) return false;
  if (hasClass(previous, WordClass.Navaid))
    return next.raw === ')' ? !hasClass(token, WordClass.Outage) : hasDigits(next) && isFrequency(next);
  const isInEquipmentNote = previous.raw === ',' && previous.previous.raw === 'GPS';
  return (
    next.raw === 'VORTAC' || precedesRadial(token) || (isInEquipmentNote && hasClass(next, WordClass.Navaid))
  );
}

/** `HAM` in `HAM VOR`, `HAM R-090` or `DVOR/DME HAM 113.1MHZ`. */
function isNavaidIdentifier(token: Token): boolean {
  const { previous, next } = token;
  const { form } = token.lexeme;

  if (form === 'contraction') return isContractionLikeNavaid(token);
  if (form !== 'word' && form !== 'name') return false;
  if (precedesRadial(token)) return !isOneOf(token, WORDS_BEFORE_NAVAID);
  if (hasClass(previous, WordClass.Navaid)) return !isOneOf(token, WORDS_AFTER_NAVAID);
  if (hasClass(next, WordClass.Navaid)) return !isOneOf(token, WORDS_BEFORE_NAVAID);
  return isJoinedToWaypoint(token) && !isOneOf(token, 'NON PRE SUB MID') && form === 'word';
}

function isEnclosedIdentifier(token: Token): boolean {
  const { raw, previous, next } = token;
  if (isQuoted(token)) return true;
  const { form, text } = token.lexeme;
  if (form === 'acronym' || !isBracketed(token)) return false;
  return (
    raw === 'IF' ||
    hasClass(previous.previous, WordClass.Navaid) ||
    hasClass(next.next, WordClass.Navaid) ||
    isAcronymOfPrecedingWords(previous) ||
    // `AIRCRAFT (ACFT)` defines the contraction.
    (form === 'contraction' && previous.previous.text === text)
  );
}

/** A part of a page name, a route, a serial number such as `2026-AGL-17`, or a localiser such as `I-SAT`. */
function isHyphenatedIdentifier(token: Token): boolean {
  const { raw, next, isAttached } = token;
  const before = token.previous.previous;
  if (isAttached && raw.length === LOCATION_CODE_LENGTH) {
    if (before.shape === 'code' && next.raw === '-') return true;
    if (before.role === 'identifier' && isLocationCode(token)) return true;
  }
  const isInSerialNumber = before.shape === 'number' && next.raw === '-' && hasDigits(next.next);
  const isLocalizer = before.raw === 'I' && raw.length === NAVAID_IDENTIFIER_LENGTH;
  return (
    (isInSerialNumber || isLocalizer) &&
    !hasClass(token, WordClass.Month | WordClass.Weekday) &&
    !isOneOf(token, 'SR SS')
  );
}

/** The FAA's `AIRSPACE AFFECTED MAY INCLUDE HGR, VIS, N89.` */
function isInAirportList(token: Token): boolean {
  if (token.raw.length !== NAVAID_IDENTIFIER_LENGTH || hasClass(token, WordClass.Function)) return false;
  let first = token;
  for (let count = 0; count < MAX_AIRPORT_LIST_LENGTH && first.previous.raw === ','; count++) {
    first = first.previous.previous;
  }
  return first.previous.raw === 'INCLUDE' && first.previous.previous.previous.raw === 'AFFECTED';
}

function isShownByPunctuation(token: Token): boolean {
  const { previous, next } = token;
  if ((next.raw === ',' || next.raw === '.') && isInAirportList(token)) return true;
  if (previous.raw === '-') return isHyphenatedIdentifier(token);
  if (previous.shape === 'symbol') return isUsState(token) || isEnclosedIdentifier(token);
  return next.shape === 'symbol' && (isBearingOrigin(token) || isUsState(token));
}

/** Whether the context proves `token` an identifier, even if it is spelled like a word or a contraction. */
export function isCertainIdentifier(token: Token, context: NameContext): boolean {
  const { raw, previous, next } = token;
  if (raw.length > WAYPOINT_LENGTH || raw.length < 2) return false;
  const { form } = token.lexeme;
  if (context.provenIdentifiers?.has(raw)) return true;
  if (raw.length === WAYPOINT_LENGTH)
    return (form === 'word' || form === 'name') && isWordLikeWaypoint(token, context);
  if ((previous.shape === 'symbol' || next.shape === 'symbol') && isShownByPunctuation(token)) return true;
  if (raw.length === 2 || token.classes & WordClass.Function || form === 'acronym') return false;
  if (raw.length === NAVAID_IDENTIFIER_LENGTH) {
    const hasNavaidContext =
      (previous.classes | next.classes) & WordClass.Navaid ||
      previous.raw === '-' ||
      next.raw === '-' ||
      next.raw === 'R';
    if (hasNavaidContext && isNavaidIdentifier(token)) return true;
  } else if (form !== 'contraction' && isWordLikeLocation(token, context.locations)) {
    return true;
  }
  const isEnglish = form === 'word' || form === 'contraction';
  return (
    (!isEnglish || previous === BOUNDARY || previous.raw === '(') &&
    isNoticeLocation(token, context.locations)
  );
}

/** Records the identifier `token` if it is spelled like an English word and a navaid or a fix, for its later mentions. */
export function recordIdentifier(token: Token, context: NameContext): void {
  const { raw, previous, next } = token;
  if (token.lexeme.form !== 'word' || token.classes !== 0) return;
  if (raw.length === WAYPOINT_LENGTH || (previous.classes | next.classes) & WordClass.Navaid)
    (context.provenIdentifiers ??= new Set()).add(raw);
}
