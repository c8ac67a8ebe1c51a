import { containsWord, findToken } from '../../clauses/clauses';
import { isOneOf, type Token } from '../../tokens';
import { type AirspaceNotice, findNearby, joinList } from './notice';

const Q_SUBJECTS = ['AC', 'AE', 'AT', 'AZ'];
const UNITS = ['ATS', 'ATC', 'AFIS', 'TWR'];
const KINDS = ['CTR', 'MCTR', 'TMA', 'MTMA', 'CTA', 'ATZ', 'RMZ'];
const MAX_HEADING_TOKEN_COUNT = 11;

function namesHours(token: Token): boolean {
  return isOneOf(token, 'HR HRS HOURS SKED') && token.previous.shape !== 'number';
}

/** Summarises the hours of a control zone or area. */
export function summarizeControlledAirspace({
  start,
  end,
  qSubject,
  qCondition,
}: AirspaceNotice): string | undefined {
  if (!Q_SUBJECTS.includes(qSubject)) return undefined;
  const headingEnd = findToken(start, end, ({ raw }) => raw === ':') ?? end;
  const listNamed = (words: readonly string[]): string =>
    joinList(words.filter((word) => containsWord(start, word, headingEnd)));
  const hours = findNearby(start, MAX_HEADING_TOKEN_COUNT, namesHours);
  if (hours && (qCondition === 'AH' || qCondition === 'CA') && !containsWord(start, 'ONLY', end)) {
    const subjects = listNamed([...UNITS, ...KINDS]).replace('TWR', 'tower');
    return subjects ? `new operating hours for ${subjects}` : undefined;
  }
  return undefined;
}
