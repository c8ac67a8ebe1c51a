import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { startsReference } from './details';
import { isDenial, isPredicate, isVerb } from './predicates';

const PUBLICATIONS = 'AIP MILAIP MAIP EAIP ERSA FLIP CFS';
const SECTION_PATTERN = /^(?:AD|ENR|GEN)\d/;
const CITATION_WORDS = `TO OF AND PAGE PAGES PART ITEM ITEMS PARA PARAGRAPH SECTION TABLE BOOK VOL VOLUME CHART SUP SUPPLEMENT
  AMDT AMENDMENT NR NUMBER DATED DATE DT EFF EFFECTIVE WEF AD ENR MIL MILITARY FLIGHT THE`;
/** Verbs that a citation uses of the page itself. */
const CITATION_VERBS = 'AMD AMEND AMENDED AFFECTED';
const PREDICATE_ADVERBS = 'HEREBY COMPLETELY TEMPORARILY PERMANENTLY';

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

/** The start of `AD 2.14` or `ENR5`. */
function isSectionNumber({ shape, raw, text, next }: Token): boolean {
  return shape === 'code' ? SECTION_PATTERN.test(raw) : text === 'AD' && next.shape === 'number';
}

function startsCitation(token: Token): boolean {
  if (isSectionNumber(token)) return true;
  if (token.shape !== 'word') return false;
  const isNationalPublication = token.text === token.raw && isOneOf(token.next, PUBLICATIONS);
  return isNationalPublication || isOneOf(token, PUBLICATIONS) || startsReference(token);
}

/** Whether `token` makes a citation say something, unlike the `AMEND` of `AMEND AIP ACCORDINGLY`. */
function isStatementWord(token: Token): boolean {
  const { previous, next } = token;
  if (isOneOf(token, CITATION_VERBS)) return !isCitationPart(next) && next.raw !== 'ACCORDINGLY';
  if (token.raw === 'OPERATIONAL') return !isOneOf(next, 'HOURS HR HRS');
  if (token.raw === 'PUBLISHED' || token.raw === 'CHANGE')
    return isOneOf(next, 'WEF TO') && previous.raw !== '(';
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

/** Whether the tokens from `verb` up to `end` are a request such as `AMEND AIP ACCORDINGLY`. */
export function requestsAmendment(verb: Token, end: Token): boolean {
  const word = findToken(verb.next, end, (token) => !isCitationPart(token));
  return word?.raw === 'ACCORDINGLY' && (word.next === end || word.next.raw === '.');
}

/** Returns the first token after the numbers of `ITEM TWY: 4,5`. */
function skipItemNumbers(colon: Token): Token {
  return findToken(colon.next, BOUNDARY, ({ shape, raw }) => shape !== 'number' && raw !== ',') ?? colon;
}

/** Returns the first token after the citation parts that start at `first`, even if a title interrupts them. */
function findCitationEnd(first: Token, end: Token): Token | undefined {
  let depth = 0;
  const text = findToken(first, end, (token) => {
    if (isOneOf(token, '( )')) depth += token.raw === '(' ? 1 : -1;
    return depth === 0 && !isCitationPart(token);
  });
  const stop =
    text &&
    findToken(text, end, (token) => isOneOf(token, ', :') || isPredicate(token) || isSectionNumber(token));
  const continues = stop && (stop.raw === ',' ? isOneOf(stop.next, 'PAGE ITEM PARA') : isSectionNumber(stop));
  return continues ? findCitationEnd(stop, end) : text;
}

/** Returns the first of the names between the last number of a citation and `text`: `REF SUP 4/26, BAKOL VOR U/S`. */
function findSubjectStart(reference: Token, text: Token): Token | undefined {
  for (let token = text.previous; token.offset > reference.offset; token = token.previous) {
    if (token.raw !== ',' || !hasDigits(token.previous)) continue;
    const { next } = token;
    const isName =
      next.shape === 'word' &&
      next.next.raw !== '-' &&
      !isOneOf(next, CITATION_WORDS) &&
      !startsCitation(next);
    return isName && !findToken(next, text, isCitationLabel) ? next : undefined;
  }
  return undefined;
}

/** Returns the first word of the statement after the citation at `reference`, or `reference` when they are one sentence. */
export function skipLeadingCitation(reference: Token, end: Token): Token {
  const text = findCitationEnd(reference.next, end);
  if (!text) return reference;
  const subject = findSubjectStart(reference, text);
  if (subject && subject !== text) return subject;
  // The citation is the subject of `REF SUP 4/26, IS EXTENDED` and `REF SUP 4/26 HEREBY CNL`.
  if ((isVerb(text) || isOneOf(text, 'HR HOURS')) && !isOneOf(text.previous, ', :')) return reference.next;
  if (isOneOf(text, PREDICATE_ADVERBS) || hasClass(text, WordClass.Auxiliary)) return reference.next;
  if (isOneOf(text.previous, ', :')) return text;
  if (text.previous.raw === 'ITEM' && text.next.raw === ':') return skipItemNumbers(text.next);
  if (isOneOf(text.previous.previous, ', :') && text.previous.shape === 'word') return text.previous;
  const colon = findToken(text, end, (token) => token.raw === ':' || isPredicate(token));
  if (colon?.raw === ':' && colon.next !== end) return colon.next;
  if (text.text === text.raw && text.next.raw === ',') return text.next.next;
  return hasClass(text, WordClass.Function) || findToken(text, end, isCitationLabel) ? reference : text;
}

/** Returns the title in a citation that heads the lines under it: `REF AIP AD 2.8 USE OF STANDS:`. */
export function findCitedHeading(reference: Token, end: Token): Token | undefined {
  if (end.previous.raw !== ':' || !startsReference(reference)) return undefined;
  const title = skipLeadingCitation(reference, end);
  const isPhrase = title.next.shape === 'word' && title.next.next.shape === 'word';
  return isPhrase && title.offset > reference.next.offset && title.offset < end.previous.offset
    ? title
    : undefined;
}

/** Returns "AIP supplement 12/26" when the text from `first` up to `end` cites one. */
export function findCitedSupplement(first: Token, end: Token): string | undefined {
  const label = findToken(first, end, (token) => isOneOf(token, 'SUP SUPPLEMENT'));
  const slash = label && findToken(label, end, ({ raw }) => raw === '/');
  return slash?.next.shape === 'number'
    ? `AIP supplement ${slash.previous.raw}/${slash.next.raw}`
    : undefined;
}
