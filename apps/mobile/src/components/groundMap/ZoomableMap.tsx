import type { GroundMapDrawing, MapSize } from '@downroute/aviation';
import { applyOpacity, colors, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useMapCamera } from '../../hooks/useMapCamera';
import { IconButton } from '../ui';
import { MapPicture } from './MapPicture';
import { MapScale } from './MapScale';

/** How far the picture extends beyond each edge, in points, so that a drag reveals more map. */
const OVERSCAN = 160;

interface ZoomableMapProps {
  icao: string;
  drawing: GroundMapDrawing;
  view: MapSize;
}

/**
 * A gesture transforms a finished picture on the UI thread, and the picture is redrawn when it ends.
 * The outer view applies the live camera and the inner view undoes the picture's own camera, so a
 * redraw and its transform change in one commit and the map does not jump.
 */
export function ZoomableMap({ icao, drawing, view }: ZoomableMapProps): ReactElement {
  const controls = useMapCamera(drawing, view);
  const { camera, liveCamera } = controls;
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });
  const pictureStyle = {
    transform: [{ translateX: camera.x }, { translateY: camera.y }, { scale: 1 / camera.scale }],
  };
  const pictureSize = { width: view.width + 2 * OVERSCAN, height: view.height + 2 * OVERSCAN };

  return (
    <>
      <GestureDetector gesture={controls.gesture}>
        <View accessible role="img" aria-label={`Ground map of ${icao}`} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.layer, liveStyle]}>
            <View style={[styles.picture, pictureSize, pictureStyle]}>
              <MapPicture drawing={drawing} camera={camera} size={pictureSize} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.panel, styles.scale]}>
        <MapScale scale={camera.scale} />
      </View>
      <View style={[styles.panel, styles.buttons]}>
        <IconButton
          icon="remove"
          label="Zoom out"
          disabled={!controls.canZoomOut}
          onPress={controls.zoomOut}
        />
        <IconButton icon="add" label="Zoom in" disabled={!controls.canZoomIn} onPress={controls.zoomIn} />
        <IconButton icon="scan-outline" label="Show the whole airport" onPress={controls.showWholeMap} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'none' },
  picture: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN },
  panel: {
    position: 'absolute',
    bottom: spacing.sm,
    backgroundColor: applyOpacity(colors.page, 0.88),
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  scale: {
    left: spacing.sm,
    minHeight: 46,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  buttons: { right: spacing.sm, flexDirection: 'row' },
});
