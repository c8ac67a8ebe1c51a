import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { startsReference } from './details';
import { isDenial, isPredicate, isVerb } from './predicates';

const PUBLICATIONS = 'AIP MILAIP MAIP EAIP ERSA FLIP CFS';
const SECTION_PATTERN = /^(?:AD|ENR|GEN)\d/;
const CITATION_WORDS = `TO OF AND PAGE PAGES PART ITEM ITEMS PARA PARAGRAPH SECTION TABLE BOOK VOL VOLUME CHART SUP SUPPLEMENT
  AMDT AMENDMENT NR NUMBER DATED DATE DT EFF EFFECTIVE WEF AD ENR MIL MILITARY FLIGHT THE`;
/** Verbs that a citation uses of the page itself. */
const CITATION_VERBS = 'AMD AMEND AMENDED AFFECTED';

/** The title of a cited section has no more words than this. */
const MAX_TITLE_WORD_COUNT = 12;

/** Whether `token` can be part of a citation such as `AIP GREECE PART 2 ENR 5.4 DATED 12 MAY 2026`. */
function isCitationPart(token: Token): boolean {
  if (token.shape !== 'word' || (token.role !== 'text' && token.role !== 'term')) return true;
  return (
    isOneOf(token, PUBLICATIONS) ||
    isOneOf(token, 'AIRAC E AIC GEN NOTAM') ||
    hasClass(token, WordClass.Month) ||
    (isOneOf(token, CITATION_WORDS) && (token.raw !== 'AD' || token.text === 'AD'))
  );
}

/** Whether `token` shows that a citation goes on. */
function isCitationLabel(token: Token): boolean {
  return isOneOf(token, 'ENR GEN DATED REGARDING') && token.next.shape !== 'boundary';
}

function startsCitation(token: Token): boolean {
  if (token.shape === 'code') return SECTION_PATTERN.test(token.raw);
  if (token.shape !== 'word') return false;
  if (token.text === 'AD') return token.next.shape === 'number';
  const isNationalPublication = token.text === token.raw && isOneOf(token.next, PUBLICATIONS);
  return isNationalPublication || isOneOf(token, PUBLICATIONS) || startsReference(token);
}

/** Whether `token` makes a citation say something, unlike the `AMEND` of `AMEND AIP ACCORDINGLY`. */
function isStatementWord(token: Token): boolean {
  const { previous, next } = token;
  if (isOneOf(token, CITATION_VERBS)) return !isCitationPart(next) && next.raw !== 'ACCORDINGLY';
  // The participle of `'TEMPORARY SEGREGATED AREAS'` is part of a title.
  if (
    token.text.endsWith('ed') &&
    next.shape === 'word' &&
    next.role === 'text' &&
    !hasClass(next, WordClass.Function) &&
    !isDenial(token)
  )
    return false;
  return isVerb(token) || (previous.raw === ':' && !startsReference(previous.previous) && isPredicate(token));
}

/** Whether the tokens from `start` up to `end` only cite, as `AIP AD 2.14 REFERS` and `SEE CHART 2` do. */
export function isBareCitation(start: Token, end: Token): boolean {
  if (!startsCitation(start)) return false;
  let wordCount = 0;
  const exceedsTitle = (token: Token): boolean =>
    !isCitationPart(token) && ++wordCount > MAX_TITLE_WORD_COUNT;
  return !findToken(start, end, (token) => isStatementWord(token) || exceedsTitle(token));
}

/** Returns the first token after the numbers of `ITEM TWY: 4,5`. */
function skipItemNumbers(colon: Token): Token {
  return findToken(colon.next, BOUNDARY, ({ shape, raw }) => shape !== 'number' && raw !== ',') ?? colon;
}

/** Returns the first word of the statement after the citation at `reference`, or `reference` when they are one sentence. */
export function skipLeadingCitation(reference: Token, end: Token): Token {
  let depth = 0;
  const text = findToken(reference.next, end, (token) => {
    if (isOneOf(token, '( )')) depth += token.raw === '(' ? 1 : -1;
    return depth === 0 && !isCitationPart(token);
  });
  if (!text) return reference;
  // The citation is the subject of `REF SUP 4/26, IS EXTENDED` and `REF SUP 4/26 HEREBY CNL`.
  if ((isVerb(text) || isOneOf(text, 'HR HOURS')) && !isOneOf(text.previous, ', :')) return reference.next;
  if (text.raw === 'HEREBY' || hasClass(text, WordClass.Auxiliary)) return reference.next;
  if (isOneOf(text.previous, ', :')) return text;
  if (text.previous.raw === 'ITEM' && text.next.raw === ':') return skipItemNumbers(text.next);
  if (isOneOf(text.previous.previous, ', :') && text.previous.shape === 'word') return text.previous;
  // The unknown word of `REF SUP 4/26, FASE 6 COMPLETED` is not part of the citation.
  const label = text.previous.previous;
  if (
    (label.role === 'unknown' || label.role === 'name') &&
    label.previous.raw === ',' &&
    text.previous.shape === 'number'
  )
    return label;
  const colon = findToken(text, end, (token) => token.raw === ':' || isPredicate(token));
  if (colon?.raw === ':' && colon.next !== end) return colon.next;
  if (text.text === text.raw && text.next.raw === ',') return text.next.next;
  return hasClass(text, WordClass.Function) || findToken(text, end, isCitationLabel) ? reference : text;
}

/** Returns "AIP supplement 12/26" when the text from `first` up to `end` cites one. */
export function findCitedSupplement(first: Token, end: Token): string | undefined {
  const label = findToken(first, end, (token) => isOneOf(token, 'SUP SUPPLEMENT'));
  const slash = label && findToken(label, end, ({ raw }) => raw === '/');
  return slash?.next.shape === 'number'
    ? `AIP supplement ${slash.previous.raw}/${slash.next.raw}`
    : undefined;
}
