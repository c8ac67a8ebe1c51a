import { WordClass } from '../lexicon/wordClasses';
import { appendSymbol, BOUNDARY, getWordSet, type Token } from '../tokens';
import { removeRuledLine, separateColumns } from './columns';
import { joinCutWord } from './cutWords';
import { endsSentence } from './fullStops';
import { startsInlineItem } from './inlineItems';
import { classifyLineBreak, type Layout } from './lineBreaks';
import { continuesLine, getEndOffset, isParagraphNumber, isScheduleRow } from './lineShapes';
import { isLinkMarker, isRoutePoint, markLink } from './links';
import { findListMarkerEnd, isOrderedMarker, recordMarker } from './listMarkers';
import { startsNextField, startsSentence, startsSentenceOnLine } from './sentenceStarts';
import { omitEnclosingDashes, tidyGapAfterSymbol, tidySymbol, trackParenthesis } from './spacing';

/** A sentence, a list item or a deliberately broken line: the tokens from `first` up to but excluding `end`. */
export interface Clause {
  first: Token;
  end: Token;
  /** The union of the `WordClass` flags of the tokens, which lets a pass skip the clause. */
  classes: number;
}

/** Only a full line is cut inside a word. */
const MIN_CUT_LINE_WIDTH = 61;

/** The progress of `splitClauses` through a notice. */
interface SplitState extends Layout {
  /** The last token of the list marker that opens the current clause. */
  markerEnd: Token | undefined;
  /** Whether the line has had a colon or an ordered list marker, so that a word can open the next field or item. */
  hasFieldOrList: boolean;
  isSentenceEnded: boolean;
}

/** Returns the clause that starts at `first`, and records its list marker in `state`. */
function openClause(first: Token, state: SplitState): Clause {
  state.markerEnd = findListMarkerEnd(first);
  state.isSentenceEnded = false;
  if (first.gap === '\n') state.hasFieldOrList = false;
  if (state.markerEnd && isOrderedMarker(first)) {
    recordMarker(first, state.listOrdinals);
    state.hasFieldOrList = true;
  } else if (state.markerEnd) {
    state.lastBullet = first;
    first.text = '-';
    omitEnclosingDashes(first);
  }
  return { first, end: BOUNDARY, classes: 0 };
}

function startsUnpunctuatedClause(token: Token, state: SplitState): boolean {
  if (token.lexeme.sentenceStartRule !== false && startsSentence(token)) return true;
  return state.hasFieldOrList && token.next.raw === ':' && token.shape === 'word' && startsNextField(token);
}

/** A summary ends a condition at a line break, and half of `CLSD TO ACFT ...` or `EXC ...` misleads. */
function hasCondition(clauseClasses: number): boolean {
  const closedToTraffic = WordClass.Closed | WordClass.Traffic;
  return (clauseClasses & WordClass.Exception) !== 0 || (clauseClasses & closedToTraffic) === closedToTraffic;
}

/** Handles the line break before `token` and returns whether it starts a clause. */
function readLineBreak(token: Token, clauseClasses: number, state: SplitState): boolean {
  const lineBreak = state.isSentenceEnded ? 'deliberate' : classifyLineBreak(token, clauseClasses, state);
  if (
    lineBreak === 'deliberate' ||
    (token.shape === 'word' && (startsSentenceOnLine(token) || startsUnpunctuatedClause(token, state)))
  ) {
    state.rowFirst = token;
    return true;
  }
  if (lineBreak === 'uncertain' && (!hasCondition(clauseClasses) || isScheduleRow(state.rowFirst)))
    token.gap = '\n';
  return false;
}

/** Sets the space before `token`, which is or follows a mark or a line break, and returns whether it starts a clause. */
function separateToken(token: Token, clauseClasses: number, state: SplitState): boolean {
  const { previous, shape, raw } = token;
  const { isSentenceEnded } = state;
  if (shape === 'symbol') tidySymbol(token);
  else if (previous.shape === 'symbol' && !isSentenceEnded) tidyGapAfterSymbol(token);
  if (previous.shape === 'boundary') return false;
  let isNewLine = false;
  // A mark that was omitted must not leave an empty line.
  if (token.text === '' || previous === state.markerEnd) {
    if (token.lineBreakCount > 0) state.lineFirst = token;
    if (token.text === '') return false;
    token.gap = previous === state.lastBullet && !previous.text ? '' : ' ';
  } else if (token.lineBreakCount > 0) {
    isNewLine = readLineBreak(token, clauseClasses, state);
    state.lineFirst = token;
  } else {
    const mayBeMarker =
      shape === 'symbol' ? raw === '-' || raw === '(' : raw.length <= 2 && token.next.shape === 'symbol';
    isNewLine =
      (mayBeMarker && startsInlineItem(token, isSentenceEnded, state)) ||
      (isSentenceEnded && isParagraphNumber(token)) ||
      (shape === 'word' && !isSentenceEnded && startsUnpunctuatedClause(token, state));
  }
  if (isNewLine) token.gap = '\n';
  else if (isSentenceEnded) token.gap = ' ';
  return isNewLine || isSentenceEnded;
}

/** Updates `state` for the punctuation mark `token`. */
function readSymbol(token: Token, state: SplitState): void {
  const { raw } = token;
  const isInMarker = state.markerEnd !== undefined && token.offset <= state.markerEnd.offset;
  if (raw[0] === '.' && !isInMarker && endsSentence(token)) {
    state.isSentenceEnded = true;
    if (raw.length > 1 || token.next.lineBreakCount === 0) state.isProse = true;
    if (continuesLine(token.next) && !token.next.isAttached) state.flowedLine = state.lineFirst;
    if (token.text) token.text = token.previous.raw === 'READ' ? ':' : '.';
    return;
  }
  if (raw === ':') state.hasFieldOrList = true;
  else if (raw === '(' || raw === ')')
    state.parenthesisDepth = trackParenthesis(token, state.parenthesisDepth, state.markerEnd);
}

function recordPaddedLine({ paddedLines, lineFirst }: SplitState): void {
  if (paddedLines[paddedLines.length - 1] !== lineFirst) paddedLines.push(lineFirst);
}

/** Closes the `depth` parentheses that are open at the end of the notice, if its last clause at `first` has any. */
function closeParentheses(first: Token, depth: number): void {
  if (!containsWord(first, '(')) return;
  let last = first;
  while (last.next !== BOUNDARY) last = last.next;
  appendSymbol(last, depth > 1 ? '))' : ')');
}

function createState(first: Token, wrapColumn: number): SplitState {
  return {
    lineFirst: first,
    rowFirst: first,
    wrapColumn,
    parenthesisDepth: 0,
    listOrdinals: {},
    lastBullet: undefined,
    paddedLines: [],
    underlinedLine: undefined,
    hasUnpunctuatedBreak: false,
    isProse: false,
    flowedLine: undefined,
    hasFieldOrList: false,
    markerEnd: undefined,
    isSentenceEnded: false,
  };
}

/** Joins `token` to the word before it if the line break between them cut a word, and returns whether it did. */
function repairCutLine(token: Token, state: SplitState): boolean {
  if (token.offset - state.lineFirst.offset < MIN_CUT_LINE_WIDTH || !joinCutWord(token)) return false;
  if (token.next.lineBreakCount === 0) state.lineFirst = token.previous;
  return true;
}

/** Whether the word `token`, which follows another on its line, starts a clause. Puts it on a new line if so. */
function separateWord(token: Token, state: SplitState): boolean {
  const { raw, next } = token;
  const mayBeMarker = state.hasFieldOrList && raw.length <= 2 && next.shape === 'symbol';
  const isNewLine =
    (mayBeMarker && startsInlineItem(token, false, state)) || startsUnpunctuatedClause(token, state);
  if (isNewLine) token.gap = '\n';
  return isNewLine;
}

/** Splits the tokens into clauses, unwraps lines, tidies the spacing and marks web and mail addresses. */
export function splitClauses(first: Token, wrapColumn: number): Clause[] {
  // Hermes reads a local much faster than an import or a property.
  const boundary = BOUNDARY;
  const linkClass = WordClass.Link;
  if (first === boundary) return [];
  const state = createState(first, wrapColumn);
  let clause = openClause(first, state);
  const clauses = [clause];
  let { hasFieldOrList } = state;
  let clauseClasses = 0;
  let nextOffset = first.offset;
  let isAfterMark = false;
  for (let token = first; token !== boundary; token = token.next) {
    const { classes, raw, offset, lineBreakCount } = token;
    if (offset > nextOffset && lineBreakCount === 0) recordPaddedLine(state);
    nextOffset = offset + raw.length + 1;
    // Most tokens are running text, or the `/` and `-` that join it, and skip the calls.
    const isMark: boolean =
      token.shape === 'symbol' &&
      (isAfterMark || (raw !== '/' && raw !== '-') || !token.isAttached || token === state.markerEnd);
    let startsClause = false;
    if (isMark || isAfterMark || lineBreakCount > 0) {
      if (isMark && raw.length > 1 && token !== first && removeRuledLine(token, state)) {
        token = token.previous;
        continue;
      }
      if (!isMark && !isAfterMark && repairCutLine(token, state)) {
        clauseClasses |= token.previous.classes;
        continue;
      }
      startsClause = separateToken(token, clauseClasses, state);
    } else if (
      token.lexeme.sentenceStartRule !== false ||
      (hasFieldOrList && token.next.shape === 'symbol' && (raw.length <= 2 || token.next.raw === ':'))
    ) {
      startsClause = token !== first && separateWord(token, state);
    } else if ((classes & linkClass) === 0) {
      clauseClasses |= classes;
      continue;
    }
    if (startsClause) {
      clause.end = token;
      clause.classes = clauseClasses;
      clauseClasses = 0;
      clause = openClause(token, state);
      clauses.push(clause);
    }
    clauseClasses |= classes;
    isAfterMark = isMark;
    const mayBeLink = classes & linkClass || (isMark && raw === '@');
    if (
      mayBeLink ? isLinkMarker(token) : raw === '.' && token.previous.shape === 'code' && isRoutePoint(token)
    ) {
      token = markLink(token);
      nextOffset = getEndOffset(token) + 1;
    } else if (isMark && raw !== ',' && raw !== '-') {
      readSymbol(token, state);
    }
    hasFieldOrList = state.hasFieldOrList;
  }
  clause.classes = clauseClasses;
  if (state.paddedLines.length > 0) separateColumns(state);
  first.gap = '';
  if (state.parenthesisDepth > 0) closeParentheses(clause.first, state.parenthesisDepth);
  return clauses;
}

/** Returns the first token of `clause` after its list marker. */
export function skipListMarker({ first, end }: Clause): Token {
  const markerEnd =
    findListMarkerEnd(first) ?? (isParagraphNumber(first) && first.next.raw !== '.' ? first : undefined);
  return markerEnd && markerEnd !== end && first.next !== end ? markerEnd.next : first;
}

/** Returns the first token from `first` up to but excluding `end` that satisfies `predicate`. */
export function findToken(first: Token, end: Token, predicate: (token: Token) => boolean): Token | undefined {
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (predicate(token)) return token;
  }
  return undefined;
}

/** Returns the first token from `first` up to but excluding `end` that is one of `words`; see `isOneOf`. */
export function findWord(first: Token, words: string, end = BOUNDARY): Token | undefined {
  const wordSet = getWordSet(words);
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'number' && token.shape !== 'code' && wordSet.has(token.raw)) return token;
  }
  return undefined;
}

export function containsWord(first: Token, words: string, end = BOUNDARY): boolean {
  return findWord(first, words, end) !== undefined;
}
