import { type Clause, findToken, skipListMarker } from '../clauses/clauses';
import { isCanadianAerodromeLine } from '../names/headings';
import { isFaaKeyword } from '../names/names';
import { BOUNDARY, isOneOf, type Token } from '../tokens';
import { startsReference } from './details';
import { skipLeadingCitation } from './references';
import { isOmissible } from './remarks';

/** `NJ..`, `ROUTE ZDC ZNY.`, `CNS4 ALEXANDRIA` and `ENGLISH TEXT` only say how a notice is filed. */
function isFilingLine({ first, end }: Clause): boolean {
  if (isCanadianAerodromeLine({ first, end })) return true;
  if (end.previous.raw === '..' || (first.previous.raw === '..' && isOneOf(first, 'ROUTE AIRSPACE')))
    return true;
  if (
    isOneOf(first, 'DUPLICATE QUOTE') ||
    (first.raw === 'ENGLISH' && first.next.raw === 'TEXT') ||
    (first.raw === 'NOTAM' && first.next.raw === 'TEXT')
  )
    return true;
  const keyword = first.role === 'identifier' ? first.next : first;
  return keyword.raw === 'ROUTE' && /^Z[A-Z]{2}$/.test(keyword.next.raw);
}

/** The `JFK` of `JFK RWY 04L CLSD`. */
function isFaaLocation(token: Token): boolean {
  const { role, previous, next, raw } = token;
  return role === 'identifier' && previous === BOUNDARY && raw.length === 3 && isFaaKeyword(next);
}

function isLabel({ next }: Token): boolean {
  return isOneOf(next, ': /');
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
  while (start !== end && isOneOf(start, '- * . : |')) start = start.next;
  if (start !== end && isOneOf(start, 'RMK RMKS REMARK REMARKS NOTE SUBJECT SUBJ') && isLabel(start))
    start = start.next.next;
  if (start.raw === '(' && start.next.raw === 'REF') start = start.next;
  if (isFaaLocation(start) || (start.previous === BOUNDARY && /^Q[A-Z]{2}XX$/.test(start.raw)))
    start = start.next;
  const isOnlyStatement = isFirst && end === BOUNDARY;
  if (start === end || (!isOnlyStatement && isOmissible(start, end, isFirst))) return undefined;
  return start.raw !== 'SEE' && startsReference(start) ? skipLeadingCitation(start, end) : start;
}
