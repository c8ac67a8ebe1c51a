import { useEffect } from 'react';

import { useLogbookLock } from './useLogbookLock';

/** Tells the lock when the tab is hidden and shown again, whichever page is open. */
export function useLogbookAutoLock(): void {
  const { lock } = useLogbookLock();
  useEffect(() => {
    function updateLock(): void {
      lock.setForeground(!document.hidden);
      // Another tab may have set the PIN, changed it or counted wrong tries.
      if (lock.state.getState().status !== 'unlocked') void lock.load();
    }

    document.addEventListener('visibilitychange', updateLock);
    addEventListener('focus', updateLock);
    return () => {
      document.removeEventListener('visibilitychange', updateLock);
      removeEventListener('focus', updateLock);
      // The session has ended or expired, and no listener remains to time the background.
      lock.lock();
    };
  }, [lock]);
}
