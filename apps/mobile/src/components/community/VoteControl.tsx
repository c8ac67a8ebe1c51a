import { isUnsent, type Reply, toggleVote, type Topic, useClient } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, showErrorToast, Text } from '../ui';

const DIRECTIONS = {
  up: { value: 1, color: colors.success },
  down: { value: -1, color: colors.danger },
} as const;

function VoteButton({ post, direction }: { post: Topic | Reply; direction: 'up' | 'down' }): ReactElement {
  const client = useClient();
  const { value, color } = DIRECTIONS[direction];
  const isChosen = post.myVote === value;
  return (
    <IconButton
      icon={isChosen ? `arrow-${direction}-circle` : `arrow-${direction}`}
      label={isChosen ? `Withdraw ${direction} vote` : `Vote ${direction}`}
      color={isChosen ? color : colors.textSecondary}
      haptic="selection"
      onPress={() => toggleVote(client, post, value).catch(showErrorToast)}
    />
  );
}

export function VoteControl({ post }: { post: Topic | Reply }): ReactElement | null {
  if (isUnsent(post)) return null;
  return (
    <Row gap="xxs" style={styles.control}>
      <VoteButton post={post} direction="up" />
      <Text variant="value" aria-label={`Score ${post.score}`}>
        {post.score}
      </Text>
      <VoteButton post={post} direction="down" />
    </Row>
  );
}

const styles = StyleSheet.create({ control: { margin: -spacing.sm, marginLeft: -spacing.md } });
