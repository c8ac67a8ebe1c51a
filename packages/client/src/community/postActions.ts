import { confirmAction } from '../account/dialog';
import { createRequest, type Schemas } from '../api/api';
import type { Client } from '../client';
import { POST_NOUNS, TOPIC_CATEGORIES } from './labels';
import { createPostWrite, isUnsent } from './pendingPosts';
import { describePost } from './savePost';
import { COMMUNITY_KEY, type NoiseProcedure, type Post, type Reply, type Topic } from './types';

/** Choosing the current vote again withdraws it. */
export async function toggleVote(client: Client, post: Topic | Reply, direction: 1 | -1): Promise<void> {
  const value = post.myVote === direction ? 0 : direction;
  const request = createRequest('post', '/votes', { body: { targetId: post.id, value } });
  await client.submitWrite(
    createPostWrite(`Vote on ${describePost(post)}`, request, { action: 'vote', postId: post.id, value }),
  );
}

export async function confirmProcedure(client: Client, procedure: NoiseProcedure): Promise<void> {
  const request = createRequest('post', '/noise/{post_id}/confirm', { path: { post_id: procedure.id } });
  await client.submitWrite(
    createPostWrite(`Confirm ${describePost(procedure)}`, request, {
      action: 'confirm',
      postId: procedure.id,
    }),
  );
}

export async function changeTopicCategory(
  client: Client,
  topic: Topic,
  topicCategory: Schemas['TopicCategory'],
): Promise<void> {
  const label = `Move “${topic.title}” to ${TOPIC_CATEGORIES[topicCategory].label}`;
  const request = createRequest('put', '/topics/{post_id}/category', {
    path: { post_id: topic.id },
    body: { topicCategory },
  });
  await client.submitWrite(
    createPostWrite(label, request, { action: 'category', postId: topic.id, topicCategory }),
  );
}

export async function reportPost(client: Client, post: Post, reason: Schemas['ReportReason']): Promise<void> {
  await client.submitWrite({
    type: 'report',
    label: `Report ${describePost(post)}`,
    request: createRequest('post', '/reports', { body: { targetId: post.id, reason } }),
    invalidates: [[COMMUNITY_KEY]],
  });
}

/** Asks first. Resolves with false if the pilot cancels. */
export async function deletePost(client: Client, post: Post): Promise<boolean> {
  const isConfirmed = await confirmAction({
    title: `Delete this ${POST_NOUNS[post.type]}?`,
    message:
      'replyCount' in post
        ? 'Its replies are deleted with it. This can’t be undone.'
        : 'This can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  if (post.write?.error) await client.discardWrite(post.write.id);
  const request = createRequest('delete', '/posts/{post_id}', { path: { post_id: post.id } });
  await client.enqueueWrite(
    createPostWrite(`Delete ${describePost(post)}`, request, { action: 'delete', postId: post.id }),
  );
  return true;
}

export function canChangeCategory(post: Post): post is Topic {
  return post.type === 'topic' && !post.isCategoryChanged && !isUnsent(post);
}
