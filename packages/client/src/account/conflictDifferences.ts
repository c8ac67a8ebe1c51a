import { formatCalendarDate, formatUtcDateTime, formatUtcTime } from '@downroute/aviation';

import { getConflictingRecord, getSingleChange } from '../records/recordWrites';
import type { SyncedRecord } from '../records/types';
import type { QueuedWrite } from '../writes/types';

export interface ConflictDifference {
  label: string;
  localValue: string;
  serverValue: string;
}

const FIELD_LABELS = {
  type: 'Type',
  title: 'Title',
  reportAt: 'Report',
  endAt: 'End',
  sectors: 'Sectors',
  calledOutAt: 'Called out',
  isAugmented: 'Augmented crew',
  number: 'Number',
  issueDate: 'Issued',
  expiryDate: 'Expires',
};
const INSTANT_FIELDS = ['reportAt', 'endAt', 'calledOutAt'];
const DATE_FIELDS = ['issueDate', 'expiryDate'];

type Sector = SyncedRecord<'duty'>['sectors'][number];
type FieldValue = string | number | boolean | Sector[] | null | undefined;

function formatSector({ flightNo, dep, arr, std, sta }: Sector): string {
  return `${flightNo} ${dep} ${formatUtcTime(new Date(std))} – ${arr} ${formatUtcTime(new Date(sta))}`;
}

function formatField(record: SyncedRecord, field: string): string {
  const value = (record as Record<string, FieldValue>)[field];
  if (Array.isArray(value)) return value.map(formatSector).join('\n') || 'None';
  if (value === null || value === undefined || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (INSTANT_FIELDS.includes(field)) return formatUtcDateTime(new Date(value));
  if (DATE_FIELDS.includes(field)) return formatCalendarDate(String(value));
  return field === 'type' ? String(value).replace('_', ' ') : String(value);
}

/** Lists what differs between a conflicting write of a duty or a document and the server's record. */
export function listConflictDifferences(write: QueuedWrite): ConflictDifference[] {
  const localRecord = getSingleChange(write)?.record;
  const serverRecord = getConflictingRecord(write);
  if (!localRecord || !serverRecord) {
    return [
      {
        label: 'Change',
        localValue: localRecord ? 'Edited' : 'Deleted',
        serverValue: serverRecord ? 'Edited' : 'Deleted',
      },
    ];
  }
  return Object.entries(FIELD_LABELS)
    .map(([field, label]) => ({
      label,
      localValue: formatField(localRecord, field),
      serverValue: formatField(serverRecord, field),
    }))
    .filter(({ localValue, serverValue }) => localValue !== serverValue);
}
