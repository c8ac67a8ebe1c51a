import type { Widgets } from '../../apps/mobile/src/services/widgets';

export function createFakeWidgets(): Widgets {
  return {};
}
