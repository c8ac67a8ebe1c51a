import { useClient, useSignOutWarning } from '@downroute/client';

import { showErrorToast } from '../components/ui';
import { confirmAction } from '../store/dialog';
import { setOfflineAccess } from '../store/offlineAccess';

/** Returns a function that asks for confirmation and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { auth } = useClient();
  const message = useSignOutWarning();
  return async () => {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await auth.signOut().catch(showErrorToast);
    setOfflineAccess(false);
  };
}
