import { endsSentence } from './fullStops';
import { isDeliberateBreak, type Layout, startsInlineItem } from './lineBreaks';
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

/** Whether `token` starts a line of the plain text. */
function startsLine(token: Token, state: SplitState): boolean {
  const { isSentenceEnded } = state;
  // A mark that was omitted must not leave an empty line.
  if (token.text === '') return false;
  const { shape, raw } = token;
  const mayBeMarker =
    shape === 'symbol' ? raw === '-' || raw === '(' : raw.length <= 2 && token.next.shape === 'symbol';
  if (token.lineBreakCount > 0) {
    if (isSentenceEnded || isDeliberateBreak(token, state)) return true;
  } else if (mayBeMarker && startsInlineItem(token, isSentenceEnded, state)) {
    return true;
  }
  if (isSentenceEnded || shape !== 'word') return false;
  return startsSentence(token) || (state.hasFieldOrList && startsNextField(token));
}

/** Sets the space before `token` and returns whether the token starts a clause. */
function separateToken(token: Token, state: SplitState): boolean {
  const { previous } = token;
  if (token.shape === 'symbol') tidySymbol(token);
  else if (previous.shape === 'symbol') tidyGapAfterSymbol(token);
  if (previous === BOUNDARY) return false;
  const isNewLine = previous !== state.markerEnd && startsLine(token, state);
  if (token.lineBreakCount > 0) {
    state.lineFirst = token;
    if (isNewLine) state.rowFirst = token;
  }
  if (isNewLine) token.gap = '\n';
  else if (token.text && (state.isSentenceEnded || previous === state.markerEnd)) token.gap = ' ';
  return isNewLine || (state.isSentenceEnded && token.text !== '');
}

/** Updates `state` for the punctuation mark `token`. */
function readSymbol(token: Token, state: SplitState): void {
  const { raw } = token;
  const isInMarker = state.markerEnd !== undefined && token.offset <= state.markerEnd.offset;
  if (raw[0] === '.' && !isInMarker && endsSentence(token)) {
    state.isSentenceEnded = true;
    if (token.text) token.text = token.previous.raw === 'READ' ? ':' : '.';
    return;
  }
  if (raw === ':') state.hasFieldOrList = true;
  else if (raw === '(' || raw === ')')
    state.parenthesisDepth = trackParenthesis(token, state.parenthesisDepth, state.markerEnd);
}

/** Splits the tokens into clauses, unwraps lines, tidies the spacing and marks web and mail addresses. */
export function splitClauses(first: Token, wrapColumn: number): Clause[] {
  if (first === BOUNDARY) return [];
  const state: SplitState = {
    lineFirst: first,
    rowFirst: first,
    wrapColumn,
    parenthesisDepth: 0,
    listOrdinals: {},
    hasBullets: false,
    hasFieldOrList: false,
    markerEnd: undefined,
    isSentenceEnded: false,
  };
  let clause = openClause(first, state);
  const clauses = [clause];
  let last = first;
  let isAfterMark = false;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { shape, classes, raw } = token;
    // Most tokens are running text, or the `/` and `-` that join it, and skip the calls.
    const isMark: boolean =
      shape === 'symbol' &&
      (isAfterMark || !token.isAttached || (raw !== '/' && raw !== '-') || token === state.markerEnd);
    const mayStartClause =
      isMark ||
      isAfterMark ||
      token.lineBreakCount > 0 ||
      token.lexeme.sentenceStartRule !== false ||
      (state.hasFieldOrList && token.next.shape === 'symbol');
    if (mayStartClause && separateToken(token, state)) {
      clause.end = token;
      clause = openClause(token, state);
      clauses.push(clause);
    }
    clause.classes |= classes;
    isAfterMark = isMark;
    if ((classes & WordClass.Link || (isMark && raw === '@')) && isLinkMarker(token)) token = markLink(token);
    else if (isMark) readSymbol(token, state);
    last = token;
  }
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
