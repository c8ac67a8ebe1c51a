import { findToken, findWord } from '../../clauses/clauses';
import { WordClass } from '../../lexicon/wordClasses';
import { findAirspaceHeading } from '../../names/headings';
import { BOUNDARY, hasClass, type Token } from '../../tokens';
import { joinList, joinText } from '../wording';
import { VOLCANIC_ACTIVITY } from './keywords';
import { describeRadius, describeVerticalRange } from './location';
import type { AirspaceNotice } from './notice';
import { joinPlaceName } from './places';

const BROADCAST_SERVICE_PATTERN = /\b(?:ADS-[BR]|[TF]IS-B)\b/g;
const MAX_STATEMENT_LENGTH = 90;
/** Keyed by the section of 14 CFR under which a restriction is issued. */
const PURPOSES_BY_SECTION: Readonly<Record<string, string>> = {
  '91.141': ' for a VIP movement',
  '91.143': ' for space operations',
  '91.145': ' for an air show or sporting event',
};

/** Summarises `NV..AIRSPACE RENO, NV..TEMPORARY FLIGHT RESTRICTIONS` by its purpose, place and size. */
export function summarizeFlightRestriction(first: Token, notice: AirspaceNotice): string | undefined {
  const keyword = findAirspaceHeading(first);
  const placeEnd = keyword && findToken(keyword, BOUNDARY, ({ raw }) => raw.startsWith('..'));
  if (!keyword || placeEnd?.next.raw !== 'TEMPORARY' || placeEnd.next.next.raw !== 'FLIGHT') return undefined;
  // The heading names the nearest town, which can be far from a volcano.
  const volcano = findWord(placeEnd, 'VOLCANO', findWord(placeEnd, 'WI PURSUANT'));
  const volcanoName = volcano && findWord(placeEnd, 'RESTRICTION RESTRICTIONS', volcano)?.next;
  const place = volcanoName ? joinPlaceName(volcanoName, volcano.next) : joinText(keyword.next, placeEnd);
  const section = findToken(placeEnd, BOUNDARY, ({ raw }) => raw.startsWith('91.1'));
  const purpose = volcano ? ` due to ${VOLCANIC_ACTIVITY}` : (PURPOSES_BY_SECTION[section?.raw ?? ''] ?? '');
  return `Temporary flight restriction${purpose}${place && ` (${place})`}${describeRadius(notice)}${describeVerticalRange(placeEnd)}`;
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
