import { findToken } from '../../clauses/clauses';
import { uncapitalize } from '../excerpt';
import { INLINE_CITATION_PATTERN } from './citations';
import { hasForeignText, hasPredicate, joinSources, type Statement } from './statements';
import { joinText, OUTAGE_PATTERN } from './wording';

const MAX_QUOTE_LENGTH = 210;
/** An opening takes a further statement only while it stays within this length. */
const PREFERRED_OPENING_LENGTH = 140;
export const MORE_TEXT = ' (more in the text)';
const MAX_OPENING_STATEMENT_COUNT = 8;

/** Coordinates, rows of numbers and page numbers, which do not read as part of a sentence. */
const UNQUOTABLE_PATTERN =
  /\d{4}[\d.]*[NS](?:\b|\d)|\b[NS] ?\d{4}|\d{6}|\d \d+ \d+ \d|\b(?:CAT [DM]\w*\(H\)|(?:PAGES?|PARA) (?:NR |[A-Z]+[ -]?)?\d)|\b(?:COLUMN|COL|LINE|ROW) \d|,,|\b(?:DATED|ACCORDINGLY|WWW|HTTPS?)\b|\b(?:AD|ENR|GEN)[ -]?\d|\.\.|\?|\/ \/|--/;
/** A quotation that opens in mid-instruction. */
const FRAGMENT_PATTERN = /^(?:INSTEAD|COMPLETELY|NOT|WITHDRAWN|SUSPENDED|SHOULD|AND|OF|BY|IS|ARE)\b|^\d* ?\(/;
/** The end of a statement that announces more. */
const INTRODUCTION_PATTERN = /\b(?:FLW|FOLLOWING|FOLLOWS?|READS?|SAYS?|ADD|DELETE|REPLACE|INSTEAD OF)\)?$/;
/** Superseded text without the text that replaces it. */
const OLD_TEXT_PATTERN = /IT SAYS(?![^]*\b(?:SAY|READ|BE)\b)|^(?![^]*\bREAD\b)[^]*(?:^|\n|: ?)INSTEAD OF/;
const OPEN_WORD_PATTERN = /\b(?:AND|OR|OF|TO|BTN|BETWEEN|WITH|FOR|THE|BY|FROM|FM|AT|ON|IN|VIA|AS|IS|ARE|BE)$/;
/** An exception or a band of levels, which qualifies the statement before it even after a full stop. */
const QUALIFIER_PATTERN = /^EXC|^FROM (?:SFC|GND|FL ?\d|\d+ ?(?:FT|M)\b)/;
const CONTINUATION_PATTERN = /^(?:FROM|FM|INSTEAD|EXC|SFC|GND|DO NOT USE|AND|OR|WHEN|IF|UNLESS|ONLY)\b/;

function isTableRow({ first, end }: Statement): boolean {
  return findToken(first.next, end, ({ gap }) => gap.includes('|')) !== undefined;
}

function endsInOpenWord({ source, end }: Statement): boolean {
  return end.raw !== '.' && OPEN_WORD_PATTERN.test(source);
}

/** Whether the opening line `first` is the heading of `second`, as opposed to the first of two rows. */
function isHeading(first: Statement, second: Statement): boolean {
  if (first.isListItem || first.source.includes(':') || first.first.raw === second.first.raw) return false;
  const isBareSubject = !hasPredicate(first.source) && !/\d{3}/.test(first.source) && first.end.raw !== '.';
  return isBareSubject || / AMD$/.test(first.source) || (second.isListItem && first.end.raw !== '.');
}

function getSeparator(previous: Statement, statement: Statement, isAfterFirst: boolean): string {
  const punctuation = previous.end.raw;
  if (punctuation === ':' || INTRODUCTION_PATTERN.test(previous.source)) return ': ';
  if (/^RWY [\dLRC/]+$/.test(previous.source) && !statement.source.startsWith('RWY')) return ': ';
  if (QUALIFIER_PATTERN.test(statement.source)) return ', ';
  if (endsInOpenWord(previous)) return ' ';
  if (punctuation !== '.' && CONTINUATION_PATTERN.test(statement.source)) return ', ';
  if (isAfterFirst && isHeading(previous, statement)) return ': ';
  return punctuation === ',' ? ', ' : '; ';
}

function isBalanced(text: string): boolean {
  return text.split('(').length === text.split(')').length && text.split("''").length % 2 === 1;
}

/** Joins all of `statements` on one line; undefined when they exceed `maxLength` or do not read as prose. */
export function joinStatements(
  statements: readonly Statement[],
  maxLength = MAX_QUOTE_LENGTH,
): string | undefined {
  let text = '';
  let previous: Statement | undefined;
  for (const statement of statements) {
    if (statement.source.length > maxLength || UNQUOTABLE_PATTERN.test(statement.source)) return undefined;
    const part = joinText(statement.first, statement.end)
      .replace(INLINE_CITATION_PATTERN, '')
      .replace(/^[ ,]+/, '');
    text += previous
      ? getSeparator(previous, statement, previous === statements[0]) + uncapitalize(part, statement.first)
      : part;
    if (text.length > maxLength || isTableRow(statement)) return undefined;
    previous = statement;
  }
  if (!text || !isBalanced(text) || hasForeignText(statements)) return undefined;
  return text.replace(/,? as follows?:/g, ':').replace(/: - ?/g, ': ');
}

function endsInIntroduction(statements: readonly Statement[]): boolean {
  const last = statements[statements.length - 1];
  return !last || last.end.raw === ':' || INTRODUCTION_PATTERN.test(last.source) || endsInOpenWord(last);
}

/** Returns the whole of a short notice in its author's words. Nothing is cut, so no condition can be lost. */
export function quoteStatements(statements: readonly Statement[]): string | undefined {
  const quote = joinStatements(statements);
  if (!quote || FRAGMENT_PATTERN.test(joinSources(statements)) || endsInIntroduction(statements))
    return undefined;
  // The list that `FLW` announces is in the quotation.
  return quote.includes(' ')
    ? quote.replace(/^(?:the )?follow(?:ing)? (?=[^:]*:|ATS route)/i, '')
    : undefined;
}

/** Whether a quotation can stop before the statement at `index`. */
function canStopBefore(statements: readonly Statement[], index: number): boolean {
  const next = statements[index];
  if (!next || (CONTINUATION_PATTERN.test(next.source) && !next.source.startsWith('INSTEAD'))) return false;
  const last = statements[index - 1];
  return !!last && (last.end.raw === '.' || last.isListItem || next.isListItem || hasPredicate(last.source));
}

/** Whether the last line of `source` states a fact of its own, and announces no list. */
function endsInFact(source: string): boolean {
  const line = source.slice(source.lastIndexOf('\n') + 1);
  if (/\b(?:FLW|FOLLOWING|UNCHANGED)\b/.test(line)) return false;
  return hasPredicate(line) || (hasPredicate(source) && /\d{3}/.test(line));
}

/** Quotes the first statements of a long notice, and says that more follows. `isEnough` judges their source text. */
export function quoteOpening(statements: readonly Statement[], isEnough = endsInFact): string | undefined {
  let opening: string | undefined;
  for (let count = 1; count < statements.length && count <= MAX_OPENING_STATEMENT_COUNT; count++) {
    if (!canStopBefore(statements, count)) continue;
    const quoted = statements.slice(0, count);
    const source = joinSources(quoted);
    const quote = isEnough(source) && !OLD_TEXT_PATTERN.test(source) && quoteStatements(quoted);
    // Two words such as "SID changed" name neither the procedure nor the change.
    if (!quote || quote.split(' ').length <= 2) continue;
    const isHeadline =
      count === 1 &&
      !OUTAGE_PATTERN.test(joinSources(statements)) &&
      / (?:amended|changed|modified)$/.test(quote);
    if (opening?.endsWith(')') && quote.length > PREFERRED_OPENING_LENGTH) break;
    const exceptions = /^(?:EXC|UNLESS)/.test(statements[count]?.source ?? '') ? ' (with exceptions)' : '';
    opening = quote + (exceptions || (isHeadline ? '' : MORE_TEXT));
  }
  return opening;
}
