import { findToken } from '../clauses/clauses';
import { splitWords } from '../lexicon/lexicon';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { findAside } from './asides';
import { isBareReason, isCondition, isContactDetail, startsReference, TELEPHONE_LABELS } from './details';
import { uncapitalize } from './excerpt';
import { describePosition, isBoundaryWord, isPosition, type PositionRun, readPositionRun } from './positions';
import { isDenial, isPredicate, isVerb } from './predicates';
import { isBareCitation } from './references';

const SEPARATORS = '.,;:-';
const POSITION_ADJECTIVES = 'AVG APRX APPROX APPROXIMATE GEO GEOGRAPHIC GEOGRAPHICAL NXT NEXT';
const MAX_TOPIC_WORD_COUNT = 5;
/** The words of `FOR FURTHER DETAILS PLEASE CTC` before a citation or a contact. */
const POINTER_WORDS = `FOR FURTHER MORE DETAILS PLEASE PLS CTC CONTACT CALL AT ON TO VIA BY FROM FM IN OR AND THE FLW
  FOLLOWING TEL PHONE E MAIL EMAIL NR NUMBER ADDRESS LINK IS ( +`;
const ADDRESS_INTRODUCERS = 'AT ON TO VIA FROM FM CTC CONTACT';
const DETAIL_WORDS = new Set(splitWords(`DUE OBS COOR ${TELEPHONE_LABELS}`));
const DETAIL_CLASSES = WordClass.Reference | WordClass.Geometry;

/** A token that a summary keeps, with its text there and the space before it. */
export interface Word {
  token: Token;
  text: string;
}

function getLastToken(words: readonly Word[]): Token {
  return words[words.length - 1]?.token ?? BOUNDARY;
}

function isSeparator({ shape, text }: Token): boolean {
  return shape === 'symbol' && SEPARATORS.includes(text.charAt(0));
}

function removeTrailing(words: Word[], isRemoved: (token: Token) => boolean): void {
  while (words.length > 0 && isRemoved(getLastToken(words))) words.pop();
}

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

/** Removes the `LOCATED AT` or `WITH` before a position that only identifies a subject, and returns whether it did. */
function removeLocationPhrase(words: Word[], position: Token): boolean {
  const introducer = getLastToken(words);
  const isLocated = isOneOf(introducer, 'AT ON') && introducer.previous.raw === 'LOCATED';
  const hasVerbAfter = isVerb(position.next.raw === ',' ? position.next.next : position.next);
  if (introducer.raw !== 'WITH' && !(isLocated && hasVerbAfter)) return false;
  words.length -= isLocated ? 2 : 1;
  removeTrailing(words, isSeparator);
  return true;
}

function replacePositions(words: Word[], { last, isList }: PositionRun): void {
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
  if (
    isOneOf(words[words.length - 2]?.token ?? BOUNDARY, 'FLW FOLLOWING') &&
    isBoundaryWord(getLastToken(words))
  ) {
    words.pop();
    removeTrailing(words, (token) => isOneOf(token, 'THE FLW FOLLOWING'));
  }
  if (!isList && removeLocationPhrase(words, last)) return;
  const phrase = describePosition(getLastToken(words), isList);
  if (phrase) words.push({ token: last, text: ` ${phrase}` });
}

/** Omits the web or mail address at `first`, names its kind if `words` need an object, and returns its last token. */
function replaceAddress(words: Word[], first: Token): Token {
  const last = findToken(first, BOUNDARY, ({ next }) => next.role !== 'link') ?? first;
  const isMail = findToken(first, last, (token) => isOneOf(token, '@ (')) !== undefined;
  removeTrailing(words, isSeparator);
  if (isOneOf(getLastToken(words), ADDRESS_INTRODUCERS))
    words.push({ token: last, text: isMail ? ' an email address' : ' a website' });
  return last;
}

/** The `PPR` of `WWW.EXAMPLE.COM/PPR` belongs to the address, even after a wrapped line. */
function continuesAfterContact(token: Token): boolean {
  return token.previous.raw !== '/' && (isPredicate(token) || isCondition(token) || token.raw === 'BEFORE');
}

/** Whether the rest of a statement is a citation or a contact, and the words before it are complete without it. */
function startsPointer(token: Token, end: Token, words: readonly Word[]): boolean {
  const { previous } = token;
  if (previous.raw === '(' || (token.isAttached && previous.raw === '.')) return false;
  const isPointer = hasClass(token, WordClass.Reference)
    ? startsReference(token) && isBareCitation(token, end)
    : isContactDetail(token) && !findToken(token, end, continuesAfterContact);
  if (!isPointer) return false;
  return isOneOf(previous, ', -') || words.some((word) => isPredicate(word.token));
}

/** Whether the rest of a statement is an observation time or the reason for an outage. */
function startsCircumstance(token: Token, end: Token, words: readonly Word[]): boolean {
  const { raw, previous, next } = token;
  if (raw === 'OBS') return next.raw === 'AT' && next.next.shape === 'number';
  return (
    raw === 'DUE' &&
    previous.raw !== '(' &&
    isBareReason(token, end) &&
    words.some((word) => isDenial(word.token))
  );
}

function introducesPointer(token: Token): boolean {
  return isSeparator(token) || isOneOf(token, POINTER_WORDS);
}

/** Whether the coordinates after `label` are all that the statement says, as in `STAND 4 COORD <position>`. */
function isPositionTopic(label: Token, { last }: PositionRun, words: readonly Word[]): boolean {
  const { previous } = label;
  if (label.shape !== 'word' || words.length === 0 || (last.next.shape === 'word' && last.next.gap !== '\n'))
    return false;
  if (
    previous.shape === 'symbol' ||
    hasClass(previous, WordClass.Function) ||
    (words.length === 1 && isOneOf(previous, POSITION_ADJECTIVES))
  )
    return false;
  return words.length <= MAX_TOPIC_WORD_COUNT && !words.some(({ token }) => isVerb(token));
}

/** The slash of `<position>/BAKOL`. */
function introducesPlaceName({ raw, gap, next }: Token): boolean {
  return raw === '/' && gap === '' && next.gap === '' && next.shape === 'word';
}

/** A quick test for a token that starts no reason, citation, contact, position or parenthesis. */
function isAlwaysKept(token: Token): boolean {
  const { raw, role, shape } = token;
  if (role === 'coordinate' || role === 'link') return false;
  if (shape === 'word') return !(token.classes & DETAIL_CLASSES) && !DETAIL_WORDS.has(raw);
  if (shape === 'symbol') return raw !== '(' && raw !== ')' && raw !== '*' && raw !== '+';
  return shape === 'code' ? !isPosition(token) : !isContactDetail(token);
}

/** Returns the text of `token` with its gap, for a line without breaks and table columns. */
export function getRunningText(token: Token): string {
  const { gap, text } = token;
  if (gap === '\n') return ` ${uncapitalize(text, token)}`;
  return gap === ' | ' || token.previous.raw === '*' ? ` ${text}` : gap + text;
}

/** Closes a parenthesis that a later statement closes, and removes the end of one that an earlier statement opens. */
function balanceParentheses(words: Word[]): Word[] {
  let depth = 0;
  const kept = words.filter(({ token, text }) => {
    if (token.raw === '(' && text.includes('(')) depth++;
    if (token.raw !== ')' || !text.includes(')')) return true;
    const isMatched = depth > 0;
    depth = Math.max(0, depth - token.text.length);
    return isMatched;
  });
  return depth > 0 ? [...kept, { token: BOUNDARY, text: ')'.repeat(depth) }] : kept;
}

/** Lists the words from `first` up to `end` without coordinates, trailing details and redundant parentheses. */
export function listWords(first: Token, end: Token): Word[] {
  const words: Word[] = [];
  let hasParenthesis = false;
  const endOffset = end === BOUNDARY ? Infinity : end.offset;
  for (let token = first; token !== BOUNDARY && token.offset < endOffset; token = token.next) {
    if (words.length > 0 && isAlwaysKept(token)) {
      words.push({ token, text: getRunningText(token) });
      continue;
    }
    hasParenthesis ||= token.raw === '(' || token.raw === ')';
    if (startsCircumstance(token, end, words)) break;
    if (startsPointer(token, end, words)) {
      removeTrailing(words, introducesPointer);
      break;
    }
    const aside = token.raw === '(' && token.role !== 'link' ? findAside(token, end) : undefined;
    const run = readPositionRun(token);
    if (aside?.isRedundant) {
      token = aside.closing;
    } else if (token.role === 'link') {
      token = replaceAddress(words, token);
      if (!findToken(token.next, end, continuesAfterContact)) break;
    } else if (run) {
      if (isPositionTopic(token, run, words)) words.push({ token, text: ` ${token.text}` });
      else replacePositions(words, run);
      token = run.last;
      if (words.length > 0 && introducesPlaceName(token.next)) {
        token = token.next;
        words.push({ token, text: ', ' });
      }
    } else if (words.length === 0) {
      if (!isSeparator(token) && token.raw !== '*') words.push({ token, text: token.text });
    } else if (token.raw !== '*') {
      words.push({ token, text: getRunningText(token) });
    }
  }
  removeTrailing(words, (token) => isSeparator(token) || (token.text === '' && token.role !== 'coordinate'));
  return hasParenthesis ? balanceParentheses(words) : words;
}

/** Joins the English words from `first` to the end of the notice; undefined when `listWords` might omit one. */
export function joinKeptWords(first: Token): string | undefined {
  if (first.shape === 'symbol' || first.text === '') return undefined;
  let text = '';
  for (let token = first; token !== BOUNDARY; token = token.next) {
    if (!isAlwaysKept(token) || token.role === 'foreign' || token.gap === ' | ') return undefined;
    if (token.next === BOUNDARY && isSeparator(token)) return isSeparator(token.previous) ? undefined : text;
    text += token === first ? token.text : getRunningText(token);
  }
  return text;
}

export function joinWords(words: readonly Word[]): string {
  let text = '';
  words.forEach((word) => (text += word.text));
  return text.trimStart();
}
