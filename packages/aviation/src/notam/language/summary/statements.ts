import { type Clause, findToken, skipListMarker } from '../clauses/clauses';
import { WordClass } from '../lexicon/wordClasses';
import { startsTranslation } from '../names/foreignText';
import { BOUNDARY, hasClass, hasDigits, isOneOf, type Token } from '../tokens';
import { isCondition } from './details';
import type { Excerpt } from './excerpt';
import { OPEN_WORDS } from './joining';
import { appendSchedule, splitLeadingSchedule } from './leadingSchedule';
import { closeAreaIntroduction, startsSchedule } from './lists';
import { absorbPositionRow } from './positionRows';
import { isBoundaryWord, isPosition } from './positions';
import { hasVerb, isPredicate } from './predicates';
import { startsDisclaimer } from './remarks';
import { findStatementStart } from './statementStart';
import type { Word } from './wordList';
import { joinWords, listWords } from './words';

const MAX_STATEMENT_COUNT = 10;
const DISTANCE_LABELS = 'TORA TODA ASDA LDA';
/** A stray mark, or the label of an omitted position or address. */
const NO_CONTENT_PATTERN =
  /^(?:(?:coordinates|position|location|latitude|longitude|geographic situation|please refer to|dupe)\W*)*\W*$/i;
const AREA_LABEL_PATTERN = /^(?:area|zone|sector|polygon)(?: \w{1,2})?$/i;
const PARAGRAPH_NUMBER_PATTERN = /^\d(?:\.\d+)*$/;
/** A line made only of words that any notice could start with. */
const VAGUE_PATTERN =
  /^(?:(?:hand|by|AIP will be amended|amendments?|amend|changes?|to|read|na[vw](?:igation(?:al)?)? warning|US DOD procedural NOTAM|all concerned|publications?|notes|the|following|caution|advised|attention|airmen|notice|note|new|add(?: in)?|modify|in|additional|should be|correction|(?:page|item) \S+(?!\S))[ :-]*)+$/i;

export interface Statement extends Excerpt {
  words: readonly Word[];
  /** Whether the text lists the names of omitted coordinates. */
  isPositionRow?: boolean;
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
  if (last.raw === 'ACC' && first.raw === 'SECTOR') return true;
  const isVerbPhrase = hasClass(first, WordClass.Auxiliary) && !hasDigits(first.next);
  return (
    isVerbPhrase || isOneOf(first, 'AND OR (') || isOneOf(last, OPEN_WORDS) || isOneOf(last, 'CTC CONTACT')
  );
}

/** `TORA TODA` or `RWY TORA`. */
function startsDistanceHeader(token: Token): boolean {
  const { raw, previous, next } = token;
  if (raw !== 'TORA' && raw !== 'TODA' && raw !== 'ASDA' && raw !== 'LDA') return false;
  return (
    isOneOf(next, DISTANCE_LABELS) ||
    (previous.raw === 'RWY' && (!hasDigits(next) || next.lineBreakCount > 0))
  );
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

/** The full stops of `AD 2. EDDX-4` and `EFF. 11 MAY` are part of a citation. */
function endsSentence({ raw, previous }: Token): boolean {
  if (raw !== '.' || previous.raw === 'EFF') return false;
  return previous.raw !== 'AD2' && !(previous.raw === '2' && previous.previous.raw === 'AD');
}

function addsFact(first: Token, end: Token): boolean {
  return (
    startsSchedule(first) ||
    first.raw === 'CHANGE' ||
    findToken(first, end, (token) => isPredicate(token) || isCondition(token)) !== undefined
  );
}

function listStatements(clauses: readonly Clause[]): StatementList {
  const statements: Statement[] = [];
  let isAfterOmission = false;
  for (let index = findEnglishIndex(clauses); index < clauses.length; index++) {
    const clause = clauses[index];
    if (!clause || (statements.length > 0 && (startsTranslation(clause) || startsDisclaimer(clause)))) break;
    const first = findStatementStart(clause, statements.length === 0);
    // A line without a fact under an omitted one is the rest of that citation or contact.
    const isRest: boolean = isAfterOmission && statements.length > 0 && !endsSentence(clause.first.previous);
    isAfterOmission = !first || (isRest && !addsFact(first, clause.end));
    if (!first || isAfterOmission) continue;
    if (statements.length === MAX_STATEMENT_COUNT) return { statements, isComplete: false };
    let { end } = clause;
    for (let next = clauses[index + 1]; next && continuesIn(next); next = clauses[++index + 1])
      end = next.end;
    const words = listWords(first, end);
    const text = joinWords(words);
    const isPreamble = statements.length === 0 && end !== BOUNDARY && VAGUE_PATTERN.test(text);
    const isParagraphNumber = end.previous.raw === '.' && PARAGRAPH_NUMBER_PATTERN.test(text);
    if (isPreamble || isParagraphNumber || NO_CONTENT_PATTERN.test(text)) continue;
    const previous = AREA_LABEL_PATTERN.test(text) ? statements[statements.length - 1] : undefined;
    if (previous && findToken(first, end, isPosition)) {
      // `AREA 1` says nothing without its coordinates, so the statement before it stands for both.
      previous.text = closeAreaIntroduction(previous.text);
      previous.end = end;
      continue;
    }
    const statement: Statement = {
      text,
      words,
      first: words[0]?.token ?? first,
      end,
      hasPredicate: words.some(({ token }) => isPredicate(token)),
      isItem: skipListMarker(clause) !== clause.first,
      isQuotable: isQuotable(first, end),
    };
    if (!absorbPositionRow(statements, statement)) statements.push(statement);
  }
  return { statements, isComplete: true };
}

/** Reads the statements of the English text in `clauses`, without citations, contacts and boilerplate. */
export function readStatements(clauses: readonly Clause[]): StatementList {
  const schedule = splitLeadingSchedule(clauses);
  const list = listStatements(schedule?.clauses ?? clauses);
  const [first] = list.statements;
  if (schedule && first) list.statements[0] = appendSchedule(first, schedule.text);
  return list;
}
