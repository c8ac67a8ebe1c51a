import type { Push } from '../../apps/mobile/src/services/push';

export function createFakePush(): Push {
  return { registerDevice: () => Promise.resolve(null) };
}
