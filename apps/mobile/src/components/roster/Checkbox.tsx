import { colors, MIN_TOUCH_SIZE, spacing } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Touchable } from '../ui';

interface CheckboxProps {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function Checkbox({ label, isChecked, onPress, children }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={22}
        color={isChecked ? colors.accent : colors.textSecondary}
      />
      <Column fill>{children}</Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
