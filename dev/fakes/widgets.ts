import type { Summary, WatchAccess, Widgets } from '../../apps/mobile/src/services/widgets';

export interface FakeWidgets extends Widgets {
  summary?: Summary | null;
  watchAccess?: WatchAccess | null;
}

/** Records the last value of each call. */
export function createFakeWidgets(): FakeWidgets {
  const widgets: FakeWidgets = {
    showSummary(summary) {
      widgets.summary = summary;
      return Promise.resolve();
    },
    setWatchAccess(access) {
      widgets.watchAccess = access;
    },
  };
  return widgets;
}
