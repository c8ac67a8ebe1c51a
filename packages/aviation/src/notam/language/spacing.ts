import { isAbbreviationPoint, isWrappedDecimalPoint } from './fullStops';
import { BOUNDARY, hasDigits, type Token } from './tokens';

/** `OCA(H)`, `720(367)` and `AREA(S)` are written without a space. */
function isSuffixParenthesis({ previous, next }: Token): boolean {
  if (next.next.raw !== ')') return false;
  return next.raw === 'S' || hasDigits(previous) || (previous.raw.length <= 4 && next.raw.length <= 3);
}

/** Sets the space before `token`, which follows or is a punctuation mark. */
export function normalizeGap(token: Token): void {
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
export function trackParenthesis(token: Token, depth: number, markerEnd: Token | undefined): number {
  if (token.raw === '(') return depth + 1;
  if (token.raw !== ')') return depth;
  if (depth > 0) return depth - 1;
  if (token !== markerEnd && (token.next === BOUNDARY || token.lineBreakCount > 0))
    token.gap = token.text = '';
  return 0;
}
