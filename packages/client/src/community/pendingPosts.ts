import { useMemo } from 'react';

import type { TypedRequest } from '../api/api';
import { usePendingWrites } from '../writes/hooks';
import type { QueuedWrite, WriteInput } from '../writes/types';
import { COMMUNITY_KEY, type Post, type Topic, type VoteValue } from './types';

const WRITE_TYPE = 'post';

/** What a write does to a post. It is the write's `meta`. */
export type PostChange =
  | { action: 'create' | 'edit'; post: Post }
  | { action: 'vote'; postId: string; value: VoteValue }
  | { action: 'category'; postId: string; topicCategory: Topic['topicCategory'] }
  | { action: 'confirm' | 'delete'; postId: string };

export function createPostWrite(
  label: string,
  request: TypedRequest<unknown>,
  change: PostChange,
): WriteInput {
  const postId = 'post' in change ? change.post.id : change.postId;
  return {
    type: `${WRITE_TYPE}.${change.action}`,
    label,
    request,
    resourceKeys: [`post:${postId}`],
    invalidates: [[COMMUNITY_KEY]],
    meta: change,
  };
}

/** Returns the post that `write` creates or edits, or null for any other write. */
export function getWrittenPost(write: QueuedWrite): Post | null {
  const isPostWrite = write.type === `${WRITE_TYPE}.create` || write.type === `${WRITE_TYPE}.edit`;
  return isPostWrite ? (write.meta as { post: Post }).post : null;
}

/** Returns true while the server does not have the post. */
export function isUnsent({ write }: Post): boolean {
  return write?.type === `${WRITE_TYPE}.create`;
}

/** Has no further effect on a post that the server has already changed. */
function applyChange(post: Post, change: PostChange, time: string): Post {
  if (change.action === 'vote' && 'score' in post) {
    return { ...post, score: post.score - post.myVote + change.value, myVote: change.value };
  }
  if (change.action === 'category' && post.type === 'topic') {
    return { ...post, topicCategory: change.topicCategory, isCategoryChanged: true };
  }
  if (change.action === 'confirm' && post.type === 'noise' && !post.isConfirmed) {
    return { ...post, isConfirmed: true, confirmCount: post.confirmCount + 1, lastConfirmedAt: time };
  }
  return post;
}

function applyWrites(
  storedPosts: readonly Post[],
  writes: readonly QueuedWrite[],
  isListed: (post: Post) => boolean,
): readonly Post[] {
  return writes.reduce((posts, write) => {
    const change = write.meta as PostChange;
    if ('post' in change) {
      const written = { ...change.post, write };
      const previous = posts.find(({ id }) => id === written.id);
      // An edit that follows an unsent creation leaves the post unsent.
      if (previous && isUnsent(previous) && previous.write) written.write = previous.write;
      if (previous) return posts.map((post) => (post === previous ? written : post));
      const isKept = change.action === 'create' || write.error;
      return isKept && isListed(written) ? [written, ...posts] : posts;
    }
    if (write.error) return posts;
    if (change.action === 'delete') return posts.filter(({ id }) => id !== change.postId);
    return posts.map((post) =>
      post.id === change.postId ? applyChange(post, change, write.createdAt) : post,
    );
  }, storedPosts);
}

/** Returns `storedPosts` with unconfirmed writes applied. New posts that are `isListed` come first. */
export function usePendingPosts<Item extends Post>(
  storedPosts: readonly Omit<Item, 'type'>[],
  isListed: (post: Post) => boolean,
): readonly Item[] {
  const writes = usePendingWrites({ type: WRITE_TYPE });
  return useMemo(
    () => applyWrites(storedPosts as readonly Item[], writes, isListed) as readonly Item[],
    [storedPosts, writes, isListed],
  );
}
