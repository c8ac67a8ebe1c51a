import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFavorites } from '../airports/favorites';
import { useSavedAirportCodes } from '../airports/saving';
import { useAccountData } from '../session/hooks';
import { useSyncStatus } from '../writes/hooks';

/** Keeps the start of the app free for the first screen. */
export const EVICTION_DELAY_MS = 10_000;

/** A key of one element names a value of the account, such as its settings, rather than a page. */
function isPinned(queryKey: QueryKey, savedIcaos: string[]): boolean {
  return queryKey.length === 1 || savedIcaos.some((icao) => queryKey.includes(icao));
}

/** Removes long-unused saved pages, except those of the favorites and the next roster airports. */
export function useSavedPageEviction(): void {
  const { savedQueries, reportStorageError } = useAccountData();
  const savedIcaos = useSavedAirportCodes();
  const hasFavorites = useFavorites().isLoaded;
  const { hasAllRecords } = useSyncStatus();

  useEffect(() => {
    if (!hasFavorites || !hasAllRecords) return;
    const timer = setTimeout(() => {
      savedQueries.evictUnused((queryKey) => isPinned(queryKey, savedIcaos)).catch(reportStorageError);
    }, EVICTION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [savedQueries, reportStorageError, savedIcaos, hasFavorites, hasAllRecords]);
}
