import { describeQCode } from '../../../../abbreviations/qCodes';
import type { SummarySource } from '../types';
import { type ForeignNotice, readForeignNotice } from './foreignNotice';
import { summarizeKnownKind, summarizeProcedureOutage } from './knownKinds';
import { findPhrase, listPhrases, type PhraseMatch } from './phraseTable';
import { CATEGORY_PATTERN, describeState, isOutage, joinState, joinSurfaceState } from './state';
import {
  CHANGED,
  HOURS,
  INSTRUCTED,
  NOTICE_REQUIRED,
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
  describeRunways,
  findNamedSubject,
  findSurfaceSubject,
  listServiceUnits,
  namesPartOfClass,
} from './subject';
import { SURFACES } from './subjectPhrases';

const UNASSERTED_PATTERN =
  /\b(?:SI|LORSQUE|QUAND|EN CAS|CUANDO|EN CASO)\b[^:,]*$|\b(?:PAS|(?:EST|SONT|SERA) PLUS|NON|NO|NIE) $/;
/** The start of `JET A1 DISPONIBLE, 100LL INDISPONIBLE`, which names another subject. */
const AVAILABLE_PART_PATTERN = /^.*\b(?:DISPONIBLES?|AVBL),/;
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

/** Offices take the nearest code for equipment that has none, so only the group of its subject is certain. */
const EQUIPMENT_GROUPS: Readonly<Record<string, string>> = {
  C: 'communication or surveillance equipment',
  L: 'some lighting',
};

/** Names the code as the source of the condition, unless `text` has a state of the same kind. */
function describeCodedState({ text, qCode }: ForeignNotice): string | undefined {
  const state = CODED_STATES[qCode.slice(3)] ?? describeQCode(qCode)?.condition?.toLowerCase();
  if (!state) return undefined;
  const isConfirmed = qCode.endsWith('LT')
    ? findPhrase(text, STATES)
    : OUTAGE_CODE_PATTERN.test(qCode) && findPhrase(text, OUTAGES);
  return isConfirmed ? state : `${state}, according to the Q code`;
}

function summarizeTopic({ wording }: PhraseMatch, { statement, text, qCode }: ForeignNotice): string {
  const topic = wording.replace('#', '');
  if (topic === wording) return topic;
  const surfaceKinds = new Set(listPhrases(text, SURFACES).map((surface) => surface.wording));
  // A table of strengths can cover several surfaces, of which the first would read as the only one.
  if (topic.startsWith('pavement') && surfaceKinds.size > 1) return topic;
  const location = describeLocation(statement, qCode) ?? (qCode.startsWith('QMR') ? 'runway' : undefined);
  const isBeside = qCode.startsWith('QMW') || qCode === 'QFAHW' || statement.startsWith('STP ');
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
  const group = EQUIPMENT_GROUPS[qCode.charAt(1)];
  if (group && (isOutage(state) || state.wording === 'unreliable')) return `${group} ${description}`;
  if (qCode.startsWith('QFU') && isOutage(state)) return `some fuel ${description}`;
  const codedState = describeCodedState(notice);
  if ([CHANGED, INSTRUCTED, RESTRICTED].includes(state.wording)) return joinState(subject, description);
  // A procedure or a point has no facility that could be the subject instead.
  if (isOutage(state) && /^Q(?:P|AP)/.test(qCode)) return `${subject} ${description}`;
  if (codedState && isOutage(state) && OUTAGE_CODE_PATTERN.test(qCode))
    return joinSurfaceState(subject, state, notice);
  // The state of the text outranks a code that takes the subject out of use.
  const contradictsCode = !isOutage(state) && (OUTAGE_CODE_PATTERN.test(qCode) || qCode.endsWith('CT'));
  if (codedState && !contradictsCode) return `${subject}: ${codedState}`;
  return /^Q[AP]/.test(qCode)
    ? `${subject}: restrictions`
    : `${subject}: a facility or service is ${description}`;
}

/** Whether the text up to its last outage names a runway that the first statement does not. */
function repeatsOutageOnOtherRunway({ statement, text }: ForeignNotice): boolean {
  const runways = describeRunways(statement);
  const laterOutage = runways && listPhrases(text, OUTAGES).slice(1).pop();
  return laterOutage ? runways !== describeRunways(text.slice(0, laterOutage.start)) : false;
}

function summarizeState(state: PhraseMatch, notice: ForeignNotice): string {
  const { statement, qCode } = notice;
  // The subject comes before a verb, and after a noun such as `MODIFICATION`.
  const opensStatement = state.start === 0 || [CHANGED, INSTRUCTED, NOTICE_REQUIRED].includes(state.wording);
  const subjectText = opensStatement
    ? statement
    : statement.slice(0, state.end).replace(AVAILABLE_PART_PATTERN, '');
  const description = describeState(state, notice);
  const named = findNamedSubject(subjectText, qCode) ?? describeFrequency(subjectText);
  const isPart =
    isOutage(state) && !description.startsWith('partly') && namesPartOfClass(statement.slice(0, state.start));
  if (named) {
    const line = joinState(isPart ? `some ${named}` : named, description.replace(/^closed/, 'not available'));
    return line + (repeatsOutageOnOtherRunway(notice) ? '; other runways affected' : '');
  }
  const surface = findSurfaceSubject(subjectText, qCode);
  const isLocation = qCode === 'QFAXX' && !/^(?:AD|AERODROME) /.test(statement);
  if (!surface || isLocation) return summarizeCodedSubject(state, notice);
  const hasOtherClosure =
    state.wording === 'closed' &&
    listPhrases(notice.text, OUTAGES).filter(({ wording }) => wording === 'closed').length > 1;
  return joinSurfaceState(surface, state, notice) + (hasOtherClosure ? '; other closures' : '');
}

function summarizeWithoutState(notice: ForeignNotice): string {
  const { statement, text, qCode } = notice;
  // Offices give the code of a limitation to any local rule, so the text must confirm it.
  const isUnconfirmed = qCode.endsWith('LT') && !findPhrase(text, STATES);
  const codedState = isUnconfirmed ? undefined : describeCodedState(notice);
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

/** Parentheses hold a reason or a citation, never the subject of the notice. */
function removeParentheses(text: string): string {
  return text.replace(/\([^()]*\)/g, '');
}

/** A topic is taken where no state comes before it, or where that state is vague. */
function findTopic(
  state: PhraseMatch | undefined,
  { statement, text, qCode }: ForeignNotice,
): PhraseMatch | undefined {
  // A notice about lighting or a radio aid mentions a distance or a surface only in passing.
  if (/^Q[ILN]/.test(qCode)) return undefined;
  const topic = findPhrase(state && state.wording !== CHANGED ? statement : text, TOPICS);
  if (!state) return topic ?? findPhrase(qCode.endsWith('HW') ? text : removeParentheses(statement), WORKS);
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
  const laterState = findPhrase(removeParentheses(notice.text), STATES);
  return laterState?.wording === CHANGED ? summarizeState(laterState, notice) : summarizeWithoutState(notice);
}
