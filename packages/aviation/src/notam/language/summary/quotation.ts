import { type Clause, findToken, skipListMarker } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { findAside } from './asides';
import { startsDetail } from './details';
import { uncapitalize } from './excerpt';
import { readPositionRun } from './positions';
import { skipLeadingCitation } from './references';
import { isBareCitation, isOmissible } from './remarks';
import { isFaaLocation, isFilingLine } from './statementStart';

export const MAX_QUOTATION_LENGTH = 200;
const MAX_STATEMENT_COUNT = 7;
/** Words that cannot end a statement, so that the next line continues it. */
const OPEN_WORDS =
  'AND OR OF TO BTN BETWEEN THROUGH THRU WITH FOR THE BY FROM FM AT ON IN WI WITHIN ARE IS BE';
const TRAILING_MARKS_PATTERN = /[\s.,;:-]+$/;

interface Quotation {
  text: string;
  /** The last token of `text` that is no punctuation mark. */
  lastWord: Token;
  /** The punctuation that is written only if a word follows it. */
  pendingMarks: string;
  /** The source offset up to which the tokens are covered. */
  offset: number;
}

/** Returns the first token of `clause` after its list marker, citation and remark label. */
function findQuotationStart(clause: Clause): Token | undefined {
  if (isFilingLine(clause)) return undefined;
  let start = skipListMarker(clause);
  if (isFaaLocation(start) || start.raw === 'QXXXX') start = start.next;
  if (isOneOf(start, 'RMK RMKS REMARK REMARKS NOTE') && isOneOf(start.next, ': /')) start = start.next.next;
  if (start === clause.end || isOmissible(start, clause.end)) return undefined;
  return isOneOf(start, 'REF REFER REFERENCE') && startsDetail(start)
    ? skipLeadingCitation(start, clause)
    : start;
}

function getStatementSeparator({ lastWord, pendingMarks }: Quotation): string {
  if (pendingMarks.includes(':')) return ': ';
  if (pendingMarks === ',') return ', ';
  return pendingMarks === '' && isOneOf(lastWord, OPEN_WORDS) ? ' ' : '; ';
}

function appendWord(quotation: Quotation, token: Token, text: string, isInitial: boolean): void {
  if (quotation.text === '') quotation.text = text;
  else if (isInitial) quotation.text += getStatementSeparator(quotation) + uncapitalize(text, token);
  else quotation.text += quotation.pendingMarks + token.gap + text;
  quotation.pendingMarks = '';
  quotation.lastWord = token;
}

function startsTrailingCitation(token: Token, end: Token): boolean {
  const isOpening = hasClass(token, WordClass.Reference) && token.previous.raw !== '(' && startsDetail(token);
  return isOpening && isBareCitation(token, end);
}

/** Appends the tokens from `start` up to but excluding `end`, without coordinates and redundant parentheses. */
function appendStatement(quotation: Quotation, start: Token, end: Token): void {
  let isInitial = true;
  for (
    let token = start;
    token !== BOUNDARY && (end === BOUNDARY || token.offset < end.offset);
    token = token.next
  ) {
    if (token.offset <= quotation.offset) continue;
    if (startsTrailingCitation(token, end)) return;
    const aside = token.raw === '(' ? findAside(token, end) : undefined;
    const isSentenceEnded = quotation.pendingMarks.includes('.');
    const run = readPositionRun(token, isSentenceEnded ? BOUNDARY : quotation.lastWord);
    if (aside?.isRedundant) {
      token = aside.closing;
    } else if (run) {
      if (run.replacement) quotation.text += ` ${run.replacement}`;
      if (run.replacement || !isSentenceEnded) quotation.pendingMarks = '';
      token = quotation.lastWord = run.last;
    } else if (token.shape === 'symbol' && '.,;:-'.includes(token.raw.charAt(0))) {
      if (!isInitial && !quotation.pendingMarks) quotation.pendingMarks = token.gap + token.text;
    } else if (token.text !== '' || token.gap !== '') {
      appendWord(quotation, token, token.text, isInitial);
      isInitial = false;
    }
    quotation.offset = token.offset;
  }
}

function isUnquotable({ role, raw }: Token): boolean {
  return role === 'foreign' || raw === 'TORA';
}

/**
 * Quotes all statements of `clauses`, joined with "; ", without citations, contacts and boilerplate. Coordinates are
 * omitted or become "a given position". Returns undefined rather than cut the text: when it exceeds `maxLength`, is a
 * table, is not in English or has no statement.
 */
export function quoteNotice(
  clauses: readonly Clause[],
  maxLength = MAX_QUOTATION_LENGTH,
): string | undefined {
  const quotation: Quotation = { text: '', lastWord: BOUNDARY, pendingMarks: '', offset: -1 };
  let statementCount = 0;
  for (const clause of clauses) {
    // A Canadian notice repeats its text in French.
    if (clause.first.raw === 'FR' && clause.first.next.raw === ':') break;
    const start = findQuotationStart(clause);
    if (!start) continue;
    if (findToken(start, clause.end, isUnquotable)) return undefined;
    const previousLength = quotation.text.length;
    appendStatement(quotation, start, clause.end);
    if (quotation.text.length > previousLength) statementCount++;
    if (quotation.text.length > maxLength || statementCount > MAX_STATEMENT_COUNT) return undefined;
  }
  const text = quotation.text.replace(TRAILING_MARKS_PATTERN, '');
  return text.includes(' ') ? text : undefined;
}
