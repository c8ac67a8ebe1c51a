import { containsWord, findToken } from '../../clauses/clauses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { WordClass } from '../../lexicon/wordClasses';
import { isPosition } from '../positions';
import { describeRouteEffect } from './effects';
import { describeExemption, EXEMPTION_SUFFIX, type Fact, hasLabel, precedes } from './facts';
import { describeExtent } from './location';
import { type AirspaceNotice, findNearby, joinText } from './notice';

const MAX_TRAFFIC_TOKEN_COUNT = 8;

/** Returns ` to all domestic flights` for the tokens after `CLSD`, or a neutral phrase for a longer list. */
function describeTraffic(first: Token): string {
  if (!isOneOf(first, 'TO FOR')) return '';
  const end = findNearby(
    first,
    MAX_TRAFFIC_TOKEN_COUNT,
    (token) => token === BOUNDARY || isOneOf(token, '. , : WI WITHIN FM DUE UNDER EXC EXCEPT INCLUDING'),
  );
  const isListCut = end?.raw === ',' && !isOneOf(end.next, 'FM EXC EXCEPT INCLUDING');
  return end && !isListCut ? ` ${joinText(first, end)}` : ' to some traffic';
}

function isClosure({ label, first }: Fact): boolean {
  return label === 'outage' || hasClass(first, WordClass.Closed);
}

/** Summarises `AIRSPACE CLSD WI ...` and `AN AREA ... CLSD`, which close a part of a region and not all of it. */
export function summarizeClosedAirspace(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  const isBareClosure = start.raw === 'AIRSPACE' && hasClass(start.next, WordClass.Closed);
  const isAreaClosure =
    (start.raw === 'AN' && start.next.raw === 'AREA') ||
    (start.raw === 'AIRSPACE' && isOneOf(start.next, 'OF WI WITHIN BOUNDED'));
  if (!isBareClosure && !isAreaClosure) return undefined;
  if (isBareClosure && !isOneOf(start.next.next, 'WI WITHIN AS :')) return undefined;
  if (start.next.raw === 'OF' && start.next.next.raw !== 'RADIUS') return undefined;
  const closure = facts.find(isClosure);
  if (!closure || !(precedes(closure.first, end) || isPosition(closure.first.previous))) return undefined;
  const traffic = describeTraffic(closure.end);
  return `airspace closed${traffic}${describeExtent(notice)}${describeRouteEffect(notice)}${describeExemption(facts)}`;
}

/** Summarises `OVERFLYING PROHIBITED WI ...` and `AVOID OVERFLYING ...` of an area that positions define. */
export function summarizeOverflight(notice: AirspaceNotice): string | undefined {
  const { start, facts } = notice;
  const isAdvice = start.raw === 'AVOID';
  if (!isOneOf(isAdvice ? start.next : start, 'OVERFLIGHT OVERFLIGHTS OVERFLYING')) return undefined;
  if (!findToken(start, BOUNDARY, isPosition)) return undefined;
  if (isAdvice) return `avoid overflight${describeExtent(notice)}`;
  const ban = facts.find(({ first }) => isOneOf(first, 'PROHIBITED FORBIDDEN'));
  if (
    !ban ||
    containsWord(start, 'BY WITHOUT ACFT AIRCRAFT', findToken(start, ban.first, isAreaStart) ?? ban.first)
  )
    return undefined;
  return `overflight prohibited${describeTraffic(ban.end)}${describeExtent(notice)}${describeExemption(facts)}`;
}

function isAreaStart(token: Token): boolean {
  return isOneOf(token, 'WI WITHIN') || isPosition(token);
}

/** Summarises the Canadian `PURSUANT TO ... THE AIRSPACE ... IS RESTRICTED. NO PERSON SHALL OPR ...`. */
export function summarizeStatutoryRestriction(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  if (start.raw !== 'PURSUANT' || !containsWord(start, 'AIRSPACE', end)) return undefined;
  const exemption = hasLabel(facts, 'exemption') ? EXEMPTION_SUFFIX : '';
  const rule = findToken(start, BOUNDARY, ({ raw, next }) => raw === 'NO' && next.raw === 'PERSON');
  if (!rule || !containsWord(start, 'RESTRICTED', rule)) return undefined;
  const aircraft = findNearby(rule, MAX_TRAFFIC_TOKEN_COUNT, (token) =>
    isOneOf(token, 'ACFT AIRCRAFT REMOTELY'),
  );
  const traffic = aircraft?.raw === 'REMOTELY' ? ' for unmanned aircraft' : '';
  return `airspace restricted${traffic}${describeExtent(notice)}${exemption}`;
}
