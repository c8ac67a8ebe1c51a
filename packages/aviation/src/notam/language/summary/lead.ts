import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { isPosition, startsGeometry } from './details';
import { type Excerpt, MAX_SUMMARY_LENGTH, readExcerpt, uncapitalize } from './excerpt';
import { isSelfContained, MAX_LEAD_LENGTH, VAGUE_PATTERN } from './leadText';
import {
  closeIntroduction,
  isRemark,
  joinItems,
  refersToList,
  removeListPointer,
  replaceFollowing,
  startsSchedule,
} from './lists';
import { isDenial } from './predicates';
import { findStatementStart } from './statementStart';

export const MAX_LEAD_CLAUSES = 6;
const MAX_HEADING_LENGTH = 70;
/** A longer line that ends with a full stop is a sentence of its own, even without a verb. */
const MAX_TITLE_LENGTH = 32;
const MAX_LIST_LENGTH = 150;
const MAX_UNMARKED_ITEM_COUNT = 2;
const OPEN_WORDS = 'WITH TO FOR OF BY FROM FM BTN BETWEEN THAN EXC EXCEPT ARE IS BE';
const CHANGE_END_PATTERN = /(?:changed|amended|revised|modified|updated)$/;
const AREA_WORDS = 'WI WITHIN RADIUS BOUNDED CIRCLE';

/** The opening of a notice, reworded to stand alone. */
export interface Lead {
  text: string;
  first: Token;
  /** The first token that the text does not cover. */
  cut: Token;
  hasPredicate: boolean;
  /** The index of the first clause that the text does not touch. */
  nextIndex: number;
}

interface Statement extends Lead, Excerpt {
  end: Token;
}

/** Whether the line that ends before `end` stops in the middle of a phrase. */
function isUnfinished(end: Token, next: Clause): boolean {
  const last = end.previous;
  if (skipListMarker(next) !== end || isPosition(end) || isRemark(next)) return false;
  if (last.shape !== 'symbol' && isOneOf(end, 'AND OR')) return true;
  if (last.raw === ',') return end.next.raw !== ':';
  return isOneOf(last, 'AND OR OF TO BTN BETWEEN THROUGH THRU WITH FOR THE CTC CONTACT ARE IS BE');
}

function isForeign({ role }: Token): boolean {
  return role === 'foreign';
}

/** Reads the statement of the clause at `index`, with the lines that finish it. */
function readStatement(clauses: readonly Clause[], index: number): Statement | undefined {
  const clause = clauses[index];
  const first = clause && findStatementStart(clause);
  if (!first) return undefined;
  let { end } = clause;
  let nextIndex = index + 1;
  for (let next = clauses[nextIndex]; next && isUnfinished(end, next); next = clauses[++nextIndex])
    end = next.end;
  const { text, cut, hasPredicate, isBroken } = readExcerpt(first, end, MAX_LEAD_LENGTH);
  return { text, first, cut, hasPredicate, nextIndex, isBroken, end };
}

/** Lists the clauses from `index` up to the first remark. */
function listBody(clauses: readonly Clause[], index: number): readonly Clause[] {
  const remarkIndex = clauses.findIndex((clause, clauseIndex) => clauseIndex >= index && isRemark(clause));
  return clauses.slice(index, remarkIndex < 0 ? undefined : remarkIndex);
}

/** Whether `statement` points to the lines under it. */
function isIntroduction({ text, end, cut }: Statement): boolean {
  if (end === BOUNDARY) return false;
  if (refersToList(text)) return true;
  if (end.previous.raw === ':') return cut === end || cut.raw === 'DUE';
  return isOneOf(end.previous, 'FLW FOLLOWS FOLLOW') || (end.previous.raw !== '.' && startsSchedule(end));
}

/** Returns the last word of `PROVIDED WITH:`, whose object is the list under it. */
function findOpenPreposition({ end }: Statement): Token | undefined {
  const word = end.previous.previous;
  return end.previous.raw === ':' && isOneOf(word, OPEN_WORDS) ? word : undefined;
}

function getSeparator(heading: Statement): string {
  const preposition = heading.cut === heading.end ? findOpenPreposition(heading) : undefined;
  if (preposition) return ` ${preposition.text}:`;
  if (heading.text.endsWith('available') && containsWord(heading.first, 'FLW FOLLOWS', heading.end))
    return ' as follows:';
  return isDenial(heading.end) && !heading.hasPredicate ? '' : ':';
}

/** Joins `heading` to all the lines under it, when they fit. */
function joinBody(heading: Statement, body: readonly Clause[]): Lead | undefined {
  // A long reason may have swallowed the first item.
  if (heading.end.previous.raw !== ':' && heading.end.offset - heading.cut.offset > MAX_TITLE_LENGTH)
    return undefined;
  const items = joinItems(body, MAX_LIST_LENGTH - heading.text.length);
  if (!items) return undefined;
  const text = `${removeListPointer(heading.text)}${getSeparator(heading)} ${items}`;
  const cut = body[body.length - 1]?.end ?? BOUNDARY;
  const nextIndex = heading.nextIndex + body.length;
  return isSelfContained(text)
    ? { text, first: heading.first, cut, hasPredicate: true, nextIndex }
    : undefined;
}

/** Joins a heading such as `ROMA CTR.` to the sentence under it, unless that is one item of a list. */
function joinSentence(heading: Statement, clauses: readonly Clause[]): Lead | undefined {
  const clause = clauses[heading.nextIndex];
  if (!clause || heading.text.length > MAX_HEADING_LENGTH || heading.cut !== heading.end) return undefined;
  if (skipListMarker(clause) !== clause.first || startsSchedule(clause.first)) return undefined;
  const statement = readStatement(clauses, heading.nextIndex);
  const sentence = statement?.hasPredicate ? finishStatement(statement, clauses) : undefined;
  if (!sentence) return undefined;
  const isTitle = heading.end.previous.raw !== '.' || heading.text.length <= MAX_TITLE_LENGTH;
  const text = `${heading.text}${isTitle ? ':' : ';'} ${uncapitalize(sentence.text, sentence.first)}`;
  return text.length <= MAX_LEAD_LENGTH ? { ...sentence, text, first: heading.first } : undefined;
}

/** An outage whose geometry is left out would otherwise seem to apply everywhere. */
function describeArea({ text, first, cut, end }: Statement): string {
  if (cut === end || !startsGeometry(cut) || !findToken(first, cut, isDenial)) return '';
  return containsWord(first, AREA_WORDS, cut.next) && !/area|\(with/.test(text) ? ' in a defined area' : '';
}

function finishIntroduction(statement: Statement, clauses: readonly Clause[]): Lead | undefined {
  const { first, end, nextIndex, hasPredicate } = statement;
  const body = listBody(clauses, nextIndex);
  if (body.length === 0 && !refersToList(statement.text)) return statement;
  const lead = joinBody(statement, body) ?? (hasPredicate ? undefined : joinSentence(statement, clauses));
  if (lead) return lead;
  const lacksObject =
    findOpenPreposition(statement) && !isPosition(end) && !CHANGE_END_PATTERN.test(statement.text);
  if (lacksObject) return undefined;
  return { ...statement, text: closeIntroduction(statement.text, first, end) };
}

/** Whether a line without a predicate that starts at `first` can only be part of a sentence. */
function startsModifier(first: Token): boolean {
  return (
    hasClass(first, WordClass.Locator) || first.shape === 'number' || isOneOf(first, 'FOR FLW FOLLOWING')
  );
}

/** Completes `statement` with the lines that it needs; undefined when it still cannot stand alone. */
function finishStatement(statement: Statement, clauses: readonly Clause[]): Lead | undefined {
  const { first, cut, nextIndex } = statement;
  if (statement.isBroken || findToken(first, cut, isForeign)) return undefined;
  let lead: Lead | undefined = statement;
  if (isIntroduction(statement)) {
    lead = finishIntroduction(statement, clauses);
  } else if (statement.hasPredicate) {
    if (cut !== statement.end && refersToList(statement.text))
      statement.text = replaceFollowing(statement.text);
    statement.text += describeArea(statement);
  } else if (nextIndex < clauses.length && cut === statement.end) {
    const body = listBody(clauses, nextIndex);
    const list = body.length <= MAX_UNMARKED_ITEM_COUNT ? joinBody(statement, body) : undefined;
    lead = list ?? joinSentence(statement, clauses) ?? statement;
  }
  const isFragment = !lead?.hasPredicate && cut !== BOUNDARY && startsModifier(first);
  return lead && !isFragment && isSelfContained(lead.text) ? lead : undefined;
}

/** Returns the index of the `ENGLISH TEXT:` line of a bilingual notice, or 0. */
function findEnglishIndex(clauses: readonly Clause[]): number {
  const index = clauses.findIndex(
    ({ first }) => first.raw === 'ENGLISH' && isOneOf(first.next, 'TEXT VERSION :'),
  );
  return Math.max(0, index);
}

/** Whether the clause at `index` needs the skipped line above it: an old wording, or an item under a long citation. */
function dependsOnSkippedLine(clauses: readonly Clause[], index: number): boolean {
  const previous = clauses[index - 1];
  const clause = clauses[index];
  if (!previous || !clause) return false;
  if (previous.first.raw === 'WHERE' || hasClass(previous.first, WordClass.Correction)) return true;
  const isItem = clause.first.previous.raw === ':' && skipListMarker(clause) !== clause.first;
  return isItem && clause.first.offset - previous.first.offset > MAX_HEADING_LENGTH;
}

/** Reads the first statement of a notice; undefined when it cannot stand alone. */
export function readLead(clauses: readonly Clause[]): Lead | undefined {
  const firstIndex = findEnglishIndex(clauses);
  for (let index = firstIndex; index < firstIndex + MAX_LEAD_CLAUSES; index++) {
    const clause = clauses[index];
    if (!clause || clause.first.role === 'foreign') return undefined;
    const statement = readStatement(clauses, index);
    if (!statement || (statement.end !== BOUNDARY && VAGUE_PATTERN.test(statement.text))) continue;
    return dependsOnSkippedLine(clauses, index) ? undefined : finishStatement(statement, clauses);
  }
  return undefined;
}

/** Reads the clause at `index` as a sentence of its own; undefined when it depends on other lines. */
export function readSentence(clauses: readonly Clause[], index: number): Lead | undefined {
  const statement = readStatement(clauses, index);
  return statement?.hasPredicate && !isIntroduction(statement)
    ? finishStatement(statement, clauses)
    : undefined;
}

/** Returns the first sentence when it is too long for a lead but otherwise stands alone. */
export function findLongSentence(clauses: readonly Clause[]): string | undefined {
  const [clause] = clauses;
  const first = clause && findStatementStart(clause);
  if (!first || clause.end.previous.raw === ':') return undefined;
  const { text, hasPredicate, isBroken } = readExcerpt(first, clause.end, MAX_SUMMARY_LENGTH);
  const isWhole = hasPredicate && !isBroken && text.length > MAX_LEAD_LENGTH && !refersToList(text);
  return isWhole && isSelfContained(text, MAX_SUMMARY_LENGTH) ? text : undefined;
}

/** Returns the first statement of a notice, or undefined when none can stand alone. */
export function findLead(clauses: readonly Clause[]): string | undefined {
  const text = readLead(clauses)?.text;
  return text?.includes(' ') ? text : undefined;
}
