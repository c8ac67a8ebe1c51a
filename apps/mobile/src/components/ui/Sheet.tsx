import { useDialogRequest } from '@downroute/client';
import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { IconButton } from './Button';
import { cancelDialog, DialogHost } from './DialogHost';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './toast';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

interface SheetPanelProps extends Omit<SheetProps, 'isVisible'> {
  /** True while a dialog covers the panel. */
  isCovered: boolean;
}

function SheetPanel({ title, onClose, isCovered, children }: SheetPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      style={[
        styles.container,
        { paddingTop: insets.top + spacing.xl, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Animated.View style={[styles.panel, animatedStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color={colors.textSecondary} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <FormScrollView
          key={title}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </FormScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const hasDialog = useDialogRequest() !== null;
  return (
    <Overlay isVisible={isVisible} onClose={hasDialog ? cancelDialog : panelProps.onClose}>
      <SheetPanel {...panelProps} isCovered={hasDialog} />
      <DialogHost isInline />
      {isVisible && <ToastHost />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: 20, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: 20 },
});
