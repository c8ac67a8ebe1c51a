import { useClient } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { RefreshControl } from '../components/ui';

/** Pull to refresh for everything shown about one airport, or about all of them without `icao`. */
export function useAirportRefreshControl(icao?: string): ReactElement<RefreshControlProps> {
  const { queryClient } = useClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshQueries = (): void => {
    setIsRefreshing(true);
    void queryClient
      .invalidateQueries({ queryKey: icao ? ['airports', icao] : ['airports'] })
      .finally(() => setIsRefreshing(false));
  };
  return <RefreshControl isRefreshing={isRefreshing} onRefresh={refreshQueries} />;
}
