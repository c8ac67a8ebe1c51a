import { createLogbook, formatCalendarDate, MINUTE_MS, type Logbook } from '@downroute/aviation';
import { useMemo } from 'react';
import type { Client } from '../client';
import { useRecords, useRecordWrites } from '../records/hooks';
import type { SyncedRecord } from '../records/types';
import { useDuties } from '../roster/hooks';
import { useNow } from '../session/hooks';
import { useSyncStatus } from '../writes/hooks';
import type { QueuedWrite } from '../writes/types';
import { usePreviousExperience } from './previousExperience';
import { listUnloggedSectors, type RosterSector } from './rosterSectors';

export type LogEntryRecord = SyncedRecord<'logEntry'>;

export interface LogbookResult {
  logbook: Logbook<LogEntryRecord>;
  /** False while entries or previous experience have not reached this device, so totals may be too low. */
  isComplete: boolean;
  /** The error that keeps the logbook incomplete, or null. */
  loadError: unknown;
}

/** Returns true if the server refused the entry because another device logged the same sector first. */
export function isDuplicateEntryWrite(write: QueuedWrite | undefined): boolean {
  return write?.error?.code === 'sector_already_logged';
}

/** Returns the entries in no particular order. A refused second entry of a sector is left out. */
export function useLogEntries(): readonly LogEntryRecord[] {
  const records = useRecords('logEntry');
  const writesById = useRecordWrites('logEntry');
  return useMemo(
    () =>
      writesById.size === 0
        ? records
        : records.filter(({ id }) => !isDuplicateEntryWrite(writesById.get(id))),
    [records, writesById],
  );
}

export function useLogbook(): LogbookResult {
  const entries = useLogEntries();
  const { value: broughtForward, isLoaded, loadError } = usePreviousExperience();
  const { hasAllRecords, error } = useSyncStatus();
  const logbook = useMemo(() => createLogbook(entries, broughtForward), [entries, broughtForward]);
  return {
    logbook,
    isComplete: hasAllRecords && isLoaded,
    loadError: (hasAllRecords ? null : error) ?? loadError,
  };
}

/** Returns the operated sectors that have ended and that no entry refers to, newest first. */
export function useUnloggedSectors(): RosterSector[] {
  const duties = useDuties();
  const entries = useRecords('logEntry');
  const now = useNow(MINUTE_MS);
  const sectors = useMemo(() => listUnloggedSectors(duties, entries), [duties, entries]);
  return useMemo(() => sectors.filter((sector) => sector.sta.getTime() <= now.getTime()), [sectors, now]);
}

/** The list of unsent changes has no PIN, so the label holds only the date. */
function getEntryLabel(entry: LogEntryRecord): string {
  return `Logbook entry for ${formatCalendarDate(entry.date)}`;
}

export function saveLogEntry(client: Client, entry: LogEntryRecord): Promise<void> {
  return client.saveRecord('logEntry', entry, getEntryLabel(entry));
}

/** Resolves with the function that undoes the deletion. */
export function deleteLogEntry(client: Client, entry: LogEntryRecord): Promise<() => Promise<void>> {
  return client.deleteRecord('logEntry', entry, getEntryLabel(entry));
}
