import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { Layout, LineBreak } from './lineBreaks';
import { EdgeWeight, getStartWeight, isStatementOpener } from './lineEdges';
import {
  findOnLine,
  isFieldRow,
  isInsteadOfHeading,
  isScheduleRow,
  isTableRow,
  repeatsRow,
  SHORT_LINE_WIDTH,
} from './lineShapes';
import { findListMarkerEnd } from './listMarkers';

/** Function words that can open a heading or a row. */
const ROW_OPENERS = 'FROM FM FOR BTN BETWEEN OVER WITH WITHIN DURING DRG AFTER IN ON AT WHEN';
const STATE_CLASSES = WordClass.Closed | WordClass.Outage;
const MAX_HEADING_WIDTH = 32;

/** Whether the line at `token` is the `FROM SFC TO 300FT AMSL` that gives the limits of the whole notice. */
function isLimitsFooter(token: Token): boolean {
  const { raw, next } = token;
  if (raw !== 'FROM' || !isOneOf(next, 'SFC GND') || !isOneOf(next.next, 'TO UP')) return false;
  return findOnLine(token, (last) => last.next === BOUNDARY && last.raw !== '.') !== undefined;
}

/** Whether the line at `token` opens with a short heading such as `FOR WESTBOUND:`. */
function startsHeading(token: Token): boolean {
  const end = findOnLine(token, (mark) => isOneOf(mark, ': . ,'));
  if (end?.raw !== ':' || end.offset - token.offset > MAX_HEADING_WIDTH) return false;
  // `WITH FLW DATA:` and `AT PSN:` end an introduction.
  const introduces = (word: Token): boolean =>
    word.offset < end.offset && hasClass(word, WordClass.Determiner | WordClass.Geometry);
  return !findOnLine(token, introduces);
}

/** Whether the line at `token` opens with a condition that a comma or the verb of its main clause follows. */
function startsConditionalSentence(token: Token): boolean {
  if (!isOneOf(token, 'FOR IF DURING DRG AFTER') && token.next.raw !== 'CASE') return false;
  const end = findOnLine(token, (word) => isOneOf(word, ', . IS ARE WILL SHALL MUST WHEN WHICH THAT'));
  return end !== undefined && !isOneOf(end, '. WHEN WHICH THAT');
}

function isListedRow(first: Token): boolean {
  return findListMarkerEnd(first) !== undefined || isFieldRow(first) || isScheduleRow(first);
}

/** Whether the function word `token` starts a row or a statement after a line that could end there. */
function startsRow(token: Token, width: number, layout: Layout): boolean {
  const { raw, previous } = token;
  const { lineFirst, rowFirst, hasUnpunctuatedBreak } = layout;
  // After a state, the word opens its condition.
  if (hasClass(previous, STATE_CLASSES) || previous.previous.raw === 'NOT') return false;
  if (isLimitsFooter(token)) return hasUnpunctuatedBreak || isListedRow(rowFirst);
  const hasRoom = width < layout.wrapColumn;
  if (raw === 'NOT')
    return hasRoom && isOneOf(token.next, 'LGTD LIGHTED LIT MARKED ICAO') && isListedRow(rowFirst);
  if (!isOneOf(token, ROW_OPENERS)) return false;
  if (!hasRoom) return rowFirst === layout.lastBullet && startsHeading(token);
  if (raw === rowFirst.raw && lineFirst === rowFirst) return true;
  return (isListedRow(rowFirst) || (hasUnpunctuatedBreak && hasDigits(previous))) && startsHeading(token);
}

/** Whether the function word `token` may open a statement, as in `AFTER HOURS PPR`, after a line that had room. */
function mayOpenStatement(token: Token, width: number, endWeight: number, layout: Layout): boolean {
  if (endWeight < EdgeWeight.Neutral) return false;
  if (endWeight < EdgeWeight.Certain && !hasClass(token.previous, STATE_CLASSES) && isLimitsFooter(token))
    return true;
  if (width >= layout.wrapColumn) return false;
  if (isScheduleRow(layout.rowFirst) && (isOneOf(token, 'EXC EXCEPT') || isStatementOpener(token)))
    return true;
  const mayEnd = endWeight < EdgeWeight.Likely || layout.rowFirst === layout.lastBullet;
  if (mayEnd && startsConditionalSentence(token)) return true;
  // After a state such as `CLSD`, the word opens its condition.
  if (endWeight >= EdgeWeight.Likely || !isStatementOpener(token)) return false;
  return width < SHORT_LINE_WIDTH || (endWeight > EdgeWeight.Neutral && !layout.isProse);
}

/** Classifies a break at which a function word or a mark ties the two lines together. */
export function classifyTiedBreak(token: Token, width: number, endWeight: number, layout: Layout): LineBreak {
  const { previous } = token;
  if (endWeight >= EdgeWeight.Neutral && startsRow(token, width, layout)) return 'deliberate';
  const isUncertain =
    endWeight === EdgeWeight.Never
      ? isInsteadOfHeading(layout.lineFirst)
      : mayOpenStatement(token, width, endWeight, layout);
  if (isUncertain || isInsteadOfHeading(token)) return 'uncertain';
  if (width >= SHORT_LINE_WIDTH && previous.shape === 'word') {
    // An author who wraps one sentence early wraps the others there too.
    if (width < layout.wrapColumn) layout.wrapColumn = width;
    layout.isProse = true;
  }
  return 'wrap';
}

/** Whether the line before `token` is a whole item of a list that has one item and its comma on each line. */
function isCommaListBreak(token: Token, layout: Layout): boolean {
  const { lineFirst } = layout;
  if (token.shape !== 'word' || layout.parenthesisDepth > 0 || layout.flowedLine === lineFirst) return false;
  const isInnerComma = ({ raw, next }: Token): boolean => raw === ',' && next !== token;
  const isItem =
    (lineFirst === layout.rowFirst && isListedRow(lineFirst)) ||
    (isOneOf(lineFirst.previous, ', :') && !findOnLine(lineFirst, isInnerComma));
  return isItem && getStartWeight(token) >= EdgeWeight.Neutral && !isOneOf(token, 'THE A AN');
}

/** Classifies a break after a comma, which separates rows as well as the parts of a sentence. */
export function classifyCommaBreak(token: Token, width: number, layout: Layout): LineBreak {
  const { lineFirst, rowFirst, wrapColumn } = layout;
  if (isFieldRow(token) && (isFieldRow(rowFirst) || (isScheduleRow(lineFirst) && width < wrapColumn)))
    return 'deliberate';
  if (isScheduleRow(token) && isScheduleRow(lineFirst)) return 'uncertain';
  if (width >= wrapColumn) return 'wrap';
  if (hasClass(token, WordClass.Function) && isListedRow(rowFirst) && startsHeading(token))
    return 'deliberate';
  const isRow = repeatsRow(token, rowFirst) || repeatsRow(token, lineFirst) || isTableRow(token);
  return isRow || isCommaListBreak(token, layout) ? 'uncertain' : 'wrap';
}
