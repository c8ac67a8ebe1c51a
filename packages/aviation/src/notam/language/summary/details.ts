import { findToken } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { isDenial, isVerb } from './predicates';

const REFERENCE_COMPOUNDS = 'CODE POINT TEMPERATURE TEMP DATUM HEIGHT HGT PATH SYSTEM ACFT';
export const TELEPHONE_LABELS = 'TEL TELEPHONE PHONE FAX EMAIL MAIL POC MOBILE TFN TLF';
const CONDITION_WORDS = 'ONLY IF WHEN WHILE SUBJ SUBJECT PPR PN PRIOR BUT OUTSIDE DURING DRG';
const MAX_REASON_LENGTH = 70;

/** Tells `REF AIP AD 2.2` from `REFERENCE CODE` and `SEE AND AVOID`. */
export function startsReference(token: Token): boolean {
  const { previous, next } = token;
  if (!hasClass(token, WordClass.Reference) || !isOneOf(token, 'REF REFER REFERENCE SEE')) return false;
  if (token.raw === 'SEE') return next.raw !== 'AND' && previous.raw !== 'TO';
  if (isOneOf(next, REFERENCE_COMPOUNDS)) return false;
  return (
    token.gap === '\n' ||
    (!hasClass(previous, WordClass.Function | WordClass.Determiner) && previous.raw !== 'THEY')
  );
}

/** Whether `token` starts a telephone number, its label or an address. */
export function isContactDetail(token: Token): boolean {
  const { raw, next } = token;
  if (token.shape === 'number')
    return (
      raw.length === 3 &&
      next.raw === '-' &&
      next.next.raw.length === 3 &&
      next.next.next.raw === '-' &&
      next.next.next.next.raw.length === 4
    );
  if (raw === '+') return !token.isAttached && next.shape === 'number' && next.next.shape === 'number';
  return (
    token.role === 'link' ||
    (token.shape === 'word' && next.shape !== 'word' && isOneOf(token, TELEPHONE_LABELS))
  );
}

/** Whether `token` starts an exception or a condition. */
export function isCondition(token: Token): boolean {
  return hasClass(token, WordClass.Exception) || isOneOf(token, CONDITION_WORDS);
}

export function isLimit(token: Token): boolean {
  return isDenial(token) || isCondition(token) || isOneOf(token, 'SHALL MUST');
}

/** Whether the tokens from `due` up to `end` give a reason and nothing else, unlike `DUE WIP, USE TWY B`. */
export function isBareReason(due: Token, end: Token): boolean {
  const addsFact = (token: Token): boolean =>
    token.offset - due.offset > MAX_REASON_LENGTH ||
    token.role === 'time' ||
    isCondition(token) ||
    isDenial(token) ||
    isOneOf(token, 'ALTN ALTERNATE ALTERNATIVE') ||
    hasClass(token, WordClass.Locator) ||
    (isVerb(token) && token.raw !== 'PROGRESS' && token.previous.raw !== 'TO') ||
    (isOneOf(token, ', : ; -') && token.next !== end && !hasClass(token.next, WordClass.Reference));
  return !findToken(due, end, addsFact);
}
