import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountData } from '../session/hooks';
import { StorageError } from '../storage/types';
import type { QueuedWrite, WriteFilter } from './types';

function matchesFilter(write: QueuedWrite, { type, resourceKey, status }: WriteFilter): boolean {
  return (
    (type === undefined || write.type === type || write.type.startsWith(`${type}.`)) &&
    (resourceKey === undefined || write.resourceKeys.includes(resourceKey)) &&
    (status === undefined || write.status === status)
  );
}

/** Returns the unconfirmed writes, failed ones included, oldest first. */
export function usePendingWrites(filter: WriteFilter = {}): QueuedWrite[] {
  return useStore(
    useAccountData().queue.state,
    useShallow(({ writes }) => writes.filter((write) => matchesFilter(write, filter))),
  );
}

export interface SyncStatus {
  isSyncing: boolean;
  /** The error that ended the last sync, or null. The client retries by itself. */
  error: unknown;
  /** False until this device has downloaded all of the account's records once. */
  hasAllRecords: boolean;
  /** True if the device failed to store or read data in the background. */
  hasStorageFailure: boolean;
}

export function useSyncStatus(): SyncStatus {
  const { synchronizer, records, queue, storageStatus } = useAccountData();
  const { isRunning, error } = useStore(synchronizer.state);
  const hasAllRecords = useStore(records.state, (state) => state.isComplete);
  const hasUnreadableWrites = useStore(queue.state, (state) => state.unreadableCount > 0);
  const storageError = useStore(storageStatus, (state) => state.error);
  const hasStorageFailure = hasUnreadableWrites || storageError !== null || error instanceof StorageError;
  return { isSyncing: isRunning, error, hasAllRecords, hasStorageFailure };
}
