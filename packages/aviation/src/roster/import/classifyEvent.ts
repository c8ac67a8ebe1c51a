import { createZoneConverter, HOUR_MS } from '../../time';
import type { CalendarEvent, CalendarTime } from '../calendar/types';
import { findKeyword, type Keyword, type KeywordKind } from './keywords';
import { findRoute, findStation, hasCarrierCode, type Route } from './routes';

export interface ClassifiedEvent {
  event: CalendarEvent;
  kind: KeywordKind;
  route: Route;
}

/** Kinds that take precedence over a numbered flight that follows them, as in "Briefing LH400 FRA-JFK". */
const FLIGHT_RELATED_KINDS: KeywordKind[] = ['check_in', 'check_out', 'debrief', 'hotel', 'transport'];
/** Keywords that mean their airport in a route with a separator, as in "TRN-FCO". */
const AIRPORT_LIKE_KEYWORDS = ['TRN', 'RAP', 'LOE', 'CNX', 'ASB', 'SBA', 'SIK', 'TRG', 'GDO'];
/** A longer event that starts with "Report" is the whole duty. */
const MAX_BRIEFING_MS = 4 * HOUR_MS;

function isFlightDespiteKeyword(route: Route, keyword: Keyword, event: CalendarEvent): boolean {
  const leg = route.legs.find(({ dep, arr }) => dep.icao !== arr.icao);
  if (!leg) return false;
  const isAirportCode = route.legs.some(
    ({ dep, arr }) => keyword.text === dep.iata || keyword.text === arr.iata,
  );
  if (isAirportCode) {
    const hasFlightNumber = leg.flightNo !== '' || /\d{3}\s*$/.test(event.location);
    const isArrival = keyword.text !== leg.dep.iata && keyword.kind !== 'off';
    return (
      hasFlightNumber || (route.hasSeparator && (isArrival || AIRPORT_LIKE_KEYWORDS.includes(keyword.text)))
    );
  }
  if (keyword.kind === 'cancelled') return false;
  if (keyword.index > route.index) return leg.flightNo !== '';
  // "SB60" and "SIM 320" have the form of a flight number; "AL 123" and "SB 801" are flights.
  const isKeywordNumber = keyword.text.length > 2 && leg.flightNo.startsWith(keyword.text);
  return hasCarrierCode(leg.flightNo) && !isKeywordNumber && !FLIGHT_RELATED_KINDS.includes(keyword.kind);
}

/** Looks beyond the summary: in CATEGORIES, and in a description that explains the code, as "SB1 (Standby)" does. */
function findSecondaryKeyword(event: CalendarEvent): Keyword | undefined {
  const { summary, description, categories } = event;
  const [code = ''] = summary.split(' ', 1);
  const [firstLine = ''] = description.split('\n', 1);
  const explainsCode = firstLine.startsWith(code) || !/\s/.test(firstLine);
  // An event without a duration cannot be a flight, so its description is trusted too.
  const isInstant = event.startMs === event.endMs;
  return (explainsCode || isInstant ? findKeyword(firstLine) : undefined) ?? findKeyword(categories);
}

function getKeywordKind(keyword: Keyword, event: CalendarEvent): KeywordKind {
  // REST is a day off in one roster system and the rest period between duties in another.
  const isRestDay = event.start.kind === 'date' || /\bday\b/i.test(event.summary);
  if (keyword.kind === 'rest' && isRestDay) return 'off';
  const isLongerThanBriefing = event.endMs - event.startMs > MAX_BRIEFING_MS;
  return keyword.kind === 'check_in' && isLongerThanBriefing ? 'flight' : keyword.kind;
}

/** Decides what an event is from the whole tokens of its summary. An event without a keyword is a flight. */
export function classifyEvent(event: CalendarEvent): ClassifiedEvent {
  const summaryRoute = findRoute(event.summary);
  const summaryKeyword = findKeyword(event.summary);
  const usesLocation = summaryRoute.legs.length === 0 && !summaryRoute.hasUnknownAirport && !summaryKeyword;
  const route = usesLocation ? findRoute(`${event.summary} | ${event.location}`) : summaryRoute;
  const hasRoute = route.legs.some(({ dep, arr }) => dep.icao !== arr.icao);
  const keyword = summaryKeyword ?? (hasRoute ? undefined : findSecondaryKeyword(event));
  const isFlight = !keyword || (keyword.kind !== 'pairing' && isFlightDespiteKeyword(route, keyword, event));
  return { event, kind: isFlight ? 'flight' : getKeywordKind(keyword, event), route };
}

/** Rereads an event's times that are not in UTC as local times at the airports that it names. */
export function applyAirportLocalTimes(classified: ClassifiedEvent): ClassifiedEvent {
  const { event, kind, route } = classified;
  const legs = kind === 'flight' || kind === 'pairing' ? route.legs : [];
  const station = findStation(event.location) ?? findStation(event.summary.replace(/^\S+/, ''));
  const getLocalMs = (time: CalendarTime, timeZone: string | undefined): number => {
    const isLocal = timeZone && (time.kind === 'zoned' || time.kind === 'floating');
    return (isLocal ? createZoneConverter(timeZone) : time.convertToUtc)(time.wallClockMs);
  };
  const startMs = getLocalMs(event.start, (legs[0]?.dep ?? station)?.timeZone);
  // An end in UTC after a local start comes from DURATION.
  const endMs =
    event.end.kind === 'utc' && event.start.kind !== 'utc'
      ? startMs + event.endMs - event.startMs
      : getLocalMs(event.end, (legs[legs.length - 1]?.arr ?? station)?.timeZone);
  return { ...classified, event: { ...event, startMs, endMs } };
}
