import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS } from '../../constants/layout';
import { IconButton } from './Button';
import { DialogHost } from './DialogHost';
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

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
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
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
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
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  return (
    <Overlay isVisible={isVisible} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
      <DialogHost />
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
