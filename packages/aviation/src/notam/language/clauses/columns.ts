import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { continuesLine, getEndOffset } from './lineShapes';

/** The plain text is set in a proportional font, in which spaces cannot align columns. */
const COLUMN_SEPARATOR = ' | ';
/** Two spaces also occur by accident in prose. */
const MIN_CERTAIN_GAP = 3;
const MIN_GAP_COUNT = 2;
/** A longer line has lost its line breaks, and separators would merge its rows. */
const MAX_ROW_TOKENS = 40;
const COLUMN_HEADINGS = 'TORA TODA ASDA LDA RVR OCH VIS';
const CELL_VALUE_PATTERN = /^[1-9]\d{2,3}M?$/;

function getGapWidth(token: Token): number {
  return token.offset - getEndOffset(token.previous);
}

/** Whether the spaces before `token` end a cell, and do not pad a mark, a bullet or a position. */
function followsColumnGap(token: Token): boolean {
  const { previous } = token;
  if (getGapWidth(token) < 2 || token.gap !== ' ' || isOneOf(token, ': /') || isOneOf(previous, ': . , ; /'))
    return false;
  const isPosition = /\d[NS]$/.test(previous.raw) && /\d[EW]$/.test(token.raw);
  return !isPosition && (continuesLine(previous) || previous.shape !== 'symbol');
}

/** Whether `token` is a cell that follows its neighbour after one space, as in `RWY TORA  TODA` or `09 2400  2500`. */
function startsNarrowCell(token: Token): boolean {
  const { previous } = token;
  if (token.isAttached || token.gap !== ' ') return false;
  const isSecondCell = previous.lineBreakCount > 0 || previous.previous === BOUNDARY;
  if (isOneOf(token, COLUMN_HEADINGS)) return isSecondCell || isOneOf(previous, COLUMN_HEADINGS);
  const followsValue = previous.raw === ')' || (hasDigits(previous) && previous.raw.length > 2);
  const followsKey = isSecondCell && (hasDigits(previous) || previous.raw.length === 1);
  return (followsValue || followsKey) && CELL_VALUE_PATTERN.test(token.raw) && token.next.raw !== '-';
}

/** Returns the tokens of a line after its first, `lineFirst`. */
function listFollowingTokens(lineFirst: Token): Token[] {
  const tokens: Token[] = [];
  for (let token = lineFirst.next; continuesLine(token); token = token.next) tokens.push(token);
  return tokens;
}

function hasColumnGaps(tokens: readonly Token[]): boolean {
  const cells = tokens.filter(followsColumnGap);
  if (cells.length < MIN_GAP_COUNT) return false;
  const functionWordCount = tokens.filter((token) => hasClass(token, WordClass.Function)).length;
  return cells.filter((cell) => getGapWidth(cell) >= MIN_CERTAIN_GAP).length >= functionWordCount;
}

/** Under a row, `C 1200(880) 2400` is a row too, although its values fill their columns. */
function isFilledRow(tokens: readonly Token[]): boolean {
  return tokens.every(({ shape }) => shape !== 'word') && tokens.some(startsNarrowCell);
}

function keepLineBreak(token: Token): void {
  if (token.text) token.gap = '\n';
}

function isRow(lineFirst: Token, tokens: readonly Token[]): boolean {
  // The periods of a schedule and the numbers of a checklist are no columns.
  if (hasClass(lineFirst, WordClass.Weekday) || lineFirst.raw === 'YEAR') return false;
  return tokens.length <= MAX_ROW_TOKENS && hasColumnGaps(tokens);
}

/** Separates the cells of the table whose first row is at `first`, and returns the first token after the table. */
function separateTable(first: Token): Token {
  const rows: Token[][] = [];
  let rowFirst = first;
  let tokens = listFollowingTokens(rowFirst);
  while (isRow(rowFirst, tokens) || (rows.length > 0 && isFilledRow(tokens))) {
    rows.push(tokens.filter((token) => followsColumnGap(token) || startsNarrowCell(token)));
    keepLineBreak(rowFirst);
    rowFirst = (tokens[tokens.length - 1] ?? rowFirst).next;
    keepLineBreak(rowFirst);
    tokens = listFollowingTokens(rowFirst);
  }
  // With an empty or a spanning cell, separators would pair values with the wrong heading.
  const isRagged = rows.some((cells) => cells.length !== rows[0]?.length);
  for (const cell of rows.flat()) {
    cell.gap = COLUMN_SEPARATOR;
    cell.isRaggedCell = isRagged;
  }
  return rowFirst;
}

/** Separates the columns of the tables that start at any of `paddedLines`, the first tokens of lines. */
export function separateColumns(paddedLines: readonly Token[]): void {
  let tableEndOffset = 0;
  for (const lineFirst of paddedLines) {
    if (lineFirst.offset < tableEndOffset) continue;
    const tableEnd = separateTable(lineFirst);
    if (tableEnd === BOUNDARY) return;
    tableEndOffset = tableEnd.offset;
  }
}
