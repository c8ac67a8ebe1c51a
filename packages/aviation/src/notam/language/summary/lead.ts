import { isOutage } from '../classify';
import { type Clause, containsWord, findToken, skipListMarker } from '../clauses';
import { isPosition } from './details';
import { buildExcerpt } from './excerpt';
import { isCanadianAerodromeLine } from '../headings';
import { findSelfContainedPart, getMaxLeadLength, VAGUE_PATTERN } from './leadText';
import { isFaaKeyword } from '../names';
import { isCitationLabel, skipCitation } from './references';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

export const MAX_LEAD_CLAUSES = 6;
const MIN_STATEMENT_WORD_COUNT = 3;
const MAX_HEADING_LENGTH = 60;
const MAX_LIST_LENGTH = 130;
const STATE_WORD_PATTERN = /(?:[a-z]{3}ed|able|active|progress|operating|operational|withdrawn)$/;
/** A trigger NOTAM that has named only its publication and dates so far. */
const TRIGGER_HEADING_PATTERN = /^(?:Trigger NOTAM|NOTAM trigger)[^:]{0,120}(?:\d\w*\)?|modified|UTC)$/;

function countWords({ first, end }: Clause): number {
  let count = 0;
  findToken(first, end, (token) => token.shape === 'word' && ++count >= MIN_STATEMENT_WORD_COUNT);
  return count;
}

/** `NJ..`, `ROUTE ZDC ZNY.`, `CNS4 ALEXANDRIA` and `THIS NOTAM REPLACES` only say how a notice is filed. */
function isFilingLine({ first, end }: Clause): boolean {
  if (
    isCanadianAerodromeLine({ first, end }) ||
    (first.raw === 'THIS' && isOneOf(first.next.next, 'REPLACES CANCELS IS'))
  )
    return true;
  if (end.previous.raw === '..' || (first.previous.raw === '..' && isOneOf(first, 'ROUTE AIRSPACE')))
    return true;
  if (
    isOneOf(first, 'DUPLICATE QUOTE') ||
    first.next.next.next.raw === 'QUERY' ||
    (first.raw === 'ENGLISH' && first.next.raw === 'TEXT') ||
    (first.raw === 'NOTAM' && first.next.raw === 'TEXT')
  )
    return true;
  const keyword = first.role === 'identifier' ? first.next : first;
  return keyword.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(keyword.next.raw);
}

/** Returns the statement after the colon or comma of `REF AIP AD 2.14: ...`; a few words there only extend the reference. */
function findTextAfterReference(reference: Token, clause: Clause): Token | undefined {
  const { end } = clause;
  const colon = findToken(reference, end, (token) => token.raw === ':' && token.previous !== reference);
  if (!colon) {
    const comma = findToken(reference, end, ({ raw, next }) => raw === ',' && next.shape === 'word');
    const citesAip = isOneOf(reference.next, 'AIP AIRAC AD ENR SUP');
    // A phase is identified only by the supplement that defines it.
    if (comma?.next.raw === 'PHASE') return reference.next;
    if (citesAip && comma && hasVerb(comma, end)) return comma.next;
    const text = skipCitation(reference, clause);
    const isSubject =
      text && !hasClass(text, WordClass.Function | WordClass.Correction) && text.previous.raw !== '(';
    return isSubject && hasVerb(text.next, end) && !findToken(text, end, isCitationLabel) ? text : undefined;
  }
  let wordCount = 0;
  const hasStatement = findToken(
    colon,
    end,
    ({ lexeme }) => lexeme.form === 'word' && ++wordCount >= MIN_STATEMENT_WORD_COUNT,
  );
  return hasStatement && (colon.next.raw === '-' ? colon.next.next : colon.next);
}

/** Returns where the statement of `clause` starts, after a leading reason; undefined when it has none. */
function findStatement(clause: Clause): Token | undefined {
  let start = skipListMarker(clause);
  while (isOneOf(start, '( -') && start.next !== clause.end) start = start.next;
  if (
    start.role === 'identifier' &&
    start.previous === BOUNDARY &&
    isFaaKeyword(start.next) &&
    start.raw.length === 3
  ) {
    start = start.next;
  }
  const isGeometry =
    start.role === 'coordinate' ||
    start.role === 'time' ||
    (hasClass(start, WordClass.Weekday) && clause.end !== BOUNDARY && !hasVerb(start, clause.end)) ||
    (start.shape === 'code' && isOneOf(start.next, 'AMSL AGL')) ||
    hasClass(start, WordClass.Geometry) ||
    (isOneOf(start, 'GND SFC AREA') && isOneOf(start.next, '- :'));
  if (isGeometry || countWords(clause) === 0 || isFilingLine(clause)) return undefined;

  if (isOneOf(start, 'RMK DATED REGARDING') && clause.end !== BOUNDARY) return undefined;
  if (hasClass(start, WordClass.Reference)) return findTextAfterReference(start, clause);
  if (
    start.raw === 'DUE' &&
    (!hasVerb(start, clause.end) ||
      (clause.end.previous.raw === ':' && !containsWord(start, ', FLW FOLLOWING', clause.end)))
  )
    return undefined;
  if (start.raw !== 'DUE') return start;
  const separator = findToken(
    start,
    clause.end,
    ({ raw, next }) =>
      raw === ',' ||
      (raw === 'REASONS' && next.raw !== ',') ||
      (next.raw === 'THE' && isOneOf(next.next, 'FLW FOLLOWING')),
  );
  // After a colon, a comma only separates the items of a list.
  if (separator && containsWord(start, ':', separator)) return undefined;
  const hasStatement = separator && separator.next !== clause.end && separator.next.lexeme.form !== 'literal';
  return hasStatement ? separator.next : start;
}

/** Whether the tokens say something about their subject, as opposed to only naming it. */
function hasVerb(first: Token, end: Token): boolean {
  const isVerb = (token: Token): boolean =>
    (hasClass(token, WordClass.Auxiliary | WordClass.Correction) && token.text !== 'May') ||
    isOneOf(token, 'MEA MOCA MRA MCA DOES OCCUR REMOVE') ||
    isOutage(token) ||
    (token.role !== 'name' && STATE_WORD_PATTERN.test(token.text));
  return findToken(first, end, isVerb) !== undefined;
}

/** Whether `excerpt` only names a subject or a publication, so that the statement follows the clause at `index`. */
function isHeading(excerpt: string, clauses: readonly Clause[], index: number): boolean {
  const clause = clauses[index];
  const next = clauses[index + 1];
  if (!clause || !next) return false;
  if (isOutage(next.first) || TRIGGER_HEADING_PATTERN.test(excerpt)) return true;
  const { first, end } = clause;
  if (excerpt.length > MAX_HEADING_LENGTH || findToken(first, end, isOutage)) return false;
  if (/^AIP .*amended$/.test(excerpt)) return true;
  const isListItem = skipListMarker(next) !== next.first;
  if (countWords(clause) < MIN_STATEMENT_WORD_COUNT) return !isListItem || !hasVerb(first, end);
  const last = end.previous.shape === 'symbol' ? end.previous.previous : end.previous;
  if (
    !excerpt.endsWith(last.text) ||
    next.first.raw === 'DO' ||
    findToken(first, end, ({ role }) => role === 'coordinate')
  )
    return false;
  if (end.previous.raw === ':' && !isListItem) return next.end.previous.raw !== ':' || !hasVerb(first, end);
  return (end.previous.raw === ':' || !hasVerb(first, end)) && precedesStatement(clauses, index);
}

/** Whether the clause at `first` only says where the notice is published, or repeats it in French. */
function isRemarkStart(first: Token): boolean {
  return hasClass(first, WordClass.Reference) || isOneOf(first, 'FR AMD AMEND MODIFY ASECNA UK THIS');
}

/** Returns a line that ends with a colon together with all its items, when they fit and hold no position. */
function joinShortList(start: Token, clauses: readonly Clause[]): string | undefined {
  const end = clauses.find(({ first }, index) => index > 0 && isRemarkStart(first))?.first ?? BOUNDARY;
  let text = '';
  for (let token = start; token !== end; token = token.next) {
    if (text.length > MAX_LIST_LENGTH || token.role === 'foreign' || isPosition(token)) return undefined;
    const { previous } = token;
    if (token.gap !== '\n' || token === start) {
      text += (text && token.gap) + token.text;
      continue;
    }
    text = isOneOf(previous, ': , READ') ? `${text} ` : `${text.replace(/\.$/, '')}; `;
    if (token.raw === '-' && token.next !== end) token = token.next;
    text += uncapitalize(token.text, token);
  }
  return text.endsWith(':') ? undefined : text.replace(/\.$/, '');
}

/** `TYPE: MAST` or `RDL: 196/05NM`. */
function isLabelledValue(start: Token, clause: Clause): boolean {
  return start.next.raw === ':' && !hasVerb(start, clause.end) && !isOneOf(start, 'SUBJECT SUBJ');
}

function precedesStatement(clauses: readonly Clause[], index: number): boolean {
  return clauses.slice(index + 1, index + 3).some(({ first, end }) => hasVerb(first, end));
}

/** Whether the clauses from `index` on hold nothing but references, reasons and advice. */
function isOnlyRemarks(clauses: readonly Clause[], index: number): boolean {
  const first = clauses[index]?.first;
  return !first || isRemarkStart(first) || isOneOf(first, 'DUE CTN CAUTION EXER EXERCISE PILOTS');
}

/** Joins `heading` to the clause at `index`, unless more clauses belong under the heading. */
function joinHeading(heading: string, start: Token, clauses: readonly Clause[], index: number): string {
  const clause = clauses[index];
  if (!clause) return heading;
  const excerpt = buildExcerpt(start, clause.end);
  const isSentence =
    (heading.startsWith('Trigger') || hasVerb(start, clause.end)) &&
    clause.end.previous.raw === '.' &&
    start.previous.raw !== ':';
  const isWhole =
    isOnlyRemarks(clauses, index + 1) || (isSentence && skipListMarker(clause) === clause.first);
  const isStatement = isOutage(start) || (excerpt.includes(' ') && !isLabelledValue(start, clause));
  // Two lines that start alike are two subjects of one predicate.
  const separator = start.raw === clauses[index - 1]?.first.raw && start.role === 'term' ? ', ' : ': ';
  const text = heading + separator + uncapitalize(excerpt, start);
  return isWhole && isStatement && text.length <= getMaxLeadLength(text) ? text : heading;
}

/** Lists the possible leads, the fullest first: a line with its short list, then the line alone. */
function listLeads(clauses: readonly Clause[]): string[] {
  const [onlyClause] = clauses;
  if (onlyClause && clauses.length === 1) {
    const start = onlyClause.first.role === 'foreign' ? undefined : findStatement(onlyClause);
    return [start ? buildExcerpt(start, onlyClause.end) : ''];
  }
  let heading = '';
  const firstIndex = Math.max(
    0,
    clauses.findIndex(({ first }) => first.raw === 'ENGLISH' && first.previous.role === 'foreign'),
  );
  for (let index = firstIndex; index < firstIndex + MAX_LEAD_CLAUSES; index++) {
    const clause = clauses[index];
    if (!clause || clause.first.role === 'foreign') break;
    const start = findStatement(clause);
    const hasHeading = heading !== '' && !VAGUE_PATTERN.test(heading);
    if (!start && hasHeading) break;
    if (!start) continue;
    if (hasHeading) return [joinHeading(heading, start, clauses, index), heading];
    const excerpt = buildExcerpt(start, clause.end);
    const list = clause.end.previous.raw === ':' && joinShortList(start, clauses.slice(index));
    if (list && !VAGUE_PATTERN.test(excerpt)) return [list, excerpt];
    const isStatement = excerpt.includes(' ') && !VAGUE_PATTERN.test(excerpt);
    if (isStatement && !isHeading(excerpt, clauses, index)) return [excerpt];
    heading = excerpt;
  }
  return [heading];
}

/** Returns the first statement of a notice, or undefined when none can stand alone. */
export function findLead(clauses: readonly Clause[]): string | undefined {
  for (const lead of listLeads(clauses)) {
    const text = findSelfContainedPart(lead);
    if (text) return text;
  }
  return undefined;
}

/** Returns the first statement of a notice, even if it is long or shortened. */
export function findLongLead(clauses: readonly Clause[]): string | undefined {
  return listLeads(clauses).pop() || undefined;
}

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const keepsCapital =
    first.role === 'name' ||
    (hasClass(first, WordClass.Month | WordClass.Weekday) && !/^(?:Daily|Holiday)/.test(text)) ||
    /^[A-Z][^a-z]/.test(text);
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}
