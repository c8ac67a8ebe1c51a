import { EMPTY_STATES, type Feed } from '@downroute/client';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import type { IconType } from 'react-icons';
import { IoEyeOffOutline } from 'react-icons/io5';

import { Button, Column, EmptyState, ErrorState, Page, Skeleton } from '../ui';

interface FeedViewProps {
  feed: Feed<unknown>;
  /** Completes "Couldn't load". */
  noun: string;
  emptyState: { icon: IconType; title: string; message: string };
  /** The feed's items. */
  children?: ReactNode;
}

/** Loads the next page when it scrolls into view. */
function NextPageButton({
  isLoading,
  hasFailed,
  load,
}: NonNullable<Feed<unknown>['nextPage']>): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (isLoading || hasFailed || !container.current) return undefined;
    const observer = new IntersectionObserver(([entry]) => entry?.isIntersecting && load());
    observer.observe(container.current);
    return () => observer.disconnect();
  }, [isLoading, hasFailed, load]);
  return (
    <div ref={container}>
      <Button
        label={hasFailed ? 'Couldn’t load more. Retry' : 'Load more'}
        variant="text"
        isLoading={isLoading}
        onClick={load}
      />
    </div>
  );
}

export function FeedView({ feed, noun, emptyState, children }: FeedViewProps): ReactElement {
  const { items, isLoading, error, refetch, nextPage } = feed;
  return (
    <Column gap="md">
      {items.length > 0 && children}
      {isLoading && <Skeleton />}
      {error && <ErrorState title={`Couldn’t load ${noun}`} error={error} onRetry={refetch} />}
      {!isLoading && !error && items.length === 0 && <EmptyState {...emptyState} />}
      {nextPage && <NextPageButton {...nextPage} />}
    </Column>
  );
}

/** The page for a post that `feed` does not have, or not yet. */
export function MissingPost({
  title,
  backTo,
  feed,
}: {
  title: string;
  backTo: string;
  feed: Feed<unknown>;
}): ReactElement {
  return (
    <Page title={title} backTo={backTo} isNarrow>
      <FeedView
        feed={{ ...feed, items: [], nextPage: undefined }}
        noun="this"
        emptyState={{ icon: IoEyeOffOutline, ...EMPTY_STATES.post }}
      />
    </Page>
  );
}
