import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useClient } from '../ClientProvider';
import { useAccountData, useSession } from '../session/hooks';
import { COMMUNITY_KEY } from './types';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_WATCH_COUNT = 50;
const SESSION_REVOKED_CODE = 4401;

export interface RealtimeSocket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
  send: (text: string) => void;
  close: () => void;
}

/** Must send `token` in the handshake, never in the URL. */
export type OpenSocket = (url: string, token: string) => RealtimeSocket;

type RealtimeEvent = { type: 'watching' } | { type: 'thread' | 'notification'; postId: string };

/** A browser cannot set a header on a WebSocket, so the token is a subprotocol. */
export const openBrowserSocket: OpenSocket = (url, token) =>
  new WebSocket(url, ['bearer', token]) as unknown as RealtimeSocket;

/** Returns the message that names each topic and crew spot whose replies are on a screen. */
function createWatchMessage(queryClient: QueryClient): string {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: [COMMUNITY_KEY, 'thread'], type: 'active' });
  const postIds = new Set(queries.filter((query) => query.state.data).map((query) => query.queryKey[2]));
  return JSON.stringify({ watch: [...postIds].slice(-MAX_WATCH_COUNT) });
}

/** Keeps a socket open, and refetches what its events name. Returns the function that closes it. */
export function connectRealtime(queryClient: QueryClient, openSocket: () => RealtimeSocket): () => void {
  let socket: RealtimeSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  /** Null while the socket is not open. */
  let sentMessage: string | null = null;
  let mayHaveMissedEvents = false;

  function refetchQueries(...key: string[]): void {
    void queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY, ...key] });
  }

  function sendWatchMessage(): void {
    if (sentMessage === null) return;
    const message = createWatchMessage(queryClient);
    if (message !== sentMessage) socket.send(message);
    sentMessage = message;
  }

  function handleEvent(event: RealtimeEvent): void {
    if (event.type === 'thread') refetchQueries('thread', event.postId);
    if (event.type === 'notification') refetchQueries('notifications');
    if (event.type !== 'watching') return;
    // A reply can arrive between a thread's response and the start of its events.
    if (mayHaveMissedEvents) refetchQueries();
    else refetchQueries('thread');
    mayHaveMissedEvents = false;
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }

  function connect(): void {
    socket = openSocket();
    socket.onopen = () => {
      sentMessage = '';
      sendWatchMessage();
    };
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data) as RealtimeEvent);
    socket.onclose = ({ code }) => {
      sentMessage = null;
      mayHaveMissedEvents = true;
      // The 401 of this request ends the session.
      if (code === SESSION_REVOKED_CODE) refetchQueries('notifications');
      // The jitter spreads the reconnections after a server restart.
      retryTimer = setTimeout(connect, retryDelayMs * (1 + Math.random() / 2));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    };
  }

  connect();
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const isThread = (query.queryKey as unknown[])[1] === 'thread';
    if (isThread && type !== 'observerOptionsUpdated') sendWatchMessage();
  });
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

/** Each `client.refresh()` opens a new socket, since one that was in the background may be dead. */
export function useRealtimeConnection(openSocket: OpenSocket): void {
  const { apiUrl, activity, queryClient } = useClient();
  const { status } = useSession();
  const { token } = useAccountData();
  const refreshCount = useStore(activity, (state) => state.refreshCount);
  useEffect(() => {
    if (status !== 'signedIn' || token === null) return undefined;
    return connectRealtime(queryClient, () => openSocket(`${apiUrl.replace(/^http/, 'ws')}/realtime`, token));
  }, [apiUrl, openSocket, queryClient, refreshCount, status, token]);
}
