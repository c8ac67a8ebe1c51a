import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { endsInitialism, isAbbreviationPoint, isLetterDelimiter, isSplitNumberPoint } from './fullStops';
import { continuesLine, findOnLine, linkTokens } from './lineShapes';
import { findListMarkerEnd } from './listMarkers';

/** After a longer word, a hyphen at the end of a line is more often a dash. */
const MAX_STEM_LENGTH = 5;
const MAX_QUOTED_TOKENS = 12;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** `OCA(H)`, `720(367)` and `AREA(S)` are written without a space. */
function isSuffixParenthesis({ previous, next }: Token): boolean {
  if (next.next.raw !== ')') return false;
  if (next.raw === 'S' || next.raw === 'H' || hasDigits(previous)) return true;
  const { form } = previous.lexeme;
  return form !== 'word' && form !== 'contraction' && previous.raw.length <= 4 && next.raw.length <= 3;
}

/** The `S` of `AREA(S)`. */
function isPluralSuffix({ raw, previous, next }: Token): boolean {
  const { form } = previous.previous.lexeme;
  return (
    raw === 'S' && previous.isAttached && next.raw === ')' && (form === 'word' || form === 'contraction')
  );
}

function omit(token: Token): void {
  token.gap = token.text = '';
}

/** Returns the mark that closes the quotation that `mark` opens, which is the next one with its spelling. */
function findClosingMark(mark: Token): Token | undefined {
  let end = mark.next;
  if (end.shape !== 'word' || !end.isAttached) return undefined;
  for (let count = 0; count < MAX_QUOTED_TOKENS && end.raw !== mark.raw && end.raw !== '.'; count++)
    end = end.next;
  return end.raw === mark.raw && end.isAttached ? end : undefined;
}

/** Restores the quotation marks of `?QUOT?`, `?TEXT?` or `,,TEXT,,` at `mark`, and returns whether it did. */
function restoreQuotationMarks(mark: Token): boolean {
  const end = findClosingMark(mark);
  if (!end) return false;
  if (mark.raw === ',') {
    if (end.next.raw !== ',') return false;
    [mark.previous, end.next].forEach(omit);
    mark.gap = ' ';
  } else if (mark.next.raw === 'QUOT' && mark.next.next === end) linkTokens(mark, end.next);
  else if (mark.isAttached || (end.next.isAttached && end.next.shape !== 'symbol')) return false;
  for (const token of [mark, end]) Object.assign(token, { raw: '"', text: '"' });
  return true;
}

/** The teleprinter alphabet has no semicolon and no degree sign, so each arrives as `?`. */
function restoreLostSymbol(token: Token): void {
  const { raw, previous, next } = token;
  // Beside a minimum, the lost symbol is the mark of a footnote.
  if (!token.isAttached || isOneOf(previous, 'DA MDA') || isOneOf(next, 'DA MDA')) return;
  if (previous.shape === 'number' && next.isAttached && isOneOf(next, 'C F')) token.text = '°';
  else if (
    raw === '?' &&
    !next.isAttached &&
    !isOneOf(previous, '? .') &&
    !hasClass(next, WordClass.Direction)
  )
    token.text = next === BOUNDARY ? '.' : ';';
}

/** Sets the text of the punctuation mark `token` and the space before it. */
export function tidySymbol(token: Token): void {
  const { previous, raw } = token;
  switch (raw[0]) {
    case ',':
    case ':':
    case ';':
      token.gap = '';
      if (previous.raw === raw && !(raw === ',' && restoreQuotationMarks(token))) omit(token);
      break;
    case ')':
      token.gap = '';
      break;
    case '.':
      token.gap = '';
      if (raw.length > 1 ? isLetterDelimiter(token) : token.next.raw === '(' && isAbbreviationPoint(token))
        omit(token);
      else if (previous.shape === 'symbol' && isOneOf(previous, '. .. ... : ,') && !findListMarkerEnd(token))
        omit(token);
      break;
    case '(':
      if (previous.raw === ')' && previous.previous.shape === 'word' && previous.previous.raw.length > 1)
        token.gap = ' ';
      else if (previous.shape !== 'symbol' && !isSuffixParenthesis(token)) token.gap = ' ';
      break;
    case '-':
    case '=':
      if (raw.length > 2) token.text = '—';
      // The dash of `AS FOLLOWS:-` or `HEADING.-` only decorates the mark before it.
      else if (raw === '-' && token.isAttached && isOneOf(previous, '. :') && !token.next.isAttached)
        omit(token);
      break;
    case '/':
      // The wrapped `/25` of `07/25`.
      if (token.lineBreakCount === 1 && token.next.isAttached && hasDigits(previous) && hasDigits(token.next))
        token.gap = '';
      break;
    case '?':
    case REPLACEMENT_CHARACTER:
      if (!restoreQuotationMarks(token)) restoreLostSymbol(token);
  }
}

/** Whether the slash before `token` joins it to the token before, and does not close a name such as `/OLD TOWN/`. */
function followsJoiningSlash(token: Token): boolean {
  const slash = token.previous;
  if (!slash.isAttached || slash.previous.raw === '/') return false;
  if (token.lineBreakCount !== 1) return isOneOf(token, 'HAT HAA');
  let opener = slash.previous;
  while (opener.raw !== '/' && continuesLine(opener)) opener = opener.previous;
  return opener.raw !== '/' || opener.isAttached;
}

/** Whether a line was wrapped after the hyphen of a compound such as `2021-23-12` or `FIXED-WING`. */
function isWrappedCompound(token: Token): boolean {
  const { previous } = token;
  if (token.lineBreakCount !== 1 || !previous.isAttached) return false;
  const stem = previous.previous;
  return stem.shape === token.shape && stem.shape !== 'code' && stem.raw.length <= MAX_STEM_LENGTH;
}

/** Sets the space between a punctuation mark and the word or number `token` after it. */
export function tidyGapAfterSymbol(token: Token): void {
  const { previous } = token;
  switch (previous.raw[0]) {
    case '-':
      if (isWrappedCompound(token)) token.gap = '';
      break;
    case '/':
      if (!token.isAttached && followsJoiningSlash(token)) token.gap = '';
      break;
    case '(':
      token.gap = '';
      if (isPluralSuffix(token)) {
        token.text = 's';
        token.role = 'text';
      }
      break;
    case ',':
    case ':':
    case ';':
      if (token.shape === 'word' || previous.previous.shape !== 'number' || !previous.isAttached)
        token.gap = ' ';
      // The comma of `THR 16,450M` follows a designator and groups no thousands.
      else if (
        previous.previous.previous.raw === 'THR' &&
        /^\d\d,\d{3}M$/.test(`${previous.previous.raw},${token.raw}`)
      )
        token.gap = ' ';
      break;
    case ')':
      if (token.shape === 'word' && previous.previous.raw !== 'AT') token.gap = ' ';
      break;
    case '.':
      tidyGapAfterPoint(token);
  }
}

function tidyGapAfterPoint(token: Token): void {
  const point = token.previous;
  if (isSplitNumberPoint(point)) {
    token.gap = '';
    // The year of `31 . 12 .2030` is no fraction.
    if (/^\.\d{4}$/.test(token.next.raw)) Object.assign(token.next, { gap: '', role: 'text' });
  } else if (isAbbreviationPoint(point)) {
    token.gap = ' ';
    if (point.previous.lexeme.form === 'contraction') point.text = '';
  } else if (!point.text || (endsInitialism(point) && token.shape === 'word' && token.raw.length > 2)) {
    token.gap = ' ';
  }
}

/** Returns the depth after the parenthesis `token`, and omits a parenthesis that only closes the message. */
export function trackParenthesis(token: Token, depth: number, markerEnd: Token | undefined): number {
  if (token.raw === '(') return depth + 1;
  if (depth > 0) return depth - 1;
  const { next } = token;
  // The `=` of `)=` is the end-of-message signal.
  const isSignalled = next.raw === '=' && (next.next.raw === '.' ? next.next : next).next === BOUNDARY;
  if (isSignalled) [token, next, next.next].filter((mark) => mark !== BOUNDARY).forEach(omit);
  else if (token !== markerEnd && (next === BOUNDARY || token.lineBreakCount > 0)) omit(token);
  return 0;
}

/** Omits the dashes around a remark such as `-DUE TO WORKS-`, if `bullet` is the first of them. */
export function omitEnclosingDashes(bullet: Token): void {
  if (!bullet.next.isAttached) return;
  const dash = findOnLine(bullet.next, ({ raw, next }) => raw === '-' || !continuesLine(next));
  if (dash?.raw !== '-' || !dash.isAttached || (dash.next !== BOUNDARY && dash.next.raw !== '-')) return;
  bullet.text = '';
  omit(dash);
}
