import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccountData } from '../session/hooks';
import type { QueuedWrite } from '../writes/types';
import type { RecordView } from './recordView';
import type { RecordKind, SyncedRecord } from './types';

function useRecordView<Kind extends RecordKind>(kind: Kind): RecordView<Kind> {
  const account = useAccountData();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        account.records.state.subscribe(listener),
        account.queue.state.subscribe(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [account],
  );
  return useSyncExternalStore(subscribe, () => account.getRecordView(kind));
}

/** Returns the records with pending writes applied, in no particular order. */
export function useRecords<Kind extends RecordKind>(kind: Kind): readonly SyncedRecord<Kind>[] {
  return useRecordView(kind).records;
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): SyncedRecord<Kind> | undefined {
  const records = useRecords(kind);
  return useMemo(() => records.find((record) => record.id === id), [records, id]);
}

/** Maps the id of each record with an unconfirmed change to its write: the failed one, or else the latest. */
export function useRecordWrites(kind: RecordKind): ReadonlyMap<string, QueuedWrite> {
  return useRecordView(kind).writesById;
}
