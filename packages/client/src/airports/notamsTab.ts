import { type DecodedNotam, formatAge, formatUtcDateTime, MINUTE_MS } from '@downroute/aviation';

import { useNow } from '../session/hooks';
import { useAirportNotams } from './notams';
import { useAirportVisit } from './visits';

export interface NotamDataAge {
  /** "Checked 5 min ago", followed by the source if there is one. */
  text: string;
  isOutdated: boolean;
}

export type NotamsTabView =
  | { status: 'loading' }
  | { status: 'failed'; title: string; error: Error | null; retry: () => Promise<unknown> }
  | { status: 'noData'; title: string; message: string }
  | { status: 'empty'; title: string; message: string; dataAge: NotamDataAge }
  | { status: 'listed'; notams: DecodedNotam[]; arrivalTime?: Date; dataAge: NotamDataAge };

export function useNotamsTab(icao: string): NotamsTabView {
  const { data, error, isLoading, refetch } = useAirportNotams(icao);
  const { arrival } = useAirportVisit(icao);
  const now = useNow(MINUTE_MS);
  if (isLoading) return { status: 'loading' };
  if (!data) return { status: 'failed', title: 'NOTAMs not loaded', error, retry: refetch };

  const { notams, checkedAt, source, isOutdated } = data;
  if (!notams || !checkedAt) {
    const message = `Downroute receives no NOTAMs for ${icao}. There may still be some: check your official briefing.`;
    return { status: 'noData', title: 'No NOTAM data', message };
  }
  const dataAge = {
    text: [`Checked ${formatAge(checkedAt, now)}`, source].filter(Boolean).join(' · '),
    isOutdated,
  };
  if (notams.length > 0) return { status: 'listed', notams, arrivalTime: arrival?.sta, dataAge };
  const message = `None was in force for ${icao} at ${formatUtcDateTime(checkedAt)}.`;
  return { status: 'empty', title: 'No NOTAMs', message, dataAge };
}
