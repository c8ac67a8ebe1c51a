import { useClient } from '@downroute/client';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Refreshes the client when the app returns to the foreground and when the network changes. */
export function useAutomaticRefresh(): void {
  const { refresh } = useClient();
  useEffect(() => {
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && void refresh()),
      addNetworkStateListener(() => void refresh()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [refresh]);
}
