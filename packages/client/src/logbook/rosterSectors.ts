import type { Duty, LogEntry, Sector } from '@downroute/aviation';

/** A roster sector, with the ids of all sectors of its duty. */
export interface RosterSector extends Sector {
  dutySectorIds: string[];
}

/** Returns the operating sectors that no entry refers to, last first. `duties` are in chronological order. */
export function listUnloggedSectors(duties: readonly Duty[], entries: readonly LogEntry[]): RosterSector[] {
  const loggedIds = new Set(entries.map((entry) => entry.sectorId));
  const unloggedSectors: RosterSector[] = [];
  for (const { type, sectors } of duties) {
    if (type !== 'flight') continue;
    const dutySectorIds = sectors.map(({ id }) => id);
    for (const sector of sectors) {
      if (!sector.isPositioning && !loggedIds.has(sector.id))
        unloggedSectors.push({ ...sector, dutySectorIds });
    }
  }
  return unloggedSectors.reverse();
}
