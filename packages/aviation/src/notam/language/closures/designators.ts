import { toTitleCase } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, markVerbatim, type Token } from '../tokens';

export interface DesignatorList {
  designators: string[];
  last: Token;
}

const RUNWAY_END_PATTERN = /^(?:0?[1-9]|[12]\d|3[0-6])[LRCTGW]?$/;
const TAXIWAY_CODE_PATTERN = /^(?:(?:[A-Z]{1,3}|INTL|LINK)\d{1,3}[A-Z]{0,2}|\d{1,2}[A-LN-Z]?)$/;
const OTHER_CODE_PATTERN = /^(?:\d{1,3}[A-Z]|[A-Z]{1,2}\d{1,3}[A-Z]?)$/;
/** Bounds the look-ahead from each letter of a list, which keeps the time linear. */
const MAX_LETTER_LIST_LENGTH = 60;
const SIDES = 'L R C';
const MEASUREMENT_WORDS = 'FT M KM NM PCT PERCENT PER MIN HR DEG';
const LIST_SEPARATORS = ', AND & OR /';
/** Includes "and" in other languages; after a taxiway, these may be designators. */
const RUNWAY_SEPARATORS = `${LIST_SEPARATORS} ET Y UND`;
/** After a compass point, as in `W 500FT` or `N OF`. */
const PART_PATTERN = /^(?:OF|SIDE|END|\d+(?:FT|M))$/;
/** An unpaved runway is not among these, because it may share the designator of a paved one. */
const RUNWAY_TYPE_WORDS = 'ASPH ASPHALT CONC CONCRETE PAVED EMERG EMERGENCY MAIN WATERLANE';
const MAX_SKIPPED_WORD_COUNT = 8;

/** Returns the first token from `first` that is not one of `words`; see `isOneOf`. */
export function skipWords(first: Token, words: string): Token {
  let token = first;
  for (let count = 0; count < MAX_SKIPPED_WORD_COUNT && isOneOf(token, words); count++) token = token.next;
  return token;
}

function isRunwayEnd(token: Token): boolean {
  return token.shape !== 'word' && RUNWAY_END_PATTERN.test(token.raw);
}

function isReciprocal(designator: string, other: Token): boolean {
  return isRunwayEnd(other) && Math.abs(parseInt(other.raw, 10) - parseInt(designator, 10)) === 18;
}

function isQuantity(token: Token): boolean {
  return (
    token.shape === 'number' &&
    (isOneOf(token.next, MEASUREMENT_WORDS) || hasClass(token.next, WordClass.Month))
  );
}

/** Reads `09L/27R`, `09-27`, `4L/R` or `09 L` at `first`; `4L/R` gives two designators. */
export function readRunway(first: Token): DesignatorList {
  let designator = first.raw;
  let last = first;
  markVerbatim(first, 'identifier');
  if (first.shape === 'number' && isOneOf(first.next, SIDES) && first.next.next.raw !== '-') {
    last = first.next;
    designator += last.raw;
    markVerbatim(last, 'identifier');
  }
  if (last.next.raw !== '/' && last.next.raw !== '-') return { designators: [designator], last };
  const other = hasClass(last.next.next, WordClass.RunwayLabel) ? last.next.next.next : last.next.next;
  if (isOneOf(other, SIDES)) {
    markVerbatim(other, 'identifier');
    return { designators: [designator, designator.replace(/\D$/, '') + other.raw], last: other };
  }
  if (!isReciprocal(designator, other)) return { designators: [designator], last };
  markVerbatim(other, 'identifier');
  return { designators: [`${designator}/${other.raw}`], last: other };
}

/** Reads the runway designators after `label`. */
export function readRunways(label: Token): DesignatorList {
  const list: DesignatorList = { designators: [], last: label };
  let candidate = isOneOf(label.next, label.next.next.isAttached ? ': ( -' : ': (')
    ? label.next.next
    : label.next;
  while (isRunwayEnd(candidate) && (candidate.previous === label || !isQuantity(candidate))) {
    const { designators, last } = readRunway(candidate);
    for (const designator of designators) list.designators.push(designator);
    list.last = last;
    if (!isOneOf(last.next, RUNWAY_SEPARATORS)) break;
    candidate = last.next.next.raw === 'AND' ? last.next.next.next : last.next.next;
  }
  return list;
}

/** Returns the last token of `(CONC)`, `ASPH` or `(EMERGENCY RWY)` after the designator `last`, or else `last`. */
export function findRunwayTypeEnd(last: Token): Token {
  const type = skipWords(last.next, '(');
  if (!isOneOf(type, RUNWAY_TYPE_WORDS)) return last;
  return type === last.next ? type : skipWords(type.next, 'RWY RUNWAY )').previous;
}

/** Returns the first token of `09/27` in `09/27 RWY CLSD`, unless the pair belongs to an earlier word. */
export function findLeadingRunway({ previous, lineBreakCount }: Token): Token | undefined {
  const first = previous.previous.previous;
  if (previous.previous.raw !== '/' || lineBreakCount > 0 || first.previous.shape === 'word')
    return undefined;
  return isRunwayEnd(first) && isReciprocal(first.raw, previous) ? first : undefined;
}

/** Whether a word that also has a meaning, such as `AS` or `CL`, stands where only a designator can. */
function isInDesignatorPosition({ next }: Token): boolean {
  return hasClass(next, WordClass.Closed) || isOneOf(next, 'BTN BETWEEN ,');
}

function isLetterDesignator(token: Token, isFirst: boolean): boolean {
  if (token.shape !== 'word' || (token.role !== 'pending' && !(isFirst && token.raw.length === 1)))
    return false;
  if (hasClass(token, WordClass.Phonetic) || (isFirst && isOneOf(token, 'INNER OUTER'))) return true;
  if (token.raw === 'LINK') return isTaxiwayDesignator(token.next, true);
  const { form } = token.lexeme;
  if (token.raw.length > 3 || token.raw.includes('/')) return false;
  if (!isFirst && hasClass(token, WordClass.Direction) && PART_PATTERN.test(token.next.raw)) return false;
  if (token.raw.length === 3) {
    // In `BTN TWY A AND FBO RAMP`, the letters name an apron.
    const noun = hasClass(token.next, WordClass.Direction) ? token.next.next : token.next;
    if (!isFirst && isOneOf(noun, 'RAMP APN APRON')) return false;
    return form === 'unlisted' || form === 'glossary';
  }
  if (hasClass(token, WordClass.Function) || isOneOf(token, 'CL NR ID')) {
    return isFirst && token.raw !== 'IS' && isInDesignatorPosition(token);
  }
  return isFirst || !isOneOf(token, 'AD AP');
}

export function isTaxiwayDesignator(token: Token, isFirst: boolean): boolean {
  if (token.shape === 'word')
    return (token.raw.length <= 2 && isQuoted(token)) || isLetterDesignator(token, isFirst);
  if (token.shape === 'number' && (isQuantity(token) || (!isFirst && token.next.raw === '.'))) return false;
  return token.shape !== 'symbol' && TAXIWAY_CODE_PATTERN.test(token.raw);
}

function markDesignator(token: Token): string {
  const isPhonetic = hasClass(token, WordClass.Phonetic);
  markVerbatim(token, 'identifier');
  if (!isPhonetic) return token.raw;
  token.text = toTitleCase(token.raw);
  return token.raw.charAt(0);
}

function isRangeSeparator({ raw, isAttached }: Token): boolean {
  return raw === 'THRU' || (raw === '-' && isAttached);
}

/** Whether `token` belongs to a list without separators, as in `A9 B5 K Z CLSD`. */
function continuesList(token: Token): boolean {
  if (token.shape === 'code') return token.raw >= 'A';
  let last = token;
  while (
    last.shape === 'word' &&
    last.raw.length === 1 &&
    last.offset < token.offset + MAX_LETTER_LIST_LENGTH
  )
    last = last.next;
  // A single compass point is a part of the taxiway before it.
  const isCompassPoint = last === token.next && hasClass(token, WordClass.Direction);
  return last !== token && !isCompassPoint && hasClass(last, WordClass.Closed);
}

function isQuoted({ previous, next }: Token): boolean {
  return previous.raw === "'" && next.raw === "'";
}

/** Returns the designator of `'A'` at its opening quote, and otherwise `token`. */
function skipQuote(token: Token): Token {
  return isQuoted(token.next) ? token.next : token;
}

/** Reads a list of taxiway designators at `first`; a range such as `A1-A6` stays one designator. */
export function readTaxiways(first: Token): DesignatorList {
  const list: DesignatorList = { designators: [], last: first.previous };
  const start = skipQuote(first);
  let candidate = start;
  while (isTaxiwayDesignator(candidate, candidate === start || isQuoted(candidate))) {
    let last = candidate;
    const isPhonetic = hasClass(candidate, WordClass.Phonetic);
    let designator = markDesignator(candidate);
    if (candidate.raw === 'LINK') {
      last = last.next;
      designator += ` ${markDesignator(last)}`;
    } else if (isPhonetic && last.next.shape === 'number' && isTaxiwayDesignator(last.next, true)) {
      last = last.next;
      designator += markDesignator(last);
    } else if (
      last.next.raw === '-' &&
      last.next.next.isAttached &&
      isOneOf(last.next.next, 'NORTH SOUTH EAST WEST')
    ) {
      last = last.next.next;
      designator += `-${markDesignator(last)}`;
    } else if (isRangeSeparator(last.next) && isTaxiwayDesignator(last.next.next, false)) {
      last = last.next.next;
      designator += `-${markDesignator(last)}`;
    }
    list.designators.push(designator);
    list.last = isQuoted(candidate) ? last.next : last;
    candidate = list.last.next;
    if (isOneOf(candidate, LIST_SEPARATORS)) {
      candidate = skipQuote(candidate.next.raw === 'AND' ? candidate.next.next : candidate.next);
      if (candidate.shape === 'number' && last.shape !== 'number') break;
    } else if (isQuoted(candidate.next)) {
      candidate = candidate.next;
    } else if (!continuesList(candidate)) {
      break;
    }
  }
  return list;
}

function isOtherDesignator(token: Token, isFirst: boolean): boolean {
  if (token.role !== 'pending') return false;
  if (token.shape === 'code') return OTHER_CODE_PATTERN.test(token.raw);
  if (token.shape !== 'word') return token.shape === 'number' && token.raw.length <= 3 && !isQuantity(token);
  if (token.raw === 'A/C' || token.raw === 'A/D') return true;
  if (token.raw.length > 2) return false;
  // `APN SW 150FT` and `APN N OF` name a part of the apron.
  if (hasClass(token, WordClass.Direction) && /^(?:OF|\d+(?:FT|M))$/.test(token.next.raw)) return false;
  const { form } = token.lexeme;
  const isTerm = form === 'contraction' || form === 'acronym';
  if (isTerm && !hasClass(token, WordClass.Direction)) return false;
  return !hasClass(token, WordClass.Function) && isLetterDesignator(token, isFirst);
}

/** Marks the designators after a label such as `STAND` or `CAT`, so that `5M` and `A/C` stay as written. */
export function markOtherDesignators(label: Token): void {
  const followsStand = label.previous.raw === 'STAND';
  const isStand = followsStand || label.raw === 'STAND' || label.raw === 'STANDS';
  const first = followsStand && label.raw === 'NR' && label.next.raw === '.' ? label.next.next : label.next;
  let candidate = first;
  while (isOtherDesignator(candidate, candidate === first)) {
    const mayBeMetres = candidate.shape === 'code' && /^\d+M$/.test(candidate.raw);
    const isListed = isRangeSeparator(candidate.previous) || isOneOf(candidate.next, ', - AND CLSD CLOSED');
    const mayBeDistance = candidate !== first || isOneOf(label, 'PSN POSITION POINT AREA ZONE SECTION PART');
    if (mayBeMetres && mayBeDistance && !(isStand && isListed)) return;
    markVerbatim(candidate, 'identifier');
    if (candidate.previous.raw === ',' && isStand) candidate.gap ||= ' ';
    if (!isOneOf(candidate.next, ', AND & OR / - TO THRU')) return;
    candidate = candidate.next.next;
  }
}
