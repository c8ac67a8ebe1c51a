import { containsWord, findWord } from '../../clauses/clauses';
import { BOUNDARY, isOneOf } from '../../tokens';
import { isPosition } from '../positions';
import { quoteNotice } from '../quotation';
import { EXCEPTION_SUFFIX } from '../suffixes';
import { readActivityPhrase } from './activityPhrase';
import { describeAreaSubject } from './areaName';
import { bansOnlyUnmannedAircraft, describeScope } from './areaScope';
import { joinDesignators, listDesignators, readDesignator } from './designators';
import { describeChange, describeLimitChange, describeRouteEffect, RESTRICTION_SUFFIX } from './effects';
import {
  describeExemption,
  type Fact,
  findFact,
  findLabel,
  findPosition,
  hasBanOrOutage,
  hasLabel,
  precedes,
} from './facts';
import {
  ENDED_STATES,
  MILITARY_OPERATIONS_AREA,
  NO_FLY_ZONE,
  ROUTE_WORDS,
  UNMANNED_ACTIVITY,
} from './keywords';
import { describeExtent, describeRadius } from './location';
import type { AirspaceNotice } from './notice';
import { describePlace } from './places';

const STATES_BY_Q_CONDITION: Readonly<Record<string, string>> = {
  CA: 'activated',
  CD: 'deactivated',
  CH: 'changed',
  CS: 'established',
  AW: 'withdrawn',
};

const BANNING_KIND_PATTERN = /prohibited|restrict|no-fly/;
const MAX_EXAMPLE_COUNT = 3;
const MODAL_WORDS = 'NOT NO SHALL MUST SHOULD MAY CAN IF WHEN AFFECTED AVBL';
/** Routes and pages can be numbered like areas. */
const NON_AREA_WORDS = `${ROUTE_WORDS} PAGES`;
const ROUTE_Q_SUBJECTS = ['AN', 'AR'];
/** The Q code conditions with which an office defines an area. */
const DEFINING_Q_CONDITIONS = ['CA', 'CS', 'LP', 'LW'];

/** Whether the opening statement makes a rule or reports something else than the state of the area. */
function hasOtherPredicate(notice: AirspaceNotice, state: Fact | undefined): boolean {
  const { start, end, facts, isForeign } = notice;
  if (isForeign) return state !== undefined && containsWord(start, 'PAS NIE NO NON', state.first);
  const statementEnd = state?.first ?? findPosition(notice, end) ?? end;
  let modal = findWord(start, MODAL_WORDS, statementEnd);
  while (modal?.next.raw === 'FLY') modal = findWord(modal.next, MODAL_WORDS, statementEnd);
  return modal !== undefined || hasBanOrOutage(facts, statementEnd);
}

/** Whether the first state of the text ends or changes the area, so that the Q code `CA` is no evidence of activation. */
function contradictsActivation(facts: readonly Fact[]): boolean {
  const label = findFact(facts, 'state')?.label ?? '';
  return label === 'changed' || ENDED_STATES.includes(label);
}

/** The `ACT` of `DANGER AREA: <positions>. ACT.`, which ends the opening statement in a sentence of its own. */
function isActivationAfterBoundary({ label, first: { previous }, end }: Fact): boolean {
  const boundaryEnd = previous.shape === 'symbol' ? previous.previous : previous;
  return label === 'activated' && isPosition(boundaryEnd) && (end === BOUNDARY || end.raw === '.');
}

/** Returns the state that the text gives, or else the Q code. In `ACT CNL` and `ACT HR CHG` the second word decides. */
function getStateLabel(
  { end, facts, qCondition }: AirspaceNotice,
  state: Fact | undefined,
): string | undefined {
  if (!state && facts.some(isActivationAfterBoundary)) return 'activated';
  const codedState = STATES_BY_Q_CONDITION[qCondition];
  if (!state && qCondition === 'CA') return contradictsActivation(facts) ? undefined : codedState;
  if (!state) return hasLabel(facts, 'changed') ? 'changed' : codedState;
  const later = facts.find(
    ({ type, first }) => type === 'state' && first.offset > state.first.offset && precedes(first, end),
  );
  if (state.first.raw === 'ADD' && hasLabel(facts, 'established')) return 'established';
  const isDecisive =
    later &&
    (later.label === codedState || (later.first === state.end && ENDED_STATES.includes(later.label)));
  return isDecisive && state.first.raw === 'ACT' ? later.label : state.label;
}

/** Whether the opening statement is about an area, and not about an activity in one or another subject. */
function isAboutArea(notice: AirspaceNotice, area: Fact | undefined, state: Fact | undefined): boolean {
  const { start, end, facts, qSubject, qCondition, isForeign } = notice;
  const isCodedAsArea = qSubject[0] === 'R';
  if (!area && !state && !(isForeign && isCodedAsArea)) return false;
  if (!area && (ROUTE_Q_SUBJECTS.includes(qSubject) || findWord(start, NON_AREA_WORDS, state?.first ?? end)))
    return false;
  const activity = isCodedAsArea ? undefined : findFact(facts, 'activity', area?.first ?? end);
  // In `SALEM AIRSPACE R123 ACT DUE MIL FLYING`, the activity is only the reason.
  const isReason =
    activity?.first.previous.raw === 'DUE' && listDesignators(start, activity.first).length > 0;
  const isAboutActivity =
    activity && !isReason && area?.label !== MILITARY_OPERATIONS_AREA && !readDesignator(start);
  if (isAboutActivity || hasOtherPredicate(notice, state)) return false;
  if (state) return true;
  if (isForeign) return isCodedAsArea;
  const hasLimits = notice.positions.length > 0 || (area?.first === start && containsWord(start, 'LATERAL'));
  const isDefinition = start.raw === 'AIRSPACE' || DEFINING_Q_CONDITIONS.includes(qCondition) || hasLimits;
  return isDefinition && (qSubject === '' || isCodedAsArea || qSubject[0] === 'W');
}

function describeAreaEffect(notice: AirspaceNotice, subject: string): string {
  const isBanImplied = BANNING_KIND_PATTERN.test(subject);
  const exemption = describeExemption(notice.facts, isBanImplied);
  if (bansOnlyUnmannedAircraft(notice)) return `, unmanned flights restricted${exemption}`;
  const effect = describeRouteEffect(notice) || describeLimitChange(notice);
  // An exemption needs its ban, which the kind of a reserved or danger area does not imply.
  const hasUnstatedBan = !effect && !isBanImplied && hasLabel(notice.facts, 'ban');
  return hasUnstatedBan ? RESTRICTION_SUFFIX + exemption.replace(EXCEPTION_SUFFIX, '') : effect + exemption;
}

/** Composes the kind, the name and the state of a restricted, danger or reserved area. */
export function summarizeArea(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  const noFlyZone = findLabel(facts, NO_FLY_ZONE);
  const area = noFlyZone?.first.previous.raw === '(' ? noFlyZone : findFact(facts, 'area', end);
  const state = findFact(facts, 'state', end);
  const subject = isAboutArea(notice, area, state) && describeAreaSubject(notice, area, state);
  if (!subject) return undefined;
  const stateLabel = getStateLabel(notice, state);
  if (stateLabel === 'changed') return describeChange(subject, notice);
  // `PROHIBITED AREA FOR DRONE FLT` bans the activity in some states and protects it in others.
  if (!state && area?.label.endsWith('prohibited area')) {
    const link = findWord(area.end, 'FOR', findPosition(notice, end) ?? end);
    const traffic = link && readActivityPhrase(link.next);
    if (traffic) return `${subject} for ${traffic.text}${describeRadius(notice)}`;
  }
  const line = stateLabel ? `${subject} ${stateLabel}` : subject;
  const isEnded = ENDED_STATES.includes(stateLabel ?? '');
  const isIncomplete = stateLabel
    ? isEnded && subject === area?.label
    : notice.positions.length === 0 && !containsWord(start, 'WI');
  const quotation = isIncomplete ? quoteNotice(notice.clauses) : undefined;
  if (quotation !== undefined || isEnded) return quotation ?? line;
  const place = subject === area?.label ? describePlace(notice) + describeRadius(notice) : '';
  const extent = subject.endsWith('reservation') && !stateLabel && !place ? describeExtent(notice) : '';
  // A prohibited area bans unmanned aircraft in some states and protects them in others.
  const scope = subject.includes('prohibited area')
    ? describeScope(notice).replace(`for ${UNMANNED_ACTIVITY}`, 'for unmanned aircraft')
    : describeScope(notice);
  return line + scope + place + extent + describeAreaEffect(notice, subject);
}

/** Such a list also has areas without a designator, so the line does not claim to be complete. */
function describeAreaList({ start, clauses }: AirspaceNotice): string {
  const purpose = containsWord(clauses[0]?.first ?? start, 'EXERCISE EXER') ? ' for an exercise' : '';
  const examples = listDesignators(start, BOUNDARY).slice(0, MAX_EXAMPLE_COUNT);
  return `several areas activated${purpose}${examples.length > 0 ? `, including ${joinDesignators(examples)}` : ''}`;
}

/** Whether the text cites a supplement and lists its areas under a heading such as `RESERVED AREAS:`. */
function listsSupplementAreas({ clauses, facts }: AirspaceNotice): boolean {
  const citation = clauses[0];
  if (citation?.first.raw !== 'REF' || !containsWord(citation.first, 'SUP', citation.end)) return false;
  return facts.some(({ type, end }) => type === 'area' && end.raw === ':' && end.previous.raw.endsWith('S'));
}

/** Summarises by the Q code a text that defines an area and says nothing that could contradict the code. */
export function summarizeCodedArea(notice: AirspaceNotice): string | undefined {
  const { start, end, facts, codedKind, qCondition } = notice;
  const isActivation = qCondition ? codedKind && qCondition === 'CA' : listsSupplementAreas(notice);
  if (!isActivation || findFact(facts, 'condition', end) || contradictsActivation(facts)) return undefined;
  if (findWord(start, 'AREAS ZONES') && findWord(start, 'ACTIVATED ACTIVATION'))
    return describeAreaList(notice);
  if (!codedKind || findFact(facts, 'state', end) || !findPosition(notice)) return undefined;
  const area = findFact(facts, 'area');
  // Without an area in the text, the Q code alone must not replace a text that says more.
  if (!area && !findPosition(notice, end) && !isOneOf(start, 'GND SFC')) return undefined;
  return `${area?.label ?? codedKind} activated${describeScope(notice)}${describeExemption(facts)}`;
}
