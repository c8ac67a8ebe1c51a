import { isFinalWord, startsSentence } from './sentenceStarts';
import { appendSymbol, BOUNDARY, hasClass, hasDigits, isOneOf, markVerbatim, type Token } from './tokens';
import { WordClass } from './wordClasses';

/** A sentence, a list item or a deliberately broken line: the tokens from `first` up to but excluding `end`. */
export interface Clause {
  first: Token;
  end: Token;
  /** The union of the `WordClass` flags of the tokens, which lets a pass skip the clause. */
  classes: number;
}

/** Offices wrap text at 55 to 69 columns, so a line that had room for the next word was broken on purpose. */
const MIN_WRAP_COLUMN = 46;
const MAX_WRAP_COLUMN = 62;
/** The `E) ` before the first line is not part of the body. */
const ITEM_MARKER_WIDTH = 4;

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

/** Returns the last token of the list marker (`-`, `1.`, `2)`, `A)`, `(3)`) that starts at `token`. */
function findListMarkerEnd(token: Token): Token | undefined {
  if (token.raw.length > 2) return undefined;
  if (token.raw === '-' || token.raw === '*') return token;
  const label = token.raw === '(' ? token.next : token;
  const isLabel = label.shape === 'number' ? label.raw.length <= 2 : label.raw.length === 1;
  if (!isLabel || label.shape === 'symbol' || !label.next.isAttached) return undefined;
  const isMarker = label.next.raw === ')' || (label.next.raw === '.' && label === token);
  return isMarker && label.next.next !== BOUNDARY ? label.next : undefined;
}

function isLabelLine(token: Token): boolean {
  const { next } = token;
  if (token.shape !== 'word' || hasClass(token, WordClass.Function)) return false;
  return next.raw === ':' || hasClass(token, WordClass.Reference);
}

/** A line break can fall after the decimal point of a coordinate. */
function isWrappedDecimalPoint({ raw, previous, next }: Token): boolean {
  return (
    raw === '.' && previous.shape === 'number' && previous.raw.length >= 6 && /^\d{1,3}[NSEW]$/.test(next.raw)
  );
}

/** Whether a line ends with a time range and the next one starts with a subject, or the reverse. */
function isScheduleEdge(token: Token): boolean {
  const { previous } = token;
  if (hasClass(token, WordClass.Month | WordClass.Weekday))
    return (
      previous.lexeme.form === 'word' &&
      previous.raw.endsWith('ED') &&
      previous.raw !== 'DATED' &&
      !hasClass(previous, WordClass.Closed)
    );
  const endsRange =
    previous.shape === 'number' &&
    previous.raw.length === 4 &&
    isOneOf(previous.previous, '- /') &&
    previous.previous.previous.raw.length === 4;
  return (
    endsRange &&
    token.shape === 'word' &&
    !hasClass(token, WordClass.Function) &&
    !isOneOf(token, 'UTC LT LMT LOCAL LCL HR HRS DATED')
  );
}

/** Whether `token` opens a row of a table of declared distances, such as `14 2444 2589`. */
function startsDistanceRow(token: Token): boolean {
  const { previous, next } = token;
  const isAfterRow = previous.raw === 'LDA' || previous.raw === ')' || /^\d{3,5}M?$/.test(previous.raw);
  if (!isAfterRow || !/^(?:0[1-9]|[12]\d|3[0-6])[LRC]?$/.test(token.raw)) return false;
  const value = next.raw === '(' ? next.next.next.next : next;
  return (
    /^\d{3,5}M?$/.test(value.raw) && !value.isAttached && (hasDigits(value.next) || value.next.raw === '(')
  );
}

function endsStatement(token: Token): boolean {
  const { form } = token.lexeme;
  if (form === 'name' || form === 'unlisted' || token.raw === "'") return false;
  return isFinalWord(token);
}

function isDeliberateBreak(token: Token, lineOffset: number, wrapColumn: number): boolean {
  const { previous } = token;
  if (isWrappedDecimalPoint(previous)) return false;
  if (previous.raw === ':' && token.raw === '/') return false;
  if (token.lineBreakCount > 1 || isOneOf(previous, '. : ...')) return true;
  if (previous.raw === 'FLW' && previous.previous.raw === 'AS') return true;
  const isOpen = hasClass(
    previous,
    WordClass.Function | WordClass.Determiner | WordClass.RunwayLabel | WordClass.TaxiwayLabel,
  );
  if (isOpen || isOneOf(previous, '- / (') || hasClass(token.next, WordClass.Closed)) return false;
  if (token.raw === '-') return !hasDigits(token.next);
  if (previous.raw.startsWith('FL') && previous.shape === 'code' && token.lexeme.form === 'unlisted')
    return true;
  if (hasDigits(token) ? startsDistanceRow(token) : isScheduleEdge(token)) return true;
  if (token.shape === 'number' && findListMarkerEnd(token)) return token.next.next.lineBreakCount === 0;
  const isParagraphNumber =
    token.shape === 'number' && /^\d\.\d\d?$/.test(token.raw) && token.next.lexeme.form === 'word';
  if (isParagraphNumber && !isOneOf(previous, 'AD ENR GEN ITEM PARA SECTION')) return true;
  if (
    isOneOf(previous, 'STRONGLY TWO TEMPORARY FLIGHT UNMANNED FURTHER INSTR INSTRUMENT LATERAL VERTICAL') ||
    (token.raw === 'NR' && token.next.raw !== ':')
  )
    return false;
  const width = previous.offset + previous.raw.length - lineOffset + token.raw.length;
  if (isLabelLine(token)) {
    const continuesWrappedLine = width >= MAX_WRAP_COLUMN && token.next.next.lineBreakCount > 0;
    return !continuesWrappedLine;
  }
  const opensSentence = hasClass(token, WordClass.Determiner) && previous.shape !== 'word';
  const isConnective = hasClass(token, WordClass.Function) && !opensSentence;
  const isContinuation =
    token.shape === 'symbol' ||
    (hasClass(token, WordClass.Direction) && token.next.raw === 'OF') ||
    isConnective ||
    hasClass(token, WordClass.Closed) ||
    isOneOf(token, 'REQUIRED TAKING U/S ADJUSTED ADVISED ADZ FACILITY THROUGH DATED INSTEAD') ||
    isOneOf(previous, 'DISTANCE RESULT');
  // A single word on a line is what a second wrapping left of the line before.
  const isOrphan =
    previous.lineBreakCount === 1 &&
    previous.gap === ' ' &&
    previous.lexeme.form === 'word' &&
    token.lexeme.form === 'word';
  const hadRoom =
    width < MIN_WRAP_COLUMN
      ? !isOrphan
      : width < wrapColumn && endsStatement(previous) && token.shape !== 'code';
  return hadRoom && previous.raw !== ',' && !isContinuation && token.next.lineBreakCount < 2;
}

/** The full stop of `REF. AIP` or `NR. 5`. */
function isAbbreviationPoint({ raw, previous, next }: Token): boolean {
  if (raw !== '.' || !hasClass(previous, WordClass.Abbreviated) || next === BOUNDARY) return false;
  if (isOneOf(previous, 'REF APRX APPROX ST MT MR INCL') || isOneOf(next, ': NR NO')) return true;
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

/** Returns a column that every wrapped line of `text` would reach with the next word. */
export function findWrapColumn(text: string): number {
  let longest = 0;
  for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start))
    longest = Math.max(longest, end - start);
  return Math.min(longest, MAX_WRAP_COLUMN) - ITEM_MARKER_WIDTH;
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
    if (!startsClause && token.shape === 'word' && previous !== markerEnd && startsSentence(token)) {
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
  return findToken(first, end, (token) => isOneOf(token, words)) !== undefined;
}
