import { findAirport, isIcaoAirport } from '../../../airports';
import type { Lexeme } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import {
  isAcronymOfPrecedingWords,
  isBearingOrigin,
  isBracketed,
  isFaaKeyword,
  isNameLike,
  isProcedureNumber,
  isQuoted,
  isUnlisted,
  LOCATION_CODE_LENGTH,
  type NameContext,
  NAVAID_IDENTIFIER_LENGTH,
  WAYPOINT_LENGTH,
} from './names';
import {
  isFunctionWordNavaid,
  isLocalizerIdentifier,
  isNavaidIdentifier,
  isUnlabeledNavaid,
  NAVAID_LIKE_WORDS,
} from './navaids';
import { isRareWord } from './rareWords';
import { isContractionLikeWaypoint, isInDottedRoute, isWordLikeWaypoint } from './waypoints';

/** Whether the context proves `token` an identifier, even if it is spelled like a word or a contraction. */
export type IdentifierRule = (token: Token, context: NameContext) => boolean;

const MAX_AIRPORT_LIST_LENGTH = 40;
/** Outside the FAA's area, a word such as `STP` before `RWY` is no location. */
const NON_FAA_LOCATION_PATTERN = /^[^KPT][A-Z]{3}$/;
const COMMON_WORDS_AMONG_LOCATIONS = 'EDGE FACT FALL FOOT HEAT KIND LIFT LINE LOAD PAST SAME UNIT WAKE';

export function isLocationCode({ raw }: Token): boolean {
  return raw.length === LOCATION_CODE_LENGTH && isIcaoAirport(raw);
}

/** `CT` in `WINDSOR LOCKS, CT.` or `NY` in `NY..AIRSPACE`. */
function isUsState(token: Token): boolean {
  const { previous, next } = token;
  if (!hasClass(token, WordClass.UsState)) return false;
  if (next.raw === '..') return true;
  if (previous.raw !== ',' || (previous.previous.shape !== 'word' && previous.previous.raw !== ')'))
    return false;
  if (next.raw === ',') return !hasClass(previous.previous, WordClass.Function);
  if (next.raw.startsWith('.')) return true;
  // `LA` opens the next name of a list in `MUCHACHOS, LA PALMA`.
  if (isNameLike(next) && isOneOf(token, 'LA DE AL') && !isProcedureNumber(next.next)) return false;
  const followsFix = hasClass(previous.previous, WordClass.Navaid) || isNameLike(previous.previous);
  if (hasClass(token, WordClass.Function)) return followsFix && isOneOf(next, 'TO R MEA MOCA NA');
  return followsFix || previous.previous.raw === 'INT';
}

/** `LIME` in `AD 2 LIME 1-1` or `LIME ARP`, or anywhere in a notice of that aerodrome. */
function isWordLikeLocation(token: Token, locations: readonly string[]): boolean {
  const { raw, previous, next } = token;
  const followsSection = previous.raw === 'AD2' || (previous.raw === '2' && previous.previous.raw === 'AD');
  if (followsSection || (previous.raw === 'DCT' && previous.previous.role === 'identifier'))
    return isLocationCode(token);
  const isBesideLabel =
    next.raw === 'ARP' ||
    next.raw === 'AD' ||
    next.raw === 'FIR' ||
    next.raw === 'CTR' ||
    previous.raw === 'ARP';
  const isOwnLocation = locations.includes(raw);
  if (!isOwnLocation && !(isBesideLabel && isLocationCode(token))) return false;
  return (isOwnLocation && isBesideLabel) || !isOneOf(token, COMMON_WORDS_AMONG_LOCATIONS);
}

/** The location that opens an FAA notice, or the notice's own location where it cannot be English. */
function isNoticeLocation(token: Token, locations: readonly string[]): boolean {
  const { raw, previous, next } = token;
  const { form } = token.lexeme;
  const opensNotice = previous === BOUNDARY && isFaaKeyword(next);
  // An FAA text names `KJFK` as `JFK`.
  if (!locations.some((code) => code.endsWith(raw))) {
    if (!opensNotice || NON_FAA_LOCATION_PATTERN.test(locations[0] ?? '')) return false;
    if (form === 'unlisted') return true;
    return form === 'glossary' && !isOneOf(token, 'SRA ASR VAC SFL TAR') && findAirport(raw) !== undefined;
  }
  if (form === 'contraction') return opensNotice || next.raw === 'AIRPORT';
  if (form === 'name') return !isNameLike(next);
  return form !== 'word' || previous === BOUNDARY || isBracketed(token) || next.raw === 'AIRPORT';
}

/** Whether the bracketed `token` continues a list of places with their codes: `ALPHA (ABCD), BRAVO (SKED)`. */
function continuesLocationList({ raw, previous }: Token): boolean {
  const comma = previous.previous.previous;
  if (raw.length !== LOCATION_CODE_LENGTH || comma.raw !== ',') return false;
  const code = comma.previous.previous;
  return code.raw.length === LOCATION_CODE_LENGTH && isUnlisted(code) && isBracketed(code);
}

function isEnclosedIdentifier(token: Token): boolean {
  const { raw, previous, next } = token;
  if (isQuoted(token)) return true;
  const { form, text } = token.lexeme;
  if (form === 'acronym' || !isBracketed(token)) return false;
  return (
    hasClass(previous.previous, WordClass.Navaid) ||
    hasClass(next.next, WordClass.Navaid) ||
    isAcronymOfPrecedingWords(previous) ||
    continuesLocationList(token) ||
    // `POTOMAC (PCT)` is a code.
    (previous.previous.role === 'name' &&
      raw.length <= 3 &&
      !isOneOf(token, 'AD MIL CIV ARP HEL APP TWR OLD NEW')) ||
    // `AIRCRAFT (ACFT)` defines the contraction.
    (form === 'contraction' && previous.previous.text === text)
  );
}

/** A part of a page name, a route, a serial number such as `2026-AGL-17`, a registration, or a localiser such as `I-SAT`. */
function isHyphenatedIdentifier(token: Token): boolean {
  const { raw, next, isAttached } = token;
  const before = token.previous.previous;
  const isInPageName = before.role === 'identifier' || (before.raw === '2' && before.previous.raw === 'AD');
  if (isAttached && isInPageName && isLocationCode(token)) return true;
  // A reporting point in a route such as `LFXA-RW-LFXB`.
  const isRoutePoint = isAttached && raw.length === 2 && raw !== 'AD' && isOneOf(next, '- (');
  if (isRoutePoint && next.isAttached && isUnlisted(before) && isLocationCode(before)) return true;
  const followsCode = isAttached && isUnlisted(before) && next.next.shape === 'number';
  const isInSerialNumber =
    (before.shape === 'number' || followsCode) && next.raw === '-' && hasDigits(next.next);
  const isPrefix =
    before.raw === 'I' || (before.raw.length === 2 && isUnlisted(before) && !isOneOf(before, 'DE TK'));
  const isPrefixed = isPrefix && (isAttached || before.raw === 'I') && raw.length === 3 && raw !== 'DCT';
  const isCalendarWord = hasClass(token, WordClass.Month | WordClass.Weekday) || isOneOf(token, 'SR SS');
  return (isInSerialNumber || isPrefixed) && !isCalendarWord;
}

/** `FST` in `PEQ, FST, MRF`, or any code of the FAA's `AIRSPACE AFFECTED MAY INCLUDE HGR, VIS, N89.` */
function isInAirportList(token: Token): boolean {
  const { previous } = token;
  if ((previous.raw !== ',' && previous.raw !== 'INCLUDE') || hasClass(token, WordClass.Function))
    return false;
  const isCode = (item: Token) => item.raw.length === token.raw.length && item.lexeme.form === 'unlisted';
  if (previous.raw === ',' && isCode(previous.previous) && isCode(token.next.next)) return true;
  if (token.raw.length !== NAVAID_IDENTIFIER_LENGTH) return false;
  let first = token;
  for (let count = 0; count < MAX_AIRPORT_LIST_LENGTH && first.previous.raw === ','; count++) {
    first = first.previous.previous;
  }
  return first.previous.raw === 'INCLUDE' && first.previous.previous.previous.raw === 'AFFECTED';
}

/** The chart `DEP-03`, the taxiway `OUT-5`, the type `AS-350` or the town `SEPT-ILES`. */
function opensHyphenatedName(token: Token): boolean {
  const part = token.next.next;
  if (hasClass(token, WordClass.Month)) return part.isAttached && part.lexeme.form === 'unlisted';
  const isSerial = part.isAttached && /^\d{1,3}[A-L]?$/.test(part.raw);
  return isSerial && (isOneOf(token, 'AD ARR AS CRS DEP DO OUT RQ') || isRareWord(token));
}

function isShownByPunctuation(token: Token): boolean {
  const { previous, next } = token;
  if ((next.raw === ',' || next.raw === '.') && isInAirportList(token)) return true;
  if (next.next.isAttached && isInDottedRoute(token)) return true;
  if (next.raw === '-' && next.isAttached && opensHyphenatedName(token)) return true;
  // `TWY INN-6 AND INT.` names no intersection.
  if (token.raw === 'INT' && next.raw === '.' && previous.raw === 'AND') return hasDigits(previous.previous);
  // The suffix of a refuelling track, as in `AR216(SW)`.
  if (previous.raw === '(' && previous.isAttached && /^AR\d/.test(previous.previous.raw)) return true;
  if (previous.raw === '-') return isHyphenatedIdentifier(token);
  if (previous.shape === 'symbol') return isUsState(token) || isEnclosedIdentifier(token);
  return next.shape === 'symbol' && (isBearingOrigin(token) || isUsState(token));
}

/** Whether the word `token` of two to four letters is an identifier. */
function isShortIdentifier(token: Token, context: NameContext): boolean {
  const { raw, previous, next, lexeme } = token;
  if (context.provenIdentifiers?.has(raw)) return true;
  if (previous.raw === 'POINT' && /^[NS][EW]$/.test(raw)) return isOneOf(previous.previous, 'ENTRY EXIT VFR');
  if ((previous.shape === 'symbol' || next.shape === 'symbol') && isShownByPunctuation(token)) return true;
  const { form } = lexeme;
  if (form === 'acronym')
    return previous === BOUNDARY && isFaaKeyword(next) && context.locations[0] === `K${raw}`;
  if (token.classes & WordClass.Function)
    return ((previous.classes | next.classes) & WordClass.Navaid) !== 0 && isFunctionWordNavaid(token);
  if (raw.length === LOCATION_CODE_LENGTH) {
    if (
      form !== 'contraction' &&
      (isLocalizerIdentifier(token) || isWordLikeLocation(token, context.locations))
    )
      return true;
  } else {
    const hasNavaidContext = (previous.classes | next.classes) & WordClass.Navaid || next.raw === 'R';
    if (hasNavaidContext && isNavaidIdentifier(token)) return true;
    if (raw.length === 2) return false;
  }
  const isEnglish = form === 'contraction' || form === 'word';
  const mayBeLocation = !isEnglish || previous === BOUNDARY || previous.raw === '(' || next.raw === 'AIRPORT';
  return mayBeLocation && isNoticeLocation(token, context.locations);
}

/** Returns the rule for the kind of identifier that can be spelled like `lexeme`, if any. */
export function findIdentifierRule({ raw, form }: Lexeme): IdentifierRule | undefined {
  if (raw.length > WAYPOINT_LENGTH || raw.length < 2) return undefined;
  if (form === 'word' && raw.length === NAVAID_IDENTIFIER_LENGTH && NAVAID_LIKE_WORDS.includes(raw))
    return (token, context) => isUnlabeledNavaid(token, context) || isShortIdentifier(token, context);
  if (raw.length < WAYPOINT_LENGTH) return isShortIdentifier;
  if (form === 'contraction') return isContractionLikeWaypoint;
  return form === 'word' || form === 'name' ? isWordLikeWaypoint : undefined;
}

/** Records the identifier `token` if it is spelled like a word and is a navaid or a fix, for its later mentions. */
export function recordIdentifier(token: Token, context: NameContext): void {
  const { raw, previous, next } = token;
  // An FAA procedure note uses `ALS` for both the navaid and the approach lights.
  if (isUnlisted(token) || raw === 'ALS' || raw === 'NOW') return;
  const isBesideNavaid = (previous.classes | next.classes) & WordClass.Navaid;
  const isRouteNavaid = context.isRouteText && previous !== BOUNDARY && isOneOf(token, NAVAID_LIKE_WORDS);
  const isProven = token.classes === 0 && (raw.length === WAYPOINT_LENGTH || isBesideNavaid);
  if (isProven || isRouteNavaid) (context.provenIdentifiers ??= new Set()).add(raw);
}
