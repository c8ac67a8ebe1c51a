import { toTitleCase } from '../lexicon/lexicon';
import { getWordSet, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';

export interface NameContext {
  locations: readonly string[];
  /** Whether the notice is about a route or a procedure, where a five-letter word is likely a waypoint. */
  isRouteText: boolean;
  /** English spellings that the notice has already used as identifiers, as `PAY` in `PAY VOR`. */
  provenIdentifiers?: Set<string>;
}

export const WAYPOINT_LENGTH = 5;
const CALENDAR_NAMES = `JANUARY FEBRUARY MARCH APRIL JUNE JULY AUGUST SEPTEMBER OCTOBER DECEMBER MONDAY TUESDAY WEDNESDAY
  THURSDAY FRIDAY SATURDAY SUNDAY`;

/** The other English words of two or three letters are identifiers or parts of a name more often than not: `HAM`, `LED`. */
const COMMON_SHORT_WORDS = `ADD AGE AID AIR ARC ARM ASH ASK BAD BAN BAR BAY BIG BOG BOX BUS CAR CUT DAM DAY DID DIP DOG DOT DRY DUG END
  ETC EVE EYE FAR FAX FEE FEW FIT FIX FLY FOG GAP GAS GET GO GOT GUN HAD HE HER HIM HIS HIT HOC HOT HOW HUB ICE ICY JET JIB
  JOB KEY KIT LAW LAY LEG LET LIE LIP LIT LOG LOT LOW MAN MAP MEN MID MIX MUD NET NEW NON NOR NOW ODD OIL OLD ONE OUR OWN PAD
  PAY PIN PIT PRE PUT RAY RE RED RIG ROD ROW RUN RUT SAY SEA SEE SET SHE SIX SKY SO SOD SUB TAG TEN TIE TIP TOE TON TOO TOP TOW
  TRY TUG TWO UNI USE VAN WAR WAY WE WEB WET WHO WHY YES YET YOU`;

export function isRareShortWord({ raw, lexeme, previous, next }: Token): boolean {
  if (raw.length > 3 || lexeme.form !== 'word' || lexeme.classes & WordClass.Function) return false;
  if (raw === 'ME') return previous.raw !== 'FOLLOW' && previous.previous.raw !== 'FOLLOW';
  if (raw === 'DON') return next.raw !== "'";
  return !getWordSet(COMMON_SHORT_WORDS).has(raw);
}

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

/** `FOUR` in `COYOTE FOUR DEPARTURE` or `SHARK FOUR RNAV ARR`. */
export function isProcedureNumber({ classes, next }: Token): boolean {
  if (!(classes & WordClass.Numeral)) return false;
  return isOneOf(next.raw === 'RNAV' ? next.next : next, 'DEPARTURE ARRIVAL DEP ARR');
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
  return (
    next.raw === ')' &&
    raw.length <= 4 &&
    raw !== 'AD' &&
    previous.raw.length <= 3 &&
    previous.previous.raw.endsWith('NM') &&
    /^[NESW]+$/.test(previous.raw)
  );
}

/** The keywords with which the text of an FAA domestic NOTAM starts. */
export function isFaaKeyword(token: Token): boolean {
  return isOneOf(token, 'RWY TWY APRON AD OBST NAV COM SVC AIRSPACE');
}
