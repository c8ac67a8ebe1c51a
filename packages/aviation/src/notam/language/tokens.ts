import { getLexemeAt, type Lexeme, splitWords } from './lexicon/lexicon';
import {
  findWordEnd,
  hasFusedListNumber,
  isAttachedLabel,
  isDigit,
  isLetter,
  skipCode,
  skipLetters,
  skipNumber,
} from './tokenEnds';

/** `code` mixes letters and digits, as in `A3`, `300FT` or `5129N`. */
export type TokenShape = 'word' | 'number' | 'code' | 'symbol' | 'boundary';

/** What a token turned out to be. `pending` until a pass has decided. */
export type TokenRole =
  | 'pending'
  | 'text'
  | 'term'
  | 'name'
  | 'identifier'
  | 'coordinate'
  | 'time'
  | 'link'
  | 'foreign'
  | 'unknown';

export interface Token {
  readonly raw: string;
  readonly shape: TokenShape;
  readonly lexeme: Lexeme;
  /** The `WordClass` flags; cleared when the token proves to be a name or an identifier. */
  classes: number;
  /** The offset of the token in the source text. */
  readonly offset: number;
  /** The number of line breaks before the token. */
  readonly lineBreakCount: number;
  /** Whether the token touches the previous one in the source text. */
  readonly isAttached: boolean;
  /** The white space and the text that the output has for this token. */
  gap: string;
  text: string;
  role: TokenRole;
  /** Whether the token opens a cell of a table whose rows differ in cell count; its gap is printed as a space. */
  isRaggedCell: boolean;
  previous: Token;
  next: Token;
}

const NO_LEXEME: Lexeme = {
  raw: '',
  form: 'literal',
  text: '',
  abbreviation: undefined,
  classes: 0,
  rules: undefined,
  sentenceStartRule: false,
};
/** A longer token is split, so that a pattern that backtracks on one token takes bounded time. */
const MAX_TOKEN_LENGTH = 200;
const OVERLONG_RUN_PATTERN = new RegExp(`\\S{${MAX_TOKEN_LENGTH}}`, 'g');

/** Up to six letters from A to Z fit one small integer, which is a faster cache key than a string. */
const MAX_PACKED_LENGTH = 6;
const BITS_PER_LETTER = 5;
const LETTER_MASK = 31;

const LINE_FEED = 10;
const SPACE = 32;
const COMMA = 44;
const HYPHEN = 45;
const FULL_STOP = 46;
const SLASH = 47;
const EQUALS_SIGN = 61;
const LETTER_C = 67;
const NO_BREAK_SPACE = 160;

type TokenDraft = { -readonly [Field in keyof Token]: Token[Field] };

/** Returns an unlinked word token without a `lexeme`, for the caller to complete. */
function createDraft(): TokenDraft {
  // Hermes copies a literal of constants at once, but adds computed fields one by one.
  return {
    raw: '',
    shape: 'word',
    lexeme: null,
    classes: 0,
    offset: 0,
    lineBreakCount: 0,
    isAttached: false,
    gap: ' ',
    text: '',
    role: 'pending',
    isRaggedCell: false,
    previous: null,
    next: null,
  } as unknown as TokenDraft;
}

function createBoundary(): Token {
  const boundary = createDraft();
  const fields = { shape: 'boundary', lexeme: NO_LEXEME, gap: '', role: 'text' } as const;
  return Object.assign(boundary, fields, { previous: boundary, next: boundary });
}

/** Stands before the first and after the last token, so that looking around needs no bounds check. */
export const BOUNDARY = createBoundary();

/** Splits upper-case `body` into linked tokens and returns the first, or `BOUNDARY` for blank text. */
export function tokenize(body: string): Token {
  // The spaces end every look-ahead within the text: a read past the end puts V8 on a slow path.
  const text = `${body}  `;
  const { length } = body;
  let first = BOUNDARY;
  let previous = BOUNDARY;
  let end = 0;
  // The character at `end`. Hermes pays for a native call at each read, so it is carried over.
  let following = text.charCodeAt(0);
  for (;;) {
    let start = end;
    let code = following;
    let lineBreakCount = 0;
    while (code <= SPACE || code === NO_BREAK_SPACE) {
      if (code === LINE_FEED) lineBreakCount++;
      if (++start >= length) return first;
      code = text.charCodeAt(start);
    }
    const isAttached = start === end && start > 0;
    let shape: TokenShape = 'symbol';
    let packedLetters: number | undefined;
    end = start + 1;
    following = text.charCodeAt(end);
    if (code >= 65 && (code <= 90 || isLetter(code))) {
      // An inline loop, because this is the hottest one and Hermes inlines no call.
      let letters = code & LETTER_MASK;
      while (following >= 65 && following <= 90) {
        letters = (letters << BITS_PER_LETTER) | (following & LETTER_MASK);
        following = text.charCodeAt(++end);
      }
      const packedEnd = code <= 90 && end - start <= MAX_PACKED_LENGTH ? end : -1;
      if (following > 127) {
        end = skipLetters(text, end);
        following = text.charCodeAt(end);
      }
      const lettersEnd = end;
      shape = 'word';
      // A closure must not be missed because the space after it was lost.
      if (code === LETTER_C && end - start > 4 && previous.raw !== 'CLSD' && text.startsWith('CLSD', start)) {
        end = start + 4;
      } else if (following === SLASH || following === HYPHEN) {
        end = findWordEnd(text, start, end);
      } else if (following >= 48 && following <= 57 && !isAttachedLabel(text.slice(start, end))) {
        shape = 'code';
        end = skipCode(text, end);
      }
      if (end !== lettersEnd) following = text.charCodeAt(end);
      else if (end === packedEnd) packedLetters = letters;
    } else if ((code >= 48 && code <= 57) || (code === FULL_STOP && !isAttached && isDigit(following))) {
      while (following >= 48 && following <= 57) following = text.charCodeAt(++end);
      if (following === FULL_STOP || following === COMMA) {
        end = skipNumber(text, start, end);
        following = text.charCodeAt(end);
      }
      shape = 'number';
      if (following >= 65 && isLetter(following)) {
        end = skipCode(text, end + 1);
        if (lineBreakCount > 0 && hasFusedListNumber(text.slice(start, end))) end = start + 1;
        else shape = 'code';
        following = text.charCodeAt(end);
      }
    } else if (code === FULL_STOP || code === HYPHEN || code === EQUALS_SIGN) {
      while (following === code) following = text.charCodeAt(++end);
    }
    if (end - start > MAX_TOKEN_LENGTH) return tokenize(body.replace(OVERLONG_RUN_PATTERN, '$& '));

    const token = createDraft();
    if (shape === 'word') {
      const lexeme = getLexemeAt(text, start, end, packedLetters);
      token.lexeme = lexeme;
      token.raw = token.text = lexeme.raw;
      token.classes = lexeme.classes;
    } else {
      token.lexeme = NO_LEXEME;
      token.raw = token.text = end === start + 1 ? (text[start] as string) : text.slice(start, end);
      token.shape = shape;
      if (shape === 'symbol') token.role = 'text';
    }
    if (isAttached && (shape === 'symbol' || previous.shape === 'symbol')) token.gap = '';
    token.offset = start;
    token.lineBreakCount = lineBreakCount;
    token.isAttached = isAttached;
    token.previous = previous;
    token.next = BOUNDARY;
    if (previous === BOUNDARY) first = token;
    else previous.next = token;
    previous = token;
  }
}

/** Adds the symbols `text` after the final token `last`. */
export function appendSymbol(last: Token, text: string): void {
  const symbol = tokenize(text.charAt(0));
  last.next = Object.assign(symbol, {
    offset: last.offset + 1,
    isAttached: true,
    gap: '',
    text,
    previous: last,
  });
}

/** Whether `token` has any of the `WordClass` flags in `classes`. */
export function hasClass(token: Token, classes: number): boolean {
  return (token.classes & classes) !== 0;
}

/** Whether `token` is a number or a code. */
export function hasDigits(token: Token): boolean {
  return token.shape === 'number' || token.shape === 'code';
}

/** Not a `Map`, in which Hermes hashes the long key at each look-up. */
const wordSets: Partial<Record<string, Set<string>>> = {};

/** Returns the set of the space-separated `words`, which must be a constant. */
export function getWordSet(words: string): ReadonlySet<string> {
  return (wordSets[words] ??= new Set(splitWords(words)));
}

/** Whether the spelling of `token` is one of the space-separated `words`, which must have no digits. */
export function isOneOf(token: Token, words: string): boolean {
  const { shape, raw } = token;
  if (shape !== 'word' && shape !== 'symbol') return false;
  // On Hermes, building a set costs as much as 30 searches, and most lists are searched less often.
  for (let index = words.indexOf(raw); index >= 0; index = words.indexOf(raw, index + 1)) {
    const end = index + raw.length;
    const startsWord = index === 0 || words.charCodeAt(index - 1) <= SPACE;
    if (startsWord && (end === words.length || words.charCodeAt(end) <= SPACE)) return true;
  }
  return false;
}

/** Keeps `token` as written, and stops other passes from reading it as a word. */
export function markVerbatim(token: Token, role: 'identifier' | 'link' | 'foreign'): void {
  token.role = role;
  token.text = token.raw;
  token.classes = 0;
}
