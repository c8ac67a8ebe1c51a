import type { QueuedWrite } from '../writes/types';
import type { RecordChange, RecordKind, SyncedRecord } from './types';

export interface RecordView<Kind extends RecordKind = RecordKind> {
  /** The confirmed records with pending writes applied, in no particular order. */
  records: readonly SyncedRecord<Kind>[];
  /** For each record with an unconfirmed write: the write that failed, or else the latest one. */
  writesById: ReadonlyMap<string, QueuedWrite>;
}

function buildView(kind: RecordKind, confirmed: readonly SyncedRecord[], writes: QueuedWrite[]): RecordView {
  const changesById = new Map<string, RecordChange>();
  const writesById = new Map<string, QueuedWrite>();
  for (const write of writes) {
    for (const change of write.changes ?? []) {
      if (change.kind !== kind) continue;
      // A deletion that failed leaves the record visible, so that the pilot sees the failure beside it.
      if (change.record || write.status === 'pending') changesById.set(change.id, change);
      if (!writesById.get(change.id)?.error) writesById.set(change.id, write);
    }
  }
  if (changesById.size === 0) return { records: confirmed, writesById };

  const records = confirmed.filter((record) => !changesById.has(record.id));
  changesById.forEach(({ record }) => record && records.push(record));
  return { records, writesById };
}

/** Returns a selector that gives the same object until the records or the writes of `kind` change. */
export function createViewSelector(
  kind: RecordKind,
): (confirmed: readonly SyncedRecord[], allWrites: readonly QueuedWrite[]) => RecordView {
  let cached: { confirmed: readonly SyncedRecord[]; writes: QueuedWrite[]; view: RecordView } | undefined;
  return (confirmed, allWrites) => {
    const writes = allWrites.filter((write) => write.changes?.some((change) => change.kind === kind));
    if (
      cached?.confirmed !== confirmed ||
      cached.writes.length !== writes.length ||
      cached.writes.some((write, index) => write !== writes[index])
    ) {
      cached = { confirmed, writes, view: buildView(kind, confirmed, writes) };
    }
    return cached.view;
  };
}
