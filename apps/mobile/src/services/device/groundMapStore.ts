import type { GroundMapStore } from '../groundMapStore';

export const deviceGroundMapStore: GroundMapStore = {};
