import {
  type Topic,
  type TopicForm,
  type TopicValues,
  useListedPost,
  useTopic,
  useTopicDraft,
  useTopicForm,
} from '@downroute/client';
import type { ReactElement } from 'react';
import { useNavigate, useSearchParams } from 'react-router';

import { EditorPage } from '../../components/community/EditorPage';
import { MissingPost } from '../../components/community/FeedView';
import { MentionField } from '../../components/community/MentionField';
import { Button, Form, FormField, Page, Skeleton } from '../../components/ui';

function TopicFields({ control }: Pick<TopicForm, 'control'>): ReactElement {
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        hint="The category is chosen from your words."
      />
      <MentionField control={control} label="Details" rows={8} />
    </>
  );
}

function NewTopicEditor({ draft }: { draft: TopicValues | null }): ReactElement {
  const navigate = useNavigate();
  const form = useTopicForm({
    draft,
    onPosted: (id) => navigate(`/community/topics/${id}`, { replace: true }),
  });
  return (
    <Page
      title="New topic"
      subtitle="Your draft is kept until you post it"
      backTo="/community"
      actions={<Button label="Discard draft" variant="text" onClick={form.discardDraft} />}
      isNarrow
    >
      <Form form={form} submitLabel="Post">
        <TopicFields control={form.control} />
      </Form>
    </Page>
  );
}

function PostedTopicEditor({ topic }: { topic: Topic }): ReactElement {
  const form = useTopicForm({ topic });
  return (
    <EditorPage title="Edit topic" backTo={`/community/topics/${topic.id}`} submitLabel="Save" form={form}>
      <TopicFields control={form.control} />
    </EditorPage>
  );
}

export function TopicEditorPage(): ReactElement {
  const topicId = useSearchParams()[0].get('id') ?? undefined;
  const feed = useTopic(topicId);
  const topic = useListedPost(feed, topicId);
  const draft = useTopicDraft();
  if (topic) return <PostedTopicEditor topic={topic} />;
  if (topicId) return <MissingPost title="Edit topic" backTo="/community" feed={feed} />;
  return draft === undefined ? <Skeleton cardCount={2} /> : <NewTopicEditor draft={draft} />;
}
