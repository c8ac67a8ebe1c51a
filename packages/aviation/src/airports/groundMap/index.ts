export * from './camera';
export * from './drawing';
export { placeMapLabels, type PlacedMapLabel } from './labelPlacement';
export * from './layers';
export * from './runwayLayout';
export * from './scaleBar';
export type { GroundLayout, MapBounds, MapLabelKind, MapSize } from './types';
