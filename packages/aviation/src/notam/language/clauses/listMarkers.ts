import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, type Token } from '../tokens';

/** The ordinal of the latest item of each style of list in a notice; see `getListStyle`. */
export type ListOrdinals = Partial<Record<string, number>>;

const BULLETS = '-*.•';
const ROMAN_NUMERALS = ['II', 'III', 'IV', 'VI', 'VII', 'VIII', 'IX'];
const DECIMAL_DEGREES_PATTERN = /^\d{1,3}\.\d{3,}$/;
const MAX_LABEL_LENGTH = 4;
const CODE_BEFORE_LETTER_A = 64;

function isBullet({ raw, lineBreakCount, previous, next }: Token): boolean {
  if (raw === '*' && next.raw === '*' && next.isAttached) return false;
  if (next.isAttached && DECIMAL_DEGREES_PATTERN.test(next.raw)) return false;
  // The dash of `TWY A -CLSD` joins the state to its subject.
  if (raw !== '.')
    return BULLETS.includes(raw) && !(next.isAttached && hasClass(next, WordClass.Closed | WordClass.Outage));
  return (lineBreakCount > 0 || previous === BOUNDARY) && next.lineBreakCount === 0 && next !== BOUNDARY;
}

function isItemLabel({ shape, raw, next }: Token): boolean {
  return shape === 'number'
    ? raw.length <= 2 || (raw[1] === '.' && next.raw === '.')
    : shape === 'word' && (raw.length === 1 || ROMAN_NUMERALS.includes(raw));
}

/** `1-TWY` and `2/ RWY` open an item, but `1-5 MAY`, `2-WAY` and `A-SMGCS` do not. */
function isItemDash(label: Token): boolean {
  const item = label.next.next;
  if (label.shape !== 'number' || label.raw[0] === '0' || item.shape !== 'word') return false;
  return item.raw.length > 1 && item.raw !== 'WAY' && !hasClass(item, WordClass.Month);
}

/** Returns the last token of the list marker (`-`, `1.`, `2)`, `3-`, `A)`, `(4)`) that starts at `token`. */
export function findListMarkerEnd(token: Token): Token | undefined {
  if (token.shape !== 'symbol' && token.next.shape !== 'symbol') return undefined;
  if (token.raw.length > MAX_LABEL_LENGTH) return undefined;
  if (token.shape === 'symbol' && token.raw !== '(') return isBullet(token) ? token : undefined;
  const label = token.raw === '(' ? token.next : token;
  const end = label.next;
  if (end.shape !== 'symbol' || !isItemLabel(label) || end.next === BOUNDARY) return undefined;
  if (end.raw === ')') return end.isAttached ? end : undefined;
  if (label !== token) return undefined;
  if (end.raw === '-' || end.raw === '/') return isItemDash(label) ? end : undefined;
  if (end.raw !== '.' || !end.isAttached) return undefined;
  if (end.next.raw === '-' && end.next.isAttached) return end.next;
  const isInitialism = label.shape === 'word' && end.next.isAttached && end.next.raw.length === 1;
  return isInitialism ? undefined : end;
}

function getLabel(marker: Token): Token {
  return marker.raw === '(' ? marker.next : marker;
}

/** Returns a key that the markers of one list share, such as `number)` for `1)` and `2)`. */
function getListStyle(marker: Token): string {
  return marker.raw === '(' ? `(${marker.next.shape}` : marker.shape + marker.next.raw;
}

function getOrdinal(marker: Token): number {
  const label = getLabel(marker);
  return hasDigits(label) ? Number(label.raw) : label.raw.charCodeAt(0) - CODE_BEFORE_LETTER_A;
}

/** Whether the list marker at `marker` has a number or a letter. */
export function isOrderedMarker(marker: Token): boolean {
  return getLabel(marker).shape !== 'symbol';
}

/** Whether the ordered `marker` is `1` or `A`. */
export function isFirstMarker(marker: Token): boolean {
  return getOrdinal(marker) === 1;
}

/** Whether the ordered `marker` follows the latest item of its style in `ordinals`. */
export function isNextMarker(marker: Token, ordinals: ListOrdinals): boolean {
  return ordinals[getListStyle(marker)] === getOrdinal(marker) - 1;
}

/** Records the ordered `marker` in `ordinals` as the latest item of its style. */
export function recordMarker(marker: Token, ordinals: ListOrdinals): void {
  ordinals[getListStyle(marker)] = getOrdinal(marker);
}
