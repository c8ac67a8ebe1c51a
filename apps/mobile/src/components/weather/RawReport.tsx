import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Notice, Text } from '../ui';

export function RawReport({ text }: { text: string }): ReactElement {
  return (
    <Text variant="mono" selectable style={styles.report}>
      {text}
    </Text>
  );
}

export function UndecodedReport({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <Notice tone="warning" title="Could not be decoded" message="This is the report as issued." />
      <RawReport text={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  report: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.page, 0.6),
  },
});
