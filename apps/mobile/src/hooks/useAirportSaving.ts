import { useAirportPrefetch, useGroundMapSaving, useSavedAirportCodes } from '@downroute/client';

import { useServices } from '../services/context';

/** Keeps the favorites and the next roster airports readable offline. */
export function useAirportSaving(): void {
  const icaos = useSavedAirportCodes();
  useAirportPrefetch(icaos);
  useGroundMapSaving(useServices().groundMapStore, icaos);
}
