import { describeObstacleEffect } from '../../classification/operationalEffects';
import { indexWords } from '../../classification/wordIndex';
import { type Clause, containsWord, findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { startsFrenchTranslation } from '../../names/foreignText';
import { isOutage } from '../../outages';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { summarizeStatement } from '../statementSummary';
import type { SummarySource } from '../types';
import { describeHeight, type Measurement, readMeasurements, selectHeights } from './heights';
import { findObstacleKinds, type ObstacleKind } from './obstacleKinds';

const HEADINGS = {
  present: '',
  unlit: ' not lighted',
  markingErased: ' day marking erased',
  markingMissing: ' marking missing',
  removed: ' removed',
  changed: ' data changed',
  extended: ' with a new end date',
  cancelled: ' notice cancelled',
};

/** `other` is an outage of something else, such as a procedure, which the text must tell in its own words. */
type ObstacleState = keyof typeof HEADINGS | 'lightOut' | 'other';

const STATES = indexWords<ObstacleState>({
  present: 'ERECTED ERIGE ERIGEE ERIGEES EXIST ADD ADDED',
  markingErased: 'ERASED',
  removed:
    'REMOVE REMOVED DISMANTLED WITHDRAWN DEMOLISHED ELIMINATED DELETE DELETED DEMONTE DEMONTEE SUPPRIME',
  changed: 'CHANGED CHG READ MODIFY MODIFICATION UPDATED AMENDED CORRECTED UPDATE LIRE',
});
const LIGHT_WORDS = 'LGT LGTS LIGHT LIGHTS LIGHTING BALISAGE';
const MAX_LISTED_KINDS = 3;
const MAX_LIST_ITEM_LENGTH = 25;
const MAX_PROSE_LENGTH = 110;

/** Returns the start of the French text of a Canadian NOTAM, which only repeats the English. */
function findTranslationStart(clauses: readonly Clause[]): Token {
  return clauses.find(startsFrenchTranslation)?.first ?? BOUNDARY;
}

/** False for `WILL NOT OPR` and `WHEN RWY 09 IS CLSD`, which say when a crane works, and for `NOT AUTH OBST`. */
function isEquipmentOutage(token: Token): boolean {
  if (token.raw === 'OUT' && isOneOf(token.previous, LIGHT_WORDS)) return true;
  if (token.raw === 'HORS') return token.next.raw === 'SERVICE';
  return (
    isOutage(token) &&
    token.next.raw !== 'OPR' &&
    token.next.next.raw !== 'OBST' &&
    !hasClass(token, WordClass.Closed)
  );
}

/** True for `WILL BE REMOVED` and `NO CHG`, which do not give the present state. */
function isHypothetical({ previous }: Token): boolean {
  return isOneOf(previous, 'BE NO NOT');
}

/** Returns what a notice that cites a supplement does to it. */
function findSupplementState(first: Token, end: Token): ObstacleState | undefined {
  if (findToken(first, end, ({ raw, previous }) => raw === 'CNL' && previous.raw === 'SUP'))
    return 'cancelled';
  return containsWord(first, 'VALIDITY', end) ? 'extended' : undefined;
}

/** The first word that gives a state decides; without one, the Q code does. */
function findState(first: Token, end: Token, qCode: string | undefined): ObstacleState {
  const isLightCode = qCode?.startsWith('QOL') ?? false;
  for (let token = first; token !== end && token.raw !== 'RMK'; token = token.next) {
    if (token.shape !== 'word') continue;

    const state = STATES.get(token.raw);
    if (state && !isHypothetical(token) && (state !== 'present' || qCode !== 'QOLAS')) return state;
    if (token.raw === 'MISSING' && token.previous.raw.startsWith('MARK')) return 'markingMissing';
    if (token.raw === 'MISSING' && token.next.next.raw.startsWith('MARKING')) return 'markingMissing';
    if (isLightCode && statesUnlit(token)) return 'unlit';
    if (state || (token.classes === 0 && token.raw !== 'HORS') || !isEquipmentOutage(token)) continue;
    const hasLight = isLightCode || containsWord(first, LIGHT_WORDS, token);
    return hasLight && !token.raw.startsWith('UNREL') ? 'lightOut' : 'other';
  }
  if (qCode === 'QOLAS') return 'lightOut';
  if (qCode === 'QOBCH') return 'changed';
  return qCode === undefined || /^Q(?:OBCE|..XX)/.test(qCode) ? 'present' : 'other';
}

function statesUnlit(token: Token): boolean {
  const { raw, next } = token;
  if (raw === 'NOT') return isOneOf(next, 'LGTD LIGHTED LIT');
  if (raw === 'NIL' || raw === 'NONE')
    return isOneOf(token.previous.raw === ':' ? token.previous.previous : token.previous, LIGHT_WORDS);
  return raw === 'UNLIT' || raw === 'UNLIGHTED' || raw === 'UNLGTD';
}

/** `CRANE` in `EXCAVATOR, CRANE`. */
function continuesList(noun: Token, previousKind: ObstacleKind | undefined): boolean {
  const distance = noun.offset - (previousKind?.noun.offset ?? 0);
  return isOneOf(noun.previous, ', AND') && distance < MAX_LIST_ITEM_LENGTH;
}

/** Keeps the subjects and each later kind that has a height of its own, since the others only locate it. */
function selectKinds(kinds: readonly ObstacleKind[], heights: readonly Measurement[]): string[] {
  if (kinds.length < 2) return kinds.map(({ name }) => name);
  const firstOffset = heights[0]?.last.offset ?? Infinity;
  const lastOffset = heights[heights.length - 1]?.last.offset ?? 0;
  const names = kinds
    .filter(
      ({ noun }, index) =>
        index === 0 ||
        continuesList(noun, kinds[index - 1]) ||
        (noun.offset > firstOffset && noun.offset < lastOffset),
    )
    .map(({ name }) => name);
  const distinct = [...new Set(names)];
  // "Crane" adds nothing to "tower crane".
  return distinct.filter((name) => !distinct.some((other) => other !== name && other.includes(name)));
}

function listKinds(names: readonly string[]): string {
  return names.length > MAX_LISTED_KINDS ? `${names[0]} and others` : names.join(', ');
}

function describeState(state: Exclude<ObstacleState, 'other'>, first: Token, end: Token): string {
  if (state !== 'lightOut') return HEADINGS[state];
  const lights = containsWord(first, 'LGTS LIGHTS', end) ? 'lights' : 'light';
  return ` ${lights} ${containsWord(first, 'PARTLY PARTIALLY PARTIELLEMENT', end) ? 'partly ' : ''}unserviceable`;
}

/** Without a height or a position, one short English sentence says more than its state and kind do. */
function isShortProse(clauses: readonly Clause[]): boolean {
  const clause = clauses[0];
  if (!clause || clauses.length > 1) return false;
  const isDetail = ({ role, offset }: Token): boolean =>
    role === 'coordinate' || role === 'foreign' || offset > MAX_PROSE_LENGTH;
  return !findToken(clause.first, clause.end, isDetail);
}

/** Composes the state, the kind and the height, as "Obstacle light unserviceable: mast, height 90 m". */
function describeObstacle({ first, clauses, qCode }: SummarySource): string | undefined {
  const end = findTranslationStart(clauses);
  const citesSupplement = first.raw === 'REF' || qCode?.endsWith('XX');
  const state = (citesSupplement && findSupplementState(first, end)) || findState(first, end, qCode);
  if (state === 'other') return undefined;
  const isStanding = !['removed', 'changed', 'extended', 'cancelled'].includes(state);
  const heights = isStanding ? selectHeights(readMeasurements(first, end)) : [];
  if (isStanding && heights.length === 0 && isShortProse(clauses)) return undefined;
  const kinds = findObstacleKinds(first, end);
  const isCoded = qCode?.startsWith('QO') ?? false;
  const opensWithKind = kinds[0]?.noun === (first.raw === 'OBST' ? first.next : first);
  const isDescribed = heights.length > 0 || (kinds.length > 0 && (isCoded || opensWithKind));
  if (!isDescribed && (state === 'present' || (!isCoded && state === 'changed'))) return undefined;
  const names = selectKinds(kinds, heights);
  const isUnlit = state === 'present' && heights.length <= 1 && findToken(first, end, statesUnlit);
  const details = [listKinds(names), describeHeight(heights), isUnlit && 'not lighted'].filter(Boolean);
  const isPlural = (state === 'present' || state === 'removed') && (names.length > 1 || kinds[0]?.isPlural);
  const heading = `Obstacle${isPlural ? 's' : ''}${describeState(state, first, end)}`;
  const effect = describeObstacleEffect(first);
  return (details.length > 0 ? `${heading}: ${details.join(', ')}` : heading) + (effect ? `; ${effect}` : '');
}

export function summarizeObstacle(source: SummarySource): string {
  const isTrigger = source.first.raw === 'TRIGGER' || source.qCode?.endsWith('TT');
  return (isTrigger ? undefined : describeObstacle(source)) ?? summarizeStatement(source);
}
