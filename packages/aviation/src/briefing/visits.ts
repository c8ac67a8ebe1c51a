import { type Airport, findAirport } from '../airports';
import type { DutyDetails, SectorDetails } from '../roster';
import { formatUtcTime, formatUtcWeekday } from '../time';

/** The pilot's next movements at one airport. */
export interface AirportVisit {
  arrival?: SectorDetails;
  departure?: SectorDetails;
}

export interface RosterAirport {
  airport: Airport;
  movement: 'arrival' | 'departure';
  sector: SectorDetails;
}

export interface FlownAirport {
  airport: Airport;
  arrivalCount: number;
  lastVisitAt: Date;
}

const MAX_NEXT_AIRPORT_COUNT = 12;

function listUnfinishedDuties(duties: readonly DutyDetails[], now: Date): DutyDetails[] {
  const nowMs = now.getTime();
  return duties
    .filter(({ endAt, sectors }) => sectors.length > 0 && endAt.getTime() > nowMs)
    .sort((first, second) => first.reportAt.getTime() - second.reportAt.getTime());
}

/**
 * Returns the next sector that arrives at `icao`, or anywhere without `icao`. A sector counts as next until
 * its duty ends or a later matching sector of that duty departs, so a late arrival stays next.
 */
export function findNextArrival(
  duties: readonly DutyDetails[],
  now: Date,
  icao?: string,
): SectorDetails | undefined {
  for (const duty of listUnfinishedDuties(duties, now)) {
    const sectors = duty.sectors.filter(({ arr }) => icao === undefined || arr === icao);
    const departedSectors = sectors.filter(({ std }) => std <= now);
    const sector = departedSectors[departedSectors.length - 1] ?? sectors[0];
    if (sector) return sector;
  }
  return undefined;
}

export function findAirportVisit(duties: readonly DutyDetails[], now: Date, icao: string): AirportVisit {
  const unfinishedDuties = listUnfinishedDuties(duties, now);
  return {
    arrival: findNextArrival(unfinishedDuties, now, icao),
    departure: unfinishedDuties
      .flatMap(({ sectors }) => sectors)
      .find(({ dep, std }) => dep === icao && std > now),
  };
}

function findCivilAirport(icao: string): Airport | undefined {
  const airport = findAirport(icao);
  return airport?.isMilitary ? undefined : airport;
}

/** Returns the first civil airports of the coming duties, in flying order, each with its first movement. */
export function listNextAirports(duties: readonly DutyDetails[], now: Date): RosterAirport[] {
  const entries = new Map<Airport, RosterAirport>();
  const addEntry = (icao: string, movement: RosterAirport['movement'], sector: SectorDetails): void => {
    const airport = findCivilAirport(icao);
    if (airport && !entries.has(airport)) entries.set(airport, { airport, movement, sector });
  };
  for (const sector of listUnfinishedDuties(duties, now).flatMap(({ sectors }) => sectors)) {
    if (sector.std > now) addEntry(sector.dep, 'departure', sector);
    addEntry(sector.arr, 'arrival', sector);
  }
  return [...entries.values()].slice(0, MAX_NEXT_AIRPORT_COUNT);
}

/** Returns the civil airports at which past sectors arrived, most recent first. */
export function listFlownAirports(duties: readonly DutyDetails[], now: Date): FlownAirport[] {
  const nowMs = now.getTime();
  const visitTimes = new Map<string, number[]>();
  for (const { arr, sta } of duties.flatMap(({ sectors }) => sectors)) {
    if (sta.getTime() > nowMs) continue;
    if (!visitTimes.has(arr)) visitTimes.set(arr, []);
    visitTimes.get(arr)?.push(sta.getTime());
  }
  return [...visitTimes]
    .flatMap(([icao, times]) => {
      const airport = findCivilAirport(icao);
      return airport
        ? { airport, arrivalCount: times.length, lastVisitAt: new Date(Math.max(...times)) }
        : [];
    })
    .sort((first, second) => second.lastVisitAt.getTime() - first.lastVisitAt.getTime());
}

/** "Mon 14:30Z" */
export function formatWeekdayTime(time: Date): string {
  return `${formatUtcWeekday(time)} ${formatUtcTime(time)}`;
}
