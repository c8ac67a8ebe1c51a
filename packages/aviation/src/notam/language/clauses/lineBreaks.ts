import { BOUNDARY, hasDigits, isOneOf, type Token } from '../tokens';
import { isAbbreviationPoint, isSplitNumberPoint } from './fullStops';
import { EdgeWeight, getEndWeight, getStartWeight } from './lineEdges';
import {
  closesParenthesis,
  continuesLine,
  findOnLine,
  findRowLatitude,
  getEndOffset,
  getShapeWeight,
  isFieldRow,
  isLatitude,
  isLongitude,
  isTableRow,
  SHORT_LINE_WIDTH,
  startsNextPeriod,
} from './lineShapes';
import {
  findListMarkerEnd,
  isFirstMarker,
  isNextMarker,
  isOrderedMarker,
  type ListOrdinals,
} from './listMarkers';
import { isInsideLocation } from './locations';
import { classifyCommaBreak, classifyTiedBreak } from './tiedBreaks';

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
  lastBullet: Token | undefined;
  /** The first token of each line that has a run of spaces, and so may be a table row. */
  paddedLines: Token[];
  /** The first token of the first line that has a ruled line under it. */
  underlinedLine: Token | undefined;
  /** Whether a statement or a row has ended without a full stop, a colon or a list marker after it. */
  hasUnpunctuatedBreak: boolean;
  /** Whether a full line has ended in the middle of a phrase, or a sentence in the middle of a line. */
  isProse: boolean;
  /** The first token of the latest line in the middle of which a sentence ended. */
  flowedLine: Token | undefined;
}

/**
 * A `wrap` is joined and a `deliberate` break starts a clause. An `uncertain` one stays in the text without starting
 * a clause, because a false join changes the meaning and a false break does not.
 */
export type LineBreak = 'wrap' | 'uncertain' | 'deliberate';

/** Offices wrap text at 55 to 69 columns. */
const MIN_WRAP_COLUMN = 58;
const MAX_WRAP_COLUMN = 64;
const MAX_LINE_WIDTH = 69;
/** The `E) ` before the first line is not part of the body. */
const ITEM_MARKER_WIDTH = 3;
/** The sum of weights from which a line break is kept. */
const BREAK_THRESHOLD = 2;

/** Returns a column that every wrapped line of `text` would reach with the next word. */
export function findWrapColumn(text: string): number {
  let longest = MIN_WRAP_COLUMN;
  for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start)) {
    const width = end - start - ITEM_MARKER_WIDTH;
    if (width >= MAX_WRAP_COLUMN) return MAX_WRAP_COLUMN;
    if (width > longest) longest = width;
  }
  return longest;
}

/** Returns the width that the line before `token` would have with the first word of the next line. */
function getJoinedWidth(token: Token, { lineFirst }: Layout): number {
  let wordEnd = token;
  while (wordEnd.next.isAttached) wordEnd = wordEnd.next;
  const indent = lineFirst.previous === BOUNDARY ? ITEM_MARKER_WIDTH : 0;
  const lineWidth = indent + getEndOffset(token.previous) - lineFirst.offset;
  return lineWidth + 1 + getEndOffset(wordEnd) - token.offset;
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

/** Whether the list marker from `token` to `markerEnd` opens an item and is not the end of a wrapped sentence. */
function startsListItem(token: Token, markerEnd: Token, width: number, layout: Layout): boolean {
  const { previous } = token;
  if (!isOrderedMarker(token)) {
    if (token.raw === layout.rowFirst.raw && (!token.next.isAttached || hasDigits(layout.rowFirst.next)))
      return true;
    if (hasDigits(token.next) && hasDigits(previous)) {
      if (layout.lastBullet && width < SHORT_LINE_WIDTH) return true;
      // The hyphen of `FL080-510` or `ENR 3.2-14`.
      if (token.next.isAttached) token.gap = '';
      return false;
    }
    if (layout.lastBullet || width <= MAX_WRAP_COLUMN || previous.shape === 'symbol') return true;
    const isDash = ({ raw, isAttached }: Token): boolean => raw === '-' && !isAttached;
    // A full line that has a dash of its own can be wrapped before another.
    return !token.next.isAttached && (isFieldRow(token.next) || !findOnLine(layout.lineFirst, isDash));
  }
  if (layout.parenthesisDepth > 0 && markerEnd.next.raw === ')') return false;
  if (isNextMarker(token, layout.listOrdinals)) return true;
  if (!continuesLine(markerEnd.next)) return isFirstMarker(token) && width < SHORT_LINE_WIDTH;
  const endWeight = previous.raw === ',' ? EdgeWeight.Possible : getEndWeight(previous);
  if (width < SHORT_LINE_WIDTH) return endWeight > EdgeWeight.Never || isFirstMarker(token);
  if (markerEnd.raw === ')' || markerEnd.next.isAttached || isFirstMarker(token))
    return endWeight > EdgeWeight.Rare;
  return width <= MAX_WRAP_COLUMN && endWeight > EdgeWeight.Neutral;
}

/** Whether a statement may end with a line that is about full, which is so only in text that is not prose. */
function mayEndFullLine(
  width: number,
  edgeWeight: number,
  { isProse, hasUnpunctuatedBreak }: Layout,
): boolean {
  if (isProse) return false;
  return hasUnpunctuatedBreak
    ? width <= MAX_LINE_WIDTH
    : width <= MAX_WRAP_COLUMN && edgeWeight > EdgeWeight.Neutral;
}

/** Whether the break before `token` is the margin of running text, whose author ends sentences with a full stop. */
function isFlowedWrap(token: Token, width: number, { flowedLine, lineFirst, wrapColumn }: Layout): boolean {
  if (flowedLine === undefined || width < wrapColumn || getStartWeight(token) >= EdgeWeight.Likely)
    return false;
  const { previous } = token;
  if (flowedLine === lineFirst) return !hasDigits(previous) || !isFieldRow(token);
  return width > MAX_WRAP_COLUMN && previous.shape === 'word' && getEndWeight(previous) <= EdgeWeight.Neutral;
}

function classifyByWeight(token: Token, width: number, layout: Layout): LineBreak {
  const endWeight = getEndWeight(token.previous);
  const edgeWeight = endWeight === EdgeWeight.Never ? endWeight : endWeight + getStartWeight(token);
  if (edgeWeight <= EdgeWeight.Never + EdgeWeight.Certain)
    return classifyTiedBreak(token, width, endWeight, layout);
  if (isFlowedWrap(token, width, layout)) return 'wrap';
  const weight = edgeWeight + getWidthWeight(token, width, layout);
  // No shape weighs less than `Rare`, so a clear break needs no look at the lines.
  if (weight + EdgeWeight.Rare >= BREAK_THRESHOLD) return 'deliberate';
  const { lineFirst, paddedLines } = layout;
  const isAfterPaddedLine = paddedLines[paddedLines.length - 1] === lineFirst;
  if (isAfterPaddedLine && weight >= EdgeWeight.Rare && isTableRow(lineFirst) && isTableRow(token))
    return 'deliberate';
  const shapeWeight = getShapeWeight(token, lineFirst, layout.rowFirst);
  if (weight + shapeWeight >= BREAK_THRESHOLD) return 'deliberate';
  if (shapeWeight < EdgeWeight.Neutral || layout.parenthesisDepth > 0) return 'wrap';
  if (weight + shapeWeight > 0 && shapeWeight >= EdgeWeight.Likely) return 'uncertain';
  if (edgeWeight < EdgeWeight.Neutral) return 'wrap';
  const hasRoom = width < layout.wrapColumn || mayEndFullLine(width, edgeWeight, layout);
  const hasClearEdges =
    edgeWeight >= EdgeWeight.Likely && token.shape === 'word' && token.previous.raw.length > 1;
  return hasRoom || hasClearEdges ? 'uncertain' : 'wrap';
}

/** Whether the blank line before `token` is what a second wrapping left of the space that ended a full line. */
function isBlankLineInPhrase(token: Token, layout: Layout): boolean {
  const { previous } = token;
  const isOpenEnded = previous.shape === 'word' && getEndWeight(previous) === EdgeWeight.Never;
  return isOpenEnded && getJoinedWidth(token, layout) > MAX_LINE_WIDTH && !findListMarkerEnd(token);
}

/** Tells why the line was broken before `token`, and records in `layout` what that shows. */
export function classifyLineBreak(token: Token, clauseClasses: number, layout: Layout): LineBreak {
  const { previous } = token;
  if (layout.parenthesisDepth > 0 && closesParenthesis(token, layout.lineFirst)) return 'wrap';
  if (previous.shape === 'symbol') {
    if (previous.raw === ':') return token.raw === '/' ? 'wrap' : 'deliberate';
    if (previous.raw === '-' && previous.previous.raw === ':') return 'deliberate';
    if (previous.raw === '.' && (isSplitNumberPoint(previous) || isAbbreviationPoint(previous)))
      return 'wrap';
  }
  if (token.raw === 'RMK' && isOneOf(previous, 'BFR BEFORE')) return 'deliberate';
  // Only a route string is an identifier at this stage.
  if (previous.role === 'identifier') return 'deliberate';
  if (token.lineBreakCount > 1) return isBlankLineInPhrase(token, layout) ? 'wrap' : 'deliberate';
  if (token.shape === 'code' && isLongitude(token)) {
    if (isLatitude(previous)) return 'wrap';
    if (findRowLatitude(token, layout.lineFirst)) return 'uncertain';
  }
  const width = getJoinedWidth(token, layout);
  const markerEnd = findListMarkerEnd(token);
  if (markerEnd) {
    if (startsListItem(token, markerEnd, width, layout)) return 'deliberate';
    const mayBeItem = isOrderedMarker(token) && markerEnd.raw !== '.' && layout.parenthesisDepth === 0;
    return mayBeItem && getEndWeight(previous) >= EdgeWeight.Neutral ? 'uncertain' : 'wrap';
  }
  if (isInsideLocation(token, clauseClasses)) return 'wrap';
  if (previous.raw === ',') return classifyCommaBreak(token, width, layout);
  if (width < SHORT_LINE_WIDTH && token.shape === 'word' && startsNextPeriod(token, layout.rowFirst))
    return 'deliberate';
  const lineBreak = classifyByWeight(token, width, layout);
  if (lineBreak === 'deliberate') layout.hasUnpunctuatedBreak = true;
  return lineBreak;
}
