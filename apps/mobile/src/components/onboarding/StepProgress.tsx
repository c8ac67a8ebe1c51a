import { colors, radii } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../ui';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  return (
    <Row fill gap="xs" accessible role="progressbar" aria-label={`Step ${stepIndex + 1} of ${stepCount}`}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  reachedSegment: { backgroundColor: colors.accent },
});
