import { findWord } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { BOUNDARY, hasClass, isOneOf, type Token } from '../../tokens';
import { isPosition } from '../positions';
import { EXCEPTION_SUFFIX } from '../suffixes';
import { joinText } from '../wording';
import { describeRouteEffect } from './effects';
import { describeExemption, type Fact, findPosition, hasLabel, precedes } from './facts';
import { describeExtent } from './location';
import { type AirspaceNotice, findNearby } from './notice';

const MAX_TRAFFIC_TOKEN_COUNT = 8;

/** Returns ` to all domestic flights` for the tokens after `CLSD`, or a neutral phrase for a longer list. */
function describeTraffic(first: Token): string {
  if (!isOneOf(first, 'TO FOR')) return '';
  const end = findNearby(
    first,
    MAX_TRAFFIC_TOKEN_COUNT,
    (token) =>
      token === BOUNDARY ||
      (token.next.raw === 'RADIUS' && token.shape === 'code') ||
      isOneOf(token, '. , : WI WITHIN FM DUE UNDER EXC EXCEPT INCLUDING'),
  );
  const isListCut = end?.raw === ',' && !isOneOf(end.next, 'FM EXC EXCEPT INCLUDING');
  return end && !isListCut ? ` ${joinText(first, end)}` : ' to some traffic';
}

function isClosure({ label, first }: Fact): boolean {
  return label === 'outage' || hasClass(first, WordClass.Closed);
}

/** Summarises `AIRSPACE CLSD WI ...` and `AN AREA ... CLSD`, which close a part of a region and not all of it. */
function summarizeClosedAirspace(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  const isBareClosure = start.raw === 'AIRSPACE' && hasClass(start.next, WordClass.Closed);
  const isAreaClosure =
    (start.raw === 'AN' && start.next.raw === 'AREA') ||
    (start.raw === 'AIRSPACE' && isOneOf(start.next, 'OF WI WITHIN BOUNDED'));
  if (isBareClosure ? !isOneOf(start.next.next, 'WI WITHIN AS :') : !isAreaClosure) return undefined;
  if (start.next.raw === 'OF' && start.next.next.raw !== 'RADIUS') return undefined;
  const closure = facts.find(isClosure);
  if (!closure || !(precedes(closure.first, end) || isPosition(closure.first.previous))) return undefined;
  const traffic = describeTraffic(closure.end);
  return `airspace closed${traffic}${describeExtent(notice)}${describeRouteEffect(notice)}${describeExemption(facts)}`;
}

/** Summarises `OVERFLYING PROHIBITED WI ...` and `AVOID OVERFLYING ...` of an area that positions define. */
function summarizeOverflight(notice: AirspaceNotice): string | undefined {
  const { start, facts } = notice;
  const isAdvice = start.raw === 'AVOID';
  if (!(isAdvice ? start.next : start).raw.startsWith('OVERFL') || !findPosition(notice)) return undefined;
  if (isAdvice) return `avoid overflight${describeExtent(notice)}`;
  const ban = facts.find(({ first }) => isOneOf(first, 'PROHIBITED FORBIDDEN'));
  if (!ban) return undefined;
  const subjectEnd = findPosition(notice, ban.first) ?? ban.first;
  const qualifier = findWord(start, 'BY WITHOUT ACFT AIRCRAFT WI WITHIN', subjectEnd);
  if (qualifier && !isOneOf(qualifier, 'WI WITHIN')) return undefined;
  return `overflight prohibited${describeTraffic(ban.end)}${describeExtent(notice)}${describeExemption(facts)}`;
}

/** Summarises the Canadian `PURSUANT TO ... THE AIRSPACE ... IS RESTRICTED. NO PERSON SHALL OPR ...`. */
function summarizeStatutoryRestriction(notice: AirspaceNotice): string | undefined {
  const { start, end, facts } = notice;
  const rule = start.raw === 'PURSUANT' && findWord(start, 'AIRSPACE', end) && findWord(start, 'PERSON');
  if (!rule || rule.previous.raw !== 'NO' || !findWord(start, 'RESTRICTED', rule)) return undefined;
  const traffic =
    findWord(rule, 'ACFT AIRCRAFT REMOTELY')?.raw === 'REMOTELY' ? ' for unmanned aircraft' : '';
  return `airspace restricted${traffic}${describeExtent(notice)}${hasLabel(facts, 'exemption') ? EXCEPTION_SUFFIX : ''}`;
}

export function summarizeAreaBan(notice: AirspaceNotice): string | undefined {
  return (
    summarizeClosedAirspace(notice) ?? summarizeOverflight(notice) ?? summarizeStatutoryRestriction(notice)
  );
}
