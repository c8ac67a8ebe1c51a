import type { ScreenPrivacy } from '../../apps/mobile/src/services/screenPrivacy';

/** Records which callers protect the screen. */
export function createFakeScreenPrivacy(): ScreenPrivacy & { activeKeys: Set<string> } {
  const activeKeys = new Set<string>();
  return {
    activeKeys,
    protectScreen(key) {
      activeKeys.add(key);
      return () => void activeKeys.delete(key);
    },
  };
}
