import { containsWord } from '../../clauses/clauses';
import { type Fact, precedes } from './facts';
import { type AirspaceNotice, joinList } from './notice';

const MAX_OUTAGE_COUNT = 3;

/** The aspects of an area that a change can concern, with the words that name each. */
const ASPECTS: Readonly<Record<string, string>> = {
  limits: 'LIMIT LIMITS BDRY BOUNDARY LIMITE LIMITES PLAFOND',
  hours: 'HR HRS HOURS SKED HORAIRES',
  'contact details': 'CONTACT CONTACTS',
};

/** Says that `subject` changed, and in which aspects when the opening statement names them. */
export function describeChange(subject: string, { start, end }: AirspaceNotice): string {
  const aspects = Object.keys(ASPECTS).filter((aspect) => containsWord(start, ASPECTS[aspect] ?? '', end));
  return aspects.length > 0 ? `${subject}: ${joinList(aspects)} changed` : `${subject}: details changed`;
}

/** Returns the suffix for a text that closes ATS routes, which is what an airline crew needs from it. */
export function describeRouteEffect({ clauses, facts }: AirspaceNotice): string {
  const isAboutRoutes = ({ first }: Fact): boolean => {
    const clause = clauses.find(({ end }) => precedes(first, end));
    return clause !== undefined && containsWord(clause.first, 'RTE RTES ROUTE ROUTES AWY AWYS', first);
  };
  const outages = facts.filter(({ label }) => label === 'outage').slice(0, MAX_OUTAGE_COUNT);
  return outages.some(isAboutRoutes) ? '; some route segments not available' : '';
}
