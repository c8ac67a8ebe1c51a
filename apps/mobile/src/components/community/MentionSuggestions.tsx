import { describePilot, type MentionInput } from '@downroute/client';
import { MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card, Column, Text, Touchable } from '../ui';
import { Avatar } from './Avatar';

/** Belongs in a screen's footer, where the keyboard cannot cover it. */
export function MentionSuggestions({ input }: { input: MentionInput }): ReactElement | null {
  if (input.suggestions.length === 0) return null;
  return (
    <Card isFlush>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {input.suggestions.map((pilot) => (
          <Touchable
            key={pilot.id}
            aria-label={`Mention ${pilot.displayName}, ${describePilot(pilot)}`}
            onPress={() => input.choosePilot(pilot)}
            style={styles.row}
          >
            <Avatar pilot={pilot} size={30} />
            <Column fill>
              <Text variant="strong" numberOfLines={1}>
                {pilot.displayName}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {describePilot(pilot)}
              </Text>
            </Column>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 3.5 * MIN_TOUCH_SIZE },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
