import { describeQCode } from '../../abbreviations/qCodes';
import { isOutage } from './classify';
import { type Clause, findToken, skipListMarker } from './clauses';
import { isPosition } from './details';
import { buildExcerpt, MAX_SUMMARY_LENGTH } from './excerpt';
import { isCanadianAerodromeLine } from './headings';
import { isFaaKeyword } from './names';
import { BOUNDARY, hasClass, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

export const MAX_LEAD_CLAUSES = 6;
const MIN_STATEMENT_WORD_COUNT = 3;
const MAX_HEADING_LENGTH = 60;
const MAX_SUBHEADING_LENGTH = 30;
const STATE_WORD_PATTERN = /(?:[a-z]{3}ed|able|active|progress|operating|operational|withdrawn)$/;
/** A trigger NOTAM that has named only its publication and dates so far. */
const TRIGGER_HEADING_PATTERN = /^(?:Trigger NOTAM|NOTAM trigger)[^:]{0,120}(?:\d\w*\)?|modified|UTC)$/;
/** A line made only of words that any notice could start with. */
const VAGUE_PATTERN =
  /^(?:(?:hand|amendment|amend|changes?|to|read|navigation warning|caution|advised|attention|airmen|notice|note|new|add|correction|page \S+)[ :-]*)+$/i;

function countWords({ first, end }: Clause): number {
  let count = 0;
  findToken(first, end, (token) => token.shape === 'word' && ++count >= MIN_STATEMENT_WORD_COUNT);
  return count;
}

/** `NJ..`, `ROUTE ZDC ZNY.`, `CNS4 ALEXANDRIA` and `THIS NOTAM REPLACES` only say how a notice is filed. */
function isFilingLine({ first, end }: Clause): boolean {
  if (
    isCanadianAerodromeLine({ first, end }) ||
    (first.raw === 'THIS' && isOneOf(first.next.next, 'REPLACES CANCELS'))
  )
    return true;
  if (end.previous.raw === '..' || (first.previous.raw === '..' && isOneOf(first, 'ROUTE AIRSPACE')))
    return true;
  if (first.raw === 'DUPLICATE' || (first.raw === 'NOTAM' && first.next.raw === 'TEXT')) return true;
  const keyword = first.role === 'identifier' ? first.next : first;
  return keyword.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(keyword.next.raw);
}

/** Returns the statement after the colon or comma of `REF AIP AD 2.14: ...`; a few words there only extend the reference. */
function findTextAfterReference(reference: Token, { end }: Clause): Token | undefined {
  const colon = findToken(reference, end, (token) => token.raw === ':' && token.previous !== reference);
  if (!colon) {
    const comma = findToken(reference, end, ({ raw, next }) => raw === ',' && next.shape === 'word');
    const citesAip = isOneOf(reference.next, 'AIP AIRAC AD ENR SUP');
    return citesAip && comma && hasVerb(comma, end) ? comma.next : undefined;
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
    hasClass(start, WordClass.Geometry) ||
    (isOneOf(start, 'GND SFC AREA') && isOneOf(start.next, '- :'));
  if (isGeometry || countWords(clause) === 0 || isFilingLine(clause)) return undefined;

  if (hasClass(start, WordClass.Reference)) return findTextAfterReference(start, clause);
  if (start.raw !== 'DUE') return start;
  const separator = findToken(
    start,
    clause.end,
    ({ raw, next }) => raw === ',' || (next.raw === 'THE' && isOneOf(next.next, 'FLW FOLLOWING')),
  );
  const hasStatement = separator && separator.next !== clause.end && separator.next.lexeme.form !== 'literal';
  return hasStatement ? separator.next : start;
}

/** Whether the tokens say something about their subject, as opposed to only naming it. */
function hasVerb(first: Token, end: Token): boolean {
  const isVerb = (token: Token): boolean =>
    (hasClass(token, WordClass.Auxiliary | WordClass.Correction) && token.text !== 'May') ||
    isOneOf(token, 'MEA MOCA MRA MCA DOES OCCUR') ||
    isOutage(token) ||
    (token.role !== 'name' && STATE_WORD_PATTERN.test(token.text));
  return findToken(first, end, isVerb) !== undefined;
}

/** Whether `excerpt` only names a subject or a publication, so that the statement follows the clause at `index`. */
function isHeading(excerpt: string, clauses: readonly Clause[], index: number): boolean {
  const clause = clauses[index];
  const next = clauses[index + 1];
  if (!clause || !next) return false;
  if (clause.first.raw === 'TEMPORARY' && clause.first.next.raw === 'FLIGHT') return false;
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

/** Returns the Q code in words; a condition such as "see the text" adds nothing to the subject. */
function summarizeQCode(qCode: string | undefined): string | undefined {
  const description = describeQCode(qCode ?? '');
  if (!description?.subject || description.code.startsWith('QXX')) return undefined;
  if (description.code.endsWith('TT')) return `Trigger NOTAM: ${description.subject.toLowerCase()}`;
  return description.condition && !/(?:XX|LW)$/.test(description.code)
    ? description.text
    : description.subject;
}

/** Returns a line that ends with a colon together with all its items, when they fit and hold no position. */
function joinShortList(start: Token, clauses: readonly Clause[]): string | undefined {
  const end =
    clauses.find(
      ({ first }, index) => index > 0 && (hasClass(first, WordClass.Reference) || first.raw === 'FR'),
    )?.first ?? BOUNDARY;
  let text = '';
  for (let token = start; token !== end; token = token.next) {
    if (text.length > MAX_SUMMARY_LENGTH || token.role === 'foreign' || isPosition(token)) return undefined;
    const { previous } = token;
    if (token.gap !== '\n' || token === start) {
      text += (text && token.gap) + token.text;
      continue;
    }
    text = previous.raw === ':' || previous.raw === ',' ? `${text} ` : `${text.replace(/\.$/, '')}; `;
    if (token.raw === '-' && token.next !== end) token = token.next;
    text += uncapitalize(token.text, token);
  }
  return text.endsWith(':') ? undefined : text.replace(/\.$/, '');
}

function precedesStatement(clauses: readonly Clause[], index: number): boolean {
  return clauses.slice(index + 1, index + 3).some(({ first, end }) => hasVerb(first, end));
}

function findLeadText(clauses: readonly Clause[]): string {
  let heading = '';
  for (let index = 0; index < MAX_LEAD_CLAUSES; index++) {
    const clause = clauses[index];
    if (!clause || clause.first.role === 'foreign') break;
    const start = findStatement(clause);
    const hasHeading = heading !== '' && !VAGUE_PATTERN.test(heading);
    if (!start && hasHeading) break;
    if (!start) continue;
    const excerpt = buildExcerpt(start, clause.end);
    const list = clause.end.previous.raw === ':' && !hasHeading && joinShortList(start, clauses.slice(index));
    if (list && !VAGUE_PATTERN.test(excerpt)) return list;
    if (hasHeading) {
      if ((!excerpt.includes(' ') && !isOutage(start)) || excerpt.endsWith('…')) break;
      const isSubheading =
        excerpt.length <= MAX_SUBHEADING_LENGTH &&
        !hasVerb(start, clause.end) &&
        !hasVerb(clauses[index - 1]?.first ?? start, start);
      heading = `${heading}: ${uncapitalize(excerpt, start)}`;
      if (isSubheading && precedesStatement(clauses, index)) continue;
      break;
    }
    const isStatement = excerpt.includes(' ') && !VAGUE_PATTERN.test(excerpt);
    if (isStatement && !isHeading(excerpt, clauses, index)) return excerpt;
    heading = excerpt;
  }
  return heading;
}

/** Summarises a notice by its first statement, or by its Q code when that statement is missing or incomplete. */
export function summarizeLead(clauses: readonly Clause[], qCode: string | undefined): string {
  const lead = findLeadText(clauses);
  if (lead.includes(' ') && !lead.endsWith('…') && !VAGUE_PATTERN.test(lead)) return lead;
  const [firstClause] = clauses;
  const isForeign = !lead && clauses.some(({ first }) => first.role === 'foreign');
  const codeSummary = isForeign || !qCode?.endsWith('XX') ? summarizeQCode(qCode) : undefined;
  if (codeSummary) return isForeign ? `${codeSummary} (text not in English)` : codeSummary;
  return lead || (firstClause ? buildExcerpt(firstClause.first, firstClause.end) : '');
}

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const keepsCapital =
    first.role === 'name' ||
    (hasClass(first, WordClass.Month | WordClass.Weekday) && !/^(?:Daily|Holiday)/.test(text)) ||
    /^[A-Z][^a-z]/.test(text);
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}
