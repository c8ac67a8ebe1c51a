import { confirmAction } from '../account/dialog';
import type { Schemas } from '../api/api';
import type { Client } from '../client';
import { useClient } from '../ClientProvider';
import { type Feed, useOnlineFeed } from './feeds';
import { POST_NOUNS } from './labels';
import { COMMUNITY_KEY } from './types';

type ModeratedPost = Pick<Schemas['PostSummary'], 'id' | 'type'>;

export function useReportedPosts(): Feed<Schemas['ReportedPost']> {
  const { api } = useClient();
  return useOnlineFeed({
    key: ['reports'],
    fetchPage: (cursor, signal) => api.get('/moderation/reports', { query: { cursor }, signal }),
  });
}

/** Asks first. Resolves with false if the moderator cancels. */
export async function hidePost({ api, queryClient }: Client, post: ModeratedPost): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Hide this ${POST_NOUNS[post.type]}?`,
    message: 'Nobody will see it, including its author. This can’t be undone.',
    confirmLabel: 'Hide',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await api.post('/moderation/posts/{post_id}/hide', { path: { post_id: post.id } });
  await queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY] });
  return true;
}

export async function dismissReports({ api, queryClient }: Client, post: ModeratedPost): Promise<void> {
  await api.post('/moderation/posts/{post_id}/dismiss', { path: { post_id: post.id } });
  await queryClient.invalidateQueries({ queryKey: [COMMUNITY_KEY] });
}
