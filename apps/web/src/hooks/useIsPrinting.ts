import { flushSync } from 'react-dom';
import { create } from 'zustand';

const usePrintStore = create(() => ({ isPrinting: false }));

// The browser lays out the pages as soon as the listener returns, so the render must be synchronous.
addEventListener('beforeprint', () => flushSync(() => usePrintStore.setState({ isPrinting: true })));
addEventListener('afterprint', () => usePrintStore.setState({ isPrinting: false }));

/** True while the browser prints, for content that is virtualized or collapsed on screen. */
export function useIsPrinting(): boolean {
  return usePrintStore((state) => state.isPrinting);
}
