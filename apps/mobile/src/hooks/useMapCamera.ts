import {
  fitMapCamera,
  getMapCameraLimits,
  type MapBounds,
  type MapCamera,
  type MapSize,
  panMapCamera,
  zoomMapCamera,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ZOOM_STEP = 2;
const VIEW_CENTRE = { x: 0, y: 0 };

interface MapCameraControls {
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<MapCamera>;
  /** Catches up with `liveCamera` when a gesture ends. */
  camera: MapCamera;
  gesture: ComposedGesture;
  canZoomIn: boolean;
  canZoomOut: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
  showWholeMap: () => void;
}

/** Starts with all of `bounds` in view. */
export function useMapCamera(bounds: MapBounds, view: MapSize): MapCameraControls {
  const limits = useMemo(() => getMapCameraLimits(bounds, view), [bounds, view]);
  const [camera, setCamera] = useState(() => fitMapCamera(bounds, view));
  const liveCamera = useSharedValue(camera);

  const gesture = useMemo(() => {
    const { width, height } = view;
    const zoomAt = (factor: number, x: number, y: number): void => {
      'worklet';
      const focus = { x: x - width / 2, y: y - height / 2 };
      liveCamera.set(zoomMapCamera(liveCamera.get(), factor, focus, limits));
    };
    const commitCamera = (): void => {
      'worklet';
      scheduleOnRN(setCamera, liveCamera.get());
    };
    return Gesture.Simultaneous(
      Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
          liveCamera.set(panMapCamera(liveCamera.get(), { x: changeX, y: changeY }, limits));
        })
        .onEnd(commitCamera),
      Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, focalX, focalY))
        .onEnd(commitCamera),
      Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(12)
        .onStart(({ x, y }) => {
          zoomAt(ZOOM_STEP, x, y);
          commitCamera();
        }),
    );
  }, [limits, liveCamera, view]);

  const moveCamera = (next: MapCamera): void => {
    liveCamera.set(next);
    setCamera(next);
  };

  return {
    liveCamera,
    camera,
    gesture,
    canZoomIn: camera.scale < limits.maxScale,
    canZoomOut: camera.scale > limits.minScale,
    zoomIn: () => moveCamera(zoomMapCamera(camera, ZOOM_STEP, VIEW_CENTRE, limits)),
    zoomOut: () => moveCamera(zoomMapCamera(camera, 1 / ZOOM_STEP, VIEW_CENTRE, limits)),
    showWholeMap: () => moveCamera(fitMapCamera(bounds, view)),
  };
}
