import { findListMarkerEnd, isDeliberateBreak, isWrappedDecimalPoint } from './lineBreaks';
import { startsSentence } from './sentenceStarts';
import {
  appendSymbol,
  BOUNDARY,
  getWordSet,
  hasClass,
  hasDigits,
  isOneOf,
  markVerbatim,
  type Token,
} from './tokens';
import { WordClass } from './wordClasses';

/** A sentence, a list item or a deliberately broken line: the tokens from `first` up to but excluding `end`. */
export interface Clause {
  first: Token;
  end: Token;
  /** The union of the `WordClass` flags of the tokens, which lets a pass skip the clause. */
  classes: number;
}

function isLinkMarker(token: Token): boolean {
  if (token.shape === 'symbol') return token.isAttached && token.raw === '@';
  if (!hasClass(token, WordClass.Link)) return false;
  if (isOneOf(token, 'WWW HTTP HTTPS')) return token.next.isAttached;
  return token.isAttached && token.previous.raw === '.' && token.previous.isAttached;
}

/** Marks the address around `marker` and returns its last token. */
function markLink(marker: Token): Token {
  let first = marker;
  if (!isOneOf(marker, 'WWW HTTP HTTPS')) {
    while (first.isAttached && first.previous.raw !== ':') first = first.previous;
  }
  let last = marker;
  while (last.next.isAttached) last = last.next;
  while (last !== marker && isOneOf(last, '. , ) ;')) last = last.previous;
  for (let token = first; token !== last.next; token = token.next) {
    markVerbatim(token, 'link');
    if (token !== first) token.gap = '';
  }
  return last;
}

/** The full stop of `REF. AIP` or `NR. 5`. */
function isAbbreviationPoint({ raw, previous, next }: Token): boolean {
  if (raw !== '.' || !hasClass(previous, WordClass.Abbreviated) || next === BOUNDARY) return false;
  if (isOneOf(previous, 'REF APRX APPROX ST MT MR INCL') || isOneOf(next, ': NR NO NUMBER')) return true;
  return hasDigits(next) && !findListMarkerEnd(next);
}

function endsSentence(token: Token): boolean {
  const { previous, next } = token;
  if (token.raw.length > 1) return true;
  if (isWrappedDecimalPoint(token)) return false;
  if (isAbbreviationPoint(token)) return false;
  const isInitial = previous.shape === 'word' && previous.raw.length === 1 && previous.previous.raw === '.';
  if (isInitial && previous.isAttached) return false;
  if (next.shape === 'symbol') return !next.isAttached;
  const isInPageName =
    next.isAttached &&
    (/AD\d$/.test(previous.raw) || (previous.shape === 'number' && previous.previous.raw === 'AD'));
  if (isInPageName) return false;
  return !next.isAttached || (next.shape === 'word' && next.raw.length > 1);
}

/** `OCA(H)`, `720(367)` and `AREA(S)` are written without a space. */
function isSuffixParenthesis({ previous, next }: Token): boolean {
  if (next.next.raw !== ')') return false;
  return next.raw === 'S' || hasDigits(previous) || (previous.raw.length <= 4 && next.raw.length <= 3);
}

/** Sets the space before `token`, which follows or is a punctuation mark. */
function normalizeGap(token: Token): void {
  const { previous, raw } = token;
  if (token.shape === 'symbol') {
    if (raw.length > 2 && (raw[0] === '-' || raw[0] === '=')) token.text = '—';
    if (raw === ',' || raw === ':' || raw === ';' || raw === ')' || raw[0] === '.') token.gap = '';
    else if (raw === '(' && previous.shape !== 'symbol' && !isSuffixParenthesis(token)) token.gap = ' ';
  } else if (previous.raw === '(' || isWrappedDecimalPoint(previous)) {
    token.gap = '';
  } else if (previous.raw === ',' || previous.raw === ':' || previous.raw === ';') {
    if (token.shape === 'word' || previous.previous.shape !== 'number' || !previous.isAttached)
      token.gap = ' ';
  } else if (previous.raw === ')' && token.shape === 'word') {
    token.gap = ' ';
  } else if (isAbbreviationPoint(previous)) {
    token.gap = ' ';
    if (previous.previous.lexeme.form === 'contraction') previous.text = '';
  }
}

/** Returns the depth after the symbol `token`, and omits a parenthesis that only closes the message. */
function trackParenthesis(token: Token, depth: number, markerEnd: Token | undefined): number {
  if (token.raw === '(') return depth + 1;
  if (token.raw !== ')') return depth;
  if (depth > 0) return depth - 1;
  if (token !== markerEnd && (token.next === BOUNDARY || token.lineBreakCount > 0))
    token.gap = token.text = '';
  return 0;
}

/** Splits the tokens into clauses, unwraps lines, tidies the spacing and marks web and mail addresses. */
export function splitClauses(first: Token, wrapColumn: number): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause = { first, end: BOUNDARY, classes: 0 };
  let markerEnd = findListMarkerEnd(first);
  let lineOffset = first.offset;
  let isSentenceEnded = false;
  let parenthesisDepth = 0;
  let last = first;
  for (let token = first; token !== BOUNDARY; token = token.next) {
    const { previous } = token;
    if (
      token.shape === 'symbol' ||
      (previous.shape === 'symbol' && previous.raw !== '-' && previous.raw !== '/')
    )
      normalizeGap(token);
    let startsClause = isSentenceEnded;
    if (isSentenceEnded || previous === markerEnd) token.gap = ' ';
    if (token.lineBreakCount > 0 && token !== first) {
      if (previous !== markerEnd && isDeliberateBreak(token, lineOffset, wrapColumn)) {
        token.gap = '\n';
        startsClause = true;
      }
      lineOffset = token.offset;
    } else if (previous.raw === ':' && token.raw === '1' && findListMarkerEnd(token)) {
      startsClause = true;
    }
    const canStart = token.lexeme.sentenceStartRule !== false && !startsClause && previous !== markerEnd;
    if (canStart && startsSentence(token)) {
      token.gap = '\n';
      startsClause = true;
    }
    if (startsClause) {
      clause.end = token;
      clauses.push(clause);
      clause = { first: token, end: BOUNDARY, classes: 0 };
      markerEnd = findListMarkerEnd(token);
    }
    clause.classes |= token.classes;
    if ((token.classes & WordClass.Link || token.raw === '@') && isLinkMarker(token)) token = markLink(token);
    if (token.shape === 'symbol') parenthesisDepth = trackParenthesis(token, parenthesisDepth, markerEnd);
    last = token;
    isSentenceEnded =
      token.shape === 'symbol' && token.raw[0] === '.' && token !== markerEnd && endsSentence(token);
    if (isSentenceEnded) token.text = '.';
    if (isSentenceEnded && previous.raw === '.') token.gap = token.text = '';
  }
  if (first !== BOUNDARY) {
    first.gap = '';
    if (parenthesisDepth > 0) appendSymbol(last, parenthesisDepth > 1 ? '))' : ')');
    clauses.push(clause);
  }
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
