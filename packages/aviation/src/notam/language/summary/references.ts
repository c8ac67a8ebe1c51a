import { type Clause, findToken } from '../clauses/clauses';
import { hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { isVerb } from './predicates';

const CITATION_WORDS = `TO OF AND PAGE PAGES PART ITEM ITEMS PARA PARAGRAPH SECTION TABLE BOOK VOL VOLUME CHART SUP SUPPLEMENT
  AMDT AMENDMENT NR NUMBER DATED DATE DT EFF EFFECTIVE WEF AD ENR MIL MILITARY FLIGHT THE`;

/** Whether `token` can be part of a citation such as `AIP GREECE PART 2 ENR 5.4 DATED 12 MAY 2026`. */
function isCitationPart(token: Token): boolean {
  if (token.shape !== 'word' || (token.role !== 'text' && token.role !== 'term')) return true;
  return (
    isOneOf(token, 'AIP AIRAC E MILAIP MAIP EAIP AIC GEN NOTAM') ||
    hasClass(token, WordClass.Month) ||
    (isOneOf(token, CITATION_WORDS) && (token.raw !== 'AD' || token.text === 'AD'))
  );
}

/** Whether `token` shows that a citation goes on. */
export function isCitationLabel(token: Token): boolean {
  return isOneOf(token, 'ENR GEN DATED REGARDING') && token.next.shape !== 'boundary';
}

/** Returns the first word after the citation that `reference` opens, or undefined when `clause` has no more. */
export function skipCitation(reference: Token, { end }: Clause): Token | undefined {
  return findToken(reference.next, end, (token) => !isCitationPart(token));
}

/** Returns the first word of the statement after the citation at `reference`, or `reference` when the two cannot be separated. */
export function skipLeadingCitation(reference: Token, clause: Clause): Token {
  const text = skipCitation(reference, clause);
  if (!text || text.previous.raw === '(') return reference;
  if (isOneOf(text.previous, ', :')) return text;
  if (text.text === text.raw && isOneOf(text.next, ', :')) return text.next.next;
  const isSubject = !hasClass(text, WordClass.Function) && !isVerb(text);
  return isSubject && !findToken(text, clause.end, isCitationLabel) ? text : reference;
}
