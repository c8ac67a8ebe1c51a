import { isAbbreviationPoint, isWrappedDecimalPoint } from './fullStops';
import { EdgeWeight, getEndWeight, getStartWeight } from './lineEdges';
import {
  findListMarkerEnd,
  isFirstMarker,
  isNextMarker,
  isOrderedMarker,
  type ListOrdinals,
} from './listMarkers';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** What the text before a line break shows about the layout of the notice. */
export interface Layout {
  /** The first token of the line that the break ends. */
  lineFirst: Token;
  /** The first token after the latest break that was kept. */
  rowFirst: Token;
  /** A line that is narrower than this with the next word had room for that word. */
  wrapColumn: number;
  parenthesisDepth: number;
  listOrdinals: ListOrdinals;
  hasBullets: boolean;
}

/** Offices wrap text at 55 to 69 columns, and authors who wrap by hand seldom do so below 48. */
const SHORT_LINE_WIDTH = 48;
const MIN_WRAP_COLUMN = 58;
const MAX_WRAP_COLUMN = 64;
/** The `E) ` before the first line is not part of the body. */
const ITEM_MARKER_WIDTH = 3;
/** The sum of weights from which a line break is kept. */
const BREAK_THRESHOLD = 2;
const MAX_LABEL_TOKENS = 7;
const MAX_ROW_TOKENS = 12;
const MIN_COLUMN_GAP = 3;
const MIN_RUN_WIDTH = 16;

/** Returns a column that every wrapped line of `text` would reach with the next word. */
export function findWrapColumn(text: string): number {
  let longest = MIN_WRAP_COLUMN;
  for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start))
    longest = Math.max(longest, end - start - ITEM_MARKER_WIDTH);
  return Math.min(longest, MAX_WRAP_COLUMN);
}

function getEndOffset(token: Token): number {
  return token.offset + token.raw.length;
}

function continuesLine(token: Token): boolean {
  return token.lineBreakCount === 0 && token !== BOUNDARY;
}

/** Returns the width that the line before `token` would have with the first word of the next line. */
function getJoinedWidth(token: Token, { lineFirst }: Layout): number {
  let wordEnd = token;
  while (wordEnd.next.isAttached) wordEnd = wordEnd.next;
  const indent = lineFirst.previous === BOUNDARY ? ITEM_MARKER_WIDTH : 0;
  return indent + getEndOffset(token.previous) - lineFirst.offset + 1 + getEndOffset(wordEnd) - token.offset;
}

/** A single word on a line is what a second wrapping left of the line before. */
function isOrphan(token: Token): boolean {
  return token.lineBreakCount === 1 && token.gap === ' ' && token.shape === 'word';
}

function getWidthWeight(token: Token, width: number, layout: Layout): number {
  if (isOrphan(token.previous)) return EdgeWeight.Possible;
  if (width < SHORT_LINE_WIDTH) return EdgeWeight.Likely;
  if (width < layout.wrapColumn) return EdgeWeight.Possible;
  return width <= MAX_WRAP_COLUMN ? EdgeWeight.Neutral : EdgeWeight.Rare;
}

/** Returns the colon of the label, such as `LOWER LIMIT:`, that starts at `first`. */
function findLabelColon(first: Token): Token | undefined {
  if (first.shape === 'symbol' || first.shape === 'number') return undefined;
  let token = first.next;
  for (let count = 1; count < MAX_LABEL_TOKENS && continuesLine(token); count++, token = token.next) {
    if (token.raw === ':') return hasDigits(token.previous) && isClockMinute(token.next) ? undefined : token;
    if (token.raw === '.' || token.raw === ',') return undefined;
    if (hasClass(token, WordClass.Function) && token.raw !== 'OF' && token.raw !== 'AND') return undefined;
  }
  return undefined;
}

function isFieldRow(first: Token): boolean {
  return findLabelColon(first) !== undefined;
}

function isClockMinute(token: Token): boolean {
  return token.isAttached && token.shape === 'number' && token.raw.length === 2;
}

/** Whether the line that starts at `first` has aligned columns. */
function isTableRow(first: Token): boolean {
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
  if (next.shape === 'symbol') return first.raw < 'A' || next.raw === '/' || next.raw === ',';
  return isSameKind(first, next) || (first.raw < 'A' && first.raw.length > 6);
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
  return isAfterValues && previous.offset - lineFirst.offset >= MIN_RUN_WIDTH && token.shape === 'word' && startsValueRun(lineFirst);
}

/** Whether the line at `token` starts like the row at `rowFirst`. */
function repeatsRow(token: Token, rowFirst: Token): boolean {
  if (token.shape === 'symbol' || !isSameKind(token, rowFirst) || startsValueRun(token)) return false;
  const { next } = token;
  if (next.shape !== rowFirst.next.shape) return false;
  return next.shape !== 'word' || token.shape !== 'word' || next.raw === rowFirst.next.raw;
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

/** `3.1 TEXT`, but not the `2.24` of a wrapped `AD 2.24 CHARTS` or the `0.5` of `0.5 NM`. */
function isParagraphNumber({ shape, raw, previous, next }: Token): boolean {
  if (shape !== 'number' || !/^[1-9](?:\.\d\d?){1,3}$/.test(raw)) return false;
  const word = next.raw === '.' ? next.next : next;
  const isText = word.shape === 'word' && word.raw.length > 2 && !isOneOf(word, 'DEG PCT PERCENT AND');
  return isText && continuesLine(word) && !isOneOf(previous, 'AD ENR GEN');
}

/** Whether the list marker from `token` to `markerEnd` opens an item and is not the end of a wrapped sentence. */
function startsListItem(token: Token, markerEnd: Token, width: number, layout: Layout): boolean {
  const { previous } = token;
  if (!isOrderedMarker(token)) {
    if (token.raw === layout.rowFirst.raw) return true;
    if (hasDigits(token.next) && hasDigits(previous)) return false;
    const isWrappedHyphen = width > MAX_WRAP_COLUMN && token.next.isAttached && previous.shape !== 'symbol';
    return !isWrappedHyphen || layout.hasBullets;
  }
  if (layout.parenthesisDepth > 0 && token.raw !== '(' && markerEnd.raw === ')') return false;
  if (isNextMarker(token, layout.listOrdinals)) return true;
  if (!continuesLine(markerEnd.next)) return isFirstMarker(token) && width < SHORT_LINE_WIDTH;
  const endWeight = previous.raw === ',' ? EdgeWeight.Possible : getEndWeight(previous);
  if (width < SHORT_LINE_WIDTH) return endWeight > EdgeWeight.Never || isFirstMarker(token);
  if (markerEnd.raw === ')' || markerEnd.next.isAttached || isFirstMarker(token))
    return endWeight > EdgeWeight.Rare;
  return width <= MAX_WRAP_COLUMN && endWeight > EdgeWeight.Neutral;
}

/** A Canadian notice opens with a line such as `CAB2 SMALLTOWN REGIONAL`. */
function isAerodromeHeading({ shape, raw, previous }: Token): boolean {
  return previous === BOUNDARY && shape === 'code' && /^C[A-Z][A-Z\d]\d$/.test(raw);
}

/** Returns the weight of the shape of the line that starts at `token`: a labelled field, a row or plain text. */
function getShapeWeight(token: Token, layout: Layout): number {
  if (repeatsRow(token, layout.rowFirst) || (isTableRow(token) && isTableRow(layout.lineFirst)))
    return EdgeWeight.Certain;
  if (hasDigits(token) && (startsDistanceRow(token) || isParagraphNumber(token))) return EdgeWeight.Certain;
  if (isAerodromeHeading(layout.lineFirst)) return EdgeWeight.Likely;
  if (endsValueRun(token, layout.lineFirst)) return EdgeWeight.Strong;
  const colon = findLabelColon(token);
  if (colon) {
    if (isFieldRow(layout.rowFirst)) return EdgeWeight.Certain;
    // A colon that ends the line may equally end a wrapped introduction.
    return continuesLine(colon.next) ? EdgeWeight.Strong : EdgeWeight.Possible;
  }
  if (token.shape === 'word' && token.raw === layout.lineFirst.raw) return EdgeWeight.Likely;
  if (!continuesValueRun(token)) return EdgeWeight.Neutral;
  // A run of values that was wrapped once stays in one line.
  return layout.lineFirst === layout.rowFirst && startsValueRun(layout.lineFirst)
    ? -EdgeWeight.Possible
    : EdgeWeight.Rare;
}

/** Whether the author broke the line before `token` to start a statement, an item or a row. */
export function isDeliberateBreak(token: Token, layout: Layout): boolean {
  const { previous } = token;
  if (previous.raw === ':') return token.raw !== '/';
  if (previous.raw === '-' && previous.previous.raw === ':') return true;
  if (previous.raw === '.' && (isWrappedDecimalPoint(previous) || isAbbreviationPoint(previous)))
    return false;
  if (token.lineBreakCount > 1) return true;
  const width = getJoinedWidth(token, layout);
  const markerEnd = findListMarkerEnd(token);
  if (markerEnd) return startsListItem(token, markerEnd, width, layout);
  if (previous.raw === ',') return isFieldRow(token) && isFieldRow(layout.rowFirst);
  const edgeWeight = getEndWeight(previous) + getStartWeight(token);
  if (edgeWeight <= EdgeWeight.Never + EdgeWeight.Likely) {
    // An author who wraps one sentence early wraps the others there too.
    if (width >= SHORT_LINE_WIDTH && previous.shape === 'word')
      layout.wrapColumn = Math.min(layout.wrapColumn, width);
    return false;
  }
  return edgeWeight + getWidthWeight(token, width, layout) + getShapeWeight(token, layout) >= BREAK_THRESHOLD;
}

/** Whether the dash `token` opens an item in `CRANE: -HEIGHT: 90FT -LIGHTING: NIL`, a list that lost its line breaks. */
function isInlineBullet({ isAttached, previous, next }: Token, layout: Layout): boolean {
  if (isAttached || next.shape !== 'word' || !continuesLine(next)) return false;
  if (previous.raw === ':') return true;
  return layout.hasBullets && layout.rowFirst.raw !== '-' && (next.isAttached || isFieldRow(next));
}

/** Whether a list item starts at `token` in the middle of a line, as the `2.` of `1. TWY A CLSD 2. TWY B CLSD` does. */
export function startsInlineItem(token: Token, isAfterSentence: boolean, layout: Layout): boolean {
  const { previous } = token;
  if (token.shape === 'symbol' && token.raw !== '(')
    return token.raw === '-' && (isAfterSentence || isInlineBullet(token, layout));
  const markerEnd = findListMarkerEnd(token);
  if (!markerEnd || markerEnd.next.lineBreakCount > 0 || previous.raw === '(') return false;
  if (layout.parenthesisDepth > 0 && token.raw !== '(' && markerEnd.raw === ')') return false;
  if (isAfterSentence) return true;
  if (markerEnd.raw === '-' || markerEnd.raw === '/') return false;
  if (previous.raw === ':') return isFirstMarker(token) && (token.shape !== 'word' || !token.isAttached);
  if (token.isAttached || markerEnd.next.shape === 'symbol' || !isNextMarker(token, layout.listOrdinals))
    return false;
  return previous.raw === ',' || getEndWeight(previous) >= EdgeWeight.Neutral;
}
