import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, getWordSet, hasClass, isOneOf, type Token } from '../tokens';
import { findAside } from './asides';
import { isBareReason, isCondition, isContactDetail, startsReference, TELEPHONE_LABELS } from './details';
import { uncapitalize } from './excerpt';
import { isPosition, readPositionRun } from './positions';
import { isPositionTopic, replacePositions } from './positionWording';
import { isDenial, isPredicate } from './predicates';
import { isBareCitation, requestsAmendment } from './references';
import { getLastToken, isSeparator, removeTrailing, type Word } from './wordList';

/** The words of `FOR FURTHER DETAILS PLEASE CTC` before a citation or a contact. */
const POINTER_WORDS = `FOR FURTHER MORE DETAILS PLEASE PLS CTC CONTACT CALL AT ON TO VIA BY FROM FM IN OR AND THE FLW
  FOLLOWING TEL PHONE E MAIL EMAIL NR NUMBER ADDRESS LINK IS ( +`;
const ADDRESS_INTRODUCERS = 'AT ON TO VIA FROM FM CTC CONTACT';
const DETAIL_WORDS = getWordSet(`DUE OBS COOR AMEND AMD ${TELEPHONE_LABELS}`);
const DETAIL_CLASSES = WordClass.Reference | WordClass.Geometry;

/** Omits the web or mail address at `first`, names its kind if `words` need an object, and returns its last token. */
function replaceAddress(words: Word[], first: Token): Token {
  const last = findToken(first, BOUNDARY, ({ next }) => next.role !== 'link') ?? first;
  const isMail = findToken(first, last, (token) => isOneOf(token, '@ (')) !== undefined;
  removeTrailing(words, (token) => isSeparator(token) || token.raw === 'EMAIL');
  if (isOneOf(getLastToken(words), ADDRESS_INTRODUCERS))
    words.push({ token: last, text: isMail ? ' an email address' : ' a website' });
  return last;
}

/** The `PPR` of `WWW.EXAMPLE.COM/PPR` belongs to the address, even after a wrapped line. */
function continuesAfterContact(token: Token): boolean {
  return token.previous.raw !== '/' && (isPredicate(token) || isCondition(token) || token.raw === 'BEFORE');
}

function isInnerClosing({ raw, next }: Token): boolean {
  return raw === ')' && next.shape === 'word' && next.gap !== '\n';
}

/** Whether the rest of a statement is a citation or a contact, and the words before it are complete without it. */
function startsPointer(token: Token, end: Token, words: readonly Word[]): boolean {
  const { previous } = token;
  if (previous.raw === '(' || (token.isAttached && previous.raw === '.')) return false;
  if (isOneOf(token, 'AMEND AMD')) return words.length > 0 && requestsAmendment(token, end);
  const isPointer = hasClass(token, WordClass.Reference)
    ? startsReference(token) && isBareCitation(token, end)
    : isContactDetail(token) && !findToken(token, end, continuesAfterContact);
  // The statement goes on after a pointer in parentheses.
  if (!isPointer || (words.some((word) => word.token.raw === '(') && findToken(token, end, isInnerClosing)))
    return false;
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
    if ((words.length > 0 || token.shape !== 'symbol') && isAlwaysKept(token)) {
      words.push({ token, text: words.length > 0 ? getRunningText(token) : token.text });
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
      else replacePositions(words, run, end);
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
