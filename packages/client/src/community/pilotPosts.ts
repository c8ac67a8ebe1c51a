import { useState } from 'react';

import type { Schemas } from '../api/api';
import { useClient } from '../ClientProvider';
import { type Feed, useStoredFeed } from './feeds';
import { useTopics } from './forum';
import type { Topic } from './types';

export const PILOT_POST_OPTIONS = [
  { value: 'topics', label: 'Topics' },
  { value: 'replies', label: 'Replies' },
  { value: 'airports', label: 'Airports' },
] as const;

type PilotPostKind = (typeof PILOT_POST_OPTIONS)[number]['value'];

const EMPTY_STATES = {
  topics: { title: 'No topics yet', message: 'Topics that this pilot starts appear here.' },
  replies: { title: 'No replies yet', message: 'Replies to topics and crew spots appear here.' },
  airports: {
    title: 'Nothing on airports yet',
    message: 'Notes, noise procedures and crew spots appear here.',
  },
  blocked: { title: 'You blocked this pilot', message: 'Unblock them to see their posts.' },
};

export interface PilotPosts {
  kind: PilotPostKind;
  setKind: (kind: PilotPostKind) => void;
  /** Topics if `kind` is 'topics', and summaries otherwise. */
  feed: Feed<Topic | Schemas['PostSummary']>;
  emptyState: { title: string; message: string };
}

export function usePilotPosts(pilotId: string, isBlocked = false): PilotPosts {
  const { api } = useClient();
  const [kind, setKind] = useState<PilotPostKind>('topics');
  const topics = useTopics({ authorId: pilotId });
  const summaryKind = kind === 'topics' ? 'replies' : kind;
  const summaries = useStoredFeed({
    key: ['pilot', pilotId, summaryKind],
    fetchPage: (cursor, signal) =>
      api.get('/pilots/{pilot_id}/posts', {
        path: { pilot_id: pilotId },
        query: { kind: summaryKind, cursor },
        signal,
      }),
    enabled: kind !== 'topics',
  });
  return {
    kind,
    setKind,
    feed: kind === 'topics' ? topics : summaries,
    emptyState: EMPTY_STATES[isBlocked ? 'blocked' : kind],
  };
}
