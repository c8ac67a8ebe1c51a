import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import type { Layout } from './lineBreaks';
import { continuesLine, findRowLatitude, getEndOffset, linkTokens } from './lineShapes';

/** The plain text is set in a proportional font, in which spaces cannot align columns. */
const COLUMN_SEPARATOR = ' | ';
/** Two spaces also occur by accident in prose. */
const MIN_CERTAIN_GAP = 3;
const MIN_GAP_COUNT = 2;
/** A longer line has lost its line breaks, and separators would merge its rows. */
const MAX_ROW_TOKENS = 40;
/** Authors align cells loosely, but a row whose span differs by more from the header's has other columns. */
const MAX_CELL_SHIFT = 20;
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
  // The item number of `1)  L512` is in no column.
  if (previous.raw === ')' && previous.previous.lineBreakCount > 0) return false;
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

function hasColumnGaps(tokens: readonly Token[], minGapCount: number): boolean {
  const cells = tokens.filter(followsColumnGap);
  if (cells.length < minGapCount) return false;
  const functionWordCount = tokens.filter((token) => hasClass(token, WordClass.Function)).length;
  return cells.filter((cell) => getGapWidth(cell) >= MIN_CERTAIN_GAP).length >= functionWordCount;
}

/** Under a row, `C 1200(880) 2400` is a row too, although its values fill their columns. */
function isFilledRow(tokens: readonly Token[]): boolean {
  return tokens.every(({ shape }) => shape !== 'word') && tokens.some(startsNarrowCell);
}

/** Unlinks the line of dashes or equals signs at `first`, if it is one, and returns whether it did. */
export function removeRuledLine(first: Token, layout: Layout): boolean {
  if (first.lineBreakCount === 0) return false;
  let end = first;
  while (end.raw.startsWith('--') || end.raw.startsWith('==')) end = end.next;
  if (end === first || end.lineBreakCount === 0) return false;
  // Two line breaks keep the lines around the rule apart.
  linkTokens(first.previous, Object.assign(end, { lineBreakCount: 2 }));
  layout.underlinedLine ??= layout.lineFirst;
  return true;
}

function keepLineBreak(token: Token): void {
  if (token.text) token.gap = '\n';
}

/** Moves a longitude that is alone under the row from `first` to `last` behind the latitude in that row. */
function joinWrappedLongitude(first: Token, last: Token): void {
  const longitude = last.next;
  const latitude = findRowLatitude(longitude, first);
  if (!latitude || latitude === last) return;
  linkTokens(last, longitude.next);
  linkTokens(Object.assign(longitude, { gap: ' ', lineBreakCount: 0 }), latitude.next);
  linkTokens(latitude, longitude);
}

function isRow(lineFirst: Token, tokens: readonly Token[], minGapCount: number): boolean {
  // The periods of a schedule and the numbers of a checklist are no columns.
  if (hasClass(lineFirst, WordClass.Weekday) || lineFirst.raw === 'YEAR') return false;
  return tokens.length <= MAX_ROW_TOKENS && hasColumnGaps(tokens, minGapCount);
}

/** Returns the distance from the first to the last of `cells`, which does not depend on the indentation. */
function getSpan(cells: readonly Token[]): number {
  return (cells[cells.length - 1]?.offset ?? 0) - (cells[0]?.offset ?? 0);
}

/** Sets the separators of `rows`, each given by the first tokens of its cells after the first. */
function markCells(rows: readonly Token[][]): void {
  const dataRows = rows.filter((cells) => cells.some(hasDigits));
  // A wrapped header does not decide for the rows under it.
  const modelRows = dataRows.length > 1 ? dataRows : rows;
  const [model = []] = modelRows;
  const isWide = model.length > MIN_GAP_COUNT && model.every((cell) => getGapWidth(cell) >= MIN_CERTAIN_GAP);
  // With an empty or a spanning cell, separators would pair values with the wrong heading.
  const isRagged =
    rows.length === 1
      ? !isWide || dataRows.length === 0
      : modelRows.some((cells) => cells.length !== model.length);
  const [header = [], firstRow = []] = rows;
  const isShifted =
    header.length === firstRow.length && Math.abs(getSpan(header) - getSpan(firstRow)) > MAX_CELL_SHIFT;
  for (const cells of rows) {
    for (const cell of cells) {
      cell.gap = COLUMN_SEPARATOR;
      cell.isRaggedCell = isRagged || isShifted || cells.length !== model.length;
    }
  }
}

/** Separates the cells of the table whose first row is at `first`, and returns the first token after the table. */
function separateTable(first: Token, isUnderlined: boolean): Token {
  const rows: Token[][] = [];
  let rowFirst = first;
  let tokens = listFollowingTokens(rowFirst);
  // A ruled line under the header proves a table of two columns.
  const minGapCount = isUnderlined ? 1 : MIN_GAP_COUNT;
  while (isRow(rowFirst, tokens, minGapCount) || (rows.length > 0 && isFilledRow(tokens))) {
    rows.push(tokens.filter((token) => followsColumnGap(token) || startsNarrowCell(token)));
    keepLineBreak(rowFirst);
    const last = tokens[tokens.length - 1] ?? rowFirst;
    joinWrappedLongitude(rowFirst, last);
    rowFirst = last.next;
    keepLineBreak(rowFirst);
    tokens = listFollowingTokens(rowFirst);
  }
  markCells(rows);
  return rowFirst;
}

/** Separates the columns of the tables that start at any of `paddedLines`, the first tokens of lines. */
export function separateColumns({ paddedLines, underlinedLine }: Layout): void {
  let tableEndOffset = 0;
  for (const lineFirst of paddedLines) {
    if (lineFirst.offset < tableEndOffset) continue;
    const tableEnd = separateTable(lineFirst, lineFirst === underlinedLine);
    if (tableEnd === BOUNDARY) return;
    tableEndOffset = tableEnd.offset;
  }
}
