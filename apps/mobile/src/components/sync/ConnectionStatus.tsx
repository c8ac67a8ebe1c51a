import { useConnectionSummary, useCanOpenApp } from '@downroute/client';
import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

export function ConnectionStatus(): ReactElement | null {
  const navigation = useNavigation();
  const summary = useConnectionSummary();
  const canOpenApp = useCanOpenApp();
  if (!summary || !canOpenApp) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsentChanges')}
      aria-label={`Connection: ${summary.label}`}
      style={styles.touchArea}
    >
      <Badge
        label={summary.label}
        icon={summary.needsAttention ? 'alert-circle-outline' : 'cloud-offline-outline'}
        color={summary.needsAttention ? colors.danger : colors.gold}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the touch area from adding to the header's height.
  touchArea: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.sm, justifyContent: 'center' },
});
