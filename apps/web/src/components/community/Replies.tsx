import {
  type CrewSpot,
  EMPTY_STATES,
  type ReplyValues,
  type Topic,
  useReplyDraft,
  useReplyForm,
  useThreadReplies,
} from '@downroute/client';
import type { ReactElement } from 'react';
import { IoChatbubbleOutline } from 'react-icons/io5';

import { Button, Card, Form, Section } from '../ui';
import { FeedView } from './FeedView';
import { MentionField } from './MentionField';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';
import { VoteControl } from './VoteControl';

function ReplyComposer({ parentId, draft }: { parentId: string; draft: ReplyValues | null }): ReactElement {
  const form = useReplyForm(parentId, { draft });
  return (
    <Card>
      <Form form={form} submitLabel="Post reply">
        <MentionField control={form.control} label="Your reply" rows={3} />
      </Form>
    </Card>
  );
}

export function Replies({ post }: { post: Topic | CrewSpot }): ReactElement {
  const { nextPage, ...replies } = useThreadReplies(post);
  const draft = useReplyDraft(post.id);
  return (
    <Section title="Replies">
      {nextPage && (
        <Button
          label="Show earlier replies"
          variant="text"
          isLoading={nextPage.isLoading}
          onClick={nextPage.load}
        />
      )}
      <FeedView
        feed={replies}
        noun="the replies"
        emptyState={{ icon: IoChatbubbleOutline, ...EMPTY_STATES.replies }}
      >
        {replies.items.map((reply) => (
          <Card key={reply.id}>
            <PostHeader post={reply} />
            <PostBody post={reply} />
            <VoteControl post={reply} />
          </Card>
        ))}
      </FeedView>
      {draft !== undefined && <ReplyComposer key={post.id} parentId={post.id} draft={draft} />}
    </Section>
  );
}
