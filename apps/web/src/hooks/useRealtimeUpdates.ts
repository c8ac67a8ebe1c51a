import { openBrowserSocket, useRealtimeConnection } from '@downroute/client';

export function useRealtimeUpdates(): void {
  useRealtimeConnection(openBrowserSocket);
}
