import { type Airport, calculateDistanceKm } from '../../airports';
import { createZoneConverter, DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';
import { convertFromUtc } from '../calendar/timeZones';
import type { CalendarEvent, ZoneConverter } from '../calendar/types';
import { ESTIMATED_POST_FLIGHT_MIN, ESTIMATED_REPORT_LEAD_MIN } from '../duty';
import type { ClockReading, ItineraryLeg } from './itinerary';
import { findStation, type RouteLeg } from './routes';

export interface TimedLeg extends RouteLeg {
  stdMs: number;
  staMs: number;
  /** A report time that the event's text states before this leg. */
  reportMs?: number;
  /** A release time that the event's text states after this leg. */
  releaseMs?: number;
  isEstimated?: boolean;
}

/** Gives the zone of an unmarked time of day at an airport. */
type TimeBasis = (airport: Airport) => ZoneConverter;

export const REPORT_LEAD_MS = ESTIMATED_REPORT_LEAD_MIN * MINUTE_MS;
export const POST_FLIGHT_MS = ESTIMATED_POST_FLIGHT_MIN * MINUTE_MS;
/** The longest interval between a report or release and the sector that it belongs to. */
export const MAX_MARKER_GAP_MS = 4 * HOUR_MS;
/** A release separates two duties when the next report is at least this much later. */
export const MIN_RELEASE_TO_REPORT_MS = 2 * HOUR_MS;
/** Times in UTC need no zone to be inferred, so their event may also cover a standby or ground duty. */
const MAX_UTC_MARGIN_MS = 12 * HOUR_MS;
const MAX_BLOCK_MS = 21 * HOUR_MS;
const TURNAROUND_MS = 45 * MINUTE_MS;
const TAXI_MS = 30 * MINUTE_MS;
const CRUISE_KM_PER_MS = 800 / HOUR_MS;
const MAX_GROUND_SPEED_KM_PER_MS = 1300 / HOUR_MS;

const AIRPORT_BASIS: TimeBasis = (airport) => createZoneConverter(airport.timeZone);
const UTC_BASIS: TimeBasis = () => convertFromUtc;

export function isPlausibleBlockTime({ dep, arr, stdMs, staMs }: TimedLeg): boolean {
  const blockMs = staMs - stdMs;
  return blockMs > calculateDistanceKm(dep, arr) / MAX_GROUND_SPEED_KM_PER_MS && blockMs <= MAX_BLOCK_MS;
}

/** Returns the first instant at or after `earliestMs` at which a clock in the given zone shows `reading`. */
function findNextTime(reading: ClockReading, zone: ZoneConverter, earliestMs: number): number {
  const convertToUtc = reading.isUtc ? convertFromUtc : zone;
  let wallClockMs = (Math.floor(earliestMs / DAY_MS) - 1) * DAY_MS + reading.minuteOfDay * MINUTE_MS;
  while (convertToUtc(wallClockMs) < earliestMs) wallClockMs += DAY_MS;
  return convertToUtc(wallClockMs);
}

/** Returns the basis that the description names, as in "All times in Local Base (LGW)". */
function findStatedBasis(event: CalendarEvent, firstAirport: Airport): TimeBasis | undefined {
  const note = /\btimes? (?:are |in |shown )+([^\n]+)/i.exec(event.description)?.[1] ?? '';
  if (/\bbase\b/i.test(note)) return () => AIRPORT_BASIS(findStation(note) ?? firstAirport);
  if (/\b(?:UTC|GMT|zulu)\b/i.test(note)) return UTC_BASIS;
  return /\blocal\b/i.test(note) ? AIRPORT_BASIS : undefined;
}

function addMarkerTimes(leg: ItineraryLeg, stdMs: number, staMs: number, basis?: TimeBasis): TimedLeg {
  const { flightNo, dep, arr, isPositioning, report, release } = leg;
  const timedLeg: TimedLeg = { flightNo, dep, arr, isPositioning, stdMs, staMs };
  if (report && (basis || report.isUtc)) {
    timedLeg.reportMs = findNextTime(report, (basis ?? UTC_BASIS)(dep), stdMs - DAY_MS);
  }
  if (release && (basis || release.isUtc)) {
    timedLeg.releaseMs = findNextTime(release, (basis ?? UTC_BASIS)(arr), staMs);
  }
  return timedLeg;
}

function resolveLegs(legs: readonly ItineraryLeg[], event: CalendarEvent, basis: TimeBasis): TimedLeg[] {
  let earliestMs = event.startMs;
  return legs.flatMap((leg) => {
    if (!leg.std || !leg.sta) return [];
    const departureZone = leg.std.isUtc ? convertFromUtc : basis(leg.dep);
    if (leg.dayNumber !== undefined) earliestMs = Math.max(earliestMs, departureZone(leg.dayNumber * DAY_MS));
    const stdMs = findNextTime(leg.std, departureZone, earliestMs);
    const staMs = findNextTime(leg.sta, basis(leg.arr), stdMs + MINUTE_MS);
    earliestMs = staMs + (leg.release ? MIN_RELEASE_TO_REPORT_MS : 0);
    return [addMarkerTimes(leg, stdMs, staMs, basis)];
  });
}

/** Measures how far the legs are from filling the event as sectors or as a duty would; Infinity if they do not fit. */
function getMisfitMs(legs: readonly TimedLeg[], event: CalendarEvent, maxMarginMs: number): number {
  const leadMs = (legs[0]?.stdMs ?? Infinity) - event.startMs;
  const trailMs = event.endMs - (legs[legs.length - 1]?.staMs ?? Infinity);
  if (!legs.every(isPlausibleBlockTime)) return Infinity;
  // The last leg of an all-day event can land after midnight.
  if (event.start.kind === 'date') return leadMs < DAY_MS && Math.abs(trailMs) < DAY_MS ? 0 : Infinity;
  if (leadMs > maxMarginMs) return Infinity;
  if (event.endMs === event.startMs) return leadMs;
  if (trailMs < 0 || trailMs > maxMarginMs) return Infinity;
  return (
    Math.min(leadMs, Math.abs(leadMs - REPORT_LEAD_MS)) +
    Math.min(trailMs, Math.abs(trailMs - POST_FLIGHT_MS))
  );
}

/**
 * Dates the times of day in `legs`. Unmarked times are read in the zone that the description names, or
 * else in the zone that fits the event's start and end best. Returns undefined when none fits.
 */
export function resolveStatedTimes(
  legs: readonly ItineraryLeg[],
  event: CalendarEvent,
): TimedLeg[] | undefined {
  const [firstLeg] = legs;
  if (!firstLeg?.std || !firstLeg.sta) return undefined;
  const statedBasis = findStatedBasis(event, firstLeg.dep);
  const bases = statedBasis
    ? [statedBasis]
    : [AIRPORT_BASIS, () => event.start.convertToUtc, UTC_BASIS, () => AIRPORT_BASIS(firstLeg.dep)];

  let bestLegs: TimedLeg[] | undefined;
  let bestMisfitMs = Infinity;
  for (const basis of bases) {
    const timedLegs = resolveLegs(legs, event, basis);
    const misfitMs = getMisfitMs(
      timedLegs,
      event,
      firstLeg.std.isUtc ? MAX_UTC_MARGIN_MS : MAX_MARKER_GAP_MS,
    );
    if (misfitMs < bestMisfitMs) [bestLegs, bestMisfitMs] = [timedLegs, misfitMs];
    if (bestMisfitMs === 0) break;
  }
  return bestLegs;
}

/** Gives a per-sector event's start and end to its only leg. */
export function applyEventTimes(leg: ItineraryLeg, event: CalendarEvent): TimedLeg {
  return addMarkerTimes(leg, event.startMs, event.endMs, findStatedBasis(event, leg.dep));
}

/** Spreads legs without times over a duty, in proportion to their distances. */
export function estimateLegTimes(legs: readonly RouteLeg[], startMs: number, endMs: number): TimedLeg[] {
  const blockTimes = legs.map(({ dep, arr }) => TAXI_MS + calculateDistanceKm(dep, arr) / CRUISE_KM_PER_MS);
  const totalBlockMs = blockTimes.reduce((sum, blockMs) => sum + blockMs, 0);
  const totalMs = REPORT_LEAD_MS + totalBlockMs + TURNAROUND_MS * (legs.length - 1) + POST_FLIGHT_MS;
  const getTimeMs = (offsetMs: number): number =>
    startMs + Math.round((offsetMs * (endMs - startMs)) / totalMs / MINUTE_MS) * MINUTE_MS;

  let offsetMs = REPORT_LEAD_MS;
  return legs.map(({ flightNo, dep, arr, isPositioning }, index) => {
    const stdMs = getTimeMs(offsetMs);
    const staMs = Math.max(stdMs + MINUTE_MS, getTimeMs(offsetMs + (blockTimes[index] ?? 0)));
    offsetMs += (blockTimes[index] ?? 0) + TURNAROUND_MS;
    return { flightNo, dep, arr, isPositioning, stdMs, staMs, isEstimated: true };
  });
}
