import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLogbookLock } from './useLogbookLock';

/** Tells the lock when the app leaves and returns, whichever screen is open. */
export function useLogbookAutoLock(): void {
  const { lock } = useLogbookLock();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      lock.setForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      // The session has ended or expired, and no listener remains to time the background.
      lock.lock();
    };
  }, [lock]);
}
