import { findToken } from '../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { MAX_SUMMARY_LENGTH, readExcerpt } from './excerpt';
import type { Lead } from './lead';
import { startsSchedule } from './lists';
import { isDenial } from './predicates';
import { findStatementStart } from './statementStart';
import type { SummarySource } from './types';

const MAX_SCHEDULE_LENGTH = 140;
const MAX_HEADING_LENGTH = 110;
const HOURS_HEADING_PATTERN =
  /^(?:(?:amend(?:ed)?|changes? (?:\w+ ){0,2}(?:in|of|to)|new|revised|(?:the )?following) )?(.*?(?:hours of (?:services?|operations?)|schedule|(?:operating|operational|operations?|opening|service|working) hours(?: of service)?|(?<!\d )hours)(?: of [^:\d]{3,50}$)?)(?! a day)/i;

function endsHeading(token: Token): boolean {
  return (
    startsSchedule(token) || token.raw === ':' || (token.gap === '\n' && !hasClass(token, WordClass.Function))
  );
}

/** Whether `token` makes a sentence about hours say more than that they are new. */
function isQualification(token: Token): boolean {
  return isDenial(token) || isOneOf(token, 'OUTSIDE DURING DRG AFTER PPR PN MAY ONLY EXTENDED REDUCED');
}

/** Returns "Tower hours of service" when the text opens with such a heading over a schedule. */
function findHoursHeading(first: Token, isScheduleAbove: boolean): string | undefined {
  const maxOffset = first.offset + MAX_HEADING_LENGTH;
  const end =
    findToken(first.next, BOUNDARY, (token) => endsHeading(token) || token.offset > maxOffset) ?? BOUNDARY;
  if (end === BOUNDARY ? !isScheduleAbove : !endsHeading(end)) return undefined;
  if (findToken(first, end, isQualification)) return undefined;
  const heading = HOURS_HEADING_PATTERN.exec(readExcerpt(first, end, MAX_SUMMARY_LENGTH).text)?.[1];
  return heading && !/ (?:is|are|will|shall) /.test(heading) ? heading : undefined;
}

/** Summarises new hours of service whose schedule does not fit in `lead`; undefined for any other notice. */
export function summarizeHours(source: SummarySource, lead: Lead | undefined): string | undefined {
  const { clauses, qCode } = source;
  if (lead ? !/hours|schedule\b/i.test(lead.text) : !qCode?.endsWith('AH')) return undefined;
  const hasWholeSchedule =
    lead &&
    lead.text.length <= MAX_SCHEDULE_LENGTH &&
    /\d:\d\d|24 hours|sun(?:rise|set)|closed/.test(lead.text);
  const isRemarkNext = lead && hasClass(lead.cut, WordClass.Reference);
  if (hasWholeSchedule && (isRemarkNext || !findToken(lead.cut, BOUNDARY, startsSchedule))) return undefined;
  const first = lead?.first ?? (clauses[0] && findStatementStart(clauses[0]));
  const heading = first && findHoursHeading(first, startsSchedule(source.first));
  return heading && `${heading} changed`;
}
