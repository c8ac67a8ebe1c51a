import { type Clause, containsWord, findToken, skipListMarker } from '../clauses';
import { buildExcerpt } from './excerpt';
import { findLead, findLongLead, MAX_LEAD_CLAUSES, uncapitalize } from './lead';
import { hasPredicate, MAX_LEAD_LENGTH } from './leadText';
import { BOUNDARY, hasClass, type Token } from '../tokens';
import { describeEffect, findTextTopic } from './textTopic';
import { describeCondition, describeRunways, describeSubject, describeTopic, isSpecificQCode } from './topic';
import type { SummarySource } from './types';
import { WordClass } from '../wordClasses';

export const MAX_SHORT_SUMMARY_LENGTH = 60;
/** A lead that only names the publication that changes. */
const PUBLICATION_PATTERN =
  /^(?:AIP (?!will)[^:]*amend(?:ed|ment)|(?:Local traffic regulations|Flight procedures) amended|Modification of [^:]*AIP[^:]*|Amendments? (?:is|are) made)$/;

/** A lead without a verb that still tells what goes on. */
const ACTIVITY_PATTERN =
  /^Trigger|: |\(|alert|hours|schedule|ing\b|(?<!Military )activit|exercise|display|survey|birds|ion of|restriction|M[EOC]C?A/;

const OUTAGE_END_PATTERN = /(?:unserviceable|not available|suspended|closed|out of service|not authorised)$/;

function exemptsMannedAircraft(first: Token, end: Token): boolean {
  const negation = findToken(first, end, ({ raw, next }) => raw === 'NOT' && next.raw.startsWith('AFFECT'));
  return negation !== undefined && containsWord(first, 'MANNED', end);
}

/** Returns what a later sentence adds to an outage in `summary`, when the summary would mislead without it. */
export function describeLaterWarning(clauses: readonly Clause[], summary: string): string | undefined {
  for (const { first, end, classes } of clauses) {
    if (first.previous === BOUNDARY) continue;
    if (first.raw === 'DO' && first.next.raw === 'NOT' && first.next.next.raw === 'USE') {
      return /not use|unserviceable/.test(summary) ? undefined : ', do not use';
    }
    if (classes & WordClass.Negation && exemptsMannedAircraft(first, end))
      return ', manned aircraft not affected';
    if (hasClass(first, WordClass.Exception))
      return /except|changed$/.test(summary) ? undefined : ' (with exceptions)';
  }
  return undefined;
}

function isCorrection(clauses: readonly Clause[]): boolean {
  return clauses.some(({ classes }, index) => index < MAX_LEAD_CLAUSES && classes & WordClass.Correction);
}

/** Adds what happens to the subject that `lead` only names, when later lines tell it. */
function completeLead(lead: string, { clauses, qCode }: SummarySource): string {
  if (clauses.length === 1)
    return isCorrection(clauses) && !hasPredicate(lead) ? `Correction: ${lead}` : lead;
  if (PUBLICATION_PATTERN.test(lead)) {
    // Offices code such an amendment loosely, so its next line names the subject better than the Q code does.
    const subject = clauses[1] && findLead(clauses.slice(1, 2));
    return subject && subject.length <= MAX_SHORT_SUMMARY_LENGTH
      ? `${lead}: ${uncapitalize(subject, clauses[1]?.first ?? BOUNDARY)}`
      : lead;
  }
  if (/^(?:Runway )?declared distances?(?: and gradient changes|: day)?$/i.test(lead))
    return 'Declared distances changed';
  if (hasPredicate(lead)) return lead;
  if (isCorrection(clauses)) return `Correction: ${lead}`;
  if (lead.length > MAX_SHORT_SUMMARY_LENGTH || ACTIVITY_PATTERN.test(lead)) return lead;
  const effect = describeCondition(qCode) ?? describeEffect(clauses[1]?.first ?? BOUNDARY);
  return effect ? `${lead}: ${effect}` : lead;
}

function followsYear({ previous }: Token): boolean {
  return previous.shape === 'number' && hasClass(previous.previous, WordClass.Month);
}

/** Summarises a notice whose text has no statement that can stand alone. */
export function summarizeWithoutLead({ first, clauses, qCode, runways }: SummarySource): string {
  const triggerEnd = first.raw === 'TRIGGER' ? findToken(first, BOUNDARY, followsYear) : undefined;
  if (triggerEnd) return buildExcerpt(first, triggerEnd);
  const topic = describeTopic(qCode);
  const foreignStart = clauses.find((clause) => clause.first.role === 'foreign')?.first;
  if (foreignStart && foreignStart.raw !== 'FR' && foreignStart.offset < MAX_LEAD_LENGTH)
    return `${topic ?? 'Notice'} (text not in English)`;
  const subject = describeSubject(qCode, runways);
  if (isCorrection(clauses)) {
    const corrected =
      subject ??
      (containsWord(first, 'DA MDA OCA') ? `approach minima${describeRunways(runways)}` : undefined);
    return `Correction to the published data${corrected ? `: ${corrected}` : ''}`;
  }
  const textTopic = findTextTopic(first);
  if (textTopic) return textTopic;
  if (topic && isSpecificQCode(qCode)) return topic + describeRunways(runways);
  if (qCode?.endsWith('AH')) return 'Hours of service changed';
  if (subject) return `${subject}: ${describeEffect(first) ?? 'see the text'}`;
  return findLongLead(clauses) ?? buildExcerpt(first, clauses[0]?.end ?? BOUNDARY);
}

/** Returns the second sentence of a notice that reports two outages, since either may be the one that matters. */
function describeSecondOutage(lead: string, clauses: readonly Clause[]): string {
  const [firstClause, secondClause] = clauses;
  if (!firstClause || !secondClause || !OUTAGE_END_PATTERN.test(lead) || firstClause.end.previous.raw !== '.')
    return '';
  const second = findLead([secondClause]);
  const isOutageToo = second && OUTAGE_END_PATTERN.test(second) && !lead.endsWith(second.slice(1));
  return isOutageToo && lead.length + second.length < MAX_LEAD_LENGTH
    ? `; ${uncapitalize(second, skipListMarker(secondClause))}`
    : '';
}

/** Summarises a notice by its first statement, or by its topic when no statement can stand alone. */
export function summarizeStatement(source: SummarySource): string {
  const { clauses } = source;
  const lead = findLead(clauses);
  const summary = lead
    ? completeLead(lead, source) + describeSecondOutage(lead, clauses)
    : summarizeWithoutLead(source);
  return summary + (describeLaterWarning(clauses, summary) ?? '');
}
