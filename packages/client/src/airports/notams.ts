import { type DecodedNotam, decodeNotams } from '@downroute/aviation';

import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { type SavedQueryOptions, type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { AIRPORT_REFRESH_INTERVAL_MS } from './weather';

type NotamResponse = Schemas['AirportNotams'];

export interface AirportNotams {
  /** Undefined when the server has no NOTAM data for the airport, which differs from an empty list. */
  notams?: DecodedNotam[];
  checkedAt?: Date;
  source?: string;
}

const decodedLists = new WeakMap<NotamResponse['notams'], DecodedNotam[]>();

export function createNotamQuery({ api }: Client, icao: string): SavedQueryOptions<NotamResponse> {
  return {
    queryKey: ['airports', icao, 'notams'],
    queryFn: ({ signal }) => api.get('/airports/{icao}/notams', { path: { icao }, signal }),
  };
}

/** The provider's fields supply what the text itself does not state. */
function decodeRecord(
  record: NotamResponse['notams'][number],
  icao: string,
  checkedAt: Date,
): DecodedNotam[] {
  return decodeNotams(record.text, { referenceTime: checkedAt }).map((notam) => {
    const needsEnd = !notam.isPermanent && !notam.isUntilFurtherNotice;
    return {
      ...notam,
      id: notam.id ?? record.id,
      locations: [icao],
      validFrom: notam.validFrom ?? (record.validFrom ? new Date(record.validFrom) : undefined),
      validTo: notam.validTo ?? (needsEnd && record.validTo ? new Date(record.validTo) : undefined),
    };
  });
}

/** Decodes each list once, however many components show it. */
function decodeResponse({
  icao,
  checkedAt: checkedAtText,
  source,
  notams: records,
}: NotamResponse): AirportNotams {
  if (!checkedAtText) return {};
  const checkedAt = new Date(checkedAtText);
  const notams =
    decodedLists.get(records) ?? records.flatMap((record) => decodeRecord(record, icao, checkedAt));
  decodedLists.set(records, notams);
  return { notams, checkedAt, source: source ?? undefined };
}

export function useAirportNotams(icao: string): SavedQueryResult<AirportNotams> {
  const query = useSavedQuery({
    ...createNotamQuery(useClient(), icao),
    refetchInterval: AIRPORT_REFRESH_INTERVAL_MS,
  });
  return { ...query, data: query.data && decodeResponse(query.data) };
}
