import { formatAge, formatUtcTime, HOUR_MS } from '@downroute/aviation';

import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { type SavedQueryOptions, type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { AIRPORT_REFRESH_INTERVAL_MS } from './weather';

/** An ATIS is reissued at least hourly. */
const MAX_ATIS_AGE_MS = 1.5 * HOUR_MS;

const ATIS_TYPE_LABELS: Record<Schemas['Atis']['type'], string> = {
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

export function describeAtis(
  atis: Schemas['Atis'],
  now: Date,
): { title: string; caption: string; isOutdated: boolean } {
  const issuedAt = new Date(atis.issuedAt);
  return {
    title: ATIS_TYPE_LABELS[atis.type],
    caption: [formatUtcTime(issuedAt), formatAge(issuedAt, now), atis.source].filter(Boolean).join(' · '),
    isOutdated: now.getTime() - issuedAt.getTime() > MAX_ATIS_AGE_MS,
  };
}
