import {
  type MentionInput,
  type Topic,
  type TopicForm,
  type TopicValues,
  useListedPost,
  useMentionInput,
  useTopic,
  useTopicDraft,
  useTopicForm,
} from '@downroute/client';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorScreen } from '../../components/community/EditorScreen';
import { getMentionInputProps } from '../../components/community/mentionInputProps';
import { MentionSuggestions } from '../../components/community/MentionSuggestions';
import { MissingPost } from '../../components/community/MissingPost';
import { FormTextField, IconButton, Screen, Skeleton, SubmitButton, TextField } from '../../components/ui';

function TopicFields({ form, input }: { form: TopicForm; input: MentionInput }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        hint="The category is chosen from your words."
      />
      <TextField
        label="Details"
        hint="Type @ to mention a pilot."
        error={input.error}
        {...getMentionInputProps(input)}
      />
    </>
  );
}

function NewTopicEditor({ draft }: { draft: TopicValues | null }): ReactElement {
  const navigation = useNavigation();
  const form = useTopicForm({
    draft,
    onPosted: (id) => navigation.isFocused() && navigation.dispatch(StackActions.replace('Topic', { id })),
  });
  const input = useMentionInput(form.control);
  return (
    <Screen
      title="New topic"
      subtitle="Your draft is kept until you post it"
      actions={<IconButton icon="trash-outline" label="Discard draft" onPress={form.discardDraft} />}
      footer={
        <>
          <MentionSuggestions input={input} />
          <SubmitButton label="Post" form={form} />
        </>
      }
    >
      <TopicFields form={form} input={input} />
    </Screen>
  );
}

function PostedTopicEditor({ topic }: { topic: Topic }): ReactElement {
  const form = useTopicForm({ topic });
  const input = useMentionInput(form.control);
  return (
    <EditorScreen
      title="Edit topic"
      submitLabel="Save"
      form={form}
      accessory={<MentionSuggestions input={input} />}
    >
      <TopicFields form={form} input={input} />
    </EditorScreen>
  );
}

export function TopicEditorScreen({ route }: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const topicId = route.params?.id;
  const feed = useTopic(topicId);
  const topic = useListedPost(feed, topicId);
  const draft = useTopicDraft();
  if (topic) return <PostedTopicEditor topic={topic} />;
  if (topicId) return <MissingPost title="Edit topic" feed={feed} />;
  if (draft !== undefined) return <NewTopicEditor draft={draft} />;
  return (
    <Screen title="New topic">
      <Skeleton cardCount={2} />
    </Screen>
  );
}
