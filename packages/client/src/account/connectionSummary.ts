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

export interface SyncNotice {
  tone: 'warning' | 'error';
  title: string;
  message: string;
}

/** Lists the reasons why writes are not being sent. */
export function useSyncNotices(): SyncNotice[] {
  const { status } = useSession();
  const { isOnline } = useConnection();
  const { hasStorageFailure } = useSyncStatus();
  const notices: (SyncNotice | false)[] = [
    status === 'expired' && {
      tone: 'warning',
      title: 'You are signed out',
      message: 'Your changes stay on this device until you sign in again.',
    },
    !isOnline && {
      tone: 'warning',
      title: 'You are offline',
      message: 'Saved pages and all tools work. Changes are sent when you reconnect.',
    },
    hasStorageFailure && {
      tone: 'error',
      title: 'This device could not store or read some data',
      message: 'Free up storage space, then reopen Downroute.',
    },
  ];
  return notices.filter((notice) => notice !== false);
}
