import { useAirportPrefetch, useGroundMapSaving, useSavedAirportCodes } from '@downroute/client';

import { groundMapStore } from '../services/groundMapStore';

/** Keeps the favorites and the next roster airports readable offline. */
export function useAirportSaving(): void {
  const icaos = useSavedAirportCodes();
  useAirportPrefetch(icaos);
  useGroundMapSaving(groundMapStore, icaos);
}
