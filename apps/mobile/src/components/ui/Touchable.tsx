import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type HapticKind, playHaptic } from './haptics';

/** A press handler may be asynchronous; it must handle its own errors. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, haptic, style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
