import { containsWord, findToken } from '../../clauses/clauses';
import { toTitleCase } from '../../lexicon/lexicon';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { EXEMPTION_SUFFIX, type Fact, hasLabel, precedes } from './facts';
import { joinPlaceName } from './location';
import { type AirspaceNotice, findNearby, joinList } from './notice';

const MAX_QUALIFIER_COUNT = 4;
const MAX_VERB_TOKEN_COUNT = 10;
const MAX_STATE_TOKEN_COUNT = 6;
const MAX_LISTED_REGION_COUNT = 3;
const OPERATOR_QUALIFIERS = 'AIR CIVIL REGISTERED AIRLINE AIRCRAFT ACFT CERTIFIED';
const RISK_WARNING = 'warned of risks';
const ADVISORY_Q_SUBJECTS = ['', 'AF', 'RA', 'RO', 'XX'];
const SANCTIONED_STATES: Readonly<Record<string, string>> = {
  Russian: 'RUSSIA RUSSIAN',
  Belarusian: 'BELARUS BELARUSIAN BELARUSSIAN',
};

/** A topic applies when the text has one word of each of its lists before `MAX_TOPIC_OFFSET`. */
const TOPICS: readonly { wordLists: readonly string[]; text: string }[] = [
  {
    wordLists: ['QUOTE', 'RUSSIAN', 'UKRAINE', 'SAFETY'],
    text: 'Russian notice about Ukrainian airspace or aerodromes, quoted for safety only',
  },
  {
    wordLists: ['NAVIGATIONAL', 'GREEK GREECE', 'NOTAM'],
    text: 'Statement in the Greek-Turkish airspace dispute',
  },
  { wordLists: ['TOS', 'FLW FOLLOWING'], text: 'Traffic orientation scheme: routes to be filed' },
  {
    wordLists: ['CRISIS CONFLICT', 'CARRIERS OPERATORS', 'ADVISED RECOMMENDED'],
    text: 'Conflict zone warning for operators',
  },
];
const MAX_TOPIC_OFFSET = 600;

function describeAnyExemption(facts: readonly Fact[]): string {
  return hasLabel(facts, 'exemption') ? EXEMPTION_SUFFIX : '';
}

/** Reads the state of `CITIZENS OF THE REPUBLIC OF MALTA AND ...` or `REGISTERED IN MALTA, ...`. */
function findTargetState(first: Token): string | undefined {
  const noun = findToken(
    first,
    BOUNDARY,
    (token) => isOneOf(token, 'CITIZENS REGISTERED PERSONS') && isOneOf(token.next, 'OF IN FROM'),
  );
  if (!noun) return undefined;
  const start = noun.next.next.raw === 'THE' ? noun.next.next.next : noun.next.next;
  const end = findNearby(
    start,
    MAX_STATE_TOKEN_COUNT,
    (token) => token.shape !== 'word' || (token.raw !== 'OF' && hasClass(token, WordClass.Function)),
  );
  return end && end !== start && end.previous.raw !== 'OF' ? joinPlaceName(start, end) : undefined;
}

/** Summarises a ban with which Russia answers the sanctions of another state, whose text first quotes those. */
function summarizeCountermeasure({ start, facts }: AirspaceNotice): string | undefined {
  const isResponse =
    start.raw === 'AS' && findNearby(start, MAX_QUALIFIER_COUNT + 1, ({ raw }) => raw === 'MEASURE');
  if (!isResponse || !containsWord(start, 'RUSSIA RUSSIAN')) return undefined;
  const declaration = findToken(start, BOUNDARY, ({ raw }) => raw === 'HEREBY');
  const state = (declaration && findTargetState(declaration)) ?? 'a state that bans Russian aircraft';
  return `Russian airspace closed to operators from ${state}${describeAnyExemption(facts)}`;
}

/** Summarises a ban on the aircraft of a sanctioned state, which are named before the verb. */
function summarizeSanction({ start, facts }: AirspaceNotice): string | undefined {
  const verb = findToken(
    start,
    BOUNDARY,
    (token) => isOneOf(token, 'OVERFLY BANNED') || (token.raw === 'FLY' && token.previous.raw === 'SHALL'),
  );
  if (!verb || !hasLabel(facts, 'ban')) return undefined;
  const isDenial = containsWord(start, 'PERMISSION', verb);
  const subject = findToken(start, isDenial ? BOUNDARY : verb, (token) => isOneOf(token, 'OWNED OPERATED'));
  if (!subject) return undefined;
  const states = Object.keys(SANCTIONED_STATES).filter((state) =>
    containsWord(subject, SANCTIONED_STATES[state] ?? '', isDenial ? BOUNDARY : verb),
  );
  if (states.length === 0) return undefined;

  return `Airspace ban on ${joinList(states)} aircraft and operators${describeAnyExemption(facts)}`;
}

/** Returns `UK` for the last token of `UK REGISTERED AIR OPERATORS`. */
function readNationality(noun: Token): string | undefined {
  let token = noun.previous;
  for (let count = 0; count < MAX_QUALIFIER_COUNT && isOneOf(token, OPERATOR_QUALIFIERS); count++)
    token = token.previous;
  if (token.raw === 'UK') return 'UK';
  if (token.raw === '.' && token.previous.raw === 'S') return 'US';
  return /(?:AN|ISH|CH|ESE|EEK|ISS)$/.test(token.raw) && token.role === 'name' ? token.text : undefined;
}

function isRegionName(token: Token): boolean {
  if (token.shape !== 'word' || hasClass(token, WordClass.Function)) return false;
  return token.role === 'name' || token.lexeme.form === 'unlisted';
}

/** Reads the name of `MINSK FIR` or `FIR MINSK`, which can have several words. */
function readRegionName(label: Token): string | undefined {
  const isNameFirst = isRegionName(label.previous);
  const step = (token: Token): Token => (isNameFirst ? token.previous : token.next);
  const words: string[] = [];
  for (let token = step(label); words.length <= MAX_QUALIFIER_COUNT; token = step(token)) {
    if (token.raw === '-' && token.isAttached) words.push('-');
    else if (isRegionName(token) || (token.shape === 'word' && words[words.length - 1] === '-'))
      words.push(toTitleCase(token.raw));
    else
      return words.length > 0
        ? (isNameFirst ? words.reverse() : words).join(' ').replaceAll(' - ', '-')
        : undefined;
  }
  return undefined;
}

function isRegionLabel({ raw, next }: Token): boolean {
  return raw === 'FIR' || (raw === 'FLIGHT' && next.next.raw === 'REGION');
}

function describeRegions(first: Token, end: Token): string {
  const names = new Set<string>();
  for (let token = first; token !== end; token = token.next) {
    const name = isRegionLabel(token) && readRegionName(token);
    if (name) names.add(name);
  }
  const listed = [...names];
  if (listed.length <= 1) return listed.length === 0 ? '' : ` in ${listed.join('')} FIR`;
  const shown = listed.length > MAX_LISTED_REGION_COUNT ? [...listed.slice(0, 2), 'other'] : listed;
  return ` in ${joinList(shown)} FIRs`;
}

function describeAdvice(verb: Token): string | undefined {
  const action = findNearby(verb, MAX_VERB_TOKEN_COUNT, (token) =>
    isOneOf(token, 'ENTER PENETRATE AVOID OPERATE CONDUCT CAUTION RISK RISKS'),
  );
  if (!action) return undefined;
  if (isOneOf(action, 'CAUTION RISK RISKS')) return RISK_WARNING;
  if (action.raw !== 'AVOID' && !containsWord(verb, 'NOT', action)) return undefined;
  return isOneOf(verb, 'SHALL MUST') ? 'must avoid airspace' : 'advised to avoid airspace';
}

/** Summarises the advice of a state to its own operators about a conflict zone. */
function summarizeOperatorAdvice({ start, clauses, facts }: AirspaceNotice): string | undefined {
  const noun = findToken(
    start,
    BOUNDARY,
    (token) => isOneOf(token, 'OPERATORS CARRIERS') && !!readNationality(token),
  );
  const verb =
    noun &&
    findToken(noun, BOUNDARY, (token) => isOneOf(token, 'SHALL MUST SHOULD ADVISED RECOMMENDED REQUESTED'));
  const advice = verb && describeAdvice(verb);
  if (!advice) return undefined;
  const statementEnd = clauses.find(({ end }) => precedes(verb, end))?.end ?? BOUNDARY;
  const regions = describeRegions(verb, statementEnd) || describeRegions(start, BOUNDARY);
  const nationality = readNationality(noun);
  if (!regions) return `Airspace security warning for ${nationality} operators`;
  const exemption = advice === RISK_WARNING ? '' : describeAnyExemption(facts);
  return `${nationality} operators ${advice}${regions}${exemption}`;
}

function findTopic({ clauses }: AirspaceNotice): string | undefined {
  const start = clauses[0]?.first ?? BOUNDARY;
  const end = findToken(start, BOUNDARY, ({ offset }) => offset > MAX_TOPIC_OFFSET) ?? BOUNDARY;
  return TOPICS.find(({ wordLists }) => wordLists.every((words) => containsWord(start, words, end)))?.text;
}

/** Summarises the long legal texts on sanctions and conflict zones, whose first statement never fits one line. */
export function summarizeAdvisory(notice: AirspaceNotice): string | undefined {
  const { start, qSubject } = notice;
  const isFaaNotice = start.raw === 'AIRSPACE' && qSubject === '';
  if (isFaaNotice) return undefined;
  if (start.raw !== 'SECURITY' && !ADVISORY_Q_SUBJECTS.includes(qSubject)) return undefined;
  return (
    summarizeCountermeasure(notice) ??
    summarizeSanction(notice) ??
    summarizeOperatorAdvice(notice) ??
    findTopic(notice)
  );
}
