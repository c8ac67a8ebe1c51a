import { useRef } from 'react';
import { z } from 'zod';

import { type ActionForm, useActionForm } from '../account/actionForm';
import { confirmAction, DISCARD_CHANGES_DIALOG } from '../account/dialog';
import { useDraftSaving, useStoredDraft } from './drafts';
import { EMPTY_MENTION_TEXT, type MentionText, parseBody, serializeBody } from './mentionText';
import { useSavePost } from './savePost';
import type { Reply, Topic } from './types';

const MAX_MENTION_COUNT = 10;
const TOPIC_DRAFT_KEY = 'topic';

function createBodySchema(maxLength: number): z.ZodType<MentionText, MentionText> {
  return z
    .custom<MentionText>()
    .refine((value) => serializeBody(value).body.length <= maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      ({ mentions }) => new Set(mentions.map(({ id }) => id)).size <= MAX_MENTION_COUNT,
      `Mention at most ${MAX_MENTION_COUNT} pilots.`,
    );
}

const topicSchema = z.object({
  title: z.string().trim().min(5, 'Use at least 5 characters.').max(150, 'Use at most 150 characters.'),
  body: createBodySchema(10_000),
});
const replySchema = z.object({
  body: createBodySchema(5000).refine(({ text }) => text.trim() !== '', 'Write your reply first.'),
});

export type TopicValues = z.input<typeof topicSchema>;
export type ReplyValues = z.input<typeof replySchema>;
export type TopicForm = ActionForm<typeof topicSchema> & { discardDraft: () => Promise<void> };
export type ReplyForm = ActionForm<typeof replySchema>;

const EMPTY_TOPIC: TopicValues = { title: '', body: EMPTY_MENTION_TEXT };
const EMPTY_REPLY: ReplyValues = { body: EMPTY_MENTION_TEXT };

const getReplyDraftKey = (parentId: string): string => `reply/${parentId}`;

export function useTopicDraft(): TopicValues | null | undefined {
  return useStoredDraft(TOPIC_DRAFT_KEY);
}

export function useReplyDraft(parentId: string): ReplyValues | null | undefined {
  return useStoredDraft(getReplyDraftKey(parentId));
}

/** Edits `topic`. Without one, it continues `draft` and keeps it up to date. */
export function useTopicForm({
  topic,
  draft,
  onPosted,
}: {
  topic?: Topic;
  draft?: TopicValues | null;
  onPosted?: (topicId: string) => unknown;
}): TopicForm {
  const saveTopic = useSavePost<Topic, Pick<Topic, 'title' | 'body' | 'mentions'>>(topic, {
    type: 'topic',
    topicCategory: 'general',
    isCategoryChanged: false,
    score: 0,
    myVote: 0,
    replyCount: 0,
  });
  const values = topic ? { title: topic.title, body: parseBody(topic) } : (draft ?? EMPTY_TOPIC);
  const postedId = useRef('');
  const form = useActionForm(topicSchema, values, async ({ title, body }) => {
    postedId.current = await saveTopic({ title, ...serializeBody(body) });
  });
  const clearDraft = useDraftSaving(form, topic ? null : TOPIC_DRAFT_KEY, EMPTY_TOPIC);

  async function submit(): Promise<boolean> {
    const isSaved = await form.submit();
    if (isSaved && !topic) {
      clearDraft();
      onPosted?.(postedId.current);
    }
    return isSaved;
  }

  async function discardDraft(): Promise<void> {
    if (await confirmAction(DISCARD_CHANGES_DIALOG)) clearDraft();
  }

  return { ...form, submit, discardDraft };
}

/** Edits `reply`. Without one, it continues `draft`, and is empty again after posting. */
export function useReplyForm(
  parentId: string,
  { reply, draft }: { reply?: Reply; draft?: ReplyValues | null },
): ReplyForm {
  const saveReply = useSavePost<Reply, Pick<Reply, 'body' | 'mentions'>>(reply, {
    type: 'reply',
    parentId,
    score: 0,
    myVote: 0,
  });
  const values = reply ? { body: parseBody(reply) } : (draft ?? EMPTY_REPLY);
  const form = useActionForm(replySchema, values, ({ body }) => saveReply(serializeBody(body)));
  const clearDraft = useDraftSaving(form, reply ? null : getReplyDraftKey(parentId), EMPTY_REPLY);

  async function submit(): Promise<boolean> {
    const { text } = form.getValues('body');
    const isSaved = await form.submit();
    // The pilot may have started the next reply while this one was being sent.
    if (isSaved && !reply && form.getValues('body').text === text) clearDraft();
    return isSaved;
  }

  return { ...form, submit };
}
