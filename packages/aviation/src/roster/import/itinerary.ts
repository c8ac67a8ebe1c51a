import { DAY_MS, MONTH_NAMES, parseClockTime } from '../../time';
import type { CalendarEvent } from '../calendar/types';
import { findRoute, getFlightNumber, hasPositioningMark, type RouteLeg } from './routes';

export interface ClockReading {
  minuteOfDay: number;
  /** The reading is marked Z or UTC. */
  isUtc: boolean;
}

/** A leg as an event's text states it, with times of day that have no date or zone yet. */
export interface ItineraryLeg extends RouteLeg {
  std?: ClockReading;
  sta?: ClockReading;
  report?: ClockReading;
  release?: ClockReading;
  /** Days since 1970-01-01 of a date that precedes the leg in the text. */
  dayNumber?: number;
}

export interface Itinerary {
  legs: ItineraryLeg[];
  hasUnknownAirport: boolean;
}

const CLOCK = /(?:^|[^\dA-Za-z:./])(\d{1,2}:\d\d|\d{4})(?:\s?(Z|UTC|LT?|[AP]M)\b)?(?![\dA-Za-z:])/gi;
const CLOCK_RANGE = /\d\d:?\d\d\s?[ZL]?\s?[-\u2013]\s?\d\d:?\d\d/i;
const TIME_LABELS: ['std' | 'sta' | 'report' | 'release', RegExp][] = [
  ['report', /\b(?:C\/?I|CHECK[ -]?IN|REPORT(?:ING)?|RPT|SIGN[ -]?ON|SHOW|BRIEFING)\b/i],
  ['release', /\b(?:C\/?O|CHECK[ -]?OUT|RELEASE|RLS|SIGN[ -]?OFF|D-END|DUTY END)\b/i],
  ['std', /\b(?:STD|DEP|DEPART(?:S|URE)?|OFF[ -]?BLOCKS?)\b/i],
  ['sta', /\b(?:STA|ARR|ARRIV(?:ES|AL)|ON[ -]?BLOCKS?)\b/i],
];
const MONTH_PATTERN = MONTH_NAMES.map((name) => name.slice(0, 3)).join('|');
const DATE = new RegExp(
  `\\b(?:\\d{4}-\\d\\d-\\d\\d|\\d{1,2}[./]\\d{1,2}[./](?:\\d{4}|\\d\\d)?|\\d{1,2}/\\d{1,2}\\b|\\d{1,2} ?(?:${MONTH_PATTERN})(?:\\d\\d| 20\\d\\d)?\\b|(?:${MONTH_PATTERN}) \\d{1,2}\\b|(?:MO|TU|WE|TH|FR|SA|SU) ?\\d{1,2}(?= +\\S*\\d| +DH)|DAY \\d{1,2}\\b)`,
  'i',
);

function createClockReading(digits: string, suffix: string): ClockReading | undefined {
  const statedMinute = parseClockTime(digits.padStart(digits.includes(':') ? 5 : 4, '0'));
  if (statedMinute === null) return undefined;
  const halfDayMin = 12 * 60;
  const isTwelveHour = suffix === 'AM' || suffix === 'PM';
  const minuteOfDay = isTwelveHour
    ? (statedMinute % halfDayMin) + (suffix === 'PM' ? halfDayMin : 0)
    : statedMinute;
  return { minuteOfDay, isUtc: suffix === 'Z' || suffix === 'UTC' };
}

/** Returns the times of day in `text`: those marked UTC if there are any, otherwise all. */
function listClockReadings(text: string): ClockReading[] {
  const readings: ClockReading[] = [];
  for (let match = CLOCK.exec(text); match; match = CLOCK.exec(text)) {
    const reading = createClockReading(match[1] ?? '', match[2]?.toUpperCase() ?? '');
    if (reading) readings.push(reading);
  }
  const utcReadings = readings.filter(({ isUtc }) => isUtc);
  return utcReadings.length > 0 ? utcReadings : readings;
}

/** Returns a leg's STD and STA. Before the route, four bare digits are a flight number unless they form a range. */
function readLegTimes(line: string, routeIndex: number): Pick<ItineraryLeg, 'std' | 'sta'> {
  const prefix = line.slice(0, routeIndex);
  const rangeIndex = prefix.search(CLOCK_RANGE);
  const markedIndex = rangeIndex < 0 ? prefix.search(/\d?\d:\d\d|\d{4}Z/i) : rangeIndex;
  const [std, sta] = listClockReadings(line.slice(markedIndex < 0 ? routeIndex : markedIndex));
  return std && sta ? { std, sta } : {};
}

/** Resolves a date such as "12MAR", "03/12" or "Day 2" to the day of the event that it can mean. */
function resolveDayNumber(dateText: string, event: CalendarEvent): number | undefined {
  const firstDay = Math.floor(event.start.wallClockMs / DAY_MS);
  const lastDay = Math.floor(event.end.wallClockMs / DAY_MS);
  const numbers = (dateText.replace(/^\d{4}-/, '').match(/\d{1,2}/g) ?? []).slice(0, 2).map(Number);
  if (/^DAY/i.test(dateText)) return firstDay + (numbers[0] ?? 1) - 1;
  const hasNumericMonth = !/[A-Z]/i.test(dateText);
  for (let dayNumber = firstDay - 1; dayNumber <= lastDay + 1; dayNumber++) {
    const date = new Date(dayNumber * DAY_MS);
    const [day, month] = [date.getUTCDate(), date.getUTCMonth() + 1];
    const isMatch = hasNumericMonth
      ? [`${day},${month}`, `${month},${day}`].includes(numbers.join())
      : numbers[0] === day;
    if (isMatch) return dayNumber;
  }
  return undefined;
}

/** Reads "STD 2245Z", "2005Z Report" and the like; a line can hold several labels. */
function readLabelledTimes(line: string): Partial<ItineraryLeg> {
  const labels = TIME_LABELS.map(([field, pattern]) => ({ field, index: line.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((left, right) => left.index - right.index);
  const times: Partial<ItineraryLeg> = {};
  labels.forEach(({ field, index }, position) => {
    const labelText = labels.length === 1 ? line : line.slice(index, labels[position + 1]?.index);
    const [reading] = listClockReadings(labelText);
    if (reading) times[field] = reading;
  });
  return times;
}

function readDescriptionLegs(event: CalendarEvent, soleLeg: RouteLeg | undefined): Itinerary {
  const legs: ItineraryLeg[] = [];
  // Holds what precedes the next leg: its date and report time, or all times when no line names a route.
  let pending: Partial<ItineraryLeg> = {};
  let hasUnknownAirport = false;

  for (const datedLine of event.description.split(/\n|\||<br ?\/?>/i)) {
    if (!/\d|[A-Z]{3}/.test(datedLine)) continue;
    const dateText = DATE.exec(datedLine)?.[0];
    const line = dateText ? datedLine.replace(dateText, ' ') : datedLine;
    if (dateText) pending.dayNumber = resolveDayNumber(dateText, event);
    const route = findRoute(line);
    const legTimes = route.legs.length > 0 || route.hasUnknownAirport ? readLegTimes(line, route.index) : {};
    hasUnknownAirport ||= route.hasUnknownAirport && legTimes.std !== undefined;
    const lastLeg = legs[legs.length - 1];

    if (route.legs[0] && route.legs.length === 1 && (route.hasSeparator || legTimes.std)) {
      legs.push({ ...pending, ...route.legs[0], ...legTimes });
      pending = {};
    } else if (lastLeg) {
      const { report, ...times } = readLabelledTimes(line);
      Object.assign(lastLeg, { ...times, ...lastLeg });
      if (report) (lastLeg.sta && !times.sta ? pending : lastLeg).report = report;
    } else {
      pending = { ...readLabelledTimes(line), ...pending };
    }
  }
  return { legs: legs.length === 0 && soleLeg ? [{ ...pending, ...soleLeg }] : legs, hasUnknownAirport };
}

function completeSoleLeg(event: CalendarEvent, summaryLeg: RouteLeg, described?: ItineraryLeg): ItineraryLeg {
  const rangeText = [event.location, event.summary].find((text) => CLOCK_RANGE.test(text));
  const [std, sta] = rangeText ? listClockReadings(rangeText.slice(rangeText.search(CLOCK_RANGE))) : [];
  // Bare digits in a location are a gate or a street number, unless they follow the sector's times.
  const locationNumber = getFlightNumber(rangeText === event.location ? event.location : '', event.location);
  return {
    ...described,
    ...(std && sta && (std.isUtc || !described?.std) && { std, sta }),
    ...summaryLeg,
    flightNo: summaryLeg.flightNo || locationNumber || (described?.flightNo ?? ''),
    isPositioning:
      summaryLeg.isPositioning ||
      (described?.isPositioning ?? false) ||
      hasPositioningMark(`${event.summary} ${event.categories}`),
  };
}

/** Combines the legs of an event's summary with the legs and times in its description and location. */
export function readItinerary(event: CalendarEvent, summaryLegs: readonly RouteLeg[]): Itinerary {
  const soleLeg = summaryLegs.length === 1 ? summaryLegs[0] : undefined;
  const { legs, hasUnknownAirport } = readDescriptionLegs(event, soleLeg);
  const timedLegs = legs.filter(({ std, sta }) => std && sta);
  if (!soleLeg) {
    const usesDescription = timedLegs.length > 0 || summaryLegs.length === 0;
    return {
      legs: usesDescription ? (timedLegs.length > 0 ? timedLegs : legs) : [...summaryLegs],
      hasUnknownAirport,
    };
  }
  const isSameRoute = ({ dep, arr }: RouteLeg): boolean =>
    dep.icao === soleLeg.dep.icao && arr.icao === soleLeg.arr.icao;
  // A numbered summary is one sector, even where its description lists the whole duty.
  if (timedLegs.length > 1 && !(soleLeg.flightNo && legs.some(isSameRoute)))
    return { legs: timedLegs, hasUnknownAirport };
  const sameRouteLegs = legs.filter(isSameRoute);
  const described = sameRouteLegs.find(({ flightNo }) => flightNo === soleLeg.flightNo) ?? sameRouteLegs[0];
  return { legs: [completeSoleLeg(event, soleLeg, described)], hasUnknownAirport };
}
