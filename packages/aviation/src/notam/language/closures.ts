import { type Clause, findToken, skipListMarker } from './clauses';
import { isLocator, type Mention } from './mentions';
import { hasClass, hasDigits, isOneOf, type Token } from './tokens';
import type { Closure, ClosureExtent } from './types';
import { WordClass } from './wordClasses';

export interface AnalyzedClause extends Clause {
  mentions: Mention[];
}

export interface StatedClosure extends Closure {
  clause: Clause;
  /** The first token of `CLSD` or `NOT AVBL`; absent for an item of a list. */
  predicate: Token | undefined;
  /** Whether the text says `ALL RWY` or `ALL TWY`. */
  isAll: boolean;
  /** The first token of the condition, such as `EXC`, when it is in `clause`. */
  condition: Token | undefined;
  /** False when only some traffic is excluded, as in `CLSD TO VFR`. */
  affectsMostTraffic: boolean;
}

interface Qualifiers {
  isPartial: boolean;
  condition?: Token;
  predicate?: Token;
}

/** Bounds each look-around, which keeps the time linear in a clause of any length. */
const MAX_LOOKAROUND = 60;
const PREDICATE_CLASSES = WordClass.Closed | WordClass.Outage | WordClass.Negation;
const FILLER_WORDS =
  'TEMPO TEMPORARILY TEMPORARY PERM PERMANENTLY COMPLETELY FULLY NOW ALSO STILL SNOW ALL THE - : /';
const CONDITION_WORDS = 'WHEN WHENEVER WHILE IF UNLESS';
const EQUIPMENT_WORDS = 'LGT LGTS LIGHT LIGHTS LIGHTING SIGN SIGNS MARKING MARKINGS BAR BARS SYSTEM';
const REASON_WORDS =
  'MAINT MAINTENANCE WIP WORK WORKS CONST CONSTRUCTION REPAIR REPAIRS INSPECTION RESURFACING SNOW PARKING';
const MINOR_TRAFFIC_WORDS =
  'WINGSPAN VFR TRG TRAINING VISITING HEL HELICOPTERS MIL MILITARY GA GLIDERS TAX TAXIING';

/** Returns the last token of `CLSD`, `NOT AVBL` or `U/S` at `token`. */
function findPredicateEnd(token: Token): Token | undefined {
  if (hasClass(token, WordClass.Closed)) return token.previous.raw === 'NOT' ? undefined : token;
  if (token.raw === 'NOT') return isOneOf(token.next, 'AVBL AVAILABLE USABLE') ? token.next : undefined;
  const isOutage = hasClass(token, WordClass.Outage);
  return isOutage && isOneOf(token, 'U/S UNSERVICEABLE UNAVAILABLE UNUSABLE') ? token : undefined;
}

/** Unlike `CLSD`, `NOT AVBL` and `U/S` usually describe equipment or a procedure. */
function isOutagePredicate(token: Token): boolean {
  return token.raw === 'NOT' || hasClass(token, WordClass.Outage);
}

function isLength({ raw, role }: Token): boolean {
  return role !== 'identifier' && /^\d*(?:FT|M)$/.test(raw);
}

function isTime(token: Token): boolean {
  const isClock =
    token.shape === 'number' && token.raw.length >= 4 && token.next.raw !== 'FT' && token.next.raw !== 'M';
  return (
    isClock || hasClass(token, WordClass.Month | WordClass.Weekday) || isOneOf(token, 'SR SS HJ HN NGT NIGHT')
  );
}

function isSectionMarker(token: Token): boolean {
  if (hasClass(token, WordClass.Section)) return !isOneOf(token.previous, 'AFT AFTER AS');
  if (token.raw === 'AT') return hasClass(token.next, WordClass.RunwayLabel | WordClass.TaxiwayLabel);
  if (!isLocator(token) || token.raw === 'VIA') return false;
  return !isTime(token.next) && !hasClass(token.next.next, WordClass.Month);
}

/** Whether the words after `TO` or `FOR` name some traffic, not all traffic or a reason. */
function namesSomeTraffic(preposition: Token): boolean {
  const { next } = preposition;
  if (isOneOf(next, REASON_WORDS) || isOneOf(next.next, REASON_WORDS) || isTime(next)) return false;
  const noun = isOneOf(next, 'ALL ANY') ? next.next : next;
  if (!hasClass(noun, WordClass.Traffic)) return true;
  const after = noun.next.raw === 'OPS' ? noun.next.next : noun.next;
  if (after.shape === 'symbol' || after.shape === 'boundary' || after.gap === '\n') return false;
  return !isOneOf(after, 'DUE REF RMK FM FROM') && !hasClass(after, WordClass.Exception);
}

/** `AS ALTN` or `AS AN ALTERNATE`. */
function isAlternateUse({ raw, next }: Token): boolean {
  return (
    raw === 'AS' &&
    [next, next.next].some((token) => isOneOf(token, 'ALTN ALT ALTERNATE ALTERNATIVE DIVERSION'))
  );
}

/** Reads what limits the closure whose predicate ends at `predicate`. */
function readQualifiers(predicate: Token, end: Token, hasScheduleItem: boolean): Qualifiers {
  const qualifiers: Qualifiers = { isPartial: false };
  let isInReason = false;
  let token = predicate.next;
  for (let count = 0; token !== end && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (hasClass(token, WordClass.Exception)) return { condition: token, ...qualifiers };
    if (hasClass(token, WordClass.Closed | WordClass.Reference)) break;
    isInReason ||= token.raw === 'DUE' || isOneOf(token, REASON_WORDS);
    if (isInReason || qualifiers.condition) continue;
    if (isSectionMarker(token)) {
      qualifiers.isPartial = true;
    } else if (token.raw === 'FOR' || (token.raw === 'TO' && !qualifiers.isPartial)) {
      if (namesSomeTraffic(token) && !hasDigits(token.previous)) qualifiers.condition = token;
    } else if (
      isAlternateUse(token) ||
      isOneOf(token, 'LDG TKOF ARR DEP VIA WHEN WHILE IF DRG DURING AFT AFTER OUTSIDE')
    ) {
      qualifiers.condition = token;
    } else if (hasScheduleItem && isTime(token) && !qualifiers.isPartial) {
      qualifiers.condition = isLocator(token.previous) ? token.previous : token;
    }
  }
  return qualifiers;
}

/**
 * Reads the words between `mention` and `limit`. Returns undefined when they make something else the subject,
 * as `PAPI` in `RWY 09 PAPI U/S`.
 */
function readSubjectTail(mention: Mention, limit: Token): Qualifiers | undefined {
  let isPartial = false;
  let isInLocation = false;
  let token = mention.last.next;
  for (let count = 0; token !== limit && count < MAX_LOOKAROUND; token = token.next, count++) {
    if (token.shape === 'boundary' || token.raw === 'DUE') break;
    isInLocation ||= isSectionMarker(token) || isOneOf(token, 'INT INTERSECTION');
    if (isInLocation) {
      if (isOneOf(token, EQUIPMENT_WORDS)) return undefined;
      isPartial = true;
    } else if (hasClass(token, WordClass.Direction) || isLength(token) || token.raw === 'END') {
      isPartial = true;
    } else if (isOneOf(token, 'AND , &')) {
      // Another subject follows. Only a closure is sure to apply to both.
      if (!isOutagePredicate(limit)) break;
    } else if (token.shape === 'word' && (token.role !== 'identifier' || isOutagePredicate(limit))) {
      if (!hasClass(token, WordClass.Auxiliary) && !isOneOf(token, FILLER_WORDS)) return undefined;
    }
  }
  return { isPartial };
}

/** Reads the words before the first subject. Returns undefined for `ILS RWY 09` or `WHEN RWY 09`. */
function readSubjectHead(mention: Mention, clause: Clause, isStrict: boolean): Qualifiers | undefined {
  if (isOneOf(mention.first, 'THR THLD DTHR THRESHOLD RSC CRFI')) return undefined;
  let token = mention.first;
  while (token !== clause.first && isOneOf(token.previous, 'THE ALL FLW FOLLOWING BOTH RAPID EXIT AD')) {
    token = token.previous;
  }
  const { previous } = token;
  if (token === clause.first || token === skipListMarker(clause)) return { isPartial: false };
  if ([previous, previous.previous].some((word) => isOneOf(word, CONDITION_WORDS))) return undefined;
  const owner = previous.raw === 'OF' ? previous.previous : previous;
  if (hasClass(owner, WordClass.Section) || isLength(owner)) return { isPartial: true };
  if (previous.role === 'identifier' && previous === clause.first) return { isPartial: false };
  if (hasClass(previous, WordClass.Closed) || previous.previous.raw === 'NOT') return { isPartial: false };
  if (isStrict) return isOneOf(previous, ', : -') ? { isPartial: false } : undefined;
  const isSeparate =
    previous.lexeme.form !== 'word' &&
    previous.lexeme.form !== 'contraction' &&
    previous.lexeme.form !== 'acronym';
  return isSeparate || isOneOf(previous, 'AND UTC') || isOneOf(previous, REASON_WORDS)
    ? { isPartial: false }
    : undefined;
}

function getExtent(isPartial: boolean, isConditional: boolean): ClosureExtent {
  if (isPartial) return 'partial';
  return isConditional ? 'conditional' : 'full';
}

function excludesMinorTraffic(condition: Token): boolean {
  const { next } = condition;
  const subjects = [next, next.next, next.next.next];
  return (
    isAlternateUse(condition) ||
    (isOneOf(condition, 'TO FOR VIA') && subjects.some((token) => isOneOf(token, MINOR_TRAFFIC_WORDS)))
  );
}

function createClosures(mention: Mention, clause: Clause, qualifiers: Qualifiers): StatedClosure[] {
  const { isPartial, condition, predicate } = qualifiers;
  const affectsMostTraffic = !condition || !excludesMinorTraffic(condition);
  const designators = mention.designators.length > 0 ? mention.designators : [undefined];
  return designators.map((designator) => ({
    facility: mention.facility,
    designator,
    extent: getExtent(isPartial, condition !== undefined),
    clause,
    predicate,
    isAll: mention.first.previous.raw === 'ALL' || mention.last.next.raw === 'ALL',
    condition,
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
  const [firstSubject] = subjects;
  const isStrict = limit !== clause.end && isOutagePredicate(limit);
  const head = firstSubject && readSubjectHead(firstSubject, clause, isStrict);
  if (!head) return [];
  const closures: StatedClosure[] = [];
  for (const [index, subject] of subjects.entries()) {
    const nextSubject = subjects[index + 1];
    const tail = readSubjectTail(subject, nextSubject?.first ?? limit);
    if (!tail) return [];
    const isPrefix = subject.designators.length === 0 && subject.last.next === nextSubject?.first;
    const isUnnamed = subject.designators.length === 0 && subject.facility !== 'aerodrome';
    if (isPrefix) continue;
    if (isStrict && isUnnamed && subject.first !== clause.first) return [];
    const sharesLocation = subject.facility === subjects[subjects.length - 1]?.facility;
    const isPartial = head.isPartial || tail.isPartial || (qualifiers.isPartial && sharesLocation);
    for (const closure of createClosures(subject, clause, { ...qualifiers, isPartial }))
      closures.push(closure);
  }
  return closures;
}

/** Whether the closed facilities follow the predicate, as in `FLW TWY CLSD:` or `CLOSED: RWY 09`. */
function introducesList(predicate: Token, subjects: Mention[], clause: Clause): boolean {
  if (!hasClass(predicate, WordClass.Closed) || subjects.some(({ designators }) => designators.length > 0)) {
    return false;
  }
  const lead = subjects[0]?.first.previous ?? predicate.previous;
  return isOneOf(lead, 'FLW FOLLOWING') || predicate === clause.first || predicate.next.raw === ':';
}

function hasLaterException({ first, end, classes }: Clause): boolean {
  if (first.raw === 'RMK' && classes & WordClass.Exception) return true;
  let token = first;
  while (
    token !== end &&
    (token.shape !== 'word' || hasClass(token, WordClass.Reference) || token.raw === 'NOTE')
  )
    token = token.next;
  if (token === end) return false;
  if (hasClass(token, WordClass.Exception)) return true;
  return (
    isOneOf(token, 'AVBL AVAILABLE') && !!findToken(token, end, (word) => isOneOf(word, 'PPR PN O/R EMERG'))
  );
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
    if (unconditionedIndex < closures.length && hasLaterException(clause)) {
      for (const closure of closures.slice(unconditionedIndex)) {
        if (closure.extent === 'full') closure.extent = 'conditional';
      }
      unconditionedIndex = closures.length;
    }
    isUnderHeading ||= clause.first.previous.raw === ':';
    if (!listQualifiers && !(clause.classes & PREDICATE_CLASSES)) continue;
    if (clause.mentions.length === 0 && !isOneOf(clause.first, 'FLW THE')) continue;
    const candidates = clause.mentions.filter(({ isLandmark }) => !isLandmark);
    let candidateIndex = 0;
    let hasPredicate = false;
    for (let token = clause.first; token !== clause.end; token = token.next) {
      const predicateEnd = hasClass(token, PREDICATE_CLASSES) && findPredicateEnd(token);
      if (!predicateEnd || predicateEnd === clause.end) continue;
      const firstIndex = candidateIndex;
      while ((candidates[candidateIndex]?.first.offset ?? Infinity) < token.offset) candidateIndex++;
      const subjects = candidates.slice(firstIndex, candidateIndex);
      const qualifiers = readQualifiers(predicateEnd, clause.end, hasScheduleItem);
      qualifiers.predicate = token;
      if (introducesList(token, subjects, clause)) {
        const isInline = candidateIndex < candidates.length;
        listQualifiers = { isPartial: false, condition: isInline ? undefined : qualifiers.condition };
      } else {
        hasPredicate = true;
        // Under a heading such as `TKOF DISTANCES:`, `RWY 09 NOT AVBL` is about what the heading names.
        if (isUnderHeading && isOutagePredicate(token) && subjects[0]?.facility === 'runway') continue;
        for (const closure of readSubjects(subjects, token, clause, qualifiers)) closures.push(closure);
      }
    }
    const items = candidates.slice(candidateIndex);
    if (!listQualifiers || hasPredicate || items.length === 0) continue;
    const itemClause = { ...clause, first: items[0]?.first ?? clause.first };
    const isListItem = candidateIndex > 0 || itemClause.first.offset <= skipListMarker(clause).next.offset;
    const itemClosures = isListItem ? readSubjects(items, clause.end, itemClause, listQualifiers) : [];
    for (const closure of itemClosures) closures.push(closure);
  }
  return closures;
}
