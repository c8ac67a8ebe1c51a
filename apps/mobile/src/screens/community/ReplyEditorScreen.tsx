import { type Reply, useListedPost, useMentionInput, useReplies, useReplyForm } from '@downroute/client';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EditorScreen } from '../../components/community/EditorScreen';
import { getMentionInputProps } from '../../components/community/mentionInputProps';
import { MentionSuggestions } from '../../components/community/MentionSuggestions';
import { MissingPost } from '../../components/community/MissingPost';
import { TextField } from '../../components/ui';

function ReplyEditor({ reply }: { reply: Reply }): ReactElement {
  const form = useReplyForm(reply.parentId, { reply });
  const input = useMentionInput(form.control);
  return (
    <EditorScreen
      title="Edit reply"
      submitLabel="Save"
      form={form}
      accessory={<MentionSuggestions input={input} />}
    >
      <TextField
        label="Reply"
        hint="Type @ to mention a pilot."
        error={input.error}
        {...getMentionInputProps(input)}
      />
    </EditorScreen>
  );
}

export function ReplyEditorScreen({
  route: { params },
}: StaticScreenProps<{ parentId: string; id: string }>): ReactElement {
  const feed = useReplies(params.parentId);
  const reply = useListedPost(feed, params.id);
  return reply ? <ReplyEditor reply={reply} /> : <MissingPost title="Edit reply" feed={feed} />;
}
