import type { RealtimeSocket } from '@downroute/client';

/** Returns a socket that stays silent until a test calls its handlers. */
export function openFakeSocket(): RealtimeSocket {
  return { onopen: null, onmessage: null, onclose: null, send: () => undefined, close: () => undefined };
}
