import { findToken, findWord } from '../../clauses/clauses';
import { BOUNDARY, hasDigits, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { joinText } from '../wording';
import { findCue, findPosition } from './facts';
import type { AirspaceNotice } from './notice';
import { readLabel } from './places';

const AREA_START_WORDS = 'AREA WI CIRCLE RADIUS SECTOR BOUNDED';
const LENGTH_PATTERN = /^[\d.]+\s(?:NM|km|m|ft)$/;

/** Returns the length that `token` and its unit give, such as `2 NM`. */
function readLength(token: Token): string | undefined {
  const text = token.shape === 'number' ? token.text + token.next.text : token.text;
  const isWhole = !token.isAttached || token.previous.raw === ':' || token.previous.raw === '(';
  return isWhole && LENGTH_PATTERN.test(text) ? text.replace(/^0+(?=\d)/, '') : undefined;
}

function countPoints({ positions }: AirspaceNotice): number {
  return positions.filter(({ raw }) => raw.includes('N') || raw.includes('S')).length;
}

/** Returns the length before or after the word `RADIUS`. */
function readRadius({ raw, previous, next }: Token): string | undefined {
  const after = readLength(isOneOf(next, 'OF :') ? next.next : next);
  // `RDO` and `RAD` also mean radio and radial.
  if (raw !== 'RADIUS') return after;
  return readLength(previous.shape === 'word' ? previous.previous : previous) ?? after;
}

/** Whether the text gives one position and names no area. That position can still be the origin of a sector or a line. */
export function hasBarePosition(notice: AirspaceNotice): boolean {
  return (
    countPoints(notice) === 1 &&
    !findWord(notice.start, 'WI WITHIN AREA AREAS RADIUS RDO RANGE ZONE AROUND BOUNDED')
  );
}

/** Whether the text lists positions that each have a place name, and that are no corners of an area. */
function hasSeveralSites(notice: AirspaceNotice): boolean {
  const labels = notice.positions.map(
    ({ next }) => next.raw === '(' && next.next.shape === 'word' && readLabel(next),
  );
  const isOutline = findWord(
    notice.start,
    'AREA BOUNDED LINE LINES JOINING ALONG ROUTE RTE BTN',
    findPosition(notice),
  );
  return !isOutline && new Set(labels.filter(Boolean)).size > 1;
}

/** Returns the radius of the area when the text defines nothing but one circle. */
function findRadius(notice: AirspaceNotice): string | undefined {
  const radii = notice.cues
    .filter(({ label }) => label === 'radius')
    .map(({ first }) => readRadius(first))
    .filter(Boolean);
  const isOneCircle =
    new Set(radii).size === 1 && countPoints(notice) <= 1 && (radii.length === 1 || !hasSeveralAreas(notice));
  return isOneCircle && !findCue(notice, 'partialCircle') ? radii[0] : undefined;
}

/** Whether `token` is the marker of `2. AREA: 401122N...` or the number of `AREA 2`. */
function namesSecondArea({ raw, previous, next, lineBreakCount }: Token): boolean {
  if (raw !== '2') return false;
  if (isOneOf(previous, 'AREA ZONE')) return next.raw === ':' || isPosition(next);
  const isMarker =
    (next.raw === '.' || next.raw === ')') && (lineBreakCount > 0 || isOneOf(previous, '. , ('));
  return isMarker && (isPosition(next.next) || isOneOf(next.next, AREA_START_WORDS));
}

function namesFirstArea({ raw, previous, next }: Token): boolean {
  if (raw !== '1') return false;
  return isOneOf(previous, 'AREA ZONE') || isPosition(next.next) || isOneOf(next.next, AREA_START_WORDS);
}

/** Whether the text numbers its areas or speaks of areas before its first position. */
function hasSeveralAreas(notice: AirspaceNotice): boolean {
  const { start } = notice;
  const firstArea = findToken(start, BOUNDARY, namesFirstArea);
  if (firstArea && findToken(firstArea, BOUNDARY, namesSecondArea)) return true;
  return (
    findWord(start, 'AREAS PLACES LOCATIONS CORRIDORS CENTRES', findPosition(notice) ?? start) !== undefined
  );
}

/** Says whether the text defines one circle, one other area or several areas, with a leading space. */
export function describeExtent(notice: AirspaceNotice): string {
  if (hasSeveralAreas(notice)) return ' in several defined areas';
  if (hasSeveralSites(notice)) return ' at several locations';
  const radius = findRadius(notice);
  return radius ? ` in an area of ${radius} radius` : ' in a defined area';
}

/** Returns `, radius 2 NM`, or nothing for any other shape. */
export function describeRadius(notice: AirspaceNotice): string {
  const radius = findRadius(notice);
  return radius ? `, radius ${radius}` : '';
}

function isDatum(token: Token): boolean {
  return isOneOf(token, 'AGL AMSL MSL');
}

/** Whether `token` joins two levels, as in `SFC-400FT` and `SFC UP TO BUT NOT INCLUDING FL180`. */
function isRangeLink({ raw, text, next }: Token): boolean {
  return (raw === '-' && text === 'to') || (raw === 'UP' && next.next.raw === 'BUT');
}

/** Returns `, surface to 400 ft above ground level` when the text has exactly one such range. */
export function describeVerticalRange(first: Token): string {
  const link = findToken(first, BOUNDARY, isRangeLink);
  if (!link || findToken(link.next, BOUNDARY, isRangeLink)) return '';
  const bottom = isDatum(link.previous) ? link.previous.previous : link.previous;
  const top = link.raw === '-' ? link.next : findToken(link, BOUNDARY, hasDigits);
  if (!top || top.shape === 'number' || (bottom.shape !== 'code' && !isOneOf(bottom, 'SFC GND'))) return '';
  const topEnd = isDatum(top.next) ? top.next.next : top.next;
  return `, ${joinText(bottom, link).replace(/^[SG]/, (initial) => initial.toLowerCase())} ${link.raw === '-' ? 'to' : 'to below'} ${joinText(top, topEnd)}`;
}
