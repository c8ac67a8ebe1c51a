import { colors, createTint, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { surface: { backgroundColor: colors.accent }, color: colors.textOnAccent },
  secondary: { surface: createTint(colors.accent), color: colors.accent },
  gold: { surface: { backgroundColor: colors.gold }, color: colors.textOnAccent },
  light: { surface: { backgroundColor: colors.text }, color: colors.textOnAccent },
  danger: { surface: createTint(colors.danger), color: colors.danger },
  text: { surface: null, color: colors.accent },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading,
  isCompact,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { surface, color } = VARIANTS[variant];
  return (
    <Touchable
      haptic={variant === 'text' ? undefined : 'impact'}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, (isCompact || variant === 'text') && styles.compact, surface, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
  isTinted?: boolean;
}

export function IconButton({
  icon,
  label,
  color = colors.accent,
  isTinted,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, isTinted && createTint(color), style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { fontWeight: '700', flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
