import { useMemo } from 'react';

import { createRequest } from '../api/api';
import { ApiError } from '../api/errors';
import { useClient } from '../ClientProvider';
import { type SavedQueryResult, useSavedQuery } from '../queries/hooks';
import { FREE_FAVORITE_LIMIT, useIsPro } from '../subscription';
import { usePendingWrites } from '../writes/hooks';

const QUERY_KEY = ['favorites'];
const WRITE_TYPE = 'favorite';

interface FavoriteChange {
  icao: string;
  isFavorite: boolean;
}

export interface FavoritesResult extends Pick<SavedQueryResult<unknown>, 'error' | 'refetch'> {
  /** Oldest first, with unsent changes applied. */
  icaos: string[];
  /** False until the list has arrived from the server or from storage. */
  isLoaded: boolean;
  /** "3 of 5" for a free account. */
  countLabel?: string;
  /** Works offline. Resolves with `limitReached`, and changes nothing, when a free account has no room. */
  setFavorite: (icao: string, isFavorite: boolean) => Promise<'saved' | 'limitReached'>;
}

/** A lapsed Pro account keeps its favorites above the limit. */
function formatFreeCount(count: number): string {
  return count > FREE_FAVORITE_LIMIT ? `${count}, Pro needed for more` : `${count} of ${FREE_FAVORITE_LIMIT}`;
}

export function useFavorites(): FavoritesResult {
  const { api, submitWrite } = useClient();
  const isPro = useIsPro();
  const { data, error, refetch } = useSavedQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me/favorites', { signal }),
  });
  const writes = usePendingWrites({ type: WRITE_TYPE, status: 'pending' });
  const icaos = useMemo(() => {
    const codes = new Set(data?.items.map(({ icao }) => icao));
    for (const write of writes) {
      const { icao, isFavorite } = write.meta as FavoriteChange;
      if (isFavorite) codes.add(icao);
      else codes.delete(icao);
    }
    return [...codes];
  }, [data, writes]);

  const setFavorite: FavoritesResult['setFavorite'] = async (icao, isFavorite) => {
    if (isFavorite && !isPro && icaos.length >= FREE_FAVORITE_LIMIT) return 'limitReached';
    try {
      await submitWrite({
        type: WRITE_TYPE,
        label: isFavorite ? `Add ${icao} to favorites` : `Remove ${icao} from favorites`,
        request: createRequest(isFavorite ? 'put' : 'delete', '/me/favorites/{icao}', { path: { icao } }),
        invalidates: [QUERY_KEY],
        meta: { icao, isFavorite } satisfies FavoriteChange,
      });
      return 'saved';
    } catch (writeError) {
      if (writeError instanceof ApiError && writeError.code === 'favorite_limit_reached')
        return 'limitReached';
      throw writeError;
    }
  };

  const countLabel = data && !isPro ? formatFreeCount(icaos.length) : undefined;
  return { icaos, isLoaded: data !== undefined, countLabel, error, refetch, setFavorite };
}
