import { colors, radii, spacing } from '@downroute/theme';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Touchable } from '../ui';
import { Overlay } from '../ui/Overlay';

const MAX_ZOOM = 5;

function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      zoom.set(Math.min(MAX_ZOOM, Math.max(1, zoom.get() * scaleChange))),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) =>
      offset.set(
        zoom.get() > 1 ? { x: offset.get().x + changeX, y: offset.get().y + changeY } : { x: 0, y: 0 },
      ),
    ),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewer}>
        <Animated.Image
          source={{ uri }}
          alt="Document photo"
          resizeMode="contain"
          style={[styles.fullPhoto, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

/** A photo that opens full screen, with pinch to zoom. */
export function PhotoPreview({ uri }: { uri: string }): ReactElement {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeViewer = (): void => setIsOpen(false);
  return (
    <>
      <Touchable aria-label="View photo" onPress={() => setIsOpen(true)}>
        <Image source={{ uri }} resizeMode="contain" style={styles.preview} />
      </Touchable>
      <Overlay isVisible={isOpen} onClose={closeViewer}>
        <ZoomablePhoto uri={uri} />
        <IconButton
          icon="close"
          label="Close"
          color={colors.text}
          onPress={closeViewer}
          style={[styles.closeButton, { top: insets.top + spacing.sm, right: insets.right + spacing.lg }]}
        />
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    aspectRatio: 3 / 2,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  viewer: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  fullPhoto: { flex: 1 },
  closeButton: { position: 'absolute', backgroundColor: colors.scrim },
});
