import type { Schemas } from '../api/api';

export type SyncPage = Schemas['SyncPage'];

interface ServerRecords {
  duty: Schemas['Duty'];
  logEntry: Schemas['LogEntry'];
  document: Schemas['Document'];
}

export type RecordKind = keyof ServerRecords;

/** A record as screens see it. `version` is null until the server has stored the record. */
export type SyncedRecord<Kind extends RecordKind = RecordKind> = Kind extends RecordKind
  ? Omit<ServerRecords[Kind], 'version'> & { version: number | null }
  : never;

export interface RecordChange {
  kind: RecordKind;
  id: string;
  /** Null deletes the record. */
  record: SyncedRecord | null;
}

export const RECORD_KINDS = ['duty', 'logEntry', 'document'] as const satisfies RecordKind[];

export const RECORD_PATHS: Record<RecordKind, string> = {
  duty: '/duties',
  logEntry: '/log-entries',
  document: '/documents',
};

export function getRecordKey({ kind, id }: { kind: RecordKind; id: string }): string {
  return `${kind}:${id}`;
}

function listChanges(kind: RecordKind, records: SyncedRecord[]): RecordChange[] {
  return records.map((record) => ({ kind, id: record.id, record }));
}

export function listImportChanges({ duties, deletedIds }: Schemas['DutyImportResult']): RecordChange[] {
  return [
    ...deletedIds.map((id) => ({ kind: 'duty' as const, id, record: null })),
    ...listChanges('duty', duties),
  ];
}

export function listPageChanges(page: SyncPage): RecordChange[] {
  return [
    ...page.deletions.map(({ kind, id }) => ({ kind, id, record: null })),
    ...listChanges('duty', page.duties),
    ...listChanges('logEntry', page.logEntries),
    ...listChanges('document', page.documents),
  ];
}
