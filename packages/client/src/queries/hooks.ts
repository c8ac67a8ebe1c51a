import {
  useInfiniteQuery,
  useQuery,
  type QueryFunctionContext,
  type QueryKey,
  type QueryObserverBaseResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Client } from '../client';
import type { AccountData } from '../session/accountData';
import { useAccountData, useConnection } from '../session/hooks';
import { isGoneError, type SavedExtent } from './savedQueries';

interface CommonOptions {
  queryKey: QueryKey;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export interface SavedQueryOptions<Data> extends CommonOptions {
  /** Must resolve with JSON. */
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
}

export interface SavedFeedOptions<Page> extends CommonOptions {
  queryFn: (context: { signal: AbortSignal; cursor: string | undefined }) => Promise<Page>;
  getNextCursor: (page: Page) => string | null | undefined;
}

export interface SavedQueryResult<Data> {
  /** Remains set after a failed refetch, except after 403 or 404. */
  data: Data | undefined;
  error: Error | null;
  /** True while there is neither data nor an error. */
  isLoading: boolean;
  isFetching: boolean;
  /** When the server sent `data`. */
  savedAt: Date | undefined;
  /** True if `data` may be out of date: it came from storage, its refetch failed, or the device is offline. */
  isSavedCopy: boolean;
  refetch: () => Promise<unknown>;
}

export interface SavedFeedResult<Page> extends SavedQueryResult<Page[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** Returns the TanStack options that show the stored copy first and store each response. */
function createSavedOptions<Data, PageParameter>(
  account: AccountData,
  saved: SavedExtent,
  fetchData: (context: QueryFunctionContext<QueryKey, PageParameter>) => Promise<Data>,
): { meta: { saved: SavedExtent }; queryFn: typeof fetchData } {
  return {
    meta: { saved },
    queryFn: async (context) => {
      await account.savedQueries.restore(context.queryKey);
      return fetchData(context);
    },
  };
}

function useSavedResult<Data>(
  queryKey: QueryKey,
  query: Pick<QueryObserverBaseResult, 'error' | 'dataUpdatedAt' | 'isFetching' | 'refetch'>,
  queryData: Data | undefined,
): SavedQueryResult<Data> {
  const { savedQueries } = useAccountData();
  const { isOnline } = useConnection();
  const { error, dataUpdatedAt, isFetching, refetch } = query;
  const data = isGoneError(error) ? undefined : queryData;
  const hasData = data !== undefined;
  const savedAt = useMemo(() => (hasData ? new Date(dataUpdatedAt) : undefined), [hasData, dataUpdatedAt]);
  const isSavedCopy =
    hasData && (error !== null || !isOnline || savedQueries.isRestored(queryKey, dataUpdatedAt));
  return { data, error, isLoading: !hasData && error === null, isFetching, savedAt, isSavedCopy, refetch };
}

/** A query whose last response stays on the device. */
export function useSavedQuery<Data>(options: SavedQueryOptions<Data>): SavedQueryResult<Data> {
  const query = useQuery({
    ...options,
    ...createSavedOptions<Data, never>(useAccountData(), 'all', options.queryFn),
  });
  return useSavedResult(options.queryKey, query, query.data);
}

/** A list with cursor pagination whose first page stays on the device. */
export function useSavedFeed<Page>({
  queryFn,
  getNextCursor,
  ...options
}: SavedFeedOptions<Page>): SavedFeedResult<Page> {
  const query = useInfiniteQuery({
    ...options,
    // The first page's parameter is null, since JSON has no undefined.
    ...createSavedOptions<Page, string | null>(useAccountData(), 'firstPage', ({ signal, pageParam }) =>
      queryFn({ signal, cursor: pageParam ?? undefined }),
    ),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
  });
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const result = useSavedResult(options.queryKey, query, query.data?.pages);
  return { ...result, hasNextPage, isFetchingNextPage, fetchNextPage };
}

/** Fetches and stores a query unless it is fresh. Resolves with its data, which is the stored copy when offline. */
export async function prefetchSavedQuery<Data>(
  client: Client,
  options: SavedQueryOptions<Data>,
): Promise<Data | undefined> {
  await client.queryClient.prefetchQuery({
    ...options,
    ...createSavedOptions<Data, never>(client.session.account, 'all', options.queryFn),
  });
  return client.queryClient.getQueryData<Data>(options.queryKey);
}
