import { findToken } from '../../clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../wordClasses';
import { describeRouteEffect } from './effects';
import { describeExemption } from './facts';
import { describeExtent } from './location';
import { type AirspaceNotice, findNearby, joinText } from './notice';

const MAX_TRAFFIC_TOKEN_COUNT = 8;

/** Returns ` to all domestic flights` for the tokens after `CLSD`, or undefined when that phrase is too long. */
function describeTraffic(first: Token): string | undefined {
  if (!isOneOf(first, 'TO FOR')) return '';
  const end = findNearby(
    first,
    MAX_TRAFFIC_TOKEN_COUNT,
    (token) => token === BOUNDARY || isOneOf(token, '. , : WI WITHIN FM DUE EXC EXCEPT INCLUDING'),
  );
  const isListCut = end?.raw === ',' && !isOneOf(end.next, 'FM EXC EXCEPT INCLUDING');
  return end && !isListCut ? ` ${joinText(first, end)}` : undefined;
}

/** Summarises `AIRSPACE CLSD WI ...` and `AN AREA ... CLSD`, which close a part of a region and not all of it. */
export function summarizeClosedAirspace(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  const isBareClosure = start.raw === 'AIRSPACE' && hasClass(start.next, WordClass.Closed);
  const isAreaClosure =
    (start.raw === 'AN' && start.next.raw === 'AREA') ||
    (start.raw === 'AIRSPACE' && isOneOf(start.next, 'OF WI'));
  if (!isBareClosure && !isAreaClosure) return undefined;
  if (isBareClosure && !isOneOf(start.next.next, 'WI WITHIN AS :')) return undefined;
  if (start.next.raw === 'OF' && start.next.next.raw !== 'RADIUS') return undefined;
  const closure = findToken(start, end, (token) => hasClass(token, WordClass.Closed));
  if (!closure) return undefined;
  const traffic = describeTraffic(closure.next) ?? ' to some traffic';
  return `airspace closed${traffic}${describeExtent(notice)}${describeRouteEffect(notice)}${describeExemption(facts)}`;
}
