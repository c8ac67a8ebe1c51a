import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { findListMarkerEnd } from './listMarkers';

/** A longer word is not a part of an address, a page name or a route. */
const MAX_IDENTIFIER_LENGTH = 6;
/** Words that do not open a sentence after a contraction and its point. */
const CONTINUATION_WORDS = 'OF IS ARE WILL AGL AMSL MSL';

/** Whether the point `token` is inside a coordinate, a distance or a date that white space has split. */
export function isSplitNumberPoint({ raw, isAttached, previous, next }: Token): boolean {
  if (raw !== '.' || !hasDigits(previous) || !hasDigits(next)) return false;
  if (next.shape === 'code')
    return previous.shape === 'number' && previous.raw.length >= 6 && /^\d{1,3}[NSEW]$/.test(next.raw);
  if (next.lineBreakCount === 0) return !isAttached && previous.raw.length === 2 && next.next.raw[0] === '.';
  // The last value of the row `6.3 6.3 7.6.` is no list marker.
  if (/^\d\.\d \d \d$/.test(`${previous.previous.raw} ${previous.raw} ${next.raw}`))
    return next.next.next.lineBreakCount > 0;
  return next.raw.length === 1 && /\d$/.test(previous.raw) && isOneOf(next.next, 'FM FROM');
}

function isName({ shape, raw, lexeme }: Token): boolean {
  return shape === 'word' && raw.length > 2 && (lexeme.form === 'name' || lexeme.form === 'unlisted');
}

function isKnownWord({ lexeme: { form } }: Token): boolean {
  return form === 'word' || form === 'contraction' || form === 'acronym' || form === 'glossary';
}

/** The point of `JOHN F. KENNEDY` or `(H. STEVENS)`. */
function isInitialPoint({ previous, next }: Token): boolean {
  if (!isName(next)) return false;
  const before = previous.previous;
  return isName(before) || before.raw === '(' || (before.raw === '/' && isName(before.previous));
}

/** Whether `token` goes on from `contraction` and its point, as in `40 FT. TO 60 FT` or `ELEV. 90FT`. */
function continuesContraction(contraction: Token, token: Token): boolean {
  const { raw, next } = token;
  if (token.shape === 'code')
    return raw < 'A' && token.lineBreakCount === 0 && isOneOf(contraction, 'PSN ELEV HGT ALT');
  if (token.shape === 'number' && contraction.raw === 'EFF') return hasClass(next, WordClass.Month);
  if (hasClass(contraction, WordClass.Month)) return /^20\d\d$/.test(raw) && hasDigits(contraction.previous);
  if (raw === 'WITH' || raw === 'ON') return contraction.raw === (raw === 'ON' ? 'INT' : 'COOR');
  if (contraction.raw !== 'FT') return isOneOf(token, CONTINUATION_WORDS);
  if (raw === 'FROM' || raw === 'FM') return !hasDigits(next) && !isOneOf(next, 'SFC GND');
  if (hasClass(token, WordClass.Direction)) return next.raw === 'OF';
  return raw === 'TO' ? hasDigits(next) : isOneOf(raw === '(' ? next : token, CONTINUATION_WORDS);
}

/** Whether `token` is the point of an abbreviation inside a sentence, as in `REF. AIP` or `NR. 5`. */
export function isAbbreviationPoint(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw !== '.' || previous.shape !== 'word' || next === BOUNDARY) return false;
  if (!hasClass(previous, WordClass.Abbreviated)) {
    const isShortened = previous.lexeme.form === 'contraction' || previous.raw === 'FT';
    return (
      (previous.raw.length === 1 && isInitialPoint(token)) ||
      (isShortened && continuesContraction(previous, next))
    );
  }
  if (hasClass(previous, WordClass.UsState) && previous.previous.raw === ',') return false;
  if (isOneOf(previous, 'REF APRX APPROX ST MT MR INCL') || isOneOf(next, ': NR NO NUMBER')) return true;
  return hasDigits(next) && !findListMarkerEnd(next);
}

/** Whether the point `token` is the last of `U.S.` or `S.P.A.`. */
export function endsInitialism({ previous }: Token): boolean {
  return (
    previous.shape === 'word' &&
    previous.raw.length === 1 &&
    previous.isAttached &&
    previous.previous.raw === '.'
  );
}

function isPointRun({ raw }: Token): boolean {
  return raw.startsWith('..');
}

function isDelimitedLetter({ shape, raw, previous, next }: Token): boolean {
  return shape === 'word' && raw.length === 1 && isPointRun(previous) && isPointRun(next);
}

/** Whether `token` is one of the runs of points around the letter of `ZONE ...D...`. */
export function isLetterDelimiter(token: Token): boolean {
  return isDelimitedLetter(token.next) || isDelimitedLetter(token.previous);
}

function isInnerPoint(token: Token): boolean {
  return token.raw === '.' && token.isAttached && token.next.isAttached && token.next.shape !== 'symbol';
}

/** Whether the point `token`, which no space follows, ends a sentence and is not inside `AD2.LFXX` or `A1.ABC.B2`. */
function endsUnspacedSentence({ previous, next }: Token): boolean {
  if (next.shape !== 'word' || next.raw.length === 1 || hasClass(next, WordClass.Link)) return false;
  if (hasClass(next, WordClass.Function) && !isInnerPoint(next.next)) return true;
  if (isInnerPoint(next.next) || isInnerPoint(previous.previous)) return false;
  if (isKnownWord(next) && next.raw.length > 2) return true;

  const isAfterText = isKnownWord(previous) || previous.raw.length > MAX_IDENTIFIER_LENGTH;
  return next.raw.length > 2 && (isAfterText || previous.raw === ')');
}

/** Whether the point or the run of points `token` ends a sentence. */
export function endsSentence(token: Token): boolean {
  const { next } = token;
  if (next === BOUNDARY && token.previous.raw.length > 1) return true;
  // The points of `(ABC..KXYZ)` mean "direct".
  if (token.raw === '..' && token.isAttached && next.isAttached && next.next.raw === ')') return false;
  if (token.raw.length > 1) return !isLetterDelimiter(token) && next.raw !== ',';
  const isInsideWord =
    token.previous.shape === 'word'
      ? isAbbreviationPoint(token) || endsInitialism(token)
      : isSplitNumberPoint(token);
  if (isInsideWord) return false;
  if (next.raw === '-' && !next.next.isAttached) return true;
  if (next.shape === 'symbol') return !next.isAttached && next.raw !== ',' && next.raw !== ':';
  return !next.isAttached || endsUnspacedSentence(token);
}
