import { type AirportWeather, decodeWeatherRecord, MINUTE_MS, type WeatherRecord } from '@downroute/aviation';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import type { SavedQueryResult } from '../queries/hooks';
import { useConnection } from '../session/hooks';

export const AIRPORT_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** The API's limit for one request. */
const MAX_BATCH_SIZE = 100;

interface WeatherBatch {
  icaos: string[];
  response: Promise<Schemas['AirportWeather'][]>;
}

const openBatches = new WeakMap<Client, WeatherBatch>();

async function sendBatch({ api }: Client, icaos: string[]): WeatherBatch['response'] {
  const [icao] = icaos;
  if (icao && icaos.length === 1) return [await api.get('/airports/{icao}/weather', { path: { icao } })];
  return (await api.get('/airports/weather', { query: { icaos: icaos.sort().join(',') } })).items;
}

function openBatch(client: Client): WeatherBatch {
  const icaos: string[] = [];
  const response = new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
    openBatches.delete(client);
    return sendBatch(client, icaos);
  });
  openBatches.set(client, { icaos, response });
  return { icaos, response };
}

/** The airports that are requested within one task share one HTTP request. */
async function requestWeather(client: Client, icao: string): Promise<WeatherRecord> {
  const existingBatch = openBatches.get(client);
  const batch =
    existingBatch && existingBatch.icaos.length < MAX_BATCH_SIZE ? existingBatch : openBatch(client);
  batch.icaos.push(icao);
  const reports = (await batch.response).find((item) => item.icao === icao);
  const emptyReports = {
    icao,
    metarRaw: null,
    observedAt: null,
    tafRaw: null,
    tafIssuedAt: null,
    source: null,
  };
  return { ...(reports ?? emptyReports), fetchedAt: new Date().toISOString() };
}

function getQueryKey(icao: string): string[] {
  return ['airports', icao, 'weather'];
}

async function restoreWeather({ queryClient, weatherCache }: Client, icao: string): Promise<void> {
  const queryKey = getQueryKey(icao);
  if (queryClient.getQueryData(queryKey)) return;
  // An unreadable copy counts as missing; the next response replaces it.
  const record = await weatherCache.readRecord(icao).catch(() => undefined);
  if (record) queryClient.setQueryData(queryKey, record, { updatedAt: Date.parse(record.fetchedAt) });
}

/** Shows the cached record first, then fetches and caches the current one. */
function createWeatherQuery(client: Client, icao: string) {
  return queryOptions({
    queryKey: getQueryKey(icao),
    queryFn: async () => {
      const { storageStatus } = client.session.account;
      const request = requestWeather(client, icao);
      await Promise.allSettled([request, restoreWeather(client, icao)]);
      const record = await request;
      await client.weatherCache
        .writeRecord(record)
        .catch((error: unknown) => storageStatus.setState({ error }));
      return record;
    },
  });
}

/** Fetches and caches the reports unless they are fresh. Resolves with the cached record when offline. */
export async function prefetchWeather(client: Client, icao: string): Promise<WeatherRecord | undefined> {
  const query = createWeatherQuery(client, icao);
  await client.queryClient.prefetchQuery(query);
  return client.queryClient.getQueryData(query.queryKey);
}

/** Components that mount together load their airports in one request. */
export function useAirportWeather(icao: string): SavedQueryResult<AirportWeather> {
  const { isOnline } = useConnection();
  const {
    data: record,
    error,
    isFetching,
    refetch,
  } = useQuery({
    ...createWeatherQuery(useClient(), icao),
    refetchInterval: AIRPORT_REFRESH_INTERVAL_MS,
  });
  const data = useMemo(() => record && decodeWeatherRecord(record), [record]);
  return {
    data,
    error,
    isLoading: !data && !error,
    isFetching,
    savedAt: data?.fetchedAt,
    isSavedCopy: data !== undefined && (error !== null || !isOnline),
    refetch,
  };
}
