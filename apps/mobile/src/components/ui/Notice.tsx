import { colors, createTint, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

const TONES = {
  info: { color: colors.accent, icon: 'information-circle-outline' },
  success: { color: colors.success, icon: 'checkmark-circle-outline' },
  warning: { color: colors.gold, icon: 'warning-outline' },
  error: { color: colors.danger, icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onPress?: PressHandler;
}

export function Notice({ title, message, tone = 'info', icon, onPress }: NoticeProps): ReactElement {
  const { color } = TONES[tone];
  const style = [styles.notice, createTint(color)];
  const content = (
    <>
      <Icon name={icon ?? TONES[tone].icon} color={color} />
      <Column fill>
        <Text variant="small" color={color} style={styles.title}>
          {title}
        </Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
      </Column>
      {onPress && <Icon name="chevron-forward" size={16} color={color} />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role={tone === 'error' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

export function NavigationDisclaimer(): ReactElement {
  return (
    <Row gap="xs" justify="center" style={styles.disclaimer}>
      <Icon name="warning-outline" size={12} />
      <Text variant="caption" style={styles.disclaimerText}>
        Not for navigational use
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  title: { fontWeight: '700' },
  disclaimer: { paddingVertical: 6, paddingHorizontal: spacing.lg },
  disclaimerText: { flexShrink: 1 },
});
