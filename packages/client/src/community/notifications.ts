import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '../api/api';
import { useClient } from '../ClientProvider';
import { useSavedQuery } from '../queries/hooks';
import { type Feed, useStoredFeed } from './feeds';
import { COMMUNITY_KEY } from './types';

const UNREAD_COUNT_KEY = [COMMUNITY_KEY, 'notifications', 'unreadCount'];

export function useUnreadCount(): number {
  const { api } = useClient();
  const { data } = useSavedQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: ({ signal }) => api.get('/me/notifications/unread-count', { signal }),
  });
  return data?.unreadCount ?? 0;
}

/** While `isShown`, it clears the unread count. The items keep their mark until they are refetched. */
export function useNotifications(isShown: boolean): Feed<Schemas['Notification']> {
  const { api, queryClient } = useClient();
  const feed = useStoredFeed({
    key: ['notifications', 'list'],
    fetchPage: (cursor, signal) => api.get('/me/notifications', { query: { cursor }, signal }),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) => api.post('/me/notifications/read', { body: { until } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY }),
  });
  const newestUnreadAt = feed.items.find(({ isRead }) => !isRead)?.createdAt;
  useEffect(() => {
    if (isShown && newestUnreadAt) markRead(newestUnreadAt);
  }, [isShown, newestUnreadAt, markRead]);
  return feed;
}
