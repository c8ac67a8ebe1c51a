import { type Clause, containsWord, skipListMarker } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import type { Closure } from '../types';
import {
  excludesMinorTraffic,
  findPredicateEnd,
  findStatementEnd,
  type Qualifiers,
  readQualifiers,
  statesException,
} from './closureQualifiers';
import {
  followsSectionWord,
  isOutagePredicate,
  isPrefixOf,
  locatesTaxiway,
  namesEquipment,
  namesOtherSurface,
  readSubjectHead,
  readSubjectTail,
} from './closureSubjects';
import type { Mention } from './mentions';

export interface AnalyzedClause extends Clause {
  mentions: Mention[];
}

export interface StatedClosure extends Closure {
  clause: Clause;
  /** The first token of `CLSD` or `NOT AVBL`; absent for an item of a list. */
  predicate: Token | undefined;
  /** Whether the text says `ALL RWY` or `ALL TWY`. */
  isAll: boolean;
  /** The first token of the condition, such as `EXC`. */
  condition: Token | undefined;
  /** Whether a later clause states an exception. */
  hasLaterException: boolean;
  /** Whether `clause` also closes something that is no facility, such as a stand. */
  hasOtherSubject: boolean;
  /** Tells the runway from a paved one that has the same designator. */
  isUnpaved?: boolean;
  isTaxilane?: boolean;
  /** Whether only the Q code says "closed", and the text says "limited" or "reserved". */
  isRestriction?: boolean;
  /** False when only some traffic is excluded, as in `CLSD TO VFR`. */
  affectsMostTraffic: boolean;
}

const PREDICATE_CLASSES = WordClass.Closed | WordClass.Outage | WordClass.Negation;
const RUNWAY_USE_CLASSES = WordClass.RunwayLabel | WordClass.Exception;
const MAX_CANCELLATION_DISTANCE = 4;
const MAX_HEADING_LENGTH = 60;
const MAX_COMPARED_CLOSURES = 40;

/** Whether the text only cites the closure to end it, as in `ITEM 2 (TWY A CLSD) CNL`. */
function isCancelled(predicateEnd: Token, end: Token): boolean {
  if (predicateEnd.next.raw !== ')') return false;
  let token = predicateEnd.next;
  for (let count = 0; token !== end && count < MAX_CANCELLATION_DISTANCE; token = token.next, count++) {
    if (isOneOf(token, 'CNL CANCELLED CANCELED POSTPONED COMPLETED')) return true;
  }
  return false;
}

function createClosures(
  mention: Mention,
  clause: Clause,
  { condition, predicate, hasException = false }: Qualifiers,
  isPartial: boolean,
  hasOtherSubject: boolean,
): StatedClosure[] {
  const wholeExtent = condition || hasException ? 'conditional' : 'full';
  const affectsMostTraffic = !condition || !excludesMinorTraffic(condition);
  const designators = mention.designators.length > 0 ? mention.designators : [undefined];
  return designators.map((designator) => ({
    facility: mention.facility,
    designator,
    extent: isPartial ? 'partial' : wholeExtent,
    clause,
    predicate,
    isAll: mention.first.previous.raw === 'ALL' || mention.last.next.raw === 'ALL',
    isTaxilane: isOneOf(mention.first, 'TXL TAXILANE TAXILANES'),
    condition,
    hasLaterException: hasException,
    hasOtherSubject,
    affectsMostTraffic,
  }));
}

/** Reads the closures of `subjects`, which all stand before `limit`, under the shared `qualifiers`. */
function readSubjects(
  subjects: Mention[],
  limit: Token,
  clause: Clause,
  qualifiers: Qualifiers,
): StatedClosure[] {
  const named = subjects.filter((subject, index) => !isPrefixOf(subject, subjects[index + 1]));
  const isStrict = limit !== clause.end && isOutagePredicate(limit);
  const head = subjects[0] && readSubjectHead(subjects[0], clause, isStrict);
  if (!head || named.some((subject, index) => locatesTaxiway(subject, named[index - 1]))) return [];
  const closures: StatedClosure[] = [];
  let hasUnreadSubject = false;
  for (let index = 0, subject = named[0]; subject; subject = named[++index]) {
    const next = named[index + 1];
    const tail = readSubjectTail(subject, next?.first ?? limit);
    if (!tail) {
      // In `TWY A RUNUP PAD, TWY B CLSD`, the other taxiways of the list are still closed.
      const precedesTaxiway = next?.facility === 'taxiway' && next.first.previous.raw === ',';
      if (isStrict || !(precedesTaxiway || subject.last.next.raw === 'GRASS')) return [];
      hasUnreadSubject = true;
      continue;
    }
    const isUnnamed = subject.designators.length === 0 && subject.facility !== 'aerodrome';
    if (isUnnamed && subject.first.previous.raw === 'ASSOCIATED') break;
    if (isStrict && isUnnamed && subject.first !== clause.first) return [];
    const sharesSection = qualifiers.isPartial && subject.facility === named[named.length - 1]?.facility;
    const isPartial = head.isPartial || tail.isPartial || followsSectionWord(subject) || sharesSection;
    const hasOtherSubject = head.hasOtherSubject || tail.hasOtherSubject;
    for (const closure of createClosures(subject, clause, qualifiers, isPartial, hasOtherSubject))
      closures.push(closure);
  }
  if (hasUnreadSubject) for (const closure of closures) closure.hasOtherSubject = true;
  return closures;
}

/** Whether the closed facilities follow the predicate, as in `FLW TWY CLSD:` or `CLOSED: RWY 09`. */
function introducesList(predicate: Token, subjects: Mention[], clause: Clause): boolean {
  if (!hasClass(predicate, WordClass.Closed) || subjects.some(({ designators }) => designators.length > 0)) {
    return false;
  }
  // `CLSD PORTION AVBL FOR TAX` refers to an earlier closure.
  if (isOneOf(predicate.next, 'PORTION AREA SECTION') && predicate.next.next.raw !== 'OF') return false;
  const lead = subjects[0]?.first.previous ?? predicate.previous;
  if (isOneOf(lead, 'FLW FOLLOWING') || predicate === clause.first || predicate.next.raw === ':') return true;
  if (predicate.offset - clause.first.offset >= MAX_HEADING_LENGTH) return false;
  return subjects[0]?.facility === 'taxiway' && containsWord(predicate, 'FLW FOLLOWS BELOW', clause.end);
}

/** Reads the items of a list that `introducesList` found. `isInline` says that they share its clause. */
function readListItems(
  items: Mention[],
  clause: Clause,
  qualifiers: Qualifiers,
  isInline: boolean,
): StatedClosure[] {
  const firstItem = items[0];
  if (!firstItem || firstItem.designators.length === 0) return [];
  const hasCommaMarker = clause.first.shape === 'number' && clause.first.next.raw === ',';
  const start = hasCommaMarker ? clause.first.next : skipListMarker(clause);
  const opensClause =
    firstItem.first.offset <= (followsSectionWord(firstItem) ? start.next : start).next.offset;
  if (!isInline && !opensClause) return [];
  return readSubjects(
    items,
    clause.end,
    { first: firstItem.first, end: clause.end, classes: clause.classes },
    qualifiers,
  );
}

/** Whether `clause` opens with a facility that none of `closures` closes, as in `RWY 09 CLSD. TWY A AVBL PPR`. */
function hasOwnSubject(clause: AnalyzedClause, closures: readonly StatedClosure[]): boolean {
  const { first, end, classes } = clause;
  // `HEL MAY LAND ON THE APRON` is no exception to the closure of a runway.
  const isOffRunway = closures[closures.length - 1]?.facility === 'runway' && !(classes & RUNWAY_USE_CLASSES);
  if (isOffRunway && containsWord(first, 'HEL HELICOPTER', end) && containsWord(first, 'APN APRON', end))
    return true;
  const mention = clause.mentions[0];
  if (mention?.first !== skipListMarker(clause)) return false;
  const designator = mention.designators[0];
  const isSubject = (closure: Closure): boolean =>
    closure.facility === mention.facility && (!designator || closure.designator === designator);
  return !closures.slice(-MAX_COMPARED_CLOSURES).some(isSubject);
}

/** Whether `clause` is the heading `THR IDENT LGT` of the line `RWY 09 U/S`. */
function isEquipmentHeading(clause: Clause | undefined): boolean {
  if (!clause || clause.classes & (PREDICATE_CLASSES | WordClass.Restriction)) return false;
  return clause.end.previous.raw !== '.' && namesEquipment(clause, clause.end);
}

/** Whether `clause` is a row of the opening hours that `heading` announces: `SAT, SUN - AD CLSD`. */
function isOpeningHoursRow(clause: Clause, heading: Clause | undefined): boolean {
  if (!heading || heading === clause || !hasClass(clause.first, WordClass.Weekday)) return false;
  return heading.end.offset < MAX_HEADING_LENGTH && containsWord(heading.first, 'HR HRS HOURS', heading.end);
}

export function addException(closures: readonly StatedClosure[]): void {
  for (const closure of closures) {
    closure.hasLaterException = true;
    if (closure.extent === 'full') closure.extent = 'conditional';
  }
}

/**
 * Finds what the text closes. `hasScheduleItem` says that the layout states its schedule outside the body, so
 * that a time in the body is a further condition.
 */
export function findClosures(clauses: readonly AnalyzedClause[], hasScheduleItem: boolean): StatedClosure[] {
  const closures: StatedClosure[] = [];
  let listQualifiers: Qualifiers | undefined;
  let unconditionedIndex = 0;
  let isUnderHeading = false;
  for (const clause of clauses) {
    if (unconditionedIndex < closures.length && statesException(clause) && !hasOwnSubject(clause, closures)) {
      addException(closures.slice(unconditionedIndex));
      unconditionedIndex = closures.length;
    }
    isUnderHeading ||= clause.first.previous.raw === ':';
    if (!listQualifiers && !(clause.classes & PREDICATE_CLASSES)) continue;
    if (clause.mentions.length === 0 && clause.first.raw !== 'FLW' && clause.first.raw !== 'THE') continue;
    const candidates = clause.mentions.filter(({ isLandmark }) => !isLandmark);
    let candidateIndex = 0;
    let hasPredicate = false;
    let hasIntroduction = false;
    for (let token = clause.first; token !== clause.end; token = token.next) {
      const predicateEnd = token.classes & PREDICATE_CLASSES && findPredicateEnd(token);
      if (!predicateEnd || predicateEnd === clause.end) continue;
      let firstIndex = candidateIndex;
      while ((candidates[candidateIndex]?.first.offset ?? Infinity) < token.offset) candidateIndex++;
      // In `TWY A US, RWY 09 U/S`, the taxiway has a predicate of its own.
      if (candidates[firstIndex + 1]?.first.previous.previous.raw === 'US') firstIndex++;
      const subjects = candidates.slice(firstIndex, candidateIndex);
      const statementEnd = findStatementEnd(candidates[candidateIndex], clause);
      const qualifiers = readQualifiers(predicateEnd, statementEnd, hasScheduleItem);
      if (!hasIntroduction && introducesList(token, subjects, clause)) {
        hasIntroduction = true;
        const isPartial = subjects[0] !== undefined && followsSectionWord(subjects[0]);
        listQualifiers = { isPartial, condition: token === clause.first ? undefined : qualifiers.condition };
        continue;
      }
      hasPredicate = true;
      // Under a heading such as `TKOF DISTANCES:`, `RWY 09 NOT AVBL` is about what the heading names.
      const isRunwayOutage = isOutagePredicate(token) && subjects[0]?.facility === 'runway';
      if (isRunwayOutage && (isUnderHeading || (clause === clauses[1] && isEquipmentHeading(clauses[0]))))
        continue;
      if (isCancelled(predicateEnd, clause.end)) continue;
      if (subjects[0]?.facility === 'aerodrome' && isOpeningHoursRow(clause, clauses[0])) continue;
      qualifiers.predicate = token;
      const stated = readSubjects(subjects, token, clause, qualifiers);
      const preceding = closures[closures.length - 1];
      // `TWY A CLSD, STAND 4 CLSD`.
      if (stated.length === 0 && preceding?.clause === clause && preceding.predicate)
        preceding.hasOtherSubject ||= namesOtherSurface(preceding.predicate, token);
      for (const closure of stated) closures.push(closure);
    }
    if (!listQualifiers || hasPredicate) continue;
    const items = candidates.slice(candidateIndex);
    for (const closure of readListItems(items, clause, listQualifiers, hasIntroduction))
      closures.push(closure);
  }
  return closures;
}
