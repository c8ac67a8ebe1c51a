import { type Clause, containsWord, findToken } from '../../clauses/clauses';
import type { StatedClosure } from '../../closures/closures';
import { omitPairedEnds } from '../../closures/mentions';
import { WordClass } from '../../lexicon/wordClasses';
import { hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { describeOtherStatements } from '../otherStatements';
import { quoteNotice } from '../quotation';
import { EXCEPTION_SUFFIX, LANGUAGE_SUFFIX, MORE_SUFFIX } from '../suffixes';
import { joinList } from '../wording';
import { describeCondition } from './closureCondition';

/** Closures that one phrase of the summary describes. */
interface ClosureGroup {
  closure: StatedClosure;
  designators: Set<string>;
  hasUnnamed: boolean;
}

const FACILITY_ORDER = ['aerodrome', 'runway', 'taxiway'] as const;
const MAX_LISTED_DESIGNATORS = 5;
const MAX_CLOSURE_GROUPS = 3;
const MAX_SEARCHED_CLAUSES = 20;
const MAX_NAME_LENGTH = 26;
const MAX_PREAMBLE_LENGTH = 130;
const PREAMBLE_CLASSES = WordClass.Month | WordClass.Weekday | WordClass.Reference | WordClass.SurfaceReport;
const MAX_LENGTH = 190;
/** The lengths that a condition may take, tried in this order until the summary fits. */
const CONDITION_LENGTHS = [MAX_LENGTH, 60, 0];

function isRange(designator: string): boolean {
  return designator.includes('-') && /\d-[A-Z]*\d/.test(designator);
}

function listDesignators(designators: readonly string[]): string {
  // "And 1 more" would be longer than the designator that it hides.
  if (designators.length <= MAX_LISTED_DESIGNATORS + 1) return joinList(designators);
  const hidden = designators.slice(MAX_LISTED_DESIGNATORS);
  const rest = hidden.some(isRange) ? 'others' : `${hidden.length} more`;
  return joinList([...designators.slice(0, MAX_LISTED_DESIGNATORS), rest]);
}

function groupClosures(closures: readonly StatedClosure[]): ClosureGroup[] {
  const groups = new Map<string, ClosureGroup>();
  for (const facility of FACILITY_ORDER) {
    for (const closure of closures) {
      if (closure.facility !== facility) continue;
      const key = `${facility} ${closure.extent} ${closure.condition?.offset} ${closure.isUnpaved} ${closure.isTaxilane}`;
      const group = groups.get(key) ?? { closure, designators: new Set(), hasUnnamed: false };
      if (closure.designator) group.designators.add(closure.designator);
      else group.hasUnnamed = true;
      groups.set(key, group);
    }
  }
  return Array.from(groups.values());
}

function describeSubject({
  closure: { facility, isAll, isUnpaved, isTaxilane },
  designators,
}: ClosureGroup): string {
  const noun = isTaxilane ? 'taxilane' : facility;
  if (designators.size === 0) return isAll ? `all ${noun}s` : noun;
  const names = facility === 'runway' ? omitPairedEnds(Array.from(designators)) : Array.from(designators);
  return `${isUnpaved ? 'unpaved ' : ''}${noun}${names.length > 1 || names.some(isRange) ? 's' : ''} ${listDesignators(names)}`;
}

function describePredicate(predicate: Token | undefined): string {
  return predicate?.raw === 'NOT' || predicate?.raw === 'UNAVAILABLE' ? 'not available' : 'closed';
}

function describeState({
  extent,
  predicate,
  condition,
  hasLaterException,
  isRestriction,
}: StatedClosure): string {
  if (isRestriction) return 'restricted';
  if (extent === 'partial') return 'partly closed';
  const state = describePredicate(predicate);
  // Text in another language may limit the closure in words that are not understood.
  return extent === 'conditional' && !condition && !hasLaterException
    ? `${state}, possibly with limits${LANGUAGE_SUFFIX}`
    : state;
}

/** Gives `groups` one predicate, so that a condition after it reads as applying to all of them. */
function describeJointClosure(groups: readonly ClosureGroup[]): string {
  const subjects = groups.map((group) => {
    const part = group.designators.size > 1 ? 'parts of ' : 'part of ';
    return (group.closure.extent === 'partial' ? part : '') + describeSubject(group);
  });
  return `${[...new Set(subjects)].join(' and ')} ${describePredicate(groups[0]?.closure.predicate)}`;
}

/**
 * Returns the name in `ALPHAVILLE AD RWY 09 CLSD` or `ALPHAVILLE ATZ DEACTIVATED. AD CLSD` as a prefix, since
 * such a notice may be filed under another location.
 */
function describeAerodrome({ facility, clause }: StatedClosure, opening: Token): string {
  const zone =
    facility === 'aerodrome' && findToken(opening, clause.end, (token) => isOneOf(token, 'CTA CTR ATZ'));
  const isZoneName = zone && zone.offset < MAX_NAME_LENGTH && zone.previous.role === 'name';
  let name = '';
  let token = isZoneName ? opening : clause.first;
  for (; isZoneName ? token !== zone : token.role === 'name'; token = token.next) name += ` ${token.text}`;
  if (!name || name.length > MAX_NAME_LENGTH || !(isZoneName || hasClass(token, WordClass.AerodromeLabel)))
    return '';
  return name.trim() + (facility === 'aerodrome' ? ' ' : ': ');
}

/** Returns the `DLY` of `CLSD DLY SS-SR`, which is no condition in a layout that has its schedule in the body. */
function findSchedule({ predicate }: StatedClosure): Token | undefined {
  return predicate && hasClass(predicate.next, WordClass.Weekday) ? predicate.next : undefined;
}

/** A condition whose words take more than `maxConditionLength` is only named by its kind. */
function describeGroups(groups: readonly ClosureGroup[], maxConditionLength: number): string {
  const conditions = groups.map(({ closure }) => {
    const condition = closure.condition ?? findSchedule(closure);
    return condition && describeCondition(condition, maxConditionLength);
  });
  // The facilities of one clause share its condition, which is then stated once.
  const isShared = conditions.every((condition) => condition?.text && condition.text === conditions[0]?.text);
  const phrases = groups.map((group, index) =>
    [describeSubject(group), describeState(group.closure), conditions[index]?.text].filter(Boolean).join(' '),
  );
  const text =
    isShared && groups.length > 1
      ? `${describeJointClosure(groups)} ${conditions[0]?.text}`
      : [...new Set(phrases)].join('; ');
  const hidesException =
    conditions.some((condition) => condition?.hidesException) ||
    (groups.some(({ closure }) => closure.hasLaterException) && !text.includes(' except '));
  return hidesException ? text + EXCEPTION_SUFFIX : text;
}

/** Whether a composed phrase would omit a subject of the closure, or could not name it. */
function needsOwnWords({ facility, designator, isAll, hasOtherSubject }: StatedClosure): boolean {
  return hasOtherSubject || (!designator && !isAll && facility !== 'aerodrome');
}

/** Returns the words of the one clause that states all `closures`, when they can stand alone. */
function quoteClosures(closures: readonly StatedClosure[]): string | undefined {
  const closure = closures[0];
  if (!closure?.predicate || closures.some(({ clause }) => clause !== closure.clause)) return undefined;
  const lead = quoteNotice([closure.clause]);
  if (!lead || lead.length > MAX_LENGTH || !/closed|not available/.test(lead)) return undefined;
  const hidesException =
    closure.hasLaterException || containsWord(closure.predicate, 'EXC EXCEPT', closure.clause.end);
  return hidesException && !lead.includes('except') ? lead + EXCEPTION_SUFFIX : lead;
}

function announcesDistances({ first, end }: Clause): boolean {
  const label = findToken(first, end, ({ raw, next }) => raw === 'DECLARED' && next.raw.startsWith('DIST'));
  return label !== undefined && !containsWord(first, 'REF REFER SEE NO NOT UNCHANGED', end);
}

/** Whether much text that is no schedule, citation or runway report precedes the first closure. */
function isLateClosure(closure: StatedClosure | undefined, opening: Clause | undefined): boolean {
  if (!closure || !opening || hasClass(opening.first, PREAMBLE_CLASSES) || hasDigits(opening.first))
    return false;
  return closure.clause.first.offset - opening.first.offset > MAX_PREAMBLE_LENGTH;
}

/** Whether the text opens with the periods of `closure`, as in `MAY 04 2100-2300 RWY 09 CLSD`. */
function opensWithSchedule({ predicate }: StatedClosure, first: Token): boolean {
  if (first.shape !== 'number' && !hasClass(first, WordClass.Month | WordClass.Weekday)) return false;
  const isPeriod = ({ raw, next }: Token): boolean => /^\d{4}-\d{4}$/.test(raw + next.raw + next.next.raw);
  return findToken(first, predicate ?? first, isPeriod) !== undefined;
}

/** Returns the suffix that tells of what the notice states beside `closures`. */
function describeRest(
  closures: readonly StatedClosure[],
  clauses: readonly Clause[],
  hidesClosure: boolean,
): string {
  const suffix = describeOtherStatements(closures, clauses, hidesClosure);
  const hasDistances = !suffix.includes('threshold') && clauses.some(announcesDistances);
  if (hasDistances) return `; declared distances changed${suffix}`;
  const statesLimit = ({ first, end }: Clause): boolean =>
    !closures.some(({ clause }) => clause.end === end) && containsWord(first, 'WINGSPAN FORBIDDEN', end);
  const hasMore = clauses.length > 1 && clauses.slice(0, MAX_SEARCHED_CLAUSES).some(statesLimit);
  return suffix || (hasMore || isLateClosure(closures[0], clauses[0]) ? MORE_SUFFIX : '');
}

export function summarizeClosures(closures: readonly StatedClosure[], clauses: readonly Clause[]): string {
  const quotation = closures.some(needsOwnWords) ? quoteClosures(closures) : undefined;
  if (quotation) return quotation + describeRest(closures, clauses, false);
  const groups = groupClosures(closures);
  const shownGroups = groups.slice(0, MAX_CLOSURE_GROUPS);
  const hidesClosure =
    groups.length > shownGroups.length ||
    closures.some(({ hasOtherSubject }) => hasOtherSubject) ||
    shownGroups.some(({ designators, hasUnnamed }) => hasUnnamed && designators.size > 0);
  const suffix = describeRest(closures, clauses, hidesClosure);
  let text = '';
  for (const maxConditionLength of CONDITION_LENGTHS) {
    text = describeGroups(shownGroups, maxConditionLength) + suffix;
    if (text.length <= MAX_LENGTH) break;
  }
  if (!closures[0] || !clauses[0]) return text;
  const schedule = opensWithSchedule(closures[0], clauses[0].first) ? 'at certain times, ' : '';
  return schedule + describeAerodrome(closures[0], clauses[0].first) + text;
}
