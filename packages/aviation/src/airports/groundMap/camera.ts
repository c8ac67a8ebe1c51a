import type { PlacedMapLabel } from './labelPlacement';
import type { MapBounds, MapPoint, MapSize } from './types';

/** The position at the centre of the view, in metres, and the scale in points per metre. */
export interface MapCamera extends MapPoint {
  scale: number;
}

export interface MapCameraLimits {
  bounds: MapBounds;
  minScale: number;
  maxScale: number;
}

const MAX_SCALE = 2.5;
const ZOOM_STEP = 2;
/** In points: room for the runway designators, and vertically for the controls too. */
const FIT_MARGINS = { x: 36, y: 84 };
const MIN_EXTENT_M = 500;

/** Returns the camera that shows all of `bounds`. */
export function fitMapCamera({ left, top, right, bottom }: MapBounds, view: MapSize): MapCamera {
  const fitAxis = (viewLength: number, margin: number, extentM: number): number =>
    Math.max(viewLength - 2 * margin, margin) / Math.max(extentM, MIN_EXTENT_M);
  const scale = Math.min(
    fitAxis(view.width, FIT_MARGINS.x, right - left),
    fitAxis(view.height, FIT_MARGINS.y, bottom - top),
    MAX_SCALE,
  );
  return { x: (left + right) / 2, y: (top + bottom) / 2, scale };
}

export function getMapCameraLimits(bounds: MapBounds, view: MapSize): MapCameraLimits {
  return { bounds, minScale: fitMapCamera(bounds, view).scale, maxScale: MAX_SCALE };
}

/** Moves the map by `offset` points, keeping the centre of the view within the airport. */
export function panMapCamera(camera: MapCamera, offset: MapPoint, { bounds }: MapCameraLimits): MapCamera {
  'worklet';
  return {
    x: Math.min(bounds.right, Math.max(bounds.left, camera.x - offset.x / camera.scale)),
    y: Math.min(bounds.bottom, Math.max(bounds.top, camera.y - offset.y / camera.scale)),
    scale: camera.scale,
  };
}

/** Zooms by `factor` around `focus`, which is in points from the centre of the view. */
export function zoomMapCamera(
  camera: MapCamera,
  factor: number,
  focus: MapPoint,
  limits: MapCameraLimits,
): MapCamera {
  'worklet';
  const scale = Math.min(limits.maxScale, Math.max(limits.minScale, camera.scale * factor));
  const centredOnFocus = {
    x: camera.x + focus.x / camera.scale,
    y: camera.y + focus.y / camera.scale,
    scale,
  };
  return panMapCamera(centredOnFocus, focus, limits);
}

/** Zooms for a button. The first step in goes to `target`, since the middle of an airport is often grass. */
export function stepMapZoom(
  camera: MapCamera,
  direction: 'in' | 'out',
  target: MapPoint,
  limits: MapCameraLimits,
): MapCamera {
  const start = direction === 'in' && camera.scale <= limits.minScale ? { ...camera, ...target } : camera;
  return zoomMapCamera(start, direction === 'in' ? ZOOM_STEP : 1 / ZOOM_STEP, { x: 0, y: 0 }, limits);
}

/** Returns the labels that are inside `view`, positioned in points from its centre. */
export function selectVisibleMapLabels(
  labels: readonly PlacedMapLabel[],
  camera: MapCamera,
  view: MapSize,
): PlacedMapLabel[] {
  const centreX = camera.x * camera.scale;
  const centreY = camera.y * camera.scale;
  return labels
    .filter(
      ({ x, y, width, height }) =>
        Math.abs(x - centreX) < (view.width + width) / 2 &&
        Math.abs(y - centreY) < (view.height + height) / 2,
    )
    .map((label) => ({ ...label, x: label.x - centreX, y: label.y - centreY }));
}
