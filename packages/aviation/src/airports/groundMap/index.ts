export * from './camera';
export * from './drawing';
export { placeMapLabels, type PlacedMapLabel } from './labelPlacement';
export * from './layers';
export * from './runwayLayout';
export * from './scaleBar';
export type { GroundLayout, GroundLine, MapPoint, MapSize } from './types';
