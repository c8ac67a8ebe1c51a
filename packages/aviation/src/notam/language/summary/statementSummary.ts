import { containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import { uncapitalize } from './excerpt';
import { summarizeForeignText } from './foreign/foreignSummary';
import { opensInForeignLanguage } from './foreign/languageParts';
import { summarizeHours } from './hoursSummary';
import { appendLaterStatements } from './laterStatements';
import { readLead } from './lead';
import { splitLeadingSchedule } from './leadingSchedule';
import { MAX_QUOTATION_LENGTH, quoteExcerpts } from './quotation';
import { findCitedSupplement } from './references';
import { readStatements, type Statement, type StatementList } from './statements';
import { findStatementStart } from './statementStart';
import { composeSummary, nameSubject } from './subject';
import { EXCEPTION_SUFFIX } from './suffixes';
import type { SummarySource } from './types';
import { joinKeptWords, joinWords } from './words';

/** The FAA keywords that only repeat the category of the card, after the identifier of an aid if there is one. */
const CATEGORY_PREFIX_PATTERN =
  /^(?:(?:(\w+ )– )?(?:Navigation|Service|Communications?): \1?|Z[A-Z]{2} (?:service|communications) |Navigation (?=\/)|Airspace:? (?=due )|Aerodrome:? (?=(?:aircraft|all|attention|caution|due|no|pilots|the|there|to)\b(?! rescue| fire)))/;
const SLASHED_IDENTIFIER_PATTERN = /^\/(\w+)\//;
/** The identifier and the FAA keyword in `SALEM /SLM/ NAV VOR`. */
const NAMED_AID_PATTERN = / \/(\w{2,3})\/ navigation /;
/** An opening whose subject could belong to any facility. */
const GENERIC_OPENING_PATTERN =
  /^(?:certain )?(?:(?:new|temporary|additional|operational) )?(?:restrictions?|limitations?|requirements?|changes|procedures?|conditions?|information|data|phases?|fase|task|active phase|stages?|works?(?= completed| finished)) /i;
/** An opening that relies on the Q code or on an omitted citation for its subject. */
const SUBJECTLESS_PATTERN =
  /^(?:(?:completely |temporarily |permanently |not )?(?:withdrawn|cancelled|suspended|unserviceable|available|closed|changed|extended|completed)(?:$|[;,]| (?:to|until|for|on|due)\b)|(?:cancel|delete) (?:item|paragraph) [\d.]+$|change to frequency|(?:[a-z]+days?|daily)\b[^;]*\d$)/i;
/** A new end date, which belongs to the cited supplement and not to the facility in its title. */
const VALIDITY_PATTERN = /^(?!.*supplement \w*\d).*(?:end of validity|expiry date)/i;
/** A heading whose hours are in item D. */
const OPEN_HOURS_PATTERN = /(hours[^:;]*?)(?: are| is)? now$/i;
const GPS_TEST_PATTERN = /may not be available within an? (\d+ NM) radius .* NM radius at /i;
const DISTANCE_HEADING_PATTERN = /^(.{0,30}declared distances?)/i;

/** Summarises a field condition report whose list of taxiways or aprons is too long for one line. */
function summarizeFieldCondition({ words }: Statement, { category }: SummarySource): string | undefined {
  const index = words.findIndex(({ token }) => token.raw === 'FICON');
  if (index < 0 || (category !== 'taxiway' && category !== 'apron')) return undefined;
  return `Several ${category}s, ${joinWords(words.slice(index))}`;
}

/** Summarises the FAA notice of an outage of ADS-B services, whose subject alone fills a line. */
function summarizeBroadcastOutage([statement, next]: readonly Statement[]): string | undefined {
  if (!statement?.text.includes('rebroadcast')) return undefined;
  // A line break can separate the list of services from its verb.
  const outage = statement.hasPredicate ? statement : next;
  if (!outage?.text.includes('may not be available')) return undefined;
  const services = ['TIS', 'FIS'].filter((service) =>
    findToken(statement.first, outage.end, ({ raw }) => raw.startsWith(service)),
  );
  return `ADS-B, ADS-R${services.map((service) => `, ${service}-B`).join('')} may not be available in a defined area`;
}

/** Summarises the FAA notice of a GPS test, whose first and largest radius applies only at the highest levels. */
function summarizeGpsTest({ text, first, end }: Statement): string | undefined {
  const radius = GPS_TEST_PATTERN.exec(text)?.[1];
  return radius && containsWord(first, 'WAAS', end)
    ? `GPS may not be available within up to ${radius} of a given position, depending on altitude`
    : undefined;
}

/** Summarises the FAA notice of 5G interference at an airport, whose list of barred operations is too long to quote. */
function summarizeAltimeterInterference([outage, ban]: readonly Statement[]): string | undefined {
  if (ban?.first.raw !== 'AUTOLAND' || !ban.text.includes('not authorized')) return undefined;
  if (!outage?.text.endsWith(' radio altimeter unreliable')) return undefined;
  const exceptions = containsWord(ban.first, 'EXC EXCEPT', ban.end) ? EXCEPTION_SUFFIX : '';
  return `Radio altimeters unreliable at this airport; autoland and some other operations not authorised${exceptions}`;
}

function summarizeDistances({ text }: Statement, { first, runways }: SummarySource): string | undefined {
  const heading = DISTANCE_HEADING_PATTERN.exec(text)?.[1];
  if (!heading || /displaced/i.test(heading)) return undefined;
  if (containsWord(first, 'DISPLACED')) return 'Declared distances changed; threshold displaced';
  return `${runways.length === 1 ? `runway ${runways[0]} ` : ''}declared distances changed`;
}

/** The closure in `REF SUP 12/26 ITEM 2 (TWY F CLSD) HEREBY CNL` ends, so it must not be the summary. */
function summarizeCancellation(first: Token): string | undefined {
  const keyword = findToken(
    first,
    BOUNDARY,
    ({ raw, next }) => raw === 'HEREBY' && isOneOf(next, 'CNL CANCELLED CANCELED'),
  );
  const supplement = keyword && findCitedSupplement(first, keyword);
  return supplement && `Cancellation in ${supplement}`;
}

/** A closing `SUP CNL` ends what the statements before it describe, so they must not open the summary. */
function summarizeClosingCancellation(statements: readonly Statement[], first: Token): string | undefined {
  const last = statements[statements.length - 1];
  const supplement =
    last?.text === 'Supplement cancelled' ? findCitedSupplement(first, last.first) : undefined;
  return supplement && `${supplement} cancelled`;
}

/** Summarises a notice that is too long to quote whole by a standard form or by its opening. */
function summarizeOpening(list: StatementList, source: SummarySource): string | undefined {
  const [statement] = list.statements;
  if (!statement) return undefined;
  const standardForm =
    summarizeHours(statement) ??
    summarizeAltimeterInterference(list.statements) ??
    summarizeGpsTest(statement) ??
    summarizeDistances(statement, source) ??
    summarizeFieldCondition(statement, source) ??
    summarizeCancellation(source.first);
  if (standardForm) return standardForm;
  const lead = readLead(list);
  return lead && appendLaterStatements(lead, list.statements);
}

/** Removes the keyword of an FAA notice, and names the subject of a generic opening. */
function rewordOpening(quotation: string, first: Token, source: SummarySource): string {
  const line = CATEGORY_PREFIX_PATTERN.test(quotation)
    ? quotation.replace(CATEGORY_PREFIX_PATTERN, '$1')
    : quotation;
  const text =
    line[0] === '/'
      ? line.replace(SLASHED_IDENTIFIER_PATTERN, '$1')
      : line.replace(NAMED_AID_PATTERN, ' ($1) ');
  if (text.endsWith(' now')) return text.replace(OPEN_HOURS_PATTERN, '$1 changed');
  const lacksSubject = SUBJECTLESS_PATTERN.test(text);
  if (
    !lacksSubject &&
    !GENERIC_OPENING_PATTERN.test(text) &&
    !(source.first.raw === 'REF' && VALIDITY_PATTERN.test(text))
  )
    return text;
  // Without a Q code, the category can come from a keyword of another sentence.
  const codedSubject = lacksSubject && source.qCode ? nameSubject(source) : undefined;
  const subject = findCitedSupplement(source.first, first) ?? codedSubject;
  return subject ? `${subject}: ${uncapitalize(text, first)}` : text;
}

/** The early exit for the most common notice: one short clause with nothing to omit. */
function quoteSingleClause(source: SummarySource): string | undefined {
  const { clauses } = source;
  const clause = clauses.length === 1 && !splitLeadingSchedule(clauses) ? clauses[0] : undefined;
  const first = clause && findStatementStart(clause, true);
  const text = first && joinKeptWords(first);
  const isQuotable = first && text && text.length <= MAX_QUOTATION_LENGTH && text.includes(' ');
  return isQuotable ? rewordOpening(text, first, source) : undefined;
}

/** Summarises a notice in its own words: whole if it fits, else by its opening, else by its subject and topic. */
export function summarizeStatement(source: SummarySource): string {
  if (source.clauses.length === 0) return '';
  if (opensInForeignLanguage(source)) return summarizeForeignText(source);
  const singleClause = quoteSingleClause(source);
  if (singleClause) return singleClause;
  const list = readStatements(source.clauses);
  const whole = list.isComplete ? quoteExcerpts(list.statements, MAX_QUOTATION_LENGTH) : undefined;
  const quotation =
    summarizeBroadcastOutage(list.statements) ??
    summarizeClosingCancellation(list.statements, source.first) ??
    whole ??
    summarizeOpening(list, source);
  const first = list.statements[0]?.first;
  if (quotation && first) return rewordOpening(quotation, first, source);
  return composeSummary(source);
}
