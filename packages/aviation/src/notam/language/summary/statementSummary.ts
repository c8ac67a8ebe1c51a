import { type Clause, containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { describeChange, describeCondition, describeEffect } from './effects';
import { readExcerpt, uncapitalize } from './excerpt';
import { summarizeHours } from './hoursSummary';
import { appendPeerStatements, describeLaterWarning } from './laterStatements';
import { findLongSentence, type Lead, readLead } from './lead';
import { MAX_LEAD_LENGTH } from './leadText';
import { isRemark, startsSchedule } from './lists';
import { findStatementStart } from './statementStart';
import { nameSubject } from './subject';
import { findTextTopic } from './textTopic';
import { describeTopic } from './topic';
import type { SummarySource } from './types';

const MAX_SUBJECT_LENGTH = 120;
/** A longer line without a verb is a description that can stand as it is. */
const MAX_BARE_SUBJECT_LENGTH = 35;

/** The FAA keywords that only repeat the category of the card, after the identifier of an aid if there is one. */
const CATEGORY_PREFIX_PATTERN = /^(?:(\w+ )– )?(?:Navigation|Service|Communications?): \1?/;
const SLASHED_IDENTIFIER_PATTERN = /^\/(\w+)\//;
/** A lead whose subject could belong to any facility. */
const GENERIC_LEAD_PATTERN =
  /^(?:certain )?(?:(?:new|temporary|additional|operational) )?(?:restrictions?|limitations?|requirements?|changes|procedures?|conditions?|information|data|phases?|active phase|stages?|works?(?= completed| finished)) /i;
const DECLARED_DISTANCES_PATTERN =
  /^(?:(?:new|runway) )?declared distances?(?: and \w+ changes.*| changes?| changed|: day)?$/i;

const DISTANCE_TABLE_PATTERN = /^(.{0,30}declared distances?)(?: changed)?(?: to)?:? /i;

const LIMITING_CODE_PATTERN = /(?:A[SU]|L[BCINPV])$/;
const FOREIGN_EXCEPTION_WORDS = 'SAUF EXC EXCEPTO EXCETO ECCETTO HARIC HARICINDE WYJATKIEM';

/** A notice that opens with a citation changes what the cited page says. */
function describeUnknownChange(first: Token): string {
  return hasClass(first, WordClass.Reference) ? 'published data changed' : 'operational information';
}

function isForeignText({ first }: SummarySource): boolean {
  const token = findToken(
    first,
    BOUNDARY,
    ({ role, offset }) => role === 'foreign' || offset > MAX_LEAD_LENGTH,
  );
  return token?.role === 'foreign' && token.raw !== 'FR';
}

function summarizeForeignText(source: SummarySource): string {
  const subject = nameSubject(source);
  const change = describeCondition(source.qCode) ?? describeEffect(source.first);
  const hasException =
    LIMITING_CODE_PATTERN.test(source.qCode ?? '') && containsWord(source.first, FOREIGN_EXCEPTION_WORDS);
  if (subject && change)
    return `${subject}: ${change}${hasException ? ', with exceptions' : ''} (text not in English)`;
  return `${change ?? (subject ? `${subject} notice` : 'Notice')} (text not in English)`;
}

/** Summarises a field condition report of taxiways or aprons that is too long for one line. */
function summarizeFieldCondition({ first, category }: SummarySource): string | undefined {
  const keyword = findToken(first, BOUNDARY, ({ raw }) => raw === 'FICON');
  if (!keyword || (category !== 'taxiway' && category !== 'apron')) return undefined;
  const surfaces = readExcerpt(
    findStatementStart({ first, end: keyword, classes: 0 }) ?? first,
    keyword,
    MAX_LEAD_LENGTH,
  );
  const isList = surfaces.text.includes(', ');
  const subject = isList || surfaces.isBroken ? `Several ${category}s` : surfaces.text;
  const condition = readExcerpt(keyword, BOUNDARY, MAX_LEAD_LENGTH - subject.length);
  return condition.isBroken ? `${subject}: field condition report` : `${subject}, ${condition.text}`;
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

/** Summarises a notice whose text has no statement that can stand alone. */
function summarizeWithoutLead(source: SummarySource): string {
  const { first, qCode } = source;
  const topic = describeTopic(qCode);
  if (isForeignText(source)) return topic ? `${topic} (text not in English)` : summarizeForeignText(source);
  const textTopic =
    summarizeFieldCondition(source) ?? summarizeCancellation(first) ?? findTextTopic(first) ?? topic;
  if (textTopic) return textTopic;
  const subject = nameSubject(source);
  if (subject && /^(?:Declared distances|Bearing strength)/.test(subject)) return `${subject} changed`;
  const change = describeChange(first, qCode);
  const sentence = change && subject ? undefined : findLongSentence(source.clauses);
  if (sentence) return sentence;
  const description = change ?? describeUnknownChange(first);
  return subject ? `${subject}: ${description}` : description;
}

/** Whether the text goes on after `lead` with more than references and advice. */
function hasUncoveredText({ cut, nextIndex }: Lead, clauses: readonly Clause[]): boolean {
  const next = clauses[nextIndex];
  const isCutEarly = cut !== (next?.first ?? BOUNDARY) && !hasClass(cut, WordClass.Reference);
  return isCutEarly || (next !== undefined && !isRemark(next));
}

/** Adds what happens to the subject that `lead` only names. */
function completeSubject(lead: Lead, source: SummarySource): string {
  const { text, cut } = lead;
  const { clauses, qCode } = source;
  const isWhole = !hasUncoveredText(lead, clauses);
  const isActivity = source.category === 'airspace' && !qCode?.startsWith('QA');
  if (text.length > MAX_SUBJECT_LENGTH || ((isWhole || isActivity) && text.includes(' '))) return text;
  const change = describeChange(cut, qCode);
  if (change) return text.includes(change) ? text : `${text}${text.includes(': ') ? ';' : ':'} ${change}`;
  return isWhole || text.length > MAX_BARE_SUBJECT_LENGTH
    ? text
    : `${text}: ${describeUnknownChange(source.first)}`;
}

/** Returns "AIP supplement 12/26" when the text before `end` cites one. */
function findCitedSupplement(first: Token, end: Token): string | undefined {
  const label = findToken(first, end, (token) => isOneOf(token, 'SUP SUPPLEMENT'));
  const slash = label && findToken(label, end, ({ raw }) => raw === '/');
  return slash?.next.shape === 'number'
    ? `AIP supplement ${slash.previous.raw}/${slash.next.raw}`
    : undefined;
}

/** Returns ": category 7" when a notice about the fire service gives one category, and `lead` does not. */
function describeFireCategory({ text, cut }: Lead, qCode = ''): string {
  if (!qCode.startsWith('QFF') || !text.endsWith('changed')) return '';
  const isCategory = (token: Token): boolean =>
    isOneOf(token, 'CAT CATEGORY') && /^(?:\d+|[IVX]+)$/.test(token.next.raw);
  const label = findToken(cut, BOUNDARY, isCategory);
  return label && !findToken(label.next, BOUNDARY, isCategory) ? `: category ${label.next.raw}` : '';
}

/** Says that `lead` holds only at the times in the line above it. */
function describeTimesAbove({ text, first }: Lead, source: SummarySource): string {
  const isUnderSchedule = first !== source.first && startsSchedule(source.first);
  return isUnderSchedule && /(?:available|provided|closed)$/.test(text) ? ' at certain times' : '';
}

function summarizeLead(lead: Lead, source: SummarySource): string {
  if (DECLARED_DISTANCES_PATTERN.test(lead.text)) return 'Declared distances changed';
  const tableHeading = lead.text.includes(' TORA ') && DISTANCE_TABLE_PATTERN.exec(lead.text)?.[1];
  if (tableHeading) return `${tableHeading} changed`;
  if (!lead.hasPredicate) return completeSubject(lead, source);
  const statement =
    lead.text.replace(CATEGORY_PREFIX_PATTERN, '$1').replace(SLASHED_IDENTIFIER_PATTERN, '$1') +
    describeFireCategory(lead, source.qCode) +
    describeTimesAbove(lead, source);
  const text = appendPeerStatements(statement, lead, source.clauses);
  if (!GENERIC_LEAD_PATTERN.test(text) || text.includes(':')) return text;
  const subject = findCitedSupplement(source.first, lead.first) ?? nameSubject(source);
  return subject ? `${subject}: ${uncapitalize(text.replace(/^certain /, ''), lead.first)}` : text;
}

/** Summarises a notice by its first statement, or by its subject and kind of change when none can stand alone. */
export function summarizeStatement(source: SummarySource): string {
  const { clauses } = source;
  if (clauses.length === 0) return '';
  const lead = readLead(clauses);
  const summary =
    summarizeHours(source, lead) ?? (lead ? summarizeLead(lead, source) : summarizeWithoutLead(source));
  return summary + (describeLaterWarning(clauses, summary) ?? '');
}
