import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isTelephoneNumber } from './details';
import { hasVerb, isDenial, isVerb } from './predicates';

const TELEPHONE_LABELS = 'TEL TELEPHONE PHONE FAX EMAIL MAIL POC MOBILE TFN TLF';
const PUBLICATIONS = 'AIP MILAIP MAIP EAIP ERSA FLIP CFS';
/** A request to update a publication, the trailer of a national series or a file number. */
const BOILERPLATE_PATTERN =
  /^(?:(?:amend|amd|modify) (?:accordingly|publications?|(?:\S+ )?(?:e?aip|ersa|en.?route|dap|dah))|(?:this|the) notam (?:replaces|cancels|supersedes|is issued|will be)|(?:for )?(?:further|more|additional) (?:info|details)|for info|latest publications|end part|[a-z]{2,4}-?[\d/-]{3,}\w*\.?$|created:|source:)/i;
const MAX_BOILERPLATE_TOKEN_COUNT = 8;

export function isContactDetail(token: Token): boolean {
  if (token.shape === 'number') return isTelephoneNumber(token);
  if (token.raw === '+') return !token.isAttached && token.next.shape === 'number';
  return token.role === 'link' || (isOneOf(token, TELEPHONE_LABELS) && token.next.shape !== 'word');
}

function isLimit(token: Token): boolean {
  return (
    isDenial(token) || hasClass(token, WordClass.Exception) || isOneOf(token, 'ONLY PPR PN PRIOR SHALL MUST')
  );
}

function matchesBoilerplate(start: Token, end: Token): boolean {
  let text = '';
  let count = 0;
  findToken(start, end, (token) => {
    text += (token.isAttached || !text ? '' : ' ') + token.text;
    return ++count >= MAX_BOILERPLATE_TOKEN_COUNT;
  });
  return BOILERPLATE_PATTERN.test(text);
}

/** Whether the tokens from `start` up to `end` only cite, as `AIP AD 2.14 REFERS` and `SEE CHART 2` do. */
export function isBareCitation(start: Token, end: Token): boolean {
  const namesPublication = [start, start.next].some((token) => isOneOf(token, PUBLICATIONS));
  const isSection = /^(?:AD|ENR|GEN)\d/.test(start.raw);
  if (!namesPublication && !isSection && !isOneOf(start, 'REF REFER SEE')) return false;
  return !findToken(start, end, (token) => isVerb(token) && !isOneOf(token, 'AMD AMEND AMENDED AFFECTED'));
}

/** Whether a quotation can omit the tokens from `start` up to `end`: a bare citation, a contact or boilerplate. */
export function isOmissible(start: Token, end: Token): boolean {
  if (findToken(start, end, isLimit)) return false;
  if (isBareCitation(start, end) || matchesBoilerplate(start, end)) return true;
  const contact = findToken(start, end, isContactDetail);
  return (
    contact !== undefined && (isOneOf(start, 'FOR CTC CONTACT INFO INFORMATION') || !hasVerb(start, contact))
  );
}
