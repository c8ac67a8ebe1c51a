import { useEffect } from 'react';
import { create } from 'zustand';

import type { TermSelection } from './useTermHistory';

interface GlossaryState {
  /** Outlives `isVisible`, so that the sheet keeps its content while it fades out. */
  selection?: TermSelection;
  isVisible: boolean;
}

const useGlossaryStore = create<GlossaryState>(() => ({ isVisible: false }));

/** For the component that renders the sheet or dialog. Unmounting it, as at sign-out, drops the term. */
export function useShownGlossaryTerm(): GlossaryState {
  useEffect(() => () => useGlossaryStore.setState({ selection: undefined, isVisible: false }), []);
  return useGlossaryStore();
}

/** Opens the glossary sheet. The abbreviation may be inflected (TWYS), coded (BKN020) or a Q code. */
export function showGlossaryTerm(selection: TermSelection): void {
  useGlossaryStore.setState({ selection, isVisible: true });
}

export function hideGlossaryTerm(): void {
  useGlossaryStore.setState({ isVisible: false });
}
