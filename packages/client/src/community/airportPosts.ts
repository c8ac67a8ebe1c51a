import { useCallback, useMemo } from 'react';

import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { prefetchSavedQuery, type SavedQueryOptions, useSavedQuery } from '../queries/hooks';
import type { Feed, ItemPage } from './feeds';
import { usePendingPosts } from './pendingPosts';
import {
  COMMUNITY_KEY,
  type CrewNote,
  type CrewSpot,
  type NoiseProcedure,
  type Post,
  type Reply,
} from './types';

type AirportPost = CrewNote | NoiseProcedure | CrewSpot | Reply;

const PATHS = {
  note: '/airports/{icao}/notes',
  noise: '/airports/{icao}/noise',
  spot: '/airports/{icao}/spots',
  reply: '/airports/{icao}/spot-replies',
} as const;
const NO_POSTS: never[] = [];

export function getAirportPostsKey(icao: string, type: AirportPost['type']): unknown[] {
  return [COMMUNITY_KEY, 'airport', icao, type];
}

/** Fetches every page, so that the saved list and its filters are complete. */
function createListQuery<Item extends AirportPost>(
  { api }: Client,
  type: AirportPost['type'],
  icao: string,
): SavedQueryOptions<Item[]> {
  return {
    queryKey: getAirportPostsKey(icao, type),
    queryFn: async ({ signal }) => {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const options = { path: { icao }, query: { cursor }, signal };
        const page = (await api.get(PATHS[type], options)) as ItemPage<Item>;
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);
      return items;
    },
  };
}

export function prefetchAirportPosts(client: Client, icao: string): Promise<unknown> {
  const types = ['note', 'noise', 'spot', 'reply'] as const;
  return Promise.all(types.map((type) => prefetchSavedQuery(client, createListQuery(client, type, icao))));
}

function useAirportPosts<Item extends AirportPost>(type: Item['type'], icao: string): Feed<Item> {
  const { data, isLoading, error, refetch } = useSavedQuery(createListQuery<Item>(useClient(), type, icao));
  const isListed = useCallback(
    (post: Post) => post.type === type && 'icao' in post && post.icao === icao,
    [type, icao],
  );
  return {
    items: usePendingPosts<Item>(data ?? NO_POSTS, isListed),
    isLoading,
    error: data ? null : error,
    refetch,
  };
}

export function useCrewNotes(icao: string, category: CrewNote['noteCategory'] | null = null): Feed<CrewNote> {
  const feed = useAirportPosts<CrewNote>('note', icao);
  const items = useMemo(
    () =>
      feed.items
        .filter((note) => category === null || note.noteCategory === category)
        .sort(
          (left, right) =>
            Date.parse(right.flightDate) - Date.parse(left.flightDate) ||
            Date.parse(right.createdAt) - Date.parse(left.createdAt),
        ),
    [feed.items, category],
  );
  return { ...feed, items };
}

export function useNoiseProcedures(icao: string): Feed<NoiseProcedure> {
  return useAirportPosts('noise', icao);
}

export function useCrewSpots(icao: string, kind: CrewSpot['spotKind'] | null = null): Feed<CrewSpot> {
  const feed = useAirportPosts<CrewSpot>('spot', icao);
  const items = useMemo(
    () => feed.items.filter((spot) => !kind || spot.spotKind === kind),
    [feed.items, kind],
  );
  return { ...feed, items };
}
