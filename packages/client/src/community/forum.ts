import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Schemas } from '../api/api';
import { useClient } from '../ClientProvider';
import { useSavedQuery } from '../queries/hooks';
import { isGoneError } from '../queries/savedQueries';
import { type Feed, useOnlineFeed, useStoredFeed } from './feeds';
import { isUnsent, usePendingPosts } from './pendingPosts';
import { restoreSpotReplies } from './spotReplies';
import { COMMUNITY_KEY, type CrewSpot, type Post, type Reply, type Topic } from './types';
import { useDebouncedValue } from './useDebouncedValue';

export const MAX_SEARCH_LENGTH = 100;

export const FEED_OPTIONS = [
  { value: 'all', label: 'All topics' },
  { value: 'following', label: 'Following' },
] as const;

export interface ForumFilter {
  feed: 'all' | 'following';
  category: Schemas['TopicCategory'] | null;
  search: string;
}

export interface Forum {
  filter: ForumFilter;
  changeFilter: (changes: Partial<ForumFilter>) => void;
  topics: Feed<Topic>;
  emptyState: { title: string; message: string };
}

export function useTopics(filter: Partial<ForumFilter> & { authorId?: string }): Feed<Topic> {
  const { api } = useClient();
  const { feed, category, search, authorId } = filter;
  const query = { feed, authorId, category: category ?? undefined, search: search || undefined };
  const fetchPage = (cursor: string | undefined, signal: AbortSignal): Promise<Schemas['Page_Topic_']> =>
    api.get('/topics', { query: { ...query, cursor }, signal });
  const storedFeed = useStoredFeed({ key: ['topics', query], fetchPage, enabled: !search });
  const searchFeed = useOnlineFeed({ key: ['search', query], fetchPage, enabled: !!search });
  const result = search ? searchFeed : storedFeed;
  // Only the server knows an unsent topic's category and search words.
  const isFiltered = feed === 'following' || !!category || !!search;
  const isListed = useCallback(
    (post: Post) => post.type === 'topic' && !isFiltered && (!authorId || authorId === post.author?.id),
    [isFiltered, authorId],
  );
  return { ...result, items: usePendingPosts<Topic>(result.items, isListed) };
}

function describeEmptyForum({ feed, category, search }: ForumFilter): Forum['emptyState'] {
  if (search) return { title: 'No topics found', message: 'Try fewer words, or another category.' };
  if (feed === 'following') {
    return {
      title: 'Nothing from pilots you follow',
      message: 'Open a pilot’s profile from any topic and choose Follow.',
    };
  }
  return {
    title: category ? 'No topics in this category' : 'No topics yet',
    message: 'Ask a question, or share something from the line.',
  };
}

export function useForum(initialFilter: ForumFilter = { feed: 'all', category: null, search: '' }): Forum {
  const [filter, setFilter] = useState(initialFilter);
  const appliedFilter = { ...filter, search: useDebouncedValue(filter.search.trim()) };
  return {
    filter,
    changeFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    topics: useTopics(appliedFilter),
    emptyState: describeEmptyForum(appliedFilter),
  };
}

/** Returns a list of the one topic, which is empty if `topicId` is undefined or the topic is gone. */
export function useTopic(topicId: string | undefined): Feed<Topic> {
  const { api } = useClient();
  const { data, isLoading, error, refetch } = useSavedQuery({
    queryKey: [COMMUNITY_KEY, 'thread', topicId, 'topic'],
    queryFn: ({ signal }) => api.get('/topics/{post_id}', { path: { post_id: topicId ?? '' }, signal }),
    enabled: topicId !== undefined,
    staleTime: 0,
  });
  const storedTopics = useMemo(() => (data ? [data] : []), [data]);
  const isListed = useCallback((post: Post) => post.id === topicId, [topicId]);
  return {
    items: usePendingPosts<Topic>(storedTopics, isListed),
    isLoading,
    error: data || isGoneError(error) ? null : error,
    refetch,
  };
}

const getRepliesKey = (parentId: string): string[] => ['thread', parentId, 'replies'];

/** Returns the replies oldest first; `nextPage` loads earlier ones. They update live while in use. */
export function useReplies(parentId: string, isParentUnsent = false): Feed<Reply> {
  const { api } = useClient();
  const feed = useStoredFeed({
    key: getRepliesKey(parentId),
    fetchPage: (cursor, signal) => api.get('/replies', { query: { parentId, cursor }, signal }),
    enabled: !isParentUnsent,
  });
  const isListed = useCallback(
    (post: Post) => post.type === 'reply' && post.parentId === parentId,
    [parentId],
  );
  const replies = usePendingPosts<Reply>(feed.items, isListed);
  const items = useMemo(() => [...replies].reverse(), [replies]);
  return { ...feed, items, isLoading: feed.isLoading && !isParentUnsent };
}

/** Like `useReplies`. The replies to a crew spot also open offline if its airport is saved. */
export function useThreadReplies(post: Topic | CrewSpot): Feed<Reply> {
  const client = useClient();
  const { id, replyCount } = post;
  const icao = post.type === 'spot' ? post.icao : undefined;
  const replies = useReplies(id, isUnsent(post));
  useEffect(() => {
    if (icao)
      void restoreSpotReplies(client, { id, icao, replyCount }, [COMMUNITY_KEY, ...getRepliesKey(id)]);
  }, [client, id, icao, replyCount]);
  return replies;
}
