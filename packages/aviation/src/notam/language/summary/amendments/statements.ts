import { type Clause, findToken, skipListMarker } from '../../clauses/clauses';
import { isCanadianAerodromeLine } from '../../names/headings';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { CHANGE_PATTERN, joinSource, joinText, lowerInitial, OUTAGE_PATTERN } from './wording';

/** What a clause says, without its list marker, its citation and its reason. */
export interface Statement {
  first: Token;
  end: Token;
  source: string;
  isListItem: boolean;
}

const MAX_QUOTE_LENGTH = 150;
const MAX_CLAUSE_COUNT = 60;

const CITATION_PATTERN =
  /^\(?(?:REF|REFER|REFERENCE|SEE|BKNZ|(?:UK |MIL )?E?-?AIP|AIRAC|(?:[A-Z]{4} )?(?:AD|ENR|GEN)[ -]?\d|PAGES?)/;
/** An instruction to whoever keeps the publication. */
export const FILING_PATTERN =
  /^(?:(?:AMD|AMEND|MODIFY) (?:ENR SUP|EN ROUTE SUP|INTEGRATED|AUSTRALIAN|DEP AND|DESIGNATED AIRSPACE|AMDT|AIP\W*$)|ASECNA AIP|AIP ASECNA|(?:ALL )?OTHER DATA|OTHERS REMAIN|THE REST UNCHANGED|THE \w+ VERSION|THIS NOTAM)|^(?:HAND )?AMEND(?:MENT)?\W*$|^(?:AMEND|HAND AMEND|PLEASE|E?AIP).*ACCORDINGLY\W*$|^.{0,40}REFERS\W*$/;
/** Coordinates, tables and page numbers, which do not read as part of a sentence. */
const UNQUOTABLE_PATTERN =
  /\d{4}[\d.]*[NS](?:\b|\d)|\b[NS] ?\d{4}|\d{6}|\b(?:COLUMN|COL|ROW|PAGES?|ITEM|PARA|TABLE|DATED|AIP|SAYS?|DUE|REF|ACCORDINGLY)\b|\b(?:AD|ENR|GEN)[ -]?\d|\.\.|\?/;

const STATE_PATTERN =
  /\b(?:IS|ARE|WILL|SHALL|MUST|AVBL|AVAILABLE|AUTH\w*|ESTABLISHED|LTD|LIMITED|RESTRICTED|REQUIRED|REDUCED|DELETED|ADDED)\b/;
/** A quotation that opens in mid-instruction, or that announces a list. */
const FRAGMENT_PATTERN =
  /^\w+\n|^(?:TO|INSTEAD|COMPLETELY|NOT|WITHDRAWN|SUSPENDED|CHANGE TO|SHOULD|\d+ ?\()\b|\b(?<!AS )(?:FLW|FOLLOWING)\b|\bAS (?:FLW|FOLLOWS?)$/;

function hasPredicate(source: string): boolean {
  return CHANGE_PATTERN.test(source) || OUTAGE_PATTERN.test(source);
}

function findColon(first: Token, end: Token): Token | undefined {
  return findToken(
    first,
    end,
    ({ raw, previous }) => raw === ':' && !hasClass(previous, WordClass.Reference),
  );
}

/** Returns the token after an opening such as `AMEND PUBLICATIONS:`, `REF AIP AD 2.24:` or `DUE TO CRANE,`. */
function skipOpening(first: Token, end: Token): Token {
  if (first.raw === 'AMEND' && first.next.raw.startsWith('PUBLICATION'))
    return first.next.next.raw === ':' ? first.next.next.next : first.next.next;
  if (first.raw === 'DUE') {
    const separator = findToken(first, end, (token) => isOneOf(token, ', :'));
    return separator && !/\b(?:CHANGE OF|FLW|FOLLOWING)\b/.test(joinSource(first, separator))
      ? separator.next
      : first;
  }
  const source = joinSource(first, end);
  if (/^MODIFICATION (?:OF )?(?:\w+ )?AIP\b[^:]*:/.test(source)) return findColon(first, end)?.next ?? first;
  if (FILING_PATTERN.test(source)) return end;
  if (!CITATION_PATTERN.test(source)) return first;
  if (!hasPredicate(source) && !STATE_PATTERN.test(source)) return end;
  const colon = findColon(first, end);
  return colon && !hasPredicate(joinSource(first, colon)) ? colon.next : first;
}

/** Returns where a closing reason or citation starts. What follows a colon or an exception is no part of it. */
function findClosing(first: Token, end: Token): Token {
  const closing = findToken(first.next, end, (token) => isOneOf(token, 'DUE REF'));
  if (!closing) return end;
  const head = joinSource(first, closing);
  const tail = joinSource(closing, end);
  const continues =
    /\b(?:EXC|EXCEPT|UNLESS)\b|^DUE.*: ?./.test(tail) || (closing.raw === 'DUE' && CHANGE_PATTERN.test(tail));
  return continues || !(hasPredicate(head) || STATE_PATTERN.test(head)) ? end : closing;
}

function trimEnd(first: Token, end: Token): Token {
  let last = first;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.shape !== 'symbol' || isOneOf(token, `) ' " %`)) last = token;
  }
  return last.next;
}

export function toStatement(first: Token, end: Token, isListItem = false): Statement | undefined {
  const start = findToken(first, end, (token) => token.shape !== 'symbol' || isOneOf(token, `( ' "`));
  if (!start) return undefined;
  const trimmedEnd = trimEnd(start, end);
  return { first: start, end: trimmedEnd, source: joinSource(start, trimmedEnd), isListItem };
}

/** Whether a line after a closing reason or citation only extends it, with a height or more pages. */
function continuesRemark({ source, isListItem }: Statement): boolean {
  const hasOwnContent =
    hasPredicate(source) || STATE_PATTERN.test(source) || /\b(?:EXC|ONLY|FROM|RWY)|:/.test(source);
  return !isListItem && !hasOwnContent;
}

/** Lists the statements of a notice up to its French translation. */
export function listStatements(clauses: readonly Clause[]): Statement[] {
  const statements: Statement[] = [];
  let isInRemark = false;
  for (const clause of clauses.slice(0, MAX_CLAUSE_COUNT)) {
    if (clause.first.raw === 'FR' && clause.first.next.raw === ':') break;
    if (isCanadianAerodromeLine(clause)) continue;
    const start = skipListMarker(clause);
    const first = skipOpening(start, clause.end);
    const isEmpty = first === clause.end || first === BOUNDARY;
    const statement = isEmpty
      ? undefined
      : toStatement(first, findClosing(first, clause.end), start !== clause.first);
    if (!statement || (first.raw === 'DUE' && statements.length > 0)) {
      isInRemark = statements.length > 0 && isOneOf(start, 'DUE REF');
    } else if (!isInRemark || !continuesRemark(statement)) {
      statements.push(statement);
      isInRemark = false;
    }
  }
  return statements;
}

export function joinSources(statements: readonly Statement[]): string {
  return statements.map(({ source }) => source).join('\n');
}

/** Also true for a stray foreign word in text that was too short to be marked as foreign. */
function isForeign(token: Token): boolean {
  return (
    token.role === 'foreign' ||
    (hasClass(token, WordClass.Foreign) && token.role !== 'name' && token.role !== 'identifier')
  );
}

export function hasForeignText(statements: readonly Statement[]): boolean {
  return statements.some(({ first, end }) => findToken(first, end, isForeign));
}

/** Tells the reader of a composed summary that the notice itself is in another language. */
export function describeLanguage(statements: readonly Statement[]): string {
  return statements.slice(0, 2).some(({ first }) => first.role === 'foreign') ? ' (text not in English)' : '';
}

/** Returns undefined for a bare line break, which may be in the middle of a sentence. */
function getSeparator(previous: Statement, statement: Statement): string | undefined {
  const punctuation = previous.end.raw;
  if (punctuation === ':') return ': ';
  if (punctuation === ',' || /^(?:FROM|FM|INSTEAD|EXC|SFC|GND|DO NOT USE)/.test(statement.source))
    return ', ';
  if (statement.isListItem) return previous.isListItem || punctuation === '.' ? '; ' : ': ';
  return punctuation === '.' || (hasPredicate(previous.source) && hasPredicate(statement.source))
    ? '; '
    : undefined;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Joins all of `statements` on one line; undefined when they are too long or do not read as prose. */
export function joinStatements(
  statements: readonly Statement[],
  maxLength: number,
  lineSeparator?: string,
): string | undefined {
  let text = '';
  let previous: Statement | undefined;
  for (const statement of statements) {
    const part = joinText(statement.first, statement.end);
    const separator = previous ? (getSeparator(previous, statement) ?? lineSeparator) : '';
    if (separator === undefined) return undefined;
    text += separator + (previous ? lowerInitial(part, statement.first) : part);
    if (text.length > maxLength) return undefined;
    previous = statement;
  }
  const isBalanced = countMatches(text, /\(/g) === countMatches(text, /\)/g);
  return text &&
    isBalanced &&
    !text.includes(': -') &&
    countMatches(text, /: /g) <= 2 &&
    !hasForeignText(statements)
    ? text
    : undefined;
}

/** Returns the whole of a short notice in its author's words. Nothing is cut, so no condition can be lost. */
export function quoteStatements(statements: readonly Statement[]): string | undefined {
  const source = joinSources(statements);
  if (source.length > MAX_QUOTE_LENGTH || !(hasPredicate(source) || STATE_PATTERN.test(source)))
    return undefined;
  if (UNQUOTABLE_PATTERN.test(source) || FRAGMENT_PATTERN.test(source)) return undefined;
  const quote = joinStatements(statements, MAX_QUOTE_LENGTH)?.replace(/ as follows:/, ':');
  return quote?.replace(/^(?:read|add|delete)\b/i, (verb) => `correction: ${verb.toLowerCase()}`);
}

/** Returns an opening line that says what changes, such as `APCH FREQ MODIFIED:`. */
export function quoteHeadline([statement]: readonly Statement[]): string | undefined {
  if (!statement) return undefined;
  const end = findToken(
    statement.first,
    statement.end,
    ({ raw, next }) => raw === ':' || (raw === 'AS' && isOneOf(next, 'FLW FOLLOWS FOLLOW')),
  );
  const headline = end ? toStatement(statement.first, end) : statement;
  const isHeadline =
    headline &&
    /^(?!.*\b(?:FLW|FOLLOWING)\b)(?:\S+ \S.* (?:CHANGED|MODIFIED|AMENDED|AMD|UPDATED|REVISED)|(?:CHANGES?|MODIFICATION) (?:OF|TO) \S+ .*)$/.test(
      headline.source,
    );
  return isHeadline ? quoteStatements([headline]) : undefined;
}
