import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { FACILITY_LABELS, WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isSectionMarker, isSectionWord, MAX_LOOKAROUND, REASON_WORDS } from './closureQualifiers';
import type { Mention } from './mentions';

/** What the words around the mention of a closed facility add. */
export interface SubjectReading {
  isPartial: boolean;
  /** Whether the predicate also applies to something that is no facility, as in `TWY A AND APN 2 CLSD`. */
  hasOtherSubject: boolean;
}

const FILLER_WORDS =
  'TEMPO TEMPORARILY TEMPORARY PERM PERMANENTLY COMPLETELY FULLY NOW ALSO STILL SNOW ALL THE WI';
/** Surfaces that a closure may list beside its facilities. */
const OTHER_SURFACE_WORDS = 'APN APRON APRONS RAMP STAND STANDS GATE GATES BAY BAYS SPOT SPOTS PAD HELIPAD';
/** Words that may open the next subject of a list, as in `TWY A, ACFT STAND TXL B`. */
const NEXT_SUBJECT_WORDS = 'AND ACFT STAND RAPID EXIT';
/** Words before the label that do not make something else the subject. A grass runway may share its designator. */
const ATTRIBUTE_WORDS = 'THE ALL FLW FOLLOWING BOTH RAPID EXIT AD PAVED MAIN';
const CONDITION_WORDS = 'WHEN WHENEVER WHILE IF UNLESS';
const EQUIPMENT_WORDS = 'LGT LGTS LIGHT LIGHTS LIGHTING SIGN SIGNS MARKING MARKINGS BAR BARS SYSTEM';
const AID_WORDS = 'ILS LOC LLZ GP DME PAPI VASI ALS RVR REDL RCLL RTIL REIL CABLE BARRIER';
/** Surfaces that take the name of their runway. */
const ANNEX_WORDS = 'PAD TURNPAD BAY STOPWAY SWY';
const MAX_EQUIPMENT_DISTANCE = 300;
const LENGTH_PATTERN = /^\d*(?:FT|M)$/;
const CONJUNCTIONS = 'AND , & ORAZ';

/** Unlike `CLSD`, `NOT AVBL` and `U/S` usually describe equipment or a procedure. */
export function isOutagePredicate(token: Token): boolean {
  return token.raw === 'NOT' || hasClass(token, WordClass.Outage);
}

function isLength({ raw, role }: Token): boolean {
  return role !== 'identifier' && LENGTH_PATTERN.test(raw);
}

/** `EAST 900FT` or `NORTH END`, but not the `E` of the arresting gear `E-28`. */
function namesPart(token: Token): boolean {
  if (hasClass(token, WordClass.Direction))
    return token.next.raw !== '-' || token.next.next.shape !== 'number';
  return isLength(token) || isOneOf(token, 'END HALF');
}

/** The second end of `RWY 09L/27RR`, which is no valid designator. */
function isMistypedEnd({ previous, raw }: Token): boolean {
  return previous.raw === '/' && raw < 'A';
}

function isFiller(token: Token): boolean {
  return hasClass(token, WordClass.Auxiliary) || isOneOf(token, FILLER_WORDS);
}

/** Whether a word other than a filler stands from `first` up to `limit`. */
function hasContentWord(first: Token, limit: Token): boolean {
  let token = first;
  while (
    token !== limit &&
    (token.shape === 'symbol' || isFiller(token) || isOneOf(token, NEXT_SUBJECT_WORDS))
  )
    token = token.next;
  if (token === limit) return false;
  return (
    (token.shape === 'word' && !hasClass(token, WordClass.Section)) || isOneOf(token.previous, 'STAND EXIT')
  );
}

/** Whether `STAND 4` or `CARGO APRON` starts at `first`, and continues no list such as `ABM STAND 3, STAND 4`. */
function opensOtherSurface(first: Token, mention: Mention): boolean {
  if (first.role === 'identifier' || hasClass(first, FACILITY_LABELS)) return false;
  const noun = [first, first.next].find((token) => isOneOf(token, OTHER_SURFACE_WORDS));
  const isLabel = ({ raw, next }: Token): boolean => raw === noun?.raw && next.role === 'identifier';
  return noun !== undefined && !findToken(mention.last, first, isLabel);
}

/** Whether the words from `first` up to `end` name a stand or an apron outside a condition. */
export function namesOtherSurface(first: Token, end: Token): boolean {
  if (end.offset - first.offset > MAX_EQUIPMENT_DISTANCE) return false;
  return containsWord(first, OTHER_SURFACE_WORDS, end) && !containsWord(first, CONDITION_WORDS, end);
}

/**
 * Reads the words between `mention` and `limit`. Returns undefined when they make something else the subject,
 * as `PAPI` in `RWY 09 PAPI U/S`.
 */
export function readSubjectTail(mention: Mention, limit: Token): SubjectReading | undefined {
  const isStrict = isOutagePredicate(limit);
  let isPartial = false;
  let hasOtherSubject = false;
  let isInLocation = false;
  let expectsSecondLimit = false;
  let token = mention.last.next;
  for (let count = 0; token !== limit && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (token.shape === 'boundary' || token.raw === 'DUE') break;
    isInLocation ||= isSectionMarker(token) || isOneOf(token, 'INT INTERSECTION');
    if (isInLocation) {
      if (isOneOf(token, EQUIPMENT_WORDS)) return undefined;
      isPartial = true;
      // The first conjunction after `BTN` joins the limits; any other may add a subject.
      if (isOneOf(token, CONJUNCTIONS) && !expectsSecondLimit)
        hasOtherSubject ||= opensOtherSurface(token.next, mention);
      else if (isOneOf(token, 'BTN BTW BTWN BETWEEN AND &'))
        expectsSecondLimit = !isOneOf(token, CONJUNCTIONS);
    } else if (namesPart(token)) {
      isPartial = true;
    } else if (isOneOf(token, CONJUNCTIONS)) {
      // Another subject follows. Only a closure is sure to apply to both.
      if (!isStrict || token.next.raw === 'ASSOCIATED')
        return { isPartial, hasOtherSubject: hasContentWord(token.next, limit) };
    } else if (token.shape === 'code' && mention.facility === 'runway' && isMistypedEnd(token)) {
      hasOtherSubject = true;
    } else if (token.shape === 'word' || (token.shape === 'code' && mention.facility === 'runway')) {
      // An identifier may continue a list of taxiways, but `RWY 09 A4 CLSD` closes no runway.
      const continuesList = token.role === 'identifier' && !isStrict && mention.facility !== 'runway';
      if (!continuesList && !isFiller(token)) return undefined;
    }
  }
  return { isPartial, hasOtherSubject };
}

/** Whether `mention` follows `PORTION OF`, `300M OF` or `FIRST 300 M`. */
export function followsSectionWord(mention: Mention): boolean {
  const { previous } = mention.first;
  if (isSectionWord(previous.raw === 'OF' ? previous.previous : previous)) return true;
  if (previous.raw === 'OF') return isLength(previous.previous);
  const quantity = previous.shape === 'word' ? previous.previous : previous;
  return isLength(previous) && isSectionWord(quantity.previous);
}

function isEnglishWord({ lexeme: { form } }: Token): boolean {
  return form === 'word' || form === 'contraction' || form === 'acronym';
}

/** Whether the words of `clause` before `end` name equipment, to which a later `U/S` belongs. */
export function namesEquipment({ first }: Clause, end: Token): boolean {
  if (end.offset - first.offset > MAX_EQUIPMENT_DISTANCE) return false;
  return containsWord(first, EQUIPMENT_WORDS, end) || containsWord(first, AID_WORDS, end);
}

/** `NORTH RWY 09L/27R` names one of the parallel runways. */
function isRunwayName({ facility, first, designators }: Mention, clause: Clause): boolean {
  const isParallel = facility === 'runway' && /[LRC]$/.test(designators[0] ?? '');
  return isParallel && first.previous === clause.first && isOneOf(clause.first, 'NORTH SOUTH CENTRE CENTER');
}

/** Reads the words before the first subject. Returns undefined for `ILS RWY 09` or `WHEN RWY 09`. */
export function readSubjectHead(
  mention: Mention,
  clause: Clause,
  isStrict: boolean,
): SubjectReading | undefined {
  if (isOneOf(mention.first, 'THR THLD DTHR THRESHOLD RSC CRFI')) return undefined;
  let token = mention.first;
  while (token !== clause.first && isOneOf(token.previous, ATTRIBUTE_WORDS)) token = token.previous;
  const { previous } = token;
  const whole = { isPartial: false, hasOtherSubject: false };
  if (token === clause.first || token === skipListMarker(clause) || isRunwayName(mention, clause))
    return whole;
  if ([previous, previous.previous].some((word) => isOneOf(word, CONDITION_WORDS))) return undefined;
  if (isOneOf(clause.first, CONDITION_WORDS)) return undefined;
  if (mention.facility === 'runway' && previous.raw !== 'AND' && isOneOf(previous.previous, ANNEX_WORDS))
    return undefined;
  if (clause.first.raw === 'IN' && isOneOf(clause.first.next, 'CASE EVENT')) return undefined;
  const owner = previous.raw === 'OF' ? previous.previous : previous;
  if (isSectionWord(owner) || isLength(owner)) {
    const sectionLead = owner.previous;
    return { isPartial: true, hasOtherSubject: owner !== clause.first && sectionLead.raw === 'AND' };
  }
  if (previous.role === 'identifier' && previous === clause.first) return whole;
  if (hasClass(previous, WordClass.Closed) || previous.previous.raw === 'NOT') return whole;
  const isOutsideName = ({ role, raw }: Token): boolean => role !== 'name' && raw !== 'INTL';
  if (mention.facility === 'aerodrome' && !findToken(clause.first, token, isOutsideName)) return whole;
  const followsReason = isOneOf(previous, REASON_WORDS) && isOneOf(previous.previous, 'DUE TO');
  const opensStatement = followsReason || isOneOf(previous, ', : -');
  if (isStrict) return opensStatement && !namesEquipment(clause, previous) ? whole : undefined;
  if (previous.raw === 'AND')
    return { isPartial: false, hasOtherSubject: !hasClass(previous.previous, WordClass.Closed) };
  const endsSchedule = previous.raw === 'UTC' || (previous.raw === 'HOL' && previous.previous.raw === 'EXC');
  if (endsSchedule || isOneOf(previous, REASON_WORDS)) return whole;
  const followsDesignator = previous.role === 'identifier' && mention.facility === 'taxiway';
  if (isEnglishWord(previous) && !followsDesignator) return undefined;
  // `RAMP 1, TWY A CLSD` may also close the ramp.
  const isListed = followsDesignator || previous.raw === ',';
  return { isPartial: false, hasOtherSubject: isListed && namesOtherSurface(clause.first, token) };
}

/** Whether a runway may only say where its neighbour is, as in `TWY A (RWY 09)` and `RWY 09: TWY A`. */
export function locatesTaxiway(subject: Mention, previousSubject: Mention | undefined): boolean {
  if (!previousSubject || subject.first.lineBreakCount > 0) return false;
  const { previous } = subject.first;
  if (subject.facility === 'taxiway' && previousSubject.facility === 'runway')
    return previous === previousSubject.last || isOneOf(previous, ': (');
  if (subject.facility !== 'runway' || previousSubject.facility !== 'taxiway') return false;
  return !isOneOf(previous, ', ; & - AND THE ALL OF PAVED');
}

/** Whether `mention` only says where the next subject is: `AD` in `ALPHA AD - RWY 09 CLSD`, or `TWY TXL A`. */
export function isPrefixOf(mention: Mention, nextSubject: Mention | undefined): boolean {
  if (mention.designators.length > 0 || !nextSubject) return false;
  const { next } = mention.last;
  if (next === nextSubject.first) return true;
  if (mention.facility !== 'aerodrome' || !isOneOf(nextSubject.first.previous, '- : , )')) return false;
  // In `AD, RWY 09 AND TWY A CLSD`, the aerodrome has no name before it.
  return !isOneOf(next, CONJUNCTIONS) || (next.raw === ',' && mention.first.previous.shape === 'word');
}
