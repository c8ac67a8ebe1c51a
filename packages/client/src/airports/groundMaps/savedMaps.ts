import { DAY_MS } from '@downroute/aviation';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Schemas } from '../../api/api';
import type { Client } from '../../client';
import { useClient } from '../../ClientProvider';
import { useConnection } from '../../session/hooks';

/** Keeps one text for each airport. Maps are too large for the key-value storage. */
export interface GroundMapStore {
  readMap: (icao: string) => Promise<string | null>;
  writeMap: (icao: string, text: string) => Promise<void>;
  removeAllMaps: () => Promise<void>;
}

export type GroundMap = Schemas['AirportGroundMap'];

interface SavedGroundMap {
  schemaVersion: number;
  savedAt: number;
  map: GroundMap;
}

const SCHEMA_VERSION = 1;
const REFRESH_INTERVAL_MS = DAY_MS;

/** An unreadable copy counts as missing; the next download replaces it. */
async function readSavedMap(store: GroundMapStore, icao: string): Promise<SavedGroundMap | null> {
  try {
    const saved = JSON.parse((await store.readMap(icao)) ?? 'null') as SavedGroundMap | null;
    return saved?.schemaVersion === SCHEMA_VERSION ? saved : null;
  } catch {
    return null;
  }
}

function createMapQuery(client: Client, store: GroundMapStore, icao: string): UseQueryOptions<GroundMap> {
  const queryKey = ['groundMap', icao];
  return {
    queryKey,
    // Comparing the coordinates of two maps costs more than drawing again.
    structuralSharing: false,
    queryFn: async ({ signal }) => {
      const { account } = client.session;
      const state = client.queryClient.getQueryState<GroundMap>(queryKey);
      const saved = await readSavedMap(store, icao);
      const map = state?.data ?? saved?.map;
      if (map?.layout && saved && Date.now() - saved.savedAt < REFRESH_INTERVAL_MS) return map;
      // Shows the saved copy during the download, and keeps it if the download fails.
      if (map && !signal.aborted) client.queryClient.setQueryData(queryKey, map);

      const downloaded = await client.api.get('/airports/{icao}/ground-map', { path: { icao }, signal });
      const copy: SavedGroundMap = { schemaVersion: SCHEMA_VERSION, savedAt: Date.now(), map: downloaded };
      await store.writeMap(icao, JSON.stringify(copy)).catch(account.reportStorageError);
      return downloaded;
    },
  };
}

/** Returns the saved map, and downloads it if the copy is missing or a day old. */
export function useGroundMap(store: GroundMapStore, icao: string): UseQueryResult<GroundMap> {
  return useQuery(createMapQuery(useClient(), store, icao));
}

/** Saves the maps of `icaos` ahead, again on reconnect and refresh. Sign-out removes every map. */
export function useGroundMapSaving(store: GroundMapStore, icaos: readonly string[]): void {
  const client = useClient();
  const { isOnline } = useConnection();
  const refreshCount = useStore(client.activity, (state) => state.refreshCount);
  const icaoList = icaos.join(',');

  useEffect(() => client.addSignOutListener(() => store.removeAllMaps()), [client, store]);

  useEffect(() => {
    if (!isOnline || icaoList === '') return;
    const controller = new AbortController();
    const saveMaps = async (): Promise<void> => {
      // One at a time, so that the weather is not held up on a slow connection.
      for (const icao of icaoList.split(',')) {
        if (controller.signal.aborted) return;
        await client.queryClient.prefetchQuery(createMapQuery(client, store, icao));
      }
    };
    void saveMaps();
    return () => controller.abort();
  }, [client, store, icaoList, isOnline, refreshCount]);
}
