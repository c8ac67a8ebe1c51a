import { containsWord } from '../../clauses/clauses';
import { BOUNDARY, isOneOf } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { quoteNotice } from '../quotation';
import { describeExemption, type Fact, findFact, findLabel, hasLabel } from './facts';
import { type AirspaceNotice, findClause, joinList, joinStatement } from './notice';

/** The name of the changed aspect reads better than a long list of hours or limits. */
const MAX_ASPECT_QUOTATION_LENGTH = 120;
const MAX_BAN_LENGTH = 70;
const MAX_OUTAGE_COUNT = 3;

/** The aspects of an area that a change can concern, with the words that name each. */
const ASPECTS: Readonly<Record<string, string>> = {
  limits: 'LIMIT LIMITS BDRY BOUNDARY LIMITE LIMITES PLAFOND',
  hours: 'HR HRS HOURS SKED HORAIRES',
  'contact details': 'CONTACT CONTACTS',
};

/** Quotes a short notice of change, or says in which aspects `subject` changed. */
export function describeChange(subject: string, { start, end, clauses }: AirspaceNotice): string {
  const aspects = Object.keys(ASPECTS).filter((aspect) => containsWord(start, ASPECTS[aspect] ?? '', end));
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
    return clause !== undefined && containsWord(clause.first, 'RTE RTES ROUTE ROUTES AWY AWYS', first);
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
  const ban = findLabel(notice.facts, 'ban');
  const first = ban && findClause(notice, ban.first)?.first;
  if (first && isOneOf(first, 'LANDING LANDINGS LDG TAKE TKOF'))
    return `; ${uncapitalize(joinStatement(first, ban.end), first)}${describeExemption(notice.facts)}`;
  const runway = findLabel(notice.facts, 'effect')?.first.previous;
  return runway?.previous.raw === 'RWY' ? `; runway ${runway.text} affected` : '';
}

/** Quotes a short last sentence such as `ENTRY FORBIDDEN FOR ALL TFC`, which no later one can qualify. */
export function quoteEntryBan({ start, clauses, facts }: AirspaceNotice): string {
  const first = clauses[clauses.length - 1]?.first ?? BOUNDARY;
  const hasBan = facts.some((fact) => fact.label === 'ban' && fact.first.offset > first.offset);
  if (!hasBan || first.offset <= start.offset || !isOneOf(first, 'ENTRY NON PENETRATION')) return '';
  const ban = joinStatement(first, BOUNDARY);
  return ban.length <= MAX_BAN_LENGTH ? `; ${uncapitalize(ban, first)}` : '';
}

/** Reports `UPPER LIMIT MODIFIED` after the statement that activates an area. */
export function describeLimitChange({ facts }: AirspaceNotice): string {
  if (!hasLabel(facts, 'changed') || hasLabel(facts, 'established')) return '';
  const isChanged = facts.some(
    ({ label, first }) =>
      label === 'changed' &&
      isOneOf(first.previous, 'LIMIT LIMITS') &&
      isOneOf(first.previous.previous, 'UPPER LOWER VERTICAL'),
  );
  return isChanged ? '; limits changed' : '';
}
