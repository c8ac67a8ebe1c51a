import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClient } from '../ClientProvider';
import type { AccountData } from './accountData';
import type { SessionState } from './session';

export function useSession(): Pick<SessionState, 'status' | 'user'> {
  return useStore(
    useClient().session.state,
    useShallow(({ status, user }) => ({ status, user })),
  );
}

export function useAccountData(): AccountData {
  return useStore(useClient().session.state, (state) => state.account);
}

export function useConnection(): { isOnline: boolean } {
  return { isOnline: useStore(useClient().activity, (state) => state.isOnline) };
}

/** Returns the current time. It updates on each multiple of `intervalMs`, and on `client.refresh()`. */
export function useNow(intervalMs: number): Date {
  const { activity } = useClient();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), intervalMs - (now.getTime() % intervalMs));
    const unsubscribe = activity.subscribe((state, previous) => {
      if (state.refreshCount !== previous.refreshCount) setNow(new Date());
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [activity, intervalMs, now]);

  return now;
}
