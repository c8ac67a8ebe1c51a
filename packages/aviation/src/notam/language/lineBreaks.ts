import { isFinalWord } from './sentenceStarts';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** Offices wrap text at 55 to 69 columns, so a line that had room for the next word was broken on purpose. */
const MIN_WRAP_COLUMN = 46;
const MAX_WRAP_COLUMN = 62;
/** The `E) ` before the first line is not part of the body. */
const ITEM_MARKER_WIDTH = 4;

/** Returns a column that every wrapped line of `text` would reach with the next word. */
export function findWrapColumn(text: string): number {
  let longest = 0;
  for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start))
    longest = Math.max(longest, end - start);
  return Math.min(longest, MAX_WRAP_COLUMN) - ITEM_MARKER_WIDTH;
}

/** Returns the last token of the list marker (`-`, `1.`, `2)`, `A)`, `(3)`) that starts at `token`. */
export function findListMarkerEnd(token: Token): Token | undefined {
  if (token.raw.length > 2) return undefined;
  if (token.raw === '-' || token.raw === '*') return token;
  const label = token.raw === '(' ? token.next : token;
  const isLabel = label.shape === 'number' ? label.raw.length <= 2 : label.raw.length === 1;
  if (!isLabel || label.shape === 'symbol' || !label.next.isAttached) return undefined;
  const isMarker = label.next.raw === ')' || (label.next.raw === '.' && label === token);
  return isMarker && label.next.next !== BOUNDARY ? label.next : undefined;
}

function isLabelLine(token: Token): boolean {
  const { next } = token;
  if (token.shape !== 'word' || hasClass(token, WordClass.Function)) return false;
  return next.raw === ':' || hasClass(token, WordClass.Reference);
}

/** A line break can fall after the decimal point of a coordinate. */
export function isWrappedDecimalPoint({ raw, previous, next }: Token): boolean {
  return (
    raw === '.' && previous.shape === 'number' && previous.raw.length >= 6 && /^\d{1,3}[NSEW]$/.test(next.raw)
  );
}

/** Whether a line ends with a time range and the next one starts with a subject, or the reverse. */
function isScheduleEdge(token: Token): boolean {
  const { previous } = token;
  if (hasClass(token, WordClass.Month | WordClass.Weekday))
    return (
      previous.lexeme.form === 'word' &&
      previous.raw.endsWith('ED') &&
      previous.raw !== 'DATED' &&
      !hasClass(previous, WordClass.Closed)
    );
  const endsRange =
    previous.shape === 'number' &&
    previous.raw.length === 4 &&
    isOneOf(previous.previous, '- /') &&
    previous.previous.previous.raw.length === 4;
  return (
    endsRange &&
    token.shape === 'word' &&
    !hasClass(token, WordClass.Function) &&
    !isOneOf(token, 'UTC LT LMT LOCAL LCL HR HRS DATED')
  );
}

/** Whether `token` opens a row of a table of declared distances, such as `14 2444 2589`. */
function startsDistanceRow(token: Token): boolean {
  const { previous, next } = token;
  const isAfterRow = previous.raw === 'LDA' || previous.raw === ')' || /^\d{3,5}M?$/.test(previous.raw);
  if (!isAfterRow || !/^(?:0[1-9]|[12]\d|3[0-6])[LRC]?$/.test(token.raw)) return false;
  const value = next.raw === '(' ? next.next.next.next : next;
  return (
    /^\d{3,5}M?$/.test(value.raw) && !value.isAttached && (hasDigits(value.next) || value.next.raw === '(')
  );
}

/** Whether a facility opens the line at `token` after a finished outage, or has an outage attached: `TWY B4-CLSD`. */
function startsNextOutage(token: Token): boolean {
  const { previous, next } = token;
  if (!hasClass(token, WordClass.RunwayLabel | WordClass.TaxiwayLabel)) return false;
  if (next.next.raw === '-' && hasClass(next.next.next, WordClass.Closed))
    return previous.raw !== ',' && previous.raw !== 'AND';
  return previous.raw === 'CLSD' || (previous.raw === 'AVBL' && previous.previous.raw === 'NOT');
}

function endsStatement(token: Token): boolean {
  const { form } = token.lexeme;
  if (form === 'name' || form === 'unlisted' || token.raw === "'") return false;
  return isFinalWord(token);
}

/** Whether the author broke the line before `token`, whose previous line starts at `lineOffset`. */
export function isDeliberateBreak(token: Token, lineOffset: number, wrapColumn: number): boolean {
  const { previous } = token;
  if (previous.shape === 'symbol' && isWrappedDecimalPoint(previous)) return false;
  if (previous.raw === ':' && token.raw === '/') return false;
  if (token.lineBreakCount > 1 || isOneOf(previous, '. : ...')) return true;
  if (previous.raw === 'FLW' && previous.previous.raw === 'AS') return true;
  if (
    startsNextOutage(token) ||
    (token.shape === 'number' &&
      token.next.raw === ')' &&
      hasClass(token.next.next, WordClass.TaxiwayLabel | WordClass.RunwayLabel))
  )
    return true;
  const isOpen = hasClass(
    previous,
    WordClass.Function | WordClass.Determiner | WordClass.RunwayLabel | WordClass.TaxiwayLabel,
  );
  if (isOpen || isOneOf(previous, '- / (') || hasClass(token.next, WordClass.Closed)) return false;
  if (token.raw === '-') return !hasDigits(token.next);
  if (previous.raw.startsWith('FL') && previous.shape === 'code' && token.lexeme.form === 'unlisted')
    return true;
  if (hasDigits(token) ? startsDistanceRow(token) : isScheduleEdge(token)) return true;
  if (token.shape === 'number' && findListMarkerEnd(token)) return token.next.next.lineBreakCount === 0;
  const isParagraphNumber =
    token.shape === 'number' && /^\d\.\d\d?$/.test(token.raw) && token.next.lexeme.form === 'word';
  if (isParagraphNumber && !isOneOf(previous, 'AD ENR GEN ITEM PARA SECTION')) return true;
  if (
    isOneOf(previous, 'STRONGLY TWO TEMPORARY FLIGHT UNMANNED FURTHER INSTR INSTRUMENT LATERAL VERTICAL') ||
    (token.raw === 'NR' && token.next.raw !== ':')
  )
    return false;
  const width = previous.offset + previous.raw.length - lineOffset + token.raw.length;
  if (isLabelLine(token)) {
    const continuesWrappedLine = width >= MAX_WRAP_COLUMN && token.next.next.lineBreakCount > 0;
    return !continuesWrappedLine;
  }
  const opensSentence = hasClass(token, WordClass.Determiner) && previous.shape !== 'word';
  const isConnective = hasClass(token, WordClass.Function) && !opensSentence;
  const isContinuation =
    token.shape === 'symbol' ||
    (hasClass(token, WordClass.Direction) && token.next.raw === 'OF') ||
    isConnective ||
    hasClass(token, WordClass.Closed) ||
    isOneOf(token, 'REQUIRED TAKING U/S ADJUSTED ADVISED ADZ FACILITY THROUGH DATED INSTEAD') ||
    isOneOf(previous, 'DISTANCE RESULT');
  // A single word on a line is what a second wrapping left of the line before.
  const isOrphan =
    previous.lineBreakCount === 1 &&
    previous.gap === ' ' &&
    previous.lexeme.form === 'word' &&
    token.lexeme.form === 'word';
  const hadRoom =
    width < MIN_WRAP_COLUMN
      ? !isOrphan
      : width < wrapColumn && endsStatement(previous) && token.shape !== 'code';
  return hadRoom && previous.raw !== ',' && !isContinuation && token.next.lineBreakCount < 2;
}
