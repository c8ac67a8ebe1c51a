import { containsWord } from '../../clauses';
import { isOneOf } from '../../tokens';
import { precedes } from './facts';
import { type AirspaceNotice, findNearby, joinList } from './notice';

const Q_SUBJECTS = ['AC', 'AE', 'AT', 'AZ'];
const UNITS = ['ATS', 'ATC', 'AFIS', 'TWR'];
const KINDS = ['CTR', 'MCTR', 'TMA', 'MTMA', 'CTA', 'ATZ', 'RMZ'];
const MAX_HEADING_TOKEN_COUNT = 11;

/** Summarises the hours or the deactivation of a control zone or area, where the text has no English words for them. */
export function summarizeControlledAirspace({
  start,
  end,
  facts,
  qSubject,
}: AirspaceNotice): string | undefined {
  if (!Q_SUBJECTS.includes(qSubject)) return undefined;
  const listNamed = (words: readonly string[]): string =>
    joinList(words.filter((word) => containsWord(start, word, end)));
  if (
    findNearby(start, MAX_HEADING_TOKEN_COUNT, (token) => isOneOf(token, 'HORAIRES HORAIRE HOR GODZINY SKED'))
  ) {
    const subjects = listNamed([...UNITS, ...KINDS]).replace('TWR', 'tower');
    return subjects ? `new operating hours for ${subjects}` : undefined;
  }
  const kinds = listNamed(KINDS);
  const isDeactivated = facts.some(({ first }) => first.raw.startsWith('DESACTIV') && precedes(first, end));
  return kinds && isDeactivated ? `${kinds} deactivated` : undefined;
}
