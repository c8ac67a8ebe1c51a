import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token, tokenize } from '../tokens';
import { linkTokens } from './lineShapes';

const COORDINATE_PATTERN = /^(?:\d{6}(?:\.\d+)?[NS]|[01]\d{6}(?:\.\d+)?[EW]|\d{6}[NS][01]\d{6}[EW])$/;
/** A value that was cut before its decimal point or inside its unit: `118 .350` or `127.4M HZ`. */
const CUT_VALUE_PATTERN = /^(?:\d+|\d{6}(?:\.\d+)?[NS]\d{7}) \.\d|\d[MK] HZ$/;
const MIN_WORD_LENGTH = 3;
const LABEL_CLASSES = WordClass.DesignatorLabel | WordClass.RunwayLabel | WordClass.TaxiwayLabel;

/** Whether `part` is no word by itself. `other` is the other part: the letter of `B AND` is a designator. */
function isFragment(part: Token, other: Token): boolean {
  if (part.raw.length === 1) return part.raw !== 'A' && other.raw !== 'AND';
  if (part.raw === 'AS') return part.next.raw === '.';
  const { form } = part.lexeme;
  return form === 'unlisted' || (form === 'glossary' && other.raw !== 'TO');
}

/** Whether `tail` is the identifier after `head`, as in `5NM SW EAR` or `CAT E`. */
function introducesIdentifier(head: Token, tail: Token): boolean {
  if (hasClass(head, WordClass.Direction)) return /(?:^|\d)(?:NM|KM|SM)$/.test(head.previous.raw);
  return tail.raw.length === 1 && hasClass(head, LABEL_CLASSES);
}

function mayBeCutWord(head: Token, tail: Token): boolean {
  if (tail.shape !== 'word' || !(isFragment(head, tail) || isFragment(tail, head))) return false;
  // The letter of `S-ILS` or `L'AXE` belongs to what follows it.
  const isPrefix = tail.next.isAttached && isOneOf(tail.next, "- '");
  if (isPrefix || hasClass(tail, WordClass.Foreign) || introducesIdentifier(head, tail)) return false;
  return !hasClass(head, WordClass.Foreign) || hasClass(head, WordClass.Direction);
}

/** Returns the token that `head` and `tail` spell together, if it makes more sense than they do apart. */
function findWhole(head: Token, tail: Token): Token | undefined {
  if (hasDigits(head) && CUT_VALUE_PATTERN.test(`${head.raw} ${tail.raw}`))
    return tokenize(head.raw + tail.raw);
  if (head.shape === 'number') {
    const isCut = tail.shape === 'code' && COORDINATE_PATTERN.test(head.raw + tail.raw);
    return isCut ? tokenize(head.raw + tail.raw) : undefined;
  }
  if (head.shape !== 'word' || !mayBeCutWord(head, tail)) return undefined;
  const whole = tokenize(head.raw + tail.raw);
  const { form } = whole.lexeme;
  const isKnown =
    form === 'word' || form === 'contraction' || (form === 'acronym' && head.lexeme.form !== 'acronym');
  const isCertain = whole.raw.length >= MIN_WORD_LENGTH || isOneOf(whole, 'OR OF TO');
  return isKnown && isCertain && whole.next === BOUNDARY ? whole : undefined;
}

/**
 * Merges `tail` into the token before it if the line was cut inside a word or a value, as in `CHAN` and `GED`.
 * Returns whether `tail` was unlinked.
 */
export function joinCutWord(tail: Token): boolean {
  const { previous: head, next } = tail;
  const whole = findWhole(head, tail);
  if (!whole) return false;
  const { raw, shape, lexeme, classes } = whole;
  Object.assign(head, { raw, shape, lexeme, classes, text: raw });
  linkTokens(head, next);
  return true;
}
