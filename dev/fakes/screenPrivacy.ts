import type { ScreenPrivacy } from '../../apps/mobile/src/services/screenPrivacy';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return {};
}
