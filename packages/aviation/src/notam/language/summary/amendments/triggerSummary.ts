import { describeQCode } from '../../../../abbreviations/qCodes';
import { type Clause, findToken, skipListMarker } from '../../clauses/clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import type { SummarySource } from '../types';
import { describeLanguage, joinSources, joinStatements, type Statement, toStatement } from './statements';
import { listDetails, listTopics } from './topics';
import { findLabel, joinList, joinSource, joinText, type LabelRule, lowerInitial } from './wording';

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

/** Section numbers and coordinates, which do not tell a pilot the subject. */
const SECTION_PATTERN = /\b(?:AD|ENR|GEN)[ -]?\d|\b\d\.\d+\b(?! ?[A-Z]HZ)|\d{6}/;
const ASIDE_PATTERN = / \((?![^)]*(?:only|except|no[nt]|GNSS))[^()]*\)/g;

function isHeaderPart(token: Token): boolean {
  const { raw, next } = token;
  if (token.shape === 'symbol') return !isOneOf(token, `' "`);
  if (hasDigits(token)) return /^[A-Z]?\d/.test(raw) || /\d{4}$/.test(raw);
  if (raw === 'IN' || raw === 'WITH' || raw === 'EFFECT') return isOneOf(next, 'FORCE EFFECT FROM FM');
  // The part of the AIP, as in `(VFR AD 4 EDDX)`.
  if (isOneOf(token, 'ENR AD E VFR IFR')) return isOneOf(token.previous, '( VFR IFR');
  if (next.raw === ')' && token.previous.shape === 'number') return true;
  if (isOneOf(token, 'AT ON AND')) return next.shape === 'number' || next.next.raw === 'SUP';
  if (next.raw === 'SUP' && token.previous.raw === 'AND') return true;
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

/** `THIS AIP SUP IS AVBL`, `AIRAC IS POSTED` or `AVBL FM OUR WEBSITE`. */
function startsAvailability({ raw, previous, next }: Token): boolean {
  if (raw === 'THIS') return isOneOf(next, 'AIP AIRAC SUP') && !hasClass(previous, WordClass.Function);
  if (raw === 'AVBL') return next.next.next.raw === 'WEBSITE';
  return next.raw === 'IS' && next.next.raw === 'POSTED';
}

function listSubjectStatements(start: Token, clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  for (const clause of clauses) {
    if (start === BOUNDARY || (clause.end !== BOUNDARY && clause.end.offset <= start.offset)) continue;
    const item = skipListMarker(clause);
    const first = item.offset < start.offset ? start : item;
    const availability = findToken(first, clause.end, startsAvailability);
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
  if (!statement || SECTION_PATTERN.test(joinSources(statements))) return undefined;
  const text = joinStatements(statements, 2 * MAX_SUBJECT_LENGTH, '; ')
    ?.replace(ASIDE_PATTERN, '')
    .replace(/\.-(?:;| -)?(?= )/, ':');
  return text && text.length <= MAX_SUBJECT_LENGTH ? lowerInitial(text, statement.first) : undefined;
}

/** Whether the title is complete before `token`, which opens its reason or its purpose. */
function endsTitle(token: Token, title: Statement): boolean {
  return isOneOf(token, 'REQUIRING DUE') || (token.raw === 'FOR' && title.first.raw === 'CREATION');
}

/** A supplement has one subject, which its first sentence states. */
function quoteTitle([statement]: readonly Statement[]): string | undefined {
  if (!statement || statement.isListItem) return undefined;
  const sentence = statement.end.raw === '.' ? quoteSubject([statement]) : undefined;
  const end = findToken(statement.first, statement.end, (token) => endsTitle(token, statement));
  const title = end && toStatement(statement.first, end);
  return sentence ?? (title && quoteSubject([title]));
}

/** Returns the subject of the Q code, unless that is the aerodrome, the region or the AIP itself. */
function describeCodedSubject(qCode = ''): string | undefined {
  const subject = /^Q(?:XX|FA|AF|OA)/.test(qCode) ? undefined : describeQCode(qCode)?.subject;
  return subject?.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
}

function describeChanges(source: string, qCode: string | undefined): string {
  const topics = joinList(listTopics(source)) || describeCodedSubject(qCode) || joinList(listDetails(source));
  if (topics) return `changes include ${topics}`;
  return `changes to the ${qCode?.startsWith('QFA') ? 'aerodrome' : 'published'} data`;
}

/** Summarises a trigger NOTAM by its publication and what that is about. */
export function summarizeTrigger({ first, clauses, qCode }: SummarySource): string {
  const start = findSubjectStart(first);
  const statements = listSubjectStatements(start, clauses);
  if (statements.length === 0) return joinText(first, start).replace(/\W+$/, '');
  const publication = describePublication(joinSource(first, start));
  const title = publication.includes('amendment')
    ? undefined
    : (quoteTitle(statements) ?? describeCodedSubject(qCode));
  const subject = quoteSubject(statements) ?? title ?? describeChanges(joinSources(statements), qCode);
  return `Trigger NOTAM${publication}: ${subject}${describeLanguage(statements)}`;
}
