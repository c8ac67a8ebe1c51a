import { containsWord, findToken } from '../../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../wordClasses';
import { type Designator, joinDesignators, listDesignators, readAreaName, readDesignator } from './areaName';
import { describeChange, describeRouteEffect } from './effects';
import { describeExemption, type Fact, findFact, hasLabel, isBanOrOutage, precedes } from './facts';
import { Q_SUBJECT_LABELS, UNMANNED_ACTIVITY } from './keywords';
import { describePlace, describeRadius } from './location';
import { type AirspaceNotice, findNearby, isPosition } from './notice';

const STATES_BY_Q_CONDITION: Readonly<Record<string, string>> = {
  CA: 'activated',
  CD: 'deactivated',
  CH: 'changed',
  CS: 'established',
  AW: 'withdrawn',
};

const MAX_LIST_INTRODUCTION_TOKEN_COUNT = 6;
const MAX_PURPOSE_TOKEN_COUNT = 4;

/** Lists the areas of `DANGER AREAS ACT: EGD1A, EGD1B`, which are named after their state. */
function listLaterDesignators(state: Fact | undefined): Designator[] {
  const isIntroduction = (token: Token): boolean =>
    token.shape === 'symbol' || isOneOf(token, 'AS FLW FOLLOWS AREA AREAS ZONE');
  const first =
    state && findNearby(state.end, MAX_LIST_INTRODUCTION_TOKEN_COUNT, (token) => !isIntroduction(token));
  const designator = first && readDesignator(first);
  if (!designator) return [];
  const prefix = designator.text.slice(0, designator.text.search(/\d/));
  return listDesignators(first, BOUNDARY).filter(({ text }) => text.startsWith(prefix));
}

/** Returns the token at which the subject of the opening statement ends at the latest. */
function findSubjectEnd({ start, end, isForeign }: AirspaceNotice, state: Fact | undefined): Token {
  const endsSubject = (token: Token): boolean =>
    token === state?.first ||
    isPosition(token) ||
    (!isForeign && isOneOf(token, 'WI WITHIN FOR DUE BOUNDED WILL EXC EXCEPT'));
  return findToken(start.next, end, endsSubject) ?? end;
}

function describeSubject(
  notice: AirspaceNotice,
  area: Fact | undefined,
  state: Fact | undefined,
): string | undefined {
  const { start, facts, qSubject, isForeign } = notice;
  const subjectEnd = findSubjectEnd(notice, state);
  const earlier = listDesignators(start, subjectEnd);
  const designators = earlier.length > 0 ? earlier : listLaterDesignators(state);
  const [designator] = designators;
  if (!area && !designator) return isForeign && qSubject[0] === 'R' ? Q_SUBJECT_LABELS[qSubject] : undefined;
  const hasOneKind = designators.every(({ kind }) => kind === designator?.kind);
  const kind = area?.label ?? (hasOneKind ? designator?.kind : undefined) ?? 'area';
  const isPlural = designator ? designators.length > 1 : area?.end.previous.raw === 'AREAS';
  const hasName =
    !isForeign &&
    !(designator && state?.label === 'changed') &&
    subjectEnd === state?.first &&
    (earlier.length > 0 || !designator);
  const kinds = facts.filter(({ type }) => type === 'area');
  const name = (hasName ? readAreaName(start, subjectEnd, kinds) : undefined) ?? joinDesignators(designators);
  return `${kind}${isPlural ? 's' : ''}${name && ` ${name}`}`;
}

function isPurpose({ first, end }: Fact): boolean {
  let token = first.previous;
  for (
    let count = 0;
    count < MAX_PURPOSE_TOKEN_COUNT && token.shape === 'word';
    count++, token = token.previous
  ) {
    if (isOneOf(token, 'FOR DUE POUR')) return true;
  }
  return (
    findNearby(end, MAX_PURPOSE_TOKEN_COUNT, ({ raw, next }) => raw === 'TAKE' && next.raw === 'PLACE') !==
    undefined
  );
}

/** Whether `ban` is said of unmanned aircraft alone, as in `OTHER UAS FLT PROHIBITED`. */
function bansUnmannedAircraft(ban: Fact, { clauses, facts }: AirspaceNotice): boolean {
  const clause = clauses.find(({ end }) => precedes(ban.first, end));
  const subject = clause && facts.find(({ first }) => first.offset >= clause.first.offset);
  if (!clause || subject?.label !== UNMANNED_ACTIVITY || !precedes(subject.first, ban.first)) return false;
  return !containsWord(clause.first, 'MANNED INCLUDING INCL INCLUDED AND OR ANTI', ban.first);
}

/** Says whom the area applies to, or else what it is for. */
function describeScope(notice: AirspaceNotice): string {
  const { start, end, facts } = notice;
  const rules = findToken(
    start,
    end,
    (token) => isOneOf(token, 'VFR IFR') && isOneOf(token.previous, 'FOR TO'),
  );
  if (rules && hasClass(rules.next, WordClass.Traffic)) return ` for ${rules.raw} flights`;
  const activity = findFact(facts, 'activity');
  if (activity?.label === UNMANNED_ACTIVITY && activity.end.raw === 'ONLY')
    return ' for unmanned aircraft only';
  const ban = facts.find(({ label }) => label === 'ban' || label === 'exemption');
  const isUnmannedBan = ban?.label === 'ban' && bansUnmannedAircraft(ban, notice);
  if (isUnmannedBan && facts.filter(({ label }) => label === 'ban').length === 1)
    return ', unmanned flights restricted';
  const isStated = activity && isPurpose(activity) && (!ban || precedes(activity.first, ban.first));
  return isStated ? ` for ${activity.label}` : '';
}

/** Whether the opening statement makes a rule or reports something else than the state of the area. */
function hasOtherPredicate(
  { start, end, facts, isForeign }: AirspaceNotice,
  state: Fact | undefined,
): boolean {
  if (isForeign) return false;
  const statementEnd = state?.first ?? findToken(start, end, isPosition) ?? end;
  return (
    facts.some((fact) => isBanOrOutage(fact) && precedes(fact.first, statementEnd)) ||
    findToken(start, statementEnd, (token) =>
      isOneOf(token, 'NOT NO SHALL MUST SHOULD MAY CAN IF WHEN AFFECTED'),
    ) !== undefined
  );
}

/** Composes the kind, the name and the state of a restricted, danger or reserved area. */
export function summarizeArea(notice: AirspaceNotice): string | undefined {
  const { end, facts, qSubject, qCondition, isForeign } = notice;
  const area = findFact(facts, 'area', end);
  const activity = findFact(facts, 'activity', end);
  const isActivityFirst =
    activity && !readDesignator(notice.start) && (!area || precedes(activity.first, area.first));
  if (isActivityFirst && qSubject[0] !== 'R' && area?.label !== 'military operations area') return undefined;
  const state = findFact(facts, 'state', end);
  if (!state && /^[^RW]/.test(qSubject)) return undefined;
  if (hasOtherPredicate(notice, state) || (!state && !area && !isForeign)) return undefined;
  const subject = describeSubject(notice, area, state);
  if (!subject) return undefined;
  const isCorrection = qCondition !== 'CA' && !state && hasLabel(facts, 'changed') && qSubject[0] === 'R';
  const stateLabel = state?.label ?? (isCorrection ? 'changed' : STATES_BY_Q_CONDITION[qCondition]);
  if (stateLabel === 'changed') return describeChange(subject, notice);
  const line = stateLabel ? `${subject} ${stateLabel}` : subject;
  if (stateLabel && stateLabel !== 'activated' && stateLabel !== 'established') return line;
  const place = subject === area?.label ? describePlace(notice) || describeRadius(notice.start) : '';
  return line + describeScope(notice) + place + describeRouteEffect(notice) + describeExemption(facts);
}

/** Summarises by the Q code a text that defines an area and says nothing that could contradict the code. */
export function summarizeCodedArea(notice: AirspaceNotice): string | undefined {
  const { start, end, facts, qSubject, qCondition } = notice;
  const kind = qSubject[0] === 'R' && qCondition === 'CA' ? Q_SUBJECT_LABELS[qSubject] : undefined;
  if (!kind || !findToken(start, BOUNDARY, isPosition)) return undefined;
  if (findFact(facts, 'state', end) ?? findFact(facts, 'condition', end)) return undefined;
  const area = findFact(facts, 'area');
  return `${area?.label ?? kind} activated${describeScope(notice)}${describeExemption(facts)}`;
}
