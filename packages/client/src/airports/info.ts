import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { type SavedQueryOptions, type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { AIRPORT_REFRESH_INTERVAL_MS } from './weather';

export const ATIS_TYPE_LABELS: Record<Schemas['Atis']['type'], string> = {
  combined: 'ATIS',
  arrival: 'Arrival ATIS',
  departure: 'Departure ATIS',
};

export function createInfoQuery({ api }: Client, icao: string): SavedQueryOptions<Schemas['AirportInfo']> {
  return {
    queryKey: ['airports', icao, 'info'],
    queryFn: ({ signal }) => api.get('/airports/{icao}/info', { path: { icao }, signal }),
  };
}

export function useAirportInfo(icao: string): SavedQueryResult<Schemas['AirportInfo']> {
  return useSavedQuery({
    ...createInfoQuery(useClient(), icao),
    refetchInterval: AIRPORT_REFRESH_INTERVAL_MS,
  });
}
