import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isDenial } from './predicates';

const POSITION_LABELS = 'PSN POSITION POSITIONS COOR COORD COORDS COORDINATE COORDINATES';
/** The words of `BOUNDED BY STRAIGHT LINES JOINING THE FOLLOWING POINTS`. */
const BOUNDARY_WORDS = `BOUNDED BOUND DEFINED DELIMITED ENCLOSED FORMED DESCRIBED BY AS STRAIGHT LINE LINES JOINING
  SUCCESSIVELY THE A FLW FOLLOWING FOLLOWS POINTS`;
const MAX_LEG_LENGTH = 110;
const MAX_CONNECTOR_TOKEN_COUNT = 4;
const MALFORMED_POSITION_PATTERN = /^(?:(?:\d{4,}[\d.]*|\d\d+\.\d{4,})[NSEW]|[NSEW]\d{5,})/;

/** Consecutive coordinates with their label. */
export interface PositionRun {
  last: Token;
  /** Whether the run has several points. */
  isList: boolean;
}

/** Whether `token` is a latitude or a longitude, even a malformed one. */
export function isPosition({ raw, role, shape }: Token): boolean {
  return (
    role === 'coordinate' || (shape === 'code' && raw.length > 6 && MALFORMED_POSITION_PATTERN.test(raw))
  );
}

/** Whether `token` can stand between two points of one list. */
function isConnector(token: Token): boolean {
  if (token.shape === 'symbol') return token.raw !== '(' && token.raw !== ')';
  const isOrdinal = hasDigits(token) && token.raw.length <= 2 && token.next.shape === 'symbol';
  return isOrdinal || isOneOf(token, 'TO AND THEN');
}

function isLabel(token: Token): boolean {
  return isOneOf(token, POSITION_LABELS) || isOneOf(token, ': -');
}

function findNextPosition(first: Token, isSkipped: (token: Token) => boolean): Token | undefined {
  let token = first;
  for (let count = 0; count < MAX_CONNECTOR_TOKEN_COUNT && isSkipped(token); count++) token = token.next;
  return isPosition(token) ? token : undefined;
}

/** Returns the position after `position` in the same list, also across a leg such as `THEN ALONG THE BORDER TO`. */
function findNextPoint(position: Token): Token | undefined {
  const adjacent = findNextPosition(position.next, isConnector);
  let leg = position.next;
  for (
    let count = 0;
    count < MAX_CONNECTOR_TOKEN_COUNT && (leg.shape === 'symbol' || leg.raw === 'AND');
    count++
  )
    leg = leg.next;
  if (adjacent || !isOneOf(leg, 'THEN THENCE ALONG CLOCKWISE')) return adjacent;
  const maxOffset = leg.offset + MAX_LEG_LENGTH;
  const last = findToken(
    leg,
    BOUNDARY,
    (token) => isPosition(token) || isDenial(token) || token.offset > maxOffset,
  );
  return last && isPosition(last) ? last : undefined;
}

/** Returns the last token of a `TO POINT OF ORIGIN` after `position`, or else `position`. */
function skipOrigin(position: Token): Token {
  const { next } = position;
  const point = next.next.raw === 'THE' ? next.next.next : next.next;
  return next.raw === 'TO' && point.next.next.raw === 'ORIGIN' ? point.next.next : position;
}

/** Reads the coordinates that start at `first` or follow the label `first`. */
export function readPositionRun(first: Token): PositionRun | undefined {
  const isLabelled =
    (hasClass(first, WordClass.Geometry) || first.raw === 'COOR') &&
    !isOneOf(first.previous, 'NEW THE FLW FOLLOWING');
  let last = isPosition(first) ? first : isLabelled && findNextPosition(first, isLabel);
  if (!last) return undefined;
  let latitudeCount = 0;
  for (let next: Token | undefined = last; next; next = findNextPoint(last)) {
    last = next;
    if (last.raw.includes('N') || last.raw.includes('S')) latitudeCount++;
  }
  return { last: skipOrigin(last), isList: latitudeCount > 1 };
}

/** Whether `token` only introduces the points of a boundary. */
export function isBoundaryWord(token: Token): boolean {
  return isOneOf(token, BOUNDARY_WORDS) || isLabel(token);
}

/** Returns the phrase that replaces coordinates after `introducer`; empty when that word needs no object. */
export function describePosition(introducer: Token, isList: boolean): string {
  if (isOneOf(introducer, 'WI WITHIN IN INSIDE')) return 'a defined area';
  if (introducer.text.endsWith(' on')) return 'a given position';
  if (isOneOf(introducer, 'LOCATED CENTRE CENTER')) return 'at a given position';
  if (introducer.raw === 'BOUNDING') return 'given points';
  if (isOneOf(introducer, 'IS ARE')) return 'as given';
  const needsObject =
    hasClass(introducer, WordClass.Function | WordClass.Locator | WordClass.Correction) ||
    isOneOf(introducer, 'AROUND JOINING ALONG');
  if (!needsObject) return '';
  return isList ? 'given points' : 'a given position';
}
