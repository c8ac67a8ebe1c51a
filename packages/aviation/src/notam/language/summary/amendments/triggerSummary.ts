import { describeQCode } from '../../../../abbreviations/qCodes';
import { type Clause, findToken, skipListMarker } from '../../clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../wordClasses';
import type { SummarySource } from '../types';
import { hasForeignText, joinSources, joinStatements, type Statement, toStatement } from './statements';
import { describeTopics } from './topics';
import { findLabel, joinSource, joinText, type LabelRule, lowerInitial } from './wording';

const MAX_SUBJECT_LENGTH = 130;
const MAX_HEADER_LENGTH = 200;
/** The name of a country or of a series can interrupt the header, as in `AIP NORWAY AIRAC AMDT`. */
const MAX_INTERRUPTION_LENGTH = 45;

const HEADER_WORDS = `TRIGGER NOTAM PERM PERMANENT AIRAC AIP MILAIP AIC AMDT AMENDMENT SUP SUPP SUPPLEMENT NR NO WEF EFF
  EFFECTIVE DATE DATED FORCE VALID FM FROM TO TIL TILL UNTIL FURTHER NOTICE UFN UNL EST UTC CONTAINS MODIFIED MODIFIE
  JANUARY FEBRUARY MARCH APRIL JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER ABOUT REGARDING`;
const PUBLICATIONS: readonly LabelRule[] = [
  ['AIP supplement', /\bSUP/],
  ['AIP amendment', /\bAM(?:DT|END)/],
  ['AIC', /\bAIC\b/],
];
/** Where the publication can be found, and how it will be activated. */
const AVAILABILITY_PATTERN =
  /\b(?:WWW|HTTPS?|WEBSITE|IS POSTED|SEPARATE NOTAM|UPLOADED|(?:SUP|AMDT) (?:IS |EST )?(?:AVBL|AVAILABLE|DISPONIBLE))\b|^(?:AVBL|REF \w+ AIP$)/;

function isHeaderPart(token: Token): boolean {
  const { raw, next } = token;
  if (token.shape === 'symbol') return !isOneOf(token, `' "`);
  if (hasDigits(token)) return /^[A-Z]?\d/.test(raw) || /\d{4}$/.test(raw);
  if (raw === 'IN' || raw === 'WITH' || raw === 'EFFECT') return isOneOf(next, 'FORCE EFFECT FROM FM');
  if (raw === 'ENR' || raw === 'AD' || raw === 'E') return token.previous.raw === '(';
  if (isOneOf(token, 'AT ON AND')) return next.shape === 'number';
  return isOneOf(token, HEADER_WORDS) || hasClass(token, WordClass.Month);
}

/** Returns the first token after the name, the number and the dates of the publication. */
function findSubjectStart(first: Token): Token {
  const number = findToken(first, BOUNDARY, (token) => hasDigits(token) || token.offset > MAX_HEADER_LENGTH);
  const start = findToken(first, BOUNDARY, (token) => !isHeaderPart(token)) ?? BOUNDARY;
  const isInterrupted =
    number && number.offset > start.offset && number.offset < start.offset + MAX_INTERRUPTION_LENGTH;
  const end = isInterrupted
    ? (findToken(number, BOUNDARY, (token) => !isHeaderPart(token)) ?? BOUNDARY)
    : start;
  return end.previous.raw === '(' ? end.previous : end;
}

function listSubjectStatements(start: Token, clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  for (const clause of clauses) {
    if (start === BOUNDARY || (clause.end !== BOUNDARY && clause.end.offset <= start.offset)) continue;
    const item = skipListMarker(clause);
    const first = item.offset < start.offset ? start : item;
    const availability = findToken(
      first,
      clause.end,
      ({ raw, next }) =>
        (raw === 'THIS' && isOneOf(next, 'AIP AIRAC SUP')) ||
        (next.next.raw === 'POSTED' && next.raw === 'IS'),
    );
    const statement = toStatement(first, availability ?? clause.end, item !== clause.first);
    if (statement && AVAILABILITY_PATTERN.test(statement.source)) break;
    if (statement) statements.push(statement);
    if (availability) break;
  }
  return statements;
}

function describePublication(header: string): string {
  const publication = findLabel(header, PUBLICATIONS);
  const number = /\b[A-Z]?\d+\/\d+\b/.exec(header)?.[0];
  return publication ? ` - ${publication}${number ? ` ${number}` : ''}` : '';
}

function quoteSubject(statements: readonly Statement[]): string | undefined {
  const [statement] = statements;
  // Section numbers alone do not tell a pilot the subject.
  if (!statement || /\b(?:AD|ENR|GEN)[ -]?\d|\b\d\.\d+\b(?! ?[A-Z]HZ)|\d{6}/.test(joinSources(statements)))
    return undefined;
  const text = joinStatements(statements, MAX_SUBJECT_LENGTH, '; ');
  return text && lowerInitial(text, statement.first).replace(/\.-(?:;| -)?(?= )/, ':');
}

/** A supplement has one subject, which its first sentence states. */
function quoteTitle([statement]: readonly Statement[]): string | undefined {
  if (!statement || statement.isListItem) return undefined;
  const consequence = findToken(statement.first, statement.end, (token) => isOneOf(token, 'REQUIRING DUE'));
  const title = consequence ? toStatement(statement.first, consequence) : statement;
  return title && (consequence || statement.end.raw === '.') ? quoteSubject([title]) : undefined;
}

function describeCodedSubject(qCode = ''): string | undefined {
  const subject = qCode.startsWith('QXX') ? undefined : describeQCode(qCode)?.subject;
  if (/^Q(?:FA|AF|OA)/.test(qCode)) return qCode.startsWith('QFA') ? 'aerodrome data' : 'published data';
  return subject?.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}

/** Summarises a trigger NOTAM by its publication and what that is about. */
export function summarizeTrigger({ first, clauses, qCode }: SummarySource): string {
  const start = findSubjectStart(first);
  const publication = describePublication(joinSource(first, start));
  const heading = `Trigger NOTAM${publication}`;
  const statements = listSubjectStatements(start, clauses);
  const isAmendment = publication.includes('amendment');
  const quote = quoteSubject(statements) ?? (isAmendment ? undefined : quoteTitle(statements));
  if (quote) return `${heading}: ${quote}`;
  if (statements.length === 0) return joinText(first, start).replace(/\W+$/, '');
  const codedSubject = describeCodedSubject(qCode);
  if (hasForeignText(statements) && !isAmendment)
    return `${heading}${codedSubject ? `: ${codedSubject}` : ''} (text not in English)`;
  const topics = describeTopics(joinSources(statements));
  const hasSpecificCode = !isAmendment && codedSubject && !codedSubject.endsWith(' data');
  const subject = hasSpecificCode ? codedSubject : (topics ?? codedSubject);
  if (!subject) return heading;
  return `${heading}: ${hasSpecificCode ? '' : 'changes to '}${subject}`;
}
