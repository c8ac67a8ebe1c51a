import {
  type AirportVisit,
  findAirportVisit,
  findNextArrival,
  MINUTE_MS,
  type SectorDetails,
} from '@downroute/aviation';
import { useMemo } from 'react';

import { useDuties } from '../roster';
import { useNow } from '../session/hooks';

export function useAirportVisit(icao: string): AirportVisit {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  return useMemo(() => findAirportVisit(duties, now, icao), [duties, now, icao]);
}

export function useNextArrival(): SectorDetails | undefined {
  const duties = useDuties();
  const now = useNow(MINUTE_MS);
  return useMemo(() => findNextArrival(duties, now), [duties, now]);
}
