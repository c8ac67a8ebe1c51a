import { getLexemeAt, isCompoundTerm, type Lexeme, splitWords } from './lexicon/lexicon';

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
/** Labels that are often written without a space before their number, as in `RWY09`. */
const ATTACHED_LABEL_PATTERN = /^(?:RWY|RW|THR|NR|RDL|AMDT|CAT|SUP|BRG|STAND|SPOT|MAX|CH|VOL|TEL|WEF)$/;
const MIN_COORDINATE_DIGITS = 6;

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

function isDigit(code: number): boolean {
  return code >= 48 && code <= 57;
}

/** A to Z, and the accented Latin, Greek and Cyrillic letters. */
function isLetter(code: number): boolean {
  return (code >= 65 && code <= 90) || (code >= 0xc0 && code <= 0x52f && code !== 0xd7);
}

function skipLetters(text: string, start: number): number {
  let end = start;
  while (isLetter(text.charCodeAt(end))) end++;
  return end;
}

/** Returns the end of the word, or of the compound term such as `U/S`, whose first letters end at `end`. */
function findWordEnd(text: string, start: number, end: number): number {
  if (end - start > 3) return end;
  const compoundEnd = skipLetters(text, end + 1);
  if (compoundEnd === end + 1) return end;
  const isListMember = text[start - 1] === '/' || isDigit(text.charCodeAt(compoundEnd));
  return !isListMember && isCompoundTerm(text.slice(start, compoundEnd)) ? compoundEnd : end;
}

/** Returns the end of a run of digits with decimal points; a decimal comma counts only in a coordinate. */
function skipNumber(text: string, start: number): number {
  let end = start;
  for (;;) {
    const code = text.charCodeAt(end);
    if (code >= 48 && code <= 57) end++;
    else if (code !== FULL_STOP && (code !== COMMA || end - start < MIN_COORDINATE_DIGITS)) return end;
    else if (isDigit(text.charCodeAt(end + 1))) end++;
    else return end;
  }
}

function skipCode(text: string, start: number): number {
  let end = start;
  for (;;) {
    const code = text.charCodeAt(end);
    if (isLetter(code)) end++;
    else if (isDigit(code)) end = skipNumber(text, end);
    else return end;
  }
}

function createBoundary(): Token {
  const boundary = {
    raw: '',
    shape: 'boundary',
    lexeme: NO_LEXEME,
    classes: 0,
    offset: 0,
    lineBreakCount: 0,
    isAttached: false,
    gap: '',
    text: '',
    role: 'text',
    previous: undefined as Token | undefined,
    next: undefined as Token | undefined,
  } as Token;
  boundary.previous = boundary;
  boundary.next = boundary;
  return boundary;
}

/** Stands before the first and after the last token, so that looking around needs no bounds check. */
export const BOUNDARY = createBoundary();

/** Splits upper-case `body` into linked tokens and returns the first, or `BOUNDARY` for blank text. */
export function tokenize(body: string): Token {
  // The spaces end every look-ahead within the text: a read past the end puts V8 on a slow path.
  const text = `${body}  `;
  let first = BOUNDARY;
  let previous = BOUNDARY;
  let previousEnd = -1;
  let lineBreakCount = 0;
  for (let start = 0; start < text.length;) {
    const code = text.charCodeAt(start);
    if (code <= SPACE || code === NO_BREAK_SPACE) {
      if (code === LINE_FEED) lineBreakCount++;
      start++;
      continue;
    }
    const isAttached = start === previousEnd;
    let shape: TokenShape = 'symbol';
    let end = start + 1;
    let packedLetters: number | undefined;
    if (isLetter(code)) {
      // An inline loop, because this is the hottest one and Hermes inlines no call.
      let following = text.charCodeAt(end);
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
      // A closure must not be missed because the space after it was lost.
      if (code === LETTER_C && end - start > 4 && text.startsWith('CLSD', start)) {
        end = start + 4;
        following = text.charCodeAt(end);
      }

      shape = 'word';
      if (following === SLASH || following === HYPHEN) {
        end = findWordEnd(text, start, end);
      } else if (
        following > SPACE &&
        isDigit(following) &&
        !ATTACHED_LABEL_PATTERN.test(text.slice(start, end))
      ) {
        shape = 'code';
        end = skipCode(text, end);
      }
      if (end === packedEnd) packedLetters = letters;
    } else if (isDigit(code) || (code === FULL_STOP && !isAttached && isDigit(text.charCodeAt(end)))) {
      end = skipNumber(text, start);
      shape = isLetter(text.charCodeAt(end)) ? 'code' : 'number';
      if (shape === 'code') end = skipCode(text, end);
    } else if (code === FULL_STOP || code === HYPHEN || code === EQUALS_SIGN) {
      while (text.charCodeAt(end) === code) end++;
    }
    const lexeme = shape === 'word' ? getLexemeAt(text, start, end, packedLetters) : NO_LEXEME;
    const raw = shape === 'word' ? lexeme.raw : text.slice(start, end);
    const token: Token = {
      raw,
      shape,
      lexeme,
      classes: lexeme.classes,
      offset: start,
      lineBreakCount,
      isAttached,
      gap: isAttached && (shape === 'symbol' || previous.shape === 'symbol') ? '' : ' ',
      text: raw,
      role: shape === 'symbol' ? 'text' : 'pending',
      previous,
      next: BOUNDARY,
    };
    if (previous === BOUNDARY) first = token;
    else previous.next = token;
    previous = token;
    previousEnd = start = end;
    lineBreakCount = 0;
  }
  return first;
}

/** Adds the symbols `text` after the final token `last`. */
export function appendSymbol(last: Token, text: string): void {
  const raw = text.charAt(0);
  // A spread of `BOUNDARY` would have another hidden class, which slows every access to a token.
  last.next = {
    raw,
    shape: 'symbol',
    lexeme: NO_LEXEME,
    classes: 0,
    offset: last.offset + 1,
    lineBreakCount: 0,
    isAttached: true,
    gap: '',
    text,
    role: 'text',
    previous: last,
    next: BOUNDARY,
  };
}

/** Whether `token` has any of the `WordClass` flags in `classes`. */
export function hasClass(token: Token, classes: number): boolean {
  return (token.classes & classes) !== 0;
}

/** Whether `token` is a number or a code. */
export function hasDigits(token: Token): boolean {
  return token.shape === 'number' || token.shape === 'code';
}

const wordSets = new Map<string, Set<string>>();

/** Returns the set of the space-separated `words`, which must be a constant. */
export function getWordSet(words: string): ReadonlySet<string> {
  let wordSet = wordSets.get(words);
  if (!wordSet) wordSets.set(words, (wordSet = new Set(splitWords(words))));
  return wordSet;
}

/** Whether the spelling of `token` is one of the space-separated `words`, which must be a constant without digits. */
export function isOneOf(token: Token, words: string): boolean {
  if (token.shape !== 'word' && token.shape !== 'symbol') return false;
  // The substring search rejects most tokens, and costs less than hashing `words`.
  return words.includes(token.raw) && getWordSet(words).has(token.raw);
}

/** Keeps `token` as written, and stops other passes from reading it as a word. */
export function markVerbatim(token: Token, role: 'identifier' | 'link' | 'foreign'): void {
  token.role = role;
  token.text = token.raw;
  token.classes = 0;
}
