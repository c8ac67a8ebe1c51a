import { isAbbreviationPoint, isWrappedDecimalPoint } from './fullStops';
import { EdgeWeight, getEndWeight, getStartWeight } from './lineEdges';
import { continuesLine, getEndOffset, getShapeWeight, isFieldRow, startsNextPeriod } from './lineShapes';
import {
  findListMarkerEnd,
  isFirstMarker,
  isNextMarker,
  isOrderedMarker,
  type ListOrdinals,
} from './listMarkers';
import { BOUNDARY, hasDigits, type Token } from '../tokens';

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

/** Returns a column that every wrapped line of `text` would reach with the next word. */
export function findWrapColumn(text: string): number {
  let longest = MIN_WRAP_COLUMN;
  for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start))
    longest = Math.max(longest, end - start - ITEM_MARKER_WIDTH);
  return Math.min(longest, MAX_WRAP_COLUMN);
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

/** Whether the apparent list marker from `token` to `markerEnd` ends a parenthesis, as in `(SEE ITEM 2)`. */
function isParenthesisEnd(token: Token, markerEnd: Token, { parenthesisDepth }: Layout): boolean {
  if (parenthesisDepth === 0 || markerEnd.raw !== ')') return false;
  return token.raw !== '(' || markerEnd.next.raw === ')';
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
  if (isParenthesisEnd(token, markerEnd, layout)) return false;
  if (isNextMarker(token, layout.listOrdinals)) return true;
  if (!continuesLine(markerEnd.next)) return isFirstMarker(token) && width < SHORT_LINE_WIDTH;
  const endWeight = previous.raw === ',' ? EdgeWeight.Possible : getEndWeight(previous);
  if (width < SHORT_LINE_WIDTH) return endWeight > EdgeWeight.Never || isFirstMarker(token);
  if (markerEnd.raw === ')' || markerEnd.next.isAttached || isFirstMarker(token))
    return endWeight > EdgeWeight.Rare;
  return width <= MAX_WRAP_COLUMN && endWeight > EdgeWeight.Neutral;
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
  if (width < SHORT_LINE_WIDTH && startsNextPeriod(token, layout.rowFirst)) return true;
  const edgeWeight = getEndWeight(previous) + getStartWeight(token);
  if (edgeWeight <= EdgeWeight.Never + EdgeWeight.Likely) {
    // An author who wraps one sentence early wraps the others there too.
    if (width >= SHORT_LINE_WIDTH && previous.shape === 'word')
      layout.wrapColumn = Math.min(layout.wrapColumn, width);
    return false;
  }
  const weight = edgeWeight + getWidthWeight(token, width, layout);
  // No shape weighs less than `Rare`, so a clear break needs no look at the lines.
  if (weight + EdgeWeight.Rare >= BREAK_THRESHOLD) return true;
  return weight + getShapeWeight(token, layout.lineFirst, layout.rowFirst) >= BREAK_THRESHOLD;
}

/** Whether the dash `token` opens an item in `CRANE: -HEIGHT: 90FT -LIGHTING: NIL`, a list that lost its line breaks. */
function isInlineBullet({ isAttached, previous, next }: Token, layout: Layout): boolean {
  if (isAttached || next.shape !== 'word' || !continuesLine(next)) return false;
  const opensField = next.isAttached && next.next.raw === ':' && continuesLine(next.next.next);
  if (previous.raw === ':' || opensField) return true;
  return layout.hasBullets && layout.rowFirst.raw !== '-' && (next.isAttached || isFieldRow(next));
}

/** Whether a list item starts at `token` in the middle of a line, as the `2.` of `1. TWY A CLSD 2. TWY B CLSD` does. */
export function startsInlineItem(token: Token, isAfterSentence: boolean, layout: Layout): boolean {
  const { previous } = token;
  if (token.shape === 'symbol' && token.raw !== '(')
    return token.raw === '-' && (isAfterSentence || isInlineBullet(token, layout));
  const markerEnd = findListMarkerEnd(token);
  if (!markerEnd || markerEnd.next.lineBreakCount > 0 || previous.raw === '(') return false;
  if (isParenthesisEnd(token, markerEnd, layout)) return false;
  if (isAfterSentence) return true;
  if (markerEnd.raw === '-' || markerEnd.raw === '/') return false;
  const isAfterLabel = previous.raw === ':' || (previous.raw === '/' && previous.previous.raw === 'RMK');
  if (isAfterLabel) return isFirstMarker(token) && (token.shape !== 'word' || !token.isAttached);
  if (token.isAttached || markerEnd.next.shape === 'symbol' || !isNextMarker(token, layout.listOrdinals))
    return false;
  return previous.raw === ',' || getEndWeight(previous) >= EdgeWeight.Neutral;
}
