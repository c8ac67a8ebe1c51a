import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { EdgeWeight } from './lineEdges';

/** Authors who wrap by hand seldom do so below this column. */
export const SHORT_LINE_WIDTH = 48;
const MAX_LABEL_TOKENS = 7;
const MAX_ROW_TOKENS = 12;
/** Bounds the search in a text that has lost its line breaks. */
const MAX_LINE_TOKENS = 60;
const VALUE_FOLLOWERS = `AND DEG DEGREES PCT PERCENT HOUR HOURS HRS MIN MINUTES MILE MILES FEET METERS METRES KILOMETERS
  KILOMETRES NAUTICAL TON TONS TONNES MHZ KHZ GHZ DME`;
const MIN_COLUMN_GAP = 3;
const MIN_RUN_WIDTH = 16;
const MAX_SHORT_VALUE_LENGTH = 6;

export function getEndOffset(token: Token): number {
  return token.offset + token.raw.length;
}

/** Makes `next` follow `token`, which drops the tokens between them. */
export function linkTokens(token: Token, next: Token): void {
  token.next = next;
  if (next !== BOUNDARY) next.previous = token;
}

export function continuesLine(token: Token): boolean {
  return token.lineBreakCount === 0 && token !== BOUNDARY;
}

/** Returns the first token from `first` to the end of its line that satisfies `predicate`. */
export function findOnLine(first: Token, predicate: (token: Token) => boolean): Token | undefined {
  for (let token = first, count = 0; count < MAX_LINE_TOKENS; count++, token = token.next) {
    if (predicate(token)) return token;
    if (!continuesLine(token.next)) break;
  }
  return undefined;
}

function isParenthesis({ raw }: Token): boolean {
  return raw === '(' || raw === ')';
}

/** Whether the line at `token` closes a parenthesis that the line at `lineFirst` opened. */
export function closesParenthesis(token: Token, lineFirst: Token): boolean {
  const end = findOnLine(token, isParenthesis);
  if (end?.raw !== ')' || token.lineBreakCount > 1) return false;
  return findOnLine(lineFirst, isParenthesis) !== undefined;
}

export function isLatitude({ raw }: Token): boolean {
  return /^\d{4,6}(?:[.,]\d+)?[NS]$/.test(raw);
}

export function isLongitude({ raw }: Token): boolean {
  return /^\d{5,7}(?:[.,]\d+)?[EW]$/.test(raw);
}

/** Returns the latitude in the row at `first` whose longitude `token` has overflowed into a line of its own. */
export function findRowLatitude(token: Token, first: Token): Token | undefined {
  const isAlone =
    token.lineBreakCount === 1 && !continuesLine(token.next) && token.previous.shape !== 'symbol';
  return isAlone && isLongitude(token) && !findOnLine(first, isLongitude)
    ? findOnLine(first, isLatitude)
    : undefined;
}

/** Returns the colon of the label, such as `LOWER LIMIT:`, that starts at `first`. */
function findLabelColon(first: Token): Token | undefined {
  if (first.shape === 'symbol' || first.shape === 'number') return undefined;
  let token = first.next;
  for (let count = 1; count < MAX_LABEL_TOKENS && continuesLine(token); count++, token = token.next) {
    const { raw } = token;
    if (raw === ':') return token;
    // `ALTIMETER SETTING:` ends the sentence of an FAA note.
    if (raw === '.' || raw === ',' || raw === 'SETTING') return undefined;
    if (token.classes & WordClass.Function && raw !== 'OF' && raw !== 'AND') return undefined;
  }
  return undefined;
}

export function isFieldRow(first: Token): boolean {
  return findLabelColon(first) !== undefined;
}

export function isScheduleRow(first: Token): boolean {
  return hasClass(first.shape === 'symbol' ? first.next : first, WordClass.Weekday | WordClass.Month);
}

/** Whether the line at `first` holds only the `INSTEAD OF` between the new and the old text. */
export function isInsteadOfHeading(first: Token): boolean {
  return first.raw === 'INSTEAD' && first.next.next.lineBreakCount > 0;
}

/** Whether the line that starts at `first` has aligned columns. */
export function isTableRow(first: Token): boolean {
  let token = first.next;
  for (let count = 1; count < MAX_ROW_TOKENS && continuesLine(token); count++, token = token.next) {
    if (token.offset - getEndOffset(token.previous) >= MIN_COLUMN_GAP) return true;
  }
  return false;
}

/** Whether two tokens can fill the same column, as `MON` and `TUE` or `A822` and `M97` can. */
function isSameKind(one: Token, other: Token): boolean {
  if (one.shape !== other.shape) return false;
  if (one.shape === 'number') return one.raw.length === other.raw.length;
  if (one.shape === 'code') {
    const startsWithLetter = one.raw >= 'A';
    return startsWithLetter === other.raw >= 'A' && (startsWithLetter || one.raw.length === other.raw.length);
  }
  return one.raw === other.raw || hasClass(one, other.classes & (WordClass.Weekday | WordClass.Month));
}

/** Whether `first` opens a run of like values, such as coordinates or serial numbers, which wraps anywhere. */
function startsValueRun(first: Token): boolean {
  if (!hasDigits(first)) return false;
  const { next } = first;
  if (next.raw === ',' && next.next.shape === 'word') return false;
  if (next.shape === 'symbol') return first.raw < 'A' || next.raw === '/' || next.raw === ',';
  return isSameKind(first, next) || (first.raw < 'A' && first.raw.length > MAX_SHORT_VALUE_LENGTH);
}

/** Whether `token` resembles the value before it, as a latitude resembles a longitude. */
function continuesValueRun(token: Token): boolean {
  const { previous } = token;
  return (
    hasDigits(token) &&
    token.shape === previous.shape &&
    Math.abs(token.raw.length - previous.raw.length) <= 1
  );
}

/** Whether the word `token` follows a line of values, which starts at `lineFirst`. */
function endsValueRun(token: Token, lineFirst: Token): boolean {
  const { previous } = token;
  const isAfterValues =
    hasDigits(previous) && (hasDigits(previous.previous) || previous.previous.raw === '/');
  return (
    isAfterValues &&
    previous.offset - lineFirst.offset >= MIN_RUN_WIDTH &&
    token.shape === 'word' &&
    startsValueRun(lineFirst)
  );
}

/** Whether two words can be location indicators of one country. */
function isSameRegion(one: Token, other: Token): boolean {
  const isIndicator = ({ raw, lexeme }: Token): boolean => raw.length === 4 && lexeme.form === 'unlisted';
  return isIndicator(one) && isIndicator(other) && one.raw.startsWith(other.raw.slice(0, 2));
}

/** Whether the line at `token` starts with a position or a location like the line at `lineFirst`, which ended in other words. */
function repeatsValueRow(token: Token, lineFirst: Token): boolean {
  const { previous } = token;
  if (previous.shape !== 'word' || hasClass(previous, WordClass.Geometry)) return false;
  if (token.shape === 'word') return isSameRegion(token, lineFirst) && !isSameRegion(token, previous);
  return token.raw.length > MAX_SHORT_VALUE_LENGTH && isSameKind(token, lineFirst);
}

/** Whether the line at `token` starts like the row at `rowFirst`. */
export function repeatsRow(token: Token, rowFirst: Token): boolean {
  if (token.shape === 'symbol' || !isSameKind(token, rowFirst) || startsValueRun(token)) return false;
  const { next } = token;
  if (next.shape !== rowFirst.next.shape) return false;
  return next.shape !== 'word' || token.shape !== 'word' || next.raw === rowFirst.next.raw;
}

/** `3.1 TEXT`, but not the `2.24` of a wrapped `AD 2.24 CHARTS` or the `0.5` of `0.5 NM`. */
export function isParagraphNumber({ shape, raw, previous, next }: Token): boolean {
  if (shape !== 'number' || !/^[1-9](?:\.\d\d?){1,2}$/.test(raw)) return false;
  const word = next.raw === '.' ? next.next : next;
  const isText = word.shape === 'word' && word.raw.length > 2 && !isOneOf(word, VALUE_FOLLOWERS);
  return isText && continuesLine(word) && !isOneOf(previous, 'AD ENR GEN');
}

/** Whether `token` opens the heading `FROM 01/06 TO 30/09` under the schedule row at `rowFirst`. */
export function startsNextPeriod(token: Token, rowFirst: Token): boolean {
  const { next } = token;
  const isDate = next.shape === 'number' && (next.next.raw === '/' || hasClass(next.next, WordClass.Month));
  return isDate && isOneOf(token, 'FROM FM') && hasClass(rowFirst, WordClass.Weekday);
}

/** A Canadian notice opens with a line such as `CAB2 SMALLTOWN REGIONAL`. */
function isAerodromeHeading({ shape, raw, previous }: Token): boolean {
  return previous === BOUNDARY && shape === 'code' && /^C[A-Z][A-Z\d]\d$/.test(raw);
}

/** Whether the word `token` opens the subject of a trigger notice, under a heading that ends with its date. */
function followsTriggerDate(token: Token): boolean {
  const { previous } = token;
  const month = previous.previous.raw === '-' ? previous.previous.previous : previous.previous;
  return token.shape === 'word' && hasClass(month, WordClass.Month) && !isOneOf(token, 'EST PUBLISHED');
}

/** Returns the weight of the shape of the line that starts at `token`: a labelled field, a row or plain text. */
export function getShapeWeight(token: Token, lineFirst: Token, rowFirst: Token): number {
  if (repeatsRow(token, rowFirst)) return EdgeWeight.Certain;
  if (isParagraphNumber(token) || (lineFirst.raw === 'TRIGGER' && followsTriggerDate(token)))
    return EdgeWeight.Certain;
  if (isAerodromeHeading(lineFirst)) return EdgeWeight.Likely;
  if (endsValueRun(token, lineFirst) || repeatsValueRow(token, lineFirst)) return EdgeWeight.Strong;
  const colon = findLabelColon(token);
  if (colon) {
    if (isFieldRow(rowFirst)) return EdgeWeight.Certain;
    // A colon that ends the line may equally end a wrapped introduction.
    return continuesLine(colon.next) ? EdgeWeight.Strong : EdgeWeight.Possible;
  }
  if (token.shape === 'word' && token.raw === lineFirst.raw) return EdgeWeight.Likely;
  if (!continuesValueRun(token)) return EdgeWeight.Neutral;
  // A run of values that was wrapped once stays in one line.
  return lineFirst === rowFirst && startsValueRun(lineFirst) ? -EdgeWeight.Possible : EdgeWeight.Rare;
}
