import { containsWord } from '../../clauses/clauses';
import { isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { quoteNotice } from '../quotation';
import { joinList } from '../wording';
import { describeExemption, type Fact, findFact, findLabel, hasLabel } from './facts';
import { ROUTE_WORDS } from './keywords';
import { type AirspaceNotice, findClause, joinStatement } from './notice';

export const RESTRICTION_SUFFIX = ', with flight restrictions';

/** The name of the changed aspect reads better than a long list of hours or limits. */
const MAX_ASPECT_QUOTATION_LENGTH = 120;
const MAX_OUTAGE_COUNT = 3;

/** The aspects of an area that a change can concern, with the words that name each. */
const ASPECTS: Readonly<Record<string, string>> = {
  limits: 'LIMIT LIMITS BDRY BOUNDARY LIMITE LIMITES PLAFOND',
  hours: 'HR HRS HOURS SKED HORAIRES',
  'contact details': 'CONTACT CONTACTS',
};

function listAspects(first: Token, end: Token): string[] {
  return Object.keys(ASPECTS).filter((aspect) => containsWord(first, ASPECTS[aspect] ?? '', end));
}

/** Quotes a short notice of change, or says in which aspects `subject` changed. */
export function describeChange(subject: string, { start, end, clauses }: AirspaceNotice): string {
  const aspects = listAspects(start, end);
  const quotation = quoteNotice(clauses, aspects.length > 0 ? MAX_ASPECT_QUOTATION_LENGTH : undefined);
  if (quotation) return quotation;
  return aspects.length > 0 ? `${subject}: ${joinList(aspects)} changed` : `${subject}: details changed`;
}

/** Returns the suffix for a text that closes ATS routes, which is what an airline crew needs from it. */
export function describeRouteEffect(notice: AirspaceNotice): string {
  const { facts } = notice;
  if (!findFact(facts, 'condition')) return '';
  const isAboutRoutes = ({ first }: Fact): boolean => {
    const clause = findClause(notice, first);
    return clause !== undefined && containsWord(clause.first, ROUTE_WORDS, first);
  };
  const outages = facts
    .filter(({ label, first }) => label === 'outage' || first.raw === 'CLSD')
    .slice(0, MAX_OUTAGE_COUNT);
  if (outages.some(isAboutRoutes)) return '; some route segments not available';
  const affected = findLabel(facts, 'effect');
  return affected && isAboutRoutes(affected) ? '; ATS routes affected' : '';
}

/** Quotes `RWY 05 AFFECTED`, or says that the activity stops take-offs and landings. */
export function describeAerodromeEffect(notice: AirspaceNotice): string {
  const { facts } = notice;
  const ban = findLabel(facts, 'ban');
  const first = ban && findClause(notice, ban.first)?.first;
  if (first && isOneOf(first, 'LANDING LANDINGS LDG TAKE TKOF'))
    return `; ${uncapitalize(joinStatement(first, ban.end), first)}${describeExemption(facts)}`;
  const runway = findLabel(facts, 'effect')?.first.previous;
  if (runway?.raw === 'AD' && runway.previous.role === 'identifier')
    return `; ${runway.previous.text} aerodrome affected`;
  return runway?.previous.raw === 'RWY' ? `; runway ${runway.text} affected` : '';
}

/** Reports `UPPER LIMIT MODIFIED` after the statement that activates an area. */
export function describeLimitChange({ facts }: AirspaceNotice): string {
  const change = findLabel(facts, 'changed')?.first;
  if (!change || hasLabel(facts, 'established')) return '';
  const noun = isOneOf(change.previous, 'IS ARE') ? change.previous.previous : change.previous;
  const aspects = listAspects(noun.previous.raw === 'AND' ? noun.previous.previous : noun, change);
  return aspects.length > 0 ? `; ${joinList(aspects)} changed` : '';
}
