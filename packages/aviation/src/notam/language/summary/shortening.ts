import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { findAside } from './asides';
import { isCondition } from './details';
import { appendDetailsSuffix, closeIntroduction, refersToList } from './lists';
import { isDenial, isVerb } from './predicates';
import type { Statement } from './statements';
import { EXCEPTION_SUFFIX, MORE_SUFFIX } from './suffixes';
import type { Word } from './wordList';
import { joinWords } from './words';

const MAIN_VERBS =
  'AVBL AVAILABLE PROVIDED ESTABLISHED INSTL INSTALLED ACTIVATED DOWNGRADED DISPLACED LTD LIMITED';
const MAX_SUBCLAUSE_LENGTH = 110;
/** The words that a verb needs after it before a sentence can stop. */
const MIN_OBJECT_WORD_COUNT = 4;

/** Whether a sentence that stops before `token` is still complete. */
function startsPhrase(token: Token): boolean {
  const { raw, next } = token;
  if (raw === '-') return token.text === '-' && token.gap !== '' && next.gap !== '' && !hasDigits(next);
  if (raw === ',') return next.gap !== '' && startsSubclause(next);
  if (raw === 'AND') return next.raw === 'TO' || hasClass(next, WordClass.Auxiliary);
  if (raw === 'IN') return isOneOf(next, 'ORDER ACCORDANCE');
  if (raw === ':') return next.gap !== '';
  return (
    isOneOf(token, '; DUE WHICH INCLUDING ACCORDING IAW BECAUSE SINCE') ||
    hasClass(token, WordClass.Exception)
  );
}

/** Tells a comma before a new statement from one between the items of a list. */
function startsSubclause(first: Token): boolean {
  if (isOneOf(first, 'AND OR')) return false;
  if (hasClass(first, WordClass.Function) || isOneOf(first, 'PILOTS LOCATED')) return true;
  const maxOffset = first.offset + MAX_SUBCLAUSE_LENGTH;
  const last = findToken(
    first,
    BOUNDARY,
    (token) => isVerb(token) || isOneOf(token, ', . :') || token.offset > maxOffset,
  );
  return last !== undefined && isVerb(last);
}

function removeAsides({ words, end }: Statement): Word[] {
  let asideEndOffset = -1;
  return words.filter(({ token }, index) => {
    if (token.raw === '(' && index > 0 && token.offset > asideEndOffset)
      asideEndOffset = findAside(token, end)?.closing.offset ?? -1;
    return token.offset > asideEndOffset;
  });
}

export function isMainVerb({ token }: Word): boolean {
  const isSubordinate = isOneOf(token.previous, 'THEY WHICH THAT WHO TO');
  return (
    (hasClass(token, WordClass.Auxiliary) && isVerb(token) && !isSubordinate) ||
    isDenial(token) ||
    isOneOf(token, MAIN_VERBS)
  );
}

/** Returns the index of the first word before which the sentence in `words` can stop, or -1. */
function findMinimumCutIndex(words: readonly Word[]): number {
  const first = words[0]?.token ?? BOUNDARY;
  // The first verb of `IF ..., ...` is not the main one.
  if (isOneOf(first, 'IF WHEN WHILE WHENEVER') || first.next.raw === 'CASE') return -1;
  const verbIndex = words.findIndex(isMainVerb);
  const verb = words[verbIndex]?.token;
  if (!verb) return -1;
  const isComplete = isDenial(verb) || verb.next.next.raw === ':';
  return verbIndex + (isComplete ? 2 : MIN_OBJECT_WORD_COUNT);
}

/** Returns the index of the last phrase that starts after the main verb and within `maxLength`, or -1. */
function findCutIndex(words: readonly Word[], maxLength: number): number {
  const minIndex = findMinimumCutIndex(words);
  if (minIndex < 0) return -1;
  let length = 0;
  let depth = 0;
  let cutIndex = -1;
  let awaitsVerb = false;
  for (const [index, { token, text }] of words.entries()) {
    if (length > maxLength) break;
    if (token.raw === '(') depth++;
    else if (token.raw === ')') depth--;
    const isAfterOpenWord =
      (hasClass(token.previous, WordClass.Function) && token.raw !== ':') ||
      isOneOf(token.previous, ', FLW FOLLOWS FOLLOWING RADIUS');
    if (depth === 0 && !awaitsVerb && index >= minIndex && !isAfterOpenWord && startsPhrase(token))
      cutIndex = index;
    if (isOneOf(token, 'THAT WHERE WHETHER IF WHEN AND'))
      awaitsVerb = token.raw !== 'AND' || isDenial(token.previous);
    else if (hasClass(token, WordClass.Auxiliary)) awaitsVerb = false;
    length += text.length;
  }
  return cutIndex;
}

/** Shortens `statement` to `maxLength` without losing its verb or the object; undefined when that is not possible. */
export function shortenStatement(statement: Statement, maxLength: number): string | undefined {
  if (statement.text.length <= maxLength) return statement.text;
  const words = removeAsides(statement);
  const whole = joinWords(words);
  if (whole.length <= maxLength) return whole + MORE_SUFFIX;
  const cutIndex = findCutIndex(words, maxLength);
  if (cutIndex < 0) return undefined;
  const text = joinWords(words.slice(0, cutIndex));
  const omitted = words.slice(cutIndex);
  const cut = omitted[0]?.token;
  if (cut?.raw === ':' && refersToList(text))
    return appendDetailsSuffix(closeIntroduction(text, statement.first, cut.next));
  if (omitted.some(({ token }) => hasClass(token, WordClass.Exception))) return text + EXCEPTION_SUFFIX;
  return omitted.some(({ token }) => isCondition(token)) ? `${text} (with conditions)` : text + MORE_SUFFIX;
}
