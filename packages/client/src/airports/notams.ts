import { type DecodedNotam, decodeNotams, isOlderThanLimit, MINUTE_MS } from '@downroute/aviation';
import { useEffect, useState } from 'react';

import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { runInSlices } from '../notam/runInSlices';
import { type SavedQueryOptions, type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { useNow } from '../session/hooks';
import { AIRPORT_REFRESH_INTERVAL_MS } from './weather';

type NotamResponse = Schemas['AirportNotams'];

export interface AirportNotams {
  /** Undefined when the server has no NOTAM data for the airport, which differs from an empty list. */
  notams?: DecodedNotam[];
  checkedAt?: Date;
  source?: string;
  isOutdated: boolean;
}

interface ListDecoding {
  completion: Promise<void>;
  notams?: DecodedNotam[];
}

/** A refetch keeps the identity of an unchanged list, so each list is decoded once for all components. */
const decodings = new WeakMap<NotamResponse['notams'], ListDecoding>();

export function createNotamQuery({ api }: Client, icao: string): SavedQueryOptions<NotamResponse> {
  return {
    queryKey: ['airports', icao, 'notams'],
    queryFn: ({ signal }) => api.get('/airports/{icao}/notams', { path: { icao }, signal }),
  };
}

/** The provider's fields supply what the text itself does not state. */
function decodeRecord(record: Schemas['Notam'], { icao, checkedAt }: NotamResponse): DecodedNotam[] {
  const referenceTime = checkedAt ? new Date(checkedAt) : undefined;
  return decodeNotams(record.text, { referenceTime }).map((notam) => {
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

function* decodeRecords(response: NotamResponse): Generator<number, DecodedNotam[]> {
  const notams: DecodedNotam[] = [];
  for (const [index, record] of response.notams.entries()) {
    notams.push(...decodeRecord(record, response));
    yield (index + 1) / response.notams.length;
  }
  return notams;
}

function decodeListOnce(response: NotamResponse): Promise<void> {
  const decoding: ListDecoding = decodings.get(response.notams) ?? {
    completion: runInSlices(decodeRecords(response)).then((notams) => {
      decoding.notams = notams;
    }),
  };
  decodings.set(response.notams, decoding);
  return decoding.completion;
}

/** Returns `response` once its list is decoded, and until then the airport's previous response. */
function useDecodedResponse(response: NotamResponse | undefined): NotamResponse | undefined {
  const [decodedResponse, setDecodedResponse] = useState<NotamResponse>();
  useEffect(() => {
    let isCurrent = true;
    if (response) void decodeListOnce(response).then(() => isCurrent && setDecodedResponse(response));
    return () => {
      isCurrent = false;
    };
  }, [response]);
  if (!response || decodings.get(response.notams)?.notams) return response;
  return decodedResponse?.icao === response.icao ? decodedResponse : undefined;
}

/** Decodes outside the render, so `isLoading` covers both the request and the first decoding. */
export function useAirportNotams(icao: string): SavedQueryResult<AirportNotams> {
  const query = useSavedQuery({
    ...createNotamQuery(useClient(), icao),
    refetchInterval: AIRPORT_REFRESH_INTERVAL_MS,
  });
  const response = useDecodedResponse(query.data);
  const now = useNow(MINUTE_MS);
  if (!response) return { ...query, data: undefined, isLoading: query.isLoading || query.data !== undefined };
  if (!response.checkedAt) return { ...query, data: { isOutdated: false } };

  const checkedAt = new Date(response.checkedAt);
  const data = {
    notams: decodings.get(response.notams)?.notams,
    checkedAt,
    source: response.source ?? undefined,
    isOutdated: isOlderThanLimit(checkedAt, now),
  };
  return { ...query, data };
}
