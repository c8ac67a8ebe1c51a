import { describeQCode } from '../../../../abbreviations/qCodes';
import type { SummarySource } from '../types';
import { type ForeignNotice, readForeignNotice } from './foreignNotice';
import { summarizeKnownKind, summarizeProcedureOutage } from './knownKinds';
import { findPhrase, listPhrases, type PhraseMatch } from './phraseTable';
import {
  CHANGED,
  HOURS,
  INSTRUCTED,
  LIMITS,
  OUTAGES,
  RESTRICTED,
  STATES,
  TOPICS,
  WORKS,
} from './statePhrases';
import {
  describeCodedSubject,
  describeFrequency,
  describeLocation,
  findNamedSubject,
  findSurfaceSubject,
  listServiceUnits,
} from './subject';
import { SURFACES } from './subjectPhrases';

const EXCEPTION_PATTERN =
  /\b(?:SAUF|EXC|EXCEPT[EO]|L'EXCEPTION|EXCETO|ECCETTO|(?<!SAATLERI )HARIC(?:INDE|TIR)?|WYJATKIEM|RAZEN|OSIM)\b/;
const POSSIBILITY_PATTERN = /\b(?:SUS?CEPTIBLE|POTENTIELLEMENT|POURRAIT|PEUT ETRE|MOZE|POSS)\b/;
const UNASSERTED_PATTERN =
  /\b(?:SI|LORSQUE|QUAND|EN CAS|CUANDO|EN CASO)\b[^:,]*$|\b(?:PAS|PLUS|NON|NO|NIE) $/;
/** The start of `JET A1 DISPONIBLE, 100LL INDISPONIBLE`, which names another subject. */
const AVAILABLE_PART_PATTERN = /^.*\b(?:DISPONIBLES?|AVBL),/;
const WINGSPAN_PATTERN = /ENVERGURE|ENVERGADURA|RA[SZ]PONOM KRIL|ROZPIETOSCI/;
/** A point of the compass after a name marks a part, as in `PARKING A4 SUD`. */
const SECTOR_PATTERN = /\d (?:NORD|SUD|OUEST|EST(?! [A-Z]+EE?\b))\b/;
const CATEGORY_PATTERN = /\b(?:NIVEAU|CAT|KATEGORI) (\d{1,2})\b/;
/** Without its name, one area must not read as all of them. */
const UNNAMED_AREA_PATTERN = /^(?:apron|Parking area|Movement area)$/;

/** A code that confirms an outage of its own subject. `FA` is also the code of anything at an aerodrome. */
const OUTAGE_CODE_PATTERN = /^Q(?!FA|XX)..(?:A[SUW]|CD|LC)$/;

/** Conditions of the Q code that read better than in its table. `XX` has none. */
const CODED_STATES: Readonly<Record<string, string>> = {
  CH: CHANGED,
  CS: 'new or changed',
  LP: 'some operations prohibited',
  LT: RESTRICTED,
  XX: '',
};

function describeCodedState(qCode: string): string | undefined {
  return (CODED_STATES[qCode.slice(3)] ?? describeQCode(qCode)?.condition?.toLowerCase()) || undefined;
}

function isOutage({ wording }: PhraseMatch): boolean {
  return OUTAGES.some(([outage]) => outage === wording);
}

/** Adds the limits and exceptions of an outage, since it must not read as more complete than it is. */
function describeOutage({ wording, start, end }: PhraseMatch, { statement, text }: ForeignNotice): string {
  // Before the state, `AUX` belongs to the subject, as in `ASSISTANCE AUX AERONEFS`.
  const phrase =
    statement.slice(0, start).replace(/ AUX /g, ' ') +
    statement.slice(start, end) +
    statement.slice(end).replace(/(?:[:,]| - ).*/, '');
  const limit = findPhrase(phrase, LIMITS)?.wording;
  const state = POSSIBILITY_PATTERN.test(phrase) ? `possibly ${wording}` : wording;
  const exception = EXCEPTION_PATTERN.test(text) ? ', with exceptions' : '';
  if (!limit) return state + exception;
  return (limit === 'in part' ? `partly ${state}` : `${state} ${limit}`) + exception;
}

function describeState(state: PhraseMatch, notice: ForeignNotice): string {
  const { wording, end } = state;
  if (isOutage(state)) return describeOutage(state, notice);
  const isRestriction = wording === RESTRICTED || wording.startsWith('reserved');
  if (isRestriction && WINGSPAN_PATTERN.test(notice.statement))
    return `${notice.statement.startsWith('PARTIE ') ? 'partly ' : ''}restricted by wingspan`;
  const category = wording.endsWith('graded') && CATEGORY_PATTERN.exec(notice.statement.slice(end))?.[1];
  if (category) return `${wording} to category ${category}`;
  const limit =
    /^(?:on prior|open to|unreliable)/.test(wording) && findPhrase(notice.statement, LIMITS)?.wording;
  if (limit === 'in part' && wording !== 'on prior request') return `partly ${wording}`;
  return limit === 'at certain times' ? `${wording} at certain times` : wording;
}

/** A state that is a phrase of its own follows a colon. */
function joinState(subject: string, state: string): string {
  return /^(?:hours|published|use|mandatory|new) /.test(state)
    ? `${subject}: ${state}`
    : `${subject} ${state}`;
}

function joinSurfaceState(surface: string, state: PhraseMatch, notice: ForeignNotice): string {
  const description = describeState(state, notice).replace('prohibited', 'closed');
  const isUnlimited = isOutage(state) && !findPhrase(notice.statement, LIMITS);
  if (
    isOutage(state) &&
    surface.endsWith(' stands') &&
    !surface.startsWith('several') &&
    state.wording !== 'prohibited'
  )
    return `some ${surface} ${description}`;
  // The code of a limitation shows that an outage has a limit in words that are not listed.
  if (isUnlimited && notice.qCode.endsWith('LT')) {
    // A ban is often on one operation, and an outage on a facility whose name is not listed.
    return state.wording !== 'closed'
      ? joinState(surface, RESTRICTED)
      : `${surface} ${description.replace(', with exceptions', '')}, with conditions`;
  }
  const isPart = isUnlimited && (UNNAMED_AREA_PATTERN.test(surface) || SECTOR_PATTERN.test(notice.statement));
  return joinState(surface, isPart ? `partly ${description}` : description);
}

function summarizeTopic({ wording }: PhraseMatch, { statement, text, qCode }: ForeignNotice): string {
  const topic = wording.replace('#', '');
  if (topic === wording) return topic;
  const surfaceKinds = new Set(listPhrases(text, SURFACES).map((surface) => surface.wording));
  // A table of strengths can cover several surfaces, of which the first would read as the only one.
  if (topic.startsWith('pavement') && surfaceKinds.size > 1) return topic;
  const location = describeLocation(statement, qCode) ?? (qCode.startsWith('QMR') ? 'runway' : undefined);
  const isBeside = qCode.startsWith('QMW') || qCode === 'QFAHW';
  if (!location) return topic;
  return isBeside ? `${topic} near ${location}` : `${location}: ${topic}`;
}

function summarizeHours({ statement, qCode }: ForeignNotice): string {
  const heading = statement.replace(/:.*/, '');
  const subject =
    listServiceUnits(heading) ?? findNamedSubject(heading, qCode) ?? describeCodedSubject(statement, qCode);
  return subject ? joinState(subject, HOURS) : HOURS;
}

/** Summarises a statement whose subject is not listed, which only `qCode` can then name. */
function summarizeCodedSubject(state: PhraseMatch, notice: ForeignNotice): string {
  const { statement, qCode } = notice;
  const subject = findSurfaceSubject(statement, qCode) ?? describeCodedSubject(statement, qCode) ?? 'Notice';
  if (state.wording === CHANGED && /^(?:$|Q(?:AF|XX))/.test(qCode))
    return 'Correction to an aeronautical publication';
  const description = describeState(state, notice);
  const codedState = describeCodedState(qCode);
  if ([CHANGED, INSTRUCTED, RESTRICTED].includes(state.wording)) return joinState(subject, description);
  if (codedState && isOutage(state) && OUTAGE_CODE_PATTERN.test(qCode))
    return joinSurfaceState(subject, state, notice);
  // The state of the text outranks a code that takes the subject out of use.
  const contradictsCode = !isOutage(state) && (OUTAGE_CODE_PATTERN.test(qCode) || qCode.endsWith('CT'));
  if (codedState && !contradictsCode) return `${subject}: ${codedState}`;
  return /^Q[AP]/.test(qCode)
    ? `${subject}: restrictions`
    : `${subject}: a facility or service is ${description}`;
}

function summarizeState(state: PhraseMatch, notice: ForeignNotice): string {
  const { statement, qCode } = notice;
  // The subject comes before a verb, and after a noun such as `MODIFICATION`.
  const opensStatement = state.start === 0 || state.wording === CHANGED || state.wording === INSTRUCTED;
  const subjectText = opensStatement
    ? statement
    : statement.slice(0, state.end).replace(AVAILABLE_PART_PATTERN, '');
  const description = describeState(state, notice);
  const named = findNamedSubject(subjectText, qCode) ?? describeFrequency(subjectText);
  if (named) return joinState(named, description.replace(/^closed/, 'not available'));
  const surface = findSurfaceSubject(subjectText, qCode);
  const isLocation = qCode === 'QFAXX' && !/^(?:AD|AERODROME) /.test(statement);
  if (!surface || isLocation) return summarizeCodedSubject(state, notice);
  const closureCount = listPhrases(notice.text, OUTAGES).filter(({ wording }) => wording === 'closed').length;
  const hasOtherClosure = state.wording === 'closed' && closureCount > 1;
  return joinSurfaceState(surface, state, notice) + (hasOtherClosure ? '; other closures' : '');
}

function summarizeWithoutState({ statement, text, qCode }: ForeignNotice): string {
  // Offices give the code of a limitation to any local rule, so the text must confirm it.
  const isUnconfirmed = qCode.endsWith('LT') && !findPhrase(text, STATES);
  const codedState = isUnconfirmed ? undefined : describeCodedState(qCode);
  const subject =
    (codedState && !/^Q[FX]/.test(qCode) ? undefined : findNamedSubject(statement, qCode)) ??
    findSurfaceSubject(statement, qCode) ??
    describeCodedSubject(statement, qCode);
  const category = qCode.startsWith('QFF') && CATEGORY_PATTERN.exec(statement)?.[1];
  if (category && !codedState) return `${subject} at category ${category}`;
  if (subject && codedState) return `${subject}: ${codedState}`;
  return subject ? `${subject} notice` : `Notice${codedState ? `: ${codedState}` : ''}`;
}

/** Returns the first state of `statement`, unless it is a condition or is denied, as in `SI PAPI HORS SERVICE`. */
function findAssertedState(statement: string): PhraseMatch | undefined {
  const state = findPhrase(statement, STATES);
  return state && UNASSERTED_PATTERN.test(statement.slice(0, state.start)) ? undefined : state;
}

/** A topic is taken where no state comes before it, or where that state is vague. */
function findTopic(
  state: PhraseMatch | undefined,
  { statement, text, qCode }: ForeignNotice,
): PhraseMatch | undefined {
  const topic = findPhrase(state && state.wording !== CHANGED ? statement : text, TOPICS);
  if (!state) return topic ?? findPhrase(qCode.endsWith('HW') ? text : statement, WORKS);
  const isVague = [CHANGED, INSTRUCTED, RESTRICTED].includes(state.wording);
  return topic && (isVague || topic.start <= state.start) ? topic : undefined;
}

/** Composes subject and state from the phrases of a text in another language, and else from its Q code. */
export function summarizeForeignText({ clauses, qCode = '' }: SummarySource): string {
  const notice = readForeignNotice(clauses, qCode);
  const knownKind = summarizeKnownKind(notice) ?? summarizeProcedureOutage(notice);
  if (knownKind) return knownKind;
  const state = findAssertedState(notice.statement);
  const isSchedule = qCode.endsWith('AH') && (!state || /\d\d[:H]?\d\d/.test(notice.text));
  if (state?.wording === HOURS || isSchedule) return summarizeHours(notice);
  const topic = findTopic(state, notice);
  if (topic) return summarizeTopic(topic, notice);
  if (state) return summarizeState(state, notice);
  const laterState = findPhrase(notice.text, STATES);
  return laterState?.wording === CHANGED ? summarizeState(laterState, notice) : summarizeWithoutState(notice);
}
