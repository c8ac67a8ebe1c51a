import { type Clause, skipListMarker } from '../../clauses/clauses';
import { findListMarkerEnd } from '../../clauses/listMarkers';
import { WordClass } from '../../lexicon/wordClasses';
import { isFaaCentre } from '../../names/names';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { uncapitalize } from '../excerpt';
import type { SummarySource } from '../types';
import { type Fact, precedes, scanText, type TextScan } from './facts';
import { KINDS_BY_Q_SUBJECT } from './keywords';

/** The parts of an airspace notice from which its summary is composed. */
export interface AirspaceNotice extends TextScan {
  /** The first token of the opening statement, after any citation and heading. */
  start: Token;
  /** The token after the opening statement. */
  end: Token;
  clauses: readonly Clause[];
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

function isSchedulePart(token: Token): boolean {
  const { raw, shape } = token;
  if (shape !== 'word') return shape === 'number' || raw === ',' || raw === '-';
  return raw === 'SR' || raw === 'SS' || hasClass(token, WordClass.Month | WordClass.Weekday);
}

/** Skips the days and times that some offices put before the text, as in `MAY 11 1200-2359`. */
function skipSchedule(first: Token): Token {
  let end = first;
  while (isSchedulePart(end)) end = end.next;
  return end.previous.raw.length === TIME_LENGTH && end.previous.previous.raw === '-' ? end : first;
}

function skipHeading(first: Token): Token {
  const { next } = first;
  if (
    (next.raw === 'WARNING' || next.raw === 'WRNG') &&
    isOneOf(first, 'NAVIGATION NAWIGATION NAVIGATIONAL NAV')
  ) {
    let token = first;
    while (token.shape === 'symbol' || isOneOf(token, HEADING_WORDS)) token = token.next;
    return token;
  }
  // The FAA opens with the centre: `ZMA AIRSPACE`, `ZMA W168`.
  return isFaaCentre(first) ? next : first;
}

function isCitation({ first, end }: Clause, facts: readonly Fact[]): boolean {
  if (end === BOUNDARY || !hasClass(first, WordClass.Reference)) return false;
  return !facts.some((fact) => fact.first.offset > first.offset && fact.first.offset < end.offset);
}

function isForeignStatement(start: Token, end: Token): boolean {
  let foreignCount = 0;
  for (let token = start; token !== end; token = token.next) {
    if (token.role === 'foreign' && token.shape === 'word') foreignCount++;
  }
  return foreignCount >= MIN_FOREIGN_WORD_COUNT;
}

export function readAirspaceNotice({ first, clauses, qCode = '' }: SummarySource): AirspaceNotice {
  const { facts, cues, positions } = scanText(first);
  const qSubject = qCode.slice(1, 3);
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
    cues,
    positions,
    codedKind: KINDS_BY_Q_SUBJECT[qSubject],
    qSubject,
    qCondition: qCode.slice(3),
    isForeign: isForeignStatement(start, end),
  };
}

/** Returns the clause that holds `token`. */
export function findClause({ clauses }: AirspaceNotice, token: Token): Clause | undefined {
  return clauses.find(({ end }) => precedes(token, end));
}

/** Joins the plain text of the tokens on one line, without parentheses, list markers and the final punctuation. */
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
