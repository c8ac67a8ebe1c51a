import { useState } from 'react';

import { useClient } from '../ClientProvider';
import { useSession } from '../session/hooks';
import { listLabelOptions, POST_NOUNS, REPORT_REASONS, TOPIC_CATEGORIES } from './labels';
import { hidePost } from './moderation';
import { blockPilot } from './pilots';
import { canChangeCategory, changeTopicCategory, deletePost, reportPost } from './postActions';
import type { Post } from './types';

export interface PostMenuItem {
  label: string;
  /** Set on the first page of the menu. */
  action?: 'edit' | 'category' | 'delete' | 'report' | 'block' | 'hide';
  select: () => unknown;
}

export interface PostMenu {
  title: string;
  message?: string;
  items: PostMenuItem[];
}

export interface PostMenuHandlers {
  onEdit: () => void;
  /** Called with a message for the pilot after an action succeeds. */
  onDone: (message: string) => void;
  /** Called after `onDone` if the post is no longer visible. */
  onRemoved?: () => void;
  onError: (error: unknown) => void;
}

/** Returns the current page of the actions that the signed-in pilot can take on `post`. */
export function usePostMenu(post: Post, { onEdit, onDone, onRemoved, onError }: PostMenuHandlers): PostMenu {
  const client = useClient();
  const { user } = useSession();
  const [page, setPage] = useState<'actions' | 'report' | 'category'>('actions');
  const { author } = post;
  const noun = POST_NOUNS[post.type];

  function finishAction(action: Promise<void>, message: string): Promise<void> {
    return action.then(() => onDone(message), onError);
  }

  function finishRemoval(removal: Promise<boolean>, message: string): Promise<void> {
    return removal.then((isRemoved) => {
      if (!isRemoved) return;
      onDone(message);
      onRemoved?.();
    }, onError);
  }

  if (page === 'report') {
    return {
      title: `Report this ${noun}`,
      message: 'A moderator will review it. The author won’t see who reported it.',
      items: listLabelOptions(REPORT_REASONS).map(({ value, label }) => ({
        label,
        select: () => finishAction(reportPost(client, post, value), 'Reported. Thank you.'),
      })),
    };
  }
  if (page === 'category' && post.type === 'topic') {
    return {
      title: 'Change category',
      message: 'You can change the category once.',
      items: listLabelOptions(TOPIC_CATEGORIES)
        .filter(({ value }) => value !== post.topicCategory)
        .map(({ value, label }) => ({
          label,
          select: () => finishAction(changeTopicCategory(client, post, value), `Moved to ${label}`),
        })),
    };
  }

  const isOwn = author?.id === user?.id;
  const items: (PostMenuItem | false | null | undefined)[] = isOwn
    ? [
        { action: 'edit', label: 'Edit', select: onEdit },
        canChangeCategory(post) && {
          action: 'category',
          label: 'Change category',
          select: () => setPage('category'),
        },
        {
          action: 'delete',
          label: 'Delete',
          select: () => finishRemoval(deletePost(client, post), 'Deleted'),
        },
      ]
    : [
        { action: 'report', label: 'Report', select: () => setPage('report') },
        author && {
          action: 'block',
          label: `Block ${author.displayName}`,
          select: () => finishRemoval(blockPilot(client, author), `${author.displayName} is blocked`),
        },
        user?.isModerator && {
          action: 'hide',
          label: 'Hide for everyone',
          select: () => finishRemoval(hidePost(client, post), 'Hidden'),
        },
      ];
  return { title: `${isOwn ? 'Your' : 'This'} ${noun}`, items: items.flatMap((item) => item || []) };
}
