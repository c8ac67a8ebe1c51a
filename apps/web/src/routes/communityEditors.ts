import { getWrittenPost, type Post, type QueuedWrite, type Schemas } from '@downroute/client';

/** Returns the path of the page on which `post` is shown. */
export function getPostPath(post: Schemas['PostSummary']): string {
  const { id, type, icao } = post.parent ?? post;
  if (type === 'topic') return `/community/topics/${id}`;
  if (type === 'spot') return `/airports/${icao}/spots/${id}`;
  return `/airports/${icao}?tab=${type === 'note' ? 'notes' : 'noise'}`;
}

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
