import {
  fitMapCamera,
  getMapCameraLimits,
  type GroundMapDrawing,
  type MapCamera,
  type MapSize,
  panMapCamera,
  stepMapZoom,
  zoomMapCamera,
} from '@downroute/aviation';
import { useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_ZOOM = 2;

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

/** Starts with the whole airport in view. */
export function useMapCamera({ bounds, focus }: GroundMapDrawing, view: MapSize): MapCameraControls {
  const limits = useMemo(() => getMapCameraLimits(bounds, view), [bounds, view]);
  const [camera, setCamera] = useState(() => fitMapCamera(bounds, view));
  const liveCamera = useSharedValue(camera);

  const gesture = useMemo(() => {
    const { width, height } = view;
    const zoomAt = (factor: number, x: number, y: number): void => {
      'worklet';
      const offset = { x: x - width / 2, y: y - height / 2 };
      liveCamera.set(zoomMapCamera(liveCamera.get(), factor, offset, limits));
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
          zoomAt(DOUBLE_TAP_ZOOM, x, y);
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
    zoomIn: () => moveCamera(stepMapZoom(camera, 'in', focus, limits)),
    zoomOut: () => moveCamera(stepMapZoom(camera, 'out', focus, limits)),
    showWholeMap: () => moveCamera(fitMapCamera(bounds, view)),
  };
}
