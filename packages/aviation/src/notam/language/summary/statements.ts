import { type Clause, findToken, skipListMarker } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { uncapitalize } from './excerpt';
import { refersToList, startsSchedule } from './lists';
import { isBoundaryWord, isPosition } from './positions';
import { hasVerb, isDenial, isPredicate } from './predicates';
import { findStatementStart } from './statementStart';
import { joinWords, listWords, type Word } from './words';

const MAX_STATEMENT_COUNT = 10;
/** A longer line that ends with a full stop is a sentence of its own, even without a verb. */
const MAX_TITLE_LENGTH = 55;
/** Words that cannot end a statement, so that the next line continues it. */
const OPEN_WORDS =
  'AND OR WI WITHIN OF TO BTN BETWEEN THROUGH THRU WITH FOR THE BY FROM FM VIA CTC CONTACT ARE IS BE';
const DISTANCE_LABELS = 'TORA TODA ASDA LDA';
/** A stray mark, or the label of omitted coordinates. */
const NO_CONTENT_PATTERN = /^(?:coordinates|position)?\W*$/i;
const PARAGRAPH_NUMBER_PATTERN = /^\d(?:\.\d+)*$/;
/** A line made only of words that any notice could start with. */
const VAGUE_PATTERN =
  /^(?:(?:hand|by|AIP will be amended|amendments?|amend|changes?|to|read|na[vw](?:igation(?:al)?)? warning|all concerned|publications?|notes|the|following|caution|advised|attention|airmen|notice|note|new|add(?: in)?|modify|in|additional|should be|correction|(?:page|item) \S+(?!\S))[ :-]*)+$/i;

/** A sentence, a heading or a list item as a summary shows it. */
export interface Statement {
  text: string;
  words: readonly Word[];
  first: Token;
  end: Token;
  hasPredicate: boolean;
  /** Whether a list marker precedes it. */
  isItem: boolean;
  /** False for a table row and for another language. */
  isQuotable: boolean;
}

export interface StatementList {
  statements: Statement[];
  /** False when the notice has more than `MAX_STATEMENT_COUNT` statements. */
  isComplete: boolean;
}

/** Whether the sentence that stops before `next` goes on in it. */
function continuesIn(next: Clause): boolean {
  const { first } = next;
  const last = first.previous;
  const start = skipListMarker(next);
  if (isPosition(start) || start.role === 'link') return last.raw !== '.' || isBoundaryWord(last.previous);
  if (start !== first || hasClass(first, WordClass.Reference)) return false;
  if (last.raw === ',') return first.next.raw !== ':';
  if (isOneOf(last, '. : ;')) return false;
  const isVerbPhrase = hasClass(first, WordClass.Auxiliary) && !hasDigits(first.next);
  return isVerbPhrase || isOneOf(first, 'AND OR (') || isOneOf(last, OPEN_WORDS);
}

/** `TORA TODA` or `RWY TORA`. */
function startsDistanceHeader(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw !== 'TORA' && raw !== 'TODA' && raw !== 'ASDA' && raw !== 'LDA') return false;
  return isOneOf(next, DISTANCE_LABELS) || (previous.raw === 'RWY' && !hasDigits(next));
}

function isQuotable(first: Token, end: Token): boolean {
  let hasTableCell = false;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    if (token.role === 'foreign') return false;
    if (token.gap === ' | ' || (token.role === 'term' && startsDistanceHeader(token))) hasTableCell = true;
  }
  return !hasTableCell || startsSchedule(first) || hasVerb(first, end);
}

/** Returns the index of the `ENGLISH TEXT:` line of a bilingual notice, or 0. */
function findEnglishIndex(clauses: readonly Clause[]): number {
  const index = clauses.findIndex(
    ({ first }) => first.raw === 'ENGLISH' && isOneOf(first.next, 'TEXT VERSION :'),
  );
  return Math.max(0, index);
}

/** A Canadian notice repeats its text in French, and an Italian one in Italian. */
function startsTranslation({ raw, next }: Token): boolean {
  return (raw === 'FR' && next.raw === ':') || raw === 'TESTO';
}

/** Reads the statements of the English text in `clauses`, without citations, contacts and boilerplate. */
export function readStatements(clauses: readonly Clause[]): StatementList {
  const statements: Statement[] = [];
  let isAfterOmission = false;
  for (let index = findEnglishIndex(clauses); index < clauses.length; index++) {
    const clause = clauses[index];
    if (!clause || (statements.length > 0 && startsTranslation(clause.first))) break;
    const first = findStatementStart(clause, statements.length === 0);
    // A line without a predicate under an omitted one is the rest of that citation or contact.
    const isRest: boolean = isAfterOmission && statements.length > 0 && clause.first.previous.raw !== '.';
    isAfterOmission = !first || (isRest && !findToken(first, clause.end, isPredicate));
    if (!first || isAfterOmission) continue;
    if (statements.length === MAX_STATEMENT_COUNT) return { statements, isComplete: false };
    let { end } = clause;
    for (let next = clauses[index + 1]; next && continuesIn(next); next = clauses[++index + 1])
      end = next.end;
    const words = listWords(first, end);
    const text = joinWords(words);
    const isPreamble =
      statements.length === 0 &&
      end !== BOUNDARY &&
      ((first.raw === 'AND' && !hasVerb(first, end)) || VAGUE_PATTERN.test(text));
    const isParagraphNumber = end.previous.raw === '.' && PARAGRAPH_NUMBER_PATTERN.test(text);
    if (isPreamble || isParagraphNumber || NO_CONTENT_PATTERN.test(text)) continue;
    statements.push({
      text,
      words,
      first: words[0]?.token ?? first,
      end,
      hasPredicate: words.some(({ token }) => isPredicate(token)),
      isItem: skipListMarker(clause) !== clause.first,
      isQuotable: isQuotable(first, end),
    });
  }
  return { statements, isComplete: true };
}

/** Whether `statement` points to the lines under it. */
export function isIntroduction({ text, first, end }: Statement): boolean {
  if (end === BOUNDARY) return false;
  const last = end.previous;
  return (
    last.raw === ':' ||
    refersToList(text) ||
    / as follows?$/.test(text) ||
    (last.raw !== '.' && startsSchedule(end) && !startsSchedule(first) && !/\d:\d\d/.test(text))
  );
}

export function isHeading({ text, end, hasPredicate }: Statement): boolean {
  return (
    !hasPredicate && !text.includes(':') && (end.previous.raw !== '.' || text.length <= MAX_TITLE_LENGTH)
  );
}

function getSeparator(statement: Statement, next: Statement, isFirst: boolean): string {
  const last = statement.end.previous;
  if (!statement.hasPredicate && isDenial(next.first) && last.raw !== ':') return ' ';
  if (last.raw === ':' || (last.raw !== '.' && isIntroduction(statement) && !statement.text.includes(': ')))
    return ': ';
  if (last.raw === ',' || next.first.raw === 'DUE' || hasClass(next.first, WordClass.Exception)) return ', ';
  if (statement.first.raw === 'DUE' && isFirst && !hasVerb(statement.first, statement.end)) return ', ';
  return isFirst && isHeading(statement) && (next.hasPredicate || next.isItem || /hours/.test(statement.text))
    ? ': '
    : '; ';
}

/** Joins `statements` into one line. */
export function joinStatements(statements: readonly Statement[]): string {
  let text = '';
  statements.forEach((statement, index) => {
    const previous = statements[index - 1];
    text += previous
      ? getSeparator(previous, statement, index === 1) + uncapitalize(statement.text, statement.first)
      : statement.text;
  });
  return text;
}
