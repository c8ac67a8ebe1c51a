import { toTitleCase } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';

export interface NameContext {
  locations: readonly string[];
  /** Whether the notice is about a route or a procedure, where a five-letter word is likely a waypoint. */
  isRouteText: boolean;
  /** English spellings that the notice has already used as identifiers, as `PAY` in `PAY VOR`. */
  provenIdentifiers?: Set<string>;
}

export const NAVAID_IDENTIFIER_LENGTH = 3;
export const LOCATION_CODE_LENGTH = 4;
export const WAYPOINT_LENGTH = 5;
export const FIX_PREPOSITIONS = 'TO FROM FM AT OVER VIA';
export const MONTH_NAMES =
  'JANUARY FEBRUARY MARCH APRIL JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER';
const CALENDAR_NAMES = `${MONTH_NAMES} MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY`;
const FAA_CENTRE_PATTERN = /^Z[A-Z]{2}$/;

export function isUnlisted({ shape, lexeme }: Token): boolean {
  return shape === 'word' && (lexeme.form === 'unlisted' || lexeme.form === 'glossary');
}

/** A letter of the spelling alphabet or a month is listed as a name, but names no place. */
export function isListedName(token: Token): boolean {
  return (
    token.lexeme.form === 'name' && !hasClass(token, WordClass.Phonetic) && !isOneOf(token, CALENDAR_NAMES)
  );
}

export function isNameLike(token: Token): boolean {
  return (
    token.role === 'name' || token.role === 'identifier' || isUnlisted(token) || token.lexeme.form === 'name'
  );
}

/** `FOUR` in `COYOTE FOUR DEPARTURE`, `SHARK FOUR RNAV STAR` or `JOG FOUR ALPHA ARR`. */
export function isProcedureNumber({ classes, next }: Token): boolean {
  if (!(classes & WordClass.Numeral)) return false;
  if (next.raw === 'RNAV' && isOneOf(next.next, 'SID STAR')) return true;
  const hasSuffix = next.raw === 'RNAV' || (next.lexeme.classes & WordClass.Phonetic) !== 0;
  return isOneOf(hasSuffix ? next.next : next, 'DEPARTURE ARRIVAL DEP ARR');
}

export function markName(token: Token, text = toTitleCase(token.raw)): void {
  token.role = 'name';
  token.text = text;
  token.classes = 0;
}

/**
 * Whether the word after the parenthesis `opening` abbreviates the words before it, as in `FREE ROUTE AIRSPACE (FRA)`.
 * The word of its last letter may be missing: `ORGANIZED TRACK (OTS)`.
 */
export function isAcronymOfPrecedingWords({ previous, next: { raw } }: Token): boolean {
  let word = previous;
  const isLastMissing = raw.length === 3 && word.raw[0] !== raw[raw.length - 1];
  for (let index = raw.length - (isLastMissing ? 2 : 1); index >= 0; index--, word = word.previous) {
    if (word.raw[0] !== raw[index]) return false;
  }
  return true;
}

export function isQuoted({ previous, next }: Token): boolean {
  return next.isAttached && previous.raw === next.raw && (next.raw === "'" || next.raw === '"');
}

/** `(ABC)`, or the FAA's `/ABC/`. */
export function isBracketed({ previous, next }: Token): boolean {
  return (previous.raw === '(' && next.raw === ')') || (previous.raw === '/' && next.raw === '/');
}

/** `FYV` in the FAA's `(12.5NM S FYV)`. */
export function isBearingOrigin({ previous, next, raw }: Token): boolean {
  if (next.raw !== ')' || raw.length > 4 || raw === 'AD') return false;
  return previous.previous.raw.endsWith('NM') && /^[NESW]{1,3}$/.test(previous.raw);
}

/** The keywords with which the text of an FAA domestic NOTAM starts. */
export function isFaaKeyword(token: Token): boolean {
  return isOneOf(token, 'RWY TWY APRON AD OBST NAV COM SVC AIRSPACE');
}

/** An FAA control centre such as `ZMA`. */
export function isFaaCentre({ raw }: Token): boolean {
  return raw[0] === 'Z' && FAA_CENTRE_PATTERN.test(raw);
}
