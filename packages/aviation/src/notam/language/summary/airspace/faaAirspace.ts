import { findToken } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { findAirspaceHeading } from '../../names/headings';
import { BOUNDARY, hasClass, type Token } from '../../tokens';
import { joinList, joinText } from '../wording';
import { describeVerticalRange } from './location';
import { type AirspaceNotice } from './notice';

const BROADCAST_SERVICE_PATTERN = /\b(?:ADS-[BR]|[TF]IS-B)\b/g;
const MAX_STATEMENT_LENGTH = 90;

/** Summarises `NV..AIRSPACE RENO, NV..TEMPORARY FLIGHT RESTRICTIONS` by its place and its top. */
export function summarizeFlightRestriction(first: Token): string | undefined {
  const keyword = findAirspaceHeading(first);
  const placeEnd = keyword && findToken(keyword, BOUNDARY, ({ raw }) => raw.startsWith('..'));
  if (!keyword || placeEnd?.next.raw !== 'TEMPORARY' || placeEnd.next.next.raw !== 'FLIGHT') return undefined;
  const place = keyword.next === placeEnd ? '' : ` (${joinText(keyword.next, placeEnd)})`;
  return `Temporary flight restriction${place}${describeVerticalRange(placeEnd)}`;
}

/** Summarises an outage such as `AIRSPACE RDO ALTIMETER UNREL WI AN AREA DEFINED AS ...`. */
export function summarizeAreaOutage({ start, end }: AirspaceNotice): string | undefined {
  const areaStart = start.raw === 'AIRSPACE' && findToken(start, end, ({ raw }) => raw === 'WI');
  if (!areaStart) return undefined;
  const statement = joinText(start.next, areaStart);
  const services = statement.endsWith('may not be available') && statement.match(BROADCAST_SERVICE_PATTERN);
  if (services) return `${joinList(services)} may not be available in a defined area`;
  const isOutage = findToken(start, areaStart, (token) =>
    hasClass(token, WordClass.Outage | WordClass.Negation),
  );
  return isOutage && statement.length <= MAX_STATEMENT_LENGTH ? `${statement} in a defined area` : undefined;
}
