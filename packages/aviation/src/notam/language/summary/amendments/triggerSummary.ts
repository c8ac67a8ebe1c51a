import { describeQCode } from '../../../../abbreviations/qCodes';
import { type Clause, findToken, skipListMarker } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { MONTH_NAMES } from '../../names/names';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { MORE_SUFFIX } from '../suffixes';
import type { SummarySource } from '../types';
import { findLabel, joinList, joinSource, joinText, type LabelRule, OUTAGE_PATTERN } from '../wording';
import { CITATION_PATTERN, listCitedSections, skipCitation } from './citations';
import { quoteAmendment, quoteAmendmentOpening, quoteHeading } from './quotations';
import { hasForeignText, type Statement, toStatement } from './statements';

const MAX_SECTION_COUNT = 4;
const MAX_STATEMENT_COUNT = 20;
const MAX_HEADER_LENGTH = 200;
/** The name of a country or of a series can interrupt the header, as in `AIP NORWAY AIRAC AMDT`. */
const MAX_INTERRUPTION_LENGTH = 45;

const HEADER_WORDS = `TRIGGER NOTAM PERM PERMANENT AIRAC AIP MILAIP AIC AMDT AMENDMENT SUP SUPP SUPPLEMENT NR NO WEF EFF
  EFFECTIVE DATE DATED FORCE VALID FM FROM TO TIL TILL UNTIL FURTHER NOTICE UFN UNL EST UTC CONTAINS MODIFIED MODIFIE
  ${MONTH_NAMES} ABOUT REGARDING EXPECTED`;
const PUBLICATIONS: readonly LabelRule[] = [
  ['AIP supplement', /\bSUP/],
  ['AIP amendment', /\bAM(?:DT|END)|\bPERM AIP AIRAC/],
  ['AIC', /\bAIC\b/],
];
/** Where the publication can be found, and how it will be activated. */
const AVAILABILITY_PATTERN =
  /\b(?:WWW|HTTPS?|WEBSITE|IS POSTED|SEPARATE NOTAM|UPLOADED|(?:SUP|AMDT) (?:IS |EST )?(?:AVBL|AVAILABLE|DISPONIBLE))\b|^(?:AVBL|REF\b)/;

/** The aerodrome or the region above the subject, as in `SALEM AD.-`. */
const LOCATION_HEADING_PATTERN = /^([^;:]*(?:aerodrome|FIR \w+))(?:;|\.-;?)/;
const ASIDE_PATTERN = / \((?![^)]*(?:only|except|no[nt]|nil|GNSS|more))[^()]*\)/g;

function isHeaderPart(token: Token): boolean {
  const { raw, next } = token;
  if (token.shape === 'symbol') return !isOneOf(token, `' "`);
  if (hasDigits(token)) return /^[A-Z]?\d/.test(raw) || /\d{4}$/.test(raw);
  if (raw === 'IN' || raw === 'WITH' || raw === 'EFFECT') return isOneOf(next, 'FORCE EFFECT FROM FM');
  if (raw === 'MIL') return isOneOf(next, 'SUP AIP AD');
  // The part of the AIP, as in `(VFR AD 4 EDDX)`.
  if (isOneOf(token, 'ENR AD E VFR IFR')) return isOneOf(token.previous, '( VFR IFR MIL');
  if (next.raw === ')' && token.previous.shape === 'number') return true;
  if (isOneOf(token, 'WILL BE THE FOLLOWING') && isOneOf(next, 'BE EFFECTIVE FOLLOWING :')) return true;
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
  return isInterrupted ? (findToken(number, BOUNDARY, (token) => !isHeaderPart(token)) ?? BOUNDARY) : start;
}

/** `THIS AIP SUP IS AVBL`, `AIRAC IS POSTED` or `AVBL FM OUR WEBSITE`. */
function startsAvailability({ raw, previous, next }: Token): boolean {
  if (raw === 'THIS') return isOneOf(next, 'AIP AIRAC SUP') && !hasClass(previous, WordClass.Function);
  if (raw === 'FOR') return isOneOf(next, 'DETAILS LATEST');
  if (raw === 'SUP' && next.raw === 'AVBL') return true;
  if (raw === 'AVBL') return next.next.next.raw === 'WEBSITE';
  return (next.raw === 'IS' && next.next.raw === 'POSTED') || (raw === 'CE' && next.raw === 'SUP');
}

/** Returns the token after the number of a section or a page, as in `AD 2.10 OBST UPDATED`. */
function skipSection(first: Token, end: Token): Token {
  const isSection =
    first.shape === 'number' ? /^\d\.\d+$/.test(first.raw) : CITATION_PATTERN.test(joinSource(first, end));
  return isSection && first.raw !== 'REF' ? skipCitation(first, end) : first;
}

function listSubjectStatements(start: Token, clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  for (const clause of clauses) {
    if (start === BOUNDARY || (clause.end !== BOUNDARY && clause.end.offset <= start.offset)) continue;
    const item = skipListMarker(clause);
    const first = skipSection(item.offset < start.offset ? start : item, clause.end);
    const availability = findToken(first, clause.end, startsAvailability);
    const statement = toStatement(first, availability ?? clause.end, true);
    if (statement && AVAILABILITY_PATTERN.test(statement.source)) break;
    if (statement && !statements.some(({ source }) => source === statement.source))
      statements.push(statement);
    if (availability || statements.length > MAX_STATEMENT_COUNT) break;
  }
  return statements;
}

function describePublication(header: string): string {
  const publication = findLabel(header, PUBLICATIONS);
  const number = /\b[A-Z]?\d+\/\d+\b|(?<=AMDT )\d+\b(?![-/])/.exec(header)?.[0];
  return publication ? ` - ${publication}${number ? ` ${number}` : ''}` : '';
}

/** A heading such as `MODIFICATION:` or the name of the aerodrome is no subject. */
function hasSubject(source: string): boolean {
  return (
    !/\b(?:FLW|FOLLOWING)\b.*$/.test(source) &&
    (source.includes('\n') || OUTAGE_PATTERN.test(source) || source.split(' ').length > 4)
  );
}

function describeSections(sections: readonly string[]): string | undefined {
  if (sections.length === 0) return undefined;
  return `changes to ${joinList([...sections.slice(0, MAX_SECTION_COUNT), 'other data'])}`;
}

/** Returns the subject of the Q code, unless it tells no more than the location of the notice does. */
function describeSubject(qCode = ''): string | undefined {
  const subject = /^Q(?:XX|FA|AF|OA)/.test(qCode) ? undefined : describeQCode(qCode)?.subject;
  return subject && uncapitalize(subject, BOUNDARY);
}

/** Quotes a line such as `NIL`, or the heading of a list of pages. */
function quoteFirstLine([statement, next]: readonly Statement[]): string | undefined {
  if (!statement) return undefined;
  if (!next) return quoteHeading([statement]);
  const heading = hasSubject(statement.source) ? quoteHeading([statement]) : undefined;
  return heading && heading + MORE_SUFFIX;
}

function quoteSubject(statements: readonly Statement[]): string | undefined {
  const [statement] = statements;
  const quote =
    quoteAmendment(statements) ?? quoteAmendmentOpening(statements, hasSubject) ?? quoteFirstLine(statements);
  const text = quote?.replace(ASIDE_PATTERN, '').replace(LOCATION_HEADING_PATTERN, '$1:');
  return statement && text && uncapitalize(text, statement.first);
}

/** Summarises a trigger NOTAM by its publication and what that is about. */
export function summarizeTrigger({ first, clauses, qCode }: SummarySource): string {
  const start = findSubjectStart(first);
  const statements = listSubjectStatements(start, clauses);
  const title = `Trigger NOTAM${describePublication(joinSource(first, start))}`;
  const sections = listCitedSections(joinSource(start));
  // The titles of several sections say more than the first lines of a list of pages.
  const isPageList = sections.length > (statements[0]?.first.raw === 'INFORMATION' ? 0 : 2);
  const quote = isPageList ? undefined : quoteSubject(statements);
  const subject = quote ?? describeSections(sections) ?? describeSubject(qCode);
  if (subject) return `${title}: ${subject}`;
  if (start === BOUNDARY) return joinText(first, start).replace(/\W+$/, '');
  return hasForeignText(statements) ? title : title + MORE_SUFFIX;
}
