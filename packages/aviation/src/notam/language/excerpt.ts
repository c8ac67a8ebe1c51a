import { isOutage } from './classify';
import { findToken } from './clauses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from './tokens';
import { WordClass } from './wordClasses';

export const MAX_SUMMARY_LENGTH = 140;
const MAX_PREDICATE_LENGTH = 65;
/** A longer text before the cut is more than a subject, so what was left out may limit the outage. */
const MAX_SUBJECT_LENGTH = 50;
const MAX_QUALIFIER_COUNT = 3;
const MAX_GEOMETRY_LENGTH = 70;
const MAX_PLACE_TOKEN_COUNT = 6;
const MAX_PARENTHESIS_TOKEN_COUNT = 30;

/** Tells the `CENTRE` of a circle from that of `FLIGHT INFORMATION CENTRE`. */
function precedesCoordinate(first: Token): boolean {
  const isPosition = ({ role, raw }: Token): boolean =>
    role === 'coordinate' || /^(?:[NS]?\d{2,}(?:[NS.]|$)|[\d.]+(?:NM|KM|M)$)/.test(raw);
  const last = findToken(
    first,
    BOUNDARY,
    (token) => isPosition(token) || token.offset > first.offset + MAX_GEOMETRY_LENGTH,
  );
  return last !== undefined && isPosition(last);
}

function isTelephoneNumber({ raw, next }: Token): boolean {
  return raw.length === 3 && next.raw === '-' && next.next.raw.length === 3 && next.next.next.raw === '-';
}

/** Whether the rest of the clause is detail: a reason, a reference, an observation time or geometry. */
function startsDetail(token: Token): boolean {
  if (token.role === 'coordinate' || token.role === 'link') return true;
  if (token.shape === 'code') return /^\d{6,}[\d.]*[NS]/.test(token.raw);
  if (token.shape === 'number') return isTelephoneNumber(token);
  if (token.shape !== 'word') return false;
  if (token.raw === 'OBS') return token.next.raw === 'AT';
  if (token.raw === 'AS')
    return isOneOf(token.next, 'FLW FOLLOWS') && !isOneOf(token.previous, 'AVBL AVAILABLE OPR USABLE');
  if (token.next.raw === 'POINT') return false;
  if (hasClass(token, WordClass.Geometry)) {
    const isFacilityPart =
      isOneOf(token.previous, 'HLDG HOLDING PRKG PARKING') || isOneOf(token.next, 'LINE LGT ARE TO');
    return !isFacilityPart && precedesCoordinate(token);
  }
  return token.raw === 'DUE' || token.raw === 'PURSUANT' || hasClass(token, WordClass.Reference);
}

/** Returns the closing parenthesis when the one at `token` can be left out without changing the meaning. */
function findAsideEnd(token: Token, end: Token): Token | undefined {
  if (
    token.raw !== '(' ||
    token.gap === '' ||
    isOneOf(token.next, 'GPS RNP GNSS CAT SA') ||
    hasClass(token.previous, WordClass.RunwayLabel)
  )
    return undefined;
  let count = 0;
  const last = findToken(
    token,
    end,
    (inner) =>
      inner.raw === ')' ||
      hasClass(inner, WordClass.Exception | WordClass.Negation) ||
      isOutage(inner) ||
      ++count > MAX_PARENTHESIS_TOKEN_COUNT,
  );
  return last?.raw === ')' ? last : undefined;
}

function isDangling(token: Token, isBeforeGeometry: boolean): boolean {
  if (token.shape === 'symbol') return !isOneOf(token, `) ' " %`);
  if (hasClass(token, WordClass.Function)) return !isOneOf(token, 'ONLY OUT OFF UP ALL');
  if (isOneOf(token, 'NOW DESCRIBED')) return true;
  if (!isBeforeGeometry) return false;
  const isExtent =
    hasDigits(token) && !isOneOf(token.previous, 'BLW BELOW ABV ABOVE')
      ? /^(?:[\d.]+(?:NM|KM|M|FT)|[\d.]{1,4})$/.test(token.raw) && token.role === 'text'
      : false;
  const isShape =
    isOneOf(token, 'AREA LINE POINT') &&
    (hasClass(token.previous, WordClass.Function) || isOneOf(token.previous, 'FLW PLACE ACT ACTIVATED'));
  return (
    isExtent ||
    isShape ||
    isOneOf(token, 'FLW FOLLOWING APRX APPROX EITHER SIDE AROUND NM KM A ALONG LOCATED')
  );
}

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
  return closing?.raw === ')' ? ` ${joinTokens(tokens)}` : '';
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
}

/** Keeps tokens up to the first detail or `maxLength`, without asides and without a dangling end. */
function readHead(first: Token, end: Token, maxLength: number): Head {
  const kept: Token[] = [];
  let length = 0;
  let cut = first;
  let isTruncated = false;
  for (; cut !== end && cut !== BOUNDARY; cut = cut.next) {
    const asideEnd = kept.length > 0 ? findAsideEnd(cut, end) : undefined;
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
  const isBeforeGeometry = cut !== end && startsGeometry(cut);
  while (kept.length > 1 && isDangling(kept[kept.length - 1] ?? first, isBeforeGeometry)) kept.pop();
  // In `THREE MASTS: T01 <position>`, the word after the colon is only the first item of a list.
  if (
    isBeforeGeometry &&
    kept.length > 3 &&
    kept[kept.length - 2]?.raw === ':' &&
    hasDigits(kept[kept.length - 1] ?? first)
  )
    kept.length -= 2;
  return { kept, cut, isTruncated };
}

function startsGeometry(token: Token): boolean {
  return token.role === 'coordinate' || token.raw === 'AS' || hasClass(token, WordClass.Geometry);
}

/** Returns what follows the subject that ends before `cut`: its predicate, an ellipsis or its place. */
function describeRest({ kept, cut, isTruncated }: Head, end: Token): string {
  const statementEnd = findToken(cut, end, ({ raw }) => raw === 'DUE') ?? end;
  const outage = kept.some(isOutage) ? undefined : findToken(cut, statementEnd, isOutage);
  const predicate =
    isTruncated && !kept.some(isPredicate) ? findToken(cut, statementEnd, isPredicate) : undefined;
  if (predicate && predicate !== outage) {
    const rest = readHead(predicate, statementEnd, MAX_PREDICATE_LENGTH);
    return ` … ${joinTokens(rest.kept)}${rest.isTruncated ? '…' : ''}`;
  }
  if (outage) {
    const isSubject = !isTruncated && joinTokens(kept).length <= MAX_SUBJECT_LENGTH;
    return `${isSubject ? '' : ' …'} ${joinTokens(listOutageWords(outage, cut))}`;
  }
  if (isTruncated) return '…';
  return startsGeometry(cut) ? describePlace(cut, end) : '';
}

/**
 * Shortens the tokens from `first` up to but excluding `end` to one line. A predicate or an exception after the
 * cut is still shown, because the line would mislead without it.
 */
export function buildExcerpt(first: Token, end: Token, maxLength = MAX_SUMMARY_LENGTH): string {
  let head = readHead(first, end, maxLength);
  if (head.cut === end) return joinTokens(head.kept);
  const needsPredicate =
    head.isTruncated && !head.kept.some(isPredicate) && findToken(head.cut, end, isPredicate);
  if (needsPredicate) head = readHead(first, end, Math.max(maxLength / 2, maxLength - MAX_PREDICATE_LENGTH));
  const text = joinTokens(head.kept) + describeRest(head, end);
  const exception = findToken(head.cut, end, (token) => hasClass(token, WordClass.Exception));
  const isExceptionHidden =
    exception && !text.includes(exception.text) && findToken(first, exception, isOutage);
  return isExceptionHidden ? `${text} (with exceptions)` : text;
}
