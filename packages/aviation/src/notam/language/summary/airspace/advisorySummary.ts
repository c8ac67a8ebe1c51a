import { type Clause, containsWord, findToken, findWord } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { EXCEPTION_SUFFIX } from '../suffixes';
import { joinList, joinSource } from '../wording';
import { describeExemption, type Fact, findCue, hasLabel, listLabels, precedes } from './facts';
import { FIRING_ACTIVITY } from './keywords';
import { describeExtent } from './location';
import { type AirspaceNotice, findClause, findNearby, joinStatement } from './notice';
import { joinPlaceName } from './places';

const MAX_QUALIFIER_COUNT = 4;
const MAX_ACTION_TOKEN_COUNT = 10;
const MAX_ADVICE_LENGTH = 210;
const OPERATOR_QUALIFIERS = 'AIR CIVIL REGISTERED AIRLINE AIRCRAFT ACFT CERTIFIED';
const ADVICE_VERBS = 'SHALL MUST SHOULD ADVISED RECOMMENDED REQUESTED PROHIBITED ALLOWED';
const ADVICE_ACTIONS =
  'ENTER ENTERING PENETRATE AVOID OPERATE OPERATING CONDUCT FLY OVERFLY MAINTAIN CAUTION RISK RISKS CONSIDERATION';
const REGION_WORDS = 'FIR FIRS UIR AIRSPACE REGION REGIONS';
const AREA_LIMIT_WORDS = 'LATERAL VERTICAL SFC';
const EXEMPTION_WORDS = 'EXC EXCEPT UNLESS';
const ADVISORY_Q_SUBJECTS = ['', 'AF', 'OA', 'OE', 'RA', 'RO', 'XX'];
const MAX_TOPIC_OFFSET = 600;
const MAX_STATE_TOKEN_COUNT = 6;
const MAX_OPENING_TOKEN_COUNT = 18;
const MAX_BAN_COUNT = 6;
const SANCTIONED_STATES: Readonly<Record<string, string>> = {
  Russian: 'RUSSIA RUSSIAN',
  Belarusian: 'BELARUS BELARUSIAN BELARUSSIAN',
};

/** Returns `Swedish` when `token` is such an adjective. */
function readNationality(token: Token): string | undefined {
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
  // A ministry also acts for overseas territories, to which alone the answer then applies.
  const answer = findWord(start, 'HEREBY');
  const isTarget =
    state && (noun.raw !== 'TRANSPORT' || (answer && joinSource(answer).includes(state.toUpperCase())));
  if (isTarget) return `operators from ${state.replace(/^(?=United|Netherlands)/, 'the ')}`;
  const nationality =
    noun && readNationality(noun.previous.raw === 'AVIATION' ? noun.previous.previous : noun.previous);
  return nationality
    ? `${nationality} operators`
    : 'operators from a state or territory that bans Russian aircraft';
}

/** Summarises a ban with which Russia answers the sanctions of another state, whose text first quotes those. */
function summarizeCountermeasure({ start, facts }: AirspaceNotice): string | undefined {
  const adjective = start.next.raw === 'A' ? start.next.next : start.next;
  if (start.raw !== 'AS' || !isOneOf(adjective, 'RESPONSE RETALIATORY')) return undefined;
  if (!containsWord(start, 'RUSSIA RUSSIAN')) return undefined;
  const exemption = hasLabel(facts, 'exemption') ? EXCEPTION_SUFFIX : '';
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
function summarizeSanction(notice: AirspaceNotice): string | undefined {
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

/** Returns `UK` for the last token of `UK REGISTERED AIR OPERATORS`. */
function findNationality(noun: Token): string | undefined {
  let token = noun.previous;
  for (let count = 0; count < MAX_QUALIFIER_COUNT && isOneOf(token, OPERATOR_QUALIFIERS); count++)
    token = token.previous;
  if (token.raw === 'UK') return 'UK';
  return token.raw === '.' && token.previous.raw === 'S' ? 'US' : readNationality(token);
}

function isAdviceVerb(token: Token): boolean {
  return (
    isOneOf(token, ADVICE_VERBS) &&
    findNearby(token, MAX_ACTION_TOKEN_COUNT, (action) => isOneOf(action, ADVICE_ACTIONS)) !== undefined
  );
}

/** Returns the `ARE` of `ARE STRONGLY ADVISED` or `ARE NOT ALLOWED`. */
function findPredicateStart(verb: Token): Token {
  const token = isOneOf(verb.previous, 'NOT STRONGLY') ? verb.previous : verb;
  return isOneOf(token.previous, 'ARE IS') ? token.previous : token;
}

/** Whether `token` starts the reason, the legal basis or a second piece of advice. */
function endsAdvice(token: Token): boolean {
  const { raw, next } = token;
  if (raw === 'AND') return isOneOf(next, 'TO ENSURE ACCORDING');
  if (raw === 'IN') return isOneOf(next, 'PARTICULAR ACCORDANCE THEIR');
  if (raw === 'POTENTIAL') return isOneOf(next.next, 'FROM FM');
  return isOneOf(token, 'ACCORDING DUE ENSURING MONITORING') || isOneOf(token, EXEMPTION_WORDS);
}

/** Returns ` within Salem FIR` when the subject names the region, as in `WHEN PLANNING FLIGHTS WITHIN SALEM FIR`. */
function describeEarlierRegion(noun: Token, verb: Token): string | undefined {
  const label = findWord(noun, 'FIR', verb);
  const preposition = label?.previous.previous;
  if (!label || !preposition || !isOneOf(preposition, 'IN WI WITHIN') || isOneOf(label.next, 'AND OR , /'))
    return undefined;
  return ` ${joinStatement(preposition, label.next)}`;
}

/** Quotes the advice, with its level limits, or returns undefined when that names no region or is too long. */
function quoteAdvice(noun: Token, verb: Token, notice: AirspaceNotice): string | undefined {
  let sentenceEnd = findClause(notice, verb)?.end ?? BOUNDARY;
  // The regions or the advice can be the items of a list.
  if (sentenceEnd.previous.raw === ':')
    sentenceEnd =
      findToken(sentenceEnd, BOUNDARY, ({ raw, previous }) => raw === '.' && previous.shape !== 'number') ??
      BOUNDARY;
  const region = findWord(verb, REGION_WORDS, sentenceEnd);
  const earlierRegion = region ? '' : describeEarlierRegion(noun, verb);
  if (earlierRegion === undefined) return undefined;
  const end = findToken(region ?? verb, sentenceEnd, endsAdvice) ?? sentenceEnd;
  const advice =
    joinStatement(findPredicateStart(verb), end).replace(/ to(?=: not to)|:/g, '') + earlierRegion;
  if (advice.length > MAX_ADVICE_LENGTH) return undefined;
  return containsWord(end, EXEMPTION_WORDS, sentenceEnd) ? advice + EXCEPTION_SUFFIX : advice;
}

function namesOperators({ raw, previous }: Token): boolean {
  if (raw === 'OPR') return previous.raw === 'AIR';
  return (raw === 'OPERATORS' || raw === 'CARRIERS') && !hasClass(previous, WordClass.Function);
}

/** Whether `token` starts `FOREIGN AIR CARRIERS INBOUND EU ARE RECOMMENDED TO AVOID ...`. */
function startsForeignAdvice({ raw, next }: Token): boolean {
  return raw === 'FOREIGN' && findNearby(next, MAX_ACTION_TOKEN_COUNT, isAdviceVerb) !== undefined;
}

/** Summarises the advice of a state to its operators, without the legal definition of those that precedes the verb. */
function summarizeOperatorAdvice(notice: AirspaceNotice): string | undefined {
  const noun = findToken(notice.start, BOUNDARY, namesOperators);
  const verb = noun && findToken(noun, BOUNDARY, isAdviceVerb);
  if (!verb) return undefined;
  const nationality = findNationality(noun);
  if (!nationality && !containsWord(notice.start, 'CRISIS SITUATION', verb)) return undefined;
  const subject = nationality ? `${nationality} operators` : 'operators';
  const advice = quoteAdvice(noun, verb, notice);
  const addition = findToken(verb, BOUNDARY, startsForeignAdvice) ? '; advice for foreign carriers too' : '';
  if (advice) return `${subject} ${advice}${addition}`;
  // A heading such as `AIRSPACE SECURITY WARNING ISSUED BY ...` names the region, so it is better quoted.
  return notice.start.raw !== 'AIRSPACE' && containsWord(notice.start, 'SECURITY CRISIS CONFLICT WEAPONRY')
    ? `Airspace security warning for ${subject}`
    : undefined;
}

/** A state also announces its exercise areas inside a protest, and the hazard then matters more than the protest. */
function summarizeDispute(notice: AirspaceNotice): string {
  const { start, facts, positions } = notice;
  const hasFiring = hasLabel(facts, FIRING_ACTIVITY);
  const verdict = findWord(start, 'VOID') ? ": the other state's NOTAM is declared null and void" : '';
  const dispute = `statement in the Greek-Turkish airspace dispute${verdict}`;
  const isWarning = hasFiring || (findCue(notice, 'announcement') ?? findWord(start, AREA_LIMIT_WORDS));
  if (!isWarning || positions.length === 0)
    return hasFiring ? `notice about ${FIRING_ACTIVITY}; ${dispute}` : dispute;
  const activities = joinList(listLabels(facts.filter(({ type }) => type === 'activity')));
  return `${activities || 'navigation warning'}${describeExtent(notice)}${verdict && `; ${dispute}`}`;
}

/** Names the subject of a recurring text by the words before `MAX_TOPIC_OFFSET`. */
function findTopic(notice: AirspaceNotice): string | undefined {
  const first = notice.clauses[0]?.first ?? BOUNDARY;
  const end = findToken(first, BOUNDARY, ({ offset }) => offset > MAX_TOPIC_OFFSET);
  const hasWordOfEach = (...lists: string[]): boolean => lists.every((words) => findWord(first, words, end));
  if (
    hasWordOfEach(
      'GREEK HELLENIC GREECE ATHINAI',
      'NAVIGATIONAL TURKISH TURKIYE TURKEY',
      'NOTAM NOTAMS STATE',
    )
  )
    return summarizeDispute(notice);
  return hasWordOfEach('TOS', 'FLW FOLLOWING') ? 'Traffic orientation scheme: routes to be filed' : undefined;
}

/** Summarises the long legal texts on sanctions and conflict zones, whose first statement never fits one line. */
export function summarizeAdvisory(notice: AirspaceNotice): string | undefined {
  const { start, qSubject } = notice;
  if (!findCue(notice, 'advisory')) return undefined;
  if (start.raw !== 'SECURITY' && !ADVISORY_Q_SUBJECTS.includes(qSubject)) return undefined;
  return (
    findTopic(notice) ??
    summarizeCountermeasure(notice) ??
    summarizeSanction(notice) ??
    summarizeOperatorAdvice(notice)
  );
}
