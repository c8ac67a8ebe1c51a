import { type ReplyValues, useMentionInput, useReplyDraft, useReplyForm } from '@downroute/client';
import { colors, MIN_TOUCH_SIZE } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, InputBox, Row, Text } from '../ui';
import { getMentionInputProps } from './mentionInputProps';
import { MentionSuggestions } from './MentionSuggestions';

interface ReplyComposerProps {
  parentId: string;
  onPosted: () => void;
}

function ReplyInput({
  parentId,
  onPosted,
  draft,
}: ReplyComposerProps & { draft: ReplyValues | null }): ReactElement {
  const form = useReplyForm(parentId, { draft });
  const input = useMentionInput(form.control);
  const error = input.error ?? form.formError;
  return (
    <>
      <MentionSuggestions input={input} />
      {error !== undefined && (
        <Text variant="small" role="alert" color={colors.danger}>
          {error}
        </Text>
      )}
      <Row align="flex-end">
        <Column fill>
          <InputBox
            aria-label="Your reply"
            placeholder="Reply, or type @ to mention"
            isInvalid={error !== undefined}
            style={styles.input}
            {...getMentionInputProps(input)}
          />
        </Column>
        <IconButton
          icon="send"
          label="Post reply"
          isTinted
          disabled={form.isSubmitting || input.text.trim() === ''}
          onPress={async () => (await form.submit()) && onPosted()}
        />
      </Row>
    </>
  );
}

export function ReplyComposer(props: ReplyComposerProps): ReactElement | null {
  const draft = useReplyDraft(props.parentId);
  return draft === undefined ? null : <ReplyInput draft={draft} {...props} />;
}

const styles = StyleSheet.create({ input: { minHeight: MIN_TOUCH_SIZE, maxHeight: 3 * MIN_TOUCH_SIZE } });
