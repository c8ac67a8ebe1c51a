import { isCompoundTerm } from './lexicon/lexicon';

/** Labels that are often written without a space before their number, as in `RWY09`. */
const ATTACHED_LABEL_PATTERN =
  /^(?:RWY|RW|RUNWAY|ILS|THR|NR|RDL|AMDT|CAT|SUP|BRG|STAND|SPOT|MAX|CH|VOL|TEL|WEF|PSN|APN|DTHR|RCL|AGL|AMSL|HGT|HDG|RDO|FREQ|RVR)$/;
/** A list number without a space before its length or runway, as in `1.72.5M` or `2.13R`. */
const FUSED_LIST_NUMBER_PATTERN = /^[1-9]\.(?:\d+\.\d+M|(?:0[1-9]|[12]\d|3[0-6])[LR])$/;
const MIN_COORDINATE_DIGITS = 6;
const MAX_COMPOUND_PREFIX_LENGTH = 3;
const COMMA = 44;
const FULL_STOP = 46;

export function isDigit(code: number): boolean {
  return code >= 48 && code <= 57;
}

/** A to Z, and the accented Latin, Greek and Cyrillic letters. */
export function isLetter(code: number): boolean {
  return (code >= 65 && code <= 90) || (code >= 0xc0 && code <= 0x52f && code !== 0xd7);
}

export function skipLetters(text: string, start: number): number {
  let end = start;
  while (isLetter(text.charCodeAt(end))) end++;
  return end;
}

/** Whether the letters from `start` to `end` belong to a list such as `A/C/D`, unlike those of `G/A/G`. */
function isListMember(text: string, start: number, end: number): boolean {
  if (text[start - 1] === '/' || isDigit(text.charCodeAt(end))) return true;
  return text[end] === '/' && skipLetters(text, end + 1) === end + 2 && text[end + 1] !== text[start];
}

/** Returns the end of the word, or of the compound term such as `U/S`, whose first letters end at `end`. */
export function findWordEnd(text: string, start: number, end: number): number {
  if (end - start > MAX_COMPOUND_PREFIX_LENGTH) return end;
  const compoundEnd = skipLetters(text, end + 1);
  if (compoundEnd === end + 1 || isListMember(text, start, compoundEnd)) return end;
  return isCompoundTerm(text.slice(start, compoundEnd)) ? compoundEnd : end;
}

/** Returns the end of the number at `start`, scanning from `index`; a decimal comma counts only in a coordinate. */
export function skipNumber(text: string, start: number, index: number): number {
  for (let end = index; ; end++) {
    const code = text.charCodeAt(end);
    if (code >= 48 && code <= 57) continue;
    const isSeparator = code === FULL_STOP || (code === COMMA && end - start >= MIN_COORDINATE_DIGITS);
    if (!isSeparator || !isDigit(text.charCodeAt(end + 1))) return end;
  }
}

export function skipCode(text: string, start: number): number {
  let end = start;
  for (;;) {
    const code = text.charCodeAt(end);
    if (code >= 65 && isLetter(code)) end++;
    else if (code >= 48 && code <= 57) end = skipNumber(text, end, end + 1);
    else return end;
  }
}

export function isAttachedLabel(letters: string): boolean {
  return ATTACHED_LABEL_PATTERN.test(letters);
}

export function hasFusedListNumber(code: string): boolean {
  return code[1] === '.' && FUSED_LIST_NUMBER_PATTERN.test(code);
}
