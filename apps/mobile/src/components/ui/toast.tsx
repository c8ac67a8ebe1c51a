import { getErrorMessage } from '@downroute/client';
import { applyOpacity, colors, MIN_TOUCH_SIZE, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './Button';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import type { PressHandler } from './Touchable';

interface ToastAction {
  label: string;
  onPress: PressHandler;
}

function ToastCard({
  type,
  text1,
  props: { action },
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  if (text1 === undefined) return null;
  const color = type === 'error' ? colors.danger : colors.accent;
  return (
    <View style={[styles.toast, { borderColor: applyOpacity(color, 0.5) }]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} size={18} color={color} />
      <Text variant="small" color={colors.text} style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: ToastCard, error: ToastCard };

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

function presentToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  playHaptic(type);
  AccessibilityInfo.announceForAccessibility(message);
  const visibilityTime = action || type === 'error' ? 8000 : 2400;
  // Deferred, so that a sheet which closes in the same event has unmounted its own host.
  setTimeout(() => Toast.show({ type, text1: message, props: { action }, visibilityTime }));
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast('success', message, action);
}

export function showErrorToast(error: unknown): void {
  presentToast('error', typeof error === 'string' ? error : getErrorMessage(error));
}

const styles = StyleSheet.create({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: `0 6px 18px ${colors.scrim}`,
  },
  message: { fontWeight: '700', flexShrink: 1, paddingVertical: spacing.md },
});
