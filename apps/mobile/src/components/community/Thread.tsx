import { type CrewSpot, EMPTY_STATES, type Reply, type Topic, useThreadReplies } from '@downroute/client';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useRef } from 'react';

import { Button, Card, Screen, SectionHeader } from '../ui';
import { FeedList, getId } from './FeedList';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';
import { ReplyComposer } from './ReplyComposer';
import { VoteControl } from './VoteControl';

interface ThreadProps {
  title: string;
  post: Topic | CrewSpot;
  refetchPost: () => Promise<unknown>;
  /** Shows `post`. */
  children: ReactNode;
}

const ReplyCard = memo(function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  return (
    <Card>
      <PostHeader post={reply} />
      <PostBody post={reply} />
      <VoteControl post={reply} />
    </Card>
  );
});

/** The screen of a topic or a crew spot, with its replies and the composer. */
export function Thread({ title, post, refetchPost, children }: ThreadProps): ReactElement {
  const { nextPage, ...replies } = useThreadReplies(post);
  const list = useRef<FlashListRef<Reply>>(null);
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<ReplyComposer key={post.id} parentId={post.id} onPosted={() => list.current?.scrollToEnd()} />}
    >
      <FeedList
        ref={list}
        feed={{ ...replies, refetch: () => Promise.all([replies.refetch(), refetchPost()]) }}
        getKey={getId}
        renderItem={(reply) => <ReplyCard reply={reply} />}
        noun="the replies"
        emptyState={{ icon: 'chatbubble-outline', ...EMPTY_STATES.replies }}
        header={
          <>
            {children}
            <SectionHeader title="Replies" />
            {nextPage && (
              <Button
                label="Show earlier replies"
                variant="text"
                isLoading={nextPage.isLoading}
                onPress={nextPage.load}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
