import { endsSentence } from './fullStops';
import { isDeliberateBreak, type Layout, startsInlineItem } from './lineBreaks';
import { isLinkMarker, markLink } from './links';
import { findListMarkerEnd, isOrderedMarker, recordMarker } from './listMarkers';
import { startsSentence } from './sentenceStarts';
import { normalizeGap, trackParenthesis } from './spacing';
import { appendSymbol, BOUNDARY, getWordSet, hasDigits, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** A sentence, a list item or a deliberately broken line: the tokens from `first` up to but excluding `end`. */
export interface Clause {
  first: Token;
  end: Token;
  /** The union of the `WordClass` flags of the tokens, which lets a pass skip the clause. */
  classes: number;
}

/** Returns the end of the list marker that opens the clause at `first`, and records the marker in `layout`. */
function readListMarker(first: Token, layout: Layout): Token | undefined {
  const markerEnd = findListMarkerEnd(first);
  if (!markerEnd) return undefined;
  if (isOrderedMarker(first)) {
    recordMarker(first, layout.listOrdinals);
  } else {
    layout.hasBullets = true;
    first.text = '-';
  }
  return markerEnd;
}

/** Splits the tokens into clauses, unwraps lines, tidies the spacing and marks web and mail addresses. */
export function splitClauses(first: Token, wrapColumn: number): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause = { first, end: BOUNDARY, classes: 0 };
  const layout: Layout = {
    lineFirst: first,
    rowFirst: first,
    wrapColumn,
    parenthesisDepth: 0,
    listOrdinals: {},
    hasBullets: false,
  };
  let markerEnd = readListMarker(first, layout);
  let isSentenceEnded = false;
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
      if (previous !== markerEnd && (isSentenceEnded || isDeliberateBreak(token, layout))) {
        layout.rowFirst = token;
        token.gap = '\n';
        startsClause = true;
      }
      layout.lineFirst = token;
    } else if (
      token.raw.length <= 2 &&
      previous !== markerEnd &&
      startsInlineItem(token, isSentenceEnded, layout)
    ) {
      token.gap = '\n';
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
      markerEnd = readListMarker(token, layout);
    }
    clause.classes |= token.classes;
    if ((token.classes & WordClass.Link || token.raw === '@') && isLinkMarker(token)) token = markLink(token);
    if (token.shape === 'symbol')
      layout.parenthesisDepth = trackParenthesis(token, layout.parenthesisDepth, markerEnd);
    last = token;
    isSentenceEnded =
      token.shape === 'symbol' && token.raw[0] === '.' && token !== markerEnd && endsSentence(token);
    if (isSentenceEnded) token.text = '.';
    if (isSentenceEnded && previous.raw === '.') token.gap = token.text = '';
  }
  if (first !== BOUNDARY) {
    first.gap = '';
    if (layout.parenthesisDepth > 0) appendSymbol(last, layout.parenthesisDepth > 1 ? '))' : ')');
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
