import type { AccountData } from '../session/accountData';
import type { WriteActions } from '../writes/writeActions';
import { createRecordWrite } from './recordWrites';
import type { RecordKind, SyncedRecord } from './types';

/** `label` describes the record in the list of unsent changes, for example "Duty on 2 Mar". */
export interface RecordActions {
  /** Returns the records with pending writes applied, in no particular order. */
  listRecords: <Kind extends RecordKind>(kind: Kind) => readonly SyncedRecord<Kind>[];
  /** `record.version` is null for a new record, and otherwise the version that the editor opened. */
  saveRecord: <Kind extends RecordKind>(
    kind: Kind,
    record: SyncedRecord<Kind>,
    label: string,
  ) => Promise<void>;
  /** Resolves with the function that undoes the deletion. */
  deleteRecord: <Kind extends RecordKind>(
    kind: Kind,
    record: SyncedRecord<Kind>,
    label: string,
  ) => Promise<() => Promise<void>>;
}

export function createRecordActions(
  getAccount: () => AccountData,
  enqueueWrite: WriteActions['enqueueWrite'],
): RecordActions {
  async function saveRecord(kind: RecordKind, record: SyncedRecord, label: string): Promise<void> {
    await enqueueWrite(createRecordWrite({ kind, id: record.id, record }, record.version, label));
  }

  return {
    listRecords: (kind) => getAccount().getRecordView(kind).records,
    saveRecord,
    async deleteRecord(kind, record, label) {
      const account = getAccount();
      await enqueueWrite(
        createRecordWrite({ kind, id: record.id, record: null }, record.version, `Delete: ${label}`),
      );
      return async () => {
        if (getAccount() === account) await saveRecord(kind, record, label);
      };
    },
  };
}
