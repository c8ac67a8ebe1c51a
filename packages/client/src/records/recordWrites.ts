import type { Schemas } from '../api/api';
import type { QueuedWrite, WriteInput } from '../writes/types';
import { getRecordKey, listImportChanges, RECORD_PATHS, type RecordChange, type SyncedRecord } from './types';

/** The type of a write that saves or deletes one record. */
const RECORD_WRITE_TYPE = 'record';

interface RecordWriteMeta {
  baseVersion: number | null;
}

/** Builds the write that applies `change` to the server's record at `baseVersion`. */
export function createRecordWrite(
  change: RecordChange,
  baseVersion: number | null,
  label: string,
): WriteInput {
  const url = `${RECORD_PATHS[change.kind]}/${change.id}`;
  const meta: RecordWriteMeta = { baseVersion };
  const common = { type: `${RECORD_WRITE_TYPE}.${change.kind}`, label, meta };
  if (!change.record) {
    return { ...common, request: { method: 'delete', url, query: { baseVersion } }, changes: [change] };
  }
  const { id, version, ...fields } = change.record;
  return {
    ...common,
    request: { method: 'put', url, body: { ...fields, baseVersion } },
    changes: [{ ...change, record: { ...change.record, version: baseVersion } }],
  };
}

/** Returns the change of a write from `createRecordWrite`, and undefined for any other write. */
export function getSingleChange(write: WriteInput): RecordChange | undefined {
  return write.type.startsWith(`${RECORD_WRITE_TYPE}.`) ? write.changes?.[0] : undefined;
}

/** Returns true for the deletion of a record that the server never stored. */
export function isEmptyDeletion(write: WriteInput): boolean {
  return getSingleChange(write)?.record === null && (write.meta as RecordWriteMeta).baseVersion === null;
}

/** Returns `write`, which has one change, based on `baseVersion`. */
export function rebaseWrite(
  write: QueuedWrite,
  change: RecordChange,
  baseVersion: number | null,
): QueuedWrite {
  return { ...write, ...createRecordWrite(change, baseVersion, write.label) };
}

/** Reads the records in the response to `write`. The only write with several changes is a roster import. */
export function listResponseChanges(write: WriteInput, response: unknown): RecordChange[] {
  const change = getSingleChange(write);
  if (change) return [{ ...change, record: change.record && (response as SyncedRecord) }];
  return write.changes ? listImportChanges(response as Schemas['DutyImportResult']) : [];
}

/** Returns the server's side of a conflict: its record, or null if it was deleted on another device. */
export function getConflictingRecord(write: QueuedWrite): SyncedRecord | null {
  return (write.error?.current as SyncedRecord | undefined) ?? null;
}

/**
 * Tracks the versions that this device's own writes replaced. An editor that opened before such a write
 * was confirmed still holds the earlier version, which must not count as a conflict.
 */
export class OwnVersions {
  private readonly historyByKey = new Map<string, (number | null)[]>();

  addResponse(write: WriteInput, confirmed: RecordChange): void {
    if (!getSingleChange(write)) return;
    const { baseVersion } = write.meta as RecordWriteMeta;
    const key = getRecordKey(confirmed);
    const history = this.historyByKey.get(key) ?? [];
    const earlierVersions = history[history.length - 1] === baseVersion ? history : [baseVersion];
    this.historyByKey.set(key, [...earlierVersions, confirmed.record?.version ?? null]);
  }

  /** Returns `write` based on the newest own version that follows from its base version. */
  updateBaseVersion(write: WriteInput): WriteInput {
    const change = getSingleChange(write);
    const history = change && this.historyByKey.get(getRecordKey(change));
    if (!change || !history?.includes((write.meta as RecordWriteMeta).baseVersion)) return write;
    return createRecordWrite(change, history[history.length - 1] ?? null, write.label);
  }
}
