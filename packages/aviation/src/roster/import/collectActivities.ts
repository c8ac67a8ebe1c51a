import { HOUR_MS, MINUTE_MS } from '../../time';
import { type CalendarEvent, createSkippedEvent, type SkippedEvent } from '../calendar/types';
import { type DutyType, MAX_DUTY_TITLE_LENGTH, MAX_SECTOR_COUNT } from '../duty';
import type { ClassifiedEvent } from './classifyEvent';
import { readItinerary } from './itinerary';
import { applyEventTimes, estimateLegTimes, resolveStatedTimes, type TimedLeg } from './legTimes';
import type { RouteLeg } from './routes';
import { findFirstIndex } from './sortedSearch';
import type { ImportWarning, UnkeyedDuty } from './types';

export interface EventLeg extends TimedLeg {
  event: CalendarEvent;
  hasUnknownAirport: boolean;
}

/** A stated report or release time. */
export interface Marker {
  timeMs: number;
  /** The end of a debriefing, which is the release time when the debriefing starts at on-blocks. */
  debriefEndMs?: number;
  /** Set when the marker is an event of its own, which is reported if no duty uses it. */
  event?: CalendarEvent;
}

export interface Activities {
  legs: EventLeg[];
  reports: Marker[];
  releases: Marker[];
  /** Duties without sectors. */
  duties: UnkeyedDuty[];
  skippedEvents: SkippedEvent[];
}

/** An event that spans flying without stating when each sector departs. */
interface Envelope {
  event: CalendarEvent;
  legs: RouteLeg[];
  isPairing: boolean;
  hasUnknownAirport: boolean;
}

const MAX_DUTY_MS = 22 * HOUR_MS;
const MAX_DAY_MS = 25 * HOUR_MS;
/** An event that starts less than this before STD does not state a report time. */
const MIN_REPORT_LEAD_MS = 15 * MINUTE_MS;

function addDuty(
  activities: Activities,
  event: CalendarEvent,
  type: DutyType,
  warnings: ImportWarning[] = [],
): void {
  if (event.endMs <= event.startMs) {
    activities.skippedEvents.push(createSkippedEvent(event, 'invalid_times'));
    return;
  }
  activities.duties.push({
    type,
    title: Array.from(event.summary.replace(/\s+/g, ' ')).slice(0, MAX_DUTY_TITLE_LENGTH).join(''),
    reportAt: new Date(event.startMs),
    endAt: new Date(event.endMs),
    isAllDay: event.start.kind === 'date',
    isReportEstimated: false,
    isEndEstimated: false,
    sectors: [],
    importUid: event.uid,
    warnings,
  });
}

/** Takes the parts of an event before its first STD and after its last STA as report and release. */
function addEventMarkers(activities: Activities, event: CalendarEvent, stdMs: number, staMs: number): void {
  if (event.start.kind === 'date') return;
  if (stdMs - event.startMs >= MIN_REPORT_LEAD_MS) activities.reports.push({ timeMs: event.startMs });
  if (event.endMs > staMs) activities.releases.push({ timeMs: event.endMs });
}

function addLegs(
  activities: Activities,
  event: CalendarEvent,
  legs: TimedLeg[],
  hasUnknownAirport: boolean,
): void {
  for (const leg of legs) {
    activities.legs.push({ ...leg, event, hasUnknownAirport });
    if (leg.reportMs !== undefined) activities.reports.push({ timeMs: leg.reportMs });
    if (leg.releaseMs !== undefined) activities.releases.push({ timeMs: leg.releaseMs });
  }
  addEventMarkers(activities, event, legs[0]?.stdMs ?? 0, legs[legs.length - 1]?.staMs ?? Infinity);
}

/** Adds the event's legs if their times are known; otherwise returns the event as an envelope. */
function addFlight(activities: Activities, { event, kind, route }: ClassifiedEvent): Envelope | undefined {
  const itinerary = readItinerary(event, route.legs);
  const hasUnknownAirport = route.hasUnknownAirport || itinerary.hasUnknownAirport;
  const { legs } = itinerary;
  const durationMs = event.endMs - event.startMs;
  const isSectorEvent =
    kind === 'flight' && event.start.kind !== 'date' && durationMs > 0 && durationMs <= MAX_DUTY_MS;
  const soleLeg = isSectorEvent && legs.length === 1 ? legs[0] : undefined;
  const timedLegs = resolveStatedTimes(legs, event) ?? (soleLeg && [applyEventTimes(soleLeg, event)]);
  if (!timedLegs) return { event, legs, isPairing: kind === 'pairing', hasUnknownAirport };
  addLegs(activities, event, timedLegs, hasUnknownAirport);
  return undefined;
}

/** Adds the flights that a standby's own description lists after a call-out. */
function addAssignedLegs(activities: Activities, event: CalendarEvent): void {
  const { legs, hasUnknownAirport } = readItinerary(event, []);
  const flights = legs.filter(({ dep, arr }) => dep.icao !== arr.icao);
  const timedLegs = resolveStatedTimes(flights, event);
  // The event's start belongs to the standby, so it is not the flights' report time.
  if (timedLegs?.[0])
    addLegs(activities, { ...event, startMs: timedLegs[0].stdMs }, timedLegs, hasUnknownAirport);
}

function addEnvelope(activities: Activities, envelope: Envelope, sortedLegs: readonly EventLeg[]): void {
  const { event, legs, isPairing, hasUnknownAirport } = envelope;
  const firstIndex = findFirstIndex(sortedLegs, (leg) => leg.stdMs >= event.startMs);
  const lastIndex = findFirstIndex(sortedLegs, (leg) => leg.stdMs >= event.endMs) - 1;
  const [firstLeg, lastLeg] = [sortedLegs[firstIndex], sortedLegs[lastIndex]];
  const durationMs = event.endMs - event.startMs;

  if (firstLeg && lastLeg && firstIndex <= lastIndex) {
    addEventMarkers(activities, event, firstLeg.stdMs, lastLeg.staMs);
    if (durationMs > MAX_DUTY_MS)
      activities.skippedEvents.push(createSkippedEvent(event, 'pairing_with_sectors'));
  } else if (
    legs.length > 0 &&
    legs.length <= MAX_SECTOR_COUNT &&
    durationMs > 0 &&
    durationMs <= MAX_DUTY_MS
  ) {
    addLegs(activities, event, estimateLegTimes(legs, event.startMs, event.endMs), hasUnknownAirport);
    activities.reports.push({ timeMs: event.startMs });
  } else if (durationMs > MAX_DAY_MS ? isPairing || legs.length > 0 : durationMs > 0 && legs.length > 0) {
    activities.skippedEvents.push(createSkippedEvent(event, 'pairing_without_times'));
  } else {
    addDuty(activities, event, 'flight', [hasUnknownAirport ? 'unknown_airport' : 'no_route']);
  }
}

/** Sorts the legs, and keeps one of each that two events describe: per duty and per sector, or twice. */
function mergeRepeatedLegs(activities: Activities): void {
  const mergedLegs: EventLeg[] = [];
  for (const leg of activities.legs.sort((left, right) => left.stdMs - right.stdMs)) {
    const previous = mergedLegs[mergedLegs.length - 1];
    const isSameRoute = previous?.dep.icao === leg.dep.icao && previous.arr.icao === leg.arr.icao;
    if (!previous || !isSameRoute || leg.stdMs >= previous.staMs) {
      mergedLegs.push(leg);
      continue;
    }
    // The shorter of the two is the sector; the longer includes report and release.
    const isInner = leg.staMs - leg.stdMs < previous.staMs - previous.stdMs;
    const [inner, outer] = isInner ? [leg, previous] : [previous, leg];
    mergedLegs[mergedLegs.length - 1] = { ...inner, flightNo: inner.flightNo || outer.flightNo };
    addEventMarkers(activities, outer.event, inner.stdMs, inner.staMs);
    if (outer.event.summary === inner.event.summary) {
      activities.skippedEvents.push(createSkippedEvent(outer.event, 'duplicate'));
    }
  }
  activities.legs = mergedLegs;
}

/** Sorts events into legs, report and release markers, duties without sectors, and skipped events. */
export function collectActivities(events: readonly ClassifiedEvent[]): Activities {
  const activities: Activities = { legs: [], reports: [], releases: [], duties: [], skippedEvents: [] };
  const envelopes: Envelope[] = [];
  for (const classified of events) {
    const { event, kind } = classified;
    switch (kind) {
      case 'flight':
      case 'pairing': {
        const envelope = addFlight(activities, classified);
        if (envelope) envelopes.push(envelope);
        break;
      }
      case 'check_in':
        activities.reports.push({ timeMs: event.startMs, event });
        break;
      case 'check_out':
        activities.releases.push({ timeMs: event.startMs, event });
        break;
      case 'debrief':
        activities.releases.push({ timeMs: event.startMs, debriefEndMs: event.endMs, event });
        break;
      case 'cancelled':
      case 'hotel':
      case 'transport':
      case 'rest':
      case 'office':
        activities.skippedEvents.push(createSkippedEvent(event, kind));
        break;
      case 'standby':
      case 'reserve':
        addDuty(activities, event, kind);
        addAssignedLegs(activities, event);
        break;
      default:
        addDuty(activities, event, kind);
    }
  }
  mergeRepeatedLegs(activities);
  const statedLegs = [...activities.legs];
  for (const envelope of envelopes) addEnvelope(activities, envelope, statedLegs);
  mergeRepeatedLegs(activities);
  for (const markers of [activities.reports, activities.releases]) {
    markers.sort((left, right) => left.timeMs - right.timeMs);
  }
  return activities;
}
