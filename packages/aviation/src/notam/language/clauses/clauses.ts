import { separateColumns } from './columns';
import { joinCutWord } from './cutWords';
import { endsSentence } from './fullStops';
import { classifyLineBreak, type Layout, startsInlineItem } from './lineBreaks';
import { getEndOffset, isScheduleRow } from './lineShapes';
import { isLinkMarker, markLink } from './links';
import { findListMarkerEnd, isOrderedMarker, recordMarker } from './listMarkers';
import { startsNextField, startsSentence } from './sentenceStarts';
import { tidyGapAfterSymbol, tidySymbol, trackParenthesis } from './spacing';
import { appendSymbol, BOUNDARY, getWordSet, hasDigits, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';

/** A sentence, a list item or a deliberately broken line: the tokens from `first` up to but excluding `end`. */
export interface Clause {
  first: Token;
  end: Token;
  /** The union of the `WordClass` flags of the tokens, which lets a pass skip the clause. */
  classes: number;
}

/** Only a full line is cut inside a word. */
const MIN_CUT_LINE_WIDTH = 55;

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
    state.hasBullets = true;
    first.text = '-';
  }
  return { first, end: BOUNDARY, classes: 0 };
}

function startsUnpunctuatedClause(token: Token, state: SplitState): boolean {
  if (token.shape !== 'word') return false;
  if (token.lexeme.sentenceStartRule !== false && startsSentence(token)) return true;
  return state.hasFieldOrList && token.next.raw === ':' && startsNextField(token);
}

/** A summary ends a condition at a line break, and half of `CLSD TO ACFT ...` or `EXC ...` misleads. */
function hasCondition(clauseClasses: number): boolean {
  const closedToTraffic = WordClass.Closed | WordClass.Traffic;
  return (clauseClasses & WordClass.Exception) !== 0 || (clauseClasses & closedToTraffic) === closedToTraffic;
}

/** Handles the line break before `token` and returns whether it starts a clause. */
function readLineBreak(token: Token, clauseClasses: number, state: SplitState): boolean {
  const lineBreak = state.isSentenceEnded ? 'deliberate' : classifyLineBreak(token, state);
  if (lineBreak === 'deliberate' || startsUnpunctuatedClause(token, state)) {
    state.rowFirst = token;
    return true;
  }
  if (lineBreak === 'uncertain' && (!hasCondition(clauseClasses) || isScheduleRow(state.rowFirst)))
    token.gap = '\n';
  return false;
}

/** Whether a line of the plain text starts at `token`, which is in the middle of a source line. */
function startsInlineClause(token: Token, state: SplitState): boolean {
  const { shape, raw } = token;
  const mayBeMarker =
    shape === 'symbol' ? raw === '-' || raw === '(' : raw.length <= 2 && token.next.shape === 'symbol';
  if (mayBeMarker && startsInlineItem(token, state.isSentenceEnded, state)) return true;
  return shape === 'word' && !state.isSentenceEnded && startsUnpunctuatedClause(token, state);
}

/** Sets the space before `token` and returns whether the token starts a clause. */
function separateToken(token: Token, clauseClasses: number, state: SplitState): boolean {
  const { previous, lineBreakCount } = token;
  if (token.shape === 'symbol') tidySymbol(token);
  else if (previous.shape === 'symbol') tidyGapAfterSymbol(token);
  if (previous === BOUNDARY) return false;
  // A mark that was omitted must not leave an empty line.
  const isOmitted = token.text === '';
  const followsMarker = previous === state.markerEnd;
  const isNewLine =
    !isOmitted &&
    !followsMarker &&
    (lineBreakCount > 0 ? readLineBreak(token, clauseClasses, state) : startsInlineClause(token, state));
  if (lineBreakCount > 0) state.lineFirst = token;
  if (isNewLine) token.gap = '\n';
  else if (!isOmitted && (state.isSentenceEnded || followsMarker)) token.gap = ' ';
  return isNewLine || (state.isSentenceEnded && !isOmitted);
}

/** Updates `state` for the punctuation mark `token`. */
function readSymbol(token: Token, state: SplitState): void {
  const { raw } = token;
  const isInMarker = state.markerEnd !== undefined && token.offset <= state.markerEnd.offset;
  if (raw[0] === '.' && !isInMarker && endsSentence(token)) {
    state.isSentenceEnded = true;
    if (raw.length > 1 || token.next.lineBreakCount === 0) state.isProse = true;
    if (token.text) token.text = token.previous.raw === 'READ' ? ':' : '.';
    return;
  }
  if (raw === ':') state.hasFieldOrList = true;
  else if (raw === '(' || raw === ')')
    state.parenthesisDepth = trackParenthesis(token, state.parenthesisDepth, state.markerEnd);
}

function createState(first: Token, wrapColumn: number): SplitState {
  return {
    lineFirst: first,
    rowFirst: first,
    wrapColumn,
    parenthesisDepth: 0,
    listOrdinals: {},
    hasBullets: false,
    hasUnpunctuatedBreak: false,
    isProse: false,
    hasFieldOrList: false,
    markerEnd: undefined,
    isSentenceEnded: false,
  };
}

/** Splits the tokens into clauses, unwraps lines, tidies the spacing and marks web and mail addresses. */
export function splitClauses(first: Token, wrapColumn: number): Clause[] {
  // Hermes reads a local much faster than an import.
  const boundary = BOUNDARY;
  const linkClass = WordClass.Link;
  if (first === boundary) return [];
  const state = createState(first, wrapColumn);
  let clause = openClause(first, state);
  const clauses = [clause];
  let clauseClasses = 0;
  let last = first;
  let nextOffset = first.offset;
  let isAfterMark = false;
  let paddedLines: Set<Token> | undefined;
  for (let token = first; token !== boundary; token = token.next) {
    const { classes, raw, offset, lineBreakCount } = token;
    const isPadded = offset > nextOffset;
    nextOffset = offset + raw.length + 1;
    if (lineBreakCount === 0) {
      if (isPadded) (paddedLines ??= new Set()).add(state.lineFirst);
    } else if (!isAfterMark && offset - state.lineFirst.offset >= MIN_CUT_LINE_WIDTH && joinCutWord(token)) {
      clauseClasses |= last.classes;
      if (token.next.lineBreakCount === 0) state.lineFirst = last;
      continue;
    }
    // Most tokens are running text, or the `/` and `-` that join it, and skip the calls.
    const isMark: boolean =
      token.shape === 'symbol' &&
      (isAfterMark || !token.isAttached || (raw !== '/' && raw !== '-') || token === state.markerEnd);
    const mayStartClause =
      isMark ||
      isAfterMark ||
      lineBreakCount > 0 ||
      token.lexeme.sentenceStartRule !== false ||
      (state.hasFieldOrList && token.next.shape === 'symbol');
    if (mayStartClause && separateToken(token, clauseClasses, state)) {
      clause.end = token;
      clause.classes = clauseClasses;
      clauseClasses = 0;
      clause = openClause(token, state);
      clauses.push(clause);
    }
    clauseClasses |= classes;
    isAfterMark = isMark;
    if ((classes & linkClass || (isMark && raw === '@')) && isLinkMarker(token)) {
      token = markLink(token);
      nextOffset = getEndOffset(token) + 1;
    } else if (isMark && raw !== ',') {
      readSymbol(token, state);
    }
    last = token;
  }
  clause.classes = clauseClasses;
  paddedLines?.forEach(separateColumns);
  first.gap = '';
  if (state.parenthesisDepth > 0) appendSymbol(last, state.parenthesisDepth > 1 ? '))' : ')');
  return clauses;
}

/** Returns the first token of `clause` after its list marker. */
export function skipListMarker({ first, end }: Clause): Token {
  const markerEnd = findListMarkerEnd(first);
  return markerEnd && markerEnd !== end && first.next !== end ? markerEnd.next : first;
}

/** Returns the first token from `first` up to but excluding `end` that satisfies `predicate`. */
export function findToken(first: Token, end: Token, predicate: (token: Token) => boolean): Token | undefined {
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (predicate(token)) return token;
  }
  return undefined;
}

/** Whether a token from `first` up to but excluding `end` is one of `words`; see `isOneOf`. */
export function containsWord(first: Token, words: string, end = BOUNDARY): boolean {
  const wordSet = getWordSet(words);
  return findToken(first, end, (token) => !hasDigits(token) && wordSet.has(token.raw)) !== undefined;
}
