import { isOutage } from '../classify';
import { findToken } from '../clauses';
import { findAsideEnd, startsDetail, startsGeometry, trimDanglingEnd } from './details';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { WordClass } from '../wordClasses';

export const MAX_SUMMARY_LENGTH = 220;
const MAX_PREDICATE_LENGTH = 170;
const MIN_PHRASE_TOKEN_COUNT = 6;
const MAX_ELIDED_SUBJECT_LENGTH = 75;
/** A longer text before the cut is more than a subject, so what was left out may limit the outage. */
const MAX_SUBJECT_LENGTH = 50;
const MORE_SUFFIX = ' (more in the text)';
const MAX_QUALIFIER_COUNT = 3;
const MAX_PLACE_TOKEN_COUNT = 6;

function joinTokens(tokens: readonly Token[]): string {
  let text = '';
  for (const token of tokens) text += (text && token.gap === '\n' ? ' ' : text && token.gap) + token.text;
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

/** Returns the parenthesised place name that follows a position, with its leading space. */
function describePlace(first: Token, end: Token): string {
  const opening = findToken(first, end, ({ raw, next }) => raw === '(' && next.role === 'name');
  const tokens: Token[] = [];
  const closing =
    opening &&
    findToken(opening, end, (token) => tokens.push(token) > MAX_PLACE_TOKEN_COUNT || token.raw === ')');
  return closing?.raw === ')' ? ` ${joinTokens(tokens).replace('.)', ')')}` : '';
}

/** Whether `token` is the verb or the state of the main clause, as opposed to that of a relative clause. */
function isPredicate(token: Token): boolean {
  if (!hasClass(token, WordClass.Auxiliary))
    return isOutage(token) || isOneOf(token, 'PROHIBITED FORBIDDEN READ');
  return (
    !isOneOf(token.previous, 'THEY WHICH THAT WHO THERE IT TO') &&
    !hasClass(token.previous, WordClass.Auxiliary)
  );
}

interface Head {
  kept: Token[];
  /** The first token that is not kept. */
  cut: Token;
  isTruncated: boolean;
  /** What tells the reader that the sentence goes on. */
  ending: string;
}

function getEnding(isTruncated: boolean, isCutBetweenPhrases: boolean): string {
  if (!isTruncated) return '';
  return isCutBetweenPhrases ? MORE_SUFFIX : '…';
}

/** Whether a sentence that stops before `token` is still complete. */
function startsPhrase(token: Token): boolean {
  if (token.raw === '-') return token.gap !== '' && token.next.gap !== '';
  if (token.raw === ',') return token.next.gap !== '';
  if (token.raw === 'AND') return token.next.raw === 'TO' || hasClass(token.next, WordClass.Auxiliary);
  if (token.raw === 'IN') return isOneOf(token.next, 'ORDER ACCORDANCE');
  return (
    isOneOf(token, '; : WHICH WHETHER REQUIRING INCLUDING ACCORDING IAW BECAUSE SINCE') ||
    hasClass(token, WordClass.Exception)
  );
}

/** Returns the index of the last phrase of `tokens` that follows the predicate, or -1. */
function findLastPhraseIndex(tokens: readonly Token[]): number {
  const minIndex = Math.max(MIN_PHRASE_TOKEN_COUNT, tokens.findIndex(isPredicate) + 3);
  const index = tokens.map(startsPhrase).lastIndexOf(true);
  return index >= minIndex ? index : -1;
}

/** Keeps tokens up to the first detail or `maxLength`, without asides and without a dangling end. */
function readHead(first: Token, end: Token, maxLength: number): Head {
  const kept: Token[] = [];
  let length = 0;
  let cut = first;
  let isTruncated = false;
  for (; cut !== end && cut !== BOUNDARY; cut = cut.next) {
    const asideEnd = kept.length > 0 && cut.raw === '(' ? findAsideEnd(cut, end) : undefined;
    if (asideEnd) {
      cut = asideEnd;
      continue;
    }
    if (kept.length > (cut.raw === 'SEE' ? 1 : 0) && startsDetail(cut)) break;
    length += cut.gap.length + cut.text.length;
    isTruncated = length > maxLength && cut.shape !== 'symbol';
    if (isTruncated) break;
    kept.push(cut);
  }
  const phraseIndex = isTruncated ? findLastPhraseIndex(kept) : -1;
  if (phraseIndex >= 0) cut = kept.splice(phraseIndex)[0] ?? cut;
  trimDanglingEnd(kept, cut, end);
  return { kept, cut, isTruncated, ending: getEnding(isTruncated, phraseIndex >= 0) };
}

/** Returns what follows the subject that ends before `cut`: its predicate, an ellipsis or its place. */
function describeRest({ kept, cut, isTruncated, ending }: Head, end: Token): string {
  const statementEnd = findToken(cut, end, ({ raw }) => raw === 'DUE') ?? end;
  const isComplete = kept.some(
    isTruncated ? isPredicate : (token) => isOutage(token) || token.raw === 'PLACE',
  );
  const outage = isComplete ? undefined : findToken(cut, statementEnd, isOutage);
  const lacksPredicate = isTruncated ? !isComplete : kept[0]?.raw === 'PURSUANT' && !kept.some(isPredicate);
  const predicate = lacksPredicate ? findToken(cut, statementEnd, isPredicate) : undefined;
  if (predicate && predicate !== outage) {
    const rest = readHead(predicate, statementEnd, MAX_PREDICATE_LENGTH);
    return ` … ${joinTokens(rest.kept)}${rest.ending}`;
  }
  if (outage) {
    const isSubject = !isTruncated && joinTokens(kept).length <= MAX_SUBJECT_LENGTH;
    return `${isSubject ? '' : ' …'} ${joinTokens(listOutageWords(outage, cut))}`;
  }
  if (isTruncated) return ending;
  const restriction = findToken(
    cut,
    statementEnd,
    ({ raw, previous }) => previous.raw === 'IS' && raw === 'RESTRICTED',
  );
  if (restriction) return ' is restricted';
  const activation = findToken(cut, statementEnd, ({ raw }) => raw === 'ACTIVATED');
  if (
    activation &&
    !kept.some((token) => isOneOf(token, 'ACT ACTIVATED PLACE')) &&
    !isOneOf(activation.previous, 'BE WHEN IS')
  )
    return ' activated';
  return startsGeometry(cut) ? describePlace(cut, end) : '';
}

/**
 * Shortens the tokens from `first` up to but excluding `end` to one line. A predicate or an exception after the
 * cut is still shown, because the line would mislead without it.
 */
export function buildExcerpt(first: Token, end: Token, maxLength = MAX_SUMMARY_LENGTH): string {
  let head = readHead(first, end, maxLength);
  if (head.cut === end) return joinTokens(head.kept);
  const cutPredicate =
    head.isTruncated && !head.kept.some(isPredicate) && findToken(head.cut, end, isPredicate);
  // What precedes `, ALL OPERATORS ... MUST` is a preamble, and the subject starts after it.
  const preambleEnd =
    cutPredicate && findToken(first, cutPredicate, ({ raw, next }) => raw === ',' && next.raw === 'ALL');
  if (cutPredicate)
    head = readHead(
      preambleEnd ? preambleEnd.next : first,
      end,
      Math.min(maxLength, MAX_ELIDED_SUBJECT_LENGTH),
    );
  const text = joinTokens(head.kept) + describeRest(head, end);
  const exception = findToken(head.cut, end, (token) => hasClass(token, WordClass.Exception));
  const isExceptionHidden =
    exception &&
    !text.includes(exception.text) &&
    (head.isTruncated ||
      findToken(first, exception, (token) => isOutage(token) || hasClass(token, WordClass.Restriction)));
  return isExceptionHidden ? `${text.replace(MORE_SUFFIX, '')} (with exceptions)` : text;
}
