import { containsWord, findToken } from '../../clauses/clauses';
import { BOUNDARY, isOneOf } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { quoteNotice } from '../quotation';
import { describeExemption, type Fact, hasLabel, precedes } from './facts';
import { type AirspaceNotice, joinList, joinStatement } from './notice';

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
export function describeRouteEffect({ clauses, facts }: AirspaceNotice): string {
  const isAboutRoutes = ({ first }: Fact): boolean => {
    const clause = clauses.find(({ end }) => precedes(first, end));
    return clause !== undefined && containsWord(clause.first, 'RTE RTES ROUTE ROUTES AWY AWYS', first);
  };
  const outages = facts
    .filter(({ label, first }) => label === 'outage' || first.raw === 'CLSD')
    .slice(0, MAX_OUTAGE_COUNT);
  if (outages.some(isAboutRoutes)) return '; some route segments not available';
  const affected = facts.find(({ label }) => label === 'effect');
  return affected && isAboutRoutes(affected) ? '; ATS routes affected' : '';
}

/** Quotes `RWY 05 AFFECTED`, or says that the activity stops take-offs and landings. */
export function describeAerodromeEffect({ start, clauses, facts }: AirspaceNotice): string {
  const ban = facts.find(({ label }) => label === 'ban');
  const clause = ban && clauses.find(({ end }) => precedes(ban.first, end));
  if (clause && isOneOf(clause.first, 'LANDING LANDINGS LDG TAKE TKOF'))
    return `; ${uncapitalize(joinStatement(clause.first, ban.end), clause.first)}${describeExemption(facts)}`;
  const runway = findToken(start, BOUNDARY, ({ raw, next }) => raw === 'RWY' && next.next.raw === 'AFFECTED');
  return runway ? `; runway ${runway.next.text} affected` : '';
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
  if (hasLabel(facts, 'established')) return '';
  const isChanged = facts.some(
    ({ label, first }) =>
      label === 'changed' &&
      isOneOf(first.previous, 'LIMIT LIMITS') &&
      isOneOf(first.previous.previous, 'UPPER LOWER VERTICAL'),
  );
  return isChanged ? '; limits changed' : '';
}
