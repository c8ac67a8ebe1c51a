import { describeQCode } from '../../abbreviations/qCodes';
import { isOutage } from './classify';
import { type Clause, findToken, skipListMarker } from './clauses';
import { buildExcerpt, MAX_SUMMARY_LENGTH } from './excerpt';
import { isCanadianAerodromeLine } from './headings';
import { isFaaKeyword } from './names';
import { BOUNDARY, hasClass, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

const MAX_LEAD_CLAUSES = 6;
const MIN_STATEMENT_WORD_COUNT = 3;
const MAX_HEADING_LENGTH = 45;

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

/** Returns the statement after the colon of `REF AIP AD 2.14: ...`; a few words there only extend the reference. */
function findTextAfterReference(reference: Token, { end }: Clause): Token | undefined {
  const colon = findToken(reference, end, (token) => token.raw === ':' && token.previous !== reference);
  if (!colon) return undefined;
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
  const separator = findToken(start, clause.end, ({ raw }) => raw === ',');
  const hasStatement = separator && separator.next !== clause.end && separator.next.lexeme.form !== 'literal';
  return hasStatement ? separator.next : start;
}

/** Whether `excerpt` only names a subject, so that the statement is in the clause `next`. */
function isHeading(excerpt: string, clause: Clause, next: Clause | undefined): boolean {
  if (next && isOutage(next.first)) return true;
  if (!next || excerpt.length > MAX_HEADING_LENGTH || findToken(clause.first, clause.end, isOutage))
    return false;
  if (countWords(clause) < MIN_STATEMENT_WORD_COUNT) return true;
  const { previous } = next.first;
  if (previous.raw === ':')
    return excerpt.endsWith(previous.previous.text) && skipListMarker(next) === next.first;
  const hasVerb = findToken(clause.first, clause.end, (token) => hasClass(token, WordClass.Function));
  return !hasVerb && findToken(next.first, next.end, isOutage) !== undefined;
}

/** Summarises a notice by its first statement, or by its Q code when the text has none in English. */
export function summarizeLead(clauses: readonly Clause[], qCode: string | undefined): string {
  let heading = '';
  for (let index = 0; index < MAX_LEAD_CLAUSES; index++) {
    const clause = clauses[index];
    if (!clause || clause.first.role === 'foreign') break;
    const start = findStatement(clause);
    if (!start) {
      if (heading) break;
      continue;
    }
    const excerpt = buildExcerpt(start, clause.end, MAX_SUMMARY_LENGTH - heading.length);
    if (heading) return `${heading}: ${uncapitalize(excerpt, start)}`;
    if (excerpt.includes(' ') && !isHeading(excerpt, clause, clauses[index + 1])) return excerpt;
    heading = excerpt;
  }
  const description = qCode?.endsWith('XX') ? undefined : describeQCode(qCode ?? '');
  if (heading && (/[a-z] .*[a-z]/.test(heading) || !description)) return heading;
  const [firstClause] = clauses;
  const suffix = clauses.some(({ first }) => first.role === 'foreign') ? ' (text not in English)' : '';
  if (description) return description.text + suffix;
  return firstClause ? buildExcerpt(firstClause.first, firstClause.end) : '';
}

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const keepsCapital =
    first.role === 'name' ||
    hasClass(first, WordClass.Month | WordClass.Weekday) ||
    /^[A-Z][^a-z]/.test(text);
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}
