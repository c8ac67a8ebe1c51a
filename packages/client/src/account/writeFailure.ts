import { useClient } from '../ClientProvider';
import { useConnection } from '../session/hooks';
import { usePendingWrites, useSyncStatus } from '../writes/hooks';
import type { QueuedWrite, WriteStatus } from '../writes/types';
import { ApiError } from '../api/errors';
import { confirmAction } from './dialog';

export const WRITE_STATUS_LABELS: Record<WriteStatus, string> = {
  pending: 'Waiting',
  rejected: 'Not accepted',
  conflict: 'Conflict',
};

export interface WriteFailure {
  message: string;
  /** Asks for confirmation, then discards the write. */
  confirmDiscard: () => Promise<void>;
}

/**
 * Returns why `write` was not accepted, or null. Besides a rejected write, this covers the oldest pending
 * one while the API answers with an error, since that write holds up the rest of the queue.
 */
export function useWriteFailure(write: QueuedWrite): WriteFailure | null {
  const { discardWrite } = useClient();
  const { isOnline } = useConnection();
  const { error } = useSyncStatus();
  const [oldestPendingWrite] = usePendingWrites({ status: 'pending' });
  const isBlockingQueue =
    isOnline && write === oldestPendingWrite && error instanceof ApiError && error.kind === 'offline';
  const message = isBlockingQueue ? error.message : write.status === 'rejected' && write.error?.message;
  if (!message) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: write.label,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(write.id);
  }
  return { message, confirmDiscard };
}
