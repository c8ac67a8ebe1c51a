import { type Clause, findToken, skipListMarker } from '../../clauses/clauses';
import { findListMarkerEnd } from '../../clauses/listMarkers';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { uncapitalize } from '../excerpt';
import type { SummarySource } from '../types';
import { type Fact, findFacts } from './facts';
import { KINDS_BY_Q_SUBJECT } from './keywords';

/** The parts of an airspace notice from which its summary is composed. */
export interface AirspaceNotice {
  /** The first token of the opening statement, after any citation and heading. */
  start: Token;
  /** The token after the opening statement. */
  end: Token;
  clauses: readonly Clause[];
  facts: readonly Fact[];
  /** The kind of area that the Q code names, if any. */
  codedKind: string | undefined;
  /** The subject and the condition letters of the Q code, or empty strings. */
  qSubject: string;
  qCondition: string;
  isForeign: boolean;
}

const MAX_PREAMBLE_CLAUSE_COUNT = 2;
const TIME_LENGTH = 4;
const MIN_FOREIGN_WORD_COUNT = 2;
const HEADING_WORDS = 'NAVIGATION NAWIGATION NAVIGATIONAL NAV WARNING WRNG TO ALL CONCERNED CONCERNS';
/** The FAA opens with the centre or the state: `ZMA AIRSPACE`, `AK AIRSPACE`, `ZMA W168`. */
const FAA_CENTRE_PATTERN = /^Z[A-Z]{2}$/;

/** Skips the days and times that some offices put before the text, as in `MAY 11 1200-2359`. */
function skipSchedule(first: Token): Token {
  const isSchedulePart = (token: Token): boolean =>
    token.shape === 'number' ||
    isOneOf(token, ', - SR SS') ||
    hasClass(token, WordClass.Month | WordClass.Weekday);
  const end = findToken(first, BOUNDARY, (token) => !isSchedulePart(token));
  return end?.previous.raw.length === TIME_LENGTH && end.previous.previous.raw === '-' ? end : first;
}

function skipHeading(first: Token): Token {
  let token = first;
  if (isOneOf(first, 'NAVIGATION NAWIGATION NAVIGATIONAL NAV') && isOneOf(first.next, 'WARNING WRNG')) {
    while (token.shape === 'symbol' || isOneOf(token, HEADING_WORDS)) token = token.next;
    return token;
  }
  const hasState = hasClass(first, WordClass.UsState) && first.next.raw === 'AIRSPACE';
  return hasState || FAA_CENTRE_PATTERN.test(first.raw) ? first.next : first;
}

function isCitation({ first, end }: Clause, facts: readonly Fact[]): boolean {
  if (end === BOUNDARY || !hasClass(first, WordClass.Reference)) return false;
  return !facts.some((fact) => fact.first.offset > first.offset && fact.first.offset < end.offset);
}

/** A foreign name between English words, as in `R203 'LA COURTINE' ACTIVATED`, is no foreign text. */
function isForeignStatement(start: Token, end: Token): boolean {
  let foreignCount = 0;
  for (let token = start; token !== end; token = token.next) {
    if (isOneOf(token, 'ACTIVATED WILL')) return false;
    if (token.role === 'foreign' && token.shape === 'word') foreignCount++;
  }
  return foreignCount >= MIN_FOREIGN_WORD_COUNT;
}

export function readAirspaceNotice({ first, clauses, qCode = '' }: SummarySource): AirspaceNotice {
  const facts = findFacts(first);
  const opening = clauses.find(
    (clause, index) => index === MAX_PREAMBLE_CLAUSE_COUNT || !isCitation(clause, facts),
  );
  const statement = skipHeading(skipSchedule(opening ? skipListMarker(opening) : first));
  const start = statement === BOUNDARY ? first : statement;
  const end = clauses.find((clause) => clause.first.offset > start.offset)?.first ?? BOUNDARY;
  return {
    start,
    end,
    clauses,
    facts,
    codedKind: KINDS_BY_Q_SUBJECT[qCode.slice(1, 3)],
    qSubject: qCode.slice(1, 3),
    qCondition: qCode.slice(3),
    isForeign: isForeignStatement(start, end),
  };
}

/** Joins the rendered text of the tokens from `first` up to but excluding `end` on one line. */
export function joinText(first: Token, end: Token): string {
  let text = '';
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    text += (text && (token.gap === '\n' ? ' ' : token.gap)) + token.text;
  }
  return text;
}

/** Joins like `joinText`, without parentheses, list markers and the final punctuation. */
export function joinStatement(first: Token, end: Token): string {
  let text = '';
  let depth = 0;
  for (let token = first; token !== end && token !== BOUNDARY; token = token.next) {
    const markerEnd = token.gap === '\n' && token !== first ? findListMarkerEnd(token) : undefined;
    if (markerEnd && markerEnd !== end) token = markerEnd;
    else if (token.raw === '(') depth++;
    else if (token.raw === ')') depth = Math.max(depth - 1, 0);
    else if (depth === 0) text += continueText(text, token);
  }
  return text.replace(/[\s.,:;-]+$/, '');
}

/** Returns the text of `token` with its space, without the capital that it has as the start of a line. */
function continueText(text: string, token: Token): string {
  if (!text) return token.text;
  const startsLine = token.gap === '\n' || isOneOf(token.previous, '. ) -');
  return (token.gap && ' ') + (startsLine ? uncapitalize(token.text, token) : token.text);
}

/** Returns the first token that satisfies `predicate` among the `maxCount` tokens from `first` on, which may be `BOUNDARY`. */
export function findNearby(
  first: Token,
  maxCount: number,
  predicate: (token: Token) => boolean,
): Token | undefined {
  let token = first;
  for (let count = 0; count < maxCount; count++, token = token.next) {
    if (predicate(token)) return token;
  }
  return undefined;
}

export function joinList(items: readonly string[]): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');
}
