import type { Location } from '../../apps/mobile/src/services/location';

export function createFakeLocation(): Location {
  return {};
}
