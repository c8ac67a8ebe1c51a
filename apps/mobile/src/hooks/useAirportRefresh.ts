import { useClient } from '@downroute/client';
import { useState } from 'react';

/** Pull to refresh for everything shown about one airport, or about all of them without `icao`. */
export function useAirportRefresh(icao?: string): { isRefreshing: boolean; onRefresh: () => void } {
  const { queryClient } = useClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void queryClient
        .invalidateQueries({ queryKey: icao ? ['airports', icao] : ['airports'] })
        .finally(() => setIsRefreshing(false));
    },
  };
}
