import { findToken } from '../../clauses/clauses';
import { isOneOf } from '../../tokens';
import { type Excerpt, uncapitalize } from '../excerpt';
import { announcesText, CONTINUATION_WORDS, joinExcerpts, OPEN_WORDS } from '../joining';
import { MAX_OPENING_LENGTH, quoteExcerpts, quoteOpening } from '../quotation';
import { hasBalancedParentheses, joinText } from '../wording';
import { removeInlineCitations } from './citations';
import { hasForeignText, hasPredicate, joinSources, type Statement } from './statements';

const MAX_QUOTE_LENGTH = 210;

/** Coordinates, rows of numbers, page numbers, addresses and stray marks. Few top-level alternatives keep the search fast. */
const UNQUOTABLE_PATTERN = new RegExp(
  [
    String.raw`\d(?:\d{3}[\d.]*[NS](?:\b|\d)|\d{5}| \d+ \d+ \d|DEG\d+')`,
    String.raw`\b(?=[A-Z])(?:[NS] ?\d{4}|CAT [DM]\w*\(H\)|(?:PAGES?|PARA) (?:NR |[A-Z]+[ -]?)?\d|(?:COLUMN|COL|LINE|ROW) \d|(?:DATED|ACCORDINGLY|WWW|HTTPS?)\b|(?:AD|ENR:?|GEN:?)[ -]?\d)`,
    String.raw`(?=[,.?/@(-])(?:,,|\.\.|[?@]|\(AT\)\w|/ /|--)`,
  ].join('|'),
);
/** A quotation that opens in mid-instruction. */
const FRAGMENT_PATTERN = /^(?:INSTEAD|COMPLETELY|NOT|WITHDRAWN|SUSPENDED|SHOULD|AND|OF|BY|IS|ARE)\b|^\d* ?\(/;
/** Superseded text without the text that replaces it. */
const OLD_TEXT_PATTERN =
  /(?:IT SAYS|PUBLISHED AS)(?![^]*\b(?:SAY|READ|(?:SHOULD|MUST) BE)\b)|^(?![^]*\bREAD\b)[^]*(?:^|\n|: ?)INSTEAD OF/;
const POINT_LABEL_PATTERN = /(?:non-)?compulsory reporting point (?=[A-Z]{3})/g;
const LIST_REFERENCE_PATTERN = /\b(?:FLW|FOLLOWING|UNCHANGED)\b/;
const REPLACEMENT_PATTERN =
  /(^|[:;] |,? )whe(?:re|n) it says:? ([^;]{1,80}?)[,;:]? (?:it )?(?:must|should|shall) (?:say|read|be):? /gi;

function rewordReplacement(_: string, separator: string, oldText: string): string {
  return `${/^,? $/.test(separator) ? ': ' : separator}${oldText.startsWith("'") ? oldText : `"${oldText}"`} changed to `;
}

function isBalanced(text: string): boolean {
  return hasBalancedParentheses(text) && text.split("''").length % 2 === 1;
}

function isQuotable(statement: Statement): boolean {
  const isTableRow = findToken(statement.first.next, statement.end, ({ gap }) => gap === ' | ');
  return !isTableRow && !hasForeignText([statement]) && !UNQUOTABLE_PATTERN.test(statement.source);
}

function toExcerpt({ first, end, source, isListItem }: Statement): Excerpt {
  const text = removeInlineCitations(joinText(first, end)).replace(/^[ ,]+/, '');
  return {
    text: source.includes('SEGMENT') ? text.replace(POINT_LABEL_PATTERN, '') : text,
    first,
    end: isOneOf(end, '. : ,') ? end.next : end,
    hasPredicate: hasPredicate(source),
    isItem: isListItem,
    isQuotable: true,
  };
}

/** Converts the first statements while they are quotable and their source fits `maxLength`, as plain text is longer. */
function listExcerpts(statements: readonly Statement[], maxLength: number): Excerpt[] {
  let length = 0;
  const count = statements.findIndex(
    (statement) => (length += statement.source.length) > maxLength || !isQuotable(statement),
  );
  return (count < 0 ? statements : statements.slice(0, count)).map(toExcerpt);
}

/** Removes the words that announce a list which is in `quote`; undefined when it has an open bracket or quotation mark. */
function tidyQuote(quote: string | undefined): string | undefined {
  if (!quote || !isBalanced(quote)) return undefined;
  const text = quote.includes(':')
    ? quote
        .replace(/,? as follows?:/g, ':')
        .replace(/: - ?/g, ': ')
        .replace(': is ', ' is ')
    : quote;
  const reworded = text.includes('it says') ? text.replace(REPLACEMENT_PATTERN, rewordReplacement) : text;
  return reworded.replace(/^(?:the )?follow(?:ing)? (?=[^:]*:|ATS route)/i, '');
}

function isUnfinished(excerpt: Excerpt): boolean {
  const last = excerpt.end.previous;
  return last.raw === ':' || announcesText(excerpt) || isOneOf(last, OPEN_WORDS);
}

/** Quotes a heading or the name of an item, which can announce text that is not quoted. */
export function quoteHeading(
  statements: readonly Statement[],
  maxLength = MAX_QUOTE_LENGTH,
): string | undefined {
  const text = statements.every(isQuotable) ? joinExcerpts(statements.map(toExcerpt)) : '';
  return text.length <= maxLength ? tidyQuote(text) : undefined;
}

/** Returns the whole of a short amendment in its author's words. Nothing is cut, so no condition can be lost. */
export function quoteAmendment(statements: readonly Statement[]): string | undefined {
  if (statements.reduce((length, { source }) => length + source.length, 0) > MAX_QUOTE_LENGTH)
    return undefined;
  const excerpts = listExcerpts(statements, MAX_QUOTE_LENGTH);
  const last = excerpts[statements.length - 1];
  if (!last || isUnfinished(last) || FRAGMENT_PATTERN.test(statements[0]?.source ?? '')) return undefined;
  return tidyQuote(quoteExcerpts(excerpts, MAX_QUOTE_LENGTH));
}

/** Whether `next` starts a new statement, as opposed to the rest of `excerpt`. */
function startsNewStatement(next: Statement, excerpt: Excerpt): boolean {
  if (next.first.raw !== 'INSTEAD' && isOneOf(next.first, CONTINUATION_WORDS)) return false;
  if (isUnfinished(excerpt) || isOneOf(next.first, 'EXC EXCEPT WHEN IF')) return false;
  return excerpt.end.previous.raw === '.' || excerpt.isItem || next.isListItem || excerpt.hasPredicate;
}

/** Whether the last line of `source` states a fact of its own, and announces no list. */
function endsInFact(source: string): boolean {
  const line = source.slice(source.lastIndexOf('\n') + 1);
  if (LIST_REFERENCE_PATTERN.test(line)) return false;
  return hasPredicate(line) || (/\d{3}/.test(line) && hasPredicate(source));
}

/** Quotes the first statements of a long amendment. `isEnough` judges their source text. */
export function quoteAmendmentOpening(
  statements: readonly Statement[],
  isEnough = endsInFact,
): string | undefined {
  if (FRAGMENT_PATTERN.test(statements[0]?.source ?? '')) return undefined;
  const excerpts = listExcerpts(statements.slice(0, -1), MAX_OPENING_LENGTH);
  const opening = quoteOpening(excerpts, (excerpt, index) => {
    const next = statements[index + 1];
    if (!next || !startsNewStatement(next, excerpt)) return false;
    const source = joinSources(statements.slice(0, index + 1));
    // Two words such as "SID changed" name neither the procedure nor the change.
    const hasEnoughWords = index > 0 || excerpt.text.split(' ').length > 2;
    return hasEnoughWords && isEnough(source) && !OLD_TEXT_PATTERN.test(source) && isBalanced(source);
  });
  return tidyQuote(opening);
}

export function prefixQuote(label: string, quote: string, [statement]: readonly Statement[]): string {
  return `${label}: ${statement ? uncapitalize(quote, statement.first) : quote}`;
}

/** Quotes `statements`, or their opening, after `label` and a colon. */
export function quoteUnderLabel(label: string, statements: readonly Statement[]): string | undefined {
  const quote = quoteAmendment(statements) ?? quoteAmendmentOpening(statements);
  return quote && prefixQuote(label, quote, statements);
}
