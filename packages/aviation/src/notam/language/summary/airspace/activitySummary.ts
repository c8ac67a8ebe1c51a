import { findToken } from '../../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { describeChange, describeRouteEffect } from './effects';
import { type Fact, findFact, hasLabel, isBanOrOutage, precedes } from './facts';
import { ACTIVITIES_BY_Q_SUBJECT, ENDED_STATES, FIRING_ACTIVITY, UNMANNED_ACTIVITY } from './keywords';
import { describeExtent, describePlace, describeRadius } from './location';
import { type AirspaceNotice, findNearby, isPosition, joinText } from './notice';

const MAX_SUBJECT_TOKEN_COUNT = 12;
/** An activity that is named later than this is a remark and not the subject. */
const MAX_ACTIVITY_OFFSET = 250;
const GENERIC_Q_SUBJECTS = ['', 'FA', 'XX'];
const FIRING_PATTERN = /fir(?:e|ing)|shoot|gun/i;
/** An event can take place, but a balloon cannot. */
const EVENT_PATTERN =
  /(?:ing|activit(?:y|ies)|exercises?|flights?|display|show|survey|launch|operations|check|work)$/i;

function startsTakePlace({ raw, next }: Token): boolean {
  return (raw === 'WILL' && next.raw === 'TAKE') || (raw === 'TAKING' && next.raw === 'PLACE');
}

function endsSubject(token: Token): boolean {
  if (token === BOUNDARY || token.gap === '\n' || startsTakePlace(token)) return true;
  return (
    isOneOf(token, 'WI WITHIN AT OVER INPR SUBJ : .') ||
    (token.shape === 'code' && token.next.raw === 'RADIUS')
  );
}

function isSubjectPart(token: Token): boolean {
  if (token.shape !== 'word')
    return isOneOf(token, '/ ,') || (token.raw === '-' && token.isAttached && token.next.isAttached);
  if (hasClass(token, WordClass.Function)) return isOneOf(token, 'OF AND OR BY FOR WITH FM FROM TO');
  return token.role !== 'foreign' && !hasClass(token, WordClass.Geometry);
}

/** Returns the author's own name for the activity, when that is a short phrase of plain English. */
function readSubject(start: Token): string | undefined {
  const end = findNearby(
    start.next,
    MAX_SUBJECT_TOKEN_COUNT,
    (token) => endsSubject(token) || !isSubjectPart(token),
  );
  if (!end || !endsSubject(end) || start.shape !== 'word' || !isSubjectPart(start)) return undefined;
  if (end.previous.shape === 'symbol' || hasClass(end.previous, WordClass.Function)) return undefined;
  const subject = joinText(start, end);
  if (startsTakePlace(end)) return EVENT_PATTERN.test(subject) ? `${subject} will take place` : subject;
  // Without the verb, a phrase with a name may be the place or the operator, and one word says too little.
  const hasName = findToken(start, end, ({ role }) => role !== 'text' && role !== 'term');
  return hasName || end === start.next ? undefined : subject;
}

/** Lists the activities that the opening statement names before its area, or else the first one after those words. */
function listActivities({ start, facts, end }: AirspaceNotice): string[] {
  const subjectEnd = findToken(start, end, isPosition) ?? end;
  const activities = facts.filter(
    ({ type, first }) => type === 'activity' && first.offset < start.offset + MAX_ACTIVITY_OFFSET,
  );
  const stated = activities.filter(({ first }) => precedes(first, subjectEnd));
  return (stated.length > 0 ? stated : activities.slice(0, 1)).map(({ label }) => label);
}

function describeUnmannedActivity({ start, end }: AirspaceNotice): string {
  const isBeyondSight = findToken(
    start,
    end,
    ({ raw, next }) => raw === 'BVLOS' || (raw === 'BEYOND' && next.raw === 'VISUAL'),
  );
  return isBeyondSight ? `${UNMANNED_ACTIVITY} beyond visual line of sight` : UNMANNED_ACTIVITY;
}

function isEnglishWord(token: Token): boolean {
  return hasClass(token, WordClass.Function);
}

function describeActivities(notice: AirspaceNotice, labels: readonly string[]): string | undefined {
  if (labels.includes('drone display')) return 'drone display';
  if (labels.includes('model aircraft flying')) return 'model aircraft flying';
  if (labels.includes(UNMANNED_ACTIVITY)) return describeUnmannedActivity(notice);
  // Offices code an unusual activity loosely, so an English text that names one is better quoted.
  const isCodeUsable = notice.isForeign || !findToken(notice.start, notice.end, isEnglishWord);
  return labels[0] ?? (isCodeUsable ? ACTIVITIES_BY_Q_SUBJECT[notice.qSubject] : undefined);
}

/** Returns the first state of the opening statement that changes or ends the activity. */
function findChange({ facts, end }: AirspaceNotice): Fact | undefined {
  return facts.find(
    ({ label, first }) => (label === 'changed' || ENDED_STATES.includes(label)) && precedes(first, end),
  );
}

/** Whether the opening statement bans the activity or gives an instruction, so that naming the activity would mislead. */
function isRule({ start, end, facts }: AirspaceNotice): boolean {
  const subjectEnd =
    findToken(start, end, (token) => startsTakePlace(token) || isOneOf(token, ': UP')) ?? end;
  if (facts.some((fact) => isBanOrOutage(fact) && precedes(fact.first, subjectEnd))) return true;
  return (
    findToken(start, subjectEnd, (token) => isOneOf(token, 'NOT SHALL MUST SHOULD U/S UNREL PILOTS')) !==
    undefined
  );
}

/** Brazilian offices end the text with the status of the area. */
function endsRestricted(facts: readonly Fact[]): boolean {
  return facts.some(({ label, end }) => label === 'restriction' && (end === BOUNDARY || isOneOf(end, '. (')));
}

/** Whether the Q code, the FAA keyword, the verb or a position announces an activity. */
function announcesActivity({ start, end, facts, qSubject, qCondition, codedKind }: AirspaceNotice): boolean {
  if (qSubject.startsWith('W') || findToken(start, end, startsTakePlace)) return true;
  if (start.raw === 'AIRSPACE') return qSubject === '' || codedKind !== undefined;
  if (!findFact(facts, 'activity', end)) return false;
  if (codedKind) return qCondition === 'CA' || qCondition === 'LW';
  return GENERIC_Q_SUBJECTS.includes(qSubject) && findToken(start, end, isPosition) !== undefined;
}

/** Unmanned aircraft have many names and asides, which one wording replaces. */
function isAboutUnmannedAircraft({ start, end, facts, qSubject }: AirspaceNotice): boolean {
  const subjectEnd = qSubject === 'WU' ? end : (findToken(start, end, startsTakePlace) ?? end);
  return facts.some(({ label, first }) => label === UNMANNED_ACTIVITY && precedes(first, subjectEnd));
}

function describeActivityChange(activity: string, { label }: Fact, notice: AirspaceNotice): string {
  if (label === 'changed') return describeChange(activity, notice);
  return label === 'withdrawn' ? `${activity} site withdrawn` : `${activity} ${label}`;
}

/** Without a place or a radius, the line still says that the activity does not fill the region. */
function describeLocation(notice: AirspaceNotice): string {
  const { start, isForeign } = notice;
  const location = describePlace(notice) || describeRadius(start);
  if (location || isForeign || start.raw === 'AIRSPACE') return location;
  return findToken(start, BOUNDARY, isPosition) ? describeExtent(notice) : '';
}

function describeEffect(notice: AirspaceNotice): string {
  const isRestricted = hasLabel(notice.facts, 'ban') || endsRestricted(notice.facts);
  return describeRouteEffect(notice) || (isRestricted ? ', with flight restrictions' : '');
}

/** Keeps the hazard of `TEST FLIGHT WILL TAKE PLACE (FIRING)`, which the subject does not name. */
function addFiring(subject: string, { facts, end }: AirspaceNotice): string {
  const isHidden =
    findFact(facts, 'activity', end)?.label === FIRING_ACTIVITY && !FIRING_PATTERN.test(subject);
  return isHidden ? `${subject} with firing` : subject;
}

/** Adds the area that only the Q code names. */
function addCodedArea(activity: string, { start, codedKind, qSubject, qCondition }: AirspaceNotice): string {
  if (qSubject === 'RA') return `airspace reserved for ${activity}`;
  const isActivated = codedKind !== undefined && qCondition === 'CA' && start.raw !== 'AIRSPACE';
  return isActivated ? `${codedKind} activated: ${activity}` : activity;
}

/** Names the activity of a navigation warning and its place. */
export function summarizeActivity(notice: AirspaceNotice): string | undefined {
  const { start, isForeign } = notice;
  if (!announcesActivity(notice) || (!isForeign && isRule(notice))) return undefined;
  const activity = describeActivities(notice, listActivities(notice));
  const change = findChange(notice);
  if (change && activity) return describeActivityChange(activity, change, notice);
  const isQuotable = !isForeign && !isAboutUnmannedAircraft(notice);
  const quoted = isQuotable ? readSubject(start.raw === 'AIRSPACE' ? start.next : start) : undefined;
  const subject = quoted ? addFiring(quoted, notice) : activity && addCodedArea(activity, notice);
  return subject && subject + describeLocation(notice) + describeEffect(notice);
}
