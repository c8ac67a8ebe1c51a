export type GroundMapStore = object;
