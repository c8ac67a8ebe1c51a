import { useFirstDefined } from '../forms/useFirstDefined';
import { useRecord } from '../records/hooks';
import { usePendingWrites } from '../writes/hooks';
import { getEntryConflict, type EntryConflict } from './entryConflict';
import { useUnloggedSectors, type LogEntryRecord } from './hooks';
import type { RosterSector } from './rosterSectors';

interface OpenedFlight {
  entry?: LogEntryRecord;
  sector?: RosterSector;
  /** Set if `id` or `sectorId` matches no flight. */
  missingMessage?: string;
}

/** Returns the entry with `id`, the unlogged sector with `sectorId`, or neither for a blank entry. */
export function useOpenedFlight(id: string | undefined, sectorId: string | undefined): OpenedFlight {
  const entry = useFirstDefined(useRecord('logEntry', id));
  const sector = useFirstDefined(useUnloggedSectors().find((candidate) => candidate.id === sectorId));
  if (entry || sector || (!id && !sectorId)) return { entry, sector };
  return {
    missingMessage: id
      ? 'This entry is no longer in your logbook.'
      : 'This sector is already logged, or is no longer on your roster.',
  };
}

export function useOpenedConflict(writeId: string | undefined): EntryConflict | undefined {
  const write = usePendingWrites().find(({ id }) => id === writeId);
  return useFirstDefined(write && getEntryConflict(write));
}
