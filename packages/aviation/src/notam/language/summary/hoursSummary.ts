import { findToken } from '../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';
import { buildExcerpt } from './excerpt';
import type { Lead } from './lead';
import { startsSchedule } from './lists';
import { isDenial } from './predicates';
import { findStatementStart } from './statementStart';
import type { SummarySource } from './types';

const MAX_SCHEDULE_LENGTH = 140;
const MAX_HEADING_LENGTH = 110;
const HOURS_HEADING_PATTERN =
  /^(?:(?:amend(?:ed)?|changes? (?:in|of|to)|new|(?:the )?following) )?(.*?(?:hours of (?:services?|operations?)|schedule|(?:operating|operational|operations?|opening|service|working) hours(?: of service)?|(?<!\d )hours))(?! a day)/i;

function endsHeading(token: Token): boolean {
  return (
    startsSchedule(token) || token.raw === ':' || (token.gap === '\n' && !hasClass(token, WordClass.Function))
  );
}

/** Returns "Tower hours of service" when the text opens with such a heading over a schedule. */
function findHoursHeading(first: Token): string | undefined {
  const maxOffset = first.offset + MAX_HEADING_LENGTH;
  const end = findToken(first.next, BOUNDARY, (token) => endsHeading(token) || token.offset > maxOffset);
  if (!end || !endsHeading(end)) return undefined;
  if (
    findToken(
      first,
      end,
      (token) =>
        isDenial(token) || isOneOf(token, 'OUTSIDE DURING DRG AFTER PPR PN MAY ONLY EXTENDED REDUCED'),
    )
  )
    return undefined;
  return HOURS_HEADING_PATTERN.exec(buildExcerpt(first, end))?.[1];
}

/** Summarises new hours of service whose schedule does not fit in `lead`; undefined for any other notice. */
export function summarizeHours(
  { clauses, qCode }: SummarySource,
  lead: Lead | undefined,
): string | undefined {
  if (lead ? !/hours|schedule\b/i.test(lead.text) : !qCode?.endsWith('AH')) return undefined;
  const hasWholeSchedule =
    lead && lead.text.length <= MAX_SCHEDULE_LENGTH && /\d:\d\d|24 hours|sun(?:rise|set)/.test(lead.text);
  const isRemarkNext = lead && hasClass(lead.cut, WordClass.Reference);
  if (hasWholeSchedule && (isRemarkNext || !findToken(lead.cut, BOUNDARY, startsSchedule))) return undefined;
  const first = lead?.first ?? (clauses[0] && findStatementStart(clauses[0]));
  const heading = first && findHoursHeading(first);
  return heading && `${heading} changed`;
}
