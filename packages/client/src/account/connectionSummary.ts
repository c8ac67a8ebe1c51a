import { useConnection, useSession } from '../session/hooks';
import { usePendingWrites, useSyncStatus } from '../writes/hooks';

export interface ConnectionSummary {
  label: string;
  /** True when the pilot has to act. */
  needsAttention: boolean;
}

/** Summarizes the connection and the write queue; null while there is nothing to tell. */
export function useConnectionSummary(): ConnectionSummary | null {
  const { status } = useSession();
  const { isOnline } = useConnection();
  const { hasStorageFailure, error } = useSyncStatus();
  const writes = usePendingWrites();
  const failedCount = writes.filter((write) => write.status !== 'pending').length;

  if (status === 'expired') return { label: 'Signed out', needsAttention: true };
  if (hasStorageFailure) return { label: 'Storage', needsAttention: true };
  if (failedCount > 0) return { label: `${failedCount} not sent`, needsAttention: true };
  if (writes.length > 0 && (!isOnline || error))
    return { label: `${isOnline ? 'Waiting' : 'Offline'} · ${writes.length}`, needsAttention: false };
  return isOnline ? null : { label: 'Offline', needsAttention: false };
}

/** Returns the text of the sign-out confirmation, which warns of unsent writes. */
export function useSignOutWarning(): string {
  const writeCount = usePendingWrites().length;
  if (writeCount === 0)
    return 'Saved pages and your logbook PIN are removed from this device. Your account keeps your data.';
  const subject = writeCount === 1 ? '1 change has' : `${writeCount} changes have`;
  return `${subject} not reached your account yet and will be lost. Connect first to keep everything.`;
}
