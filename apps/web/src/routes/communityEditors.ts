import { getWrittenPost, type Post, type QueuedWrite } from '@downroute/client';

export function getPostEditPath(post: Post): string {
  if (post.type === 'topic') return `/community/compose?id=${post.id}`;
  if (post.type === 'reply') return `/community/edit-reply/${post.parentId}/${post.id}`;
  return `/airports/${post.icao}/edit/${post.type}?id=${post.id}`;
}

/** Returns the path of the editor of a rejected write, or null for another feature's write. */
export function getCommunityEditPath(write: QueuedWrite): string | null {
  const post = getWrittenPost(write);
  return post && getPostEditPath(post);
}
