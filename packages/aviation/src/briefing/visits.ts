import { type Airport, findAirport } from '../airports';
import type { DutyDetails, Sector, SectorDetails } from '../roster';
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

interface LoggedArrival {
  sectorId?: string | null;
  arr: string;
  /** ISO 8601 */
  onBlock: string;
}

const MAX_NEXT_AIRPORT_COUNT = 12;

function listUnfinishedDuties(duties: readonly DutyDetails[], now: Date): DutyDetails[] {
  const nowMs = now.getTime();
  return duties
    .filter(({ endAt, sectors }) => sectors.length > 0 && endAt.getTime() > nowMs)
    .sort((first, second) => first.reportAt.getTime() - second.reportAt.getTime());
}

/**
 * Returns the next sector that arrives at `icao`, or anywhere without `icao`. A sector stays next until its
 * duty ends, so a late arrival keeps its briefing. If the duty has a later matching sector, that one takes
 * over at the STD of the sector that follows the first.
 */
export function findNextArrival(
  duties: readonly DutyDetails[],
  now: Date,
  icao?: string,
): SectorDetails | undefined {
  const isMatch = ({ arr }: SectorDetails): boolean => icao === undefined || arr === icao;
  for (const { sectors } of listUnfinishedDuties(duties, now)) {
    const currentIndex = Math.max(0, sectors.filter(({ std }) => std <= now).length - 1);
    const sector = sectors.slice(currentIndex).find(isMatch) ?? sectors.filter(isMatch).pop();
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

/**
 * Returns the civil airports of past arrivals, most recent first. A log entry replaces its roster sector,
 * so a logged flight counts once and a diversion replaces the planned airport.
 */
export function listFlownAirports(
  duties: readonly { sectors: readonly Pick<Sector, 'id' | 'arr' | 'sta'>[] }[],
  logEntries: readonly LoggedArrival[],
  now: Date,
): FlownAirport[] {
  const visitTimes = new Map<string, number[]>();
  const addVisit = (icao: string, timeMs: number): void => {
    if (!visitTimes.has(icao)) visitTimes.set(icao, []);
    visitTimes.get(icao)?.push(timeMs);
  };
  const loggedSectorIds = new Set(logEntries.map(({ sectorId }) => sectorId));
  for (const { arr, onBlock } of logEntries) addVisit(arr, Date.parse(onBlock));
  for (const { id, arr, sta } of duties.flatMap(({ sectors }) => sectors)) {
    if (sta <= now && !loggedSectorIds.has(id)) addVisit(arr, sta.getTime());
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
