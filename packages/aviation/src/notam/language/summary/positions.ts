import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isPosition } from './details';

const POSITION_LABELS = 'PSN POSITION POSITIONS COORD COORDS COORDINATE COORDINATES WGS';
const MAX_CONNECTOR_TOKEN_COUNT = 4;

/** Consecutive coordinates with their label, which a summary replaces with a phrase or omits. */
export interface PositionRun {
  last: Token;
  /** Completes the words before the run; empty when they need no object. */
  replacement: string;
}

/** Whether `token` can stand between two points of one list. */
function isConnector(token: Token): boolean {
  if (token.shape === 'symbol') return token.raw !== '(' && token.raw !== ')';
  const isOrdinal = hasDigits(token) && token.raw.length <= 2 && token.next.shape === 'symbol';
  return isOrdinal || isOneOf(token, 'TO AND THEN N S E W');
}

function findNextPosition(first: Token, isSkipped: (token: Token) => boolean): Token | undefined {
  let token = first;
  for (let count = 0; count < MAX_CONNECTOR_TOKEN_COUNT && isSkipped(token); count++) token = token.next;
  return isPosition(token) ? token : undefined;
}

function getReplacement(introducer: Token, isList: boolean): string {
  if (isOneOf(introducer, 'WI WITHIN IN INSIDE')) return 'a defined area';
  if (isOneOf(introducer, 'CENTRED CENTERED')) return 'on a given position';
  const needsObject =
    hasClass(introducer, WordClass.Function | WordClass.Locator | WordClass.Correction) ||
    isOneOf(introducer, 'AROUND JOINING ALONG');
  if (!needsObject) return '';
  return isList ? 'given points' : 'a given position';
}

/** Reads the coordinates that start at `first` or follow the label `first`; `introducer` is the word before them. */
export function readPositionRun(first: Token, introducer = BOUNDARY): PositionRun | undefined {
  const isLabel = (token: Token): boolean => isOneOf(token, POSITION_LABELS) || isOneOf(token, ': -');
  if (first.shape === 'symbol') return undefined;
  let last = findNextPosition(first, isLabel);
  if (!last) return undefined;
  const start = last;
  let latitudeCount = 0;
  for (let next: Token | undefined = last; next; next = findNextPosition(last.next, isConnector)) {
    last = next;
    if (/[NS]/.test(last.raw)) latitudeCount++;
  }
  const isSubject = first !== start && isOneOf(introducer, 'NEW THE FLW FOLLOWING');
  return { last, replacement: isSubject ? first.text : getReplacement(introducer, latitudeCount > 1) };
}
