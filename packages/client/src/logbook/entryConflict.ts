import { formatDuration, PILOT_ROLE_LABELS } from '@downroute/aviation';
import type { Client } from '../client';
import { getConflictingRecord, getSingleChange } from '../records/recordWrites';
import type { QueuedWrite } from '../writes/types';
import { describeFlight, MAX_REMARKS_LENGTH } from './entryForm';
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

export interface ConflictOption {
  /** "This device" */
  source: string;
  /** Empty for a blank field. */
  text: string;
  fields: Partial<LogEntryRecord>;
}

export interface EntryDifference {
  label: string;
  options: ConflictOption[];
}

/** Two versions of one flight. A side is null if that device deleted the entry. */
export interface EntryConflict {
  writeId: string;
  mine: LogEntryRecord | null;
  theirs: LogEntryRecord | null;
  differences: EntryDifference[];
}

function listDifferences(mine: LogEntryRecord, theirs: LogEntryRecord): EntryDifference[] {
  const differingGroups = FIELD_GROUPS.filter(({ formatEntry }) => formatEntry(mine) !== formatEntry(theirs));
  return differingGroups.map(({ label, fields, formatEntry }) => {
    const createOption = (source: string, entry: LogEntryRecord): ConflictOption => ({
      source,
      text: formatEntry(entry),
      fields: Object.fromEntries(fields.map((field) => [field, entry[field]])),
    });
    const options = [createOption('This device', mine), createOption('Other device', theirs)];
    const remarks = `${theirs.remarks}\n${mine.remarks}`;
    if (
      fields.includes('remarks') &&
      mine.remarks &&
      theirs.remarks &&
      remarks.length <= MAX_REMARKS_LENGTH
    ) {
      options.push(createOption('Both', { ...mine, remarks }));
    }
    return { label, options };
  });
}

/** Returns the conflict of a log entry's write: a stale edit, or a sector that two devices logged. */
export function getEntryConflict(write: QueuedWrite): EntryConflict | undefined {
  const change = getSingleChange(write);
  if (change?.kind !== 'logEntry' || (write.status !== 'conflict' && !isDuplicateEntryWrite(write)))
    return undefined;
  const mine = change.record as LogEntryRecord | null;
  const theirs = getConflictingRecord(write) as LogEntryRecord | null;
  return {
    writeId: write.id,
    mine,
    theirs,
    differences: mine && theirs ? listDifferences(mine, theirs) : [],
  };
}

/** Saves one entry with the `choices`, which hold one option of each difference. */
export async function combineEntries(
  client: Client,
  { mine, theirs, writeId }: EntryConflict,
  choices: ConflictOption[],
): Promise<void> {
  if (!mine || !theirs) throw new Error(`Write ${writeId} cannot be combined: one side deleted the entry.`);
  await saveLogEntry(
    client,
    choices.reduce((entry, { fields }) => ({ ...entry, ...fields }), theirs),
  );
  // Saving replaced the failed write if it was for the same entry.
  if (mine.id !== theirs.id) await client.discardWrite(writeId);
}
