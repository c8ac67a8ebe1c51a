import { WordClass } from '../lexicon/wordClasses';
import { hasClass, isOneOf } from '../tokens';
import type { Excerpt } from './excerpt';
import { isHeading, isIntroduction, joinExcerpts } from './joining';
import { appendDetailsSuffix, closeIntroduction, refersToList, startsSchedule } from './lists';
import { isDenial } from './predicates';
import { MAX_OPENING_LENGTH, MAX_QUOTATION_LENGTH, MIN_INFORMATIVE_LENGTH, quoteOpening } from './quotation';
import { isMainVerb, shortenStatement } from './shortening';
import type { Statement, StatementList } from './statements';
import { DETAILS_SUFFIX } from './suffixes';
import { joinWords } from './words';

/** A sentence that cannot be shortened is still better than a composed line up to this length. */
const MAX_UNCUT_LENGTH = 330;
/** A sentence without a verb describes something from this length on. */
const MIN_DESCRIPTION_LENGTH = 70;
/** An introduction that reports an event, whose list only gives the data. */
const EVENT_PATTERN =
  /installed|established|commissioned|into operation|in use|changed|modified|defined area/;
/** A shorter event, such as "RFFS changed", says too little without its first items. */
const MIN_EVENT_LENGTH = 30;
/** Two common words name a topic; a heading with fewer is only the name of a place. */
const TOPIC_PATTERN = / [a-z]{3,} [a-z]{2,}|^\w+ (?!aerodrome|airport|runway \d)[a-z]{3,}/;
const OPEN_ENDING_PATTERN =
  / (?:with|to|for|of|by|from|between|than|except|are|is|be|says?|contact|including|now|adhere|comply|under|waypoints)(?: at certain times)?$/;

/** An instruction to edit a publication, which says nothing without the new text. */
const EDIT_PATTERN = /\b(?:add|insert|amend|read|item|paragraph)\b/i;

/** The opening statements of a notice as one line that stands alone. */
export interface Lead {
  text: string;
  /** The number of statements that the text covers; absent when the text already says that it omits something. */
  statementCount?: number;
}

/** Whether a summary can end with `statement`. */
export function isSentence(statement: Statement): boolean {
  const isDescription =
    !isHeading(statement) &&
    statement.end.previous.raw === '.' &&
    statement.text.length > MIN_DESCRIPTION_LENGTH;
  return (statement.hasPredicate || isDescription) && !isIntroduction(statement) && !isSubordinate(statement);
}

/** A reason or a condition on a line of its own needs the line under it. */
function isSubordinate({ first, end, words }: Statement): boolean {
  const hasMainClause = words.some(
    ({ token }) =>
      token.raw === ',' || hasClass(token, WordClass.Auxiliary | WordClass.Outage | WordClass.Closed),
  );
  return isOneOf(first, 'DUE IF WHEN WHENEVER FOR DURING DRG') && end.previous.raw !== '.' && !hasMainClause;
}

/** Quotes the headings and the sentence at `index`, which is shortened if it must be. */
function quoteSentence(statements: readonly Statement[], index: number): Lead | undefined {
  const headings = statements.slice(0, index);
  const sentence = statements[index];
  if (!sentence) return undefined;
  const headingLength = joinExcerpts(headings).length;
  const text =
    shortenStatement(sentence, MAX_OPENING_LENGTH - headingLength) ??
    shortenStatement(sentence, MAX_UNCUT_LENGTH - headingLength);
  return text
    ? { text: joinExcerpts([...headings, { ...sentence, text }]), statementCount: index + 1 }
    : undefined;
}

/** Quotes at least `minCount` statements of a list that is too long to quote whole. */
function quoteFirstItems(statements: readonly Statement[], minCount: number): Lead | undefined {
  const isWhole = (excerpt: Excerpt): boolean => !isIntroduction(excerpt) && excerpt.text.includes(' ');
  // A later position row opens the data of another item.
  const canStopAfter = (excerpt: Excerpt, index: number): boolean =>
    isWhole(excerpt) && (index + 1 === minCount || (index >= minCount && !statements[index]?.isPositionRow));
  const text = quoteOpening(statements, canStopAfter);
  return text ? { text } : undefined;
}

/** Returns the predicate on the line after the `items` of `THE FLW SECTIONS: 6.2, 6.3, ARE NOT IN EFFECT`, or ''. */
function quoteListPredicate(introduction: Statement, items: readonly Statement[]): string {
  if (!refersToList(introduction.text) || introduction.words.some(isMainVerb)) return '';
  const words = items.find((item) => item.hasPredicate || item.end.previous.raw === '.')?.words ?? [];
  const index = words.findIndex(isMainVerb);
  const verb = words[index]?.token;
  const startsLine = verb && verb.lineBreakCount > 0 && isOneOf(verb, 'IS ARE WILL');
  return startsLine && index > 0 && verb.previous.raw === ',' ? ` ${joinWords(words.slice(index))}` : '';
}

/** Rewords the introduction at `index` so that it stands without its list. */
function closeLead(statements: readonly Statement[], index: number): Lead | undefined {
  const introduction = statements[index];
  if (!introduction || (!introduction.hasPredicate && !TOPIC_PATTERN.test(introduction.text)))
    return undefined;
  const line = joinExcerpts(statements.slice(0, index + 1));
  const text =
    closeIntroduction(line, introduction.first, introduction.end) +
    quoteListPredicate(introduction, statements.slice(index + 1));
  if (text.length > MAX_OPENING_LENGTH || !text.includes(' ') || OPEN_ENDING_PATTERN.test(text))
    return undefined;
  return { text: appendDetailsSuffix(text) };
}

/** Whether the introduction at `index` states the fact of a notice, so that the first items of its list add little. */
function isSelfContained(statements: readonly Statement[], index: number, items: Lead): boolean {
  const introduction = statements[index];
  if (!introduction?.hasPredicate || introduction.end.previous.raw !== ':') return false;
  const { words, text } = introduction;
  if (words.some(({ token }) => isDenial(token)) || EDIT_PATTERN.test(text)) return false;
  if (introduction.first.raw === 'DUE' && !text.includes(',')) return false;
  const quotesSentence = statements
    .slice(index + 1)
    .some(
      (item) =>
        item.words.some(isMainVerb) && !isIntroduction(item) && items.text.includes(item.text.slice(1)),
    );
  return !quotesSentence || items.text.length > MAX_QUOTATION_LENGTH;
}

function quoteLead(statements: readonly Statement[]): Lead | undefined {
  const index = statements.findIndex(
    (statement) => !statement.isQuotable || isSentence(statement) || isIntroduction(statement),
  );
  const statement = statements[index];
  // The old wording of a correction must not pass for the new one.
  if (statements.slice(0, index + 1).some(({ first }) => isOneOf(first, 'WHERE INSTEAD'))) return undefined;
  if (!statement)
    return statements.length === 1 ? quoteSentence(statements, 0) : quoteFirstItems(statements, 2);
  if (!statement.isQuotable) return quoteFirstItems(statements, 2) ?? closeLead(statements, index - 1);
  if (isSentence(statement)) {
    const isFirstItem = index > 0 && statement.isItem;
    return (
      (isFirstItem ? quoteFirstItems(statements, index + 1) : undefined) ??
      quoteSentence(statements, index) ??
      quoteFirstItems(statements, 2)
    );
  }
  const body = statements[index + 1];
  if (body && startsSchedule(body.first))
    return (
      (statement.hasPredicate ? closeLead(statements, index) : undefined) ??
      quoteFirstItems(statements, index + 2)
    );
  const isProse = body?.isQuotable && isSentence(body) && !body.isItem && body.end.previous.raw === '.';
  if (isProse && !statement.hasPredicate) return quoteSentence(statements, index + 1);
  const items = quoteFirstItems(statements, index + 2);
  const closed = closeLead(statements, index);
  if (!items || !closed) return items ?? closed;
  // The first items can pass for the whole list.
  const minLength = EVENT_PATTERN.test(closed.text) ? MIN_EVENT_LENGTH : MIN_INFORMATIVE_LENGTH;
  const isInformative = closed.text.length >= minLength + DETAILS_SUFFIX.length;
  return isInformative && isSelfContained(statements, index, items) ? closed : items;
}

/** Reads the opening of a notice that is too long to quote whole; undefined when no opening can stand alone. */
export function readLead({ statements }: StatementList): Lead | undefined {
  const [title] = statements;
  const isTitle =
    title?.isQuotable &&
    statements.length > 1 &&
    title.text.length < MIN_DESCRIPTION_LENGTH &&
    !/\d:\d\d|says/.test(title.text);
  return quoteLead(statements) ?? (isTitle ? closeLead(statements, 0) : undefined);
}
