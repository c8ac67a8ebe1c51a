import { findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { hasClass, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import { EXCEPTION_SUFFIX } from '../suffixes';
import {
  describeExceptions,
  findLabel,
  joinList,
  joinSource,
  joinText,
  type LabelRule,
  removeDuplicates,
} from '../wording';
import { OTHER_PART } from './changedParts';
import { RNAV_EXCEPTION, RNAV_EXCEPTION_PATTERN } from './faaRouteSummary';
import { listSentences, type Sentence } from './faaSentences';
import { describeTitles } from './faaTitles';
import { toStatement } from './statements';

const MAX_RESTRICTIONS_LENGTH = 130;
const MAX_EXCEPTION_LENGTH = 90;
const MAX_TITLE_LENGTH = 100;
const MAX_EFFECT_LENGTH = 170;
const MAX_PART_COUNT = 3;

const TITLE_PATTERN =
  /\b(?:AMD?T|ORIG)\b|^(?!.*\b(?:ACFT|AIRCRAFT)\b).*\.\.$|^\w+(?: \w+){1,3} (?:DEPARTURE|ARRIVAL)(?: ?\(\w+\))*[.:]?$|\(RNAV\) (?:SID|STAR)\.$/;
/** A line that ends like a title, and limits the change to some traffic. */
const SCOPE_PATTERN = /^[^:]*\b(?:ACFT|AIRCRAFT)\b[^:]*\.\.$/;
const OUTAGE_PATTERN = /\b(?:NA|N\/A|NOT A+UTH\w*|UNUSABLE|OTS|U\/S|NOT AVBL|(?:NOT |UN)AVAILABLE)\b/;
/** The cause of a change, or a remark on the paperwork. */
const REMARK_PATTERN =
  /^\(|[,)] (?:AMDT \d|ORIG)|^(?:THIS IS|ALL OTHER|REASON|EXC|(?:TEMP\w*|PERM\w*) (?:CRANE|OBST|RIG|DRILL))|^[\w-]+ [A-Z/ ]+ (?:OUT OF SERVICE|OTS|U\/S|UNMONITORED)/;
const NEW_NOTE_PATTERN = /^(?:ADD |CHART )?(?:PLANVIEW |PROFILE |(?:EQUIPMENT|PBN) REQUIREMENTS? )?NOTE ?:/;
const DELETED_NOTE_PATTERN = /^(?:DELETE|REMOVE|DISREGARD) (?:\w+ )?NOTE\b/;
/** The sentence after a deleted note can be the rest of that note, unless it is an instruction or has a label. */
const UNDELIMITED_NOTE_PATTERN = /^(?:DELETE|REMOVE|DISREGARD) .*NOTE.*\n(?!DISREGARD|DELETE|CHA|ADD|.*:)/m;
/** A sentence such as `DAILY 0700-1900L`, which limits the sentences before it. */
const SCHEDULE_PATTERN = /^(?:DAILY |DLY |[A-Z]{3}-[A-Z]{3} )?\d{4}-\d{4}(?:L|Z| UTC| LOCAL)?\b/;
const INSTRUCTION_PATTERN = /^(?:DISREGARD|DELETE|REMOVE|CHANGE|ADD|CHART|CORRECT)\b/;
/** An instruction, new minima, a standing note, or the alternative to a requirement. */
const NO_RESTRICTION_PATTERN =
  /^(?:DISREGARD|DELETE|REMOVE|CHANGE|VDP|IF UNABLE)|\d ?\/HA[TA]|HELICOPTER VIS|UNCOMPENSATED BARO|\d OR (?:DEPARTURE )?NA\b/;
/** A line of minima that is withdrawn in the sentence that raises another. */
const WITHDRAWN_MINIMA_PATTERN = /^(LPV|LNAV\/VNAV|LP|RNP 0\.\d+)(?: M?DA)? NA(?: ALL CATS)?[,;?]/;
const REASON_PATTERN = /,? DUE TO .*|, [\w-]+ (?:VOR|TACAN|NDB|DME|LOC|LOM|ILS).*/;

/** The part of a procedure that a sentence rewrites. The first that matches is taken. */
const PARTS: readonly LabelRule[] = [
  ['obstacle notes', /OBSTACLE NOTES?|(?:FT|FEET|NM) FROM (?:DER|DEPARTURE END)/],
  ['minima with a remote altimeter setting', /^(?:[A-Z ]*NOTE ?: )?WHEN LOCAL ALTIMETER.*INCREASE/],
  ['notes', /^[^:]*\bNOTES?\b|^FOR INOP|^ATTENTION|HELICOPTER VIS|NOT COINCIDENT/],
  ['takeoff minimums', /TAKE.?OFF MINIMUMS|STANDARD WITH|\d00-\d[\d /]* OR (?:DEPARTURE )?NA\b/],
  ['alternate minimums', /^ALTERNATE MIN/],
  ['missed approach', /^(?:\w+ )?MISSED APPROACH/],
  ['circling minima', /^(?:\w+ FIX MINIMUMS\W+)?CIRCLING\b.*\b(?:MDA|HAA|VIS)/],
  ['minima', /\b(?:M?DA|HA[TA]|VIS|VISIBILITY|RVR)\b/],
  ['climb gradient', /MINIMUM CLIMB|\d FT\/NM/],
  ['departure procedure', /^(?:CHANGE |ADD )?DEPARTURE PROCEDURE(?!.*REQUIRED)/],
  ['minimum altitudes', /\b(?:MEA|MOCA|TAA)\b/],
  ['route description', /ROUTE DESCRIPTION|^TAKE.?OFF (?:ALL )?RWY[^:]*: CLIMB/],
  ['minimum safe altitude', /^MSA\b|MINIMUM SAFE ALT/],
  ['visual descent point', /^VDP\b/],
  ['terminal route', /^TERMINAL ROUTE/],
  ['altitudes', /MINIMUM ALTITUDE/],
];

/** Parts that are named only when the part that includes them does not change too. */
const INCLUDING_PARTS: Readonly<Record<string, string>> = {
  'circling minima': 'minima',
  'minima with a remote altimeter setting': 'minima',
  'visual descent point': 'minima',
  'climb gradient': 'takeoff minimums',
};

function startsReason({ raw, next }: Token): boolean {
  if (raw !== ',') return raw === 'DUE';
  if (next.raw === 'I' && next.next.raw === '-') return true;
  return next.raw.length <= 3 && /^(?:VOR|TACAN|NDB|DME|LO[CM]|ILS)/.test(next.next.raw);
}

function quoteWords(first: Token, end: Token): string {
  const statement = toStatement(first, end);
  return statement ? uncapitalize(joinText(statement.first, statement.end), statement.first) : '';
}

function describeException(exception: Token, end: Token): string {
  if (RNAV_EXCEPTION_PATTERN.test(joinSource(exception, end))) return RNAV_EXCEPTION;
  const text = quoteWords(exception, findToken(exception, end, startsReason) ?? end);
  return text.length <= MAX_EXCEPTION_LENGTH ? ` ${text}` : EXCEPTION_SUFFIX;
}

/** Words a sentence that bars or requires something, with its exception. */
function describeRestriction(first: Token, end: Token): string | undefined {
  const exception = findToken(first, end, (token) => hasClass(token, WordClass.Exception));
  const cut = findToken(first, exception ?? end, startsReason) ?? exception ?? end;
  // A transition has the name of a fix or a navaid, which may be spelled like a word.
  const transitions = /^([A-Z ,]+(?:TRANSITIONS?|DEPARTURES))\W* (?:NA|NOT AUTHORIZED)\W*$/.exec(
    joinSource(first, cut),
  )?.[1];
  const text = transitions
    ? `${transitions.replace(/\b(?:AND|TRANSITIONS?|DEPARTURES)\b/g, (word) => word.toLowerCase()).replace(/, ?/g, ', ')} not authorised`
    : quoteWords(first, cut)
        .replace(/^(?:departure |arrival )?procedure:? (?=not|unavailable|runway|take-?off|\w+ required)/, '')
        .replace(/N\/A|not authorized/, 'not authorised');
  if (!text || text.length > MAX_EFFECT_LENGTH) return undefined;
  return text + (exception ? describeException(exception, end) : '');
}

/** Whether the sentence bars or requires something, as opposed to rewording a note or a minimum that does. */
function isRestriction(source: string, part: string | undefined): boolean {
  const isRequirement = (!part || part === 'notes') && source.includes('REQUIRED');
  if (!isRequirement && !OUTAGE_PATTERN.test(source)) return false;
  if (part === 'alternate minimums' && source.includes('STANDARD')) return false;
  if (part === 'notes' && !NEW_NOTE_PATTERN.test(source)) return false;
  return !NO_RESTRICTION_PATTERN.test(source);
}

function describeParts(parts: readonly string[]): string {
  const names = removeDuplicates(parts).filter(
    (part) => part !== OTHER_PART && !parts.includes(INCLUDING_PARTS[part] ?? ''),
  );
  if (names.length === 0) return 'procedure amended';
  const isComplete = names.length <= MAX_PART_COUNT && !parts.includes(OTHER_PART);
  return `${joinList(isComplete ? names : [...names.slice(0, MAX_PART_COUNT), OTHER_PART])} changed`;
}

/** Joins as many of `restrictions` as fit, and says when there are more. */
function joinRestrictions(restrictions: readonly string[]): string {
  const isRnavOnly = restrictions.length > 1 && restrictions.every((text) => text.endsWith(RNAV_EXCEPTION));
  const [first = '', ...others] = removeDuplicates(restrictions).map((text) =>
    isRnavOnly ? text.replace(RNAV_EXCEPTION, '') : text,
  );
  const ending = isRnavOnly ? `, each${RNAV_EXCEPTION}` : '';
  let text = first;
  for (const other of others) {
    if (text.length + other.length > MAX_RESTRICTIONS_LENGTH) return `${text}; other restrictions${ending}`;
    text += `; ${other}`;
  }
  return text + ending;
}

/** Puts a deleted note in quotation marks, so that it does not read as a note in force. */
function quoteSentence({ first, end, source }: Sentence): string {
  const text = quoteWords(first, findToken(first, end, startsReason) ?? end)
    .replace('. (', ' (')
    .replace('. Not ', ', not ');
  return DELETED_NOTE_PATTERN.test(source) ? text.replace(/\bnote:? (.+)/, 'note "$1"') : text;
}

/** Quotes all of `sentences` without their reasons; undefined when they are too long. */
function quoteSentences(sentences: readonly Sentence[]): string | undefined {
  if (UNDELIMITED_NOTE_PATTERN.test(sentences.map(({ source }) => source).join('\n'))) return undefined;
  const quote = sentences
    .map(quoteSentence)
    .filter((text) => text)
    .join('; ');
  const losesException =
    sentences.some(({ source }) => describeExceptions(source)) && !/except|unless/.test(quote);
  return quote && quote.length <= MAX_EFFECT_LENGTH && !losesException && !/\?|\d{6}|″/.test(quote)
    ? quote
    : undefined;
}

/** Returns the suffix for a schedule or an exception in `sources`. */
function describeLimits(sources: readonly string[]): string {
  // `STANDARD EXCEPT CAT D 800-2` is a value, not an exception to the notice.
  const exceptions = describeExceptions(sources.join(' ').replace(/STANDARD\W+EXC/g, ''));
  const hasSchedule = sources.some((source) => SCHEDULE_PATTERN.test(source));
  return hasSchedule ? ` (at certain times${exceptions && ', with exceptions'})` : exceptions;
}

function describeEffects(allSentences: readonly Sentence[]): string {
  const sentences = allSentences.filter(({ source }, index) => index === 0 || !REMARK_PATTERN.test(source));
  const parts: string[] = [];
  const restrictions: string[] = [];
  for (const { first, end, source } of sentences) {
    const change = source.replace(REASON_PATTERN, '');
    const part = findLabel(change, PARTS);
    const colon = NEW_NOTE_PATTERN.test(change) ? findToken(first, end, ({ raw }) => raw === ':') : undefined;
    const restriction = isRestriction(change, part) && describeRestriction(colon?.next ?? first, end);
    if (restriction) restrictions.push(restriction);
    else if (part || restriction === undefined || INSTRUCTION_PATTERN.test(change))
      parts.push(part ?? OTHER_PART);
    // New minimums can share a sentence with the obstacles that cause them.
    if (part === 'obstacle notes' && change.includes('STANDARD WITH')) parts.push('takeoff minimums');
    const withdrawn = restriction ? undefined : WITHDRAWN_MINIMA_PATTERN.exec(change)?.[1];
    if (withdrawn) restrictions.push(`${withdrawn} not authorised`);
  }
  const sources = allSentences.map(({ source }) => source);
  const limits = describeLimits(
    sources.filter((source) => /^(?:EXC|UNLESS)/.test(source) || SCHEDULE_PATTERN.test(source)),
  );
  if (restrictions.length > 0) {
    const change = parts.every((part) => part === OTHER_PART) ? 'other changes' : describeParts(parts);
    return joinRestrictions(restrictions) + (parts.length > 0 ? `; ${change}` : '') + limits;
  }
  // The name of the part says enough for minima and obstacles, and too little for the rest.
  const quote = parts.some((part) => /minim|obstacle/.test(part)) ? undefined : quoteSentences(sentences);
  if (quote) return quote + limits;
  if (sources[0]?.startsWith('CORRECT ') && parts.every((part) => part === OTHER_PART))
    return 'error on the published chart';
  return describeParts(parts) + describeLimits(sources);
}

/** Summarises the text after the heading of an FAA procedure notice: the titles, then the changes. */
export function summarizeFaaProcedure(start: Token): string | undefined {
  const sentences = listSentences(start);
  const titleCount = sentences.findIndex(
    ({ source }) =>
      source.length > MAX_TITLE_LENGTH ||
      !TITLE_PATTERN.test(source) ||
      OUTAGE_PATTERN.test(source) ||
      /\b(?:CHANGE|DISREGARD|READ|THENCE|COINCIDENT|HA[TA]|NOTE|REQUIRED|ALL OTHER)\b|: ?\w/.test(source),
  );
  if (titleCount <= 0) return undefined;
  const titles = sentences.slice(0, titleCount).map(({ source }) => source);
  const changes = sentences.slice(titleCount);
  const scope =
    changes.length > 1 && SCOPE_PATTERN.test(changes[0]?.source ?? '') ? changes.shift() : undefined;
  const effects = describeEffects(changes);
  const subject = describeTitles(titles);
  return `${subject}${scope ? `, ${quoteWords(scope.first, scope.end)}` : ''}: ${effects}`;
}
