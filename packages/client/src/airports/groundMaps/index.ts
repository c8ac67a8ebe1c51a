export { type GroundMapStore, useGroundMapSaving } from './savedMaps';
export { useGroundMapView } from './view';
