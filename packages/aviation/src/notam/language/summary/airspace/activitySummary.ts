import { findToken, findWord } from '../../clauses/clauses';
import { BOUNDARY, isOneOf } from '../../tokens';
import { joinList } from '../wording';
import { readActivityPhrase, startsTakePlace } from './activityPhrase';
import {
  describeAerodromeEffect,
  describeChange,
  describeLimitChange,
  describeRouteEffect,
  RESTRICTION_SUFFIX,
} from './effects';
import {
  type Fact,
  findCue,
  findFact,
  findLabel,
  findPosition,
  hasBanOrOutage,
  hasLabel,
  listLabels,
  precedes,
} from './facts';
import { ACTIVITIES_BY_Q_SUBJECT, ENDED_STATES, FIRING_ACTIVITY, UNMANNED_ACTIVITY } from './keywords';
import { describeExtent, describeRadius, hasBarePosition } from './location';
import type { AirspaceNotice } from './notice';
import { describePlace } from './places';

/** An activity that is named later than this is a remark and not the subject. */
const MAX_ACTIVITY_OFFSET = 250;
const RULE_WORDS = 'NOT SHALL MUST SHOULD U/S UNREL PILOTS';
const FIRING_PATTERN = /fir(?:e|ing)|shoot|gun/i;
const GENERIC_Q_SUBJECTS = ['', 'FA', 'XX'];
/** An event can take place, but a balloon cannot. */
const EVENT_PATTERN =
  /(?:ing|activit(?:y|ies)|exercises?|flights?|display|show|survey|launch|operations|check|work|emission)(?: \([^)]*\))?$/i;

function hasGeometry(notice: AirspaceNotice): boolean {
  return notice.positions.length > 0 || findCue(notice, 'boundary') !== undefined;
}

/** Returns the author's own name for the activity. */
function readSubject({ start: opening, facts }: AirspaceNotice): string | undefined {
  const start = opening.raw === 'AIRSPACE' ? opening.next : opening;
  const phrase = readActivityPhrase(start);
  if (!phrase) return undefined;
  const { text, end } = phrase;
  if (startsTakePlace(end)) return EVENT_PATTERN.test(text) ? `${text} will take place` : text;
  // A whole sentence without a known activity can be a remark, such as `DETAILS TO BE CONFIRMED.`
  if (end.raw === '.' && !findFact(facts, 'activity', end)) return undefined;
  // Without the verb, a phrase with a name may be the place or the operator, and one word says too little.
  const hasName = findToken(start, end, ({ role }) => role !== 'text' && role !== 'term');
  return hasName || end === start.next ? undefined : text;
}

/** Lists the activities that the opening statement names before its area, or else the first phrase after those words. */
function listActivities(notice: AirspaceNotice): string[] {
  const { start, facts } = notice;
  const subjectEnd = findPosition(notice, notice.end) ?? notice.end;
  const activities = facts.filter(
    ({ type, first, end }) =>
      type === 'activity' && end.raw !== 'STN' && first.offset < start.offset + MAX_ACTIVITY_OFFSET,
  );
  const stated = activities.filter(({ first }) => precedes(first, subjectEnd));
  const firstPhrase = activities.filter(({ first }, index) => index === 0 || first === activities[0]?.end);
  return listLabels(stated.length > 0 ? stated : firstPhrase);
}

/** Whether the first known activity is the second of a pair, as in `JET AND UAS FLYING`. */
function hasUnlistedActivity({ facts, end }: AirspaceNotice): boolean {
  return findFact(facts, 'activity', end)?.first.previous.raw === 'AND';
}

function describeUnmannedActivity(notice: AirspaceNotice): string {
  const keyword = findCue(notice, 'beyondSight');
  return keyword && !findWord(notice.start, 'NOT NO EXC SHALL', keyword)
    ? `${UNMANNED_ACTIVITY} beyond visual line of sight`
    : UNMANNED_ACTIVITY;
}

/** Names the activities `labels`. Offices code an activity loosely, so the Q code names it only without English text. */
function describeActivities(labels: readonly string[], notice: AirspaceNotice): string | undefined {
  if (labels.length === 1 && labels[0] === UNMANNED_ACTIVITY) return describeUnmannedActivity(notice);
  if (labels.length > 0) return joinList(labels);
  return notice.isForeign ? ACTIVITIES_BY_Q_SUBJECT[notice.qSubject] : undefined;
}

/** Returns the state of the opening statement that ends the activity, or else one that changes it. */
function findChange({ facts, end }: AirspaceNotice): Fact | undefined {
  const states = facts.filter(({ type, first }) => type === 'state' && precedes(first, end));
  return states.find(({ label }) => ENDED_STATES.includes(label)) ?? findLabel(states, 'changed');
}

/** Whether the opening statement bans the activity or gives an instruction, so that naming the activity would mislead. */
function isRule(notice: AirspaceNotice): boolean {
  const { start, end, facts } = notice;
  const verb = findCue(notice, 'announcement', end);
  const subjectEnd = findToken(start, end, (token) => token === verb || token.raw === ':') ?? end;
  return hasBanOrOutage(facts, subjectEnd) || findWord(start, RULE_WORDS, subjectEnd) !== undefined;
}

/** Brazilian offices end the text with the status of the area. */
function endsRestricted(facts: readonly Fact[]): boolean {
  return facts.some(
    ({ label, end }) => label === 'restriction' && (end === BOUNDARY || isOneOf(end, '. ( )')),
  );
}

/** Whether the Q code, the FAA keyword, the verb or a position announces an activity. */
function announcesActivity(notice: AirspaceNotice): boolean {
  const { start, end, facts, qSubject, qCondition, codedKind } = notice;
  if (qSubject[0] === 'W' || findCue(notice, 'announcement', end)) return true;
  if (start.raw === 'AIRSPACE') return GENERIC_Q_SUBJECTS.includes(qSubject) || codedKind !== undefined;
  if (!findFact(facts, 'activity', end)) return false;
  if (codedKind) return qCondition === 'CA' || qCondition === 'LW';
  // A form names the activity in its heading, and the area in a later line.
  const areaEnd = findFact(facts, 'area', end) || findFact(facts, 'condition', end) ? end : BOUNDARY;
  return GENERIC_Q_SUBJECTS.includes(qSubject) && findPosition(notice, areaEnd) !== undefined;
}

/** Unmanned aircraft have many names and asides, which one wording replaces unless other aircraft take part. */
function isAboutUnmannedAircraft({ start, end, facts, qSubject }: AirspaceNotice): boolean {
  const fact = findLabel(facts, UNMANNED_ACTIVITY);
  if (!fact || !precedes(fact.first, end)) return false;
  return qSubject === 'WU' || !findWord(start, 'AND WITH BY', readActivityPhrase(start)?.end ?? fact.first);
}

function describeActivityChange(activity: string, { label }: Fact, notice: AirspaceNotice): string {
  if (label === 'changed') return describeChange(activity, notice);
  return label === 'withdrawn' ? `${activity} site withdrawn` : `${activity} ${label}`;
}

/** Without a place or a radius, the line still says when the text defines an area. */
function describeLocation(notice: AirspaceNotice): string {
  const location = describePlace(notice) + describeRadius(notice);
  if (location || notice.isForeign) return location;
  return hasGeometry(notice) && !hasBarePosition(notice) ? describeExtent(notice) : '';
}

function describeEffect(notice: AirspaceNotice): string {
  if (!findFact(notice.facts, 'condition')) return describeLimitChange(notice);
  const isRestricted = hasLabel(notice.facts, 'ban') || endsRestricted(notice.facts);
  return (
    describeAerodromeEffect(notice) ||
    describeRouteEffect(notice) ||
    (isRestricted ? RESTRICTION_SUFFIX : describeLimitChange(notice))
  );
}

/** Keeps the hazard of `TEST FLIGHT WILL TAKE PLACE (FIRING)`, which the subject does not name. */
function addFiring(subject: string, labels: readonly string[]): string {
  return labels[0] === FIRING_ACTIVITY && !FIRING_PATTERN.test(subject) ? `${subject} with firing` : subject;
}

/** Adds the area that only the Q code names. */
function addCodedArea(activity: string, { start, codedKind, qSubject, qCondition }: AirspaceNotice): string {
  if (qSubject === 'RA') return `airspace reserved for ${activity}`;
  const isActivated = codedKind !== undefined && qCondition === 'CA' && start.raw !== 'AIRSPACE';
  return isActivated ? `${codedKind} activated: ${activity}` : activity;
}

/** Names the activity of a navigation warning and its place. */
export function summarizeActivity(notice: AirspaceNotice): string | undefined {
  const { isForeign } = notice;
  if (!announcesActivity(notice) || (!isForeign && isRule(notice))) return undefined;
  const labels = listActivities(notice);
  const activity = describeActivities(labels, notice);
  const change = findChange(notice);
  if (change && activity) return describeActivityChange(activity, change, notice);
  const isQuotable = !isForeign && !(labels.includes(UNMANNED_ACTIVITY) && isAboutUnmannedAircraft(notice));
  const quoted = isQuotable ? readSubject(notice) : undefined;
  // Without geometry, the statement itself says more than the name of its activity.
  if (!isForeign && !quoted && (!hasGeometry(notice) || hasUnlistedActivity(notice))) return undefined;
  const subject = quoted ? addFiring(quoted, labels) : activity && addCodedArea(activity, notice);
  return subject && subject + describeLocation(notice) + describeEffect(notice);
}
