import { useSession } from '@downroute/client';

import { useOfflineAccessStore } from '../store/offlineAccess';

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
