import type { GroundMapStore } from '../../apps/mobile/src/services/groundMapStore';

export const browserGroundMapStore: GroundMapStore = {};
