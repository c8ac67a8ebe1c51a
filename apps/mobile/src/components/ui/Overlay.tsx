import { colors } from '@downroute/theme';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface OverlayProps {
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The full-screen layer and scrim behind a sheet or a dialog. */
export function Overlay({ isVisible, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.scrim } });
