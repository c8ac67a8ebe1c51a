import type { Clause } from '../clauses/clauses';
import {
  type DesignatorList,
  isTaxiwayDesignator,
  markOtherDesignators,
  readRunways,
  readTaxiways,
} from './designators';
import { hasClass, isOneOf, type Token } from '../tokens';
import type { Closure } from '../types';
import { WordClass } from '../lexicon/wordClasses';

/** A runway, taxiway or aerodrome that the text names. */
export interface Mention extends DesignatorList {
  facility: Closure['facility'];
  first: Token;
  /** True when the mention only says where something else is, as `RWY 09` in `TWY A BTN RWY 09 AND TWY B`. */
  isLandmark: boolean;
}

const FACILITY_LABELS = WordClass.RunwayLabel | WordClass.TaxiwayLabel | WordClass.AerodromeLabel;

/** Whether `token` starts a phrase that locates something: `BTN`, `VIA`, or the `OF` of `NORTH OF`. */
export function isLocator(token: Token): boolean {
  if (hasClass(token, WordClass.Locator) || token.raw === 'BTW') return true;
  // `TWY P NORTH TWY D` omits the `OF`.
  if (hasClass(token, WordClass.Direction)) {
    return (
      token.raw.length > 2 &&
      (token.previous.role === 'identifier' || hasClass(token.previous, WordClass.Closed)) &&
      (hasClass(token.next, WordClass.TaxiwayLabel | WordClass.RunwayLabel) ||
        isOneOf(token.next, 'INT INTXN'))
    );
  }
  if (token.raw === 'OF' || token.raw === 'WITH') {
    const { previous } = token;
    return hasClass(previous, WordClass.Direction) || isOneOf(previous, 'INT INTERSECTION JUNCTION SIDE');
  }
  return false;
}

/** `ECHO` in `ECHO TWY CLSD`. */
function isLeadingDesignator(token: Token): boolean {
  return hasClass(token, WordClass.Phonetic) && token.role === 'pending';
}

function readMention(label: Token, isLandmark: boolean): Mention {
  if (hasClass(label, WordClass.AerodromeLabel)) {
    return { facility: 'aerodrome', first: label, last: label, designators: [], isLandmark };
  }
  const isRunway = hasClass(label, WordClass.RunwayLabel);
  const isNumberLabel =
    label.next.raw === 'NR' && !hasClass(label.next.next, WordClass.Locator | WordClass.Closed);
  const start =
    (isNumberLabel || label.next.raw === ':') && label.next.next.lineBreakCount === 0
      ? label.next.next
      : label.next;
  const { designators, last } = isRunway ? readRunways(label) : readTaxiways(start);
  const facility = isRunway ? 'runway' : 'taxiway';
  if (!isRunway && designators.length === 0 && isLeadingDesignator(label.previous)) {
    return {
      facility,
      first: label.previous,
      last: label,
      designators: readTaxiways(label.previous).designators,
      isLandmark,
    };
  }
  return { facility, first: label, last: designators.length > 0 ? last : label, designators, isLandmark };
}

/** Reads the taxiways that continue a list after a parenthesis, as `Q5` in `TWY Q(BTN A AND B) Q5`. */
function readContinuation(parenthesis: Token): Mention | undefined {
  const first = isOneOf(parenthesis.next, ', AND') ? parenthesis.next.next : parenthesis.next;
  if (first.shape === 'number' || first.gap === '\n' || !isTaxiwayDesignator(first, false)) return undefined;
  return { facility: 'taxiway', first, ...readTaxiways(first), isLandmark: false };
}

/** In `TWY A1,A2(BTN B AND C)`, the parenthesis belongs to the last designator alone. */
function splitLocatedDesignator(mention: Mention): Mention[] {
  const { designators, last } = mention;
  if (designators.length < 2 || last.next.raw !== '(' || !last.next.isAttached) return [mention];
  return [
    { ...mention, designators: designators.slice(0, -1), last: last.previous },
    { ...mention, designators: designators.slice(-1), first: last },
  ];
}

/** Marks the taxiways that follow a locator without a label, as in `BTN N AND E`. */
function markBareTaxiways(first: Token): void {
  if (first.shape === 'word' && first.raw.length <= 2 && isOneOf(first.next, 'AND TO &')) readTaxiways(first);
}

/** Whether the runway `label` continues the limits of a taxiway, as in `TWY A BTN B AND SAFETY AREA RWY 09`. */
function continuesLocation(
  label: Token,
  mentions: readonly Mention[],
  subject: Mention | undefined,
): boolean {
  if (subject?.facility !== 'taxiway' || !hasClass(label, WordClass.RunwayLabel)) return false;
  const { previous } = label;
  const opensItem = previous.shape === 'symbol' || previous.raw === 'AND' || label.gap === '\n';
  return (
    !opensItem && mentions[mentions.length - 1]?.isLandmark === true && !hasClass(previous, WordClass.Closed)
  );
}

/** Finds the mentions of `clause` and marks all its designators. */
export function findMentions({ first, end, classes }: Clause): Mention[] {
  const mentions: Mention[] = [];
  if (!(classes & (FACILITY_LABELS | WordClass.DesignatorLabel))) return mentions;
  let subject: Mention | undefined;
  let expectsLandmark = false;
  let expectsSecondLandmark = false;
  let isInAside = false;
  for (let token = first; token !== end && token.shape !== 'boundary'; token = token.next) {
    // A word that is not understood between two mentions may be the AND of `BTN ... AND ...`.
    if (expectsSecondLandmark && token.role === 'pending' && token.lexeme.form === 'unlisted')
      expectsLandmark = true;
    if (token.classes === 0 && token.shape !== 'symbol' && token.raw !== 'BTW') continue;
    let mention: Mention | undefined;
    if (hasClass(token, FACILITY_LABELS)) {
      mention = readMention(token, expectsLandmark || continuesLocation(token, mentions, subject));
      // In `THR RWY 30`, the second label names the same landmark.
      expectsLandmark &&= mention.designators.length === 0 && hasClass(token.next, WordClass.RunwayLabel);
      if (mention.designators.length > 1) expectsSecondLandmark = false;
    } else if (hasClass(token, WordClass.DesignatorLabel)) {
      markOtherDesignators(token);
    } else if (isLocator(token) || (token.raw === 'AT' && subject)) {
      expectsLandmark = true;
      expectsSecondLandmark ||=
        isOneOf(token, 'BTN BTWN BETWEEN FM FROM VIA') ||
        isOneOf(token.previous, 'INT INTERSECTION JUNCTION');
      if (subject?.facility === 'taxiway') markBareTaxiways(token.next);
    } else if (token.raw === '/') {
      // `JUNCTION OF TWY A/TWY B` names one landmark.
      expectsLandmark ||=
        mentions[mentions.length - 1]?.isLandmark === true && hasClass(token.next, FACILITY_LABELS);
    } else if (!expectsLandmark && !expectsSecondLandmark && token.raw !== ')') {
      continue;
    } else if (token.raw === '(' || (token.raw === ')' && isInAside)) {
      // The parenthesis of `BTN TWY A (EXCLUDED) AND RWY 09` does not end the limits.
      isInAside = token.raw === '(' && expectsSecondLandmark;
    } else if (isOneOf(token, 'AND TO &')) {
      expectsLandmark = expectsSecondLandmark || (expectsLandmark && token.raw === 'TO');
      expectsSecondLandmark = false;
    } else if (hasClass(token, WordClass.Closed) || isOneOf(token, ') , : ; DUE')) {
      expectsLandmark = expectsSecondLandmark = false;
      if (token.raw === ')' && subject?.facility === 'taxiway') mention = readContinuation(token);
    }
    if (!mention) continue;
    const preceding = mentions[mentions.length - 1];
    // Some offices list `TWY A BTN TWY B AND TWY C TWY D ...` without a separator.
    if (
      preceding?.isLandmark &&
      !mention.isLandmark &&
      mention.facility === 'taxiway' &&
      mention.designators.length > 0 &&
      preceding.last === token.previous &&
      preceding.designators.length > 0
    )
      token.gap = '; ';
    mentions.push(...splitLocatedDesignator(mention));
    if (!mention.isLandmark) subject = mention;
    while (token !== mention.last && token.next !== end) token = token.next;
  }
  return mentions;
}
