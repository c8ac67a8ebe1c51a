import { useState } from 'react';

import type { Feed } from './feeds';
import type { Post } from './types';

/** Keeps the post after it leaves `feed`, so that an open editor does not lose its text. */
export function useListedPost<Item extends Post>(
  feed: Feed<Item>,
  postId: string | undefined,
): Item | undefined {
  const post = feed.items.find(({ id }) => id === postId);
  const [firstPost, setFirstPost] = useState(post);
  if (post && !firstPost) setFirstPost(post);
  return post ?? firstPost;
}
