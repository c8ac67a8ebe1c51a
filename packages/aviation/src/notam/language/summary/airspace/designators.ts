import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { joinList } from '../wording';
import { precedes } from './facts';
import { findNearby } from './notice';

/** `EGD009B`, `LF-R68`, `SBR 245`, `EN D354`, `OP/R-126`, `W110` or `TRA 38Z`: the first group is the kind. */
const DESIGNATOR_PATTERN =
  /^(?:[A-Z]{2}[-/ ]?(?=[RDPT]))?(TRA|TSA|TR|TS|AR(?=\d{3})|[RDP]|[WM](?! ))[- ]?\d{1,4}(?:[A-Z][A-Z\d]{0,5})?(?:[/-][A-Z]\d?\b|\([A-Z]\))?(?![A-Z\d.]\w)/;
/** Contractions that look like a country prefix and a kind, as in `SUP 12`. */
const OTHER_LABELS =
  'SUP AIP AMD ENR ARP APR MAR SEP TWR CTR FIR UIR VOR APP DEP ARR VFR IFR THR WED RAD CDR';
/** A route or a notice can be numbered like an area, as in `NOTAM D1234/26`. */
const NON_AREA_LABELS = 'RTE ROUTE AWY NOTAM';
const PART_PATTERN = /^[A-L]\d?$/;
const MAX_DESIGNATOR_TOKEN_COUNT = 7;
/** The number of `OP/R-126` is the fourth token after the first. */
const MAX_NUMBER_DISTANCE = 4;
const MAX_DESIGNATOR_PREFIX_LENGTH = 5;
const MAX_PART_COUNT = 12;
const MAX_LISTED_COUNT = 4;

const KINDS_BY_LETTERS: Readonly<Record<string, string>> = {
  R: 'restricted area',
  D: 'danger area',
  P: 'prohibited area',
  AR: 'air refuelling track',
  W: 'warning area',
  TR: 'temporary reserved area',
  TRA: 'temporary reserved area',
  TS: 'temporary segregated area',
  TSA: 'temporary segregated area',
};

export interface Designator {
  text: string;
  kind: string | undefined;
  end: Token;
}

function canStartDesignator(token: Token): boolean {
  if (token.shape !== 'word' && token.shape !== 'code') return false;
  if (token.isAttached && !isOneOf(token.previous, "( ' , - :")) return false;
  if (isOneOf(token.previous, NON_AREA_LABELS)) return false;
  if (token.shape === 'code') return token.role !== 'coordinate';
  if (token.raw.length > MAX_DESIGNATOR_PREFIX_LENGTH) return false;
  const hasNumber = findNearby(token.next, MAX_NUMBER_DISTANCE, hasDigits) !== undefined;
  return hasNumber && !hasClass(token, WordClass.Function) && !isOneOf(token, OTHER_LABELS);
}

/** Returns the next letter of `R68 A, B AND C`, which names the parts of an area. */
function findPart(token: Token): Token | undefined {
  const part = isOneOf(token, ', / AND ET') ? token.next : token;
  const isElision = part.next.raw === "'" && part.next.isAttached;
  return part.raw.length <= 2 && PART_PATTERN.test(part.raw) && part.lineBreakCount === 0 && !isElision
    ? part
    : undefined;
}

/** Reads the area designator that starts at `first`. */
export function readDesignator(first: Token): Designator | undefined {
  if (!canStartDesignator(first)) return undefined;
  let source = first.raw;
  let token = first.next;
  for (let count = 1; count < MAX_DESIGNATOR_TOKEN_COUNT; count++, token = token.next) {
    source += (token.isAttached ? '' : ' ') + token.raw;
  }
  const match = DESIGNATOR_PATTERN.exec(source);
  // `RNP 33` would read as the prohibited area 33 of the state `RN`.
  if (!match || source.startsWith('RNP')) return undefined;
  const text = match[0];
  let end = first;
  for (let remaining = text.replaceAll(' ', '').length; remaining > 0; end = end.next)
    remaining -= end.raw.length;
  const parts: string[] = [];
  for (let part = findPart(end); part && parts.length < MAX_PART_COUNT; part = findPart(end)) {
    parts.push(part.raw);
    end = part.next;
  }
  return {
    text: parts.length > 0 ? `${text} ${parts.join('/')}` : text,
    kind: KINDS_BY_LETTERS[match[1] ?? ''],
    end,
  };
}

/** Lists the distinct designators from `first` up to but excluding `end`. */
export function listDesignators(first: Token, end: Token): Designator[] {
  const designators = new Map<string, Designator>();
  for (let token = first; token !== BOUNDARY && precedes(token, end);) {
    const designator = readDesignator(token);
    if (designator) designators.set(designator.text, designator);
    token = designator ? designator.end : token.next;
  }
  return [...designators.values()];
}

export function joinDesignators(designators: readonly Designator[]): string {
  const texts = designators.map(({ text }) => text);
  return joinList(
    texts.length > MAX_LISTED_COUNT ? [...texts.slice(0, MAX_LISTED_COUNT - 1), 'others'] : texts,
  );
}
