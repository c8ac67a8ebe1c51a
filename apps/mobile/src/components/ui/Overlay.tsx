import { colors } from '@downroute/theme';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface ScrimProps {
  /** Called for a tap on the scrim, and by `Overlay` for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Dims its parent, and dismisses the keyboard, which would cover `children`. */
export function Scrim({ onClose, children }: ScrimProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={styles.scrim}>
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

/** The full-screen native layer behind a sheet or a dialog. */
export function Overlay({ isVisible, ...scrimProps }: ScrimProps & { isVisible: boolean }): ReactElement {
  return (
    <Modal
      visible={isVisible}
      onRequestClose={scrimProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <GestureHandlerRootView style={styles.root}>
        <Scrim {...scrimProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
