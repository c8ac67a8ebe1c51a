import { create } from 'zustand';

import { useClient } from '../ClientProvider';
import { useSession } from '../session/hooks';
import { usePendingWrites } from '../writes/hooks';
import { confirmAction } from './dialog';

/** True after the pilot chose to read saved pages although the session has expired. */
const useOfflineAccessStore = create(() => ({ isGranted: false }));

export function setOfflineAccess(isGranted: boolean): void {
  useOfflineAccessStore.setState({ isGranted });
}

export function useHasAccountAccess(): boolean {
  const { status } = useSession();
  const isOfflineAccessGranted = useOfflineAccessStore((state) => state.isGranted);
  return status === 'signedIn' || (status === 'expired' && isOfflineAccessGranted);
}

export function useNeedsSignIn(): boolean {
  return !useHasAccountAccess();
}

/** True once onboarding has saved the profile. */
export function useCanOpenApp(): boolean {
  const { user } = useSession();
  return useHasAccountAccess() && Boolean(user?.homeBase);
}

function getSignOutWarning(writeCount: number): string {
  if (writeCount === 0)
    return 'Saved pages and your logbook PIN are removed from this device. Your account keeps your data.';
  const subject = writeCount === 1 ? '1 change has' : `${writeCount} changes have`;
  return `${subject} not reached your account yet and will be lost. Connect first to keep everything.`;
}

/** Returns a function that asks for confirmation, warning of unsent writes, and then signs out. */
export function useSignOut(onError: (error: unknown) => void): () => Promise<void> {
  const { auth } = useClient();
  const message = getSignOutWarning(usePendingWrites().length);
  return async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await auth.signOut().catch(onError);
    setOfflineAccess(false);
  };
}
