import { formatDuration, PILOT_ROLE_LABELS } from '@downroute/aviation';
import type { Client } from '../client';
import { getConflictingRecord, getSingleChange } from '../records/recordWrites';
import type { QueuedWrite } from '../writes/types';
import { describeFlight } from './entryForm';
import { isDuplicateEntryWrite, saveLogEntry, type LogEntryRecord } from './hooks';

interface FieldGroup {
  label: string;
  fields: (keyof LogEntryRecord)[];
  formatEntry: (entry: LogEntryRecord) => string;
}

/** Fields that depend on each other are chosen together, so that any combination is a valid entry. */
const FIELD_GROUPS: FieldGroup[] = [
  {
    label: 'Flight',
    fields: ['date', 'dep', 'arr', 'offBlock', 'onBlock', 'blockMin', 'nightMin', 'isNightOverridden'],
    formatEntry: (entry) => `${describeFlight(entry)}, night ${formatDuration(entry.nightMin)}`,
  },
  { label: 'Aircraft type', fields: ['aircraftType'], formatEntry: (entry) => entry.aircraftType },
  { label: 'Registration', fields: ['registration'], formatEntry: (entry) => entry.registration },
  { label: 'Role', fields: ['role'], formatEntry: (entry) => PILOT_ROLE_LABELS[entry.role] },
  { label: 'Name of PIC', fields: ['picName'], formatEntry: (entry) => entry.picName },
  {
    label: 'Landings',
    fields: ['landingsDay', 'landingsNight'],
    formatEntry: (entry) => `${entry.landingsDay} day, ${entry.landingsNight} night`,
  },
  { label: 'Remarks', fields: ['remarks'], formatEntry: (entry) => entry.remarks },
];

export type ConflictSide = 'mine' | 'theirs';

/** Two versions of one flight. A side is null if that device deleted the entry. */
export interface EntryConflict {
  writeId: string;
  mine: LogEntryRecord | null;
  theirs: LogEntryRecord | null;
  differences: ({ label: string } & Record<ConflictSide, string>)[];
}

/** Returns the conflict of a log entry's write: a stale edit, or a sector that two devices logged. */
export function getEntryConflict(write: QueuedWrite): EntryConflict | undefined {
  const change = getSingleChange(write);
  if (change?.kind !== 'logEntry' || (write.status !== 'conflict' && !isDuplicateEntryWrite(write)))
    return undefined;
  const mine = change.record as LogEntryRecord | null;
  const theirs = getConflictingRecord(write) as LogEntryRecord | null;
  const comparisons =
    mine && theirs
      ? FIELD_GROUPS.map(({ label, formatEntry }) => ({
          label,
          mine: formatEntry(mine),
          theirs: formatEntry(theirs),
        }))
      : [];
  return {
    writeId: write.id,
    mine,
    theirs,
    differences: comparisons.filter((row) => row.mine !== row.theirs),
  };
}

/** Saves one entry that takes each difference from the side in `choices`, whose keys are the labels. */
export async function combineEntries(
  client: Client,
  conflict: EntryConflict,
  choices: Record<string, ConflictSide>,
): Promise<void> {
  const { mine, theirs, writeId } = conflict;
  if (!mine || !theirs) throw new Error(`Write ${writeId} cannot be combined: one side deleted the entry.`);
  const myFields = FIELD_GROUPS.flatMap(({ label, fields }) => (choices[label] === 'mine' ? fields : []));
  await saveLogEntry(client, {
    ...theirs,
    ...Object.fromEntries(myFields.map((field) => [field, mine[field]])),
  });
  // Saving replaced the failed write if it was for the same entry.
  if (mine.id !== theirs.id) await client.discardWrite(writeId);
}
