import { formatAge, MINUTE_MS } from '@downroute/aviation';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { prefetchAirportPosts } from '../community/airportPosts';
import { prefetchSavedQuery } from '../queries/hooks';
import { useNow } from '../session/hooks';
import { useFavorites } from './favorites';
import { createInfoQuery } from './info';
import { useNextAirports } from './lists';
import { createNotamQuery } from './notams';
import { prefetchWeather, useAirportWeather } from './weather';

/** Each function stores one tab of an airport. Add a line here for a new tab that must open offline. */
const PAGE_PREFETCHERS: ((client: Client, icao: string) => Promise<unknown>)[] = [
  (client, icao) => prefetchSavedQuery(client, createNotamQuery(client, icao)),
  (client, icao) => prefetchSavedQuery(client, createInfoQuery(client, icao)),
  prefetchAirportPosts,
];

/** Returns the next roster airports, then the favorites. The array changes only when its codes do. */
export function useSavedAirportCodes(): string[] {
  const nextIcaos = useNextAirports().map(({ airport }) => airport.icao);
  const joinedCodes = [...new Set([...nextIcaos, ...useFavorites().icaos])].join(',');
  return useMemo(() => (joinedCodes ? joinedCodes.split(',') : []), [joinedCodes]);
}

async function saveAirports(client: Client, icaos: string[], signal: AbortSignal): Promise<void> {
  await Promise.all(icaos.map((icao) => prefetchWeather(client, icao)));
  // One airport at a time leaves a slow connection free for the open screen.
  for (const icao of icaos) {
    if (signal.aborted) return;
    await Promise.all(PAGE_PREFETCHERS.map((prefetchPage) => prefetchPage(client, icao)));
  }
}

/** Stores every tab of `icaos`, and again after each reconnection and each `client.refresh()`. */
export function useAirportPrefetch(icaos: string[]): void {
  const client = useClient();
  const { isOnline, refreshCount } = useStore(client.activity);
  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) void saveAirports(client, icaos, controller.signal);
    return () => controller.abort();
  }, [client, icaos, isOnline, refreshCount]);
}

/** Returns the "Saved offline" badge of an airport that is saved ahead or whose page comes from storage. */
export function useSavedStatus(icao: string): { label: string; isSavedCopy: boolean } | undefined {
  const { savedAt, isSavedCopy } = useAirportWeather(icao);
  const isSavedAhead = useSavedAirportCodes().includes(icao);
  const now = useNow(MINUTE_MS);
  return savedAt && (isSavedAhead || isSavedCopy)
    ? { label: `Saved offline · ${formatAge(savedAt, now)}`, isSavedCopy }
    : undefined;
}
