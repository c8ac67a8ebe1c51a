import type { GlossaryTerm } from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../ui';

export function RelatedTermRow({ term, onPress }: { term: GlossaryTerm; onPress: () => void }): ReactElement {
  const { entry, sense } = term;
  return (
    <Touchable aria-label={`${entry.abbreviation}, ${sense.meaning}`} onPress={onPress} style={styles.row}>
      <Text variant="value" color={colors.accent} style={styles.abbreviation}>
        {entry.abbreviation}
      </Text>
      <Text variant="small" style={styles.meaning}>
        {sense.meaning}
      </Text>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  abbreviation: { minWidth: 64 },
  meaning: { flex: 1 },
});
