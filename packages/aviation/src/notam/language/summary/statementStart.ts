import { type Clause, containsWord, findToken, skipListMarker } from '../clauses/clauses';
import { isCanadianAerodromeLine } from '../names/headings';
import { isFaaKeyword } from '../names/names';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../tokens';
import { WordClass } from '../lexicon/wordClasses';
import { startsDetail, startsGeometry } from './details';
import { startsSchedule } from './lists';
import { hasVerb, isPredicate, isVerb } from './predicates';
import { isCitationLabel, skipCitation } from './references';

const MIN_STATEMENT_WORD_COUNT = 3;

/** `NJ..`, `ROUTE ZDC ZNY.`, `CNS4 ALEXANDRIA` and `THIS NOTAM REPLACES` only say how a notice is filed. */
export function isFilingLine({ first, end }: Clause): boolean {
  if (isCanadianAerodromeLine({ first, end }) || (first.raw === 'THIS' && first.next.raw === 'NOTAM'))
    return true;
  if (end.previous.raw === '..' || (first.previous.raw === '..' && isOneOf(first, 'ROUTE AIRSPACE')))
    return true;
  if (
    isOneOf(first, 'DUPLICATE QUOTE') ||
    first.next.next.next.raw === 'QUERY' ||
    (first.raw === 'ENGLISH' && first.next.raw === 'TEXT') ||
    (first.raw === 'NOTAM' && first.next.raw === 'TEXT')
  )
    return true;
  const keyword = first.role === 'identifier' ? first.next : first;
  return keyword.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(keyword.next.raw);
}

/** Returns the first token after the colon of a citation and the numbers of `ITEM TWY: 4,5`. */
function skipItemNumbers(colon: Token): Token {
  let token = colon.next;
  const hasItemNumbers = colon.previous.previous.raw === 'ITEM';
  while (token.raw === '-' || (hasItemNumbers && (token.shape === 'number' || token.raw === ',')))
    token = token.next;
  return token;
}

/** Returns the statement after the colon or comma of `REF AIP AD 2.14: ...`; a few words there only extend the reference. */
function findTextAfterReference(reference: Token, clause: Clause): Token | undefined {
  const { end } = clause;
  const colon = findToken(reference, end, (token) => token.raw === ':' && token.previous !== reference);
  if (!colon) {
    const comma = findToken(reference, end, ({ raw, next }) => raw === ',' && next.shape === 'word');
    const citesAip = isOneOf(reference.next, 'AIP AIRAC AD ENR SUP');
    // A phase is identified only by the supplement that defines it.
    if (comma?.next.raw === 'PHASE') return reference.next;
    if (citesAip && comma && !hasClass(comma.next, WordClass.Auxiliary) && hasVerb(comma, end))
      return comma.next;
    const text = skipCitation(reference, clause);
    if (text?.raw === 'HEREBY') return reference.next;
    const isSubject =
      text &&
      !hasClass(text, WordClass.Function | WordClass.Correction) &&
      !isVerb(text) &&
      text.previous.raw !== '(';
    return isSubject && hasVerb(text.next, end) && !findToken(text, end, isCitationLabel) ? text : undefined;
  }
  let wordCount = 0;
  const hasStatement = findToken(
    colon,
    end,
    ({ lexeme }) => lexeme.form === 'word' && ++wordCount >= MIN_STATEMENT_WORD_COUNT,
  );
  return hasStatement && skipItemNumbers(colon);
}

/** Returns the statement that follows the reason at `due`, as in `DUE TO WIP, STAND 4 CLSD`. */
function findTextAfterReason(due: Token, { end }: Clause): Token | undefined {
  if (!hasVerb(due, end)) return undefined;
  const separator = findToken(
    due,
    end,
    ({ raw, next }) =>
      (raw === ',' && hasVerb(next, end)) ||
      (raw === 'REASONS' && next.raw !== ',') ||
      (raw !== 'TO' && next.raw === 'THE' && isOneOf(next.next, 'FLW FOLLOWING')),
  );
  // After a colon, a comma only separates the items of a list.
  if (separator && containsWord(due, ':', separator)) return undefined;
  const isSubject =
    separator && separator.next.lexeme.form !== 'literal' && !isOneOf(separator.next, 'AND OR');
  return isSubject ? separator.next : due;
}

/** Whether the line at `start` only gives a position, a time or a level. */
function isDataLine(start: Token, end: Token): boolean {
  if (start.role === 'coordinate') return true;
  if (startsSchedule(start)) return end !== BOUNDARY && !findToken(start, end, isPredicate);
  if (hasClass(start, WordClass.Geometry)) return startsDetail(start) && startsGeometry(start);
  if (start.shape === 'code') return isOneOf(start.next, 'AMSL AGL');
  return isOneOf(start, 'GND SFC AREA') && isOneOf(start.next, '- :');
}

/** The `JFK` of `JFK RWY 04L CLSD`. */
export function isFaaLocation(token: Token): boolean {
  const { role, previous, next, raw } = token;
  return role === 'identifier' && previous === BOUNDARY && raw.length === 3 && isFaaKeyword(next);
}

function isWord({ shape }: Token): boolean {
  return shape === 'word';
}

/** Returns where the statement of `clause` starts, after a marker, citation or reason; undefined when it has none. */
export function findStatementStart(clause: Clause): Token | undefined {
  const { first, end } = clause;
  let start = skipListMarker(clause);
  while (isOneOf(start, '( - * . :') && start.next !== end) start = start.next;
  if (isOneOf(start, 'SUBJECT SUBJ') && start.next.raw === ':' && start.next.next !== end)
    start = start.next.next;
  if (isFaaLocation(start) || start.raw === 'QXXXX') start = start.next;
  if (isDataLine(start, end) || !findToken(first, end, isWord) || isFilingLine(clause)) return undefined;
  if (isOneOf(start, 'RMK DATED REGARDING AND') && end !== BOUNDARY) return undefined;
  if (hasClass(start, WordClass.Reference) && startsDetail(start))
    return findTextAfterReference(start, clause);
  return start.raw === 'DUE' ? findTextAfterReason(start, clause) : start;
}
