import type { InfiniteData } from '@tanstack/react-query';

import type { Client } from '../client';
import { isGoneError } from '../queries/savedQueries';
import { getAirportPostsKey } from './airportPosts';
import type { ItemPage } from './feeds';
import type { CrewSpot, Reply } from './types';

/**
 * Fills the feed at `feedKey` from the replies that were saved with the spot's airport, unless the feed has
 * newer data. Sends no request.
 */
export async function restoreSpotReplies(
  { queryClient, session }: Client,
  spot: Pick<CrewSpot, 'id' | 'icao' | 'replyCount'>,
  feedKey: unknown[],
): Promise<void> {
  const { savedQueries } = session.account;
  const queryKey = getAirportPostsKey(spot.icao, 'reply');
  const airportQuery = queryClient.getQueryCache().build<Reply[]>(queryClient, { queryKey });
  await Promise.all([savedQueries.restore(queryKey), savedQueries.restore(feedKey)]);

  const { data, dataUpdatedAt } = airportQuery.state;
  const feedState = queryClient.getQueryState(feedKey);
  if (!data || !feedState || feedState.dataUpdatedAt >= dataUpdatedAt || isGoneError(feedState.error)) return;
  const items = data.filter(({ parentId }) => parentId === spot.id);
  // The saved list is older than the spot's first reply, and must not show as "No replies yet".
  if (items.length === 0 && spot.replyCount > 0) return;
  queryClient.setQueryData<InfiniteData<ItemPage<Reply>>>(
    feedKey,
    { pages: [{ items, nextCursor: null }], pageParams: [null] },
    { updatedAt: dataUpdatedAt },
  );
}
