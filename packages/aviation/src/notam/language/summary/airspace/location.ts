import { findToken } from '../../clauses/clauses';
import { toTitleCase } from '../../lexicon/lexicon';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { joinText } from '../wording';
import { findQuotedName } from './areaName';
import { findCue, findPosition } from './facts';
import { type AirspaceNotice, findNearby, findWord } from './notice';

const MAX_PLACE_TOKEN_COUNT = 10;
const MAX_AIRSPACE_NAME_TOKEN_COUNT = 4;
const MAX_IDENTIFIER_LENGTH = 4;
const AREA_START_WORDS = 'AREA WI CIRCLE RADIUS SECTOR';
const LENGTH_PATTERN = /^[\d.]+\s(?:NM|km|m|ft)$/;

function isPlacePart(token: Token): boolean {
  if (token.shape !== 'word') return isOneOf(token, ", - / '");
  if (token.role === 'name') return true;
  if (hasClass(token, WordClass.Function)) return isOneOf(token, 'IN OF AND');
  return token.role === 'text' && token.lexeme.form === 'word' && !hasClass(token, WordClass.Geometry);
}

/** Capitalises a word of a place name. Identifiers and words of two letters keep their capitals. */
function formatPlacePart(token: Token): string {
  const { raw, role, shape, text } = token;
  if (shape !== 'word' || role === 'term' || hasClass(token, WordClass.Function)) return text;
  const isIdentifier = text === raw && role !== 'name' && raw.length <= MAX_IDENTIFIER_LENGTH;
  if (text === raw) return isIdentifier || raw.length <= 2 ? raw : toTitleCase(raw);
  return role === 'name' ? text : toTitleCase(raw);
}

/** Joins the tokens of a place name, in which ordinary words such as `STADIUM` are capitalised too. */
export function joinPlaceName(first: Token, end: Token): string {
  let name = '';
  for (let token = first; token !== end; token = token.next) {
    const isJoined = isOneOf(token.previous, '- /') ? token.previous.isAttached : token.gap === '';
    name += (name === '' || isJoined ? '' : ' ') + formatPlacePart(token);
  }
  return name;
}

/** Returns the place name from `first` on, when it has a proper name and `isEnd` holds for the token after it. */
function readPlaceName(first: Token, isEnd: (token: Token) => boolean): string | undefined {
  const end = findNearby(first, MAX_PLACE_TOKEN_COUNT, (token) => isEnd(token) || !isPlacePart(token));
  if (!end || !isEnd(end) || first.shape !== 'word' || hasClass(first, WordClass.Function)) return undefined;
  const isProper =
    findToken(first, end, ({ role }) => role === 'name') && !hasClass(end.previous, WordClass.Function);
  const isIdentifier =
    first.next === end && first.raw.length <= MAX_IDENTIFIER_LENGTH && first.lexeme.form !== 'name';
  return isProper && !isIdentifier ? joinPlaceName(first, end) : undefined;
}

function endsTrailingName(token: Token): boolean {
  return token === BOUNDARY || token.gap === '\n' || isOneOf(token, '. ( RMK');
}

/** Reads `(SALEM)`, `/SALEM/` or `SALEM` at `first`. */
function readLabel(first: Token): string | undefined {
  if (first.raw === '(')
    return readPlaceName(first.next, ({ raw, next }) => raw === ')' || (raw === '.' && next.raw === ')'));
  if (first.raw === '/') return readPlaceName(first.next, ({ raw }) => raw === '/');
  const end = findNearby(first, MAX_PLACE_TOKEN_COUNT, endsTrailingName);
  const isProper = end && !findToken(first, end, ({ role, shape }) => role !== 'name' && shape !== 'symbol');
  return isProper ? readPlaceName(first, endsTrailingName) : undefined;
}

/** Returns the name that labels the positions of the text, unless a further position follows it. */
function findPositionLabel({ positions }: AirspaceNotice): string | undefined {
  const last = positions.find(({ next }) => startsLabel(next));
  return last && last === positions[positions.length - 1] ? readLabel(last.next) : undefined;
}

function startsLabel(token: Token): boolean {
  return token.raw === '(' || token.role === 'name' || (token.raw === '/' && !isPosition(token.next));
}

/** Returns the name of `SALEM QUARRY (401122N 0801122W): ...`. */
function findLeadingName({ start, positions }: AirspaceNotice): string | undefined {
  if (positions[0]?.previous.raw !== '(') return undefined;
  return readPlaceName(start, ({ raw, next }) => raw === '(' && isPosition(next));
}

function endsPlaceName(token: Token): boolean {
  return (
    token === BOUNDARY || isOneOf(token, ', . : WI WITHIN ZONE SECT') || hasClass(token, WordClass.Geometry)
  );
}

/** Returns ` within Salem TMA` or ` at Salem` when `preposition` starts such a phrase. */
function readPlacePhrase(preposition: Token): string | undefined {
  const { raw, next } = preposition;
  if (raw === 'AT' || raw === 'OVER') {
    const name = next.raw === "'" ? findQuotedName(next)?.slice(1, -1) : readPlaceName(next, endsPlaceName);
    return name && ` ${raw.toLowerCase()} ${name}`;
  }
  if (next.role !== 'name' && next.role !== 'identifier') return undefined;
  const label = findNearby(next, MAX_AIRSPACE_NAME_TOKEN_COUNT, (token) =>
    isOneOf(token, 'TMA MTMA CTR ATZ FIR'),
  );
  const isSingle = label && !isOneOf(label.next, 'AND / ,') && !findToken(next, label, hasDigits);
  return isSingle ? ` within ${joinPlaceName(next, label.next)}` : undefined;
}

/** Returns the place of the activity with its leading space, or nothing when the text names none or several. */
export function describePlace(notice: AirspaceNotice): string {
  if (notice.isForeign) return '';
  const preposition = findWord(notice.start, 'AT OVER WI WITHIN', notice.end);
  const phrase = preposition && readPlacePhrase(preposition);
  if (phrase) return phrase;
  const name = findPositionLabel(notice) ?? findLeadingName(notice);
  return name ? ` (${name})` : '';
}

/** Returns the length that `token` and its unit give, such as `2 NM`. */
function readLength(token: Token): string | undefined {
  const text = token.shape === 'number' ? token.text + token.next.text : token.text;
  const isWhole = !token.isAttached || token.previous.raw === ':' || token.previous.raw === '(';
  return isWhole && LENGTH_PATTERN.test(text) ? text.replace(/^0+(?=\d)/, '') : undefined;
}

/** Whether the position `token` is the first of its point, and not the longitude. */
function startsPoint({ previous }: Token): boolean {
  return previous.raw !== '/' && !isPosition(previous);
}

/** Returns the radius of the area when the text defines nothing but one circle. */
function findRadius(notice: AirspaceNotice): string | undefined {
  const keyword = findCue(notice, 'radius');
  if (!keyword || findCue(notice, 'partialCircle')) return undefined;
  const hasSecondRadius = notice.cues.some(({ label, first }) => label === 'radius' && first !== keyword);
  if (hasSecondRadius || notice.positions.filter(startsPoint).length > 1) return undefined;
  const { previous, next } = keyword;
  const before = previous.shape === 'word' ? previous.previous : previous;
  return readLength(before) ?? readLength(next.raw === 'OF' ? next.next : next);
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
  return findWord(start, 'AREAS PLACES LOCATIONS', findPosition(notice) ?? start) !== undefined;
}

/** Says whether the text defines one circle, one other area or several areas, with a leading space. */
export function describeExtent(notice: AirspaceNotice): string {
  if (hasSeveralAreas(notice)) return ' in several defined areas';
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
