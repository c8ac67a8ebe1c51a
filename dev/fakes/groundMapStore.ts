import type { GroundMapStore } from '../../apps/mobile/src/services/groundMapStore';

export function createFakeGroundMapStore(): GroundMapStore {
  return {};
}
