import { type Clause, containsWord } from '../../clauses/clauses';
import { hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { describeExemption, EXEMPTION_SUFFIX, type Fact, hasLabel, precedes } from './facts';
import { joinPlaceName } from './location';
import { type AirspaceNotice, findClause, findNearby, findWord, joinList } from './notice';

const MAX_STATE_TOKEN_COUNT = 6;
const MAX_OPENING_TOKEN_COUNT = 18;
const MAX_BAN_COUNT = 6;
const SANCTIONED_STATES: Readonly<Record<string, string>> = {
  Russian: 'RUSSIA RUSSIAN',
  Belarusian: 'BELARUS BELARUSIAN BELARUSSIAN',
};

/** Returns `Swedish` when `token` is such an adjective. */
export function readNationality(token: Token): string | undefined {
  return token.role === 'name' && /(?:AN|ISH|CH|ESE|EEK|ISS)$/.test(token.raw) ? token.text : undefined;
}

function readStateName(first: Token): string | undefined {
  const start = first.raw === 'THE' ? first.next : first;
  const endsName = (token: Token): boolean =>
    token.shape !== 'word' ||
    token.raw.endsWith('ING') ||
    (token.raw !== 'OF' && hasClass(token, WordClass.Function));
  const end = findNearby(start, MAX_STATE_TOKEN_COUNT, endsName);
  if (!end || end === start) return undefined;
  return joinPlaceName(start, end).replace(/^.*Republic of /, '');
}

/** Names the operators of the state in `SWEDISH AVIATION AUTHORITIES` or `AUTHORITIES OF SPAIN`. */
function describeTargetOperators(start: Token): string {
  const noun = findNearby(start, MAX_OPENING_TOKEN_COUNT, (token) => isOneOf(token, 'AUTHORITIES TRANSPORT'));
  const state = noun?.next.raw === 'OF' && readStateName(noun.next.next);
  if (state) return `operators from ${state.replace(/^(?=United|Netherlands)/, 'the ')}`;
  const nationality =
    noun && readNationality(noun.previous.raw === 'AVIATION' ? noun.previous.previous : noun.previous);
  return nationality ? `${nationality} operators` : 'operators from a state that bans Russian aircraft';
}

/** Summarises a ban with which Russia answers the sanctions of another state, whose text first quotes those. */
export function summarizeCountermeasure({ start, facts }: AirspaceNotice): string | undefined {
  const adjective = start.next.raw === 'A' ? start.next.next : start.next;
  if (start.raw !== 'AS' || !isOneOf(adjective, 'RESPONSE RETALIATORY')) return undefined;
  if (!containsWord(start, 'RUSSIA RUSSIAN')) return undefined;
  const exemption = hasLabel(facts, 'exemption') ? EXEMPTION_SUFFIX : '';
  return `Russian airspace closed to ${describeTargetOperators(start)}${exemption}`;
}

/** Whether `words` name the state of the aircraft that `ban` applies to, and not of the airspace or of an exemption. */
function bansState({ first, end }: Clause, ban: Fact, words: string): boolean {
  const link = findWord(first, 'OWNED OPERATED REGISTERED HOLDING', end);
  if (!link) return false;
  // `NO ACFT WHICH IS OWNED ...` and `DENIED TO ANY ACFT OPERATED ...` name the aircraft after the ban.
  const state = findWord(link, words, precedes(link, ban.first) ? ban.first : end);
  if (!state || containsWord(first, 'EXC EXCEPT EXCEPTION NON OTHER', link)) return false;
  return !containsWord(link, 'AIRSPACE TERRITORY WI WITHIN', state);
}

/** Summarises the bans on the aircraft of sanctioned states, of which one notice can have several. */
export function summarizeSanction(notice: AirspaceNotice): string | undefined {
  const { start, facts } = notice;
  const bans = facts.filter(({ label }) => label === 'ban').slice(0, MAX_BAN_COUNT);
  const isBanned = (words: string): boolean =>
    bans.some((ban) => {
      const clause = findClause(notice, ban.first);
      return clause !== undefined && bansState(clause, ban, words);
    });
  const states = Object.keys(SANCTIONED_STATES).filter((state) => isBanned(SANCTIONED_STATES[state] ?? ''));
  if (states.length === 0) return undefined;
  const coversAirspace = containsWord(start, 'AIRSPACE OVERFLY FIR');
  return `${coversAirspace ? 'Airspace' : 'Airport'} ban on ${joinList(states)} aircraft and operators${describeExemption(facts)}`;
}
