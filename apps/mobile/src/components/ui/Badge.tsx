import { colors, createTint, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: string;
  icon?: IconName;
  isDashed?: boolean;
}

export function Badge({ label, color = colors.accent, icon, isDashed }: BadgeProps): ReactElement {
  return (
    <View
      style={[styles.badge, createTint(color), isDashed && { borderStyle: 'dashed', borderColor: color }]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
  label: { letterSpacing: 0.3, textTransform: 'none', flexShrink: 1 },
});
