import type { Clause } from '../clauses/clauses';
import { FACILITY_LABELS, WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import type { Closure } from '../types';
import {
  type DesignatorList,
  findLeadingRunway,
  findRunwayTypeEnd,
  isTaxiwayDesignator,
  markOtherDesignators,
  readRunway,
  readRunways,
  readTaxiways,
} from './designators';

/** A runway, taxiway or aerodrome that the text names. */
export interface Mention extends DesignatorList {
  facility: Closure['facility'];
  first: Token;
  /** True when the mention only says where something else is, as `RWY 09` in `TWY A BTN RWY 09 AND TWY B`. */
  isLandmark: boolean;
}

/** Whether `token` starts a phrase that locates something: `BTN`, `VIA`, or the `OF` of `NORTH OF`. */
export function isLocator({ raw, classes, previous, next }: Token): boolean {
  if (classes & WordClass.Locator || raw === 'BTW') return true;
  if (raw === 'OF' || raw === 'WITH')
    return (
      hasClass(previous, WordClass.Direction) || isOneOf(previous, 'INT INTERSECTION JUNCTION JUNCTIONS SIDE')
    );
  // `TWY P NORTH TWY D` omits the `OF`.
  return (
    (classes & WordClass.Direction) !== 0 &&
    raw.length > 2 &&
    (previous.role === 'identifier' || hasClass(previous, WordClass.Closed)) &&
    (hasClass(next, WordClass.TaxiwayLabel | WordClass.RunwayLabel) || isOneOf(next, 'INT INTXN'))
  );
}

/** Returns the `AIRFIELD` of `RUNWAYS OF ALPHAVILLE AIRFIELD`, or else `label`. */
function findOwnerEnd(label: Token): Token {
  if (label.next.raw !== 'OF') return label;
  const name = label.next.next;
  return (
    [name, name.next, name.next.next].find((token) => hasClass(token, WordClass.AerodromeLabel)) ?? label
  );
}

function readMention(label: Token, isLandmark: boolean): Mention {
  if (hasClass(label, WordClass.AerodromeLabel)) {
    return { facility: 'aerodrome', first: label, last: label, designators: [], isLandmark };
  }
  const isRunway = hasClass(label, WordClass.RunwayLabel);
  const { next } = label;
  const isNumberLabel = next.raw === 'NR' && !hasClass(next.next, WordClass.Locator | WordClass.Closed);
  const start = (isNumberLabel || next.raw === ':') && next.next.lineBreakCount === 0 ? next.next : next;
  const { designators, last } = isRunway ? readRunways(label) : readTaxiways(start);
  const facility = isRunway ? 'runway' : 'taxiway';
  const followsPhonetic = hasClass(label.previous, WordClass.Phonetic) && label.previous.role === 'pending';
  if (!isRunway && designators.length === 0 && followsPhonetic) {
    const leading = readTaxiways(label.previous);
    return { facility, first: label.previous, last: label, designators: leading.designators, isLandmark };
  }
  const first = isRunway && designators.length === 0 && findLeadingRunway(label);
  if (first) return { facility, first, last: label, designators: readRunway(first).designators, isLandmark };
  if (designators.length === 0)
    return { facility, first: label, last: findOwnerEnd(label), designators, isLandmark };
  return { facility, first: label, last: isRunway ? findRunwayTypeEnd(last) : last, designators, isLandmark };
}

/** Reads the taxiways that continue a list after a parenthesis, as `Q5` in `TWY Q(BTN A AND B) Q5`. */
function readContinuation(parenthesis: Token): Mention | undefined {
  const first = isOneOf(parenthesis.next, ', AND') ? parenthesis.next.next : parenthesis.next;
  if (first.shape === 'number' || first.gap === '\n' || !isTaxiwayDesignator(first, false)) return undefined;
  const { designators, last } = readTaxiways(first);
  return { facility: 'taxiway', first, last, designators, isLandmark: false };
}

/** In `TWY A1,A2(BTN B AND C)`, the parenthesis belongs to the last designator alone. */
function addMention(mentions: Mention[], mention: Mention): void {
  const { designators, last } = mention;
  if (designators.length < 2 || last.next.raw !== '(' || !last.next.isAttached) {
    mentions.push(mention);
    return;
  }
  mentions.push(
    { ...mention, designators: designators.slice(0, -1), last: last.previous },
    { ...mention, designators: designators.slice(-1), first: last },
  );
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

/** Some offices list `TWY A BTN TWY B AND TWY C TWY D` without a separator before the `label` of `mention`. */
function lacksSeparator(label: Token, mention: Mention, preceding: Mention | undefined): boolean {
  if (!preceding?.isLandmark || preceding.last !== label.previous || mention.isLandmark) return false;
  return mention.facility === 'taxiway' && mention.designators.length > 0 && preceding.designators.length > 0;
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
    // Without a facility, no locator matters.
    if (!(classes & FACILITY_LABELS) && !(token.classes & WordClass.DesignatorLabel)) continue;
    // A word that is not understood between two mentions may be the AND of `BTN ... AND ...`.
    if (expectsSecondLandmark && token.role === 'pending' && token.lexeme.form === 'unlisted')
      expectsLandmark = true;
    if (token.classes === 0 && token.shape !== 'symbol' && token.raw !== 'BTW') continue;
    let mention: Mention | undefined;
    if (token.classes & FACILITY_LABELS) {
      mention = readMention(token, expectsLandmark || continuesLocation(token, mentions, subject));
      // In `THR RWY 30`, the second label names the same landmark.
      expectsLandmark &&= mention.designators.length === 0 && hasClass(token.next, WordClass.RunwayLabel);
      if (mention.designators.length > 1) expectsSecondLandmark = false;
    } else if (token.classes & WordClass.DesignatorLabel) {
      markOtherDesignators(token);
    } else if (isLocator(token) || (token.raw === 'AT' && subject)) {
      expectsLandmark = true;
      expectsSecondLandmark ||=
        isOneOf(token, 'BTN BTWN BETWEEN FM FROM VIA') ||
        isOneOf(token.previous, 'INT INTERSECTION JUNCTION JUNCTIONS');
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
    if (lacksSeparator(token, mention, mentions[mentions.length - 1])) token.gap = '; ';
    addMention(mentions, mention);
    if (!mention.isLandmark) subject = mention;
    while (token !== mention.last && token.next !== end) token = token.next;
  }
  return mentions;
}

function listDistinct(designators: string[]): string[] {
  return designators.length > 1 ? Array.from(new Set(designators)) : designators;
}

/** `RSC 05/23` and `CRFI 05` name one runway. */
export function omitPairedEnds(runways: string[]): string[] {
  if (runways.length < 2) return runways;
  const pairedEnds = new Set(runways.flatMap((runway) => (runway.includes('/') ? runway.split('/') : [])));
  return runways.filter((runway) => !pairedEnds.has(runway));
}

/** Lists the runways and taxiways that the text is about, without those that only locate the subject. */
export function listAffected(
  clauses: readonly { mentions: readonly Mention[] }[],
  closures: readonly Closure[],
): { runways: string[]; taxiways: string[] } {
  const runways: string[] = [];
  const taxiways: string[] = [];
  for (const { mentions } of clauses) {
    if (mentions.length === 0) continue;
    for (const { facility, designators, isLandmark } of mentions) {
      if (isLandmark) continue;
      for (const designator of designators) (facility === 'runway' ? runways : taxiways).push(designator);
    }
  }
  for (const { facility, designator } of closures) {
    if (designator) (facility === 'runway' ? runways : taxiways).push(designator);
  }
  return { runways: omitPairedEnds(listDistinct(runways)), taxiways: listDistinct(taxiways) };
}
