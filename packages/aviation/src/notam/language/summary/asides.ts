import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isCondition } from './details';
import { isPosition } from './positions';
import { isDenial } from './predicates';

const MAX_ASIDE_TOKEN_COUNT = 50;
/** A length or a time that repeats the one before it in another unit or time zone. */
const CONVERSION_PATTERN = /^[\d.,]+(M|FT|KM|NM|L|LT|Z)$/;
const LABEL_CLASSES = WordClass.RunwayLabel | WordClass.TaxiwayLabel | WordClass.DesignatorLabel;
const LIMITING_CLASSES = WordClass.Negation | WordClass.Locator | WordClass.Section;

/** A parenthesis that a summary can leave out. */
interface Aside {
  closing: Token;
  /** Whether it repeats or cites, and so is left out even when there is room for it. */
  isRedundant: boolean;
}

function getDepthChange({ raw, text }: Token): number {
  if (raw === '(') return 1;
  // The parentheses that an author left open are closed by one token.
  return raw === ')' ? -Math.max(1, text.length) : 0;
}

function findClosing(opening: Token, end: Token): Token | undefined {
  let count = 0;
  let depth = 0;
  const last = findToken(
    opening,
    end,
    (token) => (depth += getDepthChange(token)) <= 0 || ++count > MAX_ASIDE_TOKEN_COUNT,
  );
  return last?.raw === ')' ? last : undefined;
}

function isCitationOrPosition(token: Token): boolean {
  const { raw, role, next } = token;
  if (isPosition(token) || role === 'link' || hasClass(token, WordClass.Reference)) return true;
  return (raw === 'READ' && next.raw === ')') || raw === 'WGS84' || isOneOf(token, 'AIP ASR ASN WGS PZ');
}

function isLimiting(token: Token): boolean {
  return (
    hasClass(token, LIMITING_CLASSES) ||
    isDenial(token) ||
    isCondition(token) ||
    isOneOf(token, 'INT INTERSECTION')
  );
}

/** `OCA(H)`, `ILS (CAT II)` and `STANDS (4, 5)` belong to the name before them. */
function completesName({ gap, previous, next }: Token): boolean {
  return (
    gap === '' || hasClass(previous, LABEL_CLASSES) || previous.raw === 'FUEL' || isOneOf(next, 'RNP CAT SA')
  );
}

/** False for a second value in the same unit, such as the height in `OCA 1200FT (800FT)`. */
function isConversion({ previous, next }: Token): boolean {
  const unit = CONVERSION_PATTERN.exec(next.raw)?.[1];
  return unit !== undefined && hasDigits(previous) && unit !== CONVERSION_PATTERN.exec(previous.raw)?.[1];
}

/** Describes the parenthesis at `opening`, or returns undefined when the meaning would change without it. */
export function findAside(opening: Token, end: Token): Aside | undefined {
  const closing = findClosing(opening, end);
  if (!closing || (closing.next.isAttached && closing.next.shape === 'code')) return undefined;
  if (findToken(opening, closing, isLimiting)) return undefined;
  if (findToken(opening, closing, isCitationOrPosition)) return { closing, isRedundant: true };
  if (completesName(opening)) return undefined;
  if (opening.next.next !== closing) return { closing, isRedundant: false };
  // One word saves little room and often limits the noun before it, as in `APCH (LPV)`.
  return isConversion(opening) ? { closing, isRedundant: true } : undefined;
}
