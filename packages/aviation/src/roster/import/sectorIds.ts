import { HOUR_MS } from '../../time';
import type { Sector, SectorDetails } from '../duty';
import type { IdDeriver } from './derivedIds';

const MAX_RETIMING_MS = 12 * HOUR_MS;

/** Two sectors are the same flight when they share a route and depart within 12 hours. */
export function isSameFlight(left: SectorDetails, right: SectorDetails): boolean {
  const shiftMs = Math.abs(left.std.getTime() - right.std.getTime());
  return left.dep === right.dep && left.arr === right.arr && shiftMs <= MAX_RETIMING_MS;
}

const MATCH_RULES: ((previous: SectorDetails, sector: SectorDetails) => boolean)[] = [
  (previous, sector) => isSameFlight(previous, sector) && previous.std.getTime() === sector.std.getTime(),
  (previous, sector) => isSameFlight(previous, sector) && previous.flightNo === sector.flightNo,
  isSameFlight,
];

/** Gives each sector the id of the previous sector for the same flight, so that its log entry stays linked. */
export function assignSectorIds(
  sectors: readonly SectorDetails[],
  previousSectors: readonly Sector[],
  deriveId: IdDeriver,
): Sector[] {
  const ids: (string | undefined)[] = [];
  for (const isMatch of MATCH_RULES) {
    sectors.forEach((sector, index) => {
      ids[index] ??= previousSectors.find(
        (previous) => !ids.includes(previous.id) && isMatch(previous, sector),
      )?.id;
    });
  }
  return sectors.map((sector, index) => ({
    ...sector,
    id: ids[index] ?? deriveId(`${sector.std.toISOString()}/${sector.dep}-${sector.arr}`),
  }));
}
