import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { isLimit } from './details';
import { describePosition, isBoundaryWord, type PositionRun } from './positions';
import { isPredicate, isVerb } from './predicates';
import { getLastToken, isSeparator, removeTrailing, type Word } from './wordList';

const CENTRE_PATTERN = /^cent/i;
const POSITION_ADJECTIVES = 'AVG APRX APPROX APPROXIMATE GEO GEOGRAPHIC GEOGRAPHICAL NXT NEXT BELOW BLW';
const MAX_TOPIC_WORD_COUNT = 8;

/** Rewords the end of `words`, such as `WI AN AREA BOUNDED BY`, so that it needs no points after it. */
function closeBoundary(words: Word[], last: Token): boolean {
  let index = words.length - 1;
  while (index >= 0 && isBoundaryWord(words[index]?.token ?? BOUNDARY)) index--;
  const head = words[index]?.token ?? BOUNDARY;
  const isArea = isOneOf(head, 'AREA POLYGON');
  if (isArea) {
    words.length = index + 1;
    do index--;
    while (isOneOf(words[index]?.token ?? BOUNDARY, 'A AN THE FLW FOLLOWING'));
  }
  const hasPreposition = isOneOf(words[index]?.token ?? BOUNDARY, 'WI WITHIN IN INSIDE OVER');
  if (!hasPreposition && !(isArea && isOneOf(head.previous, 'FLW FOLLOWING'))) return isArea;
  if (!hasPreposition && !hasClass(words[index]?.token ?? BOUNDARY, WordClass.Function)) index++;
  const preposition = words[index]?.token.raw === 'OVER' ? 'over' : 'in';
  words.length = index;
  words.push({ token: last, text: `${index > 0 ? ' ' : ''}${preposition} a defined area` });
  return true;
}

/** Whether the statement from `first` up to `end` stays true without `preposition` and the `position` after it. */
function isPlainLocation(first: Token, preposition: Token, position: Token, end: Token): boolean {
  const { previous, text } = preposition;
  if (!isOneOf(preposition, 'AT ON') || CENTRE_PATTERN.test(previous.text + text)) return false;
  const { next } = position;
  const isLocated = previous.raw === 'LOCATED';
  if (isVerb(next.raw === ',' ? next.next : next)) return isLocated;
  if (next.raw === '/' || hasClass(isLocated ? previous.previous : previous, WordClass.Auxiliary))
    return false;
  return findToken(first, preposition, isPredicate) !== undefined && !findToken(first, end, isLimit);
}

/** Removes the `LOCATED AT`, `WITH` or `CHANGED TO` that needs no position after it, and returns whether it did. */
function removeLocationPhrase(words: Word[], position: Token, end: Token): boolean {
  const introducer = getLastToken(words);
  const isNewValue =
    isOneOf(introducer, 'TO AS') &&
    isOneOf(introducer.previous, 'CHANGED CHG AMENDED AMD') &&
    position.next.shape !== 'word';
  if (
    introducer.raw !== 'WITH' &&
    !isNewValue &&
    !isPlainLocation(words[0]?.token ?? BOUNDARY, introducer, position, end)
  )
    return false;
  words.pop();
  removeTrailing(words, (token) => isSeparator(token) || token.raw === 'LOCATED');
  return true;
}

/** The label in `CENTRED ON POINT <position>` or `PLACE: <position>`. */
function isPointLabel({ raw, previous, next, lineBreakCount }: Token): boolean {
  if (raw === 'POINT') return isOneOf(previous, 'ON AT OF');
  return (raw === 'PLACE' || raw === 'LOCATION') && lineBreakCount > 0 && next.raw === ':';
}

/** Rewords the end of `words`, so that the statement up to `end` reads well without the coordinates after them. */
export function replacePositions(words: Word[], { last, isList }: PositionRun, end: Token): void {
  // A point of a route, as in `BAKOL - 5012N 00812E - DENUX`.
  const dash = getLastToken(words);
  if (
    !isList &&
    dash.raw === '-' &&
    dash.previous.role === 'identifier' &&
    last.next.raw === '-' &&
    last.next.next.shape === 'word'
  ) {
    words.push({ token: last, text: ' a given position' });
    return;
  }
  removeTrailing(words, (token) => isSeparator(token) || isOneOf(token, POSITION_ADJECTIVES));
  if (isList && closeBoundary(words, last)) return;
  removeTrailing(words, isPointLabel);
  if (
    isOneOf(words[words.length - 2]?.token ?? BOUNDARY, 'FLW FOLLOWING') &&
    isBoundaryWord(getLastToken(words))
  ) {
    words.pop();
    removeTrailing(words, (token) => isOneOf(token, 'THE FLW FOLLOWING'));
  }
  if (!isList && removeLocationPhrase(words, last, end)) return;
  const phrase = describePosition(getLastToken(words), isList);
  if (phrase) words.push({ token: last, text: ` ${phrase}` });
}

/** Whether the coordinates after `label` are all that the statement says, as in `STAND 4 COORD <position>`. */
export function isPositionTopic(label: Token, { last }: PositionRun, words: readonly Word[]): boolean {
  const { previous } = label;
  if (label.shape !== 'word' || words.length === 0 || (last.next.shape === 'word' && last.next.gap !== '\n'))
    return false;
  if (
    (previous.shape === 'symbol' && previous.raw !== ')') ||
    hasClass(previous, WordClass.Function) ||
    (words.length === 1 && isOneOf(previous, POSITION_ADJECTIVES))
  )
    return false;
  return words.length <= MAX_TOPIC_WORD_COUNT && !words.some(({ token }) => isVerb(token));
}
