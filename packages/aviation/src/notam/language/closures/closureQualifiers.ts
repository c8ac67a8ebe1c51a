import { type Clause, findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isLocator, type Mention } from './mentions';

/** What limits a closure. */
export interface Qualifiers {
  isPartial: boolean;
  /** The first token of the condition, such as `EXC` or `TO`. */
  condition?: Token;
  /** Whether a later phrase of the clause admits some traffic, as `, ONLY HEL ALLOWED`. */
  hasException?: boolean;
  /** The first token of `CLSD` or `NOT AVBL`; absent for an item of a list. */
  predicate?: Token;
}

/** Bounds each look-around, which keeps the time linear in a clause of any length. */
export const MAX_LOOKAROUND = 60;
export const REASON_WORDS = `MAINT MAINTENANCE WIP WORK WORKS CONST CONSTRUCTION REPAIR REPAIRS INSPECTION RESURFACING SNOW
  PARKING SEALING PAINTING PAVING MOWING SWEEPING REMOVAL CUTTING CLEANING`;
/** Words after which the clause no longer limits the closure, as in `CLSD, ACFT SHALL CROSS VIA TWY A`. */
const DIGRESSION_WORDS = 'DUE NOT SHALL SHOULD MUST';
const CONDITION_WORDS = 'LDG TKOF ARR DEP VIA WHEN WHILE IF DRG DURING AFT AFTER OUTSIDE EVERY';
const MINOR_TRAFFIC_WORDS = `WINGSPAN VFR TRG TRAINING VISITING HEL HELICOPTER HELICOPTERS MIL MILITARY GA GLIDERS ULM TAX TAXIING
  DIVERSION DIVERSIONS ALTN RALT TGL TOUCH PRACTICE SPAN VTOL COMBAT`;
const MAJOR_TRAFFIC_WORDS = 'IFR CIV CIVIL CIVILIAN COMMERCIAL FIXED LDG LANDING TKOF TAKE';
const MAX_TRAFFIC_PHRASE_LENGTH = 6;
/** A wingspan or training narrows all the words before it, so it counts from further away. */
const MAX_NARROWED_PHRASE_LENGTH = 14;
const CONCESSION_WORDS = 'PPR PRR PN O/R EMERG EMERGENCY NOTICE MIN COOR HEL';
const PERMISSION_WORDS =
  'AVBL AVAILABLE ACCOMMODATED ALLOWED PERMITTED OPENED REOPENED REACTIVATION ACCEPTED';

/** Returns the last token of `CLSD`, `NOT AVBL` or `U/S` at `token`. */
export function findPredicateEnd(token: Token): Token | undefined {
  if (hasClass(token, WordClass.Closed)) {
    const { previous } = token;
    const isPossibility = previous.raw === 'BE' && isOneOf(previous.previous, 'MAY CAN COULD MIGHT');
    const isAdjective = isOneOf(token.next, 'MARKINGS MARKERS SIGN SIGNS') && token.next.lineBreakCount === 0;
    return previous.raw === 'NOT' || isPossibility || isAdjective ? undefined : token;
  }
  if (token.raw === 'NOT') return isOneOf(token.next, 'AVBL AVAILABLE USABLE') ? token.next : undefined;
  const isOutage = hasClass(token, WordClass.Outage);
  return isOutage && isOneOf(token, 'U/S UNSERVICEABLE UNAVAILABLE UNUSABLE') ? token : undefined;
}

/** Returns the first token of `nextSubject` if it has its own predicate, as in `TWY A CLSD TWY B NORTH OF C CLSD`. */
export function findStatementEnd(nextSubject: Mention | undefined, { end }: Clause): Token {
  if (!nextSubject || nextSubject.designators.length === 0) return end;
  let token = nextSubject.first;
  for (let count = 0; token !== end && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (hasClass(token, WordClass.Exception | WordClass.Reference)) break;
    if (findPredicateEnd(token)) return nextSubject.first;
  }
  return end;
}

/** The `VFR` of `CLSD VFR OPS`, which lacks its `TO`. */
export function isBareFlightRules({ raw, previous }: Token): boolean {
  return (raw === 'VFR' || raw === 'IFR') && hasClass(previous, WordClass.Closed);
}

function isTime(token: Token): boolean {
  if (token.raw === 'MAY') return hasDigits(token.next) || hasDigits(token.previous);
  if (hasClass(token, WordClass.Month | WordClass.Weekday) || isOneOf(token, 'SR SS HJ HN NGT NIGHT'))
    return true;
  if (token.shape === 'code') return /^\d{4}(?:Z|L|UTC)$/.test(token.raw);
  if (token.shape !== 'number') return false;
  return hasClass(token.next, WordClass.Month) || (token.raw.length >= 4 && !isOneOf(token.next, 'FT M'));
}

export function isSectionWord({ classes, raw }: Token): boolean {
  return (classes & WordClass.Section) !== 0 || raw === 'SECN';
}

/** Whether `token` starts a phrase that limits a facility to a part of it, as `BTN` or `FIRST`. */
export function isSectionMarker(token: Token): boolean {
  if (isSectionWord(token)) return !isOneOf(token.previous, 'AFT AFTER AS');
  if (token.raw === 'WI' || token.raw === 'WITHIN')
    return isOneOf(token.next, 'FLW FOLLOWING COORD COORDINATES AREA');
  if (token.raw === 'AT') {
    return (
      hasClass(token.next, WordClass.RunwayLabel | WordClass.TaxiwayLabel) ||
      isOneOf(token.next, 'INT INTERSECTION')
    );
  }
  return isLocator(token) && token.raw !== 'VIA' && !isTime(token.next);
}

/** Whether the words after `TO` or `FOR` name some traffic, not all traffic, a reason or a length. */
function namesSomeTraffic({ next }: Token): boolean {
  if (next.raw === '|' || next.shape === 'boundary') return false;
  if (isOneOf(next, REASON_WORDS) || isOneOf(next.next, REASON_WORDS)) return false;
  if (isOneOf(next, 'NGT NIGHT')) return true;
  if (isTime(next) || (next.raw === 'THE' && hasClass(next.next, WordClass.Section))) return false;
  const noun = isOneOf(next, 'ALL ANY') ? next.next : next;
  if (!hasClass(noun, WordClass.Traffic)) return true;
  const after = isOneOf(noun.next, 'OPS OPR OPERATIONS') ? noun.next.next : noun.next;
  if (after.shape === 'symbol' || after.shape === 'boundary' || after.gap === '\n') return false;
  return (
    !isOneOf(after, 'DUE REF RMK FM FROM') && !hasClass(after, WordClass.Exception) && !isSectionMarker(after)
  );
}

/** The `AVBL` of `CLSD, AVBL FOR TAXI`, which states an exception. */
export function isAvailability(token: Token): boolean {
  if (token.raw !== 'AVBL' && token.raw !== 'AVAILABLE') return false;
  return hasClass(token.previous, WordClass.Closed) || isOneOf(token.previous, ', - BUT ONLY WIP MAINT');
}

/** `AS ALTN` or `AS AN ALTERNATE`. */
function isAlternateUse({ raw, next }: Token): boolean {
  return (
    raw === 'AS' &&
    [next, next.next].some((token) => isOneOf(token, 'ALTN ALT ALTERNATE ALTERNATIVE DIVERSION'))
  );
}

/** `IN LVP`, `IN CASE OF RAIN` or `ON SUNDAYS`. */
function startsOccasion({ raw, next }: Token): boolean {
  if (raw === 'IN') return isOneOf(next, 'LVP LVO IMC CASE LOW ADVERSE BAD POOR WET');
  return raw === 'ON' && /(?:DAY|WEEKEND)S?$/.test(next.raw);
}

/** Whether the words from `first` up to `end` admit some traffic: `AVBL 30MIN PN` or `HEL NOT AFFECTED`. */
function admitsTraffic(first: Token, end: Token): boolean {
  let isPermitted = false;
  let isLimited = first.raw === 'ONLY';
  let token = first;
  for (let count = 0; token !== end && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (token.shape !== 'word') continue;
    if (token.raw === 'NOT' || token.raw === 'NO') return isOneOf(token.next, 'AFFECTED APPLY');
    if (isOneOf(token, 'EXEMPT EXEMPTED')) return true;
    isPermitted ||= isOneOf(token, PERMISSION_WORDS) || token.raw === 'PPR' || token.raw === 'PN';
    isLimited ||= isOneOf(token, CONCESSION_WORDS) || token.raw === 'ACCEPTED';
  }
  return isPermitted && isLimited;
}

/**
 * Reads what limits the closure whose predicate ends at `predicate`. With `hasScheduleItem`, the schedule is
 * outside the text, so a time in the text is a further condition.
 */
export function readQualifiers(predicate: Token, end: Token, hasScheduleItem: boolean): Qualifiers {
  const qualifiers: Qualifiers = { isPartial: false };
  let isInReason = false;
  let token = predicate.next;
  for (let count = 0; token !== end && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (hasClass(token, WordClass.Exception)) {
      qualifiers.condition ??= token;
      break;
    }
    if (token.raw === 'REMARK') qualifiers.hasException ||= hasClass(token.next.next, WordClass.Exception);
    if (hasClass(token, WordClass.Closed | WordClass.Reference) || isOneOf(token, ': VALIDITY')) break;
    if (token.raw === ',' && isInReason) qualifiers.hasException ||= admitsTraffic(token.next, end);
    if (qualifiers.condition) continue;
    if (isAvailability(token)) return { ...qualifiers, condition: token };
    // In `CLSD, NOT AVBL AS TWY BTN A AND B`, the rest belongs to the second predicate.
    isInReason ||= isOneOf(token, DIGRESSION_WORDS) || isOneOf(token, REASON_WORDS);
    if (isInReason) {
      if (isOneOf(token, 'WHEN IF')) qualifiers.condition = token;
    } else if (isSectionMarker(token)) {
      qualifiers.isPartial = true;
    } else if (token.raw === 'FOR' || (token.raw === 'TO' && !qualifiers.isPartial)) {
      if (namesSomeTraffic(token) && !hasDigits(token.previous)) qualifiers.condition = token;
    } else if (
      isAlternateUse(token) ||
      isBareFlightRules(token) ||
      isOneOf(token, CONDITION_WORDS) ||
      startsOccasion(token)
    ) {
      qualifiers.condition = token;
    } else if (hasScheduleItem && isTime(token) && !qualifiers.isPartial) {
      const hasPreposition =
        isLocator(token.previous) || isOneOf(token.previous, 'AT ON UNTIL TIL TILL EVERY');
      qualifiers.condition = hasPreposition ? token.previous : token;
    }
  }
  return qualifiers;
}

/** The `VFR` of `IFR/VFR` and the `TAX` of `TAX AND LDG`. */
function isListedWithMajorTraffic({ previous, next }: Token): boolean {
  if (isOneOf(previous, '/ OR') && isOneOf(previous.previous, MAJOR_TRAFFIC_WORDS)) return true;
  return isOneOf(next, '/ , AND OR') && isOneOf(next.next, MAJOR_TRAFFIC_WORDS);
}

/** Whether `condition` excludes only traffic that an airline does not operate, as `TO VFR`. */
export function excludesMinorTraffic(condition: Token): boolean {
  if (isAlternateUse(condition)) return true;
  if (isBareFlightRules(condition)) return condition.raw === 'VFR' && !isListedWithMajorTraffic(condition);
  if (!isOneOf(condition, 'TO FOR VIA')) return false;
  let token = condition.next;
  for (let count = 0; count < MAX_NARROWED_PHRASE_LENGTH; count++, token = token.next) {
    if (
      hasClass(token, WordClass.Exception) ||
      isOneOf(token, 'AND DUE , . ( LDG TKOF INCL INCLUDING') ||
      token.gap === '\n'
    )
      return false;
    // `FOR LOW VISIBILITY OPS` leaves the facility open in other weather.
    if (count === 0 && token.raw === 'LOW' && isOneOf(token.next, 'VIS VISIBILITY')) return true;
    if (token.raw === 'CODE' && isOneOf(token.next, 'E F')) return true;
    const words = count < MAX_TRAFFIC_PHRASE_LENGTH ? MINOR_TRAFFIC_WORDS : 'WINGSPAN TRG TRAINING';
    if (isOneOf(token, words) && !isListedWithMajorTraffic(token)) return true;
  }
  return false;
}

/** Whether `clause` admits some traffic to what an earlier clause closes: `RMK: EXC SAR` or `AVBL 30MIN PN`. */
export function statesException({ first, end, classes }: Clause): boolean {
  // In `(1) CROSSING AVBL (2) EXC SAR`, the items share one clause.
  const opensItem = (token: Token): boolean =>
    token.previous.raw === ')' && hasClass(token, WordClass.Exception);
  if (classes & WordClass.Exception && first.raw === '(' && findToken(first, end, opensItem)) return true;
  if (classes & WordClass.Closed && first.raw !== 'RMK') return false;
  if (first.raw === 'RMK' && classes & WordClass.Exception) return true;
  let start = first;
  while (
    start !== end &&
    (start.shape !== 'word' || hasClass(start, WordClass.Reference) || start.raw === 'NOTE')
  ) {
    start = start.next;
  }
  if (start === end) return false;
  return hasClass(start, WordClass.Exception) || admitsTraffic(start, end);
}
