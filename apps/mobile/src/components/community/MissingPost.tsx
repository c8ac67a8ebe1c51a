import { EMPTY_STATES, type Feed } from '@downroute/client';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '../ui';

/** The screen for a post that `feed` does not have, or not yet. */
export function MissingPost({ title, feed }: { title: string; feed: Feed<unknown> }): ReactElement {
  const { isLoading, error, refetch } = feed;
  return (
    <Screen title={title}>
      {isLoading && <Skeleton />}
      {error && <ErrorState title="Couldn’t load this" error={error} onRetry={refetch} />}
      {!isLoading && !error && <EmptyState icon="eye-off-outline" {...EMPTY_STATES.post} />}
    </Screen>
  );
}
