import { isOutage } from '../outages';
import { containsWord, findToken } from '../clauses/clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { findAside } from './asides';
import { startsDetail, startsGeometry, trimDanglingEnd } from './details';
import { isDenial, isPredicate, isVerb } from './predicates';

export const MAX_SUMMARY_LENGTH = 220;
/** A longer excerpt gives up the parentheses that it does not need. */
const MAX_LENGTH_WITH_ASIDES = 110;
const MAX_QUALIFIER_COUNT = 3;
const MIN_PHRASE_TOKEN_COUNT = 4;
const FINAL_STATES = 'ACTIVATED INSTL INSTALLED COMMISSIONED ESTABLISHED RESTRICTED PROHIBITED FORBIDDEN';
const CONDITION_WORDS = 'ONLY IF WHEN WHILE SUBJ SUBJECT PPR PRIOR BUT';
const CAUTION_WORDS = 'CTN CAUTION ADZ ADVISED DELAY DELAYS DLA';

export interface Excerpt {
  text: string;
  /** The first token that the text does not cover. */
  cut: Token;
  hasPredicate: boolean;
  /** Whether the text stops in the middle of a phrase. */
  isBroken: boolean;
}

interface Head {
  kept: Token[];
  cut: Token;
  /** Why the head stops at `cut`. */
  stop: 'end' | 'detail' | 'phrase' | 'length';
  hasAside: boolean;
}

/** Lower-cases the initial of a sentence that now follows a colon; names, acronyms and dates keep theirs. */
export function uncapitalize(text: string, first: Token): string {
  const keepsCapital =
    first.role === 'name' ||
    (hasClass(first, WordClass.Month | WordClass.Weekday) && !/^(?:Daily|Holiday)/.test(text)) ||
    (/^[A-Z](?:[^a-z]|$)/.test(text) && !(first.raw === 'A' && first.role === 'text'));
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

function joinTokens(tokens: readonly Token[]): string {
  let text = '';
  for (const token of tokens) {
    if (!text) text = token.text;
    else text += token.gap === '\n' ? ` ${uncapitalize(token.text, token)}` : token.gap + token.text;
  }
  return text;
}

function isQualifier(token: Token): boolean {
  const isNavaidName = token.role === 'identifier' && hasClass(token.next, WordClass.Navaid);
  const isWord = token.shape === 'word' && (token.role === 'text' || token.role === 'term' || isNavaidName);
  if (!isWord || (hasDigits(token.previous) && isOneOf(token, 'FT M AGL AMSL MSL MHZ KHZ NM'))) return false;
  return !hasClass(token, WordClass.Function) || isOneOf(token, 'MAY BE');
}

/** Lists the words of `outage` and those after `cut` that qualify it, as in `OBST LGT PARTLY U/S`. */
function listOutageWords(outage: Token, cut: Token): Token[] {
  const words = [outage];
  for (
    let token = outage.previous;
    words.length <= MAX_QUALIFIER_COUNT && token.offset > cut.offset && isQualifier(token);
    token = token.previous
  )
    words.unshift(token);
  if (isOneOf(outage, 'NOT OUT')) words.push(outage.next);
  if (outage.raw === 'OUT') words.push(outage.next.next);
  return words;
}

/** Whether a sentence that stops before `token` is still complete. */
function startsPhrase(token: Token): boolean {
  const { raw, next } = token;
  if (raw === '-') return token.gap !== '' && next.gap !== '' && !hasDigits(next);
  if (raw === ',') return startsSubclause(next);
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
  const maxOffset = first.offset + MAX_LENGTH_WITH_ASIDES;
  const last = findToken(
    first,
    BOUNDARY,
    (token) => isVerb(token) || isOneOf(token, ', . :') || token.offset > maxOffset,
  );
  return last !== undefined && isVerb(last);
}

/** Returns the index of the last phrase of `tokens` that follows the predicate, or -1. */
function findLastPhraseIndex(tokens: readonly Token[]): number {
  const predicateIndex = tokens.findIndex(isPredicate);
  let depth = 0;
  let phraseIndex = -1;
  tokens.forEach((token, index) => {
    if (token.raw === '(') depth++;
    else if (token.raw === ')') depth--;
    else if (depth === 0 && index > predicateIndex && startsPhrase(token)) phraseIndex = index;
  });
  return predicateIndex >= 0 && phraseIndex >= MIN_PHRASE_TOKEN_COUNT ? phraseIndex : -1;
}

/** A call for caution or a bare `LTD` says nothing without its reason, and a bare subject gets its predicate after it. */
function needsReason(kept: readonly Token[]): boolean {
  if (kept.some(isDenial)) return false;
  if (isOneOf(kept[kept.length - 1] ?? BOUNDARY, 'LTD LIMITED')) return true;
  return !kept.some(isPredicate) || kept.some((token) => isOneOf(token, CAUTION_WORDS));
}

/** Keeps tokens up to the first detail or `maxLength`, without a dangling end. */
function readHead(first: Token, end: Token, maxLength: number, keepsAsides: boolean): Head {
  const head: Head = { kept: [], cut: end, stop: 'end', hasAside: false };
  const { kept } = head;
  let length = 0;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    const aside = token.raw === '(' && kept.length > 0 ? findAside(token, end) : undefined;
    if (aside && (aside.isRedundant || !keepsAsides)) {
      token = aside.closing;
      continue;
    }
    if (aside) head.hasAside = true;
    length += token.gap.length + token.text.length;
    const isDetail =
      token.raw === 'DUE' ? token.previous.raw !== '(' && !needsReason(kept) : startsDetail(token);
    if (isDetail && kept.length > (token.raw === 'SEE' ? 1 : 0)) head.stop = 'detail';
    else if (length > maxLength && token.shape !== 'symbol') head.stop = 'length';
    if (head.stop !== 'end') {
      head.cut = token;
      break;
    }
    kept.push(token);
  }
  const phraseIndex = head.stop === 'length' ? findLastPhraseIndex(kept) : -1;
  if (phraseIndex >= 0) {
    head.cut = kept.splice(phraseIndex)[0] ?? head.cut;
    head.stop = 'phrase';
  }
  trimDanglingEnd(kept, head.cut, end);
  return head;
}

/** Whether the `CLSD` at `state` belongs to a runway or a taxiway that is named after `cut`. */
function closesOtherFacility(state: Token, cut: Token): boolean {
  const isLabel = (token: Token): boolean => hasClass(token, WordClass.RunwayLabel | WordClass.TaxiwayLabel);
  return hasClass(state, WordClass.Closed) && findToken(cut, state, isLabel) !== undefined;
}

/** Returns the state that follows the geometry of a subject, as the `U/S` of `MAST LGT <position> U/S`. */
function describeStateAfterGeometry({ kept, cut }: Head, end: Token): string {
  if (kept.some((token) => isOutage(token) || isOneOf(token, 'PLACE ACT') || isOneOf(token, FINAL_STATES)))
    return '';
  const state = findToken(
    cut,
    end,
    (token) => isOutage(token) || token.raw === 'DUE' || isOneOf(token, FINAL_STATES),
  );
  if (!state || state.raw === 'DUE' || closesOtherFacility(state, cut)) return '';
  if (isOutage(state)) return ` ${joinTokens(listOutageWords(state, cut))}`;
  return kept.some(isVerb) || isOneOf(state.previous, 'BE WHEN NOT') ? '' : ` ${state.text}`;
}

function statesAvailability(token: Token): boolean {
  return (
    isDenial(token) || isOneOf(token, 'NO AVBL AVAILABLE PROVIDED ALLOWED PERMITTED AUTHORIZED AUTHORISED')
  );
}

/** Says that the tokens from the cut on limit the statement, because it would mislead without that. */
function describeHiddenLimit({ kept, cut, stop }: Head, end: Token): string {
  const exception = findToken(cut, end, (token) => hasClass(token, WordClass.Exception));
  const isRestriction = (token: Token): boolean => isDenial(token) || hasClass(token, WordClass.Restriction);
  if (exception && (stop !== 'detail' || findToken(kept[0] ?? cut, exception, isRestriction)))
    return ' (with exceptions)';
  if (stop !== 'phrase' || cut.raw === 'DUE' || !kept.some(statesAvailability)) return '';
  const hasCondition = hasClass(cut.next, WordClass.Locator) || containsWord(cut, CONDITION_WORDS, end);
  return hasCondition ? ' (with conditions)' : '';
}

function toExcerpt(head: Head, end: Token): Excerpt {
  const { kept, cut, stop } = head;
  const text = joinTokens(kept);
  const hasPredicate = kept.some(isPredicate);
  if (stop === 'end') return { text, cut, hasPredicate, isBroken: false };
  const state = stop === 'detail' && startsGeometry(cut) ? describeStateAfterGeometry(head, end) : '';
  const isBroken = stop === 'length';
  return {
    text: text + state + describeHiddenLimit(head, end),
    cut,
    hasPredicate: hasPredicate || state !== '',
    isBroken,
  };
}

/** Shortens the tokens from `first` up to but excluding `end` to one line, with its parentheses if they fit. */
export function readExcerpt(first: Token, end: Token, maxLength: number): Excerpt {
  const head = readHead(first, end, maxLength, true);
  const excerpt = toExcerpt(head, end);
  const isShortened = head.stop === 'phrase' || startsGeometry(head.cut);
  const isCrowded = head.hasAside && (excerpt.text.length > MAX_LENGTH_WITH_ASIDES || isShortened);
  return isCrowded ? toExcerpt(readHead(first, end, maxLength, false), end) : excerpt;
}
