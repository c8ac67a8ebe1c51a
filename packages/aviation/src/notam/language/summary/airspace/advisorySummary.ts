import { containsWord, findToken } from '../../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { isPosition } from '../positions';
import { EXEMPTION_SUFFIX, findCue } from './facts';
import { type AirspaceNotice, findClause, findNearby, findWord, joinStatement } from './notice';
import { readNationality, summarizeCountermeasure, summarizeSanction } from './sanctionSummary';

const MAX_QUALIFIER_COUNT = 4;
const MAX_ACTION_TOKEN_COUNT = 10;
const MAX_REGION_TOKEN_COUNT = 6;
const MAX_ADVICE_LENGTH = 210;
const OPERATOR_QUALIFIERS = 'AIR CIVIL REGISTERED AIRLINE AIRCRAFT ACFT CERTIFIED';
const ADVICE_VERBS = 'SHALL MUST SHOULD ADVISED RECOMMENDED REQUESTED PROHIBITED ALLOWED';
const ADVICE_ACTIONS =
  'ENTER ENTERING PENETRATE AVOID OPERATE OPERATING CONDUCT FLY OVERFLY MAINTAIN CAUTION RISK RISKS CONSIDERATION';
const REGION_WORDS = 'FIR FIRS UIR AIRSPACE REGION REGIONS';
const EXEMPTION_WORDS = 'EXC EXCEPT UNLESS';
const ADVISORY_Q_SUBJECTS = ['', 'AF', 'OA', 'OE', 'RA', 'RO', 'XX'];
const MAX_TOPIC_OFFSET = 600;
const RUSSIAN_NOTICE_WORDS = ['PUBLICATION', 'RUSSIAN', 'UKRAINE', 'ICAO', 'COMPLY'];
/** A statement in the dispute has one word of each list. */
const DISPUTE_WORD_LISTS = [
  ['GREEK', 'HELLENIC', 'GREECE', 'ATHINAI'],
  ['NAVIGATIONAL', 'TURKISH', 'TURKIYE', 'TURKEY'],
  ['NOTAM', 'NOTAMS', 'STATE'],
];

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
  const preposition = findToken(
    noun,
    verb,
    (token) => isOneOf(token, 'WI WITHIN') || token.previous.raw === 'FLY',
  );
  const label = preposition && findNearby(preposition, MAX_REGION_TOKEN_COUNT, ({ raw }) => raw === 'FIR');
  return label && isOneOf(label.next, '( ARE INCLUDING')
    ? ` ${joinStatement(preposition, label.next)}`
    : undefined;
}

/** A meridian can bound the advice, but a polygon is too long to quote. */
function startsPositionPair(token: Token): boolean {
  return isPosition(token) && !isOneOf(token.previous.previous, 'NORTH SOUTH EAST WEST');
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
  const end = findToken(region ?? verb, sentenceEnd, endsAdvice) ?? sentenceEnd;
  if (earlierRegion === undefined || findToken(verb, end, startsPositionPair)) return undefined;
  const advice =
    joinStatement(findPredicateStart(verb), end).replace(/ to(?=: not to)|:/g, '') + earlierRegion;
  if (advice.length > MAX_ADVICE_LENGTH) return undefined;
  return containsWord(end, EXEMPTION_WORDS, sentenceEnd) ? advice + EXEMPTION_SUFFIX : advice;
}

/** Whether `token` starts `FOREIGN AIR CARRIERS INBOUND EU ARE RECOMMENDED TO AVOID ...`. */
function startsForeignAdvice({ raw, next }: Token): boolean {
  if (raw !== 'FOREIGN') return false;
  const noun = next.raw === 'AIR' ? next.next : next;
  return (
    isOneOf(noun, 'OPERATORS CARRIERS') &&
    findNearby(noun, MAX_ACTION_TOKEN_COUNT, isAdviceVerb) !== undefined
  );
}

/** Summarises the advice of a state to its operators, without the legal definition of those that precedes the verb. */
function summarizeOperatorAdvice(notice: AirspaceNotice): string | undefined {
  const isOperators = (token: Token): boolean =>
    token.raw === 'OPR'
      ? token.previous.raw === 'AIR'
      : isOneOf(token, 'OPERATORS CARRIERS') && !hasClass(token.previous, WordClass.Function);
  const noun = findToken(notice.start, BOUNDARY, isOperators);
  const verb = noun && findToken(noun, BOUNDARY, isAdviceVerb);
  if (!verb) return undefined;
  const nationality = findNationality(noun);
  const isWarning = nationality !== undefined || containsWord(notice.start, 'CRISIS SITUATION', verb);
  if (!isWarning) return undefined;
  const subject = nationality ? `${nationality} operators` : 'operators';
  const advice = quoteAdvice(noun, verb, notice);
  const addition = findToken(verb, BOUNDARY, startsForeignAdvice) ? '; advice for foreign carriers too' : '';
  if (advice) return `${subject} ${advice}${addition}`;
  // A heading such as `AIRSPACE SECURITY WARNING ISSUED BY ...` names the region, so it is better quoted.
  return notice.start.raw !== 'AIRSPACE' && containsWord(notice.start, 'SECURITY CRISIS CONFLICT WEAPONRY')
    ? `Airspace security warning for ${subject}`
    : undefined;
}

/** Names the subject of a recurring text by the words before `MAX_TOPIC_OFFSET`. */
function findTopic({ clauses }: AirspaceNotice): string | undefined {
  const first = clauses[0]?.first ?? BOUNDARY;
  const words = new Set<string>();
  for (let token = first; token !== BOUNDARY && token.offset <= MAX_TOPIC_OFFSET; token = token.next) {
    if (token.shape === 'word') words.add(token.raw);
  }
  const hasWord = (word: string): boolean => words.has(word);
  if (RUSSIAN_NOTICE_WORDS.every(hasWord))
    return 'Russian notice about Ukrainian airspace or aerodromes, quoted for safety only';
  if (DISPUTE_WORD_LISTS.every((list) => list.some(hasWord))) {
    const verdict = containsWord(first, 'VOID') ? ": the other state's NOTAM is declared null and void" : '';
    return `Statement in the Greek-Turkish airspace dispute${verdict}`;
  }
  const isScheme = hasWord('TOS') && (hasWord('FLW') || hasWord('FOLLOWING'));
  return isScheme ? 'Traffic orientation scheme: routes to be filed' : undefined;
}

/** Summarises the long legal texts on sanctions and conflict zones, whose first statement never fits one line. */
export function summarizeAdvisory(notice: AirspaceNotice): string | undefined {
  const { start, qSubject } = notice;
  if (!findCue(notice, 'advisory')) return undefined;
  const isFaaNotice = start.raw === 'AIRSPACE' && qSubject === '' && start.next.raw !== 'SECURITY';
  if (isFaaNotice) return undefined;
  if (start.raw !== 'SECURITY' && !ADVISORY_Q_SUBJECTS.includes(qSubject)) return undefined;
  return (
    findTopic(notice) ??
    summarizeCountermeasure(notice) ??
    summarizeSanction(notice) ??
    summarizeOperatorAdvice(notice)
  );
}
