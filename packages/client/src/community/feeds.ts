import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type SavedFeedResult, useSavedFeed } from '../queries/hooks';
import { COMMUNITY_KEY } from './types';

export interface ItemPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface FeedOptions<Item> {
  key: unknown[];
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ItemPage<Item>>;
  enabled?: boolean;
}

export interface Feed<Item> {
  items: readonly Item[];
  isLoading: boolean;
  /** The error that prevents the first page from showing, or null. */
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Set while the server has further items. */
  nextPage?: { isLoading: boolean; hasFailed: boolean; load: () => void };
}

type FeedQuery = Pick<
  SavedFeedResult<unknown>,
  'error' | 'isFetching' | 'refetch' | 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'
>;

const getNextCursor = (page: ItemPage<unknown>): string | null => page.nextCursor;

function useFlattenedPages<Item>(query: FeedQuery, pages: ItemPage<Item>[] | undefined): Feed<Item> {
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const nextPage = {
    isLoading: query.isFetchingNextPage,
    hasFailed: query.error !== null && !query.isFetching,
    load: () => void (query.isFetchingNextPage || query.fetchNextPage()),
  };
  return {
    items,
    isLoading: !pages && !query.error,
    error: pages ? null : query.error,
    refetch: query.refetch,
    nextPage: pages && query.hasNextPage ? nextPage : undefined,
  };
}

/** A list whose first page opens offline. It is refetched whenever a screen opens it. */
export function useStoredFeed<Item>({ key, fetchPage, enabled }: FeedOptions<Item>): Feed<Item> {
  const query = useSavedFeed({
    queryKey: [COMMUNITY_KEY, ...key],
    queryFn: ({ cursor, signal }) => fetchPage(cursor, signal),
    getNextCursor,
    enabled,
    staleTime: 0,
  });
  return useFlattenedPages(query, query.data);
}

/** A list that the device does not keep. */
export function useOnlineFeed<Item>({ key, fetchPage, enabled }: FeedOptions<Item>): Feed<Item> {
  const query = useInfiniteQuery({
    queryKey: [COMMUNITY_KEY, ...key],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: getNextCursor,
    enabled,
    staleTime: 0,
  });
  return useFlattenedPages(query, query.data?.pages);
}
