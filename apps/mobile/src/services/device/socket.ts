import type { OpenSocket, RealtimeSocket } from '@downroute/client';

/** React Native's WebSocket takes headers, which the DOM's type does not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => RealtimeSocket;

export const openDeviceSocket: OpenSocket = (url, token) =>
  new (WebSocket as unknown as NativeWebSocket)(url, null, { headers: { Authorization: `Bearer ${token}` } });
