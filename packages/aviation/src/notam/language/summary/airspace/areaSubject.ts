import { BOUNDARY, isOneOf, type Token } from '../../tokens';
import {
  type Designator,
  findQuotedName,
  joinDesignators,
  listDesignators,
  readAreaName,
  readDesignator,
} from './areaName';
import { type Fact, findFact, findPosition, precedes } from './facts';
import { LIGHTS_OUT_TRAINING } from './keywords';
import { type AirspaceNotice, findNearby, findWord } from './notice';

const MAX_LIST_INTRODUCTION_TOKEN_COUNT = 6;
const MAX_KIND_PHRASE_COUNT = 3;
const SUBJECT_END_WORDS = 'WI WITHIN FOR DUE BOUNDED WILL EXC EXCEPT';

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
function findSubjectEnd(notice: AirspaceNotice, state: Fact | undefined): Token {
  const { start, isForeign } = notice;
  const stateStart = state && state.first !== start ? state.first : notice.end;
  const position = findPosition(notice, stateStart);
  const end = position && position.offset > start.offset ? position : stateStart;
  return isForeign ? end : (findWord(start.next, SUBJECT_END_WORDS, end) ?? end);
}

/** Skips the words before a kind that a designator follows, and the FAA's phrase for night training. */
function findNameStart({ start, facts }: AirspaceNotice, state: Fact): Token {
  const [fact] = facts;
  if (!fact || !precedes(fact.first, state.first)) return start;
  if (fact.label === LIGHTS_OUT_TRAINING) return fact.end;
  return fact.type === 'area' && readDesignator(fact.end) ? fact.first : start;
}

/** Returns the name that the author gives the area, when nothing else stands before the state. */
function readStatedName(notice: AirspaceNotice, state: Fact, hasDesignator: boolean): string | undefined {
  const { facts, isForeign } = notice;
  const isDescribed = state.label === 'changed' || findFact(facts, 'activity', state.first) !== undefined;
  if (isForeign || (hasDesignator && isDescribed)) return undefined;
  const kinds = facts.filter(({ type }) => type === 'area').slice(0, MAX_KIND_PHRASE_COUNT);
  return readAreaName(findNameStart(notice, state), state.first, kinds);
}

function findCommonKind(designators: readonly Designator[]): string | undefined {
  const kind = designators[0]?.kind;
  return designators.every((designator) => designator.kind === kind) ? kind : undefined;
}

/** Returns the kind and the name of the area, as in `danger area EGD1 Salem`. */
export function describeAreaSubject(
  notice: AirspaceNotice,
  area: Fact | undefined,
  state: Fact | undefined,
): string | undefined {
  const subjectEnd = findSubjectEnd(notice, state);
  const earlier = listDesignators(notice.start, subjectEnd);
  const later = earlier.length > 0 ? [] : listLaterDesignators(state);
  const designators = earlier.length > 0 ? earlier : later;
  if (!area && designators.length === 0) return notice.isForeign ? notice.codedKind : undefined;
  const kind = area?.label ?? findCommonKind(designators) ?? notice.codedKind ?? 'area';
  const isPlural = designators.length > 0 ? designators.length > 1 : area?.end.previous.raw === 'AREAS';
  const isNamedBeforeState = subjectEnd === state?.first && later.length === 0;
  const statedName = isNamedBeforeState ? readStatedName(notice, state, earlier.length > 0) : undefined;
  const quotedName = area && !isPlural && designators.length === 0 ? findQuotedName(area.end) : undefined;
  const name = statedName ?? quotedName ?? joinDesignators(designators);
  return `${kind}${isPlural ? 's' : ''} ${name}`.trimEnd();
}
