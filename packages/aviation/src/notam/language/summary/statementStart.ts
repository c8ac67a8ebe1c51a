import { type Clause, findToken, skipListMarker } from '../clauses/clauses';
import { isCanadianAerodromeLine } from '../names/headings';
import { isFaaCentre, isFaaKeyword } from '../names/names';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import { startsReference } from './details';
import { hasVerb } from './predicates';
import { findCitedHeading, skipLeadingCitation } from './references';
import { isOmissible } from './remarks';

const Q_CODE_PATTERN = /^Q[A-Z]{2}XX$/;

/** `NJ..`, `ROUTE ZDC ZNY.`, `CNS4 ALEXANDRIA` and `ENGLISH TEXT` only say how a notice is filed. */
function isFilingLine(clause: Clause): boolean {
  const { first, end } = clause;
  const { raw, next } = first;
  if (isCanadianAerodromeLine(clause) || end.previous.raw === '..') return true;
  if (raw === 'DUPLICATE' || raw === 'QUOTE') return true;
  if (next.raw === 'TEXT') return raw === 'ENGLISH' || raw === 'NOTAM';
  const keyword = first.role === 'identifier' ? next : first;
  return keyword.raw === 'ROUTE' && isFaaCentre(keyword.next) && !hasVerb(keyword, end);
}

/** The `JFK` of `JFK RWY 04L CLSD`. */
function isFaaLocation(token: Token): boolean {
  const { role, previous, next, raw } = token;
  return role === 'identifier' && previous === BOUNDARY && raw.length === 3 && isFaaKeyword(next);
}

function isRemarkLabel(token: Token): boolean {
  const { raw } = token.next;
  return (raw === ':' || raw === '/') && isOneOf(token, 'RMK RMKS REMARK REMARKS NOTE SUBJECT SUBJ');
}

/** Returns where the statement of `clause` starts, after a marker, label or citation; undefined when it has none. */
export function findStatementStart(clause: Clause, isFirst: boolean): Token | undefined {
  const { end } = clause;
  if (isFilingLine(clause)) return undefined;
  // `NOTAM SUBJECT TO QUERY - ...` fills one source line, and the text can follow without a full stop.
  const isQuery = clause.first.next.next.next.raw === 'QUERY';
  let start = isQuery
    ? (findToken(clause.first.next, end, ({ lineBreakCount }) => lineBreakCount > 0) ?? end)
    : skipListMarker(clause);
  while (start !== end && start.shape === 'symbol' && isOneOf(start, '- * . : |')) start = start.next;
  if (start !== end && isRemarkLabel(start)) start = start.next.next;
  if (start.raw === '(' && start.next.raw === 'REF') start = start.next;
  if (
    isFaaLocation(start) ||
    (start.previous === BOUNDARY && start.raw[0] === 'Q' && Q_CODE_PATTERN.test(start.raw))
  )
    start = start.next;
  const isOnlyStatement = isFirst && end === BOUNDARY;
  if (start === end) return undefined;
  if (!isOnlyStatement && isOmissible(start, end, isFirst))
    return isFirst ? findCitedHeading(start, end) : undefined;
  return start.raw !== 'SEE' && startsReference(start) ? skipLeadingCitation(start, end) : start;
}
