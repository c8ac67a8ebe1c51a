import { type Reply, useListedPost, useReplies, useReplyForm } from '@downroute/client';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { EditorPage } from '../../components/community/EditorPage';
import { MissingPost } from '../../components/community/FeedView';
import { MentionField } from '../../components/community/MentionField';

function ReplyEditor({ reply }: { reply: Reply }): ReactElement {
  const form = useReplyForm(reply.parentId, { reply });
  return (
    <EditorPage title="Edit reply" backTo="/community" submitLabel="Save" form={form}>
      <MentionField control={form.control} label="Reply" rows={6} />
    </EditorPage>
  );
}

export function ReplyEditorPage(): ReactElement {
  const { parentId = '', id } = useParams();
  const feed = useReplies(parentId);
  const reply = useListedPost(feed, id);
  return reply ? (
    <ReplyEditor reply={reply} />
  ) : (
    <MissingPost title="Edit reply" backTo="/community" feed={feed} />
  );
}
