import { assessObstacle } from '../../classification/operationalEffects';
import { indexWords } from '../../classification/wordIndex';
import { type Clause, containsWord, findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { startsFrenchTranslation } from '../../names/foreignText';
import { isCanadianAerodromeLine } from '../../names/headings';
import { isOutage } from '../../outages';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { quoteNotice } from '../quotation';
import { summarizeStatement } from '../statementSummary';
import type { SummarySource } from '../types';
import { describeHeight, type Measurement, readMeasurements, selectHeights } from './heights';
import { findObstacleKinds, type ObstacleKind, pluralizeKind } from './obstacleKinds';
import { LIGHT_WORDS, listRemarks, SIGNAL_WORDS, statesUnlit } from './obstacleRemarks';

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

/** `other` is any other event, such as the outage of a procedure, which the text must tell in its own words. */
type ObstacleState = keyof typeof HEADINGS | 'lightOut' | 'other';

const STATES = indexWords<ObstacleState>({
  present: 'ERECTED ERIGE ERIGEE ERIGEES EXIST ADD ADDED',
  markingErased: 'ERASED',
  removed:
    'REMOVE REMOVED DISMANTLED WITHDRAWN DEMOLISHED ELIMINATED DELETE DELETED DEMONTE DEMONTEE SUPPRIME',
  changed: 'CHANGED CHG READ MODIFY MODIFICATION UPDATED AMENDED CORRECTED UPDATE LIRE',
  other: 'REMOVING DECOMMISSIONING DECOMMISSIONED DISMANTLING RELOCATED BLASTING',
});
/** Tokens of another language have no word class, so `U/S` is listed too. */
const FOREIGN_OUTAGE_WORDS = new Set(['U/S', 'HS', 'PANNE', 'INEXISTANT', 'NIESPRAWNE', 'CALISMIYOR']);
const MAX_LISTED_KINDS = 3;
const MAX_LIST_ITEM_LENGTH = 25;
const SPAN_PATTERN = /line$|cable|fence|bridge|catenary/;
const MIN_DECIMAL_POSITION_LENGTH = 9;

/** Returns the start of the French text of a Canadian NOTAM, which only repeats the English. */
function findTranslationStart(clauses: readonly Clause[]): Token {
  return clauses.find(startsFrenchTranslation)?.first ?? BOUNDARY;
}

/** False for `WILL NOT OPR` and `WHEN RWY 09 IS CLSD`, which say when a crane works, and for `NOT AUTH OBST`. */
function isEquipmentOutage(token: Token): boolean {
  if (token.raw === 'OUT' && isOneOf(token.previous, LIGHT_WORDS)) return true;
  if (token.raw === 'HORS') return token.next.raw === 'SERVICE';
  if (token.raw === 'MIMO') return token.next.raw === 'PREVADZKY';
  if (token.classes === 0) return FOREIGN_OUTAGE_WORDS.has(token.raw);
  return (
    isOutage(token) &&
    token.next.raw !== 'OPR' &&
    !(token.raw === 'NOT' && token.next.next.raw === 'OBST') &&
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
  const namesEndDate = ({ raw, next }: Token): boolean =>
    raw === 'VALIDITY' || (raw === 'END' && next.raw === 'DATE');
  return findToken(first, end, namesEndDate) ? 'extended' : undefined;
}

/** A word of another language may be the one for a light. */
function mayNameLight(token: Token): boolean {
  return token.role === 'foreign' || isOneOf(token, SIGNAL_WORDS) || isOneOf(token, 'LGTD LIT BEACON BCN');
}

/** Whether the text opens with `OBST LGT`, `MULTIPLE OBST BCN` or the like, as a notice with the Q code `QOL` does. */
function opensWithLight(first: Token): boolean {
  const noun = isOneOf(first, 'ALL MULTIPLE') ? first.next : first;
  const light = isOneOf(noun, 'OBST OBSTACLE OBSTRUCTION') ? noun.next : noun;
  return isOneOf(light, 'LGT LGTS LIGHTS LIGHTING BCN BEACON') || (light !== noun && light.raw === 'LIGHT');
}

/** The first word that gives a state decides; without one, the Q code does. */
function findState(first: Token, end: Token, qCode: string | undefined): ObstacleState {
  const isAboutLight = qCode ? qCode.startsWith('QOL') : opensWithLight(first);
  for (let token = first; token !== end && token.raw !== 'RMK'; token = token.next) {
    if (token.shape !== 'word') continue;

    const state = STATES.get(token.raw);
    if (state && !isHypothetical(token) && (state !== 'present' || qCode !== 'QOLAS')) return state;
    if (token.raw === 'MANCHE' && isOneOf(token.next, 'A AIR')) return 'other';
    if (token.raw === 'MISSING' && token.previous.raw.startsWith('MARK')) return 'markingMissing';
    if (token.raw === 'MISSING' && token.next.next.raw.startsWith('MARKING')) return 'markingMissing';
    if ((isAboutLight || !qCode) && statesUnlit(token)) {
      // After `ONLY`, some of the obstacles are lit.
      if (containsWord(first, 'ONLY', token)) return 'other';
      if (isAboutLight) return 'unlit';
    }
    if (state || !isEquipmentOutage(token)) continue;
    const hasLight = isAboutLight || containsWord(first, LIGHT_WORDS, token.raw === 'PANNE' ? end : token);
    return hasLight && !token.raw.startsWith('UNREL') ? 'lightOut' : 'other';
  }
  if (qCode === 'QOLAS') return findToken(first, end, mayNameLight) ? 'lightOut' : 'present';
  if (qCode === 'QOBCH') return 'changed';
  return !isAboutLight && /^(?:$|QOBCE|Q..XX)/.test(qCode ?? '') ? 'present' : 'other';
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

function describeLightOutage(first: Token, end: Token, isPlural: boolean): string {
  const lights = isPlural || containsWord(first, 'LGTS LIGHTS', end) ? 'lights' : 'light';
  return `Obstacle ${lights} ${containsWord(first, 'PARTLY PARTIALLY PARTIELLEMENT CZESCIOWO', end) ? 'partly ' : ''}unserviceable`;
}

/** Without a position, a short English text says more than a summary that lacks the kind or the height. */
function isShortProse(first: Token, clauses: readonly Clause[]): boolean {
  // A quotation would omit the obstacle with the citation that names it.
  if (clauses.length > 1 && isOneOf(first, 'REF AIP')) return false;
  const isDetail = (token: Token): boolean =>
    isPosition(token) ||
    token.role === 'foreign' ||
    token.raw === 'TYPE' ||
    (token.shape === 'number' && token.raw.length >= MIN_DECIMAL_POSITION_LENGTH);
  return !findToken(first, BOUNDARY, isDetail) && quoteNotice(clauses) !== undefined;
}

/** Whether two of `heights` each have a position of their own, before or after them. */
function hasSeveralSites(first: Token, end: Token, heights: readonly Measurement[]): boolean {
  const [height, next] = heights;
  if (!height || next?.reference !== height.reference || !findToken(height.last, next.last, isPosition))
    return false;
  return (findToken(first, height.last, isPosition) ?? findToken(next.last, end, isPosition)) !== undefined;
}

/** Whether the first of `kinds` is a plural, or opens a further row of a table of obstacles. */
function namesSeveral(first: Token, [kind, ...others]: readonly ObstacleKind[]): boolean {
  const isRepeated = others.some(({ name, noun }) => name === kind?.name && noun.lineBreakCount > 0);
  return kind?.isPlural || (isRepeated && containsWord(first, 'OBSTACLES', kind?.noun));
}

/** Japanese offices add the tower at the other end of a power line, which the notice is not about. */
function startsOtherTower({ raw, next }: Token): boolean {
  return raw === 'OTHER' && next.raw === 'SIDE' && next.next.raw === 'TOWER';
}

/** Returns the start of the new data of `... TO READ: ...`, unless the old data follow them. */
function findAmendedData(first: Token, end: Token): Token | undefined {
  const verb = findToken(first, end, ({ raw, next }) => raw === 'READ' && next.raw === ':');
  return verb?.previous.raw === 'TO' && !containsWord(verb, 'INSTEAD', end) ? verb : undefined;
}

/** Whether the text gives the data of an obstacle, and does not only mention one. */
function listsObstacle(first: Token, end: Token): boolean {
  return containsWord(first, 'ERECTED TYPE SUP', end) || findToken(first, end, isPosition) !== undefined;
}

/** Composes the state, the kind and the height, as "Obstacle light unserviceable: mast, height 90 m". */
function describeObstacle({ first, clauses, qCode }: SummarySource): string | undefined {
  const translationStart = findTranslationStart(clauses);
  const end = (clauses[1] && findToken(first, translationStart, startsOtherTower)) ?? translationStart;
  const citesSupplement = first.raw === 'REF' || qCode?.endsWith('XX');
  const state = (citesSupplement && findSupplementState(first, end)) || findState(first, end, qCode);
  if (state === 'other') return undefined;
  const isStanding = !['removed', 'changed', 'extended', 'cancelled'].includes(state);
  const dataStart = isStanding ? first : state === 'changed' && findAmendedData(first, end);
  const heights = dataStart ? selectHeights(readMeasurements(dataStart, end)) : [];
  // The aerodrome name in `CZZ1 ALPHA WINDFARM (HELI)` is no obstacle.
  const kindStart = clauses[0] && isCanadianAerodromeLine(clauses[0]) ? clauses[0].end : first;
  const kinds = findObstacleKinds(kindStart, end);
  const isIncomplete = heights.length === 0 || (kinds.length === 0 && state === 'present');
  if (isStanding && isIncomplete && isShortProse(first, clauses)) return undefined;
  const isCoded = qCode?.startsWith('QO') ?? false;
  const opensWithKind = kinds[0]?.noun === (first.raw === 'OBST' ? first.next : first);
  const isSubject = isCoded || opensWithKind || (!qCode && listsObstacle(first, end));
  const isDescribed = heights.length > 0 || (kinds.length > 0 && isSubject);
  if (!isDescribed && (state === 'present' || (!isCoded && state === 'changed'))) return undefined;
  const names = selectKinds(kinds, heights);
  // A cable has a height at each end.
  const isSpan = kinds.length === 1 && SPAN_PATTERN.test(names[0] ?? '');
  const isPlural =
    names.length > 1 || (!isSpan && hasSeveralSites(first, end, heights)) || namesSeveral(first, kinds);
  const hasRemarks = dataStart && (state === 'present' || state === 'changed');
  const remarks = hasRemarks ? listRemarks(dataStart, end, heights.length) : [];
  const kind = listKinds(isPlural && names.length === 1 ? names.map(pluralizeKind) : names);
  const details = [kind, describeHeight(heights), ...remarks].filter(Boolean);
  const noun =
    isPlural && ['present', 'removed', 'unlit', 'extended'].includes(state) ? 'Obstacles' : 'Obstacle';
  const heading = state === 'lightOut' ? describeLightOutage(first, end, isPlural) : noun + HEADINGS[state];
  const { effect } = assessObstacle(first);
  return (details.length > 0 ? `${heading}: ${details.join(', ')}` : heading) + (effect ? `; ${effect}` : '');
}

/** In a notice about works, the obstacles are only a detail. */
function announcesWorks({ raw, next }: Token): boolean {
  return raw === 'WIP' || (raw.startsWith('CONST') && isOneOf(next, 'IN ON AT SITE WORK WORKS'));
}

export function summarizeObstacle(source: SummarySource): string {
  const { first, qCode } = source;
  const hasOtherSubject = first.raw === 'TRIGGER' || qCode?.endsWith('TT') || announcesWorks(first);
  return (hasOtherSubject ? undefined : describeObstacle(source)) ?? summarizeStatement(source);
}
