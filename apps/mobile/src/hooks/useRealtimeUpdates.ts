import { useRealtimeConnection } from '@downroute/client';

import { useServices } from '../services/context';

export function useRealtimeUpdates(): void {
  useRealtimeConnection(useServices().openSocket);
}
