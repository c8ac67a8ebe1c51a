import { HOUR_MS } from '../../time';
import { createSkippedEvent, type SkippedEvent } from '../calendar/types';
import { MAX_SECTOR_COUNT } from '../duty';
import type { Activities, EventLeg, Marker } from './collectActivities';
import {
  isPlausibleBlockTime,
  MAX_MARKER_GAP_MS,
  MIN_RELEASE_TO_REPORT_MS,
  POST_FLIGHT_MS,
  REPORT_LEAD_MS,
} from './legTimes';
import { findFirstIndex } from './sortedSearch';
import type { ImportWarning, UnkeyedDuty } from './types';

/** Sectors with at least this ground time between them belong to separate duties. */
const MIN_DUTY_SEPARATION_MS = 8 * HOUR_MS;

interface LegGroup {
  legs: EventLeg[];
  stdMs: number;
  staMs: number;
}

/** Returns the markers from `startMs` to `endMs`, both inclusive. */
function selectMarkers(markers: readonly Marker[], startMs: number, endMs: number): Marker[] {
  return markers.slice(
    findFirstIndex(markers, ({ timeMs }) => timeMs >= startMs),
    findFirstIndex(markers, ({ timeMs }) => timeMs > endMs),
  );
}

function startsNewDuty(group: LegGroup, leg: EventLeg, { reports, releases }: Activities): boolean {
  if (leg.stdMs - group.staMs >= MIN_DUTY_SEPARATION_MS || group.legs.length === MAX_SECTOR_COUNT)
    return true;
  const [release] = selectMarkers(releases, group.staMs, leg.stdMs);
  return (
    release !== undefined &&
    selectMarkers(reports, release.timeMs + MIN_RELEASE_TO_REPORT_MS, leg.stdMs).length > 0
  );
}

function groupLegs(activities: Activities): LegGroup[] {
  const groups: LegGroup[] = [];
  for (const leg of activities.legs) {
    const group = groups[groups.length - 1];
    if (!group || startsNewDuty(group, leg, activities)) {
      groups.push({ legs: [leg], stdMs: leg.stdMs, staMs: leg.staMs });
    } else {
      group.legs.push(leg);
      group.staMs = Math.max(group.staMs, leg.staMs);
    }
  }
  return groups;
}

function listWarnings(legs: readonly EventLeg[]): ImportWarning[] {
  const warnings: ImportWarning[] = [];
  if (legs.some((leg) => leg.hasUnknownAirport)) warnings.push('unknown_airport');
  if (legs.some((leg) => leg.isEstimated)) warnings.push('estimated_sector_times');
  else if (!legs.every(isPlausibleBlockTime)) warnings.push('implausible_block_time');
  return warnings;
}

function createFlightDuty({ legs, stdMs, staMs }: LegGroup, reportMs?: number, endMs?: number): UnkeyedDuty {
  return {
    type: 'flight',
    title: '',
    reportAt: new Date(reportMs ?? stdMs - REPORT_LEAD_MS),
    endAt: new Date(endMs ?? staMs + POST_FLIGHT_MS),
    isAllDay: false,
    isReportEstimated: reportMs === undefined,
    isEndEstimated: endMs === undefined,
    sectors: legs.map((leg) => ({
      flightNo: leg.flightNo,
      dep: leg.dep.icao,
      arr: leg.arr.icao,
      std: new Date(leg.stdMs),
      sta: new Date(leg.staMs),
      isPositioning: leg.isPositioning,
    })),
    importUid: legs[0]?.event.uid ?? null,
    warnings: listWarnings(legs),
  };
}

/** Groups legs into flight duties, and gives each flight or training duty its report and release times. */
export function assembleDuties(activities: Activities): {
  duties: UnkeyedDuty[];
  skippedEvents: SkippedEvent[];
} {
  const { reports, releases } = activities;
  const usedMarkers = new Set<Marker>();

  /** Consumes the markers around and within an activity, and returns the times that they state. */
  const takeMarkerTimes = (startMs: number, endMs: number, nextStartMs = Infinity): [number?, number?] => {
    const isUnused = (marker: Marker): boolean => !usedMarkers.has(marker);
    const ownReports = selectMarkers(reports, startMs - MAX_MARKER_GAP_MS, endMs - 1).filter(isUnused);
    const latestReleaseMs = Math.min(endMs + MAX_MARKER_GAP_MS, nextStartMs);
    const ownReleases = selectMarkers(releases, startMs + 1, latestReleaseMs).filter(isUnused);
    for (const marker of [...ownReports, ...ownReleases]) usedMarkers.add(marker);
    const release = ownReleases.filter(({ timeMs }) => timeMs >= endMs).pop();
    return [
      ownReports.find(({ timeMs }) => timeMs <= startMs)?.timeMs,
      release?.timeMs === endMs ? Math.max(endMs, release.debriefEndMs ?? endMs) : release?.timeMs,
    ];
  };

  const flightDuties = groupLegs(activities).map((group, index, groups) =>
    createFlightDuty(group, ...takeMarkerTimes(group.stdMs, group.staMs, groups[index + 1]?.stdMs)),
  );
  const otherDuties = activities.duties.map((duty) => {
    if (duty.isAllDay || (duty.type !== 'training' && duty.type !== 'flight')) return duty;
    const [reportMs, endMs] = takeMarkerTimes(duty.reportAt.getTime(), duty.endAt.getTime());
    return { ...duty, reportAt: new Date(reportMs ?? duty.reportAt), endAt: new Date(endMs ?? duty.endAt) };
  });
  const skippedEvents = [...reports, ...releases].flatMap((marker) =>
    marker.event && !usedMarkers.has(marker) ? [createSkippedEvent(marker.event, 'unmatched_marker')] : [],
  );
  return { duties: [...flightDuties, ...otherDuties], skippedEvents };
}
