import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isPosition } from './positions';
import { isDenial } from './predicates';

const MAX_ASIDE_TOKEN_COUNT = 50;
const SURFACE_WORDS = 'GRASS GRAVEL TURF UNPAVED PAVED WATER GLIDER GLD EMERG EMERGENCY';
const LABEL_CLASSES = WordClass.RunwayLabel | WordClass.TaxiwayLabel | WordClass.DesignatorLabel;
const LIMITING_CLASSES = WordClass.Exception | WordClass.Negation | WordClass.Locator | WordClass.Section;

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
  return hasClass(token, LIMITING_CLASSES) || isDenial(token) || token.raw === 'ONLY';
}

/** `CONTROL TOWER (TWR)`, `DCL (DEPARTURE CLEARANCE)` and `FL200 (6100M)` say one thing twice. */
function isRestatement({ previous, next }: Token, closing: Token): boolean {
  if (hasDigits(next)) return hasDigits(previous) && next.shape === 'code' && next.next === closing;
  if (next.next === closing)
    return !hasDigits(previous) && (next.lexeme.form !== 'word' || next.raw === previous.raw);
  const isAcronym = previous.shape === 'word' && previous.text === previous.raw;
  return isAcronym && next.lexeme.form === 'word' && previous.raw[0] === next.raw[0];
}

/** `RNAV (GPS)`, `OCA(H)`, `RWY 12 (GRASS)` and `STANDS (4, 5)` belong to the name before them. */
function completesName({ gap, previous, next }: Token): boolean {
  if (gap === '' || hasClass(previous, LABEL_CLASSES) || previous.raw === 'FUEL') return true;
  if (hasDigits(previous) && isOneOf(next, SURFACE_WORDS)) return true;
  return isOneOf(next, 'GPS RNP GNSS CAT SA');
}

/** Describes the parenthesis at `opening`, or returns undefined when the meaning would change without it. */
export function findAside(opening: Token, end: Token): Aside | undefined {
  const closing = findClosing(opening, end);
  if (!closing || (closing.next.isAttached && closing.next.shape === 'code')) return undefined;
  if (findToken(opening, closing, isCitationOrPosition)) return { closing, isRedundant: true };
  if (completesName(opening) || findToken(opening, closing, isLimiting)) return undefined;
  return { closing, isRedundant: isRestatement(opening, closing) };
}
