import type { PlatformSignIn } from '../../apps/mobile/src/services/platformSignIn';

export function createFakePlatformSignIn(): PlatformSignIn {
  return {};
}
